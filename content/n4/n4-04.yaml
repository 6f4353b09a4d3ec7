words:
  味:
    - taste; flavour | rasa | အရသာ
    - この みそ汁[しる] は 少[すこ]し 味[あじ] が 薄[うす]い です。: This miso soup is a little weak in flavour. | Rasa sup miso ini agak hambar. | ဒီမီဆိုဟင်းချိုက အရသာ နည်းနည်း ပေါ့ပါတယ်။
  材料:
    - ingredients; materials | bahan | ပါဝင်ပစ္စည်း
    - スーパー で カレー の 材料[ざいりょう] を 買[か]いました。: I bought the ingredients for curry at the supermarket. | Saya membeli bahan kari di supermarket. | စူပါမားကတ်မှာ ကာရီဟင်းချက်ဖို့ ပစ္စည်းတွေ ဝယ်ခဲ့ပါတယ်။
  混ぜる:
    - to mix | mencampur | ရောမွှေတယ်
    - たまご と 砂糖[さとう] を よく 混[ま]ぜて ください。: Mix the eggs and sugar well. | Campur telur dan gula sampai rata. | ကြက်ဥနဲ့ သကြားကို သေချာ ရောမွှေပါ။
  柔らかい:
    - soft; tender | lembut; empuk | နူးညံ့တဲ့
    - この 肉[にく] は 柔[やわ]らかくて、 はし で 切[き]れます。: This meat is so tender you can cut it with chopsticks. | Daging ini empuk, bisa dipotong dengan sumpit. | ဒီအသားက နူးလို့ တူနဲ့ ဖြတ်လို့ရပါတယ်။
  最初:
    - the first; the start | awal; pertama | အစဆုံး
    - 料理[りょうり] の 時[とき] は、 最初[さいしょ] に 手[て] を 洗[あら]います。: When cooking, I wash my hands first. | Saat memasak, pertama saya mencuci tangan. | ချက်ပြုတ်ရင် အစဆုံး လက်ဆေးပါတယ်။
  におい:
    - smell | bau; aroma | အနံ့
    - 服[ふく] から たばこ の におい が します。: My clothes smell of cigarettes. | Baju saya berbau rokok. | အဝတ်မှာ ဆေးလိပ်နံ့ ရပါတယ်။
  米:
    - uncooked rice | beras | ဆန်
    - 毎月[まいつき] 米[こめ] を 五[ご]キロ 買[か]います。: I buy five kilos of rice a month. | Setiap bulan saya membeli lima kilo beras. | လတိုင်း ဆန် ငါးကီလို ဝယ်ပါတယ်။
  沸かす:
    - to boil (water) | merebus air | ရေနွေးတည်တယ်
    - お湯[ゆ] を 沸[わ]かして、 お茶[ちゃ] を 入[い]れます。: I boil water and make tea. | Saya merebus air lalu menyeduh teh. | ရေနွေးတည်ပြီး လက်ဖက်ခြောက် ခတ်ပါတယ်။
  濃い:
    - strong (taste); deep (colour) | pekat | အရသာပြင်းတဲ့; အရောင်ရင့်တဲ့
    - 眠[ねむ]い ので、 濃[こ]い コーヒー を 飲[の]みます。: I'm sleepy, so I'll have a strong coffee. | Karena mengantuk, saya minum kopi pekat. | အိပ်ငိုက်လို့ ကော်ဖီပြင်းပြင်း သောက်ပါမယ်။
  鍋:
    - cooking pot | panci | ဟင်းအိုး
    - 大[おお]きい 鍋[なべ] で カレー を 作[つく]りました。: I made curry in a big pot. | Saya membuat kari di panci besar. | အိုးကြီးနဲ့ ဟင်းချက်ခဲ့ပါတယ်။
  油:
    - oil | minyak | ဆီ
    - ミャンマー の 料理[りょうり] は 油[あぶら] を たくさん 使[つか]います。: Myanmar cooking uses a lot of oil. | Masakan Myanmar memakai banyak minyak. | မြန်မာဟင်းက ဆီများများ သုံးပါတယ်။
  足りる:
    - to be sufficient | mencukupi | လောက်တယ်
    - 六人[ろくにん] 来[く]る ので、 皿[さら] が 足[た]りません。: Six people are coming, so there aren't enough plates. | Enam orang datang, piringnya tidak cukup. | ခြောက်ယောက် လာမှာမို့ ပန်းကန် မလောက်ပါဘူး။
  玉ねぎ:
    - onion | bawang bombai | ကြက်သွန်နီ
    - 玉[たま]ねぎ を 切[き]る と、 目[め] が 痛[いた]く なります。: Cutting onions makes my eyes sting. | Kalau memotong bawang bombai, mata jadi perih. | ကြက်သွန်နီ လှီးရင် မျက်စိ စပ်ပါတယ်။
  酸っぱい:
    - sour | asam | ချဉ်တဲ့
    - この りんご は まだ 青[あお]くて、 酸[す]っぱい です。: This apple is still green and sour. | Apel ini masih hijau dan asam. | ဒီပန်းသီးက စိမ်းသေးလို့ ချဉ်ပါတယ်။
  最後:
    - the last; the end | terakhir | နောက်ဆုံး
    - 最後[さいご] の 一[ひと]つ、 食[た]べて も いい です か。: May I have the last one? | Boleh saya makan yang terakhir? | နောက်ဆုံးတစ်ခု စားလို့ ရမလား။
  包丁:
    - kitchen knife | pisau dapur | မီးဖိုချောင်သုံးဓား
    - 包丁[ほうちょう] で 魚[さかな] を 切[き]ります。: I cut the fish with a kitchen knife. | Saya memotong ikan dengan pisau dapur. | ဓားနဲ့ ငါးကို လှီးပါတယ်။
  焼ける:
    - to be baked or grilled | matang dipanggang | ကင်လို့ ကျက်တယ်
    - パン が 焼[や]けました よ。 熱[あつ]い です から、 気[き]をつけて。: The bread is baked. Careful, it's hot. | Rotinya sudah matang. Awas panas. | ပေါင်မုန့် ကျက်ပြီနော်။ ပူတယ်၊ သတိထား။
  スープ:
    - soup | sup | ဟင်းချို
    - 寒[さむ]い 日[ひ] は 熱[あつ]い スープ が 飲[の]みたい です。: On cold days I want hot soup. | Pada hari dingin saya ingin sup panas. | အေးတဲ့နေ့ဆို ဟင်းချိုပူပူ သောက်ချင်ပါတယ်။
  細かい:
    - fine; in small pieces | halus; kecil-kecil | သေးမွှားတဲ့
    - 野菜[やさい] は 細[こま]かく 切[き]って ください。: Chop the vegetables finely. | Potong sayurnya kecil-kecil. | ဟင်းသီးဟင်းရွက်ကို သေးသေး လှီးပါ။
  〜グラム:
    - gram | gram | ဂရမ်
    - 鶏肉[とりにく] を 三百[さんびゃく] グラム ください。: Three hundred grams of chicken, please. | Minta daging ayam tiga ratus gram. | ကြက်သား ဂရမ်သုံးရာ ပေးပါ။
  煮る:
    - to simmer | merebus (masakan) | ပြုတ်ချက်တယ်
    - 魚[さかな] を しょうゆ と 砂糖[さとう] で 煮[に]ます。: I simmer the fish in soy sauce and sugar. | Ikan saya rebus dengan kecap asin dan gula. | ငါးကို ပဲငံပြာရည်၊ သကြားနဲ့ ပြုတ်ချက်ပါတယ်။
  豆腐:
    - tofu | tahu | တို့ဟူး
    - みそ汁[しる] に 白[しろ]い 豆腐[とうふ] が 入[はい]って います。: There is white tofu in the miso soup. | Ada tahu putih di dalam sup miso. | မီဆိုဟင်းချိုထဲမှာ တို့ဟူးဖြူ ပါပါတယ်။
  用意:
    - getting things ready | menyediakan | အသင့်ပြင်ခြင်း
    - コップ を 四[よっ]つ 用意[ようい]して ください。: Please get four glasses ready. | Tolong sediakan empat gelas. | ဖန်ခွက် လေးလုံး အသင့်ပြင်ပေးပါ။
  うまい:
    - tasty (casual); skilful | sedap; jago | စားကောင်းတဲ့; တော်တဲ့
    - この ラーメン、 本当[ほんとう] に うまい ね。: This ramen is really tasty. | Ramen ini benar-benar sedap, ya. | ဒီရာမန် တကယ် စားကောင်းတယ်နော်။
  ほとんど:
    - almost all; hardly | hampir semua; hampir tidak | အားလုံးနီးပါး; မ…သလောက်
    - 忙[いそが]しい ので、 うち では ほとんど 料理[りょうり] を しません。: I'm busy, so I hardly cook at home. | Karena sibuk, saya hampir tidak pernah memasak di rumah. | အလုပ်များလို့ အိမ်မှာ မချက်သလောက်ပါပဲ။
  冷やす:
    - to chill | mendinginkan | အအေးခံတယ်
    - ジュース を 冷蔵庫[れいぞうこ] で 冷[ひ]やして おきます。: I'll chill the juice in the fridge. | Jusnya saya dinginkan dulu di kulkas. | ဖျော်ရည်ကို ရေခဲသေတ္တာမှာ အအေးခံထားပါမယ်။
  フライパン:
    - frying pan | wajan | ဒယ်ပြား
    - フライパン で 肉[にく] を 焼[や]きます。: I cook the meat in a frying pan. | Saya memanggang daging di wajan. | ဒယ်ပြားနဲ့ အသား ကင်ပါတယ်။
  夕飯:
    - supper | santap malam | ညနေစာ
    - 今日[きょう] の 夕飯[ゆうはん] は うどん に しましょう。: Let's have udon for supper tonight. | Makan malam nanti kita udon saja. | ဒီနေ့ ညနေစာကို အူဒွန် စားရအောင်။
  しょっぱい:
    - salty | asin | ငန်တဲ့
    - 塩[しお] を 入[い]れすぎて、 しょっぱく なりました。: I added too much salt and it got salty. | Garamnya kebanyakan, jadi asin. | ဆားထည့်တာ များပြီး ငန်သွားပါတယ်။
  残る:
    - to be left over | tersisa | ကျန်တယ်
    - 昨日[きのう] の カレー が まだ 残[のこ]って います。: There's still some of yesterday's curry left. | Kari kemarin masih tersisa. | မနေ့က ဟင်း ကျန်နေပါသေးတယ်။
  炒める:
    - to stir-fry | menumis | ဆီနဲ့ မွှေကြော်တယ်
    - 油[あぶら] で 野菜[やさい] を 炒[いた]めます。: I stir-fry the vegetables in oil. | Saya menumis sayur dengan minyak. | ဟင်းသီးဟင်းရွက်ကို ဆီနဲ့ မွှေကြော်ပါတယ်။
  茶わん:
    - rice bowl | mangkuk nasi | ထမင်းပန်းကန်လုံး
    - 日本[にほん] では 茶[ちゃ]わん を 手[て] に 持[も]って 食[た]べます。: In Japan you hold your rice bowl as you eat. | Di Jepang orang makan sambil memegang mangkuk nasi. | ဂျပန်မှာ ပန်းကန်လုံးကို လက်နဲ့ကိုင်ပြီး စားပါတယ်။
  氷:
    - ice | es batu | ရေခဲ
    - 水[みず] に 氷[こおり] を 入[い]れます か。: Would you like ice in your water? | Airnya mau diberi es? | ရေထဲ ရေခဲ ထည့်မလား။
  新鮮:
    - fresh | segar | လတ်ဆတ်တဲ့
    - 海[うみ] が 近[ちか]い ので、 新鮮[しんせん] な 魚[さかな] が 買[か]えます。: The sea is near, so you can buy fresh fish. | Karena dekat laut, bisa membeli ikan segar. | ပင်လယ်နီးလို့ လတ်ဆတ်တဲ့ ငါး ဝယ်နိုင်ပါတယ်။
  じゃがいも:
    - potato | kentang | အာလူး
    - 北海道[ほっかいどう] は じゃがいも が 有名[ゆうめい] です。: Hokkaido is famous for potatoes. | Hokkaido terkenal dengan kentangnya. | ဟော့ကိုင်းဒိုးက အာလူး နာမည်ကြီးပါတယ်။
  足す:
    - to add | menambahkan | ထပ်ဖြည့်တယ်
    - 味[あじ] が 濃[こ]かったら、 水[みず] を 足[た]して ください。: If it tastes too strong, add water. | Kalau rasanya pekat, tambahkan air. | အရသာ လေးရင် ရေ ထပ်ဖြည့်ပါ။
  電子レンジ:
    - microwave oven | microwave | မိုက်ခရိုဝေ့ဖ်
    - 冷[つめ]たい べんとう を 電子[でんし]レンジ に 入[い]れました。: I put the cold packed lunch in the microwave. | Bekal yang dingin saya masukkan ke microwave. | အေးနေတဲ့ ထမင်းဘူးကို မိုက်ခရိုဝေ့ဖ်ထဲ ထည့်လိုက်ပါတယ်။
  ごちそう:
    - feast; treating to a meal | jamuan; mentraktir | စားကောင်းသောက်ဖွယ်; ကျွေးမွေးခြင်း
    - 今日[きょう] は 私[わたし] が 昼[ひる]ご飯[はん] を ごちそうします。: Lunch is on me today. | Hari ini saya yang mentraktir makan siang. | ဒီနေ့ နေ့လယ်စာ ကျွန်တော် ကျွေးပါမယ်။
  沸く:
    - to come to the boil | mendidih | ဆူတယ်
    - お湯[ゆ] が 沸[わ]いたら、 うどん を 入[い]れます。: When the water boils, put in the udon. | Setelah air mendidih, masukkan udon. | ရေဆူရင် အူဒွန် ထည့်ပါတယ်။
  にんじん:
    - carrot | wortel | မုန်လာဥနီ
    - 小野[おの] さん の 庭[にわ] の にんじん は 甘[あま]い です。: The carrots from Mrs Ono's garden are sweet. | Wortel dari kebun Bu Ono manis. | အိုနိုဆန်း ခြံထွက် မုန်လာဥနီက ချိုပါတယ်။
kanji:
  味:
    - taste | rasa | အရသာ
    - Your <mouth> says “<not yet>” and asks for one more <taste> of the soup. | <Mulut> berkata “<belum>” dan ingin mencicipi <rasa> sup sekali lagi. | <ပါးစပ်> က “<မဖြစ်သေး> ဘူး” ဆိုပြီး <အရသာ> ထပ်မြည်းပါတယ်။
  用:
    - use | guna | အသုံး
    - A rack with two shelves and a post down the middle, holding the things you <use>. | Rak dua susun bertiang tengah, dibuat <guna> menaruh alat. | အလယ်တိုင်ပါတဲ့ နှစ်ထပ်စင်က သိပ် <အသုံး> ဝင်ပါတယ်။
  意:
    - intention | maksud | စိတ်ဆန္ဒ
    - The <sound> inside your <heart> is your <intention>. | <Bunyi> di dalam <hati> adalah <maksud> kita. | <အသံ> တိုးတိုး <နှလုံး> ထဲက ထွက်လာတာ ကိုယ့် <စိတ်ဆန္ဒ> ပါ။
  夕:
    - evening | petang | ညနေ
    - A thin, tilted moon appears in the <evening>. | Bulan sabit miring muncul saat <petang>. | လခြမ်းစောင်းလေး ပေါ်လာတဲ့ <ညနေ> ပါ။
  飯:
    - meal | nasi; santapan | ထမင်း
    - Put out <food> and nobody will <oppose> stopping for a <meal>. | Melihat <makanan>, siapa bisa <melawan> godaan <nasi> hangat? | <အစာ> ချပေးရင် ဘယ်သူမှ မ <ဆန့်ကျင်> ဘဲ <ထမင်း> စားကြပါတယ်။
  茶:
    - tea | teh | လက်ဖက်
    - Leaves green as <grass>, picked by a <person> from a low <tree>, make <tea>. | Daun sehijau <rumput> dipetik <orang> dari <pohon> pendek menjadi <teh>. | <မြက်> လို စိမ်းတဲ့ အရွက်ကို <လူ> က <သစ်ပင်> က ခူးတာ <လက်ဖက်> ပါ။
  走:
    - run | berlari | ပြေး
    - The <soil> is too hot to <stop> on, so <run>! | <Tanah> terlalu panas untuk <berhenti>, jadi kita <berlari>. | <မြေ> ပူလွန်းလို့ <ရပ်> မနေနိုင်ဘဲ <ပြေး> ရပါတယ်။
  工:
    - craft | kerajinan | လက်မှု
    - The end of a steel girder, cut square by a master of the <craft>. | Ujung balok baja yang dipotong rapi, hasil <kerajinan> tukang. | တိတိရိရိ ဖြတ်ထားတဲ့ သံရက်မထိပ်က <လက်မှု> ပညာပါ။
  肉:
    - meat | daging | အသား
    - At the butcher's window <frame>, <person> after <person> queues for <meat>. | Di <bingkai> jendela kios, <orang> demi <orang> mengantre <daging>. | ဆိုင်ပြတင်း <ဘောင်> ရှေ့မှာ <လူ> နှစ်ယောက် <အသား> ဝယ်ဖို့ တန်းစီနေပါတယ်။
grammar:
  te-miru:
    means: try doing | mencoba | …ကြည့်တယ်
    formation: て-form + みる | bentuk て + みる | て ပုံစံ + みる
    explain: You do something to see what it is like. This みる is written in kana and conjugates like 見[み]る. | Anda melakukan sesuatu untuk tahu hasilnya. みる ini ditulis dengan kana dan berubah seperti 見[み]る. | ဘယ်လိုနေလဲ သိရအောင် လုပ်ကြည့်တာပါ။ မြန်မာ “…ကြည့်” နဲ့ တူပြီး みる ကို ကာနာနဲ့ ရေးပါတယ်။
    mistake:
      wrong: 食[た]べる みます。
      right: 食[た]べて みます。
      why: みる follows the て-form. | みる mengikuti bentuk て. | みる က て ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      〜て おく: おく prepares; みる tests. | おく untuk bersiap; みる untuk mencoba. | おく က ကြိုပြင်တာ၊ みる က စမ်းတာပါ။
    examples:
      - この スープ を <飲[の]んで みて> ください。: Try this soup. | Cobalah sup ini. | ဒီဟင်းချို သောက်ကြည့်ပါ။
      - 自分[じぶん] で 豆腐[とうふ] を <作[つく]って みました>。: I tried making tofu myself. | Saya mencoba membuat tahu sendiri. | ကိုယ်တိုင် တို့ဟူး လုပ်ကြည့်ခဲ့ပါတယ်။
      - 一度[いちど] 北海道[ほっかいどう] へ <行[い]って みたい> です。: I'd like to see what Hokkaido is like. | Saya ingin coba ke Hokkaido sekali. | ဟော့ကိုင်းဒိုးကို တစ်ခေါက် သွားကြည့်ချင်ပါတယ်။
    exercises:
      - choose:
          新[あたら]しい 店[みせ] に 入[はい]って <みましょう>。: Let's try going into the new shop. | Ayo coba masuk ke toko baru itu. | ဆိုင်သစ်ထဲ ဝင်ကြည့်ရအောင်။
        wrong:
          しまいましょう: This is getting it over with. | Ini berarti menuntaskan. | ဒါက အပြီးလုပ်ပစ်တာပါ။
          いましょう: This is staying in a state. | Ini berarti tetap dalam keadaan itu. | ဒါက ဆက်နေတာပါ။
      - choose:
          店員[てんいん] に <聞[き]いて> みます。: I'll try asking the assistant. | Saya coba tanya pelayan toko. | ဆိုင်ဝန်ထမ်းကို မေးကြည့်ပါမယ်။
        wrong:
          聞[き]く: Use the て-form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
          聞[き]いた: みる doesn't follow た. | みる tidak mengikuti た. | た နောက်မှာ みる မလိုက်ပါဘူး။
      - type:
          この 包丁[ほうちょう] を <使[つか]って> みて ください。: Try using this knife. | Coba pakai pisau ini. | ဒီဓားကို သုံးကြည့်ပါ။
        from: 使[つか]う
        why: う becomes って. | う menjadi って. | う က って ဖြစ်ပါတယ်။
      - order:
          <塩[しお] / を / 足[た]して / みました>。: I tried adding salt. | Saya coba menambahkan garam. | ဆား ထပ်ထည့်ကြည့်ပါတယ်။
  looks-sou:
    means: looks … | kelihatannya … | …မယ့်ပုံပဲ
    formation: adjective without い or な + そう; いい → よさそう | kata sifat tanpa い atau な + そう; いい → よさそう | い・な ဖြုတ်ထားတဲ့ နာမဝိသေသန + そう; いい → よさそう
    explain: そう gives a guess from how something looks, before you have tried it. It takes な before a noun. Don't use it for what is plain to see, such as a colour. | そう adalah dugaan dari penampilan, sebelum mencoba. Di depan kata benda memakai な. Jangan dipakai untuk yang sudah jelas terlihat, seperti warna. | မစမ်းရသေးခင် အမြင်နဲ့ ခန့်မှန်းတာပါ။ နာမ်ရှေ့မှာ な ထည့်ပါ။ အရောင်လို မြင်တာနဲ့ သိတဲ့အရာမှာ မသုံးပါဘူး။
    mistake:
      wrong: この 店[みせ] は いそう です。
      right: この 店[みせ] は よさそう です。
      why: いい becomes よさそう. | いい menjadi よさそう. | いい က よさそう ဖြစ်ပါတယ်။
    neighbour:
      おいしい そう です: Keeping the い means “I hear it's good”. | Jika い tetap ada, artinya “katanya enak”. | い မဖြုတ်ရင် “ကောင်းတယ်တဲ့” ဖြစ်ပါတယ်။
    examples:
      - わあ、 この 魚[さかな] は <おいしそう> です ね。: Wow, this fish looks delicious. | Wah, ikan ini kelihatannya enak. | ဝါး၊ ဒီငါး စားကောင်းမယ့်ပုံပဲ။
      - <辛[から]そう> な スープ です ね。: That's a spicy-looking soup. | Supnya kelihatan pedas, ya. | စပ်မယ့်ပုံ ဟင်းချိုပဲနော်။
      - この 料理[りょうり] は <簡単[かんたん]そう> です。: This dish looks easy. | Masakan ini kelihatannya mudah. | ဒီဟင်းက လွယ်မယ့်ပုံပါပဲ။
    exercises:
      - choose:
          その 鍋[なべ] は <重[おも]そう> です ね。: That pot looks heavy. | Panci itu kelihatannya berat. | အဲဒီအိုး လေးမယ့်ပုံပဲနော်။
        wrong:
          重[おも]い そう: This is “I hear it's heavy”. | Ini “katanya berat”. | ဒါက “လေးတယ်တဲ့” ပါ။
          重[おも]くそう: No く is needed. | Tidak perlu く. | く မလိုပါဘူး။
      - choose:
          甘[あま]そう <な> りんご を 選[えら]びました。: I chose a sweet-looking apple. | Saya memilih apel yang kelihatannya manis. | ချိုမယ့်ပုံ ပန်းသီးကို ရွေးခဲ့ပါတယ်။
        wrong:
          の: そう works like a な-adjective. | そう seperti kata sifat な. | そう က な နာမဝိသေသနလိုပါ။
          に: に goes before a verb. | に dipakai sebelum kata kerja. | に က ကြိယာရှေ့မှာ သုံးတာပါ။
      - type:
          森[もり] さん は <忙[いそが]しそう> です。: Ms Mori looks busy. | Bu Mori kelihatannya sibuk. | မိုရိဆန်း အလုပ်များနေပုံပဲ။
        from: 忙[いそが]しい
        why: Replace い with そう. | Ganti い dengan そう. | い နေရာမှာ そう ထည့်ပါ။
      - spot:
          この パン は <柔[やわ]らかそう> です。: This bread looks soft. | Roti ini kelihatannya lembut. | ဒီပေါင်မုန့် နူးညံ့မယ့်ပုံပဲ။
        error: 柔[やわ]らかくそう
        why: そう joins straight onto the stem. | そう langsung menempel pada pangkal kata. | そう ကို အရင်းမှာ တိုက်ရိုက် ဆက်ပါတယ်။
  sense-ga-suru:
    means: it tastes, smells or sounds of | terasa; tercium; terdengar | အရသာ၊ အနံ့၊ အသံ ရတယ်
    formation: 味[あじ]・におい・音[おと]・声[こえ] + が + する | 味[あじ]・におい・音[おと]・声[こえ] + が + する | 味[あじ]・におい・音[おと]・声[こえ] + が + する
    explain: This describes a taste, smell or sound that reaches you. Put an adjective or a noun with の in front to say what kind. | Pola ini menyatakan rasa, bau, atau bunyi yang tertangkap indra. Jenisnya disebut di depan, dengan kata sifat atau kata benda dan の. | အာရုံမှာ ရလာတဲ့ အရသာ၊ အနံ့၊ အသံကို ပြောတာပါ။ ဘယ်လိုမျိုးလဲကို ရှေ့မှာ နာမဝိသေသန ဒါမှမဟုတ် နာမ် + の နဲ့ ပြပါတယ်။
    mistake:
      wrong: いい におい を します。
      right: いい におい が します。
      why: A smell comes to you, so it takes が. | Bau datang sendiri, jadi memakai が. | အနံ့က အလိုလိုရတာမို့ が သုံးပါတယ်။
    neighbour:
      〜が 聞[き]こえる: It is for sounds only and stresses being able to hear. | Hanya untuk bunyi, menekankan bisa mendengar. | အသံအတွက်ပဲဖြစ်ပြီး ကြားနိုင်တာကို ဦးစားပေးပါတယ်။
    slip: particle
    examples:
      - 台所[だいどころ] から カレー の <におい が します>。: There's a smell of curry from the kitchen. | Tercium aroma kari dari dapur. | မီးဖိုချောင်က ဟင်းနံ့ ရပါတယ်။
      - この アイス は お茶[ちゃ] の <味[あじ] が します>。: This ice cream tastes of tea. | Es krim ini rasanya seperti teh. | ဒီရေခဲမုန့်က လက်ဖက်အရသာ ရပါတယ်။
      - 外[そと] で 大[おお]きい <音[おと] が しました>。: There was a loud noise outside. | Terdengar bunyi keras di luar. | အပြင်မှာ အသံကျယ်ကျယ် ကြားလိုက်ရပါတယ်။
    exercises:
      - choose:
          ガス の におい <が> します。: I smell gas. | Tercium bau gas. | ဂတ်စ်နံ့ ရပါတယ်။
        wrong:
          を: The smell is not an object. | Bau bukan objek. | အနံ့က ကံပုဒ် မဟုတ်ပါဘူး။
          に: に する is choosing. | に する berarti memilih. | に する က ရွေးတာပါ။
      - choose:
          この 牛乳[ぎゅうにゅう] は 変[へん] な 味[あじ] が <します>。: This milk tastes strange. | Susu ini rasanya aneh. | ဒီနွားနို့က အရသာ ထူးဆန်းနေပါတယ်။
        wrong:
          います: いる is for living things. | いる untuk makhluk hidup. | いる က သက်ရှိအတွက်ပါ။
          飲[の]みます: A taste doesn't drink. | Rasa tidak minum. | အရသာက မသောက်ပါဘူး။
      - order:
          <誰[だれ]か の / 声[こえ] / が / します>。: I hear someone's voice. | Terdengar suara seseorang. | တစ်ယောက်ယောက်ရဲ့ အသံ ကြားရပါတယ်။
      - spot:
          この 石[せっ]けん は 花[はな] <の> におい が します。: This soap smells of flowers. | Sabun ini beraroma bunga. | ဒီဆပ်ပြာက ပန်းနံ့ ရပါတယ်။
        error: な
        why: A noun links with の. | Kata benda disambung dengan の. | နာမ်ကို の နဲ့ ဆက်ပါတယ်။
  material-de-kara:
    means: make of; make from | membuat dari | …နဲ့၊ …ကနေ လုပ်တယ်
    formation: material + で・から + 作[つく]る | bahan + で・から + 作[つく]る | ကုန်ကြမ်း + で・から + 作[つく]る
    explain: Use で when you can still see the material. から is usual when it has turned into something quite different. | Pakai で jika bahannya masih tampak. から lazim jika bahannya sudah berubah sama sekali. | ကုန်ကြမ်းကို မြင်ရသေးရင် で သုံးပါ။ လုံးဝ ပြောင်းသွားရင် から သုံးလေ့ရှိပါတယ်။
    mistake:
      wrong: 紙[かみ] に 箱[はこ] を 作[つく]ります。
      right: 紙[かみ] で 箱[はこ] を 作[つく]ります。
      why: The material takes で. | Bahan memakai で. | ကုန်ကြမ်းမှာ で သုံးပါတယ်။
    neighbour:
      はし で 食[た]べる: で also marks a tool. | で juga menandai alat. | で က ကိရိယာကိုလည်း ပြပါတယ်။
    slip: particle
    examples:
      - 日本[にほん] の お酒[さけ] は 米[こめ] <から> 作[つく]ります。: Japanese sake is made from rice. | Sake Jepang dibuat dari beras. | ဂျပန်အရက်ကို ဆန်ကနေ လုပ်ပါတယ်။
      - 父[ちち] は 木[き] <で> いす を 作[つく]りました。: My father made a chair of wood. | Ayah membuat kursi dari kayu. | အဖေက သစ်သားနဲ့ ကုလားထိုင် လုပ်ခဲ့ပါတယ်။
      - 残[のこ]った ご飯[はん] <で> おにぎり を 作[つく]ります。: I make rice balls with the leftover rice. | Saya membuat onigiri dari sisa nasi. | ကျန်တဲ့ ထမင်းနဲ့ ထမင်းဆုပ် လုပ်ပါတယ်။
    exercises:
      - choose:
          紙[かみ] は 木[き] <から> 作[つく]ります。: Paper is made from trees. | Kertas dibuat dari pohon. | စက္ကူကို သစ်ပင်ကနေ လုပ်ပါတယ်။
        wrong:
          まで: まで is an end point. | まで adalah titik akhir. | まで က အဆုံးမှတ်ပါ။
          を: That would make trees. | Itu berarti membuat pohon. | ဒါဆို သစ်ပင်ကို လုပ်တာ ဖြစ်သွားပါတယ်။
      - choose:
          じゃがいも <で> サラダ を 作[つく]りました。: I made a salad with potatoes. | Saya membuat salad dari kentang. | အာလူးနဲ့ အသုပ် လုပ်ခဲ့ပါတယ်။
        wrong:
          に: に doesn't mark a material. | に tidak menandai bahan. | に က ကုန်ကြမ်းကို မပြပါဘူး။
          が: The potatoes would be the cook. | Kentangnya jadi pelaku. | အာလူးက ချက်သူ ဖြစ်သွားပါတယ်။
      - order:
          この アイス は <新鮮[しんせん] な / 牛乳[ぎゅうにゅう] / から / 作[つく]ります>。: This ice cream is made from fresh milk. | Es krim ini dibuat dari susu segar. | ဒီရေခဲမုန့်ကို နို့လတ်လတ်ဆတ်ဆတ်ကနေ လုပ်ပါတယ်။
      - spot:
          古[ふる]い シャツ <で> 袋[ふくろ] を 作[つく]りました。: I made a bag out of an old shirt. | Saya membuat kantong dari kemeja lama. | အင်္ကျီဟောင်းနဲ့ အိတ် လုပ်ခဲ့ပါတယ်။
        error: を
        why: The shirt is the material, not the product. | Kemeja adalah bahan, bukan hasil. | အင်္ကျီက ကုန်ကြမ်းပါ၊ ရလဒ် မဟုတ်ပါဘူး။
  zutsu:
    means: each; at a time | masing-masing; demi | …စီ; …ချင်း
    formation: amount + ずつ | jumlah + ずつ | ပမာဏ + ずつ
    explain: ずつ shares out or repeats an equal amount. It comes straight after the amount. | ずつ membagi atau mengulang jumlah yang sama. Letaknya tepat setelah jumlah. | ずつ က ပမာဏ ညီတူ ခွဲတာ၊ ထပ်လုပ်တာကို ပြပါတယ်။ ပမာဏနောက်မှာ တန်းထည့်ပါ။
    mistake:
      wrong: りんご ずつ 二[ふた]つ 取[と]ります。
      right: りんご を 二[ふた]つ ずつ 取[と]ります。
      why: ずつ follows the amount. | ずつ mengikuti jumlah. | ずつ က ပမာဏနောက် လိုက်ပါတယ်။
    neighbour:
      〜だけ: だけ limits the total. | だけ membatasi jumlah total. | だけ က စုစုပေါင်းကို ကန့်သတ်တာပါ။
    examples:
      - 水[みず] を 少[すこ]し <ずつ> 足[た]します。: Add the water a little at a time. | Tambahkan air sedikit demi sedikit. | ရေကို နည်းနည်းချင်း ထည့်ပါတယ်။
      - お菓子[かし] は 二[ふた]つ <ずつ> 取[と]って ください。: Take two sweets each. | Ambil kue masing-masing dua. | မုန့်ကို နှစ်ခုစီ ယူပါ။
      - 毎日[まいにち] 漢字[かんじ] を 五[いつ]つ <ずつ> 覚[おぼ]えます。: I learn five kanji each day. | Setiap hari saya menghafal lima kanji. | နေ့တိုင်း ခန်းဂျီး ငါးလုံးစီ ကျက်ပါတယ်။
    exercises:
      - choose:
          一人[ひとり] <ずつ> 入[はい]って ください。: Please come in one at a time. | Silakan masuk satu per satu. | တစ်ယောက်ချင်း ဝင်ပါ။
        wrong:
          だけ: This is “only one person”. | Ini “hanya satu orang”. | ဒါက “တစ်ယောက်ပဲ” ပါ။
          しか: しか needs a negative. | しか perlu bentuk negatif. | しか က အငြင်း လိုပါတယ်။
      - choose:
          二人[ふたり] で 千円[せんえん] <ずつ> 払[はら]いました。: The two of us paid 1,000 yen each. | Kami berdua membayar masing-masing 1.000 yen. | နှစ်ယောက် ယန်းတစ်ထောင်စီ ပေးခဲ့ပါတယ်။
        wrong:
          ぐらい: This is “about”. | Ini “kira-kira”. | ဒါက “လောက်” ပါ။
          ごろ: ごろ is for times. | ごろ untuk waktu. | ごろ က အချိန်အတွက်ပါ။
      - order:
          たまご を <一[ひと]つ / ずつ / 割[わ]って / ください>。: Crack the eggs one at a time. | Pecahkan telur satu per satu. | ကြက်ဥကို တစ်လုံးချင်း ခွဲပါ။
      - spot:
          日本[にほん] の 味[あじ] に <少[すこ]し ずつ> 慣[な]れました。: Little by little I got used to Japanese flavours. | Sedikit demi sedikit saya terbiasa dengan rasa Jepang. | ဂျပန်အရသာနဲ့ နည်းနည်းချင်း ယဉ်ပါးလာပါတယ်။
        error: ずつ 少[すこ]し
        why: The amount comes first. | Jumlah disebut lebih dulu. | ပမာဏက အရင်လာပါတယ်။
  adjective-sa:
    means: degree of a quality (-ness) | tingkat sifat (ke-an) | …မှု၊ အ… (ပမာဏ)
    formation: adjective without い or な + さ; いい → よさ | kata sifat tanpa い atau な + さ; いい → よさ | い・な ဖြုတ်ထားတဲ့ နာမဝိသေသန + さ; いい → よさ
    explain: さ turns an adjective into a noun for how much of that quality there is. 高[たか]さ is height, even for something low. | さ mengubah kata sifat menjadi kata benda ukuran. 高[たか]さ berarti ketinggian, untuk benda rendah sekalipun. | さ က နာမဝိသေသနကို ပမာဏပြ နာမ် ဖြစ်စေပါတယ်။ နိမ့်တဲ့အရာမှာလည်း 高[たか]さ က “အမြင့်” ပါ။
    mistake:
      wrong: 長[なが]いさ を 調[しら]べます。
      right: 長[なが]さ を 調[しら]べます。
      why: さ replaces the い. | さ menggantikan い. | い နေရာမှာ さ ထည့်ရပါတယ်။
    neighbour:
      大[おお]きい の: That is “the big one”; 大[おお]きさ is size. | Itu “yang besar”; 大[おお]きさ berarti ukuran. | အဲဒါက “ကြီးတဲ့ဟာ”၊ 大[おお]きさ က “အရွယ်အစား” ပါ။
    examples:
      - 野菜[やさい] を 同[おな]じ <大[おお]きさ> に 切[き]ります。: Cut the vegetables to the same size. | Potong sayur dengan ukuran sama. | ဟင်းသီးဟင်းရွက်ကို အရွယ်တူ လှီးပါတယ်။
      - この 店[みせ] は カレー の <辛[から]さ> が 選[えら]べます。: Here you can choose how hot your curry is. | Di kedai ini tingkat pedas kari bisa dipilih. | ဒီဆိုင်မှာ ဟင်းရဲ့ အစပ်ကို ရွေးနိုင်ပါတယ်။
      - 病気[びょうき] に なって、 体[からだ] の <大切[たいせつ]さ> が 分[わ]かりました。: Falling ill taught me how much my body matters. | Setelah sakit, saya sadar pentingnya tubuh. | နေမကောင်းမှ ခန္ဓာကိုယ်ရဲ့ အရေးပါမှုကို သိလာပါတယ်။
    exercises:
      - choose:
          荷物[にもつ] の <重[おも]さ> は 十[じゅっ]キロ です。: The weight of the luggage is ten kilos. | Berat barangnya sepuluh kilo. | ပစ္စည်းရဲ့ အလေးချိန်က ဆယ်ကီလိုပါ။
        wrong:
          重[おも]い: は needs a noun here. | は di sini perlu kata benda. | ဒီမှာ は ရှေ့က နာမ် လိုပါတယ်။
          重[おも]く: This is an adverb. | Ini kata keterangan. | ဒါက ကြိယာဝိသေသနပါ။
      - choose:
          日本[にほん] の <寒[さむ]さ> に 慣[な]れました。: I've got used to Japan's cold. | Saya terbiasa dengan dinginnya Jepang. | ဂျပန်ရဲ့ အအေးဒဏ်နဲ့ ယဉ်ပါးသွားပါပြီ။
        wrong:
          寒[さむ]いさ: Drop the い. | Buang い. | い ကို ဖြုတ်ပါ။
          寒[さむ]くて: This links clauses. | Ini menyambung klausa. | ဒါက ဝါကျဆက်တာပါ။
      - type:
          富士山[ふじさん] の <高[たか]さ> を 知[し]って います か。: Do you know the height of Mount Fuji? | Tahukah Anda ketinggian Gunung Fuji? | ဖူဂျီတောင်ရဲ့ အမြင့်ကို သိလား။
        from: 高[たか]い
        why: Replace い with さ. | Ganti い dengan さ. | い နေရာမှာ さ ထည့်ပါ။
      - spot:
          部屋[へや] の <広[ひろ]さ> は 十分[じゅうぶん] です。: The size of the room is sufficient. | Luas kamarnya memadai. | အခန်းအကျယ်က လုံလောက်ပါတယ်။
        error: 広[ひろ]い
        why: After の you need a noun. | Setelah の perlu kata benda. | の နောက်မှာ နာမ် လိုပါတယ်။
  toori-ni:
    means: exactly as | persis seperti; sesuai | …အတိုင်း
    forms: とおり
    formation: dictionary or た-form + とおり に; noun + の + とおり に | bentuk kamus atau た + とおり に; kata benda + の + とおり に | အဘိဓာန်ပုံစံ၊ た ပုံစံ + とおり に; နာမ် + の + とおり に
    explain: You follow a model or instruction exactly. Use the た-form when the model has already been given. | Anda mengikuti contoh atau petunjuk dengan persis. Pakai bentuk た jika contohnya sudah diberikan. | နမူနာ၊ ညွှန်ကြားချက်ကို အတိအကျ လိုက်လုပ်တာပါ။ နမူနာ ပြပြီးသားဆို た ပုံစံ သုံးပါ။
    mistake:
      wrong: メモ とおり に 作[つく]ります。
      right: メモ の とおり に 作[つく]ります。
      why: A noun needs の before とおり. | Kata benda perlu の sebelum とおり. | နာမ်နဲ့ とおり ကြားမှာ の လိုပါတယ်။
    neighbour:
      〜た まま: まま leaves a state unchanged; とおり follows a model. | まま membiarkan keadaan; とおり mengikuti contoh. | まま က မပြောင်းဘဲထားတာ၊ とおり က နမူနာလိုက်တာပါ။
    examples:
      - 母[はは] に 習[なら]った <とおり に> 作[つく]りました。: I made it just as I learnt from my mother. | Saya membuatnya persis seperti ajaran Ibu. | အမေ့ဆီက သင်ထားတဲ့အတိုင်း ချက်ခဲ့ပါတယ်။
      - 私[わたし] が する <とおり に> 切[き]って ください。: Cut it just as I do. | Potonglah persis seperti saya. | ကျွန်မ လုပ်တဲ့အတိုင်း လှီးပါ။
      - 地図[ちず] の <とおり に> 歩[ある]きました。: I walked just as the map showed. | Saya berjalan sesuai peta. | မြေပုံအတိုင်း လျှောက်ခဲ့ပါတယ်။
    exercises:
      - choose:
          この 写真[しゃしん] <の> とおり に 並[なら]べて ください。: Arrange them as in this photo. | Tatalah sesuai foto ini. | ဒီဓာတ်ပုံအတိုင်း စီပါ။
        wrong:
          な: A noun links with の. | Kata benda disambung dengan の. | နာမ်ကို の နဲ့ ဆက်ပါတယ်။
          を: とおり is a noun, not a verb. | とおり kata benda, bukan kata kerja. | とおり က ကြိယာ မဟုတ်ပါဘူး။
      - choose:
          先生[せんせい] が 言[い]った <とおり に> 書[か]きました。: I wrote exactly what the teacher said. | Saya menulis persis seperti kata guru. | ဆရာပြောတဲ့အတိုင်း ရေးခဲ့ပါတယ်။
        wrong:
          前[まえ] に: This is “before”. | Ini “sebelum”. | ဒါက “မတိုင်ခင်” ပါ။
          けど: This is “but”. | Ini “tetapi”. | ဒါက “ပေမဲ့” ပါ။
      - order:
          <見[み]た / とおり に / 話[はな]して / ください>。: Tell it exactly as you saw it. | Ceritakan persis seperti yang Anda lihat. | မြင်ခဲ့တဲ့အတိုင်း ပြောပြပါ။
      - spot:
          <練習[れんしゅう]した> とおり に やりましょう。: Let's do it just as we practised. | Mari lakukan seperti saat latihan. | လေ့ကျင့်ထားတဲ့အတိုင်း လုပ်ကြရအောင်။
        error: 練習[れんしゅう]して
        why: とおり doesn't follow the て-form. | とおり tidak mengikuti bentuk て. | て ပုံစံနောက်မှာ とおり မလိုက်ပါဘူး။
passages:
  chicken-soup:
    title: Ani's chicken soup | Sup ayam Ani | အာနီရဲ့ ကြက်သားဟင်းချို
    lines:
      - ¶ 材料[ざいりょう] は 鶏肉[とりにく] 三百[さんびゃく] グラム と、 玉[たま]ねぎ、 にんじん、 じゃがいも です。: You need 300 grams of chicken, onion, carrot and potato. | Bahannya 300 gram ayam, bawang bombai, wortel, dan kentang. | ကြက်သား ဂရမ်သုံးရာ၊ ကြက်သွန်နီ၊ မုန်လာဥနီနဲ့ အာလူး လိုပါတယ်။
      - ¶ 最初[さいしょ] に 玉[たま]ねぎ を 細[こま]かく 切[き]って、 油[あぶら] で 炒[いた]めます。: First chop the onion finely and fry it in oil. | Pertama, iris halus bawang lalu tumis dengan minyak. | အစဆုံး ကြက်သွန်နီကို သေးသေးလှီးပြီး ဆီသတ်ပါ။
      - いい におい が したら、 鶏肉[とりにく] と 水[みず] を 入[い]れます。: When it smells good, add the chicken and water. | Setelah harum, masukkan ayam dan air. | မွှေးလာရင် ကြက်သားနဲ့ ရေ ထည့်ပါ။
      - 沸[わ]いたら、 にんじん と じゃがいも を 入[い]れて、 柔[やわ]らかく なる まで 煮[に]ます。: Once it boils, add the carrot and potato and simmer until soft. | Setelah mendidih, masukkan wortel dan kentang, rebus sampai empuk. | ဆူလာရင် မုန်လာဥနီနဲ့ အာလူး ထည့်ပြီး နူးတဲ့အထိ ပြုတ်ပါ။
      - 最後[さいご] に 塩[しお] を 少[すこ]し ずつ 足[た]します。: Last, add salt a little at a time. | Terakhir, tambahkan garam sedikit demi sedikit. | နောက်ဆုံး ဆားကို နည်းနည်းချင်း ထည့်ပါ။
      - しょっぱく なって しまったら、 お湯[ゆ] を 入[い]れて みて ください。: If it ends up salty, try adding hot water. | Kalau telanjur asin, coba tambahkan air panas. | ငန်သွားရင် ရေနွေး ထည့်ကြည့်ပါ။
    questions:
      - ask: When does the potato go in? | Kapan kentang dimasukkan? | အာလူးကို ဘယ်အချိန် ထည့်ရမလဲ။
        right: 沸[わ]いた 後[あと]
        wrong:
          - 鶏肉[とりにく] の 前[まえ]
          - 塩[しお] の 後[あと]
        evidence: 4
      - ask: What is fried in oil? | Apa yang ditumis? | ဘာကို ဆီသတ်ရမလဲ။
        right: 玉[たま]ねぎ
        wrong:
          - にんじん
          - じゃがいも
        evidence: 2
  mothers-taste:
    title: Not quite Mother's | Belum seperti masakan Ibu | အမေ့လက်ရာနဲ့ မတူသေးဘူး
    lines:
      - ¶ 日曜日[にちようび]、 ミャンマー の 魚[さかな] の スープ を 作[つく]って みた。: On Sunday I tried making a Myanmar fish soup. | Hari Minggu saya mencoba membuat sup ikan Myanmar. | တနင်္ဂနွေနေ့မှာ မြန်မာ ငါးဟင်းချို ချက်ကြည့်တယ်။
      - 新鮮[しんせん] な 魚[さかな] を 用意[ようい]して、 母[はは] の メモ の とおり に 煮[に]た。: I got fresh fish and simmered it just as Mother's note said. | Saya menyiapkan ikan segar dan merebusnya sesuai catatan Ibu. | ငါးလတ်လတ် ပြင်ပြီး အမေ့မှတ်စုအတိုင်း ချက်တယ်။
      - おいしそう だった が、 うち の 味[あじ] が しなかった。: It looked good, but it didn't taste of home. | Kelihatannya enak, tetapi rasanya tidak seperti di rumah. | ကောင်းမယ့်ပုံပေမဲ့ အိမ်က အရသာ မရဘူး။
      - ¶ 電話[でんわ] で 聞[き]く と、 母[はは] は 「油[あぶら] が 足[た]りない よ。 私[わたし] は メモ より たくさん 入[い]れる の」 と 笑[わら]った。: When I rang, Mother laughed, “Not enough oil. I use more than the note says.” | Saat ditelepon, Ibu tertawa, “Minyaknya kurang. Ibu pakai lebih banyak daripada di catatan.” | ဖုန်းဆက်မေးတော့ အမေက “ဆီ မလောက်လို့ပေါ့။ အမေက မှတ်စုထက် ပိုထည့်တာ” လို့ ရယ်တယ်။
      - 次[つぎ] の 日[ひ] の 夕飯[ゆうはん] に、 残[のこ]った スープ に 油[あぶら] を 足[た]した。 母[はは] の 味[あじ] に なった。: For supper next day I added oil to what was left. It tasted like Mother's. | Untuk makan malam esoknya, sisa sup saya tambah minyak. Rasanya jadi seperti masakan Ibu. | နောက်နေ့ ညနေစာမှာ ကျန်တဲ့ဟင်းချိုထဲ ဆီထပ်ထည့်တယ်။ အမေ့လက်ရာ ဖြစ်သွားတယ်။
    questions:
      - ask: Why did the soup taste different? | Mengapa rasa supnya berbeda? | ဟင်းချိုအရသာ ဘာလို့ ကွာတာလဲ။
        right: 油[あぶら] が 少[すく]なかった から
        wrong:
          - 魚[さかな] が 古[ふる]かった から
          - メモ を 見[み]なかった から
        evidence: 4
      - ask: When did it taste right? | Kapan rasanya jadi pas? | ဘယ်အချိန်မှာ အရသာ မှန်သွားလဲ။
        right: 月曜日[げつようび] の 晩[ばん]
        wrong:
          - 日曜日[にちようび] の 晩[ばん]
          - 月曜日[げつようび] の 朝[あさ]
        evidence: 5
dialogues:
  just-a-little:
    title: Only a little spicy | Cuma sedikit pedas | နည်းနည်းပဲ စပ်တာ
    scene: home
    lines:
      - (ken) いい におい が します ね。 夕飯[ゆうはん] です か。: Something smells good. Is that supper? | Harum, ya. Makan malam? | မွှေးလိုက်တာ။ ညနေစာလား။
      - (ani) ええ、 豆腐[とうふ] と 野菜[やさい] を 炒[いた]めた んです。 食[た]べて みます か。: Yes, I stir-fried tofu and vegetables. Want to try? | Ya, saya menumis tahu dan sayur. Mau coba? | ဟုတ်တယ်၊ တို့ဟူးနဲ့ အရွက် ကြော်ထားတာ။ စားကြည့်မလား။
      - (ken) 赤[あか]くて、 辛[から]そう です ね。: It's red and looks hot. | Merah, kelihatannya pedas. | နီရဲပြီး စပ်မယ့်ပုံပဲ။
      - (ani) ほとんど 辛[から]くない です よ。 いつも の 半分[はんぶん] の 辛[から]さ です。: It's hardly hot at all. Half as hot as usual. | Hampir tidak pedas, kok. Separuh dari biasanya. | မစပ်သလောက်ပါပဲ။ ခါတိုင်းရဲ့ တစ်ဝက်ပဲ စပ်တာ။
      - (ken) いただきます=頂きます。 うまい！ あ、 辛[から]い！ 氷[こおり]、 氷[こおり] を ください！: Thanks. Tasty! Oh, it's hot! Ice, give me ice! | Selamat makan. Sedap! Ah, pedas! Es, minta es! | စားပြီနော်။ ကောင်းလိုက်တာ။ အား၊ စပ်တယ်။ ရေခဲ၊ ရေခဲ ပေးပါ။
      - (ani) 氷[こおり] は ありません が、 牛乳[ぎゅうにゅう] が 冷[ひ]やして あります。: There's no ice, but I have some milk chilled. | Es tidak ada, tetapi ada susu yang sudah didinginkan. | ရေခဲ မရှိပေမဲ့ နွားနို့ အအေးခံထားတယ်။
      - (ken) それ を おねがいします！: That, please! | Itu saja, tolong! | အဲဒါ ပေးပါ။
    questions:
      - ask: How does the dish compare with Ani's usual cooking? | Bagaimana masakan ini dibanding biasanya? | ဒီဟင်းက ခါတိုင်းနဲ့ ဘယ်လိုကွာလဲ။
        right: Less spicy | Tak sepedas biasanya | အစပ် လျော့တယ်
        wrong:
          - Spicier | Lebih pedas | ပိုစပ်တယ်
          - Saltier | Lebih asin | ပိုငန်တယ်
        evidence: 4
      - ask: What will Ken drink? | Apa yang akan Ken minum? | ကဲန် ဘာသောက်မလဲ။
        right: 牛乳[ぎゅうにゅう]
        wrong:
          - 冷[つめ]たい 水[みず]
          - スープ
        evidence: 6
  rice-bread:
    title: What is it made from? | Dibuat dari apa? | ဘာနဲ့ လုပ်ထားတာလဲ
    scene: home
    lines:
      - (ono) パン が 焼[や]けました よ。 ミン さん、 どうぞ。: The bread is done. Have some, Min. | Rotinya sudah matang. Silakan, Min. | ပေါင်မုန့် ကျက်ပြီ။ ကိုမင်းရေ၊ စားပါဦး။
      - (min) 柔[やわ]らかい です ね。 ご飯[はん] の 味[あじ] が します。: It's so soft. It tastes of rice. | Lembut, ya. Rasanya seperti nasi. | နူးညံ့လိုက်တာ။ ထမင်းအရသာ ရတယ်။
      - (ono) 米[こめ] から 作[つく]った んです。: I made it from rice. | Saya membuatnya dari beras. | ဆန်ကနေ လုပ်ထားတာလေ။
      - (min) 僕[ぼく] も 作[つく]って みたい です。 電子[でんし]レンジ で できます か。: I'd like to try making it. Can it be done in a microwave? | Saya juga ingin coba. Bisa dengan microwave? | ကျွန်တော်လည်း လုပ်ကြည့်ချင်တယ်။ မိုက်ခရိုဝေ့ဖ်နဲ့ ရလား။
      - (ono) 固[かた]く なる から、 フライパン の ほう が いい です よ。 水[みず] は 少[すこ]し ずつ 混[ま]ぜて ね。: It goes hard, so a frying pan is better. Mix in the water bit by bit. | Nanti keras, lebih baik pakai wajan. Campur airnya sedikit demi sedikit, ya. | မာသွားမှာမို့ ဒယ်ပြားက ပိုကောင်းတယ်။ ရေကို နည်းနည်းချင်း ရောနော်။
      - (min) はい。 うまく 焼[や]けたら、 ごちそうします。: OK. If it turns out well, I'll treat you. | Baik. Kalau berhasil, Ibu saya jamu. | ဟုတ်ကဲ့။ အဆင်ပြေရင် ကျွေးပါမယ်။
      - (ono) だめ だったら、 ケン に あげて ください。: If it doesn't, give it to Ken. | Kalau gagal, berikan kepada Ken. | အဆင်မပြေရင် ကဲန်ကို ပေးလိုက်ပါ။
    questions:
      - ask: What does Mrs Ono advise using? | Bu Ono menyarankan memakai apa? | အိုနိုဆန်းက ဘာသုံးဖို့ အကြံပေးလဲ။
        right: フライパン
        wrong:
          - 電子[でんし]レンジ
          - 鍋[なべ]
        evidence: 5
      - ask: Who should get the bread if it goes wrong? | Siapa yang mendapat rotinya kalau gagal? | အဆင်မပြေရင် ပေါင်မုန့်ကို ဘယ်သူ ရမလဲ။
        right: ケン
        wrong:
          - 小野[おの]
          - モチ
        evidence: 7
checked: 鶏肉[とりにく] 三百[さんびゃく] 辛[から]そう 十[じゅっ]キロ 辛[から]さ 後[あと] 辛[から]くない 辛[から]い
