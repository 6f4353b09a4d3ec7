words:
  学習:
    - learning; study | pembelajaran | သင်ယူလေ့လာခြင်း
    - 毎日[まいにち] の 学習[がくしゅう] の 時間[じかん] を ノート に 書[か]いて いる。: I write my daily study time in a notebook.
  初級:
    - beginner level | tingkat dasar | အခြေခံအဆင့်
    - 初級[しょきゅう] の クラス では、ひらがな から 習[なら]います。: In the beginner class, you start with hiragana.
  正解:
    - correct answer | jawaban benar | အဖြေမှန်
    - 三番[さんばん] を 選[えら]んだ が、正解[せいかい] は 二番[にばん] だった。: I chose number three, but the correct answer was two.
  論文:
    - thesis; academic paper | makalah; skripsi | စာတမ်း
    - 姉[あね] は 卒業[そつぎょう] の ため の 論文[ろんぶん] を 書[か]いて いる。: My sister is writing her graduation thesis.
  思いつく:
    - to hit upon | terpikir | အကြံရသည်
    - 散歩[さんぽ] の 途中[とちゅう] で、いい 方法[ほうほう] を 思[おも]いついた。: I hit upon a good method during a walk.
  受験:
    - sitting an exam | mengikuti ujian | စာမေးပွဲဖြေဆိုခြင်း
    - 来年[らいねん]、東京[とうきょう] の 大学[だいがく] を 受験[じゅけん]します。: Next year I will sit the exam for a university in Tokyo.
  上達:
    - getting better at a skill | bertambah mahir | ကျွမ်းကျင်လာခြင်း
    - 毎日[まいにち] 話[はな]して いる ので、会話[かいわ] が 上達[じょうたつ]した。: I talk every day, so my conversation has improved.
  疑問:
    - a doubt; query | pertanyaan; keraguan | မရှင်းလင်းချက်; သံသယ
    - 疑問[ぎもん] に 思[おも]った こと は、すぐ 調[しら]べる。: When I have a doubt about something, I look it up at once.
  奨学金:
    - scholarship; student loan | beasiswa | ပညာသင်ဆု
    - 奨学金[しょうがくきん] を もらって 大学[だいがく] に 通[かよ]った。: I went to university on a scholarship.
  賢い:
    - clever; wise | cerdas | ဉာဏ်ကောင်းသော
    - この 犬[いぬ] は 賢[かしこ]くて、一度[いちど] で 道[みち] を 覚[おぼ]える。: This dog is clever and learns a route first time.
  成績:
    - grades; results | nilai; prestasi | စာမေးပွဲရလဒ်
    - 数学[すうがく] の 成績[せいせき] が 少[すこ]し 上[あ]がった。: My maths grades went up a little.
  進歩:
    - progress | kemajuan | တိုးတက်မှု
    - 医学[いがく] の 進歩[しんぽ] で、多[おお]く の 病気[びょうき] が 治[なお]る ように なった。: With the progress of medicine, many illnesses can now be cured.
  点数:
    - score; marks | skor | ရမှတ်
    - テスト の 点数[てんすう] が 悪[わる]くて、落[お]ち込[こ]んだ。: My test score was bad and I felt down.
  例:
    - example | contoh | ဥပမာ
    - 分[わ]かり にくい ので、例[れい] を 見[み]せて ください。: It is hard to follow, so please show me an example.
  優秀:
    - excellent | unggul | ထူးချွန်သော
    - 彼女[かのじょ] は クラス で 最[もっと]も 優秀[ゆうしゅう] な 学生[がくせい] だ。: She is the most outstanding student in the class.
  目標:
    - goal; target | target | ပန်းတိုင်
    - 今年[ことし] の 目標[もくひょう] は 試験[しけん] に 合格[ごうかく]する こと だ。: My goal this year is to pass the exam.
  単語:
    - vocabulary word | kosakata | ဝေါဟာရ
    - 電車[でんしゃ] の 中[なか] で 新[あたら]しい 単語[たんご] を 覚[おぼ]える。: I learn new words on the train.
  欠席:
    - absence from class | absen | ပျက်ကွက်ခြင်း
    - 熱[ねつ] が ある ので、授業[じゅぎょう] を 欠席[けっせき]します。: I have a fever, so I will be absent from class.
  学ぶ:
    - to learn in depth | mempelajari | ဆည်းပူးသည်
    - 失敗[しっぱい] から 学[まな]ぶ こと は 多[おお]い。: There is much to learn from failure.
  曖昧:
    - vague | samar; ambigu | ဝေဝါးသော
    - 曖昧[あいまい] な 返事[へんじ] では、行[い]く の か 行[い]かない の か 分[わ]からない。: From a vague reply I can't tell whether you are going or not.
  努力:
    - effort | usaha keras | ကြိုးစားအားထုတ်မှု
    - 合格[ごうかく]できた の は、毎日[まいにち] 努力[どりょく]した から だ。: I passed because I made an effort every day.
  動詞:
    - verb | kata kerja | ကြိယာ
    - 日本語[にほんご] では、動詞[どうし] が 最後[さいご] に 来[く]る。: In Japanese, the verb comes last.
  進学:
    - going on to higher study | melanjutkan studi | အဆင့်မြင့်ကျောင်း ဆက်တက်ခြင်း
    - 高校[こうこう] を 出[で]たら、大学[だいがく] に 進学[しんがく]したい。: After high school I want to go on to university.
  教わる:
    - to be taught | diajari | သင်ကြားခံရသည်
    - この 料理[りょうり] は 祖母[そぼ] に 教[おそ]わった。: I was taught this dish by my grandmother.
  退屈:
    - boring; bored | membosankan; jemu | ငြီးငွေ့ဖွယ်ကောင်းသော
    - 話[はなし] が 長[なが]くて 退屈[たいくつ] で、眠[ねむ]く なった。: The talk was long and boring, and I got sleepy.
  集中:
    - concentration | konsentrasi | အာရုံစူးစိုက်ခြင်း
    - 隣[となり] が うるさくて、勉強[べんきょう] に 集中[しゅうちゅう]できない。: It is so noisy next door that I can't concentrate on my study.
  表現:
    - expression | ungkapan | အသုံးအနှုန်း; ဖော်ပြချက်
    - もっと 丁寧[ていねい] な 表現[ひょうげん] は ありません か。: Is there a politer expression?
  留学:
    - studying abroad | belajar di luar negeri | နိုင်ငံခြား ပညာသင်ခြင်း
    - 妹[いもうと] は オーストラリア に 留学[りゅうがく]して いる。: My sister is studying abroad in Australia.
  解く:
    - to solve a question | memecahkan soal | ပုစ္ဆာဖြေသည်
    - 時間[じかん] を 決[き]めて、去年[きょねん] の 問題[もんだい] を 解[と]いた。: I solved last year's questions against the clock.
  必死:
    - desperate; all-out | mati-matian | အသည်းအသန်
    - 試験[しけん] の 前[まえ] の 晩[ばん]、必死[ひっし] に 勉強[べんきょう]した。: I studied desperately the night before the exam.
  暗記:
    - learning by heart | menghafal | အလွတ်ကျက်ခြင်း
    - スピーチ を 全部[ぜんぶ] 暗記[あんき]した。: I learnt the whole speech by heart.
  言語:
    - a language | bahasa (istilah) | ဘာသာစကား
    - インドネシア には たくさん の 言語[げんご] が ある。: Indonesia has many languages.
  通学:
    - travelling to school | pulang pergi sekolah | ကျောင်းသွားကျောင်းပြန်
    - 弟[おとうと] は バス で 通学[つうがく]して いる。: My brother travels to school by bus.
  受かる:
    - to pass an exam | lulus ujian | စာမေးပွဲအောင်သည်
    - 二度[にど] 落[お]ちた 試験[しけん] に、やっと 受[う]かった。: I finally passed the exam that I had failed twice.
  完璧:
    - flawless | sempurna | အပြစ်အနာအဆာကင်းသော
    - 間違[まちが]い が 一[ひと]つ も ない、完璧[かんぺき] な 答[こた]え だ。: It is a flawless answer, without a single mistake.
  知識:
    - knowledge | pengetahuan | အသိပညာ
    - この 仕事[しごと] には 薬[くすり] の 知識[ちしき] が 必要[ひつよう] だ。: This job needs a knowledge of medicines.
  語学:
    - language study | studi bahasa | ဘာသာစကား လေ့လာမှု
    - 兄[あに] は 語学[ごがく] が 得意[とくい] で、英語[えいご] も 日本語[にほんご] も 話[はな]せる。: My brother is good at languages and speaks both English and Japanese.
  学期:
    - school term | semester | စာသင်ကာလ
    - 新[あたら]しい 学期[がっき] は 九月[くがつ] に 始[はじ]まる。: The new term begins in September.
  目指す:
    - to aim for | bercita-cita; menuju | ရည်မှန်းသည်
    - 彼[かれ] は 医者[いしゃ] を 目指[めざ]して 勉強[べんきょう]して いる。: He is studying with the aim of becoming a doctor.
  すらすら:
    - fluently; smoothly | dengan lancar | ချောချောမွေ့မွေ့
    - 新聞[しんぶん] が すらすら 読[よ]める ように なりたい。: I want to be able to read a newspaper fluently.
  能力:
    - ability | kemampuan | စွမ်းရည်
    - この 試験[しけん] では、読[よ]む 能力[のうりょく] を 調[しら]べます。: This exam tests your ability to read.
  科目:
    - school subject | mata pelajaran | ဘာသာရပ်
    - 一番[いちばん] 好[す]き な 科目[かもく] は 歴史[れきし] でした。: My favourite subject was history.
  教師:
    - teacher (occupation) | guru (profesi) | ကျောင်းဆရာ
    - 母[はは] は 中学校[ちゅうがっこう] の 教師[きょうし] を して います。: My mother is a junior high school teacher.
  訳す:
    - to translate | menerjemahkan | ဘာသာပြန်သည်
    - この 手紙[てがみ] を 英語[えいご] に 訳[やく]して ください。: Please translate this letter into English.
  さっぱり:
    - not at all; refreshed | sama sekali tidak; segar | လုံးဝ (မ…); လန်းဆန်းသော
    - 説明[せつめい] が 速[はや]すぎて、さっぱり 分[わ]からない。: The explanation is so fast that I don't understand at all.
  実力:
    - real ability | kemampuan sebenarnya | ပကတိ အရည်အချင်း
    - 緊張[きんちょう]して、実力[じつりょく] が 出[だ]せなかった。: I was nervous and couldn't show my real ability.
  参考:
    - reference; a guide | acuan | ကိုးကားစရာ
    - 先輩[せんぱい] の ノート を 参考[さんこう] に して、レポート を 書[か]いた。: I wrote the report using my senior's notes for reference.
  教授:
    - professor | profesor | ပါမောက္ခ
    - 大学[だいがく] の 教授[きょうじゅ] に 論文[ろんぶん] を 見[み]て もらった。: I had a university professor look at my thesis.
  写す:
    - to copy out; to photograph | menyalin; memotret | ကူးရေးသည်; ဓာတ်ပုံရိုက်သည်
    - 友達[ともだち] の 宿題[しゅくだい] を 写[うつ]して、先生[せんせい] に 怒[おこ]られた。: I copied my friend's homework and the teacher told me off.
  主に:
    - mainly | terutama | အဓိကအားဖြင့်
    - 図書館[としょかん] も 使[つか]う が、主[おも]に 家[いえ] で 勉強[べんきょう]する。: I use the library too, but I study mainly at home.
  基礎:
    - the basics; foundation | dasar; fondasi | အခြေခံ
    - 文法[ぶんぽう] を 基礎[きそ] から 復習[ふくしゅう]した。: I reviewed grammar from the basics.
  課題:
    - assignment; challenge | tugas; tantangan | အိမ်စာတာဝန်; ဖြေရှင်းရမည့်ကိစ္စ
    - 今週[こんしゅう] の 課題[かだい] は 月曜日[げつようび] までに 出[だ]して ください。: Hand in this week's assignment by Monday.
  専攻:
    - major field of study | jurusan kuliah | အထူးပြုဘာသာ
    - 大学[だいがく] では 経済[けいざい] を 専攻[せんこう]しました。: I majored in economics at university.
  覚ます:
    - to wake oneself up | membuat terjaga | နိုးစေသည်
    - 冷[つめ]たい 水[みず] で 顔[かお] を 洗[あら]って、目[め] を 覚[さ]ました。: I washed my face in cold water to wake myself up.
  ついに:
    - at long last | akhirnya juga | နောက်ဆုံးတော့
    - 三年[さんねん] かかって、ついに 論文[ろんぶん] が できた。: After three years, the thesis is done at long last.
  応用:
    - applying knowledge | penerapan | လက်တွေ့အသုံးချခြင်း
    - 授業[じゅぎょう] で 習[なら]った こと を 仕事[しごと] に 応用[おうよう]する。: I apply what I learnt in class to my work.
  解答:
    - answer on a test | jawaban soal | စာမေးပွဲအဖြေ
    - 解答[かいとう] は 鉛筆[えんぴつ] で 書[か]く こと。: Answers must be written in pencil.
  学問:
    - academic learning | ilmu | ပညာရပ်
    - 数学[すうがく] は とても 古[ふる]い 学問[がくもん] だ。: Mathematics is a very old branch of learning.
  飽きる:
    - to get tired of | bosan | ငြီးငွေ့သည်
    - 毎日[まいにち] 同[おな]じ 練習[れんしゅう] ばかり で 飽[あ]きた。: I got tired of doing the same practice every day.
  いよいよ:
    - the time has come | tibalah saatnya | အချိန်ကျရောက်လာပြီ
    - いよいよ 明日[あした] は 試験[しけん] の 日[ひ] だ。: The time has come. Tomorrow is exam day.
kanji:
  初:
    - first | pertama | ပထမဆုံး
    - To make <clothes>, the cut of the <sword> through the cloth comes <first>.
  達:
    - reach | mencapai | ရောက်ရှိ
    - A <sheep> kicks up <soil> along the <road>, with a pasture to <reach>.
  成:
    - become | menjadi | ဖြစ်လာ
    - Hammer a <bent nail> long enough, and a <battle-axe> is what it will <become>.
  例:
    - example | contoh | ဥပမာ
    - One <person> is pulled out of the <row> as an <example>.
  標:
    - signpost | penanda | အမှတ်အသားတိုင်
    - Nail a <ballot> to a <tree>, and voters have a <signpost>.
  単:
    - single; simple | tunggal; sederhana | တစ်ခုတည်း; ရိုးရိုး
    - Of <ten> <sparks> falling on a dry <rice field>, all it takes is a <single> one.
  欠:
    - lack | kurang | လိုအပ်ချို့တဲ့
    - A <person> slumps into a yawning, <crouching figure>. Sleep is what they <lack>.
  努:
    - strive | berusaha | အားထုတ်
    - The <servant> uses all his <power> to <strive>.
  退:
    - retreat | mundur | ဆုတ်ခွာ
    - A bear on the <road> gives you a <stare>, and you <retreat>.
  必:
    - certain | pasti | မုချ
    - Draw a <slash> across your <heart> to swear that it is <certain>.
  参:
    - take part; visit | ikut serta; berziarah | ပါဝင်; သွားရောက်
    - In a <triangle> hat and a <big> beard of <bristles>, he comes to the festival to <take part>.
  基:
    - base | dasar | အခြေ
    - Sift <soil> through a <winnowing tray> and pack it down for the house's <base>.
  覚:
    - remember; awake | ingat; terjaga | မှတ်မိ; နိုး
    - You lift the bed <cover>, <see> <sparks>, and are wide <awake>.
grammar:
  te-hajimete:
    means: only after; not until | baru setelah | ပြီးမှသာ
    forms: はじめて
    formation: て form + はじめて
    explain: て はじめて says that it took an experience to make you realise or achieve something. The second half is a discovery or result, not a plan or request.
    mistake:
      wrong: 宿題[しゅくだい] を して はじめて、遊[あそ]び に 行[い]こう。
      right: 宿題[しゅくだい] を して から、遊[あそ]び に 行[い]こう。
      why: A simple order of plans takes て から.
    neighbour:
      〜て から: て から gives only the order. て はじめて says that it was impossible before.
    examples:
      - 人[ひと] に 教[おし]え<て はじめて>、自分[じぶん] の 知識[ちしき] が 曖昧[あいまい] だ と 気[き]づいた。: Only when I taught someone did I notice how vague my knowledge was.
      - 留学[りゅうがく]し<て はじめて>、自分[じぶん] の 国[くに] に 興味[きょうみ] を 持[も]った。: Not until I studied abroad did I take an interest in my own country.
      - 単語[たんご] は 使[つか]っ<て はじめて> 自分[じぶん] の もの に なる。: A word becomes yours only after you use it.
    exercises:
      - choose:
          病気[びょうき] に <なって> はじめて、健康[けんこう] の 価値[かち] が 分[わ]かった。: Only after falling ill did I understand the value of health.
        wrong:
          なる: はじめて follows the て form here.
          なり そう: The experience must really have happened.
      - choose:
          先生[せんせい] に 言[い]われて <はじめて>、間違[まちが]い に 気[き]づいた。: I didn't notice the mistake until the teacher told me.
        wrong:
          最中[さいちゅう] に: 最中[さいちゅう] に needs て いる.
          次第[しだい]: 次第[しだい] follows a stem and is for the future.
      - type:
          自分[じぶん] で <働[はたら]いて> はじめて、親[おや] の 気持[きも]ち が 分[わ]かった。: Only after working myself did I understand how my parents felt.
        from: 働[はたら]く
        why: The experience goes in the て form.
      - order:
          <日本[にほん] に / 来[き]て / はじめて> 雪[ゆき] を 見[み]た。: I never saw snow until I came to Japan.
  ta-tsumori:
    means: thought that I had; as if I had | merasa sudah; anggap saja sudah | လုပ်ပြီးပြီလို့ ထင်ထား
    formation: た form + つもり
    explain: た つもり is what you believe that you did, often wrongly. With で, it can also mean imagining that you did something, as when you save the price of a coffee that you never drank.
    mistake:
      wrong: 名前[なまえ] を 書[か]いて つもり でした が、書[か]いて いませんでした。
      right: 名前[なまえ] を 書[か]いた つもり でした が、書[か]いて いませんでした。
      why: A belief about what you did takes the た form.
    neighbour:
      〜する つもり: After the dictionary form, つもり is a plan.
    examples:
      - 完璧[かんぺき] に 暗記[あんき]し<た つもり> だった が、半分[はんぶん] 忘[わす]れて いた。: I thought I had memorised it perfectly, but I had forgotten half.
      - 課題[かだい] は かばん に 入[い]れ<た つもり> です。: I believe I put the assignment in my bag.
      - 旅行[りょこう]し<た つもり> で、その お金[かね] を 貯金[ちょきん]した。: I pretended that I had taken the trip, and saved the money.
    exercises:
      - choose:
          メール を <送[おく]った> つもり だった が、送信[そうしん]されて いなかった。: I thought I had sent the email, but it hadn't gone.
        wrong:
          送[おく]って: つもり cannot follow the て form.
          送[おく]ろう: つもり cannot follow the volitional form.
      - choose:
          分[わ]かった <つもり> だった が、問題[もんだい] が 解[と]けない。: I thought I had understood, but I can't solve the questions.
        wrong:
          ついでに: ついでに cannot come before だった.
          おそれ: おそれ is a risk.
      - type:
          かぎ を <かけた> つもり だった のに、開[あ]いて いた。: I thought I had locked it, but it was open.
        from: かける
        why: The た form shows what you believed was done.
      - spot:
          砂糖[さとう] を <入[い]れた> つもり だった が、塩[しお] だった。: I thought I had put in sugar, but it was salt.
        error: 入[い]れて
        why: Use the た form before つもり.
  ni-wa-purpose:
    means: in order to (what it takes) | untuk bisa | ဖို့ဆိုရင်
    formation: dictionary form + には
    explain: には sets up a goal, and the second half says what it takes or what is best. That half is a judgement, such as 必要[ひつよう] だ or なければ ならない, not something that you did.
    mistake:
      wrong: 試験[しけん] に 受[う]かる には、昨日[きのう] 本[ほん] を 買[か]いました。
      right: 試験[しけん] に 受[う]かる ように、昨日[きのう] 本[ほん] を 買[か]いました。
      why: には is followed by what is needed, not by a past action.
    neighbour:
      〜ため に: ため に can be followed by an action that you take.
    examples:
      - 奨学金[しょうがくきん] を もらう <には>、いい 成績[せいせき] が 必要[ひつよう] だ。: To get the scholarship, you need good grades.
      - 会話[かいわ] が 上達[じょうたつ]する <には>、毎日[まいにち] 話[はな]す の が 一番[いちばん] だ。: To get better at conversation, talking daily is best.
      - 大学[だいがく] へ 行[い]く <には>、どの バス が 便利[べんり] です か。: Which bus is handy for getting to the university?
    exercises:
      - choose:
          <受験[じゅけん]する> には、写真[しゃしん] が 要[い]ります。: To sit the exam, you need a photo.
        wrong:
          受験[じゅけん]した: A goal is in the dictionary form.
          受験[じゅけん]して: The て form cannot take には.
      - choose:
          教師[きょうし] に なる <には>、大学[だいがく] で 学[まな]ばなければ ならない。: To become a teacher, you have to study at university.
        wrong:
          では: では cannot follow a verb.
          へは: へは follows a place.
      - type:
          この 本[ほん] を <訳[やく]す> には、半年[はんとし] かかる。: It takes six months to translate this book.
        from: 訳[やく]します
        also: やくする
        why: Use the dictionary form before には.
      - order:
          <この / 問題[もんだい] を / 解[と]く / には>、基礎[きそ] が 大切[たいせつ] だ。: To solve this question, the basics matter.
  you-ni-wish:
    means: may it happen (a wish) | semoga | ပါစေ
    formation: ます or ません form + ように
    explain: Ending a sentence with ます ように makes a wish or prayer. It is for things beyond your control, so potential verbs are common. People write it on shrine plaques and cards.
    mistake:
      wrong: 試験[しけん] に 受[う]かりたい ように。
      right: 試験[しけん] に 受[う]かります ように。
      why: A wish uses ます, not たい, before ように.
    neighbour:
      〜と いい です ね: と いい です ね shares a hope with the listener. ます ように is a prayer.
    examples:
      - みんな が 合格[ごうかく]でき<ます ように>。: May everyone pass.
      - 難[むずか]しい 漢字[かんじ] が 出[で]<ません ように>。: Please let there be no hard kanji.
      - 早[はや]く 元気[げんき] に なり<ます ように>。: May you get well soon.
    exercises:
      - choose:
          いい 点数[てんすう] が 取[と]れます <ように>。: May I get a good score.
        wrong:
          ため に: ため に gives a purpose and makes no wish.
          ような: ような needs a noun after it.
      - choose:
          明日[あした]、雨[あめ] が <降[ふ]りません> ように。: May it not rain tomorrow.
        wrong:
          降[ふ]ります: This would wish for rain.
          降[ふ]りました: A wish is not in the past.
      - type:
          財布[さいふ] が <見[み]つかります> ように。: May my wallet be found.
        from: 見[み]つかる
        why: A prayer takes the ます form.
      - order:
          <いい / 年[とし] に / なります / ように>。: May it be a good year.
  kara-ni-wa:
    means: now that; since (so I must) | karena sudah … maka harus | မှတော့
    formation: plain verb + から には
    explain: から には takes a decision or fact as settled, and draws a duty or resolve from it. It is followed by words such as たい, べき, つもり or a command. It is not for an ordinary cause.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った から には、道[みち] が ぬれて いる。
      right: 雨[あめ] が 降[ふ]った から、道[みち] が ぬれて いる。
      why: A plain cause and effect takes から alone.
    neighbour:
      〜から: から gives any reason. から には adds determination.
    examples:
      - 受験[じゅけん]する <から には>、一度[いちど] で 受[う]かりたい。: Since I am sitting the exam, I want to pass first time.
      - 約束[やくそく]した <から には>、守[まも]る べき だ。: Now that you have promised, you should keep your word.
      - 日本[にほん] で 働[はたら]く <から には>、漢字[かんじ] も 学[まな]ぶ つもり です。: Since I am going to work in Japan, I mean to learn kanji too.
    exercises:
      - choose:
          始[はじ]めた <から には>、最後[さいご] まで 続[つづ]けよう。: Now that we have started, let's keep going to the end.
        wrong:
          とたん に: とたん に reports a sudden past event.
          ところ を: ところ を gives no reason for a resolve.
      - choose:
          <留学[りゅうがく]する> から には、必死[ひっし] に 勉強[べんきょう]し なさい。: Since you are going abroad to study, work as hard as you can.
        wrong:
          留学[りゅうがく]しよう: The volitional form cannot come before から.
          留学[りゅうがく]しろ: The command form cannot come before から.
      - type:
          やる と <決[き]めた> から には、あきらめない。: Now that I have decided to do it, I won't give up.
        from: 決[き]める
        why: The decision is already made, so use the た form.
      - spot:
          試合[しあい] に 出[で]る から <には>、勝[か]ちたい。: Since I am playing in the match, I want to win.
        error: では
        why: The set phrase is から には.
  koto-da-advice:
    means: the thing to do is | sebaiknya; kuncinya adalah | လုပ်တာ အကောင်းဆုံးပဲ
    formation: dictionary or ない form + こと だ
    explain: こと だ gives firm advice about the best way to reach a goal. It comes from someone with more experience, so do not say it to a superior.
    mistake:
      wrong: 上達[じょうたつ]したければ、毎日[まいにち] 練習[れんしゅう]した こと だ。
      right: 上達[じょうたつ]したければ、毎日[まいにち] 練習[れんしゅう]する こと だ。
      why: Unlike ほう が いい, こと だ takes the dictionary form.
    neighbour:
      〜た ほう が いい: ほう が いい is a softer, everyday suggestion.
    examples:
      - 成績[せいせき] を 上[あ]げたければ、まず 欠席[けっせき]しない <こと だ>。: If you want better grades, the first thing is not to miss class.
      - 疑問[ぎもん] が あったら、すぐ 聞[き]く <こと です>。: If you have a doubt, the thing to do is ask at once.
      - 飽[あ]きたら、科目[かもく] を 変[か]えて みる <こと だ> ね。: When you get bored, the thing to do is switch subjects.
    exercises:
      - choose:
          風邪[かぜ] を 治[なお]したい なら、よく 寝[ね]る <こと> だ。: If you want to shake off a cold, the thing to do is sleep well.
        wrong:
          はず: はず is an expectation.
          ところ: ところ means "about to".
      - choose:
          集中[しゅうちゅう]したければ、携帯[けいたい] を <見[み]ない> こと だ。: If you want to concentrate, the thing is not to look at your phone.
        wrong:
          見[み]なかった: Advice uses the non-past form.
          見[み]ないで: こと cannot follow ないで.
      - type:
          単語[たんご] を 増[ふ]やす には、たくさん <読[よ]む> こと だ。: To build your vocabulary, the thing to do is read a lot.
        from: 読[よ]みます
        why: Use the dictionary form before こと だ.
      - order:
          疲[つか]れた 時[とき] は、<無理[むり] を / しない / こと / だ>。: When you are tired, the thing is not to overdo it.
passages:
  explaining:
    title: How I changed the way I study | Cara belajarku berubah | စာကျက်နည်း ပြောင်းလိုက်ပုံ
    lines:
      - ¶ 私[わたし] は 介護[かいご] の 試験[しけん] に 受[う]かる こと を 目標[もくひょう] に して いる。: My goal is to pass the care worker's exam.
      - 初[はじ]め は 教科書[きょうかしょ] を ノート に 写[うつ]して、必死[ひっし] に 暗記[あんき]して いた。: At first I copied the textbook into notebooks and memorised it desperately.
      - ノート が 増[ふ]える と、それ だけ で 分[わ]かった つもり に なった。: As the notebooks piled up, that alone made me think I understood.
      - しかし、練習[れんしゅう] の テスト では、応用[おうよう] の 問題[もんだい] が さっぱり 解[と]けなかった。: But in the practice test I couldn't solve the applied questions at all.
      - ¶ 森[もり] さん に 相談[そうだん]した ところ、「覚[おぼ]えた こと を 誰[だれ]か に 話[はな]して みる こと ね」 と 言[い]われた。: When I consulted Ms Mori, she said, "The thing to do is tell someone what you've learnt."
      - そこで、青木[あおき] さん に 毎日[まいにち] 五分[ごふん] だけ 聞[き]いて もらう こと に した。: So I decided to have Mr Aoki listen for just five minutes a day.
      - 青木[あおき] さん は すぐ 「どうして？」 と 聞[き]く。: Mr Aoki is quick to ask, "Why?"
      - 聞[き]かれて はじめて、自分[じぶん] の 知識[ちしき] が 曖昧[あいまい] だった こと に 気[き]づいた。: Only when asked did I notice that my knowledge was vague.
      - ¶ 理由[りゆう] まで 調[しら]べる ように なって から、点数[てんすう] は 次第[しだい]に 上[あ]がって きた。: Since I began looking up the reasons too, my scores have gradually risen.
      - 実力[じつりょく] を つける には、自分[じぶん] の 言葉[ことば] で 説明[せつめい]する の が 一番[いちばん] だ と 思[おも]う。: To build real ability, I think it is best to explain things in your own words.
    questions:
      - ask: 初[はじ]め の 勉強[べんきょう] の 問題[もんだい] は 何[なん] でした か。
        right: 写[うつ]す だけ で、理解[りかい]して いなかった こと
        wrong:
          - 毎日[まいにち] 五分[ごふん] しか しなかった こと
          - 応用[おうよう] の 問題[もんだい] ばかり 解[と]いて いた こと
          - 理由[りゆう] を 調[しら]べる のに 時間[じかん] を かけた こと
        evidence: 3
      - ask: 青木[あおき] さん は 何[なに] を して くれました か。
        right: 説明[せつめい] を 聞[き]いて、理由[りゆう] を 質問[しつもん]した
        wrong:
          - ノート を 読[よ]んで、間違[まちが]い を 直[なお]した
          - 誰[だれ]か に 話[はな]す 方法[ほうほう] を 勧[すす]めた
          - 練習[れんしゅう] の テスト の 正解[せいかい] を 教[おし]えた
        evidence: 7
dialogues:
  exam-eve:
    title: The night before the exam | Malam sebelum ujian | စာမေးပွဲ မတိုင်ခင်ည
    scene: street
    lines:
      - (emma) ケン くん、いよいよ 明日[あした] が 英語[えいご] の 試験[しけん] ね。: Ken, so tomorrow is finally your English exam.
      - (ken) はい。留学[りゅうがく] を 目指[めざ]す から には、いい 点数[てんすう] を 取[と]りたい です。神社[じんじゃ] で 「受[う]かります ように」 と お願[ねが]い して きました。: Yes. Since I'm aiming to study abroad, I want a good score. I've been to the shrine and prayed, "May I pass."
      - (emma) 今夜[こんや] は どう する の？: What will you do tonight?
      - (ken) コーヒー で 目[め] を 覚[さ]まして、朝[あさ] まで 単語[たんご] を 暗記[あんき]します。: I'll wake myself up with coffee and memorise words until morning.
      - (emma) だめ よ。実力[じつりょく] を 出[だ]す には、よく 寝[ね]る こと。試験[しけん] は 何時[なんじ] から？: No. To show your real ability, the thing to do is sleep well. What time is the exam?
      - (ken) 午後[ごご] 一時[いちじ] です。ほら、この 紙[かみ] に……あれ、午前[ごぜん] 十時[じゅうじ]？ ちゃんと 読[よ]んだ つもり だった のに。: One in the afternoon. Look, on this sheet… huh, ten in the morning? I thought I'd read it properly.
      - (emma) 一時[いちじ] は 終[お]わる 時間[じかん] ね。今日[きょう] 気[き]づいて よかった。: One o'clock is when it ends. Good thing you noticed today.
      - (ken) すぐ 帰[かえ]って 寝[ね]ます。神社[じんじゃ] より エマ さん の ほう が 役立[やくだ]ちました。: I'll go straight home to bed. You've been more use than the shrine.
    questions:
      - ask: 試験[しけん] は 何時[なんじ] に 始[はじ]まります か。
        right: 午前[ごぜん] 十時[じゅうじ]
        wrong:
          - 午後[ごご] 一時[いちじ]
          - 午前[ごぜん] 十一時[じゅういちじ]
          - 午後[ごご] 三時[さんじ]
        evidence: 6
      - ask: ケン さん は この 後[あと]、どう します か。
        right: 家[いえ] に 帰[かえ]って 休[やす]む
        wrong:
          - 朝[あさ] まで 単語[たんご] を 覚[おぼ]える
          - 神社[じんじゃ] へ お願[ねが]い に 行[い]く
          - エマ さん に 英語[えいご] を 教[おそ]わる
        evidence: 8
checked: 開[あ]いて 何[なん] 後[あと]
