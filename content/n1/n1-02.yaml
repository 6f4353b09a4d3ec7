words:
  深める:
    - to deepen | memperdalam | ပိုနက်ရှိုင်းစေသည်
    - 次[つぎ] の 会議[かいぎ] で、さらに 議論[ぎろん] を 深[ふか]めましょう。: Let's take the discussion deeper at the next meeting.
  引っ張る:
    - to pull; to lead | menarik; memimpin | ဆွဲသည်; ဦးဆောင်ခေါ်သည်
    - 彼女[かのじょ] には チーム を 引[ひ]っ張[ぱ]る 力[ちから] が ある。: She has the strength to pull a team along.
  適当:
    - suitable; half-hearted | sesuai; asal saja | သင့်တော်သော; ဖြစ်သလို
    - 司会[しかい] を 頼[たの]める 適当[てきとう] な 人[ひと] が 見[み]つからない。: I can't find a suitable person to ask to chair.
  語る:
    - to tell; to speak of | menuturkan | ပြောပြသည်
    - 部長[ぶちょう] は 若[わか]い ころ の 失敗[しっぱい] を 静[しず]か に 語[かた]った。: The manager quietly told of a failure in his youth.
  前日:
    - the day before | sehari sebelumnya | မတိုင်မီ တစ်ရက်
    - 資料[しりょう] は 会議[かいぎ] の 前日[ぜんじつ] まで に 配[くば]って ください。: Hand out the papers by the day before the meeting.
  構想:
    - overall concept | gagasan besar | ခြုံငုံ စိတ်ကူးစီမံချက်
    - 社長[しゃちょう] が 新[あたら]しい 工場[こうじょう] の 構想[こうそう] を 語[かた]った。: The president described her concept for a new factory.
  是正:
    - putting right | pembenahan | မှန်ကန်အောင် ပြုပြင်ခြင်း
    - 男女[だんじょ] の 賃金[ちんぎん] の 差[さ] を 是正[ぜせい]する 必要[ひつよう] が ある。: The pay gap between men and women needs to be put right.
  主導:
    - taking the lead | memprakarsai; memimpin | ဦးဆောင်မောင်းနှင်ခြင်း
    - 今回[こんかい] の 改革[かいかく] は 若手[わかて] が 主導[しゅどう]した。: It was the younger staff who led this reform.
  開催:
    - holding (an event) | penyelenggaraan | ကျင်းပခြင်း
    - 説明会[せつめいかい] は 来月[らいげつ] 大阪[おおさか] で 開催[かいさい]されます。: The briefing will be held in Osaka next month.
  成果:
    - good results | hasil (usaha) | ကြိုးပမ်းမှု ရလဒ်
    - 半年[はんとし] の 努力[どりょく] が ようやく 成果[せいか] を 上[あ]げた。: Six months of effort have finally produced results.
  進展:
    - development; headway | perkembangan | ရှေ့ရောက်တိုးတက်မှု
    - 三時間[さんじかん] 話[はな]し合[あ]った が、何[なん] の 進展[しんてん] も なかった。: We talked for three hours and made no headway at all.
  趣旨:
    - purpose; gist | maksud pokok | လိုရင်း ရည်ရွယ်ချက်
    - 初[はじ]め に、この 会議[かいぎ] の 趣旨[しゅし] を 説明[せつめい]します。: First I will explain the purpose of this meeting.
  態勢:
    - readiness; set-up | kesiapan | အသင့်အနေအထား
    - 新人[しんじん] を 受[う]け入[い]れる 態勢[たいせい] は 整[ととの]って いる。: We are all set up to take in the new staff.
  権限:
    - authority (to act) | wewenang | လုပ်ပိုင်ခွင့်
    - 私[わたし] には 予算[よさん] を 決[き]める 権限[けんげん] が ない。: I have no authority to set the budget.
  意図:
    - intention | niat; maksud | ရည်ရွယ်ရင်း
    - 質問[しつもん] の 意図[いと] が 分[わ]からず、答[こた]え に 困[こま]った。: I could not see the intention behind the question and did not know how to answer.
  主催:
    - hosting; organising | menjadi penyelenggara | ကြီးမှူးကျင်းပခြင်း
    - 市[し] が 主催[しゅさい]する 研修[けんしゅう] に 参加[さんか]した。: I attended a course hosted by the city.
  取りまとめる:
    - to collate | menghimpun | စုစည်းပေးသည်
    - 皆[みな]さん の 意見[いけん] は 私[わたし] が 取[と]りまとめて 部長[ぶちょう] に 伝[つた]えます。: I will collate everyone's views and pass them to the manager.
  単独:
    - alone; solo | sendirian; tunggal | တစ်ဦးတည်း
    - 危険[きけん] な 作業[さぎょう] を 単独[たんどく] で 行[おこな]って は いけない。: Dangerous work must not be done alone.
  懸念:
    - concern | kekhawatiran | စိုးရိမ်ပူပန်မှု
    - 会議[かいぎ] では 安全[あんぜん] 面[めん] を 懸念[けねん]する 声[こえ] が 出[で]た。: Concerns about safety were voiced at the meeting.
  枠:
    - frame; limit | bingkai; batas | ဘောင်
    - 予算[よさん] の 枠[わく] の 中[なか] で できる こと を 考[かんが]えよう。: Let's think what we can do within the limits of the budget.
  主任:
    - team chief | kepala regu | အဖွဲ့တာဝန်ခံ
    - 入社[にゅうしゃ] 五年[ごねん] で 現場[げんば] の 主任[しゅにん] に なった。: I became floor chief five years after joining.
  支障:
    - hindrance | gangguan; hambatan | အနှောင့်အယှက်
    - 寝不足[ねぶそく] が 続[つづ]く と、仕事[しごと] に 支障[ししょう] が 出[で]る。: Continued lack of sleep gets in the way of work.
  図る:
    - to work towards | mengupayakan | ဖြစ်မြောက်ရန် ကြံဆောင်သည်
    - 手順[てじゅん] を 見直[みなお]して、効率[こうりつ] の 向上[こうじょう] を 図[はか]る。: We will review our procedures and work towards greater efficiency.
  打開:
    - breaking a deadlock | terobosan (dari kebuntuan) | အကျပ်အတည်းမှ ထွက်ပေါက်ရှာခြင်း
    - この 苦[くる]しい 状況[じょうきょう] を 打開[だかい]する 案[あん] は ない か。: Has anyone an idea for breaking out of this difficult situation?
  個別:
    - individual; one by one | satu per satu | တစ်ဦးချင်း; တစ်ခုချင်း
    - 給料[きゅうりょう] の 相談[そうだん] には 個別[こべつ] に 応[おう]じます。: Questions about pay will be dealt with individually.
  持ち越す:
    - to carry over | menunda ke kesempatan berikut | နောက်တစ်ကြိမ်သို့ ရွှေ့သည်
    - 時間[じかん] が なく、結論[けつろん] は 来週[らいしゅう] に 持[も]ち越[こ]された。: Time ran out, and the decision was carried over to next week.
  譲歩:
    - concession | konsesi; sikap mengalah | အလျှော့ပေးခြင်း
    - お互[たが]い に 少[すこ]し ずつ 譲歩[じょうほ]しません か。: Why don't we each concede a little?
  制約:
    - constraint | kendala; batasan | ကန့်သတ်ချုပ်ချယ်မှု
    - 時間[じかん] の 制約[せいやく] が あります ので、質問[しつもん] は 一[ひと]つ だけ に して ください。: Because of time constraints, please ask only one question.
  排除:
    - exclusion; removal | penyingkiran | ဖယ်ထုတ်ခြင်း
    - 反対[はんたい] する 人[ひと] を 排除[はいじょ]して も、問題[もんだい] は 解決[かいけつ]しない。: Shutting out those who object will not solve the problem.
  極端:
    - extreme | ekstrem | အစွန်းရောက်သော
    - 会議[かいぎ] を 全部[ぜんぶ] なくす という の は 極端[きょくたん] な 意見[いけん] だ。: Abolishing all meetings is an extreme view.
  進行:
    - proceeding; moving along | jalannya (acara) | ဆက်လက် လည်ပတ်ခြင်း
    - 本日[ほんじつ] の 会議[かいぎ] の 進行[しんこう] は 私[わたし] が 担当[たんとう]します。: I will be running today's meeting.
  肝心:
    - crucial | paling penting | အဓိကကျသော
    - 資料[しりょう] は 厚[あつ]い のに、肝心[かんじん] な 数字[すうじ] が 載[の]って いない。: The handout is thick, yet the crucial figure is missing.
  催す:
    - to put on (an event); to feel | menggelar; merasakan | ပွဲပြုလုပ်သည်; ခံစားလာသည်
    - 定年[ていねん] を 迎[むか]える 部長[ぶちょう] の ため に 送別会[そうべつかい] を 催[もよお]した。: We put on a farewell party for our retiring manager.
  結束:
    - unity | kekompakan | စည်းလုံးမှု
    - 失敗[しっぱい] を きっかけ に、チーム の 結束[けっそく] が 強[つよ]く なった。: The failure made the team more united.
  撤回:
    - retraction | pencabutan (ucapan) | ပြန်ရုပ်သိမ်းခြင်း
    - 先[さき]ほど の 発言[はつげん] は 撤回[てっかい]します。: I withdraw what I said a moment ago.
  前例:
    - precedent | preseden | ယခင်သာဓက
    - 前例[ぜんれい] が ない という 理由[りゆう] で 断[ことわ]られた。: It was turned down on the grounds that there was no precedent.
  弊害:
    - harmful effect | dampak buruk | ဆိုးကျိုး
    - 年功序列[ねんこうじょれつ] には、若手[わかて] が 育[そだ]ちにくい という 弊害[へいがい] が ある。: Seniority systems have the harmful effect of holding young staff back.
  方策:
    - measure; way forward | langkah; strategi | ဖြေရှင်းနည်းလမ်း
    - 残業[ざんぎょう] を 減[へ]らす 具体的[ぐたいてき] な 方策[ほうさく] を 考[かんが]えたい。: I want to work out concrete measures to cut overtime.
  働きかける:
    - to lobby; to approach | melobi; mendekati | တိုက်တွန်းစည်းရုံးသည်
    - 人[ひと] を 増[ふ]やす よう、本社[ほんしゃ] に 働[はたら]きかけて います。: We are lobbying head office for more staff.
  異論:
    - differing opinion | pendapat berbeda | သဘောကွဲလွဲချက်
    - 異論[いろん] が なければ、この 案[あん] で 進[すす]めます。: If nobody disagrees, we will go ahead with this plan.
  妥結:
    - reaching a settlement | tercapainya kesepakatan | ညှိနှိုင်း၍ ပြေလည်ခြင်း
    - 組合[くみあい] と の 交渉[こうしょう] は 深夜[しんや] に 妥結[だけつ]した。: Talks with the union reached a settlement late at night.
  奨励:
    - official encouragement | anjuran | အားပေးတိုက်တွန်းခြင်း
    - 当社[とうしゃ] では 資格[しかく] の 取得[しゅとく] を 奨励[しょうれい]して います。: Our company encourages staff to gain qualifications.
  託す:
    - to entrust (hopes, a message) | menitipkan | ယုံကြည်အပ်နှံသည်
    - 祖父[そふ] は 店[みせ] の 未来[みらい] を 孫[まご] に 託[たく]した。: The old man entrusted the shop's future to his grandchild.
  対処:
    - dealing with | penanganan | ကိုင်တွယ်ဖြေရှင်းခြင်း
    - 苦情[くじょう] には 落[お]ち着[つ]いて 対処[たいしょ]して ください。: Please deal with complaints calmly.
  根回し:
    - laying the groundwork | lobi di belakang layar | နောက်ကွယ်မှ ကြိုညှိခြင်း
    - 会議[かいぎ] の 前[まえ] に、関係者[かんけいしゃ] に 根回[ねまわ]し を して おいた。: I sounded out everyone involved before the meeting.
  中断:
    - interruption | penghentian sementara | ခေတ္တရပ်နားခြင်း
    - 停電[ていでん] で 会議[かいぎ] が 十分[じゅっぷん] ほど 中断[ちゅうだん]した。: A power cut interrupted the meeting for about ten minutes.
  概要:
    - outline | garis besar | အကျဉ်းချုပ်
    - 計画[けいかく] の 概要[がいよう] を 一枚[いちまい] に まとめました。: I have put an outline of the plan on one page.
  促す:
    - to prompt; to urge | mendorong; mengimbau | နှိုးဆော်သည်
    - 司会[しかい] は 黙[だま]って いる 人[ひと] に 発言[はつげん] を 促[うなが]した。: The chair prompted those who were silent to speak.
  欠如:
    - lack | ketiadaan | ကင်းမဲ့ခြင်း
    - この 事故[じこ] の 原因[げんいん] は 安全[あんぜん] 意識[いしき] の 欠如[けつじょ] だ。: This accident was caused by a lack of safety awareness.
  迅速:
    - swift; prompt | cepat; sigap | လျင်မြန်သော
    - 迅速[じんそく] な ご 対応[たいおう]、ありがとう ございました。: Thank you for your prompt response.
  遂行:
    - carrying out | pelaksanaan (hingga tuntas) | ပြီးမြောက်အောင် ဆောင်ရွက်ခြင်း
    - 彼[かれ] は 最後[さいご] まで 責任[せきにん] を 持[も]って 職務[しょくむ] を 遂行[すいこう]した。: He carried out his duties responsibly to the end.
  悪循環:
    - vicious circle | lingkaran setan | ဆိုးကျိုး သံသရာ
    - 忙[いそが]しい から 人[ひと] が 辞[や]め、さらに 忙[いそが]しく なる という 悪循環[あくじゅんかん] だ。: It is a vicious circle in which people quit because we are busy and we get busier still.
  保留:
    - putting on hold | penangguhan | ဆိုင်းငံ့ထားခြင်း
    - 費用[ひよう] が 分[わ]かる まで、返事[へんじ] は 保留[ほりゅう] に します。: I will put my answer on hold until we know the cost.
  口頭:
    - oral; by word of mouth | lisan | နှုတ်ဖြင့်
    - 口頭[こうとう] ではなく、文書[ぶんしょ] で 報告[ほうこく]して ください。: Please report in writing, not orally.
  練る:
    - to work out; to knead | mematangkan; menguleni | စေ့စပ်စွာ ရေးဆွဲသည်; နယ်သည်
    - 一[いっ]か月[げつ] かけて 企画[きかく] を 練[ね]った。: We spent a month working out the proposal.
  綿密:
    - meticulous | cermat; terperinci | စေ့စပ်သေချာသော
    - 工事[こうじ] の 前[まえ] に 綿密[めんみつ] な 打[う]ち合[あ]わせ を 行[おこな]う。: We hold meticulous briefings before construction begins.
  同調:
    - going along with | ikut sependapat | သူများနောက် လိုက်ထောက်ခံခြင်း
    - 誰[だれ] も が 部長[ぶちょう] に 同調[どうちょう]して、反対[はんたい] は 出[で]なかった。: Everyone went along with the manager, and no objection was raised.
  もめる:
    - to have a dispute | berselisih | အငြင်းပွားသည်
    - 休[やす]み の 順番[じゅんばん] を めぐって、毎年[まいとし] もめる。: Every year there is a dispute over who takes leave when.
  いまひとつ:
    - not quite | kurang (memuaskan) | သိပ်အားမရ
    - 説明[せつめい] を 聞[き]いて も、いまひとつ 納得[なっとく]できない。: Even after the explanation, I am not quite convinced.
  議事録:
    - minutes | notula | အစည်းအဝေး မှတ်တမ်း
    - 決[き]まった こと は 議事録[ぎじろく] に 残[のこ]して おこう。: Let's record what was decided in the minutes.
  簡潔:
    - concise | ringkas | တိုတိုနှင့် လိုရင်း
    - 報告[ほうこく] は 結論[けつろん] から 簡潔[かんけつ] に お願[ねが]いします。: Please keep reports concise, with the conclusion first.
  付け加える:
    - to add (a remark) | menambahkan | ထပ်ဖြည့်ပြောသည်
    - 最後[さいご] に 一言[ひとこと] だけ 付[つ]け加[くわ]えます。: Let me add just one word in closing.
  重複:
    - duplication | tumpang tindih | ထပ်နေခြင်း
    - 二[ふた]つ の 資料[しりょう] は 内容[ないよう] が 重複[ちょうふく]して いる。: The two handouts duplicate each other.
  逐一:
    - in every detail | satu demi satu; serinci-rincinya | တစ်ခုမကျန်
    - 小[ちい]さな こと まで 逐一[ちくいち] 報告[ほうこく]しなくて も いい。: You need not report every little thing in detail.
  着手:
    - starting work on | mulai mengerjakan | စတင်လုပ်ဆောင်ခြင်း
    - 予算[よさん] が 付[つ]き 次第[しだい]、開発[かいはつ] に 着手[ちゃくしゅ]します。: We will start on development as soon as the budget is granted.
  散漫:
    - scattered; unfocused | tidak fokus | အာရုံပျံ့လွင့်သော
    - 会議[かいぎ] が 長[なが]く なる と、注意[ちゅうい] が 散漫[さんまん] に なる。: When a meeting runs long, attention wanders.
  委ねる:
    - to leave (a decision) to | menyerahkan (keputusan) | ဆုံးဖြတ်ခွင့် လွှဲအပ်သည်
    - 細[こま]かい 判断[はんだん] は 現場[げんば] に 委[ゆだ]ねて いる。: We leave detailed decisions to the people on the ground.
  掌握:
    - having control of | penguasaan | ချုပ်ကိုင်ထားခြင်း
    - 新[あたら]しい 社長[しゃちょう] は 一年[いちねん] で 組織[そしき] 全体[ぜんたい] を 掌握[しょうあく]した。: Within a year the new president had the whole organisation under control.
  示唆:
    - hint; implication | isyarat | အရိပ်အမြွက်ပြခြင်း
    - 部長[ぶちょう] は 計画[けいかく] を 見直[みなお]す 可能性[かのうせい] を 示唆[しさ]した。: The manager hinted that the plan might be reviewed.
  フォロー:
    - backing up; covering for | dukungan; bantuan susulan | နောက်ကနေ ကူညီဖြည့်ဆည်းခြင်း
    - 新人[しんじん] の ミス は チーム 全員[ぜんいん] で フォローします。: The whole team covers for a newcomer's mistakes.
  紛らわしい:
    - easily confused | mudah tertukar | ရောထွေးလွယ်သော
    - ファイル の 名前[なまえ] が 似[に]て いて 紛[まぎ]らわしい。: The file names are so alike that they are easily confused.
  喚起:
    - arousing (attention) | membangkitkan (perhatian) | သတိနှိုးဆွခြင်း
    - 事故[じこ] が 続[つづ]いた ので、朝礼[ちょうれい] で 注意[ちゅうい] を 喚起[かんき]した。: After a run of accidents, we called for caution at the morning meeting.
  補足:
    - supplementary remark | keterangan pelengkap | ဖြည့်စွက်ချက်
    - 今[いま] の 説明[せつめい] について、二点[にてん] 補足[ほそく]します。: I have two points to supplement that explanation.
  指図:
    - ordering about | perintah; suruhan | ခိုင်းစေညွှန်ကြားခြင်း
    - 自分[じぶん] は 動[うご]かず に 人[ひと] に 指図[さしず] ばかり する。: He never lifts a finger and only orders others about.
  妨げる:
    - to obstruct | menghalangi | ဟန့်တားသည်
    - 古[ふる]い 規則[きそく] が 若手[わかて] の 成長[せいちょう] を 妨[さまた]げて いる。: Old rules are obstructing the growth of younger staff.
  網羅:
    - covering everything | mencakup semuanya | အကုန်လွှမ်းခြုံခြင်း
    - この 一冊[いっさつ] は 必要[ひつよう] な 手続[てつづ]き を すべて 網羅[もうら]して いる。: This one book covers every procedure you need.
  はかどる:
    - to go well (of work) | berjalan lancar | အလုပ်တွင်သည်
    - 電話[でんわ] の 鳴[な]らない 朝[あさ] は 仕事[しごと] が はかどる。: I get a lot done in the morning, when the phone doesn't ring.
  斬新:
    - strikingly new | baru dan segar | ဆန်းသစ်သော
    - 誰[だれ] も 思[おも]いつかない 斬新[ざんしん] な アイデア だ。: It is a strikingly new idea that nobody else would think of.
  プロセス:
    - process | proses | လုပ်ငန်းစဉ်
    - 結果[けっか] だけ でなく、そこ まで の プロセス も 評価[ひょうか]したい。: I want to assess not only the result but the process that led to it.
  明瞭:
    - clear; distinct | jelas; terang | ရှင်းလင်းပြတ်သားသော
    - 彼女[かのじょ] の 指示[しじ] は いつも 明瞭[めいりょう] で、迷[まよ]う こと が ない。: Her instructions are always clear, so I am never at a loss.
  却下:
    - turning down | penolakan (usul) | ပယ်ချခြင်း
    - 私[わたし] の 提案[ていあん] は 費用[ひよう] が 高[たか]すぎる と 却下[きゃっか]された。: My proposal was turned down as too expensive.
  煩わしい:
    - bothersome | merepotkan | ရှုပ်ထွေး စိတ်ညစ်စရာကောင်းသော
    - 判子[はんこ] を 五[いつ]つ も もらう 手続[てつづ]き は 煩[わずら]わしい。: A procedure that needs five different seals is a bother.
  滞る:
    - to be held up | tersendat | ကြန့်ကြာနေသည်
    - 担当者[たんとうしゃ] が 休[やす]んで、事務[じむ] が 滞[とどこお]って いる。: The paperwork is held up because the person in charge is off.
  率先:
    - leading by example | memberi teladan lebih dulu | စံပြအဖြစ် ရှေ့ကလုပ်ခြင်း
    - 上司[じょうし] が 率先[そっせん]して 休[やす]み を 取[と]れば、部下[ぶか] も 休[やす]みやすい。: If the boss sets the example by taking leave, it is easier for staff to do so.
  さしあたり:
    - for the time being | untuk sementara | လောလောဆယ်
    - さしあたり、必要[ひつよう] な 物[もの] だけ 注文[ちゅうもん]して おこう。: For the time being, let's order only what we need.
  ねぎらう:
    - to thank for hard work | menghargai jerih payah | ပင်ပန်းမှုကို အသိအမှတ်ပြုသည်
    - 工場長[こうじょうちょう] は 夜勤[やきん] を 終[お]えた 社員[しゃいん] を ねぎらった。: The factory manager thanked the staff coming off the night shift.
  今更:
    - at this late stage | sudah terlambat begini | ခုမှတော့
    - 今更[いまさら] 反対[はんたい]されて も、もう 契約[けいやく]して しまった。: It's no use objecting at this late stage; we have already signed.
  叱責:
    - reprimand | teguran keras | ပြင်းထန်စွာ ဆူပူခြင်း
    - 人前[ひとまえ] で 部下[ぶか] を 叱責[しっせき]する の は 避[さ]ける べき だ。: You should avoid reprimanding staff in front of others.
  臨機応変:
    - adapting as needed | luwes sesuai keadaan | အခြေအနေအလိုက် လိုက်လျောသော
    - 予定[よてい] どおり に いかない とき は、臨機応変[りんきおうへん] に 動[うご]いて ください。: When things don't go to plan, adapt as the situation requires.
  親睦:
    - friendly relations | keakraban | ရင်းနှီးချစ်ကြည်မှု
    - 社員[しゃいん] の 親睦[しんぼく] を 深[ふか]める ため に 花見[はなみ] を した。: We held a blossom-viewing party to bring the staff closer.
  切り上げる:
    - to wrap up; to round up | menyudahi; membulatkan ke atas | လက်စသတ်သည်; အပေါ်ဂဏန်းသို့ တိုးယူသည်
    - 雪[ゆき] が ひどく なる 前[まえ] に、仕事[しごと] を 切[き]り上[あ]げよう。: Let's wrap up work before the snow gets bad.
  進捗:
    - progress (of a task) | kemajuan pekerjaan | လုပ်ငန်း ပြီးစီးမှုအခြေအနေ
    - 毎週[まいしゅう] 月曜日[げつようび] に 作業[さぎょう] の 進捗[しんちょく] を 確認[かくにん]する。: We check the progress of the work every Monday.
  頓挫:
    - grinding to a halt | kandas | ရုတ်တရက် ရပ်တန့်ပျက်ပြားခြင်း
    - 資金[しきん] が 集[あつ]まらず、計画[けいかく] は 途中[とちゅう] で 頓挫[とんざ]した。: The funds did not come in, and the plan ground to a halt.
  ひいては:
    - and by extension | dan pada gilirannya | ထိုမှတစ်ဆင့်
    - 社員[しゃいん] の 健康[けんこう] は 会社[かいしゃ] の、ひいては 社会[しゃかい] の 利益[りえき] に なる。: Healthy staff benefit the company and, by extension, society.
  冗長:
    - long-winded | bertele-tele | မလိုဘဲ ရှည်လျားသော
    - この 文章[ぶんしょう] は 冗長[じょうちょう] な ので、半分[はんぶん] に 削[けず]ろう。: This text is long-winded, so let's cut it by half.
kanji:
  是:
    - just so | benar | မှန်ကန်
    - Hold the <bolt of cloth> up to the <sun>. No flaw shows, and the colour is <just so>.
  催:
    - host an event | menggelar | ပွဲကျင်းပ
    - A <person> climbs the <mountain> and invites every <small bird> to sing. What a way to <host an event>.
  趣:
    - gist | maksud | လိုရင်း
    - You <run> through the report and <take> only one thing from it, the <gist>.
  懸:
    - hang | menggantung | ချိတ်ဆွဲ
    - The honour of your <prefecture> and your whole <lineage> weigh on your <heart>. On this one match they <hang>.
  枠:
    - frame | bingkai | ဘောင်
    - Saw a <tree> into <nine> or <ten> strips and nail them into a <frame>.
  障:
    - hinder | menghambat | ဟန့်တား
    - One long <chapter> stands like a <hill> in the middle of the book, there only to <hinder>.
  排:
    - expel | menyingkirkan | ဖယ်ရှား
    - The guard's <hand> points at everyone with the <wrong> ticket. Those he will <expel>.
  端:
    - edge | tepi | အစွန်း
    - You <stand> on the <mountain> with your <beard> blowing out over the very <edge>.
  肝:
    - liver | hati (organ) | အသည်း
    - Drink the bottle <dry> under every <moon>, and you will pay with your <liver>.
  撤:
    - withdraw | menarik kembali | ရုပ်သိမ်း
    - A <hand> lifts a <cane> to <bring up> a child, then thinks again and chooses to <withdraw>.
  弊:
    - harmful practice | kebiasaan buruk | ဆိုးကျိုး
    - With <two hands> the old firm clings to its <rags> just because it always has. That is a <harmful practice>.
  妥:
    - compromise | kompromi | ညှိနှိုင်း
    - The cat draws in its <claw> and the <woman> gives up half the chair. It is a <compromise>.
  奨:
    - encourage | menganjurkan | အားပေး
    - The <commander> holds up a <big> prize, for that is how to <encourage>.
  励:
    - strive | giat berusaha | ကြိုးပမ်း
    - To climb the <cliff> takes <ten thousand> pulls at full <power>. Still you <strive>.
  概:
    - outline | garis besar | အကျဉ်း
    - The <tree> has <already> lost its leaves, and you see only its <outline>.
  促:
    - urge | mendesak | နှိုးဆော်
    - The <person> behind keeps treading on your <foot>. It is his way to <urge>.
  如:
    - likeness | seperti | ကဲ့သို့
    - The girl opens her <mouth> and out comes the voice of the <woman> who raised her, a perfect <likeness>.
  迅:
    - swift | cepat | လျင်မြန်
    - She was <second> of <ten> runners down the <road>. That is <swift>.
  循:
    - circulate | beredar | လည်ပတ်
    - With each <step> the guard carries his <shield> round the wall and back again. His job is to <circulate>.
  逐:
    - chase | mengejar | လိုက်လံ
    - A <pig> is loose on the <road>, and the whole village gives <chase>.
  漫:
    - rambling | melantur | ပျံ့လွင့်
    - You drift on the <water> in the <sun>, dipping a <net> now and <again>, your thoughts <rambling>.
  掌:
    - palm | telapak tangan | လက်ဖဝါး
    - To show your <esteem>, press one <hand> to the other, palm to <palm>.
  唆:
    - instigate | menghasut | သွေးထိုး
    - A sly <mouth> whispers of a rice <triangle> to steal, until even <legs> with a <slow foot> start running. That is how to <instigate>.
  紛:
    - confuse | mengacaukan | ရောထွေး
    - Try to <divide> a tangle of <thread>, and the loose ends only <confuse>.
  喚:
    - cry out | berseru | အော်ခေါ်
    - A <crouching figure>, stuck in a window <frame>, opens a <big> <mouth> to <cry out>.
  妨:
    - obstruct | menghalangi | နှောင့်ယှက်
    - Whichever <direction> you step, the same <woman> steps there too, as if to <obstruct>.
  網:
    - mesh | jaring | ပိုက်ကွန်
    - Stretch <thread> over a <frame> so that the <seedbed> will not <perish> under the birds. You have made a <mesh>.
  羅:
    - gauze | kain kasa | ပိတ်ပါး
    - Weave a <net> from the finest <fibre> and it spreads over everything as <gauze>.
  斬:
    - behead | memenggal | ခေါင်းဖြတ်
    - The <car> brings the prisoner, and the <axe> waits to <behead>.
  瞭:
    - clear to see | terang | ထင်ရှား
    - By the light of the <bonfire>, your <eye> finds everything <clear to see>.
  却:
    - reject | menolak | ပယ်ချ
    - The clerk tells you to <leave> and puts away his <seal>. He has chosen to <reject>.
  煩:
    - bother | repot | စိတ်ရှုပ်
    - So many forms that a <fire> starts in your <head>. What a <bother>.
  滞:
    - stagnate | tersendat | ကြန့်ကြာ
    - A <sash> falls across the drain, and the <water> begins to <stagnate>.
  𠮟:
    - scold | memarahi | ဆူပူ
    - Mother's <mouth> has said it <seven> times. The eighth time she will <scold>.
  睦:
    - harmonious | rukun | သင့်မြတ်
    - Neighbours who break <clods> side by side come to see eye to <eye>, and grow <harmonious>.
  捗:
    - make progress | maju | အလုပ်တွင်
    - Keep your <hand> working even as you <walk>, and you will <make progress>.
  頓:
    - sudden | mendadak | ရုတ်တရက်
    - The general's <head> pops into the <barracks>, and the silence is <sudden>.
  冗:
    - superfluous | berlebihan | ပိုလျှံ
    - A <cover> for the cover on the <table> is surely <superfluous>.
grammar:
  ikan-de:
    means: depending on | bergantung pada | …အပေါ် မူတည်ပြီး
    forms: いかん
    formation: noun (+ の) + いかん で, いかん に よって (は), いかん だ
    explain: いかん means "how something turns out", and いかん で says that the outcome hangs on it. It follows nouns that can vary, such as 結果[けっか] or 態度[たいど]. With によっては, it points to one possible case.
    mistake:
      wrong: 雨[あめ] が 降[ふ]る いかん で、中止[ちゅうし]します。
      right: 天候[てんこう] いかん で、中止[ちゅうし]する こと も あります。
      why: いかん follows a noun that can vary, not a verb.
    neighbour:
      〜次第[しだい] で: The meaning is the same. 次第[しだい] で is at home in speech, and いかん で in formal statements.
    examples:
      - 調査[ちょうさ] の 結果[けっか] <いかん で>、計画[けいかく] を 続[つづ]ける か どうか が 決[き]まる。: Whether the plan continues will depend on the results of the survey.
      - 相手[あいて] の 態度[たいど] <いかん で> は、提案[ていあん] を 撤回[てっかい]します。: Depending on their attitude, we may withdraw the proposal.
      - 進行[しんこう] の 仕方[しかた] <いかん で>、会議[かいぎ] は 長[なが]く も 短[みじか]く も なる。: A meeting can be long or short depending on how it is run.
    exercises:
      - choose:
          今月[こんげつ] の 成果[せいか] <いかん で>、来年[らいねん] の 予算[よさん] が 変[か]わる。: Next year's budget will change depending on this month's results.
        wrong:
          を 問[と]わず: を 問[と]わず means that the results make no difference.
          ならでは: ならでは praises what is unique to something.
      - choose:
          成功[せいこう]する か どうか は、準備[じゅんび] <いかん> だ。: Whether we succeed depends on our preparation.
        wrong:
          気味[ぎみ]: 気味[ぎみ] means "a touch of".
          がち: がち means "prone to".
      - order:
          <交渉[こうしょう] の / 進展[しんてん] / いかん / で>、方針[ほうしん] を 変[か]える。: We will change our policy depending on how the talks develop.
      - spot:
          本人[ほんにん] の 努力[どりょく] いかん <で>、評価[ひょうか] は 上[あ]がる。: Your rating can rise, depending on your own effort.
        error: を
        why: The deciding factor is marked by いかん で.
  ni-sokushite:
    means: in line with (the facts) | sesuai dengan (kenyataan) | လက်တွေ့အခြေအနေနဲ့ အညီ
    forms: 即[そく]して 即[そく]した
    formation: noun + に 即[そく]して; に 即[そく]した + noun
    explain: に 即[そく]して says that something is fitted closely to the way things really are. It goes with nouns such as 現実[げんじつ], 事実[じじつ] and 状況[じょうきょう]. Before a noun it becomes に 即[そく]した.
    mistake:
      wrong: 現実[げんじつ] を 即[そく]して 考[かんが]えよう。
      right: 現実[げんじつ] に 即[そく]して 考[かんが]えよう。
      why: The thing you fit to takes に.
    neighbour:
      〜に 沿[そ]って: に 沿[そ]って follows a plan or a wish. に 即[そく]して stays close to facts and conditions.
    examples:
      - 想像[そうぞう] ではなく、事実[じじつ] <に 即[そく]して> 報告[ほうこく]して ください。: Report in line with the facts, not from imagination.
      - 現場[げんば] の 状況[じょうきょう] <に 即[そく]した> 方策[ほうさく] が 必要[ひつよう] だ。: We need measures that fit conditions on the ground.
      - 規則[きそく] は 時代[じだい] <に 即[そく]して> 見直[みなお]す べき だ。: Rules should be revised in line with the times.
    exercises:
      - choose:
          現実[げんじつ] <に 即[そく]して>、目標[もくひょう] を 下[さ]げた。: We lowered the target in line with reality.
        wrong:
          に 反[はん]して: に 反[はん]して means "against".
          に 先立[さきだ]って: に 先立[さきだ]って means "ahead of".
      - choose:
          実際[じっさい] の 業務[ぎょうむ] に <即[そく]した> 研修[けんしゅう] が 好評[こうひょう] だ。: Training that fits the real work is popular.
        wrong:
          即[そく]しの: The stem with の is not a form of this pattern.
          即[そく]すれば: The ば form cannot describe a noun.
      - type:
          時代[じだい] に <即[そく]した> 働[はたら]き方[かた] を 模索[もさく]する。: We are looking for a way of working that fits the times.
        from: 即[そく]して
        also: そくする
        why: Before a noun, use the た form.
      - spot:
          具体的[ぐたいてき] な 例[れい] <に> 即[そく]して 説明[せつめい]します。: I will explain, keeping close to a concrete example.
        error: で
        why: 即[そく]して always follows に.
  made-mo-nai:
    means: there is no need even to | tidak perlu sampai | …နေစရာတောင် မလိုဘူး
    formation: dictionary form + まで も ない, まで も なく
    explain: まで も ない says that an action is unnecessary because the matter is obvious or too small. In mid-sentence it becomes まで も なく. It often follows 言[い]う, 聞[き]く and 調[しら]べる.
    mistake:
      wrong: 確認[かくにん]した まで も ない。
      right: 確認[かくにん]する まで も ない。
      why: The action is not done, so it stays in the dictionary form.
    neighbour:
      〜こと は ない: こと は ない reassures someone that they need not. まで も ない judges that the matter does not call for it.
    examples:
      - その 程度[ていど] の こと なら、会議[かいぎ] を 開[ひら]く <まで も ない>。: For something that small, there is no need to hold a meeting.
      - 議事録[ぎじろく] を 見[み]る <まで も なく>、全員[ぜんいん] が 覚[おぼ]えて いた。: Everyone remembered, without even needing to look at the minutes.
      - 彼[かれ] が 反対[はんたい] な の は、顔[かお] を 見[み]れば 聞[き]く <まで も ない>。: One look at his face and there is no need to ask whether he is against it.
    exercises:
      - choose:
          答[こた]え は 明瞭[めいりょう] で、計算[けいさん]する <まで も ない>。: The answer is clear; there is no need even to calculate.
        wrong:
          ほか ない: ほか ない means that you have no choice but to.
          に 違[ちが]いない: に 違[ちが]いない expresses certainty that it happens.
      - choose:
          部長[ぶちょう] に 頼[たの]む <まで も なく>、自分[じぶん] たち で 対処[たいしょ]できた。: We dealt with it ourselves, with no need to ask the manager.
        wrong:
          べく: べく means "in order to".
          かたわら: かたわら means "alongside".
      - type:
          近[ちか]い から、タクシー を <呼[よ]ぶ> まで も ない。: It's close, so there is no need to call a taxi.
        from: 呼[よ]びます
        why: まで も ない follows the dictionary form.
      - order:
          そんな こと は <説明[せつめい]する / まで / も / ない>。: That hardly needs explaining.
  de-are-de-are:
    means: whether … or … | baik … maupun … | …ပဲဖြစ်စေ …ပဲဖြစ်စေ
    forms: あれ
    formation: noun or な-adjective + で あれ, twice; question word + で あれ
    explain: で あれ 〜で あれ gives two cases and says that the same thing holds for both, and for any other. It can also stand once after a question word, as in 誰[だれ] で あれ. It is more formal than でも 〜でも.
    mistake:
      wrong: 高[たか]い で あれ 安[やす]い で あれ、必要[ひつよう] なら 買[か]う。
      right: 高[たか]くて も 安[やす]くて も、必要[ひつよう] なら 買[か]う。
      why: で あれ follows nouns and な-adjectives, not い-adjectives.
    neighbour:
      〜なり 〜なり: なり asks you to choose one option. で あれ says that the choice changes nothing.
    examples:
      - 賛成[さんせい] <で あれ> 反対[はんたい] で あれ、理由[りゆう] を 述[の]べて ください。: Whether you are for or against, please give your reasons.
      - 口頭[こうとう] <で あれ> 文書[ぶんしょ] で あれ、約束[やくそく] は 約束[やくそく] だ。: Whether spoken or written, a promise is a promise.
      - 相手[あいて] が 誰[だれ] <で あれ>、間違[まちが]い は 指摘[してき]する。: Whoever it may be, I point out mistakes.
    exercises:
      - choose:
          社員[しゃいん] で あれ アルバイト <で あれ>、規則[きそく] は 同[おな]じ だ。: Whether you are an employee or a part-timer, the rules are the same.
        wrong:
          で あり: で あり means "is, and", and does not pair with で あれ.
          なら: なら would single out part-timers.
      - choose:
          理由[りゆう] が 何[なん] <で あれ>、暴力[ぼうりょく] は 許[ゆる]されない。: Whatever the reason, violence is not allowed.
        wrong:
          で あって: Without も, で あって only means "is, and".
          だから: だから gives a cause, not "whatever".
      - spot:
          主任[しゅにん] で あれ 新人[しんじん] で <あれ>、発言[はつげん] の 時間[じかん] は 三分[さんぷん] だ。: Chief or newcomer, you have three minutes to speak.
        error: ある
        why: Both halves take the same form, で あれ.
      - order:
          <どんな / 意見[いけん] / で / あれ>、まず 最後[さいご] まで 聞[き]こう。: Whatever the opinion, let's hear it out first.
  to-wa-ie:
    means: although it is true that | meskipun memang | …ဆိုပေမဲ့လည်း
    forms: とはいえ
    formation: plain form or noun + とはいえ
    explain: とはいえ admits a fact and then says that what you would expect from it does not fully follow. The second half is usually the speaker's judgement. It can also open a sentence, meaning "that said".
    mistake:
      wrong: 明日[あした] もし 雨[あめ] が 降[ふ]る とはいえ、開催[かいさい]します。
      right: 明日[あした] もし 雨[あめ] が 降[ふ]って も、開催[かいさい]します。
      why: とはいえ concedes a fact, so it cannot go with もし.
    neighbour:
      〜のに: のに carries surprise or complaint. とはいえ calmly limits how much a fact counts for.
    examples:
      - 前例[ぜんれい] が ない <とはいえ>、試[ため]す 価値[かち] は ある。: It is true there is no precedent, but it is worth trying.
      - 冗談[じょうだん] <とはいえ>、あの 言[い]い方[かた] は 失礼[しつれい] だ。: It may have been a joke, but that was a rude way to put it.
      - 作業[さぎょう] が はかどって いる <とはいえ>、まだ 半分[はんぶん] 残[のこ]って いる。: Although the work is going well, half of it remains.
    exercises:
      - choose:
          主任[しゅにん] <とはいえ>、何[なん] でも 決[き]められる わけ ではない。: I may be the chief, but I cannot decide everything.
        wrong:
          だけ あって: だけ あって leads to a result that fits expectations.
          ならでは: ならでは praises something unique.
      - choose:
          妥結[だけつ]した <とはいえ>、不満[ふまん] は 残[のこ]って いる。: Although a settlement was reached, discontent remains.
        wrong:
          おかげ で: おかげ で gives the cause of something good.
          から こそ: から こそ stresses a reason.
      - spot:
          四月[しがつ] <とはいえ>、朝[あさ] は まだ 寒[さむ]い。: Although it is April, the mornings are still cold.
        error: といえば
        why: といえば brings up a topic. Conceding needs とはいえ.
      - type:
          <知[し]らなかった> とはいえ、ご 迷惑[めいわく] を お かけ しました。: Although I did not know, I have caused you trouble.
        from: 知[し]る
        why: The admitted fact is past and negative, in the plain form.
  nai-made-mo:
    means: even if not …, at least | kalaupun tidak …, setidaknya | …အထိ မဟုတ်တောင် အနည်းဆုံး
    formation: ない form + まで も
    explain: ない まで も gives up a high level and asks for, or claims, a lower one. The bigger thing comes first, and the second half often has せめて, くらい or は.
    mistake:
      wrong: 挨拶[あいさつ] は しない まで も、親友[しんゆう] に なって ほしい。
      right: 親友[しんゆう] に ならない まで も、挨拶[あいさつ] は して ほしい。
      why: The higher level comes first, and the minimum second.
    neighbour:
      〜まで も ない: まで も ない means "there is no need to". ない まで も means "even if not that far".
    examples:
      - 賛成[さんせい]して <くれない まで も>、話[はなし] くらい は 聞[き]いて ほしい。: Even if you won't agree, I wish you would at least listen.
      - 毎日[まいにち] と は <言[い]わない まで も>、週[しゅう] に 一度[いちど] は 進捗[しんちょく] を 知[し]らせて ください。: I won't say every day, but report your progress at least once a week.
      - 解決[かいけつ] には <至[いた]らない まで も>、かなり の 進展[しんてん] が あった。: Even if we did not reach a solution, there was considerable headway.
    exercises:
      - choose:
          出席[しゅっせき]<できない まで も>、意見[いけん] は 送[おく]ります。: Even if I cannot attend, I will at least send my views.
        wrong:
          する まで も なく: This means that there is no need to attend.
          できない ばかり に: ばかり に blames a cause for a bad result.
      - choose:
          満点[まんてん] は 取[と]れない <まで も>、合格[ごうかく] は したい。: Even if I can't get full marks, I at least want to pass.
        wrong:
          まで に: まで に sets a deadline.
          こと には: ない こと には means "unless".
      - type:
          残業[ざんぎょう] を <なくせない> まで も、減[へ]らす こと は できる。: Even if we cannot abolish overtime, we can cut it.
        from: なくせる
        why: This まで も follows the ない form.
      - order:
          <成功[せいこう] と は / 言[い]えない / まで / も>、失敗[しっぱい] ではない。: Even if it cannot be called a success, it is not a failure.
passages:
  quiet-meetings:
    title: Beware the quiet meeting | Waspadai rapat yang sunyi | တိတ်ဆိတ်တဲ့ အစည်းအဝေးကို သတိထားပါ
    lines:
      - ¶ 異論[いろん] が 一[ひと]つ も 出[で]ず、予定[よてい] どおり に 終[お]わる 会議[かいぎ] は、よい 会議[かいぎ] だろう か。: Is a meeting that ends on schedule, without a single objection, a good meeting?
      - 主任[しゅにん] に なった ばかり の ころ、私[わたし] は そう 信[しん]じて いた。: When I had just become team chief, I believed so.
      - 綿密[めんみつ] に 案[あん] を 練[ね]り、関係者[かんけいしゃ] に 根回[ねまわ]し を 済[す]ませて から 臨[のぞ]む ので、進行[しんこう] は いつも 迅速[じんそく] だった。: I went in having worked out my plan meticulously and sounded everyone out, so proceedings were always swift.
      - ¶ ところが、全員[ぜんいん] が 賛成[さんせい]した はず の 勤務[きんむ] 制度[せいど] の 改革[かいかく] が、着手[ちゃくしゅ]して わずか 一[いっ]か月[げつ] で 頓挫[とんざ]した。: Yet a reform of our shifts, which everyone had supposedly backed, ground to a halt only a month after we began.
      - 個別[こべつ] に 話[はなし] を 聞[き]いて みる と、多[おお]く の 部下[ぶか] が 最初[さいしょ] から、現場[げんば] に 即[そく]した 案[あん] ではない と 感[かん]じて いた という。: When I spoke to them individually, many of my staff said they had felt from the start that the plan did not fit the shop floor.
      - 「もう 上[うえ] と 話[はなし] が 済[す]んで いる のに、今更[いまさら] 言[い]って も 仕方[しかた] が ない と 思[おも]いました」。: '"It had already been settled with those above, so I thought there was no point in speaking up so late."'
      - その 一言[ひとこと] で、私[わたし] の 丁寧[ていねい] な 準備[じゅんび] こそ が 発言[はつげん] を 妨[さまた]げて いた の だ と 気[き]づいた。: That remark made me see that it was my own careful preparation that had kept people from speaking.
      - 完成[かんせい]した 案[あん] を 見[み]せられた 人[ひと] に できる の は、同調[どうちょう]する か、全体[ぜんたい] を 否定[ひてい]する か の どちら か しか ない。: People who are shown a finished plan can only go along with it or reject the whole thing.
      - そして、上司[じょうし] の 努力[どりょく] を 知[し]って いる 部下[ぶか] ほど、黙[だま]る ほう を 選[えら]んで しまう の で ある。: And the better they know how hard the boss has worked, the more likely they are to choose silence.
      - ¶ それ 以来[いらい]、会議[かいぎ] には あえて 七割[ななわり] ほど の 出来[でき] の 案[あん] を 出[だ]し、残[のこ]り は 皆[みな] に 委[ゆだ]ねて いる。: Since then I have deliberately brought plans that are about seventy per cent done, and left the rest to everyone.
      - 若手[わかて] で あれ ベテラン で あれ、懸念[けねん] を 一[ひと]つ は 述[の]べる という 決[き]まり も 作[つく]った。: I also made a rule that everyone, junior or veteran, states at least one concern.
      - 当然[とうぜん] もめる し、結論[けつろん] を 翌週[よくしゅう] に 持[も]ち越[こ]す こと も ある。: Naturally we argue, and sometimes carry the decision over to the next week.
      - とはいえ、決[き]まった 後[あと] で 仕事[しごと] が 滞[とどこお]る こと は、目[め] に 見[み]えて 減[へ]った。: That said, work is visibly less often held up once a decision has been made.
      - ¶ 時間[じかん] が 貴重[きちょう] な こと は、改[あらた]めて 述[の]べる まで も ない。: There is no need to repeat that time is precious.
      - しかし 肝心[かんじん] な の は、早[はや]く 決[き]める こと ではなく、決[き]めた こと が 実行[じっこう]される こと だ。: But the crucial thing is not to decide quickly; it is that what is decided gets done.
      - 全員[ぜんいん] が 満足[まんぞく] は しない まで も、言[い]う べき こと は 言[い]った と 思[おも]える 会議[かいぎ] で ありたい。: Even if not everyone is satisfied, I want meetings where all can feel they said what had to be said.
    questions:
      - ask: 部下[ぶか] が 会議[かいぎ] で 反対[はんたい]しなかった の は なぜ か。
        right: すでに 決[き]まった 話[はなし] だ と 思[おも]った から
        wrong:
          - 現場[げんば] に 合[あ]う 案[あん] だ と 思[おも]った から
          - 会議[かいぎ] を 早[はや]く 終[お]わらせたかった から
          - 主任[しゅにん] に 叱責[しっせき]された こと が ある から
        evidence: 6
      - ask: 会議[かいぎ] の やり方[かた] を 変[か]えて、どう なった か。
        right: 決定[けってい] 後[ご] の 仕事[しごと] が 進[すす]みやすく なった
        wrong:
          - その 日[ひ] の うち に 必[かなら]ず 結論[けつろん] が 出[で]る よう に なった
          - 意見[いけん] が 対立[たいりつ]する こと が なく なった
          - ベテラン だけ が 発言[はつげん]する よう に なった
        evidence: 13
      - ask: 筆者[ひっしゃ] が 会議[かいぎ] で 最[もっと]も 重視[じゅうし]して いる こと は 何[なに] か。
        right: 決[き]めた こと が 実際[じっさい] に 行[おこな]われる こと
        wrong:
          - できる だけ 短[みじか]い 時間[じかん] で 決[き]める こと
          - 参加者[さんかしゃ] 全員[ぜんいん] が 結論[けつろん] に 満足[まんぞく]する こと
          - 完成[かんせい]した 案[あん] を 前[まえ]もって 示[しめ]す こと
        evidence: 15
dialogues:
  night-shift-plan:
    title: One floor first | Satu lantai dulu | တစ်ထပ်ကနေ စမယ်
    scene: office
    lines:
      - (woman) ミン さん、夜勤[やきん] の 引[ひ]き継[つ]ぎ を 動画[どうが] に する という 提案[ていあん] です が、趣旨[しゅし] を 簡潔[かんけつ] に お願[ねが]いします。: Min, about your proposal to do the night-shift handover by video. Give me the gist, briefly.
      - (min) はい。口頭[こうとう] だけ だ と、日本語[にほんご] に 慣[な]れて いない 人[ひと] が 肝心[かんじん] な 点[てん] を 聞[き]き間違[まちが]えて、作業[さぎょう] に 支障[ししょう] が 出[で]る んです。: Yes. When it is only spoken, people not used to Japanese mishear the crucial points, and the work suffers.
      - (woman) 斬新[ざんしん] な 案[あん] だ と は 思[おも]います。とはいえ、撮[と]る 人[ひと] の 負担[ふたん] が 増[ふ]える の が 懸念[けねん] です ね。: I do think it is a fresh idea. That said, my concern is the extra burden on whoever films it.
      - (min) 一本[いっぽん] 一分[いっぷん] 以内[いない] に します。費用[ひよう] も、今[いま] ある 機械[きかい] を 使[つか]う ので かかりません。: Each one will be under a minute. And it costs nothing, as we will use the equipment we have.
      - (woman) 工場[こうじょう] 全体[ぜんたい] で 始[はじ]める 権限[けんげん] は、私[わたし] には ない んです よ。: I don't have the authority to start it across the whole factory, you know.
      - (min) 全体[ぜんたい] と は 言[い]わない まで も、二階[にかい] だけ で 試[ため]させて いただけません か。: Even if not the whole factory, could you let us try it on the second floor alone?
      - (woman) では、さしあたり 二階[にかい] で 一[いっ]か月[げつ]。その 成果[せいか] いかん で、本社[ほんしゃ] に 働[はたら]きかけましょう。: Then the second floor for a month, for now. Depending on the results, I will approach head office.
      - (min) ありがとう ございます。実[じつ] は、見本[みほん] を 石川[いしかわ] さん に 撮[と]って もらった んです。: Thank you. Actually, I had Mr Ishikawa film a sample.
      - (woman) 根回[ねまわ]し が いい です ね。あら、これ、十二分[じゅうにふん] も あります よ。: Good groundwork. Oh, but this is twelve minutes long.
      - (min) 後半[こうはん] の 十一分[じゅういっぷん] は、釣[つ]り の 話[はなし] です。: The last eleven minutes are about fishing.
    questions:
      - ask: 女[おんな] の 人[ひと] は 提案[ていあん] の 何[なに] を 心配[しんぱい]して いました か。
        right: 撮影[さつえい]する 人[ひと] の 仕事[しごと] が 増[ふ]える こと
        wrong:
          - 新[あたら]しい 機械[きかい] に 費用[ひよう] が かかる こと
          - 動画[どうが] の 日本語[にほんご] が 難[むずか]しい こと
          - 石川[いしかわ] さん が 反対[はんたい]して いる こと
        evidence: 3
      - ask: この 提案[ていあん] は どう なりました か。
        right: 二階[にかい] だけ で 一[いっ]か月[げつ] 試[ため]す
        wrong:
          - 来月[らいげつ] から 工場[こうじょう] 全体[ぜんたい] で 始[はじ]める
          - 本社[ほんしゃ] の 返事[へんじ] が 来[く]る まで 保留[ほりゅう] に する
          - 見本[みほん] を 作[つく]り直[なお]して から 話[はな]し合[あ]う
        evidence: 7
checked: 何[なん] 十分[じゅっぷん] 一[いっ]か月[げつ] 重複[ちょうふく]して 一冊[いっさつ] 三分[さんぷん] 後[あと] 一分[いっぷん] 十二分[じゅうにふん] 十一分[じゅういっぷん]
