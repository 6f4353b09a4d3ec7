words:
  趣味:
    - hobby | hobi | ဝါသနာ
    - わたし の 趣味[しゅみ] は 料理[りょうり] と 散歩[さんぽ] です。: My hobbies are cooking and walking. | Hobi saya memasak dan berjalan-jalan. | ကျွန်မ ဝါသနာက ဟင်းချက်တာနဲ့ လမ်းလျှောက်တာပါ။
  できる:
    - to be able to do | bisa | လုပ်နိုင်တယ်; တတ်တယ်
    - 姉[あね] は 英語[えいご] が 少[すこ]し できます。: My sister can speak a little English. | Kakak saya bisa sedikit bahasa Inggris. | အစ်မက အင်္ဂလိပ်စကား နည်းနည်း တတ်ပါတယ်။
  スポーツ:
    - sport | olahraga | အားကစား
    - 一番[いちばん] 好[す]き な スポーツ は サッカー です。: My favourite sport is football. | Olahraga kesukaan saya sepak bola. | အကြိုက်ဆုံး အားကစားက ဘောလုံးပါ။
  上手:
    - skilful | pandai | ကျွမ်းကျင်တဲ့
    - 日本語[にほんご] が 上手[じょうず] に なりました ね。: Your Japanese has got good. | Bahasa Jepang Anda sudah bagus, ya. | ဂျပန်စကား ကျွမ်းလာပြီနော်။
  絵:
    - picture; drawing | gambar; lukisan | ပန်းချီ
    - これ は 写真[しゃしん] じゃありません。 絵[え] です。: This isn't a photo. It's a painting. | Ini bukan foto, tetapi lukisan. | ဒါ ဓာတ်ပုံ မဟုတ်ဘူး။ ပန်းချီပါ။
  ギター:
    - guitar | gitar | ဂစ်တာ
    - 兄[あに] に 古[ふる]い ギター を もらいました。: I got an old guitar from my brother. | Saya mendapat gitar tua dari kakak. | အစ်ကို့ဆီက ဂစ်တာအဟောင်း ရခဲ့ပါတယ်။
  弾く:
    - to play (strings, piano) | memainkan (gitar, piano) | တီးတယ်
    - ケン さん が 公園[こうえん] で ギター を 弾[ひ]いて います。: Ken is playing the guitar in the park. | Ken sedang bermain gitar di taman. | ကဲန်ဆန်း ပန်းခြံမှာ ဂစ်တာ တီးနေပါတယ်။
  練習:
    - practice | latihan | လေ့ကျင့်ခြင်း
    - 日曜日[にちようび] に サッカー の 練習[れんしゅう] が あります。: There is football practice on Sunday. | Hari Minggu ada latihan sepak bola. | တနင်္ဂနွေမှာ ဘောလုံး လေ့ကျင့်ရေး ရှိပါတယ်။
  下手:
    - unskilful | tidak pandai | ညံ့တဲ့
    - 歌[うた] は 好[す]き です が、 下手[へた] です。: I like singing, but I'm bad at it. | Saya suka menyanyi, tetapi tidak pandai. | သီချင်းဆိုရတာ ကြိုက်ပေမဲ့ ညံ့ပါတယ်။
  毎晩:
    - every night | setiap malam | ညတိုင်း
    - 毎晩[まいばん] 十一時[じゅういちじ] に 寝[ね]ます。: I go to bed at eleven every night. | Setiap malam saya tidur pukul sebelas. | ညတိုင်း ဆယ့်တစ်နာရီ အိပ်ပါတယ်။
  習う:
    - to learn (from someone) | belajar (dari guru) | သင်ယူတယ်
    - 小野[おの] さん に 日本[にほん] の 料理[りょうり] を 習[なら]いました。: I learned Japanese cooking from Mrs Ono. | Saya belajar masakan Jepang dari Bu Ono. | အိုနိုဆန်းဆီမှာ ဂျပန်ဟင်း သင်ခဲ့ပါတယ်။
  ゲーム:
    - game | gim; permainan | ဂိမ်း
    - 弟[おとうと] は スマホ で ゲーム を して います。: My brother is playing a game on his phone. | Adik sedang bermain gim di ponsel. | ညီက ဖုန်းနဲ့ ဂိမ်း ဆော့နေပါတယ်။
  動物:
    - animal | hewan | တိရစ္ဆာန်
    - 犬[いぬ] や ねこ など の 動物[どうぶつ] が 好[す]き です。: I like animals such as dogs and cats. | Saya suka hewan seperti anjing dan kucing. | ခွေး၊ ကြောင်လို တိရစ္ဆာန်တွေ ချစ်ပါတယ်။
  得意:
    - one's strong point | jago; andalan | ပိုင်နိုင်တဲ့
    - わたし の 得意[とくい] な 料理[りょうり] は カレー です。: My best dish is curry. | Masakan andalan saya kari. | ကျွန်မ အပိုင်ဆုံး ဟင်းက ကာရီပါ။
  〜匹:
    - counter for small animals | ekor | ကောင်
    - 庭[にわ] に ねこ が 二匹[にひき] います。: There are two cats in the garden. | Di halaman ada dua ekor kucing. | ခြံထဲမှာ ကြောင် နှစ်ကောင် ရှိပါတယ်။
  描く:
    - to draw | menggambar | ပုံဆွဲတယ်
    - 子供[こども] が 花[はな] の 絵[え] を 描[か]きました。: The child drew a picture of a flower. | Anak itu menggambar bunga. | ကလေးက ပန်းပုံ ဆွဲပါတယ်။
  雑誌:
    - magazine | majalah | မဂ္ဂဇင်း
    - 喫茶店[きっさてん] で 車[くるま] の 雑誌[ざっし] を 読[よ]みました。: I read a car magazine in the café. | Saya membaca majalah mobil di kafe. | ကော်ဖီဆိုင်မှာ ကားမဂ္ဂဇင်း ဖတ်ခဲ့ပါတယ်။
  プール:
    - swimming pool | kolam renang | ရေကူးကန်
    - 夏[なつ] は 町[まち] の プール で 泳[およ]ぎます。: In summer I swim in the town pool. | Pada musim panas saya berenang di kolam kota. | နွေဆို မြို့ရေကူးကန်မှာ ရေကူးပါတယ်။
  かっこいい:
    - cool-looking | keren | စမတ်ကျတဲ့
    - かっこいい 自転車[じてんしゃ] です ね。: That's a cool bicycle. | Sepedanya keren, ya. | စက်ဘီးက မိုက်တယ်နော်။
  〜冊:
    - counter for books | buah (buku) | အုပ်
    - ノート を 三冊[さんさつ] 買[か]いました。: I bought three notebooks. | Saya membeli tiga buku catatan. | မှတ်စုစာအုပ် သုံးအုပ် ဝယ်ခဲ့ပါတယ်။
  踊る:
    - to dance | menari | ကခုန်တယ်
    - パーティー で 歌[うた]って、 踊[おど]りました。: We sang and danced at the party. | Di pesta kami menyanyi dan menari. | ပါတီမှာ ဆိုကြ၊ ကကြပါတယ်။
  漫画:
    - comics; manga | komik | ရုပ်ပြ
    - この 漫画[まんが] は 絵[え] が きれい です。: This manga has beautiful pictures. | Komik ini gambarnya indah. | ဒီရုပ်ပြက ပုံလှပါတယ်။
  鳥:
    - bird | burung | ငှက်
    - 木[き] に 青[あお]い 鳥[とり] が います。: There's a blue bird in the tree. | Ada burung biru di pohon. | သစ်ပင်ပေါ်မှာ ငှက်ပြာလေး ရှိပါတယ်။
  苦手:
    - one's weak point | kelemahan; kurang suka | မပိုင်တဲ့; မနှစ်သက်တဲ့
    - 朝[あさ] が 苦手[にがて] で、 いつも 眠[ねむ]い です。: I'm no good at mornings and am always sleepy. | Saya susah bangun pagi dan selalu mengantuk. | မနက်စောစော မထနိုင်လို့ အမြဲ အိပ်ငိုက်ပါတယ်။
  試合:
    - match | pertandingan | ပြိုင်ပွဲ
    - テレビ で サッカー の 試合[しあい] を 見[み]ます。: I watch the football match on TV. | Saya menonton pertandingan bola di TV. | တီဗီမှာ ဘောလုံးပွဲ ကြည့်ပါတယ်။
  釣り:
    - fishing | memancing | ငါးမျှားခြင်း
    - 石川[いしかわ] さん は 海[うみ] へ 釣[つ]り に 行[い]きました。: Mr Ishikawa went sea fishing. | Pak Ishikawa pergi memancing ke laut. | အီရှိကာဝါဆန်း ပင်လယ်ကို ငါးသွားမျှားပါတယ်။
  登る:
    - to climb | mendaki | (တောင်) တက်တယ်
    - 来年[らいねん] は 富士山[ふじさん] に 登[のぼ]りたい です。: Next year I want to climb Fuji. | Tahun depan saya ingin mendaki Fuji. | နောက်နှစ် ဖူဂျီတောင် တက်ချင်ပါတယ်။
  アニメ:
    - anime | anime | ကာတွန်းကား
    - 日本[にほん] の アニメ を 見[み]て、 日本語[にほんご] の 勉強[べんきょう] を 始[はじ]めました。: I watched Japanese anime and took up Japanese. | Saya menonton anime, lalu mulai belajar bahasa Jepang. | ဂျပန်ကာတွန်းကား ကြည့်ပြီး ဂျပန်စာ စသင်ခဲ့ပါတယ်။
  いろいろ:
    - various | bermacam-macam | အမျိုးမျိုး
    - 学校[がっこう] に いろいろ な 国[くに] の 人[ひと] が います。: There are people from various countries at school. | Di sekolah ada orang dari berbagai negara. | ကျောင်းမှာ နိုင်ငံအမျိုးမျိုးက လူတွေ ရှိပါတယ်။
  たいてい:
    - usually | biasanya | များသောအားဖြင့်
    - 日曜日[にちようび] は たいてい うち に います。: I'm usually at home on Sundays. | Hari Minggu biasanya saya di rumah. | တနင်္ဂနွေဆို များသောအားဖြင့် အိမ်မှာပါ။
  野球:
    - baseball | bisbol | ဘေ့စ်ဘော
    - 高校[こうこう] で 三年[さんねん] 野球[やきゅう] を しました。: I played baseball for three years at high school. | Di SMA saya bermain bisbol tiga tahun. | အထက်တန်းမှာ ဘေ့စ်ဘော သုံးနှစ် ကစားခဲ့ပါတယ်။
  カラオケ:
    - karaoke | karaoke | ကာရာအိုကေ
    - カラオケ で 二時間[にじかん] 歌[うた]いました。: We sang karaoke for two hours. | Kami menyanyi dua jam di karaoke. | ကာရာအိုကေမှာ နှစ်နာရီကြာ သီချင်းဆိုခဲ့ပါတယ်။
  男の子:
    - boy | anak laki-laki | ယောက်ျားလေး
    - 姉[あね] の 子供[こども] は 元気[げんき] な 男[おとこ]の子[こ] です。: My sister's child is a lively boy. | Anak kakak saya laki-laki yang lincah. | အစ်မရဲ့ ကလေးက သွက်လက်တဲ့ ယောက်ျားလေးပါ။
  ピアノ:
    - piano | piano | စန္ဒရား
    - 妹[いもうと] は 五歳[ごさい] から ピアノ を 習[なら]って います。: My sister has learned piano since she was five. | Adik belajar piano sejak umur lima tahun. | ညီမက ငါးနှစ်ကတည်းက စန္ဒရား သင်နေပါတယ်။
  話:
    - talk; story | cerita; pembicaraan | ပြောတဲ့စကား; ဇာတ်လမ်း
    - 青木[あおき] さん の 山[やま] の 話[はなし] は 面白[おもしろ]い です。: Mr Aoki's mountain stories are interesting. | Cerita gunung Pak Aoki menarik. | အာအိုကိဆန်းရဲ့ တောင်တက်ဇာတ်လမ်းတွေ စိတ်ဝင်စားစရာပါ။
kanji:
  話:
    - talk | bicara | ပြောဆို
    - <Words> roll off the <tongue> when you <talk>. | <Kata> demi kata meluncur dari <lidah> saat Anda <bicara>. | <စကား> တွေ <လျှာ> ပေါ်က လိမ့်ထွက်လာအောင် <ပြောဆို> ပါတယ်။
  語:
    - language | bahasa | ဘာသာစကား
    - Get <five> <words> out of your <mouth>, and you have begun a <language>. | Ucapkan <lima> <kata> dengan <mulut>, dan Anda mulai punya <bahasa> baru. | <စကား> <ငါး> ခွန်း <ပါးစပ်> က ထွက်ပြီဆို <ဘာသာစကား> တစ်ခု စတတ်ပါပြီ။
  読:
    - read | membaca | ဖတ်
    - Bookshops <sell> <words> for you to <read>. | Toko buku <menjual> <kata> bagi yang suka <membaca>. | စာအုပ်ဆိုင်က <စကား> တွေကို <ရောင်း> တာ ဝယ်ပြီး <ဖတ်> ဖို့ပါ။
  書:
    - write | menulis | ရေး
    - Take up your <brush> as the <sun> rises, and <write>. | Ambil <kuas> saat <matahari> terbit, lalu mulailah <menulis>. | <နေ> ထွက်တာနဲ့ <စုတ်တံ> ကိုင်ပြီး စာ <ရေး> ပါတယ်။
grammar:
  ga-jouzu:
    means: be good at | pandai | …ကျွမ်းကျင်တယ်
    formation: person は + skill が + 上手[じょうず] です | orang は + keahlian が + 上手[じょうず] です | လူ は + အတတ် が + 上手[じょうず] です
    explain: The skill takes が, as it does with 下手[へた], 得意[とくい] and 苦手[にがて]. 上手[じょうず] is praise, so for yourself say 得意[とくい]. | Keahliannya memakai が, begitu pula dengan 下手[へた], 得意[とくい], dan 苦手[にがて]. 上手[じょうず] adalah pujian; untuk diri sendiri pakai 得意[とくい]. | အတတ်ကို が နဲ့ ပြပါတယ်။ 上手[じょうず] က ချီးကျူးစကားမို့ ကိုယ့်အတွက် 得意[とくい] သုံးပါ။
    mistake:
      wrong: 母[はは] は 歌[うた] を 上手[じょうず] です。
      right: 母[はは] は 歌[うた] が 上手[じょうず] です。
      why: An adjective takes no を. | Kata sifat tidak memakai を. | နာမဝိသေသနမှာ を မသုံးပါဘူး။
    neighbour:
      〜が 好[す]き です: That is liking, not skill. | Itu kesukaan, bukan keahlian. | အဲဒါက ကြိုက်တာပါ။
    slip: particle
    examples:
      - アニ さん は 料理[りょうり] <が 上手[じょうず] です>。: Ani is good at cooking. | Ani pandai memasak. | အာနီဆန်း ဟင်းချက် ကျွမ်းပါတယ်။
      - 絵[え] <が 上手[じょうず] です> ね。: You're good at drawing. | Anda pandai menggambar, ya. | ပုံဆွဲ တော်တယ်နော်။
      - だれ が 一番[いちばん] サッカー <が 上手[じょうず] です> か。: Who is best at football? | Siapa yang paling pandai main bola? | ဘယ်သူ ဘောလုံး အတော်ဆုံးလဲ။
    exercises:
      - choose:
          ケン さん は ギター <が> 上手[じょうず] です。: Ken is good at the guitar. | Ken pandai bermain gitar. | ကဲန်ဆန်း ဂစ်တာ တော်ပါတယ်။
        wrong:
          を: 上手[じょうず] is not a verb. | 上手[じょうず] bukan kata kerja. | 上手[じょうず] က ကြိယာ မဟုတ်ပါဘူး။
          に: The skill takes が. | Keahlian memakai が. | အတတ်မှာ が ပါ။
      - choose:
          先生[せんせい] は 英語[えいご] が <上手[じょうず]> です。: The teacher is good at English. | Guru pandai berbahasa Inggris. | ဆရာ အင်္ဂလိပ်စာ တော်ပါတယ်။
        wrong:
          下手[へた]: This is the opposite. | Ini kebalikannya. | ဒါက ဆန့်ကျင်ဘက်ပါ။
          好[す]き: This means “likes”. | Ini berarti “suka”. | ဒါက “ကြိုက်” ပါ။
      - order:
          エマ さん は <写真[しゃしん] / が / 上手[じょうず] / です>。: Emma is good at photography. | Emma pandai memotret. | အမ်မာဆန်း ဓာတ်ပုံရိုက် တော်ပါတယ်။
      - spot:
          父[ちち] は 掃除[そうじ] <が> 下手[へた] です。: My father is bad at cleaning. | Ayah tidak pandai bersih-bersih. | အဖေ သန့်ရှင်းရေး ညံ့ပါတယ်။
        error: を
        why: 下手[へた] also takes が. | 下手[へた] juga memakai が. | 下手[へた] မှာလည်း が ပါ။
  koto-ga-dekiru:
    means: can do | bisa melakukan | …နိုင်တယ်; …တတ်တယ်
    formation: dictionary form + こと が できます | bentuk kamus + こと が できます | အဘိဓာန်ပုံစံ + こと が できます
    explain: こと turns the verb into a noun, and できます says it is possible. It covers both skill and opportunity. | こと menjadikan kata kerja sebuah benda, dan できます berarti bisa. Dipakai untuk kemampuan maupun kesempatan. | こと က ကြိယာကို နာမ်ဖြစ်စေပါတယ်။ “တတ်” ရော “နိုင်” ရော ဖြစ်ပါတယ်။
    mistake:
      wrong: 泳[およ]ぐ できます。
      right: 泳[およ]ぐ こと が できます。
      why: A verb needs こと が first. | Kata kerja perlu こと が. | ကြိယာနောက် こと が လိုပါတယ်။
    neighbour:
      〜て も いい です: That is permission. | Itu izin. | အဲဒါက ခွင့်ပြုချက်ပါ။
    examples:
      - 漢字[かんじ] を 少[すこ]し <読[よ]む こと が できます>。: I can read a few kanji. | Saya bisa membaca sedikit kanji. | ခန်းဂျီး နည်းနည်း ဖတ်တတ်ပါတယ်။
      - コンビニ で 荷物[にもつ] を <送[おく]る こと が できます>。: You can send parcels at convenience stores. | Di minimarket bisa mengirim paket. | ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ ပါဆယ် ပို့နိုင်ပါတယ်။
      - 足[あし] が 痛[いた]くて、 <走[はし]る こと が できません>。: My leg hurts and I can't run. | Kaki sakit, saya tidak bisa berlari. | ခြေထောက်နာလို့ မပြေးနိုင်ပါဘူး။
    exercises:
      - choose:
          ギター を <弾[ひ]く> こと が できます。: I can play the guitar. | Saya bisa bermain gitar. | ဂစ်တာ တီးတတ်ပါတယ်။
        wrong:
          弾[ひ]いて: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
          弾[ひ]きます: ます does not go before こと. | ます tidak dipakai sebelum こと. | こと ရှေ့ ます မထားပါဘူး။
      - choose:
          ここ から 海[うみ] を 見[み]る こと <が> できます。: You can see the sea from here. | Dari sini bisa melihat laut. | ဒီကနေ ပင်လယ် ကြည့်နိုင်ပါတယ်။
        wrong:
          を: できる takes が. | できる memakai が. | できる မှာ が ပါ။
          で: こと is not a place or tool. | こと bukan tempat atau alat. | こと က နေရာ၊ ကိရိယာ မဟုတ်ပါဘူး။
      - type:
          自転車[じてんしゃ] に <乗[の]る> こと が できます か。: Can you ride a bicycle? | Bisa naik sepeda? | စက်ဘီး စီးတတ်လား။
        from: 乗[の]ります
        why: こと follows the dictionary form. | こと mengikuti bentuk kamus. | こと ရှေ့မှာ အဘိဓာန်ပုံစံပါ။
      - order:
          <すし を / 作[つく]る / こと が / できます>。: I can make sushi. | Saya bisa membuat sushi. | ဆူရှီ လုပ်တတ်ပါတယ်။
  hobby-koto-desu:
    means: my hobby is doing | hobi saya adalah | ဝါသနာက …တာပါ
    formation: 趣味[しゅみ] は + dictionary form + こと です | 趣味[しゅみ] は + bentuk kamus + こと です | 趣味[しゅみ] は + အဘိဓာန်ပုံစံ + こと です
    explain: To name an activity before です, turn it into a noun with こと. の is not used here. | Untuk menyebut kegiatan sebelum です, tambahkan こと. Di sini の tidak dipakai. | です ရှေ့မှာ ကြိယာကို “တာ” လို こと နဲ့ နာမ်ပြောင်းပါ။ ဒီမှာ の မသုံးပါဘူး။
    mistake:
      wrong: 趣味[しゅみ] は 本[ほん] を 読[よ]みます。
      right: 趣味[しゅみ] は 本[ほん] を 読[よ]む こと です。
      why: A hobby is a thing, so add こと です. | Hobi disebut dengan kata benda, jadi tambahkan こと です. | ဝါသနာက နာမ်မို့ こと です ထည့်ပါ။
    neighbour:
      趣味[しゅみ] は 音楽[おんがく] です: A noun needs no こと. | Kata benda tidak perlu こと. | နာမ်မှာ こと မလိုပါဘူး။
    examples:
      - 趣味[しゅみ] は 映画[えいが] を <見[み]る こと です>。: My hobby is watching films. | Hobi saya menonton film. | ဝါသနာက ရုပ်ရှင်ကြည့်တာပါ။
      - 小野[おの] さん の 趣味[しゅみ] は 野菜[やさい] を <作[つく]る こと です>。: Mrs Ono's hobby is growing vegetables. | Hobi Bu Ono menanam sayur. | အိုနိုဆန်းရဲ့ ဝါသနာက အသီးအရွက် စိုက်တာပါ။
      - モチ の 仕事[しごと] は <寝[ね]る こと です>。: Mochi's job is sleeping. | Pekerjaan Mochi adalah tidur. | မိုချီရဲ့ အလုပ်က အိပ်တာပါ။
    exercises:
      - choose:
          趣味[しゅみ] は 歌[うた]う <こと> です。: My hobby is singing. | Hobi saya menyanyi. | ဝါသနာက သီချင်းဆိုတာပါ။
        wrong:
          物[もの]: This is a physical thing. | Ini benda nyata. | ဒါက ပစ္စည်းပါ။
          ほう: ほう is for comparing. | ほう untuk membandingkan. | ほう က နှိုင်းယှဉ်ဖို့ပါ။
      - choose:
          趣味[しゅみ] は 町[まち] を <歩[ある]く> こと です。: My hobby is walking round town. | Hobi saya menyusuri kota. | ဝါသနာက မြို့ထဲ လျှောက်တာပါ။
        wrong:
          歩[ある]いて: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
          歩[ある]き: This is only the stem. | Ini hanya pangkalnya. | ဒါက ကြိယာရင်းပဲ ရှိပါတယ်။
      - order:
          趣味[しゅみ] は <写真[しゃしん] を / 撮[と]る / こと / です>。: My hobby is taking photos. | Hobi saya memotret. | ဝါသနာက ဓာတ်ပုံရိုက်တာပါ။
      - type:
          趣味[しゅみ] は 音楽[おんがく] を <聞[き]く> こと です。: My hobby is listening to music. | Hobi saya mendengarkan musik. | ဝါသနာက သီချင်းနားထောင်တာပါ။
        from: 聞[き]きます
        why: き becomes く. | き menjadi く. | き က く ဖြစ်ပါတယ်။
  no-ga-suki:
    means: like doing | suka melakukan | …ရတာ ကြိုက်တယ်
    formation: dictionary form + の が 好[す]き です | bentuk kamus + の が 好[す]き です | အဘိဓာန်ပုံစံ + の が 好[す]き です
    explain: の turns a verb into a noun so that it can take が. It also works with 嫌[きら]い and 上手[じょうず]. | の menjadikan kata kerja sebuah benda agar bisa diberi が. Bisa juga dengan 嫌[きら]い dan 上手[じょうず]. | の က “တာ” လိုပဲ ကြိယာကို နာမ်ဖြစ်စေပါတယ်။ 嫌[きら]い၊ 上手[じょうず] နဲ့လည်း သုံးပါတယ်။
    mistake:
      wrong: 走[はし]る が 好[す]き です。
      right: 走[はし]る の が 好[す]き です。
      why: Put の before が. | Taruh の sebelum が. | が ရှေ့မှာ の ထည့်ပါ။
    neighbour:
      〜たい です: That is a wish, not a lasting taste. | Itu keinginan, bukan kesukaan. | အဲဒါက လုပ်ချင်တာပါ။
    examples:
      - 動物[どうぶつ] と <遊[あそ]ぶ の が 好[す]き です>。: I like playing with animals. | Saya suka bermain dengan hewan. | တိရစ္ဆာန်တွေနဲ့ ဆော့ရတာ ကြိုက်ပါတယ်။
      - 母[はは] は 人[ひと] と <話[はな]す の が 好[す]き です>。: My mother likes talking to people. | Ibu suka mengobrol dengan orang. | အမေက လူတွေနဲ့ စကားပြောရတာ ကြိုက်ပါတယ်။
      - 雨[あめ] の 日[ひ] は うち に <いる の が 好[す]き です>。: On rainy days I like staying home. | Saat hujan saya suka di rumah. | မိုးရွာရင် အိမ်မှာ နေရတာ ကြိုက်ပါတယ်။
    exercises:
      - choose:
          海[うみ] で 泳[およ]ぐ <の が> 好[す]き です。: I like swimming in the sea. | Saya suka berenang di laut. | ပင်လယ်မှာ ရေကူးရတာ ကြိုက်ပါတယ်။
        wrong:
          が: The verb needs の. | Kata kerja perlu の. | ကြိယာနောက် の လိုပါတယ်။
          の に: 好[す]き takes が. | 好[す]き memakai が. | 好[す]き မှာ が ပါ။
      - choose:
          ケン さん は 早[はや]く <起[お]きる> の が 嫌[きら]い です。: Ken hates getting up early. | Ken tidak suka bangun pagi. | ကဲန်ဆန်း စောစောထရတာ မကြိုက်ပါဘူး။
        wrong:
          起[お]きて: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
          起[お]きます: ます does not go before の. | ます tidak dipakai sebelum の. | の ရှေ့ ます မထားပါဘူး။
      - order:
          <手紙[てがみ] を / もらう / の が / 好[す]き です>。: I like getting letters. | Saya suka menerima surat. | စာရတာကို ကြိုက်ပါတယ်။
      - spot:
          森[もり] さん は <教[おし]える の> が 上手[じょうず] です。: Ms Mori is good at teaching. | Bu Mori pandai mengajar. | မိုရိဆန်း အသင်အပြ ကောင်းပါတယ်။
        error: 教[おし]える
        why: The verb needs の before が. | Kata kerja perlu の sebelum が. | が ရှေ့မှာ の လိုပါတယ်။
  mae-ni:
    means: before | sebelum | မ…ခင်
    formation: dictionary form, or noun + の, + 前[まえ] に | bentuk kamus, atau benda + の, + 前[まえ] に | အဘိဓာန်ပုံစံ၊ နာမ် + の + 前[まえ] に
    explain: The verb before 前[まえ] に stays in the dictionary form, even when the sentence is past. | Kata kerja sebelum 前[まえ] に selalu bentuk kamus, meskipun kalimatnya lampau. | “မ…ခင်” လို အငြင်း မသုံးပါဘူး။ အတိတ်ဝါကျမှာလည်း အဘိဓာန်ပုံစံပဲ သုံးပါတယ်။
    mistake:
      wrong: 寝[ね]ない 前[まえ] に 本[ほん] を 読[よ]みます。
      right: 寝[ね]る 前[まえ] に 本[ほん] を 読[よ]みます。
      why: The verb is not negative. | Kata kerjanya tidak negatif. | ကြိယာက အငြင်း မဖြစ်ရပါဘူး။
    neighbour:
      〜て から: That means “after”. | Itu berarti “setelah”. | အဲဒါက “ပြီးမှ” ပါ။
    examples:
      - プール に <入[はい]る 前[まえ] に>、 シャワー を 浴[あ]びます。: I shower before getting in the pool. | Saya mandi sebelum masuk kolam. | ကန်ထဲ မဆင်းခင် ရေချိုးပါတယ်။
      - <仕事[しごと] の 前[まえ] に> コーヒー を 飲[の]みます。: I drink coffee before work. | Saya minum kopi sebelum kerja. | အလုပ်မစခင် ကော်ဖီ သောက်ပါတယ်။
      - 日本[にほん] に <来[く]る 前[まえ] に>、 介護[かいご] を 習[なら]いました。: I learned care work before coming to Japan. | Saya belajar perawatan sebelum ke Jepang. | ဂျပန် မလာခင် ပြုစုရေး သင်ခဲ့ပါတယ်။
    exercises:
      - choose:
          <出[で]かける> 前[まえ] に、 窓[まど] を 閉[し]めました。: I shut the window before going out. | Saya menutup jendela sebelum pergi. | အပြင်မထွက်ခင် ပြတင်း ပိတ်ခဲ့ပါတယ်။
        wrong:
          出[で]かけて: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
          出[で]かけました: This verb is never past. | Kata kerja ini tidak lampau. | ဒီကြိယာက အတိတ် မဖြစ်ရပါဘူး။
      - choose:
          テスト <の> 前[まえ] に 練習[れんしゅう]します。: I practise before the test. | Saya berlatih sebelum tes. | စာမေးပွဲ မတိုင်ခင် လေ့ကျင့်ပါတယ်။
        wrong:
          が: A noun joins with の. | Benda disambung dengan の. | နာမ်ကို の နဲ့ ဆက်ပါတယ်။
          な: な is for adjectives. | な untuk kata sifat. | な က နာမဝိသေသနအတွက်ပါ။
      - type:
          <食[た]べる> 前[まえ] に 写真[しゃしん] を 撮[と]りました。: I took a photo before eating. | Saya memotret sebelum makan. | မစားခင် ဓာတ်ပုံ ရိုက်ခဲ့ပါတယ်။
        from: 食[た]べます
        why: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
      - order:
          <暗[くら]く / なる / 前[まえ] に / 帰[かえ]りましょう>。: Let's go home before it gets dark. | Mari pulang sebelum gelap. | မမှောင်ခင် ပြန်ရအောင်။
  nagara:
    means: while doing | sambil | …ရင်း
    formation: ます → ながら | ます → ながら | ます → ながら
    explain: One person does two things at once. The main action comes last. | Satu orang melakukan dua hal sekaligus. Kegiatan utamanya di akhir. | လူတစ်ယောက်တည်း နှစ်ခု တစ်ပြိုင်နက် လုပ်တာပါ။ အဓိကအလုပ်က နောက်မှာပါ။
    mistake:
      wrong: 歩[ある]く ながら 話[はな]します。
      right: 歩[ある]きながら 話[はな]します。
      why: ながら takes the place of ます. | ながら menggantikan ます. | ながら က ます နေရာမှာ ဝင်ပါတယ်။
    neighbour:
      〜て、〜: That is one after the other. | Itu berurutan. | အဲဒါက တစ်ခုပြီး တစ်ခုပါ။
    examples:
      - 歌[うた] を <歌[うた]いながら> 掃除[そうじ]します。: I sing while I clean. | Saya bersih-bersih sambil menyanyi. | သီချင်းဆိုရင်း သန့်ရှင်းရေး လုပ်ပါတယ်။
      - <働[はたら]きながら> 日本語[にほんご] を 習[なら]って います。: I'm learning Japanese while working. | Saya belajar bahasa Jepang sambil bekerja. | အလုပ်လုပ်ရင်း ဂျပန်စာ သင်နေပါတယ်။
      - スマホ を <見[み]ながら> 歩[ある]かないで ください。: Don't walk while looking at your phone. | Jangan berjalan sambil melihat ponsel. | ဖုန်းကြည့်ရင်း လမ်းမလျှောက်ပါနဲ့။
    exercises:
      - choose:
          おちゃ を <飲[の]みながら> 待[ま]ちます。: I'll wait while drinking tea. | Saya menunggu sambil minum teh. | ရေနွေးကြမ်း သောက်ရင်း စောင့်ပါမယ်။
        wrong:
          飲[の]むながら: Use the ます stem. | Pakai pangkal ます. | ます ဖြုတ်ထားတဲ့ပုံ သုံးပါ။
          飲[の]んで から: This means “after”. | Ini berarti “setelah”. | ဒါက “ပြီးမှ” ပါ။
      - choose:
          ギター を <弾[ひ]きながら> 歌[うた]います。: I sing while playing the guitar. | Saya menyanyi sambil bermain gitar. | ဂစ်တာတီးရင်း ဆိုပါတယ်။
        wrong:
          弾[ひ]いてながら: Not the て form. | Bukan bentuk て. | て ပုံစံ မဟုတ်ပါဘူး။
          弾[ひ]く 前[まえ] に: This means “before”. | Ini berarti “sebelum”. | ဒါက “မတီးခင်” ပါ။
      - type:
          音楽[おんがく] を <聞[き]きながら> 走[はし]ります。: I run while listening to music. | Saya berlari sambil mendengarkan musik. | သီချင်းနားထောင်ရင်း ပြေးပါတယ်။
        from: 聞[き]く
        why: ながら replaces ます. | ながら menggantikan ます. | ます နေရာမှာ ながら ပါ။
      - spot:
          ご飯[はん] を <食[た]べながら> 話[はな]しましょう。: Let's talk over a meal. | Mari bicara sambil makan. | ထမင်းစားရင်း ပြောရအောင်။
        error: 食[た]べるながら
        why: Drop る before ながら. | Buang る sebelum ながら. | ながら ရှေ့ る ဖြုတ်ပါ။
passages:
  football-club:
    title: Come and play football | Ayo main bola | ဘောလုံး လာကန်ကြပါ
    lines:
      - ¶ スポーツ を する の が 好[す]き です か。 一緒[いっしょ]に サッカー を しましょう。: Do you like sport? Come and play football with us. | Suka berolahraga? Mari main bola bersama. | အားကစား ကြိုက်လား။ အတူ ဘောလုံးကန်ရအောင်။
      - いろいろ な 国[くに] の 人[ひと] が います。 下手[へた] な 人[ひと] も だいじょうぶ です。: We have people from many countries. Poor players are welcome too. | Anggotanya dari berbagai negara. Yang belum pandai pun boleh. | နိုင်ငံစုံက လူတွေ ရှိပါတယ်။ မကျွမ်းလည်း ရပါတယ်။
      - 練習[れんしゅう] は 毎週[まいしゅう] 土曜日[どようび] で、 試合[しあい] は たいてい 日曜日[にちようび] です。: Practice is every Saturday, and matches are usually on Sunday. | Latihan tiap Sabtu, pertandingan biasanya Minggu. | စနေတိုင်း လေ့ကျင့်ပြီး ပွဲက များသောအားဖြင့် တနင်္ဂနွေပါ။
      - 来[く]る 前[まえ] に 靴[くつ] を 買[か]って ください。 シャツ は あげます。: Buy boots before you come. We give you a shirt. | Belilah sepatu sebelum datang. Kaus akan kami berikan. | မလာခင် ဖိနပ် ဝယ်ပါ။ အင်္ကျီ ပေးပါမယ်။
    questions:
      - ask: When is practice? | Kapan latihannya? | ဘယ်နေ့ လေ့ကျင့်လဲ။
        right: 土曜日[どようび]
        wrong:
          - 日曜日[にちようび]
          - 金曜日[きんようび]
        evidence: 3
      - ask: What must you buy? | Apa yang harus dibeli? | ဘာဝယ်ရမလဲ။
        right: 靴[くつ]
        wrong:
          - シャツ
          - 帽子[ぼうし]
        evidence: 4
  emma-sketches:
    title: Emma's sketchbooks | Buku sketsa Emma | အမ်မာရဲ့ ပုံဆွဲစာအုပ်
    lines:
      - ¶ わたし の 趣味[しゅみ] は 山[やま] に 登[のぼ]る こと です。: My hobby is climbing mountains. | Hobi saya mendaki gunung. | ကျွန်မ ဝါသနာက တောင်တက်တာပါ။
      - 山[やま] では 休[やす]みながら、 鳥[とり] や 動物[どうぶつ] の 絵[え] を 描[か]きます。 ノート は もう 五冊[ごさつ] に なりました。: As I rest there, I draw birds and animals. I have filled five notebooks. | Sambil istirahat saya menggambar burung dan hewan. Sudah lima buku. | နားရင်း ငှက်နဲ့ တိရစ္ဆာန်ပုံ ဆွဲပါတယ်။ ငါးအုပ် ရှိပါပြီ။
      - 先週[せんしゅう]、 男[おとこ]の子[こ] に 鳥[とり] の 絵[え] を 見[み]せました。: Last week I showed a boy a drawing of a bird. | Minggu lalu saya menunjukkan gambar burung kepada seorang anak laki-laki. | ပြီးခဲ့တဲ့အပတ်က ကောင်လေးတစ်ယောက်ကို ငှက်ပုံ ပြခဲ့ပါတယ်။
      - 「かっこいい 魚[さかな] です ね。」 もっと 練習[れんしゅう]しなければ なりません。: “What a cool fish!” I must practise more. | “Ikannya keren, ya.” Saya harus lebih banyak berlatih. | “ငါးက မိုက်တယ်” တဲ့။ ပိုလေ့ကျင့်ရပါဦးမယ်။
    questions:
      - ask: What was in the drawing Emma showed the boy? | Gambar apa yang ditunjukkan Emma? | အမ်မာ ပြတဲ့ပုံက ဘာပုံလဲ။
        right: 鳥[とり]
        wrong:
          - 魚[さかな]
          - 山[やま]
        evidence: 3
      - ask: How many notebooks has she used? | Berapa buku yang sudah dipakainya? | စာအုပ် ဘယ်နှအုပ် ရှိပြီလဲ။
        right: 五冊[ごさつ]
        wrong:
          - 三冊[さんさつ]
          - 二冊[にさつ]
        evidence: 2
dialogues:
  fishing-tale:
    title: Sunday's catch | Hasil pancingan | တနင်္ဂနွေက ရတဲ့ငါး
    scene: street
    lines:
      - (ani) 石川[いしかわ] さん の 趣味[しゅみ] は 何[なん] です か。: What is your hobby, Mr Ishikawa? | Apa hobi Pak Ishikawa? | အီရှိကာဝါဆန်း ဘာဝါသနာပါလဲ။
      - (ishikawa) 釣[つ]り です。 海[うみ] を 見[み]ながら 待[ま]つ の が 好[す]き です。: Fishing. I like waiting and watching the sea. | Memancing. Saya suka menunggu sambil memandang laut. | ငါးမျှားတာပါ။ ပင်လယ်ကြည့်ရင်း စောင့်ရတာ ကြိုက်တယ်။
      - (ani) 昨日[きのう] は どう でした か。: How was yesterday? | Kemarin bagaimana? | မနေ့က ဘယ်လိုလဲ။
      - (ishikawa) 大[おお]きい の が 二匹[にひき] です。 でも、 料理[りょうり] は 苦手[にがて] です。: Two big ones. But I'm no good at cooking. | Dua ekor besar. Tapi saya tidak bisa memasak. | အကြီး နှစ်ကောင်ပါ။ ဒါပေမဲ့ ဟင်းမချက်တတ်ဘူး။
      - (ani) わたし は 料理[りょうり] が 得意[とくい] です よ。 でも、 石川[いしかわ] さん、 釣[つ]り が 上手[じょうず] です ね。: Cooking is my strong point. But you are good at fishing! | Kalau memasak, saya jago. Tapi Bapak pandai memancing, ya. | ဟင်းချက်တာ ကျွန်မ ပိုင်ပါတယ်။ ဒါနဲ့ ငါးမျှား တော်လိုက်တာ။
      - (ishikawa) いや、 帰[かえ]る 前[まえ] に スーパー で 買[か]いました。: Well, I bought them at the supermarket before going home. | Yah, saya beli di supermarket sebelum pulang. | အဲ၊ မပြန်ခင် စူပါမားကတ်မှာ ဝယ်လာတာပါ။
    questions:
      - ask: Where did the fish come from? | Dari mana ikannya? | ငါး ဘယ်က ရတာလဲ။
        right: スーパー
        wrong:
          - 海[うみ]
          - 川[かわ]
        evidence: 6
      - ask: What is Ani good at? | Ani jago apa? | အာနီ ဘာပိုင်လဲ။
        right: 料理[りょうり]
        wrong:
          - 釣[つ]り
          - 野球[やきゅう]
        evidence: 5
  party-piano:
    title: Can you play the piano? | Bisa main piano? | စန္ဒရား တီးတတ်လား
    scene: care-home
    lines:
      - (mori) ケン さん、 パーティー で ピアノ を 弾[ひ]く こと が できます か。: Ken, can you play the piano at the party? | Ken, bisa main piano di pesta? | ကဲန်ဆန်း၊ ပွဲမှာ စန္ဒရား တီးနိုင်မလား။
      - (ken) ピアノ は できません。 ギター は 毎晩[まいばん] 弾[ひ]いて います。: Not the piano. I play the guitar every night. | Piano tidak bisa. Gitar saya mainkan tiap malam. | စန္ဒရား မတတ်ပါဘူး။ ဂစ်တာတော့ ညတိုင်း တီးပါတယ်။
      - (mori) いい です ね。 どんな 歌[うた] が 得意[とくい] です か。: Good. What songs are you best at? | Bagus. Jago lagu apa? | ကောင်းတယ်။ ဘယ်လိုသီချင်း ပိုင်လဲ။
      - (ken) アニメ の 歌[うた] です。: Anime songs. | Lagu anime. | ကာတွန်းသီချင်းပါ။
      - (mori) 皆[みな]さん は 古[ふる]い 歌[うた] の ほう が 好[す]き です が……。: The residents prefer old songs… | Para penghuni lebih suka lagu lama… | အားလုံးက သီချင်းဟောင်း ပိုကြိုက်ကြတာ…
      - (ken) だいじょうぶ です。 五十年[ごじゅうねん] 前[まえ] の アニメ です から。: No problem. The anime are from fifty years ago. | Tenang. Animenya dari lima puluh tahun lalu. | ရပါတယ်။ လွန်ခဲ့တဲ့ နှစ်ငါးဆယ်က ကာတွန်းတွေပါ။
    questions:
      - ask: What can Ken play? | Apa yang bisa dimainkan Ken? | ကဲန် ဘာတီးတတ်လဲ။
        right: ギター だけ
        wrong:
          - ピアノ だけ
          - ギター と ピアノ
        evidence: 2
      - ask: What songs is he good at? | Dia jago lagu apa? | ဘယ်သီချင်း ပိုင်လဲ။
        right: 古[ふる]い アニメ の 歌[うた]
        wrong:
          - 新[あたら]しい アニメ の 歌[うた]
          - 古[ふる]い 野球[やきゅう] の 歌[うた]
        evidence: 6
checked: 描[か]きました 弾[ひ]きながら 描[か]きます 何[なん]
