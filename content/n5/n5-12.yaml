words:
  天気:
    - weather | cuaca | ရာသီဥတု
    - いい 天気[てんき] です から、 洗濯[せんたく]します。: The weather is good, so I'll do the laundry. | Cuacanya bagus, jadi saya mencuci. | ရာသီဥတု ကောင်းလို့ အဝတ်လျှော်ပါမယ်။
  雨:
    - rain | hujan | မိုး
    - 雨[あめ] です よ。 かさ が あります か。: It's raining. Do you have an umbrella? | Hujan, lho. Ada payung? | မိုးရွာနေတယ်။ ထီးပါလား။
  降る:
    - to fall (rain, snow) | turun (hujan, salju) | ရွာတယ်; (နှင်း) ကျတယ်
    - 昨日[きのう] は 雨[あめ] が たくさん 降[ふ]りました。: It rained a lot yesterday. | Kemarin hujan turun deras. | မနေ့က မိုး အများကြီး ရွာပါတယ်။
  暑い:
    - hot (weather) | panas (cuaca) | ပူတဲ့ (ရာသီဥတု)
    - 暑[あつ]い です ね。 エアコン を つけましょう。: It's hot. Let's turn on the air conditioner. | Panas, ya. Mari nyalakan AC. | ပူတယ်နော်။ အဲကွန်း ဖွင့်ရအောင်။
  春:
    - spring | musim semi | နွေဦးရာသီ
    - 春[はる] の 公園[こうえん] は 花[はな] が きれい です。: In spring the flowers in the park are beautiful. | Pada musim semi bunga di taman indah. | နွေဦးမှာ ပန်းခြံက ပန်းတွေ လှပါတယ်။
  夏:
    - summer | musim panas | နွေရာသီ
    - 夏[なつ] は 毎日[まいにち] アイス を 食[た]べます。: In summer I eat ice cream every day. | Pada musim panas saya makan es krim tiap hari. | နွေဆို နေ့တိုင်း ရေခဲမုန့် စားပါတယ်။
  なる:
    - to become | menjadi | ဖြစ်လာတယ်
    - 姉[あね] は 先生[せんせい] に なりました。: My sister became a teacher. | Kakak saya menjadi guru. | အစ်မက ဆရာမ ဖြစ်သွားပါပြီ။
  海:
    - sea | laut | ပင်လယ်
    - ホテル の 窓[まど] から 海[うみ] を 見[み]ました。: I looked at the sea from the hotel window. | Saya melihat laut dari jendela hotel. | ဟိုတယ် ပြတင်းကနေ ပင်လယ်ကို ကြည့်ခဲ့ပါတယ်။
  涼しい:
    - pleasantly cool | sejuk | အေးမြတဲ့
    - 木[き] の 下[した] は 涼[すず]しい です。: It's cool under the tree. | Di bawah pohon sejuk. | သစ်ပင်အောက်မှာ အေးမြပါတယ်။
  一番:
    - the most | paling | အ…ဆုံး
    - 一番[いちばん] 安[やす]い かさ を ください。: The cheapest umbrella, please. | Minta payung yang paling murah. | ဈေးအသက်သာဆုံး ထီး ပေးပါ။
  風:
    - wind | angin | လေ
    - 窓[まど] から 冷[つめ]たい 風[かぜ] が 入[はい]ります。: A cold wind comes in at the window. | Angin dingin masuk dari jendela. | ပြတင်းပေါက်က လေအေး ဝင်ပါတယ်။
  吹く:
    - to blow | bertiup | (လေ) တိုက်တယ်
    - 夜[よる] は 山[やま] から 風[かぜ] が 吹[ふ]きます。: At night the wind blows from the mountains. | Malam hari angin bertiup dari gunung. | ညဆို တောင်ပေါ်က လေတိုက်ပါတယ်။
  秋:
    - autumn | musim gugur | ဆောင်းဦးရာသီ
    - 十月[じゅうがつ] です。 もう 秋[あき] です ね。: It's October. Autumn already. | Oktober. Sudah musim gugur, ya. | အောက်တိုဘာပါ။ ဆောင်းဦး ရောက်ပြီနော်။
  暖かい:
    - warm | hangat | နွေးတဲ့
    - この セーター は 軽[かる]くて、 暖[あたた]かい です。: This sweater is light and warm. | Sweter ini ringan dan hangat. | ဒီဆွယ်တာက ပေါ့ပြီး နွေးပါတယ်။
  たぶん:
    - probably | mungkin | ဖြစ်နိုင်တာက
    - ケン さん は たぶん 来[き]ません。: Ken probably won't come. | Ken mungkin tidak datang. | ကဲန်ဆန်း လာမယ် မထင်ပါဘူး။
  雪:
    - snow | salju | နှင်း
    - 富士山[ふじさん] の 上[うえ] に 白[しろ]い 雪[ゆき] が あります。: There is white snow on top of Fuji. | Di puncak Fuji ada salju putih. | ဖူဂျီတောင်ထိပ်မှာ နှင်းဖြူဖြူ ရှိပါတယ်။
  冬:
    - winter | musim dingin | ဆောင်းရာသီ
    - 北海道[ほっかいどう] の 冬[ふゆ] は 長[なが]い です。: Winter in Hokkaido is long. | Musim dingin di Hokkaido panjang. | ဟော့ကိုင်းဒိုးမှာ ဆောင်းရာသီ ရှည်ပါတယ်။
  寒い:
    - cold (weather) | dingin (cuaca) | ချမ်းတဲ့
    - 寒[さむ]い です から、 ドア を 閉[し]めて ください。: It's cold, so please shut the door. | Dingin, jadi tolong tutup pintu. | ချမ်းလို့ တံခါး ပိတ်ပေးပါ။
  空:
    - sky | langit | ကောင်းကင်
    - 西[にし] の 空[そら] が あかい です。: The western sky is red. | Langit di barat merah. | အနောက်ဘက် ကောင်းကင် နီနေပါတယ်။
  太陽:
    - the sun | matahari | နေမင်း
    - 太陽[たいよう] は 東[ひがし] から 出[で]ます。: The sun rises in the east. | Matahari terbit dari timur. | နေက အရှေ့က ထွက်ပါတယ်။
  曇り:
    - cloudy weather | berawan | တိမ်ထူခြင်း
    - 今日[きょう] は 曇[くも]り で、 少[すこ]し 暗[くら]い です。: Today is cloudy and a bit dark. | Hari ini berawan dan agak gelap. | ဒီနေ့ တိမ်ထူပြီး နည်းနည်း မှောင်ပါတယ်။
  強い:
    - strong | kuat | အားကောင်းတဲ့
    - 橋[はし] の 上[うえ] は 風[かぜ] が 強[つよ]い です。: The wind is strong on the bridge. | Di atas jembatan anginnya kencang. | တံတားပေါ်မှာ လေပြင်းပါတယ်။
  季節:
    - season | musim | ရာသီ
    - 日本[にほん] には 季節[きせつ] が 四[よっ]つ あります。: Japan has four seasons. | Di Jepang ada empat musim. | ဂျပန်မှာ ရာသီ လေးခု ရှိပါတယ်။
  咲く:
    - to bloom | mekar | ပွင့်တယ်
    - 小[ちい]さい 花[はな] が 咲[さ]きました。: A little flower has bloomed. | Bunga kecil sudah mekar. | ပန်းလေး ပွင့်ပါပြီ။
  〜度:
    - degrees; times | derajat; kali | ဒီဂရီ; ကြိမ်
    - 暑[あつ]い です ね。 外[そと] は 三十五度[さんじゅうごど] です。: It's hot. It's 35 degrees outside. | Panas, ya. Di luar 35 derajat. | ပူတယ်နော်။ အပြင်မှာ ၃၅ ဒီဂရီပါ။
  晴れ:
    - fine weather | cuaca cerah | နေသာခြင်း
    - 晴[は]れ の 日[ひ] は 自転車[じてんしゃ] で 行[い]きます。: On fine days I go by bicycle. | Pada hari cerah saya naik sepeda. | နေသာတဲ့နေ့ဆို စက်ဘီးနဲ့ သွားပါတယ်။
  青い:
    - blue | biru | ပြာတဲ့
    - 空[そら] も 海[うみ] も 青[あお]い です。: Both the sky and the sea are blue. | Langit dan laut sama-sama biru. | ကောင်းကင်ရော ပင်လယ်ရော ပြာပါတယ်။
  泳ぐ:
    - to swim | berenang | ရေကူးတယ်
    - 弟[おとうと] と 川[かわ] で 泳[およ]ぎました。: I swam in the river with my brother. | Saya berenang di sungai bersama adik. | ညီနဲ့ မြစ်ထဲ ရေကူးခဲ့ပါတယ်။
  だんだん:
    - gradually | lambat laun | တဖြည်းဖြည်း
    - 外[そと] が だんだん 明[あか]るく なります。: It gradually gets light outside. | Di luar lambat laun menjadi terang. | အပြင်မှာ တဖြည်းဖြည်း လင်းလာပါတယ်။
  桜:
    - cherry blossom | bunga sakura | ချယ်ရီပန်း
    - 四月[しがつ] に 桜[さくら] を 見[み] に 行[い]きます。: In April I'll go to see the cherry blossom. | Bulan April saya pergi melihat sakura. | ဧပြီမှာ ချယ်ရီပန်း သွားကြည့်ပါမယ်။
  来年:
    - next year | tahun depan | နောက်နှစ်
    - 妹[いもうと] は 来年[らいねん] 大学[だいがく] に 入[はい]ります。: My sister enters university next year. | Adik saya masuk universitas tahun depan. | ညီမက နောက်နှစ် တက္ကသိုလ် တက်ပါမယ်။
  弱い:
    - weak | lemah | အားနည်းတဲ့
    - 父[ちち] は お酒[さけ] に 弱[よわ]い です。: My father has a weak head for drink. | Ayah saya tidak kuat minum alkohol. | အဖေက အရက် ခံနိုင်ရည် နည်းပါတယ်။
  今朝:
    - this morning | tadi pagi | ဒီမနက်
    - 今朝[けさ] は 五時[ごじ] に 起[お]きました。: I got up at five this morning. | Tadi pagi saya bangun pukul lima. | ဒီမနက် ငါးနာရီ ထခဲ့ပါတယ်။
  ずっと:
    - all the time; by far | terus-menerus; jauh lebih | တောက်လျှောက်; အများကြီး ပို
    - 朝[あさ] から ずっと 雨[あめ] です。: It has rained ever since morning. | Sejak pagi hujan terus. | မနက်ကတည်းက တောက်လျှောက် မိုးရွာနေပါတယ်။
  悪い:
    - bad | buruk | ဆိုးတဲ့
    - 天気[てんき] が 悪[わる]い です から、 うち に います。: The weather is bad, so I'll stay home. | Cuaca buruk, jadi saya di rumah saja. | ရာသီဥတု ဆိုးလို့ အိမ်မှာပဲ နေပါမယ်။
kanji:
  天:
    - heaven | langit | မိုးကောင်းကင်
    - The <one> thing above even a <big> man's head is <heaven>. | Hanya <satu> yang ada di atas kepala orang <besar>, yaitu <langit>. | လူကောင် <ကြီး> ရဲ့ အထက်မှာ ရှိတဲ့ <တစ်> ခုတည်းသော အရာက <မိုးကောင်းကင်> ပါ။
  気:
    - spirit | semangat | စိတ်ဓာတ်
    - Try cutting <steam> with <shears>. It rises on, like your <spirit>. | <Uap> tak putus oleh <gunting> dan terus naik, seperti <semangat>. | <ရေနွေးငွေ့> ကို <ကတ်ကြေး> နဲ့ ဖြတ်မရသလို <စိတ်ဓာတ်> ကိုလည်း ဖြတ်မရပါဘူး။
  雨:
    - rain | hujan | မိုး
    - Four drops fall from a cloud hanging under the sky. Here comes the <rain>. | Empat tetes jatuh dari awan di bawah langit. Itulah <hujan>. | တိမ်ထဲက ရေလေးစက် ကျလာတာက <မိုး> ပါ။
  空:
    - sky; empty | angkasa; kosong | ကောင်းကင်; ဗလာ
    - Cut a <hole> in the roof with all your <craft>, and there is the <sky>. | Buat <lubang> di atap dengan alat <kerajinan>, tampaklah <angkasa>. | အမိုးကို <အပေါက်> ဖောက်တဲ့ <လက်မှု> ပညာကြောင့် <ကောင်းကင်> ကို မြင်ရပါတယ်။
grammar:
  than-yori:
    means: more than | lebih … daripada | …ထက် ပို
    formation: A は B より + adjective | A は B より + kata sifat | A は B より + နာမဝိသေသန
    explain: より follows the thing you compare against. The adjective does not change. | より diletakkan setelah pembandingnya, kebalikan dari “daripada”. Kata “lebih” tidak diperlukan. | より က “ထက်” လိုပဲ နှိုင်းယှဉ်ခံ နာမ်နောက်မှာ လိုက်ပါတယ်။ နာမဝိသေသန မပြောင်းပါဘူး။
    mistake:
      wrong: 夏[なつ] は 暑[あつ]い より 春[はる] です。
      right: 夏[なつ] は 春[はる] より 暑[あつ]い です。
      why: Noun and より come before the adjective. | Benda dan より mendahului kata sifat. | နာမ်နဲ့ より က နာမဝိသေသန ရှေ့မှာပါ။
    neighbour:
      もっと: もっと says “more” without naming a rival. | もっと berarti “lebih” tanpa pembanding. | もっと က နှိုင်းစရာ မပါတဲ့ “ပို” ပါ။
    examples:
      - 今日[きょう] は 昨日[きのう] <より> 暑[あつ]い です。: Today is hotter than yesterday. | Hari ini lebih panas daripada kemarin. | ဒီနေ့က မနေ့ကထက် ပူပါတယ်။
      - 弟[おとうと] は わたし <より> 背[せ] が 高[たか]い です。: My little brother is taller than me. | Adik lebih tinggi daripada saya. | ညီက ကျွန်တော့်ထက် အရပ်ရှည်ပါတယ်။
      - 東京[とうきょう] は 静岡[しずおか] <より> 人[ひと] が 多[おお]い です。: Tokyo has more people than Shizuoka. | Penduduk Tokyo lebih banyak daripada Shizuoka. | တိုကျိုက ရှီဇူအိုကာထက် လူများပါတယ်။
    exercises:
      - choose:
          バス は タクシー <より> 安[やす]い です。: Buses are cheaper than taxis. | Bus lebih murah daripada taksi. | ဘတ်စ်ကားက တက္ကစီထက် ဈေးသက်သာပါတယ်။
        wrong:
          から: から means “from”. | から berarti “dari”. | から က “ကနေ” ပါ။
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - choose:
          <母[はは] は 父[ちち] より> 若[わか]い です。: My mother is younger than my father. | Ibu lebih muda daripada ayah. | အမေက အဖေ့ထက် ငယ်ပါတယ်။
        wrong:
          父[ちち] は 母[はは] より: This makes father younger. | Ini berarti ayah lebih muda. | ဒါဆို အဖေက ပိုငယ်ပါတယ်။
          母[はは] は より 父[ちち]: より follows its noun. | より mengikuti bendanya. | より က နာမ်နောက်မှာပါ။
      - order:
          この へや は <わたし の / へや / より / 広[ひろ]い です>。: This room is larger than mine. | Kamar ini lebih luas daripada kamar saya. | ဒီအခန်းက ကျွန်တော့်အခန်းထက် ကျယ်ပါတယ်။
      - spot:
          銀行[ぎんこう] は 駅[えき] <より> 新[あたら]しい です。: The bank is newer than the station. | Bank lebih baru daripada stasiun. | ဘဏ်က ဘူတာထက် ပိုသစ်ပါတယ်။
        error: を
        why: “Than” is より. | “Daripada” adalah より. | “ထက်” က より ပါ။
  dochira-ga:
    means: which of the two? | mana yang lebih …? | ဘယ်ဟာက ပို…လဲ
    formation: A と B と どちら が + adjective + です か | A と B と どちら が + kata sifat + です か | A と B と どちら が + နာမဝိသေသန + です か
    explain: どちら picks between two things, people or places. It takes が, never は. | どちら memilih di antara dua benda, orang, atau tempat. Partikelnya が, bukan は. | နှစ်ခုထဲက ရွေးခိုင်းရင် どちら သုံးပါတယ်။ နောက်မှာ は မဟုတ်ဘဲ が လိုက်ပါတယ်။
    mistake:
      wrong: 春[はる] と 夏[なつ] と どちら は いい です か。
      right: 春[はる] と 夏[なつ] と どちら が いい です か。
      why: A question word takes が. | Kata tanya memakai が. | အမေးစကားလုံးမှာ が သုံးပါတယ်။
    neighbour:
      どれ: どれ picks from three or more. | どれ untuk tiga atau lebih. | どれ က သုံးခုနဲ့ အထက်အတွက်ပါ။
    examples:
      - 海[うみ] と 山[やま] と <どちら が> 好[す]き です か。: Which do you prefer, the sea or the mountains? | Lebih suka laut atau gunung? | ပင်လယ်နဲ့ တောင် ဘယ်ဟာ ပိုကြိုက်လဲ။
      - 土曜日[どようび] と 日曜日[にちようび] と <どちら が> 暇[ひま] です か。: Are you freer on Saturday or Sunday? | Lebih senggang Sabtu atau Minggu? | စနေနဲ့ တနင်္ဂနွေ ဘယ်နေ့ ပိုအားလဲ။
      - バンドン と ジャカルタ と <どちら が> 涼[すず]しい です か。: Which is cooler, Bandung or Jakarta? | Mana lebih sejuk, Bandung atau Jakarta? | ဘန်ဒေါင်းနဲ့ ဂျကာတာ ဘယ်မြို့ ပိုအေးလဲ။
    exercises:
      - choose:
          にく と 魚[さかな] と <どちら> が いい です か。: Which would you like, meat or fish? | Mau yang mana, daging atau ikan? | အသားနဲ့ ငါး ဘယ်ဟာ ပိုကောင်းလဲ။
        wrong:
          どの: どの needs a noun. | どの perlu kata benda. | どの မှာ နာမ် လိုပါတယ်။
          どんな: どんな asks what kind. | どんな menanyakan jenis. | どんな က အမျိုးအစား မေးတာပါ။
      - choose:
          駅[えき] と バス停[てい] と どちら <が> 近[ちか]い です か。: Which is nearer, the station or the bus stop? | Mana lebih dekat, stasiun atau halte? | ဘူတာနဲ့ မှတ်တိုင် ဘယ်ဟာ ပိုနီးလဲ။
        wrong:
          は: は does not follow a question word. | は tidak mengikuti kata tanya. | အမေးစကားလုံးနောက် は မလိုက်ပါဘူး။
          を: An adjective has no object. | Kata sifat tidak punya objek. | နာမဝိသေသနမှာ ကံ မရှိပါဘူး။
      - order:
          これ と それ と <どちら / が / 軽[かる]い です / か>。: Which is lighter, this or that? | Mana lebih ringan, ini atau itu? | ဒါနဲ့ အဲဒါ ဘယ်ဟာ ပိုပေါ့လဲ။
      - spot:
          犬[いぬ] <と> ねこ と どちら が かわいい です か。: Which are cuter, dogs or cats? | Mana lebih lucu, anjing atau kucing? | ခွေးနဲ့ ကြောင် ဘယ်ဟာ ပိုချစ်စရာကောင်းလဲ။
        error: も
        why: The two choices take と. | Kedua pilihan memakai と. | ရွေးစရာ နှစ်ခုမှာ と သုံးပါတယ်။
  no-hou-ga:
    means: this one is more | yang ini lebih | …က ပို
    formation: noun + の ほう が + adjective | kata benda + の ほう が + kata sifat | နာမ် + の ほう が + နာမဝိသေသန
    explain: の ほう が names the winner of two. It is the usual answer to どちら. | の ほう が menunjuk yang unggul di antara dua. Ini jawaban umum untuk どちら. | နှစ်ခုထဲက သာတဲ့ဘက်ကို ပြပါတယ်။ どちら အမေးကို ဒီလို ဖြေပါတယ်။
    mistake:
      wrong: 夏[なつ] ほう が 好[す]き です。
      right: 夏[なつ] の ほう が 好[す]き です。
      why: A noun needs の before ほう. | Kata benda perlu の sebelum ほう. | နာမ်နဲ့ ほう ကြားမှာ の လိုပါတယ်။
    neighbour:
      〜より: より marks the loser. | より menandai yang kalah. | より က မသာတဲ့ဘက်ကို ပြပါတယ်။
    examples:
      - わたし は 海[うみ] <の ほう が> 好[す]き です。: I prefer the sea. | Saya lebih suka laut. | ပင်လယ်ကို ပိုကြိုက်ပါတယ်။
      - バス より 電車[でんしゃ] <の ほう が> 便利[べんり] です。: The train is handier than the bus. | Kereta lebih praktis daripada bus. | ဘတ်စ်ကားထက် ရထားက ပိုအဆင်ပြေပါတယ်။
      - 外[そと] <の ほう が> 涼[すず]しい です よ。: It's cooler outside. | Di luar lebih sejuk, lho. | အပြင်က ပိုအေးပါတယ်။
    exercises:
      - choose:
          スーパー <の ほう が> 安[やす]い です。: The supermarket is cheaper. | Supermarket lebih murah. | စူပါမားကတ်က ပိုသက်သာပါတယ်။
        wrong:
          より: This makes something else cheaper. | Ini berarti yang lain lebih murah. | ဒါဆို တခြားဟာက ပိုသက်သာပါတယ်။
          ほう が: の is missing. | Kurang の. | の ကျန်နေပါတယ်။
      - choose:
          朝[あさ] より 夜[よる] の <ほう> が 静[しず]か です。: Night is quieter than morning. | Malam lebih tenang daripada pagi. | မနက်ထက် ညက ပိုတိတ်ပါတယ်။
        wrong:
          より: より cannot follow の here. | より tidak bisa mengikuti の di sini. | ဒီမှာ の နောက် より မလိုက်ပါဘူး။
          どちら: どちら is for questions. | どちら untuk pertanyaan. | どちら က အမေးအတွက်ပါ။
      - order:
          <この 箱[はこ] / の / ほう が / 重[おも]い です>。: This box is heavier. | Kotak ini lebih berat. | ဒီဘူးက ပိုလေးပါတယ်။
      - spot:
          漢字[かんじ] の ほう <が> 難[むずか]しい です。: Kanji are harder. | Kanji lebih sulit. | ခန်းဂျီးက ပိုခက်ပါတယ်။
        error: を
        why: The winner is the subject. | Yang unggul adalah subjek. | သာတဲ့ဘက်က ကတ္တားပါ။
  ichiban:
    means: the most in a group | paling … di antara | …ထဲမှာ အ…ဆုံး
    formation: group + で + 一番[いちばん] + adjective | kelompok + で + 一番[いちばん] + kata sifat | အုပ်စု + で + 一番[いちばん] + နာမဝိသေသန
    explain: 一番[いちばん] before an adjective picks the top of three or more. The group takes で or の 中[なか] で. | 一番[いちばん] sama dengan “paling”. Kelompoknya memakai で atau の 中[なか] で. | 一番[いちばん] ကို နာမဝိသေသန ရှေ့မှာ ထားပါတယ်။ အုပ်စုကို で ဒါမှမဟုတ် の 中[なか] で နဲ့ ပြပါတယ်။
    mistake:
      wrong: 日本[にほん] に 一番[いちばん] 高[たか]い 山[やま] です。
      right: 日本[にほん] で 一番[いちばん] 高[たか]い 山[やま] です。
      why: The range takes で. | Lingkupnya memakai で. | နယ်ပယ်မှာ で သုံးပါတယ်။
    neighbour:
      〜の ほう が: That compares just two. | Itu membandingkan dua saja. | အဲဒါက နှစ်ခုပဲ ယှဉ်တာပါ။
    examples:
      - 富士山[ふじさん] は 日本[にほん] <で 一番[いちばん]> 高[たか]い です。: Fuji is the highest in Japan. | Fuji paling tinggi di Jepang. | ဖူဂျီက ဂျပန်မှာ အမြင့်ဆုံးပါ။
      - 果物[くだもの] の 中[なか] <で 一番[いちばん]> 好[す]き な の は りんご です。: The fruit I like best is the apple. | Buah yang paling saya suka adalah apel. | အသီးထဲမှာ အကြိုက်ဆုံးက ပန်းသီးပါ။
      - ここ は 町[まち] <で 一番[いちばん]> 古[ふる]い 店[みせ] です。: This is the oldest shop in town. | Ini toko paling tua di kota. | ဒါ မြို့မှာ သက်တမ်းအရင့်ဆုံး ဆိုင်ပါ။
    exercises:
      - choose:
          家族[かぞく] で 兄[あに] が <一番[いちばん]> 忙[いそが]しい です。: My brother is the busiest in the family. | Kakak paling sibuk di keluarga. | မိသားစုထဲမှာ အစ်ကိုက အလုပ်အများဆုံးပါ။
        wrong:
          もっと: もっと means “more”. | もっと berarti “lebih”. | もっと က “ပို” ပါ။
          少[すこ]し: This means “a little”. | Ini berarti “sedikit”. | ဒါက “နည်းနည်း” ပါ။
      - choose:
          この 店[みせ] <で> 一番[いちばん] 辛[から]い 料理[りょうり] です。: It's the spiciest dish in this restaurant. | Ini masakan paling pedas di kedai ini. | ဒီဆိုင်မှာ အစပ်ဆုံး ဟင်းပါ။
        wrong:
          に: The range does not take に. | Lingkup tidak memakai に. | နယ်ပယ်မှာ に မသုံးပါဘူး။
          より: より compares two things. | より membandingkan dua hal. | より က နှစ်ခု ယှဉ်တာပါ။
      - order:
          これ は 工場[こうじょう] <で / 一番[いちばん] / 新[あたら]しい / 機械[きかい] です>。: This is the newest machine in the factory. | Ini mesin terbaru di pabrik. | ဒါ စက်ရုံမှာ အသစ်ဆုံး စက်ပါ။
      - spot:
          いつ <が> 一番[いちばん] 暑[あつ]い です か。: When is it hottest? | Kapan paling panas? | ဘယ်အချိန် အပူဆုံးလဲ။
        error: は
        why: A question word takes が. | Kata tanya memakai が. | အမေးစကားလုံးမှာ が ပါ။
  become-naru:
    means: become; get | menjadi | …လာတယ်
    formation: い → く なります; な-adjective or noun + に なります | い → く なります; kata sifat な atau benda + に なります | い → く なります; な နာမဝိသေသန၊ နာမ် + に なります
    explain: なる tells of a change. い becomes く, and いい becomes よく; nouns and な-adjectives add に. | なる menyatakan perubahan. い menjadi く, dan いい menjadi よく; kata benda dan kata sifat な diberi に. | အပြောင်းအလဲကို ပြပါတယ်။ い က く၊ いい က よく ဖြစ်ပြီး နာမ်နဲ့ な နာမဝိသေသနမှာ に ထည့်ပါတယ်။
    mistake:
      wrong: 寒[さむ]い に なりました。
      right: 寒[さむ]く なりました。
      why: い changes to く, with no に. | い menjadi く, tanpa に. | い ကို く ပြောင်းပြီး に မထည့်ပါဘူး။
    neighbour:
      〜に します: That is a choice you make. | Itu pilihan Anda. | အဲဒါက ကိုယ်တိုင် ရွေးတာပါ။
    examples:
      - 少[すこ]し <涼[すず]しく なりました> ね。: It has got a bit cooler. | Sudah agak sejuk, ya. | နည်းနည်း အေးလာပြီနော်။
      - 掃除[そうじ] を して、 へや が <きれい に なりました>。: I cleaned, and the room became tidy. | Setelah dibersihkan, kamar menjadi bersih. | ရှင်းလိုက်တော့ အခန်း သန့်သွားပါတယ်။
      - ミン さん は 来月[らいげつ] <二十六歳[にじゅうろくさい] に なります>。: Min turns 26 next month. | Bulan depan Min genap 26 tahun. | ကိုမင်း နောက်လ ၂၆ နှစ် ပြည့်ပါမယ်။
    exercises:
      - choose:
          野菜[やさい] が <高[たか]く> なりました。: Vegetables have got expensive. | Sayur menjadi mahal. | အသီးအရွက် ဈေးကြီးလာပါတယ်။
        wrong:
          高[たか]い: い must become く. | い harus menjadi く. | い ကို く ပြောင်းရပါတယ်။
          高[たか]い に: い-adjectives take no に. | Kata sifat い tanpa に. | い နာမဝိသေသနမှာ に မလိုပါဘူး။
      - choose:
          この 町[まち] は 有名[ゆうめい] <に> なりました。: This town became famous. | Kota ini menjadi terkenal. | ဒီမြို့ နာမည်ကြီးလာပါတယ်။
        wrong:
          な: な is for before a noun. | な dipakai di depan benda. | な က နာမ်ရှေ့မှာပါ။
          が: The result takes に. | Hasilnya memakai に. | ရလဒ်မှာ に သုံးပါတယ်။
      - type:
          天気[てんき] が <よく> なりました。: The weather got better. | Cuacanya membaik. | ရာသီဥတု ကောင်းလာပါပြီ။
        from: いい
        why: いい becomes よく. | いい menjadi よく. | いい က よく ဖြစ်ပါတယ်။
      - order:
          <英語[えいご] の / 先生[せんせい] / に / なりたい です>。: I want to become an English teacher. | Saya ingin menjadi guru bahasa Inggris. | အင်္ဂလိပ်စာဆရာ ဖြစ်ချင်ပါတယ်။
  deshou:
    means: probably will | mungkin akan | …ပါလိမ့်မယ်
    formation: dictionary form, adjective or noun + でしょう | bentuk kamus, kata sifat, atau benda + でしょう | အဘိဓာန်ပုံစံ၊ နာမဝိသေသန၊ နာမ် + でしょう
    explain: でしょう makes a guess, as forecasts do, and often goes with たぶん. Said with a rising voice, it asks for agreement. | でしょう menyatakan perkiraan, sering bersama たぶん. Dengan nada naik, artinya “kan?”. | မိုးလေဝသလို ခန့်မှန်းတာဖြစ်ပြီး たぶん နဲ့ တွဲလေ့ရှိပါတယ်။ အသံမြှင့်ရင် “မဟုတ်လား” ပါ။
    mistake:
      wrong: 明日[あした] は 雨[あめ] です でしょう。
      right: 明日[あした] は 雨[あめ] でしょう。
      why: でしょう replaces です. | でしょう menggantikan です. | でしょう က です နေရာမှာ ဝင်ပါတယ်။
    neighbour:
      〜ましょう: That suggests doing something. | Itu ajakan. | အဲဒါက တိုက်တွန်းတာပါ။
    examples:
      - 午後[ごご] は 雨[あめ] が 降[ふ]る <でしょう>。: It will probably rain this afternoon. | Siang nanti mungkin hujan. | နေ့လယ် မိုးရွာပါလိမ့်မယ်။
      - 山[やま] の 上[うえ] は 寒[さむ]い <でしょう>。: It will be cold on the mountain, I expect. | Di atas gunung mungkin dingin. | တောင်ပေါ်မှာ ချမ်းပါလိမ့်မယ်။
      - 銀行[ぎんこう] は たぶん 休[やす]み <でしょう>。: The bank is probably closed. | Bank mungkin tutup. | ဘဏ် ပိတ်ပါလိမ့်မယ်။
    exercises:
      - choose:
          バス は すぐ <来[く]る でしょう>。: The bus will probably come soon. | Bus mungkin segera datang. | ကား မကြာခင် လာပါလိမ့်မယ်။
        wrong:
          来[き]ましょう: This means “let's come”. | Ini berarti “mari datang”. | ဒါက “လာရအောင်” ပါ။
          来[き]て でしょう: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
      - choose:
          週末[しゅうまつ] の 海[うみ] は にぎやか <でしょう>。: The beach will probably be lively at the weekend. | Akhir pekan pantai mungkin ramai. | ပိတ်ရက်မှာ ကမ်းခြေ စည်ကားပါလိမ့်မယ်။
        wrong:
          でした: This is the past. | Ini bentuk lampau. | ဒါက အတိတ်ပါ။
          な でしょう: No な before でしょう. | Tanpa な sebelum でしょう. | でしょう ရှေ့မှာ な မလိုပါဘူး။
      - type:
          電車[でんしゃ] は 三時[さんじ] に <着[つ]く> でしょう。: The train will probably arrive at three. | Kereta mungkin tiba pukul tiga. | ရထား သုံးနာရီ ရောက်ပါလိမ့်မယ်။
        from: 着[つ]きます
        why: でしょう follows the dictionary form. | でしょう mengikuti bentuk kamus. | でしょう ရှေ့မှာ အဘိဓာန်ပုံစံပါ။
      - spot:
          明日[あした] も <暑[あつ]い> でしょう。: Tomorrow will probably be hot too. | Besok mungkin panas juga. | မနက်ဖြန်လည်း ပူပါလိမ့်မယ်။
        error: 暑[あつ]く
        why: い stays before でしょう. | い tetap sebelum でしょう. | でしょう ရှေ့မှာ い မပြောင်းပါဘူး။
passages:
  forecast:
    title: Tomorrow's weather | Cuaca besok | မနက်ဖြန် မိုးလေဝသ
    lines:
      - ¶ 静岡[しずおか] の 明日[あした] の 天気[てんき] です。 朝[あさ] は 晴[は]れ でしょう。: Here is tomorrow's weather for Shizuoka. The morning should be fine. | Inilah cuaca Shizuoka besok. Pagi diperkirakan cerah. | ရှီဇူအိုကာရဲ့ မနက်ဖြန် ရာသီဥတုပါ။ မနက် နေသာပါလိမ့်မယ်။
      - 昼[ひる] から だんだん 曇[くも]り に なって、 夜[よる] は 雨[あめ] が 降[ふ]る でしょう。: It will cloud over from noon, with rain at night. | Mulai siang berangsur berawan, dan malam hujan. | နေ့လယ်ကစပြီး တိမ်ထူလာကာ ညမှာ မိုးရွာပါလိမ့်မယ်။
      - 山[やま] では 雪[ゆき] に なる でしょう。: In the mountains it will turn to snow. | Di pegunungan akan turun salju. | တောင်ပေါ်မှာ နှင်းကျပါလိမ့်မယ်။
      - 北[きた] から 強[つよ]い 風[かぜ] が 吹[ふ]いて、 今日[きょう] より ずっと 寒[さむ]く なります。: A strong north wind will make it much colder than today. | Angin kencang bertiup dari utara, jauh lebih dingin daripada hari ini. | မြောက်လေပြင်းတိုက်ပြီး ဒီနေ့ထက် အများကြီး ပိုချမ်းလာပါမယ်။
    questions:
      - ask: When will it rain? | Kapan hujan turun? | ဘယ်အချိန် မိုးရွာမလဲ။
        right: 夜[よる]
        wrong:
          - 朝[あさ]
          - 昼[ひる]
        evidence: 2
      - ask: How will tomorrow compare with today? | Bagaimana besok dibanding hari ini? | မနက်ဖြန်က ဒီနေ့နဲ့ယှဉ်ရင် ဘယ်လိုလဲ။
        right: 寒[さむ]く なります。
        wrong:
          - 暑[あつ]く なります。
          - 暖[あたた]かく なります。
        evidence: 4
  min-seasons:
    title: Min's favourite season | Musim kesukaan Min | ကိုမင်း အကြိုက်ဆုံး ရာသီ
    lines:
      - ¶ マンダレー は 四月[しがつ] が 一番[いちばん] 暑[あつ]い です。 四十度[よんじゅうど] に なります。: Mandalay is hottest in April. It reaches 40 degrees. | Mandalay paling panas bulan April, sampai 40 derajat. | မန္တလေးက ဧပြီမှာ အပူဆုံးပါ။ ၄၀ ဒီဂရီ ရောက်ပါတယ်။
      - 日本[にほん] の 四月[しがつ] は 春[はる] で、 桜[さくら] が 咲[さ]きます。: April in Japan is spring, and the cherries bloom. | April di Jepang musim semi, dan sakura mekar. | ဂျပန်ရဲ့ ဧပြီက နွေဦးဖြစ်ပြီး ချယ်ရီ ပွင့်ပါတယ်။
      - でも、 わたし は 秋[あき] の ほう が 好[す]き です。 サッカー に いい 季節[きせつ] です から。: But I prefer autumn, as it's a good season for football. | Tetapi saya lebih suka musim gugur karena cocok untuk sepak bola. | ဒါပေမဲ့ ဘောလုံးကန်လို့ ကောင်းတဲ့ ဆောင်းဦးကို ပိုကြိုက်ပါတယ်။
      - 来年[らいねん] の 冬[ふゆ] は 北海道[ほっかいどう] で 雪[ゆき] を 見[み]たい です。: In winter next year I want to see snow in Hokkaido. | Musim dingin tahun depan saya ingin melihat salju di Hokkaido. | နောက်နှစ် ဆောင်းမှာ ဟော့ကိုင်းဒိုးမှာ နှင်း ကြည့်ချင်ပါတယ်။
    questions:
      - ask: Which season does Min prefer? | Musim apa yang lebih disukai Min? | ကိုမင်း ဘယ်ရာသီ ပိုကြိုက်သလဲ။
        right: 秋[あき]
        wrong:
          - 春[はる]
          - 冬[ふゆ]
        evidence: 3
      - ask: What does he want to see next year? | Apa yang ingin dilihatnya tahun depan? | နောက်နှစ် ဘာကြည့်ချင်သလဲ။
        right: 雪[ゆき]
        wrong:
          - 桜[さくら]
          - 海[うみ]
        evidence: 4
dialogues:
  cat-forecast:
    title: Mochi's forecast | Ramalan Mochi | မိုချီရဲ့ မိုးလေဝသ
    scene: home
    lines:
      - (min) おはようございます。 今朝[けさ] は 空[そら] が 青[あお]い です ね。: Good morning. The sky is blue this morning. | Selamat pagi. Pagi ini langitnya biru, ya. | မင်္ဂလာ နံနက်ခင်းပါ။ ဒီမနက် ကောင်းကင် ပြာနေတာပဲ။
      - (ono) でも、 午後[ごご] は たぶん 雨[あめ] でしょう。: But it will probably rain this afternoon. | Tapi siang nanti mungkin hujan. | ဒါပေမဲ့ နေ့လယ် မိုးရွာလိမ့်မယ်။
      - (min) テレビ では 夜[よる] まで 晴[は]れ でした よ。: The TV had it fine until night. | Di TV katanya cerah sampai malam. | တီဗီမှာတော့ ညအထိ နေသာမယ်တဲ့။
      - (ono) モチ が 外[そと] に 出[で]ません。 雨[あめ] の 日[ひ] は いつも そう です。: Mochi won't go out. It's always so on rainy days. | Mochi tidak mau keluar. Selalu begitu pada hari hujan. | မိုချီ အပြင်မထွက်ဘူး။ မိုးရွာမယ့်နေ့ဆို အမြဲ အဲဒီလိုပဲ။
      - (min) テレビ と モチ と どちら が いい です か。: Which is better, the TV or Mochi? | Mana lebih bagus, TV atau Mochi? | တီဗီနဲ့ မိုချီ ဘယ်ဟာ ပိုကောင်းလဲ။
      - (ono) モチ の ほう が ずっと いい です よ。 はい、 かさ を どうぞ。: Mochi, by far. Here, take an umbrella. | Mochi jauh lebih bagus. Ini, bawa payung. | မိုချီက အများကြီး ပိုကောင်းတာပေါ့။ ရော့၊ ထီး ယူသွား။
    questions:
      - ask: What did the TV forecast? | Apa prakiraan di TV? | တီဗီက ဘာခန့်မှန်းသလဲ။
        right: 晴[は]れ
        wrong:
          - 雨[あめ]
          - 曇[くも]り
        evidence: 3
      - ask: Why does Mrs Ono expect rain? | Mengapa Bu Ono menduga hujan? | အိုနိုဆန်း ဘာကြောင့် မိုးရွာမယ် ထင်သလဲ။
        right: ねこ が 外[そと] に 出[で]ません から。
        wrong:
          - 西[にし] の 空[そら] が 暗[くら]い です から。
          - 外[そと] の 風[かぜ] が 強[つよ]い です から。
        evidence: 4
  january-swim:
    title: Swimming in January | Berenang bulan Januari | ဇန်နဝါရီမှာ ရေကူးမယ်
    scene: park
    lines:
      - (ken) 寒[さむ]く なりました ね。 冬[ふゆ] は 嫌[きら]い です。: It's got cold. I hate winter. | Sudah dingin, ya. Saya tidak suka musim dingin. | ချမ်းလာပြီနော်။ ဆောင်းကို မကြိုက်ဘူး။
      - (emma) わたし は 一月[いちがつ] に 海[うみ] で 泳[およ]ぎます よ。: I'm going to swim in the sea in January. | Bulan Januari saya akan berenang di laut. | ကျွန်မ ဇန်နဝါရီမှာ ပင်လယ်ထဲ ရေကူးမယ်။
      - (ken) えっ、 一番[いちばん] 寒[さむ]い 月[つき] です よ。 エマ さん は 強[つよ]い です ね。: What? That's the coldest month. You're tough. | Hah, itu bulan terdingin. Emma kuat, ya. | ဟင်၊ အချမ်းဆုံးလလေ။ အမ်မာဆန်း သန်မာတာပဲ။
      - (emma) 国[くに] に 帰[かえ]ります。 オーストラリア の 一月[いちがつ] は 夏[なつ] です。: I'm going home. January is summer in Australia. | Saya pulang. Januari di Australia musim panas. | အိမ်ပြန်မှာပါ။ ဩစတြေးလျမှာ ဇန်နဝါရီက နွေပါ။
      - (ken) いい です ね。 日本[にほん] の 夏[なつ] より 暑[あつ]い です か。: Nice. Is it hotter than a Japanese summer? | Enaknya. Lebih panas daripada musim panas Jepang? | ကောင်းလိုက်တာ။ ဂျပန်နွေထက် ပူလား။
      - (emma) わたし の 町[まち] は 日本[にほん] より 涼[すず]しい です。 でも、 太陽[たいよう] は 強[つよ]い です よ。: My town is cooler than Japan. But the sun is strong. | Kota saya lebih sejuk daripada Jepang. Tapi mataharinya terik. | ကျွန်မတို့မြို့က ဂျပန်ထက် အေးတယ်။ နေတော့ ပြင်းတယ်။
    questions:
      - ask: Where will Emma swim? | Di mana Emma akan berenang? | အမ်မာ ဘယ်မှာ ရေကူးမလဲ။
        right: オーストラリア の 海[うみ]
        wrong:
          - 日本[にほん] の 海[うみ]
          - オーストラリア の 川[かわ]
        evidence: 4
      - ask: What is summer like in her town? | Bagaimana musim panas di kotanya? | သူ့မြို့ရဲ့ နွေက ဘယ်လိုလဲ။
        right: 日本[にほん] より 涼[すず]しい です。
        wrong:
          - 日本[にほん] より 暑[あつ]い です。
          - 日本[にほん] より 短[みじか]い です。
        evidence: 6
checked: 下[した] 辛[から]い 上[うえ]
