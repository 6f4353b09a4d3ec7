kana:
  - title: Katakana with n | Katakana dengan n | n သံ ခါတာခါနာ
    explain: These are some of the quickest letters to write. ニ is the right half of に, and ノ is a single sweep. With ニ you can now read Ani's name, アニ. | Huruf-huruf ini termasuk yang paling cepat ditulis. ニ adalah bagian kanan に, dan ノ hanya satu sapuan. Kini kamu bisa membaca nama Ani, アニ. | ဒီစာလုံးတွေက ရေးရ မြန်ပါတယ်။ ニ က に ရဲ့ ညာဘက်ခြမ်းဖြစ်ပြီး ノ က တစ်ချက်တည်းပါ။ အာနီရဲ့ နာမည် アニ ကို ဖတ်နိုင်ပါပြီ။
    mistake:
      wrong: アイヌ
      right: アイス
      why: “Ice cream” ends in ス (su). If the last stroke crosses right through, it is ヌ (nu). | “Es krim” berakhir dengan ス (su). Jika goresan terakhirnya menembus, itu ヌ (nu). | “ရေခဲမုန့်” က ス (su) နဲ့ ဆုံးပါတယ်။ နောက်ဆုံးမျဉ်း ဖြတ်ထွက်သွားရင် ヌ (nu) ပါ။
    letters:
      ナ: A <nasty> curved dagger with a wide guard. | Pohon <nangka> condong dengan satu dahan melintang. | <နာရီ> လက်တံနှစ်ချောင်း ကြက်ခြေခတ် ဖြစ်နေပါတယ်။
      ニ: Two <needles>, a short one above a long one. | Dua ikan <nila> dari に, kini tanpa tiang. | に ထဲက ငရုတ်သီး <နီ> နီ နှစ်တောင့်ပါ။ တိုင် မပါတော့ပါဘူး။
      ヌ: One chopstick cuts across a bent <noodle>. | Penjepit bersilang mengambil <nuget>. | အညွန့် <နု> လေးကို ဓားနဲ့ ဖြတ်ခူးနေပါတယ်။
      ネ: A tiny <nest> sits on top of a branching tree. | <Nenek> bersanggul berjalan dengan tongkat dan selendang. | သစ်ပင်ထိပ်မှာ <နေ> လုံးလေး တင်နေပါတယ်။
      ノ: The long slope of a <nose>, seen from the side. | Satu coretan <noda> di baju. | <နို့> တစ်တန်း လောင်းချလိုက်တာပါ။
  - title: Katakana with h | Katakana dengan h | h သံ ခါတာခါနာ
    explain: One of these is free, because ヘ looks just like hiragana へ. フ (fu) stands in for the f of foreign words, so “knife” is ナイフ (naifu). | Satu huruf gratis, karena ヘ sama dengan hiragana へ. フ (fu) menggantikan bunyi f dalam kata asing, sehingga “knife” (pisau) menjadi ナイフ (naifu). | ヘ က ဟီရာဂါနာ へ နဲ့ တူလို့ အလကား ရပါတယ်။ နိုင်ငံခြားစကားရဲ့ f သံကို フ (fu) နဲ့ ရေးလို့ “knife” (ဓား) က ナイフ (naifu) ဖြစ်ပါတယ်။
    mistake:
      wrong: ナイク
      right: ナイフ
      why: フ (fu) is one stroke. Add a tuft on the left and it is ク (ku). | フ (fu) hanya satu goresan. Jika ditambah jambul di kiri, jadinya ク (ku). | フ (fu) က တစ်ချက်တည်းပါ။ ဘယ်ဘက်မှာ အမောက် ထည့်ရင် ク (ku) ဖြစ်သွားပါတယ်။
    letters:
      ハ: A stick falls apart in two <halves>. | Dua orang <hadap>-hadapan, kepala hampir beradu. | တံခါးနှစ်ချပ် <ဟ> နေပါတယ်။
      ヒ: Someone sits on the floor, reaching for a <heel>. | Anak duduk berselonjor sambil tertawa <hihi>. | ခြေဆင်းထိုင်ပြီး လက်ဆန့်ကာ <ဟီး> ခနဲ ရယ်နေပါတယ်။
      フ: A chin juts out to blow on hot <food>. | Dagu maju meniup lilin, <fuh>! | မေးငေါ့ပြီး ဖယောင်းတိုင်ကို <ဖူး> ခနဲ မှုတ်နေပါတယ်။
      ヘ: The same <hedgehog> as へ. | <Helm> yang sama dengan へ. | へ လိုပဲ <ဟေး> လို့ အော်တဲ့ တောင်ကုန်းပါ။
      ホ: A scarecrow with a <hoe> leaning on each side. | Orang bersorak <hore>, dua pita melambai di sisinya. | <ဟို> ဘက် ဒီဘက် ညွှန်တဲ့ လမ်းညွှန်တိုင်ကို ဒေါက်နှစ်ခု ထောက်ထားပါတယ်။
  - title: Katakana with m | Katakana dengan m | m သံ ခါတာခါနာ
    explain: Borrowed words get extra vowels, because almost every letter ends in one. “Mask” becomes マスク (ma-su-ku). Read a katakana word aloud and you can often guess it. | Kata serapan mendapat vokal tambahan, karena hampir semua huruf berakhir dengan vokal. “Mask” (masker) menjadi マスク (ma-su-ku). Bacalah keras-keras, dan artinya sering bisa ditebak. | စာလုံးတိုင်းလိုလို သရနဲ့ ဆုံးလို့ မွေးစားစကားလုံးမှာ သရ ပိုလာပါတယ်။ “mask” က マスク (ma-su-ku) ဖြစ်ပါတယ်။ အသံထွက် ဖတ်ကြည့်ရင် အဓိပ္ပာယ် မှန်းလို့ ရတတ်ပါတယ်။
    mistake:
      wrong: アスク
      right: マスク
      why: マ (ma) ends in a short dash to the right. ア (a) has a long leg sweeping left. | マ (ma) berakhir dengan coretan pendek ke kanan. ア (a) berkaki panjang ke kiri. | マ (ma) က ညာဘက် အစက်တိုနဲ့ ဆုံးပါတယ်။ ア (a) မှာ ဘယ်ဘက်ကို ခြေတံရှည် ပါပါတယ်။
    letters:
      マ: Half a <martini> glass on a stubby stem. | Separuh <mangkuk> dengan kaki pendek. | အခွံ <မာ> တဲ့ အစေ့ကို ညှပ်နဲ့ ညှပ်ထားပါတယ်။
      ミ: Three whiskers twitch as the cat says <meow>. | Tiga helai <mi> berjajar miring. | <မီးခြစ်> ဆံ သုံးချောင်း စီထားပါတယ်။
      ム: The big drooping nose of a <moose>. | <Mulut> buaya menganga dengan satu gigi. | <မူကြို> ကလေး ခြေဆင်းထိုင်ပြီး ခြေဖျား ထောင်ထားပါတယ်။
      メ: A finished job crossed out on a <memo>. | Tanda silang pada <memo>. | <မေးခွန်း> ဖြေတာ မှားလို့ ကြက်ခြေခတ် ရပါတယ်။
      モ: The hook of も, with its two <morsels> pushed to the top. | Ekor <monyet> seperti も, tetapi bersudut. | も လိုပဲ <မိုး> ရေနှစ်တန်းနဲ့ ထီးလက်ကိုင်ပါ။ ထောင့်ချိုးထားပါတယ်။
words:
  おはようございます:
    - good morning (polite) | selamat pagi (sopan) | မင်္ဂလာ နံနက်ခင်းပါ
    - もり さん、 おはようございます。: Good morning, Ms Mori. | Selamat pagi, Bu Mori. | ဒေါ်မိုရိ၊ မင်္ဂလာ နံနက်ခင်းပါ။
  ノート:
    - notebook | buku tulis | မှတ်စုစာအုပ်
    - これ は だれ の ノート です か。: Whose notebook is this? | Ini buku tulis siapa? | ဒါ ဘယ်သူ့ မှတ်စုစာအုပ်လဲ။
  もういちど:
    - once more | sekali lagi | နောက်တစ်ခေါက်
    - すみません、 もういちど おねがいします。: Sorry, once more, please. | Maaf, tolong sekali lagi. | အားနာပါတယ်၊ နောက်တစ်ခေါက် ပြောပေးပါ။
  コーヒー:
    - coffee | kopi | ကော်ဖီ
    - インドネシア の コーヒー は おいしい です。: Indonesian coffee is delicious. | Kopi Indonesia enak. | အင်ဒိုနီးရှား ကော်ဖီက အရသာရှိပါတယ်။
  ナイフ:
    - knife | pisau | ဓား
    - ケーキ の ナイフ は どこ です か。: Where is the cake knife? | Pisau kuenya di mana? | ကိတ်လှီးဓား ဘယ်မှာလဲ။
  マスク:
    - face mask | masker | နှာခေါင်းစည်း
    - くすり と マスク を ください。: Some medicine and a face mask, please. | Minta obat dan masker. | ဆေးနဲ့ နှာခေါင်းစည်း ပေးပါ။
  おつかれさま:
    - thanks for your hard work | terima kasih atas kerja kerasnya | ပင်ပန်းသွားပြီနော်
    - アニ さん、 おつかれさま。 おちゃ を どうぞ。: Good work today, Ani. Have some tea. | Terima kasih atas kerja kerasnya, Ani. Silakan tehnya. | အာနီရေ၊ ပင်ပန်းသွားပြီနော်။ ရေနွေးကြမ်း သောက်ပါ။
  メモ:
    - note; memo | catatan; memo | မှတ်စုတို
    - それ は いしかわ さん の メモ です。: That is Mr Ishikawa's note. | Itu catatan Pak Ishikawa. | အဲဒါ ဦးအီရှိကာဝါရဲ့ မှတ်စုတိုပါ။
  どうも:
    - thanks; very much | makasih; sungguh | ကျေးဇူးပါ; အများကြီး
    - どうも ありがとうございます。: Thank you very much. | Terima kasih banyak. | ကျေးဇူး အများကြီး တင်ပါတယ်။
  スマホ:
    - smartphone | ponsel pintar | စမတ်ဖုန်း
    - あっ、 わたし の スマホ じゃありません。: Oh, this isn't my phone. | Lho, ini bukan ponsel saya. | ဟာ၊ ကျွန်မရဲ့ ဖုန်း မဟုတ်ပါဘူး။
grammar:
  also-mo:
    means: also; too | juga | လည်း
    formation: noun + も, in place of は or を | kata benda + も, menggantikan は atau を | နာမ် + も (は၊ を နေရာမှာ)
    explain: も (mo) says that the same is true of one more thing. Put it straight after that thing, and drop the は or を. With じゃありません it means “not … either”. | も (mo) berarti “juga” dan menempel tepat di belakang benda yang ditambahkan. は atau を harus dibuang. Dengan じゃありません, artinya “juga bukan”. | も (mo) က “လည်း” နဲ့ တူပြီး ထပ်ပေါင်းတဲ့ နာမ်နောက်မှာ ကပ်လိုက်ပါတယ်။ မြန်မာလို “ကလည်း”၊ “ကိုလည်း” လို့ တွဲလို့ရပေမဲ့ ဒီမှာ は နဲ့ を ကို ဖြုတ်ရပါတယ်။
    mistake:
      wrong: わたし は も すき です。
      right: わたし も すき です。
      why: も replaces は. The two never stand together. | も menggantikan は. Keduanya tidak dipakai bersama. | も က は နေရာကို ယူပါတယ်။ နှစ်ခု တွဲမသုံးပါဘူး။
    neighbour:
      〜と 〜: と lists things in one breath. も adds to something already said. | と menderetkan benda sekaligus. も menambah pada yang sudah disebut. | と က တစ်ဆက်တည်း စာရင်းပြောတာပါ။ も က ပြောပြီးသားကို ထပ်ပေါင်းတာပါ။
    slip: particle
    examples:
      - りんご は あまい です。 ケーキ <も> あまい です。: Apples are sweet. Cake is sweet too. | Apel manis. Bolu juga manis. | ပန်းသီးက ချိုပါတယ်။ ကိတ်မုန့်လည်း ချိုပါတယ်။
      - ノート <も> ください。: A notebook too, please. | Minta buku tulis juga. | မှတ်စုစာအုပ်လည်း ပေးပါ။
      - それ <も> わたし の かぎ じゃありません。: That is not my key either. | Itu juga bukan kunci saya. | အဲဒါလည်း ကျွန်တော့် သော့ မဟုတ်ပါဘူး။
    exercises:
      - choose:
          これ <も> おいしい です。: This is delicious too. | Yang ini juga enak. | ဒါလည်း အရသာရှိပါတယ်။
        wrong:
          は: は leaves out the “too”. | Dengan は, arti “juga” hilang. | は ဆိုရင် “လည်း” ဆိုတဲ့ အဓိပ္ပာယ် မပါပါဘူး။
          は も: も takes the place of は. | も menggantikan は. | も ထည့်ရင် は ကို ဖြုတ်ရပါတယ်။
      - choose:
          たまご <も> ください。: Eggs too, please. | Minta telur juga. | ကြက်ဥလည်း ပေးပါ။
        wrong:
          と: と needs another thing after it. | と memerlukan benda lain sesudahnya. | と နောက်မှာ ပစ္စည်းတစ်ခု ထပ်လိုပါတယ်။
          を: を asks for eggs, without the “too”. | を hanya meminta telur, tanpa “juga”. | を က ကြက်ဥ တောင်းရုံပါ။ “လည်း” မပါပါဘူး။
      - choose:
          <セーター も> あかい です。: The sweater is red too. | Sweternya juga merah. | ဆွယ်တာလည်း အနီရောင်ပါ။
        wrong:
          も セーター: も follows the thing that is added. | も mengikuti benda yang ditambahkan. | も က ထပ်ပေါင်းတဲ့ ပစ္စည်းနောက်မှာ လိုက်ပါတယ်။
          セーター を も: This sentence has no need of を. Use も alone. | Kalimat ini tidak perlu を. Pakai も saja. | ဒီဝါကျမှာ を မလိုပါဘူး။ も တစ်ခုတည်း သုံးပါ။
      - choose:
          ここ <も> ミン さん の へや じゃありません。: This is not Min's room either. | Ini juga bukan kamar Min. | ဒီနေရာလည်း ကိုမင်းရဲ့ အခန်း မဟုတ်ပါဘူး။
        wrong:
          は: は gives a plain “is not”, without “either”. | は hanya berarti “bukan”, tanpa “juga”. | は ဆိုရင် “မဟုတ်ပါဘူး” ပဲ ဖြစ်ပြီး “လည်း” မပါပါဘူး။
          を: を does not go with じゃありません. | を tidak dipakai dengan じゃありません. | を ကို じゃありません နဲ့ မတွဲပါဘူး။
      - choose:
          エマ さん <も> テスト です か。: Do you have a test too, Emma? | Apakah Emma juga ada tes? | အမ်မာလည်း စာမေးပွဲ ရှိလား။
        wrong:
          の: That asks whether it is Emma's test. | Itu menanyakan apakah ini tes milik Emma. | ဒါဆို အမ်မာရဲ့ စာမေးပွဲလားလို့ မေးတာပါ။
          ま: This is ma. “Too” is も (mo). | Ini ma. “Juga” adalah も (mo). | ဒါက ma ပါ။ “လည်း” က も (mo) ပါ။
      - order:
          <わたし の / かばん / も / あそこ> です。: My bag is over there too. | Tas saya juga di sana. | ကျွန်မရဲ့ အိတ်လည်း ဟိုမှာပါ။
      - spot:
          ねこ <も> だいじょうぶ です。: The cat is all right too. | Kucingnya juga tidak apa-apa. | ကြောင်လည်း အဆင်ပြေပါတယ်။
        error: と
        why: For “too”, use も. と only joins items in a list. | Untuk “juga”, pakai も. と hanya merangkai daftar. | “လည်း” အတွက် も သုံးပါ။ と က စာရင်း ဆက်တာပါ။
passages:
  locker-memo:
    title: A memo on Ani's locker | Memo di loker Ani | အာနီရဲ့ လော့ကာပေါ်က မှတ်စု
    lines:
      - ¶ アニ さん、 おはようございます。 もり です。: Good morning, Ani. This is Mori. | Selamat pagi, Ani. Ini Mori. | အာနီရေ၊ မင်္ဂလာ နံနက်ခင်းပါ။ မိုရိပါ။
      - マスク は アニ さん の です。 ノート も どうぞ。: The mask is yours. Please take the notebook too. | Maskernya untuk Ani. Silakan ambil buku tulisnya juga. | နှာခေါင်းစည်းက အာနီ့ဟာပါ။ မှတ်စုစာအုပ်လည်း ယူပါ။
      - あかい スマホ は さくらホーム の です。: The red phone belongs to Sakura Home. | Ponsel merah itu milik Panti Sakura. | ဖုန်းအနီက ဆာကူရာ ဘိုးဘွားရိပ်သာရဲ့ဟာပါ။
      - コーヒー は わたし の です！: The coffee is mine! | Kopinya punya saya! | ကော်ဖီက ကျွန်မရဲ့ဟာပါ။
    questions:
      - ask: What is for Ani to keep? | Apa yang diberikan kepada Ani? | အာနီ့ကို ပေးတာက ဘာတွေလဲ။
        right: マスク と ノート
        wrong:
          - マスク と コーヒー
          - ノート と スマホ
        evidence: 2
      - ask: What belongs to Ms Mori? | Apa yang milik Bu Mori? | ဒေါ်မိုရိ ပိုင်တာက ဘာလဲ။
        right: The coffee | Kopinya | ကော်ဖီ
        wrong:
          - The phone | Ponselnya | ဖုန်း
          - The mask | Maskernya | နှာခေါင်းစည်း
        evidence: 4
dialogues:
  once-more:
    title: Once more, please | Tolong sekali lagi | နောက်တစ်ခေါက် ပြောပေးပါ
    scene: factory
    lines:
      - (woman) ミン さん、 ナイフ と たまご を おねがいします。: Min, a knife and the eggs, please. | Min, tolong pisau dan telurnya. | ကိုမင်းရေ၊ ဓားနဲ့ ကြက်ဥ ယူပေးပါ။
      - (min) すみません。 ナイフ と、 ええと、 もういちど おねがいします。: Sorry. A knife and, er… once more, please. | Maaf. Pisau dan, hmm, tolong sekali lagi. | အားနာပါတယ်။ ဓားနဲ့၊ အဲ… နောက်တစ်ခေါက် ပြောပေးပါ။
      - (woman) たまご です。 あ、 にく も おねがいします。: Eggs. Oh, and the meat too, please. | Telur. Oh, tolong dagingnya juga. | ကြက်ဥပါ။ အော်၊ အသားလည်း ယူပေးပါ။
      - (min) はい、 どうぞ。 ナイフ と たまご と にく です。: Here you are. A knife, eggs and meat. | Ini, silakan. Pisau, telur, dan daging. | ဟုတ်ကဲ့၊ ယူပါ။ ဓားရယ်၊ ကြက်ဥရယ်၊ အသားရယ်ပါ။
      - (woman) どうも ありがとう。 いい です ね！: Thanks a lot. Nicely done! | Terima kasih banyak. Bagus! | ကျေးဇူး အများကြီးပဲ။ ကောင်းတယ်။
    questions:
      - ask: Which word does Min miss the first time? | Kata apa yang awalnya tidak ditangkap Min? | ပထမတစ်ခေါက်မှာ ကိုမင်း ဘယ်စကားလုံးကို မကြားလိုက်တာလဲ။
        right: たまご
        wrong:
          - ナイフ
          - マスク
        evidence: 3
      - ask: What does the woman add to her request? | Apa yang ditambahkan wanita itu pada permintaannya? | အမျိုးသမီးက ဘာကို ထပ်တောင်းလဲ။
        right: Meat | Daging | အသား
        wrong:
          - Coffee | Kopi | ကော်ဖီ
          - A knife | Pisau | ဓား
        evidence: 3
