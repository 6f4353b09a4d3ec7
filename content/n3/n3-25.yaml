words:
  芸術:
    - the arts | seni | အနုပညာ
    - 音楽[おんがく] や 絵[え] など の 芸術[げいじゅつ] に 興味[きょうみ] が ある。: I am interested in arts such as music and painting.
  登場:
    - appearing (in a story) | tampil; muncul | ဇာတ်ဝင်လာခြင်း
    - この 映画[えいが] には 猫[ねこ] が 登場[とうじょう]する。: A cat appears in this film.
  悲劇:
    - tragedy | tragedi | အလွမ်းဇာတ်; ကြေကွဲဖွယ်ဖြစ်ရပ်
    - 戦争[せんそう] の 悲劇[ひげき] を 忘[わす]れて は いけない。: We must not forget the tragedy of war.
  感想:
    - impressions | kesan | ခံစားချက်အမြင်
    - 本[ほん] を 読[よ]んだ 感想[かんそう] を 教[おし]えて ください。: Tell me your impressions of the book.
  引きつける:
    - to captivate | memikat | ဆွဲဆောင်သည်
    - 彼[かれ] の 声[こえ] には 人[ひと] を 引[ひ]きつける 力[ちから] が ある。: His voice has the power to captivate people.
  作品:
    - work of art | karya | လက်ရာ
    - 美術館[びじゅつかん] に 学生[がくせい] の 作品[さくひん] が 並[なら]んで いる。: Students' works are on display at the art museum.
  場面:
    - scene | adegan | ဇာတ်ကွက်
    - 映画[えいが] の 最後[さいご] の 場面[ばめん] で 泣[な]いた。: I cried at the last scene of the film.
  演奏:
    - playing music | permainan musik | တီးခတ်ခြင်း
    - 結婚式[けっこんしき] で ピアノ を 演奏[えんそう]した。: I played the piano at a wedding.
  想像:
    - imagination | membayangkan | စိတ်ကူးကြည့်ခြင်း
    - 音楽[おんがく] の ない 生活[せいかつ] は 想像[そうぞう]できない。: I can't imagine life without music.
  思い浮かべる:
    - to call to mind | mengenang dalam benak | မြင်ယောင်ကြည့်သည်
    - 母[はは] の 顔[かお] を 思[おも]い浮[う]かべて 歌[うた]った。: I sang with my mother's face in mind.
  作家:
    - professional writer | sastrawan | စာရေးဆရာ
    - 好[す]き な 作家[さっか] の 小説[しょうせつ] は 全部[ぜんぶ] 読[よ]んだ。: I have read every novel by my favourite writer.
  題名:
    - title of a work | judul | ခေါင်းစဉ်အမည်
    - 話[はなし] は 覚[おぼ]えて いる が、本[ほん] の 題名[だいめい] を 忘[わす]れた。: I remember the story but forget the book's title.
  作曲:
    - composing music | menggubah lagu | တေးသွားရေးစပ်ခြင်း
    - この 歌[うた] は 兄[あに] が ギター で 作曲[さっきょく]した。: My brother composed this song on the guitar.
  批評:
    - critical review | ulasan | ဝေဖန်သုံးသပ်ချက်
    - 新聞[しんぶん] で 新[あたら]しい 映画[えいが] の 批評[ひひょう] を 読[よ]んだ。: I read a review of the new film in the paper.
  にぎわう:
    - to bustle | ramai | စည်ကားသည်
    - 夏[なつ] の 海[うみ] は 大勢[おおぜい] の 客[きゃく] で にぎわう。: In summer the seaside bustles with visitors.
  作者:
    - creator of a work | pencipta karya | ဖန်တီးသူ
    - この 古[ふる]い 絵[え] の 作者[さくしゃ] は 分[わ]かって いない。: The creator of this old picture is unknown.
  読書:
    - reading books | membaca buku | စာဖတ်ခြင်း
    - 雨[あめ] の 日[ひ] は 家[いえ] で 読書[どくしょ] を 楽[たの]しむ。: On rainy days I enjoy reading at home.
  曲:
    - piece of music | lagu; komposisi | တေးသွား
    - ラジオ から 好[す]き な 曲[きょく] が 流[なが]れて きた。: A tune I love came on the radio.
  刺激:
    - stimulus | rangsangan | လှုံ့ဆော်မှု
    - 友達[ともだち] の 作品[さくひん] から 刺激[しげき] を 受[う]けた。: I was stimulated by my friend's work.
  振り向く:
    - to look round | menoleh | လှည့်ကြည့်သည်
    - 名前[なまえ] を 呼[よ]ばれて 振[ふ]り向[む]いた。: I looked round when my name was called.
  著者:
    - author of a book | penulis buku | စာအုပ်ရေးသူ
    - この 料理[りょうり] の 本[ほん] の 著者[ちょしゃ] は 医者[いしゃ] だ。: The author of this cookery book is a doctor.
  出版:
    - publishing | penerbitan | ထုတ်ဝေခြင်း
    - 彼女[かのじょ] の 小説[しょうせつ] は 来月[らいげつ] 出版[しゅっぱん]される。: Her novel will be published next month.
  楽器:
    - musical instrument | alat musik | တူရိယာ
    - ピアノ の ほか に、どんな 楽器[がっき] が 弾[ひ]けます か。: What instruments can you play besides the piano?
  完成:
    - completion | rampung | ပြီးမြောက်ခြင်း
    - 半年[はんとし] かかって、やっと 絵[え] が 完成[かんせい]した。: After six months, the picture is finally complete.
  愉快:
    - delightful; amusing | menyenangkan; jenaka | ပျော်ရွှင်ဖွယ်ကောင်းသော
    - 彼[かれ] の 愉快[ゆかい] な 話[はなし] に みんな が 笑[わら]った。: Everyone laughed at his amusing story.
  画家:
    - painter | pelukis | ပန်းချီဆရာ
    - 妹[いもうと] は 絵[え] が 好[す]き で、画家[がか] に なった。: My sister loved pictures and became a painter.
  俳優:
    - actor | aktor | သရုပ်ဆောင်
    - あの 俳優[はいゆう] が 出[で]る 映画[えいが] は 必[かなら]ず 見[み]る。: I see every film that actor is in.
  歌詞:
    - lyrics | lirik | သီချင်းစာသား
    - 歌詞[かし] を 見[み]ないで 歌[うた]えます か。: Can you sing it without looking at the lyrics?
  王様:
    - king | raja | ဘုရင်ကြီး
    - 昔[むかし]、この 国[くに] に 優[やさ]しい 王様[おうさま] が いました。: Long ago, this land had a kind king.
  平凡:
    - commonplace | biasa-biasa saja | သာမန်ဖြစ်သော
    - 特別[とくべつ] な こと の ない、平凡[へいぼん] な 毎日[まいにち] だ。: My days are commonplace, with nothing special in them.
  絵画:
    - painting (formal) | lukisan | ပန်းချီကား
    - 美術館[びじゅつかん] で 有名[ゆうめい] な 絵画[かいが] を 見[み]た。: I saw a famous painting at the art museum.
  女優:
    - actress | aktris | မင်းသမီး
    - 姉[あね] の 夢[ゆめ] は 映画[えいが] の 女優[じょゆう] に なる こと だ。: My sister's dream is to become a film actress.
  リズム:
    - rhythm | irama | စည်းချက်
    - 速[はや]い リズム に 合[あ]わせて 踊[おど]る。: We dance in time with a fast rhythm.
  演じる:
    - to play a part | memerankan | သရုပ်ဆောင်သည်
    - 彼[かれ] は ドラマ で 刑事[けいじ] を 演[えん]じた。: He played a detective in a drama.
  偉大:
    - great | agung | ကြီးမြတ်သော
    - 彼[かれ] は 歴史[れきし] に 残[のこ]る 偉大[いだい] な 画家[がか] だ。: He is a great painter who will go down in history.
  筆:
    - writing brush | kuas tulis | စုတ်တံ
    - 太[ふと]い 筆[ふで] で 名前[なまえ] を 書[か]いた。: I wrote my name with a thick brush.
  歌手:
    - singer | penyanyi | အဆိုတော်
    - 好[す]き な 歌手[かしゅ] の コンサート に 行[い]く。: I am going to my favourite singer's concert.
  太鼓:
    - drum | genderang | ဗုံ
    - 神社[じんじゃ] から 太鼓[たいこ] の 音[おと] が 聞[き]こえる。: I can hear drums from the shrine.
  鳴らす:
    - to ring; to sound | membunyikan | မြည်စေသည်
    - 芝居[しばい] が 始[はじ]まる 前[まえ] に ベル を 鳴[な]らします。: We ring a bell before the play begins.
  くだらない:
    - silly; worthless | konyol; tak bermutu | အဓိပ္ပာယ်မရှိသော
    - くだらない 番組[ばんぐみ] を 見[み]て、時間[じかん] を 無駄[むだ] に した。: I wasted my time on a silly programme.
  詩:
    - poem | puisi | ကဗျာ
    - 春[はる] の 海[うみ] を 見[み]て、短[みじか]い 詩[し] を 書[か]いた。: I looked at the spring sea and wrote a short poem.
  演技:
    - acting | akting | သရုပ်ဆောင်မှု
    - あの 女優[じょゆう] は 泣[な]く 演技[えんぎ] が 上手[じょうず] だ。: That actress is good at acting tearful scenes.
  手品:
    - magic trick | sulap | မျက်လှည့်
    - 帽子[ぼうし] から 鳥[とり] を 出[だ]す 手品[てじな] を 見[み]た。: I saw a trick where a bird was pulled from a hat.
  たたく:
    - to beat; to clap | memukul; menepuk | ရိုက်သည်; တီးသည်
    - 子供[こども] たち が 元気[げんき] に 太鼓[たいこ] を たたいて いる。: The children are beating the drums with gusto.
  陽気:
    - merry | riang | ရွှင်လန်းတက်ကြွသော
    - 父[ちち] は 陽気[ようき] な 人[ひと] で、いつも 歌[うた]って いる。: My father is a merry man and is always singing.
  物語:
    - tale | kisah | ဇာတ်လမ်း
    - これ は 少年[しょうねん] と 馬[うま] の 物語[ものがたり] だ。: This is the tale of a boy and a horse.
  芝居:
    - stage play | sandiwara | ပြဇာတ်
    - 祖母[そぼ] と 劇場[げきじょう] で 芝居[しばい] を 見[み]た。: I saw a play at the theatre with my grandmother.
  伝統:
    - tradition | tradisi | ရိုးရာအစဉ်အလာ
    - 村[むら] の 人[ひと] は 古[ふる]い 伝統[でんとう] を 守[まも]って いる。: The villagers keep up their old traditions.
  担ぐ:
    - to carry on the shoulder | memikul | ထမ်းသည်
    - 重[おも]い 太鼓[たいこ] を 肩[かた] に 担[かつ]いで 歩[ある]いた。: I walked with a heavy drum on my shoulder.
  ユニーク:
    - original; quirky | unik | တမူထူးခြားသော
    - 野菜[やさい] で 楽器[がっき] を 作[つく]る なんて、ユニーク だ ね。: Making instruments from vegetables is original, isn't it?
  童話:
    - children's story | dongeng anak | ကလေးပုံပြင်
    - 寝[ね]る 前[まえ] に 娘[むすめ] に 童話[どうわ] を 読[よ]む。: I read my daughter a children's story at bedtime.
  劇場:
    - theatre | gedung teater | ဇာတ်ရုံ
    - この 劇場[げきじょう] は どの 席[せき] から も 舞台[ぶたい] が よく 見[み]える。: In this theatre you can see the stage well from any seat.
  注目:
    - attention | sorotan; perhatian | အာရုံစိုက်ခြင်း
    - その 若[わか]い 作家[さっか] は 世界[せかい] から 注目[ちゅうもく]されて いる。: That young writer is drawing the world's attention.
  憧れる:
    - to admire; to long for | mengagumi; mendambakan | အားကျသည်
    - 歌手[かしゅ] に 憧[あこが]れて、東京[とうきょう] へ 出[で]た。: Longing to be a singer, I left for Tokyo.
  実に:
    - truly | sungguh | တကယ့်ကို
    - 今夜[こんや] の 演奏[えんそう] は 実[じつ]に すばらしかった。: Tonight's performance was truly wonderful.
  主人公:
    - main character | tokoh utama | အဓိကဇာတ်ကောင်
    - この 小説[しょうせつ] の 主人公[しゅじんこう] は 若[わか]い 漁師[りょうし] だ。: The main character of this novel is a young fisherman.
  舞台:
    - stage; setting | panggung; latar | ဇာတ်စင်; ဇာတ်အိမ်တည်ရာ
    - 舞台[ぶたい] に 立[た]つ と、足[あし] が 震[ふる]えた。: My legs shook when I stood on the stage.
  感動:
    - being moved | terharu | ရင်ထဲထိခြင်း
    - 美[うつく]しい 歌[うた] に 感動[かんどう]して、涙[なみだ] が 出[で]た。: I was moved to tears by the beautiful song.
  好む:
    - to prefer | menggemari | နှစ်သက်သည်
    - 祖父[そふ] は 静[しず]か な 音楽[おんがく] を 好[この]む。: My grandfather prefers quiet music.
  いかにも:
    - every bit; just like | benar-benar tampak | အတော့်ကို (ပုံပေါက်)
    - 彼[かれ] は いかにも 楽[たの]しそう に 踊[おど]る。: He dances with every appearance of enjoyment.
kanji:
  徒:
    - on foot; pupil | berjalan kaki; murid | ခြေလျင်; တပည့်
    - For each <step> the master takes, one person has to <run>, and that is the <pupil>.
  課:
    - lesson; section | pelajaran; bagian | သင်ခန်းစာ; ဌာနစိတ်
    - The teacher's <words> bear <fruit> by the end of the <lesson>.
  芸:
    - art; craft | seni | အနုပညာ
    - To paint <grass> half hidden in <vapour> takes real <art>.
  登:
    - climb | mendaki | တက်
    - With <spread feet>, the boy grips the giant <bean> stalk and starts to <climb>.
  悲:
    - sad | sedih | ဝမ်းနည်း
    - When everything feels <wrong> in your <heart>, you are <sad>.
  演:
    - perform | mementaskan | ဖျော်ဖြေ
    - Though <water> pours through the <roof>, the <eight> actors see no <reason> not to <perform>.
  曲:
    - bend; tune | membelok; lagu | ကွေး; တေးသွား
    - Two bamboo strips stick out of a half-woven basket, waiting for you to <bend> them.
  版:
    - printing block | pelat cetak | ပုံနှိပ်တုံး
    - Carve a <piece> of wood with letters that <oppose> the usual direction, and you have a <printing block>.
  王:
    - king | raja | ဘုရင်
    - One upright line joins heaven, people and earth. It is the <king>.
  絵:
    - picture | gambar | ပန်းချီ
    - Where red and blue <thread> <meet> on the cloth, a <picture> appears.
  筆:
    - writing brush | kuas tulis | စုတ်တံ
    - Fit a <bamboo> handle to a <brush> and you have a <writing brush>.
  鳴:
    - chirp; ring | berkicau; berbunyi | မြည်
    - The <bird> opens its <mouth> to <chirp>.
  陽:
    - sunshine | cahaya matahari | နေရောင်
    - The side of the <hill> that catches the <sunbeams> lies in <sunshine>.
grammar:
  ni-yotte-agent:
    means: made by | dibuat oleh | က ဖန်တီးထားသည်
    formation: creator + に よって + passive verb
    explain: With passive verbs of creating or discovering, に よって names who did it. Plain に could be read as the receiver. The pattern belongs to written or formal Japanese.
    mistake:
      wrong: この 寺[てら] は 王様[おうさま] を よって 建[た]てられた。
      right: この 寺[てら] は 王様[おうさま] に よって 建[た]てられた。
      why: よって always follows に.
    neighbour:
      〜に 〜られる: Plain に marks who acts on a person, as in being praised. に よって marks who creates a thing.
    examples:
      - この 童話[どうわ] は 若[わか]い 作家[さっか] <に よって> 書[か]かれた。: This children's story was written by a young writer.
      - その 曲[きょく] は 学生[がくせい] たち <に よって> 演奏[えんそう]された。: The piece was performed by students.
      - 伝統[でんとう] は 村[むら] の 人[ひと] <に よって> 守[まも]られて きた。: The tradition has been kept by the villagers.
    exercises:
      - choose:
          この 詩[し] は 少年[しょうねん] <に よって> 作[つく]られた。: This poem was composed by a boy.
        wrong:
          について: This would mean "about a boy".
          の ため に: This would mean "for a boy".
      - choose:
          この 劇場[げきじょう] は 市民[しみん] に よって <建[た]てられた>。: This theatre was built by the citizens.
        wrong:
          建[た]てさせた: This is causative, not passive.
          建[た]てたい: This states a wish.
      - type:
          この 歌詞[かし] は 有名[ゆうめい] な 歌手[かしゅ] に よって <書[か]かれた>。: These lyrics were written by a famous singer.
        from: 書[か]く
        also: かかれました
        why: The work is the subject, so the verb is passive.
      - spot:
          その 絵画[かいが] は 学者[がくしゃ] <に> よって 発見[はっけん]された。: The painting was discovered by a scholar.
        error: が
        why: The doer takes に よって.
  zu-ni-wa-irarenai:
    means: cannot help doing | tidak tahan untuk tidak | မ…ဘဲ မနေနိုင်ဘူး
    formation: ない stem + ず には いられない (する → せず)
    explain: A feeling is so strong that you cannot hold the action back. It describes the speaker and is somewhat literary.
    mistake:
      wrong: 感動[かんどう]しず には いられない。
      right: 感動[かんどう]せず には いられない。
      why: する becomes せず.
    neighbour:
      〜なければ ならない: That is a duty from outside. This pattern is an urge from inside.
    examples:
      - あの 場面[ばめん] を 見[み]る と、泣[な]か<ず には いられない>。: I can't help crying when I see that scene.
      - この リズム を 聞[き]く と、踊[おど]ら<ず には いられない>。: I can't help dancing when I hear this rhythm.
      - 誰[だれ]か に 感想[かんそう] を 話[はな]さ<ず には いられなかった>。: I couldn't help telling someone my impressions.
    exercises:
      - choose:
          彼[かれ] の 演技[えんぎ] には <笑[わら]わず> には いられない。: I can't help laughing at his acting.
        wrong:
          笑[わら]って: The pattern needs the negative ず.
          笑[わら]う: The dictionary form cannot come here.
      - choose:
          続[つづ]き を 読[よ]まず には <いられない>。: I can't help reading on.
        wrong:
          いられる: This would say that you can do without it.
          ありません: The pattern uses the potential of いる.
      - type:
          この 曲[きょく] が 流[なが]れる と、<歌[うた]わず> には いられない。: When this tune comes on, I can't help singing.
        from: 歌[うた]う
        why: Replace ない with ず.
      - spot:
          間違[まちが]い を 見[み]る と、<直[なお]さず> には いられない。: When I see a mistake, I can't help fixing it.
        error: 直[なお]して
        why: The verb takes ず before には いられない.
  te-shikata-ga-nai:
    means: unbearably; so very | sangat … tak tertahankan | လွန်းလို့ မနေနိုင်ဘူး
    forms: しかた
    formation: て form (な-adjective + で) + しかた が ない
    explain: A feeling or bodily sensation is too strong to control. It follows words for your own feelings, not plain descriptions of things.
    mistake:
      wrong: うれしい しかた が ない。
      right: うれしくて しかた が ない。
      why: The feeling takes the て form.
    neighbour:
      〜て も しかた が ない: With も, it means that there is no point in doing it.
    examples:
      - 作品[さくひん] が 完成[かんせい]して、うれしく<て しかた が ない>。: My work is complete and I am so very happy.
      - 物語[ものがたり] の 続[つづ]き が 知[し]りたく<て しかた が ない>。: I am dying to know how the tale goes on.
      - 朝[あさ] まで 読書[どくしょ] を して、眠[ねむ]く<て しかた が ない>。: I read until morning and am unbearably sleepy.
    exercises:
      - choose:
          明日[あした] の 舞台[ぶたい] が <心配[しんぱい] で> しかた が ない。: I am terribly worried about tomorrow's show.
        wrong:
          心配[しんぱい] な: な comes before a noun that it describes.
          心配[しんぱい] に: The pattern needs で.
      - choose:
          あの 歌手[かしゅ] に <会[あ]いたくて> しかた が ない。: I am dying to meet that singer.
        wrong:
          会[あ]って も: This means that there is no point in meeting.
          会[あ]いたい: The feeling needs the て form.
      - type:
          太鼓[たいこ] の 練習[れんしゅう] が <楽[たの]しくて> しかた が ない。: Drum practice is so much fun.
        from: 楽[たの]しい
        why: Change い to くて.
      - spot:
          主人公[しゅじんこう] が 死[し]んで、<悲[かな]しくて> しかた が ない。: The main character died and I am unbearably sad.
        error: 悲[かな]しい で
        why: An い-adjective takes くて.
  to-itta:
    means: such as | seperti | စတဲ့
    formation: noun (や noun) + といった + noun for the group
    explain: といった gives a few examples and then names the group they belong to. It implies that there are others, and is more formal than とか.
    mistake:
      wrong: ピアノ や ギター といった を 弾[ひ]く。
      right: ピアノ や ギター といった 楽器[がっき] を 弾[ひ]く。
      why: A noun for the group must follow.
    neighbour:
      〜など: など can take a particle directly. といった needs a noun after it.
    examples:
      - 太鼓[たいこ] や ピアノ <といった> 楽器[がっき] を 習[なら]える。: You can learn instruments such as drums and piano.
      - 京都[きょうと] や 大阪[おおさか] <といった> 町[まち] が 物語[ものがたり] の 舞台[ぶたい] だ。: The tale is set in cities such as Kyoto and Osaka.
      - 俳優[はいゆう] や 歌手[かしゅ] <といった> 仕事[しごと] に 憧[あこが]れる。: I long for a job such as acting or singing.
    exercises:
      - choose:
          絵画[かいが] や 音楽[おんがく] <といった> 芸術[げいじゅつ] が 好[す]き だ。: I like arts such as painting and music.
        wrong:
          について: について means "about".
          より: より compares.
      - choose:
          米[こめ] や 小麦[こむぎ] といった <穀物[こくもつ] を> 作[つく]る。: We grow grains such as rice and wheat.
        wrong:
          を: A noun must follow といった.
          など を: など cannot replace the noun for the group.
      - order:
          <馬[うま] や 羊[ひつじ] / といった / 動物[どうぶつ] が> 登場[とうじょう]する。: Animals such as horses and sheep appear.
      - spot:
          松[まつ] や 竹[たけ] <といった> 植物[しょくぶつ] を 植[う]えた。: We planted plants such as pine and bamboo.
        error: といった の
        why: The noun follows directly, without の.
  totemo-nai:
    means: cannot possibly | sama sekali tidak mungkin | ဘယ်လိုမှ မ…နိုင်ဘူး
    formation: とても + negative potential verb
    explain: Before a negative potential, とても does not mean "very". It says that the thing is beyond you, however you might try.
    mistake:
      wrong: 難[むずか]しくて、とても 弾[ひ]きません。
      right: 難[むずか]しくて、とても 弾[ひ]けません。
      why: The verb must say that you cannot, not that you do not.
    neighbour:
      全然[ぜんぜん] 〜ない: 全然[ぜんぜん] reports a zero amount. とても judges something to be out of reach.
    examples:
      - こんな 長[なが]い 歌詞[かし] は <とても 覚[おぼ]えられない>。: I can't possibly learn such long lyrics.
      - 子供[こども] の 作品[さくひん] だ と は <とても 思[おも]えない>。: I can't possibly believe that it is a child's work.
      - この 太鼓[たいこ] は 重[おも]くて、<とても 担[かつ]げない>。: This drum is so heavy that I can't possibly shoulder it.
    exercises:
      - choose:
          そんな 高[たか]い 楽器[がっき] は とても <買[か]えない>。: I can't possibly buy such an expensive instrument.
        wrong:
          買[か]える: The verb must be negative.
          買[か]わない: The verb must be potential.
      - choose:
          恥[は]ずかしくて、舞台[ぶたい] には <とても> 立[た]てない。: I am so shy that I can't possibly go on stage.
        wrong:
          ぜひ: ぜひ goes with wishes and requests.
          せっせと: せっせと describes busy work.
      - type:
          こんな 厚[あつ]い 本[ほん] は 今日[きょう] だけ では とても <読[よ]めない>。: I can't possibly read such a thick book today alone.
        from: 読[よ]む
        also: よめません
        why: Use the negative potential.
      - spot:
          その 話[はなし] は とても <信[しん]じられない>。: I can't possibly believe that story.
        error: 信[しん]じない
        why: とても needs the potential here.
  n-datte:
    means: I hear that (casual) | katanya (santai) | တဲ့
    formation: plain form (noun or な-adjective + な) + んだ って
    explain: This passes on what you heard, between friends and family. With a rising tone, it checks a piece of news with the person concerned.
    mistake:
      wrong: 彼[かれ] は 俳優[はいゆう] だ んだ って。
      right: 彼[かれ] は 俳優[はいゆう] な んだ って。
      why: A noun takes な before んだ.
    neighbour:
      〜そう です: そう です passes on news politely. んだ って is only for casual talk.
    examples:
      - あの 童話[どうわ]、映画[えいが] に なる <んだ って>。: I hear that children's story is being made into a film.
      - 石川[いしかわ] さん は 手品[てじな] が 得意[とくい] な <んだ って>。: I hear Mr Ishikawa is good at magic tricks.
      - 芝居[しばい] で 王様[おうさま] を 演[えん]じる <んだ って>？: I hear you're playing the king in the play?
    exercises:
      - choose:
          劇場[げきじょう] は 明日[あした] <休[やす]み な> んだ って。: I hear the theatre is closed tomorrow.
        wrong:
          休[やす]み だ: だ becomes な before んだ.
          休[やす]み の: A noun takes な here.
      - choose:
          あの 映画[えいが]、おもしろい んだ <って>。: I hear that film is good.
        wrong:
          っけ: っけ tries to recall something.
          ぞ: ぞ asserts your own view.
      - type:
          昨日[きのう]、駅[えき] に 有名[ゆうめい] な 女優[じょゆう] が <来[き]た> んだ って。: I hear a famous actress came to the station yesterday.
        from: 来[く]る
        why: Use the plain past before んだ.
      - spot:
          その 本[ほん]、すごく <高[たか]い> んだ って。: I hear that book is really expensive.
        error: 高[たか]い な
        why: An い-adjective takes no な.
passages:
  film-review:
    title: A film I recommend | Film yang saya sarankan | ညွှန်းချင်တဲ့ ရုပ်ရှင်
    lines:
      - ¶ 私[わたし] が 紹介[しょうかい]したい の は、「島[しま] の 太鼓[たいこ]」 という 映画[えいが] です。: The film I want to introduce is called "The Island Drum".
      - 主人公[しゅじんこう] は 平凡[へいぼん] な 漁師[りょうし] で、亡[な]くなった 父[ちち] に よって 作[つく]られた 曲[きょく] を、島[しま] の 子供[こども] たち に 教[おし]えます。: The main character is an ordinary fisherman who teaches the island's children a piece composed by his late father.
      - 事件[じけん] や 悲劇[ひげき] といった 刺激[しげき] の 強[つよ]い 場面[ばめん] は なく、初[はじ]め は 眠[ねむ]くて しかた が ありませんでした。: There are no exciting scenes such as crimes or tragedies, and at first I was unbearably sleepy.
      - ¶ ところが、最後[さいご] の 演奏[えんそう] の 場面[ばめん] では、泣[な]かず には いられませんでした。: But at the final performance, I couldn't help crying.
      - 子供[こども] たち の 音[おと] を 聞[き]いて、国[くに] で 私[わたし] に 歌[うた] を 教[おし]えて くれた 父[ちち] の 顔[かお] を 思[おも]い浮[う]かべた から です。: Hearing the children play, I pictured my own father, who taught me songs back home.
      - 出[で]て いる の は 俳優[はいゆう] ではなく、本当[ほんとう] に 島[しま] に 住[す]む 人[ひと] たち だ そう です が、初[はじ]めて の 演技[えんぎ] だ と は とても 思[おも]えません。: I hear that the cast are not actors but real islanders, yet I can hardly believe it is their first time acting.
      - ¶ 家族[かぞく] と 離[はな]れて 暮[く]らして いる 人[ひと] に、ぜひ 見[み]て ほしい 作品[さくひん] です。: It is a work that I really want people living far from their families to see.
    questions:
      - ask: この 人[ひと] が 泣[な]いた の は なぜ です か。
        right: 自分[じぶん] の 父[ちち] を 思[おも]い出[だ]した から
        wrong:
          - 主人公[しゅじんこう] が 最後[さいご] に 死[し]んだ から
          - 島[しま] で 悲[かな]しい 事件[じけん] が 起[お]きた から
          - 好[す]き な 俳優[はいゆう] が 歌[うた]った から
        evidence: 5
      - ask: この 映画[えいが] について、正[ただ]しい もの は どれ です か。
        right: 島[しま] の 人[ひと] が 演[えん]じて いる
        wrong:
          - 初[はじ]め から 刺激[しげき] が 強[つよ]い
          - 主人公[しゅじんこう] が 作曲[さっきょく]する
          - 有名[ゆうめい] な 女優[じょゆう] が 出[で]て いる
        evidence: 6
dialogues:
  festival-play:
    title: Ken's big part | Peran besar Ken | ကဲန်ရဲ့ အရေးကြီးတဲ့ ဇာတ်ရုပ်
    scene: street
    lines:
      - (ani) ケン さん、日曜日[にちようび] の 芝居[しばい] に 出[で]る んだ って？: Ken, I hear you're in Sunday's play?
      - (ken) うん。王様[おうさま] が 旅[たび] を する 物語[ものがたり] で、最初[さいしょ] から 最後[さいご] まで 舞台[ぶたい] に いる んだ。: Yes. It's the tale of a king's journey, and I'm on stage from start to finish.
      - (ani) すごい。主人公[しゅじんこう] を 演[えん]じる の？: Wow. Are you playing the main character?
      - (ken) まさか。あんな 長[なが]い せりふ、とても 覚[おぼ]えられない よ。僕[ぼく] は 王様[おうさま] の 馬[うま]。: No way. I couldn't possibly learn such long lines. I'm the king's horse.
      - (ani) それ も 見[み]たくて しかた が ない なあ。顔[かお] が 見[み]える ように、前[まえ] の 席[せき] に 座[すわ]る ね。: I'm dying to see that too. I'll sit at the front so I can see your face.
      - (ken) 顔[かお] は 出[で]ない よ。馬[うま] の 後[うし]ろ の 半分[はんぶん] だ から。太鼓[たいこ] に 合[あ]わせて しっぽ を 振[ふ]る ところ に 注目[ちゅうもく]して。: My face doesn't show. I'm the back half of the horse. Watch for where I swish the tail in time with the drum.
      - (ani) 分[わ]かった。しっぽ の 感想[かんそう] を 送[おく]る ね。: All right. I'll send you my impressions of the tail.
    questions:
      - ask: ケン さん が 演[えん]じる の は どれ です か。
        right: 馬[うま] の 後[うし]ろ の 部分[ぶぶん]
        wrong:
          - 馬[うま] の 前[まえ] の 部分[ぶぶん]
          - 旅[たび] を する 王様[おうさま]
          - 太鼓[たいこ] を たたく 人[ひと]
        evidence: 6
      - ask: ケン さん は アニ さん に どこ を 見[み]て ほしい の です か。
        right: しっぽ を 動[うご]かす 場面[ばめん]
        wrong:
          - 顔[かお] を 出[だ]す 場面[ばめん]
          - 長[なが]く 話[はな]す 場面[ばめん]
          - 馬[うま] に 乗[の]る 場面[ばめん]
        evidence: 6
checked: 大勢[おおぜい]
