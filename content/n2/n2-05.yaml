words:
  戸籍:
    - family register | daftar keluarga resmi | မိသားစု မှတ်ပုံတင်စာရင်း
    - 子供[こども] が 生[う]まれる と、 親[おや] の 戸籍[こせき] に 名前[なまえ] が 載[の]る。: When a child is born, its name goes on the parents' family register.
  在留:
    - residence (of a foreigner) | izin tinggal; menetap | နိုင်ငံခြားတွင် နေထိုင်ခြင်း
    - 在留[ざいりゅう] カード は いつも 持[も]って いて ください。: Always carry your residence card.
  交付:
    - official issuing | penerbitan resmi | ထုတ်ပေးခြင်း
    - 新[あたら]しい 免許[めんきょ] は その 日[ひ] の うちに 交付[こうふ]される。: The new licence is issued the same day.
  届け出る:
    - to notify the authorities | melapor secara resmi | ရုံးသို့ အကြောင်းကြားသည်
    - 住所[じゅうしょ] が 変[か]わったら、 市役所[しやくしょ] に 届[とど]け出[で]て ください。: Notify the city office when your address changes.
  提示:
    - showing (a card) | menunjukkan (kartu) | ထုတ်ပြခြင်း
    - 受付[うけつけ] で 保険証[ほけんしょう] を 提示[ていじ]した。: I showed my insurance card at reception.
  無効:
    - invalid | tidak berlaku | ပျက်ပြယ်သော
    - 期限[きげん] を 過[す]ぎた 切符[きっぷ] は 無効[むこう] です。: A ticket past its date is invalid.
  世帯:
    - household | rumah tangga | အိမ်ထောင်စု
    - この 町[まち] では、 お年寄[としよ]り だけ の 世帯[せたい] が 増[ふ]えて いる。: Households of elderly people alone are increasing in this town.
  扶養:
    - supporting dependants | menanggung nafkah | ကျွေးမွေး ထောက်ပံ့ခြင်း
    - 国[くに] の 両親[りょうしん] を 扶養[ふよう]して いる ので、 毎月[まいつき] 送金[そうきん]する。: I support my parents back home, so I send money every month.
  配偶者:
    - spouse | suami atau istri | အိမ်ထောင်ဖက်
    - 結婚[けっこん]して いる 方[かた] は、 配偶者[はいぐうしゃ] の 氏名[しめい] も 書[か]いて ください。: If you are married, write your spouse's name too.
  永住:
    - permanent residence | tinggal permanen | အမြဲတမ်း နေထိုင်ခြင်း
    - 日本[にほん] に 来[き]て 十年[じゅうねん] に なる ので、 永住[えいじゅう] の 許可[きょか] を 申請[しんせい]した。: After ten years in Japan, I applied for permanent residence.
  滞納:
    - falling behind on payments | tunggakan | ပေးရန် ကြွေးကျန်ခြင်း
    - 家賃[やちん] を 三[さん]か月[げつ] 滞納[たいのう]して、 家主[やぬし] に 催促[さいそく]された。: I fell three months behind on the rent and the owner pressed me for it.
  受け付ける:
    - to accept (applications) | menerima (permohonan) | လျှောက်လွှာ လက်ခံသည်
    - 申請[しんせい] は 郵送[ゆうそう] でも 受[う]け付[つ]けて います。: We also accept applications by post.
  自治体:
    - local government | pemerintah daerah | ဒေသန္တရ အုပ်ချုပ်ရေးအဖွဲ့
    - ごみ の 分[わ]け方[かた] は 自治体[じちたい] に よって 違[ちが]う。: How rubbish is sorted differs from one local government to another.
  なおかつ:
    - and in addition | dan sekaligus | ထို့အပြင်
    - 市[し] に 住[す]み、 なおかつ 働[はたら]いて いる 人[ひと] が 対象[たいしょう] です。: It is for people who live in the city and are also in work.
  県庁:
    - prefectural office | kantor prefektur | ခရိုင်အုပ်ချုပ်ရေးရုံး
    - 知事[ちじ] に 会[あ]う ため、 県庁[けんちょう] を 訪[たず]ねた。: We visited the prefectural office to meet the governor.
  該当:
    - falling under | termasuk (kriteria) | အကျုံးဝင်ခြင်း
    - 該当[がいとう]する 項目[こうもく] を すべて 選[えら]んで ください。: Select all the items that apply.
  速やか:
    - without delay | segera | အချိန်မဆိုင်းဘဲ
    - カード を なくした 場合[ばあい] は、 速[すみ]やか に 連絡[れんらく]して ください。: If you lose your card, contact us without delay.
  公務員:
    - civil servant | pegawai negeri | အစိုးရဝန်ထမ်း
    - 姉[あね] は 公務員[こうむいん] で、 市役所[しやくしょ] に 勤[つと]めて いる。: My sister is a civil servant at the city office.
  書留:
    - registered mail | pos tercatat | မှတ်ပုံတင်စာ
    - 大切[たいせつ] な 書類[しょるい] な ので、 書留[かきとめ] で 送[おく]った。: They are important papers, so I sent them by registered mail.
  控え:
    - copy to keep | salinan arsip | သိမ်းထားရန် မိတ္တူ
    - こちら は 申請[しんせい] の 控[ひか]え です から、 捨[す]てないで ください。: This is your copy of the application, so do not throw it away.
  満たす:
    - to fulfil; to fill | memenuhi | ပြည့်မီစေသည်
    - 三[みっ]つ の 条件[じょうけん] を 満[み]たせば、 手当[てあて] が もらえる。: If you fulfil three conditions, you can get the allowance.
  欄:
    - box on a form | kolom | ဖြည့်ရန် အကွက်
    - 一番[いちばん] 下[した] の 欄[らん] に 署名[しょめい]して ください。: Sign in the box at the very bottom.
  原本:
    - original document | dokumen asli | မူရင်း
    - コピー で は なく、 原本[げんぽん] を 提出[ていしゅつ]して ください。: Submit the original, not a copy.
  官庁:
    - government agency | instansi pemerintah | အစိုးရဌာန
    - 東京[とうきょう] の この 地区[ちく] には 国[くに] の 官庁[かんちょう] が 集[あつ]まって いる。: National government agencies are clustered in this part of Tokyo.
  規定:
    - provision; regulation | ketentuan | ပြဋ္ဌာန်းချက်
    - 出張[しゅっちょう] の 費用[ひよう] は 会社[かいしゃ] の 規定[きてい] に 従[したが]って 支給[しきゅう]される。: Travel costs are paid according to company regulations.
  指定:
    - designation | penunjukan; penentuan | သတ်မှတ်ခြင်း
    - ごみ は 市[し] が 指定[してい]した 袋[ふくろ] に 入[い]れる。: Rubbish goes in the bags designated by the city.
  未満:
    - under; less than | kurang dari | အောက် (မပြည့်သေး)
    - 六歳[ろくさい] 未満[みまん] の 子供[こども] は 無料[むりょう] です。: Children under six are free.
  当てはまる:
    - to apply to; to fit | berlaku; cocok | ကိုက်ညီသည်
    - この 規則[きそく] は パート の 人[ひと] にも 当[あ]てはまる。: This rule applies to part-timers too.
  不要:
    - not needed | tidak diperlukan | မလိုအပ်သော
    - 署名[しょめい] が あれば、 印鑑[いんかん] は 不要[ふよう] です。: With a signature, no seal is needed.
  各自:
    - each person | masing-masing | တစ်ဦးချင်းစီ
    - 昼[ひる]ご飯[はん] は 各自[かくじ] で 用意[ようい]して ください。: Each person should bring their own lunch.
  年度:
    - fiscal or school year | tahun anggaran; tahun ajaran | ဘဏ္ဍာနှစ်; စာသင်နှစ်
    - 日本[にほん] では 四月[しがつ] に 新[あたら]しい 年度[ねんど] が 始[はじ]まる。: In Japan the new fiscal year begins in April.
  不備:
    - flaw; omission | kekurangan (berkas) | မပြည့်စုံမှု
    - 書類[しょるい] に 不備[ふび] が あって、 受[う]け付[つ]けて もらえなかった。: My papers were incomplete and were not accepted.
  免除:
    - exemption | pembebasan | ကင်းလွတ်ခွင့်
    - 収入[しゅうにゅう] が 少[すく]ない 学生[がくせい] は、 手数料[てすうりょう] が 免除[めんじょ]される。: Students on low incomes are exempt from the fee.
  パンフレット:
    - pamphlet | brosur | လက်ကမ်းစာစောင်
    - 詳[くわ]しい こと は この パンフレット に 書[か]いて あります。: The details are in this pamphlet.
  設ける:
    - to set up | mengadakan; membentuk | ထားရှိ ဖွင့်လှစ်သည်
    - 市[し] は 外国人[がいこくじん] の ため の 窓口[まどぐち] を 設[もう]けた。: The city has set up a counter for foreign residents.
  原則:
    - general rule | prinsip umum | အခြေခံမူ
    - 申請[しんせい] は 原則[げんそく] として 本人[ほんにん] が 行[おこな]う。: As a general rule, you apply in person.
  記載:
    - entry in a document | pencantuman | ရေးသွင်း ဖော်ပြခြင်း
    - パスポート に 記載[きさい]されて いる とおり に 名前[なまえ] を 書[か]く。: Write your name just as it is entered in your passport.
  審査:
    - screening; review | pemeriksaan kelayakan | စိစစ်ခြင်း
    - ビザ の 審査[しんさ] には 一[いっ]か月[げつ] ほど かかる。: Visa screening takes about a month.
  同一:
    - identical | sama persis | တစ်ထပ်တည်း တူသော
    - 二[ふた]つ の 書類[しょるい] には 同一[どういつ] の 印鑑[いんかん] を 使[つか]って ください。: Use one and the same seal on both documents.
  効力:
    - legal force; effect | kekuatan hukum; daya | အာဏာသက်ရောက်မှု
    - この 許可[きょか] は、 三[さん]か月[げつ] を 過[す]ぎる と 効力[こうりょく] を 失[うしな]う。: This permit loses its force after three months.
  転出:
    - moving out of a municipality | pindah keluar daerah | မြို့နယ်ပြင်ပ ပြောင်းထွက်ခြင်း
    - ほか の 市[し] へ 引[ひ]っ越[こ]す 前[まえ] に、 転出[てんしゅつ] の 手続[てつづ]き を する。: Before moving to another city, you file a moving-out notice.
  並びに:
    - as well as (formal) | serta | နှင့်တကွ
    - 氏名[しめい] 並[なら]びに 住所[じゅうしょ] を ご 記入[きにゅう] ください。: Please enter your name as well as your address.
  委任:
    - authorising a proxy | pemberian kuasa | ကိုယ်စားလှယ် လွှဲအပ်ခြင်း
    - 入院[にゅういん]して いる 父[ちち] は、 手続[てつづ]き を 私[わたし] に 委任[いにん]した。: My father, who is in hospital, authorised me to do the paperwork.
  要する:
    - to require | memerlukan | လိုအပ်သည်
    - カード の 発行[はっこう] には 二週間[にしゅうかん] を 要[よう]します。: Issuing the card requires two weeks.
  所定:
    - prescribed | yang telah ditentukan | သတ်မှတ်ထားပြီးသော
    - 所定[しょてい] の 用紙[ようし] に 記入[きにゅう]して、 窓口[まどぐち] に 出[だ]す。: Fill in the prescribed form and hand it in at the counter.
  事項:
    - particulars; matters | hal; perihal | အကြောင်းအချက်
    - 申[もう]し込[こ]む 前[まえ] に、 注意[ちゅうい] 事項[じこう] を お 読[よ]み ください。: Before applying, please read the points to note.
  区分:
    - category; division | golongan | အမျိုးအစား ခွဲခြားချက်
    - 料金[りょうきん] は 年齢[ねんれい] で 三[みっ]つ に 区分[くぶん]されて いる。: Charges are divided into three categories by age.
  同意:
    - agreement | kesepakatan; setuju | သဘောတူညီခြင်း
    - 内容[ないよう] に 同意[どうい]する 方[かた] は、 ここ に 署名[しょめい]して ください。: Sign here if you agree to the terms.
  持ち主:
    - owner | pemilik | ပိုင်ရှင်
    - 拾[ひろ]った 財布[さいふ] の 持[も]ち主[ぬし] が 見[み]つかった。: The owner of the wallet I picked up has been found.
  公的:
    - official; public | resmi; dari pemerintah | တရားဝင် (အစိုးရ)
    - パスポート など の 公的[こうてき] な 書類[しょるい] を 見[み]せて ください。: Please show an official document such as a passport.
  事前:
    - beforehand | sebelumnya | ကြိုတင်
    - 相談[そうだん] には 事前[じぜん] の 予約[よやく] が 必要[ひつよう] です。: You need to book a consultation beforehand.
  記す:
    - to set down in writing | mencatat | ရေးမှတ်သည်
    - 写真[しゃしん] の 裏[うら] に 氏名[しめい] を 記[しる]して ください。: Write your name on the back of the photograph.
  適用:
    - application of a rule | penerapan aturan | သက်ရောက် ကျင့်သုံးခြင်း
    - この 治療[ちりょう] には 保険[ほけん] が 適用[てきよう]される。: Insurance applies to this treatment.
  回答:
    - response | tanggapan; jawaban | ပြန်ကြားချက်
    - 市[し] に 問[と]い合[あ]わせたら、 翌日[よくじつ] 回答[かいとう] が あった。: I asked the city and had a response the next day.
  掲示:
    - posting a notice | pemasangan pengumuman | ကြေညာစာ ကပ်ခြင်း
    - 合格[ごうかく]した 人[ひと] の 番号[ばんごう] は 入[い]り口[ぐち] に 掲示[けいじ]されます。: The numbers of those who passed will be posted at the entrance.
kanji:
  識:
    - knowledge | pengetahuan | အသိပညာ
    - Use a <halberd> to split <words> from mere <sound>, and what you keep is <knowledge>.
  久:
    - long time | waktu lama | ကြာမြင့်
    - A bent old man drags one foot behind him. He has been walking for a <long time>.
  余:
    - leftovers | sisa | အပိုအလျှံ
    - A <person> picnics under <one> <tree> and cannot finish, so there are <leftovers>.
  留:
    - stay | menetap | တည်းနေ
    - A <hare> finds so much to eat in the <rice field> that it decides to <stay>.
  届:
    - deliver | mengantar | ပို့ဆောင်
    - A <lying body> that cannot get up has a good <reason> to ask the shop to <deliver>.
  効:
    - effect | khasiat | အာနိသင်
    - Let two medicines <mingle> their <power>, and you feel the <effect>.
  偶:
    - by chance; pair | kebetulan; pasangan | မတော်တဆ; အစုံ
    - A <person> meets a <monkey> <by chance>, and from then on they are a <pair>.
  永:
    - eternity | abadi | ထာဝရ
    - One <dot> of rain falls into the <water> and flows on for <eternity>.
  庁:
    - agency | kantor pemerintah | အစိုးရရုံး
    - A plain <shed> that takes up a whole <block> can only be a government <agency>.
  除:
    - remove | menyingkirkan | ဖယ်ရှား
    - Hikers drop their <leftovers> on the <hill>, and volunteers come to <remove> them.
  則:
    - rule | aturan | စည်းကမ်း
    - Carve it into a <shell> with a <knife>, and it becomes a <rule> that nobody can rub out.
  査:
    - inspect | menyelidiki | စစ်ဆေး
    - “This <tree> leans, and <moreover> it is hollow,” says the man who came to <inspect> it.
  並:
    - line up | berjajar | တန်းစီ
    - With a <knife> you cut <one> furrow in the <seedbed>, and sprouts like <feelers> <line up> along it.
grammar:
  ni-saishite:
    means: at the time of (formal) | pada saat (resmi) | ပြုလုပ်ချိန်၌ (ရုံးသုံး)
    forms: 際[さい]して 際[さい]し
    formation: noun or dictionary form + に 際[さい]して (に 際[さい]し)
    explain: A written way of saying “when” for a formal occasion or procedure. It often introduces what is required or should be noted. It does not suit daily routines.
    mistake:
      wrong: 歯[は] を 磨[みが]く に 際[さい]して、 水[みず] を 止[と]めて ね。
      right: 歯[は] を 磨[みが]く 時[とき]、 水[みず] を 止[と]めて ね。
      why: The pattern is for formal occasions, not for family talk about daily habits.
    neighbour:
      〜に あたって: に あたって looks ahead to a step you choose to take; に 際[さい]して also covers events that simply come, such as a parting.
    examples:
      - 申請[しんせい] <に 際[さい]して>、 パスポート の 提示[ていじ] が 必要[ひつよう] です。: You must show your passport at the time of application.
      - 入院[にゅういん]する <に 際[さい]して>、 家族[かぞく] の 同意[どうい] を 求[もと]められた。: On entering hospital, I was asked for my family's agreement.
      - 退職[たいしょく] <に 際[さい]し>、 皆[みな]さん に お礼[れい] を 申[もう]し上[あ]げます。: On my retirement, I would like to thank you all.
    exercises:
      - choose:
          契約[けいやく] <に 際[さい]して>、 印鑑[いんかん] を ご 用意[ようい] ください。: Please have your seal ready at the time of the contract.
        wrong:
          に 比[くら]べて: This makes a comparison.
          に かけて は: This names a field of skill.
      - choose:
          施設[しせつ] を <利用[りよう]する> に 際[さい]して、 規定[きてい] を お 読[よ]み ください。: When using the facility, please read the regulations.
        wrong:
          利用[りよう]して: The pattern follows the dictionary form.
          利用[りよう]すれば: A conditional cannot come before に.
      - order:
          <入居[にゅうきょ] / に / 際[さい]して>、 保証人[ほしょうにん] が 一人[ひとり] 必要[ひつよう] です。: One guarantor is needed at the time of moving in.
      - spot:
          受験[じゅけん] <に> 際[さい]して、 注意[ちゅうい] 事項[じこう] を 確認[かくにん]した。: When taking the exam, I checked the points to note.
        error: の
        why: 際[さい]して takes に; の belongs to the noun pattern の 際[さい].
  o-nozoite:
    means: except for | kecuali | မှလွဲ၍
    formation: noun + を 除[のぞ]いて (を 除[のぞ]き, を 除[のぞ]けば)
    explain: Takes one item out of a whole, and says something of all the rest. を 除[のぞ]き is common in notices, and を 除[のぞ]けば means “apart from that one point”.
    mistake:
      wrong: 日曜日[にちようび] が 除[のぞ]いて、 毎日[まいにち] 開[あ]いて います。
      right: 日曜日[にちようび] を 除[のぞ]いて、 毎日[まいにち] 開[あ]いて います。
      why: The thing left out is the object of 除[のぞ]く.
    neighbour:
      〜抜[ぬ]き で: 抜[ぬ]き で means doing something without a usual part; を 除[のぞ]いて makes an exception to a statement.
    examples:
      - 窓口[まどぐち] は 週末[しゅうまつ] <を 除[のぞ]いて>、 九時[くじ] から 開[あ]いて います。: The counter is open from nine, except at weekends.
      - 特別[とくべつ] な 場合[ばあい] <を 除[のぞ]き>、 手数料[てすうりょう] は 返[かえ]しません。: Except in special cases, fees are not refunded.
      - 写真[しゃしん] が 古[ふる]い こと <を 除[のぞ]けば>、 書類[しょるい] に 不備[ふび] は ない。: Apart from the photo being old, there is nothing wrong with the papers.
    exercises:
      - choose:
          一人[ひとり] <を 除[のぞ]いて>、 全員[ぜんいん] が 同意[どうい]した。: Everyone agreed except one.
        wrong:
          を 含[ふく]めて: This means “including”.
          を 通[とお]して: This means “through”.
      - choose:
          最後[さいご] の 欄[らん] <を 除[のぞ]き>、 全部[ぜんぶ] 記入[きにゅう]して ください。: Fill in everything except the last box.
        wrong:
          に 加[くわ]え: This means “in addition to”.
          を はじめ: This means “starting with”.
      - type:
          駅[えき] から 遠[とお]い 点[てん] を <除[のぞ]けば>、 いい 部屋[へや] だ。: If you leave out its distance from the station, it is a good flat.
        from: 除[のぞ]く
        also: のぞいたら のぞくと
        why: “If you leave out” is the ば-form.
      - order:
          <雨[あめ] の / 日[ひ] / を / 除[のぞ]いて>、 毎朝[まいあさ] 走[はし]って いる。: I run every morning except on rainy days.
  ni-kakawarazu:
    means: whether or not; irrespective of | tidak bergantung pada | ဖြစ်သည်ဖြစ်စေ မဖြစ်သည်ဖြစ်စေ
    forms: かかわらず
    formation: noun, or a verb and its negative, + に かかわらず
    explain: Says that something stays the same however a factor varies. It follows a noun with a range, such as amount or weather, or a pair such as する しない.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った に かかわらず、 試合[しあい] は 行[おこな]います。
      right: 雨[あめ] が 降[ふ]る 降[ふ]らない に かかわらず、 試合[しあい] は 行[おこな]います。
      why: The pattern needs a range or a pair of cases, not a single fact.
    neighbour:
      〜を 問[と]わず: を 問[と]わず mostly welcomes every kind of person or thing; に かかわらず stresses that the outcome is unaffected, and can follow verbs.
    examples:
      - 収入[しゅうにゅう] <に かかわらず>、 どの 世帯[せたい] も 申請[しんせい]できる。: Any household can apply, irrespective of income.
      - 使[つか]う 使[つか]わない <に かかわらず>、 基本[きほん] 料金[りょうきん] は かかります。: The basic charge applies whether you use it or not.
      - 審査[しんさ] の 結果[けっか] <に かかわらず>、 書類[しょるい] は お 返[かえ]ししません。: Whatever the result of the screening, documents are not returned.
    exercises:
      - choose:
          距離[きょり] <に かかわらず>、 運賃[うんちん] は 二百円[にひゃくえん] です。: The fare is 200 yen irrespective of distance.
        wrong:
          に 応[おう]じて: This would mean that the fare changes with distance.
          に つれて: This links two gradual changes.
      - choose:
          参加[さんか]する <しない> に かかわらず、 回答[かいとう]して ください。: Please respond whether or not you are taking part.
        wrong:
          した: The pair is a verb and its negative.
          しよう: The volitional form is not the opposite of する.
      - order:
          <金額[きんがく] / に / かかわらず>、 領収書[りょうしゅうしょ] が 必要[ひつよう] です。: A receipt is needed irrespective of the amount.
      - spot:
          配偶者[はいぐうしゃ] の 有無[うむ] <に> かかわらず、 この 欄[らん] に 記入[きにゅう]する。: Fill in this box whether or not you have a spouse.
        error: を
        why: かかわらず takes に; を goes with 問[と]わず.
  ni-kagiri:
    means: only for; limited to | khusus untuk | အတွက်သာ
    forms: 限[かぎ]り
    formation: noun + に 限[かぎ]り
    explain: Announces that something special applies only to certain people, days or cases. It is the language of notices and adverts. At the end of a sentence it becomes に 限[かぎ]ります.
    mistake:
      wrong: 私[わたし] は 朝[あさ]、 パン に 限[かぎ]り 食[た]べた。
      right: 私[わたし] は 朝[あさ]、 パン だけ 食[た]べた。
      why: に 限[かぎ]り states a rule or an offer; for a plain fact use だけ.
    neighbour:
      〜に 限[かぎ]らず: "に 限[かぎ]らず is the opposite: “not only”."
    examples:
      - 本人[ほんにん] <に 限[かぎ]り>、 カード を 受[う]け取[と]る こと が できます。: Only the holder may collect the card.
      - 本日[ほんじつ] <に 限[かぎ]り>、 夜[よる] 八時[はちじ] まで 受[う]け付[つ]けます。: For today only, we accept applications until eight in the evening.
      - 事前[じぜん] に 予約[よやく]した 方[かた] <に 限[かぎ]り>、 駐車場[ちゅうしゃじょう] が 使[つか]えます。: Only those who have booked in advance can use the car park.
    exercises:
      - choose:
          十八歳[じゅうはっさい] 未満[みまん] の 方[かた] <に 限[かぎ]り>、 入場[にゅうじょう] は 無料[むりょう] です。: Admission is free only for those under eighteen.
        wrong:
          に 限[かぎ]らず: This means “not only”.
          を 除[のぞ]き: This would leave the under-eighteens out.
      - choose:
          最初[さいしょ] の 一回[いっかい] <に 限[かぎ]り>、 手数料[てすうりょう] を 免除[めんじょ]します。: The fee is waived for the first time only.
        wrong:
          に かかわらず: This means “irrespective of”.
          どころ か: This means “far from”.
      - order:
          <レシート が / ある / 場合[ばあい] に / 限[かぎ]り>、 返品[へんぴん]できます。: Goods can be returned only if you have the receipt.
      - spot:
          平日[へいじつ] <に> 限[かぎ]り、 コーヒー が 半額[はんがく] に なります。: On weekdays only, coffee is half price.
        error: を
        why: The limit is marked with に.
  mono-to-suru:
    means: shall (in rules) | ditetapkan bahwa | ဟု သတ်မှတ်သည်
    formation: plain form + もの と する
    explain: Lays down a rule in a contract or a regulation, like English “shall”. After a past form it means that something is treated as having happened.
    mistake:
      wrong: 今夜[こんや] は 一緒[いっしょ]に ご飯[はん] を 食[た]べる もの と しよう よ。
      right: 今夜[こんや] は 一緒[いっしょ]に ご飯[はん] を 食[た]べる こと に しよう よ。
      why: もの と する belongs to rules; an everyday decision is こと に する.
    neighbour:
      〜ことに なって いる: ことに なって いる tells someone about an existing rule; もの と する is the wording of the rule itself.
    examples:
      - 家賃[やちん] は 毎月[まいつき] 二十五日[にじゅうごにち] までに 支払[しはら]う <もの と する>。: The rent shall be paid by the 25th of each month.
      - 期限[きげん] までに 回答[かいとう] が ない 場合[ばあい] は、 同意[どうい]した <もの と します>。: If there is no response by the deadline, you will be taken to have agreed.
      - この 規定[きてい] は 次[つぎ] の 年度[ねんど] から 適用[てきよう]する <もの と する>。: This provision shall apply from the next fiscal year.
    exercises:
      - choose:
          契約[けいやく] は 一年[いちねん] ごとに 更新[こうしん]する <もの と する>。: The contract shall be renewed each year.
        wrong:
          もの ではない: This says that one should not.
          もの か: This is an emotional denial.
      - choose:
          連絡[れんらく] が ない 場合[ばあい] は、 <辞退[じたい]した> もの と します。: If we do not hear from you, you will be taken to have declined.
        wrong:
          辞退[じたい]しない: This would mean that you are taken not to decline.
          辞退[じたい]して: The て-form cannot describe もの.
      - order:
          修理[しゅうり] の 費用[ひよう] は <持[も]ち主[ぬし] が / 払[はら]う / もの / と する>。: The cost of repairs shall be paid by the owner.
      - spot:
          住所[じゅうしょ] の 変更[へんこう] は 速[すみ]やか に 届[とど]け出[で]る もの <と> する。: Any change of address shall be notified without delay.
        error: を
        why: The pattern is もの と する.
  jou-in-terms-of:
    means: in terms of; for reasons of | dari segi | အရ
    forms: 上[じょう]
    formation: noun + 上[じょう] (上[じょう] の + noun)
    explain: "Added to a noun of Chinese origin, it names the point of view from which something is said: law, health, safety. It is read じょう, and nothing comes between it and the noun."
    mistake:
      wrong: 健康[けんこう] の 上[じょう] の 理由[りゆう] で 退職[たいしょく]した。
      right: 健康[けんこう] 上[じょう] の 理由[りゆう] で 退職[たいしょく]した。
      why: 上[じょう] is a suffix and joins the noun directly.
    neighbour:
      〜する 上[うえ] で: After a verb the kanji is read うえ and means “in doing”.
    examples:
      - 二人[ふたり] は 別[べつ] の 家[いえ] に 住[す]んで いる が、 戸籍[こせき] <上[じょう]> は 夫婦[ふうふ] だ。: The two live apart, but on the register they are husband and wife.
      - 安全[あんぜん] <上[じょう]> の 理由[りゆう] で、 屋上[おくじょう] には 入[はい]れません。: The roof is closed for safety reasons.
      - 立場[たちば] <上[じょう]>、 その 質問[しつもん] には お 答[こた]えできません。: Because of my position, I cannot answer that question.
    exercises:
      - choose:
          法律[ほうりつ] <上[じょう]>、 この 契約[けいやく] は 無効[むこう] だ。: In terms of the law, this contract is invalid.
        wrong:
          中[ちゅう]: This means “in the middle of”.
          向[む]け: This means “aimed at”.
      - choose:
          使用[しよう] <上[じょう] の> 注意[ちゅうい] を よく 読[よ]んで ください。: Read the precautions for use carefully.
        wrong:
          上[じょう] な: 上[じょう] makes a noun, so it takes の.
          上[じょう] に: に cannot link it to the next noun.
      - order:
          父[ちち] は <健康[けんこう] / 上[じょう] の / 問題[もんだい] / で> 仕事[しごと] を やめた。: My father left his job because of health problems.
      - spot:
          手続[てつづ]き <上[じょう] の> ミス で、 交付[こうふ] が 遅[おく]れた。: Issue was delayed by a procedural error.
        error: 上[じょう] を
        why: Before another noun, 上[じょう] takes の.
passages:
  rent-support:
    title: Help with the rent | Bantuan uang sewa | အိမ်လခ ထောက်ပံ့မှု
    lines:
      - ¶ 若[わか]い 世帯[せたい] への 住宅[じゅうたく] 手当[てあて] について: Housing allowance for young households
      - ¶ 市[し] では、 今年度[こんねんど] から、 賃貸[ちんたい] 住宅[じゅうたく] に 住[す]む 若[わか]い 世帯[せたい] に 毎月[まいつき] 一万円[いちまんえん] を 支給[しきゅう]する 制度[せいど] を 設[もう]けました。: From this fiscal year the city has set up a scheme that pays 10,000 yen a month to young households in rented housing.
      - ¶ 対象[たいしょう] は、 三十五歳[さんじゅうごさい] 未満[みまん] で、 なおかつ この 市[し] に 一年[いちねん] 以上[いじょう] 住[す]んで いる 方[かた] です。: It is for people who are under thirty-five and have also lived in this city for a year or more.
      - 国籍[こくせき] や 配偶者[はいぐうしゃ] の 有無[うむ] に かかわらず 申請[しんせい]できます。: You may apply irrespective of nationality and whether or not you have a spouse.
      - ただし、 税金[ぜいきん] を 滞納[たいのう]して いる 方[かた] 並[なら]びに 会社[かいしゃ] の 寮[りょう] に 住[す]んで いる 方[かた] は 該当[がいとう]しません。: However, people behind with their taxes and people living in company dormitories do not qualify.
      - ¶ 申請[しんせい] に 際[さい]して は、 所定[しょてい] の 用紙[ようし] に 必要[ひつよう] な 事項[じこう] を 記入[きにゅう]し、 部屋[へや] の 契約[けいやく] の 書類[しょるい] の コピー を 添[そ]えて、 窓口[まどぐち] に お 出[だ]し ください。: To apply, enter the necessary particulars on the prescribed form and hand it in at the counter with a copy of your lease.
      - 外国人[がいこくじん] の 方[かた] は、 在留[ざいりゅう] カード の 原本[げんぽん] も 提示[ていじ]して ください。: Foreign residents should also show their original residence card.
      - 窓口[まどぐち] は、 週末[しゅうまつ] を 除[のぞ]き、 九時[くじ] から 五時[ごじ] まで です。: The counter is open from nine to five, except at weekends.
      - 原則[げんそく] として 郵送[ゆうそう] では 受[う]け付[つ]けません が、 健康[けんこう] 上[じょう] の 理由[りゆう] が ある 方[かた] に 限[かぎ]り、 書留[かきとめ] で 送[おく]る こと が できます。: As a rule we do not accept applications by post; only those with health reasons may send them by registered mail.
      - ¶ 審査[しんさ] には 三週間[さんしゅうかん] ほど を 要[よう]します。: Screening requires about three weeks.
      - 記載[きさい] に 不備[ふび] が あった 場合[ばあい] は 電話[でんわ] で ご 連絡[れんらく]します が、 その 日[ひ] から 十日[とおか] 以内[いない] に 訂正[ていせい] が ない 時[とき] は、 申請[しんせい] を 取[と]り消[け]した もの と します。: If your entries are incomplete we will phone you; if they are not corrected within ten days of that call, the application will be treated as withdrawn.
      - なお、 ほか の 自治体[じちたい] へ 転出[てんしゅつ]する 場合[ばあい] は、 速[すみ]やか に 届[とど]け出[で]て ください。: If you move to another municipality, please notify us without delay.
      - 詳[くわ]しい 内容[ないよう] は、 市役所[しやくしょ] の 入[い]り口[ぐち] にも 掲示[けいじ]して あります。: The details are also posted at the entrance of the city office.
    questions:
      - ask: この 手当[てあて] を 申請[しんせい]できる の は どの 人[ひと] です か。 全員[ぜんいん]、 税金[ぜいきん] は 払[はら]って います。
        right: 市[し] の アパート に 二年[にねん] 住[す]む 二十八歳[にじゅうはっさい] の 人[ひと]
        wrong:
          - 市[し] の アパート に 五年[ごねん] 住[す]む 三十五歳[さんじゅうごさい] の 人[ひと]
          - 半年[はんとし] 前[まえ] に 市[し] へ 来[き]た 二十五歳[にじゅうごさい] の 人[ひと]
          - 会社[かいしゃ] の 寮[りょう] に 三年[さんねん] 住[す]む 三十歳[さんじゅっさい] の 人[ひと]
        evidence: 3
      - ask: 郵送[ゆうそう] で 申請[しんせい]できる の は どんな 人[ひと] です か。
        right: 病気[びょうき] で 窓口[まどぐち] へ 行[い]けない 人[ひと]
        wrong:
          - 仕事[しごと] で 平日[へいじつ] に 休[やす]めない 人[ひと]
          - もうすぐ ほか の 市[し] へ 移[うつ]る 人[ひと]
          - 在留[ざいりゅう] カード を 持[も]って いる 人[ひと]
        evidence: 9
      - ask: 不備[ふび] の 連絡[れんらく] を 受[う]けた 後[あと]、 二週間[にしゅうかん] 何[なに] も しない と、 どう なります か。
        right: 申請[しんせい] を やめた こと に なる。
        wrong:
          - 支給[しきゅう] が 三週間[さんしゅうかん] 遅[おく]れる。
          - 書類[しょるい] が 書留[かきとめ] で 戻[もど]って くる。
          - もういちど 電話[でんわ] が かかって くる。
        evidence: 11
dialogues:
  missing-paper:
    title: One paper short | Kurang satu berkas | စာရွက်တစ်ရွက် လိုနေတယ်
    scene: counter
    lines:
      - (ani) 在留[ざいりゅう] 期間[きかん] の 更新[こうしん] を お 願[ねが]いします。 パンフレット に あった 書類[しょるい] は そろえました。: I would like to renew my period of residence. I have gathered the papers listed in the pamphlet.
      - (man) 拝見[はいけん]します。 写真[しゃしん] は 規定[きてい] を 満[み]たして います ね。 あ、 税金[ぜいきん] の 証明[しょうめい] が コピー です が。: Let me see. The photo meets the regulations. Ah, the tax certificate is a copy.
      - (ani) 原本[げんぽん] は 家[いえ] に あります。 コピー では だめ です か。: The original is at home. Won't a copy do?
      - (man) 公的[こうてき] な 証明[しょうめい] は、 理由[りゆう] に かかわらず 原本[げんぽん] が 必要[ひつよう] です。 それ を 除[のぞ]けば、 不備[ふび] は ありません。: Official certificates must be originals, whatever the reason. Apart from that, nothing is missing.
      - (ani) じゃあ、 また 休[やす]み を 取[と]って 来[こ]ない と いけません か。: So do I have to take another day off and come back?
      - (man) いえ、 申請[しんせい] は 今日[きょう] 受[う]け付[つ]けます。 足[た]りない 一枚[いちまい] に 限[かぎ]り、 郵送[ゆうそう] で 構[かま]いません。 今週[こんしゅう] 中[ちゅう] に 書留[かきとめ] で 送[おく]って ください。: No, we will accept the application today. The one missing sheet alone may come by post. Send it by registered mail this week.
      - (ani) よかった。 この 扶養[ふよう] の 欄[らん] は どう しましょう。: What a relief. What should I do about this box for dependants?
      - (man) 該当[がいとう]する 方[かた] が いなければ、 記入[きにゅう] は 不要[ふよう] です。: If nobody falls under it, you need not fill it in.
      - (ani) 大家[おおや] さん の 猫[ねこ] に、 毎日[まいにち] 魚[さかな] を あげて いる んです が。: I do give my landlady's cat fish every day.
      - (man) 制度[せいど] 上[じょう]、 猫[ねこ] は 当[あ]てはまりません ね。 はい、 こちら が 控[ひか]え です。: Under the system, cats do not count. Here is your copy.
    questions:
      - ask: 女[おんな]の人[ひと] の 書類[しょるい] には、 どんな 問題[もんだい] が ありました か。
        right: 税金[ぜいきん] の 証明[しょうめい] が 原本[げんぽん] ではなかった。
        wrong:
          - 写真[しゃしん] の 大[おお]きさ が 違[ちが]って いた。
          - 扶養[ふよう] の 欄[らん] の 記入[きにゅう] が 違[ちが]って いた。
          - パンフレット が 古[ふる]い もの だった。
        evidence: 2
      - ask: 女[おんな]の人[ひと] は 今週[こんしゅう] 中[ちゅう] に 何[なに] を します か。
        right: 家[いえ] に ある 書類[しょるい] を 郵送[ゆうそう]する。
        wrong:
          - 休[やす]み を 取[と]って 窓口[まどぐち] へ 来[く]る。
          - 写真[しゃしん] を 撮[と]り直[なお]して 送[おく]る。
          - 大家[おおや] さん に 署名[しょめい] を もらう。
        evidence: 6
checked: 方[かた] 下[した] 一[いっ]か月[げつ] 九時[くじ] 開[あ]いて 十八歳[じゅうはっさい] 一回[いっかい] 入[はい]れません 二十八歳[にじゅうはっさい] 三十歳[さんじゅっさい] 後[あと]
