kana:
  - title: Only three with y | Hanya tiga dengan y | y သံ သုံးလုံးတည်း
    explain: Here is a short stretch of the trail, just ya, yu and yo. There is no yi or ye. In おはよう (ohayō), “good morning”, the last う simply stretches the o. | Baris ini pendek, hanya ya, yu, dan yo. Tidak ada yi atau ye. Dalam おはよう (ohayō), “selamat pagi”, う di akhir hanya memanjangkan bunyi o. | ဒီအတန်းမှာ ya၊ yu၊ yo သုံးလုံးပဲ ရှိပါတယ်။ yi နဲ့ ye မရှိပါဘူး။ おはよう (ohayō) ရဲ့ နောက်ဆုံး う က o သံကို ဆွဲပေးရုံပါ။
    mistake:
      wrong: おはまう
      right: おはよう
      why: よ (yo) has one short arm on the right. ま (ma) has two bars going right across. | よ (yo) punya satu lengan pendek di kanan. ま (ma) punya dua palang penuh. | よ (yo) မှာ ညာဘက် လက်တံတို တစ်ခုပဲ ပါပါတယ်။ ま (ma) မှာ ကန့်လန့်မျဉ်း နှစ်ကြောင်း ပါပါတယ်။
    letters:
      や: A <yacht> leans over, its sail full of wind. | Kepala <yak> dengan tanduk melengkung. | ကျော <ယား> လို့ လက်ကို ကွေးပြီး တုတ်နဲ့ ကုတ်နေပါတယ်။
      ゆ: A car makes a <U-turn> round a lamp post. | Seekor <yuyu> menjepit sebatang lidi dengan capitnya. | တုတ်တစ်ချောင်းကို လက်နဲ့ ဆုပ် <ယူ> လိုက်ပါတယ်။
      よ: A <yo-yo> hangs from one finger. | Sebuah <yoyo> tergantung dari satu jari. | လက်ညှိုးကနေ <ယိုယို> တစ်လုံး တွဲကျနေပါတယ်။
  - title: The tapped r | Bunyi r yang ringan | လျှာတစ်ချက်ထိ r သံ
    explain: For ra, ri, ru, re, ro, tap your tongue once just behind your top teeth. The sound lies between r, l and a quick d. Do not curl your tongue back or round your lips. | Untuk ra, ri, ru, re, ro, sentuhkan lidah sekali saja di belakang gigi atas. Jangan digetarkan panjang seperti r Indonesia. Bahasa Jepang tidak punya l tersendiri. | ra၊ ri၊ ru၊ re၊ ro ကို အပေါ်သွားနောက်မှာ လျှာတစ်ချက် တို့ပြီး ဆိုပါ။ “ရေဒီယို” ထဲက “ရ” သံမျိုးပါ။ “ယ” သံ မထွက်မိပါစေနဲ့။
    mistake:
      wrong: くすい
      right: くすり
      why: “Medicine” is kusuri. In り (ri) the right stroke is the long one. In い (i) it is short. | “Obat” adalah kusuri. Goresan kanan り (ri) panjang, sedangkan pada い (i) pendek. | “ဆေး” က kusuri ပါ။ り (ri) မှာ ညာဘက်မျဉ်း ရှည်ပြီး い (i) မှာ တိုပါတယ်။
    letters:
      ら: A drop of broth falls into a deep bowl of <ramen>. | Seekor <rakun> duduk, perutnya bulat dan telinganya tegak. | <ရာဘာ> စေးတစ်စက် ခွက်ထဲ ကျလာပါတယ်။
      り: Two <reeds>, one short and one bending low. | Dua <rintik> hujan, yang kanan lebih panjang. | <ရီမု> နှစ်ခု ထောင်ထားတာ ညာဘက်က ပိုရှည်ပါတယ်။
      る: A zigzag <route> that ends at a roundabout. | <Rute> berkelok yang berakhir di bundaran. | လမ်းကွေ့ရဲ့ အဆုံးမှာ <ရူပီး> ဒင်္ဂါးလေး ကျနေပါတယ်။
      れ: A <referee> leans on the goalpost and kicks one foot out. | Pengendara duduk tegak, kakinya menjulur menginjak <rem>. | <ရေဒီယို> တိုင်ကနေ လှိုင်းက အပြင်ကို ကော့ထွက်သွားပါတယ်။
      ろ: A zigzag <road> with no roundabout at the end. | Jejak <roda> yang berkelok, tanpa bundaran di ujungnya. | <ရိုဘော့> လျှောက်သွားတဲ့ လမ်းကွေ့ပါ။ အဆုံးမှာ အကွင်း မပါပါဘူး။
  - title: The last three | Tiga yang terakhir | နောက်ဆုံး သုံးလုံး
    explain: わ is wa. を sounds just like お (o), and is used only as a little linking word. ん is a hum with a whole beat to itself. That is all 46 basic hiragana! | わ dibaca wa. を berbunyi sama dengan お (o) dan hanya dipakai sebagai partikel. ん adalah dengung n, m, atau ng yang mendapat satu ketukan penuh. Lengkap sudah 46 hiragana dasar! | わ က wa ပါ။ を က お (o) နဲ့ အသံတူပြီး ဝိဘတ်အဖြစ်ပဲ သုံးပါတယ်။ ん က နသတ်လို နှာသံပေမဲ့ စည်းချက် တစ်ချက်အပြည့် ယူပါတယ်။ ဟီရာဂါနာ အခြေခံ ၄၆ လုံး ပြည့်ပါပြီ။
    mistake:
      wrong: れたし
      right: わたし
      why: “I” is watashi. わ (wa) curves back in, while れ (re) kicks out. | “Saya” adalah watashi. わ (wa) melengkung ke dalam, sedangkan れ (re) menendang ke luar. | “ကျွန်တော်၊ ကျွန်မ” က watashi ပါ။ わ (wa) က အတွင်းကို ကွေးပြီး れ (re) က အပြင်ကို ကော့ပါတယ်။
    letters:
      わ: A big round <watermelon> leans against a post. | Sebuah <wajan> bulat digantung di tiang. | <ဝါး> လုံးကို မှီထားတဲ့ ဗိုက်ဝဝကြီးပါ။
      を: <Oh>! A walker with arms out slips on a banana skin. | <Orang> merentangkan tangan, terpeleset kulit pisang. | <အို>၊ ငှက်ပျောခွံ နင်းမိလို့ လက်ကားပြီး ချော်လဲပါပြီ။
      ん: A sleepy handwritten n, humming <nnn>. | Mirip huruf n tulisan sambung yang berdengung <nnn>. | လက်ရေး n နဲ့ တူပါတယ်။ <အင်း> လို့ ညည်းတဲ့ နှာသံပါ။
words:
  へや:
    - room | kamar | အခန်း
    - わたし の へや は ここ です。: My room is here. | Kamar saya di sini. | ကျွန်မရဲ့ အခန်းက ဒီမှာပါ။
  これ:
    - this one | ini | ဒါ
    - これ は にく です か。: Is this meat? | Apakah ini daging? | ဒါ အသားလား။
  おはよう:
    - morning! (to friends) | pagi! (kepada teman) | မောနင်း (ရင်းနှီးသူကို)
    - モチ、 おはよう。: Morning, Mochi! | Pagi, Mochi! | မိုချီရေ၊ မောနင်း။
  なまえ:
    - name | nama | နာမည်
    - ねこ の なまえ は モチ です。: The cat's name is Mochi. | Nama kucingnya Mochi. | ကြောင်ရဲ့ နာမည်က မိုချီပါ။
  きれい:
    - beautiful; clean | indah; bersih | လှသော; သန့်ရှင်းသော
    - ふじさん は きれい です。: Mount Fuji is beautiful. | Gunung Fuji indah. | ဖူဂျီတောင်က လှပါတယ်။
  わたし:
    - I; me | saya | ကျွန်တော်; ကျွန်မ
    - わたし は もり です。: I am Mori. | Saya Mori. | ကျွန်မက မိုရိပါ။
  すみません:
    - excuse me; sorry | permisi; maaf | တစ်ဆိတ်လောက်; အားနာပါတယ်
    - すみません、 えき は あそこ です か。: Excuse me, is the station over there? | Permisi, apakah stasiunnya di sana? | တစ်ဆိတ်လောက်၊ ဘူတာက ဟိုမှာလား။
  なん:
    - what | apa | ဘာ
    - これ は なん です か。: What is this? | Ini apa? | ဒါ ဘာလဲ။
  それ:
    - that one (near you) | itu (dekat kamu) | အဲဒါ
    - それ は わたし の はし です。: Those are my chopsticks you have there. | Itu sumpit saya. | အဲဒါ ကျွန်တော့်ရဲ့ တူပါ။
  くすり:
    - medicine | obat | ဆေး
    - あおき さん の くすり です。: It is Mr Aoki's medicine. | Ini obat Pak Aoki. | ဦးအာအိုကိရဲ့ ဆေးပါ။
  こんにちは:
    - hello; good afternoon | halo; selamat siang | မင်္ဂလာပါ (နေ့ခင်း)
    - いしかわ さん、 こんにちは。: Hello, Mr Ishikawa. | Selamat siang, Pak Ishikawa. | ဦးအီရှိကာဝါ၊ မင်္ဂလာပါ။
  あれ:
    - that one over there | itu (yang di sana) | ဟိုဟာ
    - あれ は ふじさん です。: That is Mount Fuji over there. | Yang di sana itu Gunung Fuji. | ဟိုဟာက ဖူဂျီတောင်ပါ။
  かわいい:
    - cute | lucu; imut | ချစ်စရာကောင်းသော
    - かわいい ねこ です ね。: What a cute cat! | Kucingnya lucu, ya. | ချစ်စရာ ကြောင်လေးနော်။
  あなた:
    - you | Anda | သင်; ခင်ဗျား၊ ရှင်
    - これ は あなた の かさ です か。: Is this your umbrella? | Apakah ini payung Anda? | ဒါ ခင်ဗျားရဲ့ ထီးလား။
  ほんとう:
    - true; really | benar; sungguh | တကယ်; အမှန်
    - えっ、 それ は ほんとう です か。: What, is that true? | Hah, benarkah itu? | ဟင်၊ အဲဒါ တကယ်လား။
grammar:
  possessive-no:
    means: A's B | B milik A | A ရဲ့ B
    formation: owner + の (no) + thing | pemilik + の (no) + benda | ပိုင်ရှင် + の (no) + ပစ္စည်း
    explain: の (no) works like the 's in “Ani's room”. The owner comes first and the thing comes last. It can also say where something is from, as in “sweets from Shizuoka”. | の (no) menyambung pemilik dengan bendanya, dan urutannya kebalikan dari bahasa Indonesia. “Kamar Ani” menjadi “Ani の kamar”. の juga bisa menunjukkan asal, seperti “kue dari Shizuoka”. | の (no) က “ရဲ့” နဲ့ တူပြီး အစီအစဉ်လည်း အတူတူပါ။ မြန်မာလို “ကျွန်မ အခန်း” လို့ ချန်ပြောလို့ ရပေမဲ့ ဂျပန်လိုမှာ の ကို ချန်လို့ မရပါဘူး။ ဘယ်ကလာတဲ့ ပစ္စည်းလဲ ပြဖို့လည်း သုံးပါတယ်။
    mistake:
      wrong: いす の わたし です。
      right: わたし の いす です。
      why: For “my chair”, say “I” first. The other way round, the chair owns you. | Untuk “kursi saya”, sebut “saya” dulu. Kalau terbalik, kursilah yang memiliki kamu. | “ကျွန်တော့် ကုလားထိုင်” မှာ ပိုင်ရှင်ကို အရင် ပြောပါ။ ပြောင်းပြန်ဆို ကုလားထိုင်က ကိုယ့်ကို ပိုင်သွားပါမယ်။
    neighbour:
      〜は 〜です: は (wa) says that A is B. の (no) says that B belongs to A. | は (wa) menyatakan A adalah B. の (no) menyatakan B milik A. | は (wa) က A ဟာ B ဖြစ်တယ်၊ の (no) က B ကို A ပိုင်တယ်လို့ ပြောတာပါ။
    slip: particle
    examples:
      - おの さん <の> ねこ です。: It is Mrs Ono's cat. | Ini kucing Bu Ono. | ဒေါ်အိုနိုရဲ့ ကြောင်ပါ။
      - これ は しずおか <の> おかし です。: These are sweets from Shizuoka. | Ini kue dari Shizuoka. | ဒါ ရှီဇူအိုကာက မုန့်ပါ။
      - もり さん <の> いえ は あそこ です。: Ms Mori's house is over there. | Rumah Bu Mori di sana. | ဒေါ်မိုရိရဲ့ အိမ်က ဟိုမှာပါ။
    exercises:
      - choose:
          これ は わたし <の> かさ です。: This is my umbrella. | Ini payung saya. | ဒါ ကျွန်မရဲ့ ထီးပါ။
        wrong:
          は: That would say “I am an umbrella”. | Itu berarti “saya adalah payung”. | ဒါဆို “ကျွန်မက ထီးပါ” ဖြစ်သွားပါမယ်။
          か: か (ka) does not show an owner. | か (ka) tidak menunjukkan pemilik. | か (ka) က ပိုင်ရှင်ကို မပြပါဘူး။
      - choose:
          <アニ さん の へや> です。: It is Ani's room. | Ini kamar Ani. | အာနီရဲ့ အခန်းပါ။
        wrong:
          へや の アニ さん: The owner, Ani, must come first. | Pemiliknya, Ani, harus di depan. | ပိုင်ရှင် အာနီက ရှေ့မှာ နေရပါမယ်။
          アニ さん へや の: の (no) goes between the owner and the thing. | の (no) terletak di antara pemilik dan bendanya. | の (no) က ပိုင်ရှင်နဲ့ ပစ္စည်းကြားမှာ နေရပါတယ်။
      - choose:
          それ は ねこ <の> くすり です。: That is the cat's medicine. | Itu obat kucing. | အဲဒါ ကြောင်ရဲ့ ဆေးပါ။
        wrong:
          め: This is me. の (no) has nothing poking out of the top. | Ini me. Pada の (no) tidak ada yang mencuat di atas. | ဒါက me ပါ။ の (no) မှာ အပေါ်ကို ထွက်နေတာ မရှိပါဘူး။
          です: です (desu) cannot join two things. | です (desu) tidak bisa menyambung dua benda. | です (desu) က နာမ်နှစ်ခုကို မဆက်ပေးပါဘူး။
      - choose:
          わたし の なまえ <は> エマ です。: My name is Emma. | Nama saya Emma. | ကျွန်မရဲ့ နာမည်က အမ်မာပါ။
        wrong:
          の: The name does not own Emma. “A is B” needs は (wa). | Nama itu bukan pemilik Emma. “A adalah B” memakai は (wa). | နာမည်က အမ်မာကို ပိုင်တာ မဟုတ်ပါဘူး။ “A က B ပါ” မှာ は (wa) သုံးပါတယ်။
          わ: After the topic, “wa” is spelt は. | Sesudah topik, “wa” ditulis は. | အကြောင်းအရာနောက်က “wa” ကို は နဲ့ ရေးပါတယ်။
      - choose:
          <おおさか の すし> は おいしい です。: Osaka's sushi is delicious. | Sushi Osaka enak. | အိုဆာကာရဲ့ ဆူရှီက အရသာရှိပါတယ်။
        wrong:
          すし の おおさか: This says that the city is delicious. The main word goes last. | Ini berarti kotanya yang enak. Kata inti ada di belakang. | ဒါဆို မြို့က အရသာရှိတာ ဖြစ်သွားပါမယ်။ အဓိကစကားလုံးက နောက်မှာပါ။
          の おおさか すし: の (no) follows the place. It never leads. | の (no) mengikuti nama tempat, tidak mendahuluinya seperti “dari”. | の (no) က နေရာနာမည် နောက်မှာ လိုက်ရပါတယ်။
      - order:
          あれ は <ミン さん / の / いす / です>。: That over there is Min's chair. | Yang di sana itu kursi Min. | ဟိုဟာက ကိုမင်းရဲ့ ကုလားထိုင်ပါ။
      - spot:
          あれ は いしかわ さん <の> いえ です。: That over there is Mr Ishikawa's house. | Yang di sana itu rumah Pak Ishikawa. | ဟိုဟာက ဦးအီရှိကာဝါရဲ့ အိမ်ပါ။
        error: は
        why: Mr Ishikawa owns the house, so use の (no). | Pak Ishikawa adalah pemilik rumah itu, jadi pakai の (no). | ဦးအီရှိကာဝါက အိမ်ပိုင်ရှင်မို့ の (no) သုံးရပါတယ်။
passages:
  door-card:
    title: A card on the door | Kartu di pintu | တံခါးဝက ကတ်ပြား
    lines:
      - ¶ こんにちは。 わたし の なまえ は アニ です。: Hello. My name is Ani. | Halo. Nama saya Ani. | မင်္ဂလာပါ။ ကျွန်မ နာမည်က အာနီပါ။
      - これ は バンドン の おかし です。: These are sweets from Bandung. | Ini kue dari Bandung. | ဒါ ဘန်ဒေါင်းက မုန့်ပါ။
      - あまい です。 おいしい です よ。: They are sweet, and very good! | Rasanya manis. Enak, lho. | ချိုပါတယ်။ စားလို့ ကောင်းတယ်နော်။
      - あかい かさ の へや は、 わたし の へや です。: The room with the red umbrella is mine. | Kamar yang ada payung merahnya adalah kamar saya. | ထီးအနီ ရှိတဲ့ အခန်းက ကျွန်မရဲ့ အခန်းပါ။
    questions:
      - ask: What has Ani left with the card? | Apa yang Ani tinggalkan bersama kartu itu? | အာနီက ကတ်ပြားနဲ့အတူ ဘာထားခဲ့လဲ။
        right: おかし
        wrong:
          - くすり
          - かさ
        evidence: 2
      - ask: How can you find Ani's room? | Apa tanda kamar Ani? | အာနီရဲ့ အခန်းကို ဘာကြည့်ပြီး ရှာရမလဲ။
        right: By a red umbrella | Payung merah | ထီးအနီ
        wrong:
          - By a red chair | Kursi merah | ကုလားထိုင်အနီ
          - By a cute cat | Kucing lucu | ချစ်စရာ ကြောင်
        evidence: 4
dialogues:
  the-view:
    title: The view from the stairs | Pemandangan dari tangga | လှေကားက မြင်ကွင်း
    scene: street
    lines:
      - (ani) すみません。 あれ は なん です か。: Excuse me. What is that over there? | Permisi. Yang di sana itu apa? | တစ်ဆိတ်လောက်။ ဟိုဟာ ဘာလဲ။
      - (min) あれ です か。 ふじさん です。: That? It's Mount Fuji. | Yang itu? Gunung Fuji. | ဟိုဟာလား။ ဖူဂျီတောင်ပါ။
      - (ani) ほんとう です か。 きれい です ね。: Really? It's beautiful! | Benarkah? Indah, ya. | တကယ်လား။ လှတယ်နော်။
      - (min) はい。 あ、 わたし は ミン です。 お なまえ は？: It is. Oh, I'm Min. And your name? | Ya. Oh, saya Min. Nama Anda? | ဟုတ်ကဲ့။ အော်၊ ကျွန်တော်က ကိုမင်းပါ။ နာမည်လေး ဘယ်လိုခေါ်ပါသလဲ။
      - (ani) アニ です。 わたし の へや は そこ です。: Ani. My room is just there. | Ani. Kamar saya di situ. | အာနီပါ။ ကျွန်မ အခန်းက အဲဒီမှာပါ။
    questions:
      - ask: What does Ani think of what she sees? | Bagaimana pendapat Ani tentang yang dilihatnya? | မြင်ရတာကို အာနီ ဘယ်လို ထင်လဲ။
        right: It is beautiful | Indah | လှတယ်
        wrong:
          - It is cute | Lucu | ချစ်စရာကောင်းတယ်
          - It is red | Merah | နီတယ်
        evidence: 3
      - ask: What does Min ask Ani? | Apa yang Min tanyakan kepada Ani? | ကိုမင်းက အာနီကို ဘာမေးလဲ။
        right: Her name | Namanya | နာမည်
        wrong:
          - Where her room is | Letak kamarnya | အခန်းနေရာ
          - What she likes | Kesukaannya | ကြိုက်တဲ့အရာ
        evidence: 4
