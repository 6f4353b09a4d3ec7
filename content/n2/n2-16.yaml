words:
  企画:
    - project plan | rancangan kegiatan | စီမံကိန်း ရေးဆွဲခြင်း
    - 夏[なつ] の イベント の 企画[きかく] を 会議[かいぎ] に 出[だ]した。: I put a plan for a summer event to the meeting.
  統計:
    - statistics | statistik | စာရင်းအင်း
    - 国[くに] の 統計[とうけい] に よる と、 人口[じんこう] は 減[へ]って いる。: According to national statistics, the population is falling.
  重点:
    - emphasis; priority | titik berat | အဓိကထားချက်
    - 今年[ことし] は 安全[あんぜん] に 重点[じゅうてん] を 置[お]く。: This year we are placing the emphasis on safety.
  論じる:
    - to discuss in depth | membahas | ဆွေးနွေး သုံးသပ်သည်
    - この 本[ほん] は 教育[きょういく] の 問題[もんだい] を 論[ろん]じて いる。: This book discusses problems in education.
  肯定:
    - affirmation | pembenaran; pengiyaan | ဟုတ်ကြောင်း လက်ခံခြင်း
    - 社長[しゃちょう] は うわさ を 肯定[こうてい] も 否定[ひてい] も しなかった。: The president neither confirmed nor denied the rumour.
  妥当:
    - reasonable; appropriate | wajar; tepat | သင့်လျော်သော
    - この 品質[ひんしつ] なら、 千円[せんえん] は 妥当[だとう] な 値段[ねだん] だ。: For this quality, 1,000 yen is a reasonable price.
  前提:
    - premise; precondition | premis; prasyarat | ကြိုတင် အခြေခံချက်
    - 全員[ぜんいん] の 参加[さんか] を 前提[ぜんてい] に 計画[けいかく] を 立[た]てた。: We planned on the premise that everyone would take part.
  仮定:
    - supposition | pengandaian | ယူဆချက်
    - 客[きゃく] が 百人[ひゃくにん] 来[く]る と 仮定[かてい]して 計算[けいさん]しよう。: Let's calculate supposing that a hundred customers come.
  実例:
    - real example | contoh nyata | လက်တွေ့ ဥပမာ
    - 成功[せいこう]した 店[みせ] の 実例[じつれい] を 紹介[しょうかい]します。: I will present real examples of successful shops.
  割合:
    - proportion | proporsi | အချိုးအစား
    - 人口[じんこう] に 占[し]める 高齢者[こうれいしゃ] の 割合[わりあい] が 増[ふ]えた。: The proportion of elderly people in the population has grown.
  例外:
    - exception | pengecualian | ခြွင်းချက်
    - 規則[きそく] は 全員[ぜんいん] 同[おな]じ で、 例外[れいがい] は 認[みと]めない。: The rules are the same for all, with no exceptions.
  言い出す:
    - to come out with | mulai mengutarakan | စတင် ပြောထွက်သည်
    - 部長[ぶちょう] が 急[きゅう] に 中止[ちゅうし]しよう と 言[い]い出[だ]した。: The manager suddenly came out with the idea of cancelling.
  焦点:
    - focus | fokus | ဗဟိုပြုချက်
    - 今日[きょう] は 費用[ひよう] の 問題[もんだい] に 焦点[しょうてん] を 当[あ]てる。: Today we focus on the question of cost.
  分類:
    - classification | penggolongan | အမျိုးအစား ခွဲခြင်း
    - 客[きゃく] の 意見[いけん] を 三[みっ]つ の グループ に 分類[ぶんるい]した。: We classified customers' opinions into three groups.
  比率:
    - ratio | rasio | အချိုး
    - 男性[だんせい] と 女性[じょせい] の 比率[ひりつ] は ほぼ 同[おな]じ だ。: The ratio of men to women is about even.
  推定:
    - estimation | taksiran | ခန့်မှန်း တွက်ချက်ခြင်း
    - 被害[ひがい] は 約[やく] 一億円[いちおくえん] と 推定[すいてい]される。: The damage is estimated at about 100 million yen.
  根拠:
    - grounds; evidence | dasar; landasan | အထောက်အထား
    - そう 考[かんが]える 根拠[こんきょ] を 数字[すうじ] で 示[しめ]して ください。: Please show in figures your grounds for thinking so.
  安易:
    - facile; too easy | gampangan; tanpa pikir panjang | ပေါ့ပေါ့ဆဆ
    - 値段[ねだん] を 下[さ]げれば 売[う]れる という の は 安易[あんい] な 考[かんが]え だ。: It is facile to think that it will sell if we cut the price.
  対立:
    - conflict; opposition | pertentangan | ထိပ်တိုက် ဆန့်ကျင်ခြင်း
    - 二人[ふたり] の 意見[いけん] が 激[はげ]しく 対立[たいりつ]した。: Their opinions clashed sharply.
  打ち合わせる:
    - to arrange beforehand | merundingkan lebih dulu | ကြိုတင် ညှိနှိုင်းသည်
    - 明日[あした] の 発表[はっぴょう] の 順番[じゅんばん] を 打[う]ち合[あ]わせた。: We arranged the order of tomorrow's presentations.
  相違:
    - discrepancy | perbedaan | ကွဲလွဲမှု
    - 報告[ほうこく] と 事実[じじつ] に 相違[そうい] が ある。: There is a discrepancy between the report and the facts.
  矛盾:
    - contradiction | kontradiksi | ရှေ့နောက် မညီခြင်း
    - 今[いま] の 説明[せつめい] は 昨日[きのう] の 話[はなし] と 矛盾[むじゅん]して いる。: That explanation contradicts what you said yesterday.
  妥協:
    - compromise | kompromi | အပေးအယူ လျှော့ပေးခြင်း
    - 値段[ねだん] は 譲[ゆず]れて も、 味[あじ] では 妥協[だきょう]しない。: I can give way on price, but will not compromise on taste.
  反論:
    - counter-argument | sanggahan | ပြန်လည် ချေပခြင်း
    - 批判[ひはん] に 対[たい]して、 データ を 使[つか]って 反論[はんろん]した。: I countered the criticism with data.
  賛否:
    - for and against | pro dan kontra | ထောက်ခံမှုနှင့် ကန့်ကွက်မှု
    - 新[あたら]しい 制度[せいど] について は、 賛否[さんぴ] が 分[わ]かれた。: Opinion was split for and against the new system.
  掲げる:
    - to hold up (a goal, a flag) | mengusung; mengibarkan | ကြွေးကြော်သည်; လွှင့်ထူသည်
    - 工場[こうじょう] は 事故[じこ] ゼロ を 目標[もくひょう] に 掲[かか]げて いる。: The factory holds up zero accidents as its goal.
  合意:
    - mutual agreement | kesepakatan | သဘောတူညီချက်
    - 長[なが]い 交渉[こうしょう] を 経[へ]て、 両方[りょうほう] が 合意[ごうい]した。: After long negotiation, both sides agreed.
  指摘:
    - pointing out | menunjukkan (masalah) | ထောက်ပြခြင်း
    - 先輩[せんぱい] に 計算[けいさん] の ミス を 指摘[してき]された。: A senior colleague pointed out my miscalculation.
  可決:
    - passing (a motion) | pengesahan (usul) | အဆို အတည်ပြုခြင်း
    - 予算[よさん] は 賛成[さんせい] 多数[たすう] で 可決[かけつ]された。: The budget was passed by a majority.
  比較的:
    - relatively | relatif | နှိုင်းယှဉ်ကြည့်လျှင် အတော်အတန်
    - 月曜日[げつようび] は 比較的[ひかくてき] 客[きゃく] が 少[すく]ない。: There are relatively few customers on Mondays.
  あくまで:
    - strictly; to the last | semata-mata; sampai akhir | သက်သက်သာ; အဆုံးထိ
    - これ は あくまで 私[わたし] 個人[こじん] の 意見[いけん] です。: This is strictly my personal opinion.
  統一:
    - making uniform | penyeragaman | တစ်ပြေးညီ ပြုခြင်း
    - 資料[しりょう] の 文字[もじ] の 大[おお]きさ を 統一[とういつ]する。: Make the size of the lettering uniform in the handouts.
  調整:
    - adjustment; coordination | penyesuaian | ချိန်ညှိခြင်း
    - 全員[ぜんいん] が 出[で]られる ように 日程[にってい] を 調整[ちょうせい]する。: I will adjust the schedule so that everyone can attend.
  論点:
    - point at issue | pokok perdebatan | ဆွေးနွေးရမည့် အချက်
    - 話[はなし] が ずれた ので、 論点[ろんてん] を 整理[せいり]しましょう。: We have drifted, so let's sort out the points at issue.
  省く:
    - to cut out; to save | memangkas; menghemat | ဖြုတ်ပယ်သည်; သက်သာစေသည်
    - 機械[きかい] を 使[つか]って、 手間[てま] を 省[はぶ]く。: We use a machine to save effort.
  見解:
    - considered view | pandangan resmi | သုံးသပ်အမြင်
    - 事故[じこ] の 原因[げんいん] について 専門家[せんもんか] が 見解[けんかい] を 述[の]べた。: An expert gave her view on the cause of the accident.
  反映:
    - reflecting (views) | pencerminan | ထင်ဟပ်ခြင်း
    - 現場[げんば] の 声[こえ] を 計画[けいかく] に 反映[はんえい]させる。: We reflect the views of those on the ground in the plan.
  発想:
    - way of thinking; idea | gagasan | စိတ်ကူး
    - 若[わか]い 人[ひと] の 自由[じゆう] な 発想[はっそう] から 商品[しょうひん] が 生[う]まれた。: The product was born of young people's free thinking.
  追加:
    - addition | tambahan | ထပ်ဖြည့်ခြင်း
    - 人[ひと] が 増[ふ]えた ので、 注文[ちゅうもん] を 追加[ついか]した。: More people came, so we added to the order.
  作成:
    - drawing up | penyusunan | ရေးဆွဲ ပြုစုခြင်း
    - パソコン で 会議[かいぎ] の 資料[しりょう] を 作成[さくせい]する。: I draw up the meeting papers on a computer.
  裏付ける:
    - to back up with proof | menguatkan dengan bukti | သက်သေထူ အတည်ပြုသည်
    - 彼[かれ] の 話[はなし] を 裏付[うらづ]ける 証拠[しょうこ] が 見[み]つかった。: Evidence was found to back up his story.
  観点:
    - standpoint; criterion | segi; aspek | ရှုထောင့်
    - 安全[あんぜん] の 観点[かんてん] から、 この 案[あん] には 反対[はんたい] です。: From the standpoint of safety, I oppose this proposal.
  合理的:
    - rational; efficient | rasional | ကျိုးကြောင်း ညီညွတ်သော
    - 無駄[むだ] の ない 合理的[ごうりてき] な 方法[ほうほう] を 選[えら]ぶ。: We choose a rational method with no waste.
  テーマ:
    - theme | tema | ခေါင်းစဉ်
    - 今日[きょう] の 研修[けんしゅう] の テーマ は 「食事[しょくじ]」 です。: The theme of today's training is meals.
  メリット:
    - benefit | manfaat | အကျိုးကျေးဇူး
    - 会員[かいいん] に なる と、 どんな メリット が あります か。: What benefit is there in becoming a member?
  視点:
    - someone's perspective | sudut pandang | မြင်ကွင်း ရပ်တည်ရာ
    - 子供[こども] の 視点[してん] に 立[た]って 公園[こうえん] を 作[つく]る。: We design the park from a child's perspective.
  説得:
    - persuasion | pembujukan | ဖျောင်းဖျခြင်း
    - 反対[はんたい]する 両親[りょうしん] を 説得[せっとく]して、 留学[りゅうがく]した。: I persuaded my reluctant parents and studied abroad.
  採決:
    - taking a vote | pemungutan suara | မဲခွဲ ဆုံးဖြတ်ခြင်း
    - では、 採決[さいけつ]します。 賛成[さんせい] の 人[ひと] は 手[て] を 挙[あ]げて ください。: We will now vote. Those in favour, raise your hands.
  言い切る:
    - to state flatly | menegaskan | အတိအကျ ပြောသည်
    - 彼女[かのじょ] は 必[かなら]ず 成功[せいこう]する と 言[い]い切[き]った。: She stated flatly that it would succeed.
  論理:
    - logic | logika | ယုတ္တိ
    - 感情[かんじょう] ではなく、 論理[ろんり] で 説明[せつめい]しよう。: Let's explain with logic, not emotion.
  強いて:
    - if pressed | kalau dipaksa | အတင်း (ပြောရလျှင်)
    - どちら も いい が、 強[し]いて 言[い]えば 赤[あか] が 好[す]き だ。: Both are good, but if pressed I prefer the red.
  異議:
    - formal objection | keberatan | ကန့်ကွက်ချက်
    - 異議[いぎ] が なければ、 この 案[あん] に 決[き]めます。: If there is no objection, we will settle on this proposal.
  利点:
    - advantage | kelebihan | သာလွန်ချက်
    - 電車[でんしゃ] の 利点[りてん] は、 渋滞[じゅうたい] が ない こと だ。: The advantage of the train is that there are no jams.
  省略:
    - omission | penghilangan; penyingkatan | ချန်လှပ်ခြင်း
    - 時間[じかん] が ない ので、 細[こま]かい 説明[せつめい] は 省略[しょうりゃく]します。: Time is short, so I will omit the details.
  有力:
    - leading; influential | kuat; berpengaruh | အလားအလာကောင်းသော; ဩဇာရှိသော
    - 彼女[かのじょ] は 次[つぎ] の 社長[しゃちょう] の 有力[ゆうりょく] な 候補[こうほ] だ。: She is a leading candidate to be the next president.
  提言:
    - recommendation | rekomendasi | အကြံပြုချက်
    - 専門家[せんもんか] が 政府[せいふ] に 制度[せいど] の 改善[かいぜん] を 提言[ていげん]した。: Experts recommended that the government improve the system.
  踏まえる:
    - to take into account | berpijak pada | အခြေခံ ထည့်တွက်သည်
    - 去年[きょねん] の 反省[はんせい] を 踏[ふ]まえて、 計画[けいかく] を 直[なお]した。: We revised the plan in the light of last year's lessons.
  そもそも:
    - in the first place | pada dasarnya; sejak awal | နဂိုကတည်းက
    - そもそも、 この 会議[かいぎ] は 必要[ひつよう] な んです か。: Is this meeting needed in the first place?
  討論:
    - debate | debat | အချေအတင် ဆွေးနွေးခြင်း
    - 賛成[さんせい] と 反対[はんたい] に 分[わ]かれて 討論[とうろん]した。: We split into for and against and held a debate.
  決断:
    - firm decision | keputusan tegas | ပြတ်သားသော ဆုံးဖြတ်ချက်
    - 迷[まよ]った が、 店[みせ] を 閉[し]める と 決断[けつだん]した。: I wavered, but made the decision to close the shop.
kanji:
  巨:
    - giant | raksasa | ဧရာမ
    - A carpenter's square so large that it has a handle in the middle must belong to a <giant>.
  更:
    - renew; further | memperbarui; lebih lagi | အသစ်ပြောင်း; ထပ်မံ
    - At the end of <one> day, snip the <sun> off the calendar with <shears> to <renew> the date.
  枚:
    - sheet | lembar | ချပ်
    - Beat the bark of a <tree> with a <cane> until it is a flat <sheet>.
  論:
    - argument | argumen | အဆို
    - Scholars in a <tent> trade <words> over one <volume>, each with an <argument>.
  肯:
    - agree | mengiyakan | လက်ခံ
    - “Shall we <stop> and look at the <moon>?” You nod and <agree>.
  仮:
    - temporary | sementara | ယာယီ
    - A <person> whom all <oppose> holds a post that is only <temporary>.
  比:
    - compare | membandingkan | နှိုင်းယှဉ်
    - Lay one <spoon> beside another <spoon> and <compare>.
  易:
    - easy | mudah | လွယ်ကူ
    - With the <sun> out and <streamers> flying, life feels <easy>.
  賛:
    - approve | menyetujui | ထောက်ခံ
    - One <husband> and another <husband> each put down a <shell> to show that they <approve>.
  否:
    - deny | menyangkal | ငြင်းပယ်
    - “<Not> me!” cries the <mouth>, quick to <deny>.
  較:
    - contrast | memperbandingkan | ယှဉ်ကြည့်
    - Let your old <car> <mingle> with new ones, and see the <contrast>.
  裏:
    - reverse side | sisi belakang | ကျောဘက်
    - In this <village>, people hide a <lid> inside their <clothes>, on the <reverse side>.
  略:
    - abbreviate | menyingkat | အတိုချုံး
    - On the map <each> <rice field> is just a square, since you must <abbreviate>.
grammar:
  kara-iu-to:
    means: from the standpoint of | dari segi | ရှုထောင့်က ပြောရရင်
    formation: noun + から いう と (から いえば, から いって)
    explain: Names the aspect by which you are judging, such as cost or experience. With a person, add の 立場[たちば].
    mistake:
      wrong: 値段[ねだん] を から いう=言う と、 こちら が いい。
      right: 値段[ねだん] から いう=言う と、 こちら が いい。
      why: から follows the noun directly.
    neighbour:
      〜から 見[み]る と: から 見[み]る と can follow a person directly; から いう と prefers an aspect or a position.
    examples:
      - 費用[ひよう] の 観点[かんてん] <から いう=言う と>、 この 案[あん] が 妥当[だとう] だ。: From the standpoint of cost, this proposal is reasonable.
      - 私[わたし] の 経験[けいけん] <から いう=言う と>、 説得[せっとく] には 時間[じかん] が かかる。: Speaking from my experience, persuasion takes time.
      - 結論[けつろん] <から いう=言う と>、 企画[きかく] は 通[とお]りました。: To start with the conclusion, the plan was approved.
    exercises:
      - choose:
          効率[こうりつ] <から いう=言う と>、 機械[きかい] の ほう が 合理的[ごうりてき] だ。: From the standpoint of efficiency, a machine is more rational.
        wrong:
          も かまわず: This means “heedless of”.
          に 先立[さきだ]って: This means “prior to”.
      - choose:
          客[きゃく] の 立場[たちば] <から> いう=言う と、 メリット は 少[すく]ない。: From the customer's standpoint, there is little benefit.
        wrong:
          まで: まで marks an end, not a standpoint.
          へ: へ marks a direction.
      - spot:
          実力[じつりょく] から <いう=言う> と、 彼[かれ] が 有力[ゆうりょく] だ。: In terms of ability, he is the front runner.
        error: いった=言う
        why: と follows the dictionary form here.
      - order:
          <品質[ひんしつ] の / 点[てん] / から / いう=言う と>、 問題[もんだい] は ない。: In point of quality, there is no problem.
  wa-betsu-to-shite:
    means: leaving aside | terlepas dari | ကို ခဏဖယ်ထားပြီး
    formation: noun, or question with か or かどうか, + は 別[べつ] と して
    explain: Sets one matter aside, either as an exception or to be considered later. The main point follows.
    mistake:
      wrong: できる は 別[べつ] と して、 おもしろい 案[あん] だ。
      right: できる かどうか は 別[べつ] と して、 おもしろい 案[あん] だ。
      why: A verb needs かどうか or a question word with か.
    neighbour:
      〜は もちろん: は もちろん includes the item as obvious; は 別[べつ] と して leaves it out.
    examples:
      - 賛否[さんぴ] <は 別[べつ] と して>、 発想[はっそう] は おもしろい。: For or against aside, the idea is interesting.
      - 採用[さいよう]する かどうか <は 別[べつ] と して>、 話[はなし] は 聞[き]こう。: Whether or not we adopt it, let's hear it.
      - 一部[いちぶ] の 例外[れいがい] <は 別[べつ] と して>、 形式[けいしき] は 統一[とういつ]します。: A few exceptions aside, we will make the format uniform.
    exercises:
      - choose:
          値段[ねだん] <は 別[べつ] と して>、 まず 味[あじ] を 決[き]めよう。: Leaving price aside, let's settle the taste first.
        wrong:
          を 踏[ふ]まえて: This takes the price into account.
          を 頼[たよ]り に: This means “relying on”.
      - choose:
          誰[だれ] が <やる か> は 別[べつ] と して、 調査[ちょうさ] は 必要[ひつよう] だ。: Leaving aside who does it, a survey is needed.
        wrong:
          やる と: A question word is completed by か.
          やる かどうか: かどうか is not used to ask who.
      - spot:
          冗談[じょうだん] は 別[べつ] <と> して、 本当[ほんとう] に どう します か。: Joking aside, what shall we really do?
        error: を
        why: The phrase is 別[べつ] と して.
      - order:
          <細[こま]かい / 数字[すうじ] は / 別[べつ] と / して>、 方針[ほうしん] には 賛成[さんせい] だ。: Detailed figures aside, I support the policy.
  to-naru-to:
    means: when it comes to; if it means | kalau sudah soal | ဆိုလာရင်တော့
    formation: noun or plain form + と なる と
    explain: Raises a case that changes matters, and then says what follows from it. It often contrasts an easy case with a harder one. Requests do not follow it.
    mistake:
      wrong: 人[ひと] を 雇[やと]います と なる と、 お金[かね] が 要[い]る。
      right: 人[ひと] を 雇[やと]う と なる と、 お金[かね] が 要[い]る。
      why: Use the plain form before と なる と.
    neighbour:
      〜と したら: と したら only imagines a case; と なる と faces a real turn of events.
    examples:
      - 人[ひと] を 追加[ついか]する <と なる と>、 予算[よさん] の 調整[ちょうせい] が 要[い]る。: If it means adding staff, the budget will need adjusting.
      - 普段[ふだん] は 無口[むくち] だ が、 討論[とうろん] <と なる と> 強[つよ]い。: He is usually quiet, but when it comes to debate he is strong.
      - 社長[しゃちょう] も 反対[はんたい] <と なる と>、 合意[ごうい] は 難[むずか]しい。: If the president is against it too, agreement will be hard.
    exercises:
      - choose:
          言[い]う の は 簡単[かんたん] だ が、 実行[じっこう] <と なる と> 大変[たいへん] だ。: It is easy to say, but when it comes to doing it, it is hard.
        wrong:
          なり に: This means “in its own way”.
          は 別[べつ] と して: This would leave doing it out of the question.
      - choose:
          全部[ぜんぶ] <直[なお]す> と なる と、 一年[いちねん] は かかる。: If it means fixing everything, it will take at least a year.
        wrong:
          直[なお]して: Use the plain form.
          直[なお]せば: Two conditions cannot be stacked.
      - type:
          実際[じっさい] に 店[みせ] を <持[も]つ> と なる と、 決断[けつだん] が 必要[ひつよう] だ。: When it comes to actually owning a shop, a firm decision is needed.
        from: 持[も]ちます
        why: Use the dictionary form before と なる と.
      - order:
          <お金[かね] の / 話[はなし] / と なる / と>、 みんな 黙[だま]る。: When it comes to talk of money, everyone goes quiet.
  ni-sakidatte:
    means: prior to | menjelang; mendahului | မတိုင်မီ ကြိုတင်၍
    forms: 先立[さきだ]って 先立[さきだ]つ 先立[さきだ]ち
    formation: noun or dictionary form + に 先立[さきだ]って (before a noun, に 先立[さきだ]つ)
    explain: Says that something is done in preparation before an important event. It is formal and is not used for daily routines.
    mistake:
      wrong: 開店[かいてん]した に 先立[さきだ]って、 調査[ちょうさ] を 行[おこな]う。
      right: 開店[かいてん]する に 先立[さきだ]って、 調査[ちょうさ] を 行[おこな]う。
      why: The event is still to come, so the past form is impossible.
    neighbour:
      〜に 際[さい]して: に 際[さい]して is on the occasion itself; に 先立[さきだ]って is clearly beforehand.
    examples:
      - 採決[さいけつ] <に 先立[さきだ]って>、 論点[ろんてん] を 確認[かくにん]します。: Prior to the vote, we will confirm the points at issue.
      - 発売[はつばい] <に 先立[さきだ]って>、 サンプル を 配[くば]った。: We handed out samples prior to the release.
      - 工事[こうじ] <に 先立[さきだ]つ> 調査[ちょうさ] で、 問題[もんだい] が 指摘[してき]された。: Problems were pointed out in the survey preceding the works.
    exercises:
      - choose:
          会議[かいぎ] <に 先立[さきだ]って>、 資料[しりょう] を 作成[さくせい]した。: Prior to the meeting, I drew up the papers.
        wrong:
          を 受[う]けて: This would be after the meeting, in reaction to it.
          に 応[こた]えて: This is for meeting a wish.
      - choose:
          制度[せいど] を <変[か]える> に 先立[さきだ]って、 意見[いけん] を 集[あつ]めた。: Prior to changing the system, we gathered opinions.
        wrong:
          変[か]えた: The verb stays in the dictionary form.
          変[か]えて: The て-form cannot take に.
      - spot:
          試合[しあい] <に> 先立[さきだ]って、 市長[しちょう] が あいさつ を した。: The mayor spoke prior to the match.
        error: を
        why: The coming event takes に.
      - order:
          <新[あたら]しい / 道路[どうろ] の / 開通[かいつう] に / 先立[さきだ]って>、 式[しき] が 行[おこな]われた。: A ceremony was held prior to the opening of the new road.
  gatai:
    means: hard to (bring oneself to) | sukar untuk (secara batin) | ဖို့ ခက်လှတယ်
    forms: がたい
    formation: verb stem + がたい
    explain: Says that something is almost impossible to believe, accept or say. The difficulty is in the mind, not the body. It is formal, and gives a measured way to disagree.
    mistake:
      wrong: この 靴[くつ] は 歩[ある]き がたい。
      right: この 靴[くつ] は 歩[ある]き にくい。
      why: Physical difficulty takes にくい.
    neighbour:
      〜にくい: にくい means possible but awkward; がたい means that you can hardly do it at all.
    examples:
      - 根拠[こんきょ] の ない 話[はなし] は 信[しん]じ <がたい>。: A story with no grounds is hard to believe.
      - この 方法[ほうほう] は 合理的[ごうりてき] とは 言[い]い <がたい>。: This method can hardly be called rational.
      - 安易[あんい] な 妥協[だきょう] は 認[みと]め <がたい>。: A facile compromise is hard to accept.
    exercises:
      - choose:
          矛盾[むじゅん] の 多[おお]い 説明[せつめい] で、 理解[りかい]し <がたい>。: The explanation is full of contradictions and hard to comprehend.
        wrong:
          やすい: This means “easy to”.
          つつ ある: This says that you are coming to understand.
      - choose:
          その 見解[けんかい] には <賛成[さんせい]し> がたい。: I find it hard to agree with that view.
        wrong:
          賛成[さんせい]する: がたい follows the stem.
          賛成[さんせい]して: The て-form cannot take がたい.
      - type:
          あの 日[ひ] の こと は <忘[わす]れ> がたい。: That day is hard to forget.
        from: 忘[わす]れる
        why: Use the stem before がたい.
      - spot:
          人[ひと] を 見下[みくだ]す 発言[はつげん] は <許[ゆる]し> がたい。: Remarks that look down on people are hard to forgive.
        error: 許[ゆる]す
        why: がたい attaches to the stem.
  yochi-ga-aru:
    means: there is room for | masih ada ruang untuk | ဖို့ နေရာ ရှိသေးတယ်
    forms: 余地[よち]
    formation: noun + の, or dictionary form, + 余地[よち] が ある (余地[よち] は ない)
    explain: Says that improvement, debate or doubt is still possible. It is a tactful way to say that a plan is not good enough yet. The negative rules the possibility out.
    mistake:
      wrong: 改善[かいぜん] な 余地[よち] が ある。
      right: 改善[かいぜん] の 余地[よち] が ある。
      why: A noun takes の before 余地[よち].
    neighbour:
      〜余裕[よゆう] が ある: 余裕[よゆう] is spare time or money that a person has; 余地[よち] is scope left in a matter.
    examples:
      - この 企画[きかく] には まだ 改善[かいぜん] の <余地[よち] が ある>。: There is still room for improvement in this plan.
      - 彼女[かのじょ] の 論理[ろんり] には 反論[はんろん] の <余地[よち] が ない>。: Her logic leaves no room for counter-argument.
      - 条件[じょうけん] 次第[しだい] では、 妥協[だきょう]する <余地[よち] が あります>。: Depending on the terms, there is room to compromise.
    exercises:
      - choose:
          値段[ねだん] には 交渉[こうしょう] の <余地[よち] が ある>。: There is room for negotiation on the price.
        wrong:
          かい が ある: This says that an effort was rewarded.
          余地[よち] が ない: This says that there is no room.
      - choose:
          統計[とうけい] を 見[み]れば、 <疑[うたが]う> 余地[よち] は ない。: The statistics leave no room for doubt.
        wrong:
          疑[うたが]って: The て-form cannot modify a noun.
          疑[うたが]えば: A condition cannot modify a noun.
      - type:
          まだ <考[かんが]える> 余地[よち] が あります。: There is still room for thought.
        from: 考[かんが]えます
        why: Use the dictionary form before 余地[よち].
      - order:
          その 点[てん] は <議論[ぎろん] / の / 余地[よち] が / ある>。: That point is open to debate.
passages:
  proposal:
    title: A proposal on bath times | Usulan tentang jam mandi | ရေချိုးချိန်အတွက် အဆိုပြုချက်
    lines:
      - ¶ 来週[らいしゅう] の 会議[かいぎ] に 先立[さきだ]って、 お風呂[ふろ] の 時間[じかん] について 提案[ていあん]します。: Prior to next week's meeting, I would like to make a proposal on bath times.
      - 現在[げんざい]、 お風呂[ふろ] は 全員[ぜんいん] 午前[ごぜん] に 統一[とういつ]されて います。: At present, everyone bathes in the morning.
      - 職員[しょくいん] の 数[かず] から いう=言う と、 これ は 合理的[ごうりてき] な 方法[ほうほう] です。: From the standpoint of staff numbers, this is a rational method.
      - しかし、 入[はい]る 人[ひと] の 視点[してん] に 立[た]つ と、 満足[まんぞく]できる もの とは 言[い]い がたい のです。: But from the bathers' perspective, it can hardly be called satisfactory.
      - ¶ 三十人[さんじゅうにん] に 聞[き]いた ところ、 十二人[じゅうににん] が 夜[よる] を 希望[きぼう]しました。: When I asked thirty residents, twelve wanted the evening.
      - 夜[よる] に 変[か]えたら よく 眠[ねむ]れる ように なった という、 ほか の 施設[しせつ] の 実例[じつれい] も あります。: There is also a real example of another home where people slept better after a change to evenings.
      - ¶ もちろん、 夜[よる] は 人[ひと] が 足[た]りない という 反論[はんろん] が ある でしょう。: Of course, some will counter that we are short of staff at night.
      - 確[たし]か に、 毎日[まいにち] 行[おこな]う と なる と、 職員[しょくいん] の 追加[ついか] が 必要[ひつよう] です。: Certainly, if it meant doing it daily, we would need additional staff.
      - けれども、 週[しゅう] に 二日[ふつか] なら、 午前[ごぜん] の 職員[しょくいん] を 一人[ひとり] 夜[よる] に 回[まわ]す こと で、 調整[ちょうせい] の 余地[よち] が あります。: But for two days a week, there is room to adjust by moving one morning worker to the evening.
      - ¶ そこで、 長[なが]く 続[つづ]ける かどうか は 別[べつ] と して、 まず 一[いっ]か月[げつ] だけ 試[ため]し、 その 結果[けっか] を 踏[ふ]まえて 決[き]めて は どう でしょう か。: So, leaving aside whether to continue long term, why not try it for just a month and decide in the light of the results?
      - そもそも、 この 施設[しせつ] が 掲[かか]げて いる 目標[もくひょう] は 「家[いえ] に いる ような 生活[せいかつ]」 です。: After all, the goal this home holds up is “living as if at home”.
      - その 言葉[ことば] を、 毎日[まいにち] の 予定[よてい] にも 反映[はんえい]させたい と 考[かんが]えます。: I would like those words to be reflected in the daily schedule too.
    questions:
      - ask: この 人[ひと] の 提案[ていあん] は どれ です か。
        right: 今[いま] の 人数[にんずう] で、 週[しゅう] に 二日[ふつか]、 夜[よる] の 風呂[ふろ] を 試[ため]す。
        wrong:
          - 職員[しょくいん] を 増[ふ]やして、 週[しゅう] に 二日[ふつか]、 夜[よる] の 風呂[ふろ] を 試[ため]す。
          - 今[いま] の 人数[にんずう] で、 毎日[まいにち]、 夜[よる] の 風呂[ふろ] を 試[ため]す。
          - 職員[しょくいん] を 増[ふ]やして、 全員[ぜんいん] の 風呂[ふろ] を 夜[よる] に 移[うつ]す。
        evidence: 9
      - ask: 今[いま] の 方法[ほうほう] について、 この 人[ひと] は どう 考[かんが]えて います か。
        right: 職員[しょくいん] には 都合[つごう] が いい が、 施設[しせつ] の 目標[もくひょう] に 合[あ]わない。
        wrong:
          - 施設[しせつ] の 目標[もくひょう] には 合[あ]う が、 職員[しょくいん] の 負担[ふたん] が 重[おも]い。
          - 半分[はんぶん] 以上[いじょう] の 人[ひと] が 嫌[いや]がって いる ので、 やめる べき だ。
          - よく 眠[ねむ]れる という 利点[りてん] が ある が、 費用[ひよう] が 高[たか]い。
        evidence: 11
dialogues:
  grounds:
    title: Where are your figures? | Mana angkanya? | ကိန်းဂဏန်းတွေ ဘယ်မှာလဲ
    scene: restaurant
    lines:
      - (min) 店長[てんちょう] に、 朝[あさ] の 定食[ていしょく] の 企画[きかく] を 出[だ]す んです。 反論[はんろん]して みて ください。: I am putting a plan for a breakfast set to the manager. Try arguing against it.
      - (emma) 発想[はっそう] は いい ね。 でも、 毎朝[まいあさ] 五十人[ごじゅうにん] 来[く]る という 根拠[こんきょ] は？: It is a good idea. But what are your grounds for fifty people every morning?
      - (min) あくまで 推定[すいてい] です。 知人[ちじん] に 聞[き]いたら、 全員[ぜんいん] 「行[い]く」 と 言[い]いました。: It is strictly an estimate. I asked people I know, and they all said they would come.
      - (emma) それ は 統計[とうけい] とは 言[い]い がたい な。 値段[ねだん] は 妥当[だとう] だ けど、 そこ は 必[かなら]ず 指摘[してき]される よ。: That can hardly be called statistics. The price is reasonable, but she is sure to point that out.
      - (min) では、 ほか の 店[みせ] の 実例[じつれい] を 追加[ついか]しましょう か。: Shall I add real examples from other restaurants, then?
      - (emma) 場所[ばしょ] が 違[ちが]う と なる と、 参考[さんこう] に ならない よ。 朝[あさ]、 店[みせ] の 前[まえ] を 通[とお]る 人[ひと] を 数[かぞ]えたら？: If the location is different, they are no guide. Why not count the people passing the restaurant in the morning?
      - (min) そう します。 資料[しりょう] の 作成[さくせい] は それから です ね。 ところで、 エマ さん は 来[き]て くれます か。: I will. Drawing up the papers can come after that. By the way, will you come, Emma?
      - (emma) 起[お]きられる かどうか は 別[べつ] と して、 「行[い]く」 と 言[い]って おく よ。: Leaving aside whether I can get up, I will say that I am coming.
    questions:
      - ask: 女[おんな]の人[ひと] は、 企画[きかく] の どこ が 問題[もんだい] だ と 言[い]って います か。
        right: 客[きゃく] の 数[かず] の 根拠[こんきょ] が 弱[よわ]い こと
        wrong:
          - 定食[ていしょく] の 値段[ねだん] が 高[たか]い こと
          - 発想[はっそう] が 新[あたら]しくない こと
          - 店[みせ] の 場所[ばしょ] が 悪[わる]い こと
        evidence: 4
      - ask: 男[おとこ]の人[ひと] は まず 何[なに] を します か。
        right: 店[みせ] の 前[まえ] を 通[とお]る 人[ひと] の 数[かず] を 調[しら]べる。
        wrong:
          - ほか の 店[みせ] の 例[れい] を 集[あつ]める。
          - 店長[てんちょう] に 見[み]せる 資料[しりょう] を 作[つく]る。
          - 知人[ちじん] に もう 一度[いちど] 意見[いけん] を 聞[き]く。
        evidence: 7
checked: 一[いっ]か月[げつ]
