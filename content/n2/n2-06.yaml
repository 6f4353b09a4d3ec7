words:
  寝たきり:
    - bedridden | terbaring terus | အိပ်ရာထဲ လဲနေခြင်း
    - 祖父[そふ] は 骨折[こっせつ] が 原因[げんいん] で 寝[ね]たきり に なった。: My grandfather became bedridden after a fracture.
  さする:
    - to rub gently | mengusap-usap | ပွတ်သပ်ပေးသည်
    - せき が 止[と]まらない 母[はは] の 背中[せなか] を さすった。: I rubbed my mother's back as she kept coughing.
  認知症:
    - dementia | demensia | မှတ်ဉာဏ်ချို့ယွင်းရောဂါ
    - 認知症[にんちしょう] が 進[すす]む と、 家族[かぞく] の 顔[かお] も 忘[わす]れる こと が ある。: As dementia advances, people may forget even their family's faces.
  心細い:
    - uneasy and alone | cemas tanpa sandaran | အားငယ်သော
    - 病気[びょうき] の 時[とき] に 一人[ひとり] で いる の は 心細[こころぼそ]い。: You feel helpless being alone when you are ill.
  寿命:
    - life span | usia hidup | သက်တမ်း
    - 医療[いりょう] が 進歩[しんぽ]して、 平均[へいきん] 寿命[じゅみょう] が 延[の]びた。: With advances in medicine, the average life span has grown.
  動作:
    - body movement | gerakan tubuh | ကိုယ်လှုပ်ရှားမှု
    - 立[た]つ、 座[すわ]る など の 動作[どうさ] は ゆっくり 行[おこな]いましょう。: Take movements such as standing and sitting slowly.
  付き添う:
    - to accompany and assist | mendampingi | လိုက်ပါ စောင့်ရှောက်သည်
    - 祖母[そぼ] が 病院[びょういん] へ 行[い]く 時[とき] は、 私[わたし] が 付[つ]き添[そ]う。: I accompany my grandmother when she goes to the hospital.
  歩行:
    - walking | berjalan kaki | လမ်းလျှောက်ခြင်း
    - ひざ が 悪[わる]く、 つえ が ない と 歩行[ほこう] が 難[むずか]しい。: With bad knees, he finds walking hard without a stick.
  転倒:
    - a fall | terjatuh | ချော်လဲခြင်း
    - 床[ゆか] が ぬれて いる と、 転倒[てんとう] の 危険[きけん] が ある。: A wet floor brings a risk of falls.
  ゆったり:
    - relaxed; loose-fitting | santai; longgar | သက်သောင့်သက်သာ
    - 寝[ね]る 時[とき] は ゆったり した 服[ふく] が いい。: Loose-fitting clothes are best for sleeping.
  皮膚:
    - skin (medical) | kulit (medis) | အရေပြား
    - お年寄[としよ]り の 皮膚[ひふ] は 薄[うす]くて、 傷[きず] が でき やすい。: Elderly people's skin is thin and easily injured.
  寝かせる:
    - to lay down; to put to bed | membaringkan; menidurkan | သိပ်သည်; လှဲပေးသည်
    - 倒[たお]れた 人[ひと] を そっと ベッド に 寝[ね]かせた。: We gently laid the man who had collapsed on a bed.
  気の毒:
    - pitiable; sorry for | kasihan | သနားစရာကောင်းသော
    - 旅行[りょこう] の 前[まえ] の 日[ひ] に けが を する なんて、 気[き]の毒[どく] だ。: I feel sorry for him, getting hurt the day before his trip.
  肌着:
    - undershirt; underclothes | baju dalam | အတွင်းခံအင်္ကျီ
    - 汗[あせ] で ぬれた 肌着[はだぎ] を 取[と]り替[か]えた。: I changed his undershirt, which was wet with sweat.
  関節:
    - joint | sendi | အဆစ်
    - 寒[さむ]い 日[ひ] は 指[ゆび] の 関節[かんせつ] が 痛[いた]む。: My finger joints ache on cold days.
  消化:
    - digestion | pencernaan | အစာခြေခြင်း
    - 胃[い] の 調子[ちょうし] が 悪[わる]い ので、 消化[しょうか] の いい 物[もの] を 食[た]べる。: My stomach is upset, so I am eating things that are easy to digest.
  つまずく:
    - to trip | tersandung | ခလုတ်တိုက်သည်
    - 暗[くら]い 道[みち] で 石[いし] に つまずいて 転[ころ]んだ。: I tripped on a stone in the dark street and fell.
  負担:
    - burden; strain | beban | ဝန်ထုပ်ဝန်ပိုး
    - ひざ を 曲[ま]げる と、 腰[こし] への 負担[ふたん] が 減[へ]る。: Bending your knees reduces the strain on your back.
  自立:
    - self-reliance | kemandirian | ကိုယ့်အားကိုယ်ကိုးခြင်း
    - 手伝[てつだ]い すぎない こと が、 本人[ほんにん] の 自立[じりつ] に つながる。: Not helping too much leads to the person's self-reliance.
  尊厳:
    - dignity | martabat | ဂုဏ်သိက္ခာ
    - 介護[かいご] では、 相手[あいて] の 尊厳[そんげん] を 守[まも]る こと が 基本[きほん] だ。: Protecting the other person's dignity is the basis of care.
  しゃがむ:
    - to squat | berjongkok | ဆောင့်ကြောင့်ထိုင်သည်
    - 車[くるま]いす の 横[よこ] に しゃがんで、 目[め] の 高[たか]さ を 合[あ]わせた。: I squatted beside the wheelchair to be at her eye level.
  思いやり:
    - thoughtfulness | tenggang rasa | စာနာစိတ်
    - 彼女[かのじょ] の 思[おも]いやり の ある 言葉[ことば] に 救[すく]われた。: Her thoughtful words saved me.
  気配:
    - sign; sense of presence | tanda-tanda; gelagat | အရိပ်အယောင်
    - 誰[だれ] も いない はず の 廊下[ろうか] に 人[ひと] の 気配[けはい] が した。: I sensed someone in the corridor, which should have been empty.
  巡回:
    - scheduled rounds | patroli keliling | လှည့်လည် စစ်ဆေးခြင်း
    - 夜[よる] は 看護師[かんごし] が 二時間[にじかん] おきに 巡回[じゅんかい]する。: At night a nurse does the rounds every two hours.
  いたわる:
    - to treat with care | memperlakukan dengan lembut | ကြင်နာ ဂရုစိုက်သည်
    - 夫[おっと] は 病気[びょうき] の 妻[つま] を いたわり ながら 歩[ある]いた。: The husband walked along, taking tender care of his sick wife.
  リハビリ:
    - rehabilitation | rehabilitasi | ပြန်လည်သန်စွမ်းရေး လေ့ကျင့်ခန်း
    - 毎日[まいにち] リハビリ を 続[つづ]けて、 また 歩[ある]ける ように なった。: I kept up my rehabilitation daily and can walk again.
  ケア:
    - care | perawatan | ပြုစုစောင့်ရှောက်မှု
    - 体[からだ] だけ で なく、 心[こころ] の ケア も 必要[ひつよう] だ。: Care is needed for the mind as well as the body.
  和やか:
    - friendly and calm | hangat dan damai | ရင်းနှီး အေးချမ်းသော
    - 食堂[しょくどう] は いつも 和[なご]やか な 雰囲気[ふんいき] だ。: The dining room always has a friendly atmosphere.
  うとうと:
    - dozing | terkantuk-kantuk | ငိုက်မျဉ်းလျက်
    - テレビ を 見[み] ながら、 つい うとうと して しまった。: I dozed off while watching television.
  就寝:
    - going to bed | waktu tidur | အိပ်ရာဝင်ခြင်း
    - この 薬[くすり] は 就寝[しゅうしん] の 三十分[さんじゅっぷん] 前[まえ] に 飲[の]んで ください。: Take this medicine thirty minutes before going to bed.
  呼び掛ける:
    - to call out to | menyeru; mengimbau | လှမ်းခေါ်သည်; နှိုးဆော်သည်
    - 大[おお]きな 声[こえ] で 呼[よ]び掛[か]けた が、 返事[へんじ] が なかった。: I called out loudly, but there was no answer.
  寝返り:
    - turning over in bed | berbalik saat tidur | အိပ်ရင်း ကိုယ်စောင်းခြင်း
    - 腰[こし] が 痛[いた]くて、 寝返[ねがえ]り を 打[う]つ の も つらい。: My back hurts so much that even turning over in bed is hard.
  体温計:
    - thermometer | termometer badan | ကိုယ်ပူတိုင်းကိရိယာ
    - 体温計[たいおんけい] を 脇[わき] に 挟[はさ]んで ください。: Put the thermometer under your arm.
  脈:
    - pulse | denyut nadi | သွေးခုန်နှုန်း
    - 看護師[かんごし] は 手首[てくび] に 指[ゆび] を 当[あ]てて 脈[みゃく] を 測[はか]った。: The nurse put her fingers on my wrist and took my pulse.
  塞ぐ:
    - to block; to cover | menutup; menyumbat | ပိတ်ဆို့သည်
    - 荷物[にもつ] で 非常口[ひじょうぐち] を 塞[ふさ]がないで ください。: Do not block the emergency exit with luggage.
  心強い:
    - reassuring | membesarkan hati | အားရှိစေသော
    - ベテラン の 先輩[せんぱい] が 一緒[いっしょ] なら 心強[こころづよ]い。: It is reassuring to have an experienced senior with me.
  入れ歯:
    - dentures | gigi palsu | သွားတု
    - 寝[ね]る 前[まえ] に 入[い]れ歯[ば] を 外[はず]して 洗[あら]う。: He takes out his dentures and cleans them before bed.
  補聴器:
    - hearing aid | alat bantu dengar | နားကြားကိရိယာ
    - 補聴器[ほちょうき] を つけたら、 孫[まご] の 声[こえ] が よく 聞[き]こえた。: With a hearing aid I could hear my grandchild clearly.
  むせる:
    - to choke and cough | tersedak | သီးသည်
    - お茶[ちゃ] を 急[いそ]いで 飲[の]んで、 むせて しまった。: I drank my tea too fast and choked on it.
  容体:
    - patient's condition | kondisi pasien | လူနာအခြေအနေ
    - 夜中[よなか] に 患者[かんじゃ] の 容体[ようだい] が 急[きゅう] に 悪化[あっか]した。: The patient's condition suddenly worsened in the night.
  見回り:
    - looking round to check | ronda | လိုက်လံ ကြည့်ရှုခြင်း
    - 帰[かえ]る 前[まえ] に、 窓[まど] が 閉[し]まって いる か 見回[みまわ]り を する。: Before leaving, I look round to check that the windows are shut.
  老後:
    - old age | hari tua | အသက်ကြီးချိန် ဘဝ
    - 老後[ろうご] は 田舎[いなか] で のんびり 暮[く]らしたい。: I want to spend my old age quietly in the country.
  うつろ:
    - vacant; hollow | kosong (tatapan) | ငေးငိုင်သော
    - 熱[ねつ] の せいで、 彼[かれ] は うつろ な 目[め] を して いた。: The fever gave him a vacant look.
  なでる:
    - to stroke | membelai | သပ်ပေးသည်
    - 祖母[そぼ] は 優[やさ]しく 私[わたし] の 頭[あたま] を なでた。: My grandmother gently stroked my head.
  親指:
    - thumb | ibu jari | လက်မ
    - 親指[おやゆび] で 肩[かた] を 強[つよ]く 押[お]して もらった。: I had her press hard on my shoulders with her thumbs.
  中指:
    - middle finger | jari tengah | လက်ခလယ်
    - 五本[ごほん] の 指[ゆび] の 中[なか] で は 中指[なかゆび] が 一番[いちばん] 長[なが]い。: The middle finger is the longest of the five.
  しきりに:
    - over and over | berulang kali | ထပ်တလဲလဲ
    - 青木[あおき] さん は しきりに 時計[とけい] を 気[き]にして いる。: Mr Aoki keeps glancing at the clock.
  かかと:
    - heel | tumit | ဖနောင့်
    - 靴[くつ] の かかと を 踏[ふ]んで 歩[ある]く と 危[あぶ]ない です よ。: It is dangerous to walk with the heels of your shoes trodden down.
  もたれる:
    - to lean on | bersandar | မှီသည်
    - 疲[つか]れた ので、 壁[かべ] に もたれて 休[やす]んだ。: I was tired, so I leaned on the wall and rested.
  まぶた:
    - eyelid | kelopak mata | မျက်ခွံ
    - 眠[ねむ]くて、 まぶた が 重[おも]く なって きた。: I am so sleepy that my eyelids are getting heavy.
  障害:
    - disability; obstacle | disabilitas; hambatan | မသန်စွမ်းမှု; အတားအဆီး
    - この 駅[えき] は 目[め] に 障害[しょうがい] の ある 人[ひと] も 使[つか]い やすい。: This station is easy to use for people with visual disabilities too.
  安らか:
    - peaceful | tenteram | ငြိမ်းချမ်းသော
    - 赤[あか]ちゃん は 安[やす]らか な 顔[かお] で 眠[ねむ]って いる。: The baby is sleeping with a peaceful face.
  尻:
    - buttocks | pantat | တင်ပါး
    - 固[かた]い いす に 長[なが]く 座[すわ]って いて、 尻[しり] が 痛[いた]く なった。: Sitting on a hard chair for so long made my backside ache.
  かがむ:
    - to stoop | membungkuk | ကုန်းသည်
    - 前[まえ] に かがんで 靴[くつ] の ひも を 結[むす]んだ。: I stooped forward and tied my shoelaces.
  便秘:
    - constipation | sembelit | ဝမ်းချုပ်ခြင်း
    - 水分[すいぶん] が 足[た]りない と、 便秘[べんぴ] に なり やすい。: Too little fluid tends to cause constipation.
kanji:
  娘:
    - daughter | anak perempuan | သမီး
    - To her father, no <woman> is as <good> as his <daughter>.
  奥:
    - inner part | bagian dalam | အတွင်းပိုင်း
    - A <big> sack of <rice> is kept behind a door <frame> marked with a <slash>, in the <inner part> of the house.
  到:
    - arrive | tiba | ရောက်
    - Cut through the jungle with a <knife> until you <reach> the village, and at last you <arrive>.
  寝:
    - lie down | tidur | အိပ်
    - Under your own <roof>, your <fingers> find the bed of <split log> <again>, and you <lie down>.
  認:
    - admit | mengakui | အသိအမှတ်ပြု
    - You <endure> hours of sharp <words> before you finally <admit> it.
  倒:
    - topple | roboh | လဲကျ
    - A <person> runs a marathon, manages to <arrive>, and can only <topple> over.
  膚:
    - skin surface | permukaan kulit | အရေပြား
    - Stroke a <tiger> on the <stomach> and you find stripes even on the <skin surface>.
  肌:
    - bare skin | kulit | အသားအရေ
    - The <moon> shines on an arm resting on the <table>, lighting up the <bare skin>.
  尊:
    - revere | memuliakan | ကြည်ညို
    - You lift a <sake jar>, its steam curling like <feelers>, an <inch> above your head for the god you <revere>.
  呼:
    - call | memanggil | ခေါ်
    - Your <mouth> counts to <ten>; then, with a <slash> of the arm and fingers waving like <feelers>, you <call> the children in.
  塞:
    - block up | menyumbat | ပိတ်ဆို့
    - Tip <eight> loads of <soil> into the old <well> under your <roof> to <block up> the hole.
  補:
    - make up for | melengkapi | ဖြည့်စွက်
    - The farmer weaves a <rice shoot> into his torn <clothes> to <make up for> the missing cloth.
  容:
    - contain | memuat | ဆံ့
    - Put a <roof> over a whole <valley>, and think how much it could <contain>.
grammar:
  ge-seeming:
    means: looking; with an air of | tampak (perasaannya) | ပုံပေါက်သော
    forms: げ
    formation: い-adjective without い, or な-adjective, + げ (げ な, げ に)
    explain: Describes the feeling that shows in someone's face or manner. It is more literary than そう and goes with a limited set of words for feelings. The result works as a な-adjective.
    mistake:
      wrong: この ケーキ は おいしげ だ。
      right: この ケーキ は おいしそう だ。
      why: げ is for feelings that show, not for how food looks.
    neighbour:
      〜そう: そう goes with almost any adjective and is normal in speech.
    examples:
      - 青木[あおき] さん は 寂[さび]し<げ> に 窓[まど] の 外[そと] を 見[み]て いた。: Mr Aoki was gazing out of the window with a lonely air.
      - 入居[にゅうきょ]した ばかり の 女性[じょせい] は 不安[ふあん]<げ> な 表情[ひょうじょう] だった。: The woman who had just moved in wore an anxious look.
      - 祖父[そふ] は 満足[まんぞく]<げ> に うなずいた。: My grandfather nodded with a satisfied air.
    exercises:
      - choose:
          子供[こども] たち が <楽[たの]しげ> に 歌[うた]って いる。: The children are singing, looking happy.
        wrong:
          楽[たの]しいげ: Drop the final い before げ.
          楽[たの]しくげ: げ joins the stem, not the く-form.
      - choose:
          彼女[かのじょ] は 悲[かな]しげ <な> 目[め] を して いた。: She had a sad look in her eyes.
        wrong:
          に: に makes an adverb and cannot describe 目[め].
          だ: だ cannot stand before a noun.
      - type:
          患者[かんじゃ] は <苦[くる]しげ> に 息[いき] を して いた。: The patient was breathing with a look of pain.
        from: 苦[くる]しい
        also: くるしそう
        why: Drop い and add げ.
      - spot:
          孫[まご] は 得意[とくい]げ <に> 絵[え] を 見[み]せた。: My grandchild proudly showed me the picture.
        error: な
        why: Before a verb, げ takes に.
  kanenai:
    means: could well (end badly) | bisa-bisa | ဖြစ်သွားနိုင်တယ် (မကောင်းတာ)
    forms: かねる@ichidan
    formation: ます-stem + かねない
    explain: Warns that something bad could easily result from a known cause. It looks negative but means “might”. It is never used for good outcomes.
    mistake:
      wrong: リハビリ を 続[つづ]ければ、 元気[げんき] に なり かねない。
      right: リハビリ を 続[つづ]ければ、 元気[げんき] に なる かもしれない。
      why: かねない is only for unwelcome results.
    neighbour:
      〜かねる: かねる means “I am afraid I cannot”; かねない means “it might, and that would be bad”.
    examples:
      - 小[ちい]さな 転倒[てんとう] でも、 骨折[こっせつ] に つながり <かねない>。: Even a small fall could lead to a fracture.
      - 寝[ね]た まま 飲[の]ませる と、 むせ <かねません>。: If you give him a drink lying down, he could well choke.
      - その 言[い]い方[かた] は 相手[あいて] の 尊厳[そんげん] を 傷[きず]つけ <かねない>。: That way of speaking could hurt the person's dignity.
    exercises:
      - choose:
          休[やす]まず に 働[はたら]く と、 体[からだ] を 壊[こわ]し <かねない>。: If you work without rest, you could ruin your health.
        wrong:
          かねる: This means “cannot bring oneself to”.
          切[き]れない: This means “cannot do completely”.
      - choose:
          廊下[ろうか] に 物[もの] を 置[お]く と、 誰[だれ]か が <つまずき> かねない。: If you leave things in the corridor, someone could trip.
        wrong:
          つまずく: かねない follows the ます-stem.
          つまずいて: かねない does not follow the て-form.
      - type:
          動[うご]かない で いる と、 寝[ね]たきり に <なり> かねない。: If he does not move about, he could end up bedridden.
        from: なる
        why: Use the ます-stem before かねない.
      - order:
          説明[せつめい] が 足[た]りない と、 <誤解[ごかい] / を / 招[まね]き / かねない>。: Too little explanation could cause a misunderstanding.
  ni-shitara:
    means: from the standpoint of | dari sudut pandang | နေရာကနေ ကြည့်ရင်
    formation: person + に したら (に すれば, に して みれば)
    explain: Puts you in another person's place and imagines how things feel to them. It follows a person or a group, and is not normally used of yourself.
    mistake:
      wrong: 健康[けんこう] に したら、 睡眠[すいみん] は 大切[たいせつ] だ。
      right: 健康[けんこう] に とって、 睡眠[すいみん] は 大切[たいせつ] だ。
      why: に したら needs someone with feelings.
    neighbour:
      〜に とって: に とって rates something's value to a person or a thing; に したら guesses at their feelings.
    examples:
      - 本人[ほんにん] <に したら>、 入浴[にゅうよく] を 手伝[てつだ]われる の は 恥[は]ずかしい だろう。: From his standpoint, being helped to bathe must be embarrassing.
      - 家族[かぞく] <に すれば>、 夜[よる] も 人[ひと] が いる の は 心強[こころづよ]い はず だ。: For the family, it must be reassuring that someone is there at night.
      - 猫[ねこ] <に して みれば>、 何度[なんど] も なでられる の は 迷惑[めいわく] かもしれない。: From the cat's point of view, being stroked again and again may be a nuisance.
    exercises:
      - choose:
          親[おや] <に したら>、 子供[こども] は いくつ に なって も 心配[しんぱい] な の だろう。: From a parent's standpoint, children must be a worry at any age.
        wrong:
          に 際[さい]して: This marks a formal occasion.
          を 除[のぞ]いて: This means “except for”.
      - choose:
          新人[しんじん] <に すれば>、 初[はじ]めて の 夜勤[やきん] は 心細[こころぼそ]い に 違[ちが]いない。: For a newcomer, the first night shift must feel lonely.
        wrong:
          に よれば: This names a source of information.
          に 比[くら]べれば: This makes a comparison.
      - order:
          <待[ま]たされる / 人[ひと] / に / したら>、 五分[ごふん] でも 長[なが]い。: To the person kept waiting, even five minutes is long.
      - spot:
          患者[かんじゃ] <に> したら、 説明[せつめい] が ない の は 不安[ふあん] だろう。: From the patient's standpoint, having no explanation must be worrying.
        error: を
        why: The person whose view you take is marked with に.
  tsutsu-while:
    means: while (formal) | sambil (resmi) | လုပ်ရင်း (အရေးစကား)
    forms: つつ
    formation: ます-stem + つつ
    explain: "A written or formal ながら: one person does two things at once. It often goes with mental acts, such as watching, checking or considering."
    mistake:
      wrong: 私[わたし] が 支[ささ]え つつ、 祖母[そぼ] が 歩[ある]いた。
      right: 私[わたし] は 祖母[そぼ] を 支[ささ]え つつ、 歩[ある]いた。
      why: Both actions must have the same subject.
    neighbour:
      〜ながら: ながら is the everyday word and suits any physical action.
    examples:
      - 表情[ひょうじょう] を 確[たし]かめ <つつ>、 少[すこ]し ずつ 食事[しょくじ] を 運[はこ]ぶ。: Give the food a little at a time while checking her expression.
      - 医師[いし] と 相談[そうだん]し <つつ>、 リハビリ を 進[すす]めて いきます。: We will go on with rehabilitation while consulting the doctor.
      - 昔[むかし] を 思[おも]い出[だ]し <つつ>、 古[ふる]い 写真[しゃしん] を 眺[なが]めた。: I gazed at the old photographs while recalling the past.
    exercises:
      - choose:
          容体[ようだい] を <見[み]> つつ、 薬[くすり] の 量[りょう] を 決[き]める。: We decide the dose while watching his condition.
        wrong:
          見[み]る: つつ follows the ます-stem.
          見[み]て: つつ does not follow the て-form.
      - choose:
          本人[ほんにん] の 希望[きぼう] を 尊重[そんちょう]し <つつ>、 安全[あんぜん] を 守[まも]る。: We keep her safe while respecting her wishes.
        wrong:
          次第[しだい]: This means “as soon as”.
          かねて: This would mean being unable to respect them.
      - type:
          手[て]すり に <つかまり> つつ、 階段[かいだん] を 下[お]りた。: I went down the stairs while holding on to the rail.
        from: つかまる
        why: Use the ます-stem before つつ.
      - order:
          <家族[かぞく] の / 健康[けんこう] を / 祈[いの]り / つつ>、 手紙[てがみ] を 書[か]いた。: I wrote the letter while praying for my family's health.
  koto-naku:
    means: without ever | tanpa (sama sekali) | မလုပ်ဘဲ (အရေးစကား)
    formation: dictionary form + こと なく
    explain: A formal ないで. It says that something which might well have happened never did, often over a long stretch. It is too heavy for small daily omissions.
    mistake:
      wrong: 休[やす]まない こと なく、 働[はたら]いた。
      right: 休[やす]む こと なく、 働[はたら]いた。
      why: なく is already negative, so the verb stays in the dictionary form.
    neighbour:
      〜ず に: ず に also suits small things, such as going out without an umbrella.
    examples:
      - 昨夜[さくや] は 一度[いちど] も 起[お]きる <こと なく>、 朝[あさ] まで 眠[ねむ]って いました。: Last night he slept until morning without waking once.
      - 彼女[かのじょ] は あきらめる <こと なく>、 歩行[ほこう] の 訓練[くんれん] を 続[つづ]けた。: She kept up her walking practice without ever giving up.
      - 祖母[そぼ] は 誰[だれ] にも 頼[たよ]る <こと なく>、 九十歳[きゅうじゅっさい] まで 暮[く]らした。: My grandmother lived to ninety without relying on anyone.
    exercises:
      - choose:
          彼[かれ] は 一日[いちにち] も <休[やす]む> こと なく、 妻[つま] に 付[つ]き添[そ]った。: He stayed at his wife's side without missing a day.
        wrong:
          休[やす]んで: こと needs the dictionary form before it.
          休[やす]まず: The negative would be doubled.
      - choose:
          青木[あおき] さん は 転[ころ]ぶ <こと なく>、 食堂[しょくどう] まで 歩[ある]いた。: Mr Aoki walked to the dining room without falling.
        wrong:
          こと で: This means “by doing”.
          こと から: This gives a reason.
      - type:
          森[もり] さん は <慌[あわ]てる> こと なく、 救急車[きゅうきゅうしゃ] を 呼[よ]んだ。: Ms Mori called an ambulance without panicking.
        from: 慌[あわ]てます
        why: こと なく follows the dictionary form.
      - order:
          <道[みち] に / 迷[まよ]う / こと / なく>、 頂上[ちょうじょう] に 着[つ]いた。: We reached the summit without losing our way.
passages:
  three-in-the-morning:
    title: Three in the morning | Pukul tiga dini hari | မနက် သုံးနာရီ
    lines:
      - ¶ 夜中[よなか] の 三時[さんじ]、 巡回[じゅんかい] の 途中[とちゅう] で、 廊下[ろうか] に 人[ひと] の 気配[けはい] が した。: At three in the morning, during my rounds, I sensed someone in the corridor.
      - 先週[せんしゅう] 入居[にゅうきょ]した ばかり の、 認知症[にんちしょう] の 女性[じょせい] だった。: It was a woman with dementia who had moved in only last week.
      - 壁[かべ] に もたれ、 不安[ふあん]げ な 顔[かお] で、 しきりに 「娘[むすめ] を 迎[むか]え に 行[い]かない と」 と 繰[く]り返[かえ]して いる。: Leaning on the wall with an anxious look, she kept repeating, “I must go and fetch my daughter.”
      - ¶ 娘[むすめ] さん は もう 六十歳[ろくじゅっさい] だ。: Her daughter is already sixty.
      - 新人[しんじん] の 頃[ころ] の 私[わたし] なら、 そう 説明[せつめい]して、 すぐ ベッド に 寝[ね]かせよう と した だろう。: When I was new, I would have explained that and tried to put her straight to bed.
      - しかし 本人[ほんにん] に したら、 小[ちい]さな 娘[むすめ] が 今[いま] も どこか で 心細[こころぼそ]く 待[ま]って いる の だ。: But from her standpoint, a little daughter is waiting somewhere, alone and afraid, at this very moment.
      - 否定[ひてい]すれば 混乱[こんらん]して 急[きゅう] に 歩[ある]き出[だ]し、 転倒[てんとう]し かねない。: If I contradicted her, she could become confused, set off suddenly and fall.
      - ¶ 私[わたし] は 道[みち] を 塞[ふさ]ぐ こと なく、 「一緒[いっしょ]に 行[い]きましょう」 と 言[い]って 付[つ]き添[そ]った。: Without blocking her way, I said, “Let's go together,” and went with her.
      - つまずかない ように 腕[うで] を 支[ささ]え つつ、 娘[むすめ] さん の こと を 尋[たず]ねた。: Supporting her arm so that she would not trip, I asked about her daughter.
      - 歌[うた] が 上手[じょうず] な こと、 にんじん が 嫌[きら]い な こと。: How well she sang; how she hated carrots.
      - 話[はな]す うちに 表情[ひょうじょう] は 和[なご]やか に なり、 食堂[しょくどう] の いす で 背中[せなか] を さすって いる と、 うとうと し始[はじ]めた。: As she talked her face softened, and while I rubbed her back on a dining-room chair she began to doze.
      - 部屋[へや] に 戻[もど]った の は 三時[さんじ] 半[はん] で、 その 後[あと] は 朝[あさ] まで 安[やす]らか に 眠[ねむ]って いた。: We were back in her room at half past three, and she then slept peacefully until morning.
      - ¶ 夜勤[やきん] の 三十分[さんじゅっぷん] は、 確[たし]かに 大[おお]きな 負担[ふたん] だ。: Thirty minutes on a night shift is certainly a heavy burden.
      - だ が、 相手[あいて] の 尊厳[そんげん] を 守[まも]る ケア とは、 正[ただ]しい 事実[じじつ] を 教[おし]える こと より、 まず その 人[ひと] が 見[み]て いる 世界[せかい] に 入[はい]って みる こと な の だ と 思[おも]う。: But I think that care which protects someone's dignity means first stepping into the world they see, rather than teaching them the correct facts.
    questions:
      - ask: 女性[じょせい] は なぜ 廊下[ろうか] に いた の です か。
        right: 娘[むすめ] が 待[ま]って いる と 思[おも]った から
        wrong:
          - 自分[じぶん] の 部屋[へや] が 分[わ]からなかった から
          - 食堂[しょくどう] で 何[なに]か 食[た]べたかった から
          - 娘[むすめ] が 面会[めんかい] に 来[き]て いた から
        evidence: 3
      - ask: 「私[わたし]」 が 娘[むすめ] の 年齢[ねんれい] を 説明[せつめい]しなかった の は なぜ です か。
        right: 女性[じょせい] が 混乱[こんらん]して 転[ころ]ぶ おそれ が ある から
        wrong:
          - 女性[じょせい] の 耳[みみ] が 遠[とお]くて 聞[き]こえない から
          - 娘[むすめ] から 言[い]わない ように 頼[たの]まれて いた から
          - 巡回[じゅんかい] の 途中[とちゅう] で 時間[じかん] が なかった から
        evidence: 7
      - ask: 「私[わたし]」 は、 ケア で 何[なに] が 大切[たいせつ] だ と 考[かんが]えて います か。
        right: 相手[あいて] の 感[かん]じ方[かた] に まず 合[あ]わせる こと
        wrong:
          - 事実[じじつ] を ゆっくり 何度[なんど] も 伝[つた]える こと
          - 夜[よる] は できるだけ 早[はや]く 寝[ね]かせる こと
          - 働[はたら]く 人[ひと] の 負担[ふたん] を 軽[かる]く する こと
        evidence: 14
dialogues:
  sleepless:
    title: Mr Aoki cannot sleep | Pak Aoki tidak bisa tidur | အာအိုကိ အိပ်မပျော်ဘူး
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 見回[みまわ]り です。 さっき から 寝返[ねがえ]り ばかり です ね。 関節[かんせつ] が 痛[いた]みます か。: Mr Aoki, I am doing my checks. You have been tossing and turning. Do your joints hurt?
      - (aoki) ん？ ちょっと 待[ま]って くれ、 補聴器[ほちょうき] を つける から。 いや、 痛[いた]く は ない よ。: Hm? Wait while I put in my hearing aid. No, nothing hurts.
      - (ani) 脈[みゃく] も 普通[ふつう] です ね。 でも、 何[なに]か 不安[ふあん]げ な お 顔[かお] です よ。: Your pulse is normal too. But you look rather anxious.
      - (aoki) 明日[あした] の リハビリ で、 初[はじ]めて 外[そと] を 歩[ある]く んだ。 つまずく ところ を 孫[まご] に 見[み]られたく なくて ね。: In tomorrow's rehab I walk outside for the first time. I don't want my grandchild to see me trip.
      - (ani) お 孫[まご] さん に したら、 歩[ある]く 姿[すがた] が 見[み]られる だけ で うれしい はず です よ。: Your grandchild will be happy just to see you walking.
      - (aoki) そう かな。 じゃあ、 今[いま] から 廊下[ろうか] で 少[すこ]し 練習[れんしゅう]しよう。: You think so? Then I will practise a little in the corridor now.
      - (ani) 暗[くら]い ので、 転倒[てんとう]し かねません。 朝[あさ]ご飯[はん] の 前[まえ] に しましょう。 私[わたし] が 付[つ]き添[そ]います から。: It is dark, and you could fall. Let's do it before breakfast. I will go with you.
      - (aoki) それ は 心強[こころづよ]い。 五十年[ごじゅうねん]、 一度[いちど] も 転[ころ]ぶ こと なく 富士山[ふじさん] を 案内[あんない]した 男[おとこ] が、 案内[あんない]される とは な。: That is reassuring. To think that a man who guided on Fuji for fifty years without one fall is to be guided.
      - (ani) では、 ガイド の 指示[しじ] です。 まぶた を 閉[と]じて、 すぐ 就寝[しゅうしん]して ください。: Then these are your guide's orders. Close your eyes and go straight to sleep.
    questions:
      - ask: 男[おとこ]の人[ひと] が 眠[ねむ]れない の は なぜ です か。
        right: 明日[あした] うまく 歩[ある]ける か 心配[しんぱい] だ から
        wrong:
          - ひざ の 関節[かんせつ] が 痛[いた]む から
          - 孫[まご] が 会[あ]い に 来[こ]なく なった から
          - 補聴器[ほちょうき] の 音[おと] が うるさい から
        evidence: 4
      - ask: 二人[ふたり] は いつ 歩[ある]く 練習[れんしゅう] を します か。
        right: 朝[あさ] の 食事[しょくじ] の 前[まえ]
        wrong:
          - 朝[あさ] の 食事[しょくじ] の 後[あと]
          - この 話[はなし] の すぐ 後[あと]
          - 孫[まご] が 帰[かえ]った 後[あと]
        evidence: 7
checked: 三十分[さんじゅっぷん] 九十歳[きゅうじゅっさい] 六十歳[ろくじゅっさい] 三時[さんじ] 後[あと]
