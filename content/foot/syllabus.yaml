foot-01:
  title: First steps | Langkah pertama | ပထမခြေလှမ်း
  goal: Say what something is, and ask | Menyebut sesuatu dan menanyakannya | ဘာဖြစ်တယ်ဆိုတာ ပြောနိုင်၊ မေးနိုင်မယ်
  kana:
    - あ い う え お
    - か き く け こ
    - さ し す せ そ
    - た ち つ て と
  words: えき#1175140 ここ#1288810@pronoun いえ#1191730 あかい いい すし おいしい かさ#1301940 あそこ そう#1006610
  grammar:
    desu: 〜です
    question-ka: 〜です か
foot-02:
  title: At the table | Di meja makan | ထမင်းစားပွဲမှာ
  goal: Answer yes or no and say what you like | Menjawab ya atau tidak dan menyebut kesukaan | ဟုတ်၊ မဟုတ် ဖြေပြီး ကြိုက်တာကို ပြောနိုင်မယ်
  kana:
    - な に ぬ ね の
    - は ひ ふ へ ほ
    - ま み む め も
  words: ねこ はい#1010080 そこ#1006670@pronoun すき#1277450 いす にく あまい いいえ はし#1476410 おかし
  grammar:
    topic-wa: 〜は 〜です
foot-03:
  title: Hello, neighbour | Halo, tetangga | အိမ်နီးချင်းကို နှုတ်ဆက်မယ်
  goal: Greet people and give your name | Menyapa orang dan menyebut nama | နှုတ်ဆက်ပြီး ကိုယ့်နာမည်ကို ပြောနိုင်မယ်
  kana:
    - や ゆ よ
    - ら り る れ ろ
    - わ を ん
  words: へや これ おはよう なまえ きれい わたし#1311110 すみません なん#1577100 それ くすり こんにちは あれ#1000580@pronoun かわいい あなた ほんとう#1523060
  grammar:
    possessive-no: 〜の 〜
foot-04:
  title: Please and thank you | Tolong dan terima kasih | တောင်းဆိုခြင်းနဲ့ ကျေးဇူးတင်ခြင်း
  goal: Ask for a thing and ask where it is | Meminta sesuatu dan menanyakan letaknya | ပစ္စည်းတောင်းပြီး ဘယ်မှာရှိလဲ မေးနိုင်မယ်
  kana:
    - が ぎ ぐ げ ご ざ じ ず ぜ ぞ
    - だ ぢ づ で ど ば び ぶ べ ぼ
    - ぱ ぴ ぷ ぺ ぽ
    - っ
  words: ありがとう かぎ おにぎり さようなら おねがいします どこ どうぞ@expression かばん だれ#1416830 きっぷ#1385170
  grammar:
    o-kudasai: 〜を ください
foot-05:
  title: Nice to meet you | Salam kenal | တွေ့ရတာ ဝမ်းသာပါတယ်
  goal: Introduce yourself and put a mistake right | Memperkenalkan diri dan meluruskan salah paham | ကိုယ့်ကိုယ်ကို မိတ်ဆက်ပြီး အထင်မှားတာကို ပြင်ပေးနိုင်မယ်
  kana:
    - ああ いい うう ええ えい おう おお
    - きゃ きゅ きょ しゃ しゅ しょ ちゃ ちゅ ちょ
    - にゃ にゅ にょ ひゃ ひゅ ひょ みゃ みゅ みょ
    - りゃ りゅ りょ ぎゃ ぎゅ ぎょ じゃ じゅ じょ
    - びゃ びゅ びょ ぴゃ ぴゅ ぴょ
  words: はじめまして おじいさん ありがとうございます べんとう いただきます おちゃ だいじょうぶ よろしくおねがいします ちょっと じゃあ
  grammar:
    ja-arimasen: 〜じゃ ありません
foot-06:
  title: At the shops | Di toko | ဆိုင်မှာ
  goal: Read your first katakana and ask for two things | Membaca katakana pertama dan meminta dua barang | ခါတာခါနာ စဖတ်ပြီး ပစ္စည်းနှစ်မျိုး တောင်းနိုင်မယ်
  kana:
    - ア イ ウ エ オ
    - カ キ ク ケ コ
    - サ シ ス セ ソ
    - タ チ ツ テ ト
    - ー
  words: アイス こんばんは どれ テスト@noun りんご ケーキ タクシー ごめんなさい セーター たまご
  grammar:
    and-to: 〜と 〜
foot-07:
  title: The first day at work | Hari pertama bekerja | အလုပ်ပထမရက်
  goal: Greet workmates and ask to hear something again | Menyapa rekan kerja dan meminta ucapan diulang | လုပ်ဖော်ကိုင်ဖက်တွေကို နှုတ်ဆက်ပြီး ထပ်ပြောပေးဖို့ တောင်းဆိုနိုင်မယ်
  kana:
    - ナ ニ ヌ ネ ノ
    - ハ ヒ フ ヘ ホ
    - マ ミ ム メ モ
  words: おはようございます ノート@noun もういちど コーヒー ナイフ マスク@noun おつかれさま メモ どうも スマホ
  grammar:
    also-mo: 〜も
foot-08:
  title: Signs in town | Papan nama di kota | မြို့ထဲက ဆိုင်းဘုတ်တွေ
  goal: Read signs and find a meal and a room | Membaca papan nama serta mencari makan dan kamar | ဆိုင်းဘုတ်ဖတ်ပြီး စားစရာနဲ့ တည်းစရာ ရှာနိုင်မယ်
  kana:
    - ヤ ユ ヨ
    - ラ リ ル レ ロ
    - ワ ヲ ン
  words: トイレ カレー ホテル おやすみなさい タオル レストラン ラーメン エアコン ごちそうさま カメラ
foot-09:
  title: A day out | Jalan-jalan sehari | တစ်ရက် အလည်ထွက်မယ်
  goal: Read your first kanji and name what you see | Membaca kanji pertama dan menyebut yang terlihat | ခန်းဂျီး စဖတ်ပြီး မြင်ရတာတွေကို ပြောနိုင်မယ်
  kana:
    - ガ ギ グ ゲ ゴ ザ ジ ズ ゼ ゾ
    - ダ ヂ ヅ デ ド バ ビ ブ ベ ボ
    - パ ピ プ ペ ポ
    - ッ
  words: 山[やま] バス 水[みず] コンビニ 人[ひと] 川[かわ] パン 木[き] サッカー すごい
  kanji: 山川水木人
foot-10:
  title: The welcome party | Pesta penyambutan | ကြိုဆိုပွဲ
  goal: Read any word in kana and join in a toast | Membaca semua kata dalam kana dan ikut bersulang | ခါနာစာလုံး အားလုံးဖတ်နိုင်ပြီး ပွဲမှာ ဝင်ပါနိုင်မယ်
  kana:
    - キャ キュ キョ シャ シュ ショ チャ チュ チョ
    - ニャ ニュ ニョ ヒャ ヒュ ヒョ ミャ ミュ ミョ
    - リャ リュ リョ ギャ ギュ ギョ ジャ ジュ ジョ
    - ビャ ビュ ビョ ピャ ピュ ピョ
    - ファ フィ フェ フォ ティ ディ トゥ
    - シェ ジェ チェ ウィ ウェ ウォ ヴ
  words: 日本[にほん] ジュース 大[おお]きい メニュー 口[くち] パーティー 月[つき] フォーク 本[ほん] かんぱい#1590950@expression
  kanji: 日月本大口
