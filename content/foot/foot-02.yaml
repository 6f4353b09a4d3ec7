kana:
  - title: Add an n | Tambahkan n | n သံ ထည့်မယ်
    explain: Na, ni, nu, ne, no hold no surprises for your tongue. Your pen has more fun, because three of them end in a little loop. Look for the curled tail in ねこ (neko), “cat”. | Na, ni, nu, ne, no dibaca persis seperti tulisannya. Tiga di antaranya berakhir dengan simpul kecil. Carilah ekor yang melingkar dalam ねこ (neko), “kucing”. | na၊ ni၊ nu၊ ne၊ no က “န” သံနဲ့မို့ ဆိုရလွယ်ပါတယ်။ သုံးလုံးက အကွင်းလေးနဲ့ ဆုံးပါတယ်။ ねこ (neko) “ကြောင်” ထဲမှာ အမြီးခွေလေးကို ရှာကြည့်ပါ။
    mistake:
      wrong: こく
      right: にく
      why: “Meat” is niku. Without its upright stroke, に (ni) turns into こ (ko). | “Daging” adalah niku. Tanpa goresan tegaknya, に (ni) menjadi こ (ko). | “အသား” က niku ပါ။ ဒေါင်လိုက်မျဉ်း မပါရင် に (ni) က こ (ko) ဖြစ်သွားပါတယ်။
    letters:
      な: A <narwhal> with a crossed tusk dives and loops its tail. | Seekor <naga> bertanduk silang menggulung ekornya. | <နား> မှာ နားကွင်းလေး ဆွဲထားပြီး အပေါ်မှာ ဆံညှပ် ရှိပါတယ်။
      に: A <needle> stands beside the two stitches it has made. | Dua ikan <nila> berenang ke arah tiang. | တိုင်ဘေးမှာ ငရုတ်သီး <နီ> နီ နှစ်တောင့် လှန်းထားပါတယ်။
      ぬ: Two chopsticks lift <noodles>, and the last one twists into a loop. | Burung <nuri> gemuk dengan ujung ekor melingkar. | ဘူးညွန့် <နု> နုလေးက အဖျားမှာ ခွေနေပါတယ်။
      ね: A <net> hangs from a post, with a knot at its end. | <Nenek> bungkuk memegang tongkat, sandalnya bulat di belakang. | တိုင်ဘေးက တောင်ခြေမှာ <နေ> လုံးလေး ထွက်လာပါတယ်။
      の: One swirl draws a clown's round <nose>. | Angka <nol> yang ditulis terburu-buru. | လက်ဖက်ရည်ထဲ <နို့> ထည့်ပြီး တစ်ပတ် မွှေလိုက်တာပါ။
  - title: Add an h | Tambahkan h | h သံ ထည့်မယ်
    explain: This row is ha, hi, fu, he, ho. For ふ (fu), blow gently as if cooling tea, and keep your teeth off your lip. It is the first sound of Fuji. | Baris ini berbunyi ha, hi, fu, he, ho. Untuk ふ (fu), tiup pelan seperti mendinginkan teh, tanpa gigi menyentuh bibir. Bunyi h selalu terdengar jelas, tidak samar seperti dalam “tahu”. | ဒီအတန်းက ha၊ hi၊ fu၊ he၊ ho ပါ။ ふ (fu) ကို ရေနွေးပူပူ မှုတ်သလို လေလေး ထုတ်ဆိုပါ။ “ဖု” လို နှုတ်ခမ်း မပိတ်ရပါဘူး။
    mistake:
      wrong: ほい
      right: はい
      why: “Yes” is hai. With a lid on top, は (ha) becomes ほ (ho). | “Ya” adalah hai. Jika diberi atap, は (ha) menjadi ほ (ho). | “ဟုတ်ကဲ့” က hai ပါ။ အပေါ်မှာ အမိုးပါရင် は (ha) က ほ (ho) ဖြစ်သွားပါတယ်။
    letters:
      は: A player sits cross-legged beside her tall <harp>. | Seseorang duduk bersila di samping tiang <halte>. | တိုင်ဘေးမှာ တင်ပျဉ်ခွေ ထိုင်ပြီး <ဟား> တိုက် ရယ်နေပါတယ်။
      ひ: A grin from ear to ear goes <hee> hee. | Sebuah <hidung> besar dilihat dari depan. | နားရွက်ထိအောင် ပြုံးပြီး <ဟီး> ခနဲ ရယ်နေပါတယ်။
      ふ: The peak of <Fuji>, with a winding trail and a foothill on each side. | Puncak <Fuji>, jalur berkelok, dan bukit di kiri kanannya. | <ဖူဂျီ> တောင်ထိပ်၊ တောင်တက်လမ်းကွေ့နဲ့ ဘေးက ကုန်းနှစ်ခုပါ။
      へ: The humped back of a <hedgehog>. | Lengkung atas sebuah <helm> sepeda. | တောင်ကုန်းထိပ် တက်ပြီး <ဟေး> လို့ အော်လိုက်ပါ။
      ほ: A <horse> with a looped tail waits by a post, under a roof. | Tamu duduk di samping tiang, di bawah atap <hotel>. | <ဟိုတယ်> အမိုးအောက်၊ တိုင်ဘေးမှာ ဧည့်သည် ထိုင်နေပါတယ်။
  - title: Add an m | Tambahkan m | m သံ ထည့်မယ်
    explain: Close your lips for ma, mi, mu, me, mo. Give each letter the same length, like steps on a path. あまい (a-ma-i), “sweet”, takes three even steps. | Katupkan bibir untuk ma, mi, mu, me, mo. Beri tiap huruf panjang yang sama. あまい (a-ma-i), “manis”, dibaca tiga ketukan, jadi “ai” tidak dilebur seperti dalam “ramai”. | ma၊ mi၊ mu၊ me၊ mo ကို “မ” သံနဲ့ ဆိုပါ။ စာလုံးတိုင်း အချိန် ညီရပါမယ်။ あまい “ချိုတယ်” ကို “အမိုင်” လို့ မပေါင်းဘဲ အ-မ-အိ လို့ သုံးချက် ဖတ်ပါ။
    mistake:
      wrong: あぬ
      right: あめ
      why: “Rain” is ame. め (me) ends in a plain sweep, and ぬ (nu) ends in a loop. | “Hujan” adalah ame. Ujung め (me) polos, sedangkan ujung ぬ (nu) bersimpul. | “မိုး” က ame ပါ။ め (me) အဆုံးမှာ အကွင်း မပါပါဘူး။ အကွင်းပါရင် ぬ (nu) ပါ။
    letters:
      ま: A <mast> with two spars and a coil of rope at its foot. | Sebuah <mangga> tergantung di bawah dua dahan. | ကိုင်းနှစ်ကိုင်းအောက်မှာ <မာလကာ> သီး တစ်လုံး တွဲနေပါတယ်။
      み: A stream <meanders> round a loop and under a footbridge. | Sehelai <mi> melingkar, ujungnya dijepit sumpit. | <မီး> ကြိုးခွေရဲ့ အဖျားကို ကလစ်နဲ့ ညှပ်ထားပါတယ်။
      む: A cow with a ring in its nose flicks its tail and <moos>. | Seekor <musang> meringkuk dengan ekor terangkat. | ခေါင်း <မူး> လို့ တစ်ပတ်လည်ပြီး လဲကျတော့ ကြယ်တစ်လုံး မြင်ရပါတယ်။
      め: A round <melon> with two stalks poking out. | Sebuah <melon> bulat dengan dua tangkai mencuat. | မျက်နှာဝိုင်းဝိုင်းနဲ့ ကောင်မလေးက <မေး> ထောက်နေပါတယ်။
      も: A fish hook baited with two tasty <morsels>. | Ekor <monyet> menjuntai melewati dua ranting. | ထီးလက်ကိုင်ကို <မိုး> ရေ နှစ်တန်း ဖြတ်ပက်နေပါတယ်။
words:
  ねこ:
    - cat | kucing | ကြောင်
    - モチ は ねこ です。: Mochi is a cat. | Mochi adalah kucing. | မိုချီက ကြောင်ပါ။
  はい:
    - yes | ya | ဟုတ်ကဲ့
    - はい、 そう です。: Yes, that's right. | Ya, betul. | ဟုတ်ကဲ့၊ ဟုတ်ပါတယ်။
  そこ:
    - there (near you) | di situ | အဲဒီနေရာ
    - かさ は そこ です。: The umbrella is there, next to you. | Payungnya di situ. | ထီးက အဲဒီမှာပါ။
  すき:
    - to like; favourite | suka | ကြိုက်သော
    - すし は すき です か。: Do you like sushi? | Apakah Anda suka sushi? | ဆူရှီ ကြိုက်ပါသလား။
  いす:
    - chair | kursi | ကုလားထိုင်
    - いい いす です ね。: What a good chair. | Kursinya bagus, ya. | ကုလားထိုင် ကောင်းလေးပဲနော်။
  にく:
    - meat | daging | အသား
    - おいしい にく です。: It is delicious meat. | Ini daging yang enak. | အရသာရှိတဲ့ အသားပါ။
  あまい:
    - sweet | manis | ချိုသော
    - おかし は あまい です。: Sweets are sweet. | Kue itu manis. | မုန့်က ချိုပါတယ်။
  いいえ:
    - no | tidak; bukan | မဟုတ်ပါဘူး
    - いいえ、 えき は あそこ です。: No, the station is over there. | Bukan, stasiunnya di sana. | မဟုတ်ပါဘူး၊ ဘူတာက ဟိုမှာပါ။
  はし:
    - chopsticks | sumpit | တူ (ထမင်းစားတူ)
    - すし です。 はい、 はし です。: Here's the sushi. And here are your chopsticks. | Ini sushinya. Ini sumpitnya. | ဆူရှီပါ။ ရော့၊ တူပါ။
  おかし:
    - sweets; snacks | kue; camilan | မုန့်
    - あまい おかし です。: It is a sweet snack. | Ini kue yang manis. | ချိုတဲ့ မုန့်ပါ။
grammar:
  topic-wa:
    means: A is B | A adalah B | A က B ပါ
    formation: A + は (wa) + B + です (desu) | A + は (wa) + B + です (desu) | A + は (wa) + B + です (desu)
    explain: は holds up the thing you want to talk about, and the rest tells us about it. In this job it is written は (ha) but said “wa”. | は menunjuk hal yang dibicarakan, seperti “kalau stasiun, di sana”. Sisa kalimatnya menerangkan hal itu. Dalam tugas ini hurufnya は (ha), tetapi dibaca “wa”. | は က “က”၊ “ကတော့” လိုပဲ ပြောမယ့်အကြောင်းအရာ နောက်မှာ လိုက်ပါတယ်။ ဒီနေရာမှာ は (ha) လို့ ရေးပေမဲ့ “wa” လို့ ဖတ်ရပါတယ်။
    mistake:
      wrong: いえ わ ここ です。
      right: いえ は ここ です。
      why: It sounds like “wa”, but it is always written は. | Bunyinya “wa”, tetapi selalu ditulis は. | “wa” လို့ ထွက်ပေမဲ့ は နဲ့ပဲ အမြဲ ရေးရပါတယ်။
    neighbour:
      〜です: Leave out “A は” when both of you know what you are talking about. | “A は” boleh dihilangkan jika yang dibicarakan sudah jelas. | ဘာအကြောင်းလဲ နှစ်ယောက်လုံး သိရင် “A は” ကို ချန်ထားနိုင်ပါတယ်။
    slip: particle
    examples:
      - えき <は> ここ です。: The station is here. | Stasiunnya di sini. | ဘူတာက ဒီမှာပါ။
      - かさ <は> あかい です。: The umbrella is red. | Payungnya merah. | ထီးက အနီရောင်ပါ။
      - ねこ <は> すき です か。: Do you like cats? | Apakah Anda suka kucing? | ကြောင် ကြိုက်ပါသလား။
    exercises:
      - choose:
          ねこ <は> あそこ です。: The cat is over there. | Kucingnya di sana. | ကြောင်က ဟိုမှာပါ။
        wrong:
          わ: This “wa” is spelt は. | “Wa” yang ini ditulis は. | ဒီ “wa” ကို は နဲ့ ရေးရပါတယ်။
          です: です (desu) ends the sentence. It does not sit in the middle like “is”. | です (desu) menutup kalimat, tidak di tengah seperti “adalah”. | です (desu) က ဝါကျအဆုံးမှာပဲ နေပါတယ်။
      - choose:
          すし <は> おいしい です。: Sushi is delicious. | Sushi itu enak. | ဆူရှီက အရသာရှိပါတယ်။
        wrong:
          ほ: This is ho. The letter you need has no lid. | Ini ho. Huruf yang benar tidak beratap. | ဒါက ho ပါ။ အမိုး မပါတဲ့ စာလုံးကို ရွေးပါ။
          か: か (ka) makes a question, and this is a statement. | か (ka) membuat pertanyaan, padahal ini pernyataan. | か (ka) က မေးခွန်းအတွက်ပါ။ ဒါက ပြောပြတာပါ။
      - choose:
          <いす は> そこ です。: The chair is there, next to you. | Kursinya di situ. | ကုလားထိုင်က အဲဒီမှာပါ။
        wrong:
          は いす: は (wa) follows the thing you are talking about. | は (wa) mengikuti hal yang dibicarakan. | は (wa) က ပြောမယ့်အရာရဲ့ နောက်မှာ လိုက်ပါတယ်။
          いす わ: After the topic, “wa” is written は. | Sesudah topik, “wa” ditulis は. | အကြောင်းအရာနောက်က “wa” ကို は နဲ့ ရေးပါတယ်။
      - choose:
          ここ <は> しずおか です か。: Is this place Shizuoka? | Apakah tempat ini Shizuoka? | ဒီနေရာက ရှီဇူအိုကာလား။
        wrong:
          か: The question already has its か (ka) at the end. | か (ka) untuk bertanya sudah ada di akhir. | မေးခွန်း か (ka) က အဆုံးမှာ ပါပြီးသားပါ။
          です: The topic needs は (wa). です (desu) comes later. | Topik memerlukan は (wa). です (desu) menyusul di belakang. | အကြောင်းအရာနောက်မှာ は (wa) လိုပါတယ်။ です (desu) က နောက်မှပါ။
      - choose:
          はし <は あかい です>。: The chopsticks are red. | Sumpitnya merah. | တူက အနီရောင်ပါ။
        wrong:
          です は あかい: です (desu) must close the sentence. | です (desu) harus menutup kalimat. | です (desu) နဲ့ ဝါကျကို အဆုံးသတ်ရပါတယ်။
          あかい は です: は (wa) goes straight after the topic, the chopsticks. | は (wa) langsung mengikuti topiknya, yaitu sumpit. | は (wa) က အကြောင်းအရာဖြစ်တဲ့ တူနောက်မှာ ကပ်နေရပါတယ်။
      - order:
          <いえ / は / あそこ / です>。: My house is over there. | Rumah saya di sana. | အိမ်က ဟိုမှာပါ။
      - spot:
          にく <は> おいしい です か。: Is the meat tasty? | Apakah dagingnya enak? | အသားက အရသာရှိပါသလား။
        error: わ
        why: The “wa” that marks the topic is written は. | “Wa” penanda topik ditulis は. | အကြောင်းအရာပြ “wa” ကို は နဲ့ ရေးပါတယ်။
passages:
  dinner-note:
    title: A note from the landlady | Pesan dari ibu kos | အိမ်ရှင်အဒေါ်ရဲ့ စာတို
    lines:
      - ¶ アニ さん、 すし は ここ です。: Ani, the sushi is here. | Ani, sushinya di sini. | အာနီရေ၊ ဆူရှီက ဒီမှာပါ။
      - はし は あそこ です。: The chopsticks are over there. | Sumpitnya di sana. | တူက ဟိုမှာပါ။
      - あかい おかし は あまい です。: The red snacks are sweet. | Kue yang merah rasanya manis. | အနီရောင် မုန့်က ချိုပါတယ်။
    questions:
      - ask: What is “over there”? | Apa yang ada “di sana”? | “ဟိုမှာ” ရှိတာက ဘာလဲ။
        right: はし
        wrong:
          - すし
          - おかし
        evidence: 2
      - ask: What does the note say about the red things? | Apa kata pesan itu tentang yang berwarna merah? | အနီရောင် ပစ္စည်းအကြောင်း ဘာရေးထားလဲ။
        right: They are sweet | Rasanya manis | ချိုတယ်
        wrong:
          - They are meat | Itu daging | အသားဖြစ်တယ်
          - They are spicy | Rasanya pedas | စပ်တယ်
        evidence: 3
dialogues:
  mochi:
    title: Mochi is not a snack | Mochi bukan kue | မိုချီက မုန့်မဟုတ်ဘူး
    scene: home
    lines:
      - (ono) ミン さん、 モチ は すき です か。: Min, do you like Mochi? | Min, kamu suka Mochi? | ကိုမင်းရေ၊ မိုချီကို ကြိုက်လား။
      - (min) はい、 すき です。 おいしい です。: Yes, I do. It's delicious. | Ya, suka. Rasanya enak. | ဟုတ်ကဲ့၊ ကြိုက်ပါတယ်။ စားလို့ ကောင်းပါတယ်။
      - (ono) えっ！ モチ は ねこ です よ。: What! Mochi is a cat! | Hah! Mochi itu kucing, lho. | ဟင်။ မိုချီက ကြောင်လေ။
      - (min) あっ、 ねこ です か。 おかし は？: Oh, a cat? And the snack? | Oh, kucing? Kalau kuenya? | ဟာ၊ ကြောင်လား။ မုန့်ကရော။
      - (ono) ふふ、 おかし は そこ です。: Hee hee. The snacks are there, next to you. | Hihi, kuenya di situ. | ခစ်ခစ်၊ မုန့်က အဲဒီမှာ။
    questions:
      - ask: What does Min think Mochi is at first? | Awalnya Min mengira Mochi itu apa? | အစမှာ ကိုမင်းက မိုချီကို ဘာအဖြစ် ထင်ခဲ့လဲ။
        right: Something to eat | Makanan | စားစရာ
        wrong:
          - Something to sit on | Tempat duduk | ထိုင်စရာ
          - Somebody's pet | Hewan peliharaan | အိမ်မွေးတိရစ္ဆာန်
        evidence: 2
      - ask: Where are the snacks? | Di mana kuenya? | မုန့်က ဘယ်မှာလဲ။
        right: Near Min | Di dekat Min | ကိုမင်းရဲ့ အနားမှာ
        wrong:
          - Near Mrs Ono | Di dekat Bu Ono | ဒေါ်အိုနိုရဲ့ အနားမှာ
          - Far from both | Jauh dari keduanya | နှစ်ယောက်လုံးနဲ့ အဝေးမှာ
        evidence: 5
