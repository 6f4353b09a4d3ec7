words:
  雇用:
    - employment | lapangan kerja; perekrutan | အလုပ်ခန့်အပ်မှု
    - 新[あたら]しい 工場[こうじょう] が できて、 町[まち] の 雇用[こよう] が 増[ふ]えた。: A new factory opened, and employment in the town rose.
  実績:
    - track record | rekam jejak | လုပ်ငန်းစွမ်းဆောင်မှု မှတ်တမ်း
    - この 会社[かいしゃ] は 年齢[ねんれい] より 実績[じっせき] を 重視[じゅうし]する。: This company values your track record more than your age.
  志す:
    - to aspire to | bercita-cita menjadi | ရည်မှန်းသည်
    - 祖母[そぼ] の 病気[びょうき] が きっかけ で、 医師[いし] を 志[こころざ]した。: My grandmother's illness made me aspire to be a doctor.
  入社:
    - joining a company | masuk perusahaan | ကုမ္ပဏီဝင်ခြင်း
    - 入社[にゅうしゃ]して 三年[さんねん] で 店長[てんちょう] に なった。: I became store manager three years after joining the company.
  職種:
    - type of job | jenis pekerjaan | အလုပ်အမျိုးအစား
    - 営業[えいぎょう] や 事務[じむ] など、 希望[きぼう] の 職種[しょくしゅ] を 選[えら]んで ください。: Choose the type of job you want, such as sales or office work.
  望ましい:
    - desirable | sebaiknya; diharapkan | ဖြစ်စေလိုသော
    - 運転[うんてん] 免許[めんきょ] を 持[も]って いる こと が 望[のぞ]ましい。: A driving licence is desirable.
  人材:
    - capable staff | tenaga cakap | အရည်အချင်းရှိ ဝန်ထမ်း
    - どの 企業[きぎょう] も 優秀[ゆうしゅう] な 人材[じんざい] を 求[もと]めて いる。: Every firm is looking for excellent staff.
  年収:
    - annual income | penghasilan tahunan | နှစ်စဉ်ဝင်ငွေ
    - 転職[てんしょく]して 年収[ねんしゅう] が 少[すこ]し 上[あ]がった。: My annual income rose a little when I changed jobs.
  昇進:
    - promotion | kenaikan jabatan | ရာထူးတိုးခြင်း
    - 姉[あね] は 春[はる] に 課長[かちょう] に 昇進[しょうしん]した。: My sister was promoted to section chief in spring.
  ぜひとも:
    - by all means | bagaimanapun juga | မဖြစ်မနေ
    - この 仕事[しごと] は ぜひとも 私[わたし] に やらせて ください。: Please, by all means let me do this job.
  見込む:
    - to anticipate; to count on | memperkirakan | ခန့်မှန်းမျှော်လင့်သည်
    - 会社[かいしゃ] は 来年[らいねん]、 売[う]り上[あ]げ の 増加[ぞうか] を 見込[みこ]んで いる。: The company anticipates a rise in sales next year.
  内定:
    - informal job offer | tawaran kerja awal | ကြိုတင် အလုပ်ကမ်းလှမ်းချက်
    - 卒業[そつぎょう] の 半年[はんとし] 前[まえ] に 内定[ないてい] を もらった。: I got a job offer six months before graduating.
  不問:
    - not a requirement | tidak disyaratkan | ကန့်သတ်ချက်မရှိ
    - 学歴[がくれき] は 不問[ふもん] です から、 誰[だれ] でも 応募[おうぼ]できます。: Education is not a requirement, so anyone can apply.
  有無:
    - whether there is any | ada tidaknya | ရှိမရှိ
    - 面接[めんせつ] で 残業[ざんぎょう] の 有無[うむ] を 確認[かくにん]した。: At the interview I checked whether there was any overtime.
  持参:
    - bringing along | membawa sendiri | ယူဆောင်လာခြင်း
    - 面接[めんせつ] には 履歴書[りれきしょ] を 持参[じさん]して ください。: Please bring your CV to the interview.
  発揮:
    - showing (ability) | menunjukkan kemampuan | အစွမ်းပြခြင်း
    - 緊張[きんちょう]して、 実力[じつりょく] を 発揮[はっき]できなかった。: I was too nervous to show my real ability.
  物足りない:
    - not quite satisfying | kurang memuaskan | အားမရသော
    - 毎日[まいにち] 同[おな]じ 作業[さぎょう] ばかり で、 少[すこ]し 物足[ものた]りない。: It is the same task every day, which is not quite satisfying.
  受け入れる:
    - to take in; to accept | menerima; menampung | လက်ခံသည်
    - この 施設[しせつ] は 毎年[まいとし] 留学生[りゅうがくせい] を 受[う]け入[い]れて いる。: This facility takes in international students every year.
  即戦力:
    - job-ready worker | tenaga siap kerja | ချက်ချင်း အလုပ်လုပ်နိုင်သူ
    - 経験[けいけん] が 十年[じゅうねん] も あれば、 即戦力[そくせんりょく] に なる。: With ten years' experience, you will be useful from day one.
  強み:
    - strong point | keunggulan | အားသာချက်
    - 私[わたし] の 強[つよ]み は、 最後[さいご] まで あきらめない こと です。: My strong point is that I never give up.
  やりがい:
    - sense of reward | kepuasan bekerja | လုပ်ရကျိုးနပ်မှု
    - 介護[かいご] は 大変[たいへん] だ が、 やりがい の ある 仕事[しごと] だ。: Care is hard but rewarding work.
  アピール:
    - showing off one's merits | menonjolkan kelebihan | အားသာချက်ကို ထုတ်ပြခြင်း
    - 面接[めんせつ] で 自分[じぶん] の 長所[ちょうしょ] を アピールした。: I put my strengths across at the interview.
  キャリア:
    - career | karier | အလုပ်အကိုင် အတွေ့အကြုံ
    - 日本[にほん] で 看護師[かんごし] として キャリア を 積[つ]みたい。: I want to build a career as a nurse in Japan.
  見極める:
    - to judge for certain | menilai dengan cermat | သေချာ အကဲဖြတ်သည်
    - 短[みじか]い 面接[めんせつ] で 相手[あいて] の 能力[のうりょく] を 見極[みきわ]める の は 難[むずか]しい。: It is hard to judge someone's ability in a short interview.
  意欲:
    - motivation; drive | kemauan; motivasi | လုပ်ချင်စိတ်
    - 褒[ほ]められる と、 働[はたら]く 意欲[いよく] が 高[たか]まる。: Praise raises your motivation to work.
  就任:
    - taking office | mulai menjabat | ရာထူးလက်ခံခြင်း
    - 先月[せんげつ]、 新[あたら]しい 社長[しゃちょう] が 就任[しゅうにん]した。: A new president took office last month.
  中途:
    - midway; mid-career | tengah jalan | လမ်းတစ်ဝက်
    - うち の 社員[しゃいん] の 半分[はんぶん] は 中途[ちゅうと] 採用[さいよう] だ。: Half of our staff were hired mid-career.
  有意義:
    - worthwhile | bermakna | အကျိုးရှိသော
    - 先輩[せんぱい] の 話[はなし] が 聞[き]けて、 有意義[ゆういぎ] な 時間[じかん] だった。: Hearing from my seniors made it time well spent.
  何より:
    - above all | di atas segalanya | အရာအားလုံးထက်
    - この 職場[しょくば] では 何[なに]より 安全[あんぜん] が 大切[たいせつ] だ。: In this workplace safety matters above all.
  選考:
    - selection of candidates | seleksi | လူရွေးချယ်ခြင်း
    - 選考[せんこう] の 結果[けっか] は メール で お 知[し]らせします。: We will email you the result of the selection.
  適性:
    - aptitude | kecocokan bakat | ပင်ကိုအရည်အချင်း
    - 検査[けんさ] の 結果[けっか]、 営業[えいぎょう] の 適性[てきせい] が ある と 言[い]われた。: After the test I was told I had an aptitude for sales.
  売り込む:
    - to pitch; to promote | menawarkan dengan gencar | ကြိုးစား မိတ်ဆက်ရောင်းသည်
    - 新[あたら]しい 弁当[べんとう] を 近[ちか]く の スーパー に 売[う]り込[こ]んだ。: We pitched our new bento to a nearby supermarket.
  賞与:
    - bonus (formal) | bonus (resmi) | အပိုဆုကြေး
    - 賞与[しょうよ] は 夏[なつ] と 冬[ふゆ] に 支給[しきゅう]されます。: Bonuses are paid in summer and winter.
  昇給:
    - pay rise | kenaikan gaji | လစာတိုးခြင်း
    - 毎年[まいとし] 四月[しがつ] に 五千円[ごせんえん] ほど 昇給[しょうきゅう]する。: My pay rises by about 5,000 yen every April.
  辞退:
    - declining an offer | menolak tawaran | ယဉ်ကျေးစွာ ငြင်းခြင်း
    - 家[いえ] から 遠[とお]すぎる ので、 内定[ないてい] を 辞退[じたい]した。: I declined the job offer because it was too far from home.
  熱意:
    - enthusiasm | antusiasme | စိတ်အားထက်သန်မှု
    - 手紙[てがみ] から 彼[かれ] の 熱意[ねつい] が 伝[つた]わって きた。: His enthusiasm came through in the letter.
  実務:
    - practical work | kerja praktis | လက်တွေ့လုပ်ငန်း
    - この 試験[しけん] を 受[う]ける には、 三年[さんねん] の 実務[じつむ] 経験[けいけん] が 要[い]る。: You need three years of practical experience to take this exam.
  思いとどまる:
    - to think better of | mengurungkan niat | စိတ်ကူးကို ရပ်တန့်သည်
    - 家族[かぞく] に 止[と]められて、 退職[たいしょく] を 思[おも]いとどまった。: My family talked me out of resigning.
  多彩:
    - varied; colourful | beraneka ragam | စုံလင်သော
    - この 会社[かいしゃ] には 多彩[たさい] な 経歴[けいれき] の 人[ひと] が 集[あつ]まって いる。: People with varied backgrounds have come together at this company.
  取得:
    - obtaining | pemerolehan | ရယူခြင်း
    - 働[はたら]き ながら 介護[かいご] の 資格[しかく] を 取得[しゅとく]した。: I obtained a care qualification while working.
  優先:
    - priority | prioritas | ဦးစားပေးခြင်း
    - 今[いま] は 給料[きゅうりょう] より 家族[かぞく] との 時間[じかん] を 優先[ゆうせん]したい。: For now I want to put time with my family before pay.
  自ら:
    - personally; of one's own accord | sendiri; atas kemauan sendiri | ကိုယ်တိုင်
    - 社長[しゃちょう] が 自[みずか]ら 工場[こうじょう] を 案内[あんない]して くれた。: The president personally showed us round the factory.
  日時:
    - date and time | tanggal dan waktu | နေ့ရက်နှင့် အချိန်
    - 面接[めんせつ] の 日時[にちじ] が 決[き]まったら 連絡[れんらく]します。: We will contact you once the date and time of the interview are set.
  短期:
    - short term | jangka pendek | ကာလတို
    - 夏休[なつやす]み だけ の 短期[たんき] の アルバイト を 探[さが]して いる。: I am looking for a short-term job just for the summer holiday.
  向ける:
    - to turn towards | mengarahkan | လှည့်သည်; ဦးတည်သည်
    - 話[はな]す 時[とき] は、 相手[あいて] に 顔[かお] を 向[む]けましょう。: When you speak, turn your face towards the other person.
  金融:
    - finance | keuangan | ဘဏ္ဍာရေး
    - 兄[あに] は 銀行[ぎんこう] など の 金融[きんゆう] 機関[きかん] で 働[はたら]いて きた。: My brother has worked at banks and other financial institutions.
  かねて:
    - for some time past | sejak lama | အရင်ကတည်းက
    - かねて から 希望[きぼう]して いた 仕事[しごと] に 就[つ]く こと が できた。: I got the job that I had long hoped for.
  公務:
    - official duties | tugas dinas | အစိုးရတာဝန်
    - 知事[ちじ] は 公務[こうむ] で 海外[かいがい] に 出[で]かけて いる。: The governor is abroad on official duties.
  大半:
    - the greater part | sebagian besar | အများစု
    - 社員[しゃいん] の 大半[たいはん] は 車[くるま] で 通勤[つうきん]して いる。: Most of the staff commute by car.
  柔軟:
    - flexible | luwes | ပြောင်းလွယ်ပြင်လွယ်ရှိသော
    - 予定[よてい] が 変[か]わって も、 柔軟[じゅうなん] に 動[うご]ける 人[ひと] が 欲[ほ]しい。: We want someone who can act flexibly when plans change.
  在職:
    - being in a post | masih bekerja | အလုပ်တွင် ရှိနေခြင်း
    - 今[いま] の 会社[かいしゃ] に 在職[ざいしょく]した まま、 次[つぎ] の 仕事[しごと] を 探[さが]す。: I will look for my next job while still employed at this company.
  転勤:
    - job transfer | mutasi kerja | အလုပ်နေရာ ပြောင်းရွှေ့ခြင်း
    - 父[ちち] は 来月[らいげつ]、 大阪[おおさか] の 支店[してん] に 転勤[てんきん]する。: My father transfers to the Osaka branch next month.
  適する:
    - to be suited | sesuai; cocok | သင့်လျော်သည်
    - この 靴[くつ] は 立[た]って する 仕事[しごと] に 適[てき]して いる。: These shoes are suited to jobs done standing up.
  自己:
    - self | diri sendiri | မိမိကိုယ်
    - では、 簡単[かんたん] に 自己[じこ] 紹介[しょうかい] を して ください。: Now, please introduce yourself briefly.
  業種:
    - type of industry | bidang usaha | လုပ်ငန်းအမျိုးအစား
    - 農業[のうぎょう] や 建設[けんせつ] など の 業種[ぎょうしゅ] では 人[ひと] が 足[た]りない。: Industries such as farming and construction are short of people.
kanji:
  雇:
    - hire | mempekerjakan | အလုပ်ခန့်
    - Every morning a <small bird> taps at your <door> asking for work, until you <hire> it.
  績:
    - achievements | prestasi | စွမ်းဆောင်ချက်
    - The spinner takes the <blame> for every broken <thread>, so the perfect ones count as her <achievements>.
  志:
    - ambition | cita-cita | ရည်မှန်းချက်
    - A <warrior> stands on his own <heart> to see further. That is <ambition>.
  職:
    - occupation | pekerjaan | အလုပ်အကိုင်
    - "The guard holds a <halberd> and keeps an <ear> open for every <sound>: it is his <occupation>."
  収:
    - collect | mengumpulkan | သိမ်းဆည်း
    - Throw the <twisted rope> round the sheaves <again> and again to <collect> the harvest.
  昇:
    - ascend | naik | မြင့်တက်
    - The <sun> climbs out of a <measuring box> at dawn and starts to <ascend>.
  欲:
    - desire | keinginan | လိုချင်စိတ်
    - What you <lack> feels as deep as a <valley>, and that hollow is <desire>.
  途:
    - route | perjalanan | ခရီးလမ်း
    - Drop your <leftovers> along the <road> and the crumbs will mark your <route>.
  適:
    - suitable | sesuai | သင့်လျော်
    - You <stand> by the <road> trying one <frame> after another on an <old> photo until one is <suitable>.
  与:
    - give | memberi | ပေး
    - A kneeling figure stretches one long arm out sideways, ready to <give> you something.
  優:
    - gentle; superior | lembut; unggul | နူးညံ့; သာလွန်
    - A <person> who stays beside you in your <sorrow> is <gentle>, and that makes them <superior>.
  柔:
    - supple | lentur | ပျော့ပျောင်း
    - Cut your <spear> from a young <tree> and it bends without snapping, because it is <supple>.
  軟:
    - soft | lunak | ပျော့
    - When the tyres of a <car> <lack> air, they go <soft>.
  勤:
    - work for | bekerja | အမှုထမ်း
    - With <grass> on your hat and a <leafy stalk> in your <mouth>, you put all your <power> into the farm you <work for>.
grammar:
  o-towazu:
    means: regardless of (kind) | tanpa memandang | မရွေး
    forms: 問[と]わず
    formation: noun + を 問[と]わず
    explain: "Says that a difference is not asked about: every kind is welcome. It follows a noun that covers a range, such as age or nationality, or a pair of opposites. It is common in adverts and notices."
    mistake:
      wrong: 雨[あめ] を 問[と]わず、 試合[しあい] を 行[おこな]います。
      right: 天候[てんこう] を 問[と]わず、 試合[しあい] を 行[おこな]います。
      why: The noun must name a range, like weather, and not one case, like rain.
    neighbour:
      〜に 限[かぎ]らず: に 限[かぎ]らず starts from one case and widens it; を 問[と]わず names the whole range.
    examples:
      - 経験[けいけん] の 有無[うむ] <を 問[と]わず>、 どなた でも 応募[おうぼ]できます。: Anyone may apply, with or without experience.
      - この 公園[こうえん] は 季節[きせつ] <を 問[と]わず> 人[ひと] が 多[おお]い。: This park is busy whatever the season.
      - 職種[しょくしゅ] <を 問[と]わず> あいさつ は 大切[たいせつ] だ。: Greetings matter in any type of job.
    exercises:
      - choose:
          国籍[こくせき] <を 問[と]わず>、 優秀[ゆうしゅう] な 人[ひと] を 採用[さいよう]します。: We hire excellent people regardless of nationality.
        wrong:
          に 応[おう]じて: This would mean that hiring depends on nationality.
          を めぐって: This introduces the subject of a dispute.
      - choose:
          この 歌[うた] は <年齢[ねんれい]> を 問[と]わず 愛[あい]されて いる。: This song is loved regardless of age.
        wrong:
          若[わか]い: An adjective cannot stand before を.
          二十歳[はたち]: One particular age is not a range.
      - order:
          この 仕事[しごと] は <性別[せいべつ] / を / 問[と]わず / 応募[おうぼ]できる>。: You can apply for this job regardless of gender.
      - spot:
          平日[へいじつ]、 休日[きゅうじつ] <を> 問[と]わず、 店[みせ] は 開[あ]いて いる。: The shop is open on weekdays and holidays alike.
        error: が
        why: 問[と]う takes an object, so the particle is を.
  ni-atatte:
    means: on the occasion of starting | dalam rangka memulai | စတင်ချိန်တွင်
    forms: あたって あたり
    formation: noun or dictionary form + に あたって (に あたり)
    explain: Marks an important step that someone is about to take, and says what they do to prepare for it. It is formal, and suits speeches and letters. It is not used for everyday acts or for accidents.
    mistake:
      wrong: 転[ころ]ぶ に あたって、 足[あし] を けが した。
      right: 転[ころ]んだ 時[とき]、 足[あし] を けが した。
      why: に あたって needs a step that you plan, not an accident.
    neighbour:
      〜際[さい]に: 際[さい]に is a formal “when” for any occasion; に あたって is for a special new step.
    examples:
      - 入社[にゅうしゃ] <に あたって>、 必要[ひつよう] な 書類[しょるい] を そろえた。: I got the necessary papers together for joining the company.
      - 店[みせ] を 始[はじ]める <に あたって>、 多[おお]く の 人[ひと] に 相談[そうだん]した。: In starting the shop, I consulted many people.
      - 開店[かいてん] <に あたり>、 一言[ひとこと] ご あいさつ を 申[もう]し上[あ]げます。: On the occasion of our opening, allow me to say a few words.
    exercises:
      - choose:
          留学[りゅうがく] <に あたって>、 保険[ほけん] に 入[はい]った。: In preparation for studying abroad, I took out insurance.
        wrong:
          に 比[くら]べて: This makes a comparison.
          に とって: This gives someone's point of view.
      - choose:
          新人[しんじん] を <採用[さいよう]する> に あたって、 条件[じょうけん] を 見直[みなお]した。: As we were about to hire new staff, we reviewed the terms.
        wrong:
          採用[さいよう]した: The step still lies ahead, so the past form does not fit.
          採用[さいよう]して: に cannot follow the て-form here.
      - order:
          <契約[けいやく] を / 結[むす]ぶ / に / あたって>、 内容[ないよう] を よく 読[よ]んだ。: Before concluding the contract, I read it carefully.
      - spot:
          卒業[そつぎょう] <に> あたって、 先生[せんせい] に お礼[れい] の 手紙[てがみ] を 書[か]いた。: On the occasion of graduating, I wrote my teacher a letter of thanks.
        error: を
        why: The pattern is always に あたって.
  ue-de-in-doing:
    means: in doing; for the purpose of | dalam melakukan | လုပ်ရာတွင်
    formation: dictionary form + 上[うえ] で
    explain: Names an activity, and then says what is important, useful or a problem in it. The second half is a judgement such as 大切[たいせつ] だ, and not the next action.
    mistake:
      wrong: 日本[にほん] で 働[はたら]いた 上[うえ] で、 敬語[けいご] は 欠[か]かせない。
      right: 日本[にほん] で 働[はたら]く 上[うえ] で、 敬語[けいご] は 欠[か]かせない。
      why: “In doing” takes the dictionary form; the past form means “after doing”.
    neighbour:
      〜た 上[うえ] で: After the past form, it means doing one thing first and acting on the result.
    examples:
      - 仕事[しごと] を 選[えら]ぶ <上[うえ] で>、 年収[ねんしゅう] は 大事[だいじ] な 条件[じょうけん] だ。: In choosing a job, annual income is an important condition.
      - 外国[がいこく] で 暮[く]らす <上[うえ] で> 一番[いちばん] 困[こま]る の は 病気[びょうき] だ。: The biggest problem in living abroad is illness.
      - この 本[ほん] は 日本[にほん] の 社会[しゃかい] を 知[し]る <上[うえ] で> 役[やく]に立[た]つ。: This book is useful for understanding Japanese society.
    exercises:
      - choose:
          チーム で 働[はたら]く <上[うえ] で> 大切[たいせつ] な の は 信頼[しんらい] だ。: What matters in working as a team is trust.
        wrong:
          上[うえ] に: This adds a second fact, “on top of that”.
          せい で: This blames a cause for a bad result.
      - choose:
          機械[きかい] を <使[つか]う> 上[うえ] で、 注意[ちゅうい]する 点[てん] が 三[みっ]つ ある。: There are three things to watch in using the machine.
        wrong:
          使[つか]って: 上[うえ] is a noun, so the て-form cannot describe it.
          使[つか]おう: The volitional form cannot describe a noun.
      - order:
          <健康[けんこう] を / 保[たも]つ / 上[うえ] / で>、 睡眠[すいみん] は 重要[じゅうよう] だ。: Sleep is important in staying healthy.
      - type:
          計画[けいかく] を <進[すす]める> 上[うえ] で、 費用[ひよう] が 問題[もんだい] に なる。: Cost will be a problem in carrying the plan forward.
        from: 進[すす]めます
        also: すすめていく
        why: “In doing” takes the dictionary form.
  ni-kakete-wa:
    means: when it comes to (a skill) | dalam hal (keahlian) | နဲ့ ပတ်သက်ရင်တော့ (ကျွမ်းကျင်မှု)
    formation: noun + に かけて は
    explain: Picks out the field in which someone is outstanding. Praise or a claim of confidence follows, such as “second to none”.
    mistake:
      wrong: 料理[りょうり] に かけて は、 明日[あした] 習[なら]います。
      right: 料理[りょうり] に かけて は、 誰[だれ] にも 負[ま]けません。
      why: What follows must rate someone's ability highly.
    neighbour:
      〜に 関[かん]して: に 関[かん]して is a neutral “concerning”, and anything may follow it.
    examples:
      - 体力[たいりょく] <に かけて は>、 若[わか]い 人[ひと] にも 負[ま]けない。: When it comes to stamina, I can match the young.
      - 釣[つ]り <に かけて は>、 石川[いしかわ] さん が 工場[こうじょう] で 一番[いちばん] だ。: When it comes to fishing, Mr Ishikawa is the best in the factory.
      - 人[ひと] を 笑[わら]わせる こと <に かけて は>、 彼[かれ] は 名人[めいじん] だ。: When it comes to making people laugh, he is a master.
    exercises:
      - choose:
          計算[けいさん] の 速[はや]さ <に かけて は> 自信[じしん] が あります。: When it comes to speed at sums, I am confident.
        wrong:
          に あたって は: This marks an occasion, not a field of skill.
          に かわって は: This is about taking someone's place.
      - choose:
          山[やま] の 知識[ちしき] に かけて は、 青木[あおき] さん に <勝[か]てる 人[ひと] は いない>。: When it comes to knowing the mountains, nobody can beat Mr Aoki.
        wrong:
          勝[か]てる 人[ひと] しか いない: This says that everyone can beat him.
          負[ま]ける 人[ひと] は いない: This says that nobody loses to him.
      - order:
          <品質[ひんしつ] / に / かけて / は>、 どこ にも 負[ま]けません。: When it comes to quality, we are second to none.
      - spot:
          野菜[やさい] を 育[そだ]てる こと <に> かけて は、 小野[おの] さん が 町[まち] で 一番[いちばん] だ。: When it comes to growing vegetables, Mrs Ono is the best in town.
        error: を
        why: The field of skill is marked by に.
  ijou-now-that:
    means: now that; since | karena sudah | ဖြစ်ပြီဆိုမှတော့
    formation: plain form + 以上[いじょう] (は); noun + である 以上[いじょう]
    explain: States a fact or a commitment, and then the duty or resolve that follows from it. The sentence ends in something like “must”, “will” or “naturally”.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った 以上[いじょう]、 道[みち] が ぬれた。
      right: 雨[あめ] が 降[ふ]った ので、 道[みち] が ぬれた。
      why: 以上[いじょう] leads to a duty or a judgement, not to a simple result.
    neighbour:
      〜から には: The meaning is very close; から には stresses personal resolve, and 以上[いじょう] sounds more like reasoning.
    examples:
      - 引[ひ]き受[う]けた <以上[いじょう] は>、 最後[さいご] まで やります。: Now that I have taken it on, I will see it through.
      - 給料[きゅうりょう] を もらう <以上[いじょう]>、 新人[しんじん] にも 責任[せきにん] が ある。: Since they are paid, even newcomers have responsibilities.
      - 社員[しゃいん] である <以上[いじょう]>、 会社[かいしゃ] の 規則[きそく] に 従[したが]う べき だ。: Since you are an employee, you should follow the company's rules.
    exercises:
      - choose:
          約束[やくそく]した <以上[いじょう] は>、 守[まも]らなければ ならない。: Now that I have promised, I have to keep my word.
        wrong:
          以外[いがい] は: This means “except for”.
          わりに は: This introduces something out of proportion.
      - choose:
          親[おや] <である> 以上[いじょう]、 子供[こども] を 守[まも]る の は 当然[とうぜん] だ。: Since you are a parent, it is only natural to protect your child.
        wrong:
          だ: だ cannot stand before 以上[いじょう].
          な: A noun joins 以上[いじょう] with である.
      - order:
          <試験[しけん] を / 受[う]ける / 以上[いじょう] / は>、 合格[ごうかく]したい。: Since I am taking the exam, I want to pass.
      - type:
          自分[じぶん] で <決[き]めた> 以上[いじょう]、 文句[もんく] は 言[い]えない。: Since I decided it myself, I cannot complain.
        from: 決[き]める
        why: The decision has been made, so use the plain past.
  mono-no:
    means: although (it is true that) | meskipun memang | ဖြစ်ပေမဲ့လည်း
    forms: ものの
    formation: plain form + ものの (な-adjective + な; noun + である)
    explain: Admits a fact, and then says that the expected result has not followed. It is a little formal. The second half is a fact, never a request or an order.
    mistake:
      wrong: 高[たか]い ものの、 買[か]って ください。
      right: 高[たか]い けれど、 買[か]って ください。
      why: A request cannot follow ものの.
    neighbour:
      〜のに: のに shows surprise or complaint; ものの reports the gap calmly.
    examples:
      - 内定[ないてい] は もらった <ものの>、 まだ 迷[まよ]って いる。: Although I have a job offer, I am still undecided.
      - 給料[きゅうりょう] は いい <ものの>、 休[やす]み が ほとんど ない。: The pay is good, but there is hardly any time off.
      - 免許[めんきょ] は 持[も]って いる <ものの>、 何年[なんねん] も 運転[うんてん]して いない。: I do have a licence, but I have not driven for years.
    exercises:
      - choose:
          応募[おうぼ] は した <ものの>、 返事[へんじ] が 来[こ]ない。: Although I did apply, no reply has come.
        wrong:
          もの だ から: This gives a reason or an excuse.
          以上[いじょう] は: This leads to a duty or a resolve.
      - choose:
          駅[えき] に 近[ちか]くて <便利[べんり] な> ものの、 家賃[やちん] が 高[たか]い。: It is near the station and convenient, but the rent is high.
        wrong:
          便利[べんり] だ: だ changes to な before ものの.
          便利[べんり] の: 便利[べんり] is a な-adjective and does not take の.
      - order:
          <熱[ねつ] は / 下[さ]がった / ものの>、 まだ せき が 出[で]る。: Although the fever has gone down, I still have a cough.
      - type:
          参考[さんこう] に なる 本[ほん] を <買[か]った> ものの、 まだ 読[よ]んで いない。: I bought a useful book, but have not read it yet.
        from: 買[か]う
        why: The buying is done, so ものの follows the plain past.
passages:
  job-advert:
    title: A restaurant is hiring | Restoran membuka lowongan | စားသောက်ဆိုင်က ဝန်ထမ်းခေါ်နေတယ်
    lines:
      - ¶ 正社員[せいしゃいん] 募集[ぼしゅう] の ご 案内[あんない]: "Notice: permanent staff wanted"
      - ¶ みなと 食堂[しょくどう] では、 来年[らいねん] 四月[しがつ] に 駅[えき] の 前[まえ] に 新[あたら]しい 店[みせ] を 開[ひら]く に あたって、 中途[ちゅうと] 採用[さいよう] を 行[おこな]います。: Minato Diner is hiring mid-career staff ahead of opening a new restaurant in front of the station next April.
      - 募集[ぼしゅう]する 職種[しょくしゅ] は、 料理[りょうり] の 担当[たんとう] と 接客[せっきゃく] の 担当[たんとう] です。: We are recruiting cooks and serving staff.
      - 年齢[ねんれい] や 国籍[こくせき] を 問[と]わず、 意欲[いよく] の ある 方[かた] を 歓迎[かんげい]します。: We welcome motivated people of any age or nationality.
      - ¶ 接客[せっきゃく] の 担当[たんとう] は 経験[けいけん] 不問[ふもん] です。: Serving staff need no experience.
      - 料理[りょうり] の 担当[たんとう] は 即戦力[そくせんりょく] を 求[もと]めて いる ため、 食品[しょくひん] を 扱[あつか]う 職場[しょくば] での 実務[じつむ] 経験[けいけん] が 二年[にねん] 以上[いじょう] 必要[ひつよう] です。: Cooks must be useful from day one, so they need two or more years of practical experience in a workplace that handles food.
      - 資格[しかく] は ある ほう が 望[のぞ]ましい ものの、 入社[にゅうしゃ]して から 取得[しゅとく]して も 構[かま]いません。: A qualification is desirable, but you may obtain it after joining.
      - その 場合[ばあい]、 費用[ひよう] の 半分[はんぶん] は 会社[かいしゃ] が 出[だ]します。: In that case the company pays half the cost.
      - ¶ 昇給[しょうきゅう] は 年[ねん] に 一回[いっかい]、 賞与[しょうよ] は 二回[にかい] で、 県[けん] の 外[そと] への 転勤[てんきん] は ありません。: There is one pay rise and two bonuses a year, and no transfers outside the prefecture.
      - 実績[じっせき] に よって は、 三年[さんねん] ほど で 店長[てんちょう] に 昇進[しょうしん]する こと も できます。: Depending on your record, you can be promoted to manager in about three years.
      - ¶ 応募[おうぼ]される 方[かた] は、 今月[こんげつ] 二十日[はつか] までに 履歴書[りれきしょ] を 郵送[ゆうそう]して ください。: To apply, post your CV by the 20th of this month.
      - 書類[しょるい] に よる 選考[せんこう] の 後[あと]、 面接[めんせつ] の 日時[にちじ] を 電話[でんわ] で お 知[し]らせします。: After screening the documents, we will phone you with the date and time of your interview.
      - 面接[めんせつ] は 平日[へいじつ] の 昼間[ひるま] に 行[おこな]います が、 現在[げんざい] ほか の 会社[かいしゃ] に 在職[ざいしょく]して いる 方[かた] に は、 夜[よる] や 週末[しゅうまつ] など、 柔軟[じゅうなん] に 時間[じかん] を 合[あ]わせます。: Interviews are in the daytime on weekdays, but for those now employed elsewhere we will flexibly arrange evenings or weekends.
      - なお、 料理[りょうり] の 担当[たんとう] を 希望[きぼう]する 方[かた] は、 面接[めんせつ] の 日[ひ] に 得意[とくい] な 料理[りょうり] を 一[ひと]つ 作[つく]って いただきます ので、 使[つか]い慣[な]れた 包丁[ほうちょう] を 持参[じさん]して ください。: Those applying as cooks will be asked to make one of their best dishes on the day, so please bring a knife you are used to.
      - 材料[ざいりょう] は こちら で 用意[ようい]します。: We will provide the ingredients.
    questions:
      - ask: 料理[りょうり] の 担当[たんとう] に 応募[おうぼ]する ため に 必[かなら]ず 必要[ひつよう] な もの は 何[なん] です か。
        right: 食品[しょくひん] を 扱[あつか]う 仕事[しごと] の 経験[けいけん]
        wrong:
          - 料理[りょうり] に 関係[かんけい] の ある 資格[しかく]
          - 店長[てんちょう] として 働[はたら]いた 実績[じっせき]
          - 食堂[しょくどう] で 接客[せっきゃく] を した 経験[けいけん]
        evidence: 6
      - ask: 今[いま] ほか の 会社[かいしゃ] で 働[はたら]いて いる 人[ひと] について、 正[ただ]しい もの は どれ です か。
        right: 面接[めんせつ] を 週末[しゅうまつ] に して もらえる。
        wrong:
          - 面接[めんせつ] を 電話[でんわ] で 受[う]けられる。
          - 履歴書[りれきしょ] を 遅[おく]れて 出[だ]せる。
          - 書類[しょるい] の 選考[せんこう] を 受[う]けなくて いい。
        evidence: 13
      - ask: 料理[りょうり] の 担当[たんとう] を 希望[きぼう]する 人[ひと] は、 面接[めんせつ] に 何[なに] を 持[も]って いきます か。
        right: 自分[じぶん] の 包丁[ほうちょう]
        wrong:
          - 料理[りょうり] の 材料[ざいりょう]
          - 家[いえ] で 作[つく]った 料理[りょうり]
          - 資格[しかく] の 証明[しょうめい]
        evidence: 14
dialogues:
  interview:
    title: Min's interview | Wawancara Min | မင်းရဲ့ အင်တာဗျူး
    scene: office
    lines:
      - (woman) ミン さん は 今[いま]、 弁当[べんとう] の 工場[こうじょう] に お 勤[つと]め です ね。 どうして 転職[てんしょく] を 考[かんが]えた んです か。: You work at a bento factory now, Min. Why are you thinking of changing jobs?
      - (min) やりがい は ある ものの、 お客[きゃく]さん の 顔[かお] が 見[み]えない の が 物足[ものた]りなくて。: The work is rewarding, but I miss seeing the customers' faces.
      - (woman) そう です か。 では、 ミン さん の 強[つよ]み を 教[おし]えて ください。: I see. Then tell me your strong point.
      - (min) 速[はや]さ は 普通[ふつう] です が、 衛生[えいせい] の 管理[かんり] に かけて は 誰[だれ] にも 負[ま]けません。: My speed is ordinary, but when it comes to hygiene control I am second to none.
      - (woman) それ は 店[みせ] を やる 上[うえ] で 何[なに]より 大切[たいせつ] です ね。 一月[いちがつ] から 来[こ]られます か。: That matters above all in running a restaurant. Can you come from January?
      - (min) 申[もう]し訳[わけ]ありません。 新人[しんじん] の 指導[しどう] を 引[ひ]き受[う]けた 以上[いじょう]、 三月[さんがつ] の 終[お]わり まで は 工場[こうじょう] に いたい んです。: I am sorry. Having taken on the training of a newcomer, I want to stay at the factory until the end of March.
      - (woman) 分[わ]かりました。 では、 その 次[つぎ] の 月[つき] から という こと で。 将来[しょうらい] の 夢[ゆめ] は あります か。: Understood. From the month after that, then. Do you have a dream for the future?
      - (min) はい。 いつか 自分[じぶん] の 店[みせ] を 持[も]ちたい です。: Yes. One day I want a restaurant of my own.
      - (woman) あら。 うち の 隣[となり] だけ は やめて ください ね。: Oh my. Just not next door to us, please.
    questions:
      - ask: 男[おとこ]の人[ひと] は どうして 転職[てんしょく]したい の です か。
        right: 客[きゃく] の 顔[かお] を 見[み]て 働[はたら]きたい から
        wrong:
          - 今[いま] の 仕事[しごと] に やりがい が ない から
          - 新人[しんじん] の 指導[しどう] が 苦手[にがて] だ から
          - もっと 速[はや]く 作[つく]れる ように なりたい から
        evidence: 2
      - ask: 採用[さいよう]されたら、 男[おとこ]の人[ひと] は いつ から 働[はたら]きます か。
        right: 四月[しがつ]
        wrong:
          - 一月[いちがつ]
          - 二月[にがつ]
          - 三月[さんがつ]
        evidence: 7
glosses:
  みなと: Minato (a restaurant's name)
checked: 開[あ]いて 方[かた] 年[ねん] 一回[いっかい] 後[あと] 何[なん]
