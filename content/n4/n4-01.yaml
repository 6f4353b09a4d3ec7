words:
  引っ越し:
    - moving house | pindah rumah | အိမ်ပြောင်းခြင်း
    - 引[ひ]っ越[こ]し の 前[まえ] に 本[ほん] を 箱[はこ] に 入[い]れます。: I box up my books before the move. | Sebelum pindah rumah, buku saya masukkan ke kardus. | အိမ်မပြောင်းခင် စာအုပ်တွေကို ပုံးထဲ ထည့်ပါတယ်။
  探す:
    - to look for | mencari | ရှာတယ်
    - 駅[えき] に 近[ちか]い 部屋[へや] を 探[さが]して います。: I am looking for a room near the station. | Saya sedang mencari kamar dekat stasiun. | ဘူတာနဲ့ နီးတဲ့ အခန်း ရှာနေပါတယ်။
  場所:
    - location; space | lokasi; tempat | တည်နေရာ; နေရာလွတ်
    - ベッド を 置[お]く 場所[ばしょ] が ありません。: There is no space for a bed. | Tidak ada tempat untuk menaruh ranjang. | ခုတင်ထားဖို့ နေရာ မရှိပါဘူး။
  十分:
    - enough; plenty | cukup; memadai | လုံလောက်တဲ့
    - 一人[ひとり] です から、 小[ちい]さい 冷蔵庫[れいぞうこ] で 十分[じゅうぶん] です。: I live alone, so a small fridge is enough. | Saya sendirian, jadi kulkas kecil sudah cukup. | တစ်ယောက်တည်းမို့ ရေခဲသေတ္တာ အသေးနဲ့ လုံလောက်ပါတယ်။
  見える:
    - to be visible | terlihat | မြင်ရတယ်
    - 窓[まど] から 海[うみ] が 見[み]えます。: You can see the sea from the window. | Dari jendela terlihat laut. | ပြတင်းပေါက်ကနေ ပင်လယ်ကို မြင်ရပါတယ်။
  近所:
    - neighbourhood | sekitar rumah | အိမ်နားတစ်ဝိုက်
    - 近所[きんじょ] の 人[ひと] に 野菜[やさい] を もらいました。: Someone in the neighbourhood gave me vegetables. | Saya diberi sayur oleh tetangga sekitar. | အိမ်နားက လူဆီက ဟင်းသီးဟင်းရွက် ရပါတယ်။
  選ぶ:
    - to choose | memilih | ရွေးတယ်
    - この 中[なか] から 好[す]き な 色[いろ] を 選[えら]んで ください。: Choose the colour you like from these. | Pilihlah warna yang Anda suka dari sini. | ဒီထဲက ကြိုက်တဲ့ အရောင်ကို ရွေးပါ။
  家具:
    - furniture | perabot | ပရိဘောဂ
    - 机[つくえ] や いす など の 家具[かぐ] を 買[か]いました。: I bought furniture such as a desk and chairs. | Saya membeli perabot seperti meja dan kursi. | စားပွဲ၊ ကုလားထိုင် စတဲ့ ပရိဘောဂတွေ ဝယ်ခဲ့ပါတယ်။
  安全:
    - safe | aman | ဘေးကင်းတဲ့
    - この 道[みち] は 明[あか]るくて、 夜[よる] も 安全[あんぜん] です。: This street is well lit and safe at night too. | Jalan ini terang, malam pun aman. | ဒီလမ်းက လင်းလို့ ညလည်း ဘေးကင်းပါတယ်။
  かなり:
    - considerably; quite | lumayan | တော်တော်
    - 駅[えき] まで 歩[ある]いて 一時間[いちじかん] です か。 かなり 遠[とお]い です ね。: An hour's walk to the station? That is quite far. | Satu jam berjalan ke stasiun? Lumayan jauh, ya. | ဘူတာအထိ တစ်နာရီ လျှောက်ရတာလား။ တော်တော် ဝေးတယ်နော်။
  畳:
    - tatami mat | tikar tatami | တာတာမီဖျာ
    - 畳[たたみ] の 上[うえ] では スリッパ を 脱[ぬ]ぎます。: We take off our slippers on tatami. | Di atas tatami, sandal dilepas. | တာတာမီဖျာပေါ်မှာ ဖိနပ် ချွတ်ရပါတယ်။
  聞こえる:
    - to be audible | terdengar | ကြားရတယ်
    - 隣[となり] から ピアノ の 音[おと] が 聞[き]こえます。: I can hear a piano from next door. | Dari sebelah terdengar suara piano. | ဘေးခန်းက စန္ဒရားသံ ကြားရပါတယ်။
  駐車場:
    - car park | tempat parkir | ကားရပ်နားကွင်း
    - 車[くるま] は 駐車場[ちゅうしゃじょう] に 止[と]めて ください。: Please leave your car in the car park. | Parkirlah mobil di tempat parkir. | ကားကို ကားရပ်နားကွင်းမှာ ရပ်ပါ။
  立派:
    - fine; impressive | megah; hebat | ခမ်းနားတဲ့
    - 大[おお]きくて 立派[りっぱ] な 家[いえ] です ね。: What a big, fine house. | Rumahnya besar dan megah, ya. | ကြီးပြီး ခမ်းနားတဲ့ အိမ်ပဲနော်။
  特に:
    - especially | terutama | အထူးသဖြင့်
    - この 部屋[へや] は 寒[さむ]い です。 特[とく]に 朝[あさ] が 寒[さむ]い です。: This room is cold, especially in the morning. | Kamar ini dingin, terutama pagi hari. | ဒီအခန်းက အေးပါတယ်။ အထူးသဖြင့် မနက်ဘက် အေးပါတယ်။
  壁:
    - wall | dinding | နံရံ
    - 壁[かべ] に 家族[かぞく] の 写真[しゃしん] を 貼[は]りました。: I stuck a family photo on the wall. | Saya menempel foto keluarga di dinding. | နံရံမှာ မိသားစုဓာတ်ပုံ ကပ်လိုက်ပါတယ်။
  片付ける:
    - to tidy up | membereskan | ရှင်းလင်းသိမ်းဆည်းတယ်
    - 友達[ともだち] が 来[く]る 前[まえ] に 部屋[へや] を 片付[かたづ]けます。: I tidy my room before my friend comes. | Saya membereskan kamar sebelum teman datang. | သူငယ်ချင်း မလာခင် အခန်း ရှင်းပါတယ်။
  水道:
    - water supply; tap | air ledeng | ရေပိုက်လိုင်း
    - 水道[すいどう] の 水[みず] で 野菜[やさい] を 洗[あら]います。: I wash vegetables in tap water. | Saya mencuci sayur dengan air ledeng. | ပိုက်ရေနဲ့ ဟင်းသီးဟင်းရွက် ဆေးပါတယ်။
  無料:
    - free of charge | gratis | အခမဲ့
    - お金[かね] は 要[い]りません。 この バス は 無料[むりょう] です。: You don't need money. This bus is free. | Tidak perlu uang. Bus ini gratis. | ပိုက်ဆံ မလိုပါဘူး။ ဒီဘတ်စ်ကားက အခမဲ့ပါ။
  それに:
    - besides | lagi pula | ဒါ့အပြင်
    - この 店[みせ] は 安[やす]い です。 それに、 おいしい です。: This place is cheap. Besides, the food is good. | Kedai ini murah. Lagi pula, enak. | ဒီဆိုင်က ဈေးချိုပါတယ်။ ဒါ့အပြင် အရသာလည်း ရှိပါတယ်။
  押し入れ:
    - futon cupboard | lemari dinding | အိပ်ရာထည့် နံရံကပ်ဗီရို
    - 毎朝[まいあさ] 布団[ふとん] を 押[お]し入[い]れ に 入[い]れます。: Every morning I put the futon in the cupboard. | Setiap pagi futon saya masukkan ke lemari dinding. | မနက်တိုင်း အိပ်ရာကို နံရံကပ်ဗီရိုထဲ ထည့်ပါတယ်။
  通う:
    - to go regularly; to commute | rutin pergi | ပုံမှန် သွားလာတယ်
    - 毎日[まいにち] 自転車[じてんしゃ] で 工場[こうじょう] に 通[かよ]って います。: I commute to the factory by bicycle every day. | Setiap hari saya pulang pergi ke pabrik naik sepeda. | နေ့တိုင်း စက်ဘီးနဲ့ စက်ရုံကို သွားပါတယ်။
  マンション:
    - concrete apartment block | kondominium | ကွန်ဒိုတိုက်ခန်း
    - 姉[あね] は マンション の 十階[じゅっかい] に 住[す]んで います。: My sister lives on the tenth floor of an apartment block. | Kakak saya tinggal di lantai sepuluh kondominium. | အစ်မက ကွန်ဒို ဆယ်ထပ်မှာ နေပါတယ်။
  安心:
    - relief; peace of mind | rasa lega; tenang | စိတ်အေးခြင်း
    - 母[はは] の 元気[げんき] な 声[こえ] を 聞[き]いて、 安心[あんしん]しました。: I was relieved to hear my mother sounding well. | Saya lega mendengar suara Ibu yang sehat. | အမေ့ရဲ့ ကျန်းမာတဲ့ အသံကို ကြားရလို့ စိတ်အေးသွားပါတယ်။
  最近:
    - recently; these days | akhir-akhir ini | အခုတလော
    - 最近[さいきん]、 野菜[やさい] が 高[たか]く なりました。: Vegetables have become expensive recently. | Akhir-akhir ini sayur menjadi mahal. | အခုတလော ဟင်းသီးဟင်းရွက် ဈေးတက်လာပါတယ်။
  棚:
    - shelf | rak | စင်
    - 皿[さら] は 一番[いちばん] 上[うえ] の 棚[たな] に あります。: The plates are on the top shelf. | Piringnya ada di rak paling atas. | ပန်းကန်တွေက အပေါ်ဆုံး စင်မှာ ရှိပါတယ်။
  変える:
    - to change (something) | mengubah | ပြောင်းလိုက်တယ်
    - 約束[やくそく] の 時間[じかん] を 変[か]えて も いい です か。: May I change the time of our appointment? | Bolehkah saya mengubah waktu janji kita? | ချိန်းထားတဲ့ အချိန်ကို ပြောင်းလို့ ရမလား။
  ガス:
    - gas | gas | ဓာတ်ငွေ့
    - 料理[りょうり] の 後[あと] で ガス を 止[と]めます。: I turn off the gas after cooking. | Setelah memasak, saya mematikan gas. | ချက်ပြုတ်ပြီးရင် ဂတ်စ် ပိတ်ပါတယ်။
  寮:
    - dormitory | asrama | အဆောင်
    - 弟[おとうと] は 会社[かいしゃ] の 寮[りょう] に 住[す]んで います。: My brother lives in the company dormitory. | Adik saya tinggal di asrama perusahaan. | မောင်လေးက ကုမ္ပဏီအဆောင်မှာ နေပါတယ်။
  少しも:
    - not in the least | sedikit pun tidak | နည်းနည်းလေးမှ (မ…)
    - たくさん 寝[ね]た から、 少[すこ]しも 眠[ねむ]くない です。: I slept a lot, so I am not the least bit sleepy. | Karena banyak tidur, saya sedikit pun tidak mengantuk. | အဝအိပ်ထားလို့ နည်းနည်းလေးမှ မငိုက်ပါဘူး။
  廊下:
    - corridor | lorong | စင်္ကြံ
    - 学校[がっこう] の 廊下[ろうか] を 走[はし]らないで ください。: Please don't run in the school corridors. | Jangan berlari di lorong sekolah. | ကျောင်းစင်္ကြံမှာ မပြေးပါနဲ့။
  建てる:
    - to build | membangun | ဆောက်တယ်
    - 国[くに] に 両親[りょうしん] の 家[いえ] を 建[た]てたい です。: I want to build my parents a house back home. | Saya ingin membangun rumah untuk orang tua di negara saya. | ကိုယ့်နိုင်ငံမှာ မိဘတွေအတွက် အိမ်ဆောက်ချင်ပါတယ်။
  カーテン:
    - curtain | gorden | လိုက်ကာ
    - 暗[くら]く なった から、 カーテン を 閉[し]めましょう。: It's dark now, so let's close the curtains. | Sudah gelap, mari tutup gordennya. | မှောင်လာပြီမို့ လိုက်ကာ ပိတ်ရအောင်။
  素晴らしい:
    - wonderful | luar biasa | အလွန်ကောင်းတဲ့
    - 今日[きょう] は 素晴[すば]らしい 天気[てんき] です ね。: The weather is wonderful today. | Cuaca hari ini luar biasa, ya. | ဒီနေ့ ရာသီဥတု သိပ်ကောင်းတာပဲနော်။
  生活:
    - daily life | kehidupan sehari-hari | နေ့စဉ်ဘဝ
    - 日本[にほん] の 生活[せいかつ] は どう です か。: How is life in Japan? | Bagaimana kehidupan di Jepang? | ဂျပန်က နေ့စဉ်ဘဝ ဘယ်လိုနေလဲ။
  和室:
    - Japanese-style room | kamar gaya Jepang | ဂျပန်ပုံစံအခန်း
    - 和室[わしつ] の 畳[たたみ] の 上[うえ] で お茶[ちゃ] を 飲[の]みました。: We had tea on the tatami in the Japanese-style room. | Kami minum teh di atas tatami di kamar gaya Jepang. | ဂျပန်ပုံစံအခန်းထဲက တာတာမီပေါ်မှာ ရေနွေးကြမ်း သောက်ခဲ့ပါတယ်။
  慣れる:
    - to get used to | terbiasa | အသားကျတယ်
    - 新[あたら]しい 仕事[しごと] に もう 慣[な]れました か。: Are you used to your new job yet? | Sudah terbiasa dengan pekerjaan baru? | အလုပ်သစ်မှာ အသားကျပြီလား။
  ベランダ:
    - balcony | balkon | ဝရန်တာ
    - ベランダ に 出[で]て、 月[つき] を 見[み]ました。: I stepped onto the balcony and looked at the moon. | Saya keluar ke balkon dan memandang bulan. | ဝရန်တာ ထွက်ပြီး လကို ကြည့်ခဲ့ပါတယ်။
  〜以上:
    - or more | atau lebih | နှင့်အထက်
    - 会社[かいしゃ] まで 一時間[いちじかん] 以上[いじょう] かかります。: It takes an hour or more to get to work. | Ke kantor perlu satu jam atau lebih. | ကုမ္ပဏီအထိ တစ်နာရီနဲ့အထက် ကြာပါတယ်။
  やっと:
    - at last | akhirnya | နောက်ဆုံးတော့
    - 長[なが]い 時間[じかん] 待[ま]って、 やっと バス が 来[き]ました。: After a long wait, the bus came at last. | Setelah lama menunggu, akhirnya bus datang. | အကြာကြီး စောင့်ပြီး နောက်ဆုံးတော့ ဘတ်စ်ကား လာပါပြီ။
kanji:
  引:
    - pull | tarik | ဆွဲ
    - Lay a <rod> against a <bow> as your arrow, and <pull>. | Pasang <tongkat> pada <busur> sebagai anak panah, lalu <tarik>. | <လေး> ပေါ်မှာ <တုတ်> ကို မြားလုပ်တင်ပြီး <ဆွဲ> လိုက်ပါ။
  場:
    - site | lokasi | ကွင်း
    - Bare <soil> warmed by <sunbeams> makes a fine building <site>. | <Tanah> yang dihangatkan <sinar mentari> adalah <lokasi> bagus untuk rumah. | <မြေ> ပေါ် <နေရောင်ခြည်> ကျနေတဲ့ နေရာက ကစား <ကွင်း> ပါ။
  所:
    - place | tempat | နေရာ
    - The <door> with an <axe> beside it marks the woodcutter's <place>. | <Pintu> dengan <kapak> di sampingnya menandai <tempat> si penebang. | <တံခါး> ဘေးမှာ <ပုဆိန်> ထောင်ထားတာ ထင်းခုတ်သမားရဲ့ <နေရာ> ပါ။
  近:
    - near | dekat | နီး
    - You hear an <axe> from the <road>, so the village must be <near>. | Bunyi <kapak> terdengar dari <jalan>, berarti desa sudah <dekat>. | <ပုဆိန်> သံကို <လမ်း> ပေါ်က ကြားရရင် ရွာနဲ့ <နီး> ပါပြီ။
  家:
    - house | rumah | အိမ်
    - Put a <roof> over the third little <pig> and he has a <house>. | Beri <atap> kepada si <babi> kecil, jadilah <rumah>. | <အမိုး> အောက်မှာ <ဝက်> ကလေး အိပ်နေတာ သူ့ <အိမ်> ပါ။
  料:
    - fee; materials | biaya; bahan | အခ; ပစ္စည်း
    - The miller scoops your <rice> with a <dipper> and keeps it as his <fee>. | Penggiling menciduk <beras> dengan <gayung> sebagai <biaya>. | စက်ရှင်က <ဆန်> ကို <ရေမှုတ်> နဲ့ ခပ်ယူတာ ကြိတ်ပေးတဲ့ <အခ> ပါ။
  心:
    - heart | hati | နှလုံး
    - Three drops leap around a curved chamber with each beat of the <heart>. | Tiga tetes melonjak di sekitar lengkungan setiap kali <hati> berdebar. | အကွေးလေးဘေးမှာ သွေးသုံးစက် ခုန်နေတာ <နှလုံး> ပါ။
  建:
    - build | bangun | ဆောက်
    - Draw the plan with a <brush>, measure the plot with a <long stride>, then <build>. | Gambar denah dengan <kuas>, ukur lahan dengan <langkah panjang>, lalu <bangun>. | <စုတ်တံ> နဲ့ ပုံဆွဲ၊ <ခြေလှမ်းကျဲ> နဲ့ မြေတိုင်းပြီး အိမ် <ဆောက်> ပါတယ်။
  室:
    - room | ruangan | အခန်း
    - Under the inn's <roof>, you finally <reach> your own <room>. | Di bawah <atap> penginapan, akhirnya kamu <mencapai> <ruangan> sendiri. | တည်းခိုခန်း <အမိုး> အောက် <ဆိုက်ရောက်> တော့ ကိုယ့် <အခန်း> ကို ရပါပြီ။
  映:
    - project; reflect | sorot; pantul | ထင်ဟပ်
    - The <sun> shines through the <centre> of a film to <project> a picture. | <Matahari> menembus <pusat> film, lalu gambar muncul dalam <sorot> cahayanya. | <နေ> က ရေကန် <ဗဟို> မှာ <ထင်ဟပ်> နေပါတယ်။
grammar:
  potential-form:
    means: can do | bisa melakukan | …နိုင်တယ်
    formation: 話[はな]す → 話[はな]せる, 食[た]べる → 食[た]べられる, する → できる, 来[く]る → 来[こ]られる | 話[はな]す → 話[はな]せる, 食[た]べる → 食[た]べられる, する → できる, 来[く]る → 来[こ]られる | 話[はな]す → 話[はな]せる, 食[た]べる → 食[た]べられる, する → できる, 来[く]る → 来[こ]られる
    explain: Change a godan verb's last u sound to e and add る; change an ichidan verb's る to られる. The object usually takes が in place of を. | Ubah bunyi u terakhir kata kerja godan menjadi e lalu tambah る; る pada ichidan menjadi られる. Objeknya biasanya memakai が, bukan を. | godan ကြိယာရဲ့ နောက်ဆုံး u သံကို e ပြောင်းပြီး る ထည့်ပါ။ ichidan ဆို る ကို られる ပြောင်းပါ။ ကံပုဒ်မှာ を အစား が သုံးလေ့ရှိပါတယ်။
    mistake:
      wrong: 漢字[かんじ] が 読[よ]める こと が できます。
      right: 漢字[かんじ] が 読[よ]めます。
      why: 読[よ]める already means “can read”. | 読[よ]める sudah berarti “bisa membaca”. | 読[よ]める မှာ “နိုင်” ပါပြီးသားပါ။
    neighbour:
      〜こと が できます: It means the same but is more formal. | Artinya sama, tetapi lebih formal. | အဓိပ္ပာယ်တူပေမဲ့ ပိုတရားဝင်ဆန်ပါတယ်။
    slip: verb-group
    examples:
      - ここ から 駅[えき] まで <歩[ある]けます>。: You can walk to the station from here. | Dari sini bisa berjalan kaki ke stasiun. | ဒီကနေ ဘူတာအထိ လမ်းလျှောက်နိုင်ပါတယ်။
      - 私[わたし] は 豚肉[ぶたにく] が <食[た]べられません>。: I can't eat pork. | Saya tidak bisa makan daging babi. | ကျွန်မ ဝက်သား မစားနိုင်ပါဘူး။
      - 明日[あした] 朝[あさ] 早[はや]く <来[こ]られます> か。: Can you come early tomorrow morning? | Besok bisa datang pagi-pagi? | မနက်ဖြန် မနက်စောစော လာနိုင်မလား။
    exercises:
      - choose:
          この 台所[だいどころ] は 誰[だれ] も <使[つか]えません>。: Nobody can use this kitchen. | Tidak ada yang bisa memakai dapur ini. | ဒီမီးဖိုချောင်ကို ဘယ်သူမှ မသုံးနိုင်ပါဘူး။
        wrong:
          使[つか]いません: This is “doesn't use”. | Ini berarti “tidak memakai”. | ဒါက “မသုံးဘူး” ပါ။
          使[つか]いませんでした: This is “didn't use”. | Ini berarti “dulu tidak memakai”. | ဒါက “မသုံးခဲ့ဘူး” ပါ။
      - choose:
          五時[ごじ] に <起[お]きられます> か。: Are you able to get up at five? | Sanggupkah Anda bangun pukul lima? | ငါးနာရီမှာ ထနိုင်သလား။
        wrong:
          起[お]きました: This asks about the past. | Ini menanyakan masa lalu. | ဒါက အတိတ်ကို မေးတာပါ။
          起[お]きましょう: This is a suggestion. | Ini ajakan. | ဒါက တိုက်တွန်းတာပါ။
      - type:
          兄[あに] は 英語[えいご] が <話[はな]せます>。: My brother can speak English. | Kakak saya bisa berbahasa Inggris. | အစ်ကိုက အင်္ဂလိပ်စကား ပြောနိုင်ပါတယ်။
        from: 話[はな]す
        also: はなせる
        why: す becomes せ. | す menjadi せ. | す က せ ဖြစ်သွားပါတယ်။
      - spot:
          私[わたし] は 百[ひゃく]メートル <泳[およ]げます>。: I can swim a hundred metres. | Saya bisa berenang seratus meter. | ကျွန်တော် မီတာတစ်ရာ ရေကူးနိုင်ပါတယ်။
        error: 泳[およ]ぎられます
        why: 泳[およ]ぐ is godan, so ぐ becomes げ. | 泳[およ]ぐ itu godan, jadi ぐ menjadi げ. | 泳[およ]ぐ က godan မို့ ぐ က げ ဖြစ်ပါတယ်။
  mieru-kikoeru:
    means: can be seen or heard | terlihat; terdengar | မြင်ရတယ်; ကြားရတယ်
    formation: thing + が + 見[み]える・聞[き]こえる | benda + が + 見[み]える・聞[き]こえる | အရာ + が + 見[み]える・聞[き]こえる
    explain: These verbs say that a sight or sound reaches you without effort. What you see or hear takes が. | Seperti “terlihat” dan “terdengar”, ini terjadi tanpa usaha. Yang terlihat atau terdengar memakai が. | အားမထုတ်ဘဲ အလိုလို မြင်ရ၊ ကြားရတာပါ။ မြင်ရ၊ ကြားရတဲ့ အရာမှာ が သုံးပါတယ်။
    mistake:
      wrong: 山[やま] を 見[み]えます。
      right: 山[やま] が 見[み]えます。
      why: 見[み]える takes no object. | 見[み]える tidak berobjek. | 見[み]える က ကံပုဒ် မယူပါဘူး။
    neighbour:
      見[み]られる・聞[き]ける: These mean that you have the chance to watch or listen. | Ini berarti ada kesempatan menonton atau mendengarkan. | ဒါတွေက ကြည့်ခွင့်၊ နားထောင်ခွင့် ရှိတာပါ။
    slip: particle
    examples:
      - 今日[きょう] は 富士山[ふじさん] <が 見[み]えます>。: Mount Fuji is visible today. | Hari ini Gunung Fuji terlihat. | ဒီနေ့ ဖူဂျီတောင်ကို မြင်ရပါတယ်။
      - 鳥[とり] の 声[こえ] <が 聞[き]こえます>。: I can hear birds. | Terdengar kicau burung. | ငှက်သံ ကြားရပါတယ်။
      - 後[うし]ろ の 席[せき] からは 先生[せんせい] の 顔[かお] <が 見[み]えません>。: I can't see the teacher's face from the back seats. | Dari kursi belakang, wajah guru tidak terlihat. | နောက်ခုံကနေ ဆရာ့မျက်နှာကို မမြင်ရပါဘူး။
    exercises:
      - choose:
          電車[でんしゃ] の 音[おと] が <聞[き]こえます>。: I can hear the trains. | Terdengar suara kereta. | ရထားသံ ကြားရပါတယ်။
        wrong:
          聞[き]きます: 聞[き]く is listening on purpose and takes を. | 聞[き]く disengaja dan memakai を. | 聞[き]く က တမင်နားထောင်တာဖြစ်ပြီး を သုံးပါတယ်။
          見[み]えます: A sound is not seen. | Suara tidak terlihat. | အသံကို မမြင်ရပါဘူး။
      - choose:
          部屋[へや] から 川[かわ] <が> 見[み]えます。: The river is visible from my room. | Dari kamar terlihat sungai. | အခန်းကနေ မြစ်ကို မြင်ရပါတယ်။
        wrong:
          を: 見[み]える never takes を. | 見[み]える tidak memakai を. | 見[み]える နဲ့ を မတွဲပါဘူး။
          で: で marks where you do something. | で menandai tempat kegiatan. | で က လုပ်တဲ့နေရာကို ပြပါတယ်။
      - order:
          <子供[こども] の / 声[こえ] / が / 聞[き]こえます>。: I can hear children's voices. | Terdengar suara anak-anak. | ကလေးတွေရဲ့ အသံ ကြားရပါတယ်။
      - spot:
          暗[くら]くて、 道[みち] が <見[み]えません>。: It is dark and I can't see the road. | Gelap, jalannya tidak terlihat. | မှောင်လို့ လမ်းကို မမြင်ရပါဘူး။
        error: 見[み]ません
        why: 見[み]ません means that you don't look. | 見[み]ません berarti tidak melihat dengan sengaja. | 見[み]ません က “မကြည့်ဘူး” ပါ။
  node:
    means: because; so | karena | …တဲ့အတွက်
    formation: plain form + ので; noun or な-adjective + な + ので | bentuk biasa + ので; kata benda atau kata sifat な + な + ので | ရိုးရိုးပုံစံ + ので; နာမ်၊ な နာမဝိသေသန + な + ので
    explain: ので gives a reason gently, so it suits requests and excuses. The reason comes first. | ので memberi alasan dengan halus, cocok untuk permintaan dan izin. Alasannya disebut lebih dulu. | ので က အကြောင်းပြချက်ကို ညင်သာစွာ ပြောတာမို့ ခွင့်တောင်းရာမှာ သင့်ပါတယ်။ အကြောင်းကို အရင်ပြောပါ။
    mistake:
      wrong: 雨[あめ] だ ので、 行[い]きません。
      right: 雨[あめ] な ので、 行[い]きません。
      why: だ becomes な before ので. | だ menjadi な sebelum ので. | ので ရှေ့မှာ だ က な ဖြစ်ပါတယ်။
    neighbour:
      〜から: から states your reason more directly. | から menyatakan alasan lebih langsung. | から က ပိုတိုက်ရိုက်ဆန်ပါတယ်။
    examples:
      - 駅[えき] が 近[ちか]い <ので>、 便利[べんり] です。: The station is near, so it is convenient. | Karena dekat stasiun, jadi praktis. | ဘူတာနီးတဲ့အတွက် အဆင်ပြေပါတယ်။
      - 明日[あした] は 引[ひ]っ越[こ]し な <ので>、 休[やす]みます。: I am moving tomorrow, so I'll take the day off. | Karena besok pindah rumah, saya libur. | မနက်ဖြန် အိမ်ပြောင်းမှာမို့ နားပါမယ်။
      - 熱[ねつ] が ある <ので>、 帰[かえ]って も いい です か。: I have a fever, so may I go home? | Karena demam, bolehkah saya pulang? | ဖျားနေတဲ့အတွက် ပြန်လို့ ရမလား။
    exercises:
      - choose:
          ここ は 静[しず]か <な> ので、 よく 寝[ね]られます。: It is quiet here, so I sleep well. | Karena di sini tenang, saya bisa tidur nyenyak. | ဒီမှာ တိတ်ဆိတ်လို့ ကောင်းကောင်း အိပ်နိုင်ပါတယ်။
        wrong:
          だ: だ goes with から, not ので. | だ dipakai dengan から, bukan ので. | だ က から နဲ့ တွဲပြီး ので နဲ့ မတွဲပါဘူး။
          に: に makes an adverb. | に membentuk keterangan. | に က ကြိယာဝိသေသန ဖြစ်စေပါတယ်။
      - choose:
          寒[さむ]い <ので>、 窓[まど] を 閉[し]めました。: It was cold, so I shut the window. | Karena dingin, saya menutup jendela. | အေးလို့ ပြတင်းပေါက် ပိတ်လိုက်ပါတယ်။
        wrong:
          けど: けど means “but”. | けど berarti “tetapi”. | けど က “ပေမဲ့” ပါ။
          な ので: An い-adjective takes no な. | Kata sifat い tidak memakai な. | い နာမဝိသေသနမှာ な မလိုပါဘူး။
      - order:
          <お金[かね] が / ない / ので / 買[か]えません>。: I have no money, so I can't buy it. | Karena tidak punya uang, saya tidak bisa membelinya. | ပိုက်ဆံမရှိလို့ မဝယ်နိုင်ပါဘူး။
      - spot:
          日曜日[にちようび] <な> ので、 銀行[ぎんこう] は 休[やす]み です。: It is Sunday, so the bank is closed. | Karena hari Minggu, bank tutup. | တနင်္ဂနွေမို့ ဘဏ် ပိတ်ပါတယ်။
        error: だ
        why: A noun takes な before ので. | Kata benda memakai な sebelum ので. | နာမ်နဲ့ ので ကြားမှာ な ထည့်ပါ။
  listing-shi:
    means: and what is more | lagi pula; selain itu | …လည်း …၊ …လည်း …
    formation: plain form + し | bentuk biasa + し | ရိုးရိုးပုံစံ + し
    explain: し piles up facts or reasons that point the same way. Nouns and な-adjectives keep だ, and も often replaces が. | し menderetkan fakta atau alasan yang searah. Kata benda dan kata sifat な tetap memakai だ, dan も sering menggantikan が. | し က ဦးတည်ချက်တူတဲ့ အချက်တွေကို ထပ်ဆင့်ပြောတာပါ။ နာမ်နဲ့ な နာမဝိသေသနမှာ だ ထည့်ရပြီး が အစား も သုံးလေ့ရှိပါတယ်။
    mistake:
      wrong: 便利[べんり] し、 安[やす]い です。
      right: 便利[べんり] だ し、 安[やす]い です。
      why: A な-adjective needs だ before し. | Kata sifat な perlu だ sebelum し. | な နာမဝိသေသနမှာ し ရှေ့က だ လိုပါတယ်။
    neighbour:
      〜くて、〜: くて only joins; し builds a case. | くて hanya menyambung; し menambah alasan. | くて က ဆက်ရုံပါ၊ し က အကြောင်းပြချက် ထပ်ဖြည့်တာပါ။
    examples:
      - この 部屋[へや] は 広[ひろ]い <し>、 家賃[やちん] も 安[やす]い です。: This room is big, and the rent is low too. | Kamar ini luas, lagi pula sewanya murah. | ဒီအခန်းက ကျယ်လည်း ကျယ်၊ အခန်းခလည်း သက်သာပါတယ်။
      - 雨[あめ] だ <し>、 寒[さむ]い <し>、 うち に います。: It's raining and it's cold, so I'm staying in. | Hujan, dingin pula, jadi saya di rumah saja. | မိုးလည်းရွာ၊ အေးလည်းအေးလို့ အိမ်မှာပဲ နေပါမယ်။
      - 姉[あね] は 歌[うた] も 歌[うた]える <し>、 ギター も 弾[ひ]けます。: My sister can sing, and play the guitar too. | Kakak saya bisa menyanyi, juga bisa bermain gitar. | အစ်မက သီချင်းလည်း ဆိုတတ်၊ ဂစ်တာလည်း တီးတတ်ပါတယ်။
    exercises:
      - choose:
          大家[おおや] さん は 親切[しんせつ] <だ> し、 面白[おもしろ]い です。: The landlady is kind, and funny too. | Ibu kos baik hati, lucu pula. | အိမ်ရှင်က ကြင်နာတတ်ပြီး ရယ်လည်း ရယ်ရပါတယ်။
        wrong:
          な: な goes before a noun or ので. | な dipakai sebelum kata benda atau ので. | な က နာမ်၊ ので ရှေ့မှာ သုံးတာပါ။
          で: で cannot come before し. | で tidak bisa sebelum し. | し ရှေ့မှာ で မလာပါဘူး။
      - choose:
          頭[あたま] も <痛[いた]い> し、 せき も 出[で]ます。: My head hurts, and I have a cough too. | Kepala sakit, batuk pula. | ခေါင်းလည်းကိုက်၊ ချောင်းလည်း ဆိုးပါတယ်။
        wrong:
          痛[いた]くて: し follows the plain form. | し mengikuti bentuk biasa. | し က ရိုးရိုးပုံစံနောက် လိုက်ပါတယ်။
          痛[いた]い だ: An い-adjective takes no だ. | Kata sifat い tidak memakai だ. | い နာမဝိသေသနမှာ だ မလိုပါဘူး။
      - order:
          ここ は <駅[えき] も / 近[ちか]い / し>、 店[みせ] も 多[おお]い です。: The station is near here, and there are many shops too. | Di sini stasiun dekat, toko pun banyak. | ဒီမှာ ဘူတာလည်း နီး၊ ဆိုင်လည်း များပါတယ်။
      - spot:
          時間[じかん] も <ある> し、 歩[ある]きましょう。: We have time, after all, so let's walk. | Waktunya juga ada, jadi mari berjalan kaki. | အချိန်လည်း ရှိတာမို့ လမ်းလျှောက်ရအောင်။
        error: あって
        why: し never follows the て-form. | し tidak mengikuti bentuk て. | て ပုံစံနောက်မှာ し မလိုက်ပါဘူး။
  sugiru:
    means: too much | terlalu | …လွန်းတယ်
    formation: verb without ます, adjective without い or な + すぎる | kata kerja tanpa ます, kata sifat tanpa い atau な + すぎる | ます ဖြုတ်ထားတဲ့ ကြိယာ၊ い・な ဖြုတ်ထားတဲ့ နာမဝိသေသန + すぎる
    explain: すぎる says that something goes past the right amount. It conjugates as an ichidan verb. | すぎる berarti melewati batas wajar. Perubahannya seperti kata kerja ichidan. | すぎる က သင့်တာထက် ပိုသွားတာကို ပြပါတယ်။ ichidan ကြိယာလို ပုံပြောင်းပါတယ်။
    mistake:
      wrong: 高[たか]い すぎます。
      right: 高[たか]すぎます。
      why: Drop the い first. | Buang い dulu. | い ကို အရင်ဖြုတ်ပါ။
    neighbour:
      とても 〜: とても is only “very”; すぎる is a complaint. | とても hanya “sangat”; すぎる berupa keluhan. | とても က “အရမ်း” ပဲ၊ すぎる က မကျေနပ်တဲ့ သဘောပါ။
    examples:
      - この 家具[かぐ] は 大[おお]き<すぎます>。: This furniture is too big. | Perabot ini terlalu besar. | ဒီပရိဘောဂက ကြီးလွန်းပါတယ်။
      - 昨日[きのう] は 食[た]べ<すぎました>。: I ate too much yesterday. | Kemarin saya makan terlalu banyak. | မနေ့က အစားလွန်သွားပါတယ်။
      - テスト は 簡単[かんたん]<すぎました>。: The test was too easy. | Tesnya terlalu mudah. | စာမေးပွဲက လွယ်လွန်းပါတယ်။
    exercises:
      - choose:
          この 台所[だいどころ] は <狭[せま]すぎます>。: This kitchen is too small. | Dapur ini terlalu sempit. | ဒီမီးဖိုချောင်က ကျဉ်းလွန်းပါတယ်။
        wrong:
          狭[せま]いすぎます: Drop the い. | Buang い. | い ကို ဖြုတ်ပါ။
          狭[せま]くすぎます: No く is needed. | Tidak perlu く. | く မလိုပါဘူး။
      - choose:
          お酒[さけ] を <飲[の]みすぎました>。: I drank too much. | Saya terlalu banyak minum alkohol. | အရက်သောက်တာ များသွားပါတယ်။
        wrong:
          飲[の]むすぎました: Use the ます stem. | Pakai bentuk ます tanpa ます. | ます ဖြုတ်ထားတဲ့ ပုံကို သုံးပါ။
          飲[の]んですぎました: The て-form is not used here. | Bentuk て tidak dipakai di sini. | ဒီမှာ て ပုံစံ မသုံးပါဘူး။
      - type:
          野菜[やさい] を <買[か]いすぎました>。: I bought too many vegetables. | Saya terlalu banyak membeli sayur. | ဟင်းသီးဟင်းရွက် ဝယ်တာ များသွားပါတယ်။
        from: 買[か]う
        also: かいすぎた
        why: Add すぎました to 買[か]い. | Tambahkan すぎました pada 買[か]い. | 買[か]い နောက်မှာ すぎました ထည့်ပါ။
      - spot:
          この カレー は <辛[から]すぎます>。: This curry is too hot. | Kari ini terlalu pedas. | ဒီဟင်းက စပ်လွန်းပါတယ်။
        error: 辛[から]いすぎます
        why: The い drops before すぎる. | い hilang sebelum すぎる. | すぎる ရှေ့မှာ い ပြုတ်ပါတယ်။
  yasui-nikui:
    means: easy or hard to do | mudah atau sulit dilakukan | …ရလွယ်; …ရခက်
    formation: verb without ます + やすい・にくい | kata kerja tanpa ます + やすい・にくい | ます ဖြုတ်ထားတဲ့ ကြိယာ + やすい・にくい
    explain: やすい means easy to do, and にくい hard to do. The result is an い-adjective. | やすい berarti mudah dilakukan, にくい sulit dilakukan. Hasilnya kata sifat い. | やすい က လုပ်ရလွယ်တာ၊ にくい က လုပ်ရခက်တာပါ။ い နာမဝိသေသနလို သုံးပါတယ်။
    mistake:
      wrong: 使[つか]う やすい です。
      right: 使[つか]いやすい です。
      why: Use the ます stem. | Pakai bentuk ます tanpa ます. | ます ဖြုတ်ထားတဲ့ ပုံကို သုံးပါ။
    neighbour:
      難[むずか]しい: It describes a task; にくい describes how a thing is to use. | Ini menerangkan tugas; にくい menerangkan rasanya saat dilakukan. | ဒါက အလုပ်ခက်တာ၊ にくい က လုပ်ရတာ အဆင်မပြေတာပါ။
    examples:
      - ここ は 住[す]み<やすい> 町[まち] です。: This is an easy town to live in. | Ini kota yang nyaman ditinggali. | ဒါက နေလို့ကောင်းတဲ့ မြို့ပါ။
      - この 靴[くつ] は 歩[ある]き<にくい> です。: These shoes are hard to walk in. | Sepatu ini susah dipakai berjalan. | ဒီဖိနပ်က လမ်းလျှောက်ရခက်ပါတယ်။
      - 先生[せんせい] の 話[はなし] は 分[わ]かり<やすかった> です。: The teacher's talk was easy to follow. | Penjelasan guru mudah dipahami. | ဆရာပြောတာ နားလည်ရလွယ်ပါတယ်။
    exercises:
      - choose:
          この 薬[くすり] は 苦[にが]くて、 <飲[の]みにくい> です。: This medicine is bitter and hard to take. | Obat ini pahit dan sulit diminum. | ဒီဆေးက ခါးလို့ သောက်ရခက်ပါတယ်။
        wrong:
          飲[の]みやすい: This is “easy to take”. | Ini “mudah diminum”. | ဒါက “သောက်ရလွယ်” ပါ။
          飲[の]みたい: This is “want to take”. | Ini “ingin minum”. | ဒါက “သောက်ချင်” ပါ။
      - choose:
          この ボールペン は <書[か]きやすい> です。: This pen is easy to write with. | Bolpoin ini enak dipakai menulis. | ဒီဘောပင်က ရေးရလွယ်ပါတယ်။
        wrong:
          書[か]くやすい: Use the ます stem. | Pakai bentuk ます tanpa ます. | ます ဖြုတ်ထားတဲ့ ပုံကို သုံးပါ။
          書[か]きにくい: This is “hard to write with”. | Ini “sulit dipakai menulis”. | ဒါက “ရေးရခက်” ပါ။
      - type:
          この 地図[ちず] は <見[み]にくい> です。: This map is hard to read. | Peta ini sulit dilihat. | ဒီမြေပုံက ကြည့်ရခက်ပါတယ်။
        from: 見[み]る
        also: みづらい
        why: Drop る and add にくい. | Buang る, tambah にくい. | る ဖြုတ်ပြီး にくい ထည့်ပါ။
      - order:
          これ は <覚[おぼ]えやすい / 番号[ばんごう] / です>。: This is an easy number to remember. | Ini nomor yang mudah diingat. | ဒါက မှတ်ရလွယ်တဲ့ နံပါတ်ပါ။
  make-ku-suru:
    means: make something … | membuat jadi … | …အောင် လုပ်တယ်
    formation: い → く + する; な-adjective or noun + に + する | い → く + する; kata sifat な atau kata benda + に + する | い → く + する; な နာမဝိသေသန၊ နာမ် + に + する
    explain: Someone changes a thing on purpose. The thing changed takes を. | Seseorang sengaja mengubah sesuatu. Yang diubah memakai を. | တစ်ယောက်ယောက်က တမင် ပြောင်းလဲလိုက်တာပါ။ အပြောင်းခံရတဲ့ အရာမှာ を သုံးပါတယ်။
    mistake:
      wrong: 部屋[へや] を きれく します。
      right: 部屋[へや] を きれい に します。
      why: きれい is a な-adjective. | きれい adalah kata sifat な. | きれい က な နာမဝိသေသနပါ။
    neighbour:
      〜く・〜に なる: With なる the thing changes by itself. | Dengan なる, berubah sendiri. | なる က အလိုလို ပြောင်းတာပါ။
    examples:
      - テレビ の 音[おと] を <小[ちい]さく して> ください。: Please turn the TV down. | Tolong kecilkan suara TV. | တီဗီအသံ တိုးပေးပါ။
      - お風呂[ふろ] を <きれい に しました>。: I got the bath clean. | Saya membersihkan bak mandi. | ရေချိုးကန်ကို သန့်အောင် လုပ်လိုက်ပါတယ်။
      - ご飯[はん] を <半分[はんぶん] に して> ください。: Make it half the rice, please. | Tolong nasinya dijadikan separuh. | ထမင်းကို တစ်ဝက်ပဲ လုပ်ပေးပါ။
    exercises:
      - choose:
          部屋[へや] を 明[あか]るく <しました>。: I made the room brighter. | Saya membuat kamar lebih terang. | အခန်းကို လင်းအောင် လုပ်လိုက်ပါတယ်။
        wrong:
          なりました: なる takes no を. | なる tidak memakai を. | なる နဲ့ を မတွဲပါဘူး။
          ありました: ある shows no change. | ある bukan perubahan. | ある က အပြောင်းအလဲ မပြပါဘူး။
      - choose:
          夜[よる] は 静[しず]か <に> して ください。: Please keep quiet at night. | Harap tenang pada malam hari. | ညဘက် တိတ်တိတ်နေပေးပါ။
        wrong:
          な: な comes before a noun. | な dipakai sebelum kata benda. | な က နာမ်ရှေ့မှာ သုံးတာပါ။
          を: 静[しず]か is not an object. | 静[しず]か bukan objek. | 静[しず]か က ကံပုဒ် မဟုတ်ပါဘူး။
      - type:
          髪[かみ] を <短[みじか]く> しました。: I had my hair cut short. | Saya memendekkan rambut. | ဆံပင် တိုအောင် ညှပ်လိုက်ပါတယ်။
        from: 短[みじか]い
        why: い becomes く before する. | い menjadi く sebelum する. | する ရှေ့မှာ い က く ဖြစ်ပါတယ်။
      - spot:
          もう少[すこ]し <安[やす]く> して ください。: Please make it a little cheaper. | Tolong kurangi harganya sedikit lagi. | နည်းနည်း ထပ်လျှော့ပေးပါ။
        error: 安[やす]い に
        why: An い-adjective takes く, not に. | Kata sifat い memakai く, bukan に. | い နာမဝိသေသနမှာ に မဟုတ်ဘဲ く သုံးပါတယ်။
passages:
  two-flats:
    title: Two flats to let | Dua apartemen disewakan | ငှားရန် အခန်းနှစ်ခန်း
    lines:
      - ¶ 北[きた] の マンション は 駅[えき] から 近[ちか]い し、 家具[かぐ] も あります。: The block to the north is near the station and furnished too. | Kondominium di utara dekat stasiun dan berperabot. | မြောက်ဘက်ကွန်ဒိုက ဘူတာနဲ့လည်း နီး၊ ပရိဘောဂလည်း ပါပါတယ်။
      - 家賃[やちん] は 七万円[ななまんえん] で、 駐車場[ちゅうしゃじょう] は ありません。: The rent is 70,000 yen, with no car park. | Sewanya 70.000 yen, tanpa tempat parkir. | အခန်းခ ယန်းခုနစ်သောင်းဖြစ်ပြီး ကားရပ်စရာ မရှိပါဘူး။
      - ¶ 南[みなみ] の アパート は 五万円[ごまんえん] で、 広[ひろ]い 和室[わしつ] が あります。: The flat to the south is 50,000 yen and has a large Japanese-style room. | Apartemen di selatan 50.000 yen, dengan kamar gaya Jepang yang luas. | တောင်ဘက်အခန်းက ယန်းငါးသောင်းဖြစ်ပြီး ဂျပန်ပုံစံအခန်းကျယ် ပါပါတယ်။
      - 駅[えき] から かなり 遠[とお]い です が、 駐車場[ちゅうしゃじょう] が 無料[むりょう] で 使[つか]えます。: It is quite far from the station, but you can park for free. | Lumayan jauh dari stasiun, tetapi parkirnya gratis. | ဘူတာနဲ့ တော်တော်ဝေးပေမဲ့ ကား အခမဲ့ ရပ်နိုင်ပါတယ်။
      - ¶ どちら も 日曜日[にちようび] に 見[み]られます。: Both can be viewed on Sunday. | Keduanya bisa dilihat hari Minggu. | နှစ်ခုလုံးကို တနင်္ဂနွေနေ့မှာ ကြည့်နိုင်ပါတယ်။
      - かぎ が 必要[ひつよう] な ので、 金曜日[きんようび] までに 電話[でんわ]して ください。: A key is needed, so please phone by Friday. | Karena perlu kunci, teleponlah paling lambat Jumat. | သော့လိုတဲ့အတွက် သောကြာနေ့ နောက်ဆုံးထား ဖုန်းဆက်ပါ။
    questions:
      - ask: What does the cheaper flat offer? | Apa kelebihan apartemen yang lebih murah? | ဈေးသက်သာတဲ့ အခန်းမှာ ဘာအားသာချက် ရှိသလဲ။
        right: 駐車場[ちゅうしゃじょう] が 使[つか]える
        wrong:
          - 駅[えき] から 近[ちか]い
          - 家具[かぐ] が 使[つか]える
        evidence: 4
      - ask: What must you do to view a flat? | Apa yang harus dilakukan untuk melihat apartemen? | အခန်းကြည့်ဖို့ ဘာလုပ်ရမလဲ။
        right: 金曜日[きんようび] までに 電話[でんわ]する
        wrong:
          - 日曜日[にちようび] に 電話[でんわ]する
          - 金曜日[きんようび] に かぎ を 返[かえ]す
        evidence: 6
  emma-moves:
    title: Emma's diary | Buku harian Emma | အမ်မာရဲ့ ဒိုင်ယာရီ
    lines:
      - ¶ 今日[きょう]、 やっと 引[ひ]っ越[こ]し が 終[お]わった。: The move was finally over today. | Hari ini akhirnya pindahan selesai. | ဒီနေ့ နောက်ဆုံးတော့ အိမ်ပြောင်းတာ ပြီးသွားပြီ။
      - 前[まえ] の 寮[りょう] は 安[やす]かった が、 壁[かべ] が 薄[うす]すぎて、 隣[となり] の 声[こえ] が よく 聞[き]こえた。: The dormitory was cheap, but the walls were so thin that I could hear next door. | Asrama dulu murah, tetapi dindingnya terlalu tipis sehingga suara tetangga terdengar jelas. | အရင်အဆောင်က ဈေးချိုပေမဲ့ နံရံပါးလွန်းလို့ ဘေးခန်းအသံ ကြားနေရတယ်။
      - 今度[こんど] の 部屋[へや] は 静[しず]か だ し、 会社[かいしゃ] にも 通[かよ]いやすい。: The new room is quiet and handy for work too. | Kamar baru ini tenang, ke kantor pun mudah. | အခုအခန်းက တိတ်လည်းတိတ်၊ ရုံးသွားရလည်း လွယ်တယ်။
      - ¶ 午後[ごご]、 ミン さん と 荷物[にもつ] を 片付[かたづ]けた。: In the afternoon Min and I put my things away. | Sorenya saya membereskan barang bersama Min. | နေ့လယ်မှာ ကိုမင်းနဲ့အတူ ပစ္စည်းတွေ ရှင်းတယ်။
      - でも、 ガス は 明日[あした] から な ので、 料理[りょうり] が できなかった。: But the gas starts tomorrow, so we couldn't cook. | Namun gas baru menyala besok, jadi kami tidak bisa memasak. | ဒါပေမဲ့ ဂတ်စ်က မနက်ဖြန်မှ ရမှာမို့ မချက်နိုင်ခဲ့ဘူး။
      - 二人[ふたり] で ベランダ に 座[すわ]って、 おにぎり を 食[た]べた。: We sat on the balcony and ate rice balls. | Kami duduk di balkon dan makan onigiri. | နှစ်ယောက်သား ဝရန်တာမှာ ထိုင်ပြီး ထမင်းဆုပ် စားကြတယ်။
    questions:
      - ask: What was wrong with the dormitory? | Apa kekurangan asrama itu? | အဆောင်က ဘာအဆင်မပြေတာလဲ။
        right: うるさかった
        wrong:
          - 高[たか]すぎた
          - 暗[くら]かった
        evidence: 2
      - ask: Why did they eat rice balls? | Mengapa mereka makan onigiri? | ဘာကြောင့် ထမင်းဆုပ် စားခဲ့တာလဲ။
        right: ガス が 使[つか]えなかった から
        wrong:
          - 水道[すいどう] が 使[つか]えなかった から
          - 時間[じかん] が なかった から
        evidence: 5
dialogues:
  viewing:
    title: A room with a view | Kamar berpemandangan | ရှုခင်းမြင်ရတဲ့ အခန်း
    scene: home
    lines:
      - (man) こちら です。 去年[きょねん] 建[た]てた マンション です。: Here we are. The block was built last year. | Ini dia. Kondominium yang dibangun tahun lalu. | ဒီမှာပါ။ မနှစ်က ဆောက်ထားတဲ့ ကွန်ဒိုပါ။
      - (emma) 立派[りっぱ] です ね。 富士山[ふじさん] は 見[み]えます か。: It's impressive. Can you see Mount Fuji? | Megah, ya. Gunung Fuji terlihat? | ခမ်းနားတယ်နော်။ ဖူဂျီတောင် မြင်ရလား။
      - (man) ベランダ からは 見[み]えません が、 お風呂[ふろ] の 窓[まど] から 見[み]えます。: Not from the balcony, but you can from the bathroom window. | Dari balkon tidak, tetapi dari jendela kamar mandi terlihat. | ဝရန်တာကတော့ မမြင်ရပေမဲ့ ရေချိုးခန်းပြတင်းက မြင်ရပါတယ်။
      - (emma) 素晴[すば]らしい！ でも、 八万円[はちまんえん] は 高[たか]すぎます。: Wonderful! But 80,000 yen is too much. | Luar biasa! Tapi 80.000 yen terlalu mahal. | သိပ်ကောင်းတာပဲ။ ဒါပေမဲ့ ယန်းရှစ်သောင်းက များလွန်းတယ်။
      - (man) 家賃[やちん] は 安[やす]く できません が、 駐車場[ちゅうしゃじょう] を 無料[むりょう] に します。: I can't lower the rent, but I'll make the parking free. | Sewanya tidak bisa turun, tetapi parkirnya saya gratiskan. | အခန်းခ မလျှော့နိုင်ပေမဲ့ ကားရပ်ခကို အခမဲ့ လုပ်ပေးပါမယ်။
      - (emma) 私[わたし]、 自転車[じてんしゃ] しか 持[も]って いません よ。: But all I have is a bicycle. | Saya cuma punya sepeda, lho. | ကျွန်မမှာ စက်ဘီးပဲ ရှိတာလေ။
    questions:
      - ask: From where can Mount Fuji be seen? | Dari mana Gunung Fuji terlihat? | ဖူဂျီတောင်ကို ဘယ်က မြင်ရသလဲ။
        right: お風呂[ふろ]
        wrong:
          - ベランダ
          - 駐車場[ちゅうしゃじょう]
        evidence: 3
      - ask: What does the agent offer? | Apa tawaran agen itu? | ပွဲစားက ဘာကမ်းလှမ်းသလဲ။
        right: Free parking | Parkir gratis | အခမဲ့ ကားရပ်ခွင့်
        wrong:
          - Lower rent | Sewa lebih murah | အခန်းခ လျှော့ပေးတာ
          - A free bicycle | Sepeda gratis | အခမဲ့ စက်ဘီး
        evidence: 5
  cupboard:
    title: A voice in the cupboard | Suara dari lemari | ဗီရိုထဲက အသံ
    scene: home
    lines:
      - (ono) ミン さん、 ここ の 生活[せいかつ] に 慣[な]れました か。: Min, have you got used to life here? | Min, sudah terbiasa hidup di sini? | ကိုမင်းရေ၊ ဒီမှာ နေရတာ အသားကျပြီလား။
      - (min) はい。 近所[きんじょ] の 人[ひと] も 親切[しんせつ] だ し、 住[す]みやすい です。: Yes. The neighbours are kind and it's easy to live here. | Ya. Tetangganya baik, nyaman ditinggali. | ဟုတ်ကဲ့။ အိမ်နီးချင်းတွေလည်း သဘောကောင်းလို့ နေလို့ကောင်းပါတယ်။
      - (min) でも、 最近[さいきん] 押[お]し入[い]れ から 変[へん] な 音[おと] が 聞[き]こえる んです。: But lately I hear a strange noise from the cupboard. | Tapi akhir-akhir ini terdengar suara aneh dari lemari dinding. | ဒါပေမဲ့ အခုတလော ဗီရိုထဲက အသံဆန်း ကြားနေရတယ်။
      - (ono) 水道[すいどう] の 音[おと] じゃありません か。: Isn't it the water pipes? | Bukan suara pipa air? | ရေပိုက်သံ မဟုတ်ဘူးလား။
      - (min) いいえ。 特[とく]に 魚[さかな] を 焼[や]く 時[とき]、 よく 聞[き]こえます。: No. I hear it especially when I grill fish. | Bukan. Terutama terdengar saat saya memanggang ikan. | မဟုတ်ပါဘူး။ အထူးသဖြင့် ငါးကင်တဲ့အခါ ကြားရတယ်။
      - (ono) ちょっと 開[あ]けます よ。 あら、 モチ！ ずっと 探[さが]して いた んです よ。: I'll just open it. Oh, Mochi! I've been looking for him all this time. | Saya buka, ya. Lho, Mochi! Dari tadi saya cari. | ခဏ ဖွင့်ကြည့်မယ်နော်။ အို၊ မိုချီ။ တောက်လျှောက် ရှာနေတာ။
      - (min) ねこ でした か。 安心[あんしん]しました。: So it was the cat. What a relief. | Ternyata kucing. Saya lega. | ကြောင်ကိုး။ စိတ်အေးသွားပြီ။
    questions:
      - ask: When does Min hear the noise most? | Kapan Min paling sering mendengar suara itu? | ကိုမင်းက အသံကို ဘယ်အချိန်မှာ အကြားရဆုံးလဲ။
        right: 料理[りょうり] を する 時[とき]
        wrong:
          - 水道[すいどう] を 使[つか]う 時[とき]
          - 掃除[そうじ] を する 時[とき]
        evidence: 5
      - ask: What was making the noise? | Apa sumber suara itu? | အသံက ဘာကြောင့်လဲ။
        right: ねこ
        wrong:
          - 水道[すいどう]
          - 近所[きんじょ] の 人[ひと]
        evidence: 7
checked: 十階[じゅっかい] 上[うえ] 後[あと] 辛[から]すぎます
