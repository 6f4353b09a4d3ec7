words:
  一つ:
    - one (thing) | satu buah | တစ်ခု
    - ケーキ は 一[ひと]つ 四百円[よんひゃくえん] です。: The cakes are 400 yen each. | Kuenya 400 yen sebuah. | ကိတ်မုန့်က တစ်ခုကို ယန်း လေးရာပါ။
  二つ:
    - two (things) | dua buah | နှစ်ခု
    - 朝[あさ]、 おにぎり を 二[ふた]つ 食[た]べました。: I ate two rice balls in the morning. | Tadi pagi saya makan dua onigiri. | မနက်က ထမင်းဆုပ် နှစ်ခု စားခဲ့ပါတယ်။
  三つ:
    - three (things) | tiga buah | သုံးခု
    - この えき は 出口[でぐち] が 三[みっ]つ あります。: This station has three exits. | Stasiun ini punya tiga pintu keluar. | ဒီဘူတာမှာ ထွက်ပေါက် သုံးခု ရှိပါတယ်။
  四つ:
    - four (things) | empat buah | လေးခု
    - すみません、 いす を 四[よっ]つ おねがいします。: Excuse me, four chairs, please. | Permisi, minta empat kursi. | တစ်ဆိတ်လောက်၊ ကုလားထိုင် လေးလုံး ပေးပါ။
  五つ:
    - five (things) | lima buah | ငါးခု
    - 毎日[まいにち] 漢字[かんじ] を 五[いつ]つ 勉強[べんきょう]します。: I study five kanji every day. | Saya belajar lima kanji setiap hari. | နေ့တိုင်း ခန်းဂျီး ငါးလုံး လေ့လာပါတယ်။
  六つ:
    - six (things) | enam buah | ခြောက်ခု
    - たまご が まだ 六[むっ]つ あります。: There are still six eggs. | Telurnya masih ada enam. | ကြက်ဥ ခြောက်လုံး ရှိပါသေးတယ်။
  七つ:
    - seven (things) | tujuh buah | ခုနစ်ခု
    - 小野[おの] さん の いえ は へや が 七[なな]つ あります。: Mrs Ono's house has seven rooms. | Rumah Bu Ono punya tujuh kamar. | အိုနိုဆန်းရဲ့ အိမ်မှာ အခန်း ခုနစ်ခန်း ရှိပါတယ်။
  八つ:
    - eight (things) | delapan buah | ရှစ်ခု
    - パーティー の べんとう を 八[やっ]つ 買[か]いました。: I bought eight boxed meals for the party. | Saya membeli delapan bento untuk pesta. | ပါတီပွဲအတွက် ထမင်းဘူး ရှစ်ဘူး ဝယ်ခဲ့ပါတယ်။
  九つ:
    - nine (things) | sembilan buah | ကိုးခု
    - ケン さん は すし を 九[ここの]つ 食[た]べました。: Ken ate nine pieces of sushi. | Ken makan sembilan potong sushi. | ကဲန်ဆန်းက ဆူရှီ ကိုးခု စားခဲ့ပါတယ်။
  いくつ:
    - how many | berapa buah | ဘယ်နှခု
    - りんご を いくつ 買[か]います か。: How many apples will you buy? | Mau membeli berapa buah apel? | ပန်းသီး ဘယ်နှလုံး ဝယ်မလဲ။
  店:
    - shop | toko | ဆိုင်
    - あの 店[みせ] の パン は 安[やす]い です。: The bread in that shop is cheap. | Roti di toko itu murah. | ဟိုဆိုင်က ပေါင်မုန့် ဈေးပေါပါတယ်။
  欲しい:
    - to want (a thing) | ingin (benda) | လိုချင်တဲ့
    - 新[あたら]しい 自転車[じてんしゃ] が 欲[ほ]しい です。: I want a new bicycle. | Saya ingin sepeda baru. | စက်ဘီးအသစ် လိုချင်ပါတယ်။
  野菜:
    - vegetable | sayur | ဟင်းသီးဟင်းရွက်
    - にく と 一緒[いっしょ]に 野菜[やさい] も 食[た]べます。: I eat vegetables along with my meat. | Saya makan sayur juga bersama daging. | အသားနဲ့အတူ ဟင်းသီးဟင်းရွက်လည်း စားပါတယ်။
  持つ:
    - to hold; to carry | memegang; membawa | ကိုင်တယ်; သယ်တယ်
    - その かばん は わたし が 持[も]ちます。: I will carry that bag. | Tas itu biar saya yang bawa. | အဲဒီအိတ်ကို ကျွန်တော် သယ်ပါမယ်။
  たくさん:
    - a lot | banyak | အများကြီး
    - サッカー を しました。 水[みず] を たくさん 飲[の]みました。: I played football. I drank a lot of water. | Saya bermain sepak bola. Saya minum banyak air. | ဘောလုံး ကစားခဲ့ပါတယ်။ ရေ အများကြီး သောက်ခဲ့ပါတယ်။
  スーパー:
    - supermarket | supermarket | စူပါမားကတ်
    - にく と 野菜[やさい] は スーパー で 買[か]います。: I buy meat and vegetables at the supermarket. | Daging dan sayur saya beli di supermarket. | အသားနဲ့ ဟင်းသီးဟင်းရွက်ကို စူပါမားကတ်မှာ ဝယ်ပါတယ်။
  払う:
    - to pay | membayar | ငွေပေးချေတယ်
    - 入[い]り口[ぐち] で 五百円[ごひゃくえん] 払[はら]いました。: I paid 500 yen at the entrance. | Saya membayar 500 yen di pintu masuk. | ဝင်ပေါက်မှာ ယန်း ငါးရာ ပေးခဲ့ပါတယ်။
  魚:
    - fish | ikan | ငါး (သတ္တဝါ)
    - この 川[かわ] の 魚[さかな] は おいしい です よ。: The fish from this river are tasty, you know. | Ikan dari sungai ini enak, lho. | ဒီမြစ်က ငါးတွေ စားကောင်းတယ်ဗျ။
  〜枚:
    - counter for flat things | lembar | ရွက်; ချပ် (အပြား ရေတွက်ပုံ)
    - 京都[きょうと] までの きっぷ を 二枚[にまい] ください。: Two tickets to Kyoto, please. | Minta dua lembar tiket ke Kyoto. | ကျိုတိုအထိ လက်မှတ် နှစ်စောင် ပေးပါ။
  白い:
    - white | putih | ဖြူတဲ့
    - 富士山[ふじさん] は 今[いま] 白[しろ]い です。: Mount Fuji is white now. | Gunung Fuji sekarang putih. | ဖူဂျီတောင်က အခု ဖြူနေပါတယ်။
  お金:
    - money | uang | ပိုက်ဆံ
    - お金[かね] が ありません。 今日[きょう] は 買[か]いません。: I have no money. I won't buy it today. | Saya tidak punya uang. Hari ini saya tidak membelinya. | ပိုက်ဆံ မရှိပါဘူး။ ဒီနေ့ မဝယ်ပါဘူး။
  要る:
    - to be needed | perlu | လိုအပ်တယ်
    - はし は 要[い]ります か。: Do you need chopsticks? | Perlu sumpit? | တူ လိုပါသလား။
  果物:
    - fruit | buah-buahan | သစ်သီး
    - インドネシア の 果物[くだもの] は あまい です。: Indonesian fruit is sweet. | Buah-buahan Indonesia manis. | အင်ဒိုနီးရှား သစ်သီးတွေက ချိုပါတယ်။
  〜個:
    - counter for small things | butir; buah | လုံး; ခု (ပစ္စည်းငယ် ရေတွက်ပုံ)
    - この たまご は 十個[じゅっこ] で 三百円[さんびゃくえん] です。: These eggs are 300 yen for ten. | Telur ini 300 yen untuk sepuluh butir. | ဒီကြက်ဥက ဆယ်လုံးကို ယန်း သုံးရာပါ။
  全部:
    - all of it | semuanya | အားလုံး
    - 全部[ぜんぶ] で いくら です か。: How much is it altogether? | Semuanya berapa? | အားလုံး ဘယ်လောက်ကျလဲ။
  いらっしゃいませ:
    - welcome (in a shop) | selamat datang (di toko) | ကြွပါ (ဆိုင်မှာ)
    - いらっしゃいませ。 今日[きょう] は 魚[さかな] が 安[やす]い です よ。: Welcome! Fish is cheap today. | Selamat datang. Hari ini ikan murah, lho. | ကြွပါရှင်။ ဒီနေ့ ငါး ဈေးပေါပါတယ်။
  袋:
    - bag (plastic or paper) | kantong | အိတ် (ပလတ်စတစ်၊ စက္ကူ)
    - かばん が あります。 袋[ふくろ] は 要[い]りません。: I have my own bag. I don't need a carrier bag. | Saya bawa tas. Tidak perlu kantong. | ကိုယ့်အိတ် ပါပါတယ်။ ပလတ်စတစ်အိတ် မလိုပါဘူး။
  使う:
    - to use | memakai | သုံးတယ်
    - 仕事[しごと] で ナイフ を 使[つか]います。: I use a knife at work. | Saya memakai pisau dalam pekerjaan. | အလုပ်မှာ ဓား သုံးပါတယ်။
  重い:
    - heavy | berat | လေးလံတဲ့
    - 本[ほん] が たくさん あります。 かばん が 重[おも]い です。: I have a lot of books. My bag is heavy. | Bukunya banyak. Tas saya berat. | စာအုပ် အများကြီး ပါပါတယ်။ အိတ်က လေးပါတယ်။
  牛乳:
    - milk | susu sapi | နွားနို့
    - 毎朝[まいあさ] パン と 一緒[いっしょ]に 牛乳[ぎゅうにゅう] を 飲[の]みます。: I drink milk with my bread every morning. | Setiap pagi saya minum susu dengan roti. | မနက်တိုင်း ပေါင်မုန့်နဲ့အတူ နွားနို့ သောက်ပါတယ်။
  買い物:
    - shopping | belanja | ဈေးဝယ်ခြင်း
    - 昨日[きのう] は スーパー で 買[か]い物[もの] を しました。: I did my shopping at the supermarket yesterday. | Kemarin saya berbelanja di supermarket. | မနေ့က စူပါမားကတ်မှာ ဈေးဝယ်ခဲ့ပါတယ်။
  財布:
    - wallet | dompet | ပိုက်ဆံအိတ်
    - お金[かね] を 払[はら]います。 あっ、 財布[さいふ] が ありません。: I'll pay. Oh no, my wallet is missing. | Saya mau membayar. Aduh, dompetnya tidak ada. | ငွေရှင်းမယ်။ ဟာ၊ ပိုက်ဆံအိတ် မရှိဘူး။
  物:
    - thing; object | barang | ပစ္စည်း
    - 高[たか]い 物[もの] は 買[か]いません。: I don't buy expensive things. | Saya tidak membeli barang mahal. | ဈေးကြီးတဲ့ ပစ္စည်း မဝယ်ပါဘူး။
  売る:
    - to sell | menjual | ရောင်းတယ်
    - 石川[いしかわ] さん は 車[くるま] を 五十万円[ごじゅうまんえん] で 売[う]りました。: Mr Ishikawa sold his car for 500,000 yen. | Pak Ishikawa menjual mobilnya seharga 500.000 yen. | အီရှိကာဝါဆန်းက ကားကို ယန်း ငါးသိန်းနဲ့ ရောင်းလိုက်ပါတယ်။
  黒い:
    - black | hitam | မည်းတဲ့
    - わたし の かさ は あの 黒[くろ]い かさ です。: My umbrella is that black one. | Payung saya yang hitam itu. | ကျွန်တော့် ထီးက ဟို ထီးအနက်ပါ။
kanji:
  百:
    - hundred | seratus | တစ်ရာ
    - Just <one> <white> hair is left on a man who has turned a <hundred>. | Tinggal <satu> rambut <putih> di kepala kakek berumur <seratus> tahun. | ဆံပင် <အဖြူ> <တစ်> ချောင်းပဲ ကျန်တော့တဲ့ အဘိုးက အသက် <တစ်ရာ> ပါ။
  千:
    - thousand | seribu | တစ်ထောင်
    - One magic <slash> above a <ten> turns it into a <thousand>. | Satu <garis miring> ajaib di atas <sepuluh> mengubahnya menjadi <seribu>. | <တစ်ဆယ်> အပေါ်မှာ မှော် <မျဉ်းစောင်း> တစ်ကြောင်း ဆွဲလိုက်တာနဲ့ <တစ်ထောင်> ဖြစ်သွားပါတယ်။
  万:
    - ten thousand | sepuluh ribu | တစ်သောင်း
    - A runner with a board on his head counts his steps all the way to <ten thousand>. | Seorang pelari menjunjung papan sambil menghitung langkah sampai <sepuluh ribu>. | ခေါင်းပေါ် ပျဉ်ပြားရွက်ပြီး ပြေးနေသူက ခြေလှမ်း <တစ်သောင်း> အထိ ရေနေပါတယ်။
  円:
    - yen; circle | yen; lingkaran | ယန်း; စက်ဝိုင်း
    - A bank window is a <frame> with a <rod> down the middle and <one> counter, where you collect your <yen>. | Loket bank berupa <bingkai> dengan <tongkat> di tengah dan <satu> meja. Di sanalah Anda mengambil <yen>. | ဘဏ်ကောင်တာမှာ <ဘောင်>၊ အလယ်က <တုတ်> နဲ့ စားပွဲ <တစ်> လုံး ရှိပြီး အဲဒီမှာ <ယန်း> ထုတ်ရပါတယ်။
  白:
    - white | putih | အဖြူ
    - A <slash> of light shoots from the <sun> and turns everything <white>. | Seberkas cahaya seperti <garis miring> memancar dari <matahari>, dan semuanya menjadi <putih>. | <နေ> ကနေ <မျဉ်းစောင်း> လို အလင်းတန်း ထွက်လာတော့ အားလုံး <အဖြူ> ဖြစ်သွားပါတယ်။
grammar:
  counting-things:
    means: saying how many | menyebut jumlah benda | အရေအတွက် ပြောခြင်း
    formation: thing + を or が + number + verb | benda + を atau が + jumlah + kata kerja | ပစ္စည်း + を သို့မဟုတ် が + အရေအတွက် + ကြိယာ
    explain: The number usually goes after the particle, just before the verb. It needs a counter, such as つ, and no particle of its own. | Tidak seperti “dua apel”, jumlah biasanya diletakkan setelah benda dan partikelnya. Bilangan harus memakai kata bantu seperti つ dan tidak perlu partikel lagi. | “ပန်းသီး နှစ်လုံး” လိုပဲ အရေအတွက်က ပစ္စည်းနောက်မှာ လိုက်ပါတယ်။ を ကို ပစ္စည်းနဲ့ အရေအတွက် ကြားမှာ ထားပြီး ဂဏန်းမှာ つ လို ရေတွက်ပုဒ် ပါရပါတယ်။
    mistake:
      wrong: りんご を 二[に] ください。
      right: りんご を 二[ふた]つ ください。
      why: A bare number cannot count things. | Bilangan saja tidak bisa dipakai menghitung benda. | ဂဏန်းချည်းပဲနဲ့ ပစ္စည်း မရေတွက်ရပါဘူး။
    neighbour:
      〜個[こ]・〜枚[まい]: つ counts most things up to nine; 個[こ] is for small objects and 枚[まい] for flat ones. | つ untuk kebanyakan benda sampai sembilan; 個[こ] untuk benda kecil dan 枚[まい] untuk yang pipih. | つ ကို ကိုးခုအထိ ပစ္စည်းအများစုအတွက်၊ 個[こ] ကို ပစ္စည်းငယ်အတွက်၊ 枚[まい] ကို အပြားအတွက် သုံးပါတယ်။
    examples:
      - コーヒー <を 二[ふた]つ> ください。: Two coffees, please. | Minta dua kopi. | ကော်ဖီ နှစ်ခွက် ပေးပါ။
      - アイス <を 三[みっ]つ> 買[か]いました。: I bought three ice creams. | Saya membeli tiga es krim. | ရေခဲမုန့် သုံးခု ဝယ်ခဲ့ပါတယ်။
      - かぎ <が 一[ひと]つ> あります。: There is one key. | Ada satu kunci. | သော့ တစ်ချောင်း ရှိပါတယ်။
    exercises:
      - choose:
          パン を <四[よっ]つ> ください。: Four rolls, please. | Minta empat roti. | ပေါင်မုန့် လေးခု ပေးပါ။
        wrong:
          四[よん]: The number needs a counter. | Bilangannya perlu kata bantu. | ဂဏန်းမှာ ရေတွက်ပုဒ် လိုပါတယ်။
          八[やっ]つ: This is eight. | Ini berarti delapan. | ဒါက ရှစ်ခုပါ။
      - choose:
          たまご を <一[ひと]つ> 食[た]べました。: I ate one egg. | Saya makan satu telur. | ကြက်ဥ တစ်လုံး စားခဲ့ပါတယ်။
        wrong:
          一[ひと]つ を: The number takes no second を. | Jumlah tidak memakai を lagi. | အရေအတွက်နောက်မှာ を ထပ်မထည့်ရပါဘူး။
          一[ひと]つ の: の cannot come before a verb. | の tidak bisa mendahului kata kerja. | ကြိယာရှေ့မှာ の မထားရပါဘူး။
      - order:
          <あかい / りんご を / 五[いつ]つ / 買[か]います>。: I will buy five red apples. | Saya akan membeli lima apel merah. | ပန်းသီးအနီ ငါးလုံး ဝယ်ပါမယ်။
        also: 3124
      - spot:
          ラーメン を <三[みっ]つ> おねがいします。: Three ramen, please. | Pesan tiga ramen. | ရာမင်း သုံးပွဲ ပေးပါ။
        error: 三[さん]
        why: Three things are 三[みっ]つ, not just 三[さん]. | Tiga buah adalah 三[みっ]つ, bukan 三[さん] saja. | သုံးခုကို 三[さん] လို့ မဟုတ်ဘဲ 三[みっ]つ လို့ ပြောပါတယ်။
  ga-hoshii:
    means: want (a thing) | ingin (benda) | …လိုချင်ပါတယ်
    formation: thing + が + 欲[ほ]しい です | benda + が + 欲[ほ]しい です | ပစ္စည်း + が + 欲[ほ]しい です
    explain: The thing you want takes が. 欲[ほ]しい is an い-adjective, so its negative is 欲[ほ]しくない. Use it for your own wishes, or to ask a friend about theirs. | Benda yang diinginkan ditandai が. 欲[ほ]しい adalah kata sifat い, jadi negatifnya 欲[ほ]しくない. Pakailah untuk keinginan sendiri atau untuk bertanya kepada teman. | လိုချင်တဲ့ ပစ္စည်းနောက်မှာ が ထည့်ပါတယ်။ 欲[ほ]しい က い နာမဝိသေသနမို့ အငြင်းပုံက 欲[ほ]しくない ပါ။ ကိုယ့်ဆန္ဒကို ပြောဖို့နဲ့ သူငယ်ချင်းကို မေးဖို့ သုံးပါတယ်။
    mistake:
      wrong: 車[くるま] が 欲[ほ]します。
      right: 車[くるま] が 欲[ほ]しい です。
      why: 欲[ほ]しい is an adjective and has no ます form. | 欲[ほ]しい adalah kata sifat dan tidak punya bentuk ます. | 欲[ほ]しい က နာမဝိသေသနမို့ ます ပုံ မရှိပါဘူး။
    neighbour:
      〜を ください: ください asks someone to give it; 欲[ほ]しい only states a wish. | ください meminta; 欲[ほ]しい hanya menyatakan keinginan. | ください က တောင်းတာ၊ 欲[ほ]しい က ဆန္ဒကို ပြောရုံပါ။
    slip: particle
    examples:
      - 日本[にほん] の 友達[ともだち] <が 欲[ほ]しい です>。: I want Japanese friends. | Saya ingin punya teman orang Jepang. | ဂျပန် သူငယ်ချင်း လိုချင်ပါတယ်။
      - 長[なが]い 休[やす]み <が 欲[ほ]しい です>。: I want a long holiday. | Saya ingin libur panjang. | ပိတ်ရက်ရှည် လိုချင်ပါတယ်။
      - どの カメラ <が 欲[ほ]しい です> か。: Which camera do you want? | Ingin kamera yang mana? | ဘယ်ကင်မရာကို လိုချင်လဲ။
    exercises:
      - choose:
          わたし は スマホ <が> 欲[ほ]しい です。: I want a smartphone. | Saya ingin ponsel. | ကျွန်တော် စမတ်ဖုန်း လိုချင်ပါတယ်။
        wrong:
          に: に does not mark what you want. | に tidak menandai yang diinginkan. | に က လိုချင်တဲ့အရာကို မပြပါဘူး။
          で: で marks a tool or a place. | で menandai alat atau tempat. | で က ကိရိယာ ဒါမှမဟုတ် နေရာကို ပြပါတယ်။
      - choose:
          車[くるま] は <欲[ほ]しくない> です。: I don't want a car. | Saya tidak ingin mobil. | ကားတော့ မလိုချင်ပါဘူး။
        wrong:
          欲[ほ]しい: This says that you want one. | Ini berarti ingin. | ဒါက လိုချင်တယ်လို့ ဆိုလိုပါတယ်။
          欲[ほ]しいくない: Drop い before くない. | Buang い sebelum くない. | くない ရှေ့မှာ い ကို ဖြုတ်ပါ။
      - order:
          <大[おお]きい / かばん / が / 欲[ほ]しい です>。: I want a big bag. | Saya ingin tas besar. | အိတ်အကြီး လိုချင်ပါတယ်။
      - type:
          今[いま] は おかし は <欲[ほ]しくない> です。: I don't want any sweets now. | Sekarang saya tidak ingin kue. | အခုတော့ မုန့် မလိုချင်ပါဘူး။
        from: 欲[ほ]しい
        why: Like any い-adjective, it changes い to くない. | Seperti kata sifat い lain, い menjadi くない. | တခြား い နာမဝိသေသနတွေလိုပဲ い က くない ဖြစ်ပါတယ်။
  ending-yo:
    means: you know (giving news) | lho (memberi tahu) | …ဗျ; …ရှင့် (အသိပေး)
    formation: sentence + よ | kalimat + よ | ဝါကျ + よ
    explain: よ tells your listener something they do not know yet, such as a tip or a warning. Too much よ sounds pushy, especially to a boss. | よ mirip “lho” dan menyampaikan hal yang belum diketahui lawan bicara. Terlalu sering memakainya terdengar memaksa, apalagi kepada atasan. | တစ်ဖက်လူ မသိသေးတာကို အသိပေးတဲ့အခါ よ ထည့်ပါတယ်။ ခဏခဏ သုံးရင် အထူးသဖြင့် အထက်လူကြီးအတွက် ဖိပြောသလို ဖြစ်ပါတယ်။
    mistake:
      wrong: 安[やす]い よ です。
      right: 安[やす]い です よ。
      why: よ follows the complete sentence. | よ mengikuti kalimat yang sudah lengkap. | よ က ဝါကျအပြည့်အစုံ နောက်မှာ လိုက်ပါတယ်။
    neighbour:
      〜ね: ね shares what you both know; よ gives new information. | ね untuk yang sama-sama diketahui; よ untuk informasi baru. | ね က နှစ်ယောက်လုံး သိတာအတွက်၊ よ က အသစ် အသိပေးဖို့ပါ။
    examples:
      - ケン さん、 もう 八時[はちじ] です <よ>。: Ken, it's already eight, you know. | Ken, sudah pukul delapan, lho. | ကဲန်ရေ၊ ရှစ်နာရီ ထိုးနေပြီလေ။
      - その バス は えき へ 行[い]きません <よ>。: That bus doesn't go to the station, you know. | Bus itu tidak ke stasiun, lho. | အဲဒီဘတ်စ်ကားက ဘူတာကို မသွားဘူးဗျ။
      - あの レストラン は おいしい です <よ>。: That restaurant is good, you know. | Restoran itu enak, lho. | ဟိုစားသောက်ဆိုင်က စားကောင်းတယ်ရှင့်။
    exercises:
      - choose:
          あ、 それ は わたし の かさ です <よ>。: Hey, that's my umbrella, you know. | Eh, itu payung saya, lho. | ဟာ၊ အဲဒါ ကျွန်တော့် ထီးဗျ။
        wrong:
          か: か asks, but you are telling. | か untuk bertanya, padahal Anda memberi tahu. | か က မေးတာပါ၊ ဒီမှာ အသိပေးနေတာပါ။
          を: を cannot end this sentence. | を tidak bisa mengakhiri kalimat ini. | を နဲ့ ဒီဝါကျကို မဆုံးရပါဘူး။
      - choose:
          「駅員[えきいん] は どこ です か。」 「あそこ です <よ>。」: “Where is the attendant?” “Over there, look.” | “Petugasnya di mana?” “Di sana, lho.” | “ဘူတာဝန်ထမ်း ဘယ်မှာလဲ။” “ဟိုမှာလေ။”
        wrong:
          か: This would be another question. | Ini malah menjadi pertanyaan lagi. | ဒါဆို မေးခွန်း ပြန်ဖြစ်သွားပါမယ်။
          も: も does not follow です. | も tidak mengikuti です. | です နောက်မှာ も မလိုက်ပါဘူး။
      - order:
          次[つぎ] の <電車[でんしゃ] / が / 来[き]ました / よ>。: Look, the next train is here. | Kereta berikutnya sudah datang, lho. | နောက်ရထား လာပြီဗျ။
      - spot:
          明日[あした] は テスト が <あります よ>。: There's a test tomorrow, you know. | Besok ada tes, lho. | မနက်ဖြန် စာမေးပွဲ ရှိတယ်ဗျ။
        error: あります です よ
        why: よ follows ます directly. | よ langsung mengikuti ます. | よ က ます နောက်မှာ တိုက်ရိုက် လိုက်ပါတယ်။
  ya-nado:
    means: things such as … and … | …, …, dan lain-lain | …တို့ …တို့ စသည်
    formation: noun + や + noun (+ など) | kata benda + や + kata benda (+ など) | နာမ် + や + နာမ် (+ など)
    explain: や lists a few examples and implies that there are more. など may follow the last one, before its particle. | や menyebut beberapa contoh dan menyiratkan masih ada yang lain. など, “dan lain-lain”, boleh ditambahkan setelah contoh terakhir, sebelum partikelnya. | や က ဥပမာ အချို့ကိုပဲ ပြောပြီး တခြားဟာတွေ ရှိသေးကြောင်း ပြပါတယ်။ နောက်ဆုံး နာမ်နဲ့ ဝိဘတ်ကြားမှာ など ထည့်နိုင်ပါတယ်။
    mistake:
      wrong: パン など たまご や を 買[か]います。
      right: パン や たまご など を 買[か]います。
      why: や goes between the items; など closes the list. | や di antara benda; など menutup daftar. | や က ကြားမှာ၊ など က အဆုံးမှာ ထားရပါတယ်။
    neighbour:
      〜と 〜: と lists everything; や gives only examples. | と menyebut semuanya; や hanya contohnya. | と က အကုန်ပြောတာ၊ や က ဥပမာပဲ ပြောတာပါ။
    slip: particle
    examples:
      - コンビニ で おにぎり <や> おちゃ <など> を 買[か]いました。: I bought rice balls, tea and so on at the convenience store. | Di minimarket saya membeli onigiri, teh, dan lain-lain. | ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ ထမင်းဆုပ်တို့ လက်ဖက်ရည်ကြမ်းတို့ ဝယ်ခဲ့ပါတယ်။
      - エマ さん は 京都[きょうと] <や> 大阪[おおさか] へ 行[い]きました。: Emma went to places like Kyoto and Osaka. | Emma pergi antara lain ke Kyoto dan Osaka. | အမ်မာဆန်းက ကျိုတိုတို့ အိုဆာကာတို့ကို သွားခဲ့ပါတယ်။
      - カレー <や> ラーメン <など> が あります。: We have curry, ramen and other dishes. | Ada kari, ramen, dan lain-lain. | ကာရီဟင်းတို့ ရာမင်းတို့ စသည်ဖြင့် ရှိပါတယ်။
    exercises:
      - choose:
          本[ほん] <や> ノート など が あります。: There are books, notebooks and so on. | Ada buku, buku catatan, dan lain-lain. | စာအုပ်တို့ မှတ်စုစာအုပ်တို့ စသည်ဖြင့် ရှိပါတယ်။
        wrong:
          を: を does not join nouns. | を tidak menghubungkan kata benda. | を က နာမ်တွေကို မဆက်ပါဘူး။
          の: の would make the two into one thing. | の menjadikan keduanya satu benda. | の ဆိုရင် ပစ္စည်းတစ်ခုတည်း ဖြစ်သွားပါမယ်။
      - choose:
          バス や 電車[でんしゃ] <など> に 乗[の]ります。: I ride buses, trains and so on. | Saya naik bus, kereta, dan lain-lain. | ဘတ်စ်ကားတို့ ရထားတို့ စသည်ဖြင့် စီးပါတယ်။
        wrong:
          ごろ: ごろ is for rough times. | ごろ untuk perkiraan waktu. | ごろ က ခန့်မှန်းချိန်အတွက်ပါ။
          から: から means “from”. | から berarti “dari”. | から က “ကနေ” ပါ။
      - order:
          すし <や / ケーキ / など / を> 食[た]べました。: I ate sushi, cake and so on. | Saya makan sushi, kue, dan lain-lain. | ဆူရှီတို့ ကိတ်မုန့်တို့ စသည်ဖြင့် စားခဲ့ပါတယ်။
      - spot:
          ジュース や 水[みず] <など を> 飲[の]みます。: I drink juice, water and so on. | Saya minum jus, air, dan lain-lain. | ဖျော်ရည်တို့ ရေတို့ စသည်ဖြင့် သောက်ပါတယ်။
        error: を など
        why: など comes before を. | など diletakkan sebelum を. | など ကို を ရှေ့မှာ ထားရပါတယ်။
  only-dake:
    means: only; just | hanya; saja | …ပဲ
    formation: noun or amount + だけ | kata benda atau jumlah + だけ | နာမ် သို့မဟုတ် ပမာဏ + だけ
    explain: だけ follows the thing or amount that you are limiting. を and が go after it or are left out. | だけ mengikuti benda atau jumlah yang dibatasi, seperti “saja”. を dan が diletakkan sesudahnya atau dihilangkan. | だけ က “ပဲ” လိုပဲ ကန့်သတ်ချင်တဲ့ အရာနောက်မှာ လိုက်ပါတယ်။ を နဲ့ が ကို သူ့နောက်မှာ ထားနိုင်သလို ချန်လည်း ရပါတယ်။
    mistake:
      wrong: だけ 水[みず] を 飲[の]みます。
      right: 水[みず] だけ 飲[の]みます。
      why: だけ comes after the word it limits. | だけ diletakkan setelah kata yang dibatasi. | だけ ကို ကန့်သတ်မယ့် စကားလုံးနောက်မှာ ထားရပါတယ်။
    neighbour:
      〜も: も adds something; だけ shuts everything else out. | も menambahkan; だけ membatasi. | も က ထပ်ပေါင်းတာ၊ だけ က ကန့်သတ်တာပါ။
    examples:
      - 朝[あさ] は コーヒー <だけ> 飲[の]みます。: In the morning I only drink coffee. | Pagi hari saya minum kopi saja. | မနက်ဆို ကော်ဖီပဲ သောက်ပါတယ်။
      - じゃあ、 一[ひと]つ <だけ> 食[た]べます。: Well, I'll eat just one. | Kalau begitu, saya makan satu saja. | ဒါဆို တစ်ခုပဲ စားပါမယ်။
      - 休[やす]み は 明日[あした] <だけ> です。: My only day off is tomorrow. | Liburnya hanya besok. | ပိတ်ရက်က မနက်ဖြန်ပဲ ရှိပါတယ်။
    exercises:
      - choose:
          ミン さん <だけ> 来[き]ました。: Only Min came. | Hanya Min yang datang. | ကိုမင်းပဲ လာခဲ့ပါတယ်။
        wrong:
          も: も says that he came too. | も berarti dia juga datang. | も ဆိုရင် သူလည်း လာတယ် ဖြစ်ပါမယ်။
          と: と says that you came with him. | と berarti datang bersamanya. | と ဆိုရင် သူနဲ့ လာတယ် ဖြစ်ပါမယ်။
      - choose:
          五分[ごふん] <だけ> 待[ま]ちます。: I will wait for just five minutes. | Saya menunggu lima menit saja. | ငါးမိနစ်ပဲ စောင့်ပါမယ်။
        wrong:
          ごろ: ごろ means “around” a time. | ごろ berarti “sekitar” pukul sekian. | ごろ က အချိန် “လောက်” ပါ။
          から: から marks a start. | から menandai awal. | から က အစကို ပြပါတယ်။
      - order:
          テスト <は / 漢字[かんじ] / だけ / です>。: The test is kanji only. | Tesnya hanya kanji. | စာမေးပွဲက ခန်းဂျီးပဲ ပါပါတယ်။
      - spot:
          英語[えいご] は <少[すこ]し だけ> 分[わ]かります。: I understand just a little English. | Bahasa Inggris, saya mengerti sedikit saja. | အင်္ဂလိပ်စကားကို နည်းနည်းပဲ နားလည်ပါတယ်။
        error: だけ 少[すこ]し
        why: だけ follows the amount. | だけ mengikuti jumlahnya. | だけ က ပမာဏနောက်မှာ လိုက်ပါတယ်။
  contrast-counter-sounds:
    means: counters that change their sound | kata bantu bilangan yang berubah bunyi | အသံပြောင်းတဲ့ ရေတွက်ပုဒ်များ
    forms: 一本[いっぽん] 二本[にほん] 三本[さんぼん] 四本[よんほん] 五本[ごほん] 六本[ろっぽん] 十本[じゅっぽん] いっぽん にほん さんぼん ろっぽん
    formation: 1, 6, 8, 10 → っぽん; 3 → ぼん; the rest → ほん | 1, 6, 8, 10 → っぽん; 3 → ぼん; lainnya → ほん | 1, 6, 8, 10 → っぽん၊ 3 → ぼん၊ ကျန်တာ → ほん
    explain: 本[ほん] counts long things, such as bottles and umbrellas. After 1, 6, 8 and 10 you hear a small っ and ぽん, and after 3 you hear ぼん. The same small っ appears in 一個[いっこ] and 六分[ろっぷん]. | 本[ほん] menghitung benda panjang, seperti botol dan payung. Setelah 1, 6, 8, dan 10 muncul っ kecil dan ぽん; setelah 3 menjadi ぼん. Tahan satu ketukan pada っ, juga dalam 一個[いっこ] dan 六分[ろっぷん]. | 本[ほん] က ပုလင်း၊ ထီးလို အရှည်ပစ္စည်းတွေကို ရေတွက်ပါတယ်။ 1, 6, 8, 10 နောက်မှာ っぽん၊ 3 နောက်မှာ ぼん ဖြစ်ပါတယ်။ 一個[いっこ]၊ 六分[ろっぷん] မှာလည်း っ အတွက် တစ်ချက် ရပ်ပေးပါ။
    mistake:
      wrong: かさ を いちほん ください。
      right: かさ を 一本[いっぽん] ください。
      why: いち and ほん join as いっぽん. | いち dan ほん bergabung menjadi いっぽん. | いち နဲ့ ほん ပေါင်းရင် いっぽん ဖြစ်ပါတယ်။
    neighbour:
      〜枚[まい]: 枚[まい] keeps the same sound after every number. | Bunyi 枚[まい] tetap sama setelah bilangan apa pun. | 枚[まい] က ဘယ်ဂဏန်းနောက်မှာမဆို အသံမပြောင်းပါဘူး။
    slip: small-tsu
    examples:
      - 水[みず] を <一本[いっぽん]> 買[か]いました。: I bought one bottle of water. | Saya membeli sebotol air. | ရေ တစ်ပုလင်း ဝယ်ခဲ့ပါတယ်။
      - フォーク を <二本[にほん]> ください。: Two forks, please. | Minta dua garpu. | ခက်ရင်း နှစ်ချောင်း ပေးပါ။
      - 大[おお]きい 木[き] が <三本[さんぼん]> あります。: There are three big trees. | Ada tiga pohon besar. | သစ်ပင်ကြီး သုံးပင် ရှိပါတယ်။
    exercises:
      - choose:
          ジュース を <さんぼん> ください。: Three bottles of juice, please. | Minta tiga botol jus. | ဖျော်ရည် သုံးပုလင်း ပေးပါ။
        wrong:
          さんほん: After さん, ほん becomes ぼん. | Setelah さん, ほん menjadi ぼん. | さん နောက်မှာ ほん က ぼん ဖြစ်ပါတယ်။
          さっぽん: さん never shortens to さっ. | さん tidak pernah menjadi さっ. | さん က さっ မဖြစ်ပါဘူး။
      - choose:
          かさ が <ろっぽん> あります。: There are six umbrellas. | Ada enam payung. | ထီး ခြောက်ချောင်း ရှိပါတယ်။
        wrong:
          ろぽん: The small っ is missing. | っ kecilnya hilang. | っ အသေး ကျန်ခဲ့ပါတယ်။
          ろくぼん: ぼん follows three, not six. | ぼん mengikuti tiga, bukan enam. | ぼん က ခြောက်နောက်မှာ မဟုတ်ဘဲ သုံးနောက်မှာ လိုက်ပါတယ်။
      - spot:
          おちゃ を <いっぽん> 飲[の]みました。: I drank one bottle of tea. | Saya minum sebotol teh. | လက်ဖက်ရည်ကြမ်း တစ်ပုလင်း သောက်ခဲ့ပါတယ်။
        error: いぽん
        why: いっぽん has a one-beat pause, written っ. | いっぽん punya jeda satu ketukan, ditulis っ. | いっぽん မှာ တစ်ချက်ရပ်တဲ့ っ ပါရပါတယ်။
      - spot:
          ナイフ が <にほん> あります。: There are two knives. | Ada dua pisau. | ဓား နှစ်ချောင်း ရှိပါတယ်။
        error: にぼん
        why: After に, ほん does not change. | Setelah に, ほん tidak berubah. | に နောက်မှာ ほん က အသံမပြောင်းပါဘူး။
passages:
  ono-list:
    title: Mrs Ono's shopping note | Catatan belanja Bu Ono | အိုနိုဆန်းရဲ့ ဈေးဝယ်စာရင်း
    lines:
      - ¶ ケン へ。 スーパー で 買[か]い物[もの] を おねがいします。: Ken, please do the shopping at the supermarket. | Untuk Ken. Tolong berbelanja di supermarket. | ကဲန်သို့။ စူပါမားကတ်မှာ ဈေးဝယ်ပေးပါ။
      - 牛乳[ぎゅうにゅう] が 二本[にほん] と、 りんご が 三[みっ]つ 欲[ほ]しい です。: I want two cartons of milk and three apples. | Nenek ingin dua kotak susu dan tiga apel. | နွားနို့ နှစ်ဘူးနဲ့ ပန်းသီး သုံးလုံး လိုချင်ပါတယ်။
      - それから、 モチ の 魚[さかな] も おねがいします。: And some fish for Mochi, please. | Lalu, ikan untuk Mochi juga. | ပြီးတော့ မိုချီအတွက် ငါးလည်း ဝယ်ခဲ့ပါ။
      - 野菜[やさい] は 要[い]りません。 まだ たくさん あります。: We don't need vegetables. We still have plenty. | Sayur tidak perlu. Masih ada banyak. | ဟင်းသီးဟင်းရွက် မလိုပါဘူး။ အများကြီး ရှိပါသေးတယ်။
      - ¶ ケン の アイス は 一[ひと]つ だけ です よ。 昨日[きのう] は 四[よっ]つ 食[た]べました ね。: Only one ice cream for you, Ken. You ate four yesterday, didn't you? | Es krim untuk Ken satu saja, ya. Kemarin makan empat, kan? | ကဲန်အတွက် ရေခဲမုန့်က တစ်ခုပဲနော်။ မနေ့က လေးခု စားခဲ့တယ် မဟုတ်လား။
    questions:
      - ask: What does Ken not need to buy? | Apa yang tidak perlu dibeli Ken? | ကဲန် ဘာကို ဝယ်စရာ မလိုသလဲ။
        right: 野菜[やさい]
        wrong:
          - 果物[くだもの]
          - 牛乳[ぎゅうにゅう]
          - 魚[さかな]
        evidence: 4
      - ask: How many apples should he buy? | Berapa apel yang harus dibelinya? | ပန်းသီး ဘယ်နှလုံး ဝယ်ရမလဲ။
        right: 三[みっ]つ
        wrong:
          - 一[ひと]つ
          - 二[ふた]つ
          - 四[よっ]つ
        evidence: 2
  todays-offers:
    title: Today's offers | Promo hari ini | ဒီနေ့ အထူးဈေး
    lines:
      - ¶ いらっしゃいませ=いらっしゃいませ！ 今日[きょう] は 野菜[やさい] や 果物[くだもの] など が 安[やす]い です。: Welcome! Vegetables, fruit and more are cheap today. | Selamat datang! Hari ini sayur, buah, dan lain-lain murah. | ကြွပါ။ ဒီနေ့ ဟင်းသီးဟင်းရွက်နဲ့ သစ်သီး စတာတွေ ဈေးပေါပါတယ်။
      - りんご は 一[ひと]つ 百円[ひゃくえん]、 五[いつ]つ で 四百円[よんひゃくえん] です。: Apples are 100 yen each, or five for 400 yen. | Apel 100 yen sebuah, atau 400 yen untuk lima buah. | ပန်းသီးက တစ်လုံး ယန်း တစ်ရာ၊ ငါးလုံးဆို ယန်း လေးရာပါ။
      - たまご は 午前[ごぜん] 十時[じゅうじ] から 昼[ひる] まで 売[う]ります。: Eggs are on sale from 10 a.m. until noon. | Telur dijual dari pukul sepuluh pagi sampai tengah hari. | ကြက်ဥကို နံနက် ဆယ်နာရီကနေ မွန်းတည့်အထိ ရောင်းပါမယ်။
      - べんとう は 午後[ごご] 七時[しちじ] から 全部[ぜんぶ] 三百円[さんびゃくえん] です。: From 7 p.m. all boxed meals are 300 yen. | Mulai pukul tujuh malam semua bento 300 yen. | ည ခုနစ်နာရီကစပြီး ထမင်းဘူး အားလုံး ယန်း သုံးရာပါ။
      - ¶ 袋[ふくろ] は 一枚[いちまい] 五円[ごえん] です。: Carrier bags are five yen each. | Kantong lima yen selembar. | ပလတ်စတစ်အိတ်က တစ်လုံး ငါးယန်းပါ။
    questions:
      - ask: You buy five apples and one bag. What do you pay? | Anda membeli lima apel dan satu kantong. Berapa bayarnya? | ပန်းသီး ငါးလုံးနဲ့ အိတ် တစ်လုံး ဝယ်ရင် ဘယ်လောက် ကျမလဲ။
        right: 四百五円[よんひゃくごえん]
        wrong:
          - 五百五円[ごひゃくごえん]
          - 三百五円[さんびゃくごえん]
        evidence: 2
      - ask: When can you buy eggs? | Kapan Anda bisa membeli telur? | ကြက်ဥကို ဘယ်အချိန် ဝယ်လို့ရမလဲ။
        right: 午前[ごぜん] 十一時[じゅういちじ]
        wrong:
          - 午前[ごぜん] 九時[くじ]
          - 午後[ごご] 七時[しちじ]
        evidence: 3
dialogues:
  at-the-till:
    title: At Ken's till | Di kasir Ken | ကဲန်ရဲ့ ငွေရှင်းကောင်တာမှာ
    scene: shop
    lines:
      - (ken) いらっしゃいませ=いらっしゃいませ。 あ、 アニ さん。: Welcome. Oh, Ani! | Selamat datang. Oh, Ani. | ကြွပါ။ အော်၊ အာနီဆန်း။
      - (ani) こんばんは。 この 牛乳[ぎゅうにゅう] と、 おにぎり を 二[ふた]つ ください。: Good evening. This milk and two rice balls, please. | Selamat malam. Minta susu ini dan dua onigiri. | မင်္ဂလာ ညချမ်းပါ။ ဒီနွားနို့နဲ့ ထမင်းဆုပ် နှစ်ခု ပေးပါ။
      - (ken) 全部[ぜんぶ] で 五百円[ごひゃくえん] です。 袋[ふくろ] は 要[い]ります か。: That's 500 yen altogether. Do you need a bag? | Semuanya 500 yen. Perlu kantong? | အားလုံး ယန်း ငါးရာပါ။ အိတ် လိုပါသလား။
      - (ani) いいえ、 この かばん を 使[つか]います。 あれっ、 お金[かね] が 四百円[よんひゃくえん] だけ です。: No, I'll use this bag. Oh, I only have 400 yen. | Tidak, saya pakai tas ini. Lho, uang saya hanya 400 yen. | ဟင့်အင်း၊ ဒီအိတ်ကို သုံးမယ်။ ဟယ်၊ ပိုက်ဆံက ယန်း လေးရာပဲ ပါတယ်။
      - (ken) おにぎり は 一[ひと]つ 百五十円[ひゃくごじゅうえん] です よ。: The rice balls are 150 yen each, you know. | Onigirinya 150 yen sebuah, lho. | ထမင်းဆုပ်က တစ်ခု ယန်း တစ်ရာ့ငါးဆယ်ဗျ။
      - (ani) じゃあ、 おにぎり は 一[ひと]つ だけ 買[か]います。: Then I'll buy just one rice ball. | Kalau begitu, onigirinya satu saja. | ဒါဆို ထမင်းဆုပ် တစ်ခုပဲ ဝယ်မယ်။
      - (ken) はい、 三百五十円[さんびゃくごじゅうえん] です。 この おにぎり は わたし が 買[か]います。 夜[よる] は 長[なが]い です から ね。: Right, 350 yen. I'll buy this rice ball myself. It's a long night. | Baik, 350 yen. Onigiri yang ini saya yang beli. Malam masih panjang. | ဟုတ်ကဲ့၊ ယန်း သုံးရာ့ငါးဆယ်ပါ။ ဒီထမင်းဆုပ်ကို ကျွန်တော် ဝယ်လိုက်မယ်။ ညက ရှည်တာကိုး။
    questions:
      - ask: How much does Ani pay? | Berapa yang dibayar Ani? | အာနီ ဘယ်လောက် ပေးရသလဲ။
        right: 三百五十円[さんびゃくごじゅうえん]
        wrong:
          - 百五十円[ひゃくごじゅうえん]
          - 五百円[ごひゃくえん]
          - 四百円[よんひゃくえん]
        evidence: 7
      - ask: What does Ani buy in the end? | Akhirnya apa yang dibeli Ani? | နောက်ဆုံး အာနီ ဘာဝယ်သလဲ။
        right: Milk and one rice ball | Susu dan satu onigiri | နွားနို့နဲ့ ထမင်းဆုပ် တစ်ခု
        wrong:
          - Milk and two rice balls | Susu dan dua onigiri | နွားနို့နဲ့ ထမင်းဆုပ် နှစ်ခု
          - A bag and one rice ball | Kantong dan satu onigiri | အိတ်နဲ့ ထမင်းဆုပ် တစ်ခု
        evidence: 6
  heavy-bags:
    title: Who is all that for? | Semua itu untuk siapa? | အဲဒါတွေ ဘယ်သူ့အတွက်လဲ
    scene: street
    lines:
      - (min) 小野[おの] さん、 買[か]い物[もの] です か。 袋[ふくろ] を 一[ひと]つ 持[も]ちます よ。: Been shopping, Mrs Ono? I'll carry one of the bags. | Bu Ono, habis belanja? Saya bawakan satu kantong. | အိုနိုဆန်း၊ ဈေးဝယ်လာတာလား။ အိတ် တစ်လုံး သယ်ပေးမယ်ဗျ။
      - (ono) ありがとう。 じゃあ、 この 黒[くろ]い 袋[ふくろ] を おねがいします。: Thank you. Then take this black bag, please. | Terima kasih. Kalau begitu, tolong kantong hitam ini. | ကျေးဇူးပါ။ ဒါဆို ဒီအိတ်အနက်ကို သယ်ပေးပါ။
      - (min) わあ、 重[おも]い です ね。 野菜[やさい] です か。: Wow, it's heavy. Is it vegetables? | Wah, berat, ya. Sayur? | ဝါး၊ လေးတယ်နော်။ ဟင်းသီးဟင်းရွက်လား။
      - (ono) いいえ、 魚[さかな] や にく など です。 全部[ぜんぶ] モチ の ご飯[はん] です よ。: No, fish, meat and so on. It's all Mochi's food. | Bukan, ikan, daging, dan lain-lain. Semuanya makanan Mochi. | မဟုတ်ဘူး၊ ငါးတို့ အသားတို့ပါ။ အားလုံး မိုချီ့ အစာတွေလေ။
      - (min) 全部[ぜんぶ] です か。 小野[おの] さん の 物[もの] は？: All of it? What about your own things? | Semuanya? Barang untuk Ibu sendiri? | အားလုံးလား။ အိုနိုဆန်းအတွက် ပစ္စည်းကရော။
      - (ono) この 小[ちい]さい 白[しろ]い 袋[ふくろ] です。 パン を 一[ひと]つ だけ 買[か]いました。: This little white bag. I bought just one roll. | Kantong putih kecil ini. Saya hanya membeli satu roti. | ဒီအိတ်ဖြူလေးပေါ့။ ပေါင်မုန့် တစ်ခုပဲ ဝယ်ခဲ့တယ်။
    questions:
      - ask: What is in the bag that Min carries? | Apa isi kantong yang dibawa Min? | ကိုမင်း သယ်တဲ့ အိတ်ထဲမှာ ဘာပါသလဲ။
        right: 魚[さかな] や にく
        wrong:
          - 野菜[やさい] や 果物[くだもの]
          - パン や たまご
        evidence: 4
      - ask: What did Mrs Ono buy for herself? | Apa yang dibeli Bu Ono untuk dirinya? | အိုနိုဆန်းက သူ့အတွက် ဘာဝယ်ခဲ့သလဲ။
        right: パン
        wrong:
          - 魚[さかな]
          - 野菜[やさい]
        evidence: 6
checked: 十個[じゅっこ] 三百円[さんびゃくえん] 七時[しちじ] 三百五円[さんびゃくごえん] 九時[くじ] 三百五十円[さんびゃくごじゅうえん]
