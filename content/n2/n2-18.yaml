words:
  自習:
    - self-study | belajar mandiri | ကိုယ်တိုင် လေ့လာခြင်း
    - 授業[じゅぎょう] が ない 日[ひ] は 図書館[としょかん] で 自習[じしゅう]する。: On days with no class I study on my own in the library.
  上級:
    - advanced level | tingkat mahir | အဆင့်မြင့်တန်း
    - 試験[しけん] に 受[う]かって、 上級[じょうきゅう] の クラス に 進[すす]んだ。: I passed the test and moved up to the advanced class.
  大学院:
    - graduate school | pascasarjana | ဘွဲ့လွန်ကျောင်း
    - 卒業[そつぎょう]したら、 大学院[だいがくいん] で 研究[けんきゅう] を 続[つづ]ける。: After graduating I will continue my research at graduate school.
  定規:
    - ruler | penggaris | ပေတံ
    - 定規[じょうぎ] で まっすぐ な 線[せん] を 引[ひ]く。: Draw a straight line with a ruler.
  講義:
    - lecture | kuliah | ပို့ချချက်
    - 大学[だいがく] で 法律[ほうりつ] の 講義[こうぎ] を 受[う]けた。: I attended a lecture on law at university.
  挑む:
    - to take on (a challenge) | menghadapi tantangan | စိန်ခေါ် ရင်ဆိုင်သည်
    - 選手[せんしゅ] が 世界[せかい] 記録[きろく] に 挑[いど]む。: The athlete takes on the world record.
  用語:
    - technical term | istilah | ဝေါဟာရ
    - 介護[かいご] の 専門[せんもん] 用語[ようご] を カード で 覚[おぼ]える。: I learn the technical terms of care work with cards.
  高度:
    - sophisticated; altitude | canggih; ketinggian | အဆင့်မြင့်သော; အမြင့်
    - この 手術[しゅじゅつ] には 高度[こうど] な 技術[ぎじゅつ] が 必要[ひつよう] だ。: This operation needs sophisticated skill.
  学力:
    - academic ability | kemampuan akademis | ပညာအရည်အချင်း
    - テスト で 生徒[せいと] の 学力[がくりょく] を 測[はか]る。: Tests measure pupils' academic ability.
  目安:
    - rough guide | patokan | အကြမ်းဖျင်း စံ
    - 勉強[べんきょう] は 毎日[まいにち] 二時間[にじかん] を 目安[めやす] に して いる。: I take two hours a day as a rough guide for study.
  達成:
    - achievement | pencapaian | ပန်းတိုင်ရောက်ခြင်း
    - 今月[こんげつ] の 目標[もくひょう] を 達成[たっせい]した。: I achieved this month's goal.
  解説:
    - explanatory commentary | pembahasan; ulasan | ရှင်းလင်းချက်
    - 間違[まちが]えた 問題[もんだい] は 解説[かいせつ] を よく 読[よ]む。: Read the commentary carefully on questions you got wrong.
  学科:
    - course of study; department | jurusan; mata pelajaran | ဘာသာရပ်ဌာန
    - 妹[いもうと] は 大学[だいがく] の 看護[かんご] 学科[がっか] に 入[はい]った。: My sister entered the university's nursing department.
  零点:
    - zero marks | nilai nol | သုညမှတ်
    - 名前[なまえ] を 書[か]き忘[わす]れる と、 零点[れいてん] に なる。: If you forget to write your name, you get zero.
  校舎:
    - school building | gedung sekolah | ကျောင်းဆောင်
    - 新[あたら]しい 校舎[こうしゃ] は 教室[きょうしつ] が 明[あか]るい。: The classrooms in the new school building are bright.
  過程:
    - process | proses | ဖြစ်စဉ်
    - 結果[けっか] だけ ではなく、 そこ までの 過程[かてい] も 大切[たいせつ] だ。: The process of getting there matters as well as the result.
  学部:
    - faculty | fakultas | မဟာဌာန
    - ケン は 大学[だいがく] の 経済[けいざい] 学部[がくぶ] で 学[まな]んで いる。: Ken studies in the university's faculty of economics.
  やり直す:
    - to redo | mengulang dari awal | အစက ပြန်လုပ်သည်
    - 答[こた]え が 合[あ]わない ので、 計算[けいさん] を やり直[なお]した。: The answer did not match, so I redid the sum.
  校庭:
    - schoolyard | halaman sekolah | ကျောင်းကွင်း
    - 昼休[ひるやす]み に 校庭[こうてい] で サッカー を する。: We play football in the schoolyard at lunchtime.
  理科:
    - science (school subject) | IPA | သိပ္ပံဘာသာ
    - 理科[りか] の 授業[じゅぎょう] で 電気[でんき] の 実験[じっけん] を した。: We did an electricity experiment in science class.
  学年:
    - school year | tingkat kelas | စာသင်နှစ်; အတန်း
    - 彼[かれ] とは 同[おな]じ 学年[がくねん] だ が、 クラス は 違[ちが]う。: He is in the same year as me, but a different class.
  講師:
    - lecturer; instructor | pengajar | ပို့ချသူ
    - 研修[けんしゅう] の 講師[こうし] に 医者[いしゃ] を 招[まね]いた。: We invited a doctor as the instructor for the training.
  ひたすら:
    - single-mindedly | dengan tekun semata | တစိုက်မတ်မတ်
    - 休[やす]み の 日[ひ] は ひたすら 問題[もんだい] を 解[と]いた。: On my days off I did nothing but solve problems.
  採点:
    - marking | penilaian ujian | အမှတ်ပေးခြင်း
    - 先生[せんせい] が 赤[あか]い ペン で テスト を 採点[さいてん]する。: The teacher marks the tests in red pen.
  主語:
    - grammatical subject | subjek | ကတ္တား
    - 日本語[にほんご] では 文[ぶん] の 主語[しゅご] を よく 省略[しょうりゃく]する。: Japanese often omits the subject of a sentence.
  継続:
    - continuation | kelanjutan | ဆက်လက် လုပ်ဆောင်ခြင်း
    - 短[みじか]い 時間[じかん] でも、 学習[がくしゅう] を 継続[けいぞく]する こと が 大切[たいせつ] だ。: It is important to continue studying, even for short spells.
  課程:
    - curriculum | program studi | သင်ရိုး
    - 専門[せんもん] 学校[がっこう] で 二年[にねん] の 課程[かてい] を 終[お]えた。: I finished a two-year curriculum at a vocational college.
  実習:
    - practical training | praktik lapangan | လက်တွေ့ သင်တန်း
    - 学生[がくせい] が 病院[びょういん] で 看護[かんご] の 実習[じっしゅう] を する。: Students do practical nursing training at a hospital.
  学術:
    - scholarship; academic | keilmuan | ပညာရပ်ဆိုင်ရာ
    - 教授[きょうじゅ] の 論文[ろんぶん] が 学術[がくじゅつ] 雑誌[ざっし] に 載[の]った。: The professor's paper appeared in an academic journal.
  講座:
    - course of lectures | kursus | သင်တန်း
    - 市[し] が 開[ひら]く パソコン の 講座[こうざ] に 申[もう]し込[こ]んだ。: I signed up for a computer course run by the city.
  見抜く:
    - to see through | menangkap (yang tersembunyi) | ထိုးထွင်း သိမြင်သည်
    - 母[はは] は 私[わたし] の うそ を すぐ 見抜[みぬ]く。: My mother sees through my lies at once.
  順序:
    - sequence | urutan | အစီအစဉ် အဆင့်ဆင့်
    - 問題[もんだい] を 解[と]く 順序[じゅんじょ] を 先[さき] に 決[き]める。: Decide first the sequence in which to do the questions.
  括弧:
    - brackets | tanda kurung | ကွင်းစကွင်းပိတ်
    - 括弧[かっこ] の 中[なか] に 正[ただ]しい 言葉[ことば] を 入[い]れ なさい。: Put the correct word in the brackets.
  名詞:
    - noun | kata benda | နာမ်
    - 「山[やま]」 や 「机[つくえ]」 は 名詞[めいし] だ。: “Mountain” and “desk” are nouns.
  符号:
    - sign; symbol | tanda; simbol | သင်္ကေတ
    - プラス と マイナス の 符号[ふごう] を 間違[まちが]えた。: I mixed up the plus and minus signs.
  弱点:
    - weak point | kelemahan | အားနည်းချက်
    - 読[よ]む の が 遅[おそ]い の が 私[わたし] の 弱点[じゃくてん] だ。: Slow reading is my weak point.
  学級:
    - school class | rombongan kelas | စာသင်တန်း
    - この 小学校[しょうがっこう] は 一[ひと]つ の 学級[がっきゅう] が 三十人[さんじゅうにん] だ。: This primary school has thirty pupils to a class.
  手強い:
    - formidable | tangguh; sulit ditaklukkan | အနိုင်ယူရ ခက်သော
    - 次[つぎ] の 試合[しあい] の 相手[あいて] は 手強[てごわ]い。: Our opponents in the next match are formidable.
  修了:
    - completing a course | tamat (kursus) | သင်တန်း ပြီးဆုံးခြင်း
    - 半年[はんとし] の 研修[けんしゅう] を 無事[ぶじ] に 修了[しゅうりょう]した。: I successfully completed the six-month training.
  形容詞:
    - adjective | kata sifat | နာမဝိသေသန
    - 「高[たか]い」 や 「寒[さむ]い」 は 形容詞[けいようし] だ。: “High” and “cold” are adjectives.
  見学:
    - study visit | kunjungan belajar | လေ့လာရေး သွားခြင်း
    - 小学生[しょうがくせい] が パン の 工場[こうじょう] を 見学[けんがく]した。: The schoolchildren toured a bread factory.
  文脈:
    - context | konteks | ရှေ့နောက် စကားစပ်
    - 知[し]らない 単語[たんご] の 意味[いみ] を 文脈[ぶんみゃく] から 考[かんが]える。: Work out the meaning of unknown words from the context.
  粘る:
    - to stick at it; to be sticky | bertahan gigih; lengket | ဇွဲမလျှော့ဘဲ နေသည်; စေးကပ်သည်
    - あきらめず に 最後[さいご] まで 粘[ねば]って、 答[こた]え を 出[だ]した。: I stuck at it to the end and got the answer.
  レベル:
    - level | level; taraf | အဆင့်
    - 自分[じぶん] の レベル に 合[あ]った 本[ほん] を 選[えら]ぶ。: Choose a book that matches your level.
  テキスト:
    - course book | buku ajar | သင်ခန်းစာ စာအုပ်
    - テキスト の 次[つぎ] の ページ を 見[み]て ください。: Please look at the next page of the course book.
  国家試験:
    - national examination | ujian negara | နိုင်ငံတော်အဆင့် စာမေးပွဲ
    - 医者[いしゃ] に なる には 国家試験[こっかしけん] に 合格[ごうかく]する 必要[ひつよう] が ある。: To become a doctor you must pass a national examination.
  誤り:
    - error | kesalahan | အမှားအယွင်း
    - 次[つぎ] の 文[ぶん] の 誤[あやま]り を 直[なお]し なさい。: Correct the error in the following sentence.
  在学:
    - being enrolled | masih bersekolah | ကျောင်းတက်နေဆဲ ဖြစ်ခြင်း
    - 息子[むすこ] は 現在[げんざい]、 東京[とうきょう] の 大学[だいがく] に 在学[ざいがく]して いる。: My son is currently enrolled at a university in Tokyo.
  副詞:
    - adverb | kata keterangan | ကြိယာဝိသေသန
    - 「ゆっくり」 や 「とても」 は 副詞[ふくし] だ。: “Slowly” and “very” are adverbs.
  方程式:
    - equation | persamaan (matematika) | ညီမျှခြင်း
    - 数学[すうがく] の 時間[じかん] に 方程式[ほうていしき] を 解[と]いた。: We solved equations in maths.
  代名詞:
    - pronoun | kata ganti | နာမ်စား
    - 「彼[かれ]」 という 代名詞[だいめいし] が 誰[だれ] を 指[さ]す か 考[かんが]える。: Think about who the pronoun “he” refers to.
  部首:
    - kanji radical | radikal kanji | ခန်းဂျိ၏ အခြေခံအစိတ်အပိုင်း
    - 読[よ]めない 漢字[かんじ] は 部首[ぶしゅ] で 調[しら]べる。: Look up a kanji you cannot read by its radical.
  地道:
    - steady and unshowy | tekun sedikit demi sedikit | မှန်မှန် ဖြည်းဖြည်းချင်း
    - 毎日[まいにち] の 地道[じみち] な 努力[どりょく] が 合格[ごうかく] に つながった。: Steady daily effort led to a pass.
  国語:
    - Japanese (school subject) | pelajaran bahasa nasional | နိုင်ငံ့ဘာသာစကား ဘာသာရပ်
    - 国語[こくご] の 授業[じゅぎょう] で 作文[さくぶん] を 書[か]いた。: We wrote compositions in Japanese class.
  励む:
    - to apply oneself | giat berusaha | ကြိုးပမ်း အားထုတ်သည်
    - 働[はたら]き ながら、 毎晩[まいばん] 勉強[べんきょう] に 励[はげ]んで いる。: While holding a job, I apply myself to study every night.
  答案:
    - answer paper | lembar jawaban | အဖြေလွှာ
    - 時間[じかん] です。 ペン を 置[お]いて、 答案[とうあん] を 出[だ]して ください。: Time is up. Put down your pens and hand in your papers.
  学会:
    - academic conference | konferensi ilmiah | ပညာရှင် ညီလာခံ
    - 研究[けんきゅう] の 結果[けっか] を 学会[がっかい] で 発表[はっぴょう]する。: I will present my findings at an academic conference.
  四捨五入:
    - rounding off | pembulatan | အနီးဆုံးကိန်း ယူခြင်း
    - 二十八[にじゅうはち] を 四捨五入[ししゃごにゅう]する と、 三十[さんじゅう] に なる。: Twenty-eight rounds to thirty.
  英文:
    - English text | teks bahasa Inggris | အင်္ဂလိပ်စာသား
    - 次[つぎ] の 英文[えいぶん] を 日本語[にほんご] に 訳[やく]し なさい。: Translate the following English text into Japanese.
  私立:
    - privately run | swasta | ပုဂ္ဂလိကပိုင်
    - 私立[しりつ] の 大学[だいがく] は 学費[がくひ] が 高[たか]い。: Fees are high at private universities.
kanji:
  況:
    - situation | keadaan | အခြေအနေ
    - Your <elder brother> wades into the flood <water> to check the <situation>.
  骨:
    - bone | tulang | အရိုး
    - Under the <cover> of your skin is a <frame> as white as the <moon>, made of <bone>.
  暮:
    - grow dark; live | menjelang malam; hidup | မိုးချုပ်; နေထိုင်
    - At <dusk> the <sun> slips underneath, and the streets <grow dark>.
  爆:
    - explode | meledak | ပေါက်ကွဲ
    - Add <violence> to <fire>, and things <explode>.
  伸:
    - stretch | meregang | ဆန့်
    - After giving a long <report>, a <person> needs to <stretch>.
  髪:
    - hair | rambut | ဆံပင်
    - Your <friend> pulls the <bristles> of a brush through your <long> <hair>.
  善:
    - good | kebajikan | ကောင်းမှု
    - A <sheep> that keeps its <mouth> off the <seedbed> is truly <good>.
  講:
    - lecture | ceramah | ဟောပြော
    - Build <words> up level by level like a <scaffold>, and you have a <lecture>.
  零:
    - zero | nol | သုည
    - Give the <rain> a <command> to stop, and the effect is <zero>.
  師:
    - master | guru | ဆရာ
    - With <one> <slash> of chalk and a wipe of the <cloth>, she clears <mounds> of doubt like a true <master>.
  詞:
    - part of speech | kelas kata | ဝါစင်္ဂ
    - To <administer> all the <words>, file each under its <part of speech>.
  符:
    - token | tanda | အမှတ်အသား
    - <Attach> a slip of <bamboo> to the bag as a <token>.
  捨:
    - throw away | membuang | စွန့်ပစ်
    - A <person> takes the <hand> from a child's <mouth> and finds <soil> to <throw away>.
grammar:
  kkonai:
    means: there is no way | mana mungkin | ဘယ်လိုမှ မဖြစ်နိုင်ဘူး
    forms: っこない
    formation: verb stem (often potential) + っこない
    explain: Strongly denies that something is possible, as a personal judgement. It is casual speech, not for reports or superiors.
    mistake:
      wrong: 一晩[ひとばん] で 覚[おぼ]えられる っこない。
      right: 一晩[ひとばん] で 覚[おぼ]えられ っこない。
      why: っこない follows the stem.
    neighbour:
      〜はず が ない: はず が ない is reasoned and fits any register; っこない is emotional and casual.
    examples:
      - こんな 難[むずか]しい 方程式[ほうていしき]、 解[と]け <っこない> よ。: There is no way I can solve an equation this hard.
      - 今[いま] の 学力[がくりょく] では 受[う]かり <っこない>。: There is no way I will pass at my present level.
      - 部首[ぶしゅ] だけ 見[み]て も、 読[よ]み方[かた] は 分[わ]かり <っこない>。: There is no way to tell the reading just by looking at the radical.
    exercises:
      - choose:
          あんな 手強[てごわ]い 相手[あいて] に 勝[か]て <っこない>。: There is no way we can beat such a formidable opponent.
        wrong:
          そう だ: This says that you look likely to win.
          つつ ある: This describes a change in progress.
      - choose:
          この 量[りょう] は 今日[きょう] だけ では <終[お]わり> っこない。: There is no way this much will be finished today alone.
        wrong:
          終[お]わる: Use the stem.
          終[お]わらない: The negative is already in っこない.
      - type:
          今[いま] から やり直[なお]して も、 <間[ま]に合[あ]い> っこない。: Even if I redo it now, there is no way it will be in time.
        from: 間[ま]に合[あ]う
        why: Use the stem before っこない.
      - spot:
          こんな 長[なが]い 英文[えいぶん]、 <読[よ]め> っこない。: There is no way I can read such a long English text.
        error: 読[よ]める
        why: Drop る from the potential form.
  nuku-to-the-end:
    means: do right through to the end | sampai tuntas (meski berat) | အဆုံးထိ ကြံ့ကြံ့ခံ လုပ်တယ်
    formation: verb stem + 抜[ぬ]く
    explain: Says that someone carries something through despite hardship. With 考[かんが]える or 悩[なや]む it means doing so exhaustively.
    mistake:
      wrong: 最後[さいご] まで 走[はし]る 抜[ぬ]いた。
      right: 最後[さいご] まで 走[はし]り 抜[ぬ]いた。
      why: 抜[ぬ]く attaches to the stem.
    neighbour:
      〜切[き]る: 切[き]る stresses that nothing is left; 抜[ぬ]く stresses enduring the struggle.
    examples:
      - 三年[さんねん] の 厳[きび]しい 課程[かてい] を やり <抜[ぬ]いた>。: I saw the tough three-year curriculum through.
      - 考[かんが]え <抜[ぬ]いて>、 大学院[だいがくいん] に 進[すす]む と 決[き]めた。: After thinking it right through, I decided on graduate school.
      - 足[あし] が 痛[いた]くて も、 最後[さいご] まで 走[はし]り <抜[ぬ]く>。: Even if my legs hurt, I will run to the very end.
    exercises:
      - choose:
          つらい 実習[じっしゅう] に 耐[た]え <抜[ぬ]いた>。: I endured the hard practical training to the end.
        wrong:
          始[はじ]めた: This means that you only began.
          がたかった: This says that it was hard to bear, not that you lasted.
      - choose:
          一度[いちど] した 約束[やくそく] は <守[まも]り> 抜[ぬ]く。: Once I make a promise, I keep it to the end.
        wrong:
          守[まも]る: Use the stem.
          守[まも]った: The past form cannot take 抜[ぬ]く.
      - type:
          <悩[なや]み> 抜[ぬ]いて、 この 学部[がくぶ] を 選[えら]んだ。: After agonising long and hard, I chose this faculty.
        from: 悩[なや]む
        why: Use the stem before 抜[ぬ]く.
      - order:
          選手[せんしゅ] は <長[なが]い / 試合[しあい] を / 戦[たたか]い / 抜[ぬ]いた>。: The players fought the long match through to the end.
  te-ite-wa:
    means: if you keep on (it will end badly) | kalau terus begitu | ဒီလိုပဲ ဆက်လုပ်နေရင်
    formation: て-form + いて は + bad result
    explain: Warns that a present habit or state will lead to a bad result if it continues. It is common in advice and criticism.
    mistake:
      wrong: 毎日[まいにち] 勉強[べんきょう]して いて は、 合格[ごうかく]できます よ。
      right: 毎日[まいにち] 勉強[べんきょう]して いれば、 合格[ごうかく]できます よ。
      why: A good result cannot follow て いて は.
    neighbour:
      〜て いれば: いれば is neutral and can lead to a good result; いて は always warns.
    examples:
      - 一[ひと]つ の 問題[もんだい] で 粘[ねば]っ<て いて は>、 時間[じかん] が なくなる。: If you keep plugging at one question, you will run out of time.
      - 弱点[じゃくてん] から 逃[に]げ<て いて は>、 レベル は 上[あ]がらない。: If you keep avoiding your weak points, your level will not rise.
      - 誤[あやま]り を 恐[おそ]れ<て いて は>、 話[はな]せる ように ならない。: If you go on fearing errors, you will never learn to speak.
    exercises:
      - choose:
          講義[こうぎ] で 寝[ね]て <いて は>、 試験[しけん] に 落[お]ちる よ。: If you keep sleeping in lectures, you will fail.
        wrong:
          こそ: て こそ leads to a good result.
          でも: This means “even if it takes sleeping”.
      - choose:
          毎晩[まいばん] 遊[あそ]んで いて は、 目標[もくひょう] は <達成[たっせい]できない>。: If you keep going out every night, you cannot achieve your goal.
        wrong:
          達成[たっせい]できる: The result must be a bad one.
          達成[たっせい]しよう: An invitation cannot follow this pattern.
      - type:
          辞書[じしょ] に <頼[たよ]って> いて は、 速[はや]く 読[よ]めない。: If you keep relying on the dictionary, you cannot read fast.
        from: 頼[たよ]る
        why: Use the て-form before いて は.
      - order:
          <そんな / 所[ところ] で / 迷[まよ]って / いて は>、 先[さき] に 進[すす]めない。: If you keep dithering over a point like that, you cannot move on.
  ni-mukete:
    means: working towards | dalam rangka menuju | ကို ဦးတည်ပြီး
    formation: noun + に 向[む]けて (before a noun, に 向[む]けた)
    explain: Names a goal or coming event that your efforts are aimed at. It can also name the people that a message is directed to.
    mistake:
      wrong: 試験[しけん] を 向[む]けて 勉強[べんきょう]する。
      right: 試験[しけん] に 向[む]けて 勉強[べんきょう]する。
      why: The goal takes に.
    neighbour:
      〜に 備[そな]えて: に 備[そな]えて prepares for what may happen; に 向[む]けて strives towards a goal.
    examples:
      - 国家試験[こっかしけん] <に 向[む]けて>、 自習[じしゅう] に 励[はげ]んで いる。: I am studying hard on my own for the national exam.
      - 学会[がっかい] <に 向[む]けて>、 資料[しりょう] を 作[つく]り始[はじ]めた。: I have begun making materials for the conference.
      - 合格[ごうかく] <に 向[む]けた> 講座[こうざ] が 始[はじ]まる。: A course aimed at passing the exam is starting.
    exercises:
      - choose:
          目標[もくひょう] の 達成[たっせい] <に 向[む]けて>、 地道[じみち] に 努力[どりょく]する。: I work steadily towards achieving my goal.
        wrong:
          を 受[う]けて: This reacts to something that has already happened.
          の あまり: This gives an extreme feeling as a cause.
      - choose:
          卒業[そつぎょう] に <向[む]けた> 準備[じゅんび] は 順調[じゅんちょう] だ。: Preparations for graduation are going well.
        wrong:
          向[む]けます: The polite form does not modify a noun.
          向[む]ければ: A condition cannot modify a noun.
      - spot:
          講師[こうし] が 学生[がくせい] <に> 向[む]けて メッセージ を 書[か]いた。: The lecturer wrote a message addressed to the students.
        error: で
        why: The audience takes に.
      - order:
          <来月[らいげつ] の / 実習[じっしゅう] / に / 向[む]けて>、 用語[ようご] を 覚[おぼ]える。: I am learning the terms for next month's practical training.
  te-demo:
    means: even if it means | sekalipun harus | ရရင်တောင် (ရအောင် လုပ်မယ်)
    formation: て-form + でも
    explain: Names a drastic step that you are willing to take to reach a goal. A strong wish, intention or duty follows.
    mistake:
      wrong: 雨[あめ] が 降[ふ]って でも、 試験[しけん] は ある。
      right: 雨[あめ] が 降[ふ]って も、 試験[しけん] は ある。
      why: て でも needs a step that someone chooses to take.
    neighbour:
      〜て まで: て まで often questions whether the sacrifice is worth it; て でも declares that it is.
    examples:
      - 寝[ね]る 時間[じかん] を 削[けず]っ<て でも>、 合格[ごうかく]したい。: I want to pass, even if it means cutting down on sleep.
      - お金[かね] を 借[か]り<て でも>、 私立[しりつ] の 大学[だいがく] に 行[い]く つもり だ。: I intend to go to a private university even if it means borrowing.
      - 仕事[しごと] を 休[やす]ん<で でも>、 この 講義[こうぎ] は 聞[き]く べき だ。: You should hear this lecture even if it means taking time off.
    exercises:
      - choose:
          徹夜[てつや]して <でも>、 採点[さいてん] を 終[お]わらせたい。: I want to finish the marking even if it means staying up all night.
        wrong:
          いて は: This warns of a bad result.
          以来[いらい]: This means “ever since”.
      - choose:
          最初[さいしょ] から <やり直[なお]して> でも、 いい 論文[ろんぶん] に したい。: I want to make it a good paper even if it means starting again.
        wrong:
          やり直[なお]す: でも follows the て-form here.
          やり直[なお]そう: The volitional cannot take でも.
      - type:
          何時間[なんじかん] <並[なら]んで> でも、 見学[けんがく]したい。: I want to tour it even if it means queuing for hours.
        from: 並[なら]ぶ
        why: Use the て-form before でも.
      - order:
          <高[たか]い / お金[かね] を / 払[はら]って / でも>、 その テキスト が ほしい。: I want that course book even if it means paying a lot.
passages:
  passed:
    title: How I passed | Cara saya lulus | ကျွန်မ ဘယ်လို အောင်ခဲ့သလဲ
    lines:
      - ¶ 私[わたし] は 今年[ことし]、 介護[かいご] の 国家試験[こっかしけん] に 合格[ごうかく]しました。: This year I passed the national care examination.
      - これから 挑[いど]む 皆[みな]さん に 向[む]けて、 その 過程[かてい] を 書[か]きます。: I am writing about the process for those of you about to take it on.
      - ¶ 最初[さいしょ] の 半年[はんとし] は、 寝[ね]る 時間[じかん] を 減[へ]らして でも 覚[おぼ]えよう と、 ひたすら 用語[ようご] を 暗記[あんき]しました。: For the first six months I did nothing but memorise terms, determined to learn them even if it meant less sleep.
      - それでも 練習[れんしゅう] の テスト は 半分[はんぶん] も できず、 受[う]かり っこない と 思[おも]いました。: Even so, I could not do half of the practice test, and thought there was no way I would pass.
      - ¶ 私[わたし] の 答案[とうあん] を 見[み]て 弱点[じゃくてん] を 見抜[みぬ]いた の は、 講座[こうざ] の 講師[こうし] でした。: It was the course instructor who looked at my paper and saw my weak point.
      - 「知識[ちしき] は 十分[じゅうぶん] です。 でも、 誰[だれ] が した こと か を 間違[まちが]えて いて は、 正[ただ]しい 答[こた]え は 選[えら]べません」 と 言[い]われました。: “You know enough. But if you keep mistaking who did what, you cannot choose the right answer,” I was told.
      - 問題[もんだい] の 文[ぶん] では、 主語[しゅご] が よく 省略[しょうりゃく]されて いた のです。: The subject was often omitted in the questions.
      - ¶ そこで、 勉強[べんきょう] の 方法[ほうほう] を 変[か]えました。: So I changed my method.
      - 文脈[ぶんみゃく] から 主語[しゅご] を 考[かんが]えて 括弧[かっこ] の 中[なか] に 書[か]き、 解説[かいせつ] を 読[よ]んで 誤[あやま]り を 直[なお]す のです。: I would work out the subject from context, write it in brackets, then read the commentary and correct my errors.
      - 一時間[いちじかん] を 目安[めやす] に して、 夜[よる] は きちんと 寝[ね]ました。: I kept to about an hour, and slept properly at night.
      - 地道[じみち] な 作業[さぎょう] です が、 試験[しけん] の 日[ひ] まで やり 抜[ぬ]きました。: It is plodding work, but I saw it through to the day of the exam.
      - ¶ 継続[けいぞく] は 大切[たいせつ] です。: Keeping going matters.
      - ただ、 結果[けっか] が 出[で]ない 時[とき] は、 量[りょう] を 増[ふ]やす 前[まえ] に、 なぜ 間違[まちが]えた の か を 調[しら]べて みて ください。: But when results do not come, find out why you went wrong before you add more hours.
    questions:
      - ask: 最初[さいしょ] の ころ、 テスト が できなかった 原因[げんいん] は 何[なん] です か。
        right: 文[ぶん] の 主語[しゅご] を 正[ただ]しく 理解[りかい]して いなかった こと
        wrong:
          - 介護[かいご] の 用語[ようご] を 十分[じゅうぶん] に 覚[おぼ]えて いなかった こと
          - 毎日[まいにち] の 勉強[べんきょう] の 時間[じかん] が 短[みじか]かった こと
          - 問題[もんだい] を 解[と]く 順序[じゅんじょ] を 決[き]めて いなかった こと
        evidence: 6
      - ask: この 人[ひと] が 一番[いちばん] 伝[つた]えたい こと は どれ です か。
        right: 成績[せいせき] が 伸[の]びない 時[とき] は、 まず 原因[げんいん] を 探[さが]す と いい。
        wrong:
          - 成績[せいせき] が 伸[の]びなくて も、 同[おな]じ 方法[ほうほう] を 続[つづ]ける と いい。
          - 試験[しけん] の 前[まえ] は、 寝[ね]る 時間[じかん] を 減[へ]らす と いい。
          - 自習[じしゅう] は やめて、 講座[こうざ] だけ で 学[まな]ぶ と いい。
        evidence: 13
dialogues:
  week-before:
    title: One week to go | Tinggal seminggu | တစ်ပတ်ပဲ လိုတော့တယ်
    scene: care-home
    lines:
      - (aoki) 国家試験[こっかしけん] は 来週[らいしゅう] だ ね。 練習[れんしゅう] の 結果[けっか] は どう だった？: The national exam is next week, isn't it? How did the practice go?
      - (ani) 自分[じぶん] で 採点[さいてん]したら、 解[と]いた 問題[もんだい] は ほとんど 合[あ]って いました。 でも、 最後[さいご] まで 行[い]けない んです。: When I marked it myself, nearly all the ones I did were right. But I cannot get to the end.
      - (aoki) 手強[てごわ]い 問題[もんだい] で 粘[ねば]って いる ん じゃない か。: Aren't you plugging away at the tough ones?
      - (ani) はい。 だから、 もっと 上級[じょうきゅう] の テキスト を 買[か]おう か と。: Yes. So I thought I might buy a more advanced book.
      - (aoki) 今[いま] から 読[よ]め っこない よ。 山[やま] でも、 一[ひと]つ の 岩[いわ] に こだわって いて は、 日[ひ] が 暮[く]れる。: There is no way you can read it now. On a mountain too, if you keep fussing over one rock, night falls.
      - (ani) 難[むずか]しい 問題[もんだい] は 最後[さいご] に 回[まわ]す んです ね。 今夜[こんや]、 その 順序[じゅんじょ] で やり直[なお]して みます。: So I leave the hard ones until last. Tonight I will try redoing it in that order.
      - (aoki) それ が いい。 私[わたし] は 国語[こくご] で 零点[れいてん] を 取[と]った こと が ある が ね。: Good. Mind you, I once got zero in Japanese.
      - (ani) 青木[あおき] さん も 時間[じかん] が 足[た]りなかった んです か。: Did you run out of time too?
      - (aoki) いや、 校舎[こうしゃ] の 窓[まど] から 富士山[ふじさん] ばかり 見[み]て いた んだ。: No, I did nothing but look at Fuji from the school window.
    questions:
      - ask: 女[おんな]の人[ひと] は 何[なに] に 困[こま]って います か。
        right: 時間[じかん] が 足[た]りなく なる こと
        wrong:
          - 答[こた]え に 誤[あやま]り が 多[おお]い こと
          - テキスト が 難[むずか]しすぎる こと
          - 採点[さいてん] の 方法[ほうほう] が 分[わ]からない こと
        evidence: 2
      - ask: 女[おんな]の人[ひと] は 今夜[こんや]、 どう します か。
        right: 易[やさ]しい 問題[もんだい] から 先[さき] に 解[と]く。
        wrong:
          - 難[むずか]しい 問題[もんだい] から 先[さき] に 解[と]く。
          - 上級[じょうきゅう] の テキスト を 読[よ]む。
          - 国語[こくご] の 問題[もんだい] だけ やり直[なお]す。
        evidence: 6
checked: 手強[てごわ]い 解[と]け 守[まも]り 何[なん]
