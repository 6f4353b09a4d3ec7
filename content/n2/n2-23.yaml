words:
  苗:
    - seedling | bibit | ပျိုးပင်
    - 畑[はたけ] に トマト の 苗[なえ] を 植[う]えた。: I planted tomato seedlings in the field.
  農産物:
    - farm produce | hasil pertanian | လယ်ယာထွက်ကုန်
    - この 店[みせ] は 米[こめ] や 野菜[やさい] など、 地元[じもと] の 農産物[のうさんぶつ] を 売[う]る。: This shop sells local farm produce such as rice and vegetables.
  土壌:
    - soil | tanah (lahan tanam) | မြေဆီလွှာ
    - この 辺[あた]り の 土壌[どじょう] は お茶[ちゃ] を 育[そだ]てる の に 向[む]いて いる。: The soil round here is suited to growing tea.
  耕す:
    - to till | mencangkul; membajak | ထွန်ယက်သည်
    - 種[たね] を まく 前[まえ] に、 畑[はたけ] を 深[ふか]く 耕[たがや]す。: Till the field deeply before sowing.
  果実:
    - fruit (on the plant) | buah | သစ်သီး
    - 枝[えだ] に 赤[あか]い 果実[かじつ] が たくさん 見[み]える。: You can see lots of red fruit on the branches.
  良質:
    - good-quality | bermutu baik | အရည်အသွေး ကောင်းသော
    - きれい な 水[みず] が 良質[りょうしつ] な 米[こめ] を 育[そだ]てる。: Clean water grows good-quality rice.
  栽培:
    - cultivation | budi daya | စိုက်ပျိုးခြင်း
    - 静岡[しずおか] では お茶[ちゃ] の 栽培[さいばい] が 盛[さか]ん だ。: Tea cultivation thrives in Shizuoka.
  農薬:
    - pesticide | pestisida | ပိုးသတ်ဆေး
    - 農薬[のうやく] を 使[つか]わない ので、 葉[は] に 虫[むし] が いる。: We use no pesticide, so there are insects on the leaves.
  小舟:
    - small boat | perahu kecil | လှေငယ်
    - 一人[ひとり] で 小舟[こぶね] に 乗[の]って、 川[かわ] を 渡[わた]る。: I cross the river alone in a small boat.
  青々:
    - lush and green | hijau segar | စိမ်းစိမ်းစိုစို
    - 雨[あめ] が 上[あ]がって、 草[くさ] が 青々[あおあお] と して いる。: The rain has lifted, and the grass is lush and green.
  田植え:
    - rice planting | tanam padi | ကောက်စိုက်ခြင်း
    - 春[はる] に 田植[たう]え を して、 秋[あき] に 米[こめ] を 収穫[しゅうかく]する。: We plant the rice in spring and harvest it in autumn.
  採る:
    - to gather; to pick | memetik; mengambil | ဆွတ်ခူးသည်
    - 朝[あさ]、 畑[はたけ] で 採[と]った 野菜[やさい] を 店[みせ] に 出[だ]す。: We put vegetables picked that morning on sale.
  農村:
    - farming village | desa pertanian | တောင်သူ ကျေးရွာ
    - 畑[はたけ] に 囲[かこ]まれた 農村[のうそん] で 育[そだ]った。: I grew up in a farming village surrounded by fields.
  家畜:
    - livestock | ternak | မွေးမြူရေး တိရစ္ဆာန်
    - 牛[うし] や 豚[ぶた] など の 家畜[かちく] を 飼[か]って いる。: They keep livestock such as cattle and pigs.
  材木:
    - sawn timber | balok kayu | ခွဲသား သစ်
    - 大工[だいく] が 長[なが]い 材木[ざいもく] を 肩[かた] に 載[の]せて 運[はこ]ぶ。: The carpenter carries a long piece of timber on his shoulder.
  漁船:
    - fishing boat | kapal nelayan | ငါးဖမ်းလှေ
    - 魚[さかな] を 積[つ]んだ 漁船[ぎょせん] が 港[みなと] に 戻[もど]った。: A fishing boat loaded with fish returned to port.
  湾:
    - bay | teluk | ပင်လယ်အော်
    - 湾[わん] の 中[なか] は 波[なみ] が 静[しず]か だ。: The waves are calm inside the bay.
  みずみずしい:
    - fresh and juicy | segar berair | လတ်ဆတ် အရည်ရွှမ်းသော
    - 採[と]った ばかり の トマト は みずみずしい。: Just-picked tomatoes are fresh and juicy.
  幹:
    - tree trunk | batang pohon | ပင်စည်
    - この 木[き] は 幹[みき] が 太[ふと]くて、 手[て] が 回[まわ]らない。: This tree's trunk is too thick to put my arms round.
  茂る:
    - to grow thickly | rimbun | ထူထပ်စွာ ပေါက်သည်
    - 夏[なつ] に なる と、 庭[にわ] に 草[くさ] が 茂[しげ]る。: In summer the grass grows thick in the garden.
  原産:
    - place of origin (of a species) | asal (tanaman, hewan) | မူရင်းဒေသ ထွက်
    - お茶[ちゃ] の 木[き] は アジア が 原産[げんさん] だ。: The tea plant is native to Asia.
  貯蔵:
    - storage | penyimpanan | သိုလှောင်ခြင်း
    - 収穫[しゅうかく]した 米[こめ] を 涼[すず]しい 倉庫[そうこ] に 貯蔵[ちょぞう]する。: The harvested rice is stored in a cool warehouse.
  品種:
    - variety; breed | varietas | မျိုးကွဲ
    - 暑[あつ]さ に 強[つよ]い 品種[ひんしゅ] の 米[こめ] が 開発[かいはつ]された。: A heat-resistant variety of rice has been developed.
  害虫:
    - insect pest | hama | ဖျက်ပိုး
    - キャベツ の 葉[は] を 害虫[がいちゅう] に 食[た]べられた。: Pests ate the cabbage leaves.
  山林:
    - mountain woodland | hutan pegunungan | တောတောင်
    - 村[むら] の 土地[とち] の ほとんど は 山林[さんりん] だ。: Most of the village's land is mountain woodland.
  束ねる:
    - to bundle | mengikat jadi satu | စည်းနှောင်သည်
    - 花[はな] を ひも で 束[たば]ねて 売[う]る。: We bundle the flowers with string and sell them.
  農地:
    - farmland | lahan pertanian | စိုက်ပျိုးမြေ
    - 野菜[やさい] を 作[つく]る ため に 農地[のうち] を 借[か]りた。: I rented farmland to grow vegetables.
  木材:
    - wood (as material) | bahan kayu | သစ်သား ကုန်ကြမ်း
    - この 家具[かぐ] には 地元[じもと] の 木材[もくざい] が 使[つか]われて いる。: This furniture is made with local wood.
  井戸:
    - well | sumur | ရေတွင်း
    - 深[ふか]い 井戸[いど] の 水[みず] は 夏[なつ] でも 冷[つめ]たい。: Water from a deep well is cold even in summer.
  活発:
    - lively; active | aktif | တက်ကြွသော
    - 暖[あたた]かく なる と、 魚[さかな] の 動[うご]き が 活発[かっぱつ] に なる。: Fish become more active as it gets warmer.
  すくすく:
    - growing fast and well | tumbuh subur dan cepat | သန်သန်မာမာ (ကြီးထွား)
    - 太陽[たいよう] を 浴[あ]びて、 苗[なえ] が すくすく 育[そだ]つ。: The seedlings shoot up in the sun.
  豊作:
    - bumper crop | panen melimpah | သီးနှံ အထွက်ကောင်းခြင်း
    - 天気[てんき] が よかった ので、 今年[ことし] は 米[こめ] が 豊作[ほうさく] だ。: The weather was good, so we have a bumper rice crop this year.
  恵み:
    - bounty; blessing | karunia | သဘာဝ လက်ဆောင်
    - 魚[さかな] も 野菜[やさい] も 自然[しぜん] の 恵[めぐ]み だ。: Fish and vegetables alike are nature's bounty.
  水田:
    - flooded paddy | sawah berair | စပါးခင်း (ရေသွင်း)
    - 水[みず] を 入[い]れた 水田[すいでん] に 空[そら] が 映[うつ]る。: The sky is reflected in the flooded paddies.
  摘む:
    - to pluck | memetik (dengan jari) | လက်ဖြင့် ဆိတ်ခူးသည်
    - お茶[ちゃ] の 若[わか]い 葉[は] を 手[て] で 摘[つ]む。: We pluck the young tea leaves by hand.
  田畑:
    - paddies and fields | sawah dan ladang | လယ်ယာ
    - 祖先[そせん] から 受[う]け継[つ]いだ 田畑[たはた] を 守[まも]る。: We look after the fields handed down by our ancestors.
  群れ:
    - flock; shoal | kawanan | တိရစ္ဆာန်အုပ်
    - 船[ふね] から 魚[さかな] の 群[む]れ が 見[み]えた。: We saw a shoal of fish from the boat.
  温室:
    - greenhouse | rumah kaca | ဖန်လုံအိမ်
    - 温室[おんしつ] なら、 冬[ふゆ] でも トマト が 作[つく]れる。: In a greenhouse you can grow tomatoes even in winter.
  稲作:
    - rice farming | pertanian padi | စပါးစိုက်ပျိုးရေး
    - 稲作[いなさく] には たくさん の 水[みず] が 必要[ひつよう] だ。: Rice farming needs a lot of water.
  酪農:
    - dairy farming | peternakan sapi perah | နို့စားနွား မွေးမြူရေး
    - 北海道[ほっかいどう] は 酪農[らくのう] が 盛[さか]ん で、 牛乳[ぎゅうにゅう] が おいしい。: Dairy farming thrives in Hokkaido, and the milk is good.
  育む:
    - to nurture | memupuk; mengasuh | ပြုစု ပျိုးထောင်သည်
    - 豊[ゆた]か な 海[うみ] が 多[おお]く の 命[いのち] を 育[はぐく]む。: The rich sea nurtures a host of living things.
  畜産:
    - livestock farming | peternakan | တိရစ္ဆာန် မွေးမြူရေး
    - おじ は 畜産[ちくさん] の 仕事[しごと] で 豚[ぶた] を 育[そだ]てて いる。: My uncle raises pigs as a livestock farmer.
  手広い:
    - wide-ranging (business) | luas (usaha) | ကျယ်ကျယ်ပြန့်ပြန့် (လုပ်ငန်း)
    - あの 農家[のうか] は 花[はな] から 果物[くだもの] まで 手広[てびろ]く 作[つく]って いる。: That farm grows a wide range, from flowers to fruit.
  林業:
    - forestry | kehutanan | သစ်တောလုပ်ငန်း
    - 林業[りんぎょう] は 木[き] を 植[う]えて から 切[き]る まで 何十年[なんじゅうねん] も かかる。: In forestry it takes decades from planting to felling.
  自給:
    - self-sufficiency | swasembada | ကိုယ်တိုင် ဖူလုံအောင် ထုတ်လုပ်ခြင်း
    - 野菜[やさい] は 買[か]わず に、 庭[にわ] で 自給[じきゅう]して いる。: We buy no vegetables, being self-sufficient from the garden.
  漁港:
    - fishing port | pelabuhan ikan | ငါးဖမ်းဆိပ်ကမ်း
    - 朝[あさ] の 漁港[ぎょこう] で 新鮮[しんせん] な 魚[さかな] を 買[か]う。: I buy fresh fish at the fishing port in the morning.
  不作:
    - poor harvest | gagal panen | သီးနှံ အထွက်ညံ့ခြင်း
    - 野菜[やさい] が 不作[ふさく] で、 値段[ねだん] が 上[あ]がった。: The vegetable harvest was poor, and prices rose.
  日照:
    - sunshine (amount) | penyinaran matahari | နေရောင် ရရှိမှု
    - 雨[あめ] が 続[つづ]き、 日照[にっしょう] が 足[た]りない。: With constant rain, there is too little sunshine.
  肥える:
    - to grow fertile; to grow fat | menjadi subur; menjadi gemuk | မြေဩဇာ ကောင်းလာသည်; ဆူဖြိုးသည်
    - よく 肥[こ]えた 土[つち] では 野菜[やさい] が 大[おお]きく 育[そだ]つ。: Vegetables grow large in fertile soil.
  水産:
    - fisheries | perikanan | ရေထွက်ကုန် လုပ်ငန်း
    - 兄[あに] は 水産[すいさん] の 会社[かいしゃ] で 魚[さかな] を 加工[かこう]して いる。: My brother processes fish at a fisheries company.
  もっぱら:
    - almost entirely | melulu; terutama | အဓိကအားဖြင့် တစ်ခုတည်း
    - 休[やす]み の 日[ひ] は もっぱら 釣[つ]り を して いる。: I spend my days off almost entirely fishing.
  有機:
    - organic | organik | အော်ဂဲနစ်
    - 農薬[のうやく] が 心配[しんぱい] な ので、 有機[ゆうき] 野菜[やさい] を 選[えら]ぶ。: I worry about pesticides, so I choose organic vegetables.
  過疎:
    - depopulation | kekurangan penduduk | လူဦးရေ ကျဲပါးလာခြင်း
    - 若者[わかもの] が 都会[とかい] へ 出[で]て、 村[むら] の 過疎[かそ] が 進[すす]んだ。: Young people left for the cities, and the village became more depopulated.
  植木:
    - garden tree; potted plant | tanaman hias | အလှစိုက်ပင်
    - 毎朝[まいあさ]、 庭[にわ] の 植木[うえき] に 水[みず] を やる。: I water the garden trees every morning.
  多量:
    - large quantity | jumlah besar | ပမာဏများ
    - 肥料[ひりょう] を 多量[たりょう] に 与[あた]える と、 根[ね] が 弱[よわ]る。: Large quantities of fertiliser weaken the roots.
  大木:
    - great tree | pohon besar | သစ်ပင်ကြီး
    - 神社[じんじゃ] に 屋根[やね] より 高[たか]い 大木[たいぼく] が ある。: At the shrine is a great tree taller than the roof.
  しぼむ:
    - to wilt; to deflate | layu; mengempis | ညှိုးသည်; ပိန်ချုံ့သည်
    - この 花[はな] は 朝[あさ] 咲[さ]いて、 昼[ひる] には しぼむ。: This flower opens in the morning and wilts by noon.
  園芸:
    - gardening | berkebun | ဥယျာဉ် စိုက်ပျိုးခြင်း
    - 母[はは] の 趣味[しゅみ] は 園芸[えんげい] で、 庭[にわ] は 花[はな] で いっぱい だ。: My mother's hobby is gardening, and the garden is full of flowers.
  農民:
    - farming people | kaum tani | တောင်သူလယ်သမား
    - 昔[むかし] の 農民[のうみん] は 税金[ぜいきん] を 米[こめ] で 納[おさ]めた。: Farmers of old paid their taxes in rice.
  産卵:
    - spawning; laying eggs | bertelur | ဥချခြင်း
    - この 魚[さかな] は 産卵[さんらん] の ため に 川[かわ] へ 戻[もど]る。: This fish returns to the river to spawn.
kanji:
  狙:
    - aim at | membidik | ချိန်ရွယ်
    - The <beast> is hungry and, <moreover>, has found something to <aim at>.
  棒:
    - stick | tongkat | တုတ်ချောင်း
    - A <tree> can <offer up> a branch to be your walking <stick>.
  干:
    - dry out | menjemur | နေလှန်း
    - On <one> pole, hang <ten> fish to <dry out>.
  汚:
    - dirty | kotor | ညစ်ပတ်
    - Stir the <water> with <one> <bent twig>, and it turns <dirty>.
  耕:
    - till | membajak | ထွန်ယက်
    - With a <plough> and a <well>, you have all you need to <till>.
  舟:
    - boat | perahu | လှေ
    - Seen from above, two passengers sit with an oar laid across their narrow <boat>.
  畜:
    - livestock | ternak | မွေးမြူရေး တိရစ္ဆာန်
    - The <dark> shapes grazing in the <rice field> are <livestock>.
  湾:
    - bay | teluk | ပင်လယ်အော်
    - <Water> up to your <armpits>, and a shore curved like a <bow>, make a <bay>.
  蔵:
    - storehouse | lumbung | ကျီ
    - A <retainer> with a <battle-axe> stands under the <grass> thatch, guarding the <storehouse>.
  豊:
    - abundant | melimpah | ပေါများ
    - The stalks <bend> under every <bean> when the crop is <abundant>.
  恵:
    - blessing | karunia | ကောင်းချီး
    - <Ten> sacks from one <rice field> fill your <heart> with a sense of <blessing>.
  群:
    - flock | kawanan | အုပ်စု
    - Where <you> lead one <sheep>, there follows the whole <flock>.
  卵:
    - egg | telur | ဥ
    - The Easter <hare> paints a <dot> and another <dot> on each <egg>.
grammar:
  o-tsuujite:
    means: throughout | sepanjang | တစ်လျှောက်လုံး
    formation: period of time + を 通[つう]じて
    explain: Says that a state holds for the whole of a long period, such as a year or a lifetime. After a person or a medium, the same phrase means “by way of”.
    mistake:
      wrong: 三時[さんじ] を 通[つう]じて、 暖[あたた]かい。
      right: 一年[いちねん] を 通[つう]じて、 暖[あたた]かい。
      why: It needs a span of time, not a point.
    neighbour:
      〜に わたって: に わたって stresses how long or wide something extends; を 通[つう]じて says that it holds all through.
    examples:
      - 温室[おんしつ] では 一年[いちねん] <を 通[つう]じて> 花[はな] を 栽培[さいばい]できる。: In a greenhouse you can grow flowers throughout the year.
      - この 湾[わん] は 四季[しき] <を 通[つう]じて> 魚[さかな] が 多[おお]い。: This bay has plenty of fish through all four seasons.
      - 祖父[そふ] は 生涯[しょうがい] <を 通[つう]じて> 山林[さんりん] を 守[まも]った。: My grandfather looked after the woodland throughout his life.
    exercises:
      - choose:
          酪農[らくのう] は 年間[ねんかん] <を 通[つう]じて> 休[やす]み が ない。: In dairy farming there are no days off throughout the year.
        wrong:
          を 前[まえ] に: This means “with it just ahead”.
          を 最後[さいご] に: This marks a last occasion.
      - choose:
          夏[なつ] を <通[つう]じて>、 日照[にっしょう] が 少[すく]なかった。: There was little sunshine throughout the summer.
        wrong:
          除[のぞ]いて: This means “except for”.
          頼[たよ]り に: This means “relying on”.
      - spot:
          井戸[いど] の 水[みず] は 一年[いちねん] <を> 通[つう]じて 冷[つめ]たい。: The well water is cold throughout the year.
        error: が
        why: The period takes を.
      - order:
          この 木[き] は <四季[しき] / を / 通[つう]じて> 青々[あおあお] と して いる。: This tree is lush and green through all four seasons.
  to-ittara:
    means: you should have seen how | bukan main | ဆိုတာ ပြောမနေပါနဲ့တော့
    formation: noun (often adjective + さ) + と いったら
    explain: Takes up a quality in order to exclaim at how extreme it was. It conveys amazement from your own experience.
    mistake:
      wrong: その 甘[あま]く と いったら=言う、 驚[おどろ]く ほど だ。
      right: その 甘[あま]さ と いったら=言う、 驚[おどろ]く ほど だ。
      why: Turn the adjective into a noun with さ.
    neighbour:
      〜と いえば: と いえば brings up an association; this use of と いったら exclaims at a degree.
    examples:
      - 朝[あさ] 採[と]った 果実[かじつ] の 甘[あま]さ <と いったら=言う>、 砂糖[さとう] の よう だ。: The sweetness of fruit picked in the morning! It is like sugar.
      - 冬[ふゆ] の 漁船[ぎょせん] の 寒[さむ]さ <と いったら=言う>、 言葉[ことば] に できない。: The cold on a fishing boat in winter is beyond words.
      - 豊作[ほうさく] の 時[とき] の うれしさ <と いったら=言う>、 疲[つか]れ も 忘[わす]れる ほど だ。: The joy of a bumper crop! You even forget your tiredness.
    exercises:
      - choose:
          あの 大木[たいぼく] の 高[たか]さ <と いったら=言う>、 ビル の よう だった。: You should have seen the height of that tree; it was like a tower block.
        wrong:
          に 反[はん]して: This means “contrary to”.
          を 通[つう]じて: This means “throughout”.
      - choose:
          田植[たう]え の <忙[いそが]しさ> と いったら=言う、 食事[しょくじ] も できない ほど だ。: You should see how busy rice planting is; we cannot even eat.
        wrong:
          忙[いそが]しく: A noun is needed after の.
          忙[いそが]しくて: The て-form is not a noun.
      - type:
          夕方[ゆうがた] の 水田[すいでん] の <美[うつく]しさ> と いったら=言う、 絵[え] の よう だ。: The beauty of the paddies at dusk! It is like a painting.
        from: 美[うつく]しい
        why: Make a noun with さ.
      - spot:
          魚[さかな] の 群[む]れ の 大[おお]きさ <と> いったら=言う、 島[しま] の よう だった。: You should have seen the size of the shoal; it was like an island.
        error: を
        why: The fixed phrase begins with と.
  atari-per:
    means: per | per | တစ်ခုလျှင်
    forms: あたり
    formation: a unit (usually one of something) + あたり
    explain: Gives a rate or an average for each unit. It is usual with prices, yields and statistics. Before a noun it takes の.
    mistake:
      wrong: 一人[ひとり] の あたり 千円[せんえん] です。
      right: 一人[ひとり] あたり 千円[せんえん] です。
      why: あたり follows the unit directly.
    neighbour:
      〜ずつ: ずつ follows the amount handed out; あたり follows the unit that you divide by.
    examples:
      - この 苗[なえ] は 一本[いっぽん] <あたり> 百円[ひゃくえん] です。: These seedlings are 100 yen each.
      - 一人[ひとり] <あたり> の 米[こめ] の 消費[しょうひ] は 減[へ]って いる。: Rice consumption per person is falling.
      - 一時間[いちじかん] <あたり> 二[に] キロ の 葉[は] を 摘[つ]む。: I pluck two kilos of leaves per hour.
    exercises:
      - choose:
          貯蔵[ちょぞう] の 費用[ひよう] は 一箱[ひとはこ] <あたり> 五十円[ごじゅうえん] だ。: Storage costs fifty yen per box.
        wrong:
          がかり: This counts the people or time needed for a job.
          だらけ: This means “covered in”.
      - choose:
          一人[ひとり] あたり <の> 農地[のうち] は 狭[せま]い。: The farmland per person is small.
        wrong:
          を: を cannot link two nouns.
          な: あたり takes の before a noun.
      - spot:
          この 果実[かじつ] は 一個[いっこ] <あたり> 二百円[にひゃくえん] に なる。: This fruit works out at 200 yen per piece.
        error: ごろ
        why: ごろ is only for approximate times.
      - order:
          <一人[ひとり] / あたり / の / 料金[りょうきん] は> 千円[せんえん] です。: The charge per person is 1,000 yen.
  toka-hearsay:
    means: I hear that (or something) | kabarnya (kalau tidak salah) | ဆိုလားပဲ
    formation: plain form + とか (聞[き]いた, 言[い]って いた)
    explain: Passes on something that you heard, while showing that you are unsure of the details. The sentence may simply end at とか.
    mistake:
      wrong: 今年[ことし] は 不作[ふさく] な とか 聞[き]いた。
      right: 今年[ことし] は 不作[ふさく] だ とか 聞[き]いた。
      why: A quotation ends in だ, not な.
    neighbour:
      〜そう だ: そう だ reports plainly; とか is vaguer and does not vouch for it.
    examples:
      - 今年[ことし] は お茶[ちゃ] が 不作[ふさく] だ <とか> 聞[き]きました。: I heard something about tea having a poor harvest this year.
      - 息子[むすこ] さん は 林業[りんぎょう] を 始[はじ]めた <とか>。: I hear your son has gone into forestry.
      - この 品種[ひんしゅ] は 害虫[がいちゅう] に 強[つよ]い <とか> 言[い]って いた。: He said something about this variety resisting pests.
    exercises:
      - choose:
          あの 農村[のうそん] は 過疎[かそ] が 進[すす]んで いる <とか> 聞[き]いた。: I heard something about that village losing its people.
        wrong:
          ほど: This marks a degree.
          しか: しか needs a negative.
      - choose:
          この 花[はな] は 外国[がいこく] が 原産[げんさん] <だ> とか。: I hear this flower comes from abroad.
        wrong:
          な: な is used only before a noun or の.
          を: を cannot end the quoted statement.
      - type:
          昨日[きのう] は 漁船[ぎょせん] が <出[で]なかった> とか 聞[き]いた。: I heard that the fishing boats did not go out yesterday, or something.
        from: 出[で]ませんでした
        why: Report what you heard in the plain form.
      - order:
          <あの 人[ひと] は / 畜産[ちくさん] を / やめた / とか> 聞[き]いた。: I heard that he gave up livestock farming, or something.
        also: 2134
  tatte-even-if:
    means: even if (casual) | biarpun (santai) | ရင်တောင် (အပြောသုံး)
    forms: たって だって
    formation: past form + って; い-adjective く + たって; noun + だって
    explain: A casual spoken form of て も. It often comes with いくら or どんなに, and carries a note of resignation or insistence.
    mistake:
      wrong: いくら 待[ま]つ たって、 雨[あめ] は 降[ふ]らない。
      right: いくら 待[ま]った って、 雨[あめ] は 降[ふ]らない。
      why: Start from the past form and add って.
    neighbour:
      〜て も: て も suits any register; たって belongs to relaxed talk.
    examples:
      - いくら <耕[たがや]した って>、 水[みず] が なければ 育[そだ]たない よ。: However much you till, nothing will grow without water.
      - 形[かたち] が <悪[わる]く たって>、 味[あじ] は 同[おな]じ だ。: Even if the shape is bad, the taste is the same.
      - 今[いま] から 水[みず] を <やった って>、 しぼんだ 花[はな] は 戻[もど]らない。: Even if you water it now, the wilted flower will not recover.
    exercises:
      - choose:
          いくら <急[いそ]いだ> って、 苗[なえ] は すぐ には 育[そだ]たない。: However much you hurry, seedlings do not grow at once.
        wrong:
          急[いそ]いで: Use the past form before って.
          急[いそ]げば: A condition cannot go with いくら here.
      - choose:
          どんなに <高[たか]く> たって、 有機[ゆうき] 野菜[やさい] を 買[か]う よ。: However expensive they are, I buy organic vegetables.
        wrong:
          高[たか]い: An い-adjective takes く before たって.
          高[たか]さ: A noun cannot take たって.
      - type:
          いくら <探[さが]した> って、 今日[きょう] は 群[む]れ は いない よ。: However hard you look, there are no shoals today.
        from: 探[さが]す
        why: Use the plain past before って.
      - spot:
          <小[ちい]さく> たって、 自分[じぶん] の 畑[はたけ] が ほしい。: Even if it is small, I want a field of my own.
        error: 小[ちい]さな
        why: Use the く-form before たって.
passages:
  grower:
    title: A fisherman who plants trees | Nelayan yang menanam pohon | သစ်ပင်စိုက်တဲ့ ရေလုပ်သား
    lines:
      - ¶ 店[みせ] で 使[つか]う 魚[さかな] を 探[さが]して、 小[ちい]さな 漁港[ぎょこう] を 訪[たず]ねた。: Looking for fish to use in my restaurant, I visited a small fishing port.
      - この 湾[わん] では、 一年[いちねん] を 通[つう]じて 良質[りょうしつ] な 魚[さかな] が 手[て] に 入[はい]る とか 聞[き]いた から だ。: I had heard that good-quality fish could be had in this bay throughout the year.
      - ところが、 約束[やくそく]した 男性[だんせい] は 漁船[ぎょせん] ではなく、 山[やま] に いた。: But the man I was to meet was not on his boat; he was in the hills.
      - 木[き] の 苗[なえ] を 植[う]えて いた のだ。: He was planting tree seedlings.
      - ¶ 三十年[さんじゅうねん] 前[まえ]、 過疎[かそ] で 林業[りんぎょう] を する 人[ひと] が 減[へ]り、 山林[さんりん] が 荒[あ]れた。: Thirty years ago, depopulation left few people in forestry, and the woodland was neglected.
      - 雨[あめ] の たび に 多量[たりょう] の 泥[どろ] が 海[うみ] へ 流[なが]れ、 魚[さかな] が 産卵[さんらん]する 場所[ばしょ] が 埋[う]まって しまった と 言[い]う。: With every rain, he says, large amounts of mud ran into the sea and buried the places where fish spawned.
      - 「あの ころ の 海[うみ] の 寂[さび]しさ と いったら=言う ね。 いくら 船[ふね] を 出[だ]した って、 群[む]れ が いない んだ」: “You should have seen how empty the sea was then. However often we put out, there were no shoals.”
      - ¶ そこで 男性[だんせい] は 農村[のうそん] の 人[ひと] たち と 協力[きょうりょく]し、 毎年[まいとし]、 一人[ひとり] あたり 二十本[にじゅっぽん] の 木[き] を 植[う]えて きた。: So he joined forces with the farming villages, and they have planted twenty trees per person every year.
      - 今[いま] では 葉[は] が 青々[あおあお] と 茂[しげ]り、 根[ね] が 土壌[どじょう] を 支[ささ]えて いる。: Now the leaves grow thick and green, and the roots hold the soil.
      - 山[やま] の 水[みず] は 水田[すいでん] を 通[とお]って 海[うみ] に 届[とど]き、 再[ふたた]び 魚[さかな] を 育[はぐく]む ように なった。: Water from the hills passes through the paddies to the sea, and nurtures fish once more.
      - ¶ 私[わたし] は これ まで、 もっぱら 値段[ねだん] と 味[あじ] で 材料[ざいりょう] を 選[えら]んで きた。: Until now I have chosen ingredients almost entirely by price and taste.
      - これから は、 その 恵[めぐ]み を 守[まも]って いる 人[ひと] の こと も 客[きゃく] に 伝[つた]えたい。: From now on I want to tell customers about the people who protect that bounty, too.
    questions:
      - ask: 昔[むかし]、 魚[さかな] が 減[へ]った の は なぜ です か。
        right: 山[やま] の 泥[どろ] で、 卵[たまご] を 産[う]む 場所[ばしょ] が なくなった から
        wrong:
          - 水田[すいでん] の 農薬[のうやく] で、 海[うみ] の 水[みず] が 汚[よご]れた から
          - 漁船[ぎょせん] が 増[ふ]えて、 小[ちい]さい 魚[さかな] まで 売[う]った から
          - 木[き] が 茂[しげ]って、 水[みず] が 海[うみ] に 届[とど]かなく なった から
        evidence: 6
      - ask: 「私[わたし]」 は これから どう したい と 考[かんが]えて います か。
        right: 生産[せいさん]する 人[ひと] の 努力[どりょく] を 客[きゃく] に 知[し]らせたい。
        wrong:
          - 値段[ねだん] と 味[あじ] だけ で 材料[ざいりょう] を 選[えら]びたい。
          - 客[きゃく] と 一緒[いっしょ]に 山[やま] に 木[き] を 植[う]えたい。
          - 店[みせ] で 使[つか]う 魚[さかな] を 自分[じぶん] で 育[そだ]てたい。
        evidence: 12
dialogues:
  vegetables:
    title: The price of tomatoes | Harga tomat | ခရမ်းချဉ်သီး ဈေး
    scene: home
    lines:
      - (min) 小野[おの] さん、 今年[ことし] は トマト が 豊作[ほうさく] だ とか。 僕[ぼく] の 店[みせ] に 売[う]って いただけません か。: Mrs Ono, I hear you have a bumper crop of tomatoes this year. Would you sell to my restaurant?
      - (ono) いい わ よ。 でも、 農薬[のうやく] を 使[つか]わない から、 害虫[がいちゅう] に 食[た]べられた の も ある わ。: Certainly. But I use no pesticide, so some have been nibbled by pests.
      - (min) 少[すこ]し 傷[きず] が あった って、 スープ に すれば 同[おな]じ です。 一年[いちねん] を 通[つう]じて お願[ねが]いできます か。: Even if they are a little marked, it makes no difference in soup. Could you supply me throughout the year?
      - (ono) 温室[おんしつ] が ない から、 夏[なつ] だけ ね。 冬[ふゆ] は 知人[ちじん] を 紹介[しょうかい]する わ。 手広[てびろ]く 栽培[さいばい]して いる 人[ひと] よ。: I have no greenhouse, so only in summer. For winter I will introduce someone I know. He grows on a large scale.
      - (min) 助[たす]かります。 一個[いっこ] あたり、 いくら でしょう。: That is a help. How much per tomato?
      - (ono) お金[かね] より、 春[はる] に 畑[はたけ] を 耕[たがや]して ほしい の。 あの 腰[こし] の 痛[いた]さ と いったら=言う、 もう 大変[たいへん]。: Rather than money, I would like you to till the field in spring. The pain in my back is just dreadful.
      - (min) 任[まか]せて ください。 この 庭[にわ] だけ です よね。: Leave it to me. It is just this garden, isn't it?
      - (ono) いいえ、 ここ から 見[み]える 農地[のうち]、 全部[ぜんぶ] よ。: No, all the farmland you can see from here.
    questions:
      - ask: 男[おとこ]の人[ひと] は 冬[ふゆ] の トマト を どう します か。
        right: 女[おんな]の人[ひと] の 知人[ちじん] に 頼[たの]む。
        wrong:
          - 女[おんな]の人[ひと] の 温室[おんしつ] で 作[つく]る。
          - 夏[なつ] の トマト を 貯蔵[ちょぞう]して おく。
          - 自分[じぶん] で 農地[のうち] を 借[か]りて 作[つく]る。
        evidence: 4
      - ask: 女[おんな]の人[ひと] は トマト の 代[か]わり に 何[なに] を 求[もと]めました か。
        right: 畑[はたけ] の 仕事[しごと] を する こと
        wrong:
          - スープ を 届[とど]ける こと
          - 代金[だいきん] を 先[さき] に 払[はら]う こと
          - 温室[おんしつ] を 建[た]てる こと
        evidence: 6
checked: 摘[つ]む 一箱[ひとはこ] 一個[いっこ] 二十本[にじゅっぽん]
