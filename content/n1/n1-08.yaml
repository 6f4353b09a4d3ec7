words:
  双方:
    - both sides | kedua pihak | နှစ်ဖက်စလုံး
    - 双方[そうほう] が 納得[なっとく]する まで 話[はな]し合[あ]おう。: Let us talk until both sides are satisfied.
  調印:
    - signing (a treaty) | penandatanganan | စာချုပ် လက်မှတ်ရေးထိုးခြင်း
    - 両国[りょうこく] の 代表[だいひょう] が 条約[じょうやく] に 調印[ちょういん]した。: The representatives of the two countries signed the treaty.
  拒否:
    - refusal; veto | penolakan | ငြင်းဆိုခြင်း
    - 相手[あいて] は 代金[だいきん] の 支払[しはら]い を 拒否[きょひ]した。: The other party refused to pay the bill.
  確保:
    - securing | mengamankan (persediaan) | ရအောင် စီစဉ်ထားခြင်း
    - 年末[ねんまつ] は 人手[ひとで] を 確保[かくほ]する の が 難[むずか]しい。: It is hard to secure staff at the end of the year.
  業者:
    - supplier; contractor | pemasok; kontraktor | လုပ်ငန်းရှင်; ကန်ထရိုက်တာ
    - 屋根[やね] の 修理[しゅうり] は 専門[せんもん] の 業者[ぎょうしゃ] に 頼[たの]んだ。: We asked a specialist contractor to repair the roof.
  関税:
    - tariff | bea masuk | အကောက်ခွန်
    - 輸入[ゆにゅう]する 米[こめ] には 高[たか]い 関税[かんぜい] が かかる。: Imported rice carries a high tariff.
  協定:
    - pact | pakta; persetujuan | သဘောတူစာချုပ်
    - 二[ふた]つ の 国[くに] は 貿易[ぼうえき] に 関[かん]する 協定[きょうてい] を 結[むす]んだ。: The two countries made a pact on trade.
  運用:
    - operating; investing (funds) | penerapan; pengelolaan dana | လည်ပတ်အသုံးချခြင်း
    - 新[あたら]しい システム の 運用[うんよう] は 四月[しがつ] に 始[はじ]まる。: The new system goes into operation in April.
  要請:
    - official request | permintaan resmi | တရားဝင် မေတ္တာရပ်ခံခြင်း
    - 市[し] は 国[くに] に 支援[しえん] を 要請[ようせい]した。: The city requested support from the government.
  実質:
    - substance; in effect | hakikat; secara riil | အနှစ်သာရ; လက်တွေ့အားဖြင့်
    - 同[おな]じ 値段[ねだん] で 量[りょう] が 減[へ]れば、実質[じっしつ] は 値上[ねあ]げ だ。: Less for the same price is in effect a price rise.
  思惑:
    - private calculation | perhitungan; maksud terselubung | စိတ်ထဲက တွက်ကိန်း
    - 安[やす]く 買[か]える と いう 思惑[おもわく] は 外[はず]れた。: My calculation that I could buy it cheaply proved wrong.
  実情:
    - actual conditions | keadaan sebenarnya | ပကတိ အခြေအနေ
    - この 規則[きそく] は 現場[げんば] の 実情[じつじょう] に 合[あ]わない。: This rule does not fit actual conditions on the floor.
  解除:
    - lifting; cancelling | pencabutan; pembatalan | ရုပ်သိမ်းခြင်း
    - 違反[いはん] が あれば、契約[けいやく] を 解除[かいじょ]できる。: If there is a breach, the contract may be cancelled.
  迫る:
    - to draw near; to press | mendekat; mendesak | နီးကပ်လာသည်; ဖိအားပေးသည်
    - 支払[しはら]い の 期限[きげん] が 三日[みっか] 後[ご] に 迫[せま]って いる。: The payment deadline is looming, three days away.
  受注:
    - receiving an order | menerima pesanan | အော်ဒါ လက်ခံရရှိခြင်း
    - 工場[こうじょう] は 病院[びょういん] から 弁当[べんとう] を 大量[たいりょう] に 受注[じゅちゅう]した。: The factory received a large order for meals from a hospital.
  条項:
    - clause | klausul | စာချုပ် အပိုဒ်
    - 契約書[けいやくしょ] に 秘密[ひみつ] を 守[まも]る と いう 条項[じょうこう] を 加[くわ]えた。: We added a confidentiality clause to the contract.
  提供:
    - providing | penyediaan | ပံ့ပိုးပေးခြင်း
    - この 店[みせ] は 朝食[ちょうしょく] を 無料[むりょう] で 提供[ていきょう]して いる。: This place provides breakfast free of charge.
  侵害:
    - infringement | pelanggaran (hak) | ချိုးဖောက်ကျူးလွန်ခြင်း
    - 他人[たにん] の 権利[けんり] を 侵害[しんがい]して は ならない。: You must not infringe the rights of others.
  折衝:
    - official negotiation | perundingan alot | စေ့စပ်ညှိနှိုင်းခြင်း
    - 予算[よさん] を めぐって、役所[やくしょ] と 折衝[せっしょう] を 重[かさ]ねた。: We held round after round of negotiation with the authorities over the budget.
  強硬:
    - hard-line | keras; tak mau mengalah | သဘောထား တင်းမာသော
    - 相手[あいて] は 強硬[きょうこう] な 態度[たいど] を 崩[くず]さなかった。: The other side kept up its hard-line attitude.
  提携:
    - business tie-up | kemitraan | လုပ်ငန်း မိတ်ဖက်ပြုခြင်း
    - 当社[とうしゃ] は 海外[かいがい] の 企業[きぎょう] と 提携[ていけい]して いる。: Our company has a tie-up with an overseas firm.
  内訳:
    - breakdown (of costs) | rincian | အသေးစိတ်စာရင်း
    - 合計[ごうけい] だけ で なく、費用[ひよう] の 内訳[うちわけ] も 見[み]せて ください。: Please show me the breakdown of the costs, not just the total.
  譲渡:
    - transfer (of ownership) | pengalihan hak | လွှဲပြောင်းပေးခြင်း
    - 店[みせ] の 権利[けんり] を 知人[ちじん] に 譲渡[じょうと]した。: I transferred the rights to the shop to an acquaintance.
  限定:
    - limiting | pembatasan; terbatas | ကန့်သတ်ခြင်း
    - 配達[はいたつ] は 市内[しない] に 限定[げんてい]して います。: We limit deliveries to the city.
  交わす:
    - to exchange (words, promises) | saling bertukar (kata, janji) | အပြန်အလှန် ပြုသည်
    - 二人[ふたり] は 笑顔[えがお] で 握手[あくしゅ] を 交[か]わした。: The two exchanged a handshake with a smile.
  特許:
    - patent | paten | တီထွင်မှု မူပိုင်ခွင့်
    - 新[あたら]しい 容器[ようき] を 発明[はつめい]して、特許[とっきょ] を 取[と]った。: She invented a new container and took out a patent.
  不可欠:
    - indispensable | mutlak perlu | မရှိမဖြစ်
    - 長[なが]い 取引[とりひき] には 信頼[しんらい] が 不可欠[ふかけつ] だ。: Trust is indispensable to a long business relationship.
  締結:
    - concluding (a contract) | pengikatan (kontrak) | စာချုပ် ချုပ်ဆိုခြင်း
    - 両社[りょうしゃ] は 五年間[ごねんかん] の 契約[けいやく] を 締結[ていけつ]した。: The two firms concluded a five-year contract.
  危ぶむ:
    - to have misgivings about | mengkhawatirkan; meragukan | မဖြစ်မှာ စိုးရိမ်သည်
    - 資金[しきん] が 足[た]りず、計画[けいかく] の 実現[じつげん] を 危[あや]ぶむ 声[こえ] も ある。: Funds are short, and some doubt that the plan will be realised.
  発注:
    - placing an order | memesan (ke pemasok) | အော်ဒါမှာခြင်း
    - 在庫[ざいこ] が 減[へ]った ので、箱[はこ] を 業者[ぎょうしゃ] に 発注[はっちゅう]した。: Stock was low, so I ordered boxes from the supplier.
  決裂:
    - breakdown (of talks) | gagalnya perundingan | ဆွေးနွေးပွဲ ပျက်ခြင်း
    - どちら も 譲[ゆず]らず、交渉[こうしょう] は 決裂[けつれつ]した。: Neither would give way, and the talks broke down.
  委託:
    - outsourcing; entrusting | alih daya; penitipan | လုပ်ငန်း အပ်နှံခြင်း
    - 施設[しせつ] の 清掃[せいそう] は 外部[がいぶ] に 委託[いたく]して いる。: The cleaning of the home is outsourced.
  均衡:
    - equilibrium | keseimbangan | ဟန်ချက်ညီမှု
    - 需要[じゅよう] と 供給[きょうきゅう] の 均衡[きんこう] が 崩[くず]れた。: The equilibrium of supply and demand has been upset.
  請け負う:
    - to contract to do | memborong pekerjaan | ကန်ထရိုက်ယူသည်
    - 地元[じもと] の 会社[かいしゃ] が 橋[はし] の 工事[こうじ] を 請[う]け負[お]った。: A local firm contracted to build the bridge.
  慣行:
    - customary practice | kelaziman | ထုံးတမ်းအစဉ်အလာ
    - 翌月[よくげつ] に 払[はら]う の が、この 業界[ぎょうかい] の 慣行[かんこう] だ。: Paying the following month is customary practice in this trade.
  清算:
    - clearing (debts); liquidation | pelunasan; likuidasi | စာရင်းရှင်းခြင်း
    - 土地[とち] を 売[う]って、借金[しゃっきん] を すべて 清算[せいさん]した。: He sold the land and cleared all his debts.
  打ち切る:
    - to discontinue | menghentikan di tengah jalan | ရပ်ဆိုင်းလိုက်သည်
    - 遅[おく]れ が 続[つづ]けば、取引[とりひき] を 打[う]ち切[き]る しか ない。: If the delays go on, we will have to stop trading with them.
  一括:
    - in one lump | sekaligus | တစ်လုံးတစ်ခဲတည်း
    - 代金[だいきん] は 分割[ぶんかつ] ではなく、一括[いっかつ] で 払[はら]います。: I will pay in one lump, not in instalments.
  規約:
    - rules; terms of use | ketentuan; anggaran dasar | စည်းမျဉ်း
    - 登録[とうろく] の 前[まえ] に、利用[りよう] 規約[きやく] を お 読[よ]み ください。: Please read the terms of use before registering.
  優位:
    - upper hand | posisi unggul | အသာစီး
    - 情報[じょうほう] の 多[おお]い 側[がわ] が 交渉[こうしょう] で 優位[ゆうい] に 立[た]つ。: The side with more information has the upper hand in a negotiation.
  駆け引き:
    - tactical bargaining | siasat tawar-menawar | အပေးအယူ ပရိယာယ်
    - 帰[かえ]る ふり を する の も、値段[ねだん] の 駆[か]け引[ひ]き の 一[ひと]つ だ。: Pretending to leave is one tactic in bargaining over a price.
  決済:
    - making payment | penyelesaian pembayaran | ငွေပေးချေခြင်း
    - この 店[みせ] では カード で 決済[けっさい]できます。: You can make payment by card in this shop.
  買い占める:
    - to buy up | memborong habis | သိမ်းကျုံးဝယ်သည်
    - 値上[ねあ]がり を 見込[みこ]んで、米[こめ] を 買[か]い占[し]める 業者[ぎょうしゃ] が いる。: Some dealers are buying up rice in expectation of a price rise.
  対等:
    - on equal terms | sederajat | တန်းတူ
    - 小[ちい]さな 会社[かいしゃ] でも、対等[たいとう] な 立場[たちば] で 話[はな]したい。: Small as our firm is, we want to talk on equal terms.
  仕様:
    - specifications | spesifikasi | သတ်မှတ် အသေးစိတ်အချက်များ
    - 製品[せいひん] の 仕様[しよう] は 予告[よこく] なく 変[か]わる こと が あります。: Product specifications may change without notice.
  匹敵:
    - being a match for | menandingi | ယှဉ်နိုင်ခြင်း
    - 彼[かれ] の 料理[りょうり] の 腕[うで] は プロ に 匹敵[ひってき]する。: His cooking is a match for a professional's.
  小切手:
    - cheque | cek | ချက်လက်မှတ်
    - 受[う]け取[と]った 小切手[こぎって] を 銀行[ぎんこう] で 現金[げんきん] に した。: I cashed the cheque I had received at the bank.
  開拓:
    - opening up (land, markets) | merintis; membuka lahan | နယ်သစ် ဖော်ထုတ်ခြင်း
    - 新[あたら]しい 取引先[とりひきさき] を 開拓[かいたく]する の が 私[わたし] の 仕事[しごと] だ。: My job is to open up new accounts.
  難航:
    - rough going | berjalan alot | မချောမွေ့ခြင်း
    - 条件[じょうけん] が 合[あ]わず、話[はな]し合[あ]い は 難航[なんこう]して いる。: The terms do not suit, and the talks are making heavy weather.
  引き渡す:
    - to hand over | menyerahterimakan | လွှဲအပ်သည်
    - 完成[かんせい]した 家[いえ] を 来月[らいげつ] お客様[きゃくさま] に 引[ひ]き渡[わた]す。: We hand the finished house over to the customer next month.
  手形:
    - promissory note; handprint | wesel; cap tangan | ငွေပေးကတိစာ; လက်ဝါးရာ
    - 代金[だいきん] を 現金[げんきん] ではなく 手形[てがた] で 受[う]け取[と]った。: We were paid by promissory note, not in cash.
  無難:
    - safe (choice) | aman; tanpa risiko | အမှားကင်းသော
    - 迷[まよ]ったら、その 場[ば] で サインしない ほう が 無難[ぶなん] だ。: If in doubt, it is safer not to sign on the spot.
  履行:
    - fulfilling (an obligation) | pemenuhan kewajiban | ကတိအတိုင်း ဆောင်ရွက်ခြင်း
    - 契約[けいやく] を 結[むす]んだ 以上[いじょう]、義務[ぎむ] を 履行[りこう]す べき だ。: Having made the contract, you should fulfil your obligations.
  合致:
    - conforming; matching | kesesuaian | ကိုက်ညီခြင်း
    - こちら の 条件[じょうけん] に 合致[がっち]する 業者[ぎょうしゃ] は 少[すく]ない。: Few suppliers match our requirements.
  取り決める:
    - to settle by agreement | menyepakati | သဘောတူ သတ်မှတ်သည်
    - 支払[しはら]い の 方法[ほうほう] を 事前[じぜん] に 取[と]り決[き]めて おく。: We agree on the method of payment in advance.
  納入:
    - supplying; paying (fees) | memasok; menyetor | ပေးသွင်းခြင်း
    - 授業料[じゅぎょうりょう] は 今月[こんげつ] 中[ちゅう] に 納入[のうにゅう]して ください。: Please pay your tuition fees within the month.
  歩み寄る:
    - to meet halfway | saling mengalah | အပြန်အလှန် လိုက်လျောသည်
    - 双方[そうほう] が 少[すこ]し ずつ 歩[あゆ]み寄[よ]って、話[はなし] が まとまった。: Both sides gave a little ground, and a deal was reached.
  シェア:
    - market share; sharing | pangsa pasar; berbagi | ဈေးကွက်ဝေစု; မျှဝေခြင်း
    - この 会社[かいしゃ] は 国内[こくない] で 四割[よんわり] の シェア を 占[し]める。: This company holds a forty per cent share at home.
  有益:
    - beneficial | bermanfaat | အကျိုးရှိသော
    - 先輩[せんぱい] から 有益[ゆうえき] な 情報[じょうほう] を 得[え]た。: I got some useful information from a senior colleague.
  商談:
    - business talks | pembicaraan bisnis | အရောင်းအဝယ် ဆွေးနွေးခြင်း
    - 大[おお]きな 商談[しょうだん] が まとまり、社長[しゃちょう] は 機嫌[きげん] が いい。: A big deal has been closed, and the president is in a good mood.
  露骨:
    - blatant | terang-terangan | ပေါ်တင်
    - 値段[ねだん] を 言[い]う と、相手[あいて] は 露骨[ろこつ] に 嫌[いや] な 顔[かお] を した。: When I named the price, he made a blatantly sour face.
  下請け:
    - subcontractor | subkontraktor | တစ်ဆင့်ခံ ကန်ထရိုက်
    - 父[ちち] の 工場[こうじょう] は 自動車[じどうしゃ] メーカー の 下請[したう]け だ。: My father's factory is a subcontractor to a car maker.
  持ち掛ける:
    - to approach with (an offer) | menawarkan (usul) | ကမ်းလှမ်းသည်
    - 知人[ちじん] に 投資[とうし] の 話[はなし] を 持[も]ち掛[か]けられた。: An acquaintance approached me with an investment scheme.
  無理やり:
    - by force | dengan paksa | အတင်းအကျပ်
    - 要[い]らない 商品[しょうひん] を 無理[むり]やり 買[か]わされた。: I was forced to buy goods I did not need.
  入手:
    - obtaining | memperoleh | လက်ဝယ်ရရှိခြင်း
    - この 部品[ぶひん] は 古[ふる]くて、入手[にゅうしゅ] が 困難[こんなん] だ。: This part is old and hard to obtain.
  購買:
    - purchasing | pembelian; pengadaan | ဝယ်ယူရေး
    - 材料[ざいりょう] の 発注[はっちゅう] は 購買[こうばい] の 担当者[たんとうしゃ] が 行[おこな]う。: Materials are ordered by the person in charge of purchasing.
  許容:
    - tolerance; allowing | toleransi (batas) | လက်ခံခွင့်ပြုခြင်း
    - 一日[いちにち] の 遅[おく]れ なら 許容[きょよう] の 範囲[はんい] だ。: A day's delay is within what we can allow.
  際どい:
    - very close; borderline | nyaris; riskan | သီသီလေး; အန္တရာယ်နီးသော
    - 際[きわ]どい ところ で 締[し]め切[き]り に 間[ま]に合[あ]った。: I made the deadline by a whisker.
  まして:
    - still more; let alone | apalagi | …ဆို ပိုလို့တောင်
    - 日本人[にほんじん] にも 難[むずか]しい 文章[ぶんしょう] だ。まして 外国人[がいこくじん] には 大変[たいへん] だろう。: The text is hard even for Japanese people. It must be harder still for foreigners.
  卸す:
    - to sell wholesale | menjual grosir | လက်ကားသွင်းသည်
    - この 農家[のうか] は 野菜[やさい] を 直接[ちょくせつ] レストラン に 卸[おろ]して いる。: This farm sells its vegetables wholesale direct to restaurants.
  寡占:
    - oligopoly | oligopoli | လူနည်းစု ဈေးကွက်ချုပ်ကိုင်မှု
    - 大手[おおて] 三社[さんしゃ] の 寡占[かせん] で、料金[りょうきん] が 下[さ]がらない。: With an oligopoly of three big firms, charges do not fall.
  同等:
    - equivalent | setara | အဆင့်တူ
    - 安[やす]くて も、品質[ひんしつ] は 有名[ゆうめい] な 製品[せいひん] と 同等[どうとう] だ。: It is cheap, but equivalent in quality to the famous product.
  搬入:
    - carrying in | mengangkut masuk | သယ်သွင်းခြင်း
    - 新[あたら]しい 機械[きかい] は 裏口[うらぐち] から 搬入[はんにゅう]します。: The new machine will be carried in by the back entrance.
  きっぱり:
    - flatly; once and for all | dengan tegas | ပြတ်ပြတ်သားသား
    - 無理[むり] な 要求[ようきゅう] は きっぱり 断[ことわ]った。: I flatly refused the unreasonable demand.
  欺く:
    - to deceive | memperdaya | လှည့်ဖြားသည်
    - 産地[さんち] を 偽[いつわ]る の は、消費者[しょうひしゃ] を 欺[あざむ]く 行為[こうい] だ。: Lying about where food comes from is deceiving consumers.
  原価:
    - cost price | harga pokok | အရင်းဈေး
    - この 弁当[べんとう] は 原価[げんか] が 高[たか]くて、利益[りえき] が 出[で]ない。: This meal costs so much to make that there is no profit.
  破綻:
    - collapse; going bankrupt | kolaps; bangkrut | ပြိုလဲပျက်စီးခြင်း
    - 借金[しゃっきん] が 増[ふ]え、ついに 経営[けいえい] が 破綻[はたん]した。: Debts grew, and at last the business collapsed.
  唆す:
    - to incite; to egg on | menghasut | သွေးထိုးသည်
    - 悪[わる]い 仲間[なかま] に 唆[そそのか]されて、会社[かいしゃ] の 金[かね] を 使[つか]った。: Egged on by bad company, he spent the firm's money.
  ずばり:
    - point-blank; spot on | langsung ke intinya; tepat | တည့်တည့်
    - ずばり 聞[き]きます が、いくら まで 下[さ]げられます か。: I will ask point-blank. How low can you go?
  模倣:
    - imitation | peniruan | တုပခြင်း
    - 他社[たしゃ] の デザイン を 模倣[もほう]して、訴[うった]えられた。: They imitated another firm's design and were sued.
  約款:
    - standard contract terms | syarat baku kontrak | စာချုပ်ပါ စံသတ်မှတ်ချက်များ
    - 保険[ほけん] の 約款[やっかん] は 字[じ] が 小[ちい]さくて 読[よ]みにくい。: The terms of the insurance policy are in print too small to read easily.
  廉価:
    - low-priced | berharga murah | ဈေးချိုသော
    - 機能[きのう] を 減[へ]らした 廉価[れんか] な 製品[せいひん] が よく 売[う]れる。: Low-priced products with fewer features sell well.
  渋る:
    - to be reluctant to | enggan | တွန့်ဆုတ်သည်
    - 銀行[ぎんこう] は 小[ちい]さな 店[みせ] に お金[かね] を 貸[か]す の を 渋[しぶ]った。: The bank was reluctant to lend to a small shop.
  ことごとく:
    - every single one | semuanya tanpa kecuali | တစ်ခုမကျန်
    - こちら の 提案[ていあん] は ことごとく 拒否[きょひ]された。: Every single one of our proposals was refused.
  利潤:
    - profit (in economics) | laba | အမြတ်အစွန်း
    - 利潤[りじゅん] の 追求[ついきゅう] だけ が 企業[きぎょう] の 目的[もくてき] ではない。: The pursuit of profit is not a company's only purpose.
  吟味:
    - careful examination | menelaah dengan cermat | သေချာ စိစစ်ခြင်း
    - あの 料亭[りょうてい] は よく 吟味[ぎんみ]した 材料[ざいりょう] しか 使[つか]わない。: That restaurant uses only carefully selected ingredients.
  拒絶:
    - outright rejection | penolakan mentah-mentah | လုံးဝ ပယ်ချခြင်း
    - 謝[あやま]り に 行[い]った が、会[あ]う こと さえ 拒絶[きょぜつ]された。: I went to apologise, but even a meeting was rejected outright.
  しぶしぶ:
    - grudgingly | dengan berat hati | မလုပ်ချင် လုပ်ချင်နဲ့
    - 何度[なんど] も 頼[たの]まれて、しぶしぶ 値引[ねび]き に 応[おう]じた。: Asked again and again, he grudgingly agreed to a discount.
  こじれる:
    - to turn sour | menjadi runyam | ပိုရှုပ်ထွေးသွားသည်
    - 感情的[かんじょうてき] に なる と、話[はなし] が こじれる だけ だ。: Getting emotional will only make the talks turn sour.
  納品:
    - delivery (of goods) | penyerahan barang | ပစ္စည်းအပ်ခြင်း
    - ご 注文[ちゅうもん] の 品[しな] は 金曜日[きんようび] に 納品[のうひん]いたします。: We will deliver the goods you ordered on Friday.
kanji:
  戚:
    - relatives | kerabat | ဆွေမျိုး
    - Raise the <battle-axe> <up> to guard the <small> ones, for they are your <relatives>.
  羊:
    - sheep | domba | သိုး
    - Two horns on top of a long face with three rows of wool make a <sheep>.
  拒:
    - refuse | menolak | ငြင်းပယ်
    - The <hand> of a <giant> rises in front of you to <refuse>.
  請:
    - request | meminta | တောင်းဆို
    - Polite <words> in <blue> ink make a formal <request>.
  惑:
    - bewildered | bingung | တွေဝေ
    - With a <halberd> pointed at your <mouth>, not <one> word comes, and your <heart> is <bewildered>.
  迫:
    - close in | mendesak | နီးကပ်
    - Behind you, <white> headlights race up the <road> and <close in>.
  項:
    - clause | butir; pasal | အပိုဒ်
    - The lawyer's <craft> is to put a number at the <head> of every <clause>.
  提:
    - put forward | mengajukan | တင်ပြ
    - Your <hand> arranges the papers <just so>, ready to <put forward>.
  侵:
    - invade | menyerbu | ကျူးကျော်
    - A <person> slides his <fingers> under your <cover> <again>, trying to <invade>.
  携:
    - carry along | membawa serta | သယ်ဆောင်
    - In your <hand> sits a <small bird> on a <slack string>, a pet to <carry along>.
  訳:
    - translate | menerjemahkan | ဘာသာပြန်
    - Measure the <words> with a <ruler> to find ones of the same size when you <translate>.
  譲:
    - yield | mengalah | အလျှော့ပေး
    - With kind <words>, <six> people at the <well> let you wash your <clothes> first. They all <yield>.
  締:
    - tighten | mengencangkan | တင်းကျပ်
    - Servants wind a <thread> round the waist of the <emperor> and <tighten> it.
  託:
    - entrust | menitipkan | အပ်နှံ
    - With a few <words> and a <slash> of the pen, the father of <seven> names a friend to whom he will <entrust> them.
  衡:
    - balance | keseimbangan | ဟန်ချက်
    - Watch the <crouching figure> <go> along the ridge of a <rice field> with a <big> load, keeping his <balance>.
  括:
    - bundle | mengikat jadi satu | စုစည်း
    - Wet the string with your <tongue>, and your <hand> can tie up the <bundle>.
  敵:
    - enemy | musuh | ရန်သူ
    - Who should <stand> in the door <frame> but an <old> man waving a <cane>, your lifelong <enemy>.
  拓:
    - clear land | membuka lahan | မြေဖော်
    - By <hand> you lift out <stone> after stone to <clear land>.
  履:
    - put on shoes | memakai alas kaki | ဖိနပ်စီး
    - Rest will <restore> a <lying body> until it can get up and <put on shoes>.
  致:
    - bring about | mengakibatkan | ဖြစ်စေ
    - You <reach> the high switch with a <cane> to <bring about> what you want.
  納:
    - pay in | menyetor | ပေးသွင်း
    - Tie the coins with <thread> and drop them <inside> the tax box to <pay in>.
  掛:
    - hang | menggantungkan | ချိတ်
    - Your <hand> lifts a <jade tablet> over the <crack> in the wall, where it will <hang>.
  購:
    - purchase | membeli | ဝယ်ယူ
    - Pile <shell> money as high as a <scaffold> for a big <purchase>.
  卸:
    - wholesale | grosir | လက်ကား
    - At <noon> the lorries <stop> and get a <seal> on their papers at the market for <wholesale>.
  寡:
    - few | sedikit | နည်းပါး
    - Count each <head> under the <roof> after the <sword> has passed, and there are <few>.
  搬:
    - haul | mengangkut | သယ်ပို့
    - A hired <hand> does the <general> work, which is mostly things to <haul>.
  欺:
    - deceive | menipu | လိမ်လည်
    - The seller spreads rice wide on the <winnowing tray> to hide the <lack> and <deceive>.
  綻:
    - come apart | terurai | ချုပ်ရိုးပြေ
    - You <decide> to pull one loose <thread>, and the seams <come apart>.
  模:
    - model | tiruan; pola | ပုံစံ
    - The shadow of a <tree> at <dusk> draws its perfect <model>.
  倣:
    - imitate | meniru | အတုယူ
    - One <person> is seen to <release> a balloon, and all the rest <imitate>.
  款:
    - article (of terms) | pasal ketentuan | စည်းကမ်းချက်
    - The <warrior> can <show> what your contract may <lack>, one vital <article>.
  廉:
    - inexpensive | murah | ဈေးချို
    - In one <shed> they <combine> shop and home, so the goods are <inexpensive>.
  渋:
    - astringent; reluctant | sepat; enggan | ဖန်; တွန့်ဆုတ်
    - At the <water> you <stop>, seeing <ice> upon <ice>, and are <reluctant>.
  潤:
    - moisten; enrich | membasahi; memakmurkan | စိုပြည်
    - The <king> opens the <gate> and lets <water> out over the fields to <moisten> them.
  吟:
    - recite | melantunkan | ရွတ်ဆို
    - Open your <mouth> <now>, taste each word, and <recite>.
grammar:
  to-areba:
    means: if it is (for) …, then anything | kalau memang demi | …ဆိုရင်တော့
    forms: あれば
    formation: noun or plain form + と あれば
    explain: と あれば sets up a special case for which someone will do what they otherwise would not. It is common in の ため と あれば. What follows is a resolve or something unavoidable.
    mistake:
      wrong: 窓[まど] を 開[あ]けた と あれば、雪[ゆき] が 降[ふ]って いた。
      right: 窓[まど] を 開[あ]けたら、雪[ゆき] が 降[ふ]って いた。
      why: と あれば states a condition, and cannot report a discovery.
    neighbour:
      〜と あって: と あって explains a real scene by a special reason. と あれば says what one would do in a special case.
    examples:
      - お客様[きゃくさま] の ため <と あれば>、夜中[よなか] でも 納品[のうひん]します。: If it is for a customer, we will deliver even at midnight.
      - 恩師[おんし] の 頼[たの]み <と あれば>、断[ことわ]る わけ には いかない。: If it is my old teacher asking, I can hardly refuse.
      - 必要[ひつよう] <と あれば>、社長[しゃちょう] が 自[みずか]ら 出向[でむ]きます。: If need be, the president will come in person.
    exercises:
      - choose:
          子供[こども] の ため <と あれば>、どんな 苦労[くろう] も 平気[へいき] だ。: If it is for my children, I mind no hardship.
        wrong:
          と いえども: と いえども means "even though".
          と 思[おも]いきや: と 思[おも]いきや introduces a surprise.
      - choose:
          市[し] から の 要請[ようせい] <と あれば>、協力[きょうりょく]しない わけ には いかない。: If it is a request from the city, we must cooperate.
        wrong:
          を よそ に: を よそ に means "ignoring".
          は おろか: は おろか means "let alone".
      - spot:
          契約[けいやく] を 取[と]る ため <と> あれば、どこ へ でも 行[い]く。: To win a contract, I will go anywhere.
        error: を
        why: The pattern is と あれば.
      - order:
          <会社[かいしゃ] の / ため / と / あれば>、頭[あたま] も 下[さ]げる。: If it is for the company, I will even bow my head.
  made-da:
    means: will simply …; merely did | tinggal … saja; hanya sekadar | …ရုံပဲ
    formation: dictionary form or た form + まで だ / まで の こと だ
    explain: After the dictionary form, まで だ says that if one way fails you will simply take another, without regret. After the た form, it says that you merely did something and meant nothing more.
    mistake:
      wrong: 断[ことわ]られたら、ほか を 探[さが]して まで だ。
      right: 断[ことわ]られたら、ほか を 探[さが]す まで だ。
      why: A resolve takes the dictionary form.
    neighbour:
      〜まで も ない: まで も ない says that there is no need to act. まで だ says that you will simply act.
    examples:
      - 商談[しょうだん] が 決裂[けつれつ]したら、別[べつ] の 客[きゃく] を 開拓[かいたく]する <まで だ>。: If the talks break down, we will simply find other customers.
      - 念[ねん] の ため 内訳[うちわけ] を 伺[うかが]った <まで です>。: I merely asked for the breakdown to be sure.
      - 銀行[ぎんこう] が 渋[しぶ]る なら、自分[じぶん] で ためる <まで の こと だ>。: If the bank is reluctant, I will just save up myself.
    exercises:
      - choose:
          電車[でんしゃ] が 動[うご]かない なら、歩[ある]いて 帰[かえ]る <まで だ>。: If the trains are not running, I will simply walk home.
        wrong:
          まで も ない: まで も ない says that there is no need to walk.
          始末[しまつ] だ: 始末[しまつ] だ reports a sorry outcome.
      - choose:
          お礼[れい] は 要[い]りません。当然[とうぜん] の こと を <した> まで です。: No need for thanks. I merely did what anyone would.
        wrong:
          して: The て form cannot come before まで です.
          しよう: The volitional cannot come before まで です.
      - type:
          今年[ことし] だめ なら、来年[らいねん] また <受[う]ける> まで だ。: If I fail this year, I will simply take it again next year.
        from: 受[う]けます
        why: A resolve takes the dictionary form.
      - order:
          私[わたし] は <事実[じじつ] を / 述[の]べた / まで / です>。: I merely stated the facts.
  ba-sore-made:
    means: if …, that is the end of it | kalau …, habislah sudah | …ရင် အားလုံး ပြီးတာပဲ
    formation: ば form or たら form + それ まで だ
    explain: ば それ まで だ says that once one thing happens, all the rest counts for nothing. It often follows いくら or どんなに with て も. と 言[い]われれば それ まで だ admits that you would have no answer.
    mistake:
      wrong: 毎日[まいにち] 練習[れんしゅう]すれば それ まで で、上手[じょうず] に なる。
      right: 毎日[まいにち] 練習[れんしゅう]して も、けが を すれば それ まで だ。
      why: The condition must be what ruins everything, not what brings success.
    neighbour:
      〜まで だ: まで だ alone shows resolve to go on. ば それ まで だ says that nothing more can be done.
    examples:
      - いい 契約[けいやく] でも、相手[あいて] が <破綻[はたん]すれば それ まで だ>。: However good the contract, if the other party goes under, that is the end of it.
      - 口[くち] だけ の 約束[やくそく] は、<忘[わす]れられれば それ まで だ>。: A spoken promise is worth nothing once it is forgotten.
      - 規約[きやく] に 書[か]いて ある と <言[い]われたら それ まで です>。: If they say it is in the terms, there is nothing we can do.
    exercises:
      - choose:
          高[たか]い 皿[さら] も、割[わ]れて しまえば <それ まで だ>。: Even a costly plate is worth nothing once it breaks.
        wrong:
          それ から だ: それ から だ says that things only begin then.
          それ ほど だ: それ ほど means "to that degree".
      - choose:
          いくら 稼[かせ]いで も、体[からだ] を <壊[こわ]せば> それ まで だ。: However much you earn, if you ruin your health it is all over.
        wrong:
          壊[こわ]す のに: のに means "although", and a condition is needed.
          壊[こわ]さなければ: This makes staying well the disaster.
      - type:
          どんなに 準備[じゅんび]して も、当日[とうじつ] <遅[おく]れれば> それ まで だ。: However well you prepare, if you are late on the day, that is that.
        from: 遅[おく]れる
        also: おくれたら
        why: The ば form of 遅[おく]れる is 遅[おく]れれば.
      - order:
          有名[ゆうめい] な 店[みせ] も、<信用[しんよう] を / 失[うしな]えば / それ / まで だ>。: Even a famous shop is finished if it loses people's trust.
  to-hikikae-ni:
    means: in exchange for | sebagai ganti; ditukar dengan | …နဲ့ အလဲအလှယ်အဖြစ်
    forms: 引[ひ]き換[か]え
    formation: noun (or verb + の) + と 引[ひ]き換[か]え に
    explain: と 引[ひ]き換[か]え に names what is given or received in a trade. It covers both a literal swap and a sacrifice made to gain something.
    mistake:
      wrong: 代金[だいきん] を 引[ひ]き換[か]え に 商品[しょうひん] を 渡[わた]します。
      right: 代金[だいきん] と 引[ひ]き換[か]え に 商品[しょうひん] を 渡[わた]します。
      why: The thing traded is marked with と.
    neighbour:
      〜に ひきかえ: に ひきかえ contrasts two things. と 引[ひ]き換[か]え に trades one for the other.
    examples:
      - 小切手[こぎって] <と 引[ひ]き換[か]え に>、車[くるま] を 引[ひ]き渡[わた]した。: I handed over the car in exchange for a cheque.
      - 値下[ねさ]げ <と 引[ひ]き換[か]え に>、長期[ちょうき] の 契約[けいやく] を 求[もと]めた。: In exchange for a price cut we asked for a long contract.
      - 彼[かれ] は 健康[けんこう] <と 引[ひ]き換[か]え に> 成功[せいこう] を 手[て] に 入[い]れた。: He won success at the price of his health.
    exercises:
      - choose:
          この 券[けん] <と 引[ひ]き換[か]え に>、お 荷物[にもつ] を お 返[かえ]し します。: We will return your luggage in exchange for this ticket.
        wrong:
          に ひきかえ: に ひきかえ means "in contrast to".
          に 反[はん]して: に 反[はん]して means "contrary to".
      - choose:
          資金[しきん] の 提供[ていきょう] <と 引[ひ]き換[か]え に>、特許[とっきょ] を 譲渡[じょうと]した。: We transferred the patent in exchange for funding.
        wrong:
          を 抜[ぬ]き に: を 抜[ぬ]き に means "leaving out".
          に 先立[さきだ]って: に 先立[さきだ]って means "ahead of".
      - spot:
          便利[べんり]さ <と> 引[ひ]き換[か]え に、静[しず]か な 暮[く]らし を 失[うしな]った。: In exchange for convenience, we lost our quiet life.
        error: が
        why: The thing traded is marked with と.
      - order:
          <現金[げんきん] / と / 引[ひ]き換[か]え / に> 鍵[かぎ] を 受[う]け取[と]った。: I received the key in exchange for cash.
  temae:
    means: having …, for the sake of face | karena telanjur; demi gengsi | …ထားမိတော့ မျက်နှာပျက်မှာစိုးလို့
    forms: 手前[てまえ]
    formation: た form, ている form or noun + の + 手前[てまえ]
    explain: 手前[てまえ] says that you would lose face if you acted otherwise, because of what you have said or who is watching. What follows is something you must or cannot do.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った 手前[てまえ]、道[みち] が ぬれて いる。
      right: 雨[あめ] が 降[ふ]った ため、道[みち] が ぬれて いる。
      why: 手前[てまえ] is about saving face, not physical causes.
    neighbour:
      〜以上[いじょう]: 以上[いじょう] argues from duty or logic. 手前[てまえ] argues from how you would look.
    examples:
      - 任[まか]せて くれ と 言[い]った <手前[てまえ]>、今[いま]さら 断[ことわ]れない。: Having told them to leave it to me, I cannot back out now.
      - 部下[ぶか] の <手前[てまえ]>、簡単[かんたん] に 歩[あゆ]み寄[よ]る わけ には いかなかった。: With my staff watching, I could not give ground easily.
      - いつも 助[たす]けて もらって いる <手前[てまえ]>、文句[もんく] は 言[い]いにくい。: As they are always helping me, I can hardly complain.
    exercises:
      - choose:
          自分[じぶん] から 持[も]ち掛[か]けた <手前[てまえ]>、やめたい とは 言[い]えない。: Having proposed it myself, I cannot very well say I want to stop.
        wrong:
          そば から: そば から is for something undone as fast as it is done.
          が 早[はや]い か: が 早[はや]い か means "the instant that".
      - choose:
          <子供[こども] の> 手前[てまえ]、怖[こわ]い とは 言[い]えなかった。: In front of the children, I could not say I was scared.
        wrong:
          子供[こども] な: A noun joins 手前[てまえ] with の.
          子供[こども] に: に cannot link a noun to 手前[てまえ].
      - type:
          みんな の 前[まえ] で <約束[やくそく]した> 手前[てまえ]、やる しか ない。: Having promised in front of everyone, I have to do it.
        from: 約束[やくそく]する
        also: やくそくしてしまった
        why: The promise is already made, so use the た form.
      - order:
          <できる / と / 答[こた]えた / 手前[てまえ]>、徹夜[てつや] で 仕上[しあ]げた。: Having answered that I could, I stayed up all night to finish it.
  te-shikarubeki:
    means: it is only proper that | sudah sepatutnya | …တာမှ သင့်တော်မယ်
    forms: しかるべき
    formation: て form + しかるべき だ
    explain: て しかるべき だ says that something would be only right, usually when it has not happened. It is formal and often carries a reproach. It is common with passives and あって.
    mistake:
      wrong: 事前[じぜん] に 説明[せつめい] が ある しかるべき だ。
      right: 事前[じぜん] に 説明[せつめい] が あって しかるべき だ。
      why: In this pattern, しかるべき follows the て form.
    neighbour:
      〜べき だ: べき だ gives advice or states a duty. て しかるべき だ judges what the situation deserves.
    examples:
      - 原価[げんか] が 上[あ]がった の だ から、価格[かかく] も <見直[みなお]されて しかるべき だ>。: Costs have risen, so it is only proper that prices be reviewed.
      - 仕様[しよう] を 変[か]える なら、連絡[れんらく] が <あって しかるべき だ>。: If they change the specifications, they ought to let us know.
      - 下請[したう]け も 対等[たいとう] に <扱[あつか]われて しかるべき だ>。: Subcontractors too should by rights be treated as equals.
    exercises:
      - choose:
          彼女[かのじょ] の 努力[どりょく] は もっと 評価[ひょうか]されて <しかるべき だ>。: Her efforts deserve to be valued more highly.
        wrong:
          たまらない: て たまらない is for strong feelings.
          ばかり だ: て ばかり だ says that nothing else happens.
      - choose:
          迷惑[めいわく] を かけた 側[がわ] が <謝[あやま]って> しかるべき だ。: It is only proper that the side that caused the trouble apologise.
        wrong:
          謝[あやま]る: The pattern needs the て form.
          謝[あやま]った: The た form does not join しかるべき.
      - type:
          同等[どうとう] の 仕事[しごと] には 同[おな]じ 給料[きゅうりょう] が <支払[しはら]われて> しかるべき だ。: It is only right that equivalent work be paid the same.
        from: 支払[しはら]われる
        why: Use the て form before しかるべき.
      - order:
          <お詫[わ]び が / あって / しかるべき / だ>。: An apology would be only proper.
passages:
  the-small-print:
    title: The price of a big order | Harga sebuah pesanan besar | အော်ဒါကြီးတစ်ခုရဲ့ တန်ဖိုး
    lines:
      - ¶ 小[ちい]さな 食品[しょくひん] 工場[こうじょう] を 始[はじ]めて 三年[さんねん] が 過[す]ぎた ころ、大手[おおて] の スーパー から 提携[ていけい] を 持[も]ち掛[か]けられた。: About three years after I started my small food factory, a big supermarket approached me about a tie-up.
      - 毎月[まいつき] の 発注[はっちゅう] は、それ まで の 半年[はんとし] の 売[う]り上[あ]げ に 匹敵[ひってき]する と いう。: Each month's order, they said, would match half a year of our sales.
      - 私[わたし] は 喜[よろこ]んで、契約[けいやく] の 前[まえ] から 従業員[じゅうぎょういん] に 話[はな]して しまった。: Delighted, I told my staff before anything was signed.
      - ¶ ところが、届[とど]いた 契約書[けいやくしょ] を 吟味[ぎんみ]する と、気[き] に なる 条項[じょうこう] が あった。: But when I went carefully through the contract, one clause bothered me.
      - 大量[たいりょう] の 注文[ちゅうもん] と 引[ひ]き換[か]え に、他社[たしゃ] には 商品[しょうひん] を 卸[おろ]さない こと。: In exchange for the large orders, we were to supply no other company.
      - しかも、相手[あいて] の 側[がわ] だけ は、いつ でも 契約[けいやく] を 解除[かいじょ]できる の で ある。: What was more, they alone could cancel at any time.
      - 価格[かかく] に 不満[ふまん] は なかった が、ほか の 客[きゃく] を 失[うしな]った 後[あと] で 取引[とりひき] を 打[う]ち切[き]られれば それ まで だ。: I had no quarrel with the price, but if they dropped us after we had lost our other customers, that would be the end.
      - ¶ 皆[みな] を 喜[よろこ]ばせた 手前[てまえ]、黙[だま]って サインしよう か とも 思[おも]った。: Having raised everyone's hopes, I did think of signing without a word.
      - だが、一番[いちばん] 古[ふる]い 従業員[じゅうぎょういん] に 「だめ なら、今[いま] まで どおり やる まで です よ」 と 言[い]われて、心[こころ] が 決[き]まった。: But my longest-serving worker said, "If it falls through, we just carry on as before," and that decided me.
      - 私[わたし] は、この 条件[じょうけん] では 受[う]けられない と きっぱり 伝[つた]えた。: I told them flatly that I could not accept those terms.
      - ¶ 交渉[こうしょう] は 難航[なんこう]した が、最後[さいご] は 双方[そうほう] が 歩[あゆ]み寄[よ]り、注文[ちゅうもん] を 半分[はんぶん] に する 代[か]わり に、他社[たしゃ] と の 取引[とりひき] は 自由[じゆう] と 取[と]り決[き]めた。: The talks were hard, but in the end both sides gave ground, and we agreed on half the order, with freedom to deal with others.
      - その スーパー が 破綻[はたん]した の は、四年[よねん] 後[ご] の こと で ある。: Four years later, that supermarket went under.
      - 対等[たいとう] な 関係[かんけい] に 不可欠[ふかけつ] な の は、会社[かいしゃ] の 大[おお]きさ でも 駆[か]け引[ひ]き の うまさ でも なく、断[ことわ]って も 生[い]きて いける 道[みち] を 確保[かくほ]して おく こと な の だ。: What an equal relationship needs is neither size nor skill at bargaining, but keeping a way to survive if you say no.
    questions:
      - ask: 筆者[ひっしゃ] が 最初[さいしょ] の 契約書[けいやくしょ] に 不安[ふあん] を 感[かん]じた の は なぜ か。
        right: 唯一[ゆいいつ] の 客[きゃく] を 突然[とつぜん] 失[うしな]う おそれ が ある から
        wrong:
          - 価格[かかく] が 原価[げんか] より 低[ひく]く 決[き]められて いた から
          - 注文[ちゅうもん] が 多[おお]すぎて 納品[のうひん] が 遅[おく]れそう だ から
          - スーパー の 経営[けいえい] が 危[あぶ]ない と 聞[き]いて いた から
        evidence: 7
      - ask: 最終的[さいしゅうてき] に、どの よう な 契約[けいやく] に なった か。
        right: 注文[ちゅうもん] は 減[へ]る が、他社[たしゃ] にも 売[う]れる
        wrong:
          - 注文[ちゅうもん] は 同[おな]じ で、他社[たしゃ] にも 売[う]れる
          - 価格[かかく] は 上[あ]がる が、他社[たしゃ] には 売[う]れない
          - 期間[きかん] は 四年[よねん] で、途中[とちゅう] で 解除[かいじょ]できない
        evidence: 11
      - ask: 筆者[ひっしゃ] が 最[もっと]も 言[い]いたい こと は 何[なに] か。
        right: ほか の 道[みち] が あって こそ、対等[たいとう] に なれる
        wrong:
          - 駆[か]け引[ひ]き が うまければ、大手[おおて] にも 勝[か]てる
          - 小[ちい]さな 会社[かいしゃ] は 大手[おおて] と 組[く]む べき ではない
          - 契約[けいやく] の 前[まえ] に 従業員[じゅうぎょういん] に 話[はな]す べき ではない
        evidence: 13
dialogues:
  onos-vegetables:
    title: A hard bargain | Tawar-menawar yang alot | ဈေးညှိရ ခက်သူ
    scene: home
    lines:
      - (min) 小野[おの] さん、今日[きょう] は 商談[しょうだん] に 来[き]ました。秋[あき] の 祭[まつ]り で 店[みせ] を 出[だ]す ので、畑[はたけ] の なす を 卸[おろ]して いただけません か。: Mrs Ono, I am here on business. I have a stall at the autumn festival. Would you supply me with aubergines from your field?
      - (ono) ミン さん の 頼[たの]み と あれば、断[ことわ]れない わ ね。で、ずばり いくら？: If it is you asking, I can't refuse. So, straight out, how much?
      - (min) 一括[いっかつ] で 買[か]います から、一本[いっぽん] 二十円[にじゅうえん] で どう でしょう。: I will buy the lot at once, so how about twenty yen each?
      - (ono) それ じゃ 原価[げんか] にも ならない わ。四十円[よんじゅうえん]。嫌[いや] なら、自分[じぶん] で 漬物[つけもの] に する まで よ。: That doesn't even cover my costs. Forty. If you don't like it, I'll simply pickle them myself.
      - (min) 強硬[きょうこう] です ね。安[やす]く 出[だ]す と みんな に 言[い]った 手前[てまえ]、四十円[よんじゅうえん] は 厳[きび]しい んです。: You take a hard line. Having told everyone it would be cheap, I can hardly manage forty.
      - (ono) じゃあ、歩[あゆ]み寄[よ]りましょう。畑[はたけ] の 草[くさ] を 取[と]って くれたら、それ と 引[ひ]き換[か]え に 三十円[さんじゅうえん]。: Then let's meet halfway. Weed the field, and in exchange it's thirty.
      - (min) 分[わ]かりました。納品[のうひん] は 祭[まつ]り の 前[まえ] の 日[ひ] で いい です か。: Agreed. Can you deliver the day before the festival?
      - (ono) なす は その 日[ひ] の 朝[あさ] に 取[と]る の が 一番[いちばん] よ。当日[とうじつ]、自分[じぶん] で 取[と]り に 来[き]なさい。: Aubergines are best picked the same morning. Come and get them yourself on the day.
      - (min) 結局[けっきょく]、ことごとく 僕[ぼく] が 働[はたら]く んです ね。駆[か]け引[ひ]き では かないません。: So I end up doing every bit of the work. I am no match for you at bargaining.
    questions:
      - ask: 二人[ふたり] は どんな 条件[じょうけん] で 合意[ごうい]しました か。
        right: ミン が 草[くさ] を 取[と]り、三十円[さんじゅうえん] で 買[か]う
        wrong:
          - ミン が 草[くさ] を 取[と]り、二十円[にじゅうえん] で 買[か]う
          - ミン が 漬物[つけもの] を 作[つく]り、三十円[さんじゅうえん] で 買[か]う
          - ミン が 一括[いっかつ] で 払[はら]い、四十円[よんじゅうえん] で 買[か]う
        evidence: 6
      - ask: なす は どう やって 受[う]け取[と]ります か。
        right: 祭[まつ]り の 当日[とうじつ]、ミン が 取[と]り に 行[い]く
        wrong:
          - 祭[まつ]り の 前日[ぜんじつ]、ミン が 取[と]り に 行[い]く
          - 祭[まつ]り の 当日[とうじつ]、小野[おの] さん が 届[とど]ける
          - 祭[まつ]り の 前日[ぜんじつ]、小野[おの] さん が 届[とど]ける
        evidence: 8
checked: 金[かね] 後[あと] 四年[よねん]
