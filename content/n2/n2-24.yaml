words:
  貿易:
    - foreign trade | perdagangan luar negeri | နိုင်ငံခြား ကုန်သွယ်ရေး
    - この 港[みなと] は 外国[がいこく] との 貿易[ぼうえき] で 発展[はってん]した。: This port grew through trade with other countries.
  融資:
    - business loan | pembiayaan; kredit | လုပ်ငန်း ချေးငွေ
    - 店[みせ] を 開[ひら]く ため、 銀行[ぎんこう] から 融資[ゆうし] を 受[う]けた。: I got a loan from the bank to open a restaurant.
  損失:
    - financial loss | kerugian | ဆုံးရှုံးမှု
    - 工場[こうじょう] が 止[と]まり、 会社[かいしゃ] に 大[おお]きな 損失[そんしつ] が 出[で]た。: The factory stopped, and the company made a big loss.
  営む:
    - to run (a business) | menjalankan (usaha) | လုပ်ကိုင် ဦးစီးသည်
    - 両親[りょうしん] は 小[ちい]さな 旅館[りょかん] を 営[いとな]んで いる。: My parents run a small inn.
  商社:
    - trading company | perusahaan dagang | ကုန်သွယ်ရေး ကုမ္ပဏီ
    - 商社[しょうしゃ] に 入[はい]って、 コーヒー の 輸入[ゆにゅう] を 担当[たんとう]した。: I joined a trading company and handled coffee imports.
  増減:
    - rise and fall | naik turun | အတိုးအလျော့
    - 客[きゃく] の 数[かず] は 季節[きせつ] に よって 増減[ぞうげん]する。: Customer numbers rise and fall with the season.
  著しい:
    - marked; striking | mencolok | သိသာ ထင်ရှားသော
    - この 国[くに] の 経済[けいざい] は 成長[せいちょう] が 著[いちじる]しい。: This country's economic growth is striking.
  開業:
    - starting a business | pembukaan usaha | လုပ်ငန်း စတင်ဖွင့်ခြင်း
    - 来年[らいねん]、 自分[じぶん] の レストラン を 開業[かいぎょう]する。: Next year I will open my own restaurant.
  売買:
    - buying and selling | jual beli | အရောင်းအဝယ်
    - 土地[とち] の 売買[ばいばい] には 契約[けいやく] が 必要[ひつよう] だ。: Buying and selling land requires a contract.
  流通:
    - distribution (of goods) | distribusi | ကုန်စည် ဖြန့်ဖြူးမှု
    - 道路[どうろ] が できて、 商品[しょうひん] の 流通[りゅうつう] が 速[はや]く なった。: The new road has speeded up the distribution of goods.
  戦略:
    - strategy | strategi | မဟာဗျူဟာ
    - ライバル に 勝[か]つ ため の 戦略[せんりゃく] を 立[た]てる。: We draw up a strategy to beat our rivals.
  踏み切る:
    - to take the plunge | memberanikan diri memutuskan | စွန့်စား ဆုံးဖြတ်သည်
    - 迷[まよ]った 末[すえ]、 値上[ねあ]げ に 踏[ふ]み切[き]った。: After much wavering, we took the plunge and raised prices.
  業績:
    - business results | kinerja usaha | လုပ်ငန်း ရလဒ်
    - 商品[しょうひん] が よく 売[う]れて、 会社[かいしゃ] の 業績[ぎょうせき] が 伸[の]びた。: The product sold well, and the company's results improved.
  展開:
    - rolling out; unfolding | pengembangan; perkembangan | ဖြန့်ကြက်ခြင်း
    - この 会社[かいしゃ] は 全国[ぜんこく] に 店[みせ] を 展開[てんかい]して いる。: This company has rolled out shops nationwide.
  拡充:
    - expanding and improving | perluasan dan peningkatan | တိုးချဲ့ ဖြည့်တင်းခြင်း
    - 高齢者[こうれいしゃ] への サービス を 拡充[かくじゅう]する。: We will expand and improve services for the elderly.
  商業:
    - commerce | perniagaan | ကူးသန်းရောင်းဝယ်ရေး
    - 大阪[おおさか] は 昔[むかし] から 商業[しょうぎょう] の 町[まち] だ。: Osaka has long been a city of commerce.
  下降:
    - downward movement | penurunan | ကျဆင်းခြင်း
    - 好調[こうちょう] だった 景気[けいき] が 下降[かこう] を 始[はじ]めた。: The once strong economy has begun to turn down.
  過剰:
    - excessive | berlebihan | ပိုလျှံ လွန်ကဲသော
    - 過剰[かじょう] に 作[つく]る と、 商品[しょうひん] が 余[あま]る。: Make an excessive amount and goods are left over.
  上回る:
    - to exceed | melampaui | ကျော်လွန်သည်
    - 予想[よそう] を 上回[うわまわ]る 客[きゃく] が 来[き]て、 材料[ざいりょう] が なくなった。: Customers exceeded our forecast, and we ran out of ingredients.
  見通し:
    - outlook | prospek ke depan | ရှေ့အလားအလာ
    - 来年[らいねん] の 景気[けいき] の 見通[みとお]し は 明[あか]るい。: The economic outlook for next year is bright.
  見込み:
    - likelihood; estimate | kemungkinan; perkiraan | ဖြစ်နိုင်ခြေ; ခန့်မှန်းချက်
    - この 計画[けいかく] は 成功[せいこう] の 見込[みこ]み が ある。: This plan has a likelihood of success.
  増大:
    - growth in amount | pembengkakan | များပြားလာခြင်း
    - 高齢者[こうれいしゃ] が 増[ふ]え、 医療[いりょう] の 費用[ひよう] が 増大[ぞうだい]して いる。: With more elderly people, medical costs are growing.
  上昇:
    - rise | kenaikan | မြင့်တက်ခြင်း
    - 物価[ぶっか] が 上昇[じょうしょう]して、 生活[せいかつ] が 苦[くる]しい。: Prices have risen, and life is hard.
  業界:
    - industry; the trade | kalangan industri | လုပ်ငန်းလောက
    - 介護[かいご] の 業界[ぎょうかい] では 人[ひと] が 不足[ふそく]して いる。: The care industry is short of people.
  利害:
    - interests at stake | kepentingan | အကျိုးစီးပွား
    - 二[ふた]つ の 会社[かいしゃ] は 利害[りがい] が 一致[いっち]し、 協力[きょうりょく]した。: The two firms' interests coincided, and they cooperated.
  下回る:
    - to fall short of | berada di bawah | အောက် လျော့နည်းသည်
    - 雨[あめ] が 続[つづ]き、 客[きゃく] の 数[かず] は 目標[もくひょう] を 下回[したまわ]った。: With constant rain, customer numbers fell short of the target.
  株:
    - shares | saham | ရှယ်ယာ
    - 安[やす]い 時[とき] に 買[か]った 会社[かいしゃ] の 株[かぶ] が 上[あ]がった。: The company's shares, which I bought cheap, have gone up.
  賃金:
    - wages | upah | လုပ်ခ
    - 労働者[ろうどうしゃ] に 毎月[まいつき] 賃金[ちんぎん] を 支払[しはら]う。: Wages are paid to the workers monthly.
  仕入れ:
    - buying in stock | kulakan | ကုန်ဝယ်သွင်းခြင်း
    - 魚[さかな] の 仕入[しい]れ の ため に、 朝[あさ] 早[はや]く 港[みなと] へ 行[い]く。: I go to the port early to buy in fish.
  有望:
    - promising | menjanjikan | အလားအလာ ရှိသော
    - 将来[しょうらい] が 有望[ゆうぼう] な 会社[かいしゃ] に 投資[とうし]する。: I invest in companies with a promising future.
  仮に:
    - supposing | seandainya | ဆိုကြပါစို့
    - 仮[かり]に 失敗[しっぱい]したら、 どう します か。: Supposing you failed, what would you do?
  店舗:
    - shop premises | gerai | ဆိုင်ခန်း
    - 駅[えき] の 近[ちか]く に 小[ちい]さな 店舗[てんぽ] を 借[か]りた。: I rented small shop premises near the station.
  立地:
    - location (for business) | lokasi usaha | လုပ်ငန်း တည်နေရာ
    - この 店[みせ] は 駅[えき] の 前[まえ] で、 立地[りっち] が いい。: This shop is in a good location, opposite the station.
  株主:
    - shareholder | pemegang saham | ရှယ်ယာရှင်
    - 会社[かいしゃ] は 利益[りえき] の 一部[いちぶ] を 株主[かぶぬし] に 配[くば]る。: The company distributes part of its profit to shareholders.
  賭ける:
    - to stake; to bet | mempertaruhkan | လောင်းကြေးထပ်သည်
    - 彼[かれ] は この 事業[じぎょう] に 財産[ざいさん] を すべて 賭[か]けた。: He staked his whole fortune on this venture.
  体制:
    - organisational set-up | tatanan; susunan kerja | ဖွဲ့စည်းပုံ စနစ်
    - 夜[よる] は 三人[さんにん] の 体制[たいせい] で 営業[えいぎょう]する。: In the evening we operate with a three-person set-up.
  基盤:
    - foundation; base | fondasi | အခြေခံ အုတ်မြစ်
    - 客[きゃく] の 信用[しんよう] が 経営[けいえい] の 基盤[きばん] だ。: Customers' trust is the foundation of a business.
  リスク:
    - risk | risiko | စွန့်စားရမှု
    - 投資[とうし] には 損[そん] を する リスク が ある。: Investment carries a risk of loss.
  ニーズ:
    - customer needs | kebutuhan pasar | ဝယ်သူ လိုအပ်ချက်
    - 消費者[しょうひしゃ] の ニーズ に 合[あ]った 商品[しょうひん] を 作[つく]る。: We make products that match consumers' needs.
  ビジネス:
    - business | bisnis | စီးပွားရေးလုပ်ငန်း
    - 趣味[しゅみ] の 料理[りょうり] を ビジネス に した。: I turned my hobby of cooking into a business.
  株式:
    - stock (formal term) | saham (istilah resmi) | အစုရှယ်ယာ
    - 会社[かいしゃ] は 株式[かぶしき] を 発行[はっこう]して、 資金[しきん] を 集[あつ]める。: A company raises funds by issuing stock.
  手掛ける:
    - to work on; to undertake | menggarap | ကိုယ်တိုင် ကိုင်တွယ်လုပ်သည်
    - 彼女[かのじょ] は 多[おお]く の 店[みせ] の 設計[せっけい] を 手掛[てが]けて きた。: She has worked on the design of many shops.
  無謀:
    - foolhardy | gegabah | မိုက်ရူးရဲဆန်သော
    - 貯金[ちょきん] も 経験[けいけん] も ない のに 店[みせ] を 出[だ]す の は 無謀[むぼう] だ。: It is foolhardy to open a shop with neither savings nor experience.
  成立:
    - being concluded; coming into being | tercapai; terbentuk | အထမြောက်ခြင်း
    - 両方[りょうほう] が サインして、 契約[けいやく] が 成立[せいりつ]した。: Both sides signed, and the contract was concluded.
  買収:
    - takeover | akuisisi | လုပ်ငန်း ဝယ်ယူခြင်း
    - 外国[がいこく] の 企業[きぎょう] が その ホテル を 買収[ばいしゅう]した。: A foreign firm took over the hotel.
  中小企業:
    - small and medium firms | usaha kecil dan menengah | အသေးစား အလတ်စား လုပ်ငန်း
    - 日本[にほん] の 会社[かいしゃ] の ほとんど は 中小企業[ちゅうしょうきぎょう] だ。: Most Japanese companies are small or medium firms.
  採算:
    - paying its way | kelayakan untung | တွက်ခြေကိုက်မှု
    - こんな 安[やす]い 値段[ねだん] では 採算[さいさん] が 取[と]れない。: At such a low price, it will not pay.
  収益:
    - earnings | pendapatan usaha | ဝင်ငွေ အမြတ်
    - 弁当[べんとう] の 販売[はんばい] で 収益[しゅうえき] を 上[あ]げる。: We make earnings from selling bentos.
  傾ける:
    - to devote; to tilt | mencurahkan; memiringkan | အာရုံစိုက်သည်; စောင်းစေသည်
    - 客[きゃく] の 声[こえ] に 耳[みみ] を 傾[かたむ]ける。: We lend an ear to what customers say.
  単価:
    - unit price | harga satuan | တစ်ခုချင်း ဈေးနှုန်း
    - まとめて 買[か]う と、 単価[たんか] が 下[さ]がる。: Buy in bulk and the unit price falls.
  設立:
    - founding | pendirian | တည်ထောင်ခြင်း
    - 友人[ゆうじん] と 新[あたら]しい 会社[かいしゃ] を 設立[せつりつ]した。: I founded a new company with a friend.
  合併:
    - merger | penggabungan | ပေါင်းစည်းခြင်း
    - 二[ふた]つ の 銀行[ぎんこう] が 合併[がっぺい]して、 一[ひと]つ に なった。: The two banks merged into one.
  大手:
    - major company | perusahaan besar | လုပ်ငန်းကြီး
    - 小[ちい]さな 店[みせ] は 値段[ねだん] では 大手[おおて] に 勝[か]てない。: A small shop cannot beat the major firms on price.
  堅実:
    - sound; prudent | mantap dan hati-hati | တည်ငြိမ် စိတ်ချရသော
    - 借金[しゃっきん] を しない 堅実[けんじつ] な 経営[けいえい] を 続[つづ]ける。: We keep to sound management with no borrowing.
  進出:
    - moving into (a market) | ekspansi | ဈေးကွက်သစ် ဝင်ရောက်ခြင်း
    - 日本[にほん] の コンビニ が 海外[かいがい] に 進出[しんしゅつ]した。: Japanese convenience stores have moved into overseas markets.
  撤退:
    - pulling out | penarikan diri | ဆုတ်ခွာခြင်း
    - 赤字[あかじ] が 続[つづ]き、 その 事業[じぎょう] から 撤退[てったい]した。: After continued losses, we pulled out of that business.
  見合う:
    - to be commensurate | sebanding | ထိုက်တန် ကိုက်ညီသည်
    - 仕事[しごと] に 見合[みあ]う 給料[きゅうりょう] を 払[はら]いたい。: I want to pay wages commensurate with the work.
  独占:
    - monopoly | monopoli | လက်ဝါးကြီးအုပ်ခြင်း
    - 一[ひと]つ の 会社[かいしゃ] が 販売[はんばい] を 独占[どくせん]して いる。: One company has a monopoly on sales.
  債務:
    - debt obligation | kewajiban utang | ကြွေးမြီ တာဝန်
    - 会社[かいしゃ] は 多[おお]く の 債務[さいむ] を 抱[かか]えて 倒産[とうさん]した。: The company went bankrupt with heavy debts.
  担保:
    - collateral | agunan | အပေါင်ပစ္စည်း
    - 家[いえ] を 担保[たんぽ] に して、 お金[かね] を 借[か]りた。: I borrowed money with my house as collateral.
kanji:
  双:
    - pair | sepasang | အစုံ
    - The same thing <again> and <again>, side by side, makes a <pair>.
  悩:
    - worry | risau | စိတ်သောက
    - Thoughts of <bad luck> throw <sparks> in your <heart>, and you <worry>.
  涙:
    - tears | air mata | မျက်ရည်
    - The <water> in your eyes when loved ones <return> is <tears>.
  駐:
    - park; be stationed | parkir; ditempatkan | ရပ်နား
    - The <master> ties up his <horse>, the old way to <park>.
  貿:
    - trade | berdagang | ကုန်သွယ်
    - Swap a <hare> for a <shell> from overseas, and you have begun to <trade>.
  増:
    - increase | bertambah | တိုး
    - Heap more <soil> on what was <formerly> there, and watch it <increase>.
  減:
    - decrease | berkurang | လျော့
    - Split the barrel with a <battle-axe>, put <one> <mouth> to the crack, and the <water> will <decrease>.
  著:
    - notable; author | terkemuka; mengarang | ထင်ရှား; ရေးသား
    - <Someone> crowned with a wreath of <grass> must be <notable>.
  展:
    - unfold | membentang | ဖြန့်
    - A <lying body> on the <grass> stretches, and <one> by one its <clothes> <unfold>.
  降:
    - descend | turun | ဆင်း
    - On a <hill> on <stilts>, use a <slow foot> to <descend>.
  傾:
    - lean | condong | စောင်း
    - It is midnight, and <around then> a sleepy <person> begins to <lean>.
  価:
    - value | nilai | တန်ဖိုး
    - A <person> peers into the <basket> to judge its <value>.
  占:
    - tell fortunes; occupy | meramal; menduduki | ဗေဒင်ဟော; သိမ်းပိုက်
    - She studies a <crack> in a shell and opens her <mouth> to <tell fortunes>.
grammar:
  o-keiki-ni:
    means: taking … as the turning point | dengan … sebagai titik balik | ကို အလှည့်အပြောင်းအဖြစ် ယူပြီး
    forms: 契機[けいき]
    formation: noun, or plain form + の or こと, + を 契機[けいき] に
    explain: Names a significant event that set off a change or a new start. It is formal and common in business writing.
    mistake:
      wrong: 合併[がっぺい] が 契機[けいき] に、 名前[なまえ] を 変[か]えた。
      right: 合併[がっぺい] を 契機[けいき] に、 名前[なまえ] を 変[か]えた。
      why: The event takes を.
    neighbour:
      〜を きっかけ に: きっかけ suits any trigger, however small; 契機[けいき] is for major events.
    examples:
      - 合併[がっぺい] <を 契機[けいき] に>、 海外[かいがい] へ 進出[しんしゅつ]した。: With the merger as a turning point, they moved overseas.
      - 退職[たいしょく] <を 契機[けいき] に>、 会社[かいしゃ] を 設立[せつりつ]した。: She took leaving her job as the moment to found a company.
      - 損失[そんしつ] が 出[で]た こと <を 契機[けいき] に>、 戦略[せんりゃく] を 見直[みなお]した。: The loss prompted us to review our strategy.
    exercises:
      - choose:
          道路[どうろ] の 開通[かいつう] <を 契機[けいき] に>、 商業[しょうぎょう] が 発展[はってん]した。: With the road's opening as the turning point, commerce developed.
        wrong:
          を 最後[さいご] に: This marks an ending.
          に 反[はん]して: This means “contrary to”.
      - choose:
          社長[しゃちょう] が <交代[こうたい]した の> を 契機[けいき] に、 業績[ぎょうせき] が 伸[の]びた。: With the change of president as the turning point, results improved.
        wrong:
          交代[こうたい]して: を needs a noun or の before it.
          交代[こうたい]すれば: A condition cannot be an object.
      - spot:
          買収[ばいしゅう] を 契機[けいき] <に>、 体制[たいせい] が 変[か]わった。: With the takeover as the turning point, the set-up changed.
        error: へ
        why: The phrase ends in に.
      - order:
          <円[えん] の / 上昇[じょうしょう] を / 契機[けいき] / に>、 輸入[ゆにゅう] を 増[ふ]やした。: We took the yen's rise as the moment to increase imports.
  mono-nara-if-only:
    means: if only one could | kalau saja bisa | ဖြစ်နိုင်မယ်ဆိုရင်
    formation: potential verb + もの なら
    explain: Supposes something that is unlikely or impossible. A wish usually follows, often with the same verb. Followed by て みろ it is a dare.
    mistake:
      wrong: 昔[むかし] に 戻[もど]れます もの なら、 戻[もど]りたい。
      right: 昔[むかし] に 戻[もど]れる もの なら、 戻[もど]りたい。
      why: もの follows the plain potential form.
    neighbour:
      〜よう もの なら: After a volitional form, もの なら warns that doing it would bring disaster.
    examples:
      - 借[か]りられる <もの なら>、 駅[えき] の 前[まえ] の 店舗[てんぽ] が いい。: If only I could rent them, I would like the premises by the station.
      - 上[あ]げられる <もの なら>、 賃金[ちんぎん] を 上[あ]げたい。: If only I could, I would raise wages.
      - 避[さ]けられる <もの なら>、 撤退[てったい] は 避[さ]けたい。: If it can possibly be avoided, I want to avoid pulling out.
    exercises:
      - choose:
          <やり直[なお]せる> もの なら、 開業[かいぎょう] の 日[ひ] から やり直[なお]したい。: If only I could, I would start again from opening day.
        wrong:
          やり直[なお]せば: A condition cannot modify もの.
          やり直[なお]して: The て-form cannot modify もの.
      - choose:
          買[か]える <もの なら>、 あの 株[かぶ] を 買[か]いたい。: If only I could, I would buy those shares.
        wrong:
          ものの: This means “although”.
          もの か: This is a flat denial.
      - type:
          大手[おおて] に <勝[か]てる> もの なら、 勝[か]ちたい。: If only we could beat the major firms, I would like to.
        from: 勝[か]つ
        why: Use the potential form.
      - order:
          <リスク を / なくせる / もの / なら>、 なくしたい。: If only I could remove the risk, I would.
  te-made:
    means: going so far as to | sampai harus | တဲ့အထိ လုပ်ပြီး
    formation: て-form + まで
    explain: Names an extreme step taken for a goal. It often questions whether the goal is worth the sacrifice, so a negative frequently follows.
    mistake:
      wrong: 借金[しゃっきん]した まで、 店[みせ] を 広[ひろ]げたくない。
      right: 借金[しゃっきん]して まで、 店[みせ] を 広[ひろ]げたくない。
      why: This まで follows the て-form.
    neighbour:
      〜て でも: て でも declares that you will pay the price; て まで usually doubts that you should.
    examples:
      - 家[いえ] を 担保[たんぽ] に し<て まで>、 融資[ゆうし] を 受[う]けたくない。: I do not want a loan so much that I would put up my house.
      - 品質[ひんしつ] を 落[お]とし<て まで> 単価[たんか] を 下[さ]げる 必要[ひつよう] は ない。: There is no need to cut the unit price at the cost of quality.
      - 彼[かれ] は 車[くるま] を 売[う]っ<て まで>、 賃金[ちんぎん] を 払[はら]った。: He went so far as to sell his car to pay the wages.
    exercises:
      - choose:
          体[からだ] を 壊[こわ]して <まで> 働[はたら]く の は 無謀[むぼう] だ。: It is foolhardy to work to the point of ruining your health.
        wrong:
          こそ: て こそ leads to a good result.
          ほど: ほど does not follow the て-form.
      - choose:
          客[きゃく] を <だまして> まで、 収益[しゅうえき] を 上[あ]げたくない。: I do not want earnings so much that I would cheat customers.
        wrong:
          だました: Use the て-form.
          だませば: A condition cannot take まで.
      - type:
          貯金[ちょきん] を 全部[ぜんぶ] <使[つか]って> まで、 株[かぶ] を 買[か]う の か。: Would you go so far as to use all your savings to buy shares?
        from: 使[つか]う
        why: Use the て-form before まで.
      - order:
          <大[おお]きな / 損失[そんしつ] を / 出[だ]して / まで>、 続[つづ]ける 意味[いみ] は ない。: There is no point carrying on to the extent of making big losses.
  o-to-suru:
    means: to have … as | menjadikan … sebagai | ကို … အဖြစ် ထားတယ်
    formation: noun + を + noun + と する (と して, と した)
    explain: Sets one thing up as the aim, target, centre or basis of something. It is typical of plans and official descriptions.
    mistake:
      wrong: 学生[がくせい] を 対象[たいしょう] を する 店[みせ] だ。
      right: 学生[がくせい] を 対象[たいしょう] と する 店[みせ] だ。
      why: The role is marked with と.
    neighbour:
      〜を 〜に する: に する can mean actually changing a thing; と する assigns it a role and is more formal.
    examples:
      - 中小企業[ちゅうしょうきぎょう] <を 対象[たいしょう] と する> 融資[ゆうし] が ある。: There is a loan aimed at small and medium firms.
      - 貿易[ぼうえき] <を 目的[もくてき] と して>、 商社[しょうしゃ] を 設立[せつりつ]した。: They founded a trading company with foreign trade as its purpose.
      - 静岡[しずおか] <を 中心[ちゅうしん] と した> ビジネス を 展開[てんかい]する。: We are rolling out a business centred on Shizuoka.
    exercises:
      - choose:
          春[はる] の 開業[かいぎょう] を 目標[もくひょう] <と> して いる。: We have a spring opening as our goal.
        wrong:
          が: が cannot mark the role.
          へ: へ marks a direction.
      - choose:
          信用[しんよう] <を> 基盤[きばん] と する 経営[けいえい] を 目指[めざ]す。: We aim for management that has trust as its foundation.
        wrong:
          へ: The thing given the role takes を.
          で: で would mark a means.
      - spot:
          この 計画[けいかく] は 融資[ゆうし] を 前提[ぜんてい] <と> して いる。: This plan has a loan as its premise.
        error: を
        why: The role takes と.
      - order:
          これ は <株主[かぶぬし] を / 対象[たいしょう] / と した / 調査[ちょうさ] だ>。: This is a survey aimed at shareholders.
  ue-wa:
    means: now that (one must) | karena sudah (maka harus) | ပြီဆိုမှတော့
    formation: dictionary or past form + 上[うえ] は
    explain: Says that, since a serious step has been taken, a certain resolve or duty follows. It is formal and solemn.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った 上[うえ] は、 道[みち] が ぬれた。
      right: 雨[あめ] が 降[ふ]った ので、 道[みち] が ぬれた。
      why: A resolve or duty must follow, not a plain result.
    neighbour:
      〜から には: から には means the same in everyday speech; 上[うえ] は is stiffer.
    examples:
      - 開業[かいぎょう] に 踏[ふ]み切[き]った <上[うえ] は>、 全力[ぜんりょく] を 傾[かたむ]ける。: Now that I have taken the plunge and opened, I will devote all my strength.
      - 契約[けいやく] が 成立[せいりつ]した <上[うえ] は>、 守[まも]らなければ ならない。: Now that the contract is concluded, we must honour it.
      - こう なった <上[うえ] は>、 撤退[てったい]する ほか ない。: Now that it has come to this, we can only pull out.
    exercises:
      - choose:
          融資[ゆうし] を 受[う]けた <上[うえ] は>、 必[かなら]ず 返[かえ]す 覚悟[かくご] だ。: Now that I have taken a loan, I am resolved to repay it.
        wrong:
          あまり: This gives an extreme feeling as a cause.
          ところ で: This means “even if”.
      - choose:
          人[ひと] を <雇[やと]う> 上[うえ] は、 責任[せきにん] を 持[も]つ べき だ。: Now that you are employing people, you should take responsibility.
        wrong:
          雇[やと]って: The て-form cannot modify a noun.
          雇[やと]えば: A condition cannot modify a noun.
      - type:
          社長[しゃちょう] を <引[ひ]き受[う]けた> 上[うえ] は、 業績[ぎょうせき] を 上[あ]げて みせる。: Now that I have taken on the presidency, I will improve our results.
        from: 引[ひ]き受[う]けました
        why: Use the plain past before 上[うえ].
      - order:
          <やる と / 決[き]めた / 上[うえ] / は>、 最後[さいご] まで 続[つづ]ける。: Now that I have decided to do it, I will go on to the end.
  contrast-shidai:
    means: as soon as, or depending on | begitu, atau tergantung | ပြီးတာနဲ့ သို့မဟုတ် ပေါ်မူတည်
    formation: verb stem + 次第[しだい] (as soon as); noun + 次第[しだい] だ or で (depending on)
    explain: After a verb stem, 次第[しだい] means “as soon as” and leads to a future action. After a noun, with だ or で, it names what decides the outcome.
    mistake:
      wrong: 昨日[きのう]、 着[つ]き 次第[しだい]、 電話[でんわ]しました。
      right: 昨日[きのう]、 着[つ]いて すぐ 電話[でんわ]しました。
      why: The “as soon as” use is not for reporting past events.
    neighbour:
      〜た とたん: とたん reports a past surprise; 次第[しだい] promises a future action.
    examples:
      - 店舗[てんぽ] が 決[き]まり <次第[しだい]>、 ご 連絡[れんらく]します。: I will contact you as soon as the premises are decided.
      - 採算[さいさん] が 取[と]れる かどうか は 立地[りっち] <次第[しだい]> だ。: Whether it pays depends on the location.
      - 戦略[せんりゃく] <次第[しだい]> で、 大手[おおて] にも 勝[か]てる。: Depending on your strategy, you can beat even the major firms.
    exercises:
      - choose:
          見通[みとお]し が <立[た]ち> 次第[しだい]、 報告[ほうこく]します。: I will report as soon as the outlook is clear.
        wrong:
          立[た]つ: “As soon as” needs the stem.
          立[た]って: The て-form cannot take 次第[しだい].
      - choose:
          賃金[ちんぎん] は 業績[ぎょうせき] <次第[しだい] で> 変[か]わる。: Wages change depending on results.
        wrong:
          次第[しだい] を: The deciding factor is followed by で.
          次第[しだい] の: の needs a noun after it.
      - type:
          資金[しきん] が <集[あつ]まり> 次第[しだい]、 工事[こうじ] を 始[はじ]めます。: We will start the work as soon as the funds are raised.
        from: 集[あつ]まる
        why: Use the stem for “as soon as”.
      - spot:
          値段[ねだん] は <仕入[しい]れ> 次第[しだい] です。: The price depends on what we buy in.
        error: 仕入[しい]れて
        why: “Depending on” follows a noun.
passages:
  plan:
    title: Min's business plan | Rencana usaha Min | မင်းရဲ့ လုပ်ငန်းအစီအစဉ်
    lines:
      - ¶ 私[わたし] は 来年[らいねん] の 春[はる]、 ミャンマー と 日本[にほん] の 料理[りょうり] を 出[だ]す 店[みせ] を 開業[かいぎょう]します。: Next spring I will open a restaurant serving Myanmar and Japanese food.
      - 工場[こうじょう] の 進出[しんしゅつ] を 契機[けいき] に、 この 地域[ちいき] では 外国人[がいこくじん] の 増加[ぞうか] が 著[いちじる]しく、 ニーズ は 十分[じゅうぶん] に あります。: Since factories moved in, the foreign population here has grown markedly, and there is ample need.
      - ¶ 店舗[てんぽ] は、 駅[えき] の 前[まえ] ではなく、 工場[こうじょう] の 近[ちか]く に 借[か]ります。: I will rent premises near the factories, not by the station.
      - 人通[ひとどお]り は 駅[えき] の 前[まえ] を 下回[したまわ]ります が、 働[はたら]く 人[ひと] を 主[おも] な 対象[たいしょう] と する 店[みせ] には、 有望[ゆうぼう] な 立地[りっち] です。: Foot traffic is lower than by the station, but it is a promising location for a restaurant aimed mainly at workers.
      - 客[きゃく] の 単価[たんか] を 九百円[きゅうひゃくえん] と する と、 毎日[まいにち] 四十人[よんじゅうにん] で 採算[さいさん] が 取[と]れる 見込[みこ]み です。: At 900 yen a head, I expect it to pay with forty customers a day.
      - ¶ 最大[さいだい] の リスク は、 仕入[しい]れ の 価格[かかく] の 上昇[じょうしょう] です。: The greatest risk is a rise in the price of supplies.
      - しかし、 材料[ざいりょう] の 質[しつ] や 賃金[ちんぎん] を 下[さ]げて まで、 安[やす]さ で 大手[おおて] と 競争[きょうそう]する つもり は ありません。: But I do not intend to compete with the major firms on cheapness by going so far as to lower quality or wages.
      - 地元[じもと] の 農家[のうか] から 直接[ちょくせつ] 買[か]い、 流通[りゅうつう] の 費用[ひよう] を 省[はぶ]きます。: I will buy direct from local farmers and cut out distribution costs.
      - 仮[かり]に 客[きゃく] が 予想[よそう] より 少[すく]なければ、 工場[こうじょう] への 弁当[べんとう] の 販売[はんばい] で 収益[しゅうえき] を 補[おぎな]います。: Should there be fewer customers than forecast, I will make up earnings by selling bentos to the factories.
      - ¶ 最初[さいしょ] は 二人[ふたり] の 体制[たいせい] で 始[はじ]め、 人[ひと] を 増[ふ]やす かどうか は 業績[ぎょうせき] 次第[しだい] と します。: We will start with two people, and whether to take on more will depend on results.
      - 融資[ゆうし] を お願[ねが]いする 上[うえ] は、 堅実[けんじつ] な 経営[けいえい] を 続[つづ]け、 必[かなら]ず お 返[かえ]し します。: Since I am asking for a loan, I will keep to sound management and repay it without fail.
    questions:
      - ask: 工場[こうじょう] の 近[ちか]く を 選[えら]んだ の は なぜ です か。
        right: 来[き]て ほしい 客[きゃく] が そこ に いる から
        wrong:
          - 駅[えき] の 前[まえ] より 人通[ひとどお]り が 多[おお]い から
          - 材料[ざいりょう] を 買[か]う 農家[のうか] に 近[ちか]い から
          - 大手[おおて] の 店[みせ] が 撤退[てったい]した から
        evidence: 4
      - ask: 材料[ざいりょう] が 高[たか]く なる リスク に、 どう 備[そな]えます か。
        right: 作[つく]って いる 人[ひと] から 直接[ちょくせつ] 買[か]う。
        wrong:
          - 働[はたら]く 人[ひと] の 賃金[ちんぎん] を 下[さ]げる。
          - 質[しつ] の 低[ひく]い 材料[ざいりょう] に 変[か]える。
          - 大手[おおて] の 商社[しょうしゃ] から まとめて 買[か]う。
        evidence: 8
dialogues:
  loan:
    title: At the loan desk | Di meja kredit | ချေးငွေကောင်တာမှာ
    scene: counter
    lines:
      - (woman) 計画[けいかく] を 読[よ]みました。 堅実[けんじつ] です ね。 ただ、 五百万円[ごひゃくまんえん] の 融資[ゆうし] には 担保[たんぽ] が 必要[ひつよう] です。: I have read your plan. It is sound. However, a loan of five million yen needs collateral.
      - (min) 出[だ]せる もの なら 出[だ]したい んです が、 家[いえ] も 土地[とち] も ありません。: I would offer some if only I could, but I have neither house nor land.
      - (woman) 開業[かいぎょう]する 人[ひと] を 対象[たいしょう] と した 制度[せいど] なら、 三百万円[さんびゃくまんえん] まで 担保[たんぽ] は 要[い]りません。: Under the scheme for people starting a business, no collateral is needed up to three million.
      - (min) では、 機器[きき] を 中古[ちゅうこ] に して、 その 金額[きんがく] で やります。 無理[むり] を して まで 債務[さいむ] を 増[ふ]やしたくない ので。: Then I will buy second-hand equipment and manage on that amount. I do not want to overstretch myself with more debt.
      - (woman) それ が いい でしょう。 費用[ひよう] の 計算[けいさん] を 直[なお]して ください。 届[とど]き 次第[しだい]、 手続[てつづ]き を 始[はじ]めます。: That is wise. Please revise the costings. We will start the procedure as soon as they arrive.
      - (min) 明日[あした] 持[も]って きます。 通[とお]る 見込[みこ]み は あります か。: I will bring them tomorrow. Is it likely to go through?
      - (woman) 数字[すうじ] 次第[しだい] です。 でも、 私[わたし] は 有望[ゆうぼう] だ と 思[おも]います よ。 みなと 食堂[しょくどう] で、 毎週[まいしゅう] 調査[ちょうさ]して います から。: It depends on the figures. But I think it is promising. I carry out research at Minato Diner every week.
      - (min) あっ、 いつも 丼[どんぶり] を 頼[たの]む お 客[きゃく] さん！: Oh, you are the customer who always orders the rice bowl!
    questions:
      - ask: 男[おとこ]の人[ひと] は どう する こと に しました か。
        right: 借[か]りる 金額[きんがく] を 減[へ]らす。
        wrong:
          - 土地[とち] を 担保[たんぽ] に する。
          - 開業[かいぎょう] の 時期[じき] を 延[の]ばす。
          - 別[べつ] の 銀行[ぎんこう] に 頼[たの]む。
        evidence: 4
      - ask: 男[おとこ]の人[ひと] は 明日[あした]、 何[なに] を 持[も]って きます か。
        right: 費用[ひよう] を 計算[けいさん]し直[なお]した 書類[しょるい]
        wrong:
          - 店舗[てんぽ] を 借[か]りる 契約[けいやく] の 書類[しょるい]
          - 担保[たんぽ] に する 家[いえ] の 書類[しょるい]
          - 客[きゃく] の ニーズ を 調[しら]べた 書類[しょるい]
        evidence: 5
glosses:
  みなと: Minato (a restaurant's name)
checked: 三百万円[さんびゃくまんえん]
