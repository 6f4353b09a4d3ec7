words:
  旅行:
    - trip | perjalanan wisata | ခရီး
    - 家族[かぞく] と 北海道[ほっかいどう] を 旅行[りょこう]しました。: I toured Hokkaido with my family. | Saya berwisata di Hokkaido bersama keluarga. | မိသားစုနဲ့ ဟော့ကိုင်းဒိုး ခရီးထွက်ခဲ့ပါတယ်။
  泊まる:
    - to stay the night | menginap | တည်းခိုတယ်
    - 今晩[こんばん] は ホテル に 泊[と]まります。: Tonight I'm staying at a hotel. | Malam ini saya menginap di hotel. | ဒီည ဟိုတယ်မှာ တည်းပါမယ်။
  新幹線:
    - bullet train | kereta cepat | ကျည်ဆန်ရထား
    - 東京[とうきょう] まで 新幹線[しんかんせん] で 行[い]きます。: I go to Tokyo by bullet train. | Saya ke Tokyo naik kereta cepat. | တိုကျိုကို ကျည်ဆန်ရထားနဲ့ သွားပါမယ်။
  後:
    - after; later | sesudah; nanti | နောက်မှ
    - 今[いま] 忙[いそが]しい です から、 後[あと] で 電話[でんわ]します。: I'm busy, so I'll call later. | Sedang sibuk, nanti saya telepon. | မအားလို့ နောက်မှ ဖုန်းဆက်မယ်။
  珍しい:
    - rare | langka | ရှားပါးတဲ့
    - 静岡[しずおか] の 町[まち] では 雪[ゆき] は 珍[めずら]しい です。: Snow is rare in Shizuoka city. | Salju langka di kota Shizuoka. | ရှီဇူအိုကာမြို့မှာ နှင်း ရှားပါတယ်။
  温泉:
    - hot spring | pemandian air panas | ရေပူစမ်း
    - 山[やま] の 温泉[おんせん] に 入[はい]りたい です。: I want to bathe in a mountain hot spring. | Saya ingin berendam di pemandian air panas di gunung. | တောင်ပေါ် ရေပူစမ်း စိမ်ချင်ပါတယ်။
  予約:
    - booking | reservasi | ကြိုတင်မှာယူခြင်း
    - 電話[でんわ] で ホテル を 予約[よやく]しました。: I booked the hotel by phone. | Saya memesan hotel lewat telepon. | ဖုန်းနဲ့ ဟိုတယ် ကြိုမှာခဲ့ပါတယ်။
  船:
    - ship; boat | kapal | သင်္ဘော
    - 船[ふね] で 海[うみ] を 渡[わた]ります。: We cross the sea by ship. | Kami menyeberangi laut dengan kapal. | သင်္ဘောနဲ့ ပင်လယ် ဖြတ်ပါတယ်။
  一度:
    - once | satu kali | တစ်ခါ
    - 大阪[おおさか] には 一度[いちど] だけ 行[い]きました。: I went to Osaka just once. | Saya ke Osaka hanya satu kali. | အိုဆာကာ တစ်ခါပဲ သွားခဲ့ပါတယ်။
  持っていく:
    - to take along | membawa pergi | ယူသွားတယ်
    - 会社[かいしゃ] に べんとう を 持[も]っていきます。: I take a packed lunch to work. | Saya membawa bekal ke kantor. | ရုံးကို ထမင်းဘူး ယူသွားပါတယ်။
  お寺:
    - temple | kuil Buddha | ဘုရားကျောင်း
    - 京都[きょうと] には 古[ふる]い お寺[てら] が 多[おお]い です。: Kyoto has many old temples. | Di Kyoto banyak kuil tua. | ကျိုတိုမှာ ရှေးဘုရားကျောင်း များပါတယ်။
  飛ぶ:
    - to fly | terbang | ပျံတယ်
    - 鳥[とり] が 空[そら] を 飛[と]んで います。: Birds are flying in the sky. | Burung terbang di langit. | ငှက်တွေ ကောင်းကင်မှာ ပျံနေပါတယ်။
  夏休み:
    - summer holiday | libur musim panas | နွေကျောင်းပိတ်ရက်
    - 学校[がっこう] の 夏休[なつやす]み は 八月[はちがつ] です。: The school summer holiday is in August. | Libur musim panas sekolah bulan Agustus. | နွေကျောင်းပိတ်ရက်က ဩဂုတ်ပါ။
  緑:
    - green | hijau | အစိမ်းရောင်
    - 日本[にほん] の おちゃ は きれい な 緑[みどり] です。: Japanese tea is a lovely green. | Teh Jepang berwarna hijau indah. | ဂျပန်ရေနွေးကြမ်းက အစိမ်းရောင် လှလှပါ။
  ぜひ:
    - by all means | pasti; sempatkanlah (ajakan) | ဆက်ဆက်
    - ぜひ うち に 遊[あそ]び に 来[き]て ください。: Do come and visit. | Sempatkanlah main ke rumah. | အိမ်ကို ဆက်ဆက် လာလည်ပါ။
  お土産:
    - souvenir | oleh-oleh | ခရီးပြန်လက်ဆောင်
    - これ、 京都[きょうと] の お土産[みやげ] です。: This is a souvenir from Kyoto. | Ini oleh-oleh dari Kyoto. | ဒါ ကျိုတိုက လက်ဆောင်ပါ။
  遅れる:
    - to be late | terlambat | နောက်ကျတယ်
    - 雪[ゆき] で 電車[でんしゃ] が 遅[おく]れて います。: Trains are late because of snow. | Kereta terlambat karena salju. | နှင်းကြောင့် ရထား နောက်ကျနေပါတယ်။
  チケット:
    - ticket (event, flight) | tiket (acara, pesawat) | လက်မှတ် (ပွဲ၊ လေယာဉ်)
    - 飛行機[ひこうき] の チケット を 買[か]いました。: I bought a plane ticket. | Saya membeli tiket pesawat. | လေယာဉ်လက်မှတ် ဝယ်ခဲ့ပါတယ်။
  大人:
    - adult | orang dewasa | လူကြီး
    - 大人[おとな] は 千円[せんえん]、 子供[こども] は 半分[はんぶん] です。: Adults are 1,000 yen, children half. | Dewasa 1.000 yen, anak separuh. | လူကြီး ယန်းတစ်ထောင်၊ ကလေး တစ်ဝက်ပါ။
  きっと:
    - surely | pasti | သေချာပေါက်
    - だいじょうぶ、 きっと 治[なお]ります よ。: Don't worry, it will surely heal. | Tenang, pasti sembuh. | စိတ်ချ၊ သေချာပေါက် ပျောက်မှာပါ။
  神社:
    - Shinto shrine | kuil Shinto | ရှင်တိုနတ်ကွန်း
    - 一月[いちがつ] は 神社[じんじゃ] に 行[い]く 人[ひと] が 多[おお]い です。: Many people visit shrines in January. | Bulan Januari banyak orang ke kuil Shinto. | ဇန်နဝါရီမှာ နတ်ကွန်းသွားသူ များပါတယ်။
  晴れる:
    - to clear up | menjadi cerah | နေသာလာတယ်
    - 朝[あさ] は 雨[あめ] でした が、 午後[ごご] は 晴[は]れました。: It rained in the morning but cleared up later. | Pagi hujan, tetapi siang cerah. | မနက် မိုးရွာပေမဲ့ နေ့လယ် နေသာပါတယ်။
  コート:
    - coat | mantel | ကုတ်အင်္ကျီရှည်
    - 冬[ふゆ] は 厚[あつ]い コート を 着[き]ます。: In winter I wear a thick coat. | Musim dingin saya memakai mantel tebal. | ဆောင်းမှာ ကုတ်အထူ ဝတ်ပါတယ်။
  〜キロ:
    - kilos; kilometres | kilogram; kilometer | ကီလို
    - この 荷物[にもつ] は 二十[にじゅう] キロ です。: This luggage weighs twenty kilos. | Barang ini dua puluh kilo. | ဒီအထုပ် ကီလို ၂၀ ပါ။
  大勢:
    - many people | banyak orang | လူအများကြီး
    - 駅[えき] に 人[ひと] が 大勢[おおぜい] います。: There are crowds at the station. | Di stasiun ada banyak orang. | ဘူတာမှာ လူအများကြီး ရှိပါတယ်။
  予定:
    - plan; schedule | rencana | အစီအစဉ်
    - 週末[しゅうまつ] は 何[なに]か 予定[よてい] が あります か。: Any plans for the weekend? | Ada rencana akhir pekan? | ပိတ်ရက် အစီအစဉ် ရှိလား။
  持ってくる:
    - to bring | membawa kemari | ယူလာတယ်
    - 明日[あした]、 ここ に 写真[しゃしん] を 持[も]ってきます。: I'll bring the photo here tomorrow. | Besok fotonya saya bawa ke sini. | မနက်ဖြန် ဓာတ်ပုံ ယူလာပါမယ်။
  池:
    - pond | kolam | ရေကန်
    - 庭[にわ] の 池[いけ] に 魚[さかな] が います。: There are fish in the garden pond. | Ada ikan di kolam halaman. | ခြံထဲက ကန်မှာ ငါးရှိပါတယ်။
  怖い:
    - scary | menakutkan | ကြောက်စရာကောင်းတဲ့
    - 夜[よる] の 暗[くら]い 道[みち] は 怖[こわ]い です。: Dark roads at night are scary. | Jalan gelap di malam hari menakutkan. | ညဘက် လမ်းမှောင်က ကြောက်စရာပါ။
  毎年:
    - every year | setiap tahun | နှစ်တိုင်း
    - 毎年[まいとし] 春[はる] に 桜[さくら] を 見[み]ます。: I see the cherry blossom every spring. | Setiap tahun saya melihat sakura pada musim semi. | နှစ်တိုင်း နွေဦးမှာ ချယ်ရီ ကြည့်ပါတယ်။
  スーツケース:
    - suitcase | koper | ခရီးဆောင်သေတ္တာ
    - 旅行[りょこう] の 服[ふく] を スーツケース に 入[い]れます。: I pack clothes for the trip in a suitcase. | Baju perjalanan saya masukkan ke koper. | ခရီးအဝတ်တွေ သေတ္တာထဲ ထည့်ပါတယ်။
  ポケット:
    - pocket | saku | အိတ်ကပ်
    - かぎ は ズボン の ポケット です。: The key is in my trouser pocket. | Kunci ada di saku celana. | သော့က ဘောင်းဘီအိတ်ကပ်ထဲမှာပါ။
  茶色:
    - brown | warna cokelat | အညိုရောင်
    - 茶色[ちゃいろ] の 靴[くつ] を はきます。: I wear brown shoes. | Saya memakai sepatu cokelat. | ဖိနပ်အညို စီးပါတယ်။
  どこか:
    - somewhere | suatu tempat | တစ်နေရာရာ
    - どこか 静[しず]か な 所[ところ] へ 行[い]きたい です。: I want to go somewhere quiet. | Saya ingin ke suatu tempat yang tenang. | တိတ်တဲ့ တစ်နေရာရာ သွားချင်ပါတယ်။
  もうすぐ:
    - soon | sebentar lagi | မကြာခင်
    - もうすぐ 京都[きょうと] に 着[つ]きます。: We will soon reach Kyoto. | Sebentar lagi tiba di Kyoto. | မကြာခင် ကျိုတို ရောက်ပါမယ်။
kanji:
  駅:
    - station | stasiun | ဘူတာ
    - An iron <horse> runs straight as a <ruler> into the <station>. | <Kuda> besi melaju selurus <penggaris> ke <stasiun>. | သံ <မြင်း> ကြီး <ပေတံ> လို တည့်တည့် ပြေးဝင်ရာက <ဘူတာ> ပါ။
  道:
    - way | arah jalan | လမ်းကြောင်း
    - Crane your <neck> down the <road> to find the <way>. | Julurkan <leher> ke <jalan> untuk mencari <arah jalan>. | <လည်ပင်း> ဆန့်ပြီး <လမ်း> ကို မျှော်ကာ <လမ်းကြောင်း> ရှာပါတယ်။
  高:
    - tall | tinggi | မြင့်
    - A <lid> for a roof, a <mouth> for a window, a <frame> with a mouth for a door; the tower is <tall>. | Beratap <tutup panci>, berjendela <mulut>, berkaki <bingkai>, menara itu <tinggi>. | <အဖုံး> အမိုး၊ <ပါးစပ်> ပြတင်း၊ <ဘောင်> အောက်ခံနဲ့ မျှော်စင်က <မြင့်> ပါတယ်။
  安:
    - cheap; at ease | murah; tenang | ဈေးချို
    - Under this <roof> a <woman> rests easy, for the rent is <cheap>. | Di bawah <atap> ini seorang <perempuan> tenang karena sewanya <murah>. | ဒီ <အမိုး> အောက်က <မိန်းမ> စိတ်အေးတာ လခ <ဈေးချို> လို့ပါ။
  長:
    - long | panjang | ရှည်
    - An elder leans on a cane, hair streaming out <long>. | Seorang tetua bertongkat dengan rambut berkibar <panjang>. | တုတ်ထောက်ထားတဲ့ အဘိုးအိုရဲ့ ဆံပင်က <ရှည်> လွင့်နေပါတယ်။
grammar:
  ta-koto-ga-aru:
    means: have done before | pernah | …ဖူးတယ်
    formation: た form + こと が あります | bentuk た + こと が あります | た ပုံစံ + こと が あります
    explain: This tells of experience in your life. For “never”, use ありません. | Pola ini menyatakan pengalaman. “Belum pernah” memakai ありません. | အတွေ့အကြုံကို ပြောတာပါ။ “မ…ဖူး” ဆို ありません ပါ။
    mistake:
      wrong: 昨日[きのう] 寝[ね]た こと が あります。
      right: 昨日[きのう] は よく 寝[ね]ました。
      why: An everyday event takes ました. | Kejadian biasa memakai ました. | သာမန်အဖြစ်မှာ ました ပါ။
    neighbour:
      〜ました: That is one event at one time. | Itu satu kejadian. | အဲဒါက တစ်ကြိမ် အဖြစ်ပါ။
    examples:
      - 新幹線[しんかんせん] に <乗[の]った こと が あります>。: I have ridden the bullet train. | Saya pernah naik kereta cepat. | ကျည်ဆန်ရထား စီးဖူးပါတယ်။
      - 海[うみ] を <見[み]た こと が ありません>。: I have never seen the sea. | Saya belum pernah melihat laut. | ပင်လယ် မမြင်ဖူးပါဘူး။
      - 外国[がいこく] に <住[す]んだ こと が あります> か。: Have you lived abroad? | Pernah tinggal di luar negeri? | နိုင်ငံခြားမှာ နေဖူးလား။
    exercises:
      - choose:
          すし を <食[た]べた> こと が あります。: I have eaten sushi before. | Saya pernah makan sushi. | ဆူရှီ စားဖူးပါတယ်။
        wrong:
          食[た]べる: This means “sometimes eat”. | Ini berarti “kadang makan”. | ဒါက “စားတတ်” ပါ။
          食[た]べて: Use the た form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
      - choose:
          その 人[ひと] に 会[あ]った こと が <ありません>。: I have never met that person. | Saya belum pernah bertemu dia. | အဲဒီလူနဲ့ မတွေ့ဖူးပါဘူး။
        wrong:
          いません: こと takes ある. | こと memakai ある. | こと မှာ ある ပါ။
          あります: This says you have. | Ini berarti pernah. | ဒါက တွေ့ဖူးတာပါ။
      - type:
          お寺[てら] に <泊[と]まった> こと が あります。: I have stayed at a temple. | Saya pernah menginap di kuil. | ဘုရားကျောင်းမှာ တည်းဖူးပါတယ်။
        from: 泊[と]まる
        why: る becomes った. | る menjadi った. | る က った ပါ။
      - order:
          <かぎ を / なくした / こと が / あります>。: I have lost a key before. | Saya pernah kehilangan kunci. | သော့ ပျောက်ဖူးပါတယ်။
  tari-tari:
    means: do things like A and B | antara lain A dan B | …လိုက် …လိုက်
    formation: た form + り, た form + り + します | bentuk た + り, bentuk た + り + します | た ပုံစံ + り၊ た ပုံစံ + り + します
    explain: This gives sample actions in no order. The final する shows the tense. | Pola ini memberi contoh kegiatan tanpa urutan. する di akhir menunjukkan waktu. | ဥပမာ အချို့ကို အစဉ်မလိုက် ပြောတာပါ။ ကာလကို する မှာ ပြပါတယ်။
    mistake:
      wrong: 歌[うた]ったり 踊[おど]ったり ました。
      right: 歌[うた]ったり 踊[おど]ったり しました。
      why: End with する. | Akhiri dengan する. | する နဲ့ ဆုံးပါ။
    neighbour:
      〜て、〜: That lists in order. | Itu berurutan. | အဲဒါက အစဉ်လိုက်ပါ။
    examples:
      - 海[うみ] で <泳[およ]いだり>、 釣[つ]り を したり します。: At the sea I swim, fish and so on. | Di laut saya berenang, memancing, dan lain-lain. | ပင်လယ်မှာ ရေကူးလိုက် ငါးမျှားလိုက်ပါ။
      - 雨[あめ] が <降[ふ]ったり>、 風[かぜ] が 吹[ふ]いたり しました。: There was rain, wind and so on. | Kadang hujan, kadang berangin. | မိုးရွာလိုက် လေတိုက်လိုက်ပါ။
      - モチ は <出[で]たり> 入[はい]ったり して います。: Mochi keeps going in and out. | Mochi keluar masuk terus. | မိုချီ ထွက်လိုက် ဝင်လိုက်ပါ။
    exercises:
      - choose:
          本[ほん] を <読[よ]んだり>、 寝[ね]たり します。: I read, sleep and so on. | Saya membaca, tidur, dan lain-lain. | စာဖတ်လိုက် အိပ်လိုက်ပါ။
        wrong:
          読[よ]みたり: Start from 読[よ]んだ. | Mulai dari 読[よ]んだ. | 読[よ]んだ ကနေ ပြောင်းပါ။
          読[よ]む や: や lists nouns. | や untuk benda. | や က နာမ်အတွက်ပါ။
      - choose:
          昨日[きのう] は 歩[ある]いたり 走[はし]ったり <しました>。: Yesterday I walked, ran and so on. | Kemarin saya berjalan dan berlari. | မနေ့က လျှောက်လိုက် ပြေးလိုက်ပါ။
        wrong:
          します: Yesterday is past. | Kemarin itu lampau. | မနေ့က အတိတ်ပါ။
          ありました: The pattern uses する. | Pola ini memakai する. | する သုံးရပါတယ်။
      - type:
          絵[え] を <見[み]たり>、 話[はな]したり しました。: We looked at pictures, talked and so on. | Kami melihat lukisan, mengobrol, dan lain-lain. | ပန်းချီကြည့်လိုက် စကားပြောလိုက် လုပ်ခဲ့ပါတယ်။
        from: 見[み]る
        why: Add り to 見[み]た. | Tambah り pada 見[み]た. | 見[み]た မှာ り ထည့်ပါ။
      - spot:
          立[た]ったり <座[すわ]ったり> します。: I stand up and sit down by turns. | Saya berdiri dan duduk bergantian. | ထလိုက် ထိုင်လိုက်ပါ။
        error: 座[すわ]るたり
        why: Use the た form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
  ta-ato-de:
    means: after doing | sesudah | …ပြီးနောက်
    formation: た form, or noun + の, + 後[あと] で | bentuk た, atau benda + の, + 後[あと] で | た ပုံစံ၊ နာမ် + の + 後[あと] で
    explain: This puts one event after another. The verb is in the た form even for the future. | Pola ini mengurutkan kejadian. Bentuk た dipakai juga untuk masa depan. | နောက်မှ ဖြစ်တာကို ပြပါတယ်။ အနာဂတ်မှာလည်း た ပုံစံပါ။
    mistake:
      wrong: 食[た]べる 後[あと] で 行[い]きます。
      right: 食[た]べた 後[あと] で 行[い]きます。
      why: Use the た form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
    neighbour:
      〜前[まえ] に: That takes the dictionary form. | Itu memakai bentuk kamus. | အဲဒါက အဘိဓာန်ပုံစံနဲ့ပါ။
    examples:
      - 温泉[おんせん] に <入[はい]った 後[あと] で>、 水[みず] を 飲[の]みます。: I drink water after the hot spring. | Saya minum air sesudah berendam. | ရေပူစိမ်ပြီးနောက် ရေသောက်ပါတယ်။
      - <授業[じゅぎょう] の 後[あと] で> 会[あ]いましょう。: Let's meet after class. | Mari bertemu sesudah pelajaran. | အတန်းပြီးရင် တွေ့ရအောင်။
      - バス が <出[で]た 後[あと] で>、 ケン さん が 来[き]ました。: Ken came after the bus had left. | Ken datang sesudah bus berangkat. | ကားထွက်ပြီးနောက် ကဲန် ရောက်လာပါတယ်။
    exercises:
      - choose:
          <走[はし]った> 後[あと] で 休[やす]みます。: I'll rest after running. | Saya istirahat sesudah berlari. | ပြေးပြီးနောက် နားပါမယ်။
        wrong:
          走[はし]る: Use the た form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
          走[はし]り: This is only the stem. | Ini pangkal saja. | ကြိယာရင်းပဲ ရှိပါတယ်။
      - choose:
          試合[しあい] <の> 後[あと] で 食[た]べます。: We'll eat after the match. | Kami makan sesudah pertandingan. | ပွဲပြီးနောက် စားပါမယ်။
        wrong:
          を: Nouns join with の. | Benda disambung の. | နာမ်မှာ の ပါ။
          な: な is for adjectives. | な untuk kata sifat. | な က နာမဝိသေသနအတွက်ပါ။
      - type:
          <使[つか]った> 後[あと] で 洗[あら]って ください。: Wash it after use. | Cucilah sesudah dipakai. | သုံးပြီးနောက် ဆေးပါ။
        from: 使[つか]う
        why: う becomes った. | う menjadi った. | う က った ပါ။
      - order:
          <ホテル に / 着[つ]いた / 後[あと] で / 決[き]めます>。: I'll decide after reaching the hotel. | Saya putuskan sesudah tiba di hotel. | ဟိုတယ်ရောက်ပြီးမှ ဆုံးဖြတ်မယ်။
  ta-hou-ga-ii:
    means: had better | sebaiknya | …တာ ကောင်းတယ်
    formation: た form + ほう が いい です | bentuk た + ほう が いい です | た ပုံစံ + ほう が いい です
    explain: This gives firm advice. The た form here is not past. | Pola ini memberi saran tegas. Bentuk た di sini bukan lampau. | အကြံပေးတာပါ။ ဒီက た က အတိတ် မဟုတ်ပါဘူး။
    mistake:
      wrong: 休[やす]んで ほう が いい です。
      right: 休[やす]んだ ほう が いい です。
      why: Use た, not て. | Pakai た, bukan て. | て မဟုတ်၊ た ပါ။
    neighbour:
      〜なければ なりません: That leaves no choice. | Itu keharusan. | အဲဒါက မဖြစ်မနေပါ။
    examples:
      - 早[はや]く <予約[よやく]した ほう が いい です>。: You'd better book early. | Sebaiknya pesan lebih awal. | စောစော ကြိုမှာတာ ကောင်းပါတယ်။
      - 医者[いしゃ] に <聞[き]いた ほう が いい です> よ。: You'd better ask a doctor. | Sebaiknya tanya dokter. | ဆရာဝန်ကို မေးတာ ကောင်းပါတယ်။
      - 上着[うわぎ] を <着[き]た ほう が いい です> か。: Should I wear a jacket? | Sebaiknya pakai jaket? | အပေါ်အင်္ကျီ ဝတ်တာ ကောင်းမလား။
    exercises:
      - choose:
          もう <寝[ね]た> ほう が いい です。: You'd better go to bed. | Sebaiknya tidur sekarang. | အိပ်တော့တာ ကောင်းပါတယ်။
        wrong:
          寝[ね]て: Use the た form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
          寝[ね]ない: This advises against it. | Ini menyarankan tidak. | ဒါက မအိပ်ဖို့ပါ။
      - choose:
          急[いそ]いだ ほう <が> いい です。: We'd better hurry. | Sebaiknya bergegas. | မြန်မြန်လုပ်တာ ကောင်းပါတယ်။
        wrong:
          を: いい takes が. | いい memakai が. | いい မှာ が ပါ။
          に: The pattern uses が. | Pola ini memakai が. | が သုံးရပါတယ်။
      - type:
          ここ で <待[ま]った> ほう が いい です。: You'd better wait here. (た form) | Sebaiknya tunggu di sini. (bentuk た) | ဒီမှာ စောင့်တာ ကောင်းပါတယ်။ (た ပုံစံ)
        from: 待[ま]つ
        why: つ becomes った. | つ menjadi った. | つ က った ပါ။
      - order:
          <地図[ちず] を / 見[み]た / ほう が / いい です>。: You'd better look at the map. | Sebaiknya lihat peta. | မြေပုံ ကြည့်တာ ကောင်းပါတယ်။
  nai-hou-ga-ii:
    means: had better not | sebaiknya jangan | မ…တာ ကောင်းတယ်
    formation: ない form + ほう が いい です | bentuk ない + ほう が いい です | ない ပုံစံ + ほう が いい です
    explain: This advises against something. Use ない, never なかった. | Pola ini menyarankan agar tidak. Pakai ない, bukan なかった. | မလုပ်ဖို့ အကြံပေးတာပါ။ なかった မဟုတ်ဘဲ ない ပါ။
    mistake:
      wrong: 明日[あした] は 行[い]かなかった ほう が いい です。
      right: 明日[あした] は 行[い]かない ほう が いい です。
      why: Negative advice uses ない. | Saran negatif memakai ない. | အငြင်းမှာ ない ပါ။
    neighbour:
      〜て は いけません: That is a ban. | Itu larangan. | အဲဒါက တားမြစ်တာပါ။
    examples:
      - この 水[みず] は <飲[の]まない ほう が いい です>。: Better not drink this water. | Air ini sebaiknya jangan diminum. | ဒီရေ မသောက်တာ ကောင်းပါတယ်။
      - 一人[ひとり] で <登[のぼ]らない ほう が いい です>。: Better not climb alone. | Sebaiknya jangan mendaki sendiri. | တစ်ယောက်တည်း မတက်တာ ကောင်းပါတယ်။
      - 無理[むり] を <しない ほう が いい です> よ。: Better not overdo it. | Sebaiknya jangan memaksakan diri. | အတင်း မလုပ်တာ ကောင်းပါတယ်။
    exercises:
      - choose:
          今日[きょう] は <出[で]かけない> ほう が いい です。: Better not go out today. | Hari ini sebaiknya jangan keluar. | ဒီနေ့ အပြင်မထွက်တာ ကောင်းပါတယ်။
        wrong:
          出[で]かけた: This advises going. | Ini menyarankan pergi. | ဒါက ထွက်ဖို့ပါ။
          出[で]かけないで: No で here. | Tanpa で. | で မလိုပါဘူး။
      - choose:
          たばこ は <吸[す]わない> ほう が いい です。: Better not smoke. | Sebaiknya jangan merokok. | ဆေးလိပ် မသောက်တာ ကောင်းပါတယ်။
        wrong:
          吸[す]いません: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
          吸[す]った: This advises smoking. | Ini menyarankan merokok. | ဒါက သောက်ဖို့ပါ။
      - type:
          高[たか]い から、 <買[か]わない> ほう が いい です。: It's dear, so better not buy it. | Mahal, sebaiknya jangan beli. | ဈေးကြီးလို့ မဝယ်တာ ကောင်းပါတယ်။
        from: 買[か]う
        why: う becomes わない. | う menjadi わない. | う က わない ပါ။
      - order:
          <窓[まど] を / 開[あ]けない / ほう が / いい です>。: Better not open the window. | Sebaiknya jangan buka jendela. | ပြတင်း မဖွင့်တာ ကောင်းပါတယ်။
  tsumori:
    means: intend to | berniat | …ဖို့ ရည်ရွယ်တယ်
    formation: dictionary or ない form + つもり です | bentuk kamus atau ない + つもり です | အဘိဓာန်ပုံစံ၊ ない + つもり です
    explain: This states what you have made up your mind to do. Use ない before it for what you mean not to do. | Pola ini menyatakan niat. Pakai ない di depannya untuk niat tidak melakukan. | ဆုံးဖြတ်ထားတာကို ပြောတာပါ။ မလုပ်ဖို့ဆို ရှေ့မှာ ない သုံးပါ။
    mistake:
      wrong: 行[い]きます つもり です。
      right: 行[い]く つもり です。
      why: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
    neighbour:
      〜たい です: That is only a wish. | Itu baru keinginan. | အဲဒါက ဆန္ဒပဲပါ။
    examples:
      - 京都[きょうと] に <泊[と]まる つもり です>。: I intend to stay in Kyoto. | Saya berniat menginap di Kyoto. | ကျိုတိုမှာ တည်းဖို့ ရည်ရွယ်ပါတယ်။
      - 車[くるま] は <買[か]わない つもり です>。: I don't intend to buy a car. | Saya tidak berniat membeli mobil. | ကား မဝယ်ဖို့ စိတ်ကူးပါတယ်။
      - ずっと 日本[にほん] で <働[はたら]く つもり です>。: I mean to keep working in Japan. | Saya berniat terus bekerja di Jepang. | ဂျပန်မှာ အလုပ် ဆက်လုပ်ဖို့ ရည်ရွယ်ပါတယ်။
    exercises:
      - choose:
          来年[らいねん] 国[くに] に <帰[かえ]る> つもり です。: I intend to go home next year. | Tahun depan saya berniat pulang. | နောက်နှစ် ပြန်ဖို့ ရည်ရွယ်ပါတယ်။
        wrong:
          帰[かえ]って: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
          帰[かえ]らない: This is the opposite. | Ini kebalikannya. | ဆန့်ကျင်ဘက်ပါ။
      - choose:
          ピアノ を 習[なら]う <つもり> です。: I intend to learn the piano. | Saya berniat belajar piano. | စန္ဒရား သင်ဖို့ ရည်ရွယ်ပါတယ်။
        wrong:
          ながら: This means “while”. | Ini “sambil”. | ဒါက “ရင်း” ပါ။
          だけ: This means “only”. | Ini “hanya”. | ဒါက “ပဲ” ပါ။
      - type:
          もう お酒[さけ] は <飲[の]まない> つもり です。: I intend not to drink any more. | Saya berniat tidak minum alkohol lagi. | အရက် မသောက်တော့ဖို့ ရည်ရွယ်ပါတယ်။
        from: 飲[の]む
        why: Use the ない form. | Pakai bentuk ない. | ない ပုံစံ သုံးပါ။
      - order:
          <ホテル を / 調[しら]べる / つもり / です>。: I intend to look up hotels. | Saya berniat mencari hotel. | ဟိုတယ် ရှာဖို့ ရည်ရွယ်ပါတယ်။
passages:
  kyoto-postcard:
    title: A postcard from Kyoto | Kartu pos dari Kyoto | ကျိုတိုက ပို့စကတ်
    lines:
      - ¶ 小野[おの] さん、 昨日[きのう] 新幹線[しんかんせん] で 京都[きょうと] に 来[き]ました。: Mrs Ono, I came to Kyoto by bullet train yesterday. | Bu Ono, kemarin saya ke Kyoto naik kereta cepat. | အိုနိုဆန်း၊ မနေ့က ကျည်ဆန်ရထားနဲ့ ကျိုတို ရောက်ပါတယ်။
      - 今日[きょう] は お寺[てら] を 見[み]たり、 池[いけ] の 写真[しゃしん] を 撮[と]ったり しました。: Today I saw temples and photographed a pond. | Hari ini saya melihat kuil dan memotret kolam. | ဒီနေ့ ဘုရားကျောင်းကြည့်၊ ကန်ကို ဓာတ်ပုံရိုက်ပါတယ်။
      - 明日[あした] は 神社[じんじゃ] に 行[い]った 後[あと] で、 お土産[みやげ] を 買[か]う つもり です。: Tomorrow I mean to buy souvenirs after visiting a shrine. | Besok saya berniat membeli oleh-oleh sesudah ke kuil Shinto. | မနက်ဖြန် နတ်ကွန်းသွားပြီး လက်ဆောင် ဝယ်မလို့ပါ။
      - きっと この はがき より 早[はや]く 帰[かえ]ります。: I'll surely be home before this card. | Saya pasti pulang lebih dulu daripada kartu ini. | ဒီကတ်ထက် ကျွန်မ အရင် ရောက်မှာ သေချာပါတယ်။
    questions:
      - ask: Where did the writer go today? | Hari ini penulis ke mana? | ဒီနေ့ ဘယ်သွားလဲ။
        right: お寺[てら]
        wrong:
          - 神社[じんじゃ]
          - 温泉[おんせん]
        evidence: 2
      - ask: When will she buy souvenirs? | Kapan membeli oleh-oleh? | လက်ဆောင် ဘယ်တော့ ဝယ်မလဲ။
        right: 神社[じんじゃ] の 後[あと]
        wrong:
          - 神社[じんじゃ] の 前[まえ]
          - 新幹線[しんかんせん] の 中[なか]
        evidence: 3
  boat-trip:
    title: A boat trip | Wisata kapal | သင်္ဘောခရီး
    lines:
      - ¶ 船[ふね] から 富士山[ふじさん] を 見[み]ません か。 チケット は 大人[おとな] 二千円[にせんえん] です。: See Fuji from a boat! Adult tickets are 2,000 yen. | Lihat Fuji dari kapal! Tiket dewasa 2.000 yen. | သင်္ဘောပေါ်က ဖူဂျီ ကြည့်မလား။ လူကြီး ယန်းနှစ်ထောင်ပါ။
      - 夏休[なつやす]み は 毎年[まいとし] 大勢[おおぜい] 来[き]ます から、 予約[よやく]した ほう が いい です。: Crowds come every summer holiday, so book ahead. | Tiap libur musim panas ramai, sebaiknya reservasi. | နွေပိတ်ရက်တိုင်း လူများလို့ ကြိုမှာတာ ကောင်းပါတယ်။
      - 海[うみ] は 風[かぜ] が 強[つよ]い です から、 帽子[ぼうし] は かぶらない ほう が いい でしょう。: It is windy at sea, so better not wear a hat. | Angin laut kencang, sebaiknya jangan bertopi. | လေပြင်းလို့ ဦးထုပ် မဆောင်းတာ ကောင်းပါတယ်။
    questions:
      - ask: Why book? | Mengapa reservasi? | ဘာလို့ ကြိုမှာရလဲ။
        right: 人[ひと] が 多[おお]い から。
        wrong:
          - 安[やす]く なる から。
          - 船[ふね] が 遅[おく]れる から。
        evidence: 2
      - ask: What is best not worn? | Apa yang sebaiknya tidak dipakai? | ဘာ မဝတ်သင့်လဲ။
        right: 帽子[ぼうし]
        wrong:
          - コート
          - 眼鏡[めがね]
        evidence: 3
dialogues:
  fuji-advice:
    title: A guide's advice | Saran pemandu | လမ်းပြရဲ့ အကြံ
    scene: care-home
    lines:
      - (ani) 夏休[なつやす]み に 富士山[ふじさん] に 登[のぼ]る つもり です。: I mean to climb Fuji in the summer holiday. | Libur musim panas saya berniat mendaki Fuji. | နွေပိတ်ရက် ဖူဂျီ တက်မလို့ပါ။
      - (aoki) 高[たか]い 山[やま] に 登[のぼ]った こと が あります か。: Have you climbed a high mountain? | Pernah mendaki gunung tinggi? | တောင်မြင့် တက်ဖူးလား။
      - (ani) 一度[いちど] も ありません。 少[すこ]し 怖[こわ]い です。: Never. I'm a bit scared. | Belum pernah. Agak takut. | တစ်ခါမှ မတက်ဖူးဘူး။ နည်းနည်း ကြောက်တယ်။
      - (aoki) 夏[なつ] も 寒[さむ]い から、 コート を 持[も]っていった ほう が いい です。: It's cold even in summer, so take a coat. | Musim panas pun dingin, sebaiknya bawa mantel. | နွေလည်း ချမ်းလို့ ကုတ် ယူသွားတာ ကောင်းတယ်။
      - (ani) はい。 スーツケース に 入[い]れます。: Yes. I'll put it in my suitcase. | Baik. Saya masukkan ke koper. | ဟုတ်ကဲ့။ သေတ္တာထဲ ထည့်မယ်။
      - (aoki) それ は 持[も]っていかない ほう が いい です ね。: That you had better leave behind. | Yang itu sebaiknya jangan dibawa. | အဲဒါတော့ မယူတာ ကောင်းမယ်။
    questions:
      - ask: What should Ani take? | Apa yang sebaiknya dibawa? | ဘာယူသွားသင့်လဲ။
        right: コート
        wrong:
          - スーツケース
          - カメラ
        evidence: 4
      - ask: How many times has she climbed high mountains? | Berapa kali dia mendaki gunung tinggi? | တောင်မြင့် ဘယ်နှခါ တက်ဖူးလဲ။
        right: Never | Belum pernah | မတက်ဖူးဘူး
        wrong:
          - Once | Satu kali | တစ်ခါ
          - Every year | Tiap tahun | နှစ်တိုင်း
        evidence: 3
  which-pocket:
    title: The tickets | Tiketnya | လက်မှတ်
    scene: station
    lines:
      - (emma) もうすぐ 新幹線[しんかんせん] が 来[き]ます よ。 チケット は？: The train's coming soon. The tickets? | Kereta sebentar lagi datang. Tiketnya? | ရထား လာတော့မယ်။ လက်မှတ်ရော။
      - (ken) 茶色[ちゃいろ] の コート の ポケット です。: In the pocket of my brown coat. | Di saku mantel cokelat. | ကုတ်အညိုရဲ့ အိတ်ကပ်ထဲမှာ။
      - (emma) 今[いま] 着[き]て いる コート は 緑[みどり] です よ。: The coat you're wearing is green. | Mantel yang kamu pakai hijau. | အခု ဝတ်ထားတာ အစိမ်းလေ။
      - (ken) あっ。 晴[は]れた から、 薄[うす]い の に しました。: Oh. It cleared up, so I chose the thin one. | Ah. Karena cerah, saya pilih yang tipis. | ဟာ။ နေသာလို့ အပါး ဝတ်လာတာ။
      - (emma) 小野[おの] さん から 電話[でんわ] です。 駅[えき] に 持[も]ってきた と 言[い]って います よ。: Mrs Ono's on the phone. She says she has brought them to the station. | Bu Ono menelepon. Katanya tiketnya sudah dibawa ke stasiun. | အိုနိုဆန်း ဖုန်းပါ။ ဘူတာကို ယူလာပြီတဲ့။
      - (ken) 大[おお]きい お土産[みやげ] を 買[か]わなければ なりません ね。: I'll have to buy her a big souvenir. | Harus beli oleh-oleh besar, nih. | လက်ဆောင်ကြီးကြီး ဝယ်ရတော့မယ်။
    questions:
      - ask: What is Ken wearing? | Apa yang dipakai Ken? | ကဲန် ဘာဝတ်ထားလဲ။
        right: 緑[みどり] の コート
        wrong:
          - 茶色[ちゃいろ] の コート
          - 緑[みどり] の セーター
        evidence: 3
      - ask: Who brought the tickets? | Siapa yang membawakan tiket? | လက်မှတ် ဘယ်သူ ယူလာလဲ။
        right: 小野[おの] さん
        wrong:
          - エマ さん
          - ケン さん
        evidence: 5
checked: 後[あと] 大勢[おおぜい]
