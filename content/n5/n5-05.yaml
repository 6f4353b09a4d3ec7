words:
  上:
    - top; above | atas | အပေါ်
    - 山[やま] の 上[うえ] で おにぎり を 食[た]べました。: We ate rice balls on top of the mountain. | Kami makan onigiri di atas gunung. | တောင်ပေါ်မှာ ထမင်းဆုပ် စားခဲ့ပါတယ်။
  机:
    - desk | meja tulis | စာရေးစားပွဲ
    - 毎日[まいにち] この 机[つくえ] で 勉強[べんきょう]します。: I study at this desk every day. | Setiap hari saya belajar di meja ini. | နေ့တိုင်း ဒီစားပွဲမှာ စာလေ့လာပါတယ်။
  置く:
    - to put down; to place | meletakkan | ထားတယ်
    - かぎ は ここ に 置[お]きます ね。: I'll put the key here, OK? | Kuncinya saya letakkan di sini, ya. | သော့ကို ဒီမှာ ထားမယ်နော်။
  広い:
    - spacious | luas | ကျယ်တဲ့
    - 東京[とうきょう] の 空港[くうこう] は 広[ひろ]い です。 たくさん 歩[ある]きました。: Tokyo's airport is huge. I walked a lot. | Bandara Tokyo luas. Saya banyak berjalan. | တိုကျို လေဆိပ်က ကျယ်ပါတယ်။ အများကြီး လမ်းလျှောက်ခဲ့ရပါတယ်။
  アパート:
    - apartment building | apartemen | တိုက်ခန်းတွဲ
    - この アパート は へや が 八[やっ]つ あります。: This apartment building has eight rooms. | Apartemen ini punya delapan kamar. | ဒီတိုက်ခန်းတွဲမှာ အခန်း ရှစ်ခန်း ရှိပါတယ်။
  中:
    - inside | dalam | အထဲ
    - 財布[さいふ] の 中[なか] に 千円[せんえん] あります。: There is 1,000 yen in my wallet. | Di dalam dompet ada 1.000 yen. | ပိုက်ဆံအိတ်ထဲမှာ ယန်း တစ်ထောင် ရှိပါတယ်။
  冷蔵庫:
    - refrigerator | kulkas | ရေခဲသေတ္တာ
    - 牛乳[ぎゅうにゅう] と たまご は 冷蔵庫[れいぞうこ] に あります。: The milk and eggs are in the fridge. | Susu dan telur ada di kulkas. | နွားနို့နဲ့ ကြက်ဥက ရေခဲသေတ္တာထဲမှာ ရှိပါတယ်။
  入る:
    - to enter | masuk | ဝင်တယ်
    - あの 入[い]り口[ぐち] から 店[みせ] に 入[はい]ります。: You enter the shop by that entrance. | Kita masuk ke toko dari pintu itu. | ဟိုဝင်ပေါက်ကနေ ဆိုင်ထဲ ဝင်ပါတယ်။
  古い:
    - old (of things) | lama; tua (benda) | ဟောင်းတဲ့
    - 古[ふる]い スマホ を 売[う]りました。: I sold my old smartphone. | Saya menjual ponsel lama. | ဖုန်းအဟောင်းကို ရောင်းလိုက်ပါတယ်။
  窓:
    - window | jendela | ပြတင်းပေါက်
    - 電車[でんしゃ] の 窓[まど] から 富士山[ふじさん] を 見[み]ました。: I saw Mount Fuji from the train window. | Saya melihat Gunung Fuji dari jendela kereta. | ရထား ပြတင်းပေါက်ကနေ ဖူဂျီတောင်ကို မြင်ခဲ့ပါတယ်။
  下:
    - below; under | bawah | အောက်
    - 大[おお]きい 木[き] の 下[した] で 友達[ともだち] を 待[ま]ちました。: I waited for my friend under a big tree. | Saya menunggu teman di bawah pohon besar. | သစ်ပင်ကြီးအောက်မှာ သူငယ်ချင်းကို စောင့်ခဲ့ပါတယ်။
  ベッド:
    - bed | tempat tidur | ခုတင်
    - 青木[あおき] さん は いつも この ベッド で 寝[ね]ます。: Mr Aoki always sleeps in this bed. | Pak Aoki selalu tidur di tempat tidur ini. | အာအိုကိဆန်းက အမြဲ ဒီခုတင်မှာ အိပ်ပါတယ်။
  何か:
    - something | sesuatu | တစ်ခုခု
    - 何[なに]か 飲[の]みます か。 おちゃ が あります よ。: Will you have something to drink? I have tea. | Mau minum sesuatu? Ada teh, lho. | တစ်ခုခု သောက်မလား။ လက်ဖက်ရည်ကြမ်း ရှိပါတယ်။
  静か:
    - quiet | tenang; sepi | တိတ်ဆိတ်တဲ့
    - 夜[よる] は 車[くるま] が 来[き]ません。 とても 静[しず]か です。: No cars come at night. It is very quiet. | Malam hari tidak ada mobil lewat. Sangat sepi. | ညဆို ကား မလာပါဘူး။ အရမ်း တိတ်ဆိတ်ပါတယ်။
  隣:
    - next door; next to | sebelah | ဘေးချင်းကပ်
    - はじめまして。 隣[となり] の へや の ミン です。: Nice to meet you. I am Min from the room next door. | Salam kenal. Saya Min dari kamar sebelah. | တွေ့ရတာ ဝမ်းသာပါတယ်။ ဘေးခန်းက ကိုမင်းပါ။
  前:
    - front; before | depan; sebelum | အရှေ့; မတိုင်ခင်
    - えき の 前[まえ] で タクシー に 乗[の]りました。: I got into a taxi in front of the station. | Saya naik taksi di depan stasiun. | ဘူတာရှေ့မှာ တက္ကစီ စီးခဲ့ပါတယ်။
  ドア:
    - door | pintu | တံခါး
    - これ は あの ドア の かぎ です。: This is the key to that door. | Ini kunci pintu itu. | ဒါက ဟိုတံခါးရဲ့ သော့ပါ။
  明るい:
    - bright | terang | လင်းတဲ့
    - 今日[きょう] は 月[つき] が 明[あか]るい です ね。: The moon is bright tonight, isn't it? | Malam ini bulannya terang, ya. | ဒီည လက လင်းတယ်နော်။
  犬:
    - dog | anjing | ခွေး
    - うち には 犬[いぬ] と ねこ が います。: We have a dog and a cat at home. | Di rumah saya ada anjing dan kucing. | အိမ်မှာ ခွေးနဲ့ ကြောင် ရှိပါတယ်။
  洗う:
    - to wash | mencuci | ဆေးတယ်; လျှော်တယ်
    - 水[みず] で 野菜[やさい] を 洗[あら]います。: I wash the vegetables with water. | Saya mencuci sayur dengan air. | ဟင်းသီးဟင်းရွက်ကို ရေနဲ့ ဆေးပါတယ်။
  外:
    - outside | luar | အပြင်
    - 店[みせ] には 入[はい]りません。 外[そと] で 待[ま]ちます。: I won't go into the shop. I'll wait outside. | Saya tidak masuk ke toko. Saya menunggu di luar. | ဆိုင်ထဲ မဝင်ပါဘူး။ အပြင်မှာ စောင့်ပါမယ်။
  台所:
    - kitchen | dapur | မီးဖိုချောင်
    - ナイフ と フォーク は 台所[だいどころ] で 洗[あら]います。: I wash the knives and forks in the kitchen. | Pisau dan garpu saya cuci di dapur. | ဓားနဲ့ ခက်ရင်းကို မီးဖိုချောင်မှာ ဆေးပါတယ်။
  誰か:
    - someone | seseorang | တစ်ယောက်ယောက်
    - すみません、 誰[だれ]か います か。: Excuse me, is anyone there? | Permisi, ada orang? | တစ်ဆိတ်လောက်၊ တစ်ယောက်ယောက် ရှိပါသလား။
  狭い:
    - cramped; narrow | sempit | ကျဉ်းတဲ့
    - この へや は 狭[せま]い です。 ベッド は 置[お]きません。: This room is cramped. I won't put a bed in it. | Kamar ini sempit. Saya tidak menaruh tempat tidur. | ဒီအခန်းက ကျဉ်းပါတယ်။ ခုတင် မထားပါဘူး။
  時計:
    - clock; watch | jam (benda) | နာရီ (ပစ္စည်း)
    - 時計[とけい] を 見[み]ました。 もう 十時[じゅうじ] です。: I looked at the clock. It is already ten. | Saya melihat jam. Sudah pukul sepuluh. | နာရီကို ကြည့်လိုက်ပါတယ်။ ဆယ်နာရီ ထိုးနေပါပြီ။
  後ろ:
    - behind; back | belakang | အနောက်
    - この バス は 後[うし]ろ から 乗[の]ります。 前[まえ] から 降[お]ります。: You board this bus at the back. You get off at the front. | Bus ini dinaiki dari belakang. Turunnya dari depan. | ဒီဘတ်စ်ကားကို အနောက်ကနေ တက်ရပါတယ်။ အရှေ့ကနေ ဆင်းရပါတယ်။
  テーブル:
    - table | meja makan | ထမင်းစားပွဲ
    - テーブル に カレー と 水[みず] を 置[お]きました。: I put the curry and water on the table. | Saya meletakkan kari dan air di meja. | စားပွဲပေါ်မှာ ကာရီဟင်းနဲ့ ရေကို တင်ထားပါတယ်။
  〜階:
    - floor; storey | lantai (tingkat) | ထပ် (အဆောက်အအုံ)
    - レストラン は この ホテル の 五階[ごかい] です。: The restaurant is on the fifth floor of this hotel. | Restorannya di lantai lima hotel ini. | စားသောက်ဆိုင်က ဒီဟိုတယ်ရဲ့ ငါးထပ်မှာပါ။
  出る:
    - to go out; to leave | keluar | ထွက်တယ်
    - 毎朝[まいあさ] 六時[ろくじ] 半[はん] に うち を 出[で]ます。: I leave home at half past six every morning. | Setiap pagi saya keluar rumah pukul 6.30. | မနက်တိုင်း ခြောက်နာရီခွဲမှာ အိမ်က ထွက်ပါတယ်။
  暗い:
    - dark | gelap | မှောင်တဲ့
    - 午前[ごぜん] 四時[よじ] です。 外[そと] は まだ 暗[くら]い です。: It is 4 a.m. It is still dark outside. | Sekarang pukul empat pagi. Di luar masih gelap. | မနက် လေးနာရီပါ။ အပြင်မှာ မှောင်နေပါသေးတယ်။
  そば:
    - close by; beside | dekat; sisi | အနား
    - モチ は いつも 小野[おの] さん の そば に います。: Mochi is always close by Mrs Ono. | Mochi selalu ada di dekat Bu Ono. | မိုချီက အမြဲ အိုနိုဆန်း အနားမှာ ရှိပါတယ်။
  お風呂:
    - bath | bak mandi; mandi berendam | ရေချိုးကန်; ရေစိမ်ချိုးခြင်း
    - 夜[よる] お風呂[ふろ] に 入[はい]ります。 それから 寝[ね]ます。: I have a bath at night. Then I go to bed. | Malam hari saya mandi berendam. Setelah itu tidur. | ညဆို ရေစိမ်ချိုးပါတယ်။ အဲဒီနောက် အိပ်ပါတယ်။
  電気:
    - electricity; electric light | listrik; lampu | လျှပ်စစ်; လျှပ်စစ်မီး
    - エアコン は 電気[でんき] を たくさん 使[つか]います。: Air conditioners use a lot of electricity. | AC memakai banyak listrik. | အဲကွန်းက လျှပ်စစ် အများကြီး စားပါတယ်။
  箱:
    - box | kotak | သေတ္တာ; ဘူး
    - この 箱[はこ] の 中[なか] は 全部[ぜんぶ] 本[ほん] です。: This box is full of books. | Isi kotak ini semuanya buku. | ဒီသေတ္တာထဲမှာ အားလုံး စာအုပ်တွေပါ။
  テレビ:
    - television | televisi | တီဗီ
    - 昨日[きのう] テレビ で サッカー を 見[み]ました。: I watched football on television yesterday. | Kemarin saya menonton sepak bola di televisi. | မနေ့က တီဗီမှာ ဘောလုံးပွဲ ကြည့်ခဲ့ပါတယ်။
kanji:
  上:
    - up | atas | အပေါ်
    - From <one> line of floor, a <crack> runs <up> the wall. | Dari <satu> garis lantai, <retakan> menjalar ke <atas>. | ကြမ်းပြင် မျဉ်း <တစ်> ကြောင်းကနေ <အက်ကြောင်း> က <အပေါ်> ကို တက်သွားပါတယ်။
  下:
    - down | bawah | အောက်
    - From <one> line of ceiling, a <crack> creeps <down> the wall. | Dari <satu> garis plafon, <retakan> merambat ke <bawah>. | မျက်နှာကြက် မျဉ်း <တစ်> ကြောင်းကနေ <အက်ကြောင်း> က <အောက်> ကို ဆင်းလာပါတယ်။
  中:
    - middle | tengah | အလယ်
    - A sword swallower opens his <mouth> and slides a <rod> right down the <middle>. | Pesulap membuka <mulut> dan memasukkan <tongkat> tepat di <tengah>. | မျက်လှည့်ဆရာက <ပါးစပ်> ဟပြီး <တုတ်> ကို <အလယ်> တည့်တည့် ထိုးထည့်ပါတယ်။
  小:
    - small | kecil | သေး
    - A knife comes down in the middle, and the two crumbs that fly off are very <small>. | Pisau turun di tengah, dan dua remah yang terlempar sangat <kecil>. | ဓားနဲ့ အလယ်က ခုတ်လိုက်တော့ ဘေးကို စင်ထွက်တဲ့ အစနှစ်ခုက အရမ်း <သေး> ပါတယ်။
grammar:
  place-ni-arimasu:
    means: there is … in a place | di suatu tempat ada … | …မှာ …ရှိပါတယ်
    formation: place + に + thing + が + あります or います | tempat + に + benda + が + あります atau います | နေရာ + に + အရာ + が + あります သို့မဟုတ် います
    explain: This tells someone what is in a place. The place where something simply exists takes に, not で. | Pola ini memberi tahu apa yang ada di suatu tempat. “Di” untuk keberadaan adalah に, sedangkan “di” untuk kegiatan adalah で. | နေရာတစ်ခုမှာ ဘာရှိလဲ ပြောတဲ့ ပုံစံပါ။ ရှိနေတဲ့ နေရာရဲ့ “မှာ” က に ဖြစ်ပြီး တစ်ခုခု လုပ်တဲ့ နေရာရဲ့ “မှာ” က で ပါ။
    mistake:
      wrong: へや で いす が あります。
      right: へや に いす が あります。
      why: The chair is just there, so the room takes に. | Kursi hanya berada di sana, jadi pakai に. | ကုလားထိုင်က ရှိနေရုံမို့ に သုံးရပါတယ်။
    neighbour:
      〜で 働[はたら]きます: で is where something is done; に is where something is. | で tempat melakukan sesuatu; に tempat sesuatu berada. | で က လုပ်တဲ့နေရာ၊ に က ရှိတဲ့နေရာပါ။
    slip: particle
    examples:
      - あそこ <に> スーパー <が あります>。: There is a supermarket over there. | Di sana ada supermarket. | ဟိုမှာ စူပါမားကတ် ရှိပါတယ်။
      - ホーム <に> 駅員[えきいん] <が います>。: There is an attendant on the platform. | Di peron ada petugas. | စင်္ကြံမှာ ဘူတာဝန်ထမ်း ရှိပါတယ်။
      - わたし の へや <に> 机[つくえ] <が あります>。: There is a desk in my room. | Di kamar saya ada meja tulis. | ကျွန်မ အခန်းမှာ စာရေးစားပွဲ ရှိပါတယ်။
    exercises:
      - choose:
          川[かわ] <に> 魚[さかな] が います。: There are fish in the river. | Di sungai ada ikan. | မြစ်ထဲမှာ ငါးတွေ ရှိပါတယ်။
        wrong:
          で: で needs an action. | で memerlukan kegiatan. | で က လုပ်ဆောင်မှု ရှိမှ သုံးပါတယ်။
          へ: へ needs a movement. | へ memerlukan gerak. | へ က ရွေ့လျားမှု ရှိမှ သုံးပါတယ်။
      - choose:
          えき に コンビニ <が> あります。: There is a convenience store in the station. | Di stasiun ada minimarket. | ဘူတာမှာ ကွန်ဗီးနီးယန့်စ်ဆိုင် ရှိပါတယ်။
        wrong:
          を: あります takes no object. | あります tidak memakai objek. | あります မှာ ကံ မရှိပါဘူး။
          に: に already marks the station. | に sudah menandai stasiunnya. | に က ဘူတာအတွက် သုံးပြီးသားပါ။
      - order:
          学校[がっこう] <に / 新[あたら]しい / 先生[せんせい] が / います>。: There is a new teacher at the school. | Di sekolah ada guru baru. | ကျောင်းမှာ ဆရာအသစ် ရှိပါတယ်။
      - spot:
          ここ <に> 袋[ふくろ] が あります よ。: There are bags here. | Di sini ada kantong, lho. | ဒီမှာ အိတ်တွေ ရှိပါတယ်။
        error: で
        why: The place where a thing is takes に. | Tempat benda berada ditandai に. | ပစ္စည်း ရှိတဲ့နေရာကို に နဲ့ ပြပါတယ်။
  position-words:
    means: on, under, in … | di atas, di bawah, di dalam … | …အပေါ်၊ …အောက်၊ …အထဲ
    formation: noun + の + position + に or で | kata benda + の + posisi + に atau で | နာမ် + の + တည်နေရာ + に သို့မဟုတ် で
    explain: Position words are nouns, so “on the desk” is “the desk's top”. Name the landmark first, then の, then the position. | Urutannya terbalik dari “di atas meja”. Sebut patokannya dulu, lalu の, lalu posisinya, dan terakhir に atau で. | “စားပွဲ ရဲ့ အပေါ် မှာ” ဆိုတဲ့ အစဉ်အတိုင်းပါပဲ။ မြန်မာလို “ရဲ့” ကို ချန်လို့ရပေမဲ့ ဂျပန်လို の ကို မချန်ရပါဘူး။
    mistake:
      wrong: 上[うえ] 机[つくえ] に 本[ほん] が あります。
      right: 机[つくえ] の 上[うえ] に 本[ほん] が あります。
      why: The landmark comes first and needs の. | Patokan disebut dulu dan memerlukan の. | ပစ္စည်းကို အရင်ပြောပြီး の ထည့်ရပါတယ်။
    neighbour:
      〜に 〜が あります: に alone gives the general place; a position word says exactly where. | に saja menyebut tempat secara umum; kata posisi memperjelasnya. | に ချည်းပဲဆို နေရာကို ယေဘုယျ ပြပြီး တည်နေရာ စကားလုံးက အတိအကျ ပြပါတယ်။
    examples:
      - 机[つくえ] <の 上[うえ]> に スマホ を 置[お]きました。: I put my phone on the desk. | Saya meletakkan ponsel di atas meja. | ဖုန်းကို စားပွဲပေါ်မှာ တင်ထားပါတယ်။
      - 車[くるま] <の 下[した]> に ねこ が います。: There is a cat under the car. | Di bawah mobil ada kucing. | ကားအောက်မှာ ကြောင် ရှိပါတယ်။
      - 電車[でんしゃ] <の 中[なか]> で 本[ほん] を 読[よ]みます。: I read on the train. | Saya membaca buku di dalam kereta. | ရထားထဲမှာ စာဖတ်ပါတယ်။
    exercises:
      - choose:
          かばん の <中[なか]> に きっぷ が あります。: There is a ticket inside the bag. | Di dalam tas ada tiket. | အိတ်ထဲမှာ လက်မှတ် ရှိပါတယ်။
        wrong:
          上[うえ]: This means on top of the bag. | Ini berarti di atas tas. | ဒါက အိတ်ပေါ်မှာပါ။
          下[した]: This means under the bag. | Ini berarti di bawah tas. | ဒါက အိတ်အောက်မှာပါ။
      - choose:
          いす <の> 上[うえ] に タオル が あります。: There is a towel on the chair. | Di atas kursi ada handuk. | ကုလားထိုင်ပေါ်မှာ မျက်နှာသုတ်ပဝါ ရှိပါတယ်။
        wrong:
          を: を marks an object. | を menandai objek. | を က ကံကို ပြပါတယ်။
          で: The landmark joins its position with の. | Patokan dan posisi dihubungkan dengan の. | ပစ္စည်းနဲ့ တည်နေရာကို の နဲ့ ဆက်ပါတယ်။
      - order:
          <冷蔵庫[れいぞうこ] / の / 中[なか] / に> ケーキ が あります。: There is a cake in the fridge. | Di dalam kulkas ada kue. | ရေခဲသေတ္တာထဲမှာ ကိတ်မုန့် ရှိပါတယ်။
      - spot:
          <ノート の 下[した]> に お金[かね] が あります。: There is money under the notebook. | Di bawah buku catatan ada uang. | မှတ်စုစာအုပ်အောက်မှာ ပိုက်ဆံ ရှိပါတယ်။
        error: 下[した] の ノート
        why: For “under the notebook”, the notebook comes first. | Untuk “di bawah buku”, bukunya disebut dulu. | “စာအုပ်အောက်” ဆိုရင် စာအုပ်ကို အရင် ပြောရပါတယ်။
  wa-ni-arimasu:
    means: … is in a place | … ada di suatu tempat | …က …မှာ ရှိပါတယ်
    formation: thing + は + place + に + あります or います | benda + は + tempat + に + あります atau います | အရာ + は + နေရာ + に + あります သို့မဟုတ် います
    explain: When you both know what you are talking about, put it first with は and then say where it is. To ask, put どこ in the place's slot. | Jika bendanya sudah sama-sama diketahui, sebut dulu dengan は, lalu katakan letaknya. Untuk bertanya, ganti tempatnya dengan どこ. | နှစ်ယောက်လုံး သိပြီးသား အရာကို は နဲ့ အရင်ပြောပြီး ရှိတဲ့နေရာကို ဆက်ပြောပါ။ မေးချင်ရင် နေရာအစား どこ ထည့်ပါ။
    mistake:
      wrong: 先生[せんせい] は どこ で います か。
      right: 先生[せんせい] は どこ に います か。
      why: います takes に for its place. | Tempat untuk います ditandai に. | います ရဲ့ နေရာကို に နဲ့ ပြပါတယ်။
    neighbour:
      〜に 〜が あります: That pattern says what is there; this one says where it is. | Pola itu menyebut apa yang ada; pola ini menyebut di mana letaknya. | ဟိုပုံစံက ဘာရှိလဲကို၊ ဒီပုံစံက ဘယ်မှာရှိလဲကို ပြောပါတယ်။
    slip: particle
    examples:
      - トイレ <は> あそこ <に あります>。: The toilet is over there. | Toiletnya ada di sana. | အိမ်သာက ဟိုမှာ ရှိပါတယ်။
      - 森[もり] さん <は> 今[いま] どこ <に います> か。: Where is Ms Mori now? | Bu Mori sekarang ada di mana? | မိုရိဆန်းက အခု ဘယ်မှာ ရှိလဲ။
      - さくらホーム <は> 静岡[しずおか] <に あります>。: Sakura Home is in Shizuoka. | Panti Sakura ada di Shizuoka. | ဆာကူရာ ရိပ်သာက ရှီဇူအိုကာမှာ ရှိပါတယ်။
    exercises:
      - choose:
          ケン さん は 学校[がっこう] に <います>。: Ken is at school. | Ken ada di sekolah. | ကဲန်ဆန်းက ကျောင်းမှာ ရှိပါတယ်။
        wrong:
          あります: A person takes います. | Untuk orang, pakai います. | လူအတွက် います သုံးပါတယ်။
          です: です does not follow に. | です tidak mengikuti に. | に နောက်မှာ です မလိုက်ပါဘူး။
      - choose:
          くすり は 机[つくえ] の 上[うえ] <に> あります。: The medicine is on the desk. | Obatnya ada di atas meja. | ဆေးက စားပွဲပေါ်မှာ ရှိပါတယ်။
        wrong:
          で: Nothing is being done there. | Tidak ada kegiatan di sana. | အဲဒီမှာ ဘာမှ လုပ်နေတာ မဟုတ်ပါဘူး။
          を: を does not mark where a thing is. | を tidak menandai letak. | を က ရှိတဲ့နေရာကို မပြပါဘူး။
      - order:
          わたし の <自転車[じてんしゃ] は / どこ に / あります / か>。: Where is my bicycle? | Sepeda saya ada di mana? | ကျွန်မ စက်ဘီးက ဘယ်မှာ ရှိလဲ။
      - spot:
          マンダレー は ミャンマー に <あります>。: Mandalay is in Myanmar. | Mandalay ada di Myanmar. | မန္တလေးက မြန်မာနိုင်ငံမှာ ရှိပါတယ်။
        error: います
        why: A city is not a person or an animal. | Kota bukan orang atau hewan. | မြို့က လူ ဒါမှမဟုတ် တိရစ္ဆာန် မဟုတ်ပါဘူး။
  na-adjective:
    means: describing a noun with a な-adjective | menerangkan benda dengan kata sifat な | な နာမဝိသေသနနဲ့ နာမ်ကို အထူးပြုခြင်း
    formation: な-adjective + な + noun | kata sifat な + な + kata benda | な နာမဝိသေသန + な + နာမ်
    explain: Adjectives like 静[しず]か, 元気[げんき] and 便利[べんり] need な before a noun, but not before です. Their negative is じゃありません. きれい belongs here, although it ends in い. | Kata sifat seperti 静[しず]か, 元気[げんき], dan 便利[べんり] memerlukan な di depan kata benda, tetapi tidak di depan です. Negatifnya じゃありません. きれい termasuk kelompok ini meskipun berakhiran い. | 静[しず]か၊ 元気[げんき]၊ 便利[べんり] တို့က နာမ်ရှေ့မှာ “တဲ့” လို な လိုပြီး です ရှေ့မှာ မလိုပါဘူး။ အငြင်းပုံက じゃありません ပါ။ きれい က い နဲ့ ဆုံးပေမဲ့ ဒီအုပ်စုထဲမှာ ပါပါတယ်။
    mistake:
      wrong: きれい へや です。
      right: きれい な へや です。
      why: きれい is a な-adjective. | きれい adalah kata sifat な. | きれい က な နာမဝိသေသနပါ။
    neighbour:
      新[あたら]しい 〜: An い-adjective joins its noun directly, with no な. | Kata sifat い langsung diikuti kata benda, tanpa な. | い နာမဝိသေသနက な မပါဘဲ နာမ်နဲ့ တိုက်ရိုက် တွဲပါတယ်။
    examples:
      - <静[しず]か な> アパート が 欲[ほ]しい です。: I want a quiet apartment. | Saya ingin apartemen yang tenang. | တိတ်ဆိတ်တဲ့ တိုက်ခန်း လိုချင်ပါတယ်။
      - 小野[おの] さん は <元気[げんき] な> 人[ひと] です。: Mrs Ono is an energetic person. | Bu Ono orang yang bersemangat. | အိုနိုဆန်းက တက်ကြွတဲ့ သူပါ။
      - 京都[きょうと] に <きれい な> 川[かわ] が あります。: There is a beautiful river in Kyoto. | Di Kyoto ada sungai yang indah. | ကျိုတိုမှာ လှပတဲ့ မြစ် ရှိပါတယ်။
    exercises:
      - choose:
          ここ は 便利[べんり] <な> 店[みせ] です。: This is a convenient shop. | Ini toko yang praktis. | ဒီဆိုင်က အဆင်ပြေတဲ့ ဆိုင်ပါ။
        wrong:
          の: 便利[べんり] is an adjective and takes な. | 便利[べんり] adalah kata sifat dan memakai な. | 便利[べんり] က နာမဝိသေသနမို့ な သုံးပါတယ်။
          に: に does not link an adjective to a noun. | に tidak menghubungkan kata sifat dengan benda. | に က နာမဝိသေသနနဲ့ နာမ်ကို မဆက်ပါဘူး။
      - choose:
          この トイレ は <きれい じゃありません>。: This toilet is not clean. | Toilet ini tidak bersih. | ဒီအိမ်သာက မသန့်ပါဘူး။
        wrong:
          きれくない です: きれい is not an い-adjective. | きれい bukan kata sifat い. | きれい က い နာမဝိသေသန မဟုတ်ပါဘူး။
          きれい な じゃありません: な is used only before a noun. | な hanya dipakai di depan kata benda. | な ကို နာမ်ရှေ့မှာပဲ သုံးပါတယ်။
      - order:
          <好[す]き / な / 果物[くだもの] / は> りんご です。: My favourite fruit is apples. | Buah kesukaan saya apel. | ကြိုက်တဲ့ သစ်သီးက ပန်းသီးပါ။
      - spot:
          モチ は 今日[きょう] も <元気[げんき]> です。: Mochi is lively today as well. | Hari ini pun Mochi bersemangat. | မိုချီက ဒီနေ့လည်း တက်ကြွပါတယ်။
        error: 元気[げんき] な
        why: There is no な before です. | Tidak ada な sebelum です. | です ရှေ့မှာ な မထည့်ရပါဘူး။
  question-word-ka:
    means: something; someone; somewhere | sesuatu; seseorang; suatu tempat | တစ်ခုခု; တစ်ယောက်ယောက်; တစ်နေရာရာ
    forms: どこか
    formation: question word + か | kata tanya + か | အမေးစကားလုံး + か
    explain: か turns “what”, “who” and “where” into “something”, “someone” and “somewhere”. が and を are usually dropped after it. A question with these words is answered with はい or いいえ. | か mengubah “apa”, “siapa”, dan “mana” menjadi “sesuatu”, “seseorang”, dan “suatu tempat”. が dan を sesudahnya biasanya dihilangkan. Pertanyaannya dijawab dengan はい atau いいえ. | か ထည့်လိုက်ရင် “ဘာ၊ ဘယ်သူ၊ ဘယ်မှာ” က “တစ်ခုခု၊ တစ်ယောက်ယောက်၊ တစ်နေရာရာ” ဖြစ်သွားပါတယ်။ နောက်က が နဲ့ を ကို ချန်လေ့ရှိပါတယ်။ မေးခွန်းဆိုရင် はい ဒါမှမဟုတ် いいえ နဲ့ ဖြေပါ။
    mistake:
      wrong: あ、 だれ 来[き]ました よ。
      right: あ、 誰[だれ]か 来[き]ました よ。
      why: Without か, だれ means “who?”. | Tanpa か, だれ berarti “siapa?”. | か မပါရင် だれ က “ဘယ်သူလဲ” ဖြစ်ပါတယ်။
    neighbour:
      何[なに] も 〜ません: か gives “something”; も with a negative gives “nothing”. | か berarti “sesuatu”; も dengan negatif berarti “apa pun tidak”. | か က “တစ်ခုခု”၊ も နဲ့ အငြင်းက “ဘာမှ” ပါ။
    examples:
      - 朝[あさ]、 <何[なに]か> 食[た]べました か。: Did you eat anything this morning? | Tadi pagi sudah makan sesuatu? | မနက်က တစ်ခုခု စားခဲ့လား။
      - <誰[だれ]か> 英語[えいご] が 分[わ]かります か。: Does anyone understand English? | Adakah yang mengerti bahasa Inggris? | တစ်ယောက်ယောက် အင်္ဂလိပ်စကား နားလည်လား။
      - 明日[あした] <どこか> へ 行[い]きます か。: Are you going anywhere tomorrow? | Besok mau pergi ke suatu tempat? | မနက်ဖြန် တစ်နေရာရာ သွားမလား။
    exercises:
      - choose:
          袋[ふくろ] の 中[なか] に <何[なに]か> あります。: There is something in the bag. | Ada sesuatu di dalam kantong. | အိတ်ထဲမှာ တစ်ခုခု ရှိပါတယ်။
        wrong:
          誰[だれ]か: This means “someone”. | Ini berarti “seseorang”. | ဒါက “တစ်ယောက်ယောက်” ပါ။
          どれ: This asks “which one?”. | Ini menanyakan “yang mana?”. | ဒါက “ဘယ်ဟာလဲ” ပါ။
      - choose:
          へや に <誰[だれ]か> います。: There is someone in the room. | Ada seseorang di kamar. | အခန်းထဲမှာ တစ်ယောက်ယောက် ရှိပါတယ်။
        wrong:
          だれ も: だれも goes with a negative. | だれも dipakai dengan negatif. | だれも ကို အငြင်းနဲ့ တွဲသုံးပါတယ်။
          どこか: This means “somewhere”. | Ini berarti “suatu tempat”. | ဒါက “တစ်နေရာရာ” ပါ။
      - order:
          スーパー <で / 何[なに]か / 買[か]います / か>。: Will you buy anything at the supermarket? | Mau membeli sesuatu di supermarket? | စူပါမားကတ်မှာ တစ်ခုခု ဝယ်မလား။
      - spot:
          <誰[だれ]か> が わたし の アイス を 食[た]べました。: Someone ate my ice cream. | Seseorang memakan es krim saya. | တစ်ယောက်ယောက်က ကျွန်တော့် ရေခဲမုန့်ကို စားသွားပါတယ်။
        error: だれ も
        why: For “someone”, add か, not も. | Untuk “seseorang”, tambahkan か, bukan も. | “တစ်ယောက်ယောက်” အတွက် も မဟုတ်ဘဲ か ထည့်ပါ။
  question-word-mo:
    means: nothing; nobody; nowhere | apa pun, siapa pun, ke mana pun tidak | ဘာမှ၊ ဘယ်သူမှ၊ ဘယ်မှ မ…ဘူး
    forms: 何[なに]
    formation: question word + も + negative | kata tanya + も + bentuk negatif | အမေးစကားလုံး + も + အငြင်းပုံ
    explain: A question word with も and a negative verb rules out everything. も replaces が and を, but follows に and へ. | Kata tanya dengan も dan kata kerja negatif berarti “… pun tidak”. も menggantikan が dan を, tetapi diletakkan setelah に dan へ. | “ဘာမှ မ…ဘူး” မှာ “မှ” နေရာက も ပါ။ も က が နဲ့ を နေရာမှာ ဝင်ပြီး に နဲ့ へ ဆိုရင်တော့ နောက်က လိုက်ပါတယ်။
    mistake:
      wrong: 何[なに] も 食[た]べます。
      right: 何[なに] も 食[た]べません。
      why: For “nothing”, the verb must be negative too. | Untuk “tidak apa pun”, kata kerjanya harus negatif. | “ဘာမှ” နောက်က ကြိယာက အငြင်း ဖြစ်ရပါတယ်။
    neighbour:
      何[なに]か・誰[だれ]か: Ask with 何[なに]か, and say no with 何[なに]も. | Bertanya dengan 何[なに]か, menyangkal dengan 何[なに]も. | 何[なに]か နဲ့ မေးပြီး 何[なに]も နဲ့ ငြင်းပါတယ်။
    slip: particle
    examples:
      - 冷蔵庫[れいぞうこ] に <何[なに] も ありません>。: There is nothing in the fridge. | Di kulkas tidak ada apa-apa. | ရေခဲသေတ္တာထဲမှာ ဘာမှ မရှိပါဘူး။
      - 夜[よる] の 学校[がっこう] には <誰[だれ] も いません>。: There is nobody in the school at night. | Malam hari tidak ada siapa pun di sekolah. | ညဘက် ကျောင်းမှာ ဘယ်သူမှ မရှိပါဘူး။
      - 昨日[きのう] は <どこ へも 行[い]きませんでした>。: I didn't go anywhere yesterday. | Kemarin saya tidak pergi ke mana pun. | မနေ့က ဘယ်မှ မသွားခဲ့ပါဘူး။
    exercises:
      - choose:
          今日[きょう] は 何[なに] <も> 買[か]いません。: I won't buy anything today. | Hari ini saya tidak membeli apa pun. | ဒီနေ့ ဘာမှ မဝယ်ပါဘူး။
        wrong:
          を: 何[なに]を asks “what?”. | 何[なに]を menanyakan “apa?”. | 何[なに]を က “ဘာကိုလဲ” ပါ။
          が: 何[なに]が asks about a subject. | 何[なに]が menanyakan subjek. | 何[なに]が က ကတ္တားကို မေးတာပါ။
      - choose:
          誰[だれ] も <来[き]ませんでした>。: Nobody came. | Tidak ada seorang pun yang datang. | ဘယ်သူမှ မလာခဲ့ပါဘူး။
        wrong:
          来[き]ました: To say “nobody”, use a negative verb. | “Tidak seorang pun” perlu kata kerja negatif. | “ဘယ်သူမှ” မှာ အငြင်းကြိယာ လိုပါတယ်။
          来[き]ます: This is neither negative nor past. | Ini bukan negatif dan bukan lampau. | ဒါက အငြင်းလည်း မဟုတ်၊ အတိတ်လည်း မဟုတ်ပါဘူး။
      - order:
          財布[さいふ] は <どこ / に / も / ありません>。: My wallet is nowhere to be found. | Dompet saya tidak ada di mana pun. | ပိုက်ဆံအိတ်က ဘယ်မှာမှ မရှိပါဘူး။
      - spot:
          朝[あさ] から 何[なに] <も> 飲[の]みませんでした。: I drank nothing from morning on. | Sejak pagi saya tidak minum apa pun. | မနက်ကတည်းက ဘာမှ မသောက်ခဲ့ပါဘူး။
        error: も を
        why: も takes the place of を. | も menggantikan を. | も က を နေရာမှာ ဝင်ပါတယ်။
passages:
  my-room:
    title: Min's room | Kamar Min | ကိုမင်းရဲ့ အခန်း
    lines:
      - ¶ わたし の へや は 古[ふる]い アパート の 二階[にかい] に あります。: My room is on the second floor of an old apartment building. | Kamar saya ada di lantai dua sebuah apartemen tua. | ကျွန်တော့် အခန်းက တိုက်ခန်းတွဲ အဟောင်းရဲ့ ဒုတိယထပ်မှာ ရှိပါတယ်။
      - 少[すこ]し 狭[せま]い です。 でも、 静[しず]か な へや です。: It is a little cramped. But it is a quiet room. | Agak sempit. Tetapi kamarnya tenang. | နည်းနည်း ကျဉ်းပါတယ်။ ဒါပေမဲ့ တိတ်ဆိတ်တဲ့ အခန်းပါ။
      - ベッド と 机[つくえ] と 小[ちい]さい 冷蔵庫[れいぞうこ] が あります。: There is a bed, a desk and a small fridge. | Ada tempat tidur, meja tulis, dan kulkas kecil. | ခုတင်၊ စာရေးစားပွဲနဲ့ ရေခဲသေတ္တာ အသေး ရှိပါတယ်။
      - テレビ は 要[い]りません。: I don't need a television. | Saya tidak perlu televisi. | တီဗီတော့ မလိုပါဘူး။
      - ¶ 昨日[きのう]、 机[つくえ] を 窓[まど] の 前[まえ] に 置[お]きました。: Yesterday I put the desk in front of the window. | Kemarin saya menaruh meja di depan jendela. | မနေ့က စားပွဲကို ပြတင်းပေါက်ရှေ့မှာ ထားလိုက်ပါတယ်။
      - 窓[まど] の 外[そと] に 富士山[ふじさん] が あります。 これ が わたし の テレビ です。: Outside the window is Mount Fuji. This is my television. | Di luar jendela ada Gunung Fuji. Inilah televisi saya. | ပြတင်းပေါက် အပြင်မှာ ဖူဂျီတောင် ရှိပါတယ်။ ဒါက ကျွန်တော့် တီဗီပါပဲ။
    questions:
      - ask: Which is true of Min's room? | Mana yang benar tentang kamar Min? | ကိုမင်းရဲ့ အခန်းအကြောင်း ဘယ်ဟာ မှန်သလဲ။
        right: 静[しず]か です。
        wrong:
          - 広[ひろ]い です。
          - 新[あたら]しい です。
        evidence: 2
      - ask: What does he call his “television”? | Apa yang disebutnya “televisi”? | သူ့ “တီဗီ” ဆိုတာ ဘာလဲ။
        right: 窓[まど] の 外[そと] の 山[やま]
        wrong:
          - 机[つくえ] の 上[うえ] の スマホ
          - ベッド の 隣[となり] の 冷蔵庫[れいぞうこ]
        evidence: 6
  cat-sitting:
    title: While I am away | Selama saya pergi | ကျွန်မ မရှိတုန်း
    lines:
      - ¶ アニ さん、 明日[あした] は うち に 誰[だれ] も いません。 モチ を おねがいします。: Ani, nobody will be at home tomorrow. Please look after Mochi. | Ani, besok tidak ada siapa-siapa di rumah. Titip Mochi, ya. | အာနီဆန်း၊ မနက်ဖြန် အိမ်မှာ ဘယ်သူမှ မရှိပါဘူး။ မိုချီကို ကြည့်ပေးပါ။
      - モチ の ご飯[はん] は 台所[だいどころ] の テーブル の 下[した] に あります。: Mochi's food is under the kitchen table. | Makanan Mochi ada di bawah meja dapur. | မိုချီ့ အစာက မီးဖိုချောင် စားပွဲအောက်မှာ ရှိပါတယ်။
      - 白[しろ]い 箱[はこ] です。 隣[となり] の 黒[くろ]い 箱[はこ] は 野菜[やさい] です。: It is the white box. The black box next to it is vegetables. | Kotaknya putih. Kotak hitam di sebelahnya berisi sayur. | သေတ္တာအဖြူပါ။ ဘေးက သေတ္တာအနက်က ဟင်းသီးဟင်းရွက်ပါ။
      - 昼[ひる]、 モチ は いつも テレビ の 後[うし]ろ に います。: In the daytime Mochi is always behind the television. | Siang hari Mochi selalu ada di belakang televisi. | နေ့ခင်းဆို မိုချီက အမြဲ တီဗီနောက်မှာ ရှိပါတယ်။
      - ¶ 冷蔵庫[れいぞうこ] の 中[なか] の ケーキ は アニ さん の ケーキ です。 どうぞ。: The cake in the fridge is yours. Help yourself. | Kue di dalam kulkas untuk Ani. Silakan. | ရေခဲသေတ္တာထဲက ကိတ်မုန့်က အာနီဆန်းအတွက်ပါ။ စားပါ။
    questions:
      - ask: Where is Mochi's food? | Di mana makanan Mochi? | မိုချီ့ အစာ ဘယ်မှာလဲ။
        right: 白[しろ]い 箱[はこ] の 中[なか]
        wrong:
          - 黒[くろ]い 箱[はこ] の 中[なか]
          - 冷蔵庫[れいぞうこ] の 中[なか]
        evidence: 3
      - ask: Where will Ani find Mochi at midday? | Di mana Ani bisa menemukan Mochi pada siang hari? | နေ့လယ်မှာ မိုချီကို ဘယ်မှာ တွေ့မလဲ။
        right: テレビ の 後[うし]ろ
        wrong:
          - テーブル の 下[した]
          - テレビ の 前[まえ]
        evidence: 4
dialogues:
  lost-watch:
    title: Mr Aoki's watch | Jam tangan Pak Aoki | အာအိုကိဆန်းရဲ့ နာရီ
    scene: care-home
    lines:
      - (aoki) アニ さん、 わたし の 時計[とけい] が ありません。: Ani, my watch is gone. | Ani, jam tangan saya tidak ada. | အာနီဆန်း၊ ကျွန်တော့် နာရီ မရှိတော့ဘူး။
      - (ani) 机[つくえ] の 上[うえ] は 見[み]ました か。: Have you looked on the desk? | Sudah melihat di atas meja? | စားပွဲပေါ်မှာ ကြည့်ပြီးပြီလား။
      - (aoki) 見[み]ました。 何[なに] も ありません。: I have. There's nothing there. | Sudah. Tidak ada apa-apa. | ကြည့်ပြီးပြီ။ ဘာမှ မရှိဘူး။
      - (ani) あ、 ベッド の 下[した] に 何[なに]か あります よ。 これ は タオル です ね。: Oh, there's something under the bed. This is a towel. | Oh, ada sesuatu di bawah tempat tidur. Ini handuk, ya. | အော်၊ ခုတင်အောက်မှာ တစ်ခုခု ရှိတယ်။ ဒါက မျက်နှာသုတ်ပဝါပဲ။
      - (aoki) 昨日[きのう] お風呂[ふろ] に 入[はい]りました。 あ、 時計[とけい] は あの 箱[はこ] の 中[なか] です。: I had a bath yesterday. Ah, the watch is in that box. | Kemarin saya mandi. Ah, jamnya di dalam kotak itu. | မနေ့က ရေချိုးခဲ့တယ်။ အော်၊ နာရီက ဟိုဘူးထဲမှာပဲ။
      - (ani) 窓[まど] の そば の 箱[はこ] です ね。 ありました！ きれい な 時計[とけい] です ね。: The box by the window? Here it is! What a beautiful watch. | Kotak di dekat jendela, ya. Ketemu! Jamnya bagus, ya. | ပြတင်းပေါက်နားက ဘူးနော်။ တွေ့ပြီ။ လှတဲ့ နာရီပဲ။
      - (aoki) 古[ふる]い 友達[ともだち] です よ。 いつも 一緒[いっしょ]に 富士山[ふじさん] へ 行[い]きました。: It's an old friend. We always went to Mount Fuji together. | Dia teman lama saya. Kami selalu pergi ke Gunung Fuji bersama. | မိတ်ဆွေဟောင်းပေါ့။ ဖူဂျီတောင်ကို အမြဲ အတူ သွားခဲ့ကြတာ။
    questions:
      - ask: Where was the watch? | Di mana jam itu ditemukan? | နာရီက ဘယ်မှာ ရှိနေသလဲ။
        right: 箱[はこ] の 中[なか]
        wrong:
          - 机[つくえ] の 上[うえ]
          - ベッド の 下[した]
        evidence: 5
      - ask: What does Mr Aoki call an old friend? | Apa yang disebut Pak Aoki teman lama? | အာအိုကိဆန်းက ဘာကို မိတ်ဆွေဟောင်းလို့ ခေါ်သလဲ။
        right: 時計[とけい]
        wrong:
          - 富士山[ふじさん]
          - タオル
        evidence: 7
  someone-outside:
    title: Someone is at the door | Ada orang di depan pintu | တံခါးရှေ့မှာ တစ်ယောက်ယောက်
    scene: phone
    lines:
      - (ani) ミン さん、 今[いま] どこ に います か。: Min, where are you now? | Min, sekarang ada di mana? | ကိုမင်း၊ အခု ဘယ်မှာလဲ။
      - (min) へや の 台所[だいどころ] に います よ。: I'm in my kitchen. | Di dapur kamar saya. | အခန်းထဲက မီးဖိုချောင်မှာပါ။
      - (ani) わたし の へや の ドア の 前[まえ] に 誰[だれ]か います。: There's someone in front of my door. | Ada seseorang di depan pintu kamar saya. | ကျွန်မ အခန်းတံခါးရှေ့မှာ တစ်ယောက်ယောက် ရှိနေတယ်။
      - (min) えっ。 今[いま]、 外[そと] に 出[で]ます。 うーん、 暗[くら]い です ね。 誰[だれ] も いません よ。: What? I'm going outside now. Hmm, it's dark. There's nobody here. | Hah? Saya keluar sekarang. Hmm, gelap. Tidak ada siapa-siapa. | ဟင်။ အခု အပြင်ထွက်မယ်။ အင်း၊ မှောင်တယ်။ ဘယ်သူမှ မရှိဘူးဗျ။
      - (ani) ほんとう です か。 自転車[じてんしゃ] の 後[うし]ろ は？: Really? What about behind the bicycle? | Benarkah? Di belakang sepeda? | တကယ်လား။ စက်ဘီးနောက်မှာရော။
      - (min) あ、 何[なに]か います。 犬[いぬ] です か。 いいえ、 モチ です！: Oh, there's something. Is it a dog? No, it's Mochi! | Oh, ada sesuatu. Anjing? Bukan, Mochi! | အော်၊ တစ်ကောင်ကောင် ရှိတယ်။ ခွေးလား။ မဟုတ်ဘူး၊ မိုချီပဲ။
      - (ani) ああ、 今日[きょう] の ご飯[はん] は 魚[さかな] です。 モチ は すごい です ね。: Ah, I'm having fish today. Mochi is amazing. | Oh, hari ini lauk saya ikan. Mochi hebat, ya. | ဪ၊ ဒီနေ့ ဟင်းက ငါးလေ။ မိုချီက တော်တယ်နော်။
    questions:
      - ask: Who was outside? | Siapa yang ada di luar? | အပြင်မှာ ဘယ်သူ ရှိနေသလဲ။
        right: Mrs Ono's cat | Kucing Bu Ono | အိုနိုဆန်းရဲ့ ကြောင်
        wrong:
          - A neighbour's dog | Anjing tetangga | အိမ်နီးချင်းရဲ့ ခွေး
          - A man on a bicycle | Pria bersepeda | စက်ဘီးစီးလာတဲ့ လူ
        evidence: 6
      - ask: Where was Min when Ani called? | Di mana Min saat Ani menelepon? | အာနီ ဖုန်းဆက်တုန်းက ကိုမင်း ဘယ်မှာ ရှိသလဲ။
        right: 台所[だいどころ]
        wrong:
          - お風呂[ふろ]
          - ドア の 前[まえ]
        evidence: 2
checked: 上[うえ] 下[した] 六時[ろくじ] 四時[よじ]
