words:
  後輩:
    - junior colleague | junior | ဂျူနီယာ
    - 今年[ことし]、 職場[しょくば] に 初[はじ]めて 後輩[こうはい] が できた。: This year I got my first junior at work.
  部署:
    - department | bagian; divisi | ဌာန
    - 来月[らいげつ] から 別[べつ] の 部署[ぶしょ] に 移[うつ]る こと に なった。: I am to move to another department next month.
  受け持つ:
    - to be in charge of | memegang tugas | တာဝန်ယူသည်
    - 私[わたし] は 二階[にかい] の 利用者[りようしゃ] を 五人[ごにん] 受[う]け持[も]って いる。: I am in charge of five residents on the second floor.
  配属:
    - assignment to a post | penempatan | တာဝန်နေရာချခြင်း
    - 研修[けんしゅう] の 後[あと]、 大阪[おおさか] の 工場[こうじょう] に 配属[はいぞく]された。: After training I was assigned to the Osaka factory.
  役目:
    - duty; role | tugas; peran | တာဝန်ဝတ္တရား
    - 新人[しんじん] を 育[そだ]てる の も 先輩[せんぱい] の 役目[やくめ] だ。: Bringing on newcomers is part of a senior's duty.
  円滑:
    - smooth; without friction | lancar | ချောမွေ့သော
    - 仕事[しごと] を 円滑[えんかつ] に 進[すす]める には、 連絡[れんらく] が 欠[か]かせない。: Keeping in touch is essential for work to go smoothly.
  要領:
    - the way to do it | cara yang efisien | လုပ်နည်းလုပ်ဟန်
    - 何度[なんど] か やる うちに、 要領[ようりょう] が 分[わ]かって きた。: After a few tries I began to get the hang of it.
  てきぱき:
    - briskly | dengan cekatan | သွက်သွက်လက်လက်
    - 森[もり] さん は いつも てきぱき と 指示[しじ] を 出[だ]す。: Ms Mori always gives instructions briskly.
  有給:
    - paid (leave) | (cuti) berbayar | လစာပြည့် (ခွင့်)
    - 有給[ゆうきゅう] 休暇[きゅうか] を 取[と]って 国[くに] へ 帰[かえ]った。: I took paid leave and went back to my country.
  引き継ぐ:
    - to take over | mengambil alih | လွှဲပြောင်းယူသည်
    - 退職[たいしょく]する 先輩[せんぱい] から 仕事[しごと] を 引[ひ]き継[つ]いだ。: I took over the work from a senior who was leaving.
  能率:
    - rate of work | efisiensi kerja | အလုပ်တွင်ကျယ်မှု
    - 眠[ねむ]い と、 勉強[べんきょう] の 能率[のうりつ] が 下[さ]がる。: When you are sleepy, you get less studying done.
  休息:
    - rest; respite | istirahat; rehat | အနားယူခြင်း
    - 夜勤[やきん] の 後[あと] は 十分[じゅうぶん] な 休息[きゅうそく] が 必要[ひつよう] だ。: You need plenty of rest after a night shift.
  総務:
    - general affairs | bagian umum | အထွေထွေ စီမံရေး
    - 制服[せいふく] や 机[つくえ] の こと は 総務[そうむ] に 聞[き]いて ください。: Ask general affairs about uniforms and desks.
  本部:
    - headquarters | kantor pusat | ဌာနချုပ်
    - 各地[かくち] の 店[みせ] は、 東京[とうきょう] の 本部[ほんぶ] の 指示[しじ] で 動[うご]く。: The shops everywhere act on instructions from headquarters in Tokyo.
  張り切る:
    - to be full of zeal | bersemangat | တက်ကြွသည်
    - 初[はじ]めて 仕事[しごと] を 任[まか]されて、 彼[かれ] は 張[は]り切[き]って いる。: Trusted with a job for the first time, he is raring to go.
  重役:
    - company executive | direksi | ဒါရိုက်တာအဆင့် အရာရှိ
    - 社長[しゃちょう] と 重役[じゅうやく] たち が 工場[こうじょう] を 見[み]に 来[き]た。: The president and the executives came to see the factory.
  勤勉:
    - diligent | rajin; tekun | လုံ့လရှိသော
    - 彼女[かのじょ] は 勤勉[きんべん] で、 一日[いちにち] も 休[やす]んだ こと が ない。: She is diligent and has never missed a day.
  目上:
    - one's senior or superior | orang yang lebih tinggi | အထက်လူကြီး
    - 目上[めうえ] の 人[ひと] には 敬語[けいご] を 使[つか]いましょう。: Use polite language to your superiors.
  規律:
    - discipline | disiplin | စည်းကမ်းစနစ်
    - 軍隊[ぐんたい] の ように 規律[きりつ] の 厳[きび]しい 寮[りょう] だった。: The dormitory's discipline was as strict as an army's.
  人事:
    - personnel affairs | personalia | ဝန်ထမ်းရေးရာ
    - 採用[さいよう] について は 人事[じんじ] の 者[もの] が 説明[せつめい]します。: Someone from personnel will explain about hiring.
  いちいち:
    - every single time | setiap hal kecil | တစ်ခုချင်း လိုက်၍
    - 小[ちい]さな こと を いちいち 聞[き]かなくて も いい よ。: You need not ask about every single little thing.
  怠る:
    - to neglect | melalaikan | ပေါ့ဆသည်
    - 点検[てんけん] を 怠[おこた]る と、 事故[じこ] に つながる。: Neglecting inspections leads to accidents.
  段階:
    - stage; step | tahap | အဆင့်
    - 計画[けいかく] は まだ 準備[じゅんび] の 段階[だんかい] だ。: The plan is still at the preparation stage.
  項目:
    - item on a list | butir | အချက်
    - この 表[ひょう] の 項目[こうもく] を 上[うえ] から 順番[じゅんばん] に 確認[かくにん]する。: Check the items in this table in order from the top.
  手帳:
    - pocket diary | buku agenda | အိတ်ဆောင် မှတ်စုစာအုပ်
    - 来週[らいしゅう] の 予定[よてい] を 手帳[てちょう] に 書[か]いて おいた。: I wrote next week's plans in my pocket diary.
  文房具:
    - stationery | alat tulis | စာရေးကိရိယာ
    - はさみ や ボールペン など の 文房具[ぶんぼうぐ] は この 棚[たな] です。: Scissors, pens and other stationery are on this shelf.
  名札:
    - name tag | tanda nama | နာမည်ကတ်
    - 勤務[きんむ] の 間[あいだ] は 胸[むね] に 名札[なふだ] を つけて ください。: Wear your name tag on your chest while on duty.
  心得る:
    - to be well aware of | memahami betul | နားလည်သဘောပေါက်ထားသည်
    - 彼[かれ] は お年寄[としよ]り との 話[はな]し方[かた] を よく 心得[こころえ]て いる。: He knows very well how to talk with the elderly.
  怠慢:
    - negligence | kelalaian | တာဝန်ပေါ့လျော့မှု
    - 故障[こしょう] を 知[し]り ながら 直[なお]さなかった の は 会社[かいしゃ] の 怠慢[たいまん] だ。: Knowing of the fault and not fixing it was negligence by the company.
  初日:
    - first day | hari pertama | ပထမနေ့
    - 研修[けんしゅう] の 初日[しょにち] から 遅刻[ちこく]して しまった。: I was late on the very first day of training.
  同期:
    - colleague of the same intake | rekan seangkatan | တစ်ပတ်စဉ်တည်းဝင်သူ
    - 彼[かれ] と 私[わたし] は 同[おな]じ 年[とし] に 入社[にゅうしゃ]した 同期[どうき] だ。: He and I are of the same intake, having joined in the same year.
  引き継ぎ:
    - handover | serah terima | တာဝန်လွှဲပြောင်းခြင်း
    - 交代[こうたい] の 前[まえ] に、 夜勤[やきん] の 人[ひと] に 引[ひ]き継[つ]ぎ を する。: Before the shift changes, we do a handover to the night staff.
  ノルマ:
    - quota | target kerja | သတ်မှတ် လုပ်ငန်းပမာဏ
    - 月[つき] に 車[くるま] を 五台[ごだい] 売[う]る の が ノルマ だ。: My quota is to sell five cars a month.
  こなす:
    - to get through (work) | menuntaskan | ပြီးမြောက်အောင် လုပ်သည်
    - 彼女[かのじょ] は 一人[ひとり] で 大変[たいへん] な 量[りょう] の 仕事[しごと] を こなす。: She gets through a huge amount of work on her own.
  ひとまず:
    - for the time being | untuk sementara | လောလောဆယ်
    - 熱[ねつ] が 下[さ]がった ので、 ひとまず 安心[あんしん] だ。: The fever is down, so we can relax for now.
  ベテラン:
    - old hand | orang berpengalaman | ဝါရင့်သူ
    - 石川[いしかわ] さん は この 道[みち] 三十年[さんじゅうねん] の ベテラン だ。: Mr Ishikawa is an old hand with thirty years in the trade.
  一通り:
    - from start to finish, roughly | secara garis besar | အစအဆုံး တစ်ခေါက်
    - マニュアル は 一通[ひととお]り 読[よ]みました。: I have read through the manual once.
  朝礼:
    - morning assembly | apel pagi | မနက်ခင်း စုဝေးပွဲ
    - 毎朝[まいあさ] 八時[はちじ] の 朝礼[ちょうれい] で その 日[ひ] の 予定[よてい] を 伝[つた]える。: The day's plans are given at the assembly at eight each morning.
  不慣れ:
    - unaccustomed | belum terbiasa | မကျွမ်းကျင်သေးသော
    - まだ 仕事[しごと] に 不慣[ふな]れ で、 時間[じかん] が かかります。: I am still new to the job, so it takes me a while.
  業務:
    - business duties | tugas operasional | လုပ်ငန်းတာဝန်
    - 窓口[まどぐち] の 業務[ぎょうむ] は 午後[ごご] 五時[ごじ] に 終了[しゅうりょう]します。: Counter business ends at five in the afternoon.
  見習う:
    - to follow the example of | meneladani | အတုယူသည်
    - 少[すこ]し は まじめ な お兄[にい]さん を 見習[みなら]い なさい。: Try following your hard-working brother's example.
  分担:
    - sharing out work | pembagian tugas | တာဝန်ခွဲဝေခြင်း
    - うち では 夫婦[ふうふ] で 家事[かじ] を 分担[ぶんたん]して いる。: At home my spouse and I share the housework.
  連携:
    - working in coordination | koordinasi | ချိတ်ဆက်ဆောင်ရွက်ခြင်း
    - 施設[しせつ] は 近[ちか]く の 病院[びょういん] と 連携[れんけい]して いる。: The facility works in coordination with a nearby hospital.
  就業:
    - being at work | bekerja (resmi) | အလုပ်လုပ်ကိုင်ခြင်း
    - 休暇[きゅうか] について は 就業[しゅうぎょう] 規則[きそく] に 書[か]いて ある。: Leave is covered in the work regulations.
  自覚:
    - self-awareness | kesadaran diri | ကိုယ်တိုင် သိမြင်မှု
    - 命[いのち] を 預[あず]かって いる という 自覚[じかく] を 持[も]って ください。: Be aware that lives are in your hands.
  任す:
    - to leave to someone | menyerahkan kepada | လွှဲအပ်သည်
    - 店[みせ] の こと は 息子[むすこ] に 任[まか]す つもり だ。: I intend to leave the shop to my son.
  段取り:
    - order of work | urutan kerja | လုပ်ငန်းအစီအစဉ်
    - 作業[さぎょう] を 始[はじ]める 前[まえ] に、 段取[だんど]り を 決[き]めよう。: Let's settle the order of work before we start.
  着々:
    - steadily, as planned | setahap demi setahap | တစ်ဆင့်ပြီးတစ်ဆင့် မှန်မှန်
    - 開店[かいてん] の 準備[じゅんび] は 着々[ちゃくちゃく] と 進[すす]んで いる。: Preparations for the opening are moving steadily ahead.
  雑用:
    - odd jobs | pekerjaan remeh | တောက်တိုမယ်ရ အလုပ်
    - コピー や 掃除[そうじ] など の 雑用[ざつよう] で 午前[ごぜん] が 終[お]わった。: The morning went on odd jobs such as copying and cleaning.
  大まか:
    - rough; broad | kasar; garis besar | အကြမ်းဖျင်း
    - まず 一日[いちにち] の 大[おお]まか な 予定[よてい] を 説明[せつめい]します。: First I will give you a rough outline of the day.
  要員:
    - personnel needed | personel | လိုအပ်သော ဝန်ထမ်း
    - 夜勤[やきん] の 交代[こうたい] 要員[よういん] が 足[た]りない。: We are short of relief personnel for the night shift.
  心構え:
    - mental readiness | kesiapan mental | စိတ်ဓာတ် ပြင်ဆင်မှု
    - 研修[けんしゅう] で、 働[はたら]く 上[うえ] での 心構[こころがま]え を 学[まな]んだ。: In training we learned the right frame of mind for work.
  組む:
    - to team up; to put together | berpasangan; menyusun | တွဲဖက်သည်; ဖွဲ့စည်းသည်
    - 今日[きょう] は 先輩[せんぱい] と 組[く]んで 作業[さぎょう] を する。: Today I am teaming up with a senior for the work.
  手際:
    - deftness | kecekatan | လက်သွက်မှု
    - 母[はは] は 手際[てぎわ] が よく、 すぐ に 夕飯[ゆうはん] を 作[つく]って しまう。: My mother is deft and has dinner made in no time.
  当日:
    - the day itself | hari pelaksanaan | ထိုနေ့
    - 試験[しけん] の 当日[とうじつ] は 早[はや]め に 家[いえ] を 出[で]よう。: On the day of the exam, let's leave home early.
kanji:
  彼:
    - he | dia (laki-laki) | သူ (အမျိုးသား)
    - Who takes every <step> in a coat of animal <skin>? <He> does, that man over there.
  件:
    - matter | perkara | ကိစ္စ
    - A <person> leads a <cow> into the office and says, “I have come about this <matter>.”
  城:
    - castle | kastel | ရဲတိုက်
    - Pile up enough <soil> and it will <become> a <castle>.
  若:
    - young | muda | ငယ်
    - The <grass> in your <right> hand is still soft and green, because it is <young>.
  背:
    - back | punggung | ကျော
    - Face <north> at midnight and the <moon> shines on your <back>.
  署:
    - government office | kantor dinas | အစိုးရဌာန
    - The police drop a <net> over <someone> and haul him off to a <government office>.
  率:
    - rate | tingkat; rasio | နှုန်း
    - In the <dark> you set <ice> on the left and <ice> on the right, and count to <ten> to compare their melting <rate>.
  張:
    - stretch | merentangkan | ဆွဲဆန့်
    - Pull the string of a <bow> until it is <long>, and you feel it <stretch>.
  律:
    - law | hukum | ဥပဒေ
    - Every <step> you may take is written down with a <brush>, and that is the <law>.
  段:
    - stairs | tangga | လှေကားထစ်
    - With a <club> and a <rod> you cut one <slash> and <three> ledges into the cliff to make <stairs>.
  慣:
    - get used to | terbiasa | ကျင့်သားရ
    - Harsh words <pierce> your <heart> at first, but you <get used to> them.
  担:
    - shoulder a load | memikul | ထမ်း
    - At <dawn> the porter reaches out a <hand> to <shoulder a load>.
  雑:
    - miscellaneous | campur aduk | အထွေထွေ
    - "<Nine> kinds of <small bird> share one <tree>: a <miscellaneous> crowd."
grammar:
  nai-koto-ni-wa:
    means: unless; without first | kalau tidak … dulu | မလုပ်ဘဲနဲ့တော့
    formation: ない-form + こと には
    explain: "Names something that has to happen first. The second half is negative: without it, nothing can be known, begun or done."
    mistake:
      wrong: 練習[れんしゅう]しない こと には、 上手[じょうず] に なる。
      right: 練習[れんしゅう]しない こと には、 上手[じょうず] に ならない。
      why: The second half says what cannot happen.
    neighbour:
      〜て から で ない と: て から で ない と stresses the order in time; ない こと には stresses that the condition is essential.
    examples:
      - 実際[じっさい] に やって み<ない こと には>、 要領[ようりょう] は 分[わ]からない。: Unless you actually try it, you will not get the hang of it.
      - 部長[ぶちょう] が 来[こ]<ない こと には>、 会議[かいぎ] が 始[はじ]められない。: We cannot start the meeting unless the manager comes.
      - 体[からだ] が 丈夫[じょうぶ] で <ない こと には>、 この 仕事[しごと] は 続[つづ]かない。: Unless you are physically strong, you will not last in this job.
    exercises:
      - choose:
          本人[ほんにん] に <聞[き]かない> こと には、 理由[りゆう] は 分[わ]からない。: Unless we ask him, we will not know the reason.
        wrong:
          聞[き]かなかった: The pattern takes the non-past negative.
          聞[き]かなくて: The て-form cannot describe こと.
      - choose:
          部品[ぶひん] が 届[とど]かない <こと には>、 修理[しゅうり] が できない。: We cannot do the repair unless the part arrives.
        wrong:
          ものの: This means “although”.
          わりに は: This means “considering that”.
      - type:
          住所[じゅうしょ] が <分[わ]からない> こと には、 荷物[にもつ] を 送[おく]れない。: Unless I know the address, I cannot send the parcel.
        from: 分[わ]かる
        why: Use the ない-form before こと には.
      - order:
          <一度[いちど] 会[あ]って / みない / こと / には>、 どんな 人[ひと] か 分[わ]からない。: Without meeting him once, I cannot tell what he is like.
  you-dewa:
    means: if things are so bad that | kalau begini terus | ဒီလိုသာ ဖြစ်နေရင်
    formation: plain non-past form + よう では
    explain: Points at a poor state of affairs and predicts a bad result. It is used to scold or to warn, oneself included. In speech it becomes よう じゃ.
    mistake:
      wrong: 毎日[まいにち] 練習[れんしゅう]する よう では、 上手[じょうず] に なれる。
      right: 毎日[まいにち] 練習[れんしゅう]すれば、 上手[じょうず] に なれる。
      why: よう では is only for a bad state with a bad result.
    neighbour:
      〜よう なら: よう なら is a neutral “if it turns out that”, and advice may follow it.
    examples:
      - 毎朝[まいあさ] 遅刻[ちこく]する <よう では>、 仕事[しごと] は 任[まか]せられない。: If you are late every morning, I cannot trust you with the work.
      - この くらい の 坂[さか] で 疲[つか]れる <よう では>、 富士山[ふじさん] は 無理[むり] だ。: If a slope like this tires you, Mount Fuji is out of the question.
      - 後輩[こうはい] の 質問[しつもん] に 答[こた]えられない <よう では>、 私[わたし] も まだ 勉強[べんきょう] が 足[た]りない。: If I cannot answer my junior's questions, I still have studying to do.
    exercises:
      - choose:
          あいさつ も できない <よう では>、 接客[せっきゃく] は 無理[むり] だ。: If you cannot even greet people, serving customers is beyond you.
        wrong:
          ように: This states a purpose.
          ものの: This means “although”.
      - choose:
          同[おな]じ ミス を 繰[く]り返[かえ]す よう では、 <信用[しんよう]されない>。: If you keep making the same mistake, you will not be trusted.
        wrong:
          信用[しんよう]される: A good result cannot follow よう では.
          信用[しんよう]して ください: A request cannot follow よう では.
      - order:
          <約束[やくそく] を / 忘[わす]れる / よう / では>、 友達[ともだち] を なくす よ。: If you go forgetting promises, you will lose your friends.
      - type:
          こんな 漢字[かんじ] も <読[よ]めない> よう では、 合格[ごうかく] は 難[むずか]しい。: If you cannot even read kanji like these, passing will be hard.
        from: 読[よ]める
        why: The poor state is being unable, so use the negative.
  mono-dewa-nai:
    means: one should not | tidak sepantasnya | မလုပ်သင့်ပါ (လူမှုကျင့်ဝတ်)
    formation: dictionary form + もの ではない (spoken もん じゃない)
    explain: Tells someone that an act goes against common sense or good manners. It is said by an elder or a senior, so do not use it to a superior.
    mistake:
      wrong: 人[ひと] の 悪口[わるくち] を 言[い]った もの ではない。
      right: 人[ひと] の 悪口[わるくち] を 言[い]う もの ではない。
      why: A general rule of conduct takes the dictionary form.
    neighbour:
      〜こと は ない: こと は ない says that there is no need; もの ではない says that it is improper.
    examples:
      - 目上[めうえ] の 人[ひと] に そんな 言葉[ことば] を 使[つか]う <もの ではない>。: You should not use such words to your seniors.
      - 人[ひと] を 見[み]た目[め] で 判断[はんだん]する <もの ではありません>。: One should not judge people by their looks.
      - 食[た]べ物[もの] を 粗末[そまつ] に する <もん じゃない> よ。: You shouldn't waste food.
    exercises:
      - choose:
          人[ひと] の 失敗[しっぱい] を 笑[わら]う <もの ではない>。: One should not laugh at other people's failures.
        wrong:
          わけ ではない: This only denies an assumption.
          しか ない: This says that there is no other choice.
      - choose:
          他人[たにん] の 手紙[てがみ] を 勝手[かって] に <読[よ]む> もの ではない。: One should not read other people's letters without asking.
        wrong:
          読[よ]まない: The negative is already in ではない.
          読[よ]んで: The て-form cannot describe もの.
      - order:
          夜中[よなか] に <電話[でんわ] を / かける / もの / ではない>。: One should not phone people in the middle of the night.
      - type:
          小[ちい]さい 子[こ] を <いじめる> もの ではない。: You should not bully small children.
        from: いじめます
        why: もの ではない follows the dictionary form.
  koto-dakara:
    means: knowing what someone is like | namanya juga (dia), pasti | သူ့အကြောင်း သိတော့
    formation: person + の こと だ から
    explain: Bases a guess on the well-known character of a person. The sentence usually ends with だろう, はず だ or に 違[ちが]いない.
    mistake:
      wrong: ケン さん こと だ から、 また 遅[おく]れる だろう。
      right: ケン さん の こと だ から、 また 遅[おく]れる だろう。
      why: The person is joined to こと by の.
    neighbour:
      〜もの だ から: もの だ から gives an excuse for what happened; の こと だ から makes a guess.
    examples:
      - まじめ な ミン さん <の こと だ から>、 もう 準備[じゅんび] は 済[す]んで いる だろう。: Knowing how serious Min is, he will have finished preparing already.
      - 子供[こども] <の こと だ から>、 明日[あした] には けんか の こと など 忘[わす]れて いる よ。: Children being children, they will have forgotten the quarrel by tomorrow.
      - 料理[りょうり] が 好[す]き な アニ さん <の こと だ から>、 何[なに]か 作[つく]って くる に 違[ちが]いない。: Knowing Ani's love of cooking, she is sure to bring something she has made.
    exercises:
      - choose:
          朝[あさ] に 弱[よわ]い 弟[おとうと] <の こと だ から>、 まだ 寝[ね]て いる だろう。: Knowing how bad my brother is at mornings, he is probably still asleep.
        wrong:
          の くせに: This criticises something that goes against expectation.
          に かけて は: This names a field of skill.
      - choose:
          慎重[しんちょう] な 彼女[かのじょ] の こと だ から、 何度[なんど] も 確認[かくにん]した <はず だ>。: Knowing how careful she is, she must have checked many times.
        wrong:
          べき だ: べき states a duty and cannot follow the past form.
          もの か: This is a strong denial, not a guess.
      - order:
          <優[やさ]しい / 母[はは] の / こと / だ から>、 きっと 許[ゆる]して くれる。: Knowing my kind mother, she is sure to forgive me.
      - spot:
          山[やま] が 好[す]き な エマ さん <の> こと だ から、 週末[しゅうまつ] は 家[いえ] に いない だろう。: Knowing Emma's love of mountains, she will not be home at the weekend.
        error: な
        why: A name is a noun, so it takes の.
  dokoro-dewa-nai:
    means: this is no time for | bukan saatnya untuk | လုပ်နိုင်တဲ့ အခြေအနေ မဟုတ်
    forms: どころ
    formation: noun or dictionary form + どころ ではない
    explain: Says that you are too busy, ill or worried even to think of something. The reason usually comes first. It is blunt, so do not use it to refuse a superior.
    mistake:
      wrong: 忙[いそが]しくて、 旅行[りょこう] の どころ ではない。
      right: 忙[いそが]しくて、 旅行[りょこう] どころ ではない。
      why: A noun joins どころ directly, with no の.
    neighbour:
      〜わけ には いかない: With わけ には いかない duty holds you back; with どころ ではない you have no time or strength to spare.
    examples:
      - 新人[しんじん] の 世話[せわ] で、 昼休[ひるやす]み <どころ ではなかった>。: With the newcomer to look after, a lunch break was out of the question.
      - 歯[は] が 痛[いた]くて、 食事[しょくじ] <どころ ではない>。: My tooth hurts so much that I cannot think of eating.
      - 明日[あした] は 試験[しけん] だ から、 遊[あそ]ぶ <どころ じゃない> よ。: I have an exam tomorrow, so this is no time for fun.
    exercises:
      - choose:
          台風[たいふう] が 来[き]て、 観光[かんこう] <どころ ではなかった>。: A typhoon came, and sightseeing was out of the question.
        wrong:
          ばかり ではなかった: This means “it was not only sightseeing”.
          しか なかった: This means that sightseeing was the only choice.
      - choose:
          隣[となり] が うるさくて、 <勉強[べんきょう]> どころ ではない。: Next door is so noisy that studying is out of the question.
        wrong:
          勉強[べんきょう] の: No の comes before どころ.
          勉強[べんきょう] な: No な comes between a noun and どころ.
      - order:
          借金[しゃっきん] が あって、 <車[くるま] を / 買[か]う / どころ / ではない>。: I am in debt, so buying a car is out of the question.
      - spot:
          熱[ねつ] が 高[たか]くて、 仕事[しごと] <どころ> ではない。: My fever is so high that work is out of the question.
        error: ところ
        why: "In this pattern the word is voiced: どころ."
passages:
  first-junior:
    title: My first junior | Junior pertamaku | ပထမဆုံး ဂျူနီယာ
    lines:
      - ¶ この 春[はる]、 私[わたし] の 部署[ぶしょ] に 後輩[こうはい] が 配属[はいぞく]され、 私[わたし] が 指導[しどう] を 受[う]け持[も]つ こと に なった。: This spring a junior was assigned to my department, and I was put in charge of training her.
      - 張[は]り切[き]った 私[わたし] は、 初日[しょにち] に 業務[ぎょうむ] を 一通[ひととお]り 説明[せつめい]し、 注意[ちゅうい]する 項目[こうもく] を 五十[ごじゅう] も 書[か]いた 紙[かみ] を 渡[わた]した。: Full of zeal, I went through all our duties on the first day and handed her a sheet with as many as fifty points to watch.
      - ¶ ところが、 一[いっ]か月[げつ] 経[た]って も、 彼女[かのじょ] は 一人[ひとり] で 仕事[しごと] を こなせる ように ならなかった。: Yet a month later she still could not get through the work alone.
      - 小[ちい]さな こと でも いちいち 私[わたし] に 聞[き]き に 来[く]る ので、 こちら も 自分[じぶん] の 仕事[しごと] どころ ではない。: She came to ask me about every little thing, so my own work was out of the question.
      - 時間[じかん] が ない 時[とき] は、 「もう いい よ」 と 言[い]って、 私[わたし] が 代[か]わり に やって しまった。: When time was short, I said “Never mind” and did it for her.
      - ¶ ある 日[ひ]、 上司[じょうし] の 森[もり] さん に 相談[そうだん]する と、 意外[いがい] な こと を 言[い]われた。: One day I consulted my boss, Ms Mori, and was told something unexpected.
      - 「後輩[こうはい] の 仕事[しごと] を 取[と]る もの ではありません。 自分[じぶん] で やって みない こと には、 段取[だんど]り は 覚[おぼ]えられない でしょう。」: “You should not take your junior's work away. Unless she tries it herself, she cannot learn the order of things, can she?”
      - そう 言[い]われて、 自分[じぶん] が 不慣[ふな]れ だった 頃[ころ] を 思[おも]い出[だ]した。: That reminded me of when I was new myself.
      - 手際[てぎわ] の いい 森[もり] さん の こと だ から、 自分[じぶん] で やった ほう が ずっと 早[はや]かった はず だ。: Knowing how deft Ms Mori is, it must have been far quicker for her to do things herself.
      - それ でも、 私[わたし] が 終[お]わる まで、 いつも 黙[だま]って そば に 立[た]って いて くれた の だった。: Even so, she had always stood silently beside me until I finished.
      - ¶ 次[つぎ] の 日[ひ] から、 私[わたし] は 大[おお]まか な 手順[てじゅん] だけ を 伝[つた]えて、 後[あと] は 彼女[かのじょ] に 任[まか]せる こと に した。: From the next day I gave her only the rough steps and left the rest to her.
      - 能率[のうりつ] は 一時[いちじ] 下[さ]がった ものの、 彼女[かのじょ] は 着々[ちゃくちゃく] と 力[ちから] を つけて いる。: Our pace dropped for a while, but she is steadily gaining skill.
      - 先輩[せんぱい] の 役目[やくめ] の 中[なか] で 一番[いちばん] 難[むずか]しい の は、 教[おし]える こと より も、 手[て] を 出[だ]さず に 待[ま]つ こと な の かもしれない。: Perhaps the hardest part of a senior's role is not teaching, but waiting without stepping in.
    questions:
      - ask: 森[もり] さん は、 「私[わたし]」 の どんな 行動[こうどう] を 注意[ちゅうい]しました か。
        right: 後輩[こうはい] の 代[か]わり に 仕事[しごと] を した こと
        wrong:
          - 後輩[こうはい] に 長[なが]い メモ を 渡[わた]した こと
          - 後輩[こうはい] の 質問[しつもん] を 無視[むし]した こと
          - 後輩[こうはい] に 仕事[しごと] を 任[まか]せすぎた こと
        evidence: 7
      - ask: 教[おし]え方[かた] を 変[か]えた 後[あと]、 どう なりました か。
        right: 仕事[しごと] は 一時[いちじ] 遅[おそ]く なった が、 後輩[こうはい] は 成長[せいちょう]して いる。
        wrong:
          - 仕事[しごと] は すぐ 速[はや]く なった が、 後輩[こうはい] の 質問[しつもん] が 増[ふ]えた。
          - 後輩[こうはい] は 自信[じしん] を なくして、 別[べつ] の 部署[ぶしょ] に 移[うつ]った。
        evidence: 12
      - ask: この 文章[ぶんしょう] で 「私[わたし]」 が 一番[いちばん] 言[い]いたい こと は 何[なん] です か。
        right: 人[ひと] を 育[そだ]てる には、 待[ま]つ こと が 必要[ひつよう] だ。
        wrong:
          - 大事[だいじ] な こと は、 初日[しょにち] に 全部[ぜんぶ] 教[おし]える べき だ。
          - 先輩[せんぱい] は、 手際[てぎわ] の いい 仕事[しごと] を 見[み]せる べき だ。
          - 困[こま]った 時[とき] は、 早[はや]く 上司[じょうし] に 相談[そうだん]する と いい。
        evidence: 13
dialogues:
  first-morning:
    title: The first morning | Pagi pertama | ပထမဆုံး မနက်ခင်း
    scene: factory
    lines:
      - (woman) おはようございます。 今日[きょう] から こちら に 配属[はいぞく]されました。 すぐ 作業[さぎょう] に 入[はい]れます。: Good morning. I have been assigned here from today. I can start work straight away.
      - (ishikawa) 張[は]り切[き]って いる ね。 でも、 名札[なふだ] を つけない こと には、 中[なか] に 入[はい]れない よ。: You are keen. But you cannot go in without a name tag.
      - (woman) あっ。 人事[じんじ] で もらう んです か。: Oh. Do I get it from personnel?
      - (ishikawa) いや、 総務[そうむ] だ。 ただ、 もうすぐ 朝礼[ちょうれい] だ から、 ひとまず ここ で それ に 出[で]て、 終[お]わったら 取[と]り に 行[い]って。: No, general affairs. But morning assembly is about to start, so attend that here first and fetch it afterwards.
      - (woman) はい。 今日[きょう] の ノルマ は いくつ です か。: Right. What is today's quota?
      - (ishikawa) 初日[しょにち] から 数[かず] を 気[き]にする もの じゃない。 今週[こんしゅう] は ミン と 組[く]んで、 段取[だんど]り を 覚[おぼ]えて くれ。: You should not worry about numbers on your first day. This week, team up with Min and learn the order of work.
      - (woman) 分[わ]かりました。 ミン さん は どちら です か。: Understood. Where is Min?
      - (ishikawa) ミン の こと だ から、 もう 中[なか] で 点検[てんけん] を して いる だろう。 規律[きりつ] を 守[まも]れない よう では、 ここ では 働[はたら]けない から ね。: Knowing Min, he will be inside doing the checks already. You cannot work here if you cannot keep discipline.
      - (woman) はい。 あのう、 石川[いしかわ] さん の 名札[なふだ]、 上[うえ] と 下[した] が 逆[ぎゃく] です が。: Yes. Um, Mr Ishikawa, your name tag is upside down.
      - (ishikawa) よく 気[き]づいた。 今[いま] の は テスト だ。: Well spotted. That was a test.
    questions:
      - ask: 女[おんな]の人[ひと] は この 後[あと]、 まず 何[なに] を します か。
        right: 朝礼[ちょうれい] に 出[で]る。
        wrong:
          - 総務[そうむ] へ 行[い]く。
          - 人事[じんじ] へ 行[い]く。
          - 点検[てんけん] を 手伝[てつだ]う。
        evidence: 4
      - ask: 今週[こんしゅう]、 女[おんな]の人[ひと] に 求[もと]められて いる こと は 何[なん] です か。
        right: 仕事[しごと] の 進[すす]め方[かた] を 覚[おぼ]える こと
        wrong:
          - 決[き]められた 数[かず] を 作[つく]る こと
          - 一人[ひとり] で 機械[きかい] を 点検[てんけん]する こと
          - 全員[ぜんいん] の 名札[なふだ] を 確認[かくにん]する こと
        evidence: 6
checked: 後[あと] 間[あいだ] 一[いっ]か月[げつ] 何[なん] 入[はい]れます 入[はい]れない 上[うえ] 下[した]
