words:
  専門家:
    - specialist; expert | ahli; pakar | ကျွမ်းကျင်ပညာရှင်
    - 税金[ぜいきん] の 専門家[せんもんか] に 無料[むりょう] で 相談[そうだん]できる。: You can consult a tax specialist free of charge.
  市内:
    - within the city | dalam kota | မြို့တွင်း
    - 市内[しない] で の 引[ひ]っ越[こ]し なら、手続[てつづ]き は 一回[いっかい] で 済[す]む。: If you move within the city, one procedure is enough.
  勤務先:
    - place of work | tempat bekerja | အလုပ်လုပ်ရာဌာန
    - 収入[しゅうにゅう] の 証明書[しょうめいしょ] は 勤務先[きんむさき] で もらって ください。: Get the proof of income from your place of work.
  センター:
    - centre (facility) | pusat (layanan) | စင်တာ; ဗဟိုဌာန
    - 駅前[えきまえ] に 外国人[がいこくじん] の ため の 相談[そうだん] センター が できた。: An advice centre for foreign residents has opened by the station.
  申請書:
    - application form | formulir permohonan | လျှောက်လွှာ
    - 申請書[しんせいしょ] は 黒[くろ] の ボールペン で 記入[きにゅう]して ください。: Fill in the application form in black ballpoint.
  虞:
    - risk (in legal texts) | risiko (bahasa hukum) | ဖြစ်နိုင်ခြေ အန္တရာယ် (ဥပဒေသုံး)
    - 他人[たにん] に 害[がい] を 及[およ]ぼす 虞[おそれ] が ある とき は、使用[しよう] を 禁止[きんし]する。: Use is prohibited where there is a risk of harm to others.
  職員:
    - staff member | pegawai | ရုံးဝန်ထမ်း
    - 窓口[まどぐち] の 職員[しょくいん] が 書[か]き方[かた] を 教[おし]えて くれた。: A member of staff at the counter showed me how to fill it in.
  居住:
    - residing | bertempat tinggal | နေထိုင်ခြင်း
    - 市内[しない] に 一年[いちねん] 以上[いじょう] 居住[きょじゅう]して いる 方[かた] が 対象[たいしょう] です。: It is open to those who have resided in the city for a year or more.
  特例:
    - special exception | pengecualian khusus | အထူးခြွင်းချက်
    - 災害[さいがい] の ため、特例[とくれい] として 期限[きげん] が 延長[えんちょう]された。: Because of the disaster, the deadline was extended as a special exception.
  名簿:
    - list of names | daftar nama | အမည်စာရင်း
    - 受付[うけつけ] の 名簿[めいぼ] に 私[わたし] の 名前[なまえ] が なかった。: My name was not on the list at reception.
  施行:
    - coming into force | pemberlakuan | ဥပဒေ အာဏာတည်ခြင်း
    - 新[あたら]しい 法律[ほうりつ] は 来年[らいねん] 四月[しがつ] に 施行[しこう]される。: The new law comes into force next April.
  加入:
    - enrolment (in a scheme) | menjadi peserta | အဖွဲ့ဝင်အဖြစ် ဝင်ရောက်ခြင်း
    - 会社[かいしゃ] を 辞[や]めたら、国民[こくみん] 健康[けんこう] 保険[ほけん] に 加入[かにゅう]する。: When you leave a company, you enrol in national health insurance.
  暫定:
    - provisional | sementara | ယာယီ
    - 正式[せいしき] に 決[き]まる まで、暫定[ざんてい] の 料金[りょうきん] で 計算[けいさん]します。: Until it is formally decided, we will use a provisional rate.
  認可:
    - official approval | izin resmi | တရားဝင် ခွင့်ပြုချက်
    - この 保育園[ほいくえん] は 県[けん] の 認可[にんか] を 受[う]けて いる。: This nursery has the prefecture's approval.
  届け出:
    - notification (to an office) | pelaporan resmi | ရုံးသို့ အကြောင်းကြားခြင်း
    - 勤務先[きんむさき] が 変[か]わった とき は 届[とど]け出[で] が 必要[ひつよう] です。: Notification is required when you change employer.
  遵守:
    - compliance | kepatuhan | လိုက်နာခြင်း
    - 法律[ほうりつ] を 遵守[じゅんしゅ]する こと を ここ に 約束[やくそく]します。: I hereby promise to comply with the law.
  庁舎:
    - government building | gedung kantor pemerintah | အစိုးရ ရုံးအဆောက်အအုံ
    - 税金[ぜいきん] の 窓口[まどぐち] は 新[あたら]しい 庁舎[ちょうしゃ] の 二階[にかい] です。: The tax counter is on the second floor of the new government building.
  現行:
    - currently in force | yang berlaku kini | လက်ရှိ ကျင့်သုံးနေသော
    - 現行[げんこう] の 制度[せいど] では、家族[かぞく] を 呼[よ]ぶ こと が できない。: Under the current system I cannot bring my family over.
  附属:
    - attached; affiliated | berafiliasi | တွဲဖက်
    - 大学[だいがく] の 附属[ふぞく] 病院[びょういん] で 診断書[しんだんしょ] を もらった。: I got a medical certificate at the hospital attached to the university.
  本名:
    - real name | nama asli | အမည်ရင်း
    - 書類[しょるい] には パスポート と 同[おな]じ 本名[ほんみょう] を 書[か]いて ください。: On the form, write your real name as it is in your passport.
  身元:
    - identity; background | identitas; asal-usul | မည်သူမည်ဝါဖြစ်ကြောင်း
    - 身元[みもと] を 保証[ほしょう]して くれる 人[ひと] が 一人[ひとり] 必要[ひつよう] だ。: I need one person who will vouch for who I am.
  要件:
    - requirement | persyaratan | လိုအပ်ချက်
    - すべて の 要件[ようけん] を 満[み]たして いる か 確認[かくにん]しよう。: Let's check whether you meet all the requirements.
  記述:
    - written description | uraian tertulis | ရေးသားဖော်ပြချက်
    - 申請[しんせい] の 理由[りゆう] を 具体的[ぐたいてき] に 記述[きじゅつ]して ください。: Describe your reasons for applying in concrete terms.
  簡易:
    - simplified | sederhana; ringkas | လွယ်ကူရိုးရှင်းသော
    - 二回目[にかいめ] から は 簡易[かんい] な 手続[てつづ]き で 済[す]みます。: From the second time on, a simplified procedure is enough.
  給付:
    - benefit payment | pemberian tunjangan | ထောက်ပံ့ကြေး ထုတ်ပေးခြင်း
    - 育児[いくじ] で 休[やす]む 間[あいだ] は、保険[ほけん] から 給付[きゅうふ] を 受[う]けられる。: While on childcare leave you can receive insurance benefits.
  猶予:
    - grace period | tenggang waktu | အချိန်ဆိုင်းငံ့ခွင့်
    - 失業[しつぎょう]した ので、支払[しはら]い を 半年[はんとし] 猶予[ゆうよ]して もらった。: As I had lost my job, I was given six months' grace on the payment.
  移行:
    - changeover | peralihan | ကူးပြောင်းခြင်း
    - 来月[らいげつ] から 新[あたら]しい 制度[せいど] に 移行[いこう]します。: We change over to the new system next month.
  名称:
    - official name | nama resmi | အခေါ်အဝေါ် အမည်
    - 勤務先[きんむさき] の 正式[せいしき] な 名称[めいしょう] を 記入[きにゅう]する。: Enter the full official name of your employer.
  一律:
    - uniformly; flat | sama rata | တစ်ပြေးညီ
    - 手数料[てすうりょう] は 年齢[ねんれい] に 関係[かんけい] なく 一律[いちりつ] 三百円[さんびゃくえん] です。: The fee is a flat three hundred yen, whatever your age.
  虚偽:
    - falsehood | kepalsuan; tidak benar | မမှန်မကန်
    - 虚偽[きょぎ] の 申請[しんせい] を する と、許可[きょか] が 取[と]り消[け]される。: If you make a false application, your permit will be revoked.
  便宜:
    - convenience; favour | kemudahan | အဆင်ပြေစေမှု
    - 利用者[りようしゃ] の 便宜[べんぎ] を 図[はか]って、土曜日[どようび] も 窓口[まどぐち] を 開[あ]ける。: For the convenience of users, the counter opens on Saturdays too.
  様式:
    - set form; style | format; gaya | သတ်မှတ်ပုံစံ
    - 申請書[しんせいしょ] の 様式[ようしき] が 今年[ことし] から 変[か]わった。: The format of the application changed this year.
  移住:
    - migration; settling | pindah menetap | ပြောင်းရွှေ့အခြေချခြင်း
    - 姉[あね] は 家族[かぞく] で オーストラリア に 移住[いじゅう]した。: My sister emigrated to Australia with her family.
  所持:
    - having on one | membawa; memiliki | လက်ဝယ်ထားရှိခြင်း
    - 外出[がいしゅつ] の 際[さい] は 在留[ざいりゅう] カード を 所持[しょじ]して いなければ ならない。: You must have your residence card on you when you go out.
  甲:
    - Party A; back (of the hand) | pihak pertama; punggung (tangan) | ပထမဘက်; လက်ဖမိုး
    - この 契約書[けいやくしょ] では、会社[かいしゃ] を 甲[こう] と 呼[よ]ぶ。: In this contract the company is called Party A.
  管轄:
    - jurisdiction | wilayah kewenangan | စီရင်ပိုင်ခွင့် နယ်မြေ
    - お 住[す]まい の 地域[ちいき] を 管轄[かんかつ]する 税務署[ぜいむしょ] へ どうぞ。: Please go to the tax office with jurisdiction over your area.
  所在:
    - whereabouts | keberadaan; letak | တည်ရှိရာနေရာ
    - 引[ひ]っ越[こ]した 保証人[ほしょうにん] の 所在[しょざい] が 分[わ]からない。: My guarantor has moved, and his whereabouts are unknown.
  無断:
    - without permission | tanpa izin | ခွင့်ပြုချက်မရှိဘဲ
    - 他人[たにん] の 判子[はんこ] を 無断[むだん] で 使[つか]って は いけない。: You must not use someone else's seal without permission.
  婚姻:
    - marriage (in law) | perkawinan (hukum) | တရားဝင် ထိမ်းမြားခြင်း
    - 二人[ふたり] の 婚姻[こんいん] を 証明[しょうめい]する 書類[しょるい] が 要[い]ります。: You need a document proving your marriage.
  徴収:
    - collection (of tax, fees) | pemungutan | ကောက်ခံခြင်း
    - 住民税[じゅうみんぜい] は 毎月[まいつき] の 給料[きゅうりょう] から 徴収[ちょうしゅう]される。: Residence tax is collected from your monthly pay.
  閲覧:
    - viewing (documents) | membaca di tempat; melihat dokumen | ဖတ်ရှုကြည့်ခြင်း
    - 議会[ぎかい] の 議事録[ぎじろく] は 誰[だれ] でも 閲覧[えつらん]できる。: Anyone may view the minutes of the assembly.
  経る:
    - to pass through; to elapse | melalui; berlalu | ဖြတ်သန်းသည်
    - 許可[きょか] が 出[で]る まで に、いくつ も の 段階[だんかい] を 経[へ]る。: An application passes through many stages before permission is given.
  厳密:
    - strict; exact | ketat; persis | တိကျသော
    - 厳密[げんみつ] に 言[い]えば、ビザ と 在留[ざいりゅう] 資格[しかく] は 別[べつ] の もの だ。: Strictly speaking, a visa and a status of residence are different things.
  除外:
    - leaving out | pengecualian (dari hitungan) | ချန်လှပ်ခြင်း
    - 海外[かいがい] に いた 期間[きかん] は 計算[けいさん] から 除外[じょがい]されます。: Time spent abroad is left out of the calculation.
  未婚:
    - unmarried | belum menikah | အိမ်ထောင်မရှိသေး
    - 未婚[みこん] の 方[かた] は、配偶者[はいぐうしゃ] について 書[か]く 必要[ひつよう] は ありません。: If you are unmarried, you need not write anything about a spouse.
  準じる:
    - to be treated in line with | disetarakan dengan | လိုက်လျောညီစွာ သတ်မှတ်သည်
    - 嘱託[しょくたく] の 休暇[きゅうか] は 正規[せいき] の 社員[しゃいん] に 準[じゅん]じる。: Leave for contract staff is in line with that of regular employees.
  箇所:
    - spot; place | bagian; titik | နေရာ; အပိုင်း
    - 間違[まちが]えた 箇所[かしょ] に 線[せん] を 二本[にほん] 引[ひ]いて ください。: Draw two lines through the place where you made the mistake.
  生計:
    - livelihood | nafkah | အသက်မွေးဝမ်းကျောင်း
    - 両親[りょうしん] は 小[ちい]さな 店[みせ] で 生計[せいけい] を 立[た]てて いる。: My parents make their living from a small shop.
  役場:
    - town or village office | kantor desa | မြို့ရွာ အုပ်ချုပ်ရေးရုံး
    - 村[むら] の 役場[やくば] で 住民票[じゅうみんひょう] を 取[と]った。: I got my residence certificate at the village office.
  既婚:
    - married | sudah menikah | အိမ်ထောင်ရှိ
    - 既婚[きこん] の 場合[ばあい] は、夫[おっと] か 妻[つま] の 収入[しゅうにゅう] も 書[か]く。: If you are married, also enter your husband's or wife's income.
  命じる:
    - to order | memerintahkan | အမိန့်ပေးသည်
    - 裁判所[さいばんしょ] は 会社[かいしゃ] に 賃金[ちんぎん] の 支払[しはら]い を 命[めい]じた。: The court ordered the company to pay the wages.
  帰化:
    - naturalisation | naturalisasi | နိုင်ငံသား ခံယူခြင်း
    - 彼[かれ] は 帰化[きか]して 日本[にほん] の 国籍[こくせき] を 得[え]た。: He was naturalised and gained Japanese nationality.
  破棄:
    - destroying; annulling | pemusnahan; pembatalan | ဖျက်ဆီးခြင်း; ဖျက်သိမ်းခြင်း
    - お 預[あず]かり した コピー は、審査[しんさ] の 後[あと] に 破棄[はき]します。: The copies you gave us will be destroyed after screening.
  扶助:
    - public assistance | bantuan sosial | ကူညီထောက်ပံ့မှု
    - 生活[せいかつ] に 困[こま]った とき は、公的[こうてき] な 扶助[ふじょ] を 受[う]けられる 場合[ばあい] が ある。: If you cannot make ends meet, you may be able to get public assistance.
  郡:
    - rural district | distrik pedesaan | ကျေးလက်ခရိုင်
    - 町[まち] や 村[むら] の 住所[じゅうしょ] には、県[けん] の 次[つぎ] に 郡[ぐん] の 名前[なまえ] が 入[はい]る。: In a town or village address, the district's name comes after the prefecture.
  租税:
    - taxation | perpajakan | အခွန်အကောက်
    - 二重[にじゅう] に 税金[ぜいきん] を 取[と]られない よう、両国[りょうこく] は 租税[そぜい] 条約[じょうやく] を 結[むす]んで いる。: The two countries have a tax treaty so that nobody is taxed twice.
  充てる:
    - to allocate | mengalokasikan | လျာထားသုံးစွဲသည်
    - ボーナス は 全部[ぜんぶ]、妹[いもうと] の 学費[がくひ] に 充[あ]てた。: I put my whole bonus towards my sister's school fees.
  受理:
    - formal acceptance | penerimaan (berkas) | တရားဝင် လက်ခံခြင်း
    - 写真[しゃしん] が 古[ふる]くて、申請[しんせい] が 受理[じゅり]されなかった。: My photo was too old, and the application was not accepted.
  乙:
    - Party B | pihak kedua | ဒုတိယဘက်
    - 甲[こう] は 乙[おつ] に 毎月[まいつき] 末日[まつじつ] まで に 報酬[ほうしゅう] を 支払[しはら]う。: Party A shall pay Party B by the last day of each month.
  転居:
    - change of address | pindah alamat | အိမ်ပြောင်းခြင်း
    - 転居[てんきょ]したら、十四日[じゅうよっか] 以内[いない] に 届[とど]け出[で] を して ください。: When you change address, notify us within fourteen days.
  空欄:
    - blank space | kolom kosong | ကွက်လပ်
    - 分[わ]からない ところ は 空欄[くうらん] の まま で 結構[けっこう] です。: You may leave blank anything you don't know.
  本籍:
    - registered domicile | domisili dalam catatan keluarga | မိသားစုစာရင်း မူရင်းလိပ်စာ
    - 夫[おっと] の 住所[じゅうしょ] は 静岡[しずおか] だ が、本籍[ほんせき] は 北海道[ほっかいどう] に ある。: My husband lives in Shizuoka, but his registered domicile is in Hokkaido.
  別途:
    - separately | secara terpisah | သီးခြား
    - 郵送[ゆうそう] の 場合[ばあい] は、送料[そうりょう] が 別途[べっと] かかります。: If it is posted, postage is charged separately.
  手引き:
    - guide; handbook | buku panduan | လမ်းညွှန်
    - 申請[しんせい] の 手引[てび]き を 読[よ]みながら 書類[しょるい] を そろえた。: I got the papers together while reading the application guide.
  兼ねる:
    - to double as | merangkap | နှစ်မျိုးတွဲ ဆောင်ရွက်သည်
    - この 用紙[ようし] は 領収書[りょうしゅうしょ] を 兼[か]ねて います。: This slip doubles as your receipt.
  準拠:
    - conforming to | mengacu pada | စံအတိုင်း လိုက်နာခြင်း
    - この 契約[けいやく] は 日本[にほん] の 法律[ほうりつ] に 準拠[じゅんきょ]する。: This contract conforms to Japanese law.
  免れる:
    - to escape; to be spared | luput dari | ကင်းလွတ်သည်
    - 知[し]らなかった と 言[い]って も、責任[せきにん] を 免[まぬが]れる こと は できない。: You cannot escape responsibility by saying you did not know.
  謄本:
    - full certified copy | salinan lengkap resmi | မိတ္တူမှန် အပြည့်အစုံ
    - 家族[かぞく] 全員[ぜんいん] が 載[の]った 戸籍[こせき] 謄本[とうほん] を 取[と]り寄[よ]せた。: I sent for a full copy of the register, showing the whole family.
  各種:
    - various kinds | berbagai jenis | အမျိုးမျိုး
    - 各種[かくしゅ] の 証明書[しょうめいしょ] は コンビニ でも 受[う]け取[と]れます。: Various certificates can also be collected at convenience stores.
  弐拾:
    - twenty (on documents) | dua puluh (di dokumen) | နှစ်ဆယ် (စာချုပ်သုံး)
    - 古[ふる]い 契約書[けいやくしょ] では、二十[にじゅう] を 弐拾[にじゅう] と 書[か]いて ある。: In the old contract, twenty is written in its formal characters.
  抄本:
    - certified extract | kutipan resmi | ကောက်နုတ်ချက် မိတ္တူမှန်
    - 本人[ほんにん] の 分[ぶん] だけ なら、戸籍[こせき] 抄本[しょうほん] で 足[た]ります。: If it is only for yourself, an extract from the register will do.
  丙:
    - Party C | pihak ketiga | တတိယဘက်
    - 乙[おつ] が 払[はら]えない とき は、保証人[ほしょうにん] で ある 丙[へい] が 支払[しはら]う。: If Party B cannot pay, Party C, the guarantor, shall pay.
  オンライン:
    - online | daring | အွန်လိုင်း
    - オンライン で 申請[しんせい]すれば、窓口[まどぐち] に 並[なら]ばず に 済[す]む。: Apply online and you need not queue at the counter.
  詐称:
    - misrepresenting oneself | pemalsuan data diri | ကိုယ်ရေးအချက် လိမ်ညာခြင်း
    - 学歴[がくれき] を 詐称[さしょう]した 社員[しゃいん] が 解雇[かいこ]された。: An employee who had misrepresented his education was dismissed.
  若しくは:
    - or (in formal texts) | atau (bahasa resmi) | သို့တည်းမဟုတ်
    - 本人[ほんにん] 若[も]しくは 代理人[だいりにん] が 署名[しょめい]する こと。: It must be signed by the applicant or a representative.
  プライバシー:
    - privacy | privasi | ကိုယ်ရေးကိုယ်တာ လုံခြုံမှု
    - プライバシー を 守[まも]る ため、名前[なまえ] ではなく 番号[ばんごう] で お 呼[よ]び します。: To protect your privacy, we will call you by number, not by name.
  厳正:
    - strictly fair | ketat dan adil | တင်းကျပ်မျှတသော
    - 厳正[げんせい] な 審査[しんさ] の 結果[けっか]、三名[さんめい] が 選[えら]ばれた。: After strictly fair screening, three people were chosen.
  督促:
    - demand for payment | penagihan | ပေးဆောင်ရန် နှိုးဆော်ခြင်း
    - 税金[ぜいきん] を 払[はら]い忘[わす]れて、督促[とくそく] の 手紙[てがみ] が 来[き]た。: I forgot to pay my tax, and a letter came demanding it.
  剥奪:
    - stripping (of a right) | pencabutan (hak) | ရုပ်သိမ်းပယ်ဖျက်ခြင်း
    - 不正[ふせい] が 分[わ]かり、その 医師[いし] は 資格[しかく] を 剥奪[はくだつ]された。: The fraud came to light, and the doctor was stripped of his licence.
  偽る:
    - to lie about | memalsukan; berdusta | လိမ်ညာသည်
    - 年齢[ねんれい] を 偽[いつわ]って 働[はたら]いて いた こと が 分[わ]かった。: It turned out he had lied about his age to get work.
  委任状:
    - letter of proxy | surat kuasa | ကိုယ်စားလှယ်လွှဲစာ
    - 代[か]わり の 方[かた] が 来[く]る 場合[ばあい] は、委任状[いにんじょう] が 必要[ひつよう] です。: If someone comes in your place, a letter of proxy is required.
  続柄:
    - family relationship | hubungan keluarga | တော်စပ်ပုံ
    - 続柄[つづきがら] の ところ には 「妻[つま]」 と 書[か]いて ください。: Under "relationship", please write "wife".
  貼付:
    - affixing | penempelan | ကပ်ခြင်း
    - 枠[わく] の 中[なか] に 写真[しゃしん] を 貼付[ちょうふ]して ください。: Affix your photograph inside the frame.
  且つ:
    - and also | dan sekaligus | ထို့အပြင်
    - 十八歳[じゅうはっさい] 以上[いじょう] で、且[か]つ 市内[しない] に 住[す]む 者[もの] に 限[かぎ]る。: Limited to persons who are eighteen or over and also live in the city.
  壱万円:
    - 10,000 yen (on documents) | 10.000 yen (di dokumen) | ယန်းတစ်သောင်း (စာချုပ်သုံး)
    - 金額[きんがく] を 書[か]き換[か]えられない よう に、壱万円[いちまんえん] と 書[か]く。: We write ten thousand yen in formal characters so that the sum cannot be altered.
  但し書き:
    - proviso; note of purpose | klausul pengecualian; keterangan | ခြွင်းချက် မှတ်ချက်
    - 契約書[けいやくしょ] の 但[ただ]し書[が]き に、例外[れいがい] が 小[ちい]さく 書[か]いて あった。: The exception was there in small print in a proviso to the contract.
  宛てる:
    - to address to | menujukan (surat) | လိပ်မူသည်
    - 市長[しちょう] に 宛[あ]てて 手紙[てがみ] を 書[か]いた。: I wrote a letter addressed to the mayor.
  嫡出子:
    - child born in wedlock | anak dalam perkawinan sah | တရားဝင် အိမ်ထောင်မှ မွေးသောကလေး
    - 法律[ほうりつ] では、婚姻[こんいん] 中[ちゅう] の 夫婦[ふうふ] の 子[こ] を 嫡出子[ちゃくしゅつし] と 呼[よ]ぶ。: In law, a married couple's child is called a child born in wedlock.
  当該:
    - the said; in question | yang bersangkutan | သက်ဆိုင်ရာ
    - 書類[しょるい] に 誤[あやま]り が ある とき は、当該[とうがい] 書類[しょるい] を 返送[へんそう]します。: If a document contains an error, we will send back the document in question.
  疎い:
    - ill-informed about | awam; kurang tahu | မကျွမ်းကျင် မသိနားမလည်သော
    - 法律[ほうりつ] には 疎[うと]い ので、専門家[せんもんか] に 頼[たの]んだ。: I know little about the law, so I went to a specialist.
kanji:
  虞:
    - apprehension | kekhawatiran | စိုးရိမ်စရာ
    - A <tiger> is hiding behind the <kimono cloth>, and you shop with some <apprehension>.
  暫:
    - a short while | sebentar | ခေတ္တ
    - They will <behead> him when the <sun> is up, which leaves only <a short while>.
  遵:
    - abide by | menaati | လိုက်နာ
    - If you <revere> the rules of the <road>, they are easy to <abide by>.
  附:
    - annex | melekatkan | ပူးတွဲ
    - The school on the <hill> is full, so they <attach> an <annex>.
  猶:
    - delay | menangguhkan | ဆိုင်းငံ့
    - The <beast> stops to dip its <feelers> in a <sake jar>, and you are saved by the <delay>.
  称:
    - appellation | sebutan | အခေါ်အဝေါ်
    - On <one> <small> tag, with a <slash> of the brush, each new <rice stalk> gets its <appellation>.
  且:
    - moreover | lagi pula | ထို့အပြင်
    - The <moon> rests on <one> flat horizon. It is full, and huge <moreover>.
  宜:
    - suitable | pantas | သင့်လျော်
    - It has a <roof> and, <moreover>, it is cheap. Most <suitable>.
  甲:
    - armour | baju zirah | သံချပ်ကာ
    - A turtle's shell seen from above, with its tail poking out below, is first-class <armour>.
  轄:
    - jurisdiction | wilayah kewenangan | စီရင်ပိုင်ခွင့်
    - A <car> does <harm> right on the border, and two police forces argue over <jurisdiction>.
  姻:
    - matrimony | perkawinan | ထိမ်းမြားခြင်း
    - One <woman> is the <cause> of his sudden interest in <matrimony>.
  箇:
    - item | butir | အချက်
    - Drop one <hard> slip of <bamboo> in the box to count each <item>.
  既:
    - already | sudah | ပြီးနှင့်ပြီး
    - You <stare> at the food, but his <turned head> says he has eaten <already>.
  扶:
    - lend support | menopang | ထောက်မ
    - The <husband> holds out a <hand> to <lend support>.
  郡:
    - district | distrik | ခရိုင်
    - They put <you> in charge of one <town> after another, until you run the whole <district>.
  租:
    - land tax | pajak tanah | မြေခွန်
    - The lord takes a <rice stalk> and, <moreover>, another, as his <land tax>.
  乙:
    - second | kedua | ဒုတိယ
    - A swan glides along in the shape of a 2, always <second>.
  欄:
    - column | kolom | ဇယားကွက်
    - A <tree> is sawn into rails for the <gate> to the <east>, and each gap looks like a <column>.
  籍:
    - register | daftar penduduk | မှတ်ပုံတင်စာရင်း
    - On <bamboo> strips, <long ago>, every family with a <plough> was entered in the <register>.
  拠:
    - basis | dasar | အခြေခံ
    - To <deal with> a claim, you need something firm in your <hand> as a <basis>.
  免:
    - exempt | dibebaskan | ကင်းလွတ်
    - The <crouching figure> opens his <mouth> to moan about his <legs>, and is declared <exempt>.
  謄:
    - transcribe | menyalin | ကူးရေး
    - By the <moon>, a <husband> traces <words> with pens as fine as <feelers>. He has a whole register to <transcribe>.
  弐:
    - formal two | dua (resmi) | နှစ် (စာချုပ်သုံး)
    - So that nobody can add <one> stroke to your <two>, guard it with a <stake>. That is the <formal two>.
  抄:
    - excerpt | kutipan | ကောက်နုတ်ချက်
    - Your <hand> picks out just a <few> lines for an <excerpt>.
  丙:
    - third | ketiga | တတိယ
    - Only <one> more place is left <inside> the medals, and that is <third>.
  詐:
    - swindle | menipu | လိမ်လည်
    - He shapes his <words> as smoothly as with an <adze>, all for a <swindle>.
  督:
    - supervise | mengawasi | ကြီးကြပ်
    - Your <uncle> keeps an <eye> on the work. He loves to <supervise>.
  剝:
    - peel off | mengelupas | ခွာ
    - The boar dips its <snout> in <water> and rubs the tree like a <knife> until the bark starts to <peel off>.
  奪:
    - snatch | merampas | လုယူ
    - A <big> hawk is one <inch> from the <small bird>, about to <snatch>.
  貼:
    - stick on | menempel | ကပ်
    - After the <fortune-telling>, you get a lucky <shell> to take home and <stick on>.
  壱:
    - formal one | satu (resmi) | တစ် (စာချုပ်သုံး)
    - A <warrior> sits on the <cover> that guards a single <spoon>. Nobody can alter this <formal one>.
  但:
    - however | akan tetapi | သို့ရာတွင်
    - A <person> promises to come at <dawn>, and then adds a <however>.
  宛:
    - address | mengalamatkan | လိပ်မူ
    - Under the <roof> each <evening>, a <kneeling figure> has a pile of letters to <address>.
  嫡:
    - rightful heir | pewaris sah | တရားဝင် အမွေခံ
    - A <woman> has her son <stand> beside the <old> portrait in its <frame>. He is plainly the <rightful heir>.
  該:
    - the said | tersebut | အဆိုပါ
    - In the stiff <words> of the police report, the <boar> that ate your garden gets the label <the said>.
  疎:
    - sparse | jarang | ကျဲပါး
    - Untie the <bundle> and hold up the cheap <bolt of cloth>. Its threads are <sparse>.
grammar:
  o-motte-means:
    means: by means of; as of | dengan; terhitung | …ဖြင့်; …မှစ၍
    forms: もって もちまして
    formation: noun + を もって (politer を もちまして)
    explain: を もって is a ceremonial で. It names a means, such as a document or one's own sincerity, or the moment at which something officially ends or begins. It is not used for everyday tools.
    mistake:
      wrong: 毎朝[まいあさ] バス を もって 会社[かいしゃ] に 行[い]きます。
      right: 毎朝[まいあさ] バス で 会社[かいしゃ] に 行[い]きます。
      why: An everyday tool or vehicle takes で.
    neighbour:
      〜で: で suits any means or limit. を もって belongs to notices, rules and speeches.
    examples:
      - 審査[しんさ] の 結果[けっか] は 書面[しょめん] <を もって> 通知[つうち]します。: We will notify you of the result in writing.
      - 現行[げんこう] の 様式[ようしき] は 三月[さんがつ] 末[まつ] <を もって> 廃止[はいし]されます。: The current form will be abolished as of the end of March.
      - 手続[てつづ]き の 大変[たいへん]さ を 身[み] <を もって> 知[し]った。: I learned at first hand how hard the procedure is.
    exercises:
      - choose:
          本日[ほんじつ] <を もって>、受付[うけつけ] を 終了[しゅうりょう]します。: Applications close as of today.
        wrong:
          を めぐって: を めぐって names the subject of a dispute.
          を 問[と]わず: を 問[と]わず means "regardless of".
      - choose:
          当選[とうせん] の 発表[はっぴょう] は、商品[しょうひん] の 発送[はっそう] <を もって> 代[か]えます。: Winners are announced by means of the dispatch of the prizes.
        wrong:
          を 押[お]して: を 押[お]して means "in spite of".
          を 除[のぞ]いて: を 除[のぞ]いて means "except for".
      - spot:
          以上[いじょう] <を> もちまして、説明会[せつめいかい] を 終[お]わります。: With that, the briefing is concluded.
        error: に
        why: もちまして always follows を.
      - order:
          契約[けいやく] は <双方[そうほう] の / 署名[しょめい] / を / もって> 成立[せいりつ]する。: The contract is concluded by the signatures of both parties.
  ni-nottotte:
    means: in accordance with (rules, custom) | berpedoman pada | စည်းမျဉ်းနဲ့အညီ
    forms: のっとって のっとり のっとった
    formation: noun + に のっとって, に のっとり; に のっとった + noun
    explain: に のっとって says that something is done by faithfully following an accepted standard, such as a law, a tradition or a set of principles. It implies that the action is therefore proper.
    mistake:
      wrong: 今日[きょう] の 気分[きぶん] に のっとって、服[ふく] を 選[えら]んだ。
      right: 今日[きょう] の 気分[きぶん] に 合[あ]わせて、服[ふく] を 選[えら]んだ。
      why: A mood is not a rule or a tradition.
    neighbour:
      〜に 即[そく]して: に 即[そく]して fits real conditions. に のっとって follows an established norm.
    examples:
      - 個人[こじん] 情報[じょうほう] は 法律[ほうりつ] <に のっとって> 管理[かんり]します。: Personal information is managed in accordance with the law.
      - 式[しき] は 昔[むかし] から の 作法[さほう] <に のっとって> 行[おこな]われた。: The ceremony was held in accordance with time-honoured form.
      - 規則[きそく] <に のっとった> 手続[てつづ]き なら、必[かなら]ず 受理[じゅり]される。: Any application made in accordance with the rules will be accepted.
    exercises:
      - choose:
          審査[しんさ] は 基準[きじゅん] <に のっとって> 厳正[げんせい] に 行[おこな]います。: Screening is done strictly, in accordance with the criteria.
        wrong:
          に 反[はん]して: に 反[はん]して means "against".
          に かかわらず: に かかわらず means "regardless of".
      - choose:
          国際[こくさい] ルール に <のっとった> 方法[ほうほう] で 検査[けんさ]する。: We test by a method that accords with international rules.
        wrong:
          のっとり: The stem links clauses and cannot describe a noun.
          のっとれば: The ば form cannot describe a noun.
      - spot:
          契約[けいやく] <に> のっとり、甲[こう] は 費用[ひよう] を 負担[ふたん]する。: In accordance with the contract, Party A bears the costs.
        error: を
        why: The standard that you follow takes に.
      - order:
          書類[しょるい] は <市[し] の / 規則[きそく] / に / のっとって> 破棄[はき]した。: We destroyed the documents in accordance with the city's rules.
  ikan-o-towazu:
    means: whatever the … may be | apa pun …-nya | …ဘယ်လိုပဲရှိရှိ
    forms: いかん 問[と]わず
    formation: noun + の いかん を 問[と]わず, の いかん に かかわらず, の いかん に よらず
    explain: の いかん を 問[と]わず says that a rule applies whatever the nature of something may be. It follows nouns with many possible contents, such as 理由[りゆう] and 結果[けっか]. It is typical of regulations.
    mistake:
      wrong: 男女[だんじょ] の いかん を 問[と]わず、応募[おうぼ]できます。
      right: 男女[だんじょ] を 問[と]わず、応募[おうぼ]できます。
      why: A word that already lists the alternatives takes plain を 問[と]わず.
    neighbour:
      〜いかん で: いかん で says that the outcome depends on it. いかん を 問[と]わず says that it does not.
    examples:
      - 理由[りゆう] <の いかん を 問[と]わず>、手数料[てすうりょう] は お 返[かえ]し できません。: Whatever the reason, the fee cannot be refunded.
      - 国籍[こくせき] <の いかん を 問[と]わず>、労働者[ろうどうしゃ] は 法律[ほうりつ] で 守[まも]られる。: Whatever their nationality, workers are protected by law.
      - 結果[けっか] <の いかん に かかわらず>、全員[ぜんいん] に 通知[つうち] を 送[おく]ります。: Whatever the result, we send everyone a notice.
    exercises:
      - choose:
          目的[もくてき] の いかん <を 問[と]わず>、名簿[めいぼ] の 持[も]ち出[だ]し を 禁止[きんし]する。: Whatever the purpose, taking the list off the premises is forbidden.
        wrong:
          に よって は: This would forbid it only for some purposes.
          次第[しだい] で: This would make it depend on the purpose.
      - choose:
          事情[じじょう] の <いかん> を 問[と]わず、虚偽[きょぎ] の 記述[きじゅつ] は 認[みと]められない。: Whatever the circumstances, false statements are not permitted.
        wrong:
          いかに: いかに is an adverb and cannot take を.
          いかなる: いかなる must be followed by a noun.
      - spot:
          名称[めいしょう] <の> いかん を 問[と]わず、働[はたら]いて 得[え]た お金[かね] は 収入[しゅうにゅう] に なる。: Whatever it is called, money gained by working counts as income.
        error: な
        why: A noun joins いかん with の.
      - order:
          <内容[ないよう] の / いかん / を / 問[と]わず>、相談[そうだん] は 無料[むりょう] です。: Whatever it is about, advice is free.
  kono-kagiri-dewa-nai:
    means: this does not apply to | ketentuan ini tidak berlaku bagi | …ဆိုရင် ဒီစည်းကမ်းနဲ့ မသက်ဆိုင်ဘူး
    forms: 限[かぎ]り
    formation: (ただし、) case + は この 限[かぎ]り ではない
    explain: After a rule has been stated, は この 限[かぎ]り ではない names a case to which it does not apply. It usually follows ただし and a clause ending in 場合[ばあい] or とき. It lifts the rule without saying what happens instead.
    mistake:
      wrong: 駐車[ちゅうしゃ] を 禁止[きんし]する。ただし、救急車[きゅうきゅうしゃ] は この 限[かぎ]る ではない。
      right: 駐車[ちゅうしゃ] を 禁止[きんし]する。ただし、救急車[きゅうきゅうしゃ] は この 限[かぎ]り ではない。
      why: この is followed by the noun 限[かぎ]り.
    neighbour:
      〜に 限[かぎ]り: に 限[かぎ]り names the only case a rule covers. この 限[かぎ]り ではない names a case it does not cover.
    examples:
      - 申請[しんせい] は 本人[ほんにん] が 行[おこな]う。ただし、病気[びょうき] の 場合[ばあい] <は この 限[かぎ]り ではない>。: Applications are made in person. This does not apply in case of illness.
      - 庁舎[ちょうしゃ] に 動物[どうぶつ] は 入[はい]れません が、盲導犬[もうどうけん] <は この 限[かぎ]り ではありません>。: Animals may not enter the building, but this does not apply to guide dogs.
      - 撮影[さつえい] を 禁[きん]じる。ただし、許可[きょか] を 得[え]た とき <は この 限[かぎ]り ではない>。: Photography is forbidden. This does not apply where permission has been given.
    exercises:
      - choose:
          入場[にゅうじょう] は 有料[ゆうりょう] と する。ただし、六歳[ろくさい] 未満[みまん] は <この 限[かぎ]り ではない>。: Admission is charged. This does not apply to children under six.
        wrong:
          これ に 準[じゅん]じる: This would apply the same rule to them.
          この とおり で ある: This says that it is just as stated.
      - choose:
          期限[きげん] 後[ご] は 受理[じゅり]しない。<ただし>、災害[さいがい] の とき は この 限[かぎ]り ではない。: Nothing is accepted after the deadline. However, this does not apply in a disaster.
        wrong:
          したがって: したがって introduces a consequence, not an exception.
          すなわち: すなわち restates the same point.
      - spot:
          予約[よやく] が 必要[ひつよう] です が、緊急[きんきゅう] の 場合[ばあい] は <この> 限[かぎ]り ではありません。: Booking is required, but this does not apply in an emergency.
        error: あの
        why: The phrase points back to the rule just stated, with この.
      - order:
          返品[へんぴん] は できない が、<不良品[ふりょうひん] は / この / 限[かぎ]り / ではない>。: Goods cannot be returned, but this does not apply to faulty ones.
  mune:
    means: to the effect that | (pesan) bahwa | …ကြောင်း
    forms: 旨[むね]
    formation: plain form + 旨[むね]; noun + の 旨[むね]; その 旨[むね]
    explain: 旨[むね] turns a statement into "the message that …". It is used in official and business language with verbs of telling and writing. その 旨[むね] means "that fact" or "to that effect".
    mistake:
      wrong: 私[わたし] の 趣味[しゅみ] は 山[やま] に 登[のぼ]る 旨[むね] です。
      right: 私[わたし] の 趣味[しゅみ] は 山[やま] に 登[のぼ]る こと です。
      why: 旨[むね] is only for the content of a message.
    neighbour:
      〜と の こと: と の こと passes on what you heard. 旨[むね] makes the message a noun that can be sent, written or received.
    examples:
      - 申請[しんせい] を 受理[じゅり]した <旨[むね]> の 通知[つうち] が 届[とど]いた。: A notice arrived to the effect that my application had been accepted.
      - 転居[てんきょ]した 場合[ばあい] は、その <旨[むね]> を 届[とど]け出[で]て ください。: If you have moved, please notify us to that effect.
      - 書類[しょるい] が 遅[おく]れる <旨[むね]>、担当者[たんとうしゃ] に お 伝[つた]え ください。: Please tell the person in charge that the documents will be late.
    exercises:
      - choose:
          欠席[けっせき]する <旨[むね]> を メール で 連絡[れんらく]した。: I sent word by email that I would be absent.
        wrong:
          際[さい]: 際[さい] means "occasion".
          末[すえ]: 末[すえ] means "the end of a long process".
      - choose:
          原本[げんぽん] の 返却[へんきゃく] を 希望[きぼう]する 方[かた] は、<その 旨[むね]> を お 書[か]き ください。: If you want the original returned, please write to that effect.
        wrong:
          その 上[うえ]: その 上[うえ] means "on top of that".
          その 際[さい]: その 際[さい] means "at that time" and is not something you write.
      - spot:
          退職[たいしょく] <の> 旨[むね] を 上司[じょうし] に 伝[つた]えた。: I informed my boss that I was leaving.
        error: だ
        why: A noun joins 旨[むね] with の.
      - order:
          役場[やくば] から <支払[しはら]い を / 猶予[ゆうよ]する / 旨[むね] の / 連絡[れんらく]> が あった。: The town office sent word that it would defer my payment.
  ni-taru:
    means: worthy of; sufficient to | layak; cukup untuk | …လောက်တဲ့; …ထိုက်တဲ့
    forms: 足[た]る
    formation: dictionary form or する-noun + に 足[た]る + noun
    explain: に 足[た]る says that something reaches the standard needed to be trusted, respected or accepted as proof. It normally comes before a noun. The negative に 足[た]りない or に 足[た]らない means "not worth".
    mistake:
      wrong: 彼[かれ] は 信頼[しんらい] を 足[た]る 人物[じんぶつ] だ。
      right: 彼[かれ] は 信頼[しんらい] に 足[た]る 人物[じんぶつ] だ。
      why: The standard that is reached takes に.
    neighbour:
      〜べき: べき says what ought to be done. に 足[た]る says that the thing is good enough for it.
    examples:
      - 身元[みもと] を 証明[しょうめい]する <に 足[た]る> 書類[しょるい] を お 持[も]ち ください。: Please bring documents sufficient to prove your identity.
      - 保証人[ほしょうにん] には 信頼[しんらい] <に 足[た]る> 人[ひと] を 選[えら]びたい。: As my guarantor I want someone worthy of trust.
      - 生計[せいけい] を 立[た]てる <に 足[た]る> 収入[しゅうにゅう] が ある こと が 要件[ようけん] だ。: The requirement is an income sufficient to live on.
    exercises:
      - choose:
          その うわさ には、信[しん]じる <に 足[た]る> 証拠[しょうこ] が ない。: There is no evidence sufficient to make one believe that rumour.
        wrong:
          に すぎない: に すぎない means "no more than".
          に かかわる: に かかわる means "affecting" and follows a noun.
      - choose:
          森[もり] さん は 尊敬[そんけい] <に 足[た]る> 上司[じょうし] だ。: Ms Mori is a boss worthy of respect.
        wrong:
          に 反[はん]する: に 反[はん]する means "going against".
          に 先立[さきだ]つ: に 先立[さきだ]つ means "coming before".
      - type:
          特例[とくれい] を <認[みと]める> に 足[た]る 理由[りゆう] が ある。: There is reason enough to allow an exception.
        from: 認[みと]めます
        why: に 足[た]る follows the dictionary form.
      - order:
          やっと <満足[まんぞく]する / に / 足[た]る / 回答[かいとう]> を 得[え]た。: At last I got an answer good enough to satisfy me.
passages:
  advice-session:
    title: Document check for applicants | Pemeriksaan berkas pemohon | လျှောက်ထားသူများအတွက် စာရွက်စာတမ်း စစ်ဆေးပေးခြင်း
    lines:
      - ¶ 市[し] の 国際[こくさい] 交流[こうりゅう] センター では、永住[えいじゅう] 許可[きょか] の 申請[しんせい] を 予定[よてい]して いる 方[かた] の ため に、専門家[せんもんか] による 書類[しょるい] の 事前[じぜん] 確認[かくにん] を 行[おこな]います。: The city's International Centre offers an advance check of documents by specialists, for those planning to apply for permanent residence.
      - 対象[たいしょう] は、市内[しない] に 居住[きょじゅう]し、且[か]つ 半年[はんとし] 以内[いない] に 申請[しんせい] を 予定[よてい]して いる 方[かた] です。: It is open to people who reside in the city and also plan to apply within six months.
      - 市外[しがい] に お 住[す]まい でも、勤務先[きんむさき] が 市内[しない] に ある 方[かた] は、市内[しない] に 居住[きょじゅう]する 方[かた] に 準[じゅん]じて 扱[あつか]います。: Those who live outside the city but work in it are treated in line with residents.
      - ¶ 予約[よやく] は オンライン 若[も]しくは 電話[でんわ] で 受[う]け付[つ]け、当[とう] センター から の メール を もって 確定[かくてい] と します。: Bookings are taken online or by phone, and are confirmed by an email from the Centre.
      - 料金[りょうきん] は 一律[いちりつ] 千円[せんえん] で、予約[よやく] の 際[さい] に 徴収[ちょうしゅう]します。: The fee is a flat 1,000 yen, collected when you book.
      - 納[おさ]めた 料金[りょうきん] は、理由[りゆう] の いかん を 問[と]わず 返金[へんきん]しません。: Fees paid are not refunded, whatever the reason.
      - ただし、当[とう] センター の 都合[つごう] で 中止[ちゅうし]した 場合[ばあい] は、この 限[かぎ]り ではありません。: However, this does not apply if the Centre itself cancels.
      - 通訳[つうやく] が 必要[ひつよう] な 方[かた] は、一週間[いっしゅうかん] 前[まえ] まで に その 旨[むね] を お 知[し]らせ ください。別途[べっと] 料金[りょうきん] は かかりません。: If you need an interpreter, tell us so at least a week ahead. There is no separate charge.
      - ¶ 当日[とうじつ] は、在留[ざいりゅう] カード と 記入[きにゅう] 済[ず]み の 申請書[しんせいしょ] を お 持[も]ち ください。: On the day, bring your residence card and your completed application form.
      - 書[か]き方[かた] の 分[わ]からない 箇所[かしょ] は、推測[すいそく] で 埋[う]めず、空欄[くうらん] の まま に して ください。: Where you do not know what to write, leave the space blank rather than guessing.
      - 事実[じじつ] と 異[こと]なる 記述[きじゅつ] は、わざと で なくて も 虚偽[きょぎ] と 疑[うたが]われる 虞[おそれ] が あります。: A statement that differs from the facts risks being suspected of falsehood, even if unintended.
      - 代理[だいり] の 方[かた] が 来[く]る 場合[ばあい] は、続柄[つづきがら] に かかわらず、委任状[いにんじょう] と、その 方[かた] の 身元[みもと] を 確認[かくにん]する に 足[た]る 書類[しょるい] も 必要[ひつよう] です。: If a representative comes, whatever their relationship to you, a letter of proxy and a document sufficient to confirm their identity are also needed.
      - お 預[あず]かり した 書類[しょるい] の コピー は、プライバシー を 守[まも]る ため、市[し] の 規則[きそく] に のっとって、その 日[ひ] の うち に 破棄[はき]します。: To protect your privacy, any copies we take are destroyed the same day, in accordance with city rules.
      - ¶ なお、この 確認[かくにん] は 許可[きょか] を 保証[ほしょう]する もの ではなく、当[とう] センター で 申請[しんせい] を 受理[じゅり]する こと も できません。: Please note that this check does not guarantee permission, and the Centre cannot accept applications.
      - 申請[しんせい] は、お 住[す]まい の 地域[ちいき] を 管轄[かんかつ]する 国[くに] の 窓口[まどぐち] で 行[おこな]って ください。: Apply at the national government office with jurisdiction over your area.
    questions:
      - ask: 次[つぎ] の うち、事前[じぜん] 確認[かくにん] を 受[う]けられる の は 誰[だれ] か。
        right: 市外[しがい] に 住[す]み、市内[しない] で 働[はたら]き、三[さん]か月[げつ] 後[ご] に 申請[しんせい]する 人[ひと]
        wrong:
          - 市内[しない] に 住[す]み、市内[しない] で 働[はたら]き、一年[いちねん] 後[ご] に 申請[しんせい]する 人[ひと]
          - 市外[しがい] に 住[す]み、市外[しがい] で 働[はたら]き、来月[らいげつ] 申請[しんせい]する 人[ひと]
          - 市内[しない] に 住[す]み、市外[しがい] で 働[はたら]き、二年[にねん] 後[ご] に 申請[しんせい]する 人[ひと]
        evidence: 3
      - ask: 料金[りょうきん] が 返[かえ]される 可能性[かのうせい] が ある の は、どの 場合[ばあい] か。
        right: センター の 事情[じじょう] で 中止[ちゅうし] に なった 場合[ばあい]
        wrong:
          - 本人[ほんにん] が 病気[びょうき] で 行[い]けなく なった 場合[ばあい]
          - 一週間[いっしゅうかん] 前[まえ] まで に 予約[よやく] を 取[と]り消[け]した 場合[ばあい]
          - 申請[しんせい] の 結果[けっか]、許可[きょか] が 出[で]なかった 場合[ばあい]
        evidence: 7
      - ask: 妻[つま] が 代[か]わり に 行[い]く とき、在留[ざいりゅう] カード と 申請書[しんせいしょ] の ほか に 何[なに] が 必要[ひつよう] か。
        right: 委任状[いにんじょう] と、妻[つま] の 身元[みもと] が 分[わ]かる 書類[しょるい]
        wrong:
          - 委任状[いにんじょう] と、婚姻[こんいん] を 証明[しょうめい]する 書類[しょるい]
          - 妻[つま] の 身元[みもと] が 分[わ]かる 書類[しょるい] と、料金[りょうきん]
          - 婚姻[こんいん] を 証明[しょうめい]する 書類[しょるい] と、予約[よやく] の メール
        evidence: 12
dialogues:
  no-family-name:
    title: The empty box | Kolom yang kosong | လွတ်နေတဲ့ အကွက်
    scene: counter
    lines:
      - (man) アニ さん、申請書[しんせいしょ] を 拝見[はいけん]しました。名字[みょうじ] の ところ が 空欄[くうらん] です ね。: Ani, I have looked at your application. The family name is blank.
      - (ani) 私[わたし]、名字[みょうじ] が ない んです。本名[ほんみょう] が アニ だけ で。何[なに] か 書[か]いた ほう が いい です か。: I don't have a family name. My real name is just Ani. Should I put something?
      - (man) いいえ、パスポート の とおり で 結構[けっこう] です。ない 名前[なまえ] を 書[か]く と、かえって 虚偽[きょぎ] に なります から。: No, as it is in your passport is fine. Writing a name you don't have would actually make it false.
      - (ani) よかった。それ と、三年[さんねん] 前[まえ] に 一度[いちど]、税金[ぜいきん] の 督促[とくそく] を 受[う]けた こと が あって。転居[てんきょ]した とき、通知[つうち] が 前[まえ] の 住所[じゅうしょ] に 届[とど]いて いた んです。: Good. Also, three years ago I once got a demand for unpaid tax. When I moved, the bill went to my old address.
      - (man) 今[いま] は 納[おさ]めて あります ね。では、その 経緯[けいい] と、すぐ に 払[はら]った 旨[むね] を 説明[せつめい]する 文書[ぶんしょ] を 付[つ]けましょう。: It has been paid now, I see. Then let's attach a statement explaining how it happened and that you paid at once.
      - (ani) 法律[ほうりつ] には 疎[うと]い んです が、決[き]まった 様式[ようしき] は あります か。: I know little about the law. Is there a set form?
      - (man) ありません。ご 自分[じぶん] の 言葉[ことば] で どうぞ。写真[しゃしん] の 貼付[ちょうふ] も 済[す]んで います から、足[た]りない の は それ だけ です。身元[みもと] の 保証人[ほしょうにん] は 森[もり] さん です ね。: No, use your own words. Your photo is already affixed, so that is all that's missing. And your guarantor is Ms Mori.
      - (ani) はい。実[じつ] は、大家[おおや] さん も 青木[あおき] さん も、自分[じぶん] が なる と 言[い]って 譲[ゆず]らなくて。: Yes. Actually, my landlady and Mr Aoki both insisted on doing it too.
      - (man) それ は 心強[こころづよ]い です ね。どう やって 決[き]めた んです か。: That is heartening. How did you decide?
      - (ani) 厳正[げんせい] な じゃんけん を もって 決定[けってい]しました。: It was determined by means of a strictly fair game of rock-paper-scissors.
    questions:
      - ask: アニ さん は この 後[あと]、何[なに] を しなければ なりません か。
        right: 支払[しはら]い が 遅[おく]れた 事情[じじょう] を 書[か]く
        wrong:
          - 申請書[しんせいしょ] に 名字[みょうじ] を 書[か]き加[くわ]える
          - 残[のこ]って いる 税金[ぜいきん] を 納[おさ]める
          - 申請書[しんせいしょ] に 写真[しゃしん] を 貼[は]る
        evidence: 5
      - ask: アニ さん が 督促[とくそく] を 受[う]けた の は なぜ です か。
        right: 通知[つうち] が 古[ふる]い 住所[じゅうしょ] に 送[おく]られた から
        wrong:
          - 通知[つうち] の 名前[なまえ] が 本名[ほんみょう] と 違[ちが]った から
          - 通知[つうち] の 日本語[にほんご] が 読[よ]めなかった から
          - 引[ひ]っ越[こ]し で お金[かね] が 足[た]りなく なった から
        evidence: 4
checked: 一回[いっかい] 方[かた] 間[あいだ] 三百円[さんびゃくえん] 後[あと] 十四日[じゅうよっか] 十八歳[じゅうはっさい] 入[はい]れません 一週間[いっしゅうかん]
