kana:
  - title: Katakana with y | Katakana dengan y | y သံ ခါတာခါနာ
    explain: Again there are only three. ヤ is a sharper や. ユ (yu) and ヨ (yo) are both cousins of コ (ko), so count the bars and look at the bottom line. | Lagi-lagi hanya tiga. ヤ adalah や yang lebih tajam. ユ (yu) dan ヨ (yo) mirip コ (ko), jadi hitung palangnya dan perhatikan garis bawahnya. | ဒီတစ်ခါလည်း သုံးလုံးတည်းပါ။ ヤ က や ကို ချွန်ထားတာပါ။ ユ (yu) နဲ့ ヨ (yo) က コ (ko) နဲ့ ဆင်လို့ မျဉ်းအရေအတွက်နဲ့ အောက်မျဉ်းကို ကြည့်ပါ။
    mistake:
      wrong: ユーヒー
      right: コーヒー
      why: “Coffee” starts with コ (ko). If the bottom line sticks out to the right, it is ユ (yu). | “Kopi” diawali コ (ko). Jika garis bawahnya menjorok ke kanan, itu ユ (yu). | “ကော်ဖီ” က コ (ko) နဲ့ စပါတယ်။ အောက်မျဉ်း ညာဘက် စွန်းထွက်ရင် ユ (yu) ပါ။
    letters:
      ヤ: The <yacht> of や, with its sail pulled tight. | <Yak> seperti や, dengan tanduk lebih runcing. | や လိုပဲ <ယား> လို့ ကုတ်နေတာပါ။ လက်က ပိုချွန်ပါတယ်။
      ユ: The periscope of a <U-boat> above a flat sea. | Capit <yuyu> menyembul dari permukaan air. | မီးပူကို လက်ကိုင်ကနေ ကောက် <ယူ> လိုက်ပါ။
      ヨ: Three fridge shelves waiting for <yoghurt>. | Tiga rak kulkas untuk menyimpan <yoghurt>. | <ယို> ပုလင်းတွေ တင်ဖို့ စင်သုံးထပ်ပါ။
  - title: Katakana with r | Katakana dengan r | r သံ ခါတာခါနာ
    explain: This row does double work, standing for both r and l in foreign words. “Hotel” is ホテル (hoteru) and “curry” is カレー (karē). Use the same light tap for both. | Baris ini mewakili r sekaligus l dalam kata asing. “Hotel” menjadi ホテル (hoteru) dan “kari” menjadi カレー (karē). Keduanya diucapkan dengan r yang ringan. | ဒီအတန်းက နိုင်ငံခြားစကားရဲ့ r ရော l ပါ ကိုယ်စားပြုပါတယ်။ “hotel” က ホテル (hoteru)၊ “curry” က カレー (karē) ပါ။ နှစ်ခုလုံး လျှာတစ်ချက် တို့ပြီး ဆိုပါ။
    mistake:
      wrong: トイル
      right: トイレ
      why: “Toilet” is toire. レ (re) is one stroke, and ル (ru) has a second leg. | “Toilet” adalah toire. レ (re) satu goresan, sedangkan ル (ru) berkaki dua. | “အိမ်သာ” က toire ပါ။ レ (re) က တစ်ချက်တည်းဖြစ်ပြီး ル (ru) မှာ ခြေနှစ်ချောင်း ပါပါတယ်။
    letters:
      ラ: A lid hovers over half a bowl of <ramen>. | Tutup <rantang> terangkat di atas wadahnya. | <ရာဘာ> စေးခံခွက်ပေါ်မှာ အဖုံး ဟနေပါတယ်။
      リ: The two <reeds> of り, standing straighter. | Dua <rintik> hujan seperti り, tetapi lebih lurus. | り လိုပဲ <ရီမု> နှစ်ခုပါ။ ပိုဖြောင့်ပါတယ်။
      ル: Two <roots> spread out, and one turns up at the tip. | Dua helai <rumput>, yang kanan patah mencuat. | <ရုရှား> အကသမားက ခြေတစ်ဖက် ကန်မြှောက်လိုက်ပါတယ်။
      レ: A big tick to show that you are <ready>. | Tanda centang pada <rekening> yang sudah lunas. | <ရယ်ဒီ> ဖြစ်ပြီလို့ အမှန်ခြစ် ခြစ်လိုက်တာပါ။
      ロ: The square head of a <robot>. | Sepotong <roti> tawar yang persegi. | <ရိုဘော့> ရဲ့ လေးထောင့် ခေါင်းပါ။
  - title: The last basic katakana | Katakana dasar terakhir | နောက်ဆုံး အခြေခံ ခါတာခါနာ
    explain: ワ is wa, ン is n, and you will hardly ever see ヲ (o). ン sweeps up like シ, while its twin ソ (so) falls like ツ. Now you can read Min's name, ミン. | ワ dibaca wa, ン dibaca n, dan ヲ (o) hampir tidak pernah dipakai. ン naik seperti シ, sedangkan kembarannya ソ (so) turun seperti ツ. Kini kamu bisa membaca nama Min, ミン. | ワ က wa၊ ン က n ပါ။ ヲ (o) ကိုတော့ တွေ့ရခဲပါတယ်။ ン က シ လို အပေါ်တက်ပြီး အမြွှာ ソ (so) က ツ လို အောက်ဆင်းပါတယ်။ ကိုမင်းရဲ့ နာမည် ミン ကို ဖတ်နိုင်ပါပြီ။
    mistake:
      wrong: ラーメソ
      right: ラーメン
      why: The dash of ン (n) lies low and its long stroke rises. In ソ (so) both fall. | Coretan ン (n) hampir mendatar dan goresan panjangnya naik. Pada ソ (so), keduanya turun. | ン (n) ရဲ့ အစက်က လှဲနေပြီး မျဉ်းရှည်က တက်ပါတယ်။ ソ (so) မှာ နှစ်ခုလုံး ဆင်းပါတယ်။
    letters:
      ワ: <Water> pours from a square tap. | Air mengucur dari keran <wastafel>. | <ဝါး> ရေတံလျှောက်ကနေ ရေ စီးကျနေပါတယ်။
      ヲ: Two <oars> lie across the curved bow of a boat. | Dua palang menahan <ombak> yang melengkung. | <အိုး> ခြမ်းကွဲမှာ အရစ်နှစ်ရစ် ပါပါတယ်။
      ン: One eye and a rising smile, humming <nnn>. | Satu mata dan senyum yang naik, bergumam <nnn>. | မျက်စိတစ်ဖက် မှိတ်ပြုံးပြီး <အင်း> လို့ ခေါင်းညိတ်ပါတယ်။
words:
  トイレ:
    - toilet | toilet | အိမ်သာ
    - すみません、 トイレ は どこ です か。: Excuse me, where is the toilet? | Permisi, toiletnya di mana? | တစ်ဆိတ်လောက်၊ အိမ်သာ ဘယ်မှာလဲ။
  カレー:
    - curry | kari | ဂျပန်ဟင်းအနှစ် (ကာရီ)
    - アニ さん の カレー は おいしい です。: Ani's curry is delicious. | Kari buatan Ani enak. | အာနီချက်တဲ့ ကာရီက အရသာရှိပါတယ်။
  ホテル:
    - hotel | hotel | ဟိုတယ်
    - ホテル の へや は きれい です。: The hotel room is clean. | Kamar hotelnya bersih. | ဟိုတယ်အခန်းက သန့်ရှင်းပါတယ်။
  おやすみなさい:
    - good night | selamat tidur | ကောင်းကောင်း အိပ်ပါ
    - じゃあ、 あおき さん、 おやすみなさい。: Well, good night, Mr Aoki. | Baiklah, Pak Aoki, selamat tidur. | ကဲ၊ ဦးအာအိုကိ၊ ကောင်းကောင်း အိပ်ပါ။
  タオル:
    - towel | handuk | မျက်နှာသုတ်ပဝါ
    - おじいさん、 タオル を どうぞ。: Here is a towel, Grandfather. | Kakek, ini handuknya. | အဘိုး၊ မျက်နှာသုတ်ပဝါ ယူပါ။
  レストラン:
    - restaurant | restoran | စားသောက်ဆိုင်
    - あれ は ミャンマー の レストラン です。: That is a Myanmar restaurant. | Itu restoran Myanmar. | ဟိုဟာ မြန်မာ စားသောက်ဆိုင်ပါ။
  ラーメン:
    - ramen | ramen | ရာမင်ခေါက်ဆွဲ
    - ラーメン と たまご を ください。: Ramen and an egg, please. | Minta ramen dan telur. | ရာမင်ခေါက်ဆွဲနဲ့ ကြက်ဥ ပေးပါ။
  エアコン:
    - air conditioner | AC | အဲကွန်း
    - へや の エアコン は だいじょうぶ です か。: Is the air conditioner in your room all right? | Apakah AC kamarnya baik-baik saja? | အခန်းထဲက အဲကွန်း အဆင်ပြေရဲ့လား။
  ごちそうさま:
    - thanks for the meal (after eating) | terima kasih atas hidangannya | ကျွေးတာ ကျေးဇူးပါ (စားပြီးချိန်)
    - ああ、 おいしい。 ごちそうさま。: Ah, delicious. Thanks for the meal. | Ah, enak. Terima kasih atas hidangannya. | အား၊ ကောင်းလိုက်တာ။ ကျွေးတာ ကျေးဇူးပါ။
  カメラ:
    - camera | kamera | ကင်မရာ
    - スマホ の カメラ も いい です よ。: A phone's camera is good too, you know. | Kamera ponsel juga bagus, lho. | ဖုန်းကင်မရာလည်း ကောင်းပါတယ်။
passages:
  hotel-card:
    title: A card in the hotel room | Kartu di kamar hotel | ဟိုတယ်အခန်းထဲက ကတ်ပြား
    lines:
      - ¶ こんばんは。 ここ は しずおか ホテル です。: Good evening. This is the Shizuoka Hotel. | Selamat malam. Ini Hotel Shizuoka. | မင်္ဂလာ ညချမ်းပါ။ ဒီနေရာက ရှီဇူအိုကာ ဟိုတယ်ပါ။
      - おちゃ と おかし を どうぞ。: Please enjoy the tea and sweets. | Silakan menikmati teh dan kuenya. | ရေနွေးကြမ်းနဲ့ မုန့် သုံးဆောင်ပါ။
      - タオル は ホテル の です。 かさ も ホテル の です。: The towels belong to the hotel. So does the umbrella. | Handuk adalah milik hotel. Payung juga milik hotel. | မျက်နှာသုတ်ပဝါက ဟိုတယ်ပိုင်ပါ။ ထီးလည်း ဟိုတယ်ပိုင်ပါ။
      - レストラン の カレー も おいしい です よ。 おやすみなさい。: Our restaurant's curry is delicious too. Good night. | Kari di restoran kami juga enak. Selamat tidur. | စားသောက်ဆိုင်က ကာရီလည်း အရသာရှိပါတယ်။ ကောင်းကောင်း အိပ်ပါ။
    questions:
      - ask: What does the card say belongs to the hotel? | Menurut kartu itu, apa yang milik hotel? | ကတ်ပြားအရ ဟိုတယ်ပိုင်တာက ဘာတွေလဲ။
        right: タオル と かさ
        wrong:
          - タオル と カメラ
          - エアコン と かぎ
        evidence: 3
      - ask: Which dish does the card recommend? | Hidangan apa yang dianjurkan kartu itu? | ကတ်ပြားက ဘယ်ဟင်းကို ညွှန်းထားလဲ။
        right: Curry | Kari | ကာရီ
        wrong:
          - Ramen | Ramen | ရာမင်ခေါက်ဆွဲ
          - Sushi | Sushi | ဆူရှီ
        evidence: 4
dialogues:
  wrong-sign:
    title: Read the sign first | Baca dulu papannya | ဆိုင်းဘုတ် အရင်ဖတ်ပါ
    scene: counter
    lines:
      - (min) こんばんは。 ラーメン を ください。: Good evening. Ramen, please. | Selamat malam. Minta ramen. | မင်္ဂလာ ညချမ်းပါ။ ရာမင်ခေါက်ဆွဲ ပေးပါ။
      - (woman) すみません。 ここ は レストラン じゃありません。 ホテル です。: I'm sorry. This isn't a restaurant. It's a hotel. | Maaf. Ini bukan restoran. Ini hotel. | အားနာပါတယ်။ ဒီနေရာက စားသောက်ဆိုင် မဟုတ်ပါဘူး။ ဟိုတယ်ပါ။
      - (min) あっ、 ごめんなさい。 レストラン は どこ です か。: Oh, sorry! Where is the restaurant? | Aduh, maaf. Restorannya di mana? | ဟာ၊ တောင်းပန်ပါတယ်။ စားသောက်ဆိုင် ဘယ်မှာလဲ။
      - (woman) あそこ です。 あそこ の カレー も おいしい です よ。: Over there. Their curry is good too. | Di sana. Kari di sana juga enak, lho. | ဟိုမှာပါ။ ဟိုဆိုင်က ကာရီလည်း ကောင်းတယ်ရှင့်။
    questions:
      - ask: What kind of place has Min walked into? | Min masuk ke mana? | ကိုမင်း ဘယ်ထဲ ဝင်မိတာလဲ။
        right: ホテル
        wrong:
          - レストラン
          - えき
        evidence: 2
      - ask: What did he try to order? | Apa yang hendak ia pesan? | သူ ဘာမှာဖို့ ကြိုးစားခဲ့လဲ။
        right: Ramen | Ramen | ရာမင်ခေါက်ဆွဲ
        wrong:
          - Curry | Kari | ကာရီ
          - Coffee | Kopi | ကော်ဖီ
        evidence: 1
