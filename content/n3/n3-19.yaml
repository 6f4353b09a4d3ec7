words:
  転職:
    - changing jobs | pindah kerja | အလုပ်ပြောင်းခြင်း
    - 兄[あに] は 銀行[ぎんこう] から ホテル に 転職[てんしょく]した。: My brother changed jobs from a bank to a hotel.
  短所:
    - weak point of character | kelemahan diri | ကိုယ့်အားနည်းချက်
    - 私[わたし] の 短所[たんしょ] は 心配[しんぱい]しすぎる ところ です。: My weak point is that I worry too much.
  評価:
    - evaluation | evaluasi | အကဲဖြတ်ခြင်း
    - 彼女[かのじょ] の 丁寧[ていねい] な 仕事[しごと] は 高[たか]く 評価[ひょうか]されて いる。: Her careful work is rated highly.
  地位:
    - status; rank | kedudukan | ရာထူးအဆင့်အတန်း
    - 会社[かいしゃ] での 地位[ちい] が 上[あ]がる と、責任[せきにん] も 重[おも]く なる。: As your rank in a company rises, so does your responsibility.
  安定:
    - stability | kestabilan | တည်ငြိမ်မှု
    - 毎月[まいつき] 給料[きゅうりょう] が もらえて、生活[せいかつ] が 安定[あんてい]した。: With a salary every month, my life became stable.
  退職:
    - leaving a job | berhenti kerja | အလုပ်မှ နုတ်ထွက်ခြင်း
    - 父[ちち] は 長[なが]く 勤[つと]めた 会社[かいしゃ] を 退職[たいしょく]した。: My father left the company where he had long worked.
  特技:
    - special skill | keahlian khusus | အထူးကျွမ်းကျင်မှု
    - 特技[とくぎ] は 人[ひと] の 名前[なまえ] を すぐ 覚[おぼ]える こと です。: My special skill is learning people's names quickly.
  総合:
    - putting all together; overall | menyeluruh; gabungan | ခြုံငုံပေါင်းစပ်ခြင်း
    - 試験[しけん] と 面接[めんせつ] の 結果[けっか] を 総合[そうごう]して 決[き]めます。: We decide by putting the exam and interview results together.
  人物:
    - a figure; character | tokoh; sosok | ပုဂ္ဂိုလ်
    - 尊敬[そんけい]する 人物[じんぶつ] は 誰[だれ] です か。: Which figure do you respect?
  具体的:
    - concrete; specific | konkret | တိတိကျကျ
    - 例[れい] を 使[つか]って、具体的[ぐたいてき] に 説明[せつめい]して ください。: Please explain in concrete terms, with an example.
  失業:
    - losing one's job | kehilangan pekerjaan | အလုပ်လက်မဲ့ဖြစ်ခြင်း
    - 工場[こうじょう] が なくなって、百人[ひゃくにん] が 失業[しつぎょう]した。: The factory closed and a hundred people lost their jobs.
  企業:
    - business enterprise | badan usaha | စီးပွားရေးလုပ်ငန်း
    - 大[おお]きな 企業[きぎょう] に 就職[しゅうしょく]したい 学生[がくせい] が 多[おお]い。: Many students want a job with a large enterprise.
  通知:
    - notification | pemberitahuan resmi | အကြောင်းကြားစာ
    - 合格[ごうかく] の 通知[つうち] が 郵便[ゆうびん] で 届[とど]いた。: The notification that I had passed came by post.
  組合:
    - union | serikat | သမဂ္ဂ
    - 組合[くみあい] が 給料[きゅうりょう] について 会社[かいしゃ] と 話[はな]し合[あ]った。: The union discussed pay with the company.
  消極的:
    - passive; half-hearted | pasif | တက်ကြွမှုမရှိသော
    - 彼[かれ] は 消極的[しょうきょくてき] で、自分[じぶん] から は 何[なに] も 言[い]わない。: He is passive and never speaks up on his own.
  求人:
    - job vacancy | lowongan kerja | အလုပ်ခေါ်ခြင်း
    - 求人[きゅうじん] の 広告[こうこく] を 見[み]て、電話[でんわ]しました。: I am ringing about your job advert.
  正社員:
    - permanent employee | karyawan tetap | အမြဲတမ်းဝန်ထမ်း
    - アルバイト から 正社員[せいしゃいん] に なった。: I went from part-timer to permanent employee.
  決定:
    - official decision | keputusan | ဆုံးဖြတ်ချက်
    - 会議[かいぎ] で 新[あたら]しい 店[みせ] の 場所[ばしょ] が 決定[けってい]した。: The site of the new shop was decided at the meeting.
  雇う:
    - to employ | mempekerjakan | အလုပ်ခန့်သည်
    - 忙[いそが]しく なった ので、学生[がくせい] を 二人[ふたり] 雇[やと]った。: We got busy, so we employed two students.
  前向き:
    - positive in outlook | berpikiran positif | အကောင်းမြင်သော
    - 失敗[しっぱい]して も、前向[まえむ]き に 考[かんが]えよう。: Even if we fail, let's think positively.
  応募:
    - applying for a post | melamar | လျှောက်ထားခြင်း
    - ホテル の 仕事[しごと] に 応募[おうぼ]した。: I applied for a hotel job.
  派遣:
    - dispatch; agency work | pengiriman tenaga; alih daya | ဝန်ထမ်းစေလွှတ်ခြင်း
    - 会社[かいしゃ] は 海外[かいがい] の 工場[こうじょう] に 社員[しゃいん] を 派遣[はけん]した。: The company dispatched staff to its overseas factory.
  決心:
    - making up one's mind | tekad | စိတ်ပိုင်းဖြတ်ခြင်း
    - 一年[いちねん] 悩[なや]んで、日本[にほん] へ 行[い]く 決心[けっしん] を した。: After a year's agonising, I made up my mind to go to Japan.
  就く:
    - to take up a post | memangku pekerjaan | အလုပ်ဝင်သည်
    - 将来[しょうらい] は 人[ひと] を 助[たす]ける 仕事[しごと] に 就[つ]きたい。: In future I want to take up a job that helps people.
  誠実:
    - sincere | tulus; berintegritas | ရိုးသားဖြောင့်မတ်သော
    - 彼[かれ] は 約束[やくそく] を 必[かなら]ず 守[まも]る 誠実[せいじつ] な 人[ひと] だ。: He is a sincere man who always keeps his word.
  採用:
    - hiring; adopting an idea | penerimaan karyawan; pemakaian ide | ရွေးချယ်ခန့်အပ်ခြင်း
    - 面接[めんせつ] を 受[う]けた 五人[ごにん] の うち、一人[ひとり] が 採用[さいよう]された。: Of the five interviewed, one was hired.
  労働:
    - labour | kerja; perburuhan | အလုပ်လုပ်ကိုင်ခြင်း; လုပ်အား
    - 労働[ろうどう] の 時間[じかん] は 法律[ほうりつ] で 決[き]められて いる。: Hours of labour are set by law.
  覚悟:
    - readiness for the worst | kesiapan mental | စိတ်ကြိုတင်ပြင်ဆင်ထားခြင်း
    - 給料[きゅうりょう] が 下[さ]がる こと は 覚悟[かくご]して います。: I am prepared for my pay to go down.
  生かす:
    - to put to use | mendayagunakan | အကျိုးရှိအောင် သုံးသည်
    - 工場[こうじょう] での 経験[けいけん] を 生[い]かして 働[はたら]きたい。: I want a job where I can put my factory experience to use.
  ふさわしい:
    - fitting | pantas | ထိုက်တန်လျော်ကန်သော
    - 面接[めんせつ] に ふさわしい 服[ふく] を 選[えら]んだ。: I chose clothes fitting for an interview.
  経歴:
    - career history | riwayat karier | လုပ်ငန်းရာဇဝင်
    - 今[いま] まで の 経歴[けいれき] を 簡単[かんたん] に 話[はな]して ください。: Tell us briefly about your career so far.
  給与:
    - salary (formal) | gaji (formal) | လစာငွေ
    - 給与[きゅうよ] は 毎月[まいつき] 口座[こうざ] に 入[はい]ります。: Your salary goes into your account each month.
  意志:
    - will | kemauan | စိတ်ဆန္ဒ
    - 姉[あね] は 意志[いし] が 強[つよ]くて、途中[とちゅう] で あきらめない。: My sister has a strong will and never gives up halfway.
  述べる:
    - to state | mengemukakan | ဖော်ပြပြောဆိုသည်
    - 一人[ひとり] ずつ 意見[いけん] を 述[の]べて ください。: Please state your opinions one at a time.
  貴重:
    - precious | berharga | အဖိုးတန်သော
    - 本日[ほんじつ] は 貴重[きちょう] な お 時間[じかん] を ありがとうございました。: Thank you for your precious time today.
  学歴:
    - educational background | riwayat pendidikan | ပညာအရည်အချင်း
    - この 会社[かいしゃ] は 学歴[がくれき] より 経験[けいけん] を 見[み]る。: This company looks at experience rather than education.
  待遇:
    - pay and conditions | gaji dan fasilitas | လစာနှင့် ခံစားခွင့်
    - 休[やす]み も 給料[きゅうりょう] も 多[おお]い、待遇[たいぐう] の いい 会社[かいしゃ] だ。: The company has good conditions, with plenty of leave and pay.
  成長:
    - growth | pertumbuhan | ကြီးထွားတိုးတက်ခြင်း
    - 難[むずか]しい 仕事[しごと] を して、人[ひと] は 成長[せいちょう]する。: People grow by doing difficult work.
  望む:
    - to wish for | mengharapkan | လိုလားတောင့်တသည်
    - 両親[りょうしん] は 私[わたし] が 国[くに] へ 帰[かえ]る こと を 望[のぞ]んで いる。: My parents wish for me to come home.
  はきはき:
    - clearly and briskly | lugas dan jelas | သွက်သွက်လက်လက်
    - 質問[しつもん] には 大[おお]きな 声[こえ] で はきはき 答[こた]えましょう。: Answer questions loudly, clearly and briskly.
  志望:
    - wish to join | minat; pilihan | ဝင်ရောက်လိုသော ဆန္ဒ
    - 弊社[へいしゃ] を 志望[しぼう]した 理由[りゆう] は 何[なん] です か。: Why do you wish to join our company?
  分野:
    - field of work | bidang | နယ်ပယ်
    - 彼[かれ] は 教育[きょういく] の 分野[ぶんや] で 活躍[かつやく]して いる。: He is active in the field of education.
  貢献:
    - contribution | kontribusi | အကျိုးပြုခြင်း
    - 仕事[しごと] で 社会[しゃかい] に 貢献[こうけん]したい。: I want to contribute to society through my work.
  得る:
    - to gain | mendapatkan | ရရှိသည်
    - まじめ に 働[はたら]いて、上司[じょうし] の 信頼[しんらい] を 得[え]た。: I worked conscientiously and gained my boss's trust.
  堂々:
    - with confidence and dignity | dengan percaya diri | ရဲရဲဝံ့ဝံ့
    - 彼女[かのじょ] は 社長[しゃちょう] の 前[まえ] でも 堂々[どうどう] と 話[はな]した。: She spoke with confidence even before the president.
  動機:
    - motive | motif; alasan | စေ့ဆော်သည့် အကြောင်းရင်း
    - 応募[おうぼ] の 動機[どうき] を 書類[しょるい] に 書[か]いた。: I wrote my motive for applying on the form.
  技師:
    - engineer; technician | insinyur; teknisi | အင်ဂျင်နီယာ
    - エマ さん は 橋[はし] を 作[つく]る 技師[ぎし] です。: Emma is an engineer who builds bridges.
  未来:
    - the distant future | masa depan | အနာဂတ်
    - 未来[みらい] の 車[くるま] は 空[そら] を 飛[と]ぶ かもしれない。: Cars of the future may fly.
  与える:
    - to give; to grant | memberikan | ပေးအပ်သည်
    - 明[あか]るい あいさつ は 相手[あいて] に いい 印象[いんしょう] を 与[あた]える。: A cheerful greeting gives a good impression.
  必ずしも:
    - not always | tidak selalu | အမြဲတော့ (မဟုတ်)
    - 大[おお]きい 会社[かいしゃ] が 必[かなら]ずしも いい とは 限[かぎ]らない。: A big company is not always a good one.
  目的:
    - purpose | tujuan | ရည်ရွယ်ချက်
    - 日本[にほん] へ 来[き]た 目的[もくてき] は 技術[ぎじゅつ] を 学[まな]ぶ こと です。: My purpose in coming to Japan is to learn skills.
  職人:
    - craftsperson | perajin; tukang ahli | လက်မှုပညာရှင်
    - この 家具[かぐ] は 職人[しょくにん] が 手[て] で 作[つく]った。: This furniture was handmade by a craftsman.
  自身:
    - oneself in person | diri sendiri | ကိုယ်တိုင်
    - ほか の 人[ひと] ではなく、あなた 自身[じしん] の 意見[いけん] が 聞[き]きたい。: I want to hear your own opinion, not someone else's.
  優れる:
    - to excel | lebih unggul | သာလွန်သည်
    - この 製品[せいひん] は 品質[ひんしつ] が 特[とく]に 優[すぐ]れて いる。: This product excels in quality above all.
  一層:
    - all the more | semakin | ပိုမို၍
    - 正社員[せいしゃいん] に なったら、一層[いっそう] 努力[どりょく]します。: Once I am permanent, I will try all the harder.
  長所:
    - strong point | kelebihan | အားသာချက်
    - 誰[だれ] と でも 話[はな]せる の が 私[わたし] の 長所[ちょうしょ] です。: My strong point is that I can talk to anyone.
  推薦:
    - recommendation | rekomendasi | ထောက်ခံချက်
    - 先生[せんせい] が 私[わたし] を この 会社[かいしゃ] に 推薦[すいせん]して くれた。: My teacher recommended me to this company.
  立場:
    - standpoint; position | posisi; sudut pandang | ရပ်တည်ရာနေရာ
    - お客様[きゃくさま] の 立場[たちば] で 考[かんが]えて みましょう。: Let's think from the customer's standpoint.
  有能:
    - capable | cakap | အရည်အချင်းရှိသော
    - 有能[ゆうのう] な 社員[しゃいん] が 入[はい]って、仕事[しごと] が 楽[らく] に なった。: A capable employee joined and the work got easier.
  さらに:
    - further; moreover | lebih lagi; selain itu | ထပ်ပြီး; ထို့အပြင်
    - 資格[しかく] を 取[と]る と、給与[きゅうよ] が さらに 上[あ]がります。: If you get the qualification, your salary rises further.
kanji:
  移:
    - move; shift | pindah | ရွှေ့ပြောင်း
    - When one <rice stalk> has become <many> in the seedbed, it is time for them to <move>.
  階:
    - storey | lantai | အထပ်
    - On the <hill>, <everyone> builds above the last house, adding a <storey>.
  米:
    - rice | beras | ဆန်
    - Four grains fly out from crossed threshing sticks. They are <rice>.
  条:
    - clause | pasal | ပုဒ်မ
    - With a <slow foot>, the judge walks to the <tree> and nails up each <clause>.
  頃:
    - around the time | sekitar waktu | အချိန်လောက်
    - A <spoon> pops into your <head> when it is <around the time> for lunch.
  橋:
    - bridge | jembatan | တံတား
    - A <tree> as tall as a <tower> falls across the river and makes a <bridge>.
  周:
    - circuit; around | keliling | ပတ်လည်
    - Inside the <frame> of the track, you run with <soil> in your <mouth> for one more <circuit>.
  総:
    - overall | keseluruhan | စုစုပေါင်း
    - One <thread> runs through every <heart> in the <public> and ties them together <overall>.
  具:
    - tool | alat | ကိရိယာ
    - Run your <eye> over <eight> hooks and pick <one> <tool>.
  極:
    - extreme; pole | ujung; kutub | အစွန်းဆုံး; ဝင်ရိုးစွန်း
    - Past the last <tree>, with only a <bent twig> for your <mouth>, you march <again> towards the <pole>.
  労:
    - labour | jerih payah | လုပ်အား
    - Under a <cover> from the <sparks>, the smith puts all his <power> into his <labour>.
  歴:
    - past record | riwayat | ရာဇဝင်
    - In the <grove> below the <cliff>, <stop> and read in the tree rings their <past record>.
  未:
    - not yet | belum | မ…သေး
    - The <tree> has just <one> short new branch. It is <not yet> grown.
grammar:
  o-tooshite:
    means: through; by way of | melalui | မှတစ်ဆင့်
    forms: 通[とお]して
    formation: noun + を 通[とお]して
    explain: を 通[とお]して names the experience or go-between through which something comes to you. After a period of time it means "throughout". It is not for tools or vehicles.
    mistake:
      wrong: ペン を 通[とお]して 名前[なまえ] を 書[か]いた。
      right: ペン で 名前[なまえ] を 書[か]いた。
      why: A simple tool takes で.
    neighbour:
      〜に よって: に よって gives a method or cause. を 通[とお]して gives a channel.
    examples:
      - アルバイト <を 通[とお]して>、敬語[けいご] を 学[まな]びました。: I learnt polite language through my part-time job.
      - 結果[けっか] は 学校[がっこう] <を 通[とお]して> 通知[つうち]します。: We will notify you of the result through your school.
      - この 分野[ぶんや] は 一年[いちねん] <を 通[とお]して> 求人[きゅうじん] が 多[おお]い。: This field has many vacancies throughout the year.
    exercises:
      - choose:
          スポーツ を <通[とお]して>、多[おお]く の 友人[ゆうじん] を 得[え]た。: I gained many friends through sport.
        wrong:
          比[くら]べて: 比[くら]べて means "comparing".
          避[さ]けて: 避[さ]けて means "avoiding".
      - choose:
          先輩[せんぱい] <を> 通[とお]して、この 会社[かいしゃ] を 知[し]った。: I learnt of this company through a senior.
        wrong:
          に: The channel is marked with を.
          で: The channel is marked with を.
      - order:
          <この / 経験[けいけん] を / 通[とお]して>、大[おお]きく 成長[せいちょう]できた。: I was able to grow a lot through this experience.
      - spot:
          受付[うけつけ] を <通[とお]して> 申[もう]し込[こ]んで ください。: Please apply through reception.
        error: 通[とお]す
        why: The て form links it to the main verb.
  o-kikkake-ni:
    means: prompted by | berawal dari | ကို အကြောင်းပြုပြီး
    formation: noun, or た form + の or こと → + を きっかけ に
    explain: を きっかけ に names the event that set off a change or a new start. The event is only the trigger, not the whole cause.
    mistake:
      wrong: 入院[にゅういん]した を きっかけ に、たばこ を やめた。
      right: 入院[にゅういん]した の を きっかけ に、たばこ を やめた。
      why: A verb needs の or こと before を.
    neighbour:
      〜の せい で: せい で blames a cause. きっかけ marks a starting point.
    examples:
      - 結婚[けっこん] <を きっかけ に>、転職[てんしょく] を 決心[けっしん]した。: Getting married prompted me to decide on a change of job.
      - 祖母[そぼ] の 病気[びょうき] <を きっかけ に>、この 仕事[しごと] に 就[つ]いた。: My grandmother's illness prompted me to take up this work.
      - 褒[ほ]められた の <を きっかけ に>、料理[りょうり] が 好[す]き に なった。: Being praised was what got me to like cooking.
    exercises:
      - choose:
          留学[りゅうがく] を <きっかけ> に、考[かんが]え方[かた] が 変[か]わった。: Studying abroad prompted a change in my thinking.
        wrong:
          最中[さいちゅう]: 最中[さいちゅう] takes の and means "in the middle of".
          おかげ: おかげ is used as の おかげ で.
      - choose:
          引[ひ]っ越[こ]した <の> を きっかけ に、運動[うんどう] を 始[はじ]めた。: Moving house prompted me to start exercising.
        wrong:
          と: と cannot turn a verb into a noun.
          から: から cannot be followed by を.
      - order:
          <父[ちち] の / 退職[たいしょく] を / きっかけ に>、田舎[いなか] へ 帰[かえ]った。: My father's retirement prompted our return to the country.
      - spot:
          失業[しつぎょう] <を> きっかけ に、資格[しかく] を 取[と]った。: Losing my job prompted me to get a qualification.
        error: に
        why: The trigger is marked with を.
  ue-ni:
    means: on top of that | selain … juga | တဲ့အပြင်
    formation: plain form (な-adjective + な, noun + の) + 上[うえ] に
    explain: 上[うえ] に piles a second fact on the first. Both must be good, or both bad. A request or invitation cannot follow.
    mistake:
      wrong: この 仕事[しごと] は 給料[きゅうりょう] が いい 上[うえ] に、休[やす]み が なくて つらい。
      right: この 仕事[しごと] は 給料[きゅうりょう] が いい が、休[やす]み が なくて つらい。
      why: A good point and a bad point are joined with が.
    neighbour:
      〜し: し lists reasons in conversation. 上[うえ] に stresses that there is even more.
    examples:
      - あの 企業[きぎょう] は 待遇[たいぐう] が いい <上[うえ] に>、家[いえ] から も 近[ちか]い。: That firm has good conditions, and on top of that it is near home.
      - 彼女[かのじょ] は 有能[ゆうのう] な <上[うえ] に>、誠実[せいじつ] だ。: She is capable, and sincere on top of that.
      - 面接[めんせつ] に 遅[おく]れた <上[うえ] に>、書類[しょるい] も 忘[わす]れた。: I was late for the interview, and on top of that I forgot my papers.
    exercises:
      - choose:
          仕事[しごと] が きつい <上[うえ] に>、給与[きゅうよ] も 安[やす]い。: The work is hard, and on top of that the pay is low.
        wrong:
          おかげ で: おかげ で gives a welcome cause.
          たびに: たびに means "every time".
      - choose:
          この 寮[りょう] は <きれい な> 上[うえ] に、安[やす]い。: This dormitory is clean, and cheap on top of that.
        wrong:
          きれい だ: だ changes to な.
          きれい で: で cannot come before 上[うえ].
      - type:
          道[みち] に <迷[まよ]った> 上[うえ] に、雨[あめ] まで 降[ふ]って きた。: I got lost, and on top of that it began to rain.
        from: 迷[まよ]う
        why: Use the plain past for what happened first.
      - spot:
          彼[かれ] は 経験[けいけん] が <ある> 上[うえ] に、資格[しかく] も 持[も]って いる。: He has experience, and a qualification on top of that.
        error: あって
        why: 上[うえ] に follows a plain form.
  to-itte-mo:
    means: though I say … (it is less than it sounds) | meskipun dibilang | လို့ ဆိုပေမဲ့
    formation: noun or plain form + と いって も
    explain: と いって も takes back part of the impression that a word gives. The first half is true, but the reality is smaller or different than the listener may imagine.
    mistake:
      wrong: 料理[りょうり] が できます を いって=言う も、カレー だけ です。
      right: 料理[りょうり] が できる と いって=言う も、カレー だけ です。
      why: The words that you qualify are quoted with と.
    neighbour:
      〜のに: のに shows disappointment. と いって も adjusts expectations.
    examples:
      - 社長[しゃちょう] <と いって=言う も>、社員[しゃいん] は 私[わたし] 一人[ひとり] です。: I say president, but I am the only employee.
      - 経験[けいけん] が ある <と いって=言う も>、半年[はんとし] だけ だ。: I do have experience, but only six months.
      - 試験[しけん] <と いって=言う も>、短[みじか]い 作文[さくぶん] を 書[か]く だけ です。: We call it an exam, but you just write a short essay.
    exercises:
      - choose:
          英語[えいご] が 話[はな]せる <と いって=言う も>、あいさつ くらい です。: I say I speak English, but it is little more than greetings.
        wrong:
          上[うえ] に: 上[うえ] に adds more of the same.
          から こそ: から こそ stresses a reason.
      - choose:
          連休[れんきゅう] と いって=言う <も>、たった 二日[ふつか] だ。: They call it a run of holidays, but it is a mere two days.
        wrong:
          から: て から means "after".
          まで: て まで means "going so far as".
      - order:
          <遠[とお]い / と / いって=言う / も>、歩[ある]いて 行[い]ける。: I say it's far, but you can walk there.
      - spot:
          庭[にわ] <と> いって=言う も、木[き] が 一本[いっぽん] ある だけ だ。: I call it a garden, but there is just one tree.
        error: に
        why: The word is quoted with と.
  to-shite-mo:
    means: even supposing that | kalaupun | ဆိုရင်တောင်မှ
    formation: plain form + と して も
    explain: と して も grants a possibility for the sake of argument, and says that the conclusion still stands. It often suggests that the case is unlikely.
    mistake:
      wrong: 採用[さいよう]されて と して も、すぐ には 働[はたら]けません。
      right: 採用[さいよう]された と して も、すぐ には 働[はたら]けません。
      why: と して も follows a plain form, not the て form.
    neighbour:
      〜と したら: と したら asks what would follow. と して も says that nothing would change.
    examples:
      - 今回[こんかい] 落[お]ちた <と して も>、また 応募[おうぼ]します。: Even supposing I fail this time, I will apply again.
      - 転職[てんしょく]する <と して も>、来年[らいねん] 以降[いこう] だ。: Even supposing I change jobs, it will be next year or later.
      - 学歴[がくれき] が ない <と して も>、技術[ぎじゅつ] が あれば 評価[ひょうか]される。: Even supposing you have no degree, you are valued if you have skills.
    exercises:
      - choose:
          今[いま] から 走[はし]った <と して も>、間[ま]に合[あ]わない。: Even supposing we ran now, we wouldn't make it.
        wrong:
          おかげ で: おかげ で gives a welcome cause.
          ついでに: ついでに means "while you are at it".
      - choose:
          それ が <本当[ほんとう] だ> と して も、私[わたし] の 意志[いし] は 変[か]わらない。: Even supposing that is true, my will is unchanged.
        wrong:
          本当[ほんとう] な: な cannot come before と.
          本当[ほんとう] の: の needs a noun after it.
      - type:
          給与[きゅうよ] が <下[さ]がる> と して も、この 仕事[しごと] が したい。: Even supposing my salary falls, I want to do this job.
        from: 下[さ]がります
        also: さがった
        why: Use a plain form before と して も.
      - order:
          <反対[はんたい]された / と / して / も>、私[わたし] は 行[い]く。: Even supposing they oppose it, I am going.
  dake-as-much-as:
    means: as much as one can | sebanyak mungkin; sebisanya | နိုင်သလောက်
    formation: potential verb + だけ (+ the same verb)
    explain: After a potential verb, だけ means "up to the limit", not "only". The verb is often repeated. It works the same way after たい and 好[す]き な.
    mistake:
      wrong: 集[あつ]められて だけ 情報[じょうほう] を 集[あつ]めた。
      right: 集[あつ]められる だけ 情報[じょうほう] を 集[あつ]めた。
      why: だけ follows the dictionary form of the potential verb.
    neighbour:
      〜だけ (only): After a noun, だけ limits. After a potential verb, it fills the limit.
    examples:
      - 面接[めんせつ] の 前[まえ] に、調[しら]べられる <だけ> 調[しら]べた。: Before the interview I researched as much as I could.
      - やれる <だけ> の こと は やった。: I have done all that I could.
      - 野菜[やさい] は 持[も]てる <だけ> 持[も]って 帰[かえ]って。: Take home as many vegetables as you can carry.
    exercises:
      - choose:
          自分[じぶん] の 長所[ちょうしょ] を 書[か]ける <だけ> 書[か]いて ください。: Write down as many of your strong points as you can.
        wrong:
          しか: しか needs a negative.
          こそ: こそ does not follow a dictionary form.
      - choose:
          今[いま] の うち に、<覚[おぼ]えられる> だけ 覚[おぼ]えよう。: Let's memorise as much as we can while there's time.
        wrong:
          覚[おぼ]えられて: だけ cannot follow the て form here.
          覚[おぼ]えよう: だけ cannot follow the volitional form.
      - type:
          <待[ま]てる> だけ 待[ま]った が、通知[つうち] は 来[こ]なかった。: I waited as long as I could, but no notification came.
        from: 待[ま]つ
        why: The potential of 待[ま]つ is 待[ま]てる.
      - spot:
          どうぞ、食[た]べられる <だけ> 食[た]べて ください。: Please eat as much as you can.
        error: しか
        why: しか goes only with a negative.
passages:
  kitchen-job:
    title: A job advert | Iklan lowongan kerja | အလုပ်ခေါ်စာ
    lines:
      - ¶ 駅[えき] の 前[まえ] の レストラン で、料理[りょうり] を 作[つく]る 人[ひと] を 二人[ふたり] 採用[さいよう]します。: A restaurant by the station is hiring two cooks.
      - レストラン と いって=言う も、席[せき] が 二十[にじゅう] の 小[ちい]さな 店[みせ] です。: We say restaurant, but it is a small place with twenty seats.
      - 優[すぐ]れた 職人[しょくにん] の そば で 働[はたら]ける 上[うえ] に、店[みせ] の お金[かね] の こと も 学[まな]べます。: You can work beside an excellent chef, and on top of that learn about a restaurant's finances.
      - ¶ 学歴[がくれき] は 関係[かんけい] ありません。: Educational background does not matter.
      - 経験[けいけん] が ない と して も、誠実[せいじつ] で 前向[まえむ]き な 方[かた] なら 大丈夫[だいじょうぶ] です。: Even if you have no experience, you will be fine if you are sincere and positive.
      - 初[はじ]め の 半年[はんとし] は アルバイト で、その 間[あいだ] の 評価[ひょうか] に よって 正社員[せいしゃいん] に なれます。: You work part-time for the first six months, and can become permanent depending on your evaluation.
      - ただし、料理[りょうり] の 仕事[しごと] を 三年[さんねん] 以上[いじょう] した 方[かた] は、工場[こうじょう] での 経験[けいけん] でも、初[はじ]め から 正社員[せいしゃいん] として 雇[やと]います。: However, anyone with three years or more in food preparation, even in a factory, is employed as permanent from the start.
      - ¶ 応募[おうぼ]する 方[かた] は、経歴[けいれき] と 志望[しぼう] の 動機[どうき] を できる だけ 具体的[ぐたいてき] に 書[か]いて、郵便[ゆうびん] で 送[おく]って ください。: To apply, describe your career and motive as concretely as you can, and send it by post.
      - 面接[めんせつ] の 日[ひ] は、書類[しょるい] が 届[とど]き 次第[しだい]、メール で 通知[つうち]します。: We will notify you of the interview date by email as soon as your papers arrive.
    questions:
      - ask: 弁当[べんとう] の 工場[こうじょう] で 四年[よねん] 料理[りょうり] を 作[つく]った 人[ひと] は、採用[さいよう]されたら どう なります か。
        right: すぐ に 正社員[せいしゃいん] に なる
        wrong:
          - 半年[はんとし] は アルバイト を する
          - 三年[さんねん] 働[はたら]いて から 正社員[せいしゃいん] に なる
          - 学歴[がくれき] に よって 待遇[たいぐう] が 決[き]まる
        evidence: 7
      - ask: 応募[おうぼ]したい 人[ひと] は、まず 何[なに] を します か。
        right: 経歴[けいれき] と 動機[どうき] を 郵便[ゆうびん] で 送[おく]る
        wrong:
          - 経歴[けいれき] と 動機[どうき] を メール で 送[おく]る
          - 面接[めんせつ] を 受[う]けたい 日[ひ] を メール で 送[おく]る
          - 学歴[がくれき] を 書[か]いて 店[みせ] に 持[も]って いく
        evidence: 8
dialogues:
  min-interview:
    title: Min's interview | Wawancara Min | မင်းရဲ့ အင်တာဗျူး
    scene: restaurant
    lines:
      - (woman) では、志望[しぼう] の 動機[どうき] を 聞[き]かせて ください。: Now, tell me why you want to join us.
      - (min) 友人[ゆうじん] に ミャンマー の 料理[りょうり] を 作[つく]った の を きっかけ に、食[た]べる 人[ひと] の 顔[かお] が 見[み]える 仕事[しごと] に 就[つ]きたい と 思[おも]いました。: Cooking Myanmar food for friends made me want a job where I can see the faces of the people eating.
      - (woman) 今[いま] の 工場[こうじょう] の 待遇[たいぐう] に 問題[もんだい] が ある の です か。: Is there a problem with the conditions at your factory?
      - (min) いいえ。工場[こうじょう] の 仕事[しごと] を 通[とお]して、衛生[えいせい] の 知識[ちしき] を 得[え]ました。それ を 生[い]かしたい です。: No. Through my factory work I gained a knowledge of hygiene. I'd like to put it to use.
      - (woman) 短所[たんしょ] は 何[なん] です か。: What is your weak point?
      - (min) 何度[なんど] も 確認[かくにん]する ので、時間[じかん] が かかる こと です。今日[きょう] も 道[みち] が 心配[しんぱい] で、一時間[いちじかん] 前[まえ] に 着[つ]きました。: I check things again and again, so I take time. Today too I was worried about the way and arrived an hour early.
      - (woman) 知[し]って います よ。店[みせ] の 前[まえ] の ごみ を 拾[ひろ]って いた でしょう。窓[まど] から 見[み]えました。: I know. You were picking up litter in front of the restaurant. I saw from the window.
      - (min) すみません、気[き] に なった もの です から。: I'm sorry, it was bothering me.
      - (woman) 決定[けってい] は 来週[らいしゅう] です が、私[わたし] は それ を 長所[ちょうしょ] の ほう に 書[か]いて おきます。: The decision is next week, but I'll write that down under strong points.
    questions:
      - ask: ミン さん が 転職[てんしょく]したい の は なぜ です か。
        right: 客[きゃく] の 近[ちか]く で 料理[りょうり] を 作[つく]りたい から
        wrong:
          - 工場[こうじょう] の 待遇[たいぐう] が よくない から
          - 衛生[えいせい] の 知識[ちしき] を 得[え]たい から
          - 友人[ゆうじん] に この 店[みせ] を 勧[すす]められた から
        evidence: 2
      - ask: 女[おんな]の人[ひと] は 何[なに] を 高[たか]く 評価[ひょうか]しました か。
        right: 店[みせ] の 前[まえ] を きれい に した こと
        wrong:
          - 道[みち] を 何度[なんど] も 調[しら]べた こと
          - 店[みせ] の 窓[まど] を 掃除[そうじ]した こと
          - ミャンマー の 料理[りょうり] が 作[つく]れる こと
        evidence: 7
checked: 何[なん] 方[かた] 間[あいだ] 四年[よねん]
