words:
  将来:
    - the future | masa depan | အနာဂတ်
    - 将来[しょうらい] は 看護師[かんごし] に なりたい です。: In the future I want to be a nurse. | Kelak saya ingin menjadi perawat. | အနာဂတ်မှာ သူနာပြု ဖြစ်ချင်ပါတယ်။
  受ける:
    - to take (a test); to receive | mengikuti (ujian); menerima | ဖြေဆိုတယ်; ခံယူတယ်
    - 来月[らいげつ] 介護[かいご] の 試験[しけん] を 受[う]けます。: I take the care exam next month. | Bulan depan saya ikut ujian perawatan lansia. | နောက်လ ပြုစုစောင့်ရှောက်ရေး စာမေးပွဲ ဖြေပါမယ်။
  夢:
    - dream | mimpi; impian | အိပ်မက်
    - 私[わたし] の 夢[ゆめ] は 店[みせ] を 持[も]つ こと です。: My dream is to own a shop. | Impian saya adalah punya toko. | ကျွန်တော့် အိပ်မက်က ဆိုင်ပိုင်ဖို့ပါ။
  まじめ:
    - serious; diligent | tekun; serius | ရိုးသားကြိုးစားတဲ့
    - 彼[かれ] は まじめ で、 一度[いちど] も 遅刻[ちこく]した こと が ありません。: He is diligent and has never once been late. | Dia tekun dan tak pernah terlambat. | သူက ရိုးသားကြိုးစားပြီး တစ်ခါမှ နောက်မကျဖူးပါဘူး။
  これから:
    - from now on | mulai sekarang | အခုကစပြီး
    - これから 毎日[まいにち] 新聞[しんぶん] を 読[よ]みます。: From now on I'll read the paper daily. | Mulai sekarang saya membaca koran tiap hari. | အခုကစပြီး နေ့တိုင်း သတင်းစာ ဖတ်ပါမယ်။
  卒業:
    - graduation | lulus sekolah | ကျောင်းပြီးခြင်း
    - 妹[いもうと] は 去年[きょねん] 高校[こうこう] を 卒業[そつぎょう]しました。: My sister finished high school last year. | Adik saya lulus SMA tahun lalu. | ညီမလေး မနှစ်က အထက်တန်း ပြီးပါတယ်။
  続ける:
    - to keep doing | meneruskan | ဆက်လုပ်တယ်
    - 結婚[けっこん]して も、 仕事[しごと] を 続[つづ]けます。: I'll keep working even if I marry. | Meski menikah, saya akan terus bekerja. | အိမ်ထောင်ကျလည်း အလုပ် ဆက်လုပ်ပါမယ်။
  研究:
    - research | penelitian | သုတေသန
    - 兄[あに] は 大学[だいがく] で 米[こめ] の 研究[けんきゅう] を して います。: My brother does research on rice at university. | Kakak saya meneliti beras di universitas. | အစ်ကိုက တက္ကသိုလ်မှာ ဆန်သုတေသန လုပ်နေပါတယ်။
  興味:
    - interest | minat | စိတ်ဝင်စားမှု
    - 日本[にほん] の お寺[てら] に 興味[きょうみ] が あります。: I'm interested in Japanese temples. | Saya berminat pada kuil Jepang. | ဂျပန်ဘုရားကျောင်းတွေကို စိတ်ဝင်စားပါတယ်။
  いつか:
    - some day | suatu hari | တစ်နေ့နေ့
    - いつか 両親[りょうしん] と 富士山[ふじさん] を 見[み]たい です。: Some day I want to see Fuji with my parents. | Suatu hari saya ingin melihat Fuji bersama orang tua. | တစ်နေ့နေ့ မိဘတွေနဲ့ ဖူဂျီတောင် ကြည့်ချင်ပါတယ်။
  合格:
    - passing an exam | lulus ujian | စာမေးပွဲအောင်ခြင်း
    - 試験[しけん] に 合格[ごうかく]して、 うれしい です。: I'm glad I passed the exam. | Saya senang lulus ujian. | စာမေးပွဲအောင်လို့ ဝမ်းသာပါတယ်။
  決まる:
    - to be decided | ditetapkan | အတည်ဖြစ်တယ်
    - 引[ひ]っ越[こ]し の 日[ひ] が 決[き]まりました。: The moving date has been set. | Hari pindahan sudah ditetapkan. | အိမ်ပြောင်းမယ့်ရက် အတည်ဖြစ်ပါပြီ။
  文法:
    - grammar | tata bahasa | သဒ္ဒါ
    - 言葉[ことば] は 分[わ]かります が、 文法[ぶんぽう] が 難[むずか]しい です。: I know the words, but the grammar is hard. | Kata-katanya saya paham, tetapi tata bahasanya sulit. | စကားလုံး သိပေမဲ့ သဒ္ဒါက ခက်ပါတယ်။
  一生懸命:
    - with all one's effort | sekuat tenaga | အစွမ်းကုန်
    - 試合[しあい] の 前[まえ] に 一生懸命[いっしょうけんめい] 練習[れんしゅう]しました。: I practised as hard as I could before the match. | Saya berlatih sekuat tenaga sebelum pertandingan. | ပွဲမတိုင်ခင် အစွမ်းကုန် လေ့ကျင့်ခဲ့ပါတယ်။
  貯金:
    - savings | tabungan | ငွေစုခြင်း
    - 毎月[まいつき] 銀行[ぎんこう] に 二万円[にまんえん] 貯金[ちょきん]して います。: I save 20,000 yen a month in the bank. | Tiap bulan saya menabung 20.000 yen di bank. | လတိုင်း ဘဏ်မှာ ယန်းနှစ်သောင်း စုပါတယ်။
  入学:
    - entering a school | masuk sekolah | ကျောင်းဝင်ခြင်း
    - 弟[おとうと] は 春[はる] に 大学[だいがく] に 入学[にゅうがく]します。: My brother starts university in spring. | Adik saya masuk universitas musim semi nanti. | မောင်လေး နွေဦးမှာ တက္ကသိုလ် ဝင်ပါမယ်။
  やめる:
    - to quit; to stop doing | berhenti melakukan | ဖြတ်တယ်; စွန့်တယ်
    - 父[ちち] は やっと たばこ を やめました。: My father finally quit smoking. | Ayah akhirnya berhenti merokok. | အဖေ နောက်ဆုံးတော့ ဆေးလိပ် ဖြတ်လိုက်ပါပြီ။
  計画:
    - plan; project | rancangan | စီမံကိန်း
    - 友達[ともだち] と 夏[なつ] の 旅行[りょこう] を 計画[けいかく]して います。: I'm planning a summer trip with friends. | Saya merancang liburan musim panas bersama teman. | သူငယ်ချင်းနဲ့ နွေခရီး စီစဉ်နေပါတယ်။
  発音:
    - pronunciation | pelafalan | အသံထွက်
    - 「机[つくえ]」 の 発音[はつおん] が うまく できません。: I can't pronounce “tsukue” well. | Saya tidak bisa melafalkan “tsukue” dengan baik. | “tsukue” အသံထွက်ကို ကောင်းကောင်း မထွက်နိုင်ပါဘူး။
  やはり:
    - as expected; after all | seperti dugaan; memang | ထင်တဲ့အတိုင်း
    - 空[そら] が 暗[くら]い と 思[おも]ったら、 やはり 雨[あめ] でした。: I thought the sky was dark, and sure enough it was raining. | Langit tampak gelap, dan seperti dugaan, hujan. | မိုးအုံ့တယ် ထင်တာ၊ ထင်တဲ့အတိုင်း မိုးရွာပါတယ်။
  専門:
    - speciality | bidang keahlian | အထူးပြုဘာသာ
    - エマ さん の 専門[せんもん] は 機械[きかい] です。: Emma's speciality is machinery. | Bidang keahlian Emma adalah mesin. | အမ်မာရဲ့ အထူးပြုက စက်ပိုင်းပါ။
  申し込む:
    - to apply for | mendaftar | လျှောက်ထားတယ်
    - 試験[しけん] は 金曜日[きんようび] までに 申[もう]し込[こ]んで ください。: Apply for the exam by Friday. | Daftarlah ujian paling lambat Jumat. | စာမေးပွဲကို သောကြာနေ့ နောက်ဆုံးထား လျှောက်ပါ။
  復習:
    - reviewing a lesson | mengulang pelajaran | စာပြန်နွှေးခြင်း
    - 今日[きょう] 習[なら]った 漢字[かんじ] を 復習[ふくしゅう]します。: I review the kanji I learnt today. | Saya mengulang kanji yang dipelajari hari ini. | ဒီနေ့ သင်တဲ့ ခန်းဂျီးကို ပြန်နွှေးပါတယ်။
  大学生:
    - university student | mahasiswa | တက္ကသိုလ်ကျောင်းသား
    - ケン さん は 二十歳[はたち] の 大学生[だいがくせい] です。: Ken is a twenty-year-old university student. | Ken mahasiswa berusia dua puluh tahun. | ကဲန်က အသက်နှစ်ဆယ် တက္ကသိုလ်ကျောင်းသားပါ။
  熱心:
    - enthusiastic | antusias | စိတ်အားထက်သန်တဲ့
    - 学生[がくせい] は 熱心[ねっしん] に 話[はなし] を 聞[き]いて います。: The students are listening eagerly. | Para siswa menyimak dengan antusias. | ကျောင်းသားတွေ စိတ်အားထက်သန်စွာ နားထောင်နေပါတယ်။
  相談:
    - consultation | konsultasi | တိုင်ပင်ခြင်း
    - 困[こま]ったら、 先生[せんせい] に 相談[そうだん]して ください。: If you're stuck, talk to your teacher. | Kalau kesulitan, berkonsultasilah dengan guru. | အခက်တွေ့ရင် ဆရာနဲ့ တိုင်ပင်ပါ။
  あきらめる:
    - to give up | menyerah | လက်လျှော့တယ်
    - 難[むずか]しくて も、 あきらめないで ください。: Don't give up, even if it's hard. | Meski sulit, jangan menyerah. | ခက်ရင်တောင် လက်မလျှော့ပါနဲ့။
  会話:
    - conversation | percakapan | စကားပြော
    - 隣[となり] の 人[ひと] と 会話[かいわ] の 練習[れんしゅう] を します。: I practise conversation with the person next to me. | Saya berlatih percakapan dengan orang di sebelah. | ဘေးကလူနဲ့ စကားပြော လေ့ကျင့်ပါတယ်။
  再来年:
    - the year after next | dua tahun lagi | နောက်နှစ်နှစ်
    - 来年[らいねん] は 無理[むり] です が、 再来年[さらいねん] は 帰[かえ]れます。: Not next year, but I can go home the year after. | Tahun depan tidak bisa, tetapi dua tahun lagi saya bisa pulang. | နောက်နှစ် မဖြစ်ပေမဲ့ နောက်နှစ်နှစ်မှာ ပြန်နိုင်ပါတယ်။
  答え:
    - answer | jawaban | အဖြေ
    - 正[ただ]しい 答[こた]え を 一[ひと]つ 選[えら]んで ください。: Choose the one correct answer. | Pilih satu jawaban yang benar. | အဖြေမှန် တစ်ခု ရွေးပါ။
  予習:
    - preparing a lesson | belajar sebelum kelas | စာကြိုကြည့်ခြင်း
    - 明日[あした] の 授業[じゅぎょう] の 予習[よしゅう] を しました。: I prepared for tomorrow's class. | Saya sudah mempelajari bahan kelas besok. | မနက်ဖြန် သင်ခန်းစာကို ကြိုကြည့်ထားပါတယ်။
  役に立つ:
    - to be useful | berguna | အသုံးဝင်တယ်
    - この 辞書[じしょ] は 仕事[しごと] の 役[やく]に立[た]ちます。: This dictionary is useful for work. | Kamus ini berguna untuk pekerjaan. | ဒီအဘိဓာန်က အလုပ်မှာ အသုံးဝင်ပါတယ်။
  資格:
    - qualification | sertifikat keahlian | အရည်အချင်းလက်မှတ်
    - 介護[かいご] の 資格[しかく] を 取[と]りたい です。: I want to get a care qualification. | Saya ingin meraih sertifikat perawat lansia. | ပြုစုစောင့်ရှောက်ရေး လက်မှတ် ယူချင်ပါတယ်။
  点:
    - score; point | nilai; poin | အမှတ်
    - テスト で いい 点[てん] を 取[と]りました。: I got a good score in the test. | Saya mendapat nilai bagus dalam tes. | စာမေးပွဲမှာ အမှတ်ကောင်း ရပါတယ်။
  出席:
    - attendance | kehadiran | တက်ရောက်ခြင်း
    - 毎週[まいしゅう] 休[やす]まないで 授業[じゅぎょう] に 出席[しゅっせき]して います。: I attend class every week without a break. | Tiap minggu saya hadir di kelas tanpa absen. | အပတ်တိုင်း အတန်းမပျက် တက်ပါတယ်။
kanji:
  研:
    - sharpen | asah | သွေး
    - Rub a <stone> along the <gate bar> to <sharpen> it. | Ambil <batu> dan <palang pintu>, lalu <asah> ujungnya. | <ကျောက်> ပေါ်မှာ <တံခါးကျင်> ကို ချွန်အောင် <သွေး> ပါတယ်။
  究:
    - investigate | selidiki | စူးစမ်း
    - A cat enters a <hole> <nine> times to <investigate>. | Kucing masuk <lubang> <sembilan> kali. Ada yang ia <selidiki>. | ကြောင်က <အပေါက်> ထဲ <ကိုး> ခါ ဝင်ပြီး <စူးစမ်း> ပါတယ်။
  文:
    - writing | tulisan | စာ
    - A scholar sits cross-legged at a desk, bent over his <writing>. | Cendekiawan bersila di meja, menekuni <tulisan>. | ပညာရှင်က စားပွဲမှာ တင်ပျဉ်ခွေပြီး <စာ> ရေးနေပါတယ်။
  計:
    - measure; plan | hitung; rencana | တွက်ချက်
    - Count in <words> up to <ten> to <measure> the time. | Ucapkan <kata> satu sampai <sepuluh>, begitulah cara <hitung> waktu. | <စကား> နဲ့ <တစ်ဆယ်> အထိ ရေပြီး အချိန် <တွက်ချက်> ပါတယ်။
  画:
    - picture | gambar | ရုပ်ပုံ
    - There is <one> <reason> to climb into the <pit>, an ancient <picture> on its wall. | Ada <satu> <alasan> turun ke <lubang galian>, yaitu <gambar> purba di dindingnya. | <ကျင်း> ထဲ ဆင်းရတဲ့ <အကြောင်းပြချက်> <တစ်> ခုက ရှေးဟောင်း <ရုပ်ပုံ> ပါ။
  音:
    - sound | bunyi | အသံ
    - Roosters <stand> facing the <sun> and fill the air with <sound>. | Ayam jago <berdiri> menghadap <matahari> dan mengeluarkan <bunyi>. | ကြက်ဖက <မတ်တတ်ရပ်> ပြီး <နေ> ကို ကြည့်ကာ <အသံ> ပေးပါတယ်။
  門:
    - gate | gerbang | ဂိတ်တံခါး
    - Two swinging doors on tall posts form a <gate>. | Dua daun pintu pada tiang tinggi membentuk <gerbang>. | တိုင်မြင့်မှာ တံခါးရွက် နှစ်ချပ် တပ်ထားတဲ့ <ဂိတ်တံခါး> ပါ။
  習:
    - learn | belajar | သင်ယူ
    - A chick flaps its <feathers>, still <white>, to <learn> to fly. | Dengan <bulu burung> yang masih <putih>, si kecil <belajar> terbang. | ငှက်ကလေးက <ငှက်တောင်> <အဖြူ> ကို ခတ်ပြီး အပျံ <သင်ယူ> ပါတယ်။
  答:
    - answer | jawaban | အဖြေ
    - When two <bamboo> puzzle pieces <fit>, you have the <answer>. | Saat dua keping <bambu> <cocok>, ketemulah <jawaban>. | <ဝါး> ခြမ်းနှစ်ခု <ကိုက်ညီ> သွားရင် <အဖြေ> ရပါပြီ။
grammar:
  volitional-form:
    means: let's; I'll (plain) | ayo (biasa) | …ကြစို့
    formation: 行[い]く → 行[い]こう, 食[た]べる → 食[た]べよう, する → しよう, 来[く]る → 来[こ]よう | 行[い]く → 行[い]こう, 食[た]べる → 食[た]べよう, する → しよう, 来[く]る → 来[こ]よう | 行[い]く → 行[い]こう, 食[た]べる → 食[た]べよう, する → しよう, 来[く]る → 来[こ]よう
    explain: This is the plain form of ましょう, for friends or yourself. Godan verbs change u to ō; ichidan verbs change る to よう. | Ini bentuk biasa dari ましょう, untuk teman atau diri sendiri. Pada godan u menjadi ō; pada ichidan る menjadi よう. | ましょう ရဲ့ ရိုးရိုးပုံစံပါ။ godan မှာ u က ō ဖြစ်ပြီး ichidan မှာ る က よう ဖြစ်ပါတယ်။
    mistake:
      wrong: 一緒[いっしょ]に 行[い]きよう。
      right: 一緒[いっしょ]に 行[い]こう。
      why: よう is for ichidan verbs. | よう untuk ichidan. | よう က ichidan အတွက်ပါ။
    neighbour:
      〜ましょう: The same meaning, but polite. | Artinya sama, tetapi sopan. | အဓိပ္ပာယ်တူပြီး ယဉ်ကျေးပုံပါ။
    slip: verb-group
    examples:
      - 疲[つか]れた ね。 少[すこ]し <休[やす]もう>。: We're tired. Let's rest a bit. | Capek, ya. Ayo istirahat. | ပင်ပန်းပြီနော်။ ခဏ နားကြစို့။
      - 明日[あした] から 早[はや]く <起[お]きよう>。: From tomorrow I'll get up early. | Mulai besok aku akan bangun pagi. | မနက်ဖြန်ကစပြီး စောစော ထမယ်။
      - 図書館[としょかん] で <復習[ふくしゅう]しよう>。: Let's review at the library. | Ayo mengulang pelajaran di perpustakaan. | စာကြည့်တိုက်မှာ စာပြန်နွှေးကြစို့။
    exercises:
      - choose:
          もう 遅[おそ]い から、 <帰[かえ]ろう>。: It's late, so let's go home. | Sudah larut, ayo pulang. | နောက်ကျပြီ၊ ပြန်ကြစို့။
        wrong:
          帰[かえ]よう: 帰[かえ]る is godan. | 帰[かえ]る itu godan. | 帰[かえ]る က godan ပါ။
          帰[かえ]った: This is the past. | Ini bentuk lampau. | ဒါက အတိတ်ပါ။
      - choose:
          今晩[こんばん] 映画[えいが] を <見[み]よう>。: Let's watch a film tonight. | Ayo menonton film malam ini. | ဒီည ရုပ်ရှင် ကြည့်ကြစို့။
        wrong:
          見[み]ろう: 見[み]る is ichidan. | 見[み]る itu ichidan. | 見[み]る က ichidan ပါ။
          見[み]えよう: 見[み]える is being visible. | 見[み]える berarti terlihat. | 見[み]える က မြင်ရတာပါ။
      - type:
          駅[えき] で <会[あ]おう>。: Let's meet at the station. | Ayo bertemu di stasiun. | ဘူတာမှာ တွေ့ကြစို့။
        from: 会[あ]う
        also: あいましょう
        why: う becomes おう. | う menjadi おう. | う က おう ဖြစ်ပါတယ်။
      - spot:
          もう少[すこ]し <待[ま]とう>。: Let's wait a little longer. | Ayo tunggu sebentar lagi. | နည်းနည်း ထပ်စောင့်ကြစို့။
        error: 待[ま]ちよう
        why: つ becomes とう. | つ menjadi とう. | つ က とう ဖြစ်ပါတယ်။
  you-to-omou:
    means: be thinking of doing | berniat | …မလို့ စိတ်ကူးထားတယ်
    formation: volitional form + と 思[おも]って いる | bentuk ajakan + と 思[おも]って いる | “…စို့” ပုံစံ + と 思[おも]って いる
    explain: This tells someone an intention you have had for a while. と 思[おも]います suits one you have just formed. | Pola ini menyampaikan niat yang sudah ada beberapa waktu. と 思[おも]います untuk niat yang baru muncul. | အရင်ကတည်းက ရှိတဲ့ စိတ်ကူးကို ပြောတာပါ။ အခုမှ ပေါ်တဲ့ စိတ်ကူးဆို と 思[おも]います သုံးပါတယ်။
    mistake:
      wrong: 働[はたら]こう 思[おも]って います。
      right: 働[はたら]こう と 思[おも]って います。
      why: A thought is marked by と. | Isi pikiran ditandai と. | စိတ်ကူးကို と နဲ့ ပြရပါတယ်။
    neighbour:
      〜つもり です: つもり is firmer. | つもり lebih mantap. | つもり က ပိုခိုင်မာပါတယ်။
    examples:
      - 冬[ふゆ] に 試験[しけん] を <受[う]けよう と 思[おも]って います>。: I'm thinking of taking the exam in winter. | Saya berniat ikut ujian musim dingin nanti. | ဆောင်းမှာ စာမေးပွဲ ဖြေမလို့ပါ။
      - バイク を <買[か]おう と 思[おも]って います>。: I'm thinking of buying a motorbike. | Saya berniat membeli motor. | ဆိုင်ကယ် ဝယ်မလို့ စိတ်ကူးထားပါတယ်။
      - 今日[きょう] は 早[はや]く <寝[ね]よう と 思[おも]います>。: I think I'll go to bed early today. | Hari ini saya mau tidur cepat. | ဒီနေ့ စောစော အိပ်မလို့ပါ။
    exercises:
      - choose:
          ギター を <習[なら]おう> と 思[おも]って います。: I'm thinking of learning the guitar. | Saya berniat belajar gitar. | ဂစ်တာ သင်မလို့ပါ။
        wrong:
          習[なら]った: This is the past. | Ini bentuk lampau. | ဒါက အတိတ်ပါ။
          習[なら]って: Use the volitional form. | Pakai bentuk ajakan. | “…စို့” ပုံစံ သုံးပါ။
      - choose:
          日本[にほん] に 住[す]もう <と> 思[おも]って います。: I'm thinking of living in Japan. | Saya berniat tinggal di Jepang. | ဂျပန်မှာ နေမလို့ပါ။
        wrong:
          を: を follows nouns. | を mengikuti kata benda. | を က နာမ်နောက် လိုက်ပါတယ်။
          に: A thought takes と. | Isi pikiran memakai と. | စိတ်ကူးမှာ と သုံးပါတယ်။
      - type:
          アルバイト を <探[さが]そう> と 思[おも]って います。: I'm thinking of looking for part-time work. | Saya berniat mencari kerja sambilan. | အချိန်ပိုင်းအလုပ် ရှာမလို့ပါ။
        from: 探[さが]す
        why: す becomes そう. | す menjadi そう. | す က そう ဖြစ်ပါတယ်။
      - order:
          <勉強[べんきょう] を / 続[つづ]けよう / と / 思[おも]って います>。: I'm thinking of continuing my studies. | Saya berniat meneruskan belajar. | စာဆက်သင်မလို့ပါ။
  yotei:
    means: be scheduled to | dijadwalkan | …ဖို့ အစီအစဉ် ရှိတယ်
    formation: dictionary form + 予定[よてい] です; noun + の + 予定[よてい] です | bentuk kamus + 予定[よてい] です; kata benda + の + 予定[よてい] です | အဘိဓာန်ပုံစံ + 予定[よてい] です; နာမ် + の + 予定[よてい] です
    explain: 予定[よてい] is something already arranged. It works for trains and events as well as people. | 予定[よてい] adalah hal yang sudah diatur. Bisa untuk kereta dan acara, bukan hanya orang. | စီစဉ်ပြီးသား ကိစ္စပါ။ လူအပြင် ရထား၊ ပွဲတွေအတွက်လည်း သုံးနိုင်ပါတယ်။
    mistake:
      wrong: 来年[らいねん] 帰[かえ]ろう 予定[よてい] です。
      right: 来年[らいねん] 帰[かえ]る 予定[よてい] です。
      why: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜つもり です: つもり is a person's own intention. | つもり adalah niat pribadi. | つもり က ကိုယ်ပိုင် ရည်ရွယ်ချက်ပါ။
    examples:
      - 再来年[さらいねん] 卒業[そつぎょう]する <予定[よてい] です>。: I'm due to graduate the year after next. | Saya dijadwalkan lulus dua tahun lagi. | နောက်နှစ်နှစ်မှာ ကျောင်းပြီးဖို့ ရှိပါတယ်။
      - 試験[しけん] は 二時間[にじかん] の <予定[よてい] です>。: The exam is scheduled to last two hours. | Ujian dijadwalkan dua jam. | စာမေးပွဲကို နှစ်နာရီ စီစဉ်ထားပါတယ်။
      - 今年[ことし] は 国[くに] へ 帰[かえ]らない <予定[よてい] です>。: The plan is not to go home this year. | Rencananya tahun ini tidak pulang. | ဒီနှစ် မပြန်ဖို့ စီစဉ်ထားပါတယ်။
    exercises:
      - choose:
          船[ふね] は 三時[さんじ] に 着[つ]く <予定[よてい]> です。: The ship is due at three. | Kapal dijadwalkan tiba pukul tiga. | သင်္ဘော သုံးနာရီမှာ ရောက်ဖို့ ရှိပါတယ်။
        wrong:
          つもり: Ships have no intentions. | Kapal tidak punya niat. | သင်္ဘောမှာ ရည်ရွယ်ချက် မရှိပါဘူး။
          予約[よやく]: This is a booking. | Ini pemesanan. | ဒါက ကြိုမှာတာပါ။
      - choose:
          明日[あした] は 休[やす]み <の> 予定[よてい] です。: I'm scheduled to be off tomorrow. | Besok jadwal saya libur. | မနက်ဖြန် နားဖို့ စီစဉ်ထားပါတယ်။
        wrong:
          だ: Two nouns link with の. | Dua kata benda disambung の. | နာမ်နှစ်ခုကို の နဲ့ ဆက်ပါ။
          を: を needs a verb. | を perlu kata kerja. | を က ကြိယာ လိုပါတယ်။
      - order:
          <京都[きょうと] に / 泊[と]まる / 予定[よてい] / です>。: We're scheduled to stay in Kyoto. | Kami dijadwalkan menginap di Kyoto. | ကျိုတိုမှာ တည်းဖို့ စီစဉ်ထားပါတယ်။
      - spot:
          授業[じゅぎょう] は 来週[らいしゅう] <始[はじ]まる> 予定[よてい] です。: Classes are due to start next week. | Kelas dijadwalkan mulai minggu depan. | အတန်းက နောက်အပတ် စဖို့ ရှိပါတယ်။
        error: 始[はじ]まって
        why: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
  koto-ni-suru:
    means: decide to | memutuskan untuk | …ဖို့ ဆုံးဖြတ်တယ်
    formation: dictionary or ない form + こと に する | bentuk kamus atau ない + こと に する | အဘိဓာန်ပုံစံ၊ ない ပုံစံ + こと に する
    explain: You make the decision yourself. こと に して いる is a rule you keep by choice. | Anda sendiri yang memutuskan. こと に して いる adalah kebiasaan pilihan sendiri. | ကိုယ်တိုင် ဆုံးဖြတ်တာပါ။ こと に して いる က ကိုယ်တိုင်ချမှတ်ထားတဲ့ အလေ့ပါ။
    mistake:
      wrong: やめる に しました。
      right: やめる こと に しました。
      why: A verb needs こと before に. | Kata kerja perlu こと sebelum に. | ကြိယာနဲ့ に ကြားမှာ こと လိုပါတယ်။
    neighbour:
      〜こと に なる: The decision comes from outside. | Keputusan datang dari luar. | ဆုံးဖြတ်ချက်က အပြင်က လာတာပါ။
    examples:
      - 資格[しかく] を 取[と]る <こと に しました>。: I've decided to get a qualification. | Saya memutuskan meraih sertifikat. | လက်မှတ်ယူဖို့ ဆုံးဖြတ်လိုက်ပါတယ်။
      - 車[くるま] は 買[か]わない <こと に しました>。: I've decided not to buy a car. | Saya memutuskan tidak membeli mobil. | ကား မဝယ်ဖို့ ဆုံးဖြတ်လိုက်ပါတယ်။
      - 毎晩[まいばん] 予習[よしゅう]する <こと に して います>。: I make it a rule to prepare every night. | Saya membiasakan belajar dulu tiap malam. | ညတိုင်း စာကြိုကြည့်ဖို့ သတ်မှတ်ထားပါတယ်။
    exercises:
      - choose:
          自分[じぶん] で 考[かんが]えて、 残[のこ]る こと に <しました>。: I thought it over and chose to stay. | Setelah berpikir, saya memutuskan tinggal. | ကိုယ်တိုင် စဉ်းစားပြီး ဆက်နေဖို့ ဆုံးဖြတ်ပါတယ်။
        wrong:
          ありました: ある is existence. | ある berarti ada. | ある က ရှိတာပါ။
          できました: できる takes こと が. | できる memakai こと が. | できる က こと が နဲ့ တွဲပါတယ်။
      - choose:
          お酒[さけ] は <飲[の]まない> こと に しました。: I've decided not to drink. | Saya memutuskan tidak minum alkohol. | အရက် မသောက်ဖို့ ဆုံးဖြတ်လိုက်ပါတယ်။
        wrong:
          飲[の]む: This is deciding to drink. | Ini memutuskan minum. | ဒါက သောက်ဖို့ပါ။
          飲[の]まないで: こと needs a plain form. | こと perlu bentuk biasa. | こと ရှေ့မှာ ရိုးရိုးပုံစံ လိုပါတယ်။
      - order:
          <寮[りょう] を / 出[で]る / こと に / しました>。: I've decided to leave the dormitory. | Saya memutuskan keluar dari asrama. | အဆောင်က ထွက်ဖို့ ဆုံးဖြတ်လိုက်ပါတယ်။
      - spot:
          歩[ある]いて 通[かよ]う こと <に> しました。: I've decided to walk to work. | Saya memutuskan berangkat jalan kaki. | လမ်းလျှောက်သွားဖို့ ဆုံးဖြတ်လိုက်ပါတယ်။
        error: が
        why: A choice takes に. | Pilihan memakai に. | ရွေးချယ်မှုမှာ に သုံးပါတယ်။
  koto-ni-naru:
    means: it has been decided that | telah ditetapkan bahwa | …ဖို့ ဖြစ်လာတယ်
    formation: dictionary or ない form + こと に なる | bentuk kamus atau ない + こと に なる | အဘိဓာန်ပုံစံ၊ ない ပုံစံ + こと に なる
    explain: Others or circumstances settle the matter. こと に なって いる states a standing rule. | Pihak lain atau keadaan yang menentukan. こと に なって いる menyatakan aturan. | သူများ ဒါမှမဟုတ် အခြေအနေက ဆုံးဖြတ်တာပါ။ こと に なって いる က စည်းကမ်းကို ပြပါတယ်။
    mistake:
      wrong: 働[はたら]く こと を なりました。
      right: 働[はたら]く こと に なりました。
      why: なる takes に. | なる memakai に. | なる က に နဲ့ တွဲပါတယ်။
    neighbour:
      〜こと に する: That is your own choice. | Itu pilihan sendiri. | အဲဒါက ကိုယ့်ရွေးချယ်မှုပါ။
    examples:
      - 春[はる] から 大阪[おおさか] で 働[はたら]く <こと に なりました>。: I'm being posted to Osaka from spring. | Mulai musim semi saya ditugaskan di Osaka. | နွေဦးကစပြီး အိုဆာကာမှာ အလုပ်လုပ်ဖို့ ဖြစ်လာပါတယ်။
      - 雨[あめ] で、 試合[しあい] は しない <こと に なりました>。: Because of rain, the match is off. | Karena hujan, pertandingan ditiadakan. | မိုးကြောင့် ပွဲ မကစားဖြစ်တော့ပါဘူး။
      - ここ で 靴[くつ] を 脱[ぬ]ぐ <こと に なって います>。: The rule is to take your shoes off here. | Aturannya, sepatu dilepas di sini. | ဒီမှာ ဖိနပ်ချွတ်ရမယ်လို့ သတ်မှတ်ထားပါတယ်။
    exercises:
      - choose:
          東京[とうきょう] へ 行[い]く こと に <なりました>。: It's been decided for me that I'll go to Tokyo. | Saya ditugaskan pergi ke Tokyo. | တိုကျိုကို သွားရမယ်လို့ သတ်မှတ်ခံရပါတယ်။
        wrong:
          しました: That is my own decision. | Itu keputusan sendiri. | အဲဒါက ကိုယ့်ဆုံးဖြတ်ချက်ပါ။
          ありました: ある is existence. | ある berarti ada. | ある က ရှိတာပါ။
      - choose:
          ごみ は 朝[あさ] <出[だ]す> こと に なって います。: The rule is to put rubbish out in the morning. | Aturannya, sampah dikeluarkan pagi hari. | အမှိုက်ကို မနက် ထုတ်ရမယ်လို့ သတ်မှတ်ထားပါတယ်။
        wrong:
          出[だ]して: こと needs a plain form. | こと perlu bentuk biasa. | こと ရှေ့မှာ ရိုးရိုးပုံစံ လိုပါတယ်။
          出[だ]そう: The volitional can't precede こと. | Bentuk ajakan tidak bisa sebelum こと. | こと ရှေ့မှာ ဒီပုံစံ မလာပါဘူး။
      - order:
          <寮[りょう] に / 入[はい]る / こと に / なりました>。: It's been arranged for me to enter the dormitory. | Saya ditetapkan masuk asrama. | အဆောင်ဝင်ဖို့ ဖြစ်လာပါတယ်။
      - spot:
          私[わたし] が 話[はな]す <こと> に なりました。: It's been decided that I will speak. | Ditetapkan bahwa saya yang berbicara. | ကျွန်တော် ပြောရဖို့ ဖြစ်လာပါတယ်။
        error: の
        why: の can't replace こと here. | の tidak bisa menggantikan こと di sini. | ဒီမှာ こと အစား の မသုံးရပါဘူး။
  purpose-tame-ni:
    means: in order to; for | untuk; demi | …ဖို့အတွက်
    formation: dictionary form + ため に; noun + の + ため に | bentuk kamus + ため に; kata benda + の + ため に | အဘိဓာန်ပုံစံ + ため に; နာမ် + の + ため に
    explain: ため に gives the goal of a deliberate action. After a person, it means for their sake. | ため に menyebut tujuan tindakan yang disengaja. Setelah orang, artinya “demi”. | ため に က တမင်လုပ်တဲ့ အလုပ်ရဲ့ ပန်းတိုင်ကို ပြပါတယ်။ လူနောက်မှာဆို “အတွက်” ပါ။
    mistake:
      wrong: 家族[かぞく] ため に 働[はたら]きます。
      right: 家族[かぞく] の ため に 働[はたら]きます。
      why: A noun needs の. | Kata benda perlu の. | နာမ်မှာ の လိုပါတယ်။
    neighbour:
      見[み] に 行[い]く: That works only with going and coming. | Itu hanya untuk pergi dan datang. | အဲဒါက သွား၊ လာ နဲ့ပဲ တွဲပါတယ်။
    examples:
      - 家[いえ] を 建[た]てる <ため に>、 貯金[ちょきん]して います。: I'm saving in order to build a house. | Saya menabung untuk membangun rumah. | အိမ်ဆောက်ဖို့ ငွေစုနေပါတယ်။
      - 子供[こども] の <ため に> たばこ を やめました。: I quit smoking for my child. | Saya berhenti merokok demi anak. | ကလေးအတွက် ဆေးလိပ် ဖြတ်ခဲ့ပါတယ်။
      - 何[なん] の <ため に> 日本[にほん] へ 来[き]ました か。: What did you come to Japan for? | Untuk apa Anda datang ke Jepang? | ဘာအတွက် ဂျပန်ကို လာတာလဲ။
    exercises:
      - choose:
          大学[だいがく] に <入[はい]る> ため に、 勉強[べんきょう]します。: I study in order to enter university. | Saya belajar untuk masuk universitas. | တက္ကသိုလ်ဝင်ဖို့ စာကျက်ပါတယ်။
        wrong:
          入[はい]った: A goal isn't in the past. | Tujuan bukan masa lalu. | ပန်းတိုင်က အတိတ် မဟုတ်ပါဘူး။
          入[はい]ろう: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
      - choose:
          将来[しょうらい] <の> ため に 頑張[がんば]ります。: I'll work hard for my future. | Saya berjuang demi masa depan. | အနာဂတ်အတွက် ကြိုးစားပါမယ်။
        wrong:
          に: ため links with の. | ため disambung dengan の. | ため ကို の နဲ့ ဆက်ပါ။
          な: This is a noun. | Ini kata benda. | ဒါက နာမ်ပါ။
      - order:
          <母[はは] / の / ため に / 作[つく]りました>。: I made it for my mother. | Saya membuatnya untuk Ibu. | အမေ့အတွက် လုပ်ခဲ့တာပါ။
      - spot:
          発音[はつおん] を <直[なお]す> ため に、 歌[うた] を 歌[うた]います。: I sing to correct my pronunciation. | Saya menyanyi untuk membetulkan pelafalan. | အသံထွက်ပြင်ဖို့ သီချင်းဆိုပါတယ်။
        error: 直[なお]す の
        why: A verb needs no の. | Kata kerja tidak perlu の. | ကြိယာမှာ の မလိုပါဘူး။
  wonder-kana:
    means: I wonder | … ya? | …လား မသိဘူး
    formation: plain form + かな | bentuk biasa + かな | ရိုးရိုးပုံစံ + かな
    explain: かな is a casual question, half to yourself. Nouns and な-adjectives drop だ. After the volitional form it means “maybe I'll”. | かな adalah pertanyaan santai, setengah kepada diri sendiri. Setelah kata benda dan kata sifat な, だ dibuang. Setelah bentuk ajakan, artinya sedang menimbang. | ကိုယ့်ကိုယ်ကို မေးသလို ပြောတာပါ။ နာမ်နဲ့ な နာမဝိသေသနမှာ だ ကို ဖြုတ်ပါ။ “…စို့” ပုံစံနောက်မှာဆို “လုပ်ရင် ကောင်းမလား” ပါ။
    mistake:
      wrong: 明日[あした] は 雨[あめ] だ かな。
      right: 明日[あした] は 雨[あめ] かな。
      why: Drop だ. | Buang だ. | だ ကို ဖြုတ်ပါ။
    neighbour:
      〜でしょう: That is a guess, not a question. | Itu dugaan, bukan pertanyaan. | အဲဒါက ခန့်မှန်းတာပါ။
    examples:
      - 合格[ごうかく]できる <かな>。: I wonder if I can pass. | Bisa lulus tidak, ya? | အောင်ပါ့မလား မသိဘူး။
      - 答[こた]え は どれ <かな>。: Which is the answer, I wonder? | Jawabannya yang mana, ya? | အဖြေက ဘယ်ဟာပါလိမ့်။
      - 森[もり] さん に 相談[そうだん]しよう <かな>。: Maybe I'll talk to Ms Mori. | Apa aku konsultasi ke Bu Mori, ya? | မိုရိဆန်းနဲ့ တိုင်ပင်ရင် ကောင်းမလား။
    exercises:
      - choose:
          バス、 もう 出[で]た <かな>。: I wonder if the bus has left. | Busnya sudah berangkat belum, ya? | ကား ထွက်သွားပြီလား မသိဘူး။
        wrong:
          よ: よ tells someone a fact. | よ memberi tahu fakta. | よ က အသိပေးတာပါ။
          から: から gives a reason. | から memberi alasan. | から က အကြောင်းပြတာပါ။
      - choose:
          お母[かあ]さん、 <元気[げんき]> かな。: I wonder if Mum is well. | Ibu sehat tidak, ya? | အမေ နေကောင်းရဲ့လား မသိဘူး။
        wrong:
          元気[げんき] だ: Drop だ. | Buang だ. | だ ကို ဖြုတ်ပါ။
          元気[げんき] な: な goes before a noun. | な dipakai sebelum kata benda. | な က နာမ်ရှေ့မှာပါ။
      - order:
          <何[なに] / を / 食[た]べよう / かな>。: What shall I eat, I wonder? | Makan apa, ya? | ဘာစားရင် ကောင်းမလဲ။
      - spot:
          この 本[ほん]、 <高[たか]い> かな。: I wonder if this book is expensive. | Buku ini mahal tidak, ya? | ဒီစာအုပ် ဈေးကြီးလား မသိဘူး။
        error: 高[たか]い だ
        why: An い-adjective takes no だ. | Kata sifat い tidak memakai だ. | い နာမဝိသေသနမှာ だ မလိုပါဘူး။
passages:
  my-dream:
    title: Min's essay | Karangan Min | ကိုမင်းရဲ့ စာစီစာကုံး
    lines:
      - ¶ 私[わたし] の 夢[ゆめ] は、 いつか 静岡[しずおか] で ミャンマー 料理[りょうり] の 店[みせ] を 始[はじ]める こと です。: My dream is to start a Myanmar restaurant in Shizuoka some day. | Impian saya adalah suatu hari membuka restoran Myanmar di Shizuoka. | ကျွန်တော့်အိပ်မက်က တစ်နေ့နေ့ ရှီဇူအိုကာမှာ မြန်မာစားသောက်ဆိုင် ဖွင့်ဖို့ပါ။
      - 最初[さいしょ] は 来年[らいねん] 工場[こうじょう] を やめよう と 思[おも]って いました。: At first I meant to quit the factory next year. | Awalnya saya berniat berhenti dari pabrik tahun depan. | အစက နောက်နှစ် စက်ရုံက ထွက်မလို့ပါ။
      - でも、 まだ 貯金[ちょきん] が 足[た]りない ので、 仕事[しごと] を 続[つづ]ける こと に しました。: But my savings aren't enough yet, so I decided to keep working. | Namun tabungan belum cukup, jadi saya memutuskan terus bekerja. | ဒါပေမဲ့ စုငွေ မလောက်သေးလို့ အလုပ်ဆက်လုပ်ဖို့ ဆုံးဖြတ်ပါတယ်။
      - ¶ 再来年[さらいねん]、 資格[しかく] を 取[と]る ため に 料理[りょうり] の 学校[がっこう] に 入学[にゅうがく]する 予定[よてい] です。: The year after next I plan to enter cookery school to get qualified. | Dua tahun lagi saya akan masuk sekolah masak untuk meraih sertifikat. | နောက်နှစ်နှစ်မှာ လက်မှတ်ရဖို့ အချက်အပြုတ်ကျောင်း တက်ပါမယ်။
      - 時間[じかん] が かかって も、 あきらめません。: Even if it takes time, I won't give up. | Meski lama, saya tidak akan menyerah. | အချိန်ကြာလည်း လက်မလျှော့ပါဘူး။
    questions:
      - ask: What will Min do next year? | Apa yang Min lakukan tahun depan? | ကိုမင်း နောက်နှစ် ဘာလုပ်မလဲ။
        right: 工場[こうじょう] で 働[はたら]く
        wrong:
          - 学校[がっこう] に 入[はい]る
          - 店[みせ] を 始[はじ]める
        evidence: 3
      - ask: Why did he change his plan? | Mengapa rencananya berubah? | ဘာလို့ အစီအစဉ် ပြောင်းတာလဲ။
        right: お金[かね] が 少[すく]ない から
        wrong:
          - 時間[じかん] が ない から
          - 学校[がっこう] が 遠[とお]い から
        evidence: 3
  evening-class:
    title: A new evening class | Kelas malam baru | ညသင်တန်းသစ်
    lines:
      - ¶ 来月[らいげつ] から、 試験[しけん] を 受[う]ける 人[ひと] の ため に 新[あたら]しい クラス を 始[はじ]める こと に なりました。: From next month there will be a new class for exam takers. | Mulai bulan depan dibuka kelas baru untuk peserta ujian. | နောက်လကစပြီး စာမေးပွဲဖြေမယ့်သူတွေအတွက် အတန်းသစ် ဖွင့်ပါမယ်။
      - 火曜日[かようび] は 文法[ぶんぽう]、 木曜日[もくようび] は 会話[かいわ] と 発音[はつおん] の 予定[よてい] です。: Tuesday is grammar, and Thursday conversation and pronunciation. | Selasa tata bahasa, Kamis percakapan dan pelafalan. | အင်္ဂါမှာ သဒ္ဒါ၊ ကြာသပတေးမှာ စကားပြောနဲ့ အသံထွက်ပါ။
      - 予習[よしゅう] は しなくて も いい です が、 必[かなら]ず 復習[ふくしゅう]して ください。: You needn't prepare, but be sure to review. | Tidak perlu belajar sebelumnya, tetapi wajib mengulang. | ကြိုကြည့်စရာ မလိုပေမဲ့ မပျက်မကွက် ပြန်နွှေးပါ။
      - ¶ 興味[きょうみ] が ある 人[ひと] は、 金曜日[きんようび] までに 受付[うけつけ] で 申[もう]し込[こ]んで ください。: If interested, apply at reception by Friday. | Yang berminat, daftarlah di resepsionis paling lambat Jumat. | စိတ်ဝင်စားရင် သောကြာ နောက်ဆုံးထား ဧည့်ကြိုမှာ လျှောက်ပါ။
    questions:
      - ask: Which day is for speaking practice? | Hari apa latihan berbicara? | စကားပြော လေ့ကျင့်တာ ဘယ်နေ့လဲ။
        right: 木曜日[もくようび]
        wrong:
          - 火曜日[かようび]
          - 金曜日[きんようび]
        evidence: 2
      - ask: What must students do? | Apa yang wajib dilakukan siswa? | သင်တန်းသားတွေ ဘာလုပ်ရမလဲ။
        right: 復習[ふくしゅう]
        wrong:
          - 予習[よしゅう]
          - 作文[さくぶん]
        evidence: 3
dialogues:
  care-exam:
    title: A reading partner | Teman membaca | စာဖတ်ဖော်
    scene: care-home
    lines:
      - (ani) テスト の 点[てん] が 悪[わる]かった んです。 今年[ことし] の 試験[しけん] は あきらめよう かな。: My test score was bad. Maybe I'll give up on this year's exam. | Nilai tes saya jelek. Apa ujian tahun ini saya lepas saja, ya? | အမှတ် မကောင်းဘူး။ ဒီနှစ်စာမေးပွဲ လက်လျှော့ရမလား။
      - (aoki) 何[なに] が 難[むずか]しい んだ？: What's hard about it? | Apa yang sulit? | ဘာက ခက်တာလဲ။
      - (ani) 会話[かいわ] は 大丈夫[だいじょうぶ] です が、 専門[せんもん] の 言葉[ことば] が 読[よ]めません。: Conversation is fine, but I can't read the technical words. | Percakapan bisa, tetapi istilah teknis tidak terbaca. | စကားပြောက ရပေမဲ့ ပညာရပ်ဝေါဟာရ မဖတ်တတ်ဘူး။
      - (aoki) じゃあ、 毎日[まいにち] 昼[ひる]ご飯[はん] の 後[あと]、 一緒[いっしょ]に 読[よ]もう。: Then let's read together every day after lunch. | Kalau begitu, ayo baca bersama tiap habis makan siang. | ဒါဆို နေ့တိုင်း နေ့လယ်စာစားပြီး အတူဖတ်ကြစို့။
      - (ani) いい んです か。 じゃあ、 やはり 受[う]ける こと に します。: Really? Then I'll take it after all. | Boleh? Kalau begitu, saya jadi ikut. | ရလို့လား။ ဒါဆို ဖြေပါတော့မယ်။
      - (aoki) うん。 体[からだ] の 言葉[ことば] は よく 知[し]って いる よ。 全部[ぜんぶ] 痛[いた]い から ね。: Good. I know all the words for the body. Every part of mine hurts. | Ya. Nama bagian tubuh saya hafal. Semuanya sakit, sih. | အင်း။ ကိုယ်အင်္ဂါ အခေါ်တွေ ကောင်းကောင်းသိတယ်။ အကုန် နာနေတာကိုး။
    questions:
      - ask: What is hard for Ani? | Apa yang sulit bagi Ani? | အာနီအတွက် ဘာခက်လဲ။
        right: Reading technical words | Membaca istilah teknis | ဝေါဟာရ ဖတ်တာ
        wrong:
          - Making conversation | Bercakap-cakap | စကားပြောတာ
          - Finding study time | Mencari waktu belajar | စာကျက်ချိန် ရှာတာ
        evidence: 3
      - ask: What does she decide? | Apa keputusannya? | ဘာဆုံးဖြတ်လိုက်လဲ။
        right: 今年[ことし] 受[う]ける
        wrong:
          - 来年[らいねん] 受[う]ける
          - もう 受[う]けない
        evidence: 5
  after-graduation:
    title: Ken's plan | Rencana Ken | ကဲန်ရဲ့ အစီအစဉ်
    scene: home
    lines:
      - (ono) ケン、 卒業[そつぎょう]したら どう する の？: Ken, what will you do after graduating? | Ken, setelah lulus mau apa? | ကဲန်၊ ကျောင်းပြီးရင် ဘာလုပ်မလဲ။
      - (ken) 大学[だいがく] に 残[のこ]って、 研究[けんきゅう] を 続[つづ]けよう と 思[おも]って いる。: I'm thinking of staying on to do research. | Aku berniat tetap di kampus, meneruskan penelitian. | တက္ကသိုလ်မှာပဲ သုတေသန ဆက်လုပ်မလို့။
      - (ono) まじめ に なった ね。 何[なん] の 研究[けんきゅう]？: You've turned serious. Research on what? | Jadi tekun, ya. Penelitian apa? | ကြိုးစားလာပြီပဲ။ ဘာသုတေသနလဲ။
      - (ken) 人[ひと] が どうして 寝坊[ねぼう]する か、 調[しら]べる んだ。: Finding out why people oversleep. | Meneliti mengapa orang kesiangan. | လူတွေ ဘာလို့ အိပ်ရာထနောက်ကျလဲ လေ့လာမှာ။
      - (ono) 役[やく]に立[た]つ かな。 先生[せんせい] には 相談[そうだん]した？: Will that be useful, I wonder? Have you talked to your professor? | Berguna tidak, ya? Sudah konsultasi dengan dosen? | အသုံးဝင်ပါ့မလား။ ဆရာနဲ့ တိုင်ပင်ပြီးပြီလား။
      - (ken) 今朝[けさ] 会[あ]う 予定[よてい] だった けど、 起[お]きられなくて、 明日[あした] 会[あ]う こと に なった。: I was due to see him this morning, but I couldn't get up, so it's tomorrow now. | Jadwalnya tadi pagi, tapi aku tidak bisa bangun, jadinya besok. | ဒီမနက် တွေ့ဖို့ပဲ၊ မထနိုင်လို့ မနက်ဖြန်မှ တွေ့ဖြစ်မယ်။
    questions:
      - ask: What does Ken want to do after graduating? | Ken ingin apa setelah lulus? | ကဲန် ကျောင်းပြီးရင် ဘာလုပ်ချင်လဲ။
        right: 研究[けんきゅう] を する
        wrong:
          - 先生[せんせい] に なる
          - 会社[かいしゃ] に 入[はい]る
        evidence: 2
      - ask: When will he see his professor? | Kapan ia bertemu dosennya? | ဆရာနဲ့ ဘယ်တော့ တွေ့မလဲ။
        right: 明日[あした]
        wrong:
          - 今朝[けさ]
          - 今晩[こんばん]
        evidence: 6
checked: 二十歳[はたち] 何[なん] 後[あと]
