words:
  症状:
    - symptom | gejala | ရောဂါလက္ခဏာ
    - 熱[ねつ] の ほか に、どんな 症状[しょうじょう] が あります か。: What symptoms do you have besides the fever?
  頭痛:
    - headache | sakit kepala | ခေါင်းကိုက်ခြင်း
    - パソコン を 長[なが]く 見[み]て いる と、頭痛[ずつう] が する。: I get a headache if I look at a computer for long.
  心臓:
    - heart (organ) | jantung | နှလုံး
    - 走[はし]った 後[あと] は、心臓[しんぞう] の 音[おと] が 速[はや]く なる。: After running, your heart beats faster.
  湿布:
    - medicated patch | koyo | အကိုက်အခဲပျောက် ပလာစတာ
    - 腰[こし] が 痛[いた]い ので、湿布[しっぷ] を 貼[は]って 寝[ね]た。: My back hurt, so I put on a patch and went to bed.
  防ぐ:
    - to prevent | mencegah | တားဆီးသည်
    - 事故[じこ] を 防[ふせ]ぐ ため に、ぬれた 床[ゆか] は すぐ 拭[ふ]きます。: To prevent accidents, we wipe wet floors at once.
  診察:
    - medical consultation | pemeriksaan dokter | ဆရာဝန် စမ်းသပ်ခြင်း
    - 午後[ごご] の 診察[しんさつ] は 三時[さんじ] から です。: Afternoon consultations begin at three.
  吐き気:
    - nausea | mual | ပျို့ခြင်း
    - バス の 中[なか] で 本[ほん] を 読[よ]んだら、吐[は]き気[け] が して きた。: Reading on the bus made me feel sick.
  呼吸:
    - breathing | pernapasan | အသက်ရှူခြင်း
    - 鼻[はな] から ゆっくり 呼吸[こきゅう]して ください。: Breathe slowly through your nose.
  炎症:
    - inflammation | peradangan | ရောင်ရမ်းခြင်း
    - のど が 赤[あか]い です ね。炎症[えんしょう] を 起[お]こして います。: Your throat is red. It is inflamed.
  震える:
    - to shiver; to tremble | menggigil; gemetar | တုန်သည်
    - 寒[さむ]くて 体[からだ] が 震[ふる]えた。: It was so cold that I shivered.
  治療:
    - treatment | pengobatan | ကုသခြင်း
    - 歯[は] の 治療[ちりょう] に 二[に]か月[げつ] かかった。: The dental treatment took two months.
  めまい:
    - dizziness | pusing berputar | ခေါင်းမူးခြင်း
    - 急[きゅう] に 立[た]ったら、めまい が した。: I stood up suddenly and felt dizzy.
  ウイルス:
    - virus | virus | ဗိုင်းရပ်စ်
    - インフルエンザ の 原因[げんいん] は ウイルス です。: Flu is caused by a virus.
  消毒:
    - disinfection | disinfeksi | ပိုးသတ်ခြင်း
    - 病院[びょういん] に 入[はい]る 前[まえ] に、手[て] を 消毒[しょうどく]して ください。: Please disinfect your hands before entering the hospital.
  苦しむ:
    - to suffer | menderita | ဝေဒနာခံစားရသည်
    - 父[ちち] は 長[なが]い 間[あいだ]、胃[い] の 病気[びょうき] に 苦[くる]しんだ。: My father suffered from a stomach illness for a long time.
  手術:
    - surgery | operasi | ခွဲစိတ်ကုသခြင်း
    - 祖母[そぼ] は 入院[にゅういん]して、目[め] の 手術[しゅじゅつ] を 受[う]けた。: My grandmother went into hospital and had eye surgery.
  寒気:
    - a chill | meriang | ချမ်းစိမ့်စိမ့်ဖြစ်ခြင်း
    - 寒気[さむけ] が する。熱[ねつ] が 出[で]る かもしれない。: I have a chill. I may be getting a fever.
  感染:
    - infection | penularan; infeksi | ကူးစက်ခြင်း
    - 家族[かぞく] 全員[ぜんいん] が インフルエンザ に 感染[かんせん]した。: The whole family was infected with flu.
  睡眠:
    - sleep | tidur | အိပ်စက်ခြင်း
    - 毎晩[まいばん] 七時間[ななじかん] は 睡眠[すいみん] を 取[と]りましょう。: Get at least seven hours' sleep every night.
  しびれる:
    - to go numb | kesemutan; kebas | ထုံကျဉ်သည်
    - 畳[たたみ] に 長[なが]く 座[すわ]って いたら、足[あし] が しびれた。: My legs went numb from sitting on the tatami for so long.
  患者:
    - patient | pasien | လူနာ
    - 看護師[かんごし] が 患者[かんじゃ] の 名前[なまえ] を 呼[よ]んだ。: The nurse called the patient's name.
  くしゃみ:
    - sneeze | bersin | နှာချေခြင်း
    - こしょう が 鼻[はな] に 入[はい]って、くしゃみ が 出[で]た。: Pepper got up my nose and I sneezed.
  予防:
    - prevention | pencegahan | ကြိုတင်ကာကွယ်ခြင်း
    - 風邪[かぜ] の 予防[よぼう] の ため に、よく 手[て] を 洗[あら]います。: I wash my hands well to prevent colds.
  異常:
    - abnormality | kelainan; tidak normal | ပုံမှန်မဟုတ်ခြင်း
    - 検査[けんさ] の 結果[けっか]、どこ にも 異常[いじょう] は なかった。: The tests found nothing abnormal anywhere.
  悪化:
    - getting worse | memburuk | ပိုဆိုးလာခြင်း
    - 無理[むり] を して 働[はたら]いた せいで、風邪[かぜ] が 悪化[あっか]した。: My cold got worse because I pushed myself to work.
  医師:
    - physician | dokter (formal) | ဆရာဝန် (ရုံးသုံး)
    - 薬[くすり] を やめる 前[まえ] に、医師[いし] に 相談[そうだん]して ください。: Consult a physician before you stop the medicine.
  下痢:
    - diarrhoea | diare | ဝမ်းလျှောခြင်း
    - 古[ふる]い 貝[かい] を 食[た]べて、下痢[げり] を した。: I ate some old shellfish and got diarrhoea.
  安静:
    - bed rest | istirahat total | ငြိမ်ငြိမ် အနားယူခြင်း
    - 熱[ねつ] が 下[さ]がる まで、家[いえ] で 安静[あんせい] に して ください。: Rest quietly at home until the fever goes down.
  痛む:
    - to ache | terasa nyeri | နာကျင်သည်
    - 寒[さむ]い 日[ひ] は ひざ が 痛[いた]む。: My knees ache on cold days.
  鋭い:
    - sharp | tajam | စူးရှသော; ထက်သော
    - この ナイフ は 鋭[するど]い から、指[ゆび] を 切[き]らない ように ね。: This knife is sharp, so mind you don't cut your finger.
  内科:
    - internal medicine | bagian penyakit dalam | အထွေထွေ ဆေးကုသဌာန
    - 風邪[かぜ] なら、二階[にかい] の 内科[ないか] へ どうぞ。: For a cold, please go to internal medicine on the second floor.
  傷:
    - wound; scratch | luka; goresan | ဒဏ်ရာ
    - 転[ころ]んで できた 傷[きず] を 水[みず] で 洗[あら]った。: I rinsed the wound that I got when I fell.
  回復:
    - recovery | pemulihan | ပြန်ကောင်းလာခြင်း
    - 若[わか]い ので、けが の 回復[かいふく] が 早[はや]い。: Being young, he recovers quickly from injuries.
  吐く:
    - to vomit; to breathe out | muntah; mengembuskan | အန်သည်; ရှူထုတ်သည်
    - 気分[きぶん] が 悪[わる]くて、食[た]べた 物[もの] を 吐[は]いて しまった。: I felt ill and threw up what I had eaten.
  ずきずき:
    - throbbing | berdenyut-denyut | တဆစ်ဆစ်
    - ゆうべ から 奥[おく] の 歯[は] が ずきずき 痛[いた]む。: A back tooth has been throbbing since last night.
  外科:
    - surgical department | bagian bedah | ခွဲစိတ်ဌာန
    - 手[て] を 深[ふか]く 切[き]った ので、外科[げか] へ 行[い]った。: I cut my hand deeply, so I went to the surgical department.
  骨折:
    - broken bone | patah tulang | အရိုးကျိုးခြင်း
    - 階段[かいだん] から 落[お]ちて、足[あし] を 骨折[こっせつ]した。: I fell down the stairs and broke my leg.
  効果:
    - effect | efek; khasiat | အာနိသင်
    - この 薬[くすり] は 三十分[さんじゅっぷん] ぐらい で 効果[こうか] が 出[で]ます。: This medicine takes effect in about thirty minutes.
  腫れる:
    - to swell | membengkak | ဖူးရောင်သည်
    - 泣[な]きすぎて、目[め] が 腫[は]れて しまった。: I cried so much that my eyes swelled up.
  念のため:
    - to be on the safe side | untuk memastikan | သေချာအောင်လို့
    - たぶん 風邪[かぜ] です が、念[ねん]のため 検査[けんさ] を しましょう。: It's probably a cold, but let's run a test to be on the safe side.
  血圧:
    - blood pressure | tekanan darah | သွေးပေါင်ချိန်
    - 血圧[けつあつ] を 測[はか]ります から、腕[うで] を 出[だ]して ください。: I'm going to take your blood pressure, so hold out your arm.
  虫歯:
    - tooth decay | gigi berlubang | သွားပိုးစားခြင်း
    - 歯[は] を 磨[みが]かない と、虫歯[むしば] に なる よ。: You'll get tooth decay if you don't brush your teeth.
  副作用:
    - side effect | efek samping | ဘေးထွက်ဆိုးကျိုး
    - 薬[くすり] の 副作用[ふくさよう] で 眠[ねむ]く なる こと が あります。: You may get sleepy as a side effect of the medicine.
  効く:
    - to work; to be effective | manjur | အစွမ်းပြသည်
    - この 薬[くすり] は せき に よく 効[き]きます。: This medicine works well for coughs.
  少なくとも:
    - at least | setidaknya | အနည်းဆုံး
    - 治[なお]る まで 少[すく]なくとも 一週間[いっしゅうかん] は かかります。: It will take at least a week to heal.
  血液:
    - blood (medical) | darah (istilah medis) | သွေး (ဆေးပညာသုံး)
    - 心臓[しんぞう] は 体[からだ] に 血液[けつえき] を 送[おく]って いる。: The heart sends blood round the body.
  胸:
    - chest | dada | ရင်ဘတ်
    - せき を する と、胸[むね] が 痛[いた]い んです。: My chest hurts when I cough.
  医療:
    - medical care | layanan medis | ဆေးကုသစောင့်ရှောက်မှု
    - この 島[しま] には 病院[びょういん] が なく、十分[じゅうぶん] な 医療[いりょう] が 受[う]けられない。: This island has no hospital, so people can't get adequate medical care.
  診る:
    - to examine (a patient) | memeriksa pasien | လူနာကြည့်သည်
    - せき が 続[つづ]く なら、医者[いしゃ] に 診[み]て もらった ほう が いい。: If the cough goes on, you should have a doctor examine you.
  たいした:
    - much of a; serious | seberapa; berarti | ပြောပလောက်သော
    - たいした けが ではない ので、心配[しんぱい]しないで ください。: It isn't much of an injury, so don't worry.
kanji:
  状:
    - condition | keadaan | အခြေအနေ
    - The <dog> has been chewing a <split log> all day. Just look at its <condition>!
  治:
    - cure; govern | menyembuhkan; memerintah | ကုသ; အုပ်ချုပ်
    - The sick lie on a <platform> while hot spring <water> is poured over them as a <cure>.
  消:
    - erase; put out | menghapus; memadamkan | ဖျက်; ငြိမ်း
    - You draw your <likeness> in the sand, and the <water> rolls in to <erase> it.
  毒:
    - poison | racun | အဆိပ်
    - A <mother> snatches the <leafy stalk> from her child and holds it high. It is <poison>.
  術:
    - technique | teknik | နည်းစနစ်
    - To <go> straight through a <tree> and leave only a <dot> takes a ninja's <technique>.
  感:
    - feeling | perasaan | ခံစားချက်
    - At the sight of a <battle-axe>, <one> cry leaves your <mouth> and your <heart> floods with <feeling>.
  予:
    - beforehand | sebelumnya | ကြိုတင်
    - Put the <folded ribbon> on the gift and <finish> wrapping it <beforehand>.
  化:
    - transform | menjelma | အသွင်ပြောင်း
    - A <person> swallows one <spoon> of potion and begins to <transform>.
  果:
    - fruit; result | buah; hasil | အသီး; ရလဒ်
    - On top of the <tree> hangs something as big as a <rice field>. What a <fruit>!
  念:
    - wish; thought | niat; pikiran | ဆန္ဒ; စိတ်စွဲ
    - Whatever sits on your <heart> right <now> is your <wish>.
  血:
    - blood | darah | သွေး
    - One <slash> of the knife, and onto the <plate> falls a drop of <blood>.
  副:
    - secondary | wakil; sampingan | ဒုတိယ; အရန်
    - Beside the <full jug> lies a <knife> to open it. The wine is the main thing, and the knife is <secondary>.
grammar:
  gimi:
    means: a touch of; slightly | agak; sedikit terasa | ချင်သလိုလို; နည်းနည်း
    forms: 気味[ぎみ]
    formation: noun or ます stem + 気味[ぎみ] (+ だ, で, の)
    explain: 気味[ぎみ] says that there are slight signs of an unwelcome state right now. It is common with 風邪[かぜ], 疲[つか]れ, 太[ふと]り and 遅[おく]れ.
    mistake:
      wrong: 少[すこ]し 風邪[かぜ] 気味[ぎみ] な です。
      right: 少[すこ]し 風邪[かぜ] 気味[ぎみ] です。
      why: 気味[ぎみ] joins the noun directly, and です follows it directly.
    neighbour:
      〜っぽい: っぽい describes how something comes across. 気味[ぎみ] describes a slight trend in its present condition.
    examples:
      - 風邪[かぜ] <気味[ぎみ]> な ので、今日[きょう] は 早[はや]く 寝[ね]ます。: I have a touch of a cold, so I'll go to bed early.
      - 夜勤[やきん] が 続[つづ]いて、少[すこ]し 疲[つか]れ <気味[ぎみ]> だ。: After a run of night shifts, I am a little tired.
      - 作業[さぎょう] が 遅[おく]れ <気味[ぎみ]> です から、急[いそ]ぎましょう。: The work is slightly behind, so let's hurry.
    exercises:
      - choose:
          最近[さいきん] <太[ふと]り> 気味[ぎみ] だ。: I have been putting on a little weight lately.
        wrong:
          太[ふと]る: 気味[ぎみ] does not follow the dictionary form.
          太[ふと]って: 気味[ぎみ] does not follow the て form.
      - choose:
          面接[めんせつ] の 前[まえ] で、彼[かれ] は 緊張[きんちょう] <気味[ぎみ]> だった。: He was slightly nervous before the interview.
        wrong:
          たて: たて means "freshly made".
          べき: べき follows verbs and means "should".
      - type:
          体重[たいじゅう] が 少[すこ]し <増[ふ]え> 気味[ぎみ] です ね。: Your weight is creeping up a little.
        from: 増[ふ]える
        why: Use the stem before 気味[ぎみ].
      - spot:
          朝[あさ] から 下痢[げり] 気味[ぎみ] <で>、食欲[しょくよく] が ない。: I have had slight diarrhoea since morning and have no appetite.
        error: くて
        why: 気味[ぎみ] behaves like a noun, so it joins with で.
  gachi:
    means: tend to; often (unwelcome) | cenderung; sering | တတ်တယ် (မကောင်းတာ)
    forms: がち
    formation: noun or ます stem + がち (+ だ, の, に なる)
    explain: がち says that something undesirable happens often or easily. It is about frequency, and is not used for good habits.
    mistake:
      wrong: 冬[ふゆ] は 風邪[かぜ] を 引[ひ]く がち です。
      right: 冬[ふゆ] は 風邪[かぜ] を 引[ひ]き がち です。
      why: がち joins the ます stem.
    neighbour:
      〜気味[ぎみ]: 遅[おく]れ 気味[ぎみ] means a little late now. 遅[おく]れ がち means often late.
    examples:
      - 忙[いそが]しい と、薬[くすり] を 飲[の]む の を 忘[わす]れ <がち> だ。: When I am busy, I tend to forget to take my medicine.
      - 子供[こども] の 頃[ころ] は 病気[びょうき] <がち> でした。: I was often ill as a child.
      - 一人暮[ひとりぐ]らし では、野菜[やさい] が 少[すく]なく なり <がち> です。: When you live alone, you tend to eat fewer vegetables.
    exercises:
      - choose:
          彼[かれ] は 先月[せんげつ] から 学校[がっこう] を 休[やす]み <がち> だ。: He has often been off school since last month.
        wrong:
          たて: たて means that something is freshly done.
          べき: べき means "should" and needs the dictionary form.
      - choose:
          雨[あめ] の 日[ひ] は バス が <遅[おく]れ> がち です。: The buses tend to be late on rainy days.
        wrong:
          遅[おく]れる: がち does not follow the dictionary form.
          遅[おく]れた: がち does not follow the た form.
      - type:
          若[わか]い 人[ひと] は 無理[むり] を <しがち> だ。: Young people tend to overdo things.
        from: する
        why: The stem of する is し, and がち joins it.
      - order:
          これ は <新人[しんじん] が / やり / がち な / ミス> です。: This is a mistake that newcomers tend to make.
  te-tamaranai:
    means: unbearably; dying to | tidak tertahankan | မခံနိုင်အောင်
    forms: たまらない たまりません たまらなかった
    formation: い-adjective + くて, な-adjective + で, or たくて → + たまらない
    explain: て たまらない says that a feeling or bodily sensation is too strong to bear. It is used for your own feelings. For someone else, add よう だ or らしい.
    mistake:
      wrong: 背中[せなか] が かゆい たまらない。
      right: 背中[せなか] が かゆくて たまらない。
      why: The adjective must be in the て form.
    neighbour:
      とても 〜: とても can grade anything, such as price or size. て たまらない is only for what you feel.
    examples:
      - 虫歯[むしば] が <痛[いた]くて たまらない>。: My bad tooth hurts unbearably.
      - 母[はは] の 手術[しゅじゅつ] が <心配[しんぱい] で たまりません>。: I am worried sick about my mother's operation.
      - 入院[にゅういん]して いる 間[あいだ]、家[いえ] に <帰[かえ]りたくて たまらなかった>。: While I was in hospital, I was dying to go home.
    exercises:
      - choose:
          薬[くすり] の せいで、<眠[ねむ]くて> たまらない。: The medicine is making me unbearably sleepy.
        wrong:
          眠[ねむ]い: たまらない follows the て form.
          眠[ねむ]ければ: The ば form makes a condition.
      - choose:
          結果[けっか] が 不安[ふあん] <で> たまらない。: I am unbearably anxious about the result.
        wrong:
          に: A な-adjective takes で here.
          な: な comes only before a noun.
      - type:
          冷[つめ]たい 水[みず] が <飲[の]みたくて> たまらない。: I am dying to drink some cold water.
        from: 飲[の]みたい
        why: たい becomes たくて.
      - spot:
          合格[ごうかく]できて、うれしくて <たまりません>。: I passed, and I can hardly contain my joy.
        error: たまります
        why: The pattern is always negative in form.
  kurai-degree:
    means: so … that; to the extent that | sampai-sampai | ရလောက်အောင်
    formation: plain verb or adjective + くらい (ぐらい) + description; 〜くらい だ
    explain: くらい gives an example to show how strong something is. The example comes first, and the quality follows. ほど can replace it and sounds a little more formal.
    mistake:
      wrong: 歩[ある]けません くらい 足[あし] が 痛[いた]い です。
      right: 歩[ある]けない くらい 足[あし] が 痛[いた]い です。
      why: The verb before くらい is in the plain form.
    neighbour:
      〜ぐらい: After a number, ぐらい means "about". After a clause it shows degree.
    examples:
      - 夜[よる] も 眠[ねむ]れない <くらい> 痛[いた]い んです。: It hurts so much that I can't sleep at night.
      - 靴[くつ] が はけない <くらい> 足[あし] が 腫[は]れた。: My foot swelled so much that I couldn't get my shoe on.
      - あの 時[とき] は つらくて、泣[な]きたい <くらい> だった。: It was so hard then that I felt like crying.
    exercises:
      - choose:
          声[こえ] が 出[で]ない <くらい> のど が 痛[いた]い。: My throat is so sore that I can't speak.
        wrong:
          たびに: たびに means "every time".
          代[か]わり に: 代[か]わり に describes a trade.
      - choose:
          体[からだ] が <震[ふる]える> くらい 寒[さむ]かった。: It was so cold that I shivered.
        wrong:
          震[ふる]えて: くらい follows a plain form, not the て form.
          震[ふる]え: くらい does not join the stem.
      - type:
          一人[ひとり] では <立[た]てない> くらい、めまい が ひどい。: I am so dizzy that I can't stand by myself.
        from: 立[た]つ
        why: Use the plain potential negative for "can't stand".
      - order:
          <おなか が / 痛[いた]く なる / くらい / 笑[わら]った>。: I laughed so much that my stomach hurt.
  koto-wa-nai:
    means: there is no need to | tidak perlu | စရာ မလိုဘူး
    formation: dictionary form + こと は ない
    explain: こと は ない tells someone that an action is unnecessary, usually to reassure them. It is advice to another person, so it is not used for your own duties.
    mistake:
      wrong: ただ の 風邪[かぜ] です から、心配[しんぱい]した こと は ありません よ。安心[あんしん]して ください。
      right: ただ の 風邪[かぜ] です から、心配[しんぱい]する こと は ありません よ。
      why: With the た form it means "have never done".
    neighbour:
      〜なくて も いい: なくて も いい gives permission to skip something. こと は ない says that there is no reason to do it.
    examples:
      - 簡単[かんたん] な 手術[しゅじゅつ] です から、怖[こわ]がる <こと は ありません>。: It is a simple operation, so there is no need to be afraid.
      - 君[きみ] が 謝[あやま]る <こと は ない> よ。: There's no need for you to apologise.
      - 電話[でんわ] で 済[す]む から、わざわざ 行[い]く <こと は ない>。: A phone call will do, so there is no need to go all the way there.
    exercises:
      - choose:
          時間[じかん] は ある から、<急[いそ]ぐ> こと は ない。: We have time, so there is no need to hurry.
        wrong:
          急[いそ]いだ: With the た form it means "have never hurried".
          急[いそ]いで: こと follows a plain form.
      - choose:
          小[ちい]さな ミス だ。泣[な]く <こと> は ない よ。: It's a small mistake. There's no need to cry.
        wrong:
          はず: はず は ない says that crying is impossible.
          つもり: つもり は ない says that you don't intend to.
      - type:
          症状[しょうじょう] が 軽[かる]い ので、仕事[しごと] を <休[やす]む> こと は ありません。: Your symptoms are mild, so there is no need to take time off.
        from: 休[やす]みます
        why: Use the dictionary form.
      - order:
          <そんなに / 驚[おどろ]く / こと は / ない> でしょう。: There's no need to be so surprised.
passages:
  medicine-sheet:
    title: Read before taking | Baca sebelum minum obat | ဆေးမသောက်မီ ဖတ်ပါ
    lines:
      - ¶ 今日[きょう] 診察[しんさつ] を 受[う]けた 患者[かんじゃ] さん へ: For patients seen today
      - ¶ 白[しろ]い 薬[くすり] は、のど の 炎症[えんしょう] を 治[なお]す 薬[くすり] です。: The white medicine treats the inflammation in your throat.
      - 朝[あさ] と 晩[ばん] の 食事[しょくじ] の 後[あと] に 飲[の]んで ください。: Take it after your morning and evening meals.
      - 症状[しょうじょう] が 軽[かる]く なる と 途中[とちゅう] で やめ がち です が、また 悪化[あっか]する こと が ある ので、五日[いつか] で 全部[ぜんぶ] 飲[の]み 切[き]って ください。: People tend to stop once the symptoms ease, but they can worsen again, so finish all of it over five days.
      - ¶ 黄色[きいろ]い 薬[くすり] は 頭痛[ずつう] に 効[き]きます。: The yellow medicine works on headaches.
      - 痛[いた]くて たまらない 時[とき] だけ 飲[の]み、次[つぎ] に 飲[の]む まで 少[すく]なくとも 六時間[ろくじかん] 待[ま]って ください。: Take it only when the pain is unbearable, and wait at least six hours before the next dose.
      - 副作用[ふくさよう] で 眠[ねむ]く なる ので、飲[の]んだ 日[ひ] は 運転[うんてん]しないで ください。: It causes drowsiness as a side effect, so do not drive on days when you take it.
      - ¶ 少[すこ]し 下痢[げり] 気味[ぎみ] に なる 方[かた] も います が、軽[かる]ければ 心配[しんぱい]する こと は ありません。: Some people get slight diarrhoea, but if it is mild there is no need to worry.
      - ただし、顔[かお] が 腫[は]れたり、呼吸[こきゅう] が 苦[くる]しく なったり した 場合[ばあい] は、薬[くすり] を やめて、すぐ に 救急車[きゅうきゅうしゃ] を 呼[よ]んで ください。: However, if your face swells or you have trouble breathing, stop the medicine and call an ambulance at once.
      - ¶ 回復[かいふく] には 睡眠[すいみん] が 一番[いちばん] です。: Sleep is the best thing for recovery.
      - 家族[かぞく] への 感染[かんせん] を 防[ふせ]ぐ ため、家[いえ] でも マスク を して、安静[あんせい] に しましょう。: To avoid infecting your family, wear a mask at home too, and rest.
      - 五日[いつか] 過[す]ぎて も 治[なお]らない 時[とき] は、もう 一度[いちど] 内科[ないか] へ 来[き]て ください。: If you are no better after five days, come back to internal medicine.
    questions:
      - ask: 三日[みっか] で のど が よく なったら、白[しろ]い 薬[くすり] は どう します か。
        right: なくなる まで 朝[あさ] と 晩[ばん] に 飲[の]む
        wrong:
          - その 日[ひ] から 飲[の]む の を やめる
          - 痛[いた]い 時[とき] だけ 飲[の]む
          - 黄色[きいろ]い 薬[くすり] に 変[か]える
        evidence: 4
      - ask: 黄色[きいろ]い 薬[くすり] について、正[ただ]しい もの は どれ です か。
        right: 飲[の]んだ 日[ひ] は 運転[うんてん]できない
        wrong:
          - 六時間[ろくじかん] たったら 必[かなら]ず 飲[の]む
          - 五日[いつか] で 全部[ぜんぶ] 飲[の]む
          - 眠[ねむ]れない 時[とき] に 飲[の]む
        evidence: 7
      - ask: 薬[くすり] を やめなければ ならない の は、どんな 時[とき] です か。
        right: 顔[かお] が 腫[は]れた 時[とき]
        wrong:
          - 眠[ねむ]く なった 時[とき]
          - 軽[かる]い 下痢[げり] を した 時[とき]
          - 頭痛[ずつう] が する 時[とき]
        evidence: 9
dialogues:
  ankle:
    title: Is it broken? | Apakah patah? | အရိုးကျိုးသွားတာလား
    scene: clinic
    lines:
      - (woman) お 待[ま]たせしました。どう しました か。: Sorry to keep you waiting. What seems to be the trouble?
      - (min) 昨日[きのう] サッカー で 転[ころ]んで、右[みぎ] の 足[あし] が ずきずき 痛[いた]む んです。眠[ねむ]れない くらい でした。: I fell playing football yesterday, and my right foot is throbbing. It was so bad that I couldn't sleep.
      - (woman) かなり 腫[は]れて います ね。指[ゆび] は しびれて いません か。: It's quite swollen. Are your toes numb at all?
      - (min) いいえ。先生[せんせい]、骨折[こっせつ] でしょう か。心配[しんぱい] で たまらなくて。: No. Doctor, is it broken? I'm worried sick.
      - (woman) さっき 撮[と]った 写真[しゃしん] では、骨[ほね] に 異常[いじょう] は ありません。心配[しんぱい]する こと は ない です よ。: The X-ray we just took shows nothing wrong with the bone. There's no need to worry.
      - (min) よかった。お風呂[ふろ] で 温[あたた]めた ほう が いい です か。: That's a relief. Should I warm it in the bath?
      - (woman) いえ、炎症[えんしょう] が 悪化[あっか]します。今日[きょう] は 冷[ひ]やして から 湿布[しっぷ] を 貼[は]って ください。座[すわ]って する 仕事[しごと] なら、明日[あした] から 大丈夫[だいじょうぶ] です。: No, that would make the inflammation worse. Today, cool it and then put on a patch. You can work from tomorrow if you do it sitting down.
      - (min) 日曜日[にちようび] の 試合[しあい] は？: And Sunday's match?
      - (woman) 運動[うんどう] は 少[すく]なくとも 二週間[にしゅうかん] は だめ です。試合[しあい] では、声[こえ] だけ 出[だ]して ください。: No sport for at least two weeks. At the match, use only your voice.
    questions:
      - ask: ミン さん の 足[あし] は どう なって います か。
        right: 腫[は]れて いる が、骨[ほね] は 折[お]れて いない
        wrong:
          - 腫[は]れて いて、骨[ほね] も 折[お]れて いる
          - 痛[いた]くない が、指[ゆび] が しびれて いる
          - 傷[きず] が あって、血[ち] が 出[で]て いる
        evidence: 5
      - ask: ミン さん は 今日[きょう]、家[いえ] で まず 何[なに] を します か。
        right: 足[あし] を 冷[ひ]やす
        wrong:
          - 足[あし] を 温[あたた]める
          - 湿布[しっぷ] を 貼[は]る
          - 軽[かる]く 運動[うんどう]する
        evidence: 7
checked: 後[あと] 間[あいだ] 三十分[さんじゅっぷん] 一週間[いっしゅうかん] 方[かた]
