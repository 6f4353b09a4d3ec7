words:
  一:
    - one | satu | တစ်
    - この 漢字[かんじ] は 「一[いち]」 です。: This kanji is “one”. | Kanji ini adalah “satu”. | ဒီခန်းဂျီးက “တစ်” ပါ။
  二:
    - two | dua | နှစ်
    - 一[いち] と 一[いち] で 二[に] です。: One and one make two. | Satu tambah satu sama dengan dua. | တစ်နဲ့ တစ် ပေါင်းရင် နှစ်ပါ။
  三:
    - three | tiga | သုံး
    - 一[いち]、 二[に]、 三[さん]、 はい！: One, two, three, go! | Satu, dua, tiga, ya! | တစ်၊ နှစ်၊ သုံး၊ စ။
  四:
    - four | empat | လေး
    - その 漢字[かんじ] は 三[さん] じゃありません。 四[よん] です。: That kanji is not three. It is four. | Kanji itu bukan tiga, tetapi empat. | အဲဒီခန်းဂျီးက သုံး မဟုတ်ပါဘူး။ လေးပါ။
  五:
    - five | lima | ငါး
    - 「五[ご]」 は 英語[えいご] で なん です か。: What is “five” in English? | Apa bahasa Inggrisnya “lima”? | “ငါး” ကို အင်္ဂလိပ်လို ဘယ်လိုခေါ်သလဲ။
  六:
    - six | enam | ခြောက်
    - すみません、 「六[ろく]」 の かぎ を ください。: Excuse me, the key marked “six”, please. | Permisi, minta kunci bernomor “enam”. | တစ်ဆိတ်လောက်၊ “ခြောက်” လို့ ရေးထားတဲ့ သော့ကို ပေးပါ။
  七:
    - seven | tujuh | ခုနစ်
    - これ は 一[いち] です か、 七[なな] です か。: Is this a one or a seven? | Ini angka satu atau tujuh? | ဒါ တစ်လား၊ ခုနစ်လား။
  八:
    - eight | delapan | ရှစ်
    - 八[はち] の 漢字[かんじ] は 富士山[ふじさん] の 形[かたち] です。: The kanji for eight has the shape of Mount Fuji. | Kanji delapan berbentuk Gunung Fuji. | ရှစ် ဆိုတဲ့ ခန်းဂျီးက ဖူဂျီတောင် ပုံပါ။
  九:
    - nine | sembilan | ကိုး
    - 七[なな]、 八[はち]、 九[きゅう]。 もういちど おねがいします。: Seven, eight, nine. Once more, please. | Tujuh, delapan, sembilan. Tolong sekali lagi. | ခုနစ်၊ ရှစ်၊ ကိုး။ နောက်တစ်ခေါက် ဆိုပေးပါ။
  十:
    - ten | sepuluh | တစ်ဆယ်
    - 六[ろく] と 四[よん] で 十[じゅう] です ね。: Six and four make ten, don't they? | Enam tambah empat jadi sepuluh, kan? | ခြောက်နဲ့ လေး ပေါင်းရင် တစ်ဆယ်နော်။
  〜時:
    - o'clock | pukul | နာရီ (အချိန်ပြ)
    - 明日[あした] の パーティー は 七時[しちじ] です。: Tomorrow's party is at seven o'clock. | Pesta besok pukul tujuh. | မနက်ဖြန် ပါတီပွဲက ခုနစ်နာရီပါ။
  今:
    - now | sekarang | အခု
    - 東京[とうきょう] は 今[いま] 四時[よじ] です。: It is four o'clock in Tokyo now. | Di Tokyo sekarang pukul empat. | တိုကျိုမှာ အခု လေးနာရီပါ။
  起きる:
    - to get up | bangun | အိပ်ရာထတယ်
    - ミン さん は 毎日[まいにち] 五時[ごじ] に 起[お]きます。: Min gets up at five every day. | Min bangun pukul lima setiap hari. | ကိုမင်းက နေ့တိုင်း ငါးနာရီမှာ အိပ်ရာထပါတယ်။
  朝:
    - morning | pagi | မနက်
    - 朝[あさ] は パン と たまご を 食[た]べます。: In the morning I eat bread and eggs. | Pagi hari saya makan roti dan telur. | မနက်ဆို ပေါင်မုန့်နဲ့ ကြက်ဥ စားပါတယ်။
  ある:
    - to be there (things) | ada (benda) | ရှိတယ် (သက်မဲ့)
    - すみません、 フォーク は あります か。: Excuse me, do you have a fork? | Permisi, apakah ada garpu? | တစ်ဆိတ်လောက်၊ ခက်ရင်း ရှိပါသလား။
  〜分:
    - minute | menit | မိနစ်
    - 今[いま] 八時[はちじ] 五分[ごふん] です。: It is five past eight now. | Sekarang pukul delapan lewat lima menit. | အခု ရှစ်နာရီ ငါးမိနစ်ပါ။
  働く:
    - to work | bekerja | အလုပ်လုပ်တယ်
    - ケン さん は コンビニ で 働[はたら]きます。: Ken works at a convenience store. | Ken bekerja di minimarket. | ကဲန်ဆန်းက ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ အလုပ်လုပ်ပါတယ်။
  午前:
    - a.m.; before noon | sebelum tengah hari | မွန်းမတည့်မီ
    - テスト は 午前[ごぜん] 九時[くじ] から です。: The test starts at 9 a.m. | Tesnya mulai pukul sembilan pagi. | စာမေးပွဲက နံနက် ကိုးနာရီကနေ စပါတယ်။
  いつも:
    - always | selalu | အမြဲ
    - 森[もり] さん は いつも 元気[げんき] です。: Ms Mori is always full of energy. | Bu Mori selalu bersemangat. | မိုရိဆန်းက အမြဲ တက်ကြွပါတယ်။
  早い:
    - early | awal; dini | စောတဲ့
    - 四時[よじ] に 起[お]きます か。 早[はや]い です ね。: You get up at four? That is early. | Bangun pukul empat? Pagi sekali, ya. | လေးနာရီမှာ ထတာလား။ စောတယ်နော်။
  半:
    - half past | lewat setengah jam | ခွဲ (နာရီ)
    - バス は 六時[ろくじ] 半[はん] に 来[き]ます。: The bus comes at half past six. | Busnya datang pukul 6.30. | ဘတ်စ်ကားက ခြောက်နာရီခွဲမှာ လာပါတယ်။
  寝る:
    - to go to bed; to sleep | tidur | အိပ်တယ်
    - 今日[きょう] は 十時[じゅうじ] に 寝[ね]ます。 おやすみなさい。: I am going to bed at ten today. Good night. | Hari ini saya tidur pukul sepuluh. Selamat tidur. | ဒီနေ့ ဆယ်နာရီမှာ အိပ်ပါမယ်။ ကောင်းသောညပါ။
  昨日:
    - yesterday | kemarin | မနေ့က
    - 昨日[きのう] 新[あたら]しい 漢字[かんじ] を 勉強[べんきょう]しました。: I studied new kanji yesterday. | Kemarin saya belajar kanji baru. | မနေ့က ခန်းဂျီးအသစ် လေ့လာခဲ့ပါတယ်။
  何時:
    - what time | pukul berapa | ဘယ်နှနာရီ
    - すみません、 今[いま] 何時[なんじ] です か。: Excuse me, what time is it now? | Permisi, sekarang pukul berapa? | တစ်ဆိတ်လောက်၊ အခု ဘယ်နှနာရီလဲ။
  いる:
    - to be there (people, animals) | ada (orang, hewan) | ရှိတယ် (သက်ရှိ)
    - あ、 かわいい ねこ が います。: Oh, there is a cute cat. | Oh, ada kucing lucu. | အော်၊ ချစ်စရာ ကြောင်လေး ရှိတယ်။
  午後:
    - p.m.; afternoon | setelah tengah hari | မွန်းလွဲ
    - 午後[ごご] 三時[さんじ] に おちゃ を 飲[の]みます。: We have tea at 3 p.m. | Kami minum teh pukul tiga sore. | မွန်းလွဲ သုံးနာရီမှာ လက်ဖက်ရည်ကြမ်း သောက်ပါတယ်။
  帰る:
    - to go home | pulang | ပြန်တယ်
    - 友達[ともだち] は 昨日[きのう] 国[くに] に 帰[かえ]りました。: My friend went back to her country yesterday. | Teman saya pulang ke negaranya kemarin. | သူငယ်ချင်းက မနေ့က သူ့နိုင်ငံကို ပြန်သွားပါတယ်။
  時間:
    - time; hours | waktu; jam (lama) | အချိန်; နာရီ (ကြာချိန်)
    - 今日[きょう] は 忙[いそが]しい です。 時間[じかん] が ありません。: I am busy today. I have no time. | Hari ini saya sibuk. Tidak ada waktu. | ဒီနေ့ အလုပ်များပါတယ်။ အချိန် မရှိပါဘူး။
  うち:
    - one's own home | rumah sendiri | ကိုယ့်အိမ်
    - 明日[あした] 友達[ともだち] が うち に 来[き]ます。: A friend is coming to my home tomorrow. | Besok teman datang ke rumah saya. | မနက်ဖြန် သူငယ်ချင်း အိမ်ကို လာပါမယ်။
  眠い:
    - sleepy | mengantuk | အိပ်ငိုက်တဲ့
    - 昨日[きのう] は 二時[にじ] に 寝[ね]ました。 とても 眠[ねむ]い です。: I went to bed at two last night. I am very sleepy. | Semalam saya tidur pukul dua. Saya sangat mengantuk. | မနေ့ညက နှစ်နာရီမှာ အိပ်ခဲ့ပါတယ်။ အရမ်း အိပ်ငိုက်ပါတယ်။
  始まる:
    - to begin (by itself) | dimulai | စတယ် (အလိုလို)
    - 学校[がっこう] は 六時[ろくじ] に 始[はじ]まります。: School begins at six. | Sekolah dimulai pukul enam. | ကျောင်းက ခြောက်နာရီမှာ စပါတယ်။
  夜:
    - night | malam | ည
    - 夜[よる] は コーヒー を 飲[の]みません。: I don't drink coffee at night. | Saya tidak minum kopi pada malam hari. | ညဆို ကော်ဖီ မသောက်ပါဘူး။
  休み:
    - day off; break | libur; istirahat | ပိတ်ရက်; နားချိန်
    - 明日[あした] は 休[やす]み です。 会社[かいしゃ] に 行[い]きません。: Tomorrow is my day off. I won't go to work. | Besok libur. Saya tidak pergi ke kantor. | မနက်ဖြန် ပိတ်ရက်ပါ။ ကုမ္ပဏီကို မသွားပါဘူး။
  いつ:
    - when | kapan | ဘယ်တော့; ဘယ်တုန်းက
    - いつ 日本[にほん] に 来[き]ました か。: When did you come to Japan? | Kapan Anda datang ke Jepang? | ဂျပန်ကို ဘယ်တုန်းက ရောက်တာလဲ။
  長い:
    - long | panjang; lama | ရှည်တဲ့
    - これ は とても 長[なが]い 川[かわ] です。: This is a very long river. | Ini sungai yang sangat panjang. | ဒါက အရမ်း ရှည်တဲ့ မြစ်ပါ။
  終わる:
    - to end | selesai | ပြီးဆုံးတယ်
    - 仕事[しごと] は 何時[なんじ] に 終[お]わります か。: What time does work end? | Pekerjaan selesai pukul berapa? | အလုပ်က ဘယ်နှနာရီမှာ ပြီးသလဲ။
  昼:
    - midday; daytime | siang | နေ့လယ်
    - 昼[ひる] は 会社[かいしゃ] で べんとう を 食[た]べます。: At midday I eat a packed lunch at work. | Siang hari saya makan bekal di kantor. | နေ့လယ်ဆို ကုမ္ပဏီမှာ ထမင်းဘူး စားပါတယ်။
  毎朝:
    - every morning | setiap pagi | မနက်တိုင်း
    - 青木[あおき] さん は 毎朝[まいあさ] 富士山[ふじさん] を 見[み]ます。: Mr Aoki looks at Mount Fuji every morning. | Pak Aoki memandang Gunung Fuji setiap pagi. | အာအိုကိဆန်းက မနက်တိုင်း ဖူဂျီတောင်ကို ကြည့်ပါတယ်။
  それから:
    - after that | setelah itu | အဲဒီနောက်
    - ご飯[はん] を 食[た]べます。 それから、 くすり を 飲[の]みます。: I eat my meal. After that, I take my medicine. | Saya makan. Setelah itu, saya minum obat. | ထမင်း စားပါတယ်။ အဲဒီနောက် ဆေးသောက်ပါတယ်။
  遅い:
    - late; slow | terlambat; lambat | နောက်ကျတဲ့; နှေးတဲ့
    - 今日[きょう] は バス が 遅[おそ]い です ね。: The bus is late today, isn't it? | Hari ini busnya terlambat, ya. | ဒီနေ့ ဘတ်စ်ကား နောက်ကျတယ်နော်။
kanji:
  一:
    - one | satu | တစ်
    - A single chopstick lies on the table. You have only <one>. | Sebatang sumpit tergeletak di meja. Hanya ada <satu>. | စားပွဲပေါ်မှာ တူက <တစ်> ချောင်းတည်း လဲနေပါတယ်။
  二:
    - two | dua | နှစ်
    - A short pillow lies above a long mattress, and these <two> make a bed. | Bantal pendek di atas kasur panjang. Untuk tidur cukup <dua> benda ini. | မွေ့ရာရှည်ပေါ်မှာ ခေါင်းအုံးတို၊ ဒီ <နှစ်> ခုဆို အိပ်လို့ရပါပြီ။
  三:
    - three | tiga | သုံး
    - Bread, a short slice of cheese, more bread. A sandwich has <three> layers. | Roti, keju yang pendek, lalu roti lagi. Roti lapis ini punya <tiga> lapisan. | ပေါင်မုန့်၊ ချိစ်ပြားတို၊ ပေါင်မုန့် ဆိုပြီး ဆန်းဒဝစ်မှာ <သုံး> ထပ် ရှိပါတယ်။
  四:
    - four | empat | လေး
    - A pair of <legs> paces round an <enclosure>, counting its corners. There are <four>. | Sepasang <tungkai> menyusuri <pagar keliling> sambil menghitung sudutnya. Ada <empat>. | <ခြေတံ> တစ်စုံက <ခြံဝင်း> ထဲ လျှောက်ပြီး ထောင့်တွေကို ရေကြည့်တော့ <လေး> ထောင့် ရှိပါတယ်။
  五:
    - five | lima | ငါး
    - A worker sits with bent knees between floor and ceiling, waiting to go home at <five>. | Seorang pekerja duduk menekuk lutut di antara lantai dan plafon, menunggu pukul <lima>. | ကြမ်းပြင်နဲ့ မျက်နှာကြက်ကြားမှာ အလုပ်သမားက ဒူးကွေးထိုင်ပြီး <ငါး> နာရီထိုးတာကို စောင့်နေပါတယ်။
grammar:
  time-ni:
    means: at (a clock time) | pada (pukul) | …နာရီမှာ
    formation: clock time + に + verb | jam + に + kata kerja | နာရီအချိန် + に + ကြိယာ
    explain: に marks the time when something happens. Words like 今日[きょう], 明日[あした] and 毎日[まいにち] take no に. Watch the readings 四時[よじ], 七時[しちじ] and 九時[くじ]. | に menandai waktu terjadinya sesuatu, seperti “pada”. Kata seperti 今日[きょう], 明日[あした], dan 毎日[まいにち] tidak memakai に. Perhatikan bacaan 四時[よじ], 七時[しちじ], dan 九時[くじ]. | နာရီနောက်က に က “မှာ” နဲ့ တူပါတယ်။ 今日[きょう]၊ 明日[あした]၊ 毎日[まいにち] နောက်မှာတော့ に မထည့်ရပါဘူး။ 四時[よじ]၊ 七時[しちじ]၊ 九時[くじ] ရဲ့ အသံထွက်ကို သတိထားပါ။
    mistake:
      wrong: 毎日[まいにち] に 勉強[べんきょう]します。
      right: 毎日[まいにち] 勉強[べんきょう]します。
      why: 毎日[まいにち] never takes に. | 毎日[まいにち] tidak memakai に. | 毎日[まいにち] နောက်မှာ に မထည့်ရပါဘူး။
    neighbour:
      〜ごろ: に gives the exact time; ごろ gives a rough one. | に untuk waktu yang tepat; ごろ untuk perkiraan. | に က အချိန်အတိအကျ၊ ごろ က ခန့်မှန်းချိန်ပါ။
    slip: particle
    examples:
      - 八時[はちじ] <に> 会社[かいしゃ] に 行[い]きます。: I go to work at eight. | Saya pergi ke kantor pukul delapan. | ရှစ်နာရီမှာ ကုမ္ပဏီကို သွားပါတယ်။
      - 先生[せんせい] は 四時[よじ] <に> 来[き]ます。: The teacher is coming at four. | Pak Guru datang pukul empat. | ဆရာက လေးနာရီမှာ လာပါမယ်။
      - 九時[くじ] <に> くすり を 飲[の]みます。: I take my medicine at nine. | Saya minum obat pukul sembilan. | ကိုးနာရီမှာ ဆေးသောက်ပါတယ်။
    exercises:
      - choose:
          七時[しちじ] <に> ご飯[はん] を 食[た]べます。: I eat at seven. | Saya makan pukul tujuh. | ခုနစ်နာရီမှာ ထမင်းစားပါတယ်။
        wrong:
          を: を marks the food, not the time. | を menandai makanannya, bukan waktunya. | を က အချိန်ကို မဟုတ်ဘဲ စားစရာကို ပြပါတယ်။
          と: と means “and” or “with”. | と berarti “dan” atau “bersama”. | と က “နဲ့” ပါ။
      - choose:
          <明日[あした]> 学校[がっこう] に 行[い]きます。: I am going to school tomorrow. | Besok saya pergi ke sekolah. | မနက်ဖြန် ကျောင်းသွားပါမယ်။
        wrong:
          明日[あした] に: 明日[あした] needs no に. | 明日[あした] tidak perlu に. | 明日[あした] မှာ に မလိုပါဘူး။
          明日[あした] を: A time is not the object of 行[い]きます. | Waktu bukan objek 行[い]きます. | အချိန်က 行[い]きます ရဲ့ ကံ မဟုတ်ပါဘူး။
      - order:
          <アニ さん の / 友達[ともだち] は / 三時[さんじ] / に / 来[き]ます>。: Ani's friend is coming at three. | Teman Ani datang pukul tiga. | အာနီဆန်းရဲ့ သူငယ်ချင်းက သုံးနာရီမှာ လာပါမယ်။
        also: 34125
      - spot:
          小野[おの] さん は 六時[ろくじ] <に> 起[お]きます。: Mrs Ono gets up at six. | Bu Ono bangun pukul enam. | အိုနိုဆန်းက ခြောက်နာရီမှာ အိပ်ရာထပါတယ်။
        error: を
        why: A clock time takes に. | Jam ditandai dengan に. | နာရီအချိန်နောက်မှာ に လိုက်ပါတယ်။
  mashita:
    means: did; did not (polite) | bentuk lampau, positif dan negatif (sopan) | …ခဲ့ပါတယ်; မ…ခဲ့ပါဘူး
    formation: ます → ました, ません → ませんでした | ます → ました, ません → ませんでした | ます → ました၊ ません → ませんでした
    explain: For the past, change ます to ました. To say that you did not do something, add でした to ません. | Kata “kemarin” saja tidak cukup; kata kerjanya juga harus berubah. ます menjadi ました, dan ません menjadi ませんでした. | အတိတ်အတွက် ます ကို ました၊ ません ကို ませんでした ပြောင်းပါ။ မြန်မာလို “ခဲ့” ကို ချန်လို့ရပေမဲ့ ဂျပန်လို မဖြစ်မနေ ပြောင်းရပါတယ်။
    mistake:
      wrong: 昨日[きのう] 学校[がっこう] に 行[い]きます。
      right: 昨日[きのう] 学校[がっこう] に 行[い]きました。
      why: Yesterday is over, so the verb must be past. | Kemarin sudah lewat, jadi kata kerjanya harus lampau. | မနေ့က ပြီးခဲ့ပြီမို့ ကြိယာကို အတိတ်ပုံ ပြောင်းရပါတယ်။
    neighbour:
      〜ます: ます is for habits and the future; ました is for what has happened. | ます untuk kebiasaan dan masa depan; ました untuk yang sudah terjadi. | ます က အလေ့အထနဲ့ အနာဂတ်အတွက်၊ ました က ဖြစ်ပြီးတာအတွက်ပါ။
    examples:
      - その 本[ほん] は <読[よ]みました>。: I have read that book. | Buku itu sudah saya baca. | အဲဒီစာအုပ်ကို ဖတ်ပြီးပါပြီ။
      - ケン さん は パーティー に <来[き]ませんでした>。: Ken didn't come to the party. | Ken tidak datang ke pesta tadi. | ကဲန်ဆန်းက ပါတီပွဲကို မလာခဲ့ပါဘူး။
      - 青木[あおき] さん、 くすり を <飲[の]みました> か。: Mr Aoki, did you take your medicine? | Pak Aoki, sudah minum obat? | အာအိုကိဆန်း၊ ဆေးသောက်ပြီးပြီလား။
    exercises:
      - choose:
          昨日[きのう] ラーメン を <食[た]べました>。: I ate ramen yesterday. | Kemarin saya makan ramen. | မနေ့က ရာမင်း စားခဲ့ပါတယ်။
        wrong:
          食[た]べます: This is not past. | Ini bukan bentuk lampau. | ဒါက အတိတ်ပုံ မဟုတ်ပါဘူး။
          食[た]べます でした: The past of ます is ました. | Bentuk lampau ます adalah ました. | ます ရဲ့ အတိတ်ပုံက ました ပါ။
      - choose:
          昨日[きのう] は <勉強[べんきょう]しませんでした>。: I didn't study yesterday. | Kemarin saya tidak belajar. | မနေ့က စာမလေ့လာခဲ့ပါဘူး။
        wrong:
          勉強[べんきょう]しません: The past negative needs でした. | Negatif lampau memerlukan でした. | အတိတ်အငြင်းမှာ でした လိုပါတယ်။
          勉強[べんきょう]しました: This says that you did study. | Ini berarti sudah belajar. | ဒါက လေ့လာခဲ့တယ်လို့ ဆိုလိုပါတယ်။
      - type:
          きれい な 月[つき] を <見[み]ました>。: I saw a beautiful moon. (polite) | Saya sudah melihat bulan yang indah. (sopan) | လှပတဲ့ လကို မြင်ခဲ့ပါတယ်။ (ယဉ်ကျေးပုံ)
        from: 見[み]る
        why: 見[み]ます becomes 見[み]ました. | 見[み]ます menjadi 見[み]ました. | 見[み]ます က 見[み]ました ဖြစ်ပါတယ်။
      - type:
          昨日[きのう] は 会社[かいしゃ] に <行[い]きませんでした>。: I didn't go to work yesterday. (polite) | Kemarin saya tidak pergi ke kantor. (sopan) | မနေ့က ကုမ္ပဏီကို မသွားခဲ့ပါဘူး။ (ယဉ်ကျေးပုံ)
        from: 行[い]く
        also: いかなかったです
        why: Add でした to 行[い]きません. | Tambahkan でした pada 行[い]きません. | 行[い]きません မှာ でした ထပ်ထည့်ပါ။
  place-de:
    means: at; in (where you do something) | di (tempat kegiatan) | …မှာ (လုပ်တဲ့နေရာ)
    formation: place + で + action | tempat + で + kegiatan | နေရာ + で + လုပ်ဆောင်မှု
    explain: で marks the place where an action happens, such as eating, studying or working. The place you go to still takes に. | “Di” punya beberapa padanan dalam bahasa Jepang. Untuk tempat melakukan kegiatan, seperti makan, belajar, atau bekerja, pakai で. | မြန်မာလို “မှာ” ကို ဂျပန်လို に နဲ့ で ခွဲသုံးပါတယ်။ စားတာ၊ စာလေ့လာတာ၊ အလုပ်လုပ်တာလို တစ်ခုခု လုပ်တဲ့ နေရာဆိုရင် で ပါ။
    mistake:
      wrong: レストラン に 食[た]べます。
      right: レストラン で 食[た]べます。
      why: Eating is an action, so its place takes で. | Makan adalah kegiatan, jadi tempatnya memakai で. | စားတာက လုပ်ဆောင်မှုမို့ နေရာကို で နဲ့ ပြပါတယ်။
    neighbour:
      〜に 行[い]きます: に is where you go; で is where you do something. | に adalah tujuan; で adalah tempat kegiatan. | に က သွားမယ့် နေရာ၊ で က လုပ်တဲ့ နေရာပါ။
    slip: particle
    examples:
      - アニ さん は さくらホーム <で> 働[はたら]きます。: Ani works at Sakura Home. | Ani bekerja di Panti Sakura. | အာနီဆန်းက ဆာကူရာ ဘိုးဘွားရိပ်သာမှာ အလုပ်လုပ်ပါတယ်။
      - えき <で> 先生[せんせい] を 見[み]ました。: I saw the teacher at the station. | Saya melihat Pak Guru di stasiun. | ဘူတာမှာ ဆရာ့ကို မြင်ခဲ့ပါတယ်။
      - どこ <で> サッカー を します か。: Where do you play football? | Di mana Anda bermain sepak bola? | ဘယ်မှာ ဘောလုံး ကစားသလဲ။
    exercises:
      - choose:
          へや <で> 本[ほん] を 読[よ]みます。: I read in my room. | Saya membaca buku di kamar. | အခန်းထဲမှာ စာဖတ်ပါတယ်။
        wrong:
          に: Reading is an action, so に does not fit. | Membaca adalah kegiatan, jadi に tidak cocok. | စာဖတ်တာက လုပ်ဆောင်မှုမို့ に မသုံးရပါဘူး။
          を: を belongs to the book. | を dipakai untuk bukunya. | を က စာအုပ်အတွက်ပါ။
      - choose:
          学校[がっこう] <で> 日本語[にほんご] を 話[はな]します。: We speak Japanese at school. | Kami berbahasa Jepang di sekolah. | ကျောင်းမှာ ဂျပန်စကား ပြောပါတယ်။
        wrong:
          に: に would make the school a destination. | に menjadikan sekolah sebagai tujuan. | に ဆိုရင် ကျောင်းက ပန်းတိုင် ဖြစ်သွားပါမယ်။
          と: と means “and” or “with”. | と berarti “dan” atau “bersama”. | と က “နဲ့” ပါ။
      - order:
          わたし は <あの / ホテル / で / 働[はたら]きます>。: I work at that hotel. | Saya bekerja di hotel itu. | ကျွန်မ ဟိုဟိုတယ်မှာ အလုပ်လုပ်ပါတယ်။
      - spot:
          友達[ともだち] の いえ <で> おちゃ を 飲[の]みました。: I had tea at my friend's house. | Saya minum teh di rumah teman. | သူငယ်ချင်းအိမ်မှာ လက်ဖက်ရည်ကြမ်း သောက်ခဲ့ပါတယ်။
        error: に
        why: The place where you drink takes で. | Tempat minum ditandai で. | သောက်တဲ့ နေရာကို で နဲ့ ပြပါတယ်။
  kara-made:
    means: from … until … | dari … sampai … | …ကနေ …အထိ
    formation: start + から + end + まで | awal + から + akhir + まで | အစ + から + အဆုံး + まで
    explain: から follows the starting point and まで follows the end point. They work for times and places, together or alone. | から berarti “dari” dan まで berarti “sampai”, tetapi keduanya diletakkan setelah katanya. Keduanya bisa dipakai untuk waktu dan tempat, bersama atau sendiri. | から က “ကနေ”၊ まで က “အထိ” ပါ။ အချိန်ရော နေရာအတွက်ပါ သုံးနိုင်ပြီး တစ်ခုတည်းလည်း သုံးလို့ရပါတယ်။
    mistake:
      wrong: から 九時[くじ] 働[はたら]きます。
      right: 九時[くじ] から 働[はたら]きます。
      why: から comes after the time. | から diletakkan setelah waktunya. | から ကို အချိန်နောက်မှာ ထားရပါတယ်။
    neighbour:
      〜時[じ] に: に marks one point in time; から and まで mark a stretch. | に menandai satu titik waktu; から dan まで menandai rentang. | に က အချိန်တစ်ခုကို ပြပြီး から နဲ့ まで က အချိန်အပိုင်းအခြားကို ပြပါတယ်။
    slip: particle
    examples:
      - 八時[はちじ] <から> 五時[ごじ] <まで> 働[はたら]きます。: I work from eight until five. | Saya bekerja dari pukul delapan sampai pukul lima. | ရှစ်နာရီကနေ ငါးနာရီအထိ အလုပ်လုပ်ပါတယ်။
      - ミン さん は マンダレー <から> 来[き]ました。: Min came from Mandalay. | Min datang dari Mandalay. | ကိုမင်းက မန္တလေးကနေ လာပါတယ်။
      - えき <まで> おねがいします。: To the station, please. | Tolong antar sampai stasiun. | ဘူတာအထိ ပို့ပေးပါ။
    exercises:
      - choose:
          学校[がっこう] は 九時[くじ] <まで> です。: School is until nine. | Sekolah sampai pukul sembilan. | ကျောင်းက ကိုးနာရီအထိပါ။
        wrong:
          から: から gives the starting time. | から menyatakan waktu mulai. | から က စတဲ့အချိန်ကို ပြပါတယ်။
          に: に does not mean “until”. | に tidak berarti “sampai”. | に က “အထိ” မဟုတ်ပါဘူး။
      - choose:
          明日[あした] <から> 新[あたら]しい 仕事[しごと] を します。: From tomorrow I will do a new job. | Mulai besok saya melakukan pekerjaan baru. | မနက်ဖြန်ကစပြီး အလုပ်သစ် လုပ်ပါမယ်။
        wrong:
          まで: まで would end the job tomorrow. | まで berarti pekerjaannya berakhir besok. | まで ဆိုရင် မနက်ဖြန် ပြီးသွားပါမယ်။
          を: を does not mark a starting time. | を tidak menandai waktu mulai. | を က စတဲ့အချိန်ကို မပြပါဘူး။
      - order:
          テスト は <一[いち] 時[じ] / から / 二時[にじ] / まで> です。: The test is from one until two. | Tesnya dari pukul satu sampai pukul dua. | စာမေးပွဲက တစ်နာရီကနေ နှစ်နာရီအထိပါ။
      - spot:
          この バス は 東京[とうきょう] から 大阪[おおさか] <まで> 行[い]きます。: This bus goes from Tokyo as far as Osaka. | Bus ini berjalan dari Tokyo sampai Osaka. | ဒီဘတ်စ်ကားက တိုကျိုကနေ အိုဆာကာအထိ သွားပါတယ်။
        error: から
        why: Osaka is the end point, so it takes まで. | Osaka adalah titik akhir, jadi pakai まで. | အိုဆာကာက အဆုံးမှတ်မို့ まで သုံးပါတယ်။
  ga-arimasu-imasu:
    means: there is; to have | ada; punya | …ရှိပါတယ်
    formation: thing + が + あります, person or animal + が + います | benda + が + あります, orang atau hewan + が + います | သက်မဲ့ + が + あります၊ လူ သို့မဟုတ် တိရစ္ဆာန် + が + います
    explain: Use あります for things, plants and events, and います for people and animals. Both also mean “have”. What exists is marked with が. | “Ada” punya dua padanan, yaitu あります untuk benda, tumbuhan, dan acara, serta います untuk orang dan hewan. Keduanya juga berarti “punya”. Yang ada ditandai が. | “ရှိတယ်” ကို နှစ်မျိုး ခွဲပါတယ်။ ပစ္စည်း၊ အပင်နဲ့ ပွဲတွေအတွက် あります၊ လူနဲ့ တိရစ္ဆာန်အတွက် います ပါ။ ရှိတဲ့အရာနောက်မှာ が ထည့်ပါ။
    mistake:
      wrong: ねこ が あります。
      right: ねこ が います。
      why: A cat is an animal, so it takes います. | Kucing adalah hewan, jadi pakai います. | ကြောင်က တိရစ္ဆာန်မို့ います သုံးရပါတယ်။
    neighbour:
      〜です: です says what something is; あります says that it exists. | です menyatakan apa sesuatu itu; あります menyatakan bahwa ia ada. | です က “ဖြစ်တယ်”၊ あります က “ရှိတယ်” ပါ။
    examples:
      - 明日[あした] 漢字[かんじ] の テスト <が あります>。: There is a kanji test tomorrow. | Besok ada tes kanji. | မနက်ဖြန် ခန်းဂျီး စာမေးပွဲ ရှိပါတယ်။
      - わたし は 日本[にほん] 人[じん] の 友達[ともだち] <が います>。: I have a Japanese friend. | Saya punya teman orang Jepang. | ကျွန်တော့်မှာ ဂျပန်လူမျိုး သူငယ်ချင်း ရှိပါတယ်။
      - あっ、 かぎ <が ありません>。: Oh no, my key isn't here. | Aduh, kuncinya tidak ada. | ဟာ၊ သော့ မရှိဘူး။
    exercises:
      - choose:
          あ、 先生[せんせい] が <います>。: Oh, the teacher is there. | Oh, ada Pak Guru. | အော်၊ ဆရာ ရှိတယ်။
        wrong:
          あります: あります is for things. | あります untuk benda. | あります က သက်မဲ့အတွက်ပါ။
          します: します means “do”. | します berarti “melakukan”. | します က “လုပ်တယ်” ပါ။
      - choose:
          大[おお]きい 木[き] が <あります>。: There is a big tree. | Ada pohon besar. | သစ်ပင်ကြီး ရှိပါတယ်။
        wrong:
          います: Plants count as things. | Tumbuhan dianggap benda. | အပင်တွေအတွက် います မသုံးပါဘူး။
          です: です cannot say “there is”. | です tidak berarti “ada”. | です က “ရှိတယ်” မဟုတ်ပါဘူး။
      - order:
          <おいしい / ケーキ / が / あります>。: There is a delicious cake. | Ada kue yang enak. | အရသာရှိတဲ့ ကိတ်မုန့် ရှိပါတယ်။
      - spot:
          今日[きょう] は 仕事[しごと] <が> あります。: I have work today. | Hari ini saya ada pekerjaan. | ဒီနေ့ အလုပ် ရှိပါတယ်။
        error: を
        why: あります takes が, even when it means “have”. | あります memakai が, juga saat berarti “punya”. | あります ရှေ့မှာ を မဟုတ်ဘဲ が သုံးပါတယ်။
  time-goro:
    means: around (a time) | sekitar (pukul) | …နာရီလောက်
    formation: point in time + ごろ | titik waktu + ごろ | အချိန် + ごろ
    explain: Add ごろ after a time to make it approximate. に may follow, but is usually left out. | Tambahkan ごろ setelah waktu untuk menyatakan “sekitar”. に boleh menyusul, tetapi biasanya dihilangkan. | အချိန်နောက်မှာ ごろ ထည့်ရင် “လောက်” လို့ ခန့်မှန်းတာပါ။ နောက်က に ကို ချန်လေ့ရှိပါတယ်။
    mistake:
      wrong: 七時[しちじ] に ごろ 起[お]きます。
      right: 七時[しちじ] ごろ 起[お]きます。
      why: ごろ comes straight after the time. | ごろ langsung mengikuti waktunya. | ごろ က အချိန်နောက်မှာ ကပ်လိုက်ရပါတယ်။
    neighbour:
      〜ぐらい: ぐらい also goes with amounts and lengths of time; ごろ only with a point in time. | ぐらい juga untuk jumlah dan lama waktu; ごろ hanya untuk titik waktu. | ぐらい ကို ပမာဏနဲ့ ကြာချိန်အတွက်ပါ သုံးပြီး ごろ ကို အချိန်အမှတ်အတွက်ပဲ သုံးပါတယ်။
    examples:
      - いつも 十一時[じゅういちじ] <ごろ> 寝[ね]ます。: I always go to bed around eleven. | Saya selalu tidur sekitar pukul sebelas. | အမြဲ ဆယ့်တစ်နာရီလောက် အိပ်ပါတယ်။
      - 何時[なんじ] <ごろ> 帰[かえ]ります か。: Around what time will you go home? | Sekitar pukul berapa Anda pulang? | ဘယ်နှနာရီလောက် ပြန်မလဲ။
      - エマ さん は 六時[ろくじ] 半[はん] <ごろ> 来[き]ました。: Emma came at about half past six. | Emma datang sekitar pukul 6.30. | အမ်မာဆန်းက ခြောက်နာရီခွဲလောက်မှာ လာခဲ့ပါတယ်။
    exercises:
      - choose:
          二時[にじ] <ごろ> えき に 行[い]きます。: I will go to the station around two. | Saya pergi ke stasiun sekitar pukul dua. | နှစ်နာရီလောက် ဘူတာကို သွားပါမယ်။
        wrong:
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
          半[はん]: 半[はん] means “half past”. | 半[はん] berarti “lewat setengah jam”. | 半[はん] က “ခွဲ” ပါ။
      - choose:
          今日[きょう] は <九時[くじ] ごろ> 起[お]きました。: I got up around nine today. | Hari ini saya bangun sekitar pukul sembilan. | ဒီနေ့ ကိုးနာရီလောက် အိပ်ရာထခဲ့ပါတယ်။
        wrong:
          ごろ 九時[くじ]: ごろ follows the time. | ごろ diletakkan setelah waktunya. | ごろ ကို အချိန်နောက်မှာ ထားရပါတယ်။
          九時[くじ] まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - order:
          タクシー は <午前[ごぜん] / 十時[じゅうじ] / ごろ / 来[き]ます>。: The taxi will come around 10 a.m. | Taksinya datang sekitar pukul sepuluh pagi. | တက္ကစီက နံနက် ဆယ်နာရီလောက် လာပါမယ်။
      - spot:
          一[いち] 時[じ] <ごろ> べんとう を 食[た]べました。: I ate my packed lunch around one. | Saya makan bekal sekitar pukul satu. | တစ်နာရီလောက်မှာ ထမင်းဘူး စားခဲ့ပါတယ်။
        error: に ごろ
        why: に cannot come before ごろ. | に tidak boleh mendahului ごろ. | ごろ ရှေ့မှာ に မထည့်ရပါဘူး။
passages:
  min-diary:
    title: Min's diary | Buku harian Min | ကိုမင်းရဲ့ နေ့စဉ်မှတ်တမ်း
    lines:
      - ¶ わたし は 毎朝[まいあさ] 五時[ごじ] に 起[お]きます。: I get up at five every morning. | Saya bangun pukul lima setiap pagi. | ကျွန်တော် မနက်တိုင်း ငါးနာရီမှာ ထပါတယ်။
      - 仕事[しごと] は 七時[しちじ] に 始[はじ]まります。: Work begins at seven. | Pekerjaan dimulai pukul tujuh. | အလုပ်က ခုနစ်နာရီမှာ စပါတယ်။
      - ¶ でも、 今日[きょう] は 六時[ろくじ] 半[はん] に 起[お]きました。: But today I got up at half past six. | Tetapi hari ini saya bangun pukul 6.30. | ဒါပေမဲ့ ဒီနေ့ ခြောက်နာရီခွဲမှာ ထခဲ့ပါတယ်။
      - ご飯[はん] を 食[た]べませんでした。 そして、 会社[かいしゃ] に 行[い]きました。: I didn't eat. And I went to work. | Saya tidak makan. Lalu saya pergi ke kantor. | ထမင်း မစားခဲ့ပါဘူး။ ပြီးတော့ ကုမ္ပဏီကို သွားခဲ့ပါတယ်။
      - 人[ひと] が いません。 今日[きょう] は 休[やす]み です！: Nobody is there. Today is a day off! | Tidak ada orang. Hari ini libur! | လူ မရှိပါဘူး။ ဒီနေ့ ပိတ်ရက်ပါ။
      - うち に 帰[かえ]りました。 それから、 昼[ひる] まで 寝[ね]ました。: I went home. After that, I slept until midday. | Saya pulang. Setelah itu, saya tidur sampai siang. | အိမ်ပြန်ခဲ့ပါတယ်။ အဲဒီနောက် နေ့လယ်အထိ အိပ်ခဲ့ပါတယ်။
    questions:
      - ask: What time did Min get up today? | Pukul berapa Min bangun hari ini? | ကိုမင်း ဒီနေ့ ဘယ်အချိန် ထခဲ့သလဲ။
        right: 六時[ろくじ] 半[はん]
        wrong:
          - 五時[ごじ] 半[はん]
          - 五時[ごじ]
          - 七時[しちじ]
        evidence: 3
      - ask: What did he do after going to the company? | Apa yang dilakukannya setelah pergi ke kantor? | ကုမ္ပဏီကို သွားပြီးနောက် ဘာလုပ်ခဲ့သလဲ။
        right: うち で 寝[ね]ました。
        wrong:
          - 昼[ひる] まで 働[はたら]きました。
          - 会社[かいしゃ] で 寝[ね]ました。
        evidence: 6
  mori-message:
    title: A message from Ms Mori | Pesan dari Bu Mori | မိုရိဆန်းဆီက စာ
    lines:
      - ¶ アニ さん、 おつかれさま です。: Thank you for your work, Ani. | Ani, terima kasih atas kerja kerasnya. | အာနီဆန်း၊ ပင်ပန်းသွားပြီနော်။
      - 仕事[しごと] は いつも 九時[くじ] から です。: Work usually starts at nine. | Kerja biasanya mulai pukul sembilan. | အလုပ်က ခါတိုင်း ကိုးနာရီကနေ စပါတယ်။
      - でも、 明日[あした] は 八時[はちじ] から おねがいします。: But tomorrow, please start at eight. | Tetapi besok tolong mulai pukul delapan. | ဒါပေမဲ့ မနက်ဖြန် ရှစ်နာရီကနေ ဆင်းပေးပါ။
      - 十時[じゅうじ] ごろ 青木[あおき] さん の 友達[ともだち] が 来[き]ます。: Mr Aoki's friends are coming around ten. | Sekitar pukul sepuluh teman-teman Pak Aoki datang. | ဆယ်နာရီလောက် အာအိုကိဆန်းရဲ့ သူငယ်ချင်းတွေ လာပါမယ်။
      - 午後[ごご] は 青木[あおき] さん の へや で 小[ちい]さい パーティー が あります。: In the afternoon there is a small party in Mr Aoki's room. | Setelah tengah hari ada pesta kecil di kamar Pak Aoki. | မွန်းလွဲပိုင်းမှာ အာအိုကိဆန်းရဲ့ အခန်းမှာ ပါတီပွဲလေး ရှိပါတယ်။
      - 仕事[しごと] は 四時[よじ] に 終[お]わります。: Work will end at four. | Pekerjaan selesai pukul empat. | အလုပ်က လေးနာရီမှာ ပြီးပါမယ်။
    questions:
      - ask: When does Ani start work tomorrow? | Pukul berapa Ani mulai bekerja besok? | အာနီ မနက်ဖြန် ဘယ်အချိန် အလုပ်စမလဲ။
        right: 八時[はちじ]
        wrong:
          - 九時[くじ]
          - 十時[じゅうじ]
        evidence: 3
      - ask: Where is the party? | Di mana pestanya? | ပါတီပွဲ ဘယ်မှာ လုပ်မလဲ။
        right: 青木[あおき] さん の へや
        wrong:
          - 森[もり] さん の へや
          - 友達[ともだち] の いえ
        evidence: 5
dialogues:
  sleepy-ken:
    title: Good morning? | Selamat pagi? | မနက်ခင်းလား
    scene: home
    lines:
      - (ken) おはよう。 今[いま] 何時[なんじ] です か。: Good morning. What time is it? | Selamat pagi. Sekarang pukul berapa? | မင်္ဂလာ နံနက်ခင်းပါ။ အခု ဘယ်နှနာရီလဲ။
      - (ani) ケン さん、 朝[あさ] じゃありません。 午後[ごご] 一[いち] 時[じ] です。: Ken, it isn't morning. It is 1 p.m. | Ken, ini bukan pagi. Sudah pukul satu siang. | ကဲန်ဆန်း၊ မနက် မဟုတ်ပါဘူး။ မွန်းလွဲ တစ်နာရီပါ။
      - (ken) 眠[ねむ]い です。 昨日[きのう] は 夜[よる] 十二時[じゅうにじ] まで 働[はたら]きました。: I am sleepy. Yesterday I worked until midnight. | Saya mengantuk. Kemarin saya bekerja sampai pukul dua belas malam. | အိပ်ငိုက်တယ်။ မနေ့က ည ဆယ့်နှစ်နာရီအထိ အလုပ်လုပ်ခဲ့တာပါ။
      - (ani) それから 寝[ね]ました か。: Did you go to bed after that? | Setelah itu tidur? | အဲဒီနောက် အိပ်လိုက်လား။
      - (ken) いいえ、 うち で サッカー を 見[み]ました。 四時[よじ] ごろ 寝[ね]ました。: No, I watched football at home. I went to bed around four. | Tidak, saya menonton sepak bola di rumah. Saya tidur sekitar pukul empat. | ဟင့်အင်း၊ အိမ်မှာ ဘောလုံးပွဲ ကြည့်တယ်။ လေးနာရီလောက်မှ အိပ်ပါတယ်။
      - (ani) 今日[きょう] は 休[やす]み です か。: Is today your day off? | Hari ini libur? | ဒီနေ့ ပိတ်ရက်လား။
      - (ken) いいえ、 学校[がっこう] が あります。 一[いち] 時[じ] から です。 あっ！: No, I have school. It starts at one. Oh no! | Tidak, ada kuliah. Mulai pukul satu. Aduh! | ဟင့်အင်း၊ ကျောင်း ရှိတယ်။ တစ်နာရီကနေ စတာ။ ဟာ။
    questions:
      - ask: Around what time did Ken go to bed? | Sekitar pukul berapa Ken tidur? | ကဲန် ဘယ်အချိန်လောက် အိပ်ခဲ့သလဲ။
        right: 四時[よじ]
        wrong:
          - 十二時[じゅうにじ]
          - 一[いち] 時[じ]
        evidence: 5
      - ask: Why does Ken cry out at the end? | Mengapa Ken berseru di akhir? | အဆုံးမှာ ကဲန် ဘာကြောင့် အော်တာလဲ။
        right: His class is starting now. | Kuliahnya mulai sekarang. | သူ့အတန်း အခု စနေပြီ။
        wrong:
          - His shift is starting now. | Jam kerjanya mulai sekarang. | သူ့အလုပ် အခု စနေပြီ။
          - The match is starting now. | Pertandingannya mulai sekarang. | ဘောလုံးပွဲ အခု စနေပြီ။
        evidence: 7
  first-shift:
    title: When is the break? | Kapan istirahatnya? | နားချိန် ဘယ်တော့လဲ
    scene: factory
    lines:
      - (woman) おはようございます。 今日[きょう] から ここ で 働[はたら]きます。: Good morning. I am working here from today. | Selamat pagi. Mulai hari ini saya bekerja di sini. | မင်္ဂလာ နံနက်ခင်းပါ။ ဒီနေ့ကစပြီး ဒီမှာ အလုပ်လုပ်မှာပါ။
      - (ishikawa) おはよう。 早[はや]い です ね。 仕事[しごと] は 七時[しちじ] から 四時[よじ] まで です。: Morning. You are early. Work is from seven until four. | Pagi. Awal sekali datangnya. Jam kerja dari pukul tujuh sampai empat. | မင်္ဂလာပါ။ စောတယ်နော်။ အလုပ်က ခုနစ်နာရီကနေ လေးနာရီအထိပါ။
      - (woman) 昼[ひる] の 休[やす]み は 十二時[じゅうにじ] から です か。: Is the midday break from twelve? | Apakah istirahat siang mulai pukul dua belas? | နေ့လယ် နားချိန်က ဆယ့်နှစ်နာရီကနေလား။
      - (ishikawa) いいえ、 十一時[じゅういちじ] 半[はん] から です。: No, it is from half past eleven. | Bukan, mulai pukul 11.30. | မဟုတ်ပါဘူး၊ ဆယ့်တစ်နာရီခွဲကနေပါ။
      - (woman) あのう、 今日[きょう] は べんとう が ありません。 コンビニ は あります か。: Um, I have no packed lunch today. Is there a convenience store? | Anu, hari ini saya tidak membawa bekal. Apakah ada minimarket? | ဟို… ဒီနေ့ ထမင်းဘူး မပါပါဘူး။ ကွန်ဗီးနီးယန့်စ်ဆိုင် ရှိလား။
      - (ishikawa) ありません。 でも、 だいじょうぶ です。 ここ は べんとう の 会社[かいしゃ] です。 毎日[まいにち] ここ で 食[た]べます。: There isn't. But don't worry. This is a bento company. We eat here every day. | Tidak ada. Tetapi tenang saja. Ini perusahaan bento. Setiap hari kita makan di sini. | မရှိပါဘူး။ ဒါပေမဲ့ ရပါတယ်။ ဒါက ထမင်းဘူး ကုမ္ပဏီပါ။ နေ့တိုင်း ဒီမှာပဲ စားကြပါတယ်။
    questions:
      - ask: When does the midday break begin? | Pukul berapa istirahat siang dimulai? | နေ့လယ် နားချိန် ဘယ်အချိန် စသလဲ။
        right: 十一時[じゅういちじ] 半[はん]
        wrong:
          - 十二時[じゅうにじ]
          - 十二時[じゅうにじ] 半[はん]
        evidence: 4
      - ask: Where will the woman have lunch? | Di mana wanita itu akan makan siang? | အမျိုးသမီးက နေ့လယ်စာ ဘယ်မှာ စားမလဲ။
        right: 会社[かいしゃ]
        wrong:
          - コンビニ
          - うち
        evidence: 6
glosses:
  形[かたち]: shape | bentuk | ပုံသဏ္ဌာန်
checked: 七時[しちじ] 四時[よじ] 九時[くじ] 六時[ろくじ] 人[じん] 五時[ごじ] 十一時[じゅういちじ] 十二時[じゅうにじ] 一[いち] 時[じ]
