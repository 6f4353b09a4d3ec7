words:
  料理:
    - cooking; dish | masakan | ဟင်းလျာ; ဟင်းချက်ခြင်း
    - ラーメン や すし は 日本[にほん] の 料理[りょうり] です。: Ramen and sushi are Japanese dishes. | Ramen dan sushi adalah masakan Jepang. | ရာမင်းတို့ ဆူရှီတို့က ဂျပန် အစားအစာပါ။
  作る:
    - to make | membuat | ပြုလုပ်တယ်; ချက်တယ်
    - アニ さん は 台所[だいどころ] で カレー を 作[つく]りました。: Ani made curry in the kitchen. | Ani membuat kari di dapur. | အာနီဆန်းက မီးဖိုချောင်မှာ ကာရီဟင်း ချက်ခဲ့ပါတယ်။
  朝ご飯:
    - breakfast | sarapan | မနက်စာ
    - 六時[ろくじ] に 起[お]きます。 それから 朝[あさ]ご飯[はん] を 食[た]べます。: I get up at six. Then I have breakfast. | Saya bangun pukul enam. Setelah itu sarapan. | ခြောက်နာရီမှာ ထပါတယ်။ အဲဒီနောက် မနက်စာ စားပါတယ်။
  辛い:
    - spicy | pedas | စပ်တဲ့
    - この カレー、 辛[から]い です！ 水[みず] を ください。: This curry is spicy! Water, please. | Kari ini pedas! Minta air. | ဒီကာရီဟင်း စပ်လိုက်တာ။ ရေ ပေးပါ။
  どんな:
    - what kind of | yang seperti apa | ဘယ်လိုမျိုး
    - 先生[せんせい] の 車[くるま] は どんな 車[くるま] です か。: What kind of car does the teacher have? | Mobil Pak Guru seperti apa? | ဆရာ့ကားက ဘယ်လို ကားမျိုးလဲ။
  豚肉:
    - pork | daging babi | ဝက်သား
    - すみません、 わたし は 豚肉[ぶたにく] を 食[た]べません。: Sorry, I don't eat pork. | Maaf, saya tidak makan daging babi. | တောင်းပန်ပါတယ်၊ ကျွန်မ ဝက်သား မစားပါဘူး။
  入れる:
    - to put in | memasukkan | ထည့်တယ်
    - コーヒー に 牛乳[ぎゅうにゅう] を 入[い]れます。: I put milk in my coffee. | Saya memasukkan susu ke dalam kopi. | ကော်ဖီထဲ နွားနို့ ထည့်ပါတယ်။
  店員:
    - shop assistant; server | pelayan toko; pramusaji | ဆိုင်ဝန်ထမ်း
    - ケン さん は コンビニ の 店員[てんいん] です。: Ken is a convenience store assistant. | Ken pelayan minimarket. | ကဲန်ဆန်းက ကွန်ဗီးနီးယန့်စ်ဆိုင် ဝန်ထမ်းပါ။
  嫌い:
    - disliked | tidak suka | မကြိုက်တဲ့
    - モチ は お風呂[ふろ] が 嫌[きら]い です。: Mochi hates baths. | Mochi tidak suka mandi. | မိုချီက ရေချိုးတာ မကြိုက်ပါဘူး။
  あまり:
    - not very; not often | tidak begitu; jarang | သိပ်မ…
    - テレビ は あまり 見[み]ません。: I don't watch much television. | Saya jarang menonton televisi. | တီဗီ သိပ်မကြည့်ပါဘူး။
  一人:
    - one person; alone | satu orang; sendiri | တစ်ယောက်; တစ်ယောက်တည်း
    - 誰[だれ] も いません。 一人[ひとり] で 食[た]べます。: Nobody is here. I'll eat alone. | Tidak ada siapa-siapa. Saya makan sendiri. | ဘယ်သူမှ မရှိပါဘူး။ တစ်ယောက်တည်း စားပါမယ်။
  二人:
    - two people | dua orang | နှစ်ယောက်
    - わたし と エマ さん の 二人[ふたり] で 行[い]きます。: The two of us, Emma and I, will go. | Kami pergi berdua, saya dan Emma. | ကျွန်မနဲ့ အမ်မာဆန်း နှစ်ယောက် သွားပါမယ်။
  〜人:
    - counter for people | orang (hitungan) | ယောက် (လူ ရေတွက်ပုံ)
    - 今日[きょう] は 学生[がくせい] が 五[ご] 人[にん] 来[き]ました。: Five students came today. | Hari ini lima orang murid datang. | ဒီနေ့ ကျောင်းသား ငါးယောက် လာပါတယ်။
  座る:
    - to sit | duduk | ထိုင်တယ်
    - 青木[あおき] さん は いつも この いす に 座[すわ]ります。: Mr Aoki always sits in this chair. | Pak Aoki selalu duduk di kursi ini. | အာအိုကိဆန်းက အမြဲ ဒီကုလားထိုင်မှာ ထိုင်ပါတယ်။
  席:
    - seat | tempat duduk | ထိုင်ခုံနေရာ
    - 窓[まど] の そば の 席[せき] へ どうぞ。: Please take the seat by the window. | Silakan ke tempat duduk dekat jendela. | ပြတင်းပေါက်နားက ခုံကို ကြွပါ။
  昼ご飯:
    - lunch | makan siang | နေ့လယ်စာ
    - もう 十二時[じゅうにじ] です ね。 昼[ひる]ご飯[はん] の 時間[じかん] です。: It's already twelve. Time for lunch. | Sudah pukul dua belas, ya. Waktunya makan siang. | ဆယ့်နှစ်နာရီ ထိုးပြီနော်။ နေ့လယ်စာ စားချိန်ပါ။
  頼む:
    - to order; to ask for | memesan; meminta tolong | မှာတယ်; အကူအညီတောင်းတယ်
    - レストラン で ラーメン を 二[ふた]つ 頼[たの]みました。: I ordered two ramen at the restaurant. | Saya memesan dua ramen di restoran. | စားသောက်ဆိုင်မှာ ရာမင်း နှစ်ပွဲ မှာခဲ့ပါတယ်။
  鶏肉:
    - chicken (meat) | daging ayam | ကြက်သား
    - これ は 鶏肉[とりにく] と たまご の 料理[りょうり] です。: This is a chicken and egg dish. | Ini masakan dari daging ayam dan telur. | ဒါက ကြက်သားနဲ့ ကြက်ဥ ဟင်းပါ။
  熱い:
    - hot (to the touch) | panas (benda) | ပူတဲ့ (အထိအတွေ့)
    - おちゃ を どうぞ。 まだ 熱[あつ]い です よ。: Have some tea. Careful, it's still hot. | Silakan tehnya. Masih panas, lho. | လက်ဖက်ရည်ကြမ်း သောက်ပါ။ ပူသေးတယ်နော်။
  スプーン:
    - spoon | sendok | ဇွန်း
    - アイス は スプーン で 食[た]べます。: We eat ice cream with a spoon. | Es krim dimakan dengan sendok. | ရေခဲမုန့်ကို ဇွန်းနဲ့ စားပါတယ်။
  飲み物:
    - a drink | minuman | သောက်စရာ
    - 飲[の]み物[もの] は ジュース と おちゃ が あります。: For drinks, we have juice and tea. | Minumannya ada jus dan teh. | သောက်စရာက ဖျော်ရည်နဲ့ လက်ဖက်ရည်ကြမ်း ရှိပါတယ်။
  〜杯:
    - cupful; bowlful | gelas; mangkuk (hitungan) | ခွက်; ပန်းကန် (ရေတွက်ပုံ)
    - 毎日[まいにち] コーヒー を 二杯[にはい] 飲[の]みます。: I drink two cups of coffee a day. | Saya minum dua cangkir kopi setiap hari. | နေ့တိုင်း ကော်ဖီ နှစ်ခွက် သောက်ပါတယ်။
  冷たい:
    - cold (to the touch) | dingin (benda) | အေးတဲ့ (အထိအတွေ့)
    - 冷蔵庫[れいぞうこ] に 冷[つめ]たい ジュース が あります。: There is cold juice in the fridge. | Di kulkas ada jus dingin. | ရေခဲသေတ္တာထဲမှာ ဖျော်ရည်အေးအေး ရှိပါတယ်။
  食堂:
    - canteen; diner | kantin; rumah makan | ထမင်းစားဆောင်; ထမင်းဆိုင်
    - 会社[かいしゃ] の 食堂[しょくどう] の カレー は 安[やす]い です。: The curry in the company canteen is cheap. | Kari di kantin kantor murah. | ကုမ္ပဏီ ထမင်းစားဆောင်က ကာရီဟင်း ဈေးပေါပါတယ်။
  決める:
    - to decide | memutuskan | ဆုံးဖြတ်တယ်
    - パーティー の 時間[じかん] は 明日[あした] 決[き]めます。: We will decide the time of the party tomorrow. | Waktu pestanya kami putuskan besok. | ပါတီပွဲ အချိန်ကို မနက်ဖြန် ဆုံးဖြတ်ပါမယ်။
  牛肉:
    - beef | daging sapi | အမဲသား
    - スーパー で オーストラリア の 牛肉[ぎゅうにく] を 買[か]いました。: I bought Australian beef at the supermarket. | Saya membeli daging sapi Australia di supermarket. | စူပါမားကတ်မှာ ဩစတြေးလျ အမဲသား ဝယ်ခဲ့ပါတယ်။
  皿:
    - plate | piring | ပန်းကန်ပြား
    - ごちそうさま。 皿[さら] は わたし が 洗[あら]います。: Thanks for the meal. I'll wash the plates. | Terima kasih makanannya. Piringnya biar saya cuci. | ကျွေးတာ ကျေးဇူးပါ။ ပန်းကန်ကို ကျွန်တော် ဆေးပါမယ်။
  大好き:
    - loved; favourite | sangat suka | အရမ်းကြိုက်တဲ့
    - ミン さん は サッカー が 大好[だいす]き です。 毎日[まいにち] します。: Min loves football. He plays every day. | Min sangat suka sepak bola. Ia bermain setiap hari. | ကိုမင်းက ဘောလုံး အရမ်းကြိုက်ပါတယ်။ နေ့တိုင်း ကစားပါတယ်။
  塩:
    - salt | garam | ဆား
    - この 魚[さかな] は 塩[しお] だけ で おいしい です。: This fish is delicious with just salt. | Ikan ini enak dengan garam saja. | ဒီငါးက ဆားနဲ့ပဲ စားကောင်းပါတယ်။
  よく:
    - often; well | sering; dengan baik | မကြာခဏ; ကောင်းကောင်း
    - この 店[みせ] が 好[す]き です。 よく 来[き]ます。: I like this place. I come often. | Saya suka toko ini. Saya sering datang. | ဒီဆိုင်ကို ကြိုက်ပါတယ်။ မကြာခဏ လာပါတယ်။
  晩ご飯:
    - dinner | makan malam | ညစာ
    - 夜[よる] 八時[はちじ] ごろ 晩[ばん]ご飯[はん] を 食[た]べます。: I have dinner around eight in the evening. | Saya makan malam sekitar pukul delapan. | ည ရှစ်နာရီလောက် ညစာ စားပါတယ်။
  お酒:
    - alcohol; sake | minuman beralkohol | အရက်
    - 今日[きょう] は 車[くるま] です。 お酒[さけ] は 飲[の]みません。: I'm driving today. I won't drink alcohol. | Hari ini saya membawa mobil. Saya tidak minum alkohol. | ဒီနေ့ ကားမောင်းရမှာပါ။ အရက် မသောက်ပါဘူး။
  砂糖:
    - sugar | gula | သကြား
    - 砂糖[さとう] を たくさん 入[い]れました。 とても あまい です。: I put in a lot of sugar. It is very sweet. | Saya memasukkan banyak gula. Rasanya sangat manis. | သကြား အများကြီး ထည့်လိုက်ပါတယ်။ အရမ်း ချိုပါတယ်။
  まずい:
    - bad-tasting | tidak enak | အရသာဆိုးတဲ့
    - この くすり は まずい です。 でも、 毎日[まいにち] 飲[の]みます。: This medicine tastes bad. But I take it every day. | Obat ini tidak enak. Tetapi saya minum setiap hari. | ဒီဆေးက အရသာ ဆိုးပါတယ်။ ဒါပေမဲ့ နေ့တိုင်း သောက်ပါတယ်။
  食べ物:
    - food | makanan | စားစရာ
    - 好[す]き な 食[た]べ物[もの] は すし です。: My favourite food is sushi. | Makanan kesukaan saya sushi. | ကြိုက်တဲ့ အစားအစာက ဆူရှီပါ။
kanji:
  食:
    - eat | makan | စား
    - A <person> bends over something <good>, ready to <eat>. | Ada <orang> membungkuk di atas hidangan yang <baik>, siap untuk <makan>. | <လူ> တစ်ယောက်က <ကောင်း> တဲ့ ဟင်းပေါ် ငုံ့ပြီး <စား> တော့မယ်။
  飲:
    - drink | minum | သောက်
    - When your <food> is dry and you <lack> soup, you need a <drink>. | Kalau <makanan> kering dan kuahnya <kurang>, Anda perlu <minum>. | <အစာ> က ခြောက်ပြီး ဟင်းရည် <ချို့တဲ့> ရင် ရေ <သောက်> ရပါတယ်။
  入:
    - enter | masuk | ဝင်
    - Two tent flaps are pulled apart so that you can duck and <enter>. | Dua sisi pintu tenda tersibak, jadi Anda bisa menunduk dan <masuk>. | ရွက်ဖျင်တဲ တံခါးနှစ်ချပ် ဟနေလို့ ခေါင်းငုံ့ပြီး <ဝင်> လို့ရပါတယ်။
  出:
    - go out | keluar | ထွက်
    - A whole <mountain> heaves itself up from a <pit> to <go out> into the world. | Sebuah <gunung> mendesak naik dari <lubang galian> sampai <keluar>. | <တောင်> ကြီးတစ်လုံးက <ကျင်း> ထဲကနေ တိုးပြီး <ထွက်> လာပါတယ်။
grammar:
  ga-suki:
    means: to like | suka | …ကြိုက်ပါတယ်
    formation: person + は + thing + が + 好[す]き です | orang + は + benda + が + 好[す]き です | လူ + は + အရာ + が + 好[す]き です
    explain: 好[す]き is a な-adjective, not a verb, so the thing you like takes が. 嫌[きら]い works the same way, but sounds strong; 好[す]きじゃありません is gentler. | 好[す]き adalah kata sifat な, bukan kata kerja, jadi yang disukai ditandai が. 嫌[きら]い polanya sama, tetapi terdengar keras; 好[す]きじゃありません lebih halus. | မြန်မာလို “ကို ကြိုက်တယ်” ပေမဲ့ 好[す]き က な နာမဝိသေသနမို့ が နဲ့ တွဲပါတယ်။ 嫌[きら]い လည်း အတူတူပါပဲ၊ ဒါပေမဲ့ ပြင်းလို့ 好[す]きじゃありません က ပိုယဉ်ကျေးပါတယ်။
    mistake:
      wrong: すし を 好[す]きます。
      right: すし が 好[す]き です。
      why: 好[す]き takes が and です. | 好[す]き memakai が dan です. | 好[す]き ကို が၊ です နဲ့ တွဲသုံးပါတယ်။
    neighbour:
      〜が 欲[ほ]しい です: 欲[ほ]しい is wanting to have it; 好[す]き is liking it. | 欲[ほ]しい berarti ingin memiliki; 好[す]き berarti menyukai. | 欲[ほ]しい က လိုချင်တာ၊ 好[す]き က ကြိုက်တာပါ။
    slip: particle
    examples:
      - アニ さん は 料理[りょうり] <が 好[す]き です>。: Ani likes cooking. | Ani suka memasak. | အာနီဆန်းက ဟင်းချက်တာ ကြိုက်ပါတယ်။
      - 犬[いぬ] <が 好[す]き です> か。: Do you like dogs? | Apakah Anda suka anjing? | ခွေး ကြိုက်သလား။
      - わたし は 静[しず]か な 店[みせ] <が 好[す]き です>。: I like quiet shops. | Saya suka toko yang tenang. | ကျွန်တော် တိတ်ဆိတ်တဲ့ ဆိုင်ကို ကြိုက်ပါတယ်။
    exercises:
      - choose:
          エマ さん は 山[やま] <が> 好[す]き です。: Emma likes mountains. | Emma suka gunung. | အမ်မာဆန်းက တောင်တွေကို ကြိုက်ပါတယ်။
        wrong:
          に: に does not mark what you like. | に tidak menandai yang disukai. | に က ကြိုက်တဲ့အရာကို မပြပါဘူး။
          で: で marks a place of action or a tool. | で menandai tempat kegiatan atau alat. | で က လုပ်တဲ့နေရာ ဒါမှမဟုတ် ကိရိယာကို ပြပါတယ်။
      - choose:
          牛乳[ぎゅうにゅう] は <好[す]き じゃありません>。: I don't like milk. | Saya tidak suka susu. | နွားနို့တော့ မကြိုက်ပါဘူး။
        wrong:
          好[す]きくない です: 好[す]き is not an い-adjective. | 好[す]き bukan kata sifat い. | 好[す]き က い နာမဝိသေသန မဟုတ်ပါဘူး။
          好[す]き です: This says that you like it. | Ini berarti suka. | ဒါက ကြိုက်တယ်လို့ ဆိုလိုပါတယ်။
      - order:
          モチ は <狭[せま]い / 箱[はこ] / が / 好[す]き です>。: Mochi likes tight boxes. | Mochi suka kotak yang sempit. | မိုချီက ကျဉ်းတဲ့ ပုံးကို ကြိုက်ပါတယ်။
      - spot:
          森[もり] さん は 果物[くだもの] が <好[す]き です>。: Ms Mori likes fruit. | Bu Mori suka buah. | မိုရိဆန်းက သစ်သီး ကြိုက်ပါတယ်။
        error: 好[す]き します
        why: 好[す]き is an adjective, so it ends with です. | 好[す]き adalah kata sifat, jadi diakhiri です. | 好[す]き က နာမဝိသေသနမို့ です နဲ့ ဆုံးပါတယ်။
  donna:
    means: what kind of | … yang seperti apa | ဘယ်လို …မျိုး
    formation: どんな + noun | どんな + kata benda | どんな + နာမ်
    explain: どんな asks for a description or a type, and always has a noun after it. Answer with an adjective or an example. | どんな menanyakan sifat atau jenis dan selalu diikuti kata benda. Jawablah dengan kata sifat atau contoh. | どんな က ပုံစံ ဒါမှမဟုတ် အမျိုးအစားကို မေးတာဖြစ်ပြီး နောက်မှာ နာမ် အမြဲ လိုက်ပါတယ်။ နာမဝိသေသန ဒါမှမဟုတ် ဥပမာနဲ့ ဖြေပါ။
    mistake:
      wrong: どう 料理[りょうり] です か。
      right: どんな 料理[りょうり] です か。
      why: どう cannot describe a noun. | どう tidak bisa menerangkan kata benda. | どう ကို နာမ်ရှေ့မှာ မသုံးရပါဘူး။
    neighbour:
      どの 〜: どの picks one from a known set; どんな asks what it is like. | どの memilih dari yang ada; どんな menanyakan sifatnya. | どの က ရှိတာထဲက ရွေးခိုင်းတာ၊ どんな က ပုံစံကို မေးတာပါ။
    examples:
      - 石川[いしかわ] さん は <どんな> 人[ひと] です か。: What kind of person is Mr Ishikawa? | Pak Ishikawa orangnya seperti apa? | အီရှိကာဝါဆန်းက ဘယ်လို လူစားမျိုးလဲ။
      - いつも <どんな> 本[ほん] を 読[よ]みます か。: What kind of books do you usually read? | Biasanya membaca buku seperti apa? | ဘယ်လို စာအုပ်မျိုး ဖတ်လေ့ရှိလဲ။
      - <どんな> へや が 欲[ほ]しい です か。: What kind of room do you want? | Ingin kamar yang seperti apa? | ဘယ်လို အခန်းမျိုး လိုချင်လဲ။
    exercises:
      - choose:
          <どんな> 仕事[しごと] を します か。: What kind of work will you do? | Pekerjaan seperti apa yang akan Anda lakukan? | ဘယ်လို အလုပ်မျိုး လုပ်မလဲ။
        wrong:
          どれ: どれ stands without a noun. | どれ tidak diikuti kata benda. | どれ ကို နာမ်မပါဘဲ သုံးပါတယ်။
          どこ: どこ asks where. | どこ menanyakan tempat. | どこ က နေရာကို မေးတာပါ။
      - choose:
          <どんな> かばん です か。: What kind of bag is it? | Tasnya seperti apa? | ဘယ်လို အိတ်မျိုးလဲ။
        wrong:
          どう: どう does not go before a noun. | どう tidak mendahului kata benda. | どう ကို နာမ်ရှေ့မှာ မထားပါဘူး။
          だれ の: This asks whose it is. | Ini menanyakan milik siapa. | ဒါက ဘယ်သူ့ဟာလဲ မေးတာပါ။
      - order:
          明日[あした] は <どんな / 料理[りょうり] を / 作[つく]ります / か>。: What kind of dish will you make tomorrow? | Besok mau membuat masakan seperti apa? | မနက်ဖြန် ဘယ်လို ဟင်းမျိုး ချက်မလဲ။
      - spot:
          <どんな> 果物[くだもの] が あります か。: What kinds of fruit do you have? | Ada buah apa saja? | ဘယ်လို သစ်သီးမျိုးတွေ ရှိလဲ။
        error: どんな の
        why: どんな joins its noun directly. | どんな langsung diikuti kata benda. | どんな က နာမ်နဲ့ တိုက်ရိုက် တွဲပါတယ်။
  amari-negative:
    means: not very; not often | tidak begitu; jarang | သိပ်မ…ပါဘူး
    formation: あまり + negative verb or adjective | あまり + kata kerja atau kata sifat negatif | あまり + ကြိယာ သို့မဟုတ် နာမဝိသေသန အငြင်းပုံ
    explain: あまり softens a negative to “not much” or “not very”. The ending must be negative. It is a polite way to say that you dislike something. | あまり berarti “tidak begitu” atau “jarang”. Berbeda dari “jarang”, akhir kalimatnya harus negatif. Ini cara halus untuk menyatakan tidak suka. | あまり က “သိပ်မ…ဘူး” ထဲက “သိပ်” ပါ။ ဝါကျအဆုံးက အငြင်း ဖြစ်ရပါတယ်။ မကြိုက်တာကို ယဉ်ကျေးအောင် ပြောဖို့လည်း သုံးပါတယ်။
    mistake:
      wrong: にく は あまり 食[た]べます。
      right: にく は あまり 食[た]べません。
      why: あまり needs a negative ending. | あまり memerlukan akhiran negatif. | あまり မှာ အငြင်းအဆုံးသတ် လိုပါတယ်။
    neighbour:
      少[すこ]し: 少[すこ]し, “a little”, goes with a positive ending. | 少[すこ]し, “sedikit”, dipakai dengan bentuk positif. | 少[すこ]し “နည်းနည်း” ကို အငြင်းမဟုတ်တဲ့ ပုံနဲ့ သုံးပါတယ်။
    examples:
      - ケン さん は 野菜[やさい] を <あまり 食[た]べません>。: Ken doesn't eat many vegetables. | Ken jarang makan sayur. | ကဲန်ဆန်းက ဟင်းသီးဟင်းရွက် သိပ်မစားပါဘူး။
      - 日本[にほん] の カレー は <あまり 辛[から]くない です>。: Japanese curry is not very spicy. | Kari Jepang tidak begitu pedas. | ဂျပန် ကာရီဟင်းက သိပ်မစပ်ပါဘူး။
      - 飛行機[ひこうき] は <あまり 好[す]き じゃありません>。: I don't much like planes. | Saya tidak begitu suka pesawat. | လေယာဉ်ကို သိပ်မကြိုက်ပါဘူး။
    exercises:
      - choose:
          タクシー には あまり <乗[の]りません>。: I don't often take taxis. | Saya jarang naik taksi. | တက္ကစီ သိပ်မစီးပါဘူး။
        wrong:
          乗[の]ります: あまり needs a negative. | あまり memerlukan bentuk negatif. | あまり မှာ အငြင်းပုံ လိုပါတယ်။
          乗[の]りました: This is positive and past. | Ini positif dan lampau. | ဒါက အငြင်းမဟုတ်တဲ့ အတိတ်ပုံပါ။
      - choose:
          えき は <あまり> 遠[とお]くない です。: The station is not very far. | Stasiunnya tidak begitu jauh. | ဘူတာက သိပ်မဝေးပါဘူး။
        wrong:
          たくさん: たくさん is for quantity. | たくさん untuk jumlah. | たくさん က အရေအတွက်အတွက်ပါ။
          どんな: どんな asks what kind. | どんな menanyakan jenis. | どんな က အမျိုးအစားကို မေးတာပါ။
      - type:
          この 箱[はこ] は あまり <重[おも]くない> です。: This box is not very heavy. | Kotak ini tidak begitu berat. | ဒီသေတ္တာက သိပ်မလေးပါဘူး။
        from: 重[おも]い
        why: After あまり, use the negative くない. | Setelah あまり, pakai bentuk negatif くない. | あまり နောက်မှာ အငြင်းပုံ くない သုံးပါ။
      - spot:
          今日[きょう] は あまり 時間[じかん] が <ありません>。: I don't have much time today. | Hari ini saya tidak punya banyak waktu. | ဒီနေ့ အချိန် သိပ်မရှိပါဘူး။
        error: あります
        why: The verb after あまり must be negative. | Kata kerja setelah あまり harus negatif. | あまり နောက်က ကြိယာက အငြင်း ဖြစ်ရပါတယ်။
  choice-ni-shimasu:
    means: I'll have; to decide on | pilih; memutuskan | …ကို ရွေးပါမယ်
    formation: choice + に + します | pilihan + に + します | ရွေးချယ်တဲ့အရာ + に + します
    explain: にします announces what you have chosen from several options. It is the usual way to say what you will order, and also works for times and places. | にします menyatakan pilihan Anda dari beberapa kemungkinan. Ungkapan ini lazim saat memesan, dan juga bisa untuk waktu dan tempat. | にします က ရွေးစရာတွေထဲက ကိုယ်ရွေးလိုက်တာကို ပြောတာပါ။ အစားအသောက် မှာတဲ့အခါ သုံးလေ့ရှိပြီး အချိန်နဲ့ နေရာ ရွေးတဲ့အခါလည်း သုံးပါတယ်။
    mistake:
      wrong: わたし は コーヒー を します。
      right: わたし は コーヒー に します。
      why: をします is for doing an activity, not choosing. | をします untuk melakukan kegiatan, bukan memilih. | をします က တစ်ခုခု လုပ်တာပါ၊ ရွေးတာ မဟုတ်ပါဘူး။
    neighbour:
      〜を ください: ください asks for it; にします tells your decision. | ください meminta; にします menyampaikan keputusan. | ください က တောင်းတာ၊ にします က ဆုံးဖြတ်ချက်ကို ပြောတာပါ။
    slip: particle
    examples:
      - わたし は 魚[さかな] の 料理[りょうり] <に します>。: I'll have the fish dish. | Saya pilih masakan ikan. | ကျွန်မ ငါးဟင်း ယူပါမယ်။
      - どれ <に します> か。: Which one will you have? | Mau pilih yang mana? | ဘယ်ဟာ ရွေးမလဲ။
      - パーティー は 六時[ろくじ] <に しました>。: We decided on six o'clock for the party. | Pestanya kami tetapkan pukul enam. | ပါတီပွဲကို ခြောက်နာရီလို့ သတ်မှတ်လိုက်ပါတယ်။
    exercises:
      - choose:
          朝[あさ]ご飯[はん] は パン <に> します。: I'll have bread for breakfast. | Untuk sarapan saya pilih roti. | မနက်စာအတွက် ပေါင်မုန့် ရွေးပါမယ်။
        wrong:
          を: Bread is not an activity. | Roti bukan kegiatan. | ပေါင်မုန့်က လုပ်ဆောင်မှု မဟုတ်ပါဘူး။
          が: が would make the bread the doer. | が menjadikan roti sebagai pelaku. | が ဆိုရင် ပေါင်မုန့်က ကတ္တား ဖြစ်သွားပါမယ်။
      - choose:
          じゃあ、 この 時計[とけい] に <します>。: Then I'll take this watch. | Kalau begitu, saya pilih jam ini. | ဒါဆို ဒီနာရီကို ယူပါမယ်။
        wrong:
          あります: にあります tells where something is. | にあります menyatakan letak. | にあります က ရှိတဲ့နေရာကို ပြောတာပါ။
          買[か]います: 買[か]います takes を, not に. | 買[か]います memakai を, bukan に. | 買[か]います က に နဲ့ မဟုတ်ဘဲ を နဲ့ တွဲပါတယ်။
      - order:
          ホテル は <安[やす]い / へや / に / しました>。: At the hotel I chose a cheap room. | Untuk hotel, saya memilih kamar murah. | ဟိုတယ်မှာ ဈေးပေါတဲ့ အခန်းကို ရွေးလိုက်ပါတယ်။
      - spot:
          わたし も ジュース <に> します。: I'll have juice too. | Saya juga pilih jus. | ကျွန်တော်လည်း ဖျော်ရည် ယူပါမယ်။
        error: を
        why: What you choose takes に. | Yang dipilih ditandai に. | ရွေးတဲ့အရာနောက်မှာ に လိုက်ပါတယ်။
  want-tai:
    means: want to do | ingin melakukan | …ချင်ပါတယ်
    formation: ます → たい です | ます → たい です | ます → たい です
    explain: Replace ます with たい to say what you want to do. It changes like an い-adjective, so the negative is たくない. The object takes を or が. | Ganti ます dengan たい untuk menyatakan yang ingin Anda lakukan. Bentuknya berubah seperti kata sifat い, jadi negatifnya たくない. Objeknya memakai を atau が. | ます နေရာမှာ たい ထည့်ရင် “ချင်တယ်” ဖြစ်ပါတယ်။ い နာမဝိသေသနလို ပြောင်းလို့ အငြင်းပုံက たくない ပါ။ ကံနောက်မှာ を ရော が ရော ရပါတယ်။
    mistake:
      wrong: すし を 食[た]べるたい です。
      right: すし を 食[た]べたい です。
      why: たい joins the part before ます. | たい disambung pada bagian sebelum ます. | たい ကို ます ရှေ့က အပိုင်းနဲ့ ဆက်ရပါတယ်။
    neighbour:
      〜が 欲[ほ]しい です: 欲[ほ]しい is for things; たい is for actions. | 欲[ほ]しい untuk benda; たい untuk tindakan. | 欲[ほ]しい က ပစ္စည်းအတွက်၊ たい က လုပ်ဆောင်မှုအတွက်ပါ။
    slip: verb-group
    examples:
      - 富士山[ふじさん] へ 行[い]き<たい> です。: I want to go to Mount Fuji. | Saya ingin pergi ke Gunung Fuji. | ဖူဂျီတောင်ကို သွားချင်ပါတယ်။
      - 国[くに] の 料理[りょうり] が 食[た]べ<たい> です。: I want to eat food from home. | Saya ingin makan masakan negara saya. | ကိုယ့်နိုင်ငံက ဟင်းကို စားချင်ပါတယ်။
      - 眠[ねむ]い です。 まだ 起[お]き<たくない> です。: I'm sleepy. I don't want to get up yet. | Saya mengantuk. Belum ingin bangun. | အိပ်ငိုက်ပါတယ်။ မထချင်သေးပါဘူး။
    exercises:
      - choose:
          水[みず] が <飲[の]みたい> です。: I want to drink some water. | Saya ingin minum air. | ရေ သောက်ချင်ပါတယ်။
        wrong:
          飲[の]むたい: Start from 飲[の]みます, not 飲[の]む. | Mulailah dari 飲[の]みます, bukan 飲[の]む. | 飲[の]む ကနေ မဟုတ်ဘဲ 飲[の]みます ကနေ ပြောင်းပါ။
          飲[の]み 欲[ほ]しい: 欲[ほ]しい does not attach to a verb stem. | 欲[ほ]しい tidak disambung pada akar kata kerja. | 欲[ほ]しい ကို ကြိယာရင်းနဲ့ မတွဲပါဘူး။
      - choose:
          今日[きょう] は 外[そと] に <出[で]たくない> です。: I don't want to go outside today. | Hari ini saya tidak ingin keluar. | ဒီနေ့ အပြင် မထွက်ချင်ပါဘူး။
        wrong:
          出[で]たい: This says that you want to. | Ini berarti ingin keluar. | ဒါက ထွက်ချင်တယ်လို့ ဆိုလိုပါတယ်။
          出[で]たいくない: たい drops い before くない. | たい membuang い sebelum くない. | くない ရှေ့မှာ たい ရဲ့ い ကို ဖြုတ်ပါ။
      - type:
          うち へ <帰[かえ]りたい> です。: I want to go home. | Saya ingin pulang. | အိမ် ပြန်ချင်ပါတယ်။
        from: 帰[かえ]る
        why: 帰[かえ]ります becomes 帰[かえ]りたい. | 帰[かえ]ります menjadi 帰[かえ]りたい. | 帰[かえ]ります က 帰[かえ]りたい ဖြစ်ပါတယ်။
      - order:
          <新[あたら]しい / 机[つくえ] を / 買[か]いたい / です>。: I want to buy a new desk. | Saya ingin membeli meja baru. | စားပွဲအသစ် ဝယ်ချင်ပါတယ်။
  or-ka:
    means: or | atau | …ဒါမှမဟုတ်…
    formation: noun + か + noun | kata benda + か + kata benda | နာမ် + か + နာမ်
    explain: か between two nouns means one or the other. The particle for both goes after the second noun. | か di antara dua kata benda berarti “atau”. Partikel untuk keduanya diletakkan setelah kata benda kedua. | နာမ်နှစ်ခုကြားက か က “ဒါမှမဟုတ်” ပါ။ နှစ်ခုလုံးအတွက် ဝိဘတ်ကို ဒုတိယနာမ် နောက်မှာ ထားပါတယ်။
    mistake:
      wrong: パン を か ご飯[はん] を 食[た]べます。
      right: パン か ご飯[はん] を 食[た]べます。
      why: を comes once, after the last noun. | を hanya sekali, setelah kata benda terakhir. | を ကို နောက်ဆုံးနာမ် နောက်မှာ တစ်ခါပဲ ထည့်ပါတယ်။
    neighbour:
      〜と 〜: と means both; か means one of them. | と berarti keduanya; か berarti salah satu. | と က နှစ်ခုလုံး၊ か က တစ်ခုခုပါ။
    slip: particle
    examples:
      - 朝[あさ] は コーヒー <か> おちゃ を 飲[の]みます。: In the morning I drink coffee or tea. | Pagi hari saya minum kopi atau teh. | မနက်ဆို ကော်ဖီ ဒါမှမဟုတ် လက်ဖက်ရည်ကြမ်း သောက်ပါတယ်။
      - バス <か> 地下鉄[ちかてつ] で 行[い]きます。: I'll go by bus or subway. | Saya pergi naik bus atau kereta bawah tanah. | ဘတ်စ်ကား ဒါမှမဟုတ် မြေအောက်ရထားနဲ့ သွားပါမယ်။
      - かぎ は 机[つくえ] の 上[うえ] <か> かばん の 中[なか] です。: The key is on the desk or in the bag. | Kuncinya di atas meja atau di dalam tas. | သော့က စားပွဲပေါ် ဒါမှမဟုတ် အိတ်ထဲမှာပါ။
    exercises:
      - choose:
          はし <か> フォーク を ください。: Chopsticks or a fork, please. | Minta sumpit atau garpu. | တူ ဒါမှမဟုတ် ခက်ရင်း ပေးပါ။
        wrong:
          と: と asks for both. | と meminta keduanya. | と ဆိုရင် နှစ်ခုလုံး တောင်းတာပါ။
          の: の means “of”. | の menyatakan milik. | の က “ရဲ့” ပါ။
      - choose:
          今日[きょう] <か> 明日[あした]、 買[か]い物[もの] を します。: I'll do the shopping today or tomorrow. | Saya berbelanja hari ini atau besok. | ဒီနေ့ ဒါမှမဟုတ် မနက်ဖြန် ဈေးဝယ်ပါမယ်။
        wrong:
          と: と means on both days. | と berarti pada kedua hari. | と ဆိုရင် နှစ်ရက်လုံးပါ။
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - order:
          にく <か / 魚[さかな] / を / 買[か]います>。: I'll buy meat or fish. | Saya akan membeli daging atau ikan. | အသား ဒါမှမဟုတ် ငါး ဝယ်ပါမယ်။
      - spot:
          ミン さん <か> アニ さん が 行[い]きます。: Min or Ani will go. | Min atau Ani yang akan pergi. | ကိုမင်း ဒါမှမဟုတ် အာနီဆန်း သွားပါမယ်။
        error: が か
        why: が comes only after the second name. | が hanya setelah nama kedua. | が ကို ဒုတိယ နာမည်နောက်မှာပဲ ထည့်ပါတယ်။
passages:
  lunch-menu:
    title: Lunch at the diner | Menu siang rumah makan | ထမင်းဆိုင်ရဲ့ နေ့လယ်စာ
    lines:
      - ¶ 今日[きょう] の 昼[ひる]ご飯[はん] は 三[みっ]つ あります。: There are three lunch options today. | Hari ini ada tiga menu makan siang. | ဒီနေ့ နေ့လယ်စာ သုံးမျိုး ရှိပါတယ်။
      - 鶏肉[とりにく] の カレー は 七百円[ななひゃくえん] です。 とても 辛[から]い です。: The chicken curry is 700 yen. It is very spicy. | Kari ayam 700 yen. Rasanya sangat pedas. | ကြက်သား ကာရီဟင်းက ယန်း ခုနစ်ရာပါ။ အရမ်း စပ်ပါတယ်။
      - 豚肉[ぶたにく] の ラーメン は 八百円[はっぴゃくえん] です。 辛[から]くない です。: The pork ramen is 800 yen. It is not spicy. | Ramen babi 800 yen. Tidak pedas. | ဝက်သား ရာမင်းက ယန်း ရှစ်ရာပါ။ မစပ်ပါဘူး။
      - 魚[さかな] の べんとう は 九百円[きゅうひゃくえん] です。 塩[しお] だけ で 作[つく]りました。: The fish bento is 900 yen. It is seasoned only with salt. | Bento ikan 900 yen. Bumbunya hanya garam. | ငါး ထမင်းဘူးက ယန်း ကိုးရာပါ။ ဆားနဲ့ပဲ ချက်ထားပါတယ်။
      - ¶ 飲[の]み物[もの] は 熱[あつ]い コーヒー か 冷[つめ]たい おちゃ を どうぞ。: To drink, have hot coffee or cold tea. | Untuk minuman, silakan pilih kopi panas atau teh dingin. | သောက်စရာကို ကော်ဖီပူ ဒါမှမဟုတ် လက်ဖက်ရည်ကြမ်းအေး သုံးဆောင်ပါ။
      - 一杯[いっぱい] 百円[ひゃくえん] です。: They are 100 yen a cup. | Segelas 100 yen. | တစ်ခွက် ယန်း တစ်ရာပါ။
    questions:
      - ask: You eat neither pork nor spicy food. What do you order? | Anda tidak makan babi dan makanan pedas. Apa yang dipesan? | ဝက်သားရော အစပ်ရော မစားဘူးဆိုရင် ဘာမှာမလဲ။
        right: べんとう
        wrong:
          - カレー
          - ラーメン
        evidence: 4
      - ask: How much are the curry and one coffee? | Berapa harga kari dan satu kopi? | ကာရီဟင်းနဲ့ ကော်ဖီ တစ်ခွက် ဘယ်လောက် ကျမလဲ။
        right: 八百円[はっぴゃくえん]
        wrong:
          - 七百円[ななひゃくえん]
          - 九百円[きゅうひゃくえん]
        evidence: 2
  white-powder:
    title: Min cooks for his friends | Min memasak untuk teman | ကိုမင်း သူငယ်ချင်းတွေကို ချက်ကျွေးတယ်
    lines:
      - ¶ わたし は 料理[りょうり] が 大好[だいす]き です。 日本[にほん] で レストラン を 作[つく]りたい です。: I love cooking. I want to open a restaurant in Japan. | Saya sangat suka memasak. Saya ingin membuka restoran di Jepang. | ကျွန်တော် ဟင်းချက်တာ အရမ်းကြိုက်ပါတယ်။ ဂျပန်မှာ စားသောက်ဆိုင် ဖွင့်ချင်ပါတယ်။
      - ¶ 昨日[きのう]、 友達[ともだち] が 二人[ふたり] 来[き]ました。: Yesterday two friends came over. | Kemarin dua teman datang. | မနေ့က သူငယ်ချင်း နှစ်ယောက် လာပါတယ်။
      - 晩[ばん]ご飯[はん] は 鶏肉[とりにく] の カレー に しました。: I chose chicken curry for dinner. | Untuk makan malam saya memilih kari ayam. | ညစာအတွက် ကြက်သားဟင်း ရွေးလိုက်ပါတယ်။
      - でも、 誰[だれ] も あまり 食[た]べません。 カレー が あまい です。: But nobody eats much. The curry is sweet. | Tetapi tidak ada yang makan banyak. Karinya manis. | ဒါပေမဲ့ ဘယ်သူမှ သိပ်မစားပါဘူး။ ဟင်းက ချိုနေပါတယ်။
      - 台所[だいどころ] の 袋[ふくろ] を よく 見[み]ました。 塩[しお] じゃありません。 砂糖[さとう] です！: I took a good look at the bag in the kitchen. It isn't salt. It's sugar! | Saya mengamati kantong di dapur. Bukan garam. Gula! | မီးဖိုချောင်က အထုပ်ကို သေချာ ကြည့်လိုက်ပါတယ်။ ဆား မဟုတ်ပါဘူး။ သကြားပါ။
      - 今日[きょう] から 食[た]べ物[もの] の 漢字[かんじ] を 勉強[べんきょう]します。: From today I will study the kanji for food. | Mulai hari ini saya belajar kanji makanan. | ဒီနေ့ကစပြီး အစားအစာ ခန်းဂျီးတွေကို လေ့လာပါမယ်။
    questions:
      - ask: Why did his friends eat so little? | Mengapa teman-temannya hanya makan sedikit? | သူငယ်ချင်းတွေ ဘာကြောင့် နည်းနည်းပဲ စားတာလဲ။
        right: The curry was sweet. | Karinya manis. | ဟင်းက ချိုနေလို့။
        wrong:
          - The curry was salty. | Karinya asin. | ဟင်းက ငန်နေလို့။
          - The curry was spicy. | Karinya pedas. | ဟင်းက စပ်နေလို့။
        evidence: 4
      - ask: What will Min start doing today? | Apa yang mulai dilakukan Min hari ini? | ကိုမင်း ဒီနေ့ကစပြီး ဘာလုပ်မလဲ။
        right: 漢字[かんじ] を 勉強[べんきょう]します。
        wrong:
          - レストラン で 働[はたら]きます。
          - 毎日[まいにち] カレー を 作[つく]ります。
        evidence: 6
dialogues:
  no-pork:
    title: What meat is it? | Dagingnya apa? | ဘာအသားလဲ
    scene: restaurant
    lines:
      - (man) こんにちは。 こちら の 席[せき] へ どうぞ。 どれ に します か。: Hello. This seat, please. Which will you have? | Selamat siang. Silakan duduk di sini. Mau pesan yang mana? | မင်္ဂလာပါ။ ဒီခုံကို ကြွပါ။ ဘယ်ဟာ မှာမလဲ။
      - (ani) この ラーメン は どんな にく を 使[つか]います か。: What kind of meat do you use in this ramen? | Ramen ini memakai daging apa? | ဒီရာမင်းမှာ ဘာအသား သုံးလဲ။
      - (man) 豚肉[ぶたにく] です。: Pork. | Daging babi. | ဝက်သားပါ။
      - (ani) わたし は 豚肉[ぶたにく] と お酒[さけ] は ちょっと…。: I'm afraid I can't have pork or alcohol. | Maaf, saya tidak bisa mengonsumsi daging babi dan alkohol. | ကျွန်မက ဝက်သားနဲ့ အရက်တော့ မဖြစ်လို့ပါ။
      - (man) じゃあ、 野菜[やさい] の カレー か、 魚[さかな] は どう です か。 お酒[さけ] も 入[い]れません。: Then how about the vegetable curry or the fish? We put no alcohol in them either. | Kalau begitu, bagaimana kalau kari sayur atau ikan? Alkohol juga tidak kami masukkan. | ဒါဆို အသီးအရွက် ကာရီဟင်း ဒါမှမဟုတ် ငါးဆို ဘယ်လိုလဲ။ အရက်လည်း မထည့်ပါဘူး။
      - (ani) カレー に します。 辛[から]い 料理[りょうり] が 食[た]べたい です。: I'll have the curry. I want something spicy. | Saya pilih kari. Saya ingin makan masakan pedas. | ကာရီဟင်း ယူမယ်။ စပ်တဲ့ဟင်း စားချင်လို့ပါ။
      - (man) 一[いち] から 五[ご] まで あります。 五[ご] は とても 辛[から]い です よ。: It goes from one to five. Five is very spicy. | Ada tingkat satu sampai lima. Lima sangat pedas, lho. | အဆင့် တစ်ကနေ ငါးအထိ ရှိပါတယ်။ ငါးက အရမ်း စပ်တယ်ဗျ။
      - (ani) 六[ろく] は ありません か。 じゃあ、 五[ご] を おねがいします。: Is there no six? Then five, please. | Tidak ada enam? Kalau begitu, lima saja. | ခြောက် မရှိဘူးလား။ ဒါဆို ငါး ပေးပါ။
    questions:
      - ask: What does Ani order? | Apa yang dipesan Ani? | အာနီ ဘာမှာသလဲ။
        right: 野菜[やさい] の カレー
        wrong:
          - 魚[さかな] の カレー
          - 野菜[やさい] の ラーメン
        evidence: 6
      - ask: Which level of spice will she get? | Tingkat pedas berapa yang akan didapatnya? | အစပ် အဆင့် ဘယ်လောက် ရမလဲ။
        right: 五[ご]
        wrong:
          - 六[ろく]
          - 一[いち]
        evidence: 8
  ken-orders:
    title: Not very hungry | Tidak begitu lapar | သိပ်မဆာဘူး
    scene: restaurant
    lines:
      - (emma) ケン さん、 もう 決[き]めました か。: Have you decided, Ken? | Ken, sudah memutuskan? | ကဲန်ဆန်း၊ ဆုံးဖြတ်ပြီးပြီလား။
      - (ken) はい。 今日[きょう] は あまり 食[た]べたくない です。 牛肉[ぎゅうにく] の カレー と ラーメン に します。: Yes. I don't want to eat much today. I'll have the beef curry and a ramen. | Sudah. Hari ini saya tidak ingin makan banyak. Saya pilih kari sapi dan ramen. | ဟုတ်ကဲ့။ ဒီနေ့ သိပ်မစားချင်ဘူး။ အမဲသား ကာရီဟင်းနဲ့ ရာမင်း ယူမယ်။
      - (emma) えっ、 一人[ひとり] で 二[ふた]つ 食[た]べます か。: What, you'll eat both by yourself? | Hah, dua porsi dimakan sendiri? | ဟင်၊ တစ်ယောက်တည်း နှစ်ပွဲ စားမှာလား။
      - (ken) いつも は 三[みっ]つ 頼[たの]みます よ。 エマ さん は？: I usually order three. How about you? | Biasanya saya pesan tiga, lho. Kalau Emma? | ခါတိုင်းဆို သုံးပွဲ မှာတာဗျ။ အမ်မာဆန်းကရော။
      - (emma) わたし は 魚[さかな] に します。 にく は あまり 好[す]き じゃありません。: I'll have the fish. I don't much like meat. | Saya pilih ikan. Saya tidak begitu suka daging. | ကျွန်မက ငါး ယူမယ်။ အသား သိပ်မကြိုက်ဘူး။
      - (ken) 飲[の]み物[もの] は どう します か。 ここ は コーヒー が おいしい です よ。: What about a drink? The coffee here is good. | Minumnya bagaimana? Kopi di sini enak, lho. | သောက်စရာကရော။ ဒီက ကော်ဖီ ကောင်းတယ်ဗျ။
      - (emma) コーヒー は 朝[あさ] 三杯[さんばい] 飲[の]みました。 冷[つめ]たい 水[みず] が いい です。: I had three cups of coffee this morning. I'd like cold water. | Tadi pagi saya sudah minum tiga cangkir kopi. Air dingin saja. | ကော်ဖီက မနက်က သုံးခွက် သောက်ပြီးပြီ။ ရေအေးပဲ ကောင်းပါတယ်။
    questions:
      - ask: How many dishes will Ken eat today? | Berapa porsi yang akan dimakan Ken hari ini? | ကဲန် ဒီနေ့ ဘယ်နှပွဲ စားမလဲ။
        right: 二[ふた]つ
        wrong:
          - 一[ひと]つ
          - 三[みっ]つ
        evidence: 2
      - ask: What will Emma have? | Apa pilihan Emma? | အမ်မာ ဘာယူမလဲ။
        right: 魚[さかな] と 水[みず]
        wrong:
          - 魚[さかな] と コーヒー
          - 牛肉[ぎゅうにく] と 水[みず]
        evidence: 7
checked: 辛[から]い 鶏肉[とりにく] 辛[から]くない 八百円[はっぴゃくえん] 三杯[さんばい] 一杯[いっぱい]
