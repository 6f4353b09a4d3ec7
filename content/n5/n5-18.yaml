words:
  教室:
    - classroom | ruang kelas | စာသင်ခန်း
    - 教室[きょうしつ] に 学生[がくせい] が 十人[じゅうにん] います。: There are ten students in the classroom. | Di ruang kelas ada sepuluh murid. | စာသင်ခန်းမှာ ကျောင်းသား ဆယ်ယောက် ရှိပါတယ်။
  思う:
    - to think; to feel | merasa; mengira | ထင်တယ်
    - この 町[まち] を どう 思[おも]います か。: What do you think of this town? | Bagaimana menurut Anda kota ini? | ဒီမြို့ကို ဘယ်လို ထင်လဲ။
  言葉:
    - word; language | kata; bahasa | စကားလုံး
    - 毎日[まいにち] 新[あたら]しい 言葉[ことば] を 習[なら]います。: I learn new words every day. | Tiap hari saya belajar kata baru. | နေ့တိုင်း စကားလုံးသစ် သင်ပါတယ်။
  易しい:
    - easy | mudah | လွယ်တဲ့
    - 易[やさ]しい 日本語[にほんご] で 話[はな]して ください。: Please speak in easy Japanese. | Bicaralah dengan bahasa Jepang yang mudah. | လွယ်တဲ့ ဂျပန်စကားနဲ့ ပြောပါ။
  ひらがな:
    - hiragana | hiragana | ဟီရဂန
    - 漢字[かんじ] の 上[うえ] に ひらがな を 書[か]きます。: I write hiragana above the kanji. | Saya menulis hiragana di atas kanji. | ခန်းဂျီးပေါ်မှာ ဟီရဂန ရေးပါတယ်။
  宿題:
    - homework | pekerjaan rumah | အိမ်စာ
    - 先生[せんせい] に 宿題[しゅくだい] を 出[だ]しました。: I handed my homework to the teacher. | Saya menyerahkan PR kepada guru. | ဆရာ့ဆီ အိမ်စာ ထပ်ခဲ့ပါတယ်။
  答える:
    - to answer | menjawab | ဖြေတယ်
    - 質問[しつもん] に 答[こた]えて ください。: Please answer the question. | Jawablah pertanyaannya. | မေးခွန်းကို ဖြေပါ။
  辞書:
    - dictionary | kamus | အဘိဓာန်
    - 言葉[ことば] が 分[わ]からない 時[とき]、 辞書[じしょ] を 見[み]ます。: When I don't know a word, I look in the dictionary. | Saat tidak tahu kata, saya melihat kamus. | စကားလုံး မသိရင် အဘိဓာန် ကြည့်ပါတယ်။
  〜ページ:
    - page | halaman | စာမျက်နှာ
    - 本[ほん] の 二十[にじゅう] ページ を 読[よ]みましょう。: Let's read page twenty. | Mari membaca halaman dua puluh. | စာမျက်နှာ ၂၀ ကို ဖတ်ရအောင်။
  初めて:
    - for the first time | pertama kali | ပထမဆုံးအကြိမ်
    - 日本[にほん] で 初[はじ]めて 雪[ゆき] を 見[み]ました。: I saw snow for the first time in Japan. | Saya pertama kali melihat salju di Jepang. | ဂျပန်မှာ နှင်းကို ပထမဆုံး မြင်ဖူးပါတယ်။
  意味:
    - meaning | arti | အဓိပ္ပာယ်
    - この 言葉[ことば] の 意味[いみ] は 何[なん] です か。: What is the meaning of this word? | Apa arti kata ini? | ဒီစကားလုံးရဲ့ အဓိပ္ပာယ်က ဘာလဲ။
  覚える:
    - to memorise | menghafal | မှတ်သားတယ်
    - 皆[みな]さん の なまえ を 全部[ぜんぶ] 覚[おぼ]えました。: I have memorised all your names. | Nama Anda semua sudah saya hafal. | အားလုံးရဲ့ နာမည် မှတ်မိပါပြီ။
  鉛筆:
    - pencil | pensil | ခဲတံ
    - テスト は 鉛筆[えんぴつ] で 書[か]きます。: We write the test in pencil. | Tes ditulis dengan pensil. | စာမေးပွဲကို ခဲတံနဲ့ ရေးပါတယ်။
  クラス:
    - class (group) | kelas (rombongan) | အတန်း
    - エマ さん と 同[おな]じ クラス です。: I'm in the same class as Emma. | Saya sekelas dengan Emma. | အမ်မာဆန်းနဲ့ တစ်တန်းတည်းပါ။
  なぜ:
    - why (formal) | mengapa | အဘယ်ကြောင့်
    - なぜ 空[そら] は 青[あお]い の です か。: Why is the sky blue? | Mengapa langit biru? | ကောင်းကင်က ဘာကြောင့် ပြာတာလဲ။
  授業:
    - lesson | pelajaran | စာသင်ချိန်
    - 日本語[にほんご] の 授業[じゅぎょう] は 夜[よる] です。: The Japanese lesson is in the evening. | Pelajaran bahasa Jepang pada malam hari. | ဂျပန်စာချိန်က ညပိုင်းပါ။
  考える:
    - to think over | memikirkan | စဉ်းစားတယ်
    - よく 考[かんが]えて から 決[き]めます。: I'll decide after thinking it over. | Saya putuskan setelah berpikir baik-baik. | သေချာ စဉ်းစားပြီးမှ ဆုံးဖြတ်ပါမယ်။
  問題:
    - problem; test question | masalah; soal | ပြဿနာ; ပုစ္ဆာ
    - テスト の 問題[もんだい] は 難[むずか]しかった です。: The test questions were hard. | Soal tesnya sulit. | စာမေးပွဲ ပုစ္ဆာတွေ ခက်ပါတယ်။
  消しゴム:
    - eraser | penghapus | ခဲဖျက်
    - 消[け]しゴム で 絵[え] を 消[け]しました。: I rubbed out the drawing with an eraser. | Gambarnya saya hapus dengan penghapus. | ပုံကို ခဲဖျက်နဲ့ ဖျက်ပါတယ်။
  カタカナ:
    - katakana | katakana | ခတခန
    - 外国[がいこく] の なまえ は カタカナ で 書[か]きます。: Foreign names are written in katakana. | Nama asing ditulis dengan katakana. | နိုင်ငံခြားနာမည်ကို ခတခနနဲ့ ရေးပါတယ်။
  試験:
    - exam | ujian | စာမေးပွဲ
    - 一月[いちがつ] に 介護[かいご] の 試験[しけん] が あります。: The care exam is in January. | Bulan Januari ada ujian perawatan. | ဇန်နဝါရီမှာ ပြုစုရေး စာမေးပွဲ ရှိပါတယ်။
  調べる:
    - to look up | mencari tahu | ရှာဖွေစစ်ဆေးတယ်
    - スマホ で バス の 時間[じかん] を 調[しら]べます。: I look up bus times on my phone. | Saya mencari jadwal bus di ponsel. | ဖုန်းနဲ့ ကားချိန် ရှာပါတယ်။
  留学生:
    - overseas student | mahasiswa asing | ပညာတော်သင်
    - この 大学[だいがく] は 留学生[りゅうがくせい] が 多[おお]い です。: This university has many overseas students. | Di universitas ini banyak mahasiswa asing. | ဒီတက္ကသိုလ်မှာ ပညာတော်သင် များပါတယ်။
  例えば:
    - for example | misalnya | ဥပမာ
    - あまい 物[もの]、 例[たと]えば ケーキ が 好[す]き です。: I like sweet things, for example cake. | Saya suka yang manis, misalnya kue. | အချို၊ ဥပမာ ကိတ် ကြိုက်ပါတယ်။
  パソコン:
    - computer | komputer | ကွန်ပျူတာ
    - 事務所[じむしょ] の パソコン を 使[つか]います。: I use the office computer. | Saya memakai komputer kantor. | ရုံးခန်းက ကွန်ပျူတာ သုံးပါတယ်။
  作文:
    - composition | karangan | စာစီစာကုံး
    - 家族[かぞく] の 作文[さくぶん] を 書[か]きました。: I wrote a composition about my family. | Saya menulis karangan tentang keluarga. | မိသားစုအကြောင်း စာစီစာကုံး ရေးခဲ့ပါတယ်။
  頑張る:
    - to do one's best | berusaha keras | ကြိုးစားတယ်
    - 明日[あした] の 試合[しあい]、 頑張[がんば]って ください。: Do your best in tomorrow's match. | Berjuanglah di pertandingan besok. | မနက်ဖြန်ပွဲမှာ ကြိုးစားပါ။
  〜語:
    - language of | bahasa … | ဘာသာစကား
    - うち では ミャンマー 語[ご] を 話[はな]します。: At home I speak Burmese. | Di rumah saya berbahasa Myanmar. | အိမ်မှာ မြန်မာစကား ပြောပါတယ်။
  大事:
    - important | penting | အရေးကြီးတဲ့
    - 大事[だいじ] な 話[はなし] です から、 よく 聞[き]いて。: This is important, so listen well. | Ini hal penting, dengarkan baik-baik. | အရေးကြီးလို့ သေချာ နားထောင်။
  だいたい:
    - roughly; mostly | kurang lebih | အကြမ်းဖျင်း
    - 全部[ぜんぶ] じゃありません が、 だいたい 分[わ]かりました。: Not all, but I understood most of it. | Tidak semua, tetapi kurang lebih mengerti. | အကုန်မဟုတ်ပေမဲ့ အကြမ်းဖျင်း နားလည်ပါတယ်။
  教科書:
    - textbook | buku pelajaran | ဖတ်စာအုပ်
    - 授業[じゅぎょう] で この 教科書[きょうかしょ] を 使[つか]います。: We use this textbook in class. | Di kelas kami memakai buku pelajaran ini. | အတန်းမှာ ဒီဖတ်စာအုပ် သုံးပါတယ်။
  やる:
    - to do (casual) | mengerjakan | လုပ်တယ် (အပြောသုံး)
    - 宿題[しゅくだい] は 今晩[こんばん] やります。: I'll do my homework tonight. | PR saya kerjakan malam ini. | အိမ်စာ ဒီည လုပ်မယ်။
  半分:
    - one half | separuh | တစ်ဝက်
    - りんご を 半分[はんぶん] に 切[き]ります。: I cut the apple in half. | Apel saya belah dua. | ပန်းသီးကို တစ်ဝက်ခြမ်းပါတယ်။
  変:
    - strange | aneh | ထူးဆန်းတဲ့
    - 機械[きかい] の 音[おと] が 変[へん] です。: The machine sounds strange. | Bunyi mesinnya aneh. | စက်သံက ထူးဆန်းနေပါတယ်။
  しかし:
    - however | namun | သို့သော်
    - 薬局[やっきょく] に 行[い]きました。 しかし、 休[やす]み でした。: I went to the pharmacy. However, it was closed. | Saya ke apotek. Namun, tutup. | ဆေးဆိုင် သွားပါတယ်။ သို့သော် ပိတ်ထားပါတယ်။
kanji:
  校:
    - school | sekolah | ကျောင်း
    - Under a big <tree>, children <mingle> at <school>. | Di bawah <pohon>, anak-anak <berbaur> di <sekolah>. | <သစ်ပင်> အောက် ကလေးတွေ <ရောယှက်> ကစားရာက <ကျောင်း> ပါ။
  聞:
    - hear | mendengar | နားထောင်
    - At the <gate>, press your <ear> close to <hear>. | Di <gerbang>, tempelkan <telinga> untuk <mendengar>. | <ဂိတ်တံခါး> မှာ <နား> ကပ်ပြီး <နားထောင်> ပါတယ်။
  新:
    - new | baru | အသစ်
    - <Stand> by a <tree> and swing an <axe>; the cut wood smells <new>. | <Berdiri> dekat <pohon>, ayunkan <kapak>, dapatlah kayu <baru>. | <မတ်တတ်ရပ်> ပြီး <သစ်ပင်> ကို <ပုဆိန်> နဲ့ ခုတ်တော့ သစ်သား <အသစ်> ရပါတယ်။
  古:
    - old | lama | ဟောင်း
    - A tale passed <ten> times from <mouth> to mouth is <old>. | Kabar yang <sepuluh> kali berpindah <mulut> sudah <lama>. | အကြိမ် <တစ်ဆယ်> <ပါးစပ်> ကူးပြီးတဲ့ သတင်းက <ဟောင်း> ပါပြီ။
  少:
    - few | sedikit | နည်း
    - Cut a <small> pile with a <slash>, and you have <few>. | Tumpukan <kecil> dibelah <garis miring>, sisanya <sedikit>. | <သေး> တဲ့ အပုံကို <မျဉ်းစောင်း> နဲ့ ခွဲတော့ ပို <နည်း> သွားပါတယ်။
grammar:
  ta-form:
    means: did (plain past) | lampau biasa | …ခဲ့တယ် (ရိုးရိုးပုံ)
    formation: て → た, で → だ | て → た, で → だ | て → た၊ で → だ
    explain: This is the plain form of ました. Make it exactly like the て form. | Ini bentuk biasa dari ました. Caranya sama dengan bentuk て. | ました ရဲ့ ရိုးရိုးပုံပါ။ て ပုံစံအတိုင်း ပြောင်းပါ။
    mistake:
      wrong: 作文[さくぶん] を 書[か]きた。
      right: 作文[さくぶん] を 書[か]いた。
      why: く becomes いた. | く menjadi いた. | く က いた ဖြစ်ပါတယ်။
    neighbour:
      〜ました: Same meaning, but polite. | Sama, tetapi sopan. | အတူတူပဲ၊ ယဉ်ကျေးပုံပါ။
    slip: verb-group
    examples:
      - 授業[じゅぎょう] が <終[お]わった>。: The lesson is over. | Pelajaran selesai. | အတန်း ပြီးပြီ။
      - 辞書[じしょ] を <借[か]りた>。: I borrowed a dictionary. | Aku meminjam kamus. | အဘိဓာန် ငှားခဲ့တယ်။
      - あ、 先生[せんせい] が <来[き]た>。: Oh, the teacher's here. | Oh, guru datang. | ဟော၊ ဆရာ လာပြီ။
    exercises:
      - choose:
          手紙[てがみ] を <読[よ]んだ>。: I read the letter. (past) | Aku sudah membaca surat. | စာ ဖတ်ခဲ့တယ်။
        wrong:
          読[よ]みた: む becomes んだ. | む menjadi んだ. | む က んだ ပါ။
          読[よ]む: This is not past. | Ini bukan lampau. | အတိတ် မဟုတ်ပါဘူး။
      - choose:
          昨日[きのう]、 海[うみ] に <行[い]った>。: I went to the sea yesterday. | Kemarin aku ke laut. | မနေ့က ပင်လယ် သွားခဲ့တယ်။
        wrong:
          行[い]いた: 行[い]く is an exception. | 行[い]く pengecualian. | 行[い]く က ခြွင်းချက်ပါ။
          行[い]く: This is not past. | Ini bukan lampau. | အတိတ် မဟုတ်ပါဘူး။
      - type:
          先生[せんせい] と <話[はな]した>。: I talked to the teacher. (plain) | Aku sudah bicara dengan guru. (biasa) | ဆရာနဲ့ ပြောခဲ့တယ်။ (ရိုးရိုးပုံ)
        from: 話[はな]す
        why: す becomes した. | す menjadi した. | す က した ပါ။
      - spot:
          プール で <泳[およ]いだ>。: I swam in the pool. | Aku berenang di kolam. | ကန်မှာ ရေကူးခဲ့တယ်။
        error: 泳[およ]いた
        why: ぐ becomes いだ. | ぐ menjadi いだ. | ぐ က いだ ပါ။
  nakatta:
    means: did not (plain) | tidak (lampau biasa) | မ…ခဲ့ဘူး
    formation: ない → なかった | ない → なかった | ない → なかった
    explain: This is the plain form of ませんでした. ない changes like an い-adjective. | Ini bentuk biasa dari ませんでした. ない berubah seperti kata sifat い. | ませんでした ရဲ့ ရိုးရိုးပုံပါ။ い နာမဝိသေသနလို ပြောင်းပါတယ်။
    mistake:
      wrong: 昨日[きのう] は 寝[ね]ない だった。
      right: 昨日[きのう] は 寝[ね]なかった。
      why: ない itself goes into the past. | ない sendiri yang diubah. | ない ကိုယ်တိုင် ပြောင်းပါတယ်။
    neighbour:
      〜て いない: That is “not yet”. | Itu “belum”. | အဲဒါက “မ…သေး” ပါ။
    examples:
      - 意味[いみ] が <分[わ]からなかった>。: I didn't get the meaning. | Aku tadi tidak paham artinya. | အဓိပ္ပာယ် နားမလည်ခဲ့ဘူး။
      - 昨日[きのう] は 宿題[しゅくだい] が <なかった>。: There was no homework yesterday. | Kemarin tidak ada PR. | မနေ့က အိမ်စာ မရှိဘူး။
      - 今朝[けさ] は 何[なに] も <食[た]べなかった>。: I ate nothing this morning. | Tadi pagi aku tidak makan apa-apa. | ဒီမနက် ဘာမှ မစားခဲ့ဘူး။
    exercises:
      - choose:
          昨日[きのう] は 雨[あめ] が <降[ふ]らなかった>。: It didn't rain yesterday. | Kemarin tidak hujan. | မနေ့က မိုးမရွာဘူး။
        wrong:
          降[ふ]らない: This is not past. | Ini bukan lampau. | အတိတ် မဟုတ်ပါဘူး။
          降[ふ]った: This says it did. | Ini berarti hujan. | ဒါက ရွာခဲ့တာပါ။
      - choose:
          辞書[じしょ] は <使[つか]わなかった>。: I didn't use a dictionary. | Aku tadi tidak memakai kamus. | အဘိဓာန် မသုံးခဲ့ဘူး။
        wrong:
          使[つか]いなかった: う becomes わ. | う menjadi わ. | う က わ ပါ။
          使[つか]わないかった: Drop the い. | Buang い. | い ဖြုတ်ပါ။
      - type:
          ケン は <来[こ]なかった>。: Ken didn't come. (plain) | Ken tadi tidak datang. (biasa) | ကဲန် မလာခဲ့ဘူး။ (ရိုးရိုးပုံ)
        from: 来[く]る
        why: Start from 来[こ]ない. | Mulai dari 来[こ]ない. | 来[こ]ない ကနေ ပြောင်းပါ။
      - spot:
          その 店[みせ] は <知[し]らなかった>。: I didn't know that shop. | Dulu aku tidak tahu toko itu. | အဲဒီဆိုင်ကို မသိခဲ့ဘူး။
        error: 知[し]りなかった
        why: る becomes ら. | る menjadi ら. | る က ら ပါ။
  plain-da:
    means: is; was (plain) | です bentuk biasa | です ရဲ့ ရိုးရိုးပုံ
    formation: です → だ, でした → だった | です → だ, でした → だった | です → だ၊ でした → だった
    explain: Nouns and な-adjectives take だ and だった, and じゃない in the negative. い-adjectives never take だ. | Kata benda dan kata sifat な memakai だ, だった, dan じゃない. Kata sifat い tanpa だ. | နာမ်နဲ့ な နာမဝိသေသနမှာ だ၊ だった၊ じゃない သုံးပါတယ်။ い မှာ だ မထည့်ရပါဘူး။
    mistake:
      wrong: この 本[ほん] は 易[やさ]しい だ。
      right: この 本[ほん] は 易[やさ]しい。
      why: い-adjectives take no だ. | Kata sifat い tanpa だ. | い မှာ だ မလိုပါဘူး။
    neighbour:
      〜です: です is polite. | です sopan. | です က ယဉ်ကျေးပုံပါ။
    examples:
      - 明日[あした] は 試験[しけん] <だ>。: Tomorrow's the exam. | Besok ujian. | မနက်ဖြန် စာမေးပွဲပဲ။
      - 教室[きょうしつ] は 静[しず]か <だった>。: The classroom was quiet. | Kelas tadi tenang. | စာသင်ခန်း တိတ်နေခဲ့တယ်။
      - 父[ちち] は 医者[いしゃ] <だった>。: My father was a doctor. | Ayahku dulu dokter. | အဖေက ဆရာဝန် ဖြစ်ခဲ့တယ်။
    exercises:
      - choose:
          おととい は 休[やす]み <だった>。: Two days ago was a day off. | Kemarin lusa libur. | တစ်နေ့က နားရက်ပါ။
        wrong:
          だ: This is not past. | Ini bukan lampau. | အတိတ် မဟုတ်ပါဘူး။
          かった: That is for い-adjectives. | Itu untuk kata sifat い. | အဲဒါ い အတွက်ပါ။
      - choose:
          この 辞書[じしょ] は 便利[べんり] <だ>。: This dictionary is handy. | Kamus ini praktis. | ဒီအဘိဓာန် အဆင်ပြေတယ်။
        wrong:
          な: な needs a noun. | な perlu benda. | な မှာ နာမ် လိုပါတယ်။
          じゃない: This is negative. | Ini negatif. | ဒါက အငြင်းပါ။
      - type:
          宿題[しゅくだい] は 大変[たいへん] <だった>。: The homework was tough. (plain) | PR-nya tadi berat. (biasa) | အိမ်စာ ခက်ခဲ့တယ်။ (ရိုးရိုးပုံ)
        from: でした
        why: でした becomes だった. | でした menjadi だった. | でした က だった ပါ။
      - spot:
          授業[じゅぎょう] は <楽[たの]しかった>。: The lesson was fun. | Pelajaran tadi menyenangkan. | အတန်းက ပျော်စရာကောင်းခဲ့တယ်။
        error: 楽[たの]しい だった
        why: い-adjectives use かった. | Kata sifat い memakai かった. | い မှာ かった ပါ။
  to-omou:
    means: I think that | saya kira | …လို့ ထင်တယ်
    formation: plain form + と 思[おも]います | bentuk biasa + と 思[おも]います | ရိုးရိုးပုံ + と 思[おも]います
    explain: The opinion comes first, in the plain form. Nouns and な-adjectives keep だ. | Pendapat disebut dulu dalam bentuk biasa. Kata benda dan kata sifat な memakai だ. | အမြင်ကို ရိုးရိုးပုံနဲ့ အရင်ပြောပါ။ နာမ်နဲ့ な မှာ だ ထည့်ပါ။
    mistake:
      wrong: 高[たか]い だ と 思[おも]います。
      right: 高[たか]い と 思[おも]います。
      why: い-adjectives take no だ. | Kata sifat い tanpa だ. | い မှာ だ မလိုပါဘူး။
    neighbour:
      〜でしょう: That is a less personal guess. | Itu perkiraan umum. | အဲဒါက ယေဘုယျ ခန့်မှန်းတာပါ။
    examples:
      - 漢字[かんじ] は 面白[おもしろ]い <と 思[おも]います>。: I think kanji are interesting. | Menurut saya kanji menarik. | ခန်းဂျီးက စိတ်ဝင်စားစရာ ကောင်းတယ်လို့ ထင်ပါတယ်။
      - 先生[せんせい] は 教室[きょうしつ] だ <と 思[おも]います>。: I think the teacher is in the classroom. | Saya kira guru di kelas. | ဆရာ စာသင်ခန်းထဲမှာ ရှိတယ်လို့ ထင်ပါတယ်။
      - バス は もう 来[こ]ない <と 思[おも]います>。: I don't think any more buses will come. | Saya kira bus tidak datang lagi. | ကား မလာတော့ဘူး ထင်ပါတယ်။
    exercises:
      - choose:
          これ が 正[ただ]しい <と> 思[おも]います。: I think this is right. | Saya kira ini benar. | ဒါ မှန်တယ်လို့ ထင်ပါတယ်။
        wrong:
          を: A thought takes と. | Pikiran memakai と. | အထင်မှာ と ပါ။
          が: が would mean “but”. | が berarti “tetapi”. | が က “ပေမဲ့” ပါ။
      - choose:
          エマ さん は もう <帰[かえ]った> と 思[おも]います。: I think Emma has gone home. | Saya kira Emma sudah pulang. | အမ်မာဆန်း ပြန်သွားပြီ ထင်ပါတယ်။
        wrong:
          帰[かえ]る: This is future. | Ini akan datang. | ဒါက အနာဂတ်ပါ။
          帰[かえ]って: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
      - order:
          練習[れんしゅう] が <必要[ひつよう] / だ / と / 思[おも]います>。: I think practice is needed. | Saya kira latihan itu perlu. | လေ့ကျင့်ဖို့ လိုတယ် ထင်ပါတယ်။
      - spot:
          明日[あした] は 雪[ゆき] <だ> と 思[おも]います。: I think it will snow tomorrow. | Saya kira besok turun salju. | မနက်ဖြန် နှင်းကျမယ် ထင်ပါတယ်။
        error: の
        why: A noun takes だ. | Benda memakai だ. | နာမ်မှာ だ ပါ။
  quoting-to-iu:
    means: said that | berkata bahwa | …လို့ ပြောတယ်
    formation: plain form or quotation + と 言[い]いました | bentuk biasa atau kutipan + と 言[い]いました | ရိုးရိုးပုံ၊ ကိုးကားစကား + と 言[い]いました
    explain: と closes what was said. The words keep the tense that the speaker used. | と menutup isi ucapan. Waktunya tetap seperti saat diucapkan. | と က “လို့” ပါ။ ပြောစဉ်က ကာလအတိုင်း ထားပါတယ်။
    mistake:
      wrong: 行[い]く を 言[い]いました。
      right: 行[い]く と 言[い]いました。
      why: A quotation takes と. | Kutipan memakai と. | ကိုးကားရာမှာ と ပါ။
    neighbour:
      〜と 思[おも]います: That reports a thought. | Itu isi pikiran. | အဲဒါက အထင်ပါ။
    examples:
      - 医者[いしゃ] は 風邪[かぜ] だ <と 言[い]いました>。: The doctor said it was a cold. | Dokter berkata itu flu. | အအေးမိတာလို့ ဆရာဝန် ပြောပါတယ်။
      - 母[はは] は 「頑張[がんば]って」 <と 言[い]いました>。: Mother said, “Do your best.” | Ibu berkata, “Semangat.” | အမေက “ကြိုးစား” လို့ ပြောပါတယ်။
      - 姉[あね] は 疲[つか]れた <と 言[い]いました>。: My sister said she was tired. | Kakak berkata dia lelah. | အစ်မက ပင်ပန်းတယ်လို့ ပြောပါတယ်။
    exercises:
      - choose:
          兄[あに] は 忙[いそが]しい <と> 言[い]いました。: My brother said he was busy. | Kakak berkata dia sibuk. | အစ်ကိုက မအားဘူးလို့ ပြောပါတယ်။
        wrong:
          を: Quotations take と. | Kutipan memakai と. | ကိုးကားရာမှာ と ပါ။
          に: に marks the listener. | に menandai pendengar. | に က နားထောင်သူပါ။
      - choose:
          ケン さん は 明日[あした] <来[く]る> と 言[い]いました。: Ken said he would come tomorrow. | Ken berkata akan datang besok. | မနက်ဖြန် လာမယ်လို့ ကဲန် ပြောပါတယ်။
        wrong:
          来[き]た: The coming is still ahead. | Dia belum datang. | မလာရသေးပါဘူး။
          来[こ]ない: This is negative. | Ini negatif. | ဒါက အငြင်းပါ။
      - order:
          先生[せんせい] は <何[なん] / と / 言[い]いました / か>。: What did the teacher say? | Guru berkata apa? | ဆရာ ဘာပြောလဲ။
      - spot:
          父[ちち] は 元気[げんき] <だ> と 言[い]いました。: Father said he was well. | Ayah berkata dia sehat. | နေကောင်းတယ်လို့ အဖေ ပြောပါတယ်။
        error: な
        why: Use だ before と. | Pakai だ sebelum と. | と ရှေ့မှာ だ ပါ။
  describing-clause:
    means: the thing that … | benda yang … | …တဲ့ နာမ်
    formation: plain clause + noun | klausa bentuk biasa + benda | ရိုးရိုးပုံ + နာမ်
    explain: A whole clause can describe a noun by standing before it. No joining word is needed. | Klausa penerang diletakkan di depan benda. Tidak ada kata “yang”. | အထူးပြုတဲ့ စကားကို နာမ်ရှေ့ ထားပါ။ “တဲ့” အတွက် ဘာမှ မထည့်ရပါဘူး။
    mistake:
      wrong: これ は 買[か]った の 本[ほん] です。
      right: これ は 買[か]った 本[ほん] です。
      why: No の after a verb. | Tanpa の setelah kata kerja. | ကြိယာနောက် の မလိုပါဘူး။
    neighbour:
      〜の 〜: の links two nouns. | の menyambung dua benda. | の က နာမ်ချင်း ဆက်တာပါ။
    examples:
      - <昨日[きのう] 習[なら]った 言葉[ことば]> を 使[つか]います。: I use the words I learned yesterday. | Saya memakai kata yang dipelajari kemarin. | မနေ့က သင်တဲ့ စကားလုံး သုံးပါတယ်။
      - <母[はは] が 作[つく]る 料理[りょうり]> は 辛[から]い です。: The food my mother makes is spicy. | Masakan yang dibuat ibu pedas. | အမေချက်တဲ့ ဟင်းက စပ်ပါတယ်။
      - <分[わ]からない 人[ひと]> は います か。: Is there anyone who doesn't understand? | Ada yang tidak mengerti? | နားမလည်တဲ့သူ ရှိလား။
    exercises:
      - choose:
          これ は 京都[きょうと] で <撮[と]った> 写真[しゃしん] です。: This is a photo I took in Kyoto. | Ini foto yang saya ambil di Kyoto. | ဒါ ကျိုတိုမှာ ရိုက်ခဲ့တဲ့ ပုံပါ။
        wrong:
          撮[と]った の: No の is needed. | Tanpa の. | の မလိုပါဘူး။
          撮[と]って: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
      - choose:
          <にく を 食[た]べない 人[ひと]> も います。: Some people don't eat meat. | Ada juga orang yang tidak makan daging. | အသားမစားတဲ့သူလည်း ရှိပါတယ်။
        wrong:
          人[ひと] 食[た]べない にく を: The noun comes last. | Bendanya di akhir. | နာမ်က နောက်ဆုံးပါ။
          にく を 食[た]べる 人[ひと]: These people do eat it. | Ini yang makan. | ဒါက စားတဲ့သူပါ။
      - order:
          <兄[あに] に / もらった / 時計[とけい] を / なくしました>。: I lost the watch I got from my brother. | Jam pemberian kakak hilang. | အစ်ကို့ဆီက ရတဲ့ နာရီ ပျောက်ပါတယ်။
      - spot:
          明日[あした] <着[き]る> 服[ふく] を 洗[あら]います。: I'll wash the clothes I'll wear tomorrow. | Saya mencuci baju yang dipakai besok. | မနက်ဖြန် ဝတ်မယ့် အဝတ် လျှော်မယ်။
        error: 着[き]る の
        why: No の is needed. | Tanpa の. | の မလိုပါဘူး။
passages:
  exam-notice:
    title: About the exam | Tentang ujian | စာမေးပွဲအကြောင်း
    lines:
      - ¶ 金曜日[きんようび] の 試験[しけん] は、 いつも の 教室[きょうしつ] の 隣[となり] で します。: Friday's exam is next door to the usual classroom. | Ujian Jumat diadakan di sebelah kelas biasa. | သောကြာ စာမေးပွဲကို ခါတိုင်းအခန်းရဲ့ ဘေးမှာ စစ်ပါမယ်။
      - 問題[もんだい] の 半分[はんぶん] は 教科書[きょうかしょ] で 習[なら]った 言葉[ことば] で、 半分[はんぶん] は 作文[さくぶん] です。: Half is words from the textbook, and half is composition. | Separuh soal kata dari buku, separuh karangan. | တစ်ဝက်က ဖတ်စာထဲက စကားလုံး၊ တစ်ဝက်က စာစီစာကုံးပါ။
      - 鉛筆[えんぴつ] と 消[け]しゴム が 必要[ひつよう] です。 辞書[じしょ] で 調[しら]べて は いけません。: You need a pencil and eraser. You must not use a dictionary. | Perlu pensil dan penghapus. Dilarang membuka kamus. | ခဲတံနဲ့ ခဲဖျက် လိုပါတယ်။ အဘိဓာန် မကြည့်ရပါဘူး။
      - みんな、頑張[がんば]って ください。: Do your best, everyone. | Semuanya, berusahalah sebaik-baiknya. | အားလုံး ကြိုးစားကြပါ။
    questions:
      - ask: What is banned? | Apa yang dilarang? | ဘာ မသုံးရလဲ။
        right: 辞書[じしょ]
        wrong:
          - 鉛筆[えんぴつ]
          - 消[け]しゴム
        evidence: 3
      - ask: What is in the exam? | Apa isi ujiannya? | ဘာတွေ စစ်မလဲ။
        right: 言葉[ことば] と 作文[さくぶん]
        wrong:
          - 言葉[ことば] と 歌[うた]
          - 作文[さくぶん] と 絵[え]
        evidence: 2
  first-word:
    title: Ani's composition | Karangan Ani | အာနီရဲ့ စာစီစာကုံး
    lines:
      - ¶ 仕事[しごと] で 初[はじ]めて 覚[おぼ]えた 言葉[ことば] は 「ゆっくり」 だった。: The first word I learned at work was “slowly”. | Kata pertama yang kuhafal di tempat kerja adalah “pelan-pelan”. | အလုပ်မှာ ပထမဆုံး မှတ်မိတဲ့ စကားလုံးက “ဖြည်းဖြည်း” ပါ။
      - 車[くるま]いす を 押[お]す 時[とき]、 青木[あおき] さん が いつも そう 言[い]った。: Mr Aoki always said it when I pushed his wheelchair. | Pak Aoki selalu mengatakannya saat kursi rodanya kudorong. | ဘီးတပ်ကုလားထိုင် တွန်းတိုင်း အာအိုကိဆန်း ပြောတယ်။
      - わたし は 意味[いみ] が 分[わ]からなかった から、 もっと 急[いそ]いだ。: I didn't know its meaning, so I hurried more. | Aku tidak tahu artinya, jadi makin cepat. | အဓိပ္ပာယ် မသိလို့ ပိုမြန်မြန် တွန်းမိတယ်။
      - しかし、 今[いま] は 一番[いちばん] 大事[だいじ] な 言葉[ことば] だ と 思[おも]う。: Now, however, I think it the most important word. | Namun kini kurasa itu kata terpenting. | အခုတော့ အရေးအကြီးဆုံး စကားလုံးလို့ ထင်တယ်။
    questions:
      - ask: Who did she hear the word from? | Dari siapa dia mendengar kata itu? | ဘယ်သူ့ဆီက ကြားတာလဲ။
        right: 青木[あおき] さん
        wrong:
          - 森[もり] さん
          - 小野[おの] さん
        evidence: 2
      - ask: What did she do on hearing it? | Apa yang dilakukannya saat itu? | ကြားတော့ ဘာလုပ်လဲ။
        right: 急[いそ]いだ。
        wrong:
          - 止[と]まった。
          - 調[しら]べた。
        evidence: 3
dialogues:
  kind-test:
    title: A kind test? | Ujian yang baik hati? | သဘောကောင်းတဲ့ စာမေးပွဲ
    scene: classroom
    lines:
      - (min) 先生[せんせい] は 試験[しけん] は 易[やさ]しい と 言[い]いました。: The teacher said the exam is “yasashii”. | Guru berkata ujiannya “yasashii”. | စာမေးပွဲက “ယဆရှီး” လို့ ဆရာ ပြောတယ်။
      - (emma) 試験[しけん] が 親切[しんせつ] です か。 変[へん] です ね。: The exam is kind? That's odd. | Ujiannya baik hati? Aneh. | စာမေးပွဲက သဘောကောင်းတာလား။ ဆန်းတယ်။
      - (min) 辞書[じしょ] で 調[しら]べました。 簡単[かんたん] という 意味[いみ] も あります。: I looked it up. It also means simple. | Saya cari di kamus. Artinya juga gampang. | အဘိဓာန် ကြည့်ပြီးပြီ။ လွယ်တယ်လို့လည်း အဓိပ္ပာယ်ရတယ်။
      - (emma) 知[し]りませんでした。 じゃあ、 今晩[こんばん] は 寝[ね]ます。: I didn't know. Then I'll sleep tonight. | Baru tahu. Kalau begitu malam ini saya tidur. | မသိခဲ့ဘူး။ ဒါဆို ဒီည အိပ်မယ်။
      - (min) でも、 「宿題[しゅくだい] を やった 人[ひと] には」 と 言[い]いました よ。: But he said, “for those who did the homework”. | Tapi katanya, “bagi yang mengerjakan PR”. | “အိမ်စာ လုပ်တဲ့သူအတွက်” တဲ့နော်။
      - (emma) 今[いま] から 頑張[がんば]ります。: I'll get to work now. | Saya berjuang mulai sekarang. | အခုကစပြီး ကြိုးစားမယ်။
    questions:
      - ask: How did Min find the meaning? | Bagaimana Min tahu artinya? | ကိုမင်း အဓိပ္ပာယ် ဘယ်လို သိလဲ။
        right: 辞書[じしょ] を 見[み]た。
        wrong:
          - 先生[せんせい] に 聞[き]いた。
          - 教科書[きょうかしょ] を 見[み]た。
        evidence: 3
      - ask: For whom is the exam easy? | Bagi siapa ujiannya mudah? | ဘယ်သူ့အတွက် လွယ်လဲ။
        right: 宿題[しゅくだい] を した 人[ひと]
        wrong:
          - よく 寝[ね]た 人[ひと]
          - 辞書[じしょ] を 買[か]った 人[ひと]
        evidence: 5
  ken-checks:
    title: Ken checks a composition | Ken memeriksa karangan | ကဲန် စာစစ်ပေးတယ်
    scene: home
    lines:
      - (ani) わたし が 書[か]いた 作文[さくぶん]、 どう 思[おも]います か。: What do you think of the composition I wrote? | Bagaimana karangan yang saya tulis? | ကျွန်မရေးတဲ့ စာ ဘယ်လိုထင်လဲ။
      - (ken) だいたい いい です。 でも、 この 漢字[かんじ] は 違[ちが]う と 思[おも]います。: Mostly good. But I think this kanji is wrong. | Secara umum bagus. Tapi kanji ini salah, saya kira. | အကြမ်းဖျင်း ကောင်းပါတယ်။ ဒီခန်းဂျီးတော့ မှားတယ် ထင်တယ်။
      - (ani) なぜ です か。 教科書[きょうかしょ] と 同[おな]じ です よ。: Why? It's the same as in the textbook. | Mengapa? Sama dengan di buku. | ဘာလို့လဲ။ ဖတ်စာအုပ်အတိုင်းပါ။
      - (ken) あれっ。 アニ さん の ほう が 正[ただ]しい です。: Oh. You're the one who's right. | Lho. Ani yang benar. | ဟယ်။ အာနီဆန်းက မှန်တယ်။
      - (ani) 日本[にほん] の 人[ひと] も 忘[わす]れます か。: Do Japanese people forget too? | Orang Jepang juga lupa? | ဂျပန်တွေလည်း မေ့လား။
      - (ken) いつも パソコン で 書[か]きます から。: I always write on a computer, you see. | Soalnya selalu menulis dengan komputer. | အမြဲ ကွန်ပျူတာနဲ့ ရေးလို့ပါ။
    questions:
      - ask: Who was right? | Siapa yang benar? | ဘယ်သူ မှန်လဲ။
        right: アニ さん
        wrong:
          - ケン さん
          - 二人[ふたり] とも
        evidence: 4
      - ask: What does Ken usually write with? | Ken biasa menulis dengan apa? | ကဲန် ဘာနဲ့ ရေးလေ့ရှိလဲ။
        right: パソコン
        wrong:
          - 鉛筆[えんぴつ]
          - ボールペン
        evidence: 6
checked: 何[なん] 辛[から]い
