kana:
  - title: A second set of letters | Huruf jenis kedua | ဒုတိယ အက္ခရာစု
    explain: Katakana has the same sounds as hiragana, drawn with straight lines and sharp corners. It spells words and names from abroad, including yours. Start again with a, i, u, e, o. | Katakana berbunyi sama dengan hiragana, tetapi garisnya lurus dan sudutnya tajam. Huruf ini dipakai untuk kata serapan dan nama asing, termasuk nama kamu. Mulai lagi dari a, i, u, e, o. | ခါတာခါနာက ဟီရာဂါနာနဲ့ အသံတူပြီး မျဉ်းဖြောင့်၊ ထောင့်ချွန်တွေနဲ့ ရေးပါတယ်။ နိုင်ငံခြား စကားလုံးတွေနဲ့ ကိုယ့်နာမည်ကို ဒီစာလုံးနဲ့ ရေးရမှာပါ။ a၊ i၊ u၊ e၊ o က ပြန်စပါမယ်။
    mistake:
      wrong: アいス
      right: アイス
      why: A borrowed word stays in katakana all the way through, so its i is イ. | Kata serapan ditulis dengan katakana seluruhnya, jadi i-nya イ. | မွေးစားစကားလုံးကို အစအဆုံး ခါတာခါနာနဲ့ ရေးရလို့ i က イ ပါ။
    letters:
      ア: An <arm> bent sharply at the elbow, above a leaning body. | Sebilah <arit> dengan gagang melengkung. | <အား> ပြဖို့ တံတောင်ကို ကွေးထားတဲ့ လက်မောင်းပါ။
      イ: One post holds up the sloping <eaves>. | Satu tiang menyangga atap <ijuk> yang miring. | <အီကြာကွေး> တစ်ချောင်းကို တူနဲ့ ထောက်ထားပါတယ်။
      ウ: Rain <oozes> off a roof with a chimney. It is う with corners. | Si <udang> う kini bersudut, dengan sungut tegak. | ထိပ်ဖုလေးပါတဲ့ <ဦးထုပ်> ပါ။ う ကို ထောင့်ချိုးထားတာပါ။
      エ: A steel beam seen from its <end>. | Dua rak <etalase> dengan satu tiang di tengah. | <ဧည့်ခန်း> ထဲက ခြေတစ်ချောင်းတည်း စားပွဲပါ။
      オ: A boatman stands with arms wide and one <oar> trailing. | <Orang> merentangkan tangan sambil menendang. | လက်ကားပြီး ခြေတစ်ဖက် ကန်ရင်း <အော်> နေပါတယ်။
  - title: Katakana with k | Katakana dengan k | k သံ ခါတာခါနာ
    explain: Two of these are old friends. カ is か without its dash, and キ is き without its curve. Take care with ク (ku) and ケ (ke). | Dua di antaranya sudah kamu kenal. カ adalah か tanpa coretan, dan キ adalah き tanpa lengkungan. Hati-hati dengan ク (ku) dan ケ (ke). | နှစ်လုံးက မိတ်ဟောင်းတွေပါ။ カ က အစက်မပါတဲ့ か၊ キ က အကွေးမပါတဲ့ き ပါ။ ク (ku) နဲ့ ケ (ke) ကို သတိထားပါ။
    mistake:
      wrong: クーキ
      right: ケーキ
      why: “Cake” starts with ケ (ke), whose bar sticks out past its leg. ク (ku) just turns the corner. | “Kue tar” diawali ケ (ke), yang palangnya menjorok melewati kaki. ク (ku) hanya berbelok. | “ကိတ်မုန့်” က ကန့်လန့်မျဉ်း စွန်းထွက်နေတဲ့ ケ (ke) နဲ့ စပါတယ်။ ク (ku) က ထောင့်ချိုးရုံပါ။
    letters:
      カ: The <karate> chop of か, with no splinter. | <Kaki> yang menendang seperti か, tanpa kerikil. | か လိုပဲ <က> နေပေမဲ့ ပဝါစ မပါတော့ပါဘူး။
      キ: The <key> of き with its handle snapped off. | <Kincir> seperti き, tanpa alas melengkung. | き ထဲက ဂစ်တာ <ကီး> ခလုတ်တန်းတွေပဲ ကျန်ပါတယ်။
      ク: A <cuckoo> pokes its head out of the clock. | <Kuku> elang yang panjang dan melengkung. | ရေ <ကူး> သူ ရေထဲ ထိုးဆင်းလိုက်တဲ့ ပုံပါ။
      ケ: A tipsy letter K, for <ketchup>. | Huruf K yang miring pada botol <kecap>. | အင်္ဂလိပ်စာလုံး <ကေ> (K) စောင်းနေတာပါ။
      コ: Two square <corners>, open on the left. | Sebuah <kotak> yang terbuka di sisi kiri. | <ကော်ဖီ> ခွက်ရဲ့ လေးထောင့် လက်ကိုင်ပါ။
  - title: Katakana with s | Katakana dengan s | s သံ ခါတာခါနာ
    explain: Here the direction of a stroke matters. In シ (shi) the dashes lie almost flat and the long stroke sweeps up. In ソ (so) both strokes fall from the top. | Di sini arah goresan penting. Pada シ (shi), dua coretannya hampir mendatar dan goresan panjangnya naik. Pada ソ (so), kedua goresannya turun dari atas. | ဒီမှာ ရေးတဲ့ ဦးတည်ရာက အရေးကြီးပါတယ်။ シ (shi) မှာ အစက်တွေ လှဲနေပြီး မျဉ်းရှည်က အပေါ်တက်ပါတယ်။ ソ (so) မှာ နှစ်ချက်လုံး အပေါ်က ဆင်းပါတယ်။
    mistake:
      wrong: サーター
      right: セーター
      why: “Sweater” starts with セ (se). サ looks like hiragana せ, but it is sa. | “Sweter” diawali セ (se). サ mirip hiragana せ, tetapi dibaca sa. | “ဆွယ်တာ” က セ (se) နဲ့ စပါတယ်။ サ က ဟီရာဂါနာ せ နဲ့ ဆင်ပေမဲ့ sa ပါ။
    letters:
      サ: Two <sardines> hang from a rail, the right one longer. | Dua tusuk <sate> di atas panggangan. | တန်းမှာ လှန်းထားတဲ့ <ဆား> နယ်ငါး နှစ်ကောင်ပါ။
      シ: Two pegs fly off as the wind lifts a <sheet> upwards. | Air <siraman> memercik ke atas. Bacalah “syi”. | ရေပိုက်က <ရှီး> ခနဲ အပေါ်ကို ပန်းထွက်ပါတယ်။
      ス: A <sumo> wrestler plants his legs wide. | Pegulat <sumo> memasang kuda-kuda. | <ဆူမို> သမား ခြေကားပြီး ရပ်နေပါတယ်။
      セ: The <settee> of せ, with only one person left on it. | <Sel> seperti せ, dengan satu jeruji dibengkokkan. | せ လိုပါပဲ။ <ဆေး> သောက်ပြီးလို့ ကလေး ထသွားပါပြီ။
      ソ: One drip and one long pour of <sauce>, both falling. | Satu tetes dan satu kucuran <soda>, keduanya jatuh ke bawah. | <ဆော့စ်> တစ်စက်နဲ့ တစ်တန်း အောက်ကို စီးကျနေပါတယ်။
  - title: Katakana with t | Katakana dengan t | t သံ ခါတာခါနာ
    explain: Meet ツ (tsu), the famous twin of シ (shi). Trace the hiragana over them. ツ runs along the top and down like つ, while シ runs down the side and up like し. | Inilah ツ (tsu), kembaran シ (shi). Bayangkan hiragananya di atasnya. ツ bergerak ke kanan lalu turun seperti つ, sedangkan シ turun lalu naik seperti し. | ツ (tsu) က シ (shi) ရဲ့ အမြွှာပါ။ ဟီရာဂါနာနဲ့ ထပ်ကြည့်ပါ။ ツ က つ လို ညာဘက်သွားပြီး ဆင်းပါတယ်။ シ က し လို ဆင်းပြီးမှ ပြန်တက်ပါတယ်။
    mistake:
      wrong: タクツー
      right: タクシー
      why: “Taxi” is takushī. The dashes of シ (shi) stack at the side, while those of ツ (tsu) line up on top. | “Taksi” adalah takushī. Coretan シ (shi) bersusun di samping, sedangkan coretan ツ (tsu) berjajar di atas. | “တက္ကစီ” က takushī ပါ။ シ (shi) ရဲ့ အစက်တွေက ဘေးမှာ ထပ်နေပြီး ツ (tsu) မှာ အပေါ်မှာ တန်းနေပါတယ်။
    letters:
      タ: A folded <taco> with one strip of filling inside. | Sebuah <tas> miring dengan satu ritsleting. | <တာယာ> အပိုင်းအစထဲမှာ သံတစ်ချောင်း စူးနေပါတယ်။
      チ: A <chief> in a slanting hat spreads his arms. | Penari <cilik> bertopi miring merentangkan tangan. | ဦးထုပ်စောင်းနဲ့ ကလေးက <ချီ> ပါလို့ လက်ကားပြနေပါတယ်။
      ツ: A <tsunami> crashes down, with two drops on its crest. | <Tsunami> mengempas turun, dengan dua percikan di puncaknya. | <ဆူနာမီ> လှိုင်း အောက်ကို ရိုက်ချပြီး ထိပ်မှာ ရေနှစ်စက် ပါပါတယ်။
      テ: A <television> aerial with two bars on a bent pole. | Antena <televisi> dua palang di tiang bengkok. | တန်းနှစ်ခုပါတဲ့ <တယ်လီဖုန်း> တိုင် ယိုင်နေပါတယ်။
      ト: A <torch> sticks out from a wall. | Sebatang <tongkat> dengan satu pegangan di samping. | ပင်စည်မှာ ကိုင်း <တို> လေး တစ်ကိုင်း ထွက်နေပါတယ်။
  - title: The long line | Garis pemanjang | သံရှည်မျဉ်း
    explain: Katakana has an easy way to write a long vowel. The line ー means “hold that vowel for one more beat”. ケーキ is ke-e-ki, three beats. | Katakana menulis vokal panjang dengan mudah. Garis ー berarti “tahan vokalnya satu ketukan lagi”. ケーキ dibaca ke-e-ki, tiga ketukan. | ခါတာခါနာမှာ သံရှည်ကို လွယ်လွယ် ရေးပါတယ်။ ー မျဉ်းက “ရှေ့သရကို နောက်တစ်ချက် ဆွဲပါ” လို့ ဆိုလိုပါတယ်။ ケーキ က ke-e-ki သုံးချက်ပါ။
    mistake:
      wrong: タクシ
      right: タクシー
      why: The last vowel of “taxi” is long in Japanese, so it needs the line. | Vokal terakhir “taksi” panjang dalam bahasa Jepang, jadi perlu garis. | ဂျပန်လို “တက္ကစီ” ရဲ့ နောက်ဆုံးသရက ရှည်လို့ မျဉ်း ထည့်ရပါတယ်။
    letters:
      ー: A rubber band pulled out flat. <Stretch> the vowel with it. | Karet gelang yang direntangkan. <Tarik> vokalnya agar ikut panjang. | ဆန့်ထားတဲ့ သားရေကွင်းပါ။ သရသံကိုလည်း လိုက် <ဆွဲ> ပါ။
    samples:
      ー: ケーキ
words:
  アイス:
    - ice cream | es krim | ရေခဲမုန့်
    - あまい アイス は すき です。: I do like sweet ice cream. | Kalau es krim yang manis, saya suka. | ချိုတဲ့ ရေခဲမုန့်ကိုတော့ ကြိုက်ပါတယ်။
  こんばんは:
    - good evening | selamat malam | မင်္ဂလာ ညချမ်းပါ
    - あ、 おの さん、 こんばんは。: Oh, good evening, Mrs Ono. | Oh, Bu Ono, selamat malam. | အော်၊ ဒေါ်အိုနို၊ မင်္ဂလာ ညချမ်းပါ။
  どれ:
    - which one | yang mana | ဘယ်ဟာ
    - アニ さん の かばん は どれ です か。: Which one is your bag, Ani? | Tas Ani yang mana? | အာနီရဲ့ အိတ်က ဘယ်ဟာလဲ။
  テスト:
    - test | tes; ulangan | စာမေးပွဲ
    - テスト の へや は どこ です か。: Where is the room for the test? | Ruang tesnya di mana? | စာမေးပွဲခန်း ဘယ်မှာလဲ။
  りんご:
    - apple | apel | ပန်းသီး
    - あかい りんご を ください。: A red apple, please. | Minta apel yang merah. | ပန်းသီးအနီ ပေးပါ။
  ケーキ:
    - cake | kue tar; bolu | ကိတ်မုန့်
    - りんご の ケーキ を どうぞ。: Have some apple cake. | Silakan makan bolu apelnya. | ပန်းသီးကိတ် စားပါ။
  タクシー:
    - taxi | taksi | တက္ကစီ
    - すみません、 タクシー を おねがいします。: Excuse me, could you call me a taxi? | Permisi, tolong panggilkan taksi. | တစ်ဆိတ်လောက်၊ တက္ကစီ ခေါ်ပေးပါ။
  ごめんなさい:
    - I'm sorry | maafkan saya | တောင်းပန်ပါတယ်
    - あっ、 ごめんなさい。 だいじょうぶ です か。: Oh, I'm sorry! Are you all right? | Aduh, maafkan saya. Anda tidak apa-apa? | ဟာ၊ တောင်းပန်ပါတယ်။ အဆင်ပြေရဲ့လား။
  セーター:
    - sweater | sweter | ဆွယ်တာ
    - かわいい セーター です ね。: That's a cute sweater. | Sweternya lucu, ya. | ဆွယ်တာလေးက ချစ်စရာနော်။
  たまご:
    - egg | telur | ကြက်ဥ
    - これ は たまご の すし です。: This is egg sushi. | Ini sushi telur. | ဒါ ကြက်ဥဆူရှီပါ။
grammar:
  and-to:
    means: A and B | A dan B | A နဲ့ B
    formation: noun + と + noun | kata benda + と + kata benda | နာမ် + と + နာမ်
    explain: と (to) joins things or people into a list. Put it between every two items, and put を or は once, after the last. It cannot join two sentences, or words like “sweet and tasty”. | と (to) merangkai benda atau orang. Taruh di antara setiap dua benda, lalu を atau は cukup sekali di akhir daftar. Tidak seperti “dan”, と tidak bisa merangkai kalimat atau sifat seperti “manis dan enak”. | と (to) က “နဲ့” လိုပဲ ပစ္စည်းချင်း၊ လူချင်း ဆက်ပေးပါတယ်။ を ဒါမှမဟုတ် は ကို နောက်ဆုံးမှာ တစ်ခါပဲ ထည့်ပါ။ ဝါကျချင်းနဲ့ “ချိုပြီး ကောင်းတယ်” လို ဂုဏ်ရည်ချင်း ဆက်ဖို့ မသုံးပါဘူး။
    mistake:
      wrong: にく を と たまご を ください。
      right: にく と たまご を ください。
      why: Finish the list first. One を at the end covers everything. | Selesaikan dulu daftarnya. Satu を di akhir berlaku untuk semuanya. | စာရင်းကို အရင် ဆုံးအောင် ပြောပါ။ အဆုံးက を တစ်ခုနဲ့ လုံလောက်ပါတယ်။
    neighbour:
      〜の 〜: りんご と ケーキ is two things. りんご の ケーキ is one apple cake. | りんご と ケーキ adalah dua benda. りんご の ケーキ adalah satu bolu apel. | りんご と ケーキ က ပစ္စည်းနှစ်ခုပါ။ りんご の ケーキ က ပန်းသီးကိတ် တစ်ခုတည်းပါ။
    slip: particle
    examples:
      - おにぎり <と> おちゃ を ください。: A rice ball and a tea, please. | Minta nasi kepal dan teh. | ထမင်းဆုပ်နဲ့ ရေနွေးကြမ်း ပေးပါ။
      - かぎ <と> きっぷ は ここ です。: The key and the ticket are here. | Kunci dan tiketnya di sini. | သော့နဲ့ လက်မှတ်က ဒီမှာပါ။
      - おの さん <と> モチ です。: This is Mrs Ono and Mochi. | Ini Bu Ono dan Mochi. | ဒေါ်အိုနိုနဲ့ မိုချီပါ။
    exercises:
      - choose:
          りんご <と> アイス を ください。: An apple and an ice cream, please. | Minta apel dan es krim. | ပန်းသီးနဲ့ ရေခဲမုန့် ပေးပါ။
        wrong:
          の: That orders one apple-flavoured ice cream. | Itu memesan satu es krim rasa apel. | ဒါဆို ပန်းသီးအရသာ ရေခဲမုန့် တစ်ခုပဲ ရပါမယ်။
          は: は marks a topic. It does not make a list. | は menandai topik, bukan merangkai benda. | は က အကြောင်းအရာပြပါ။ စာရင်း မဆက်ပေးပါဘူး။
      - choose:
          かさ <と> かばん は あそこ です。: The umbrella and the bag are over there. | Payung dan tasnya di sana. | ထီးနဲ့ အိတ်က ဟိုမှာပါ။
        wrong:
          を: を marks a thing you ask for. | を menandai benda yang diminta. | を က တောင်းတဲ့ ပစ္စည်းနောက်မှာ သုံးတာပါ။
          ど: With ticks it is do. “And” is と. | Dengan coretan bunyinya do. “Dan” adalah と. | အစက်ပါရင် do ပါ။ “နဲ့” က と ပါ။
      - choose:
          <これ と それ> を おねがいします。: This one and that one, please. | Tolong yang ini dan yang itu. | ဒါနဲ့ အဲဒါ ပေးပါ။
        wrong:
          と これ それ: と goes between the two things. | と terletak di antara kedua benda. | と က ပစ္စည်းနှစ်ခုကြားမှာ နေရပါတယ်။
          これ は それ: This begins to say “this is that”. | Ini berarti “yang ini adalah yang itu”. | ဒါဆို “ဒါက အဲဒါ” ဖြစ်သွားပါတယ်။
      - choose:
          べんとう と はし <を> ください。: A boxed lunch and chopsticks, please. | Minta nasi kotak dan sumpit. | ထမင်းဘူးနဲ့ တူ ပေးပါ။
        wrong:
          です: です ends a sentence, so it cannot come before ください. | です mengakhiri kalimat, jadi tidak bisa diletakkan sebelum ください. | です က ဝါကျကို အဆုံးသတ်လို့ ください ရှေ့မှာ မထားနိုင်ပါဘူး။
          の: の would need another noun after it. | の memerlukan kata benda lagi sesudahnya. | の နောက်မှာ နာမ်တစ်ခု ထပ်လိုပါတယ်။
      - choose:
          もり さん <と> あおき さん は どこ です か。: Where are Ms Mori and Mr Aoki? | Bu Mori dan Pak Aoki di mana? | ဒေါ်မိုရိနဲ့ ဦးအာအိုကိ ဘယ်မှာလဲ။
        wrong:
          の: の would make Mr Aoki belong to Ms Mori. | Dengan の, Pak Aoki menjadi milik Bu Mori. | の ဆိုရင် ဒေါ်မိုရိရဲ့ ဦးအာအိုကိ ဖြစ်သွားပါမယ်။
          か: Between two names, か means “or”. | Di antara dua nama, か berarti “atau”. | နာမည်နှစ်ခုကြားက か က “ဒါမှမဟုတ်” ပါ။
      - order:
          すし <と / おちゃ / を / ください>。: Sushi and tea, please. | Minta sushi dan teh. | ဆူရှီနဲ့ ရေနွေးကြမ်း ပေးပါ။
      - spot:
          ケーキ <と> おちゃ を どうぞ。: Have some cake and tea. | Silakan, bolu dan tehnya. | ကိတ်မုန့်နဲ့ ရေနွေးကြမ်း သုံးဆောင်ပါ။
        error: は
        why: Two things on offer are joined with と. | Dua benda yang ditawarkan dirangkai dengan と. | ကျွေးမယ့် ပစ္စည်းနှစ်ခုကို と နဲ့ ဆက်ပါတယ်။
passages:
  shopping-message:
    title: Grandma's shopping message | Titipan belanja Nenek | အဘွားရဲ့ ဈေးမှာစာ
    lines:
      - ¶ ケン、 たまご と りんご を おねがいします。: Ken, please get eggs and apples. | Ken, tolong belikan telur dan apel. | ကဲန်ရေ၊ ကြက်ဥနဲ့ ပန်းသီး ဝယ်ခဲ့ပေးပါ။
      - あ、 ごめんなさい。 りんご じゃありません。: Oh, sorry. Not apples. | Oh, maaf. Bukan apel. | အော်၊ တောင်းပန်ပါတယ်။ ပန်းသီး မဟုတ်ဘူး။
      - たまご と アイス です。: Eggs and ice cream. | Telur dan es krim. | ကြက်ဥနဲ့ ရေခဲမုန့်ပါ။
      - アイス は わたし の です よ。: And the ice cream is mine! | Es krimnya punya Nenek, lho. | ရေခဲမုန့်က အဘွားရဲ့ဟာနော်။
    questions:
      - ask: What should Ken buy? | Apa yang harus dibeli Ken? | ကဲန် ဘာဝယ်ရမလဲ။
        right: たまご と アイス
        wrong:
          - たまご と りんご
          - りんご と アイス
        evidence: 3
      - ask: Who is the ice cream for? | Es krimnya untuk siapa? | ရေခဲမုန့်က ဘယ်သူ့အတွက်လဲ။
        right: Ken's grandmother | Nenek Ken | ကဲန်ရဲ့ အဘွား
        wrong:
          - Ken himself | Ken sendiri | ကဲန် ကိုယ်တိုင်
          - Ken's neighbour | Tetangga Ken | ကဲန်ရဲ့ အိမ်နီးချင်း
        evidence: 4
dialogues:
  after-the-test:
    title: A treat after the test | Jajan sesudah tes | စာမေးပွဲပြီး မုန့်ဝယ်စားမယ်
    scene: shop
    lines:
      - (emma) こんばんは。 りんご の ケーキ は どれ です か。: Good evening. Which one is the apple cake? | Selamat malam. Bolu apel yang mana? | မင်္ဂလာ ညချမ်းပါ။ ပန်းသီးကိတ်က ဘယ်ဟာလဲ။
      - (ken) これ です。 おいしい です よ。: This one. It's delicious. | Yang ini. Enak, lho. | ဒါပါ။ စားလို့ ကောင်းတယ်ဗျ။
      - (emma) じゃあ、 それ と アイス を ください。: Then that and an ice cream, please. | Kalau begitu, minta itu dan es krim. | ဒါဆို အဲဒါနဲ့ ရေခဲမုန့် ပေးပါ။
      - (ken) はい。 あっ、 ごめんなさい。 これ は わたし の べんとう です。: Here. Oh, sorry! This is my own lunch. | Ini. Aduh, maaf. Ini bekal saya sendiri. | ဟုတ်ကဲ့။ ဟာ၊ တောင်းပန်ပါတယ်။ ဒါ ကျွန်တော့် ထမင်းဘူးပါ။
    questions:
      - ask: What does Emma order? | Apa yang dipesan Emma? | အမ်မာ ဘာမှာလဲ။
        right: ケーキ と アイス
        wrong:
          - りんご と アイス
          - ケーキ と べんとう
        evidence: 3
      - ask: What does Ken hand over by mistake? | Apa yang keliru diserahkan Ken? | ကဲန် ဘာကို မှားပေးမိလဲ။
        right: His lunch | Bekalnya | သူ့ထမင်းဘူး
        wrong:
          - His sweater | Sweternya | သူ့ဆွယ်တာ
          - His apple | Apelnya | သူ့ပန်းသီး
        evidence: 4
