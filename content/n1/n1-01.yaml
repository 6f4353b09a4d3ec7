words:
  半年:
    - half a year | setengah tahun | နှစ်ဝက်
    - 入社[にゅうしゃ]して 半年[はんとし] たつ=経つ と、有給[ゆうきゅう] 休暇[きゅうか] が 取[と]れる。: Half a year after joining, you can take paid leave.
  去る:
    - to leave; to depart | meninggalkan; berlalu | ထွက်ခွာသည်
    - 先輩[せんぱい] は 誰[だれ] にも 理由[りゆう] を 言[い]わず に 会社[かいしゃ] を 去[さ]った。: My senior left the company without telling anyone why.
  喜び:
    - joy | kegembiraan | ဝမ်းသာမှု
    - 人[ひと] の 役[やく] に 立[た]つ こと に 喜[よろこ]び を 感[かん]じます。: I find joy in being of use to people.
  高める:
    - to raise; to heighten | meningkatkan | မြှင့်တင်သည်
    - 専門[せんもん] の 能力[のうりょく] を 高[たか]める ため に 大学院[だいがくいん] へ 進[すす]んだ。: I went to graduate school to raise my professional ability.
  知り合う:
    - to get to know each other | berkenalan | သိကျွမ်းလာသည်
    - 今[いま] の 社長[しゃちょう] と は 山[やま] で 知[し]り合[あ]った。: I got to know my present boss on a mountain.
  辞職:
    - resignation | pengunduran diri | ရာထူးမှ နုတ်ထွက်ခြင်း
    - 社長[しゃちょう] は 事故[じこ] の 責任[せきにん] を 取[と]って 辞職[じしょく]した。: The president took responsibility for the accident and resigned.
  従来:
    - up to now; conventional | selama ini; konvensional | ယခင်ကတည်းက; အစဉ်အလာ
    - 従来[じゅうらい] の やり方[かた] では、もう 人[ひと] が 集[あつ]まらない。: The way we have always done it no longer brings in applicants.
  若手:
    - younger staff | tenaga muda | လူငယ်ဝန်ထမ်း
    - この 仕事[しごと] は ベテラン より 若手[わかて] に 任[まか]せたい。: I want to give this job to the younger staff rather than the veterans.
  幹部:
    - senior management | jajaran pimpinan | ထိပ်ပိုင်း အုပ်ချုပ်သူများ
    - 最終[さいしゅう] 面接[めんせつ] には 会社[かいしゃ] の 幹部[かんぶ] が 並[なら]んで いた。: The company's senior managers were lined up at the final interview.
  一切:
    - (not) at all; entirely | sama sekali (tidak) | လုံးဝ (မ…)
    - 紹介[しょうかい] の 手数料[てすうりょう] は 一切[いっさい] かかりません。: There is no introduction fee at all.
  向上:
    - improvement | peningkatan | တိုးတက်မြင့်မားလာခြင်း
    - 毎月[まいつき] の 研修[けんしゅう] で サービス の 質[しつ] が 向上[こうじょう]した。: Monthly training has improved the quality of the service.
  部門:
    - division; category | divisi; kategori | ဌာနစု; ကဏ္ဍ
    - 来年[らいねん] から 開発[かいはつ] 部門[ぶもん] で 働[はたら]く こと に なった。: I am to work in the development division from next year.
  経緯:
    - how it came about | kronologi; latar kejadian | ဖြစ်စဉ် အကြောင်းစုံ
    - 日本[にほん] で 働[はたら]く こと に なった 経緯[けいい] を 話[はな]して ください。: Please tell us how you came to work in Japan.
  報酬:
    - remuneration | imbalan | အခကြေးငွေ
    - 翻訳[ほんやく] の 報酬[ほうしゅう] は 月末[げつまつ] に 支払[しはら]われる。: The fee for the translation is paid at the end of the month.
  地元:
    - home area; local | daerah asal; setempat | ဇာတိဒေသ; ဒေသခံ
    - 東京[とうきょう] の 大学[だいがく] を 出[で]て、地元[じもと] の 銀行[ぎんこう] に 就職[しゅうしょく]した。: After university in Tokyo, I joined a bank in my home town.
  意向:
    - wishes; inclination | kehendak | သဘောဆန္ဒ
    - 転勤[てんきん] は 本人[ほんにん] の 意向[いこう] を 聞[き]いて から 決[き]めます。: We decide on transfers after hearing the person's own wishes.
  軌道:
    - track; orbit | jalur; orbit | လမ်းကြောင်း; ပတ်လမ်း
    - 三年[さんねん] かかって、やっと 仕事[しごと] が 軌道[きどう] に 乗[の]った。: It took three years, but my work is on track at last.
  公募:
    - open recruitment | seleksi terbuka | အများပြည်သူထံ လျှောက်လွှာခေါ်ခြင်း
    - 市[し] は 新[あたら]しい 図書館[としょかん] の 職員[しょくいん] を 公募[こうぼ]して いる。: The city is openly recruiting staff for the new library.
  所属:
    - belonging (to a group) | keanggotaan (unit) | အဖွဲ့တွင် ပါဝင်ခြင်း
    - 現在[げんざい] は 営業[えいぎょう] 部[ぶ] に 所属[しょぞく]して おります。: At present I belong to the sales department.
  定年:
    - retirement age | usia pensiun | ပင်စင်ယူရမည့် အသက်
    - 父[ちち] は 来年[らいねん] 六十五歳[ろくじゅうごさい] で 定年[ていねん] を 迎[むか]える。: My father reaches retirement age next year, at sixty-five.
  未定:
    - not yet decided | belum ditentukan | မဆုံးဖြတ်ရသေး
    - 採用[さいよう] は 決[き]まった が、働[はたら]く 場所[ばしょ] は まだ 未定[みてい] だ。: I have been hired, but where I will work is still undecided.
  辞表:
    - letter of resignation | surat pengunduran diri | နုတ်ထွက်စာ
    - 一晩[ひとばん] 考[かんが]えて、翌朝[よくあさ] 部長[ぶちょう] に 辞表[じひょう] を 出[だ]した。: I thought it over for a night and handed my boss my resignation in the morning.
  優遇:
    - preferential treatment | perlakuan istimewa | ဦးစားပေး အခွင့်အရေး
    - 資格[しかく] を お 持[も]ち の 方[かた] は 給与[きゅうよ] の 面[めん] で 優遇[ゆうぐう]します。: Applicants with a qualification are given better pay.
  契機:
    - trigger; occasion | pemicu; momentum | အစပျိုးပေးသည့် အကြောင်း
    - 入院[にゅういん] が、働[はたら]き方[かた] を 見直[みなお]す 契機[けいき] と なった。: A stay in hospital was the trigger for rethinking how I work.
  育成:
    - nurturing (people) | pembinaan | ပြုစုပျိုးထောင်ခြင်း
    - あの 会社[かいしゃ] は 人材[じんざい] の 育成[いくせい] に 力[ちから] を 入[い]れて いる。: That company puts real effort into developing its people.
  充実:
    - fullness; fulfilment | kelengkapan; kepuasan | ပြည့်စုံခြင်း; ကျေနပ်အားရခြင်း
    - 転職[てんしょく]して から、忙[いそが]しい が 充実[じゅうじつ]した 毎日[まいにち] だ。: Since changing jobs, my days have been busy but fulfilling.
  解雇:
    - dismissal | pemecatan | အလုပ်ဖြုတ်ခြင်း
    - 正当[せいとう] な 理由[りゆう] が なければ、社員[しゃいん] を 解雇[かいこ]する こと は できない。: An employee cannot be dismissed without good reason.
  上位:
    - high rank | peringkat atas | ထိပ်ပိုင်းအဆင့်
    - 筆記[ひっき] 試験[しけん] の 上位[じょうい] 十人[じゅうにん] が 面接[めんせつ] に 進[すす]める。: The top ten in the written test can go on to interview.
  職務:
    - job duties | tugas jabatan | လုပ်ငန်းတာဝန်
    - 契約[けいやく] の 前[まえ] に、職務[しょくむ] の 内容[ないよう] を よく 確[たし]かめよう。: Check the duties of the job carefully before you sign.
  若干:
    - slightly; a few | sedikit; beberapa | အနည်းငယ်
    - 給料[きゅうりょう] は 若干[じゃっかん] 下[さ]がる が、休[やす]み は 増[ふ]える。: The pay is slightly lower, but there is more time off.
  抱負:
    - aspirations | tekad; cita-cita | ရည်မှန်းချက်
    - 新入社員[しんにゅうしゃいん] が 一人[ひとり] ずつ 今後[こんご] の 抱負[ほうふ] を 述[の]べた。: One by one, the new employees stated their aspirations.
  正規:
    - regular; official | tetap; resmi | အမြဲတမ်း; တရားဝင်
    - アルバイト から 正規[せいき] の 社員[しゃいん] に なれた。: I went from part-timer to regular employee.
  技能:
    - practical skill | keterampilan teknis | လက်တွေ့ ကျွမ်းကျင်မှု
    - 工場[こうじょう] で 身[み] に つけた 技能[ぎのう] を 国[くに] でも 生[い]かしたい。: I want to use the skills I gained at the factory back home too.
  駆使:
    - full command; full use | pemanfaatan secara mahir | ကျွမ်းကျင်စွာ အသုံးချခြင်း
    - 彼女[かのじょ] は 英語[えいご] と 日本語[にほんご] を 駆使[くし]して 交渉[こうしょう] を まとめた。: She made full use of her English and Japanese to close the deal.
  進路:
    - future path; course | arah masa depan; haluan | ရှေ့ဆက်မည့် လမ်းကြောင်း
    - 就職[しゅうしょく] か 進学[しんがく] か、卒業[そつぎょう] 後[ご] の 進路[しんろ] に 迷[まよ]って いる。: I can't decide which path to take after graduating, work or further study.
  肩書き:
    - job title | titel; sebutan jabatan | ရာထူးအမည်
    - 名刺[めいし] の 肩書[かたが]き は 立派[りっぱ] だ が、部下[ぶか] は 一人[ひとり] も いない。: The title on my card is grand, but nobody reports to me.
  募る:
    - to call for; to grow stronger | menggalang; kian menjadi | ဖိတ်ခေါ်စုဆောင်းသည်; ပိုပြင်းလာသည်
    - 会社[かいしゃ] は 海外[かいがい] 研修[けんしゅう] の 希望者[きぼうしゃ] を 募[つの]って いる。: The company is calling for people who want to train abroad.
  養成:
    - training (of professionals) | pendidikan tenaga ahli | ပညာရှင် လေ့ကျင့်မွေးထုတ်ခြင်း
    - 姉[あね] は 看護師[かんごし] を 養成[ようせい]する 学校[がっこう] で 教[おし]えて いる。: My sister teaches at a school that trains nurses.
  赴任:
    - taking up a posting | berangkat ke tempat tugas | တာဝန်ကျရာသို့ ပြောင်းရွှေ့ခြင်း
    - 四月[しがつ] に ジャカルタ 支店[してん] へ 赴任[ふにん]します。: I take up my post at the Jakarta branch in April.
  好ましい:
    - desirable; favourable | baik; diharapkan | နှစ်လိုဖွယ်ကောင်းသော
    - 面接[めんせつ] で 前[まえ] の 会社[かいしゃ] を 悪[わる]く 言[い]う の は 好[この]ましくない。: It is not desirable to speak ill of your last company at an interview.
  稼ぎ:
    - earnings | penghasilan | ရှာဖွေရငွေ
    - 稼[かせ]ぎ の 半分[はんぶん] は 国[くに] の 家族[かぞく] に 送[おく]って いる。: I send half my earnings to my family back home.
  適応:
    - adaptation | adaptasi | လိုက်လျောညီထွေ ဖြစ်ခြင်း
    - 新[あたら]しい 環境[かんきょう] に 適応[てきおう]する まで 半年[はんとし] かかった。: It took me six months to adapt to the new environment.
  年俸:
    - annual salary | gaji tahunan | နှစ်ချုပ်လစာ
    - その 選手[せんしゅ] は 年俸[ねんぽう] 一億円[いちおくえん] で 契約[けいやく]した。: The player signed for an annual salary of a hundred million yen.
  過酷:
    - harsh; gruelling | sangat berat; keras | အလွန်ကြမ်းတမ်းသော
    - 真夏[まなつ] の 工事[こうじ] 現場[げんば] は 過酷[かこく] な 環境[かんきょう] だ。: A building site in midsummer is a harsh environment.
  遂げる:
    - to achieve | mencapai; mewujudkan | အထမြောက်အောင် လုပ်သည်
    - 小[ちい]さな 工場[こうじょう] は 十年[じゅうねん] で 大[おお]きな 成長[せいちょう] を 遂[と]げた。: The small factory achieved great growth in ten years.
  役職:
    - managerial post | jabatan struktural | အုပ်ချုပ်မှု ရာထူး
    - 課長[かちょう] 以上[いじょう] の 役職[やくしょく] に 就[つ]く と 手当[てあて] が 出[で]る。: You get an allowance once you hold a post of section chief or above.
  転機:
    - turning point | titik balik | ဘဝအလှည့်အပြောင်း
    - あの 先生[せんせい] と の 出会[であ]い が 人生[じんせい] の 転機[てんき] に なった。: Meeting that teacher was a turning point in my life.
  模索:
    - groping for; exploring | mencari-cari (jalan) | စမ်းတဝါးဝါး ရှာဖွေခြင်း
    - 自分[じぶん] に 合[あ]った 働[はたら]き方[かた] を 今[いま] も 模索[もさく]して いる。: I am still feeling my way towards a style of work that suits me.
  異動:
    - internal transfer | mutasi kerja | ဌာနပြောင်းခြင်း
    - 春[はる] に 営業[えいぎょう] から 経理[けいり] へ 異動[いどう]した。: In spring I was transferred from sales to accounts.
  培う:
    - to cultivate (ability) | memupuk | ပျိုးထောင်ယူသည်
    - 現場[げんば] で 培[つちか]った 経験[けいけん] が 私[わたし] の 強[つよ]み です。: My strength is the experience I have built up on the ground.
  新卒:
    - new graduate | lulusan baru | ကျောင်းပြီးခါစသူ
    - 今年[ことし] は 新卒[しんそつ] を 五人[ごにん] 採用[さいよう]する 予定[よてい] だ。: We plan to hire five new graduates this year.
  出世:
    - getting ahead | sukses dalam karier | ရာထူးတက် ကြီးပွားခြင်း
    - 兄[あに] は 出世[しゅっせ] より 家族[かぞく] と の 時間[じかん] を 選[えら]んだ。: My brother chose time with his family over getting ahead.
  秀でる:
    - to excel | unggul | ထူးချွန်သည်
    - 彼[かれ] は 語学[ごがく] に 秀[ひい]でて いて、通訳[つうやく] も できる。: He excels at languages and can even interpret.
  勧誘:
    - soliciting; inviting to join | ajakan; bujukan | စည်းရုံးဆွဲဆောင်ခြင်း
    - 保険[ほけん] の 勧誘[かんゆう] の 電話[でんわ] が 何度[なんど] も かかって くる。: I keep getting calls trying to sell me insurance.
  挫折:
    - setback; giving up | kegagalan; patah di tengah jalan | တစ်ဝက်တစ်ပျက် ကျရှုံးခြင်း
    - 試験[しけん] に 落[お]ちて、初[はじ]めて 挫折[ざせつ] を 味[あじ]わった。: Failing the exam gave me my first taste of defeat.
  共働き:
    - both spouses working | suami istri bekerja | လင်မယားနှစ်ဦးလုံး အလုပ်လုပ်ခြင်း
    - うち は 共働[ともばたら]き な ので、家事[かじ] は 半分[はんぶん] ずつ だ。: We both work, so we each do half the housework.
  把握:
    - grasp (of a situation) | pemahaman (situasi) | အခြေအနေကို သိရှိနားလည်ခြင်း
    - まず 現場[げんば] の 状況[じょうきょう] を 正確[せいかく] に 把握[はあく]したい。: First I want an accurate grasp of the situation on site.
  嘱託:
    - contract staff | pegawai kontrak khusus | စာချုပ်ဖြင့် ခန့်ထားသူ
    - 定年[ていねん] の 後[あと] も 嘱託[しょくたく] として 週[しゅう] に 三日[みっか] 働[はたら]いて いる。: Even after retiring I work three days a week on contract.
  臨む:
    - to face (an occasion) | menghadapi | ရင်ဆိုင်ဝင်ရောက်သည်
    - 十分[じゅうぶん] に 準備[じゅんび] を して 面接[めんせつ] に 臨[のぞ]んだ。: I went into the interview fully prepared.
  未熟:
    - inexperienced; immature | belum mahir; belum matang | မကျွမ်းကျင်သေးသော; မရင့်ကျက်သော
    - まだ 未熟[みじゅく] です が、一生懸命[いっしょうけんめい] 頑張[がんば]ります。: I am still inexperienced, but I will do my very best.
  漠然:
    - vague | samar-samar | ဝေဝေဝါးဝါး
    - 将来[しょうらい] に 漠然[ばくぜん] と した 不安[ふあん] を 感[かん]じる。: I feel a vague unease about the future.
  享受:
    - enjoying (a benefit) | menikmati (manfaat) | အကျိုးခံစားခြင်း
    - 誰[だれ] も が 同[おな]じ 権利[けんり] を 享受[きょうじゅ]できる 職場[しょくば] に したい。: I want a workplace where everyone can enjoy the same rights.
  従事:
    - being engaged in (work) | berkecimpung | လုပ်ငန်းတွင် ပါဝင်လုပ်ကိုင်ခြင်း
    - 五年間[ごねんかん]、介護[かいご] の 仕事[しごと] に 従事[じゅうじ]して まいりました。: I have been engaged in care work for five years.
  貫く:
    - to stick to; to pierce | memegang teguh; menembus | အဆုံးထိ ကိုင်စွဲသည်; ထုတ်ချင်းဖောက်သည်
    - 周[まわ]り に 反対[はんたい]されて も、自分[じぶん] の 考[かんが]え を 貫[つらぬ]いた。: Even when those around me objected, I stuck to my view.
  随時:
    - at any time; as needed | sewaktu-waktu | အချိန်မရွေး
    - 応募[おうぼ] に 締[し]め切[き]り は なく、随時[ずいじ] 受[う]け付[つ]けて います。: There is no deadline; we accept applications at any time.
  葛藤:
    - inner conflict | konflik batin | စိတ်တွင်း လွန်ဆွဲမှု
    - 帰国[きこく] する か 残[のこ]る か、心[こころ] の 中[なか] に 葛藤[かっとう] が あった。: I was torn inside between going home and staying.
  安泰:
    - secure; assured | aman; terjamin | စိတ်ချရသော; တည်ငြိမ်လုံခြုံသော
    - 大[おお]きな 会社[かいしゃ] に 入[はい]れば 一生[いっしょう] 安泰[あんたい] という 時代[じだい] は 終[お]わった。: The days when joining a big company made you secure for life are over.
  両立:
    - managing both | menjalani keduanya | နှစ်ခုလုံး မျှတအောင် လုပ်ခြင်း
    - 仕事[しごと] と 子育[こそだ]て の 両立[りょうりつ] は 簡単[かんたん] ではない。: Balancing work and raising children is not easy.
  人一倍:
    - more than others | melebihi orang lain | သူများထက် ပို၍
    - 彼女[かのじょ] は 責任感[せきにんかん] が 人一倍[ひといちばい] 強[つよ]い。: She has a stronger sense of responsibility than most.
  割り切る:
    - to accept pragmatically | menerima secara praktis | လက်တွေ့ကျကျ သဘောထားသည်
    - これ も 仕事[しごと] だ と 割[わ]り切[き]って、頭[あたま] を 下[さ]げた。: I told myself it was just part of the job, and apologised.
  年功序列:
    - seniority system | sistem senioritas | လုပ်သက်အလိုက် ရာထူးတိုးစနစ်
    - 年功序列[ねんこうじょれつ] の 会社[かいしゃ] では、長[なが]く 勤[つと]める ほど 給料[きゅうりょう] が 上[あ]がる。: Under a seniority system, the longer you stay, the more you are paid.
  真摯:
    - earnest; sincere | tulus dan serius | ရိုးသားလေးနက်သော
    - どんな 仕事[しごと] にも 真摯[しんし] に 取[と]り組[く]む 姿勢[しせい] が 評価[ひょうか]された。: She was valued for tackling every task in earnest.
  必須:
    - required; essential | wajib | မဖြစ်မနေ လိုအပ်သော
    - 配達[はいたつ] の 仕事[しごと] には 運転[うんてん] 免許[めんきょ] が 必須[ひっす] だ。: A driving licence is required for delivery work.
  見失う:
    - to lose sight of | kehilangan jejak | မျက်ခြည်ပြတ်သည်
    - 忙[いそが]しすぎて、本来[ほんらい] の 目標[もくひょう] を 見失[みうしな]って いた。: I was so busy that I had lost sight of my original goal.
  ブランク:
    - career gap | masa vakum | အလုပ်နားထားသည့် ကာလ
    - 育児[いくじ] で 三年[さんねん] の ブランク が あります。: I have a three-year gap from looking after my child.
  福利厚生:
    - employee benefits | fasilitas kesejahteraan karyawan | ဝန်ထမ်း သက်သာချောင်ချိရေး
    - 寮[りょう] や 食堂[しょくどう] など、福利厚生[ふくりこうせい] が 充実[じゅうじつ]して いる。: The benefits are generous, with a dormitory and a canteen.
  卓越:
    - being outstanding | keunggulan luar biasa | သာလွန်ထူးကဲခြင်း
    - その 職人[しょくにん] は 卓越[たくえつ]した 技術[ぎじゅつ] で 世界[せかい] に 知[し]られて いる。: The craftsman is known worldwide for his outstanding technique.
  赴く:
    - to proceed to | pergi menuju | သွားရောက်သည်
    - 調査[ちょうさ] の ため、自[みずか]ら 現地[げんち] に 赴[おもむ]いた。: She went to the site herself to investigate.
  コネ:
    - personal connections | koneksi; orang dalam | အဆက်အသွယ်; အသိအကျွမ်း
    - 親[おや] の コネ で 入社[にゅうしゃ]した と 思[おも]われたくない。: I don't want people to think I got in through my parents' connections.
  輩出:
    - producing (talented people) | melahirkan (tokoh) | ထူးချွန်သူများ မွေးထုတ်ခြင်း
    - この 学校[がっこう] は 多[おお]く の 技術者[ぎじゅつしゃ] を 輩出[はいしゅつ]して きた。: This school has turned out many engineers.
  斡旋:
    - acting as go-between | perantaraan; penyaluran | ကြားခံ ဆောင်ရွက်ပေးခြင်း
    - 学校[がっこう] が 留学生[りゅうがくせい] に アルバイト を 斡旋[あっせん]して くれる。: The school finds part-time jobs for its foreign students.
  思い直す:
    - to think better of it | berubah pikiran | ပြန်စဉ်းစားပြီး စိတ်ပြောင်းသည်
    - 辞[や]める つもり だった が、思[おも]い直[なお]して 続[つづ]ける こと に した。: I meant to quit, but thought better of it and decided to stay.
  搾取:
    - exploitation | eksploitasi | ခေါင်းပုံဖြတ်ခြင်း
    - 安[やす]い 給料[きゅうりょう] で 労働者[ろうどうしゃ] を 搾取[さくしゅ]する 会社[かいしゃ] は 許[ゆる]せない。: I cannot forgive companies that exploit workers on low pay.
  あえて:
    - deliberately; daringly | sengaja (meski sulit) | တမင်တကာ
    - 成長[せいちょう]する ため に、あえて 難[むずか]しい 道[みち] を 選[えら]んだ。: I deliberately chose the harder road in order to grow.
  潔い:
    - graceful (in defeat) | berjiwa kesatria | ပြတ်သားရဲရင့်သော
    - 言[い]い訳[わけ] を せず に 失敗[しっぱい] を 認[みと]める と は、潔[いさぎよ]い 人[ひと] だ。: How graceful of him to admit his failure without excuses.
  スキル:
    - job skill | keahlian | အလုပ်စွမ်းရည်
    - 転職[てんしょく] に 備[そな]えて パソコン の スキル を 磨[みが]いて いる。: I am polishing my computer skills ready for a change of job.
  引き抜く:
    - to headhunt; to pull out | membajak (karyawan); mencabut | ဝန်ထမ်းကို ဆွဲခေါ်သည်; ဆွဲနုတ်သည်
    - 優秀[ゆうしゅう] な 先輩[せんぱい] が ライバル の 会社[かいしゃ] に 引[ひ]き抜[ぬ]かれた。: A talented senior colleague was headhunted by a rival firm.
  貪欲:
    - greedy; hungry for | rakus; haus akan | လောဘကြီးသော; အငမ်းမရ
    - 新人[しんじん] は 先輩[せんぱい] の 技術[ぎじゅつ] を 貪欲[どんよく] に 吸収[きゅうしゅう]して いる。: The newcomer is hungrily absorbing her seniors' techniques.
  見習い:
    - apprentice | pekerja magang | အလုပ်သင်
    - 最初[さいしょ] の 半年[はんとし] は 見習[みなら]い として 皿[さら] ばかり 洗[あら]った。: For the first six months, as an apprentice, I only washed dishes.
  双璧:
    - the two greatest | dua yang terunggul | အထူးချွန်ဆုံး နှစ်ဦး
    - この 二[ふた]つ の 会社[かいしゃ] は 業界[ぎょうかい] の 双璧[そうへき] と 呼[よ]ばれて いる。: These companies are called the two giants of the industry.
  手応え:
    - sense that it went well | firasat berhasil; respons | အဆင်ပြေမည်ဟု ခံစားရမှု
    - 今日[きょう] の 面接[めんせつ] には 確[たし]か な 手応[てごた]え が あった。: I had a real sense that today's interview went well.
  旺盛:
    - vigorous; hearty | menggebu-gebu | ထက်သန်ပြင်းပြသော
    - 好奇心[こうきしん] が 旺盛[おうせい] な 人[ひと] を 求[もと]めて います。: We are looking for people with a lively curiosity.
  携える:
    - to carry with one | membawa serta | ယူဆောင်သွားသည်
    - 先生[せんせい] の 手紙[てがみ] を 携[たずさ]えて、会社[かいしゃ] を 訪[たず]ねた。: I called on the company, carrying a letter from my teacher.
  前もって:
    - beforehand | terlebih dahulu | ကြိုတင်၍
    - 遅[おく]れる 場合[ばあい] は、前[まえ]もって ご 連絡[れんらく] ください。: If you are going to be late, please let us know beforehand.
  遜色:
    - inferiority (by comparison) | kekurangan (jika dibandingkan) | ယှဉ်လျှင် ညံ့သည့်အချက်
    - 彼[かれ] の 料理[りょうり] は プロ と 比[くら]べて も 遜色[そんしょく] が ない。: His cooking is in no way inferior to a professional's.
kanji:
  従:
    - obey | patuh | နာခံ
    - At each <step> the servant's <feelers> twitch for orders as he carries his master's <bolt of cloth>. He lives to <obey>.
  幹:
    - trunk | batang pohon | ပင်စည်
    - At <ten>, still <early>, a <person> hangs the washing to <dry> from the thickest part of the tree, its <trunk>.
  緯:
    - weft | benang pakan | ဖောက်ချည်
    - Pull a <thread> from side to side across a <tanned hide>, like a line of latitude round the globe. That is the <weft>.
  酬:
    - reward | imbalan | ဆုလာဘ်
    - A <sake jar> from every <province> arrives at the hero's door as his <reward>.
  属:
    - belong | termasuk | သက်ဆိုင်
    - The <lying body> has a <slash> down the <middle> and one <paw print> beside it. To which beast does the print <belong>?
  契:
    - pledge | ikrar | ကတိ
    - Two traders notch a <leafy stalk> with a <sword> to seal a <big> deal. The notches are their <pledge>.
  充:
    - fill | mengisi | ဖြည့်
    - Lift the <lid> and push in one rice <triangle> after another until your <legs> buckle under the box you <fill>.
  養:
    - nourish | memelihara | ကျွေးမွေး
    - Keep a <sheep> and the family will always <eat>. You feed it, and it is there to <nourish>.
  赴:
    - proceed | menuju | သွားရောက်
    - The engineer starts to <run> when she hears of a <crack> in the dam. To the site she must <proceed>.
  稼:
    - earn | mencari nafkah | ငွေရှာ
    - Every <rice stalk> you carry home to the <house> is a little more that you <earn>.
  俸:
    - salary | gaji | လစာ
    - Each month a <person> comes to <offer up> an envelope with both hands. It is your <salary>.
  酷:
    - cruel | kejam | ရက်စက်
    - To show thirsty workers a <sake jar> and then <announce> that it is empty is simply <cruel>.
  秀:
    - excel | unggul | ထူးချွန်
    - One <rice stalk> grows so tall that the <slack string> marking the field cannot reach it. Even plants can <excel>.
  挫:
    - sprain | terkilir | အဆစ်လွဲ
    - A <hand> shoves one <person> into another <person>, and both hit the <soil> with a <sprain>.
  把:
    - seize | mencengkeram | ဖမ်းဆုပ်
    - Plunge your <hand> into the <swirl> of the whirlpool. There is one fish to <seize>.
  握:
    - grip | menggenggam | ဆုပ်ကိုင်
    - The chef's <hand> in the sushi <shop> shapes each ball of rice with one firm <grip>.
  嘱:
    - commission | menugasi | တာဝန်အပ်
    - By word of <mouth> they ask you to <belong> to the team for one job only. It is a <commission>.
  臨:
    - attend | menghadiri | တက်ရောက်
    - The <retainer> opens the crate with a <slash> and checks the <goods>, every <one>. Such a job he must personally <attend>.
  漠:
    - desert | gurun | သဲကန္တာရ
    - You search for <water> until <dusk> and see only the vague, endless <desert>.
  享:
    - enjoy | menikmati | ခံစား
    - Lift the <lid> of the sweet jar and fill the <mouth> of a <child>. Now watch her <enjoy>.
  貫:
    - pierce | menembus | ထိုးဖောက်
    - To make a necklace, <mother> takes a needle, and each <shell> she will <pierce>.
  随:
    - follow along | mengiringi | လိုက်ပါ
    - Over the <hill> you <have> only one <road>, so everyone must <follow along>.
  葛:
    - kudzu vine | tanaman kudzu | ကူဇူနွယ်
    - This <grass> races towards the <sun> and will <hug> any <person> who stands still. It is the <kudzu vine>.
  藤:
    - wisteria | wisteria | ဝစ္စတီးရီးယားပန်း
    - On the <grass> under the <moon>, a <husband> pours <water> on his wife's beloved <wisteria>.
  泰:
    - tranquil | tenteram | ငြိမ်းချမ်း
    - For <three> hours a <person> floats on the <water>, perfectly <tranquil>.
  功:
    - achievement | jasa | စွမ်းဆောင်ချက်
    - Put all your <power> into your <craft>, and the result is an <achievement>.
  序:
    - sequence | urutan | အစီအစဉ်
    - In the <shed>, lay out the tools <beforehand> in their proper <sequence>.
  摯:
    - earnest | sungguh-sungguh | လေးနက်
    - He reaches out to <grasp> your <hand> and will not let go until you see that he is <earnest>.
  須:
    - must | harus | မဖြစ်မနေ
    - Before an interview, shave the <bristles> off your <head>, chin and all. It is a <must>.
  卓:
    - desk | meja | စားပွဲ
    - At the <crack> of dawn, very <early>, the best student is already at her <desk>.
  輩:
    - fellow | rekan | လုပ်ဖော်ကိုင်ဖက်
    - You climb into the <wrong> <car> after work, but the driver only laughs. He is your <fellow>.
  旋:
    - revolve | berputar | လည်ပတ်
    - Cut <one> <slash> in a <bolt of cloth>, pull in one <direction>, and watch the roll <revolve>.
  搾:
    - squeeze | memeras | ညှစ်
    - With <hand> and <adze>, chop a <hole> in the fruit, and then <squeeze>.
  貪:
    - covet | tamak | တပ်မက်
    - I want that <shell> money, and I want it <now>! That is what it is to <covet>.
  璧:
    - jade disc | cakram giok | ကျောက်စိမ်းပြား
    - In the tomb, a <lying body> holds in its <mouth>, among <spicy> herbs, a flawless <jewel>. It is a <jade disc>.
  旺:
    - thriving | subur | စည်ပင်
    - When the <sun> shines on the <king>, the whole land is <thriving>.
  遜:
    - defer | mengalah | နှိမ့်ချ
    - A polite <grandchild> steps to the side of the <road> for the elders, happy to <defer>.
grammar:
  o-hete:
    means: after passing through (stages, time) | setelah melalui | အဆင့်ဆင့် ဖြတ်သန်းပြီးနောက်
    forms: 経[へ]て
    formation: noun + を 経[へ]て
    explain: を 経[へ]て names a stage, a procedure or a long stretch of time that was passed on the way to a result. It is formal, and is the usual way to sum up a career or a selection process.
    mistake:
      wrong: 三回[さんかい] の 面接[めんせつ] に 経[へ]て 採用[さいよう]された。
      right: 三回[さんかい] の 面接[めんせつ] を 経[へ]て 採用[さいよう]された。
      why: What you pass through takes を.
    neighbour:
      〜を 通[とお]して: を 通[とお]して names the means or go-between. を 経[へ]て names a stage that is now behind you.
    examples:
      - 二年[にねん] の 見習[みなら]い 期間[きかん] <を 経[へ]て>、正規[せいき] の 社員[しゃいん] に なった。: After two years as an apprentice, I became a regular employee.
      - 彼女[かのじょ] は 銀行[ぎんこう] 勤務[きんむ] <を 経[へ]て>、作家[さっか] に なった。: She became a writer after a spell working at a bank.
      - 二十年[にじゅうねん] の 時[とき] <を 経[へ]て>、二人[ふたり] は 同[おな]じ 職場[しょくば] に 戻[もど]った。: After twenty years had passed, the two returned to the same workplace.
    exercises:
      - choose:
          書類[しょるい] 審査[しんさ] <を 経[へ]て>、面接[めんせつ] に 進[すす]みます。: You go on to interview after passing through the screening of documents.
        wrong:
          を 問[と]わず: を 問[と]わず means "regardless of".
          を めぐって: を めぐって names the subject of a dispute.
      - choose:
          長[なが]い 議論[ぎろん] <を 経[へ]て>、制度[せいど] が 変[か]わった。: The system changed after going through a long debate.
        wrong:
          に 先立[さきだ]って: This would put the change before the debate.
          を 除[のぞ]いて: を 除[のぞ]いて means "except for".
      - order:
          彼[かれ] は <多[おお]く の / 挫折[ざせつ] / を / 経[へ]て> 成長[せいちょう]した。: He grew by going through many setbacks.
      - spot:
          研修[けんしゅう] <を> 経[へ]て、各地[かくち] の 支店[してん] に 赴任[ふにん]する。: After going through training, they are posted to branches around the country.
        error: で
        why: 経[へ]て takes を, like other verbs of passing through.
  naradewa:
    means: possible only with; unique to | khas; hanya ada pada | …မှာသာ ရနိုင်တဲ့
    forms: ならでは
    formation: noun + ならでは の + noun; noun + ならでは だ
    explain: ならでは praises something that only this person, place or thing could offer. It follows a noun directly, and takes の before another noun. It is seldom used for faults.
    mistake:
      wrong: 地元[じもと] ならでは 味[あじ] を 楽[たの]しんだ。
      right: 地元[じもと] ならでは の 味[あじ] を 楽[たの]しんだ。
      why: ならでは needs の before a noun.
    neighbour:
      〜らしい: らしい says that something is typical. ならでは says that nobody else could offer it.
    examples:
      - 若手[わかて] <ならでは> の 発想[はっそう] に 期待[きたい]して います。: We are hoping for the kind of ideas that only young staff have.
      - 社長[しゃちょう] と 毎日[まいにち] 話[はな]せる の は、小[ちい]さな 会社[かいしゃ] <ならでは> だ。: Talking to the president every day is something only a small firm offers.
      - 富士山[ふじさん] を 見[み]ながら の 通勤[つうきん] は、静岡[しずおか] <ならでは> の 楽[たの]しみ だ。: Commuting with a view of Fuji is a pleasure unique to Shizuoka.
    exercises:
      - choose:
          これ は 経験者[けいけんしゃ] <ならでは> の 意見[いけん] だ。: This is an opinion that only someone with experience could give.
        wrong:
          向[む]け: 向[む]け means "aimed at".
          抜[ぬ]き: 抜[ぬ]き means "leaving out".
      - choose:
          手作[てづく]り <ならでは> の 温[あたた]かさ が ある。: It has a warmth that only handmade things have.
        wrong:
          だらけ: だらけ means "covered in" something unwanted.
          どころ: どころ rejects an idea, as in どころ ではない.
      - spot:
          外国人[がいこくじん] ならでは <の> 見方[みかた] を 仕事[しごと] に 生[い]かす。: I use at work a viewpoint that only a foreigner has.
        error: な
        why: ならでは joins a noun with の, not な.
      - order:
          これ は <プロ / ならでは / の / 技術[ぎじゅつ]> だ。: This is technique that only a professional has.
  katawara:
    means: alongside (one's main work) | di samping (pekerjaan utama) | ပင်မအလုပ်နဲ့ တစ်ဖက်မှာ
    forms: かたわら
    formation: dictionary form, noun + の → + かたわら
    explain: かたわら says that someone keeps up a second activity alongside a main occupation, over months or years. The main occupation comes first. It is a written word, common in profiles.
    mistake:
      wrong: テレビ を 見[み]る かたわら、ご飯[はん] を 食[た]べた。
      right: テレビ を 見[み]ながら、ご飯[はん] を 食[た]べた。
      why: Two actions at the same moment take ながら. かたわら is for long-term pursuits.
    neighbour:
      〜ながら: ながら can join any two actions, however brief. かたわら joins two parts of a life.
    examples:
      - 工場[こうじょう] で 働[はたら]く <かたわら>、夜[よる] は 料理[りょうり] の 学校[がっこう] に 通[かよ]って いる。: Alongside my factory job, I go to cookery school at night.
      - 祖父[そふ] は 農業[のうぎょう] の <かたわら>、若手[わかて] の 育成[いくせい] にも 努[つと]めた。: Besides farming, my grandfather worked to bring on younger people.
      - 彼女[かのじょ] は 大学[だいがく] で 教[おし]える <かたわら>、小説[しょうせつ] を 書[か]いて いる。: She writes novels alongside her university teaching.
    exercises:
      - choose:
          会社[かいしゃ] に 勤[つと]める <かたわら>、十年[じゅうねん] 絵[え] を 描[か]き続[つづ]けて いる。: Alongside my office job, I have kept on painting for ten years.
        wrong:
          あまり: あまり gives an excess as a cause.
          最中[さいちゅう] に: 最中[さいちゅう] に marks an interruption at one moment.
      - choose:
          母[はは] は <子育[こそだ]て の> かたわら、店[みせ] を 手伝[てつだ]って いた。: Alongside raising us, my mother helped in the shop.
        wrong:
          子育[こそだ]て な: A noun takes の before かたわら, not な.
          子育[こそだ]て に: に cannot link a noun to かたわら.
      - type:
          店[みせ] を <営[いとな]む> かたわら、地元[じもと] の 子[こ] に サッカー を 教[おし]えて いる。: Alongside running a shop, he teaches football to local children.
        from: 営[いとな]みます
        why: かたわら follows the dictionary form.
      - order:
          彼[かれ] は <医者[いしゃ] の / 仕事[しごと] の / かたわら>、詩[し] を 書[か]いた。: He wrote poems alongside his work as a doctor.
  beku:
    means: in order to (formal) | demi; guna | …ရန်အလို့ငှာ
    forms: べく すべく
    formation: dictionary form + べく (する → すべく or する べく)
    explain: べく gives a purpose that someone pursues with determination. It belongs to writing and speeches. The second half reports a deliberate action by the same person, and cannot be a request or an order.
    mistake:
      wrong: 合格[ごうかく]す べく、勉強[べんきょう]して ください。
      right: 合格[ごうかく]する ため に、勉強[べんきょう]して ください。
      why: A request cannot follow べく.
    neighbour:
      〜ため に: ため に is neutral and allows requests. べく is formal and stresses resolve.
    examples:
      - 新[あたら]しい 技能[ぎのう] を 身[み] に つける <べく>、日本[にほん] へ 渡[わた]った。: I crossed to Japan in order to gain new skills.
      - 人手[ひとで] の 不足[ふそく] を 解消[かいしょう]する <べく>、会社[かいしゃ] は 公募[こうぼ] を 始[はじ]めた。: The company began open recruitment in order to end its staff shortage.
      - ご 期待[きたい] に 応[こた]える <べく>、努力[どりょく]して まいります。: I shall work hard to live up to your expectations.
    exercises:
      - choose:
          夢[ゆめ] を 実現[じつげん]する <べく>、彼[かれ] は 辞表[じひょう] を 出[だ]した。: He handed in his resignation in order to realise his dream.
        wrong:
          べき: べき means "should" and comes before a noun or だ.
          まい: まい expresses the will not to do something.
      - choose:
          状況[じょうきょう] を <確[たし]かめる> べく、現場[げんば] に 赴[おもむ]いた。: I went to the site in order to check the situation.
        wrong:
          確[たし]かめた: べく does not follow the た form.
          確[たし]かめよう: べく already shows the will, so it takes the dictionary form.
      - type:
          資格[しかく] を <取[と]る> べく、毎朝[まいあさ] 勉強[べんきょう]して いる。: I study every morning in order to get the qualification.
        from: 取[と]ります
        why: べく follows the dictionary form.
      - order:
          <優秀[ゆうしゅう] な / 人材[じんざい] を / 集[あつ]める / べく>、年俸[ねんぽう] を 上[あ]げた。: They raised salaries in order to attract able people.
  to-aimatte:
    means: combined with | berpadu dengan | …နဲ့ ပေါင်းစပ်ပြီး
    forms: 相[あい]まって
    formation: noun + と 相[あい]まって; A と B が 相[あい]まって
    explain: と 相[あい]まって says that two factors work together and produce a stronger effect than either would alone. The result may be good or bad. It joins qualities and circumstances, not people doing something together.
    mistake:
      wrong: 同僚[どうりょう] と 相[あい]まって、資料[しりょう] を 作[つく]った。
      right: 同僚[どうりょう] と 協力[きょうりょく]して、資料[しりょう] を 作[つく]った。
      why: 相[あい]まって combines causes, not co-workers.
    neighbour:
      〜に 加[くわ]えて: に 加[くわ]えて simply adds an item. と 相[あい]まって says that the two strengthen each other.
    examples:
      - 生[う]まれつき の 才能[さいのう] が 努力[どりょく] <と 相[あい]まって>、彼[かれ] は 一流[いちりゅう] に なった。: Natural talent combined with effort made him first-rate.
      - 長[なが]い 残業[ざんぎょう] が 夏[なつ] の 暑[あつ]さ <と 相[あい]まって>、体調[たいちょう] を 崩[くず]す 人[ひと] が 増[ふ]えた。: Long overtime, combined with the summer heat, made more people ill.
      - 高[たか]い 報酬[ほうしゅう] が 自由[じゆう] な 雰囲気[ふんいき] <と 相[あい]まって>、多[おお]く の 応募者[おうぼしゃ] を 集[あつ]めて いる。: High pay, combined with a free atmosphere, draws many applicants.
    exercises:
      - choose:
          安[やす]さ が 味[あじ] の よさ <と 相[あい]まって>、店[みせ] は 評判[ひょうばん] に なった。: Low prices combined with good food made the shop famous.
        wrong:
          に 反[はん]して: に 反[はん]して means "contrary to".
          は ともかく: は ともかく sets a factor aside.
      - choose:
          緊張[きんちょう] が 寝不足[ねぶそく] <と 相[あい]まって>、面接[めんせつ] で 言葉[ことば] が 出[で]なかった。: Nerves combined with lack of sleep left me speechless at the interview.
        wrong:
          を 問[と]わず: を 問[と]わず means "regardless of".
          に 代[か]わって: に 代[か]わって means "in place of".
      - spot:
          経験[けいけん] が 知識[ちしき] <と> 相[あい]まって、判断[はんだん] が 速[はや]く なった。: Experience combined with knowledge has made my decisions quicker.
        error: を
        why: The partner factor takes と.
      - order:
          景色[けしき] が <秋[あき] の / 光[ひかり] / と / 相[あい]まって>、絵[え] の よう だ。: Combined with the autumn light, the view is like a painting.
  nari-nari:
    means: either … or … (or the like) | entah … atau … | …ဖြစ်ဖြစ် …ဖြစ်ဖြစ်
    forms: なり
    formation: noun (+ particle) or dictionary form + なり, twice
    explain: なり 〜なり offers two sample options and urges someone to choose one, or something like them. It leads to advice, a request or an intention, not to a past fact. It can sound impatient, so take care with superiors.
    mistake:
      wrong: 昨日[きのう] は 本[ほん] を 読[よ]む なり 映画[えいが] を 見[み]る なり した。
      right: 昨日[きのう] は 本[ほん] を 読[よ]んだり 映画[えいが] を 見[み]たり した。
      why: Things that were really done are listed with たり.
    neighbour:
      〜やら 〜やら: やら lists many things that are all happening. なり lists options from which to pick one.
    examples:
      - 迷[まよ]って いる なら、先輩[せんぱい] <なり> 家族[かぞく] なり に 相談[そうだん]したら どう です か。: If you can't decide, why not talk to a senior colleague or your family?
      - 遅[おく]れる とき は、電話[でんわ] を する <なり> メール を 送[おく]る なり して ください。: When you are late, phone or send an email or something.
      - 職場[しょくば] が 合[あ]わない なら、異動[いどう] を 頼[たの]む <なり> 転職[てんしょく]する なり すれば いい。: If the workplace doesn't suit you, you can ask for a transfer or change jobs.
    exercises:
      - choose:
          辞書[じしょ] を 引[ひ]く <なり> 人[ひと] に 聞[き]く なり して 調[しら]べなさい。: Find out, either from a dictionary or by asking someone.
        wrong:
          たり: たり needs the た form, and the pair must match.
          ながら: ながら follows the stem and means "while".
      - choose:
          お茶[ちゃ] なり コーヒー <なり>、好[す]き な もの を どうぞ。: Have tea or coffee or whatever you like.
        wrong:
          きり: きり means "only".
          ほど: ほど shows a degree, not an option.
      - type:
          疲[つか]れた なら、座[すわ]る なり <休[やす]む> なり しなさい。: If you are tired, sit down or take a rest.
        from: 休[やす]みます
        why: Each なり follows the dictionary form.
      - spot:
          要[い]らない なら、売[う]る なり <捨[す]てる> なり して ください。: If you don't need it, sell it or throw it away.
        error: 捨[す]てて
        why: なり follows the dictionary form, not the て form.
passages:
  turning-point:
    title: Why I turned down a title | Mengapa saya menolak jabatan | ရာထူးကို ငြင်းခဲ့ရတဲ့ အကြောင်း
    lines:
      - ¶ 私[わたし] は 機械[きかい] メーカー の 開発[かいはつ] 部門[ぶもん] で 七年[しちねん] 働[はたら]いた 後[のち]、この 春[はる]、社員[しゃいん] 二十人[にじゅうにん] の 会社[かいしゃ] に 移[うつ]った。: After seven years in the development division of a machine maker, I moved this spring to a company of twenty people.
      - 前[まえ] の 会社[かいしゃ] に 不満[ふまん] が あった わけ ではない。: It is not that I was unhappy with my old company.
      - 福利厚生[ふくりこうせい] は 充実[じゅうじつ]して いた し、定年[ていねん] まで 勤[つと]めれば 生活[せいかつ] は 安泰[あんたい] だった だろう。: The benefits were generous, and had I stayed until retirement my living would have been secure.
      - ¶ 転機[てんき] は、皮肉[ひにく] にも 出世[しゅっせ] の 話[はなし] だった。: The turning point, ironically, was an offer of promotion.
      - 課長[かちょう] に ならない か と 言[い]われた とき、うれしさ より 先[さき] に、もう 機械[きかい] に 触[さわ]れなく なる という 寂[さび]しさ を 感[かん]じた の だ。: When I was asked to become section chief, what I felt before any joy was sadness that I would no longer get to touch the machines.
      - 肩書[かたが]き を 追[お]う うち に、自分[じぶん] が 何[なに] を したかった の か を 見失[みうしな]いかけて いた。: In chasing titles, I had almost lost sight of what I had wanted to do.
      - 断[ことわ]れば 上司[じょうし] の 期待[きたい] を 裏切[うらぎ]る こと に なる し、これ も 仕事[しごと] だ と 割[わ]り切[き]ろう と した こと も ある。: Refusing would mean letting my boss down, and at times I tried to accept it as just part of the job.
      - しかし、十年[じゅうねん] 後[ご] の 自分[じぶん] を 何度[なんど] 想像[そうぞう]して みて も、会議室[かいぎしつ] に 座[すわ]って いる その 人[ひと] は、少[すこ]し も 楽[たの]しそう に 見[み]えなかった。: But however often I pictured myself ten years on, that person sitting in the meeting room did not look the least bit happy.
      - ¶ 半年[はんとし] の 葛藤[かっとう] を 経[へ]て、私[わたし] は 辞表[じひょう] を 出[だ]した。: After half a year of inner conflict, I handed in my resignation.
      - 年俸[ねんぽう] は 若干[じゃっかん] 下[さ]がり、友人[ゆうじん] には 「もったいない」 と 何度[なんど] も 言[い]われた。: My salary dropped slightly, and friends told me again and again that it was a waste.
      - それでも、自分[じぶん] で 設計[せっけい]した 機械[きかい] を 自分[じぶん] で 客[きゃく] に 届[とど]け、その 場[ば] で 感想[かんそう] を 聞[き]ける の は、小[ちい]さな 会社[かいしゃ] ならでは の 喜[よろこ]び だ。: Even so, delivering a machine I designed myself and hearing on the spot what the customer thinks is a joy only a small firm can give.
      - 今[いま] は 設計[せっけい] の かたわら、大[おお]きな 組織[そしき] で 培[つちか]った 知識[ちしき] を 伝[つた]える べく、若手[わかて] の 育成[いくせい] にも 取[と]り組[く]んで いる。: Now, alongside design work, I am also training younger staff in order to pass on what I learned in a large organisation.
      - ¶ 誤解[ごかい] の ない よう に 言[い]えば、私[わたし] は 転職[てんしょく] を 勧[すす]めて いる の ではない。: So that I am not misunderstood, I am not recommending that people change jobs.
      - 役職[やくしょく] に 就[つ]いて こそ できる 仕事[しごと] も、確[たし]か に ある。: There certainly is work that can be done only from a managerial post.
      - 問題[もんだい] な の は、目[め] の 前[まえ] に 階段[かいだん] が ある という だけ の 理由[りゆう] で、漠然[ばくぜん] と 上[のぼ]り続[つづ]ける こと だ。: The trouble lies in climbing on vaguely for no better reason than that there are stairs in front of you.
      - 残[のこ]る に せよ 去[さ]る に せよ、自分[じぶん] で 選[えら]んだ と 言[い]える か どうか が、その 後[ご] の 働[はたら]き方[かた] を 決[き]める の だ と 思[おも]う。: Whether you stay or go, I believe that what shapes your working life afterwards is whether you can say the choice was your own.
    questions:
      - ask: 筆者[ひっしゃ] が 転職[てんしょく] を 考[かんが]え始[はじ]めた の は なぜ か。
        right: 課長[かちょう] に なる と 機械[きかい] に 触[さわ]れなく なる から
        wrong:
          - 前[まえ] の 会社[かいしゃ] の 福利厚生[ふくりこうせい] が 不十分[ふじゅうぶん] だった から
          - 何年[なんねん] 働[はたら]いて も 出世[しゅっせ] の 話[はなし] が なかった から
          - 小[ちい]さな 会社[かいしゃ] から 高[たか]い 年俸[ねんぽう] を 示[しめ]された から
        evidence: 5
      - ask: 筆者[ひっしゃ] は 今[いま] の 会社[かいしゃ] の どんな 点[てん] を 喜[よろこ]んで いる か。
        right: 客[きゃく] の 声[こえ] を 直接[ちょくせつ] 聞[き]ける 点[てん]
        wrong:
          - 定年[ていねん] まで 生活[せいかつ] が 安定[あんてい]する 点[てん]
          - 設計[せっけい] を 若手[わかて] に 任[まか]せられる 点[てん]
          - 前[まえ] より 高[たか]い 役職[やくしょく] に 就[つ]けた 点[てん]
        evidence: 11
      - ask: 筆者[ひっしゃ] が 最[もっと]も 言[い]いたい こと は 何[なに] か。
        right: どの 道[みち] でも、自分[じぶん] で 選[えら]ぶ こと が 大切[たいせつ] だ
        wrong:
          - 若[わか]い うち に、一度[いちど] は 転職[てんしょく]する べき だ
          - 役職[やくしょく] に 就[つ]かなければ、よい 仕事[しごと] は できない
          - 技術者[ぎじゅつしゃ] には、小[ちい]さな 会社[かいしゃ] の ほう が 向[む]いて いる
        evidence: 16
dialogues:
  mock-interview:
    title: A practice interview | Latihan wawancara | အင်တာဗျူး အစမ်းလေ့ကျင့်ခြင်း
    scene: home
    lines:
      - (emma) では、面接[めんせつ] の 練習[れんしゅう] ね。まず、当社[とうしゃ] に 応募[おうぼ]した 経緯[けいい] を 教[おし]えて ください。: Right, interview practice. First, tell us how you came to apply to our company.
      - (ken) はい。地元[じもと] の 会社[かいしゃ] で、福利厚生[ふくりこうせい] が 充実[じゅうじつ]して いて、家[いえ] から 近[ちか]い から です。: Certainly. It's a local firm, the benefits are good, and it's near my house.
      - (emma) 正直[しょうじき] すぎる よ。それ は 全部[ぜんぶ]、自分[じぶん] が もらう もの の 話[はなし] でしょう。会社[かいしゃ] に 何[なに] が できる か を 言[い]わなきゃ。: Too honest. All of that is about what you get. You have to say what you can do for them.
      - (ken) でも、僕[ぼく] は 新卒[しんそつ] だ し、特別[とくべつ] な スキル なんて 一切[いっさい] ない よ。: But I'm a new graduate, and I have no special skills at all.
      - (emma) 大学[だいがく] に 通[かよ]う かたわら、コンビニ で 四年[よねん] も 働[はたら]いた じゃない。そこ で 培[つちか]った もの は ない の？: You worked four whole years at the convenience store alongside university. Didn't you gain anything there?
      - (ken) うーん。お客[きゃく]さん の 顔[かお] を 見[み]れば、何[なに] を 探[さが]して いる か 大体[だいたい] 把握[はあく]できる けど。: Hmm. I can usually tell what customers are looking for from their faces.
      - (emma) それ だ よ。経験者[けいけんしゃ] ならでは の 強[つよ]み じゃない。具体的[ぐたいてき] な 例[れい] を 一[ひと]つ、今夜[こんや] の うち に 書[か]いて おいて。: That's it. That's a strength only experience gives. Write down one concrete example tonight.
      - (ken) 分[わ]かった。会社[かいしゃ] の こと を 調[しら]べる の は 明日[あした] に する。なんだか 手応[てごた]え を 感[かん]じて きた ぞ。: All right. I'll leave researching the company until tomorrow. I'm starting to feel good about this.
      - (emma) 当日[とうじつ] は 目覚[めざ]まし を 三[みっ]つ かける なり、おばあさん に 頼[たの]む なり して ね。: On the day, set three alarms or ask your grandmother or something.
      - (ken) 大丈夫[だいじょうぶ]。絶対[ぜったい] 遅[おく]れない よう に、あえて 午後[ごご] 四時[よじ] の 面接[めんせつ] を 選[えら]んだ から。: Don't worry. To be sure of not being late, I deliberately picked the four o'clock interview.
    questions:
      - ask: エマ さん は ケン さん の 最初[さいしょ] の 答[こた]え の 何[なに] が よくない と 言[い]って います か。
        right: 自分[じぶん] が 得[え]る もの しか 話[はな]して いない こと
        wrong:
          - 本当[ほんとう] の 理由[りゆう] を 隠[かく]して いる こと
          - 敬語[けいご] の 使[つか]い方[かた] を 間違[まちが]えて いる こと
          - アルバイト の 話[はなし] が 長[なが]すぎる こと
        evidence: 3
      - ask: ケン さん は 今夜[こんや]、何[なに] を します か。
        right: 自分[じぶん] の 強[つよ]み の 例[れい] を 書[か]く
        wrong:
          - 応募[おうぼ]した 会社[かいしゃ] について 調[しら]べる
          - 面接[めんせつ] の 時間[じかん] を 変[か]えて もらう
          - おばあさん と 面接[めんせつ] の 練習[れんしゅう] を する
        evidence: 7
checked: 方[かた] 後[あと] 描[か]き続[つづ]けて 人[ひと] 七年[しちねん] 四年[よねん] 四時[よじ]
