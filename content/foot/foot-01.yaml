kana:
  - title: The five vowels | Lima vokal | သရ ငါးလုံး
    explain: Welcome to the foot of the mountain! Japanese starts with hiragana, where each letter is one short beat. These five are a as in “father”, i as in “ski”, u as in “flu”, e as in “pet” and o as in “or”. | Selamat datang di kaki gunung! Bahasa Jepang dimulai dengan hiragana, dan tiap hurufnya satu ketukan pendek. Kelima bunyi ini sudah kamu kenal, yaitu a, i, u, e, o. Ingat, e selalu seperti dalam “enak”, bukan “emas”. | တောင်ခြေကနေ ကြိုဆိုပါတယ်။ ဂျပန်စာကို ဟီရာဂါနာနဲ့ စပါမယ်။ စာလုံးတစ်လုံးကို စည်းချက် တစ်ချက်စာ တိုတို ဖတ်ပါ။ ဒီငါးလုံးက အ (a)၊ အိ (i)၊ အု (u)၊ အေ (e)၊ အို (o) နဲ့ ဆင်ပါတယ်။
    mistake:
      wrong: おい
      right: あい
      why: To write “ai”, start with あ (a). お (o) looks similar, but has a loose dash at the top right. | Untuk menulis “ai”, mulailah dengan あ (a). お (o) mirip, tetapi punya coretan lepas di kanan atas. | “ai” ကို あ (a) နဲ့ စရေးပါ။ お (o) က ဆင်ပေမဲ့ ညာဘက်အပေါ်မှာ အစက် ပါပါတယ်။
    letters:
      あ: A fat <avocado> with two toothpicks crossed in its top. | Sebuah <apel> bulat dengan tangkai bersilang di atasnya. | <အာလူး> လုံးလုံးပေါ်မှာ တုတ်နှစ်ချောင်း ကြက်ခြေခတ် စိုက်ထားပါတယ်။
      い: Two <eagle> feathers drift down side by side. | Dua <ikan> berenang berdampingan, satu besar dan satu kecil. | <အီကြာကွေး> နှစ်ချောင်း ဘေးချင်းယှဉ်နေပါတယ်။
      う: A drop of honey <oozes> off the top and curls down the jar. | Seekor <udang> melengkung dengan sungut di atasnya. | ခါးကုန်းနေတဲ့ အဘိုးက <ဦးထုပ်> ပြားလေး ဆောင်းထားပါတယ်။
      え: An <elf> in a flat cap kneels with one long shoe behind him. | Ayam jago berjengger dengan <ekor> panjang menyapu tanah. | ခေါင်းပေါင်းနဲ့ <ဧည့်သည်> က ဒူးတုပ် ထိုင်နေပါတယ်။
      お: An <oar> stirs up a whirlpool, and one drop flies off. | <Ombak> menggulung di kaki tiang, dan setetes air terpercik. | <အိုး> ထဲကို ယောက်မနဲ့ မွှေလိုက်တော့ တစ်စက် စဉ်ထွက်သွားပါတယ်။
  - title: Add a k | Tambahkan k | k သံ ထည့်မယ်
    explain: Put k before each vowel and you get ka, ki, ku, ke, ko. Nearly every row follows this same a, i, u, e, o tune. With these you can already read えき (eki), “station”. | Taruh k di depan tiap vokal, jadilah ka, ki, ku, ke, ko. Hampir semua baris mengikuti urutan a, i, u, e, o ini. Sekarang kamu sudah bisa membaca えき (eki), “stasiun”. | သရတစ်လုံးစီရှေ့မှာ k ထည့်ရင် ka၊ ki၊ ku၊ ke၊ ko ရပါတယ်။ အတန်းတိုင်းလိုလို a၊ i၊ u၊ e၊ o အစဉ်အတိုင်းပါပဲ။ အခုဆို えき (eki) “ဘူတာ” ကို ဖတ်နိုင်ပါပြီ။
    mistake:
      wrong: いい
      right: ここ
      why: For “koko”, the two strokes lie flat. Standing up, they are い (i). | Untuk “koko”, kedua goresannya mendatar. Kalau tegak, itu い (i). | “koko” မှာ မျဉ်းနှစ်ကြောင်းက အလျားလိုက်ပါ။ ထောင်နေရင် い (i) ဖြစ်သွားပါတယ်။
    letters:
      か: A <karate> chop lands, and a splinter flies off to the right. | Sebuah <kaki> menendang, dan kerikil melayang ke kanan. | မင်းသမီးက ဒူးကွေးပြီး <က> နေတုန်း ပဝါစ လွင့်သွားပါတယ်။
      き: An old <key> with two teeth and a curved handle. | <Kincir> angin dengan dua bilah di tiang yang miring. | ဂစ်တာ <ကီး> ညှိတဲ့ ခလုတ်တန်း နှစ်ခုနဲ့ အောက်က ကိုယ်ထည်ကွေးကွေးပါ။
      く: A dove opens its beak wide and <coos>. | Ujung <kuku> yang runcing menunjuk ke kiri. | ရေ <ကူး> နေသူရဲ့ ကွေးထားတဲ့ တံတောင်ဆစ်ပါ။
      け: A <kennel> gate, with a post on the left and a latch on the right. | Botol <kecap> berdiri di samping tusukan sate. | တိုင်နှစ်တိုင်မှာ ညာဘက်တိုင်က <ကေဘယ်> ကြိုး တန်းထားပါတယ်။
      こ: Two bits of <cord> lie one above the other. | Tutup dan alas sebuah <kotak>, tanpa dinding. | <ကော်ဖီ> ခွက်ရဲ့ အပေါ်နှုတ်ခမ်းနဲ့ အောက်ခြေပါ။
  - title: Add an s | Tambahkan s | s သံ ထည့်မယ်
    explain: This row is sa, shi, su, se, so. The odd one out is し, which sounds like “she”. Say す (su) with relaxed lips, and you can order すし (sushi). | Baris ini berbunyi sa, shi, su, se, so. Yang berbeda hanya し, dibaca “syi”, bukan “si”. Ucapkan す (su) tanpa memonyongkan bibir, dan kamu siap memesan すし (sushi). | ဒီအတန်းက sa၊ shi၊ su၊ se၊ so ပါ။ し တစ်လုံးပဲ ထူးပြီး “ရှိ” လို့ ထွက်ပါတယ်။ す (su) ကို နှုတ်ခမ်း မစူဘဲ ဆိုပါ။ ဒါဆို すし (sushi) မှာစားနိုင်ပါပြီ။
    mistake:
      wrong: かき
      right: かさ
      why: “Umbrella” is kasa. さ (sa) has one crossbar, and き (ki) has two. | “Payung” adalah kasa. さ (sa) punya satu palang, sedangkan き (ki) dua. | “ထီး” က kasa ပါ။ さ (sa) မှာ ကန့်လန့်မျဉ်း တစ်ကြောင်း၊ き (ki) မှာ နှစ်ကြောင်း ပါပါတယ်။
    letters:
      さ: A kneeling <samurai> holds one sword across his chest. | Setusuk <sate> miring di atas panggangan yang cekung. | ပန်းကန်လုံးထဲကို <ဆား> တစ်ဇွန်း ခတ်နေပါတယ်။
      し: The long curved hook that catches a runaway <sheep>. | Lengkung <sirip> ikan. Desiskan awalnya menjadi “syi”. | ငါးမျှားချိတ်ပါ။ ငါး <ရှိ> လား။
      す: A noodle dangles from a chopstick in a loop, dripping <soup>. | Sehelai mi melingkar dan menjuntai dari <sumpit>. | တန်းပေါ်ကနေ ခွေပြီး တွဲကျနေတဲ့ <ဆူး> နွယ်ပါ။
      せ: Two friends sit on a <settee>, one arm along the back. | Dua jeruji <sel> dengan satu palang melintang. | အမေက ကလေးကို ပေါင်ပေါ်တင်ပြီး <ဆေး> တိုက်နေပါတယ်။
      そ: The zigzag teeth of a <saw>, ending in a curl of wood. | Uap <soto> naik berkelok-kelok dari mangkuk. | ပန်းကန်ပေါ် ကွေ့ကောက်ပြီး ညှစ်ချထားတဲ့ <ဆော့စ်> ပါ။
  - title: Add a t | Tambahkan t | t သံ ထည့်မယ်
    explain: This row is ta, chi, tsu, te, to. ち is the start of “cheese”, and つ is the end of “cats” plus u. That makes twenty letters already. | Baris ini berbunyi ta, chi, tsu, te, to. ち dibaca seperti “ci”. Untuk つ, tempelkan lidah seperti hendak mengucapkan t, lalu lepaskan menjadi “su”. Jangan dibaca “cu” atau “su”. | ဒီအတန်းက ta၊ chi၊ tsu၊ te၊ to ပါ။ ち က “ချိ” ပါ။ つ ကိုတော့ “တ” ဆိုမလို လျှာထိပြီးမှ “ဆု” လို့ လွှတ်လိုက်ပါ။ ရိုးရိုး “ဆု” နဲ့ မတူပါဘူး။
    mistake:
      wrong: ちけ
      right: さけ
      why: “Sake” starts with さ (sa). Its mirror image, with the belly on the right, is ち (chi). | “Sake” diawali さ (sa). Bayangan cerminnya, yang perutnya di kanan, adalah ち (chi). | “sake” က さ (sa) နဲ့ စပါတယ်။ ဗိုက်က ညာဘက်ကို ပူနေရင် ち (chi) ပါ။
    letters:
      た: A letter t stands beside the two halves of a <taco>. | Huruf t berdiri di samping dua utas <tali>. | <တာဝါ> တိုင်ဘေးမှာ လှေကားနှစ်ထစ် ရှိပါတယ်။
      ち: A round <cheek> bulges under a crossed plaster. | <Cicak> di dinding, kakinya terentang dan ekornya melengkung. | အမေက ကလေးကို ရှေ့မှာ ပိုက်ပြီး <ချီ> ထားပါတယ်။
      つ: One huge <tsunami> wave curls over. | Satu gelombang <tsunami> menggulung. | <ဆူနာမီ> လှိုင်းကြီး လိပ်တက်လာပါတယ်။ ရှေ့မှာ t သံလေး ထည့်ဆိုပါ။
      て: A <telescope> rests on a curved stand. | Tutup datar dan perut bulat sebuah <teko>. | <တေး> ဆိုနေသူရဲ့ ဟထားတဲ့ ပါးစပ်ကို ဘေးက မြင်ရတာပါ။
      と: A <tortoise> shell on its side, with a twig poking it. | Sebatang <tongkat> tertancap di tepi mangkuk. | ငါးပိရည်ခွက်ထဲကို သခွားသီးတစ်စိတ် <တို့> နေပါတယ်။
words:
  えき:
    - station | stasiun | ဘူတာ
    - あ、 えき です。: Oh, there's the station. | Oh, itu stasiunnya. | အော်၊ ဘူတာပါ။
  ここ:
    - here | di sini | ဒီနေရာ
    - さあ、 ここ です。: Well, here we are. | Nah, di sini tempatnya. | ကဲ၊ ဒီနေရာပါပဲ။
  いえ:
    - house | rumah | အိမ်
    - あかい いえ です。: It is a red house. | Itu rumah merah. | အိမ်အနီရောင်ပါ။
  あかい:
    - red | merah | နီသော
    - あかい かさ です。: It is a red umbrella. | Itu payung merah. | ထီးအနီရောင်ပါ။
  いい:
    - good | bagus; baik | ကောင်းသော
    - いい かさ です ね。: That's a good umbrella, isn't it? | Payungnya bagus, ya. | ထီးကောင်းလေးပဲနော်။
  すし:
    - sushi | sushi | ဆူရှီ
    - おお、 すし です。: Ooh, it's sushi! | Wah, sushi! | အိုး၊ ဆူရှီပါ။
  おいしい:
    - delicious | enak | အရသာရှိသော
    - おいしい すし です。: It is delicious sushi. | Ini sushi yang enak. | အရသာရှိတဲ့ ဆူရှီပါ။
  かさ:
    - umbrella | payung | ထီး
    - かさ です か。 ここ です。: The umbrella? It is here. | Payung? Ada di sini. | ထီးလား။ ဒီမှာပါ။
  あそこ:
    - over there | di sana | ဟိုနေရာ
    - いえ です か。 あそこ です。: My house? It is over there. | Rumah saya? Di sana. | အိမ်လား။ ဟိုမှာပါ။
  そう:
    - so; that's right | begitu; betul | အဲဒီလို; ဟုတ်တယ်
    - あ、 そう です か。: Oh, is that so? | Oh, begitu, ya. | အော်၊ ဟုတ်ပါသလား။
grammar:
  desu:
    means: it is; I am | ini adalah; saya adalah | ဖြစ်ပါတယ်; ပါ
    formation: word + です (desu) | kata + です (desu) | စကားလုံး + です (desu)
    explain: Put です (desu) after a word and you have a whole polite sentence. There is no need for “it” or “I” when that is obvious. The last u is whispered, so it sounds like “dess”. | Taruh です (desu) di belakang sebuah kata, jadilah kalimat yang sopan. “Ini” atau “saya” tidak perlu disebut jika sudah jelas. Bunyi u-nya nyaris hilang, sehingga terdengar “des”. | စကားလုံးနောက်မှာ です (desu) ထည့်ရင် မြန်မာလို “ပါ” ထည့်သလို ယဉ်ကျေးတဲ့ ဝါကျ ဖြစ်သွားပါတယ်။ သိပြီးသားဆိုရင် “ဒါ”၊ “ကျွန်တော်” ထည့်စရာ မလိုပါဘူး။ အဆုံးက u သံကို တိုးတိုးလေးပဲ ထွက်ပါတယ်။
    mistake:
      wrong: です いえ。
      right: いえ です。
      why: です (desu) always comes after the word, never before it. | です (desu) selalu di belakang kata, tidak di depan seperti “adalah”. | です (desu) က “ပါ” လိုပဲ စကားလုံးနောက်မှာ အမြဲ နေပါတယ်။
    neighbour:
      〜です か: Adding か (ka) asks instead of tells. | Dengan か (ka), kalimatnya menjadi pertanyaan. | か (ka) ထည့်ရင် မေးခွန်း ဖြစ်သွားပါတယ်။
    examples:
      - アニ <です>。: I am Ani. | Saya Ani. | အာနီပါ။
      - おおさか <です>。: This is Osaka. | Ini Osaka. | အိုဆာကာပါ။
      - おいしい <です>。: It is delicious. | Enak. | အရသာရှိပါတယ်။
    exercises:
      - choose:
          すし <です>。: It is sushi. | Ini sushi. | ဆူရှီပါ။
        wrong:
          か: か (ka) asks a question. | か (ka) dipakai untuk bertanya. | か (ka) က မေးတဲ့အခါ သုံးတာပါ။
          てす: Without its two ticks, で (de) is て (te). | Tanpa dua coretan, で (de) menjadi て (te). | အစက်နှစ်စက် မပါရင် で (de) က て (te) ဖြစ်သွားပါတယ်။
      - choose:
          <えき です>。: It is a station. | Ini stasiun. | ဘူတာပါ။
        wrong:
          です えき: です (desu) goes last. | です (desu) harus di akhir. | です (desu) ကို နောက်ဆုံးမှာ ထားရပါတယ်။
          えき です か: With か (ka), you are asking whether it is a station. | Dengan か (ka), kamu bertanya apakah ini stasiun. | か (ka) ပါရင် ဘူတာလားလို့ မေးတာပါ။
      - choose:
          ミン <です>。: I am Min. | Saya Min. | ကျွန်တော် ကိုမင်းပါ။
        wrong:
          さん です: さん (san) is for other people's names, never your own. | さん (san) hanya untuk nama orang lain, bukan nama sendiri. | さん (san) ကို သူများနာမည်မှာပဲ သုံးပြီး ကိုယ့်နာမည်မှာ မသုံးပါဘူး။
          です か: This asks a question, and Min knows his own name. | Ini pertanyaan, padahal Min tahu namanya sendiri. | ဒါက မေးခွန်းပါ။ ကိုယ့်နာမည်ကို ပြောတာ မဟုတ်ပါဘူး။
      - choose:
          <あかい です>。: It is red. | Warnanya merah. | နီပါတယ်။
        wrong:
          です あかい: The colour comes first, then です (desu). | Warnanya dulu, baru です (desu). | အရောင်ကို အရင်ပြောပြီးမှ です (desu) လိုက်ပါတယ်။
          あか です い: です (desu) cannot go inside the word あかい (akai). | です (desu) tidak bisa menyela kata あかい (akai). | です (desu) ကို あかい (akai) ရဲ့ အလယ်မှာ ထည့်လို့ မရပါဘူး။
      - choose:
          あそこ <です>。: It is over there. | Ada di sana. | ဟိုမှာပါ။
        wrong:
          です か: This would ask “Is it over there?” | Ini berarti “Apakah di sana?” | ဒါဆို “ဟိုမှာလား” လို့ မေးတာ ဖြစ်သွားပါတယ်။
          すで: The letters are swapped. It is で (de), then す (su). | Hurufnya tertukar. Seharusnya で (de), lalu す (su). | စာလုံး ပြောင်းပြန် ဖြစ်နေပါတယ်။ で (de) ပြီးမှ す (su) ပါ။
      - order:
          <いい / かさ / です>。: It is a good umbrella. | Ini payung yang bagus. | ကောင်းတဲ့ ထီးပါ။
      - spot:
          あかい えき <です>。: It is a red station. | Itu stasiun berwarna merah. | အနီရောင် ဘူတာပါ။
        error: か
        why: To tell someone politely, end with です (desu). か (ka) asks. | Untuk memberi tahu dengan sopan, akhiri dengan です (desu). か (ka) untuk bertanya. | ယဉ်ယဉ်ကျေးကျေး ပြောပြဖို့ です (desu) နဲ့ ဆုံးပါ။ か (ka) က မေးတာပါ။
  question-ka:
    means: is it …? | apakah …? | ပါသလား
    formation: sentence + か (ka) | kalimat + か (ka) | ဝါကျ + か (ka)
    explain: か (ka) is a question mark that you say aloud. Add it after です (desu) and let your voice rise. Nothing else in the sentence moves. | か (ka) mirip “-kah”, tetapi selalu di ujung kalimat. Tambahkan setelah です (desu) dan naikkan nada. Urutan kata lainnya tidak berubah. | か (ka) က မြန်မာလို “လား” နဲ့ တူပါတယ်။ です (desu) နောက်မှာ ထည့်ပြီး အသံကို မြှင့်လိုက်ပါ။ ကျန်တဲ့ စကားလုံးတွေ နေရာ မပြောင်းပါဘူး။
    mistake:
      wrong: そう か です。
      right: そう です か。
      why: か (ka) comes at the very end, after です (desu). | か (ka) terletak paling akhir, sesudah です (desu). | か (ka) က です (desu) နောက်၊ အဆုံးမှာ နေရပါတယ်။
    neighbour:
      〜です: Without か (ka), you are telling. | Tanpa か (ka), kamu memberi tahu. | か (ka) မပါရင် ပြောပြတာပါ။
    slip: particle
    examples:
      - おいしい です <か>。: Is it tasty? | Enakkah? | အရသာရှိပါသလား။
      - あおき さん です <か>。: Are you Mr Aoki? | Apakah Anda Pak Aoki? | ဦးအာအိုကိ ဟုတ်ပါသလား။
      - いい です <か>。: Is it all right? | Bolehkah? | ရပါသလား။
    exercises:
      - choose:
          すし です <か>。: Is it sushi? | Apakah ini sushi? | ဆူရှီလား။
        wrong:
          こ: This is ko. The question word is か (ka). | Ini ko. Kata tanyanya か (ka). | ဒါက ko ပါ။ မေးခွန်းစကားလုံးက か (ka) ပါ။
          です: One です (desu) is enough, and it does not ask. | Satu です (desu) sudah cukup, dan itu bukan kata tanya. | です (desu) တစ်ခုဆို လုံလောက်ပြီး မေးခွန်းလည်း မဖြစ်ပါဘူး။
      - choose:
          ここ <です か>。: Is it here? | Apakah di sini? | ဒီမှာလား။
        wrong:
          か です: か (ka) must follow です (desu). | か (ka) harus sesudah です (desu). | か (ka) က です (desu) နောက်မှာ လိုက်ရပါတယ်။
          です: This tells someone that it is here. | Ini memberi tahu bahwa tempatnya di sini. | ဒါက ဒီမှာပါလို့ ပြောပြတာပါ။
      - choose:
          <あかい です か>。: Is it red? | Apakah warnanya merah? | နီပါသလား။
        wrong:
          か あかい です: The question word goes last, not first. | Tidak seperti “apakah”, か (ka) ada di akhir. | “လား” လိုပဲ か (ka) က နောက်ဆုံးမှာပါ။
          です あかい か: です (desu) stays after the word, even in a question. | です (desu) tetap di belakang kata, juga dalam pertanyaan. | မေးခွန်းမှာလည်း です (desu) က စကားလုံးနောက်မှာပါပဲ။
      - choose:
          しずおか <です か>。: Is this Shizuoka? | Apakah ini Shizuoka? | ရှီဇူအိုကာလား။
        wrong:
          です: The か (ka) in the city's name does not ask anything. | か (ka) dalam nama kota itu bukan kata tanya. | မြို့နာမည်ထဲက か (ka) က မေးတာ မဟုတ်ပါဘူး။
          か です: Say です (desu) first, then か (ka). | Ucapkan です (desu) dulu, lalu か (ka). | です (desu) ပြီးမှ か (ka) ပြောပါ။
      - choose:
          あそこ です <か>。: Is it over there? | Apakah di sana? | ဟိုမှာလား။
        wrong:
          け: This is ke. Questions end in か (ka). | Ini ke. Pertanyaan diakhiri か (ka). | ဒါက ke ပါ။ မေးခွန်းက か (ka) နဲ့ ဆုံးပါတယ်။
          お: This is o. It has a dash like か (ka), but also a loop. | Ini o. Ada coretannya seperti か (ka), tetapi bersimpul. | ဒါက o ပါ။ か (ka) လို အစက်ပါပေမဲ့ အကွင်းလည်း ပါပါတယ်။
      - order:
          <あかい / かさ / です / か>。: Is it a red umbrella? | Apakah itu payung merah? | အနီရောင် ထီးလား။
      - spot:
          えき <です か>。: Is it a station? | Apakah ini stasiun? | ဘူတာလား။
        error: か です
        why: A polite question ends in です か (desu ka), in that order. | Pertanyaan sopan diakhiri です か (desu ka), dengan urutan itu. | ယဉ်ကျေးတဲ့ မေးခွန်းက です か (desu ka) အစဉ်အတိုင်း ဆုံးပါတယ်။
passages:
  first-photos:
    title: Ani's first three photos | Tiga foto pertama Ani | အာနီရဲ့ ပထမဆုံး ဓာတ်ပုံသုံးပုံ
    lines:
      - ¶ えき です。 しずおか です。: The station. This is Shizuoka. | Stasiun. Ini Shizuoka. | ဘူတာပါ။ ရှီဇူအိုကာပါ။
      - いえ です。 あかい です。: My house. It is red. | Rumah saya. Warnanya merah. | အိမ်ပါ။ အနီရောင်ပါ။
      - すし です。 ああ、 おいしい。: Sushi. Ah, delicious! | Sushi. Ah, enaknya! | ဆူရှီပါ။ အား၊ ကောင်းလိုက်တာ။
    questions:
      - ask: What is red? | Apa yang berwarna merah? | ဘာက အနီရောင်လဲ။
        right: いえ
        wrong:
          - えき
          - すし
        evidence: 2
      - ask: What is in the first photo? | Apa yang ada di foto pertama? | ပထမပုံထဲမှာ ဘာပါလဲ။
        right: A station | Stasiun | ဘူတာ
        wrong:
          - A house | Rumah | အိမ်
          - An umbrella | Payung | ထီး
        evidence: 1
dialogues:
  lost-umbrella:
    title: Left on the train | Tertinggal di kereta | ရထားပေါ်မှာ ကျန်ခဲ့တယ်
    scene: station
    lines:
      - (ani) あっ、 かさ！: Oh, my umbrella! | Aduh, payung saya! | ဟာ၊ ထီး။
      - (man) かさ です か。 あかい かさ です か。: An umbrella? A red one? | Payung? Payung merah? | ထီးလား။ ထီးအနီလား။
      - (ani) そう です、 そう です！: Yes, yes, that's it! | Betul, betul! | ဟုတ်ပါတယ်၊ ဟုတ်ပါတယ်။
      - (man) ええと、 あそこ です。: Let me see. It is over there. | Sebentar. Ada di sana. | အဲ… ဟိုမှာပါ။
    questions:
      - ask: What colour is the thing Ani has lost? | Apa warna barang Ani yang hilang? | အာနီ ပျောက်သွားတဲ့ ပစ္စည်းက ဘာအရောင်လဲ။
        right: Red | Merah | အနီ
        wrong:
          - Blue | Biru | အပြာ
          - Black | Hitam | အနက်
        evidence: 2
      - ask: Where does the man say it is? | Kata pria itu, di mana barangnya? | အမျိုးသားက ဘယ်မှာ ရှိတယ်လို့ ပြောလဲ။
        right: Over there | Di sana | ဟိုမှာ
        wrong:
          - Right here | Di sini | ဒီမှာ
          - At her house | Di rumah | အိမ်မှာ
        evidence: 4
