words:
  提案:
    - proposal | usulan | အဆိုပြုချက်
    - 会議[かいぎ] で 新[あたら]しい 方法[ほうほう] を 提案[ていあん]した。: I proposed a new method at the meeting.
  結論:
    - conclusion | kesimpulan | နိဂုံး; ကောက်ချက်
    - 二時間[にじかん] 話[はな]して も、結論[けつろん] が 出[で]なかった。: We talked for two hours but reached no conclusion.
  図:
    - diagram | diagram; gambar | ပုံကြမ်း; သရုပ်ပြပုံ
    - 言葉[ことば] では 難[むずか]しい ので、図[ず] で 説明[せつめい]します。: It is hard in words, so I'll explain with a diagram.
  話題:
    - topic of talk | topik pembicaraan | ပြောစရာအကြောင်းအရာ
    - 気[き]まずく なった ので、話題[わだい] を 変[か]えた。: Things got awkward, so I changed the topic.
  明確:
    - clearly defined | jelas dan tegas | ရှင်းလင်းပြတ်သားသော
    - 誰[だれ] が 何[なに] を する か、明確[めいかく] に しましょう。: Let's make it clear who does what.
  案:
    - draft plan | rancangan | အစီအစဉ်မူကြမ်း
    - 三[みっ]つ の 案[あん] から 一[ひと]つ を 選[えら]ぶ。: We will choose one of three plans.
  一致:
    - matching; agreement | kesesuaian; sepakat | ကိုက်ညီခြင်း
    - 全員[ぜんいん] の 意見[いけん] が 一致[いっち]した。: Everyone's opinions were in agreement.
  表:
    - table of figures | tabel | ဇယား
    - 毎月[まいつき] の 数字[すうじ] を 表[ひょう] に した。: I put the monthly figures in a table.
  共通:
    - in common | sama-sama dimiliki | တူညီသော; ဘုံ
    - 二人[ふたり] の 共通[きょうつう] の 趣味[しゅみ] は 釣[つ]り だ。: The hobby that the two have in common is fishing.
  明らか:
    - evident | nyata; terang | ထင်ရှားသော
    - 人[ひと] が 足[た]りない の は 誰[だれ] の 目[め] にも 明[あき]らか だ。: It is evident to anyone that we are short of people.
  アイデア:
    - idea | ide | စိတ်ကူး
    - お 風呂[ふろ] で いい アイデア が 浮[う]かんだ。: A good idea came to me in the bath.
  承認:
    - approval | persetujuan resmi | အတည်ပြုခြင်း
    - この 計画[けいかく] には 社長[しゃちょう] の 承認[しょうにん] が 要[い]る。: This plan needs the president's approval.
  全体:
    - the whole | keseluruhan | တစ်ခုလုံး
    - 自分[じぶん] だけ で なく、チーム 全体[ぜんたい] の こと を 考[かんが]える。: Think of the whole team, not just yourself.
  共同:
    - joint; shared | bersama-sama; patungan | ပူးတွဲ; စုပေါင်း
    - 寮[りょう] の 台所[だいどころ] は みんな で 共同[きょうどう] で 使[つか]う。: We all share the dormitory kitchen.
  当然:
    - only natural | wajar; sudah semestinya | ဖြစ်သင့်ဖြစ်ထိုက်သော
    - 約束[やくそく] を 忘[わす]れた の だ から、怒[おこ]られて も 当然[とうぜん] だ。: You forgot your promise, so it is only natural to be told off.
  議論:
    - debate | perdebatan | အချေအတင် ဆွေးနွေးခြင်း
    - 休[やす]み の ルール について 遅[おそ]く まで 議論[ぎろん]した。: We debated the leave rules until late.
  修正:
    - revision; amendment | revisi | ပြင်ဆင်ချက်
    - 資料[しりょう] の 間違[まちが]い を 修正[しゅうせい]しました。: I have amended the mistakes in the handout.
  部分:
    - a part; portion | bagian | အပိုင်း
    - 大事[だいじ] な 部分[ぶぶん] に 赤[あか]い 線[せん] を 引[ひ]いた。: I underlined the important parts in red.
  まとめる:
    - to sum up; to put together | merangkum; menyatukan | စုစည်းသည်; အကျဉ်းချုပ်သည်
    - みんな の 意見[いけん] を 一枚[いちまい] の 紙[かみ] に まとめた。: I summed up everyone's opinions on one sheet.
  困難:
    - difficulty (formal) | kesulitan | အခက်အခဲ
    - 三人[さんにん] で この 作業[さぎょう] を 続[つづ]ける の は 困難[こんなん] です。: It is difficult to carry on this work with three people.
  議題:
    - agenda item | agenda rapat | ဆွေးနွေးမည့် ခေါင်းစဉ်
    - 今日[きょう] の 会議[かいぎ] の 議題[ぎだい] は 二[ふた]つ です。: There are two items on today's agenda.
  要求:
    - demand | tuntutan | တောင်းဆိုချက်
    - 組合[くみあい] は 待遇[たいぐう] の 改善[かいぜん] を 要求[ようきゅう]した。: The union demanded better conditions.
  対象:
    - target group; object | sasaran | ရည်ရွယ်ရာ အုပ်စု
    - この クラス は 初級[しょきゅう] の 人[ひと] が 対象[たいしょう] です。: This class is targeted at beginners.
  まとまる:
    - to come together; to be settled | mencapai kesepakatan | စုစည်းမိသည်; သဘောတူညီမှုရသည်
    - 長[なが]い 会議[かいぎ] で、やっと 話[はなし] が まとまった。: After a long meeting, the matter was finally settled.
  不可能:
    - impossible | mustahil | မဖြစ်နိုင်သော
    - 一日[いちにち] で 全部[ぜんぶ] 覚[おぼ]える の は 不可能[ふかのう] だ。: It is impossible to learn it all in a day.
  議長:
    - chairperson | ketua sidang | သဘာပတိ
    - 議長[ぎちょう] が 会議[かいぎ] の 開始[かいし] を 伝[つた]えた。: The chairperson announced the start of the meeting.
  強調:
    - emphasis | penekanan | အလေးပေးပြောခြင်း
    - 石川[いしかわ] さん は 安全[あんぜん] が 一番[いちばん] だ と 何度[なんど] も 強調[きょうちょう]した。: Mr Ishikawa emphasised again and again that safety comes first.
  傾向:
    - tendency | kecenderungan | ဖြစ်လေ့ရှိသော အလားအလာ
    - 月曜日[げつようび] は ミス が 増[ふ]える 傾向[けいこう] が ある。: There is a tendency for mistakes to rise on Mondays.
  進める:
    - to move something forward | melanjutkan; memajukan | ရှေ့ဆက်လုပ်ဆောင်သည်
    - 予定[よてい] の とおり に 準備[じゅんび] を 進[すす]めて ください。: Please move the preparations forward as planned.
  主要:
    - principal; major | utama; pokok | အဓိကကျသော
    - 米[こめ] は この 地方[ちほう] の 主要[しゅよう] な 商品[しょうひん] だ。: Rice is this region's principal commodity.
  委員:
    - committee member | anggota panitia | ကော်မတီဝင်
    - 職場[しょくば] で 防災[ぼうさい] の 委員[いいん] に 選[えら]ばれた。: I was chosen as a member of the disaster committee at work.
  重視:
    - attaching importance | mementingkan | အလေးထားခြင်း
    - うち の 店[みせ] は 値段[ねだん] より 品質[ひんしつ] を 重視[じゅうし]する。: Our shop attaches more importance to quality than to price.
  増加:
    - increase | peningkatan jumlah | တိုးပွားခြင်း
    - 外国[がいこく] から の 客[きゃく] が 毎年[まいとし] 増加[ぞうか]して いる。: Visitors from abroad are increasing every year.
  取り上げる:
    - to take up; to take away | mengangkat topik; menyita | တင်ပြဆွေးနွေးသည်; သိမ်းယူသည်
    - その 問題[もんだい] は 次回[じかい] の 会議[かいぎ] で 取[と]り上[あ]げます。: We will take up that issue at the next meeting.
  もっとも:
    - reasonable; mind you | masuk akal; meski begitu | ယုတ္တိရှိသော; သို့သော်လည်း
    - 彼[かれ] が 反対[はんたい]する の も もっとも だ。: It is quite reasonable for him to object.
  司会:
    - hosting; moderator | pembawa acara; moderator | အခမ်းအနားမှူး
    - 友人[ゆうじん] の 結婚式[けっこんしき] で 司会[しかい] を した。: I acted as host at a friend's wedding.
  尊重:
    - respecting views | menghargai | တန်ဖိုးထားလေးစားခြင်း
    - 本人[ほんにん] の 意志[いし] を 尊重[そんちょう]しましょう。: Let's respect the person's own will.
  減少:
    - decrease | penurunan jumlah | လျော့နည်းခြင်း
    - 村[むら] の 人口[じんこう] は 半分[はんぶん] に 減少[げんしょう]した。: The village's population has decreased by half.
  言い換える:
    - to reword | mengatakan dengan kata lain | စကားလုံးပြောင်းပြောသည်
    - 難[むずか]しい 言葉[ことば] を 簡単[かんたん] な 言葉[ことば] に 言[い]い換[か]えた。: I reworded the hard terms in simple ones.
  的確:
    - spot-on | tepat sasaran | ကွက်တိမှန်ကန်သော
    - 森[もり] さん の 判断[はんだん] は いつも 速[はや]くて 的確[てきかく] だ。: Ms Mori's judgement is always quick and spot-on.
  発言:
    - speaking up; remark | angkat bicara; ucapan | ထုတ်ဖော်ပြောဆိုခြင်း
    - 発言[はつげん]する 人[ひと] は 手[て] を 上[あ]げて ください。: Raise your hand if you wish to speak.
  考慮:
    - taking into account | mempertimbangkan | ထည့်သွင်းစဉ်းစားခြင်း
    - みんな の 都合[つごう] を 考慮[こうりょ]して 日程[にってい] を 決[き]めた。: We set the dates taking everyone's convenience into account.
  実行:
    - putting into action | menjalankan | လက်တွေ့လုပ်ဆောင်ခြင်း
    - 計画[けいかく] は 立[た]てた が、まだ 実行[じっこう]して いない。: I made a plan but haven't put it into action.
  基づく:
    - to be based on | berdasarkan | အခြေခံသည်
    - この 映画[えいが] は 本当[ほんとう] の 話[はなし] に 基[もと]づいて いる。: This film is based on a true story.
  したがって:
    - therefore | oleh karena itu | ထို့ကြောင့်
    - 原料[げんりょう] が 高[たか]く なった。したがって、価格[かかく] も 上[あ]がる。: Raw materials have become dearer. Therefore, prices will rise too.
  主張:
    - assertion | pendirian; klaim | အခိုင်အမာ ပြောဆိုချက်
    - 彼[かれ] は 自分[じぶん] が 正[ただ]しい と 主張[しゅちょう]した。: He asserted that he was right.
  調査:
    - investigation | penyelidikan; survei | စုံစမ်းလေ့လာခြင်း
    - 事故[じこ] の 原因[げんいん] を 調査[ちょうさ]して います。: We are investigating the cause of the accident.
  実施:
    - holding; implementation | pelaksanaan | အကောင်အထည်ဖော်ခြင်း
    - 新[あたら]しい ルール は 四月[しがつ] から 実施[じっし]される。: The new rules will be implemented from April.
  除く:
    - to exclude; to remove | mengecualikan; menyingkirkan | ချန်လှပ်သည်; ဖယ်ရှားသည်
    - 日曜日[にちようび] を 除[のぞ]いて、毎日[まいにち] 働[はたら]いて いる。: I work every day, excluding Sundays.
  ところが:
    - but unexpectedly | namun ternyata | ဒါပေမဲ့ (မထင်မှတ်ဘဲ)
    - すぐ 終[お]わる と 思[おも]った。ところが、夜[よる] まで かかった。: I thought it would be over quickly. But it took until night.
  否定:
    - denial | penyangkalan | ငြင်းဆိုခြင်း
    - 社長[しゃちょう] は その うわさ を はっきり 否定[ひてい]した。: The president flatly denied the rumour.
  分析:
    - analysis | analisis | ခွဲခြမ်းစိတ်ဖြာခြင်း
    - 集[あつ]めた データ を パソコン で 分析[ぶんせき]する。: We analyse the collected data on a computer.
  実現:
    - coming true | terwujud | တကယ်ဖြစ်မြောက်ခြင်း
    - 店[みせ] を 持[も]つ 夢[ゆめ] が ついに 実現[じつげん]した。: My dream of owning a shop has at last come true.
  補う:
    - to make up for | menutupi kekurangan | ဖြည့်စွက်သည်
    - 足[た]りない 説明[せつめい] を 図[ず] で 補[おぎな]った。: I made up for gaps in the explanation with a diagram.
  あるいは:
    - or else (formal) | ataupun | သို့မဟုတ်
    - 電話[でんわ] あるいは メール で ご 連絡[れんらく] ください。: Please contact us by phone or else by email.
  批判:
    - criticism | kritik | ဝေဖန်ခြင်း
    - 人[ひと] の 案[あん] を 批判[ひはん]する だけ では 何[なに] も 変[か]わらない。: Just criticising other people's plans changes nothing.
  アンケート:
    - questionnaire | kuesioner | စစ်တမ်းမေးခွန်းလွှာ
    - 簡単[かんたん] な アンケート に 答[こた]えて ください。: Please answer a simple questionnaire.
  方針:
    - policy; course | kebijakan; haluan | မူဝါဒ
    - 残業[ざんぎょう] を 減[へ]らす の が 会社[かいしゃ] の 方針[ほうしん] だ。: It is company policy to cut overtime.
  通じる:
    - to get across; to lead to | dapat dipahami; menuju | နားလည်သဘောပေါက်စေနိုင်သည်; ပေါက်ရောက်သည်
    - 私[わたし] の 日本語[にほんご] が 初[はじ]めて 相手[あいて] に 通[つう]じた。: For the first time, my Japanese got across to someone.
  要するに:
    - in short | singkatnya | အချုပ်ဆိုရရင်
    - 話[はなし] が 長[なが]い です が、要[よう]するに 反対[はんたい] な んです ね。: That was a long speech, but in short, you're against it.
  検討:
    - looking into; study | pengkajian | လေ့လာသုံးသပ်ခြင်း
    - その 提案[ていあん] は 上司[じょうし] と 検討[けんとう]して から 返事[へんじ] を します。: I will reply after looking into the proposal with my boss.
  グラフ:
    - graph | grafik | ဂရပ်
    - この グラフ の 青[あお]い 線[せん] は 気温[きおん] です。: The blue line on this graph is the temperature.
  要点:
    - main point | pokok; inti | အဓိကအချက်
    - 時間[じかん] が ない ので、要点[ようてん] だけ 話[はな]します。: We are short of time, so I'll give just the main points.
  表す:
    - to represent; to express | menunjukkan; menyatakan | ဖော်ပြသည်
    - この 記号[きごう] は 出口[でぐち] を 表[あらわ]して います。: This symbol represents an exit.
  確かに:
    - certainly; admittedly | memang benar | အမှန်ပင်
    - 確[たし]かに 便利[べんり] です が、少[すこ]し 高[たか]い です ね。: It is certainly handy, but a little expensive.
kanji:
  角:
    - corner; horn | sudut; tanduk | ထောင့်; ဦးချို
    - A <crouching figure> makes <use> of a <corner> to hide.
  坂:
    - slope | tanjakan | ကုန်းစောင်း
    - When the <soil> rises up to <oppose> your legs, it is a <slope>.
  談:
    - talk | berbincang | စကားပြောဆို
    - Friends trade <words> round the <blaze> of a campfire in a long <talk>.
  章:
    - chapter | bab | အခန်း
    - At the <sound> of the clock striking <ten>, you finish the <chapter>.
  仲:
    - relationship | hubungan | ဆက်ဆံရေး
    - The <person> in the <middle> brings two others into a <relationship>.
  遊:
    - play | bermain | ကစား
    - A <child> draws a <slash> on the <road> and hops off in any <direction> to <play>.
  喜:
    - rejoice | bergembira | ဝမ်းသာ
    - Home from war, the <warrior> sees a <seedbed> that will feed one <mouth> and another, and can <rejoice>.
  材:
    - material; timber | bahan; kayu | ကုန်ကြမ်း; သစ်
    - To a carpenter with <talent>, any <tree> is <material>.
  案:
    - plan | rancangan | အစီအစဉ်
    - How do you get a <cheap> house out of one <tree>? You need a <plan>.
  共:
    - together | bersama | အတူ
    - It takes <eight> hands to lift <one> bale of <grass> <together>.
  可:
    - possible | dapat | ဖြစ်နိုင်
    - A whole <block> of tofu in one <mouth>? It is <possible>.
  委:
    - entrust | mempercayakan | လွှဲအပ်
    - The village hands its last <rice stalk> to a wise <woman>, the one to whom they <entrust> it.
  司:
    - direct; officiate | memimpin | ကြီးကြပ်
    - With <one> sharp <barb> from his <mouth>, the chairman can <direct> the room.
grammar:
  no-dewa-nai-deshou-ka:
    means: might it not be that | bukankah | မဟုတ်ဘူးလားလို့ ထင်ပါတယ်
    formation: plain form (noun or な-adjective + な) + の ではない でしょう か
    explain: This gives your opinion as a gentle question. It looks negative but means that you think it is so. In casual speech it becomes ん じゃない.
    mistake:
      wrong: この 案[あん] は 無理[むり] だ の ではない でしょう か。
      right: この 案[あん] は 無理[むり] な の ではない でしょう か。
      why: だ becomes な before の.
    neighbour:
      〜と 思[おも]います: と 思[おも]います states your view. This pattern invites agreement.
    examples:
      - もう 少[すこ]し 調査[ちょうさ]した ほう が いい <の ではない でしょう か>。: Might it not be better to investigate a little more?
      - 今月[こんげつ] の 実施[じっし] は 困難[こんなん] な <の ではない でしょう か>。: Might it not be difficult to implement this month?
      - 図[ず] を 使[つか]えば、通[つう]じる <の ではない でしょう か>。: Might it not get across if we used a diagram?
    exercises:
      - choose:
          修正[しゅうせい] が 必要[ひつよう] <な> の ではない でしょう か。: Might it not need revising?
        wrong:
          だ: だ cannot come before の.
          に: に makes an adverb.
      - choose:
          この 価格[かかく] は <高[たか]い> の ではない でしょう か。: I think this price may be high.
        wrong:
          高[たか]くない: This would suggest that it is not high.
          高[たか]くて: の cannot follow the て form here.
      - type:
          ほか にも 方法[ほうほう] が <ある> の ではない でしょう か。: Might there not be other ways too?
        from: あります
        why: Use the plain form before の.
      - order:
          <時間[じかん] が / かかる / の / ではない / でしょう か>。: Might it not take time?
  ni-taishite-contrast:
    means: whereas | sedangkan | တာနဲ့ ဆန့်ကျင်ပြီး
    forms: 対[たい]して
    formation: plain form (noun or な-adjective + な) + の に 対[たい]して
    explain: の に 対[たい]して sets two facts side by side to show how they differ. It is neutral and suits reports. The two halves usually have different subjects.
    mistake:
      wrong: 兄[あに] が 静[しず]か だ に 対[たい]して、弟[おとうと] は よく 話[はな]す。
      right: 兄[あに] が 静[しず]か な の に 対[たい]して、弟[おとうと] は よく 話[はな]す。
      why: The clause needs の before に.
    neighbour:
      〜のに: のに shows surprise or complaint. の に 対[たい]して only compares.
    examples:
      - 昼[ひる] の 客[きゃく] が 増加[ぞうか]した <の に 対[たい]して>、夜[よる] は 減少[げんしょう]した。: Lunch customers increased, whereas evening ones decreased.
      - 部長[ぶちょう] が 価格[かかく] を 重視[じゅうし]する <の に 対[たい]して>、課長[かちょう] は 品質[ひんしつ] を 重視[じゅうし]する。: The manager stresses price, whereas the section chief stresses quality.
      - 表[ひょう] が 正確[せいかく] な <の に 対[たい]して>、グラフ は 見[み] やすい。: A table is exact, whereas a graph is easy to read.
    exercises:
      - choose:
          東京[とうきょう] が 晴[は]れた の に <対[たい]して>、大阪[おおさか] は 雨[あめ] だった。: Tokyo was fine, whereas Osaka had rain.
        wrong:
          備[そな]えて: に 備[そな]えて means "in preparation for".
          沿[そ]って: に 沿[そ]って means "along".
      - choose:
          姉[あね] が 賛成[さんせい] <な> の に 対[たい]して、私[わたし] は 反対[はんたい] だ。: My sister is for it, whereas I am against.
        wrong:
          だ: だ becomes な before の.
          を: を cannot come before の.
      - type:
          去年[きょねん] は 雨[あめ] が <多[おお]かった> の に 対[たい]して、今年[ことし] は 少[すく]ない。: Last year had a lot of rain, whereas this year has little.
        from: 多[おお]い
        why: Last year's fact is in the plain past.
      - spot:
          父[ちち] が 朝[あさ] 働[はたら]く <の に> 対[たい]して、母[はは] は 夜[よる] 働[はたら]く。: My father works mornings, whereas my mother works nights.
        error: の を
        why: 対[たい]して always takes に.
  ippou-de:
    means: while on the other hand | di sisi lain | တစ်ဖက်မှာလည်း
    forms: 一方[いっぽう]
    formation: plain form (な-adjective + な) + 一方[いっぽう] で
    explain: 一方[いっぽう] で shows two sides of the same thing, or two things going on in parallel. It is useful for weighing a plan's good and bad points.
    mistake:
      wrong: この 案[あん] は 便利[べんり] だ 一方[いっぽう] で、お金[かね] が かかる。
      right: この 案[あん] は 便利[べんり] な 一方[いっぽう] で、お金[かね] が かかる。
      why: A な-adjective takes な before 一方[いっぽう].
    neighbour:
      〜の に 対[たい]して: の に 対[たい]して compares two things. 一方[いっぽう] で can show two faces of one.
    examples:
      - 賛成[さんせい] の 声[こえ] が ある <一方[いっぽう] で>、批判[ひはん] も 多[おお]い。: While there are voices in favour, there is also much criticism.
      - 森[もり] さん は 厳[きび]しい <一方[いっぽう] で>、部下[ぶか] の 意見[いけん] を 尊重[そんちょう]する。: Ms Mori is strict, while on the other hand she respects her staff's views.
      - 仕事[しごと] を する <一方[いっぽう] で>、夜[よる] は 学校[がっこう] に 通[かよ]って いる。: While holding a job, I also go to school at night.
    exercises:
      - choose:
          注文[ちゅうもん] が 増[ふ]える <一方[いっぽう] で>、働[はたら]く 人[ひと] は 減[へ]って いる。: Orders are rising, while on the other hand workers are getting fewer.
        wrong:
          ついでに: ついでに is for an extra errand.
          から には: から には leads to a resolve.
      - choose:
          都会[とかい] は <にぎやか な> 一方[いっぽう] で、疲[つか]れる。: The city is lively, while on the other hand it is tiring.
        wrong:
          にぎやか だ: だ becomes な.
          にぎやか に: に makes an adverb.
      - type:
          計画[けいかく] を <進[すす]める> 一方[いっぽう] で、別[べつ] の 案[あん] も 検討[けんとう]する。: While moving the plan forward, we will also look into another.
        from: 進[すす]めます
        why: Use the plain form before 一方[いっぽう].
      - spot:
          給料[きゅうりょう] が <上[あ]がった> 一方[いっぽう] で、休[やす]み は 減[へ]った。: Pay rose, while on the other hand leave was cut.
        error: 上[あ]がって
        why: 一方[いっぽう] follows a plain form.
  to-iu-koto-wa:
    means: that means; the fact that | berarti | ဆိုတော့ ဆိုလိုတာက
    formation: plain form + という こと は + conclusion
    explain: という こと は takes a fact and draws out what it implies. The sentence often ends in という こと だ or a guess. It can also open a reply, meaning "So that means".
    mistake:
      wrong: 反対[はんたい] が ない の いう こと は、決定[けってい] です ね。
      right: 反対[はんたい] が ない という こと は、決定[けってい] です ね。
      why: The fact is quoted with という.
    neighbour:
      〜という の は: という の は defines a word. という こと は infers from a fact.
    examples:
      - 発言[はつげん] が ない <という こと は>、みんな 賛成[さんせい] な んです ね。: No one is speaking up, so that means you all agree?
      - 承認[しょうにん]された <という こと は>、すぐ 実行[じっこう]できる という こと だ。: The fact that it was approved means that we can act at once.
      - 電気[でんき] が 消[き]えて いる <という こと は>、会議[かいぎ] は 終[お]わった の だろう。: The lights are off, so that must mean the meeting is over.
    exercises:
      - choose:
          かばん が ある <という こと は>、まだ 会社[かいしゃ] に いる はず だ。: His bag is here, so that means he must still be in the office.
        wrong:
          と して も: と して も means "even supposing".
          くせに: くせに reproaches.
      - choose:
          明日[あした] が <休[やす]み だ> という こと は、今日[きょう] が 最後[さいご] です ね。: Tomorrow is a holiday, so that means today is the last day.
        wrong:
          休[やす]み な: な cannot come before という.
          休[やす]み の: の cannot come before という.
      - type:
          返事[へんじ] が <来[こ]ない> という こと は、まだ 検討[けんとう]して いる の だろう。: No reply has come, so that must mean they are still looking into it.
        from: 来[く]る
        also: きていない
        why: Use the plain negative before という.
      - spot:
          客[きゃく] が 多[おお]い という こと <は>、おいしい という こと だ。: Many customers means that the food is good.
        error: を
        why: The fact is the topic, so it takes は.
  o-moto-ni:
    means: based on; drawing on | berdasarkan; bersumber dari | ကို အခြေခံပြီး
    forms: もと
    formation: noun + を もと に (して)
    explain: を もと に names the material from which something new is made, such as data, experience or a story. The result may depart from its source.
    mistake:
      wrong: アンケート に もと に、案[あん] を 作[つく]った。
      right: アンケート を もと に、案[あん] を 作[つく]った。
      why: The source is marked with を.
    neighbour:
      〜に 基[もと]づいて: に 基[もと]づいて keeps strictly to its grounds, such as a law. を もと に is a starting point.
    examples:
      - 調査[ちょうさ] の 結果[けっか] <を もと に>、方針[ほうしん] を 決[き]めます。: We will set our policy based on the survey results.
      - この 表[ひょう] <を もと に> グラフ を 作[つく]って ください。: Please make a graph based on this table.
      - 彼[かれ] は 自分[じぶん] の 体験[たいけん] <を もと に> 小説[しょうせつ] を 書[か]いた。: He wrote a novel drawing on his own experience.
    exercises:
      - choose:
          お客様[きゃくさま] の 声[こえ] を <もと に>、商品[しょうひん] を 改善[かいぜん]した。: We improved the product based on customers' comments.
        wrong:
          込[こ]めて: を 込[こ]めて takes your own feelings.
          除[のぞ]いて: を 除[のぞ]いて means "excluding".
      - choose:
          メモ <を> もと に、報告[ほうこく] を まとめた。: I put the report together based on my notes.
        wrong:
          に: に goes with 基[もと]づいて.
          で: The source is marked with を.
      - order:
          <去年[きょねん] の / データ を / もと に> 予測[よそく]する。: We predict based on last year's data.
      - spot:
          写真[しゃしん] を もと <に> 地図[ちず] を 作[つく]った。: I made a map based on the photos.
        error: が
        why: The set phrase is を もと に.
  nai-koto-wa-nai:
    means: it is not that … not | bukannya tidak | မ…တာတော့ မဟုတ်ဘူး
    formation: ない form + こと は ない
    explain: The double negative makes a hesitant yes. Something is possible or true, but with reservations, which usually follow. It is a soft way to disagree.
    mistake:
      wrong: できません こと は ない が、時間[じかん] が かかる。
      right: できない こと は ない が、時間[じかん] が かかる。
      why: The first negative is always plain.
    neighbour:
      〜する こと は ない: After the dictionary form, こと は ない means "there is no need to".
    examples:
      - 急[いそ]げば、実現[じつげん]でき<ない こと は ない>。: If we hurry, it is not impossible to achieve.
      - その 主張[しゅちょう] も 分[わ]から<ない こと は ない> が、賛成[さんせい] は できない。: It's not that I don't see that argument, but I can't agree.
      - 司会[しかい] は やれ<ない こと は ありません> が、自信[じしん] が ない です。: It's not that I can't host, but I'm not confident.
    exercises:
      - choose:
          辛[から]い 物[もの] も <食[た]べられない> こと は ない。: It's not that I can't eat spicy food.
        wrong:
          食[た]べる: This would mean that there is no need to eat it.
          食[た]べられなくて: こと cannot follow the て form.
      - choose:
          歩[ある]いて 行[い]けない <こと は> ない が、遠[とお]い よ。: It's not that you can't walk there, but it's far.
        wrong:
          よう が: よう が ない follows a stem.
          きり は: きり follows the た form.
      - type:
          少[すこ]し なら、<待[ま]てない> こと は ない。: If it's only a little, it's not that I can't wait.
        from: 待[ま]てる
        why: Put the potential verb in the ない form.
      - order:
          <修正[しゅうせい]できない / こと / は / ない> が、大変[たいへん] だ。: It's not that it can't be revised, but it is hard work.
passages:
  dinner-time:
    title: A proposal about dinner time | Usulan soal jam makan malam | ညစာစားချိန် အဆိုပြုချက်
    lines:
      - ¶ さくらホーム では、夕飯[ゆうはん] を 残[のこ]す 方[かた] が 増加[ぞうか]して います。: At Sakura Home, more and more residents are leaving their dinner.
      - 初[はじ]め は 味[あじ] が 原因[げんいん] だ と 考[かんが]え、全員[ぜんいん] を 対象[たいしょう] に アンケート を 実施[じっし]しました。: At first we thought that taste was the cause, and gave everyone a questionnaire.
      - ところが、「おいしくない」 と 答[こた]えた 方[かた] が 二人[ふたり] だった の に 対[たい]して、「おなか が すいて いない」 と 答[こた]えた 方[かた] は 十五人[じゅうごにん] でした。: But two answered, "It isn't tasty," whereas fifteen answered, "I'm not hungry."
      - 今[いま] は 三時[さんじ] に お 菓子[かし] を 出[だ]し、五時[ごじ] に 夕飯[ゆうはん] を 出[だ]して います。: At present we serve sweets at three and dinner at five.
      - 要[よう]するに、二[ふた]つ の 時間[じかん] が 近[ちか]すぎる の ではない でしょう か。: In short, might the two not be too close together?
      - ¶ この 結果[けっか] を もと に、二[ふた]つ の 案[あん] を 検討[けんとう]しました。: Based on these results, I looked into two plans.
      - 夕飯[ゆうはん] を 六時[ろくじ] に する 案[あん] は、効果[こうか] が 期待[きたい]できる 一方[いっぽう] で、台所[だいどころ] の 人[ひと] の 残業[ざんぎょう] が 増[ふ]えます。: Moving dinner to six promises to work, but on the other hand means more overtime for the kitchen.
      - お 菓子[かし] を 二時[にじ] に する 案[あん] なら、その 心配[しんぱい] は ありません。: With the plan of moving the sweets to two, there is no such worry.
      - ¶ したがって、まず 残業[ざんぎょう] の 増[ふ]えない 案[あん] を 来月[らいげつ] 試[ため]す こと を 提案[ていあん]します。: I therefore propose that next month we first try the plan that adds no overtime.
    questions:
      - ask: この 人[ひと] は、夕飯[ゆうはん] が 残[のこ]る 原因[げんいん] は 何[なん] だ と 考[かんが]えて います か。
        right: お 菓子[かし] から 夕飯[ゆうはん] まで が 短[みじか]い こと
        wrong:
          - 夕飯[ゆうはん] の 味[あじ] が よくない こと
          - 夕飯[ゆうはん] の 時間[じかん] が 遅[おそ]すぎる こと
          - 台所[だいどころ] の 人[ひと] が 足[た]りない こと
        evidence: 5
      - ask: 提案[ていあん] の とおり に する と、来月[らいげつ] は どう なります か。
        right: お 菓子[かし] は 二時[にじ]、夕飯[ゆうはん] は 五時[ごじ]
        wrong:
          - お 菓子[かし] は 二時[にじ]、夕飯[ゆうはん] は 六時[ろくじ]
          - お 菓子[かし] は 三時[さんじ]、夕飯[ゆうはん] は 六時[ろくじ]
          - お 菓子[かし] は 三時[さんじ]、夕飯[ゆうはん] は 五時[ごじ]
        evidence: 9
dialogues:
  shorter-meetings:
    title: A meeting about meetings | Rapat tentang rapat | အစည်းအဝေးအကြောင်း အစည်းအဝေး
    scene: office
    lines:
      - (man) 今日[きょう] の 議題[ぎだい] は、会議[かいぎ] を 短[みじか]く する 方法[ほうほう] です。エマ さん、何[なに]か 案[あん] は あります か。: Today's agenda item is how to shorten meetings. Emma, do you have a plan?
      - (emma) 立[た]って 会議[かいぎ] を すれば、早[はや]く 終[お]わる の ではない でしょう か。: Might they not end sooner if we held them standing up?
      - (man) できない こと は ありません が、腰[こし] が 痛[いた]い 人[ひと] の こと も 考慮[こうりょ]しない と。: It's not that we couldn't, but we have to take people with bad backs into account.
      - (emma) 確[たし]かに そう です ね。では、資料[しりょう] を 前[まえ] の 日[ひ] に 送[おく]る の は どう です か。分析[ぶんせき]した ところ、時間[じかん] の 半分[はんぶん] は 資料[しりょう] を 読[よ]んで いる だけ でした。: That's certainly true. Then how about sending the papers the day before? When I analysed it, half the time went on just reading them.
      - (man) という こと は、先[さき]に 読[よ]んで おけば、半分[はんぶん] で 終[お]わる わけ です ね。それ で 進[すす]めましょう。: So that means if we read them first, we finish in half the time. Let's go ahead with that.
      - (emma) ありがとうございます。もう 結論[けつろん] が 出[で]ました ね。: Thank you. We've reached a conclusion already.
      - (man) では、この 案[あん] を 承認[しょうにん]する ため の 会議[かいぎ] を、来週[らいしゅう] 開[ひら]きましょう。: Then let's hold a meeting next week to approve the plan.
      - (emma) あのう、今[いま] ここ で 承認[しょうにん]して いただける と 助[たす]かります。: Um, it would help if you could approve it here and now.
    questions:
      - ask: 会議[かいぎ] を 短[みじか]く する ため に、どの 案[あん] が 選[えら]ばれました か。
        right: 資料[しりょう] を 先[さき]に 読[よ]んで おく
        wrong:
          - 全員[ぜんいん] が 立[た]って 話[はな]す
          - 資料[しりょう] の 量[りょう] を 半分[はんぶん] に する
          - 前[まえ] の 日[ひ] に 結論[けつろん] を 出[だ]す
        evidence: 5
      - ask: エマ さん は 最後[さいご] に 何[なに] が 言[い]いたい の です か。
        right: 会議[かいぎ] を 増[ふ]やさないで ほしい
        wrong:
          - 来週[らいしゅう] まで 検討[けんとう]して ほしい
          - 最初[さいしょ] の 案[あん] に 戻[もど]して ほしい
          - 資料[しりょう] の 分析[ぶんせき] を 手伝[てつだ]って ほしい
        evidence: 8
checked: 辛[から]い 方[かた] 何[なん]
