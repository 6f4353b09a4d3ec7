words:
  金利:
    - interest rate | suku bunga | အတိုးနှုန်း
    - 金利[きんり] が 低[ひく]い うちに、 家[いえ] を 買[か]う こと に した。: We decided to buy a house while interest rates were low.
  収支:
    - income and outgoings | pemasukan dan pengeluaran | ဝင်ငွေထွက်ငွေ
    - 毎月[まいつき] の 収支[しゅうし] を アプリ に 記録[きろく]して いる。: I record my monthly income and outgoings in an app.
  残高:
    - account balance | saldo | လက်ကျန်ငွေ
    - 口座[こうざ] の 残高[ざんだか] が 三千円[さんぜんえん] しか ない。: My account balance is only 3,000 yen.
  払い込む:
    - to pay in | menyetorkan | ငွေပေးသွင်းသည်
    - 試験[しけん] の 料金[りょうきん] を 郵便局[ゆうびんきょく] で 払[はら]い込[こ]んだ。: I paid in the exam fee at the post office.
  為替:
    - currency exchange | valuta asing | နိုင်ငံခြားငွေလဲလှယ်မှု
    - 為替[かわせ] の 影響[えいきょう] で、 輸入[ゆにゅう]した 食品[しょくひん] が 高[たか]く なった。: Imported food has got dearer because of the exchange rate.
  余計:
    - unnecessary; extra | tidak perlu; berlebih | မလိုအပ်ဘဲ ပိုသော
    - 安[やす]い と、 つい 余計[よけい] な 物[もの] まで 買[か]って しまう。: When things are cheap, I end up buying even what I do not need.
  通貨:
    - currency | mata uang | ငွေကြေးစနစ်
    - 日本[にほん] の 通貨[つうか] は 円[えん] だ。: Japan's currency is the yen.
  紙幣:
    - banknote | uang kertas | ငွေစက္ကူ
    - この 機械[きかい] では 新[あたら]しい 紙幣[しへい] が 使[つか]えない。: This machine does not take the new banknotes.
  預金:
    - bank deposit | simpanan bank | ဘဏ်အပ်ငွေ
    - 銀行[ぎんこう] で 預金[よきん] を 全部[ぜんぶ] 下[お]ろした。: I withdrew my whole deposit at the bank.
  利息:
    - interest (money) | bunga (uang) | အတိုးငွေ
    - 一年[いちねん] 預[あず]けて も、 利息[りそく] は わずか だ。: Even after a year on deposit, the interest is tiny.
  払い戻す:
    - to refund | mengembalikan uang | ငွေပြန်အမ်းသည်
    - 電車[でんしゃ] が 止[と]まった ので、 運賃[うんちん] を 払[はら]い戻[もど]して もらった。: The trains stopped, so I had my fare refunded.
  返済:
    - repayment | pelunasan utang | အကြွေးပြန်ဆပ်ခြင်း
    - 借金[しゃっきん] の 返済[へんさい] が やっと 終[お]わった。: I have finally finished repaying my debt.
  貯蓄:
    - savings | tabungan | စုဆောင်းငွေ
    - 老後[ろうご] に 備[そな]えて、 収入[しゅうにゅう] の 一部[いちぶ] を 貯蓄[ちょちく] に 回[まわ]す。: I put part of my income into savings for old age.
  こつこつ:
    - bit by bit, steadily | sedikit demi sedikit | တစ်စတစ်စ မှန်မှန်
    - 毎月[まいつき] 一万円[いちまんえん] ずつ こつこつ ためて きた。: I have steadily put away 10,000 yen a month.
  課税:
    - taxation | pengenaan pajak | အခွန်ကောက်ခြင်း
    - 給料[きゅうりょう] だけ で なく、 賞与[しょうよ] にも 課税[かぜい]される。: Bonuses are taxed as well as wages.
  納税:
    - paying tax | pembayaran pajak | အခွန်ဆောင်ခြင်း
    - 納税[のうぜい] は 国民[こくみん] の 義務[ぎむ] の 一[ひと]つ だ。: Paying tax is one of a citizen's duties.
  乏しい:
    - scarce; meagre | minim | ရှားပါး နည်းပါးသော
    - 経験[けいけん] も 資金[しきん] も 乏[とぼ]しい が、 熱意[ねつい] は ある。: My experience and funds are meagre, but I have enthusiasm.
  所得:
    - income (for tax) | penghasilan kena pajak | အခွန်စည်းကြပ် ဝင်ငွေ
    - 税金[ぜいきん] は 前[まえ] の 年[とし] の 所得[しょとく] で 決[き]まる。: The tax is decided by the previous year's income.
  蓄える:
    - to store up | menimbun; menyimpan | စုဆောင်း သိုမှီးသည်
    - 店[みせ] を 開[ひら]く ため の 資金[しきん] を 蓄[たくわ]えて いる。: I am storing up funds to open a restaurant.
  控除:
    - deduction | potongan (pajak) | ခုနှိမ်ခြင်း
    - 親[おや] を 扶養[ふよう]して いる 人[ひと] は、 税金[ぜいきん] の 控除[こうじょ] が 受[う]けられる。: People who support their parents can get a tax deduction.
  出費:
    - expenses | pengeluaran | ကုန်ကျငွေ
    - 今月[こんげつ] は 引[ひ]っ越[こ]し で 出費[しゅっぴ] が 多[おお]かった。: Moving house meant heavy expenses this month.
  赤字:
    - deficit; the red | defisit | အရှုံးပေါ်ခြင်း
    - 収入[しゅうにゅう] より 支出[ししゅつ] が 多[おお]く、 家計[かけい] は 赤字[あかじ] だ。: We spend more than we earn, so the household is in the red.
  総額:
    - total sum | jumlah total | စုစုပေါင်း ငွေပမာဏ
    - 工事[こうじ] の 費用[ひよう] は 総額[そうがく] で 二百万円[にひゃくまんえん] に なった。: The building work came to a total of two million yen.
  桁:
    - digit | digit | ဂဏန်းနေရာ
    - 暗証番号[あんしょうばんごう] の 桁[けた] が 一[ひと]つ 足[た]りません。: Your PIN is one digit short.
  立て替える:
    - to pay for someone for now | menalangi | စိုက်ပေးသည်
    - 財布[さいふ] を 忘[わす]れた 友人[ゆうじん] の 代金[だいきん] を 立[た]て替[か]えた。: I covered the bill for a friend who had forgotten his wallet.
  還付:
    - tax refund | restitusi pajak | အခွန်ပြန်အမ်းခြင်း
    - 払[はら]い すぎた 税金[ぜいきん] が 還付[かんぷ]された。: The tax I had overpaid was refunded.
  分割:
    - splitting; instalments | cicilan; pembagian | အရစ်ကျ; ခွဲခြမ်းခြင်း
    - 冷蔵庫[れいぞうこ] の 代金[だいきん] を 十回[じゅっかい] に 分割[ぶんかつ]して 払[はら]う。: I am paying for the fridge in ten instalments.
  高額:
    - costing a large sum | bernilai besar | ငွေပမာဏ များသော
    - 高額[こうがく] な 買[か]い物[もの] は 家族[かぞく] に 相談[そうだん]して から 決[き]める。: I decide on big purchases after talking to my family.
  手取り:
    - take-home pay | gaji bersih | အသားတင် လစာ
    - 税金[ぜいきん] など を 引[ひ]かれて、 手取[てと]り は 十八万円[じゅうはちまんえん] だ。: After tax and so on, my take-home pay is 180,000 yen.
  仕送り:
    - money sent to family | kiriman uang keluarga | မိသားစုထံ ငွေပို့ခြင်း
    - 国[くに] の 母[はは] に 毎月[まいつき] 仕送[しおく]り を して いる。: I send money to my mother back home every month.
  金庫:
    - safe | brankas | မီးခံသေတ္တာ
    - その 日[ひ] の 売[う]り上[あ]げ は 金庫[きんこ] に 保管[ほかん]する。: The day's takings are kept in the safe.
  費やす:
    - to spend; to use up | menghabiskan | ကုန်ခံသုံးသည်
    - 彼[かれ] は 給料[きゅうりょう] の 大半[たいはん] を 趣味[しゅみ] に 費[つい]やして いる。: He spends most of his pay on his hobby.
  差額:
    - difference in price | selisih uang | ကွာခြားငွေ
    - 高[たか]い 席[せき] に 変[か]える 場合[ばあい] は、 差額[さがく] を お 支払[しはら]い ください。: To change to a dearer seat, please pay the difference.
  ローン:
    - loan | kredit; pinjaman | ချေးငွေ
    - 五年[ごねん] の ローン を 組[く]んで 車[くるま] を 買[か]った。: I took out a five-year loan and bought a car.
  レート:
    - exchange rate | kurs | ငွေလဲနှုန်း
    - 今日[きょう] は レート が いい から、 両替[りょうがえ]して おこう。: The rate is good today, so I will change some money.
  税率:
    - tax rate | tarif pajak | အခွန်နှုန်း
    - 所得[しょとく] が 多[おお]い 人[ひと] ほど 税率[ぜいりつ] が 高[たか]い。: The more you earn, the higher the tax rate.
  月末:
    - end of the month | akhir bulan | လကုန်
    - 家賃[やちん] は 月末[げつまつ] までに 振[ふ]り込[こ]んで ください。: Transfer the rent by the end of the month.
  賄う:
    - to cover (costs) | mencukupi biaya | ကာမိအောင် ကျခံသည်
    - 留学[りゅうがく] の 費用[ひよう] は 奨学金[しょうがくきん] で 賄[まかな]った。: I covered the cost of studying abroad with a scholarship.
  割安:
    - comparatively cheap | relatif murah | နှိုင်းယှဉ်လျှင် ဈေးသက်သာသော
    - 米[こめ] は 大[おお]きい 袋[ふくろ] で 買[か]う と 割安[わりやす] だ。: Rice works out cheaper in a big bag.
  申告:
    - declaration | pelaporan (pajak) | ကြေညာ တင်ပြခြင်း
    - アルバイト の 収入[しゅうにゅう] も 正[ただ]しく 申告[しんこく]しなければ ならない。: Income from side jobs must be declared correctly too.
  定額:
    - fixed amount | tarif tetap | ပုံသေနှုန်း
    - この サービス は いくら 使[つか]って も 料金[りょうきん] が 定額[ていがく] だ。: This service costs a fixed amount however much you use it.
  何しろ:
    - after all; you see | soalnya; bagaimanapun | ဘာပဲပြောပြော
    - なかなか 貯金[ちょきん]できない。 何[なに]しろ 家賃[やちん] が 高[たか]い の だ。: I can hardly save. The rent is so high, you see.
  月給:
    - monthly salary | gaji bulanan | လစဉ်လစာ
    - 正社員[せいしゃいん] に なって、 時給[じきゅう] から 月給[げっきゅう] に 変[か]わった。: On becoming permanent, I went from an hourly wage to a monthly salary.
  光熱費:
    - gas and electricity bills | biaya listrik dan gas | မီးနှင့် ဂတ်စ်ဖိုး
    - 冬[ふゆ] は 暖房[だんぼう] で 光熱費[こうねつひ] が 倍[ばい] に なる。: In winter, heating doubles the gas and electricity bills.
  負債:
    - liabilities | kewajiban utang | ပေးရန်ရှိ ကြွေးမြီ
    - その 会社[かいしゃ] は 大[おお]きな 負債[ふさい] を 抱[かか]えて 倒産[とうさん]した。: The company went under with large liabilities.
  切り詰める:
    - to cut down on | menghemat ketat | ခြိုးခြံ လျှော့ချသည်
    - 食費[しょくひ] を 切[き]り詰[つ]めて、 飛行機[ひこうき] の チケット を 買[か]った。: I cut down on food to buy a plane ticket.
  全額:
    - the full amount | seluruh jumlah | ငွေအပြည့်
    - 研修[けんしゅう] の 費用[ひよう] は 会社[かいしゃ] が 全額[ぜんがく] 負担[ふたん]する。: The company bears the full cost of the training.
  勘定:
    - the bill; reckoning | tagihan; hitungan | ကျသင့်ငွေ ရှင်းခြင်း
    - すみません、 お 勘定[かんじょう] を お願[ねが]いします。: Excuse me, the bill, please.
  集金:
    - collecting payments | penagihan uang | ငွေကောက်ခံခြင်း
    - 新聞[しんぶん] の 集金[しゅうきん] の 人[ひと] が 来[き]た。: Someone came to collect the newspaper money.
  手堅い:
    - safe and sound | aman dan mantap | စိတ်ချရသော
    - 株[かぶ] より 預金[よきん] の ほう が 手堅[てがた]い と 父[ちち] は 言[い]う。: My father says a bank deposit is sounder than shares.
  やりくり:
    - making ends meet | mengatur agar cukup | လောက်ငအောင် စီမံခြင်း
    - 母[はは] は 少[すく]ない 収入[しゅうにゅう] で 上手[じょうず] に やりくりして いた。: My mother made ends meet skilfully on a small income.
  金銭:
    - money (formal) | uang (resmi) | ငွေရေးကြေးရေး
    - 友人[ゆうじん] との 金銭[きんせん] の トラブル は 避[さ]けたい。: I want to avoid money trouble with friends.
  得する:
    - to come out ahead | beruntung; untung | အကျိုးအမြတ်ရသည်
    - セール で 買[か]って、 二千円[にせんえん] 得[とく]した。: I bought it in the sale and came out 2,000 yen ahead.
  破産:
    - bankruptcy | bangkrut | ဒေဝါလီခံခြင်း
    - 借金[しゃっきん] が 返[かえ]せなく なり、 彼[かれ] は 破産[はさん]した。: Unable to repay his debts, he went bankrupt.
  率:
    - rate; proportion | tingkat; persentase | ရာခိုင်နှုန်း
    - この 学校[がっこう] は 試験[しけん] に 合格[ごうかく]する 率[りつ] が 高[たか]い。: This school has a high pass rate in the exam.
kanji:
  乱:
    - disorder | kacau | ပရမ်းပတာ
    - Catch your <tongue> on a <hook>, and your words come out in <disorder>.
  許:
    - permit | mengizinkan | ခွင့်ပြု
    - At <noon> the boss says the <words> that <permit> you to go to lunch.
  頼:
    - rely | mengandalkan | အားကိုး
    - Carrying a <bundle> on your <head>, you <rely> on a friend to watch the road.
  払:
    - pay | membayar | ငွေပေး
    - Your <hand> takes a rice ball shaped like a <triangle>, so now you must <pay>.
  込:
    - crowd in | masuk berdesakan | တိုးဝင်
    - Every car tries to <enter> the same <road>, and they all <crowd in>.
  替:
    - swap | menukar | လဲလှယ်
    - One <husband> works until the <sun> sets, then another <husband> arrives and they <swap>.
  預:
    - entrust | menitipkan | အပ်နှံ
    - "Use your <head> <beforehand>: <entrust> your money to the bank before you can spend it."
  済:
    - settle | beres | ပြီးစီး
    - Both sides drink a cup of <water> <in unison> to <settle> the matter.
  税:
    - tax | pajak | အခွန်
    - Your <elder brother>, with <feelers> for finding wealth, takes every tenth <rice stalk> as <tax>.
  額:
    - amount; forehead | jumlah; dahi | ငွေပမာဏ; နဖူး
    - The <guest> sees the <amount> on the bill and slaps his <head>, right on the <forehead>.
  桁:
    - digit | digit | ဂဏန်းနေရာ
    - On an abacus cut from a <tree>, you <go> one rod to the left for each new <digit>.
  割:
    - split | membelah | ခွဲ
    - "A <knife> does real <harm> to a melon: it will <split> it in two."
  破:
    - tear | merobek | စုတ်ပြဲ
    - Fall on a sharp <stone>, and your <skin> will <tear>.
grammar:
  ageku:
    means: after all that (with a bad end) | ujung-ujungnya | နောက်ဆုံးတော့ (မကောင်းတဲ့ အဆုံး)
    forms: あげく
    formation: past form, or noun + の, + あげく (に)
    explain: Says that a long, tiring process ended in a poor result. It often comes with さんざん or いろいろ, and shows the speaker's disappointment.
    mistake:
      wrong: 毎日[まいにち] 努力[どりょく]した あげく、 夢[ゆめ] が かなって うれしい。
      right: 毎日[まいにち] 努力[どりょく]した 結果[けっか]、 夢[ゆめ] が かなって うれしい。
      why: あげく does not lead to a happy ending.
    neighbour:
      〜た 結果[けっか]: 結果[けっか] is neutral and suits good outcomes as well as bad.
    examples:
      - 一時間[いちじかん] も 迷[まよ]った <あげく>、 何[なに] も 買[か]わず に 店[みせ] を 出[で]た。: After dithering for a whole hour, I left the shop without buying anything.
      - 彼[かれ] は 借金[しゃっきん] を 重[かさ]ねた <あげく>、 破産[はさん]した。: After piling up debts, he ended up bankrupt.
      - 長[なが]い 議論[ぎろん] の <あげく>、 計画[けいかく] は 中止[ちゅうし] に なった。: After all that long debate, the plan was cancelled.
    exercises:
      - choose:
          窓口[まどぐち] で 二時間[にじかん] <待[ま]たされた> あげく、 断[ことわ]られた。: After being kept waiting two hours at the counter, I was turned down.
        wrong:
          待[ま]たされる: あげく follows the past form.
          待[ま]たされて: The て-form cannot describe あげく.
      - choose:
          修理[しゅうり] に 十万円[じゅうまんえん] も 費[つい]やした あげく、 車[くるま] は <動[うご]かなく なった>。: After I spent all of 100,000 yen on repairs, the car stopped running.
        wrong:
          よく 走[はし]る ように なった: あげく needs a bad ending.
          売[う]って ください: A request cannot follow あげく.
      - type:
          弟[おとうと] は 仕送[しおく]り を 全部[ぜんぶ] <使[つか]った> あげく、 私[わたし] に 借[か]り に 来[き]た。: After spending all the money sent to him, my brother came to borrow from me.
        from: 使[つか]う
        why: Use the plain past before あげく.
      - order:
          <あちこち / 探[さが]した / あげく>、 通帳[つうちょう] は 見[み]つからなかった。: After all that searching everywhere, I never found the bankbook.
  bakari-ni:
    means: all because | gara-gara | တစ်ခုတည်းကြောင့်ပဲ (နောင်တ)
    formation: plain form + ばかり に (な-adjective + な)
    explain: Blames a bad result on one small cause, with regret. After たい it means wanting something so much that you go too far.
    mistake:
      wrong: 早[はや]く 申[もう]し込[こ]んだ ばかり に、 安[やす]く 買[か]えて よかった。
      right: 早[はや]く 申[もう]し込[こ]んだ おかげで、 安[やす]く 買[か]えて よかった。
      why: ばかり に is for results that you regret.
    neighbour:
      〜せいで: せいで blames any cause; ばかり に adds “if only it had not been for that”.
    examples:
      - 桁[けた] を 一[ひと]つ 間違[まちが]えた <ばかり に>、 十万円[じゅうまんえん] も 送[おく]って しまった。: All because I got one digit wrong, I sent 100,000 yen.
      - 制度[せいど] を 知[し]らなかった <ばかり に>、 還付[かんぷ] を 受[う]けられなかった。: Simply because I did not know the system, I missed out on a refund.
      - 新[あたら]しい 車[くるま] に 乗[の]りたい <ばかり に>、 無理[むり] な ローン を 組[く]んだ。: Just because he wanted to drive a new car, he took out a loan he could not afford.
    exercises:
      - choose:
          保証人[ほしょうにん] に なった <ばかり に>、 負債[ふさい] を 抱[かか]える こと に なった。: All because I became a guarantor, I ended up in debt.
        wrong:
          ばかり か: This means “not only”.
          にも かかわらず: This means “in spite of”.
      - choose:
          一言[ひとこと] <余計[よけい] な こと を 言[い]った> ばかり に、 けんか に なった。: All because I said one word too many, we quarrelled.
        wrong:
          余計[よけい] な こと を 言[い]って: ばかり に follows a plain form, not the て-form.
          余計[よけい] な こと を 言[い]えば: A conditional cannot come before ばかり に.
      - type:
          領収書[りょうしゅうしょ] を <捨[す]てた> ばかり に、 払[はら]い戻[もど]して もらえなかった。: All because I threw away the receipt, I could not get a refund.
        from: 捨[す]てる
        also: すててしまった
        why: The cause lies in the past, so use the plain past.
      - order:
          <残高[ざんだか] を / 確[たし]かめなかった / ばかり / に>、 支払[しはら]い が 遅[おく]れた。: All because I did not check my balance, the payment was late.
  shidai-de:
    means: depending on | tergantung pada | ပေါ် မူတည်ပြီး
    forms: 次第[しだい]
    formation: noun + 次第[しだい] で (次第[しだい] だ, 次第[しだい] では)
    explain: Says that one thing decides how another turns out. 次第[しだい] だ ends a sentence, and 次第[しだい] では picks out one possible outcome.
    mistake:
      wrong: 結果[けっか] は 努力[どりょく] の 次第[しだい] で 変[か]わる。
      right: 結果[けっか] は 努力[どりょく] 次第[しだい] で 変[か]わる。
      why: The noun joins 次第[しだい] directly.
    neighbour:
      〜に よって 違[ちが]う: に よって also describes fixed differences, as between countries; 次第[しだい] で is for outcomes still open.
    examples:
      - 家族[かぞく] が 受[う]け取[と]る 金額[きんがく] は、 レート <次第[しだい] で> 変[か]わる。: The amount my family receives changes depending on the rate.
      - 貯蓄[ちょちく] が 増[ふ]える かどうか は、 毎月[まいつき] の やりくり <次第[しだい] だ>。: Whether your savings grow depends on how you manage each month.
      - 審査[しんさ] の 結果[けっか] <次第[しだい] では>、 お金[かね] を 借[か]りられない こと も ある。: Depending on the screening result, you may not be able to borrow.
    exercises:
      - choose:
          工夫[くふう] <次第[しだい] で>、 光熱費[こうねつひ] は もっと 減[へ]らせる。: Depending on your ingenuity, you can cut the bills further.
        wrong:
          に かかわらず: This says that ingenuity makes no difference.
          どころ か: This means “far from”.
      - choose:
          賞与[しょうよ] は <実績[じっせき]> 次第[しだい] で 決[き]まる。: The bonus is decided depending on your record.
        wrong:
          実績[じっせき] に: No particle comes before 次第[しだい].
          実績[じっせき] な: The noun joins 次第[しだい] with no な.
      - order:
          旅行[りょこう] に 行[い]ける かどうか は、 <今月[こんげつ] の / 出費[しゅっぴ] / 次第[しだい] / だ>。: Whether I can go on the trip depends on this month's expenses.
      - spot:
          使[つか]い方[かた] 次第[しだい] <で>、 カード は 便利[べんり] にも 危険[きけん] にも なる。: Depending on how you use it, a card can be handy or dangerous.
        error: を
        why: “Depending on” is 次第[しだい] で.
  kurai-nara:
    means: rather than (do that) | daripada harus | လုပ်ရမယ့်အစား
    formation: dictionary form + くらい なら
    explain: Names something you would hate to do, and says that even a poor alternative is better. It often ends with ほう が いい or ほう が まし だ.
    mistake:
      wrong: お金[かね] を 借[か]りた くらい なら、 我慢[がまん]する。
      right: お金[かね] を 借[か]りる くらい なら、 我慢[がまん]する。
      why: The rejected choice has not happened, so it takes the dictionary form.
    neighbour:
      〜より: より compares calmly; くらい なら shows strong dislike of the first choice.
    examples:
      - 高[たか]い 利息[りそく] を 払[はら]う <くらい なら>、 買[か]わない ほう が いい。: Rather than pay high interest, it is better not to buy it.
      - 仕送[しおく]り を 減[へ]らす <くらい なら>、 自分[じぶん] の 食費[しょくひ] を 切[き]り詰[つ]める。: I would sooner cut my own food than send less money home.
      - 後[あと] で 後悔[こうかい]する <くらい なら>、 今[いま] 正直[しょうじき] に 話[はな]そう。: Rather than regret it later, I will speak honestly now.
    exercises:
      - choose:
          満員[まんいん] の 電車[でんしゃ] に 乗[の]る <くらい なら>、 一時間[いちじかん] 歩[ある]く。: I would sooner walk for an hour than take a packed train.
        wrong:
          ばかり に: This blames a cause.
          に あたって: This marks an important step.
      - choose:
          途中[とちゅう] で <やめる> くらい なら、 始[はじ]めない ほう が いい。: If you are going to give up halfway, you had better not start.
        wrong:
          やめて: くらい なら follows the dictionary form.
          やめよう: The volitional form cannot come before くらい.
      - type:
          親[おや] に <頼[たよ]る> くらい なら、 アルバイト を 増[ふ]やす。: Rather than rely on my parents, I will take on more part-time work.
        from: 頼[たよ]ります
        why: Use the dictionary form before くらい なら.
      - order:
          <その 服[ふく] を / 捨[す]てる / くらい / なら>、 私[わたし] に ください。: Rather than throw those clothes away, give them to me.
  ni-suginai:
    means: is no more than | hanyalah | မျှသာ ဖြစ်တယ်
    formation: noun or plain form + に すぎない
    explain: "Plays something down: it is only this much, and nothing more important. It is formal, and often comes with ただ, わずか or a small number."
    mistake:
      wrong: 利息[りそく] は 十円[じゅうえん] を すぎない。
      right: 利息[りそく] は 十円[じゅうえん] に すぎない。
      why: The fixed pattern takes に.
    neighbour:
      〜だけ だ: だけ だ simply limits; に すぎない adds the judgement that it is not much.
    examples:
      - 一年[いちねん] の 利息[りそく] は、 わずか 二百円[にひゃくえん] <に すぎない>。: A year's interest is a mere 200 yen.
      - これ は 予想[よそう] <に すぎず>、 金額[きんがく] は まだ 確定[かくてい]して いない。: This is only a forecast, and the amount is not yet final.
      - 私[わたし] は 代金[だいきん] を 立[た]て替[か]えた <に すぎません>。: I did no more than cover the bill for the time being.
    exercises:
      - choose:
          昇給[しょうきゅう] と いって も、 月[つき] に 千円[せんえん] <に すぎない>。: It is called a rise, but it is no more than 1,000 yen a month.
        wrong:
          に 限[かぎ]らない: This means “is not limited to”.
          どころ ではない: This would say that it is far more.
      - choose:
          紙幣[しへい] は、 信用[しんよう] が なければ ただ の <紙[かみ]> に すぎない。: Without trust, a banknote is no more than paper.
        wrong:
          紙[かみ] だ: だ drops before に すぎない.
          紙[かみ] の: The noun joins に directly.
      - order:
          <これ は / 一[ひと]つ の / 例[れい] に / すぎない>。: This is no more than one example.
      - type:
          私[わたし] は 事実[じじつ] を <述[の]べた> に すぎない。: I merely stated the facts.
        from: 述[の]べる
        also: のべている
        why: The statement has been made, so use the plain past.
passages:
  small-leaks:
    title: Where the money went | Ke mana uangnya pergi | ပိုက်ဆံတွေ ဘယ်ရောက်သွားလဲ
    lines:
      - ¶ 月給[げっきゅう] は 上[あ]がった のに、 月末[げつまつ] の 残高[ざんだか] は 去年[きょねん] と 変[か]わらない。: Your salary has gone up, yet your balance at the end of the month is the same as last year.
      - そんな 時[とき]、 多[おお]く の 人[ひと] は まず 食費[しょくひ] を 切[き]り詰[つ]めよう と する。: At such times, most people first try to cut down on food.
      - 私[わたし] も そう だった。: So did I.
      - 十円[じゅうえん] でも 割安[わりやす] な 野菜[やさい] を 求[もと]めて 店[みせ] を 三[みっ]つ も 回[まわ]った あげく、 疲[つか]れて 外食[がいしょく]して しまった こと も ある。: Once, after going round three shops for vegetables even ten yen cheaper, I was so tired that I ate out.
      - ¶ ある 日[ひ]、 一年[いちねん] の 収支[しゅうし] を 表[ひょう] に して みて 驚[おどろ]いた。: One day I made a table of the year's income and outgoings, and was astonished.
      - 休日[きゅうじつ] を 費[つい]やして 得[とく]した 金額[きんがく] は、 月[つき] に 千円[せんえん] ほど に すぎなかった。: What I had gained by spending my days off was no more than about 1,000 yen a month.
      - その 一方[いっぽう] で、 動画[どうが] や 音楽[おんがく] など の 定額[ていがく] の サービス には、 総額[そうがく] で 毎月[まいつき] 八千円[はっせんえん] も 払[はら]って いた。: Meanwhile I was paying a total of 8,000 yen every month for flat-rate video, music and other services.
      - 解約[かいやく] を 面倒[めんどう] だ と 思[おも]った ばかり に、 使[つか]って いない もの にも お金[かね] が 流[なが]れ続[つづ]けて いた の だ。: All because I found cancelling a bother, money had kept flowing to things I did not even use.
      - 何[なに]しろ 一[ひと]つ ずつ は 高額[こうがく] ではない し、 財布[さいふ] から 紙幣[しへい] が 出[で]て いく わけ でも ない ので、 払[はら]って いる 感覚[かんかく] が 乏[とぼ]しい。: After all, none of them costs much, and no banknotes leave your wallet, so you have little sense of paying.
      - ¶ 毎日[まいにち] 我慢[がまん] を 続[つづ]ける くらい なら、 こう いう 自動[じどう] で 出[で]て いく お金[かね] を 一度[いちど] 見直[みなお]す ほう が いい。: Rather than deny yourself every day, it is better to review, just once, this money that goes out automatically.
      - 手続[てつづ]き は 一回[いっかい] で 済[す]み、 効果[こうか] は ずっと 続[つづ]く から だ。: You go through the procedure only once, and the effect lasts.
      - 私[わたし] は 余計[よけい] な 契約[けいやく] を やめ、 その 差額[さがく] を こつこつ 貯蓄[ちょちく] に 回[まわ]して いる。: I dropped the needless contracts and am steadily putting the difference into savings.
      - 手取[てと]り が 同[おな]じ でも、 どこ を 削[けず]る か 次第[しだい] で、 生活[せいかつ] の ゆとり は 大[おお]きく 変[か]わる の である。: On the same take-home pay, how comfortably you live changes greatly depending on where you cut.
    questions:
      - ask: 収支[しゅうし] を 表[ひょう] に して、 「私[わたし]」 は 何[なに] に 気[き]づきました か。
        right: 食費[しょくひ] の 節約[せつやく] は 効果[こうか] が 小[ちい]さかった。
        wrong:
          - 外食[がいしょく] が 一番[いちばん] 大[おお]きな 出費[しゅっぴ] だった。
          - 月給[げっきゅう] が 去年[きょねん] より 減[へ]って いた。
          - 野菜[やさい] の 値段[ねだん] が 毎月[まいつき] 上[あ]がって いた。
        evidence: 6
      - ask: 「払[はら]って いる 感覚[かんかく] が 乏[とぼ]しい」 の は なぜ です か。
        right: どれ も 安[やす]く、 現金[げんきん] で 払[はら]わない から
        wrong:
          - どれ も 毎日[まいにち] 使[つか]う 必要[ひつよう] な もの だ から
          - 一年[いちねん] に 一回[いっかい] まとめて 払[はら]う から
          - 家族[かぞく] が 代[か]わり に 立[た]て替[か]えて いる から
        evidence: 9
      - ask: 「私[わたし]」 が 勧[すす]めて いる こと は 何[なん] です か。
        right: 毎月[まいつき] 決[き]まって 払[はら]う もの を 調[しら]べ直[なお]す こと
        wrong:
          - 安[やす]い 店[みせ] を 探[さが]して 毎日[まいにち] 少[すこ]し ずつ 節約[せつやく]する こと
          - 休日[きゅうじつ] にも 働[はたら]いて 手取[てと]り を 増[ふ]やす こと
        evidence: 10
dialogues:
  payslip:
    title: Ken's payslip | Slip gaji Ken | ကဲန်ရဲ့ လစာစာရွက်
    scene: shop
    lines:
      - (ken) アニ さん、 この 明細[めいさい] 見[み]て。 計算[けいさん]した より 手取[てと]り が 少[すく]ない んだ。: Ani, look at this payslip. My take-home pay is less than I worked out.
      - (ani) 夏[なつ] に たくさん 働[はたら]いた から、 課税[かぜい]された の ね。 一年[いちねん] の 所得[しょとく] 次第[しだい] で、 還付[かんぷ]される よ。: You worked a lot in summer, so you were taxed. Depending on your income for the year, you can get it refunded.
      - (ken) 本当[ほんとう]？ 去年[きょねん] は 知[し]らなかった ばかり に、 何[なに] も しなかった よ。: Really? Last year I did nothing, all because I did not know.
      - (ani) 去年[きょねん] の 分[ぶん] も、 今[いま] から 申告[しんこく]できる よ。 でも、 どうして そんなに お金[かね] が 要[い]る の？: You can still declare last year's too. But why do you need money so badly?
      - (ken) 一[いっ]か月[げつ] 迷[まよ]った あげく、 ギター を 分割[ぶんかつ] で 買[か]っちゃって。 返済[へんさい] で 毎月[まいつき] 赤字[あかじ] な んだ。 カード で 借[か]りよう かな。: After dithering for a month, I went and bought a guitar in instalments. The repayments put me in the red every month. Maybe I will borrow on my card.
      - (ani) だめ。 金利[きんり] が 高[たか]い んだ から。 カード で 借[か]りる くらい なら、 おばあさん に 相談[そうだん]したら？: No. The interest rate is high. Rather than borrow on a card, why not talk to your grandmother?
      - (ken) それ だけ は 無理[むり]。 先月[せんげつ] の 光熱費[こうねつひ] も 立[た]て替[か]えて もらった まま だ し。 まず 税金[ぜいきん] の 手続[てつづ]き を する よ。: Anything but that. I still owe her for last month's gas and electricity. I will do the tax paperwork first.
      - (ani) それ が 手堅[てがた]い ね。 ところで、 私[わたし] が 貸[か]した 五百円[ごひゃくえん] は？: That is the safe way. By the way, what about the 500 yen I lent you?
      - (ken) あれ は、 僕[ぼく] の 負債[ふさい] の ごく 一部[いちぶ] に すぎない よ。: That is no more than a tiny part of my liabilities.
      - (ani) じゃあ、 すぐ 全額[ぜんがく] 返[かえ]せる ね。 明日[あした] 集金[しゅうきん] に 来[き]ます。: Then you can repay it in full right away. I will come to collect tomorrow.
    questions:
      - ask: 男[おとこ]の人[ひと] が 毎月[まいつき] 赤字[あかじ] な の は なぜ です か。
        right: 楽器[がっき] の 代金[だいきん] を 払[はら]って いる から
        wrong:
          - カード で 借[か]りた お金[かね] を 返[かえ]して いる から
          - 祖母[そぼ] の 光熱費[こうねつひ] を 払[はら]って いる から
          - 夏[なつ] に あまり 働[はたら]かなかった から
        evidence: 5
      - ask: 男[おとこ]の人[ひと] は まず 何[なに] を する こと に しました か。
        right: 税金[ぜいきん] の 申告[しんこく] を する。
        wrong:
          - 祖母[そぼ] に 相談[そうだん]する。
          - カード で お金[かね] を 借[か]りる。
          - ギター を 店[みせ] に 返[かえ]す。
        evidence: 7
checked: 三千円[さんぜんえん] 十回[じゅっかい] 八千円[はっせんえん] 一回[いっかい] 何[なん] 一[いっ]か月[げつ]
