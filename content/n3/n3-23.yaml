words:
  農業:
    - agriculture | pertanian | စိုက်ပျိုးရေး
    - この 村[むら] は 昔[むかし] から 農業[のうぎょう] が 盛[さか]ん だ。: Agriculture has long thrived in this village.
  葉っぱ:
    - leaf (everyday word) | daun (ragam lisan) | သစ်ရွက် (အပြောသုံး)
    - 虫[むし] が キャベツ の 葉[は]っぱ を 食[た]べて いる。: Bugs are eating the cabbage leaves.
  羽:
    - feather; wing | bulu burung; sayap | ငှက်မွေး; အတောင်
    - 鳥[とり] が 羽[はね] を 広[ひろ]げて 飛[と]んで いった。: The bird spread its wings and flew off.
  日陰:
    - shade | tempat teduh | အရိပ်
    - 暑[あつ]い から、日陰[ひかげ] で 少[すこ]し 休[やす]もう。: It's hot, so let's rest a little in the shade.
  捕る:
    - to catch (an animal) | menangkap (hewan) | ဖမ်းသည် (တိရစ္ဆာန်)
    - 子供[こども] の とき、よく 川[かわ] で 魚[さかな] を 捕[と]った。: As a child I often caught fish in the river.
  農家:
    - farmer; farming family | petani; keluarga petani | လယ်သမား; တောင်သူအိမ်ထောင်စု
    - 近所[きんじょ] の 農家[のうか] から 米[こめ] を 買[か]って いる。: I buy my rice from a local farmer.
  雑草:
    - weed | rumput liar | ပေါင်းပင်
    - 朝[あさ] の うち に 庭[にわ] の 雑草[ざっそう] を 抜[ぬ]いた。: I pulled up the weeds in the garden during the morning.
  巣:
    - nest | sarang | အသိုက်
    - 鳥[とり] が 屋根[やね] の 下[した] に 巣[す] を 作[つく]った。: A bird built a nest under the roof.
  丘:
    - hill | bukit | တောင်ကုန်း
    - 丘[おか] の 上[うえ] から 港[みなと] が 見[み]える。: You can see the harbour from the top of the hill.
  放す:
    - to set free; to let go | melepaskan | လွှတ်သည်
    - 小[ちい]さい 魚[さかな] は 海[うみ] に 放[はな]して やった。: I let the small fish go in the sea.
  土地:
    - plot of land; locality | lahan; daerah | မြေကွက်; ဒေသ
    - 広[ひろ]い 土地[とち] を 借[か]りて、野菜[やさい] を 作[つく]りたい。: I want to rent a large plot and grow vegetables.
  肥料:
    - fertiliser | pupuk | မြေဩဇာ
    - 月[つき] に 一回[いっかい]、トマト に 肥料[ひりょう] を やる。: I give the tomatoes fertiliser once a month.
  しっぽ:
    - tail | ekor | အမြီး
    - 犬[いぬ] が うれしそう に しっぽ を 振[ふ]って いる。: The dog is wagging its tail happily.
  野原:
    - open grassy field | padang rumput | မြက်ခင်းလွင်ပြင်
    - 子供[こども] たち が 広[ひろ]い 野原[のはら] を 走[はし]って いる。: Children are running across the wide field.
  抜ける:
    - to come out; to be missing | tercabut; terlewat | ကျွတ်သည်; ကျန်ခဲ့သည်
    - この 大根[だいこん] は 引[ひ]いて も なかなか 抜[ぬ]けない。: This radish just won't come out when I pull it.
  土:
    - soil | tanah | မြေကြီး
    - 靴[くつ] の 土[つち] を 落[お]として から 入[はい]って ください。: Please knock the soil off your shoes before coming in.
  植物:
    - plant | tumbuhan | အပင်
    - 植物[しょくぶつ] が 育[そだ]つ には 水[みず] と 光[ひかり] が 必要[ひつよう] だ。: Plants need water and light to grow.
  蚊:
    - mosquito | nyamuk | ခြင်
    - 耳[みみ] の そば で 蚊[か] の 音[おと] が して、眠[ねむ]れない。: A mosquito is whining by my ear and I can't sleep.
  かご:
    - basket; cage | keranjang; sangkar | ခြင်းတောင်း; လှောင်အိမ်
    - 取[と]った みかん は この かご に 入[い]れて ください。: Put the mandarins you pick in this basket.
  湿る:
    - to get damp | menjadi lembap | စိုထိုင်းသည်
    - 昨日[きのう] の 雨[あめ] で、土[つち] が まだ 湿[しめ]って いる。: The soil is still damp from yesterday's rain.
  作物:
    - crop | tanaman pertanian | ကောက်ပဲသီးနှံ
    - 台風[たいふう] で 畑[はたけ] の 作物[さくもつ] が だめ に なった。: The typhoon ruined the crops in the fields.
  竹:
    - bamboo | bambu | ဝါး
    - 祖父[そふ] は 竹[たけ] で かご を 作[つく]る。: My grandfather makes baskets out of bamboo.
  昆虫:
    - insect | serangga | အင်းဆက်
    - 昆虫[こんちゅう] には 足[あし] が 六本[ろっぽん] ある。: Insects have six legs.
  まく:
    - to sow | menabur benih | မျိုးစေ့ကြဲသည်
    - 春[はる] に なったら、庭[にわ] に 花[はな] の 種[たね] を まこう。: When spring comes, let's sow flower seeds in the garden.
  天然:
    - natural; wild | alami | သဘာဝအတိုင်း ဖြစ်သော
    - この 魚[さかな] は 天然[てんねん] な ので、少[すこ]し 高[たか]い です。: This fish is wild, so it costs a little more.
  穀物:
    - grain; cereal | biji-bijian | နှံစားသီးနှံ
    - 米[こめ] など の 穀物[こくもつ] は 長[なが]く 保存[ほぞん]できる。: Grains such as rice keep for a long time.
  松:
    - pine tree | pohon pinus | ထင်းရှူးပင်
    - 松[まつ] の 葉[は] は 冬[ふゆ] でも 緑[みどり] だ。: Pine needles are green even in winter.
  生き物:
    - living creature | makhluk hidup | သက်ရှိသတ္တဝါ
    - この 池[いけ] には いろいろ な 生[い]き物[もの] が いる。: All sorts of creatures live in this pond.
  掘る:
    - to dig | menggali | တူးသည်
    - 木[き] を 植[う]える ため に、深[ふか]い 穴[あな] を 掘[ほ]った。: I dug a deep hole to plant a tree.
  のどか:
    - tranquil | tenteram | အေးချမ်းသာယာသော
    - 鳥[とり] の 声[こえ] しか 聞[き]こえない、のどか な 村[むら] だ。: It is a tranquil village where you hear only birds.
  稲:
    - rice plant | padi | စပါးပင်
    - 秋[あき] に なって、田[た]んぼ の 稲[いね] が 黄色[きいろ]く なった。: Autumn came and the rice in the paddies turned yellow.
  梅:
    - Japanese plum | prem Jepang | ဂျပန်ဆီးပင်
    - 梅[うめ] は 桜[さくら] より 早[はや]く 咲[さ]く。: Plum trees bloom earlier than cherries.
  漁業:
    - fishing industry | perikanan | ငါးလုပ်ငန်း
    - この 島[しま] の 人[ひと] は 漁業[ぎょぎょう] で 生活[せいかつ]して いる。: The people of this island live by fishing.
  埋める:
    - to bury; to fill in | mengubur; menimbun | မြှုပ်သည်; ဖို့သည်
    - 犬[いぬ] が 庭[にわ] に 骨[ほね] を 埋[う]めた。: The dog buried a bone in the garden.
  素朴:
    - simple and homely | bersahaja | ရိုးရှင်းသော
    - 塩[しお] だけ で 作[つく]った 素朴[そぼく] な 料理[りょうり] が 好[す]き だ。: I like simple dishes made with nothing but salt.
  小麦:
    - wheat | gandum | ဂျုံ
    - この パン は 北海道[ほっかいどう] の 小麦[こむぎ] を 使[つか]って いる。: This bread uses Hokkaido wheat.
  芝生:
    - lawn | halaman berumput | မြက်ခင်း
    - 公園[こうえん] の 芝生[しばふ] に 座[すわ]って 弁当[べんとう] を 食[た]べた。: We sat on the lawn in the park and ate our packed lunches.
  漁師:
    - fisherman | nelayan | တံငါသည်
    - 漁師[りょうし] は 暗[くら]い うち に 船[ふね] を 出[だ]す。: Fishermen take their boats out while it is still dark.
  刈る:
    - to mow; to reap | memangkas; menuai | ရိတ်သည်
    - 伸[の]びた 草[くさ] を 機械[きかい] で 刈[か]った。: I mowed the overgrown grass with a machine.
  険しい:
    - rugged; grim | terjal; tegang (wajah) | မတ်စောက်ကြမ်းတမ်းသော; တင်းမာသော
    - ここ から 先[さき] は 道[みち] が 険[けわ]しく なる。: From here on the path gets rugged.
  収穫:
    - harvest | panen | ရိတ်သိမ်းခြင်း
    - 赤[あか]く なった りんご から 収穫[しゅうかく]します。: We harvest the apples that have turned red first.
  小屋:
    - hut; shed | pondok; gubuk | တဲ
    - 使[つか]った 道具[どうぐ] は 裏[うら] の 小屋[こや] に 戻[もど]して ください。: Return the tools you used to the shed at the back.
  網:
    - net | jaring | ပိုက်ကွန်
    - 大[おお]きな 魚[さかな] が 網[あみ] に かかった。: A big fish got caught in the net.
  枯れる:
    - to wither | layu; mati kering | ညှိုးခြောက်သည်
    - 水[みず] を やらなかった ので、花[はな] が 枯[か]れた。: The flowers withered because I didn't water them.
  青白い:
    - pale; bluish white | pucat; putih kebiruan | ဖြူဖျော့သော
    - 青白[あおじろ]い 顔[かお] を して いる けど、大丈夫[だいじょうぶ]？: You look pale. Are you all right?
  種:
    - seed | biji; benih | အစေ့
    - この ぶどう は 種[たね] が なくて 食[た]べ やすい。: These grapes have no seeds and are easy to eat.
  牧場:
    - livestock farm | peternakan | မွေးမြူရေးခြံ
    - おじ の 牧場[ぼくじょう] には 牛[うし] が たくさん いる。: There are a lot of cows on my uncle's farm.
  市場:
    - marketplace | pasar | ဈေး
    - 朝[あさ] の 市場[いちば] で 新鮮[しんせん] な 魚[さかな] を 買[か]った。: I bought fresh fish at the morning market.
  生える:
    - to grow; to sprout | tumbuh | ပေါက်သည်
    - 誰[だれ] も 住[す]んで いない 家[いえ] の 庭[にわ] に 草[くさ] が 生[は]えて いる。: Grass is growing in the garden of the empty house.
  一面:
    - all over; one aspect | sehamparan; satu sisi | တစ်ပြင်လုံး; တစ်ဖက်
    - 丘[おか] 一面[いちめん] に 黄色[きいろ]い 花[はな] が 咲[さ]いて いる。: Yellow flowers are blooming all over the hill.
  芽:
    - sprout | tunas | အညှောက်
    - 種[たね] を まいて 五日[いつか] で 芽[め] が 出[で]た。: Sprouts came up five days after I sowed the seeds.
  馬:
    - horse | kuda | မြင်း
    - 牧場[ぼくじょう] で 初[はじ]めて 馬[うま] に 乗[の]った。: I rode a horse for the first time at the farm.
  産地:
    - producing area | daerah penghasil | ထွက်ရှိရာဒေသ
    - 静岡[しずおか] は みかん の 産地[さんち] として 有名[ゆうめい] だ。: Shizuoka is famous as a mandarin-growing area.
  実る:
    - to bear fruit | berbuah | အသီးသီးသည်
    - 今年[ことし] は ぶどう が たくさん 実[みの]った。: The vines bore a lot of grapes this year.
  年中:
    - all year round | sepanjang tahun | တစ်နှစ်ပတ်လုံး
    - 私[わたし] の 国[くに] は 年中[ねんじゅう] 暑[あつ]くて、冬[ふゆ] が ない。: My country is hot all year round and has no winter.
  根:
    - root | akar | အမြစ်
    - 雑草[ざっそう] は 根[ね] から 抜[ぬ]かない と、また 生[は]える。: Unless you pull weeds up by the root, they grow back.
  羊:
    - sheep | domba | သိုး
    - この セーター は 羊[ひつじ] の 毛[け] で できて いる。: This sweater is made of sheep's wool.
  気候:
    - climate | iklim | ရာသီဥတု (ဒေသအလိုက်)
    - この 作物[さくもつ] は 暖[あたた]かい 気候[きこう] に 合[あ]って いる。: This crop is suited to a warm climate.
  散る:
    - to fall; to scatter | berguguran; berpencar | ကြွေသည်; ပြန့်ကျဲသည်
    - 強[つよ]い 風[かぜ] で 桜[さくら] が 散[ち]って しまった。: The cherry blossoms fell in the strong wind.
  せっせと:
    - busily; diligently | dengan giat | မနားမနေ
    - 鳥[とり] が せっせと 巣[す] に えさ を 運[はこ]んで いる。: The bird is busily carrying food to its nest.
  実:
    - fruit on a plant; nut | buah (di pohon) | အသီး
    - 庭[にわ] の 木[き] に 赤[あか]い 実[み] が なった。: Red fruit has grown on the tree in the garden.
  鶏:
    - chicken (the bird) | ayam | ကြက်
    - うち の 鶏[にわとり] は 毎朝[まいあさ] 卵[たまご] を 産[う]む。: Our chickens lay eggs every morning.
  日光:
    - sunlight | sinar matahari | နေရောင်
    - この 花[はな] は 日光[にっこう] が よく 当[あ]たる 場所[ばしょ] に 置[お]いて ください。: Put this flower where it gets plenty of sunlight.
  刺す:
    - to sting; to stab | menyengat; menusuk | တုပ်သည်; ထိုးသည်
    - 蚊[か] に 刺[さ]されて、足[あし] が かゆい。: I was bitten by a mosquito and my leg itches.
  ぐんぐん:
    - by leaps and bounds | dengan pesat | တရိပ်ရိပ်
    - 雨[あめ] の 後[あと]、竹[たけ] が ぐんぐん 伸[の]びた。: After the rain, the bamboo shot up by leaps and bounds.
kanji:
  玉:
    - jewel; ball | permata; bola | ကျောက်မျက်; အလုံး
    - The shining <dot> on the belt of the <king> is a <jewel>.
  岸:
    - shore | tepi; pantai | ကမ်း
    - Where the <mountain> ends in a <cliff>, the swimmer finds a <dry> strip of <shore>.
  礼:
    - bow; thanks | hormat; terima kasih | အရိုအသေ; ကျေးဇူးတင်ခြင်း
    - Before the <altar>, you bend like a <hook> in a deep <bow>.
  折:
    - fold; snap | melipat; mematahkan | ခေါက်; ချိုး
    - One <hand> swings the <axe>, and the branches <fold> in two.
  農:
    - farming | pertanian | စိုက်ပျိုးရေး
    - You <bend> over and scrape the ground with a <clam> shell. That is how people began <farming>.
  羽:
    - feather; wing | bulu; sayap | ငှက်မွေး; အတောင်
    - Two wings hang side by side, and each little stroke inside is a <feather>.
  草:
    - grass | rumput | မြက်
    - Cut the <grass> at night, and <early> next morning there is yet more <grass>.
  植:
    - plant | menanam | စိုက်
    - Hold the young <tree> quite <straight> as you <plant> it.
  竹:
    - bamboo | bambu | ဝါး
    - Two tall stalks, each with a tuft of leaves at the top, make a grove of <bamboo>.
  虫:
    - insect | serangga | ပိုးကောင်
    - In the <middle> of your rice, <one> black <dot> starts to walk. It is an <insect>.
  漁:
    - fishing | menangkap ikan | ငါးဖမ်းခြင်း
    - Hauling <fish> out of the <water> all night is the work of <fishing>.
  馬:
    - horse | kuda | မြင်း
    - A mane streams above four galloping legs and a curved tail. It is a <horse>.
  根:
    - root | akar | အမြစ်
    - You trip beside a <tree> and turn to <stare> at the guilty <root>.
grammar:
  ageru-finish:
    means: to finish doing completely | menyelesaikan sampai tuntas | ပြီးမြောက်အောင် လုပ်သည်
    formation: ます stem + 上[あ]げる
    explain: After a stem, 上[あ]げる says that work was carried through to a finished result. It goes with verbs of making, such as 作[つく]る, 書[か]く and 育[そだ]てる, and suggests effort.
    mistake:
      wrong: 一人[ひとり] で 小屋[こや] を 作[つく]る 上[あ]げた。
      right: 一人[ひとり] で 小屋[こや] を 作[つく]り 上[あ]げた。
      why: 上[あ]げる joins the ます stem.
    neighbour:
      〜終[お]わる: 終[お]わる only says that an action ended. 上[あ]げる says that something was completed.
    examples:
      - 祖父[そふ] は 三十年[さんじゅうねん] かけて、この 牧場[ぼくじょう] を 作[つく]り <上[あ]げた>。: My grandfather spent thirty years building up this farm.
      - 農業[のうぎょう] について の レポート を やっと 書[か]き <上[あ]げた>。: I have finally finished writing my report on agriculture.
      - 母[はは] は 農家[のうか] の 仕事[しごと] を しながら、五人[ごにん] の 子[こ] を 育[そだ]て <上[あ]げた>。: My mother brought five children up to adulthood while working the farm.
    exercises:
      - choose:
          長[なが]い 小説[しょうせつ] を <書[か]き> 上[あ]げた。: I finished writing a long novel.
        wrong:
          書[か]く: The dictionary form cannot join 上[あ]げる.
          書[か]いた: The た form cannot join 上[あ]げる.
      - choose:
          みんな で 新[あたら]しい 畑[はたけ] を 作[つく]り <上[あ]げた>。: Together we completed a new field.
        wrong:
          始[はじ]めた: This means that you only began.
          続[つづ]けた: This means that you kept on making it.
      - type:
          この 馬[うま] は 父[ちち] が <育[そだ]て> 上[あ]げた。: My father reared this horse until it was fully grown.
        from: 育[そだ]てる
        why: Drop る to make the stem.
      - spot:
          事故[じこ] の 原因[げんいん] を 全部[ぜんぶ] <調[しら]べ> 上[あ]げた。: We investigated every cause of the accident thoroughly.
        error: 調[しら]べる
        why: Use the stem before 上[あ]げる.
  sae-even:
    means: even | bahkan | တောင်
    formation: noun (+ particle) + さえ
    explain: さえ picks an extreme case and lets you infer the rest. It replaces が and を, and follows other particles. A person who is the subject often takes で さえ.
    mistake:
      wrong: 忙[いそが]しくて、水[みず] を 飲[の]む 時間[じかん] が さえ ない。
      right: 忙[いそが]しくて、水[みず] を 飲[の]む 時間[じかん] さえ ない。
      why: さえ replaces が.
    neighbour:
      〜も: も can simply mean "also". さえ always marks a surprising extreme.
    examples:
      - この 土地[とち] には 雑草[ざっそう] <さえ> 生[は]えない。: Not even weeds grow on this land.
      - 今日[きょう] は 日陰[ひかげ] で <さえ> 暑[あつ]い。: Today it is hot even in the shade.
      - 農家[のうか] の 人[ひと] で <さえ>、この 虫[むし] の 名前[なまえ] を 知[し]らなかった。: Even the farmer didn't know this bug's name.
    exercises:
      - choose:
          疲[つか]れて、立[た]つ こと <さえ> できない。: I am so tired that I can't even stand.
        wrong:
          しか: This would mean that standing is all you can do.
          ずつ: ずつ follows an amount.
      - choose:
          その 話[はなし] は 家族[かぞく] <に さえ> 言[い]って いない。: I haven't told even my family about it.
        wrong:
          に しか: This would mean that you told only your family.
          が さえ: さえ never follows が.
      - order:
          <自分[じぶん] の / 名前[なまえ] / さえ / 書[か]けなかった>。: I couldn't write even my own name.
      - spot:
          春[はる] に なって も、芽[め] <さえ> 出[で]ない。: Spring is here, but not even a sprout has come up.
        error: が さえ
        why: さえ takes the place of が.
  mo-ba-mo:
    means: both … and; some … others | ada yang … ada pula yang | လည်း … သလို … လည်း
    formation: noun + も + ば form (な-adjective + なら) + noun + も
    explain: This lists two facts to show variety, or to pile one on the other. The ば here is not a condition. The same verb, often ある or いる, is usually repeated.
    mistake:
      wrong: いい 年[とし] も ある、悪[わる]い 年[とし] も あれば。
      right: いい 年[とし] も あれば、悪[わる]い 年[とし] も ある。
      why: Only the first verb takes ば, and the second ends the sentence.
    neighbour:
      〜し: し lists reasons in conversation. も〜ば〜も stresses the range of cases.
    examples:
      - この 牧場[ぼくじょう] には 馬[うま] <も いれば、羊[ひつじ] も> いる。: This farm has both horses and sheep.
      - 日光[にっこう] が 好[す]き な 植物[しょくぶつ] <も あれば、嫌[きら]い な 植物[しょくぶつ] も> ある。: Some plants like sunlight and others dislike it.
      - 島[しま] の 人[ひと] は 魚[さかな] <も 捕[と]れば、米[こめ] も> 作[つく]る。: The islanders both catch fish and grow rice.
    exercises:
      - choose:
          晴[は]れる 日[ひ] も <あれば>、降[ふ]る 日[ひ] も ある。: Some days are fine and others are wet.
        wrong:
          いれば: いる is for people and animals.
          なければ: This would deny that there are fine days.
      - choose:
          虫[むし] が 好[す]き な 子[こ] も いれば、苦手[にがて] な 子[こ] <も> いる。: Some children like bugs and others can't stand them.
        wrong:
          を: いる takes no object.
          しか: しか needs a negative.
      - type:
          兄[あに] は 料理[りょうり] も <作[つく]れば>、皿[さら] も 洗[あら]う。: My brother both cooks and washes the dishes. (Use the ば form.)
        from: 作[つく]る
        why: Change る to れば.
      - spot:
          私[わたし] には 土地[とち] も <なければ>、お金[かね] も ない。: I have neither land nor money.
        error: ない と
        why: The ば form of ない is なければ.
  ni-awasete:
    means: to suit; in time with | sesuai dengan; mengikuti | နဲ့ ကိုက်ညီအောင်
    formation: noun + に 合[あ]わせて
    explain: You adjust what you do so that it fits something else, such as a season, a person or music. Before a noun it becomes に 合[あ]わせた.
    mistake:
      wrong: 季節[きせつ] で 合[あ]わせて、作物[さくもつ] を 変[か]える。
      right: 季節[きせつ] に 合[あ]わせて、作物[さくもつ] を 変[か]える。
      why: The thing that you fit to takes に.
    neighbour:
      〜に よって: に よって says that things vary. に 合[あ]わせて says that someone adjusts them on purpose.
    examples:
      - 気候[きこう] <に 合[あ]わせて>、まく 種[たね] を 選[えら]ぶ。: We choose which seeds to sow to suit the climate.
      - 市場[いちば] が 始[はじ]まる 時間[じかん] <に 合[あ]わせて> 収穫[しゅうかく]する。: We time the harvest for when the market opens.
      - 村[むら] の 人[ひと] が 歌[うた] <に 合[あ]わせて> 踊[おど]って いる。: The villagers are dancing in time with the song.
    exercises:
      - choose:
          子供[こども] の 速[はや]さ に <合[あ]わせて>、ゆっくり 歩[ある]いた。: I walked slowly to match the child's pace.
        wrong:
          会[あ]って: 会[あ]う means to meet someone.
          備[そな]えて: に 備[そな]えて means "in preparation for".
      - choose:
          土地[とち] に <合[あ]わせた> 肥料[ひりょう] の 使[つか]い方[かた] です。: This is a way of using fertiliser that is tailored to the land.
        wrong:
          合[あ]わせます: A polite form cannot describe a noun here.
          合[あ]わせろ: This is a command.
      - order:
          <相手[あいて] の / 都合[つごう] / に / 合[あ]わせて> 日[ひ] を 決[き]める。: I set the day to suit the other person's schedule.
      - spot:
          音楽[おんがく] <に> 合[あ]わせて 体[からだ] を 動[うご]かす。: We move our bodies in time with the music.
        error: が
        why: What you follow takes に.
  nai-kanaa:
    means: I wish it would | semoga saja | ရင် ကောင်းမှာပဲ
    formation: ない form + かなあ
    explain: The form is negative, but you hope that the thing will happen. It is casual, often said to yourself, and is for things outside your control. 早[はや]く often comes with it.
    mistake:
      wrong: 早[はや]く 春[はる] が 来[こ]なくて かなあ。
      right: 早[はや]く 春[はる] が 来[こ]ない かなあ。
      why: The wish takes the plain ない form.
    neighbour:
      〜たい: たい is for what you want to do yourself. ない かなあ waits for something to happen.
    examples:
      - 早[はや]く 芽[め] が 出[で]<ない かなあ>。: I wish the sprouts would hurry and come up.
      - 誰[だれ]か 草[くさ] を 刈[か]って くれ<ない かなあ>。: I wish someone would mow the grass for me.
      - 肥料[ひりょう] が もう 少[すこ]し 安[やす]く なら<ない かなあ>。: I wish fertiliser would get a little cheaper.
    exercises:
      - choose:
          早[はや]く 雨[あめ] が <やまない> かなあ。: I wish the rain would hurry and stop.
        wrong:
          やんだ: This wonders whether it has stopped.
          降[ふ]らない: This wishes for rain.
      - choose:
          早[はや]く 休[やす]み に ならない <かなあ>。: I wish the holidays would hurry and come.
        wrong:
          そう だ: This reports what you heard.
          はず だ: This states an expectation.
      - type:
          早[はや]く 梅[うめ] が <咲[さ]かない> かなあ。: I wish the plum trees would hurry and bloom.
        from: 咲[さ]く
        why: A wish uses the ない form.
      - spot:
          早[はや]く バス が <来[こ]ない> かなあ。: I wish the bus would hurry and come.
        error: 来[き]て
        why: Use the ない form before かなあ for a wish.
passages:
  weekend-farm:
    title: Half a year in the field | Setengah tahun di ladang | စိုက်ခင်းထဲက ခြောက်လ
    lines:
      - ¶ 今年[ことし] の 春[はる]、小野[おの] さん に 小[ちい]さな 土地[とち] を 借[か]りて、野菜[やさい] を 作[つく]り 始[はじ]めた。: This spring I borrowed a small plot from Mrs Ono and began growing vegetables.
      - それ まで は 種[たね] を まいた こと さえ なかった。: Until then I had never even sown a seed.
      - 早[はや]く 大[おお]きく ならない かなあ と 思[おも]い、朝[あさ] も 晩[ばん] も せっせと 水[みず] を やった。: Wishing they would hurry and grow, I busily watered them morning and evening.
      - ところが、トマト は 葉[は]っぱ が 黄色[きいろ]く なり、半分[はんぶん] が 枯[か]れて しまった。: But the tomatoes' leaves turned yellow, and half of them withered.
      - ¶ 肥料[ひりょう] が 足[た]りない の か と 思[おも]った が、小野[おの] さん は 土[つち] を 掘[ほ]って、「いつも 湿[しめ]って いる から、根[ね] が 弱[よわ]く なった の よ」 と 言[い]った。: I thought they lacked fertiliser, but Mrs Ono dug into the soil and said, "It's always damp, so the roots have weakened."
      - 水[みず] が 好[す]き な 作物[さくもつ] も あれば、そう ではない 作物[さくもつ] も ある の だ そう だ。: Some crops like water and others don't, she says.
      - 土[つち] の 様子[ようす] に 合[あ]わせて 水[みず] を やる ように する と、残[のこ]った トマト は ぐんぐん 伸[の]び、夏[なつ] には かご いっぱい 収穫[しゅうかく]できた。: Once I began watering to suit the state of the soil, the remaining tomatoes shot up, and in summer I harvested a basketful.
      - ¶ 何[なに]か を 育[そだ]て 上[あ]げる には、世話[せわ] を する 前[まえ] に、まず 相手[あいて] を よく 見[み]る こと が 大切[たいせつ] な の だ。: To raise anything well, it matters that you look at it closely before you tend it.
    questions:
      - ask: トマト が 枯[か]れた の は なぜ です か。
        right: 水[みず] が 多[おお]すぎた から
        wrong:
          - 肥料[ひりょう] が 足[た]りなかった から
          - 土[つち] を 深[ふか]く 掘[ほ]った から
          - 日光[にっこう] が 強[つよ]すぎた から
        evidence: 5
      - ask: この 人[ひと] が 一番[いちばん] 言[い]いたい こと は 何[なん] です か。
        right: 様子[ようす] を 見[み]て から 世話[せわ] を する と よい
        wrong:
          - 毎日[まいにち] 同[おな]じ ように 世話[せわ] を する と よい
          - 水[みず] が 好[す]き な 作物[さくもつ] を 選[えら]ぶ と よい
          - 初[はじ]め は 小[ちい]さな 土地[とち] を 借[か]りる と よい
        evidence: 8
dialogues:
  weeding:
    title: That was not a weed | Itu bukan rumput liar | အဲဒါ ပေါင်းပင် မဟုတ်ဘူး
    scene: park
    lines:
      - (ken) 暑[あつ]い なあ。早[はや]く 昼[ひる] に ならない かなあ。: It's so hot. I wish it were lunchtime already.
      - (ono) まだ 九時[くじ] よ。雑草[ざっそう] は 抜[ぬ]いた の？: It's only nine. Have you pulled the weeds?
      - (ken) うん。小屋[こや] の 前[まえ] は 全部[ぜんぶ]。蚊[か] に 刺[さ]されながら、水[みず] さえ 飲[の]まないで やった よ。: Yes, everything in front of the shed. I did it with mosquitoes biting me, without even drinking water.
      - (ono) 水[みず] は 飲[の]みなさい。あら、この かご の 中[なか] の は、先週[せんしゅう] 出[で]た 豆[まめ] の 芽[め] よ。: Do drink water. Oh my, the ones in this basket are the bean sprouts that came up last week.
      - (ken) えっ、きれい に 並[なら]んで 生[は]える 雑草[ざっそう] だ と 思[おも]った。もう だめ かな。: What! I thought they were weeds that grew in neat rows. Are they done for?
      - (ono) 根[ね] が 切[き]れた の も あれば、残[のこ]って いる の も ある わ ね。残[のこ]って いる の は、すぐ 土[つち] に 戻[もど]せば 大丈夫[だいじょうぶ]。: Some have broken roots and others still have them. Those with roots will be fine if they go straight back in the soil.
      - (ken) じゃあ、水[みず] を 飲[の]んだら、すぐ 植[う]える よ。種[たね] も 買[か]って こよう か。: Then I'll have some water and plant them right away. Shall I go and buy seeds too?
      - (ono) 種[たね] は 小屋[こや] に ある から いい わ。今度[こんど] は 私[わたし] の 隣[となり] で やって ね。: No need, there are seeds in the shed. This time, work next to me.
    questions:
      - ask: ケン さん は どんな 失敗[しっぱい] を しました か。
        right: 豆[まめ] の 芽[め] まで 抜[ぬ]いた
        wrong:
          - 豆[まめ] に 水[みず] を やらなかった
          - 雑草[ざっそう] の 種[たね] を まいた
          - 小屋[こや] に かご を 忘[わす]れた
        evidence: 4
      - ask: ケン さん は 水[みず] を 飲[の]んだ 後[あと]、何[なに] を します か。
        right: 根[ね] の ある 芽[め] を 植[う]える
        wrong:
          - 新[あたら]しい 種[たね] を 買[か]い に 行[い]く
          - 小屋[こや] の 前[まえ] の 草[くさ] を 刈[か]る
          - 根[ね] の 切[き]れた 芽[め] を 埋[う]める
        evidence: 7
checked: 一回[いっかい] 市場[いちば] 後[あと] 何[なん] 九時[くじ]
