words:
  台風:
    - typhoon | topan | တိုင်ဖွန်းမုန်တိုင်း
    - 台風[たいふう] が 来[く]る ので、 風[かぜ] が 強[つよ]い です。: The wind is strong because a typhoon is coming. | Anginnya kencang karena topan datang. | တိုင်ဖွန်း လာနေလို့ လေပြင်းပါတယ်။
  天気予報:
    - weather forecast | prakiraan cuaca | မိုးလေဝသ ခန့်မှန်းချက်
    - 天気予報[てんきよほう] を 見[み]て から 洗濯[せんたく]します。: I check the forecast before doing the washing. | Saya mencuci setelah melihat prakiraan cuaca. | မိုးလေဝသ ခန့်မှန်းချက် ကြည့်ပြီးမှ အဝတ်လျှော်ပါတယ်။
  やむ:
    - to stop (rain, wind) | reda | တိတ်တယ် (မိုး၊ လေ)
    - 雨[あめ] が やんだら 帰[かえ]りましょう。: Let's go home when the rain stops. | Mari pulang kalau hujan sudah reda. | မိုးတိတ်ရင် ပြန်ကြရအောင်။
  今夜:
    - tonight | nanti malam | ဒီည
    - 今夜[こんや] は 月[つき] が きれい です ね。: The moon is lovely tonight. | Malam ini bulannya indah, ya. | ဒီည လက လှတယ်နော်။
  激しい:
    - fierce; intense | dahsyat; hebat | ပြင်းထန်တဲ့
    - 激[はげ]しい 雨[あめ] で 前[まえ] が 見[み]えません。: I can't see ahead in this fierce rain. | Pandangan ke depan tertutup karena hujan dahsyat. | မိုးပြင်းထန်လို့ ရှေ့ကို မမြင်ရပါဘူး။
  地震:
    - earthquake | gempa bumi | ငလျင်
    - 地震[じしん] の 時[とき] は 机[つくえ] の 下[した] に 入[はい]ります。: In an earthquake, get under a desk. | Saat gempa, masuklah ke bawah meja. | ငလျင်လှုပ်ရင် စားပွဲအောက် ဝင်ရပါတယ်။
  揺れる:
    - to shake; to sway | berguncang; bergoyang | လှုပ်ယမ်းတယ်
    - 船[ふね] が 揺[ゆ]れて、 気分[きぶん] が 悪[わる]く なりました。: The boat rocked and I felt sick. | Kapalnya bergoyang dan saya jadi mual. | သင်္ဘော လှုပ်ယမ်းလို့ မူးဝေလာပါတယ်။
  中止:
    - calling off (an event) | pembatalan (acara) | ပွဲဖျက်သိမ်းခြင်း
    - 雨[あめ] で 試合[しあい] が 中止[ちゅうし] に なりました。: The match was called off for rain. | Pertandingan dibatalkan karena hujan. | မိုးကြောင့် ပြိုင်ပွဲ ပျက်သွားပါတယ်။
  ラジオ:
    - radio | radio | ရေဒီယို
    - 車[くるま] の 中[なか] で ラジオ を 聞[き]きます。: I listen to the radio in the car. | Saya mendengarkan radio di mobil. | ကားထဲမှာ ရေဒီယို နားထောင်ပါတယ်။
  今にも:
    - at any moment | sebentar lagi; nyaris | အခုပဲ …တော့မလို
    - その 男[おとこ]の子[こ] は 今[いま]にも 泣[な]きそう です。: That boy looks about to cry at any moment. | Anak laki-laki itu nyaris menangis. | အဲဒီကောင်လေးက အခုပဲ ငိုတော့မလိုပါပဲ။
  避難:
    - evacuation | pengungsian | ဘေးလွတ်ရာ ရှောင်ခြင်း
    - 危[あぶ]ない ので、 学校[がっこう] に 避難[ひなん]しました。: It was dangerous, so we evacuated to the school. | Karena berbahaya, kami mengungsi ke sekolah. | အန္တရာယ်ရှိလို့ ကျောင်းမှာ သွားခိုလှုံခဲ့ပါတယ်။
  続く:
    - to go on; to last | berlanjut | ဆက်ဖြစ်နေတယ်
    - 暑[あつ]い 日[ひ] が 続[つづ]いて います。: The hot days go on. | Hari-hari panas terus berlanjut. | ပူတဲ့ရက်တွေ ဆက်နေပါတယ်။
  雲:
    - cloud | awan | တိမ်
    - 青[あお]い 空[そら] に 白[しろ]い 雲[くも] が 見[み]えます。: I can see white clouds in the blue sky. | Awan putih terlihat di langit biru. | ကောင်းကင်ပြာမှာ တိမ်ဖြူတွေ မြင်ရပါတယ်။
  蒸し暑い:
    - hot and humid | gerah | ပူအိုက်တဲ့
    - 日本[にほん] の 夏[なつ] は 蒸[む]し暑[あつ]い です。: Summer in Japan is hot and humid. | Musim panas di Jepang gerah. | ဂျပန်နွေက ပူအိုက်ပါတယ်။
  屋根:
    - roof | atap | အိမ်ခေါင်မိုး
    - モチ が 屋根[やね] の 上[うえ] で 寝[ね]て います。: Mochi is asleep on the roof. | Mochi tidur di atas atap. | မိုချီ ခေါင်မိုးပေါ်မှာ အိပ်နေပါတယ်။
  停電:
    - power cut | mati listrik | မီးပျက်ခြင်း
    - 停電[ていでん] で エレベーター が 止[と]まりました。: The lift stopped in the power cut. | Lift berhenti karena mati listrik. | မီးပျက်လို့ ဓာတ်လှေကား ရပ်သွားပါတယ်။
  ぬれる:
    - to get wet | menjadi basah | စိုတယ်
    - 雨[あめ] で 靴下[くつした] が ぬれました。: My socks got wet in the rain. | Kaus kaki saya basah kena hujan. | မိုးကြောင့် ခြေအိတ် စိုသွားပါတယ်။
  番組:
    - TV or radio programme | acara TV atau radio | ရုပ်သံအစီအစဉ်
    - テレビ で 料理[りょうり] の 番組[ばんぐみ] を 見[み]ました。: I watched a cooking programme on TV. | Saya menonton acara memasak di TV. | တီဗီမှာ ဟင်းချက်အစီအစဉ် ကြည့်ခဲ့ပါတယ်။
  深い:
    - deep | dalam | နက်တဲ့
    - この 川[かわ] は 深[ふか]い から、 泳[およ]がないで ください。: This river is deep, so please don't swim. | Sungai ini dalam, jadi jangan berenang. | ဒီမြစ်က နက်လို့ ရေမကူးပါနဲ့။
  ずいぶん:
    - surprisingly much | jauh; sungguh | တော်တော်ကြီး
    - 娘[むすめ] さん、 ずいぶん 大[おお]きく なりました ね。: Your daughter has grown such a lot. | Putri Anda sudah jauh lebih besar, ya. | သမီးလေး တော်တော်ကြီး ထွားလာပြီနော်။
  津波:
    - tsunami | tsunami | ဆူနာမီ
    - 津波[つなみ] が 来[き]ます。 高[たか]い 所[ところ] へ 逃[に]げて ください。: A tsunami is coming. Run to high ground. | Tsunami datang. Larilah ke tempat tinggi. | ဆူနာမီ လာပါမယ်။ မြင့်တဲ့နေရာကို ပြေးပါ။
  変わる:
    - to change (by itself) | berubah | ပြောင်းလဲသွားတယ်
    - 山[やま] の 天気[てんき] は すぐ 変[か]わります。: Mountain weather changes quickly. | Cuaca gunung cepat berubah. | တောင်ပေါ် ရာသီဥတုက ချက်ချင်း ပြောင်းတတ်ပါတယ်။
  気温:
    - air temperature | suhu udara | လေထုအပူချိန်
    - 午後[ごご] は 気温[きおん] が 三十度[さんじゅうど] まで 上[あ]がります。: The temperature will rise to thirty this afternoon. | Siang nanti suhu udara naik sampai 30 derajat. | မွန်းလွဲမှာ အပူချိန် ၃၀ ဒီဂရီအထိ တက်ပါမယ်။
  無事:
    - safe and sound | selamat | ဘေးကင်းတဲ့
    - 家族[かぞく] が みんな 無事[ぶじ] で、 安心[あんしん]しました。: I was relieved that all my family were safe. | Saya lega semua keluarga selamat. | မိသားစုအားလုံး ဘေးကင်းလို့ စိတ်အေးသွားပါတယ်။
  乾く:
    - to get dry | menjadi kering | ခြောက်သွေ့တယ်
    - 晴[は]れた 日[ひ] は タオル が すぐ 乾[かわ]きます。: Towels dry quickly on sunny days. | Pada hari cerah, handuk cepat kering. | နေသာတဲ့နေ့ဆို တဘက် မြန်မြန် ခြောက်ပါတယ်။
  大雨:
    - heavy rain | hujan lebat | မိုးကြီး
    - 大雨[おおあめ] が 降[ふ]って、 川[かわ] が 茶色[ちゃいろ] に なりました。: Heavy rain fell and the river turned brown. | Hujan lebat turun dan sungai menjadi cokelat. | မိုးကြီးရွာလို့ မြစ်ရေ ညိုသွားပါတယ်။
  光る:
    - to shine; to flash | bersinar; berkilat | လင်းလက်တယ်
    - 暗[くら]い 所[ところ] で ねこ の 目[め] が 光[ひか]りました。: The cat's eyes shone in the dark. | Mata kucing bersinar di tempat gelap. | အမှောင်ထဲမှာ ကြောင်မျက်လုံး လင်းလက်သွားပါတယ်။
  放送:
    - broadcast; announcement | siaran | အသံလွှင့်ခြင်း
    - 試合[しあい] は 今夜[こんや] テレビ で 放送[ほうそう]します。: We will broadcast the match on TV tonight. | Kami menyiarkan pertandingan di TV malam ini. | ပြိုင်ပွဲကို ဒီည တီဗီကနေ လွှင့်ပါမယ်။
  真っ暗:
    - pitch dark | gelap gulita | မှောင်မည်းနေတဲ့
    - 電気[でんき] が 消[き]えて、 廊下[ろうか] が 真[ま]っ暗[くら] に なりました。: The light went out and the corridor went pitch dark. | Lampu padam dan lorong jadi gelap gulita. | မီးငြိမ်းပြီး စင်္ကြံ မှောင်မည်းသွားပါတယ်။
  冷える:
    - to get cold | menjadi dingin | အေးလာတယ်
    - 夜[よる] は 冷[ひ]える ので、 毛布[もうふ] を 出[だ]しました。: It gets cold at night, so I got out a blanket. | Malam hari dingin, jadi saya mengeluarkan selimut. | ညဆို အေးလာလို့ စောင် ထုတ်ထားပါတယ်။
  雷:
    - thunder; lightning | guntur; petir | မိုးကြိုး
    - 公園[こうえん] の 木[き] に 雷[かみなり] が 落[お]ちました。: Lightning struck a tree in the park. | Petir menyambar pohon di taman. | ပန်းခြံက သစ်ပင်ကို မိုးကြိုး ပစ်ခဲ့ပါတယ်။
  曇る:
    - to cloud over | menjadi mendung | တိမ်ဖုံးတယ်
    - 空[そら] が 曇[くも]って、 富士山[ふじさん] が 見[み]えません。: The sky has clouded over and I can't see Fuji. | Langit mendung dan Gunung Fuji tidak terlihat. | တိမ်ဖုံးလို့ ဖူဂျီတောင်ကို မမြင်ရပါဘူး။
  情報:
    - information | informasi | သတင်းအချက်အလက်
    - スマホ で 地震[じしん] の 情報[じょうほう] を 調[しら]べます。: I look up earthquake information on my phone. | Saya mencari informasi gempa di ponsel. | ဖုန်းနဲ့ ငလျင် သတင်းအချက်အလက် ရှာပါတယ်။
  梅雨:
    - rainy season | musim hujan | မိုးရာသီ
    - 梅雨[つゆ] に 入[はい]って、 毎日[まいにち] 雨[あめ] です。: The rainy season has begun and it rains daily. | Musim hujan tiba dan setiap hari hujan. | မိုးရာသီ ဝင်ပြီး နေ့တိုင်း မိုးရွာပါတယ်။
  起こる:
    - to happen | terjadi | ဖြစ်ပွားတယ်
    - この 交差点[こうさてん] で は よく 事故[じこ] が 起[お]こります。: Accidents often happen at this junction. | Kecelakaan sering terjadi di persimpangan ini. | ဒီလမ်းဆုံမှာ မတော်တဆမှု မကြာခဏ ဖြစ်ပါတယ်။
kanji:
  台:
    - stand | dudukan | စင်
    - A <triangle> of rice waits on a box with an open <mouth>, which serves as its <stand>. | Nasi <segitiga> ditaruh di atas kotak ber-<mulut> lebar sebagai <dudukan>. | <တြိဂံ> ထမင်းဆုပ်ကို <ပါးစပ်> ဟနေတဲ့ ဘူးပေါ် တင်တော့ <စင်> ဖြစ်သွားပါတယ်။
  風:
    - wind | angin | လေ
    - Under the <table> an <insect> clings to a <slash> of straw, hiding from the <wind>. | Di bawah <meja>, <serangga> berpegangan pada <garis miring> agar tak terbawa <angin>. | <စားပွဲ> အောက်မှာ <ပိုးကောင်> က <မျဉ်းစောင်း> ကို ဖက်ပြီး <လေ> ခိုနေပါတယ်။
  暑:
    - hot weather | cuaca panas | ရာသီပူ
    - The <sun> sits right on top of <someone>. What <hot weather>! | <Matahari> tepat di atas kepala <seseorang>. Sungguh <cuaca panas>! | <နေ> က <ပုဂ္ဂိုလ်> တစ်ဦးရဲ့ ခေါင်းပေါ် တည့်တည့်ရောက်လို့ <ရာသီပူ> လှပါတယ်။
  送:
    - send | mengirim | ပို့
    - A bee with <feelers> takes the <road> through the <sky> with the letter you <send>. | Lebah ber-<sungut> menempuh <jalan> di <langit> untuk <mengirim> surat. | <ဦးမှင်> ပါတဲ့ ပျားက <ကောင်းကင်> <လမ်း> ကနေ စာ <ပို့> ပါတယ်။
  暗:
    - dark | gelap | မှောင်
    - The <sun> has set and only <sound> guides you in the <dark>. | <Matahari> terbenam, tinggal <bunyi> yang menuntun dalam <gelap>. | <နေ> ဝင်ပြီး <အသံ> ပဲ ကြားရအောင် <မှောင်> သွားပါတယ်။
  質:
    - quality | mutu | အရည်အသွေး
    - One <axe>, then another <axe>, hits the <shell> to test its <quality>. | Satu <kapak>, lalu <kapak> lain, memukul <kerang> untuk menguji <mutu>. | <ပုဆိန်> တစ်လက်ပြီး <ပုဆိန်> တစ်လက်နဲ့ <ခရု> ကို ထုပြီး <အရည်အသွေး> စမ်းပါတယ်။
  便:
    - convenient | praktis | အဆင်ပြေ
    - A <person> comes to your door to <renew> your visa. How <convenient>! | Ada <orang> datang ke rumah untuk <memperbarui> visamu. Sungguh <praktis>! | <လူ> တစ်ယောက်က အိမ်အထိလာပြီး ဗီဇာ <အသစ်လဲ> ပေးလို့ <အဆင်ပြေ> ပါတယ်။
  秋:
    - autumn | musim gugur | ဆောင်းဦး
    - Each <rice stalk> glows like <fire> in <autumn>. | <Padi> menyala seperti <api> pada <musim gugur>. | <စပါးပင်> တွေ <မီး> လို ဝင်းနေတာ <ဆောင်းဦး> ပါ။
  軽:
    - lightweight | ringan | ပေါ့
    - The <car> bounces off the <soil> <again>, it is so <lightweight>. | <Mobil> itu memantul <lagi> dari <tanah> karena sangat <ringan>. | <ကား> က <မြေ> ပေါ်ကနေ <နောက်တစ်ခါ> ခုန်တက်ရအောင် <ပေါ့> ပါတယ်။
grammar:
  hearsay-sou:
    means: I hear that | katanya | …တဲ့
    formation: plain form + そう です | bentuk biasa + そう です | ရိုးရိုးပုံစံ + そう です
    explain: This passes on what you heard or read. Nouns and な-adjectives keep だ. Put the past or negative before そう, not after it. | Pola ini meneruskan kabar. Kata benda dan kata sifat な tetap memakai だ. Bentuk lampau atau negatif ada sebelum そう. | ကြားတာကို ပြန်ပြောတဲ့ “တဲ့” ပါ။ နာမ်နဲ့ な နာမဝိသေသနမှာ だ ထည့်ပါ။ အတိတ်နဲ့ အငြင်းကို そう ရှေ့မှာ ထားပါ။
    mistake:
      wrong: 明日[あした] は 雪[ゆき] そう です。
      right: 明日[あした] は 雪[ゆき] だ そう です。
      why: A noun needs だ. | Kata benda perlu だ. | နာမ်နောက်မှာ だ လိုပါတယ်။
    neighbour:
      〜と 言[い]いました: This quotes someone; そう passes on the news. | Ini mengutip orang; そう meneruskan kabar. | ဒါက စကားကို ကိုးကားတာ၊ そう က သတင်းပြန်ပြောတာပါ။
    examples:
      - 台風[たいふう] は 今夜[こんや] 来[く]る <そう です>。: I hear the typhoon comes tonight. | Katanya topan datang malam ini. | တိုင်ဖွန်းက ဒီည လာမယ်တဲ့။
      - 石川[いしかわ] さん は 休[やす]み <だ そう です>。: I hear Mr Ishikawa is off. | Katanya Pak Ishikawa libur. | အီရှိကာဝါဆန်း ခွင့်ယူထားတယ်တဲ့။
      - 北海道[ほっかいどう] は 寒[さむ]かった <そう です>。: I hear Hokkaido was cold. | Katanya Hokkaido waktu itu dingin. | ဟော့ကိုင်းဒိုးက အေးခဲ့တယ်တဲ့။
    exercises:
      - choose:
          あの 店[みせ] は <有名[ゆうめい] だ> そう です。: I hear that shop is famous. | Katanya toko itu terkenal. | ဟိုဆိုင်က နာမည်ကြီးတယ်တဲ့။
        wrong:
          有名[ゆうめい] な: な goes before nouns. | な dipakai sebelum kata benda. | な က နာမ်ရှေ့မှာ သုံးတာပါ။
          有名[ゆうめい] です: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
      - choose:
          ケン さん は <来[こ]ない> そう です。: I hear Ken isn't coming. | Katanya Ken tidak datang. | ကဲန် မလာဘူးတဲ့။
        wrong:
          来[き]ません: Use the plain negative. | Pakai negatif biasa. | ရိုးရိုးအငြင်း သုံးပါ။
          来[こ]なくて: The て-form can't go here. | Bentuk て tidak bisa di sini. | ဒီမှာ て ပုံစံ မရပါဘူး။
      - type:
          雨[あめ] は もう <やんだ> そう です。: I hear the rain has already stopped. | Katanya hujan sudah reda. | မိုး တိတ်သွားပြီတဲ့။
        from: やむ
        why: Use the plain past. | Pakai lampau biasa. | ရိုးရိုးအတိတ် သုံးပါ။
      - spot:
          大阪[おおさか] は <暑[あつ]い> そう です。: I hear Osaka is hot. | Katanya Osaka panas. | အိုဆာကာက ပူတယ်တဲ့။
        error: 暑[あつ]い だ
        why: い-adjectives take no だ. | Kata sifat い tidak memakai だ. | い နာမဝိသေသနမှာ だ မထည့်ပါဘူး။
  ni-yoru-to:
    means: according to | menurut | …အရ
    forms: よる
    formation: source + に よる と | sumber + に よる と | သတင်းရင်းမြစ် + に よる と
    explain: This names where your news came from. The sentence usually ends in そう です or らしい です. | Pola ini menyebut sumber kabar, bukan pendapat sendiri. Kalimatnya biasanya berakhir dengan そう です atau らしい です. | သတင်း ဘယ်ကရလဲ ပြတာပါ။ ဝါကျကို そう です ဒါမှမဟုတ် らしい です နဲ့ ဆုံးလေ့ ရှိပါတယ်။
    mistake:
      wrong: ニュース を よる と、 雪[ゆき] だ そう です。
      right: ニュース に よる と、 雪[ゆき] だ そう です。
      why: The source takes に. | Sumber memakai に. | ရင်းမြစ်နောက်မှာ に လိုက်ပါတယ်။
    neighbour:
      〜と 思[おも]います: Use this for your own opinion. | Pakai ini untuk “menurut saya”. | ကိုယ့်အမြင်ဆိုရင် ဒါကို သုံးပါ။
    examples:
      - 天気予報[てんきよほう] <に よる と>、 午後[ごご] は 晴[は]れる そう です。: According to the forecast, it will clear this afternoon. | Menurut prakiraan, siang nanti cerah. | ခန့်မှန်းချက်အရ မွန်းလွဲ နေသာမယ်တဲ့။
      - 母[はは] の 手紙[てがみ] <に よる と>、 父[ちち] は 元気[げんき] だ そう です。: According to Mum's letter, Dad is well. | Menurut surat Ibu, Ayah sehat. | အမေ့စာအရ အဖေ နေကောင်းတယ်တဲ့။
      - 駅員[えきいん] の 話[はなし] <に よる と>、 特急[とっきゅう] は 遅[おく]れる そう です。: According to the attendant, the express will be late. | Menurut petugas, kereta ekspres akan terlambat. | ဘူတာဝန်ထမ်း အပြောအရ အမြန်ရထား နောက်ကျမယ်တဲ့။
    exercises:
      - choose:
          新聞[しんぶん] <に> よる と、 米[こめ] が 高[たか]く なる そう です。: According to the paper, rice will go up. | Menurut koran, harga beras akan naik. | သတင်းစာအရ ဆန်ဈေး တက်မယ်တဲ့။
        wrong:
          で: よる needs に. | よる perlu に. | よる မှာ に လိုပါတယ်။
          が: The paper is the source, not the subject. | Koran adalah sumber, bukan subjek. | သတင်းစာက ကတ္တား မဟုတ်ပါဘူး။
      - choose:
          医者[いしゃ] <に よる と>、 風邪[かぜ] だ そう です。: According to the doctor, it's a cold. | Menurut dokter, ini pilek. | ဆရာဝန် အပြောအရ အအေးမိတာတဲ့။
        wrong:
          の ため に: That means “for”. | Itu berarti “demi”. | အဲဒါက “အတွက်” ပါ။
          と 一緒[いっしょ]に: That means “together with”. | Itu berarti “bersama”. | အဲဒါက “နဲ့အတူ” ပါ။
      - order:
          <先輩[せんぱい] の / 話[はなし] に / よる / と>、 試験[しけん] は 簡単[かんたん] だ そう です。: According to my senior, the exam is easy. | Menurut cerita senior, ujiannya mudah. | စီနီယာ အပြောအရ စာမေးပွဲ လွယ်တယ်တဲ့။
      - spot:
          メール に よる <と>、 明日[あした] は 休[やす]み だ そう です。: According to the email, tomorrow is a day off. | Menurut surel, besok libur. | အီးမေးလ်အရ မနက်ဖြန် ပိတ်တယ်တဲ့။
        error: を
        why: The phrase ends in と. | Ungkapan ini diakhiri と. | ဒီအသုံးက と နဲ့ ဆုံးပါတယ်။
  about-to-sou:
    means: looks about to | tampaknya hampir | …တော့မယ့်ပုံပဲ
    formation: verb without ます + そう です | kata kerja tanpa ます + そう です | ます ဖြုတ်ထားတဲ့ ကြိယာ + そう です
    explain: You see signs that something is about to happen. 今[いま]にも adds that it could be any second. | Ada tanda bahwa sesuatu akan terjadi. 今[いま]にも menambah arti “sebentar lagi”. | ဖြစ်တော့မယ့် အရိပ်အယောင် မြင်ရတာပါ။ 今[いま]にも ထည့်ရင် “အခုပဲ” လို့ ဆိုလိုပါတယ်။
    mistake:
      wrong: 木[き] が 倒[たお]れますそう です。
      right: 木[き] が 倒[たお]れそう です。
      why: Drop ます first. | Buang dulu ます. | ます ကို အရင် ဖြုတ်ပါ။
    neighbour:
      〜でしょう: でしょう is a guess that needs no visible sign. | でしょう adalah dugaan tanpa perlu tanda. | でしょう က မမြင်ရဘဲ ခန့်မှန်းလို့ ရပါတယ်။
    examples:
      - 今[いま]にも 雨[あめ] が 降[ふ]り<そう です>。: It looks about to rain at any moment. | Tampaknya sebentar lagi hujan. | အခုပဲ မိုးရွာတော့မယ့်ပုံပဲ။
      - あ、 財布[さいふ] が 落[お]ち<そう です> よ。: Oh, your wallet is about to fall out. | Eh, dompet Anda hampir jatuh. | ပိုက်ဆံအိတ် ပြုတ်ကျတော့မယ်နော်။
      - 風[かぜ] で かさ が 壊[こわ]れ<そう です>。: My umbrella is about to break in the wind. | Payung saya hampir rusak kena angin. | လေကြောင့် ထီး ပျက်တော့မယ့်ပုံပဲ။
    exercises:
      - choose:
          火[ひ] が 今[いま]にも <消[き]えそう> です。: The fire looks about to go out. | Apinya tampak hampir padam. | မီး ငြိမ်းတော့မယ့်ပုံပဲ။
        wrong:
          消[き]えた そう: That reports that it went out. | Itu kabar bahwa sudah padam. | အဲဒါက ငြိမ်းသွားပြီတဲ့။
          消[き]えやすい: That means “goes out easily”. | Itu berarti “mudah padam”. | အဲဒါက “ငြိမ်းလွယ်” ပါ။
      - choose:
          桜[さくら] が もうすぐ <咲[さ]きそう> です。: The cherry trees look ready to bloom. | Sakura tampak hampir mekar. | ချယ်ရီ ပွင့်တော့မယ့်ပုံပဲ။
        wrong:
          咲[さ]く そう: That is hearsay. | Itu berarti “katanya”. | အဲဒါက “တဲ့” ပါ။
          咲[さ]きたい: That is a wish. | Itu keinginan. | အဲဒါက ဆန္ဒပါ။
      - type:
          電車[でんしゃ] に <遅[おく]れそう> です。: It looks as if I'll be late for the train. | Tampaknya saya akan ketinggalan kereta. | ရထား မမီတော့မယ့်ပုံပဲ။
        from: 遅[おく]れる
        why: Replace る with そう. | Ganti る dengan そう. | る နေရာမှာ そう ထည့်ပါ။
      - spot:
          棚[たな] が 今[いま]にも <倒[たお]れそう> です。: The shelf looks about to topple. | Raknya tampak hampir roboh. | စင် လဲတော့မယ့်ပုံပဲ။
        error: 倒[たお]れる そう
        why: What you see takes the stem. | Yang terlihat memakai bentuk tanpa ます. | မြင်ရတာဆို ます ဖြုတ်ပုံစံ သုံးပါ။
  contrast-sou:
    means: “looks” or “I hear” | “kelihatannya” atau “katanya” | “ပုံပဲ” နဲ့ “တဲ့”
    formation: stem + そう (looks), plain form + そう (heard) | pokok kata + そう (terlihat), bentuk biasa + そう (kabar) | ပင်ရင်း + そう (မြင်ရ)၊ ရိုးရိုးပုံစံ + そう (ကြားရ)
    explain: Look at what comes before そう. A shortened word gives your own impression. A complete plain form gives someone else's news. | Lihat kata sebelum そう. Kata yang dipotong berarti kesan sendiri. Bentuk biasa yang utuh berarti kabar. | そう ရှေ့ကို ကြည့်ပါ။ အဆုံးဖြုတ်ထားရင် ကိုယ့်အမြင်ပါ။ အပြည့်အစုံဆိုရင် ကြားရတဲ့ သတင်းပါ။
    mistake:
      wrong: 明日[あした] は 晴[は]れる そう な 天気[てんき] です。
      right: 明日[あした] は 晴[は]れそう な 天気[てんき] です。
      why: Only “looks” そう can describe a noun. | Hanya そう “kelihatannya” yang bisa menerangkan kata benda. | “ပုံပဲ” そう ကပဲ နာမ်ကို အထူးပြုနိုင်ပါတယ်။
    neighbour:
      〜よう です: よう is a conclusion from clues. | よう adalah kesimpulan dari petunjuk. | よう က သဲလွန်စကနေ ကောက်ချက်ချတာပါ။
    examples:
      - 空[そら] が 暗[くら]い です。 <降[ふ]りそう> です ね。: The sky is dark. It looks like rain. | Langit gelap. Kelihatannya akan hujan. | ကောင်းကင် မှောင်နေတယ်။ မိုးရွာမယ့်ပုံပဲနော်။
      - ラジオ で 聞[き]きました。 夜[よる] は <降[ふ]る そう> です。: I heard on the radio that it will rain at night. | Saya dengar di radio, katanya malam hujan. | ရေဒီယိုမှာ ကြားတယ်။ ည မိုးရွာမယ်တဲ့။
      - この スープ は <辛[から]そう> です が、 <甘[あま]い そう> です。: This soup looks spicy, but I hear it is sweet. | Sup ini tampak pedas, tetapi katanya manis. | ဒီဟင်းချိုက စပ်မယ့်ပုံပေမဲ့ ချိုတယ်တဲ့။
    exercises:
      - choose:
          その 箱[はこ] は <重[おも]そう> です ね。: That box looks heavy. | Kotak itu kelihatan berat. | အဲဒီသေတ္တာ လေးမယ့်ပုံပဲနော်။
        wrong:
          重[おも]い そう: With い, it is hearsay. | Dengan い, artinya “katanya”. | い ပါရင် “တဲ့” ပါ။
          重[おも]かった そう: That reports the past. | Itu kabar masa lalu. | အဲဒါက အတိတ်သတင်းပါ။
      - choose:
          エマ さん は <忙[いそが]しい そう> です。: I hear Emma is busy. | Katanya Emma sibuk. | အမ်မာ အလုပ်များတယ်တဲ့။
        wrong:
          忙[いそが]しそう: That is how she looks. | Itu “kelihatannya”. | အဲဒါက “ပုံပဲ” ပါ။
          忙[いそが]しい だ そう: No だ after い-adjectives. | Kata sifat い tanpa だ. | い နောက်မှာ だ မလိုပါဘူး။
      - type:
          風[かぜ] が <やみそう> です。: The wind looks about to drop. | Angin kelihatannya akan reda. | လေ ငြိမ်တော့မယ့်ပုံပဲ။
        from: やむ
        why: An impression takes the stem. | Kesan memakai pokok kata. | အမြင်ဆို ကြိယာရင်းကို သုံးပါ။
      - spot:
          姉[あね] は <元気[げんき] だ そう> です。: I hear my sister is well. | Katanya kakak saya sehat. | အစ်မ နေကောင်းတယ်တဲ့။
        error: 元気[げんき] そう
        why: Without だ it means “looks well”. | Tanpa だ artinya “tampak sehat”. | だ မပါရင် “ပုံပဲ” ဖြစ်သွားပါတယ်။
  seems-you:
    means: it seems that | sepertinya | …ပုံရတယ်
    formation: plain form (noun + の, な-adjective + な) + よう です | bentuk biasa (benda + の, sifat な + な) + よう です | ရိုးရိုးပုံစံ (နာမ် + の၊ な နာမဝိသေသန + な) + よう です
    explain: You reach a conclusion from what you see, hear or feel. Nouns join with の and な-adjectives with な. | Anda menyimpulkan dari yang dilihat, didengar, atau dirasakan. Kata benda memakai の, kata sifat な memakai な. | မြင်ရ၊ ကြားရတာကနေ ကိုယ်တိုင် ကောက်ချက်ချတာပါ။ နာမ်ကို の နဲ့၊ な နာမဝိသေသနကို な နဲ့ ဆက်ပါ။
    mistake:
      wrong: 隣[となり] は 留守[るす] だ よう です。
      right: 隣[となり] は 留守[るす] の よう です。
      why: A noun joins with の. | Kata benda disambung の. | နာမ်ကို の နဲ့ ဆက်ပါ။
    neighbour:
      〜らしい: らしい leans on what others say. | らしい bersandar pada kata orang. | らしい က သူများပြောတာကို အခြေခံပါတယ်။
    examples:
      - 道[みち] が ぬれて います。 雨[あめ] が 降[ふ]った <よう です>。: The road is wet. It seems to have rained. | Jalan basah. Sepertinya tadi hujan. | လမ်း စိုနေတယ်။ မိုးရွာထားပုံရပါတယ်။
      - テレビ が 点[つ]きません。 停電[ていでん] <の よう です>。: The TV won't come on. It seems to be a power cut. | TV tidak menyala. Sepertinya mati listrik. | တီဗီ မလာဘူး။ မီးပျက်ပုံရပါတယ်။
      - モチ は 水[みず] が 嫌[きら]い <な よう です>。: Mochi seems to dislike water. | Sepertinya Mochi tidak suka air. | မိုချီက ရေကို မုန်းပုံရပါတယ်။
    exercises:
      - choose:
          人[ひと] が 集[あつ]まって います。 事故[じこ] <の> よう です。: People are gathering. It seems to be an accident. | Orang berkerumun. Sepertinya kecelakaan. | လူတွေ စုနေတယ်။ မတော်တဆမှု ဖြစ်ပုံရပါတယ်။
        wrong:
          だ: だ can't precede よう. | だ tidak bisa sebelum よう. | よう ရှေ့မှာ だ မရပါဘူး။
          に: A noun joins with の. | Kata benda disambung の. | နာမ်ကို の နဲ့ ဆက်ပါ။
      - choose:
          外[そと] に 誰[だれ]か <いる> よう です。: Someone seems to be outside. | Sepertinya ada orang di luar. | အပြင်မှာ တစ်ယောက်ယောက် ရှိပုံရပါတယ်။
        wrong:
          います: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          いる の: Verbs need no の. | Kata kerja tidak perlu の. | ကြိယာမှာ の မလိုပါဘူး။
      - type:
          道[みち] を <間違[まちが]えた> よう です。: It seems we took the wrong road. | Sepertinya tadi kita salah jalan. | လမ်းမှားခဲ့ပုံရပါတယ်။
        from: 間違[まちが]える
        why: It has happened, so use the plain past. | Sudah terjadi, jadi pakai lampau biasa. | ဖြစ်ပြီးပြီမို့ ရိုးရိုးအတိတ် သုံးပါ။
      - spot:
          この 橋[はし] は 安全[あんぜん] <な> よう です。: This bridge seems safe. | Sepertinya jembatan ini aman. | ဒီတံတားက စိတ်ချရပုံရပါတယ်။
        error: だ
        why: な-adjectives join with な. | Kata sifat な disambung な. | な နာမဝိသေသနကို な နဲ့ ဆက်ပါ။
  hearsay-rashii:
    means: apparently | kabarnya | …ဆိုပဲ
    formation: plain form (no だ) + らしい | bentuk biasa (tanpa だ) + らしい | ရိုးရိုးပုံစံ (だ မပါ) + らしい
    explain: らしい passes on something you picked up but have not checked. Nouns and な-adjectives join it directly. | らしい menyampaikan kabar yang belum Anda pastikan. Kata benda dan kata sifat な langsung disambung. | ကြားထားပေမဲ့ မသေချာတာကို ပြောတာပါ။ နာမ်နဲ့ な နာမဝိသေသနကို တိုက်ရိုက် ဆက်ပါ။
    mistake:
      wrong: 試合[しあい] は 中止[ちゅうし] だ らしい です。
      right: 試合[しあい] は 中止[ちゅうし] らしい です。
      why: Drop だ before らしい. | Buang だ sebelum らしい. | らしい ရှေ့မှာ だ ဖြုတ်ပါ။
    neighbour:
      〜そう です: そう reports a clearer source. | Sumber そう lebih jelas. | そう က ရင်းမြစ် ပိုသေချာပါတယ်။
    examples:
      - 東京[とうきょう] で 地震[じしん] が あった <らしい> です。: Apparently there was a quake in Tokyo. | Kabarnya ada gempa di Tokyo. | တိုကျိုမှာ ငလျင်လှုပ်တယ် ဆိုပဲ။
      - 今年[ことし] の 梅雨[つゆ] は 長[なが]い <らしい> よ。: Apparently this year's rainy season will be long. | Kabarnya musim hujan tahun ini panjang. | ဒီနှစ် မိုးရာသီ ရှည်မယ် ဆိုပဲ။
      - あの 人[ひと] は 看護師[かんごし] <らしい> です。: Apparently that person is a nurse. | Kabarnya orang itu perawat. | ဟိုလူက သူနာပြု ဆိုပဲ။
    exercises:
      - choose:
          明日[あした] は <大雨[おおあめ]> らしい です。: Apparently it will pour tomorrow. | Kabarnya besok hujan lebat. | မနက်ဖြန် မိုးကြီးမယ် ဆိုပဲ။
        wrong:
          大雨[おおあめ] だ: だ drops here. | だ dibuang di sini. | ဒီမှာ だ ဖြုတ်ရပါတယ်။
          大雨[おおあめ] の: の goes with よう. | の dipakai dengan よう. | の က よう နဲ့ တွဲတာပါ။
      - choose:
          あの 本屋[ほんや] は 来月[らいげつ] <閉[し]まる> らしい です。: Apparently that bookshop closes next month. | Kabarnya toko buku itu tutup bulan depan. | ဟိုစာအုပ်ဆိုင် နောက်လ ပိတ်မယ် ဆိုပဲ။
        wrong:
          閉[し]まります: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          閉[し]まった: Next month is not past. | Bulan depan bukan lampau. | နောက်လက အတိတ် မဟုတ်ပါဘူး။
      - type:
          ケン さん は また <寝[ね]て いる> らしい です。: Apparently Ken is sleeping again. | Kabarnya Ken sedang tidur lagi. | ကဲန် အိပ်နေပြန်ပြီ ဆိုပဲ။
        from: 寝[ね]て います
        also: ねてる
        why: Make います plain. | Ubah います ke bentuk biasa. | います ကို ရိုးရိုးပုံစံ ပြောင်းပါ။
      - spot:
          新[あたら]しい 寮[りょう] は <静[しず]か> らしい です。: Apparently the new dormitory is quiet. | Kabarnya asrama baru tenang. | အဆောင်သစ်က တိတ်ဆိတ်တယ် ဆိုပဲ။
        error: 静[しず]か な
        why: No な before らしい. | Tanpa な sebelum らしい. | らしい ရှေ့မှာ な မထည့်ပါဘူး။
  cause-tame:
    means: owing to | akibat; dikarenakan | …ကြောင့်
    formation: noun + の / plain form + ため | kata benda + の / bentuk biasa + ため | နာမ် + の / ရိုးရိုးပုံစံ + ため
    explain: Notices and announcements use ため for a cause. What follows is a fact, often an unwelcome one, rather than a wish or invitation. | Pengumuman memakai ため untuk sebab. Lanjutannya berupa fakta, bukan keinginan atau ajakan. | ကြေညာချက်တွေမှာ အကြောင်းရင်းကို ため နဲ့ ပြပါတယ်။ နောက်မှာ ဆန္ဒ မဟုတ်ဘဲ အဖြစ်အပျက် လိုက်ပါတယ်။
    mistake:
      wrong: 雪[ゆき] ため、 バス が 遅[おく]れて います。
      right: 雪[ゆき] の ため、 バス が 遅[おく]れて います。
      why: A noun needs の. | Kata benda perlu の. | နာမ်နောက်မှာ の လိုပါတယ်။
    neighbour:
      〜ので: ので suits everyday speech. | ので untuk percakapan sehari-hari. | ので က နေ့စဉ်စကားမှာ သုံးပါတယ်။
    examples:
      - 台風[たいふう] <の ため>、 本屋[ほんや] は 休[やす]みます。: The bookshop is closed owing to the typhoon. | Toko buku tutup akibat topan. | တိုင်ဖွန်းကြောင့် စာအုပ်ဆိုင် ပိတ်ပါမယ်။
      - 風[かぜ] が 強[つよ]い <ため>、 船[ふね] は 出[で]ません。: Owing to strong wind, no boats will sail. | Akibat angin kencang, kapal tidak berangkat. | လေပြင်းတာကြောင့် သင်္ဘော မထွက်ပါဘူး။
      - 木[き] が 倒[たお]れた <ため>、 この 道[みち] は 通[とお]れません。: This road is closed owing to a fallen tree. | Akibat pohon tumbang, jalan ini tak bisa dilalui. | သစ်ပင်လဲတာကြောင့် ဒီလမ်း ဖြတ်လို့ မရပါဘူး။
    exercises:
      - choose:
          故障[こしょう] <の> ため、 使[つか]えません。: Out of use owing to a fault. | Tidak bisa dipakai akibat kerusakan. | ပျက်နေတာကြောင့် သုံးလို့ မရပါဘူး။
        wrong:
          だ: だ can't precede ため. | だ tidak bisa sebelum ため. | ため ရှေ့မှာ だ မရပါဘူး။
          で: A noun joins with の. | Kata benda disambung の. | နာမ်ကို の နဲ့ ဆက်ပါ။
      - choose:
          熱[ねつ] が ある <ため>、 休[やす]みます。: I will be absent owing to a fever. | Saya absen dikarenakan demam. | ဖျားတာကြောင့် နားပါမယ်။
        wrong:
          ように: That gives an aim. | Itu menyatakan tujuan. | အဲဒါက ရည်ရွယ်ချက်ပါ။
          前[まえ] に: That means “before”. | Itu berarti “sebelum”. | အဲဒါက “မတိုင်ခင်” ပါ။
      - order:
          <激[はげ]しい / 雨[あめ] / の / ため>、 中止[ちゅうし]します。: It is cancelled owing to fierce rain. | Dibatalkan akibat hujan dahsyat. | မိုးပြင်းထန်တာကြောင့် ဖျက်သိမ်းပါမယ်။
      - spot:
          道[みち] が <狭[せま]い> ため、 バス は 入[はい]れません。: Buses can't enter as the road is narrow. | Bus tak bisa masuk karena jalan sempit. | လမ်းကျဉ်းတာကြောင့် ဘတ်စ်ကား ဝင်လို့ မရပါဘူး။
        error: 狭[せま]い の
        why: い-adjectives join directly. | Kata sifat い langsung disambung. | い နာမဝိသေသနကို တိုက်ရိုက် ဆက်ပါ။
passages:
  typhoon-notice:
    title: A notice from the factory | Pengumuman pabrik | စက်ရုံ အသိပေးစာ
    lines:
      - ¶ 天気予報[てんきよほう] に よる と、 今夜[こんや] 大[おお]きい 台風[たいふう] が 来[く]る そう です。: According to the forecast, a big typhoon is coming tonight. | Menurut prakiraan, topan besar datang malam ini. | ခန့်မှန်းချက်အရ ဒီည တိုင်ဖွန်းကြီး လာမယ်တဲ့။
      - 激[はげ]しい 雨[あめ] が 朝[あさ] まで 続[つづ]く ため、 明日[あした] の 午前[ごぜん] の 作業[さぎょう] は 中止[ちゅうし]します。: As fierce rain will last until morning, tomorrow morning's work is cancelled. | Karena hujan dahsyat berlanjut sampai pagi, kerja besok pagi dibatalkan. | မနက်အထိ မိုးသည်းနေမှာမို့ မနက်ဖြန် မနက်ပိုင်းအလုပ်ကို ဖျက်ပါမယ်။
      - 午後[ごご] の 予定[よてい] は、 十時[じゅうじ] に メール で 知[し]らせます。: We will email the afternoon's plan at ten. | Jadwal siang dikabarkan lewat surel pukul sepuluh. | မွန်းလွဲ အစီအစဉ်ကို ဆယ်နာရီမှာ အီးမေးလ်နဲ့ အသိပေးပါမယ်။
      - ¶ 停電[ていでん] の 場合[ばあい] は、 ラジオ で 情報[じょうほう] を 確認[かくにん]して ください。: If the power fails, check the radio for information. | Jika listrik mati, pantau informasi lewat radio. | မီးပျက်ရင် ရေဒီယိုနဲ့ သတင်း နားထောင်ပါ။
      - 寮[りょう] は 川[かわ] に 近[ちか]い ので、 寮[りょう] の 人[ひと] は 暗[くら]く なる 前[まえ] に 高校[こうこう] へ 避難[ひなん]して ください。: The dormitory is near the river, so residents should evacuate to the high school before dark. | Asrama dekat sungai, jadi penghuninya harap mengungsi ke SMA sebelum gelap. | အဆောင်က မြစ်နဲ့နီးလို့ အဆောင်နေသူတွေ မမှောင်ခင် အထက်တန်းကျောင်းမှာ သွားခိုလှုံပါ။
    questions:
      - ask: How will workers learn about the afternoon? | Bagaimana pekerja tahu jadwal siang? | မွန်းလွဲအစီအစဉ်ကို ဘယ်လို သိရမလဲ။
        right: メール
        wrong: [ラジオ, テレビ]
        evidence: 3
      - ask: Where should dormitory residents go? | Penghuni asrama harus ke mana? | အဆောင်နေသူတွေ ဘယ်သွားရမလဲ။
        right: 高校[こうこう]
        wrong:
          - 工場[こうじょう]
          - 市役所[しやくしょ]
        evidence: 5
  blackout-diary:
    title: The night of the power cut | Malam mati listrik | မီးပျက်တဲ့ည
    lines:
      - ¶ ゆうべ 番組[ばんぐみ] を 見[み]て いたら、 外[そと] が 光[ひか]って、 へや が 真[ま]っ暗[くら] に なった。: Last night I was watching a programme when there was a flash and the room went dark. | Semalam saat menonton acara TV, di luar berkilat dan kamar jadi gelap gulita. | မနေ့ညက အစီအစဉ် ကြည့်နေတုန်း အပြင်မှာ လက်ခနဲဖြစ်ပြီး အခန်း မှောင်သွားတယ်။
      - 近[ちか]く に 雷[かみなり] が 落[お]ちた らしい。: Apparently lightning had struck nearby. | Rupanya petir menyambar di dekat sini. | အနားမှာ မိုးကြိုးပစ်သွားပုံရတယ်။
      - 大家[おおや] の 小野[おの] さん が 心配[しんぱい] で、 見[み] に 行[い]った。: Worried about my landlady Mrs Ono, I went to check. | Karena khawatir pada Bu Ono, pemilik apartemen, saya menengoknya. | အိမ်ရှင် အိုနိုဆန်းကို စိတ်ပူလို့ သွားကြည့်တယ်။
      - 小野[おの] さん は 無事[ぶじ] だった が、 「モチ が いない」 と 今[いま]にも 泣[な]きそう だった。: She was safe, but close to tears because Mochi was missing. | Ia selamat, tetapi nyaris menangis karena Mochi hilang. | သူ ဘေးကင်းပေမဲ့ “မိုချီ မရှိဘူး” ဆိုပြီး ငိုတော့မလိုပဲ။
      - ¶ 庭[にわ] も 屋根[やね] の 上[うえ] も 見[み]た が、 いなかった。: We looked in the garden and on the roof, but no cat. | Kami melihat ke halaman dan atap, tetapi tidak ada. | ခြံထဲရော ခေါင်မိုးပေါ်ရော ကြည့်ပေမဲ့ မရှိဘူး။
      - 雨[あめ] が やんだ 時[とき]、 モチ は 押[お]し入[い]れ から 出[で]て きた。 ずっと 寝[ね]て いた よう だ。: When the rain stopped, Mochi came out of the closet, having slept throughout, it seems. | Saat hujan reda, Mochi keluar dari lemari. Sepertinya dari tadi tidur. | မိုးတိတ်တော့ မိုချီ နံရံဗီရိုထဲက ထွက်လာတယ်။ တောက်လျှောက် အိပ်နေပုံရတယ်။
    questions:
      - ask: Why was Mrs Ono close to tears? | Mengapa Bu Ono nyaris menangis? | အိုနိုဆန်း ဘာလို့ ငိုတော့မလို ဖြစ်တာလဲ။
        right: ねこ が いなかった から
        wrong:
          - 雷[かみなり] が 怖[こわ]かった から
          - 屋根[やね] が 壊[こわ]れた から
        evidence: 4
      - ask: Where was Mochi? | Di mana Mochi? | မိုချီ ဘယ်မှာ ရှိနေတာလဲ။
        right: 押[お]し入[い]れ の 中[なか]
        wrong:
          - 屋根[やね] の 上[うえ]
          - 庭[にわ] の 隅[すみ]
        evidence: 6
dialogues:
  aoki-forecast:
    title: Mr Aoki's forecast | Prakiraan Pak Aoki | အာအိုကိဆန်းရဲ့ ခန့်မှန်းချက်
    scene: care-home
    lines:
      - (ani) 蒸[む]し暑[あつ]い です ね。 午後[ごご] は 散歩[さんぽ] に 行[い]きましょう か。: It's muggy. Shall we take a walk this afternoon? | Gerah, ya. Siang nanti kita jalan-jalan? | ပူအိုက်တယ်နော်။ မွန်းလွဲ လမ်းလျှောက်ကြမလား။
      - (aoki) 今[いま] 行[い]こう。 午後[ごご] は 降[ふ]りそう だ。: Let's go now. It looks like rain later. | Sekarang saja. Siang nanti tampaknya hujan. | အခု သွားစို့။ မွန်းလွဲ မိုးရွာမယ့်ပုံပဲ။
      - (ani) でも、 テレビ に よる と、 夜[よる] まで 晴[は]れる そう です よ。: But the TV says it will be fine until night. | Tapi menurut TV, cerah sampai malam. | ဒါပေမဲ့ တီဗီအရ ညအထိ နေသာမယ်တဲ့။
      - (aoki) 富士山[ふじさん] の 上[うえ] に 丸[まる]い 雲[くも] が ある だろう。 あれ が 出[で]る と、 天気[てんき] が 変[か]わる んだ。: See the round cloud over Fuji? When that appears, the weather turns. | Ada awan bundar di atas Fuji, kan? Kalau itu muncul, cuaca berubah. | ဖူဂျီပေါ်မှာ တိမ်ဝိုင်း ရှိတယ်မလား။ အဲဒါပေါ်ရင် ရာသီဥတု ပြောင်းတာ။
      - (ani) すごい。 雲[くも] だけ で 分[わ]かる んです か。: Amazing. You can tell just from a cloud? | Hebat. Bisa tahu dari awan saja? | တော်လိုက်တာ။ တိမ်နဲ့တင် သိတာလား။
      - (aoki) 実[じつ]は、 朝[あさ] から ひざ も 痛[いた]い んだ。: To be honest, my knee has hurt since morning too. | Sebenarnya lutut saya juga sakit sejak pagi. | တကယ်တော့ မနက်ကတည်းက ဒူးလည်း နာနေတာ။
    questions:
      - ask: When does Mr Aoki want to walk? | Kapan Pak Aoki ingin berjalan-jalan? | အာအိုကိဆန်း ဘယ်အချိန် လမ်းလျှောက်ချင်သလဲ။
        right: 今[いま]
        wrong:
          - 午後[ごご]
          - 夜[よる]
        evidence: 2
      - ask: What tells him it will rain? | Dari apa ia tahu akan hujan? | မိုးရွာမှာကို ဘာကြောင့် သိတာလဲ။
        right: 雲[くも] と ひざ
        wrong:
          - 雲[くも] と テレビ
          - 風[かぜ] と ひざ
        evidence: 6
  after-the-quake:
    title: Are you all right? | Kamu selamat? | ဘေးကင်းရဲ့လား
    scene: phone
    lines:
      - (emma) もしもし、 ずいぶん 揺[ゆ]れました ね。 無事[ぶじ] です か。: Hello, that was quite a shake. Are you safe? | Halo, guncangannya kuat, ya. Kamu selamat? | ဟဲလို၊ တော်တော် လှုပ်တယ်နော်။ ဘေးကင်းရဲ့လား။
      - (min) はい。 皿[さら] が 一枚[いちまい] 割[わ]れた だけ です。 津波[つなみ] は 来[き]ます か。: Yes. Just one plate broke. Is a tsunami coming? | Ya. Hanya satu piring pecah. Ada tsunami? | ဟုတ်ကဲ့။ ပန်းကန် တစ်ချပ်ပဲ ကွဲတယ်။ ဆူနာမီ လာမလား။
      - (emma) 放送[ほうそう] に よる と、 その 心配[しんぱい] は ない そう です。: The broadcast says there's no risk of that. | Menurut siaran, tidak perlu khawatir soal itu. | ကြေညာချက်အရ စိုးရိမ်စရာ မရှိဘူးတဲ့။
      - (min) よかった。 今夜[こんや] の 授業[じゅぎょう] は？: Good. What about tonight's class? | Syukurlah. Kelas malam ini? | တော်သေးတယ်။ ဒီည အတန်းကော။
      - (emma) 電車[でんしゃ] が 止[と]まって いて、 先生[せんせい] が 来[こ]られない ので、 中止[ちゅうし] らしい です。: The trains have stopped and the teacher can't come, so apparently it's off. | Kereta berhenti dan guru tak bisa datang, jadi kabarnya batal. | ရထားရပ်နေလို့ ဆရာ မလာနိုင်တာနဲ့ ဖျက်တယ် ဆိုပဲ။
      - (min) えっ。 今日[きょう] は 宿題[しゅくだい] を 全部[ぜんぶ] やった んです よ。: What? And today I did all my homework! | Hah? Padahal hari ini PR saya selesai semua. | ဟင်။ ဒီနေ့မှ အိမ်စာ အကုန် လုပ်ထားတာဗျ။
    questions:
      - ask: What broke at Min's? | Apa yang pecah di rumah Min? | ကိုမင်းရဲ့အိမ်မှာ ဘာကွဲသလဲ။
        right: 皿[さら]
        wrong:
          - 窓[まど]
          - コップ
        evidence: 2
      - ask: Why is the class off? | Mengapa kelas batal? | အတန်း ဘာလို့ ဖျက်တာလဲ။
        right: 先生[せんせい] が 来[こ]られない から
        wrong:
          - 津波[つなみ] が 来[く]る から
          - 学校[がっこう] が 停電[ていでん]した から
        evidence: 5
checked: 辛[から]そう 入[はい]れません
