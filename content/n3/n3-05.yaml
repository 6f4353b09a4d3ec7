words:
  食品:
    - food products | produk pangan | စားသောက်ကုန်
    - この 店[みせ] は インドネシア の 食品[しょくひん] を 売[う]って いる。: This shop sells Indonesian food products.
  粉:
    - powder | bubuk | အမှုန့်
    - この 薬[くすり] は 粉[こな] な ので、水[みず] と 一緒[いっしょ]に 飲[の]んで ください。: This medicine is a powder, so take it with water.
  賞味期限:
    - best-before date | tanggal baik sebelum | အရသာမပျက် စားသုံးနိုင်သည့်ရက်
    - この 牛乳[ぎゅうにゅう] は 賞味期限[しょうみきげん] が 昨日[きのう] で 切[き]れて いる。: This milk passed its best-before date yesterday.
  ゆでる:
    - to boil (food) | merebus | ပြုတ်သည်
    - お湯[ゆ] が 沸[わ]いたら、うどん を 十分[じゅっぷん] ゆでます。: When the water boils, boil the udon for ten minutes.
  腐る:
    - to go bad | membusuk; basi | ပုပ်သိုးသည်
    - 冷蔵庫[れいぞうこ] に 入[い]れない と、魚[さかな] が 腐[くさ]る よ。: The fish will go bad if you don't put it in the fridge.
  調味料:
    - seasoning | bumbu | ဟင်းခတ်ပစ္စည်း
    - 使[つか]う 調味料[ちょうみりょう] は 塩[しお] と しょうゆ だけ です。: The only seasonings used are salt and soy sauce.
  皮:
    - peel; skin | kulit | အခွံ; အရေခွံ
    - りんご は よく 洗[あら]えば、皮[かわ] も 食[た]べられます。: If you wash an apple well, you can eat the peel too.
  加減:
    - right degree; adjustment | takaran; penyesuaian | အတိုးအလျှော့
    - 味[あじ] を 見[み]ながら、塩[しお] を 加減[かげん]して ください。: Adjust the salt as you taste.
  蒸す:
    - to steam | mengukus | ပေါင်းသည်
    - じゃがいも は 煮[に]る より 蒸[む]す ほう が おいしい。: Potatoes taste better steamed than simmered.
  余る:
    - to be left over | tersisa; berlebih | ပိုလျှံသည်
    - 作[つく]りすぎて、カレー が たくさん 余[あま]った。: I made too much, and a lot of curry was left over.
  レシピ:
    - recipe | resep masakan | ဟင်းချက်နည်း
    - 母[はは] の レシピ の とおり に スープ を 作[つく]った。: I made the soup just as my mother's recipe says.
  骨:
    - bone | tulang | အရိုး
    - この 魚[さかな] は 小[ちい]さい 骨[ほね] が 多[おお]くて 食[た]べにくい。: This fish has many small bones and is hard to eat.
  支度:
    - getting ready | persiapan | ပြင်ဆင်ခြင်း
    - 六時[ろくじ] だ。そろそろ 夕飯[ゆうはん] の 支度[したく] を しよう。: It's six. Time to get dinner ready.
  刻む:
    - to chop finely | mencincang | နုပ်နုပ်စဉ်းသည်
    - 包丁[ほうちょう] で 玉[たま]ねぎ を 細[こま]かく 刻[きざ]みます。: Chop the onion finely with a knife.
  味わう:
    - to savour | menikmati rasa | အရသာခံသည်
    - 高[たか]い お茶[ちゃ] だ から、ゆっくり 味[あじ]わって 飲[の]んで ね。: It's expensive tea, so savour it slowly.
  量:
    - amount | jumlah; porsi | ပမာဏ
    - この 食堂[しょくどう] は ご飯[はん] の 量[りょう] が 多[おお]い。: This canteen gives you a large amount of rice.
  貝:
    - shellfish; shell | kerang | ခုံးကောင်; ခရုခွံ
    - 海岸[かいがん] で 拾[ひろ]った 貝[かい] を みそ汁[しる] に 入[い]れた。: I put the shellfish that I gathered on the shore in the miso soup.
  食欲:
    - appetite | nafsu makan | စားချင်စိတ်
    - 暑[あつ]くて 食欲[しょくよく] が ない ので、昼[ひる] は 果物[くだもの] だけ に した。: It was so hot that I had no appetite and just had fruit for lunch.
  むく:
    - to peel | mengupas | အခွံနွှာသည်
    - にんじん の 皮[かわ] を むいて ください。: Please peel the carrots.
  溶ける:
    - to melt; to dissolve | meleleh; larut | အရည်ပျော်သည်
    - 早[はや]く 食[た]べない と、アイス が 溶[と]けて しまう。: The ice cream will melt if you don't eat it quickly.
  まな板:
    - chopping board | talenan | စဉ်းတီတုံး
    - 肉[にく] を 切[き]った 後[あと] は、包丁[ほうちょう] と まな板[いた] を よく 洗[あら]う。: After cutting meat, wash the knife and chopping board well.
  豆:
    - bean | kacang | ပဲ
    - 豆腐[とうふ] も しょうゆ も、同[おな]じ 豆[まめ] から 作[つく]られる。: Tofu and soy sauce are made from the same bean.
  好み:
    - taste; liking | selera | အကြိုက်
    - 私[わたし] は 辛[から]い 物[もの]、夫[おっと] は 甘[あま]い 物[もの] と、好[この]み が 違[ちが]う。: Our tastes differ; I like spicy things and my husband likes sweet ones.
  加える:
    - to add | menambahkan | ထပ်ထည့်သည်
    - 最後[さいご] に 砂糖[さとう] を 少[すこ]し 加[くわ]えます。: Finally, add a little sugar.
  塩辛い:
    - too salty | terlalu asin | ငန်လွန်းသော
    - しょうゆ を 入[い]れすぎて、スープ が 塩辛[しおから]く なった。: I put in too much soy sauce, and the soup became too salty.
  炊飯器:
    - rice cooker | penanak nasi | ထမင်းပေါင်းအိုး
    - 米[こめ] と 水[みず] を 入[い]れて、炊飯器[すいはんき] の スイッチ を 押[お]した。: I put in rice and water and switched on the rice cooker.
  にんにく:
    - garlic | bawang putih | ကြက်သွန်ဖြူ
    - におい が 強[つよ]い ので、仕事[しごと] の 前[まえ] は にんにく を 食[た]べない。: I don't eat garlic before work because it smells strong.
  手間:
    - time and trouble | kerepotan | အချိန်နဲ့ လုပ်အား
    - この 料理[りょうり] は おいしい が、作[つく]る の に 手間[てま] が かかる。: This dish is good, but it takes time and trouble to make.
  注ぐ:
    - to pour | menuangkan | လောင်းထည့်သည်
    - コップ に 冷[つめ]たい 水[みず] を 注[そそ]いだ。: I poured cold water into a glass.
  生:
    - raw | mentah | အစိမ်း (မချက်ရသေးသော)
    - 日本[にほん] では たまご を 生[なま] で 食[た]べる こと が ある。: In Japan people sometimes eat eggs raw.
  食器:
    - tableware; dishes | peralatan makan | ပန်းကန်ခွက်ယောက်
    - 食[た]べ終[お]わったら、自分[じぶん] の 食器[しょっき] を 洗[あら]って ください。: When you have finished eating, wash your own dishes.
  おかず:
    - dish eaten with rice | lauk | ဟင်း
    - 今日[きょう] の 弁当[べんとう] の おかず は 焼[や]いた 魚[さかな] です。: The dish with the rice in today's lunch box is grilled fish.
  食卓:
    - dining table | meja makan | ထမင်းစားပွဲ
    - 食卓[しょくたく] に 皿[さら] と はし を 並[なら]べた。: I laid plates and chopsticks on the dining table.
  温める:
    - to warm up | menghangatkan | နွှေးသည်
    - 弁当[べんとう] を 電子[でんし]レンジ で 温[あたた]めます か。: Shall I warm up your lunch in the microwave?
  手軽:
    - quick and easy | praktis | လွယ်ကူမြန်ဆန်သော
    - うどん は 忙[いそが]しい 日[ひ] でも 手軽[てがる] に 作[つく]れる。: Udon is quick and easy to make even on a busy day.
  ふた:
    - lid | tutup | အဖုံး
    - 瓶[びん] の ふた が 固[かた]くて 開[あ]かない。: The lid of the jar is too tight to open.
  湯気:
    - steam | uap panas | ရေနွေးငွေ့
    - ラーメン の 湯気[ゆげ] で 眼鏡[めがね] が 曇[くも]った。: The steam from the ramen fogged my glasses.
  弱火:
    - low heat | api kecil | မီးအေးအေး
    - 沸[わ]いたら、弱火[よわび] で ゆっくり 煮[に]て ください。: Once it boils, simmer it slowly on a low heat.
  冷める:
    - to go cold | menjadi dingin | အေးသွားသည်
    - スープ が 冷[さ]めない うちに どうぞ。: Do have the soup before it goes cold.
  たっぷり:
    - plenty of | banyak; melimpah | အလျှံပယ်
    - 野菜[やさい] が たっぷり 入[はい]った カレー を 作[つく]った。: I made a curry with plenty of vegetables in it.
  酢:
    - vinegar | cuka | ရှာလကာရည်
    - 酢[す] を 入[い]れすぎて、酸[す]っぱく なった。: I added too much vinegar and it turned sour.
  香り:
    - aroma | aroma; wangi | မွှေးရနံ့
    - 台所[だいどころ] から コーヒー の いい 香[かお]り が する。: A lovely aroma of coffee is coming from the kitchen.
  大さじ:
    - tablespoon | sendok makan | စားပွဲတင်ဇွန်း
    - しょうゆ を 大[おお]さじ 二杯[にはい] 入[い]れます。: Put in two tablespoons of soy sauce.
  冷ます:
    - to let cool | mendinginkan | အအေးခံသည်
    - 熱[あつ]い お茶[ちゃ] を 少[すこ]し 冷[さ]まして から 飲[の]む。: I let hot tea cool a little before I drink it.
  さっと:
    - quickly; briefly | sebentar; sekilas | ခဏလေး; လျှပ်တစ်ပြက်
    - 野菜[やさい] は 強[つよ]い 火[ひ] で さっと 炒[いた]めます。: Stir-fry the vegetables briefly over a high heat.
  こしょう:
    - pepper | merica | ငရုတ်ကောင်း
    - 肉[にく] に 塩[しお] と こしょう で 味[あじ] を つける。: Season the meat with salt and pepper.
  冷凍:
    - freezing (food) | pembekuan | အေးခဲထားခြင်း
    - 余[あま]った ご飯[はん] は 冷凍[れいとう]して おく と 便利[べんり] だ。: It is handy to freeze leftover rice.
  自炊:
    - cooking for oneself | memasak sendiri | ကိုယ်တိုင်ချက်စားခြင်း
    - 外[そと] で 食[た]べる と 高[たか]い ので、毎日[まいにち] 自炊[じすい]して いる。: Eating out is expensive, so I cook for myself every day.
  焦げる:
    - to get burnt | gosong | တူးသည်
    - 電話[でんわ]して いる 間[あいだ] に、魚[さかな] が 黒[くろ]く 焦[こ]げた。: The fish got burnt black while I was on the phone.
  やや:
    - slightly | agak | အနည်းငယ်
    - この みそ汁[しる] は いつも より やや 味[あじ] が 濃[こ]い。: This miso soup is slightly stronger than usual.
  小麦粉:
    - wheat flour | tepung terigu | ဂျုံမှုန့်
    - パン も うどん も 小麦粉[こむぎこ] で 作[つく]ります。: Both bread and udon are made with wheat flour.
  保存:
    - keeping; preserving | penyimpanan; pengawetan | ထိန်းသိမ်းသိုလှောင်ခြင်း
    - 開[あ]けた 後[あと] は、冷蔵庫[れいぞうこ] で 保存[ほぞん]して ください。: Keep in the fridge after opening.
  炊く:
    - to cook (rice) | menanak | ထမင်းချက်သည်
    - 毎朝[まいあさ] ご飯[はん] を 炊[た]いて、おにぎり を 作[つく]る。: Every morning I cook rice and make rice balls.
  匂う:
    - to give off a smell | berbau; semerbak | အနံ့ထွက်သည်
    - 庭[にわ] の 花[はな] が 甘[あま]く 匂[にお]って いる。: The flowers in the garden are giving off a sweet smell.
  ぺこぺこ:
    - starving | keroncongan | ဗိုက်အရမ်းဆာသော
    - 朝[あさ] から 何[なに] も 食[た]べて いなくて、おなか が ぺこぺこ だ。: I haven't eaten since morning and I'm starving.
kanji:
  粉:
    - powder | bubuk | အမှုန့်
    - Take a grain of <rice> and <divide> it again and again until it is <powder>.
  賞:
    - prize | hadiah | ဆု
    - To show their <esteem>, the judges hand you a pearly <shell> as a <prize>.
  期:
    - period | periode | ကာလ
    - The <winnowing tray> comes out at one full <moon> and is put away at the next. That is the harvest <period>.
  皮:
    - skin | kulit | အရေခွံ
    - A hand at the bottom tugs at a hide that hangs from a pole, pulling off the <skin>.
  支:
    - support | menopang | ထောက်ကန်
    - The old branch sags <again>, so you prop it with <ten> sticks to <support> it.
  量:
    - quantity | jumlah | ပမာဏ
    - At <dawn> the whole <village> weighs its harvest to learn the <quantity>.
  貝:
    - shell | kerang | ခရု
    - One <eye> peeps out and <eight> tiny legs scuttle along beneath a <shell>.
  器:
    - vessel | wadah | ခွက်; အိုး
    - All these <goods> go in through the <big> <mouth> of a single <vessel>.
  温:
    - warm | hangat | နွေး
    - Leave <water> in the <sun> on a <plate> and it soon gets <warm>.
  冷:
    - cold | dingin | အေး
    - The queen of <ice> gives one <command>, and the whole land turns <cold>.
  麦:
    - wheat | gandum | ဂျုံ
    - The farmer treads on each young <leafy stalk> with a <slow foot> to grow stronger <wheat>.
  匂:
    - scent | bau | ရနံ့
    - You <hug> the pot and lift a <spoon> to your nose to catch the <scent>.
grammar:
  tate-freshly:
    means: freshly done | baru saja jadi | လုပ်ပြီးခါစ; ပူပူနွေးနွေး
    forms: たて
    formation: ます stem + たて (+ の + noun)
    explain: たて says that something has only just been made and is at its freshest. It goes with a small set of verbs, such as 焼[や]く, 炊[た]く, できる and 洗[あら]う. Before a noun it takes の.
    mistake:
      wrong: 焼[や]いた たて の パン は おいしい。
      right: 焼[や]き たて の パン は おいしい。
      why: たて joins the ます stem.
    neighbour:
      〜た ばかり: た ばかり works with nearly any verb. たて is about freshness, so "I have just eaten" cannot use it.
    examples:
      - 炊[た]き <たて> の ご飯[はん] は 甘[あま]くて おいしい。: Freshly cooked rice is sweet and delicious.
      - この パン は 焼[や]き <たて> です よ。: This bread is fresh from the oven.
      - 洗[あら]い <たて> の シャツ は 気持[きも]ち が いい。: A freshly washed shirt feels good.
    exercises:
      - choose:
          <でき> たて の 料理[りょうり] を どうぞ。: Have some food, freshly made.
        wrong:
          できる: たて does not follow the dictionary form.
          できた: The た form goes with ばかり, not たて.
      - choose:
          作[つく]り たて <の> 豆腐[とうふ] は まだ 温[あたた]かい。: Freshly made tofu is still warm.
        wrong:
          に: に cannot link たて to a noun.
          を: を marks an object and cannot describe the tofu.
      - type:
          この 壁[かべ] は <塗[ぬ]りたて> だ から、触[さわ]らないで。: This wall is freshly painted, so don't touch it.
        from: 塗[ぬ]る
        also: ぬったばかり
        why: Add たて to the stem 塗[ぬ]り.
      - spot:
          <ゆで> たて の うどん を 冷[つめ]たい 水[みず] で 洗[あら]う。: Rinse the freshly boiled udon in cold water.
        error: ゆでて
        why: たて joins the stem, not the て form.
  kiru-completely:
    means: do to the very end; be too much to finish | sampai habis; tidak sanggup menghabiskan | ကုန်အောင်လုပ်; မကုန်နိုင်
    formation: ます stem + 切[き]る; ます stem + 切[き]れない
    explain: 切[き]る after a stem means doing something until nothing is left. The potential negative 切[き]れない says that there is too much to finish.
    mistake:
      wrong: 量[りょう] が 多[おお]くて、食[た]べて 切[き]れません。
      right: 量[りょう] が 多[おお]くて、食[た]べ 切[き]れません。
      why: 切[き]る joins the stem, not the て form.
    neighbour:
      〜終[お]わる: 終[お]わる says only that the action has ended. 切[き]る stresses that you got through all of it.
    examples:
      - 野菜[やさい] は 腐[くさ]らない うちに 使[つか]い <切[き]ろう>。: Let's use up the vegetables before they go bad.
      - こんな に たくさん、一人[ひとり] では 食[た]べ <切[き]れない>。: I can't possibly finish all this by myself.
      - ミン さん は 二十[にじゅっ]キロ を 走[はし]り <切[き]った>。: Min ran the whole twenty kilometres.
    exercises:
      - choose:
          荷物[にもつ] が 多[おお]すぎて、持[も]ち <切[き]れない>。: There is too much luggage for me to carry it all.
        wrong:
          直[なお]さない: 直[なお]す means doing it over.
          始[はじ]めない: 始[はじ]める is about starting, not managing all of it.
      - choose:
          給料[きゅうりょう] を 一週間[いっしゅうかん] で <使[つか]い> 切[き]って しまった。: I used up my whole pay in a week.
        wrong:
          使[つか]う: 切[き]る does not follow the dictionary form.
          使[つか]った: 切[き]る does not follow the た form.
      - type:
          名前[なまえ] が 多[おお]くて、覚[おぼ]え <切[き]れない>。: There are too many names; I can't remember them all.
        from: 切[き]る
        also: きれません
        why: Use the potential negative for "too many to".
      - order:
          <長[なが]い / 小説[しょうせつ] を / 読[よ]み / 切[き]った>。: I read a long novel to the very end.
  ba-hodo:
    means: the more …, the more … | semakin …, semakin … | လေလေ … လေလေ
    formation: ば form + the same word in dictionary form + ほど; な-adjective + なら + な-adjective + な + ほど
    explain: Say the same word twice, first with ば and then with ほど, to show that two things grow together. The ば half is often dropped.
    mistake:
      wrong: 練習[れんしゅう]すれば した ほど、上手[じょうず] に なります。
      right: 練習[れんしゅう]すれば する ほど、上手[じょうず] に なります。
      why: The verb before ほど stays in the dictionary form.
    neighbour:
      〜ほど 〜ない: ほど with a negative means "not as … as". With ば it links two changes.
    examples:
      - この 肉[にく] は <煮[に]れば 煮[に]る ほど> 柔[やわ]らかく なる。: The longer you simmer this meat, the more tender it gets.
      - 魚[さかな] は <新[あたら]しければ 新[あたら]しい ほど> おいしい。: The fresher fish is, the better it tastes.
      - レシピ は <簡単[かんたん] なら 簡単[かんたん] な ほど> いい。: The simpler a recipe is, the better.
    exercises:
      - choose:
          考[かんが]えれば 考[かんが]える <ほど>、分[わ]からなく なる。: The more I think, the less I understand.
        wrong:
          より: より compares two separate things.
          まで: まで marks an end point.
      - choose:
          駅[えき] に 近[ちか]ければ <近[ちか]い> ほど、家賃[やちん] は 高[たか]い。: The nearer the station, the higher the rent.
        wrong:
          近[ちか]く: The adjective keeps its い before ほど.
          近[ちか]くて: The て form cannot come before ほど.
      - type:
          ご飯[はん] は <かめば> かむ ほど 甘[あま]く なる。: The more you chew rice, the sweeter it gets.
        from: かむ
        why: The first verb takes the ば form.
      - order:
          返事[へんじ] は <早[はや]ければ / 早[はや]い / ほど / いい>。: The sooner you reply, the better.
  ppoi:
    means: "-ish; tending to | agak seperti; gampang | ဆန်ဆန်; လွယ်တတ်"
    forms: っぽい っぽく っぽくて
    formation: noun, adjective stem or ます stem + っぽい
    explain: っぽい says that something has a lot of a quality, often more than it should. After verbs like 忘[わす]れる and 怒[おこ]る it means doing so easily. It is casual and conjugates like an い-adjective.
    mistake:
      wrong: この スープ は 水[みず] っぽい な 味[あじ] だ。
      right: この スープ は 水[みず] っぽい 味[あじ] だ。
      why: っぽい makes an い-adjective, which needs no な.
    neighbour:
      〜みたい: みたい simply notes a likeness. っぽい often criticises, as in "childish".
    examples:
      - この 料理[りょうり] は 少[すこ]し 油[あぶら] <っぽい>。: This dish is a bit oily.
      - 最近[さいきん]、祖父[そふ] は 忘[わす]れ <っぽく> なった。: My grandfather has become forgetful lately.
      - 白[しろ] <っぽい> シャツ を 着[き]た 人[ひと] が 店長[てんちょう] です。: The person in the whitish shirt is the manager.
    exercises:
      - choose:
          氷[こおり] が 溶[と]けて、ジュース が 水[みず] <っぽく> なった。: The ice melted and the juice went watery.
        wrong:
          っぽい: Before なる, い changes to く.
          っぱなし: っぱなし follows verbs and means "left as it is".
      - choose:
          大人[おとな] な のに、話[はな]し方[かた] が 子供[こども] <っぽい>。: He is an adult, but his way of talking is childish.
        wrong:
          たて: たて means "freshly made".
          べき: べき follows a verb and means "should".
      - type:
          父[ちち] は 疲[つか]れる と <怒[おこ]りっぽく> なる。: My father gets irritable when he is tired.
        from: 怒[おこ]る
        also: おこりやすく
        why: Add っぽい to the stem, then change い to く before なる.
      - spot:
          この かばん は 高[たか]かった のに、<安[やす]> っぽい。: This bag was expensive, but it looks cheap.
        error: 安[やす]くて
        why: っぽい joins the adjective stem.
  to-iu-yori:
    means: more … than …; or rather | lebih tepatnya … daripada | လို့ ပြောတာထက်
    formation: noun, plain verb or adjective + という より + a better description
    explain: という より sets aside one description in favour of a more exact one. The word that you prefer comes second. Nouns and な-adjectives usually drop だ.
    mistake:
      wrong: これ は スープ という ほど カレー だ。
      right: これ は スープ という より カレー だ。
      why: Weighing one description against another takes より.
    neighbour:
      〜より: より compares two things. という より compares two ways of describing one thing.
    examples:
      - この カレー は 辛[から]い <という より>、痛[いた]い。: This curry isn't so much hot as painful.
      - 森[もり] さん は 上司[じょうし] <という より>、お母[かあ]さん の よう だ。: Ms Mori is more like a mother than a boss.
      - 料理[りょうり] は 嫌[きら]い <という より>、面倒[めんどう] な んです。: It's not that I dislike cooking, more that it's a bother.
    exercises:
      - choose:
          今日[きょう] は 涼[すず]しい <という より>、寒[さむ]い。: Today is cold rather than cool.
        wrong:
          という の は: という の は introduces a definition.
          おかげ で: おかげ で gives a welcome cause.
      - choose:
          ここ は 部屋[へや] という <より>、押[お]し入[い]れ だ。: This is more a closet than a room.
        wrong:
          まで: まで marks a limit.
          から: という から would give a reason.
      - order:
          これ は <おかず / という / より / おかし だ>。: This is more a sweet than a side dish.
      - spot:
          彼[かれ] は 友達[ともだち] <と> いう より、家族[かぞく] です。: He is more family than a friend.
        error: を
        why: The description is quoted with と.
passages:
  soto:
    title: Ani's chicken soup | Sup ayam ala Ani | အာနီရဲ့ ကြက်သားဟင်းချို
    lines:
      - ¶ 今日[きょう] は、日本[にほん] の スーパー の 材料[ざいりょう] で 手軽[てがる] に 作[つく]れる、私[わたし] の 国[くに] の スープ を 紹介[しょうかい]します。: Today I'll show you a soup from my country that is easy to make with ingredients from a Japanese supermarket.
      - ¶ まず、骨[ほね] の ある 鶏肉[とりにく] を、たっぷり の 水[みず] で 三十分[さんじゅっぷん] ゆでます。: First, boil chicken on the bone in plenty of water for thirty minutes.
      - 骨[ほね] から 味[あじ] が 出[で]る ので、この お湯[ゆ] は 捨[す]てないで ください。: The bones give flavour, so don't throw this water away.
      - 肉[にく] は 鍋[なべ] から 出[だ]して 冷[さ]まし、細[こま]かく して おきます。: Take the meat out of the pot, let it cool and shred it.
      - ¶ 次[つぎ] に、皮[かわ] を むいて 刻[きざ]んだ にんにく と 玉[たま]ねぎ を 炒[いた]めます。: Next, fry peeled, chopped garlic and onion.
      - 炒[いた]めれば 炒[いた]める ほど 甘[あま]く なります が、焦[こ]げる と 苦[にが]く なる ので、必[かなら]ず 弱火[よわび] に します。: The longer you fry them the sweeter they get, but they turn bitter if they burn, so always use a low heat.
      - いい 香[かお]り が して きたら 鍋[なべ] に 加[くわ]えて、カレー の 粉[こな] を 大[おお]さじ 一杯[いっぱい] と、塩[しお]、こしょう を 入[い]れます。: When they smell good, add them to the pot with a tablespoon of curry powder, salt and pepper.
      - ¶ 最後[さいご] に、炊[た]き たて の ご飯[はん] の 上[うえ] に 肉[にく] を 置[お]いて、熱[あつ]い スープ を 注[そそ]ぎます。: Finally, put the meat on freshly cooked rice and pour the hot soup over it.
      - スープ という より、これ だけ で 立派[りっぱ] な 食事[しょくじ] です。: It is not so much a soup as a proper meal in itself.
      - ¶ 食[た]べ 切[き]れない 時[とき] は、ご飯[はん] を 入[い]れる 前[まえ] の スープ だけ を 冷凍[れいとう]すれば、二週間[にしゅうかん] 保存[ほぞん]できます。: If you can't finish it, freeze just the soup, before any rice goes in, and it will keep for two weeks.
    questions:
      - ask: 鶏肉[とりにく] を ゆでた 後[あと]、どう します か。
        right: 肉[にく] を 出[だ]して、お湯[ゆ] は 残[のこ]す
        wrong:
          - お湯[ゆ] を 捨[す]てて、肉[にく] を 冷[さ]ます
          - 肉[にく] を 出[だ]して、玉[たま]ねぎ と 炒[いた]める
          - 肉[にく] も お湯[ゆ] も 冷凍[れいとう]する
        evidence: 3
      - ask: 弱火[よわび] に する の は なぜ です か。
        right: 苦[にが]く ならない ように する ため
        wrong:
          - 甘[あま]く なりすぎない ように する ため
          - 肉[にく] が 固[かた]く ならない ように する ため
          - スープ が 冷[さ]めない ように する ため
        evidence: 6
      - ask: 余[あま]った 時[とき] は どう する と いい です か。
        right: スープ だけ 冷凍[れいとう]する
        wrong:
          - ご飯[はん] を 入[い]れて 冷凍[れいとう]する
          - 肉[にく] だけ 冷[さ]まして おく
          - 塩[しお] を 加[くわ]えて 保存[ほぞん]する
        evidence: 10
dialogues:
  too-salty:
    title: Saving the soup | Menyelamatkan sup | ဟင်းချိုကို ကယ်တင်ခြင်း
    scene: home
    lines:
      - (ken) アニ さん、おなか が ぺこぺこ だ よ。スープ、もう できた よ ね。: Ani, I'm starving. The soup's done, isn't it?
      - (ani) ちょっと 味[あじ] を 見[み]る ね。うわあ、塩辛[しおから]い！ 塩[しお] を どの ぐらい 入[い]れた の？: Let me taste it. Whoa, that's salty! How much salt did you put in?
      - (ken) レシピ の とおり、大[おお]さじ 三杯[さんばい] だ よ。: Three tablespoons, like the recipe says.
      - (ani) それ は 酢[す] の 量[りょう]。塩[しお] は その 下[した] に 「少[すこ]し」 って 書[か]いて ある でしょう。: That's the amount of vinegar. Under that it says "a little" for the salt.
      - (ken) 本当[ほんとう] だ。じゃあ、砂糖[さとう] を 加[くわ]えたら どう？: So it does. What if we add sugar?
      - (ani) だめ。調味料[ちょうみりょう] を 足[た]せば 足[た]す ほど、変[へん] な 味[あじ] に なる よ。お湯[ゆ] と じゃがいも を 増[ふ]やそう。: No. The more seasoning you add, the stranger it will taste. Let's put in more hot water and potatoes.
      - (ken) 分[わ]かった。お湯[ゆ] を 沸[わ]かす ね。: OK. I'll boil the water.
      - (ani) それ は 私[わたし] が やる から、先[さき]に 皮[かわ] を むいて。五個[ごこ] ぐらい。: I'll do that, so you start on the peeling. About five of them.
      - (ken) そんなに？ 二人[ふたり] では 食[た]べ 切[き]れない よ。: That many? The two of us will never finish it.
      - (ani) 大丈夫[だいじょうぶ]。匂[にお]って きたら、ミン さん が 必[かなら]ず 来[く]る から。: Don't worry. Once he smells it, Min is sure to turn up.
    questions:
      - ask: スープ が 塩辛[しおから]く なった の は なぜ です か。
        right: 酢[す] と 塩[しお] の 量[りょう] を 間違[まちが]えた から
        wrong:
          - 砂糖[さとう] の 代[か]わり に 塩[しお] を 入[い]れた から
          - 二人[ふたり] とも 塩[しお] を 入[い]れた から
          - お湯[ゆ] を 入[い]れる の を 忘[わす]れた から
        evidence: 4
      - ask: ケン さん は この 後[あと]、まず 何[なに] を します か。
        right: じゃがいも の 皮[かわ] を むく
        wrong:
          - お湯[ゆ] を 沸[わ]かす
          - スープ に 砂糖[さとう] を 加[くわ]える
          - ミン さん を 呼[よ]び に 行[い]く
        evidence: 8
checked: 十分[じゅっぷん] 後[あと] 辛[から]い 開[あ]かない 間[あいだ] 一週間[いっしゅうかん] 二十[にじゅっ]キロ 鶏肉[とりにく] 三十分[さんじゅっぷん] 三杯[さんばい]
