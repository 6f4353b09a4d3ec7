words:
  顔:
    - face | wajah | မျက်နှာ
    - 朝[あさ]、 冷[つめ]たい 水[みず] で 顔[かお] を 洗[あら]います。: In the morning I wash my face in cold water. | Pagi hari saya mencuci muka dengan air dingin. | မနက်မှာ ရေအေးနဲ့ မျက်နှာသစ်ပါတယ်။
  服:
    - clothes | pakaian | အဝတ်အစား
    - デパート で 冬[ふゆ] の 服[ふく] を 買[か]いました。: I bought winter clothes at the department store. | Saya membeli pakaian musim dingin di toserba. | ကုန်တိုက်မှာ ဆောင်းတွင်းအဝတ် ဝယ်ခဲ့ပါတယ်။
  着る:
    - to put on (a top) | memakai (baju) | ဝတ်တယ် (အင်္ကျီ)
    - 寒[さむ]い です から、 セーター を 着[き]ます。: It's cold, so I'll put on a sweater. | Dingin, jadi saya memakai sweter. | ချမ်းလို့ ဆွယ်တာ ဝတ်ပါမယ်။
  ピンク:
    - pink | merah muda | ပန်းရောင်
    - 桜[さくら] の 花[はな] は ピンク です。: Cherry blossoms are pink. | Bunga sakura berwarna merah muda. | ချယ်ရီပန်းက ပန်းရောင်ပါ။
  自分:
    - oneself | diri sendiri | ကိုယ်တိုင်
    - べんとう は 自分[じぶん] で 作[つく]ります。: I make my packed lunch myself. | Bekal saya buat sendiri. | ထမင်းဘူးကို ကိုယ်တိုင် လုပ်ပါတယ်။
  歯:
    - tooth | gigi | သွား (ခံတွင်း)
    - あまい おかし は 歯[は] に 悪[わる]い です。: Sweets are bad for your teeth. | Kue manis tidak baik untuk gigi. | မုန့်ချိုက သွားအတွက် မကောင်းပါဘူး။
  磨く:
    - to brush; to polish | menggosok | တိုက်ချွတ်တယ်
    - 歯[は] を 磨[みが]いて から、 寝[ね]ます。: I brush my teeth and then go to bed. | Saya tidur setelah menggosok gigi. | သွားတိုက်ပြီးမှ အိပ်ပါတယ်။
  靴:
    - shoes | sepatu | ရှူးဖိနပ်
    - 新[あたら]しい 靴[くつ] で たくさん 歩[ある]きました。: I walked a lot in my new shoes. | Saya banyak berjalan dengan sepatu baru. | ဖိနပ်အသစ်နဲ့ အများကြီး လျှောက်ခဲ့ပါတယ်။
  黄色い:
    - yellow | kuning | ဝါတဲ့
    - 公園[こうえん] に 黄色[きいろ]い 花[はな] が 咲[さ]きました。: Yellow flowers have bloomed in the park. | Bunga kuning mekar di taman. | ပန်းခြံမှာ ပန်းဝါတွေ ပွင့်ပါပြီ။
  知る:
    - to know | tahu; kenal | သိတယ်
    - あの 人[ひと] の なまえ は 知[し]りません。: I don't know that person's name. | Saya tidak tahu nama orang itu. | ဟိုလူ့နာမည်ကို မသိပါဘူး။
  シャワー:
    - shower | pancuran mandi | ရေပန်း
    - この へや には お風呂[ふろ] が ありません。 シャワー だけ です。: This room has no bath, only a shower. | Kamar ini tanpa bak mandi, hanya pancuran. | ဒီအခန်းမှာ ရေချိုးကန် မရှိဘဲ ရေပန်းပဲ ရှိပါတယ်။
  浴びる:
    - to take (a shower) | mandi (mengguyur badan) | (ရေ) ချိုးတယ်
    - サッカー を して、 シャワー を 浴[あ]びました。: I played football and took a shower. | Saya bermain bola, lalu mandi. | ဘောလုံးကန်ပြီး ရေချိုးခဲ့ပါတယ်။
  シャツ:
    - shirt | kemeja | ရှပ်အင်္ကျီ
    - 会社[かいしゃ] では 白[しろ]い シャツ を 着[き]ます。: I wear a white shirt at the office. | Di kantor saya memakai kemeja putih. | ရုံးမှာ ရှပ်အင်္ကျီဖြူ ဝတ်ပါတယ်။
  眼鏡:
    - glasses | kacamata | မျက်မှန်
    - 新聞[しんぶん] を 読[よ]みます から、 眼鏡[めがね] を 取[と]って ください。: I'm going to read the paper, so pass my glasses. | Saya mau membaca koran, tolong ambilkan kacamata. | သတင်းစာ ဖတ်မလို့ မျက်မှန် ယူပေးပါ။
  かける:
    - to put on (glasses); to hang | memakai (kacamata); menggantung | (မျက်မှန်) တပ်တယ်; ချိတ်တယ်
    - 母[はは] は 眼鏡[めがね] を かけて、 本[ほん] を 読[よ]みます。: My mother puts on her glasses to read. | Ibu memakai kacamata, lalu membaca buku. | အမေက မျက်မှန်တပ်ပြီး စာဖတ်ပါတယ်။
  ズボン:
    - trousers | celana panjang | ဘောင်းဘီ
    - この ズボン は 少[すこ]し 長[なが]い です。: These trousers are a little long. | Celana ini agak panjang. | ဒီဘောင်းဘီ နည်းနည်း ရှည်ပါတယ်။
  はく:
    - to put on (shoes, trousers) | memakai (sepatu, celana) | (ဖိနပ်) စီးတယ်; (ဘောင်းဘီ) ဝတ်တယ်
    - ここ で 靴[くつ] を はいて ください。: Please put your shoes on here. | Pakailah sepatu di sini. | ဒီမှာ ဖိနပ် စီးပါ။
  介護:
    - nursing care | perawatan lansia | သက်ကြီး ပြုစုစောင့်ရှောက်မှု
    - アニ さん の 仕事[しごと] は 介護[かいご] です。: Ani's job is nursing care. | Pekerjaan Ani merawat lansia. | အာနီဆန်းရဲ့ အလုပ်က သက်ကြီး ပြုစုရေးပါ။
  丈夫:
    - sturdy | kokoh; awet | ခိုင်ခံ့တဲ့
    - この かばん は 古[ふる]い です が、 丈夫[じょうぶ] です。: This bag is old but sturdy. | Tas ini tua, tetapi awet. | ဒီအိတ်က ဟောင်းပေမဲ့ ခိုင်ပါတယ်။
  住む:
    - to live (somewhere) | tinggal | နေထိုင်တယ်
    - 海[うみ] の 近[ちか]く に 住[す]みたい です。: I want to live near the sea. | Saya ingin tinggal dekat laut. | ပင်လယ်နားမှာ နေချင်ပါတယ်။
  脱ぐ:
    - to take off (clothes) | melepas (pakaian) | ချွတ်တယ်
    - 靴[くつ] を 脱[ぬ]いで、 へや に 入[はい]ります。: I take off my shoes and enter the room. | Saya melepas sepatu, lalu masuk kamar. | ဖိနပ်ချွတ်ပြီး အခန်းထဲ ဝင်ပါတယ်။
  車いす:
    - wheelchair | kursi roda | ဘီးတပ်ကုလားထိုင်
    - 車[くるま]いす を ゆっくり 押[お]して ください。: Push the wheelchair slowly. | Dorong kursi rodanya pelan-pelan. | ဘီးတပ်ကုလားထိုင်ကို ဖြည်းဖြည်း တွန်းပါ။
  呼ぶ:
    - to call (someone over) | memanggil | ခေါ်တယ်
    - タクシー を 呼[よ]びましょう か。: Shall I call a taxi? | Mau saya panggilkan taksi? | တက္ကစီ ခေါ်ပေးရမလား။
  色:
    - colour | warna | အရောင်
    - 一番[いちばん] 好[す]き な 色[いろ] は ピンク です。: My favourite colour is pink. | Warna kesukaan saya merah muda. | အကြိုက်ဆုံး အရောင်က ပန်းရောင်ပါ။
  スリッパ:
    - slippers | sandal rumah | အိမ်တွင်းစီး ဖိနပ်
    - 建物[たてもの] の 中[なか] では スリッパ を はきます。: We wear slippers inside the building. | Di dalam gedung kami memakai sandal. | အဆောက်အအုံထဲမှာ အိမ်တွင်းဖိနပ် စီးပါတယ်။
  上着:
    - jacket | jaket | အပေါ်အင်္ကျီ
    - 暑[あつ]い です ね。 上着[うわぎ] を 脱[ぬ]いで も いい です か。: It's hot. May I take off my jacket? | Panas, ya. Boleh melepas jaket? | ပူတယ်နော်။ အပေါ်အင်္ကျီ ချွတ်လို့ ရမလား။
  かぶる:
    - to put on (a hat) | memakai (topi) | ဆောင်းတယ်
    - 外[そと] では 帽子[ぼうし] を かぶりましょう。: Let's wear hats outside. | Di luar, mari memakai topi. | အပြင်မှာ ဦးထုပ် ဆောင်းကြရအောင်။
  石けん:
    - soap | sabun | ဆပ်ပြာ
    - 石[せっ]けん で よく 手[て] を 洗[あら]います。: I wash my hands well with soap. | Saya mencuci tangan baik-baik dengan sabun. | ဆပ်ပြာနဲ့ လက်ကို သေချာ ဆေးပါတယ်။
  皆さん:
    - everyone (polite) | Anda sekalian | အားလုံး (ယဉ်ကျေးပုံ)
    - 皆[みな]さん、 朝[あさ]ご飯[はん] の 時間[じかん] です よ。: Everyone, it's time for breakfast. | Bapak Ibu sekalian, waktunya sarapan. | အားလုံးပဲ၊ မနက်စာ စားချိန် ရောက်ပါပြီ။
  太い:
    - thick (around) | besar (lingkarnya) | တုတ်တဲ့
    - 公園[こうえん] の 太[ふと]い 木[き] は 桜[さくら] です。: The thick tree in the park is a cherry. | Pohon berbatang besar di taman itu sakura. | ပန်းခြံက ပင်စည်တုတ်တုတ် အပင်က ချယ်ရီပါ။
  靴下:
    - socks | kaus kaki | ခြေအိတ်
    - 冬[ふゆ] は 靴下[くつした] を はいて 寝[ね]ます。: In winter I sleep with socks on. | Pada musim dingin saya tidur memakai kaus kaki. | ဆောင်းဆို ခြေအိတ်စွပ်ပြီး အိပ်ပါတယ်။
  コップ:
    - drinking glass | gelas | ဖန်ခွက်
    - コップ に 水[みず] を 入[い]れます。: I pour water into the glass. | Saya menuang air ke gelas. | ဖန်ခွက်ထဲ ရေထည့်ပါတယ်။
  声:
    - voice | suara (orang) | စကားသံ
    - 大[おお]きい 声[こえ] で 話[はな]して ください。: Please speak in a loud voice. | Bicaralah dengan suara keras. | အသံကျယ်ကျယ် ပြောပေးပါ။
  庭:
    - garden | halaman rumah | ခြံဝင်း
    - 小野[おの] さん は 庭[にわ] で 野菜[やさい] を 作[つく]ります。: Mrs Ono grows vegetables in her garden. | Bu Ono menanam sayur di halaman. | အိုနိုဆန်းက ခြံထဲမှာ အသီးအရွက် စိုက်ပါတယ်။
  ちょうど:
    - exactly; just | tepat; pas | အတိအကျ; ကွက်တိ
    - 今[いま]、 ちょうど 八時[はちじ] です。: It is exactly eight now. | Sekarang tepat pukul delapan. | အခု ရှစ်နာရီ တိတိပါ။
kanji:
  毎:
    - every | setiap | တိုင်း
    - With a <slash> of her pen, <mother> crosses off <one> day <every> night. | Dengan <garis miring>, <ibu> mencoret <satu> tanggal <setiap> malam. | <အမေ> က <မျဉ်းစောင်း> ဆွဲပြီး ရက် <တစ်> ရက်ကို ည <တိုင်း> ခြစ်ပါတယ်။
  時:
    - time | waktu | အချိန်
    - As the <sun> moves, the <temple> rings its bell to tell the <time>. | Mengikuti <matahari>, <kuil> membunyikan lonceng penanda <waktu>. | <နေ> ကို ကြည့်ပြီး <ဘုရားကျောင်း> က ခေါင်းလောင်းထိုးကာ <အချိန်> ပြောပါတယ်။
  分:
    - part; minute | bagian; menit | အပိုင်း; မိနစ်
    - A <sword> slices the cake in <eight>, and you get one <part>. | <Pedang> membelah kue menjadi <delapan>, dan Anda mendapat satu <bagian>. | ကိတ်ကို <ဓား> နဲ့ <ရှစ်> စိတ် စိတ်ပြီး <အပိုင်း> တစ်ခု ရပါတယ်။
  半:
    - half | setengah | တစ်ဝက်
    - A <rod> laid between a bug's <two> <feelers> marks off exactly <half>. | <Tongkat> di antara <dua> <sungut> serangga membaginya tepat <setengah>. | <ဦးမှင်> <နှစ်> ချောင်းကြား <တုတ်> ချလိုက်ရင် <တစ်ဝက်> စီ ဖြစ်ပါတယ်။
  午:
    - noon | tengah hari | မွန်းတည့်
    - One <slash> of sunlight makes the washing <dry> by <noon>. | Sinar seperti <garis miring> membuat jemuran <kering> saat <tengah hari>. | <မျဉ်းစောင်း> လို နေရောင်ကြောင့် အဝတ်တွေ <ခြောက်သွေ့> သွားတာ <မွန်းတည့်> ချိန်ပါ။
grammar:
  te-iru-action:
    means: be doing | sedang | …နေတယ်
    formation: て form + います | bentuk て + います | て ပုံစံ + います
    explain: This shows an action in progress. ます alone would mean a habit or the future. | Pola ini menyatakan tindakan yang sedang berlangsung. Bentuk ます saja berarti kebiasaan atau rencana. | လုပ်နေဆဲကို “နေ” လိုပဲ ပြပါတယ်။ ます ချည်းဆို အလေ့အထ၊ အနာဂတ် ဖြစ်ပါတယ်။
    mistake:
      wrong: 今[いま]、 食[た]べる います。
      right: 今[いま]、 食[た]べて います。
      why: います follows the て form. | います mengikuti bentuk て. | います ရှေ့မှာ て ပုံစံပါ။
    neighbour:
      〜ます: With 今[いま], it means you are about to. | Dengan 今[いま], artinya baru akan. | 今[いま] နဲ့ဆို အခုလုပ်တော့မယ်လို့ ဆိုတာပါ။
    examples:
      - 青木[あおき] さん は 顔[かお] を <洗[あら]って います>。: Mr Aoki is washing his face. | Pak Aoki sedang mencuci muka. | အာအိုကိဆန်း မျက်နှာသစ်နေပါတယ်။
      - 外[そと] は 雪[ゆき] が <降[ふ]って います>。: It is snowing outside. | Di luar sedang turun salju. | အပြင်မှာ နှင်းကျနေပါတယ်။
      - 何[なに] を <作[つく]って います> か。: What are you making? | Sedang membuat apa? | ဘာလုပ်နေတာလဲ။
    exercises:
      - choose:
          弟[おとうと] は テレビ を <見[み]て います>。: My brother is watching TV right now. | Adik sedang menonton TV. | ညီ တီဗီ ကြည့်နေပါတယ်။
        wrong:
          見[み]ました: This is finished. | Ini sudah selesai. | ဒါက ပြီးသွားတာပါ။
          見[み]る います: Use the て form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
      - choose:
          子供[こども] が 川[かわ] で 泳[およ]いで <います>。: A child is swimming in the river. | Anak sedang berenang di sungai. | ကလေး မြစ်ထဲ ရေကူးနေပါတယ်။
        wrong:
          します: します does not show progress. | します bukan “sedang”. | します က “နေ” မဟုတ်ပါဘူး။
          ください: This makes a request. | Ini permintaan. | ဒါက တောင်းဆိုတာပါ။
      - type:
          今[いま]、 バス を <待[ま]って> います。: I am waiting for the bus. | Saya sedang menunggu bus. | ကား စောင့်နေပါတယ်။
        from: 待[ま]つ
        why: つ becomes って. | つ menjadi って. | つ က って ဖြစ်ပါတယ်။
      - order:
          母[はは] は <手紙[てがみ] / を / 書[か]いて / います>。: Mother is writing a letter. | Ibu sedang menulis surat. | အမေ စာရေးနေပါတယ်။
  te-iru-state:
    means: be in a state | dalam keadaan | …ထားတယ်; …နေတယ် (အခြေအနေ)
    formation: て form + います | bentuk て + います | て ပုံစံ + います
    explain: With verbs of change, て います shows the lasting result, such as being married or wearing something. “I know” is 知[し]って います, but “I don't know” is 知[し]りません. | Pada kata kerja perubahan, て います berarti keadaan yang bertahan, bukan “sedang”. “Tahu” adalah 知[し]って います, tetapi “tidak tahu” 知[し]りません. | ပြောင်းလဲမှုပြ ကြိယာနဲ့ဆို ဆက်ရှိနေတဲ့ အခြေအနေကို ပြပါတယ်။ “သိတယ်” က 知[し]って います၊ “မသိဘူး” က 知[し]りません ပါ။
    mistake:
      wrong: はい、 その 店[みせ] を 知[し]ります。
      right: はい、 その 店[みせ] を 知[し]って います。
      why: Knowing is a lasting state. | Tahu adalah keadaan. | သိတာက အခြေအနေပါ။
    neighbour:
      〜ました: That reports the change itself. | Itu melaporkan perubahannya. | အဲဒါက ပြောင်းလဲခဲ့တာကိုပဲ ပြောတာပါ။
    examples:
      - 姉[あね] は <結婚[けっこん]して います>。: My sister is married. | Kakak saya sudah menikah. | အစ်မ အိမ်ထောင်ရှိပါတယ်။
      - 森[もり] さん は ピンク の 服[ふく] を <着[き]て います>。: Ms Mori is wearing pink. | Bu Mori memakai baju merah muda. | မိုရိဆန်း ပန်းရောင် ဝတ်ထားပါတယ်။
      - 家族[かぞく] は バンドン に <住[す]んで います>。: My family lives in Bandung. | Keluarga saya tinggal di Bandung. | မိသားစုက ဘန်ဒေါင်းမှာ နေပါတယ်။
    exercises:
      - choose:
          この 歌[うた] を <知[し]って います> か。: Do you know this song? | Tahu lagu ini? | ဒီသီချင်း သိလား။
        wrong:
          知[し]ります: Knowing needs て います. | Tahu perlu て います. | သိတာမှာ て います လိုပါတယ်။
          知[し]て います: 知[し]る needs っ. | 知[し]る perlu っ. | 知[し]る မှာ っ လိုပါတယ်။
      - choose:
          兄[あに] は 車[くるま] を <持[も]って います>。: My brother owns a car. | Kakak punya mobil. | အစ်ကို့မှာ ကားရှိပါတယ်။
        wrong:
          持[も]ちましょう: This is a suggestion. | Ini ajakan. | ဒါက တိုက်တွန်းတာပါ။
          待[ま]って います: This means “is waiting for”. | Ini berarti “menunggu”. | ဒါက “စောင့်နေ” ပါ။
      - type:
          今[いま]、 どこ に <住[す]んで> います か。: Where do you live now? | Sekarang tinggal di mana? | အခု ဘယ်မှာ နေလဲ။
        from: 住[す]む
        why: む becomes んで. | む menjadi んで. | む က んで ဖြစ်ပါတယ်။
      - spot:
          いいえ、 その 人[ひと] は <知[し]りません>。: No, I don't know that person. | Tidak, saya tidak kenal orang itu. | ဟင့်အင်း၊ အဲဒီလူကို မသိပါဘူး။
        error: 知[し]って いません
        why: The negative drops て います. | Negatifnya tanpa て います. | အငြင်းမှာ て います မပါပါဘူး။
  te-iru-habit:
    means: do regularly | rutin melakukan | ပုံမှန် …နေတယ်
    formation: frequency word + て form + います | kata frekuensi + bentuk て + います | အကြိမ်ပြစကား + て ပုံစံ + います
    explain: て います also tells what you keep doing these days. It is the usual way to describe your job or studies. | て います juga menyatakan kegiatan rutin belakangan ini, termasuk pekerjaan dan studi. | ဒီရက်ပိုင်း ပုံမှန်လုပ်နေတာကိုလည်း ပြပါတယ်။ အလုပ်အကိုင် ပြောရာမှာ သုံးလေ့ရှိပါတယ်။
    mistake:
      wrong: 去年[きょねん] から 毎日[まいにち] 走[はし]ります。
      right: 去年[きょねん] から 毎日[まいにち] 走[はし]って います。
      why: A habit kept since the past needs て います. | Kebiasaan sejak dulu perlu て います. | အရင်ကတည်းက အလေ့အထမှာ て います လိုပါတယ်။
    neighbour:
      今[いま] 〜て います: With 今[いま], it is usually this very moment. | Dengan 今[いま], biasanya saat ini juga. | 今[いま] နဲ့ဆို ခုလက်ရှိ လုပ်နေတာပါ။
    examples:
      - アニ さん は さくらホーム で <働[はたら]いて います>。: Ani works at Sakura Home. | Ani bekerja di Panti Sakura. | အာနီဆန်း ဆာကူရာ ရိပ်သာမှာ အလုပ်လုပ်နေပါတယ်။
      - 毎朝[まいあさ] 牛乳[ぎゅうにゅう] を <飲[の]んで います>。: I drink milk every morning these days. | Saya rutin minum susu tiap pagi. | မနက်တိုင်း နွားနို့ သောက်နေပါတယ်။
      - あの 店[みせ] は 花[はな] を <売[う]って います>。: That shop sells flowers. | Toko itu menjual bunga. | ဟိုဆိုင်က ပန်း ရောင်းပါတယ်။
    exercises:
      - choose:
          先月[せんげつ] から 毎日[まいにち] <歩[ある]いて います>。: I have walked daily since last month. | Sejak bulan lalu saya berjalan tiap hari. | ပြီးခဲ့တဲ့လကတည်းက နေ့တိုင်း လမ်းလျှောက်နေပါတယ်။
        wrong:
          歩[ある]きましょう: This is a suggestion. | Ini ajakan. | ဒါက တိုက်တွန်းတာပါ။
          歩[ある]く います: Use the て form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
      - choose:
          父[ちち] は 大学[だいがく] で <教[おし]えて います>。: My father teaches at a university. | Ayah mengajar di universitas. | အဖေ တက္ကသိုလ်မှာ စာသင်ပေးနေပါတယ်။
        wrong:
          教[おし]えました: This is the past. | Ini lampau. | ဒါက အတိတ်ပါ။
          教[おし]えって います: Group 2 takes no っ. | Golongan 2 tanpa っ. | အုပ်စု ၂ မှာ っ မပါပါဘူး။
      - type:
          いつも この スーパー を <使[つか]って> います。: I always use this supermarket. | Saya selalu berbelanja di supermarket ini. | ဒီစူပါမားကတ်မှာ အမြဲ ဈေးဝယ်ပါတယ်။
        from: 使[つか]う
        why: う becomes って. | う menjadi って. | う က って ဖြစ်ပါတယ်။
      - order:
          毎週[まいしゅう] <写真[しゃしん] / を / 送[おく]って / います>。: I send photos every week. | Tiap minggu saya mengirim foto. | အပတ်တိုင်း ဓာတ်ပုံ ပို့နေပါတယ်။
  mou-mashita:
    means: have already done | sudah | …ပြီးပြီ
    formation: もう + verb ending in ました | もう + kata kerja berakhiran ました | もう + ました ကြိယာ
    explain: もう with ました says something is done by now. Answer はい、 もう 〜ました or いいえ、 まだ です. | もう dengan ました berarti “sudah”. Kata kerjanya tetap harus lampau. | もう နဲ့ ました တွဲရင် “ပြီးပြီ” ပါ။ မပြီးသေးရင် まだ です လို့ ဖြေပါ။
    mistake:
      wrong: パン は まだ 食[た]べました。
      right: パン は もう 食[た]べました。
      why: “Already” is もう. | “Sudah” adalah もう. | “ပြီးပြီ” က もう ပါ။
    neighbour:
      もう 〜ます: That means you will do it now. | Itu berarti akan melakukannya sekarang. | အဲဒါက “တော့မယ်” ပါ။
    examples:
      - くすり は <もう 飲[の]みました> か。: Have you taken your medicine yet? | Obatnya sudah diminum? | ဆေး သောက်ပြီးပြီလား။
      - 森[もり] さん は <もう 帰[かえ]りました>。: Ms Mori has already gone home. | Bu Mori sudah pulang. | မိုရိဆန်း ပြန်သွားပါပြီ။
      - 歯[は] は <もう 磨[みが]きました>。: I've already brushed my teeth. | Gigi sudah saya gosok. | သွား တိုက်ပြီးပါပြီ။
    exercises:
      - choose:
          映画[えいが] は <もう> 始[はじ]まりました。: The film has already started. | Filmnya sudah mulai. | ရုပ်ရှင် စနေပါပြီ။
        wrong:
          まだ: まだ means “not yet”. | まだ berarti “belum”. | まだ က “သေး” ပါ။
          もっと: もっと means “more”. | もっと berarti “lebih”. | もっと က “ပို” ပါ။
      - choose:
          石[せっ]けん は もう <買[か]いました>。: I have already bought the soap. | Sabunnya sudah saya beli. | ဆပ်ပြာ ဝယ်ပြီးပါပြီ။
        wrong:
          買[か]います: This is still to come. | Ini belum terjadi. | ဒါက မဝယ်ရသေးတာပါ။
          買[か]いません: This means “no longer buy”. | Ini berarti “tidak membeli lagi”. | ဒါက “မဝယ်တော့ဘူး” ပါ။
      - type:
          荷物[にもつ] は もう <着[つ]きました> か。: Has the parcel arrived yet? (polite) | Paketnya sudah tiba? (sopan) | ပါဆယ် ရောက်ပြီလား။ (ယဉ်ကျေးပုံ)
        from: 着[つ]く
        why: A finished action takes ました. | Yang sudah selesai memakai ました. | ပြီးတာမှာ ました ပါ။
      - spot:
          掃除[そうじ] は <もう> 終[お]わりました。: The cleaning is already done. | Bersih-bersihnya sudah selesai. | သန့်ရှင်းရေး ပြီးပါပြီ။
        error: まだ
        why: まだ does not go with a finished action. | まだ tidak untuk yang sudah selesai. | ပြီးသွားတာမှာ まだ မသုံးပါဘူး။
  mada-te-imasen:
    means: have not done yet | belum | မ…ရသေးဘူး
    formation: まだ + て form + いません | まだ + bentuk て + いません | まだ + て ပုံစံ + いません
    explain: Use this for something not done so far but still expected. ませんでした would mean the chance has passed. | Pola ini berarti “belum”. ませんでした berarti “tidak” pada waktu yang sudah lewat. | မလုပ်ရသေးပေမဲ့ လုပ်ဖို့ ရှိတာမှာ သုံးပါတယ်။ ませんでした က “မလုပ်ခဲ့ဘူး” ပါ။
    mistake:
      wrong: いいえ、 まだ 食[た]べました。
      right: いいえ、 まだ 食[た]べて いません。
      why: “Not yet” needs て いません. | “Belum” perlu て いません. | “မ…သေး” မှာ て いません လိုပါတယ်။
    neighbour:
      まだ 〜て います: That means “still doing”. | Itu berarti “masih”. | အဲဒါက “လုပ်နေတုန်း” ပါ။
    examples:
      - 青木[あおき] さん は <まだ 起[お]きて いません>。: Mr Aoki isn't up yet. | Pak Aoki belum bangun. | အာအိုကိဆန်း မထသေးပါဘူး။
      - プレゼント は <まだ 決[き]めて いません>。: I haven't chosen a present yet. | Hadiahnya belum saya tentukan. | လက်ဆောင် မရွေးရသေးပါဘူး။
      - 桜[さくら] は <まだ 咲[さ]いて いません>。: The cherries aren't out yet. | Sakura belum mekar. | ချယ်ရီ မပွင့်သေးပါဘူး။
    exercises:
      - choose:
          その 本[ほん] は まだ <読[よ]んで いません>。: I haven't read that book yet. | Buku itu belum saya baca. | အဲဒီစာအုပ် မဖတ်ရသေးပါဘူး။
        wrong:
          読[よ]んで います: This means “still reading”. | Ini berarti “masih membaca”. | ဒါက “ဖတ်နေတုန်း” ပါ။
          読[よ]みました: This is finished. | Ini sudah selesai. | ဒါက ပြီးသွားတာပါ။
      - choose:
          お金[かね] は <まだ> 払[はら]って いません。: I haven't paid yet. | Saya belum membayar. | ပိုက်ဆံ မပေးရသေးပါဘူး။
        wrong:
          もう: This would mean “no longer”. | Ini berarti “tidak lagi”. | ဒါဆို “မပေးတော့ဘူး” ပါ။
          いつも: This means “always”. | Ini berarti “selalu”. | ဒါက “အမြဲ” ပါ။
      - type:
          ケン さん は まだ <来[き]て> いません。: Ken hasn't come yet. | Ken belum datang. | ကဲန်ဆန်း မလာသေးပါဘူး။
        from: 来[く]る
        why: いません follows the て form. | いません mengikuti bentuk て. | いません ရှေ့မှာ て ပုံစံပါ။
      - order:
          まだ <皿[さら] / を / 洗[あら]って / いません>。: I haven't washed the dishes yet. | Saya belum mencuci piring. | ပန်းကန် မဆေးရသေးပါဘူး။
  adjective-as-adverb:
    means: how something is done | dengan (cara) | …စွာ; လုပ်ပုံပြ
    formation: い → く; な-adjective + に | い → く; kata sifat な + に | い → く; な နာမဝိသေသန + に
    explain: To describe a verb, change い to く or add に to a な-adjective. The word goes before the verb. | Untuk menerangkan kata kerja, ubah い menjadi く atau tambahkan に pada kata sifat な. Letaknya sebelum kata kerja. | ကြိယာကို အထူးပြုဖို့ い ကို く ပြောင်းပါ၊ な နာမဝိသေသနမှာ に ထည့်ပါ။ ကြိယာရှေ့မှာ ထားပါတယ်။
    mistake:
      wrong: 早[はや]い 起[お]きます。
      right: 早[はや]く 起[お]きます。
      why: Before a verb, い becomes く. | Sebelum kata kerja, い menjadi く. | ကြိယာရှေ့မှာ い က く ဖြစ်ပါတယ်။
    neighbour:
      静[しず]か な 〜: な describes a noun; に describes a verb. | な untuk benda; に untuk kata kerja. | な က နာမ်အတွက်၊ に က ကြိယာအတွက်ပါ။
    examples:
      - 今晩[こんばん] は <早[はや]く> 寝[ね]ます。: I'll go to bed early tonight. | Malam ini saya tidur awal. | ဒီည စောစော အိပ်ပါမယ်။
      - ドア は <静[しず]か に> 閉[し]めて ください。: Shut the door quietly. | Tutup pintu dengan pelan. | တံခါးကို တိတ်တိတ်လေး ပိတ်ပါ။
      - 森[もり] さん は <優[やさ]しく> 話[はな]します。: Ms Mori speaks gently. | Bu Mori berbicara dengan lembut. | မိုရိဆန်း ညင်ညင်သာသာ ပြောပါတယ်။
    exercises:
      - choose:
          野菜[やさい] を <小[ちい]さく> 切[き]ります。: I cut the vegetables small. | Sayur saya potong kecil-kecil. | အသီးအရွက်ကို သေးသေး လှီးပါတယ်။
        wrong:
          小[ちい]さい: This form describes nouns. | Bentuk ini untuk benda. | ဒီပုံစံက နာမ်အတွက်ပါ။
          小[ちい]さい に: い-adjectives take no に. | Kata sifat い tanpa に. | い နာမဝိသေသနမှာ に မလိုပါဘူး။
      - choose:
          手[て] を きれい <に> 洗[あら]いましょう。: Let's wash our hands clean. | Mari cuci tangan sampai bersih. | လက်ကို စင်အောင် ဆေးရအောင်။
        wrong:
          な: な needs a noun. | な perlu benda. | な နောက်မှာ နာမ် လိုပါတယ်။
          の: の does not lead to a verb. | の tidak menyambung ke kata kerja. | の က ကြိယာနဲ့ မဆက်ပါဘူး။
      - type:
          なまえ を <大[おお]きく> 書[か]いて ください。: Write your name large. | Tulis nama besar-besar. | နာမည် ကြီးကြီး ရေးပါ။
        from: 大[おお]きい
        why: い becomes く. | い menjadi く. | い က く ဖြစ်ပါတယ်။
      - spot:
          子供[こども] が <元気[げんき] に> 遊[あそ]んで います。: The children are playing energetically. | Anak-anak bermain dengan riang. | ကလေးတွေ တက်တက်ကြွကြွ ကစားနေပါတယ်။
        error: 元気[げんき] な
        why: Before a verb, use に. | Sebelum kata kerja, pakai に. | ကြိယာရှေ့မှာ に သုံးပါ။
passages:
  handover:
    title: The morning handover note | Catatan serah terima pagi | မနက်ပိုင်း လွှဲပြောင်းမှတ်စု
    lines:
      - ¶ 青木[あおき] さん は 今朝[けさ] 早[はや]く 起[お]きて、 自分[じぶん] で 服[ふく] を 着[き]ました。: Mr Aoki got up early and dressed himself. | Pak Aoki bangun awal dan berpakaian sendiri. | အာအိုကိဆန်း စောစောထပြီး ကိုယ်တိုင် အဝတ်ဝတ်ပါတယ်။
      - 朝[あさ]ご飯[はん] は もう 食[た]べました。 歯[は] も 磨[みが]きました。: He has had breakfast and brushed his teeth. | Dia sudah sarapan dan menggosok gigi. | မနက်စာ စားပြီး၊ သွားလည်း တိုက်ပြီးပါပြီ။
      - くすり は まだ 飲[の]んで いません。: He hasn't taken his medicine yet. | Obatnya belum diminum. | ဆေး မသောက်ရသေးပါဘူး။
      - 今[いま]、 車[くるま]いす で 庭[にわ] の 花[はな] を 見[み]て います。 八時[はちじ] に 食堂[しょくどう] に 呼[よ]んで ください。: He is in his wheelchair looking at the garden flowers. Call him to the dining hall at eight. | Sekarang dia di kursi roda melihat bunga di halaman. Panggil ke ruang makan pukul delapan. | အခု ဘီးတပ်ကုလားထိုင်နဲ့ ခြံထဲက ပန်း ကြည့်နေပါတယ်။ ရှစ်နာရီမှာ ထမင်းစားဆောင်ကို ခေါ်ပေးပါ။
    questions:
      - ask: What has he not done yet? | Apa yang belum dilakukannya? | ဘာ မလုပ်ရသေးလဲ။
        right: くすり を 飲[の]む
        wrong:
          - 歯[は] を 磨[みが]く
          - 服[ふく] を 着[き]る
        evidence: 3
      - ask: Where is he now? | Di mana dia sekarang? | အခု ဘယ်မှာလဲ။
        right: 庭[にわ]
        wrong:
          - 食堂[しょくどう]
          - へや
        evidence: 4
  visitors:
    title: To our visitors | Untuk para pengunjung | ဧည့်သည်များသို့
    lines:
      - ¶ 皆[みな]さん、 入[い]り口[ぐち] で 靴[くつ] を 脱[ぬ]いで、 青[あお]い スリッパ を はいて ください。: Please take off your shoes at the entrance and put on blue slippers. | Lepas sepatu di pintu masuk dan pakai sandal biru. | ဝင်ပေါက်မှာ ဖိနပ်ချွတ်ပြီး အိမ်တွင်းဖိနပ် အပြာ စီးပါ။
      - 黄色[きいろ]い スリッパ は トイレ で 使[つか]って います。: The yellow slippers are used in the toilets. | Sandal kuning dipakai di toilet. | ဖိနပ်အဝါကို အိမ်သာမှာ သုံးပါတယ်။
      - 石[せっ]けん で 手[て] を 洗[あら]って から、 へや に 入[はい]りましょう。: Wash your hands with soap before entering a room. | Cuci tangan dengan sabun, baru masuk kamar. | ဆပ်ပြာနဲ့ လက်ဆေးပြီးမှ အခန်းထဲ ဝင်ပါ။
      - 午後[ごご] 三時[さんじ] までは たくさん の 人[ひと] が 寝[ね]て います から、 小[ちい]さい 声[こえ] で 話[はな]して ください。: Many people are asleep until 3 p.m., so please speak softly. | Sampai pukul tiga banyak yang tidur, jadi bicaralah pelan. | ညနေ သုံးနာရီအထိ လူအများ အိပ်နေလို့ တိုးတိုး ပြောပါ။
    questions:
      - ask: What do visitors put on at the entrance? | Apa yang dipakai tamu di pintu masuk? | ဧည့်သည်က ဝင်ပေါက်မှာ ဘာစီးရမလဲ။
        right: 青[あお]い スリッパ
        wrong:
          - 黄色[きいろ]い スリッパ
          - 青[あお]い 靴下[くつした]
        evidence: 1
      - ask: Why speak softly? | Mengapa harus bicara pelan? | ဘာကြောင့် တိုးတိုး ပြောရမလဲ။
        right: 人[ひと] が 寝[ね]て います から。
        wrong:
          - 人[ひと] が 食[た]べて います から。
          - 人[ひと] が 働[はたら]いて います から。
        evidence: 4
dialogues:
  lost-glasses:
    title: Where are my glasses? | Mana kacamata saya? | မျက်မှန် ဘယ်မှာလဲ
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 もう 顔[かお] を 洗[あら]いました か。: Mr Aoki, have you washed your face? | Pak Aoki, sudah mencuci muka? | အာအိုကိဆန်း၊ မျက်နှာသစ်ပြီးပြီလား။
      - (aoki) いや、 まだ です。 眼鏡[めがね] が ありません。 知[し]りません か。: No, not yet. My glasses are gone. Do you know where they are? | Belum. Kacamata saya tidak ada. Kamu tahu? | မသစ်ရသေးဘူး။ မျက်မှန် ပျောက်နေလို့။ သိလား။
      - (ani) 上着[うわぎ] の 下[した] は 見[み]ました か。: Have you looked under your jacket? | Sudah lihat di bawah jaket? | အပေါ်အင်္ကျီအောက် ကြည့်ပြီးပြီလား။
      - (aoki) 見[み]ました よ。 コップ の 隣[となり] にも ありません。: I have. They're not by the glass either. | Sudah. Di sebelah gelas juga tidak ada. | ကြည့်ပြီးပြီ။ ဖန်ခွက်ဘေးမှာလည်း မရှိဘူး။
      - (ani) ちょっと こちら を 見[み]て ください。 あ、 もう かけて います よ。: Look this way a moment. Oh, you're already wearing them. | Coba lihat ke sini. Oh, sudah Bapak pakai. | ဒီဘက် ခဏကြည့်ပါ။ အော်၊ တပ်ထားပြီးသားပဲ။
      - (aoki) あはは。 いい 眼鏡[めがね] です ね。 とても 軽[かる]い です。: Ha ha. Good glasses, these. So light. | Hahaha. Kacamata bagus, ya. Ringan sekali. | ဟားဟား။ မျက်မှန်ကောင်းပဲ။ အရမ်း ပေါ့တာ။
    questions:
      - ask: Where were the glasses? | Di mana kacamatanya? | မျက်မှန် ဘယ်မှာလဲ။
        right: 青木[あおき] さん の 顔[かお]
        wrong:
          - 上着[うわぎ] の 下[した]
          - コップ の 隣[となり]
        evidence: 5
      - ask: What has Mr Aoki not done yet? | Apa yang belum dilakukan Pak Aoki? | အာအိုကိဆန်း ဘာမလုပ်ရသေးလဲ။
        right: 顔[かお] を 洗[あら]う
        wrong:
          - 上着[うわぎ] の 下[した] を 見[み]る
          - 眼鏡[めがね] を かける
        evidence: 2
  old-boots:
    title: Dressing for a walk | Bersiap jalan-jalan | လမ်းလျှောက်ဖို့ ပြင်ဆင်မယ်
    scene: care-home
    lines:
      - (mori) 青木[あおき] さん、 庭[にわ] を 散歩[さんぽ]しましょう。 シャツ は どの 色[いろ] に します か。: Mr Aoki, let's walk in the garden. Which colour shirt? | Pak Aoki, mari jalan-jalan di halaman. Kemeja warna apa? | အာအိုကိဆန်း၊ ခြံထဲ လျှောက်ရအောင်။ ရှပ်အင်္ကျီ ဘာအရောင် ဝတ်မလဲ။
      - (aoki) 黄色[きいろ]い の が いい です。 山[やま] では いつも 黄色[きいろ]い 服[ふく] でした。: The yellow one. I always wore yellow in the mountains. | Yang kuning. Di gunung saya selalu berbaju kuning. | အဝါ ကောင်းတယ်။ တောင်ပေါ်မှာ အမြဲ အဝါ ဝတ်ခဲ့တာ။
      - (mori) 手伝[てつだ]いましょう か。: Shall I help? | Mau saya bantu? | ကူပေးရမလား။
      - (aoki) 自分[じぶん] で 着[き]ます。 あの 丈夫[じょうぶ] な 靴[くつ] を 取[と]って ください。: I'll put it on myself. Pass me those sturdy boots. | Saya pakai sendiri. Tolong ambilkan sepatu kokoh itu. | ကိုယ်တိုင် ဝတ်မယ်။ ဟိုဖိနပ်ခိုင်ခိုင် ယူပေးပါ။
      - (mori) 山[やま] の 靴[くつ] です か。 帽子[ぼうし] も もう かぶって います ね。: Your mountain boots? And you've already got your hat on. | Sepatu gunung? Topi juga sudah dipakai, ya. | တောင်တက်ဖိနပ်လား။ ဦးထုပ်တောင် ဆောင်းထားပြီပဲ။
      - (aoki) はい。 今[いま] は この 庭[にわ] が わたし の 富士山[ふじさん] です から。: Yes. These days this garden is my Fuji. | Ya. Sekarang halaman inilah Fuji saya. | ဟုတ်တယ်။ အခုတော့ ဒီခြံက ကျွန်တော့် ဖူဂျီတောင်လေ။
    questions:
      - ask: Which shirt does he choose? | Kemeja mana yang dipilihnya? | ဘယ်အင်္ကျီ ရွေးသလဲ။
        right: 黄色[きいろ]い シャツ
        wrong:
          - 青[あお]い シャツ
          - ピンク の シャツ
        evidence: 2
      - ask: What does he ask Ms Mori to pass? | Apa yang dimintanya dari Bu Mori? | မိုရိဆန်းကို ဘာယူခိုင်းသလဲ။
        right: 靴[くつ]
        wrong:
          - 帽子[ぼうし]
          - 上着[うわぎ]
        evidence: 4
