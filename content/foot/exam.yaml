reading:
  - lines:
      - これ は おちゃ じゃありません。
      - コーヒー です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: coffee | kopi | ကော်ဖီ
    wrong:
      - tea | teh | လက်ဖက်ရည်ကြမ်း
      - juice | jus | ဖျော်ရည်
      - water | air | ရေ
    evidence: 2
  - lines:
      - あかい かさ は アニ さん の です。
      - かばん は ミン さん の です。
    ask: What is Ani's? | Mana milik Ani? | အာနီရဲ့ဟာက ဘာလဲ။
    right: the umbrella | payung | ထီး
    wrong:
      - the bag | tas | အိတ်
      - the sweater | sweter | ဆွယ်တာ
      - the notebook | buku tulis | မှတ်စုစာအုပ်
    evidence: 1
  - lines:
      - ここ は えき です。
      - ホテル は あそこ です。
    ask: What is over there? | Apa yang ada di sana? | ဟိုမှာ ဘာရှိလဲ။
    right: the hotel | hotel | ဟိုတယ်
    wrong:
      - the station | stasiun | ဘူတာ
      - the convenience store | minimarket | ကုန်စုံဆိုင်
      - the toilet | toilet | အိမ်သာ
    evidence: 2
  - lines:
      - りんご は あまい です。
      - パン は おいしい です。
    ask: What is sweet? | Apa yang manis? | ဘာက ချိုတာလဲ။
    right: an apple | apel | ပန်းသီး
    wrong:
      - bread | roti | ပေါင်မုန့်
      - cake | kue tar | ကိတ်မုန့်
      - sweets | kue | မုန့်
    evidence: 1
  - lines:
      - すみません。フォーク じゃありません。
      - はし を ください。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: chopsticks | sumpit | တူ
    wrong:
      - a fork | garpu | ခက်ရင်း
      - a knife | pisau | ဓား
      - the menu | daftar menu | မီနူး
    evidence: 2
  - lines:
      - わたし の へや は ここ です。
      - トイレ は そこ です。
    ask: What is here? | Apa yang ada di sini? | ဒီမှာ ဘာရှိလဲ။
    right: the room | kamar | အခန်း
    wrong:
      - the toilet | toilet | အိမ်သာ
      - the station | stasiun | ဘူတာ
      - the restaurant | restoran | စားသောက်ဆိုင်
    evidence: 1
  - lines:
      - ラーメン は おいしい です。
      - カレー は ちょっと…。
    ask: What is delicious? | Apa yang enak? | ဘာက အရသာရှိတာလဲ။
    right: ramen | ramen | ရာမန်
    wrong:
      - curry | kari | ဟင်း
      - sushi | sushi | ဆူရှီ
      - a boxed lunch | bekal | ထမင်းဘူး
    evidence: 1
  - lines:
      - これ は おかし じゃありません。
      - おじいさん の くすり です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: medicine | obat | ဆေး
    wrong:
      - sweets | kue | မုန့်
      - ice cream | es krim | ရေခဲမုန့်
      - an egg | telur | ကြက်ဥ
    evidence: 2
  - lines:
      - カメラ は エマ さん の です。
      - スマホ は ミン さん の です。
    ask: What is Min's? | Mana milik Min? | ကိုမင်းရဲ့ဟာက ဘာလဲ။
    right: the phone | ponsel | ဖုန်း
    wrong:
      - the camera | kamera | ကင်မရာ
      - the key | kunci | သော့
      - the book | buku | စာအုပ်
    evidence: 2
  - lines:
      - 山[やま] は 大[おお]きい です。
      - 川[かわ] は きれい です。
    ask: What is big? | Apa yang besar? | ဘာက ကြီးတာလဲ။
    right: the mountain | gunung | တောင်
    wrong:
      - the river | sungai | မြစ်
      - the tree | pohon | သစ်ပင်
      - the moon | bulan | လ
    evidence: 1
  - lines:
      - いえ の ねこ は かわいい です。
      - ねこ の いす は あかい です。
    ask: What is red? | Apa yang berwarna merah? | ဘာက အနီရောင်လဲ။
    right: the chair | kursi | ကုလားထိုင်
    wrong:
      - the cat | kucing | ကြောင်
      - the house | rumah | အိမ်
      - a towel | handuk | တဘက်
    evidence: 2
  - lines:
      - あれ は バス じゃありません。
      - タクシー です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: a taxi | taksi | တက္ကစီ
    wrong:
      - the bus | bus | ဘတ်စ်ကား
      - the station | stasiun | ဘူတာ
      - the hotel | hotel | ဟိုတယ်
    evidence: 2
  - lines:
      - ジュース は ケン さん の です。
      - わたし は 水[みず] を おねがいします。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: water | air | ရေ
    wrong:
      - juice | jus | ဖျော်ရည်
      - tea | teh | လက်ဖက်ရည်ကြမ်း
      - coffee | kopi | ကော်ဖီ
    evidence: 2
  - lines:
      - 月[つき] は きれい です ね。
      - 木[き] は 大[おお]きい です ね。
    ask: What is beautiful or clean? | Apa yang indah atau bersih? | ဘာက လှတာ၊ သန့်တာလဲ။
    right: the moon | bulan | လ
    wrong:
      - the tree | pohon | သစ်ပင်
      - the river | sungai | မြစ်
      - the mountain | gunung | တောင်
    evidence: 1
  - lines:
      - ノート は わたし の です。
      - 本[ほん] は アニ さん の です。
    ask: What is Ani's? | Mana milik Ani? | အာနီရဲ့ဟာက ဘာလဲ။
    right: the book | buku | စာအုပ်
    wrong:
      - the notebook | buku tulis | မှတ်စုစာအုပ်
      - a note | catatan | မှတ်စု
      - the camera | kamera | ကင်မရာ
    evidence: 2
  - lines:
      - レストラン は あそこ じゃありません。ここ です。
      - あそこ は コンビニ です。
    ask: What is over there? | Apa yang ada di sana? | ဟိုမှာ ဘာရှိလဲ။
    right: the convenience store | minimarket | ကုန်စုံဆိုင်
    wrong:
      - the restaurant | restoran | စားသောက်ဆိုင်
      - the hotel | hotel | ဟိုတယ်
      - the house | rumah | အိမ်
    evidence: 2
  - lines:
      - セーター は かわいい です。
      - かばん は 大[おお]きい です。
    ask: What is cute? | Apa yang lucu? | ဘာက ချစ်စရာကောင်းတာလဲ။
    right: the sweater | sweter | ဆွယ်တာ
    wrong:
      - the bag | tas | အိတ်
      - the cat | kucing | ကြောင်
      - the umbrella | payung | ထီး
    evidence: 1
  - lines:
      - これ は にく の べんとう じゃありません。
      - たまご の べんとう です。
    ask: What is in the boxed lunch? | Apa isi bekal itu? | ထမင်းဘူးထဲမှာ ဘာပါလဲ။
    right: an egg | telur | ကြက်ဥ
    wrong:
      - meat | daging | အသား
      - sushi | sushi | ဆူရှီ
      - curry | kari | ဟင်း
    evidence: 2
  - lines:
      - すみません。タオル を ください。
      - マスク は だいじょうぶ です。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: a towel | handuk | တဘက်
    wrong:
      - a mask | masker | နှာခေါင်းစည်း
      - medicine | obat | ဆေး
      - water | air | ရေ
    evidence: 1
  - lines:
      - ホテル の へや は きれい です。
      - エアコン は 大[おお]きい です。
    ask: What is big? | Apa yang besar? | ဘာက ကြီးတာလဲ။
    right: the air conditioner | AC | အဲကွန်း
    wrong:
      - the room | kamar | အခန်း
      - the hotel | hotel | ဟိုတယ်
      - the toilet | toilet | အိမ်သာ
    evidence: 2
  - lines:
      - コーヒー は あまい です。
      - おにぎり は おいしい です。
    ask: What is sweet? | Apa yang manis? | ဘာက ချိုတာလဲ။
    right: coffee | kopi | ကော်ဖီ
    wrong:
      - a rice ball | nasi kepal | ထမင်းဆုပ်
      - tea | teh | လက်ဖက်ရည်ကြမ်း
      - ice cream | es krim | ရေခဲမုန့်
    evidence: 1
  - lines:
      - きっぷ は ミン さん の です。
      - かぎ は おの さん の です。
    ask: What is Min's? | Mana milik Min? | ကိုမင်းရဲ့ဟာက ဘာလဲ။
    right: a ticket | karcis | လက်မှတ်
    wrong:
      - the key | kunci | သော့
      - the umbrella | payung | ထီး
      - a towel | handuk | တဘက်
    evidence: 1
  - lines:
      - あれ は 山[やま] じゃありません。
      - 大[おお]きい 木[き] です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: the tree | pohon | သစ်ပင်
    wrong:
      - the mountain | gunung | တောင်
      - the moon | bulan | လ
      - the house | rumah | အိမ်
    evidence: 2
  - lines:
      - わたし の スマホ は あかい です。
      - カメラ は 大[おお]きい です。
    ask: What is red? | Apa yang berwarna merah? | ဘာက အနီရောင်လဲ။
    right: the phone | ponsel | ဖုန်း
    wrong:
      - the camera | kamera | ကင်မရာ
      - the notebook | buku tulis | မှတ်စုစာအုပ်
      - the bag | tas | အိတ်
    evidence: 1
  - lines:
      - ケーキ は アニ さん、どうぞ。
      - アイス は ミン さん、どうぞ。
    ask: What is Min's? | Mana milik Min? | ကိုမင်းရဲ့ဟာက ဘာလဲ။
    right: ice cream | es krim | ရေခဲမုန့်
    wrong:
      - cake | kue tar | ကိတ်မုန့်
      - an apple | apel | ပန်းသီး
      - bread | roti | ပေါင်မုန့်
    evidence: 2
  - lines:
      - コンビニ の おにぎり は おいしい です。
      - パン は ちょっと…。
    ask: What is delicious? | Apa yang enak? | ဘာက အရသာရှိတာလဲ။
    right: a rice ball | nasi kepal | ထမင်းဆုပ်
    wrong:
      - bread | roti | ပေါင်မုန့်
      - a boxed lunch | bekal | ထမင်းဘူး
      - an egg | telur | ကြက်ဥ
    evidence: 1
  - lines:
      - ここ は トイレ じゃありません。
      - わたし の へや です。
    ask: What is here? | Apa yang ada di sini? | ဒီမှာ ဘာရှိလဲ။
    right: the room | kamar | အခန်း
    wrong:
      - the toilet | toilet | အိမ်သာ
      - the convenience store | minimarket | ကုန်စုံဆိုင်
      - the station | stasiun | ဘူတာ
    evidence: 2
  - lines:
      - こんにちは。メニュー を ください。
      - 水[みず] は だいじょうぶ です。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: the menu | daftar menu | မီနူး
    wrong:
      - water | air | ရေ
      - a fork | garpu | ခက်ရင်း
      - a ticket | karcis | လက်မှတ်
    evidence: 1
  - lines:
      - ねこ の 口[くち] は 大[おお]きい です。
      - ねこ の いえ は かわいい です。
    ask: What is big? | Apa yang besar? | ဘာက ကြီးတာလဲ။
    right: the mouth | mulut | ပါးစပ်
    wrong:
      - the house | rumah | အိမ်
      - the chair | kursi | ကုလားထိုင်
      - the room | kamar | အခန်း
    evidence: 1
  - lines:
      - それ は ノート じゃありません。
      - 日本[にほん] の 本[ほん] です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: the book | buku | စာအုပ်
    wrong:
      - the notebook | buku tulis | မှတ်စုစာအုပ်
      - a note | catatan | မှတ်စု
      - the menu | daftar menu | မီနူး
    evidence: 2
  - lines:
      - えき の トイレ は きれい です。
      - えき の コンビニ は 大[おお]きい です。
    ask: What is beautiful or clean? | Apa yang indah atau bersih? | ဘာက လှတာ၊ သန့်တာလဲ။
    right: the toilet | toilet | အိမ်သာ
    wrong:
      - the convenience store | minimarket | ကုန်စုံဆိုင်
      - the bus | bus | ဘတ်စ်ကား
      - the restaurant | restoran | စားသောက်ဆိုင်
    evidence: 1
  - lines:
      - これ は だれ の かさ です か。
      - ミン さん の じゃありません。ケン さん の です。
    ask: Whose is it? | Itu milik siapa? | ဘယ်သူ့ဟာလဲ။
    right: ケン
    wrong:
      - ミン
      - アニ
      - エマ
    evidence: 2
  - lines:
      - ねこ の なまえ は モチ です。
      - わたし の なまえ は アニ です。
    ask: What is the cat called? | Siapa nama kucing itu? | ကြောင်နာမည် ဘယ်လိုခေါ်လဲ။
    right: モチ
    wrong:
      - アニ
      - ケン
      - ミン
    evidence: 1
  - lines:
      - エマ さん は 日本[にほん] の 人[ひと] じゃありません。
      - ケン さん は 日本[にほん] の 人[ひと] です。
    ask: Who is from Japan? | Siapa yang berasal dari Jepang? | ဘယ်သူက ဂျပန်ကလဲ။
    right: ケン
    wrong:
      - エマ
      - アニ
      - ミン
    evidence: 2
  - lines:
      - パン と たまご を ください。
      - ジュース は だいじょうぶ です。
    ask: Which two things are asked for? | Dua benda apa yang diminta? | ဘယ်နှစ်ခုကို တောင်းတာလဲ။
    right: パン と たまご
    wrong:
      - パン と ジュース
      - たまご と ジュース
      - パン と りんご
    evidence: 1
  - lines:
      - あかい セーター は アニ さん の じゃありません。
      - エマ さん の です。
    ask: Whose is it? | Itu milik siapa? | ဘယ်သူ့ဟာလဲ။
    right: エマ
    wrong:
      - アニ
      - ミン
      - ケン
    evidence: 2
  - lines:
      - ナイフ と フォーク を おねがいします。
      - はし じゃありません。
    ask: Which two things are asked for? | Dua benda apa yang diminta? | ဘယ်နှစ်ခုကို တောင်းတာလဲ။
    right: ナイフ と フォーク
    wrong:
      - はし と ナイフ
      - はし と フォーク
      - ナイフ と タオル
    evidence: 1
  - lines:
      - はじめまして。ミン です。
      - よろしくおねがいします。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: よろしくおねがいします。
    wrong:
      - おやすみなさい。
      - いただきます=頂きます。
      - ごちそうさま。
    evidence: 2
  - lines:
      - これ は わたし の ケーキ です。
      - どうぞ。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: いただきます=頂きます。
    wrong:
      - はじめまして。
      - さようなら。
      - おはよう。
    evidence: 2
  - lines:
      - すみません。
      - えき は どこ です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: あそこ です。
    wrong:
      - おいしい です。
      - わたし の です。
      - あかい です。
    evidence: 2
  - lines:
      - カメラ は ケン さん の です か。
      - いいえ、アニ さん の です。
    ask: Whose is it? | Itu milik siapa? | ဘယ်သူ့ဟာလဲ။
    right: アニ
    wrong:
      - ケン
      - エマ
      - ミン
    evidence: 2
  - lines:
      - すし と おちゃ を ください。
      - ラーメン は ちょっと…。
    ask: Which two things are asked for? | Dua benda apa yang diminta? | ဘယ်နှစ်ခုကို တောင်းတာလဲ။
    right: すし と おちゃ
    wrong:
      - すし と ラーメン
      - ラーメン と おちゃ
      - すし と カレー
    evidence: 1
  - lines:
      - かばん は ミン さん の です。
      - かぎ も ミン さん の です。
    ask: Whose is the key? | Kunci itu milik siapa? | သော့က ဘယ်သူ့ဟာလဲ။
    right: ミン
    wrong:
      - エマ
      - ケン
      - アニ
    evidence: 2
  - lines:
      - こんばんは。
      - あなた の なまえ は なん です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: エマ です。
    wrong:
      - ここ です。
      - すき です。
      - どうぞ。
    evidence: 2
  - lines:
      - マスク と くすり を おねがいします。
      - タオル は だいじょうぶ です。
    ask: Which two things are asked for? | Dua benda apa yang diminta? | ဘယ်နှစ်ခုကို တောင်းတာလဲ။
    right: マスク と くすり
    wrong:
      - マスク と タオル
      - くすり と タオル
      - くすり と おかし
    evidence: 1
  - lines:
      - おいしい カレー です ね。
      - これ は だれ の です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: わたし の です。
    wrong:
      - あそこ です。
      - カレー です。
      - あまい です。
    evidence: 2
listening:
  - lines:
      - (man) おはようございます。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: おはようございます。
    wrong:
      - おやすみなさい。
      - ごちそうさま。
      - ごめんなさい。
    evidence: 1
  - lines:
      - (woman) トイレ は どこ です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: そこ です。
    wrong:
      - すき です。
      - すし です。
      - そう です。
    evidence: 1
  - lines:
      - (man) おちゃ、どうぞ。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: ありがとうございます。
    wrong:
      - はじめまして。
      - さようなら。
      - こんばんは。
    evidence: 1
  - lines:
      - (woman) これ は なん です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: くすり です。
    wrong:
      - あそこ です。
      - そう です。
      - だいじょうぶ です。
    evidence: 1
  - lines:
      - (man) ごめんなさい。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: だいじょうぶ です。
    wrong:
      - いただきます=頂きます。
      - おいしい です。
      - はじめまして。
    evidence: 1
  - lines:
      - (woman) じゃあ、おやすみなさい。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: おやすみなさい。
    wrong:
      - おはよう。
      - こんにちは。
      - いただきます=頂きます。
    evidence: 1
  - lines:
      - (man) おじいさん の なまえ は なん です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: あおき さん です。
    wrong:
      - えき です。
      - きれい です。
      - ほんとう です。
    evidence: 1
  - lines:
      - (woman) ケーキ は おいしい です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: はい、おいしい です。
    wrong:
      - はい、あそこ です。
      - はい、わたし です。
      - はい、きっぷ です。
    evidence: 1
  - lines:
      - (man) あなた の かばん は どれ です か。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: あれ です。
    wrong:
      - すき です。
      - どうも。
      - いいえ。
    evidence: 1
  - lines:
      - (woman) はじめまして。アニ です。
    ask: Which is the best reply? | Mana jawaban yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အကောင်းဆုံးလဲ။
    right: ケン です。よろしくおねがいします。
    wrong:
      - ケン です。ごちそうさま。
      - ケン です。おやすみなさい。
      - ケン です。いただきます=頂きます。
    evidence: 1
  - lines:
      - (man) これ は ケン さん の スマホ です か。
      - (woman) いいえ、エマ さん の です。
    ask: Whose is it? | Itu milik siapa? | ဘယ်သူ့ဟာလဲ။
    right: エマ
    wrong:
      - ケン
      - アニ
      - ミン
    evidence: 2
  - lines:
      - (woman) かわいい ねこ です ね。なまえ は ケン です か。
      - (man) ケン は わたし です。ねこ は モチ です。
    ask: What is the cat called? | Siapa nama kucing itu? | ကြောင်နာမည် ဘယ်လိုခေါ်လဲ။
    right: モチ
    wrong:
      - ケン
      - アニ
      - エマ
    evidence: 2
  - lines:
      - (man) コーヒー と パン を ください。
      - (woman) ケーキ も です か。
      - (man) いいえ。
    ask: Which two things are asked for? | Dua benda apa yang diminta? | ဘယ်နှစ်ခုကို တောင်းတာလဲ။
    right: コーヒー と パン
    wrong:
      - コーヒー と ケーキ
      - パン と ケーキ
      - コーヒー と アイス
    evidence: 1
  - lines:
      - (woman) ノート は だれ の です か。アニ さん の です か。
      - (man) いいえ、ミン さん の です。
    ask: Whose is it? | Itu milik siapa? | ဘယ်သူ့ဟာလဲ။
    right: ミン
    wrong:
      - アニ
      - ケン
      - エマ
    evidence: 2
  - lines:
      - (man) ミン さん は 日本[にほん] の 人[ひと] です か。
      - (woman) いいえ。ケン さん は 日本[にほん] の 人[ひと] です。
    ask: Who is from Japan? | Siapa yang berasal dari Jepang? | ဘယ်သူက ဂျပန်ကလဲ။
    right: ケン
    wrong:
      - ミン
      - アニ
      - エマ
    evidence: 2
  - lines:
      - (woman) おにぎり と おちゃ を おねがいします。
      - (man) おにぎり と ジュース です か。
      - (woman) いいえ、おちゃ です。
    ask: Which two things are asked for? | Dua benda apa yang diminta? | ဘယ်နှစ်ခုကို တောင်းတာလဲ။
    right: おにぎり と おちゃ
    wrong:
      - おにぎり と ジュース
      - べんとう と おちゃ
      - べんとう と ジュース
    evidence: 3
  - lines:
      - (woman) それ は 水[みず] です か。
      - (man) いいえ、ジュース です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: juice | jus | ဖျော်ရည်
    wrong:
      - water | air | ရေ
      - tea | teh | လက်ဖက်ရည်ကြမ်း
      - coffee | kopi | ကော်ဖီ
    evidence: 2
  - lines:
      - (man) すみません。きっぷ を ください。
      - (woman) はい、どうぞ。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: a ticket | karcis | လက်မှတ်
    wrong:
      - the key | kunci | သော့
      - a note | catatan | မှတ်စု
      - the menu | daftar menu | မီနူး
    evidence: 1
  - lines:
      - (woman) あれ は ホテル です か。
      - (man) いいえ、えき です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: the station | stasiun | ဘူတာ
    wrong:
      - the hotel | hotel | ဟိုတယ်
      - the restaurant | restoran | စားသောက်ဆိုင်
      - the convenience store | minimarket | ကုန်စုံဆိုင်
    evidence: 2
  - lines:
      - (man) アイス は あまい です ね。
      - (woman) はい。おちゃ も どうぞ。
    ask: What is sweet? | Apa yang manis? | ဘာက ချိုတာလဲ။
    right: ice cream | es krim | ရေခဲမုန့်
    wrong:
      - tea | teh | လက်ဖက်ရည်ကြမ်း
      - cake | kue tar | ကိတ်မုန့်
      - an apple | apel | ပန်းသီး
    evidence: 1
  - lines:
      - (woman) はし です か。
      - (man) いいえ、フォーク を おねがいします。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: a fork | garpu | ခက်ရင်း
    wrong:
      - chopsticks | sumpit | တူ
      - a knife | pisau | ဓား
      - a towel | handuk | တဘက်
    evidence: 2
  - lines:
      - (man) 大[おお]きい 川[かわ] です ね。
      - (woman) はい。山[やま] は きれい です ね。
    ask: What is big? | Apa yang besar? | ဘာက ကြီးတာလဲ။
    right: the river | sungai | မြစ်
    wrong:
      - the mountain | gunung | တောင်
      - the tree | pohon | သစ်ပင်
      - the moon | bulan | လ
    evidence: 1
  - lines:
      - (woman) アニ さん の セーター です か。
      - (man) いいえ。アニ さん の は タオル です。
    ask: What is Ani's? | Mana milik Ani? | အာနီရဲ့ဟာက ဘာလဲ။
    right: a towel | handuk | တဘက်
    wrong:
      - the sweater | sweter | ဆွယ်တာ
      - a mask | masker | နှာခေါင်းစည်း
      - the umbrella | payung | ထီး
    evidence: 2
  - lines:
      - (man) コンビニ は ここ です か。
      - (woman) ここ は レストラン です。コンビニ は あそこ です。
    ask: What is here? | Apa yang ada di sini? | ဒီမှာ ဘာရှိလဲ။
    right: the restaurant | restoran | စားသောက်ဆိုင်
    wrong:
      - the convenience store | minimarket | ကုန်စုံဆိုင်
      - the station | stasiun | ဘူတာ
      - the hotel | hotel | ဟိုတယ်
    evidence: 2
  - lines:
      - (woman) ラーメン は おいしい です か。
      - (man) ちょっと…。すし は おいしい です。
    ask: What is delicious? | Apa yang enak? | ဘာက အရသာရှိတာလဲ။
    right: sushi | sushi | ဆူရှီ
    wrong:
      - ramen | ramen | ရာမန်
      - curry | kari | ဟင်း
      - meat | daging | အသား
    evidence: 2
  - lines:
      - (man) あかい バス です ね。
      - (woman) はい。タクシー は あそこ です。
    ask: What is red? | Apa yang berwarna merah? | ဘာက အနီရောင်လဲ။
    right: the bus | bus | ဘတ်စ်ကား
    wrong:
      - a taxi | taksi | တက္ကစီ
      - the house | rumah | အိမ်
      - the umbrella | payung | ထီး
    evidence: 1
  - lines:
      - (woman) これ は たまご です か。
      - (man) たまご じゃありません。おかし です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: sweets | kue | မုန့်
    wrong:
      - an egg | telur | ကြက်ဥ
      - an apple | apel | ပန်းသီး
      - bread | roti | ပေါင်မုန့်
    evidence: 2
  - lines:
      - (man) かぎ を ください。
      - (woman) へや の かぎ です ね。どうぞ。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: the key | kunci | သော့
    wrong:
      - the umbrella | payung | ထီး
      - the bag | tas | အိတ်
      - a ticket | karcis | လက်မှတ်
    evidence: 1
  - lines:
      - (woman) ミン さん の べんとう は どれ です か。
      - (man) べんとう じゃありません。ミン さん の は パン です。
    ask: What is Min's? | Mana milik Min? | ကိုမင်းရဲ့ဟာက ဘာလဲ။
    right: bread | roti | ပေါင်မုန့်
    wrong:
      - a boxed lunch | bekal | ထမင်းဘူး
      - a rice ball | nasi kepal | ထမင်းဆုပ်
      - curry | kari | ဟင်း
    evidence: 2
  - lines:
      - (man) きれい な 月[つき] です ね。
      - (woman) ほんとう です ね。
    ask: What is beautiful or clean? | Apa yang indah atau bersih? | ဘာက လှတာ၊ သန့်တာလဲ။
    right: the moon | bulan | လ
    wrong:
      - the tree | pohon | သစ်ပင်
      - the mountain | gunung | တောင်
      - the river | sungai | မြစ်
    evidence: 1
  - lines:
      - (woman) すみません。トイレ は どこ です か。
      - (man) あそこ です。ここ は へや です。
    ask: What is over there? | Apa yang ada di sana? | ဟိုမှာ ဘာရှိလဲ။
    right: the toilet | toilet | အိမ်သာ
    wrong:
      - the room | kamar | အခန်း
      - the station | stasiun | ဘူတာ
      - the house | rumah | အိမ်
    evidence: 2
  - lines:
      - (man) かわいい かばん です ね。
      - (woman) ありがとう。セーター と かばん は エマ さん の です。
    ask: What is cute? | Apa yang lucu? | ဘာက ချစ်စရာကောင်းတာလဲ။
    right: the bag | tas | အိတ်
    wrong:
      - the sweater | sweter | ဆွယ်တာ
      - the cat | kucing | ကြောင်
      - the chair | kursi | ကုလားထိုင်
    evidence: 1
  - lines:
      - (woman) くすり です か。
      - (man) いいえ。マスク を ください。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: a mask | masker | နှာခေါင်းစည်း
    wrong:
      - medicine | obat | ဆေး
      - a towel | handuk | တဘက်
      - water | air | ရေ
    evidence: 2
  - lines:
      - (man) それ は スマホ です か。
      - (woman) いいえ、これ は カメラ です。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: the camera | kamera | ကင်မရာ
    wrong:
      - the phone | ponsel | ဖုန်း
      - the air conditioner | AC | အဲကွန်း
      - the notebook | buku tulis | မှတ်စုစာအုပ်
    evidence: 2
  - lines:
      - (woman) カレー、おいしい です。
      - (man) ありがとう。水[みず] も どうぞ。
    ask: What is delicious? | Apa yang enak? | ဘာက အရသာရှိတာလဲ။
    right: curry | kari | ဟင်း
    wrong:
      - water | air | ရေ
      - ramen | ramen | ရာမန်
      - meat | daging | အသား
    evidence: 1
  - lines:
      - (man) 大[おお]きい いえ です ね。
      - (woman) はい。ねこ の へや も ここ です。
    ask: What is big? | Apa yang besar? | ဘာက ကြီးတာလဲ။
    right: the house | rumah | အိမ်
    wrong:
      - the cat | kucing | ကြောင်
      - the room | kamar | အခန်း
      - the chair | kursi | ကုလားထိုင်
    evidence: 1
  - lines:
      - (woman) メモ を ください。
      - (man) ノート です か。
      - (woman) いいえ、メモ です。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: a note | catatan | မှတ်စု
    wrong:
      - the notebook | buku tulis | မှတ်စုစာအုပ်
      - the book | buku | စာအုပ်
      - the menu | daftar menu | မီနူး
    evidence: 3
  - lines:
      - (man) あかい りんご を どうぞ。
      - (woman) ありがとう。ナイフ は どこ です か。
    ask: What is red? | Apa yang berwarna merah? | ဘာက အနီရောင်လဲ။
    right: an apple | apel | ပန်းသီး
    wrong:
      - a knife | pisau | ဓား
      - meat | daging | အသား
      - juice | jus | ဖျော်ရည်
    evidence: 1
  - lines:
      - (woman) アニ さん の は どれ です か。本[ほん] です か。
      - (man) いいえ、かさ です。
    ask: What is Ani's? | Mana milik Ani? | အာနီရဲ့ဟာက ဘာလဲ။
    right: the umbrella | payung | ထီး
    wrong:
      - the book | buku | စာအုပ်
      - the key | kunci | သော့
      - the bag | tas | အိတ်
    evidence: 2
  - lines:
      - (man) ジュース は あまい です か。
      - (woman) いいえ。ケーキ は あまい です。
    ask: What is sweet? | Apa yang manis? | ဘာက ချိုတာလဲ။
    right: cake | kue tar | ကိတ်မုန့်
    wrong:
      - juice | jus | ဖျော်ရည်
      - ice cream | es krim | ရေခဲမုန့်
      - coffee | kopi | ကော်ဖီ
    evidence: 2
  - lines:
      - (woman) ホテル は ここ です か。
      - (man) ここ は えき です。ホテル は あそこ です。
    ask: What is over there? | Apa yang ada di sana? | ဟိုမှာ ဘာရှိလဲ။
    right: the hotel | hotel | ဟိုတယ်
    wrong:
      - the station | stasiun | ဘူတာ
      - the toilet | toilet | အိမ်သာ
      - the mountain | gunung | တောင်
    evidence: 2
  - lines:
      - (man) タクシー を おねがいします。
      - (woman) バス じゃありません ね。はい。
    ask: What is asked for? | Apa yang diminta? | ဘာကို တောင်းတာလဲ။
    right: a taxi | taksi | တက္ကစီ
    wrong:
      - the bus | bus | ဘတ်စ်ကား
      - a ticket | karcis | လက်မှတ်
      - the hotel | hotel | ဟိုတယ်
    evidence: 1
  - lines:
      - (woman) これ は にく です か。
      - (man) いいえ、パン です。
      - (woman) ほんとう です か。すごい。
    ask: What is it really? | Sebenarnya itu apa? | တကယ်တော့ ဘာလဲ။
    right: bread | roti | ပေါင်မုန့်
    wrong:
      - meat | daging | အသား
      - an egg | telur | ကြက်ဥ
      - cake | kue tar | ကိတ်မုန့်
    evidence: 2
  - lines:
      - (man) へや は きれい です ね。
      - (woman) ありがとう。トイレ は ちょっと…。
    ask: What is beautiful or clean? | Apa yang indah atau bersih? | ဘာက လှတာ၊ သန့်တာလဲ။
    right: the room | kamar | အခန်း
    wrong:
      - the toilet | toilet | အိမ်သာ
      - the house | rumah | အိမ်
      - the chair | kursi | ကုလားထိုင်
    evidence: 1
  - lines:
      - (woman) いす を どうぞ。
      - (man) ありがとう。エアコン も おねがいします。
    ask: What does the man ask for? | Apa yang diminta pria itu? | အမျိုးသားက ဘာကို တောင်းဆိုတာလဲ။
    right: the air conditioner | AC | အဲကွန်း
    wrong:
      - the chair | kursi | ကုလားထိုင်
      - a towel | handuk | တဘက်
      - tea | teh | လက်ဖက်ရည်ကြမ်း
    evidence: 2
  - lines:
      - (man) ケン さん の は ラーメン です。ミン さん の は べんとう です。
      - (woman) はい、どうぞ。
    ask: What is Min's? | Mana milik Min? | ကိုမင်းရဲ့ဟာက ဘာလဲ။
    right: a boxed lunch | bekal | ထမင်းဘူး
    wrong:
      - ramen | ramen | ရာမန်
      - sushi | sushi | ဆူရှီ
      - a rice ball | nasi kepal | ထမင်းဆုပ်
    evidence: 1
checked: 日本[にほん] 人[ひと] 月[つき] 本[ほん]
