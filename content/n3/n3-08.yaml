words:
  収入:
    - income | penghasilan | ဝင်ငွေ
    - 夜勤[やきん] を 始[はじ]めて から、収入[しゅうにゅう] が 増[ふ]えた。: My income has gone up since I started doing nights.
  通帳:
    - bankbook | buku tabungan | ဘဏ်စာအုပ်
    - 通帳[つうちょう] を 見[み]て、給料[きゅうりょう] が 入[はい]った か 確[たし]かめた。: I looked at my bankbook to check that my pay had come in.
  食費:
    - food costs | biaya makan | စားစရိတ်
    - 自炊[じすい]すれば、食費[しょくひ] は 月[つき] に 二万円[にまんえん] で 済[す]む。: If I cook for myself, food costs only 20,000 yen a month.
  引き出す:
    - to withdraw | menarik uang | ငွေထုတ်သည်
    - 口座[こうざ] から 三万円[さんまんえん] 引[ひ]き出[だ]した。: I withdrew 30,000 yen from my account.
  けち:
    - stingy | pelit | ကပ်စေးနှဲသော
    - 兄[あに] は けち で、十円[じゅうえん] も 貸[か]して くれない。: My brother is so stingy that he won't lend me ten yen.
  支出:
    - spending; outgoings | pengeluaran | ထွက်ငွေ
    - 今月[こんげつ] は 引[ひ]っ越[こ]し で、収入[しゅうにゅう] より 支出[ししゅつ] が 多[おお]かった。: With the move, my spending was higher than my income this month.
  送金:
    - sending money | pengiriman uang | ငွေလွှဲခြင်း
    - 毎月[まいつき] 国[くに] の 家族[かぞく] に 五万円[ごまんえん] 送金[そうきん]して います。: I send 50,000 yen to my family back home every month.
  物価:
    - cost of living; prices | harga barang | ကုန်ဈေးနှုန်း
    - 東京[とうきょう] は 物価[ぶっか] が 高[たか]くて、生活[せいかつ] が 大変[たいへん] だ。: Prices are high in Tokyo, and life is hard.
  支払う:
    - to pay (formal) | membayar (formal) | ပေးချေသည်
    - 電気代[でんきだい] は コンビニ で 支払[しはら]う こと が できます。: You can pay your electricity bill at a convenience store.
  貧しい:
    - poor | miskin | ဆင်းရဲသော
    - 祖父[そふ] は 家[いえ] が 貧[まず]しくて、学校[がっこう] に 行[い]けなかった。: My grandfather's family was too poor for him to go to school.
  予算:
    - budget | anggaran | လျာထားငွေ
    - 旅行[りょこう] の 予算[よさん] は 一人[ひとり] 三万円[さんまんえん] です。: The budget for the trip is 30,000 yen each.
  両替:
    - changing money | penukaran uang | ငွေလဲခြင်း
    - 空港[くうこう] で 国[くに] の お金[かね] を 両替[りょうがえ]した。: I changed my country's money at the airport.
  余裕:
    - room to spare | kelonggaran | ချောင်လည်မှု
    - 今[いま] は 車[くるま] を 買[か]う 余裕[よゆう] が ない。: I have no money to spare for a car now.
  納める:
    - to pay (taxes or dues) | menyetor (pajak, iuran) | ပေးသွင်းသည်
    - 日本[にほん] で 働[はたら]く 外国人[がいこくじん] も 税金[ぜいきん] を 納[おさ]めます。: Foreigners who work in Japan pay taxes too.
  余分:
    - extra; more than needed | lebih; ekstra | အပို
    - 使[つか]って しまう ので、余分[よぶん] な お金[かね] は 財布[さいふ] に 入[い]れない。: I don't keep extra money in my wallet, because I would spend it.
  節約:
    - economising | penghematan | ချွေတာခြင်း
    - 電気代[でんきだい] を 節約[せつやく]する ため に、エアコン を 消[け]した。: I turned off the air conditioner to save on electricity.
  請求:
    - billing; claim | penagihan | ငွေတောင်းခံခြင်း
    - 店[みせ] から 修理[しゅうり] の 費用[ひよう] を 請求[せいきゅう]された。: The shop billed me for the repair.
  不足:
    - shortage | kekurangan | မလုံလောက်ခြင်း
    - 切手[きって] の 料金[りょうきん] が 十円[じゅうえん] 不足[ふそく]して います。: The postage is ten yen short.
  減らす:
    - to reduce | mengurangi | လျှော့ချသည်
    - 健康[けんこう] の ため に、お酒[さけ] の 量[りょう] を 減[へ]らした。: I cut down on alcohol for my health.
  もったいない:
    - too good to waste | sayang; mubazir | နှမြောစရာကောင်းသော
    - まだ 使[つか]える のに、捨[す]てる の は もったいない。: It still works, so it would be a waste to throw it away.
  借金:
    - debt | utang | အကြွေး
    - 三年[さんねん] かかって、借金[しゃっきん] を 全部[ぜんぶ] 返[かえ]した。: It took three years to pay back all my debts.
  代金:
    - payment for goods | uang pembelian | ပစ္စည်းဖိုး
    - 品物[しなもの] を 受[う]け取[と]る 時[とき] に、代金[だいきん] を 払[はら]います。: You pay for the goods when you receive them.
  平均:
    - average | rata-rata | ပျမ်းမျှ
    - 残業[ざんぎょう] は 平均[へいきん]する と、月[つき] に 十時間[じゅうじかん] です。: On average, overtime comes to ten hours a month.
  増やす:
    - to increase something | menambah; memperbanyak | တိုးစေသည်
    - お金[かね] が 必要[ひつよう] な ので、アルバイト の 時間[じかん] を 増[ふ]やした。: I needed money, so I increased my part-time hours.
  高価:
    - costly | mahal; bernilai tinggi | အဖိုးတန်သော
    - こんな 高価[こうか] な 指輪[ゆびわ] は いただけません。: I can't accept such a costly ring.
  硬貨:
    - coin | uang logam | အကြွေစေ့
    - 五円[ごえん] の 硬貨[こうか] には 穴[あな] が ある。: The five-yen coin has a hole in it.
  支払い:
    - payment | pembayaran | ငွေပေးချေမှု
    - お 支払[しはら]い は 現金[げんきん] です か、カード です か。: Will payment be by cash or card?
  年間:
    - per year; yearly | per tahun | တစ်နှစ်တာ
    - この 会社[かいしゃ] は 年間[ねんかん] の 休[やす]み が 百二十日[ひゃくにじゅうにち] ある。: This company gives 120 days off a year.
  差し引く:
    - to deduct | memotong (jumlah uang) | နုတ်ယူသည်
    - 給料[きゅうりょう] から 寮[りょう] の 家賃[やちん] が 差[さ]し引[ひ]かれる。: The dormitory rent is deducted from my pay.
  わずか:
    - only a little; a mere | hanya sedikit | အနည်းငယ်မျှသာ
    - 財布[さいふ] に 残[のこ]って いる の は わずか 百円[ひゃくえん] だ。: A mere hundred yen is left in my wallet.
  お札:
    - banknote | uang kertas | ငွေစက္ကူ
    - この 機械[きかい] は 千円[せんえん] の お札[さつ] しか 使[つか]えません。: This machine takes only thousand-yen notes.
  支給:
    - provision (by an employer) | pemberian (oleh perusahaan) | ထုတ်ပေးထောက်ပံ့ခြင်း
    - 通勤[つうきん] の 費用[ひよう] は 会社[かいしゃ] から 支給[しきゅう]されます。: Commuting costs are paid by the company.
  損:
    - loss; bad deal | rugi | အရှုံး
    - 買[か]った 次[つぎ] の 日[ひ] に 安[やす]く なって、損[そん] を した。: The price dropped the day after I bought it, so I lost out.
  おごる:
    - to treat (to a meal) | mentraktir | ဒကာခံကျွေးသည်
    - 給料[きゅうりょう] が 出[で]た から、今日[きょう] は 僕[ぼく] が おごる よ。: I've been paid, so it's my treat today.
  せいぜい:
    - at most | paling banyak | အလွန်ဆုံး
    - 貯金[ちょきん]できる の は、月[つき] に せいぜい 一万円[いちまんえん] だ。: I can save 10,000 yen a month at most.
  小銭:
    - small change | uang receh | အကြွေ
    - バス に 乗[の]る 前[まえ] に、小銭[こぜに] を 用意[ようい]して おく。: I get some small change ready before boarding the bus.
  ボーナス:
    - bonus | bonus | ဆုကြေးငွေ
    - 夏[なつ] の ボーナス で 冷蔵庫[れいぞうこ] を 買[か]う つもり だ。: I plan to buy a fridge with my summer bonus.
  得:
    - gain; good deal | untung; hemat | အမြတ်; တွက်ခြေကိုက်သော
    - 毎日[まいにち] 乗[の]る なら、定期券[ていきけん] の ほう が 得[とく] です。: If you ride every day, a season ticket is the better deal.
  数える:
    - to count | menghitung jumlah | ရေတွက်သည်
    - 店員[てんいん] は お札[さつ] を 一枚[いちまい] ずつ 数[かぞ]えた。: The assistant counted the notes one by one.
  およそ:
    - approximately | kira-kira | ခန့်မှန်းခြေ
    - 引[ひ]っ越[こ]し には およそ 二十万円[にじゅうまんえん] かかる。: Moving costs approximately 200,000 yen.
  金額:
    - sum of money | jumlah uang | ငွေပမာဏ
    - 振[ふ]り込[こ]む 前[まえ] に、金額[きんがく] が 正[ただ]しい か 確認[かくにん]する。: Before making a transfer, I check that the sum is right.
  手当:
    - allowance | tunjangan | ထောက်ပံ့ကြေး
    - 夜勤[やきん] を する と、一回[いっかい] 五千円[ごせんえん] の 手当[てあて] が 出[で]る。: Each night shift carries an allowance of 5,000 yen.
  財産:
    - property; fortune | harta | ပိုင်ဆိုင်မှု
    - 祖父[そふ] は 家[いえ] や 畑[はたけ] など の 財産[ざいさん] を 残[のこ]した。: My grandfather left property, including a house and fields.
  超える:
    - to exceed | melebihi | ကျော်လွန်သည်
    - 今月[こんげつ] の 電気代[でんきだい] は 一万円[いちまんえん] を 超[こ]えた。: This month's electricity bill exceeded 10,000 yen.
  結局:
    - in the end | pada akhirnya | နောက်ဆုံးတော့
    - 一時間[いちじかん] も 迷[まよ]って、結局[けっきょく] 何[なに] も 買[か]わなかった。: I dithered for an hour and in the end bought nothing.
  合計:
    - total | total | စုစုပေါင်း
    - 三[みっ]つ で、合計[ごうけい] 二千円[にせんえん] に なります。: The three come to a total of 2,000 yen.
  明細:
    - itemised statement | rincian | အသေးစိတ်စာရင်း
    - 給料[きゅうりょう] の 明細[めいさい] を 見[み]れば、税金[ぜいきん] が いくら か 分[わ]かる。: Your pay statement shows how much the tax is.
  稼ぐ:
    - to earn | mencari uang | ငွေရှာသည်
    - アルバイト で 月[つき] に 八万円[はちまんえん] 稼[かせ]いで いる。: I earn 80,000 yen a month from my part-time job.
  無駄:
    - wasteful; pointless | sia-sia; boros | အလဟဿ
    - 使[つか]わない 物[もの] を 買[か]う の は お金[かね] の 無駄[むだ] だ。: Buying things that you won't use is a waste of money.
  ますます:
    - more and more | semakin | ပို၍ပို၍
    - 雨[あめ] が 少[すく]なくて、野菜[やさい] が ますます 高[たか]く なった。: With so little rain, vegetables have got more and more expensive.
  計算:
    - calculation | perhitungan | တွက်ချက်ခြင်း
    - 一年[いちねん] で いくら 貯金[ちょきん]できる か 計算[けいさん]して みた。: I tried calculating how much I could save in a year.
  家計:
    - household finances | keuangan rumah tangga | အိမ်ထောင်စု ငွေရေးကြေးရေး
    - 姉[あね] は 働[はたら]いて、家計[かけい] を 助[たす]けて いる。: My sister works to help with the household finances.
  ためる:
    - to save up | menabung; mengumpulkan | စုဆောင်းသည်
    - 店[みせ] を 開[ひら]く ため に、お金[かね] を ためて います。: I am saving up to open a restaurant.
  ぜいたく:
    - luxury; extravagant | mewah; kemewahan | ဇိမ်ခံခြင်း
    - 誕生日[たんじょうび] だ から、少[すこ]し ぜいたく を して すし を 食[た]べた。: It was my birthday, so I allowed myself the luxury of sushi.
  ぎりぎり:
    - only just; barely | pas-pasan; mepet | ကပ်သီးကပ်သတ်
    - 走[はし]って、終電[しゅうでん] に ぎりぎり 間[ま]に合[あ]った。: I ran and only just caught the last train.
kanji:
  費:
    - expense | biaya | စရိတ်
    - Even for a bundle of <bound sticks> you must hand over a money <shell>. Everything is an <expense>.
  算:
    - calculate | menghitung | တွက်ချက်
    - Keep your <eye> on the <bamboo> abacus and work it with <two hands> to <calculate>.
  両:
    - both | keduanya | နှစ်ဖက်လုံး
    - In <one> picture <frame> stands a <mountain>, and you can see its slopes on <both> sides.
  約:
    - promise | janji | ကတိ
    - Tie a <thread> round the <ladle> to remind you of your <promise> to cook.
  求:
    - seek | mencari | ရှာဖွေ
    - In the desert, <one> little <dot> of <water> is all that you <seek>.
  貨:
    - money; goods | uang; barang | ငွေကြေး; ကုန်ပစ္စည်း
    - At the market you can <transform> a <shell> into anything you like, for it is <money>.
  差:
    - difference | selisih | ကွာခြားချက်
    - Shear one <sheep> with a wild <slash> and another with real <craft>, and see the <difference>.
  給:
    - supply | memberi; memasok | ထောက်ပံ့
    - The mill finds <thread> to <fit> each loom and keeps up the <supply>.
  得:
    - gain | memperoleh | ရရှိ
    - Take a <step> at <dawn>, and though it is only an <inch>, it is a <gain>.
  局:
    - bureau | biro; kantor | ဌာန; ရုံး
    - A <lying body> behind the counter mumbles the same <phrase>, "Come back tomorrow." This is the <bureau>.
  細:
    - thin; fine | halus; tipis | သေးသွယ်
    - Seen from the hill, each path in the <rice field> is like a <thread>, it is so <thin>.
  無:
    - nothing | tidak ada | မရှိ
    - With a <slash> you cut <thirty> logs, stack them in <one> pile over the <flames>, and soon there is <nothing>.
grammar:
  shika-nai-no-choice:
    means: have no choice but to | tidak ada pilihan selain | ရုံပဲ ရှိတော့တယ်
    formation: dictionary form + しか ない
    explain: After a verb, しか ない says that this is the only course left. It can sound resigned or determined.
    mistake:
      wrong: 終電[しゅうでん] が ない から、歩[ある]く しか あります。
      right: 終電[しゅうでん] が ない から、歩[ある]く しか ありません。
      why: しか is always followed by a negative.
    neighbour:
      〜なければ ならない: なければ ならない states a duty. しか ない says that the other options have gone.
    examples:
      - お金[かね] が 足[た]りない から、旅行[りょこう] は あきらめる <しか ない>。: I haven't enough money, so I have no choice but to give up the trip.
      - 収入[しゅうにゅう] が 増[ふ]えない なら、支出[ししゅつ] を 減[へ]らす <しか ありません>。: If your income won't rise, all you can do is cut spending.
      - カード が 使[つか]えず、現金[げんきん] で 払[はら]う <しか なかった>。: They didn't take cards, so I had no choice but to pay cash.
    exercises:
      - choose:
          直[なお]せない なら、新[あたら]しい の を 買[か]う <しか> ない。: If it can't be fixed, we have no choice but to buy a new one.
        wrong:
          こと は: こと は ない means that there is no need to.
          はず が: はず が ない means that it can't be so.
      - choose:
          バス が 来[こ]ない。<待[ま]つ> しか ない ね。: The bus isn't coming. All we can do is wait.
        wrong:
          待[ま]った: しか ない follows the dictionary form.
          待[ま]とう: The volitional form cannot come before しか.
      - type:
          誰[だれ] も いない ので、自分[じぶん] で <やる> しか ない。: There is nobody here, so I'll have to do it myself.
        from: やります
        why: Use the dictionary form before しか ない.
      - order:
          財布[さいふ] を 忘[わす]れた ので、<友達[ともだち] に / 借[か]りる / しか / なかった>。: I had forgotten my wallet, so I had no choice but to borrow from a friend.
  sae-ba:
    means: as long as; if only | asalkan | သာ … ရင်
    formation: noun + さえ + ば form; ます stem + さえ すれば
    explain: さえ with a ば form picks out the one condition that is enough, whatever else is missing. さえ replaces が or を.
    mistake:
      wrong: スマホ が さえ あれば、送金[そうきん]できます。
      right: スマホ さえ あれば、送金[そうきん]できます。
      why: さえ takes the place of が.
    neighbour:
      〜ば: ば gives a condition. さえ adds that no other is needed.
    examples:
      - スマホ <さえ あれば>、どこ から でも 送金[そうきん]できる。: As long as you have a phone, you can send money from anywhere.
      - 体[からだ] <さえ 丈夫[じょうぶ] なら>、また 稼[かせ]げる。: As long as I have my health, I can earn again.
      - この ボタン を 押[お]し <さえ すれば>、合計[ごうけい] が 出[で]ます。: You only have to press this button to get the total.
    exercises:
      - choose:
          時間[じかん] <さえ> あれば、自炊[じすい]する のに。: If only I had time, I would cook for myself.
        wrong:
          しか: しか needs a negative verb.
          より: より makes a comparison.
      - choose:
          場所[ばしょ] さえ <分[わ]かれば>、一人[ひとり] で 行[い]けます。: As long as I know the place, I can go alone.
        wrong:
          分[わ]かって も: て も means "even if".
          分[わ]かる のに: のに means "even though".
      - type:
          天気[てんき] さえ <よければ>、ここ から 富士山[ふじさん] が 見[み]える。: As long as the weather is good, you can see Mount Fuji from here.
        from: いい
        also: よかったら
        why: The ば form of いい is よければ.
      - order:
          <薬[くすり] を / 飲[の]み / さえ / すれば>、すぐ 治[なお]ります。: You only have to take the medicine and you will soon be well.
  wake-da:
    means: no wonder; so that means | pantas saja; berarti | ဒါကြောင့်ကိုး; ဆိုတဲ့ သဘောပေါ့
    formation: plain form (な-adjective + な) + わけ だ
    explain: わけ だ presents something as the natural conclusion from facts that you have just learnt. It can mean "no wonder", or "so that works out to".
    mistake:
      wrong: 夜[よる] は 安[やす]く なる の か。それで この 時間[じかん] は にぎやか だ わけ だ。
      right: 夜[よる] は 安[やす]く なる の か。それで この 時間[じかん] は にぎやか な わけ だ。
      why: A な-adjective takes な before わけ.
    neighbour:
      〜はず です: はず predicts what you have not confirmed. わけ makes sense of what you already know.
    examples:
      - 暖房[だんぼう] を つけ っぱなし だった の か。電気代[でんきだい] が 高[たか]い <わけ だ>。: So the heating was left on. No wonder the bill is high.
      - 毎月[まいつき] 二万円[にまんえん] ためれば、一年[いちねん] で 二十四万円[にじゅうよんまんえん] に なる <わけ です>。: Save 20,000 yen a month, and that works out to 240,000 in a year.
      - 十年[じゅうねん] も 日本[にほん] に いる んです か。日本語[にほんご] が 上手[じょうず] な <わけ です> ね。: You've been in Japan for ten years? No wonder your Japanese is good.
    exercises:
      - choose:
          窓[まど] が 開[あ]いて いる。寒[さむ]い <わけ> だ。: The window is open. No wonder it's cold.
        wrong:
          べき: べき means "should" and follows verbs.
          つもり: つもり states an intention.
      - choose:
          中古[ちゅうこ] です か。それで <安[やす]い> わけ です ね。: It's second-hand? So that's why it is cheap.
        wrong:
          安[やす]くて: わけ follows a plain form.
          安[やす]いな: An い-adjective takes no な.
      - order:
          ボーナス が 出[で]た の か。それで <おごって / くれた / わけ / だ>。: So he got his bonus. That's why he treated us.
      - spot:
          今日[きょう] は 休[やす]み か。道[みち] が 静[しず]か <な> わけ だ。: It's a holiday. No wonder the streets are quiet.
        error: の
        why: A な-adjective takes な before わけ.
  wake-dewa-nai:
    means: it is not that; not necessarily | bukan berarti | တာတော့ မဟုတ်ဘူး
    formation: plain form (な-adjective + な) + わけ ではない
    explain: わけ ではない denies a conclusion that the listener might draw. With words like 全部[ぜんぶ] or いつも it means "not all" or "not always". In speech it is often わけ じゃない.
    mistake:
      wrong: 肉[にく] が 嫌[きら]い だ わけ ではありません。
      right: 肉[にく] が 嫌[きら]い な わけ ではありません。
      why: A な-adjective takes な before わけ.
    neighbour:
      〜わけ には いかない: わけ には いかない says that you must not. わけ ではない corrects an assumption.
    examples:
      - 節約[せつやく]して いる が、お金[かね] が ない <わけ ではない>。: I am economising, but it's not that I have no money.
      - 給料[きゅうりょう] を 全部[ぜんぶ] 送金[そうきん]して いる <わけ ではありません>。: I don't send all of my pay home.
      - 行[い]きたくない <わけ じゃない> けど、今月[こんげつ] は 余裕[よゆう] が ない んだ。: It's not that I don't want to go, but I have nothing to spare this month.
    exercises:
      - choose:
          高[たか]い 物[もの] が いつも いい わけ <ではない>。: Expensive things are not always good.
        wrong:
          には いかない: わけ には いかない is about duty and follows verbs.
          だ: わけ だ would affirm the idea.
      - choose:
          料理[りょうり] が <できない> わけ ではない が、時間[じかん] が ない。: It's not that I can't cook, but I have no time.
        wrong:
          できる: This would say that you cannot really cook.
          できなくて: わけ follows a plain form.
      - order:
          <毎日[まいにち] / 残業[ざんぎょう]する / わけ / ではありません>。: It's not that I work late every day.
      - spot:
          彼[かれ] は けち <な> わけ ではなく、無駄[むだ] が 嫌[きら]い な だけ だ。: It's not that he is stingy; he just hates waste.
        error: に
        why: A な-adjective takes な before わけ.
  goto-ni:
    means: every; for each | setiap; per | တိုင်း; အလိုက်
    forms: ごとに
    formation: noun or quantity + ごとに
    explain: After a length of time or an amount, ごとに marks a regular interval. After an ordinary noun it means taking each one separately.
    mistake:
      wrong: 三[さん]か月[げつ] の ごとに 払[はら]います。
      right: 三[さん]か月[げつ] ごとに 払[はら]います。
      why: ごとに joins the noun directly.
    neighbour:
      〜たびに: たびに follows an event, whenever it happens. ごとに suits fixed intervals and units.
    examples:
      - 水道[すいどう] の 料金[りょうきん] は 二[に]か月[げつ] <ごとに> 請求[せいきゅう]される。: Water is billed every two months.
      - レシート を 店[みせ] <ごとに> 分[わ]けて 整理[せいり]した。: I sorted the receipts shop by shop.
      - 送金[そうきん] は 一回[いっかい] <ごとに> 手数料[てすうりょう] が かかります。: There is a fee for each transfer.
    exercises:
      - choose:
          アパート の 契約[けいやく] は 二年[にねん] <ごとに> 更新[こうしん]します。: The lease is renewed every two years.
        wrong:
          たびに: たびに follows an event, not a length of time.
          うちに: うちに means "while".
      - choose:
          予算[よさん] は 月[つき] <ごとに> 決[き]めて います。: I set a budget for each month.
        wrong:
          として: として gives a role.
          ばかり: ばかり means "nothing but".
      - order:
          この 薬[くすり] は <八時間[はちじかん] / ごとに / 飲[の]んで / ください>。: Take this medicine every eight hours.
      - spot:
          ごみ の 規則[きそく] は 地域[ちいき] <ごとに> 違[ちが]う。: Rubbish rules differ from area to area.
        error: ごとで
        why: The pattern is fixed as ごとに, with に.
passages:
  savings:
    title: Where did the money go? | Ke mana uangnya? | ပိုက်ဆံတွေ ဘယ်ရောက်သွားလဲ
    lines:
      - ¶ 僕[ぼく] の 夢[ゆめ] は 自分[じぶん] の 店[みせ] を 持[も]つ こと だ。: My dream is to have my own restaurant.
      - しかし、去年[きょねん] は 通帳[つうちょう] の 金額[きんがく] が ほとんど 増[ふ]えなかった。: Last year, though, the sum in my bankbook hardly grew.
      - 高価[こうか] な 物[もの] を 買[か]った わけ ではない のに、毎月[まいつき] ぎりぎり だった。: It wasn't that I bought anything costly, yet I barely got by each month.
      - ¶ それで、一[いっ]か月[げつ] の 支出[ししゅつ] を 全部[ぜんぶ] ノート に 書[か]いて、一週間[いっしゅうかん] ごとに 合計[ごうけい]して みた。: So I wrote down all my spending for a month and totalled it week by week.
      - 家賃[やちん] と 家族[かぞく] への 送金[そうきん] は 減[へ]らす わけ には いかない し、食費[しょくひ] は すでに 節約[せつやく]して いる。: I can't very well cut the rent or what I send my family, and I already economise on meals.
      - 驚[おどろ]いた の は、仕事[しごと] の 後[あと] に コンビニ で 買[か]う 飲[の]み物[もの] や おかし だった。: What surprised me was the drinks and snacks that I bought at the convenience store after work.
      - 一回[いっかい] は わずか 五百円[ごひゃくえん] だ が、計算[けいさん]する と 年間[ねんかん] で 十二万円[じゅうにまんえん] を 超[こ]える。: Each visit is a mere 500 yen, but it works out at over 120,000 yen a year.
      - お金[かね] が 残[のこ]らない わけ だ。: No wonder there was no money left.
      - ¶ 今[いま] は、給料[きゅうりょう] が 入[はい]った 日[ひ] に、まず 二万円[にまんえん] を 別[べつ] の 口座[こうざ] に 移[うつ]して いる。: Now, on payday, I first move 20,000 yen to a separate account.
      - 余[あま]ったら ためる の ではなく、先[さき]に ためる の だ。: Instead of saving what is left over, I save first.
      - そう すれば、残[のこ]った お金[かね] で 生活[せいかつ]する しか ない。: That way I have no choice but to live on what remains.
      - 時々[ときどき] 同僚[どうりょう] に おごる こと も ある が、無駄[むだ] が 減[へ]って、気持[きも]ち にも 余裕[よゆう] が できた。: I still treat a colleague now and then, but with less waste I feel more at ease too.
    questions:
      - ask: 去年[きょねん]、お金[かね] が 残[のこ]らなかった 原因[げんいん] は 何[なん] だ と 分[わ]かりました か。
        right: 小[ちい]さな 買[か]い物[もの] を 繰[く]り返[かえ]した こと
        wrong:
          - 高価[こうか] な 物[もの] を 何度[なんど] も 買[か]った こと
          - 家族[かぞく] への 送金[そうきん] を 増[ふ]やした こと
          - 家賃[やちん] の 高[たか]い 部屋[へや] に 移[うつ]った こと
        evidence: 7
      - ask: この 人[ひと] は 今[いま]、どう やって お金[かね] を ためて います か。
        right: 使[つか]う 前[まえ] に、決[き]めた 金額[きんがく] を 分[わ]けて おく
        wrong:
          - 月[つき] の 最後[さいご] に、余[あま]った お金[かね] を 預[あず]ける
          - 一週間[いっしゅうかん] ごとに、二万円[にまんえん] を 預[あず]ける
          - 家族[かぞく] に 送[おく]る お金[かね] を 少[すく]なく する
        evidence: 9
dialogues:
  payslip:
    title: Reading a payslip | Membaca slip gaji | လစာစာရွက် ဖတ်ခြင်း
    scene: office
    lines:
      - (min) すみません、給料[きゅうりょう] の 明細[めいさい] の こと で 質問[しつもん] が あります。先月[せんげつ] より 八千円[はっせんえん] 少[すく]ない んです が。: Excuse me, I have a question about my payslip. It's 8,000 yen less than last month.
      - (woman) 見[み]せて ください。ああ、給料[きゅうりょう] が 下[さ]がった わけ ではありません よ。夜勤[やきん] の 手当[てあて] も 同[おな]じ です。: Let me see. Ah, it's not that your pay has gone down. Your night allowance is the same too.
      - (min) じゃあ、計算[けいさん] の ミス でしょう か。: Is it a miscalculation, then?
      - (woman) いいえ。六月[ろくがつ] から、市[し] に 納[おさ]める 税金[ぜいきん] が 差[さ]し引[ひ]かれて いる んです。去年[きょねん] の 収入[しゅうにゅう] で 金額[きんがく] が 決[き]まります。: No. From June, the tax that you pay to the city is being deducted. The amount depends on last year's income.
      - (min) それで 減[へ]った わけ です ね。毎月[まいつき] です か。もっと 節約[せつやく]する しか ない なあ。: So that's why it dropped. Every month? I'll just have to economise more.
      - (woman) ご 両親[りょうしん] に 送金[そうきん]して います よね。条件[じょうけん] さえ 合[あ]えば、税金[ぜいきん] が 安[やす]く なります よ。: You send money to your parents, don't you? As long as you meet the conditions, your tax will be lower.
      - (min) 本当[ほんとう] です か。通帳[つうちょう] を 持[も]って くれば いい です か。: Really? Should I bring my bankbook?
      - (woman) 通帳[つうちょう] は 要[い]りません。まず、送金[そうきん]した 時[とき] の 書類[しょるい] を 見[み]せて ください。捨[す]てて いません よね。: I don't need the bankbook. First show me the papers from your transfers. You haven't thrown them out, have you?
      - (min) 全部[ぜんぶ] あります。紙[かみ] が もったいない ので、裏[うら] に レシピ を 書[か]いて しまいました が。: I have them all. I didn't want to waste the paper, so I've written recipes on the back, though.
    questions:
      - ask: 受[う]け取[と]る お金[かね] が 減[へ]った の は なぜ です か。
        right: 引[ひ]かれる 税金[ぜいきん] が 増[ふ]えた から
        wrong:
          - 夜勤[やきん] の 手当[てあて] が 減[へ]った から
          - 会社[かいしゃ] が 計算[けいさん] を 間違[まちが]えた から
          - 去年[きょねん] より 給料[きゅうりょう] が 下[さ]がった から
        evidence: 4
      - ask: ミン さん は 何[なに] を 持[も]って きます か。
        right: 送金[そうきん] の 書類[しょるい]
        wrong:
          - 銀行[ぎんこう] の 通帳[つうちょう]
          - 先月[せんげつ] の 明細[めいさい]
          - 両親[りょうしん] の 手紙[てがみ]
        evidence: 8
checked: 一回[いっかい] 開[あ]いて 一[いっ]か月[げつ] 一週間[いっしゅうかん] 後[あと] 何[なん] 八千円[はっせんえん]
