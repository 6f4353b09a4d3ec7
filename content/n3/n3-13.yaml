words:
  通信:
    - telecommunication | telekomunikasi | ဆက်သွယ်ရေး
    - 今月[こんげつ] は 携帯[けいたい] の 通信[つうしん] 料金[りょうきん] が 高[たか]かった。: My mobile communication charges were high this month.
  送信:
    - sending a message | pengiriman pesan | မက်ဆေ့ချ်ပို့ခြင်း
    - 間違[まちが]えて、違[ちが]う 人[ひと] に メール を 送信[そうしん]した。: I sent the email to the wrong person by mistake.
  データ:
    - data | data | ဒေတာ
    - パソコン が 壊[こわ]れて、データ が 全部[ぜんぶ] 消[き]えた。: The computer broke and all the data vanished.
  トラブル:
    - trouble; a glitch | masalah; gangguan | ပြဿနာ
    - 機械[きかい] の トラブル で、電車[でんしゃ] が 遅[おく]れて いる。: The trains are late because of mechanical trouble.
  不思議:
    - mysterious | ajaib; mengherankan | ဆန်းကြယ်သော
    - 何[なに] も して いない のに 直[なお]った。不思議[ふしぎ] だ。: It fixed itself without my doing anything. How mysterious.
  電波:
    - radio signal | sinyal | ဖုန်းလိုင်း; ရေဒီယိုလှိုင်း
    - 山[やま] の 中[なか] は 電波[でんぱ] が 弱[よわ]い。: The signal is weak in the mountains.
  受信:
    - receiving a message | penerimaan pesan | မက်ဆေ့ချ်လက်ခံခြင်း
    - メール は 送[おく]れる のに、受信[じゅしん]できない。: I can send emails but can't receive them.
  ファイル:
    - file | berkas | ဖိုင်
    - ファイル が 大[おお]きすぎて、送[おく]れません。: The file is too big to send.
  つながる:
    - to be connected | tersambung | ချိတ်ဆက်မိသည်
    - 何度[なんど] かけて も、電話[でんわ] が つながらない。: However often I ring, the call doesn't connect.
  容易:
    - easy (formal) | mudah (formal) | လွယ်ကူသော (အရေးသုံး)
    - 一度[いちど] 失[うしな]った 信用[しんよう] を 戻[もど]す の は 容易[ようい] ではない。: It is not easy to restore trust once it is lost.
  接続:
    - connection | koneksi | ချိတ်ဆက်မှု
    - パソコン を インターネット に 接続[せつぞく]する。: I connect the computer to the internet.
  返信:
    - written reply | balasan pesan | ပြန်စာ
    - この メール に 明日[あした] までに 返信[へんしん]して ください。: Please reply to this email by tomorrow.
  ダウンロード:
    - download | unduh | ဒေါင်းလုဒ်
    - 飛行機[ひこうき] に 乗[の]る 前[まえ] に、映画[えいが] を ダウンロード した。: I downloaded a film before boarding the plane.
  つなぐ:
    - to link; to plug in | menyambungkan | ချိတ်ဆက်သည်
    - カメラ を テレビ に つないで、写真[しゃしん] を 見[み]た。: I linked the camera to the TV and looked at the photos.
  厄介:
    - troublesome | merepotkan | ဒုက္ခများသော
    - 外国[がいこく] で 携帯[けいたい] を なくす と、厄介[やっかい] な こと に なる。: Losing your phone abroad is a troublesome business.
  設定:
    - setting | pengaturan | ဆက်တင်; သတ်မှတ်ခြင်း
    - 音[おと] が 出[で]ない ように 設定[せってい] を 変[か]えた。: I changed the settings so that it makes no sound.
  添付:
    - attaching a file | melampirkan | ပူးတွဲခြင်း
    - メール に 地図[ちず] を 添付[てんぷ]しました。: I have attached a map to the email.
  手段:
    - means | sarana; cara | နည်းလမ်း
    - 電話[でんわ] 以外[いがい] に 連絡[れんらく] の 手段[しゅだん] が ない。: I have no means of contact other than the phone.
  載せる:
    - to post; to put on top | memuat; menaruh di atas | တင်သည်
    - 料理[りょうり] の 写真[しゃしん] を インターネット に 載[の]せた。: I posted a photo of my cooking on the internet.
  しつこい:
    - annoyingly persistent | ngotot; terus mendesak | နားပူနားဆာလုပ်သော
    - 断[ことわ]って も また かかって くる、しつこい 電話[でんわ] だ。: These persistent calls keep coming even when I refuse.
  画面:
    - screen | layar | ဖန်သားပြင်
    - 携帯[けいたい] を 落[お]として、画面[がめん] が 割[わ]れた。: I dropped my phone and the screen cracked.
  印刷:
    - printing | pencetakan | ပုံနှိပ်ခြင်း
    - コンビニ で 書類[しょるい] を 三枚[さんまい] 印刷[いんさつ]した。: I printed three pages of documents at the convenience store.
  解決:
    - solving | penyelesaian | ဖြေရှင်းခြင်း
    - 電話[でんわ] で 聞[き]いたら、問題[もんだい] は すぐ 解決[かいけつ]した。: When I rang and asked, the problem was solved at once.
  載る:
    - to appear in print | dimuat | ဖော်ပြပါရှိသည်
    - この 言葉[ことば] は 辞書[じしょ] に 載[の]って いない。: This word does not appear in the dictionary.
  気軽:
    - casual; without hesitation | santai; tanpa sungkan | ပေါ့ပေါ့ပါးပါး
    - 分[わ]からない こと は 気軽[きがる] に 聞[き]いて ください。: Feel free to ask about anything you don't understand.
  画像:
    - digital image | gambar digital | ဒစ်ဂျစ်တယ်ပုံ
    - 画像[がぞう] が 暗[くら]くて、顔[かお] が よく 見[み]えない。: The image is too dark to see the face well.
  表示:
    - display; labelling | tampilan; label | ဖော်ပြခြင်း
    - 画面[がめん] に 知[し]らない 番号[ばんごう] が 表示[ひょうじ]された。: An unknown number was displayed on the screen.
  詐欺:
    - scam; fraud | penipuan | လိမ်လည်မှု
    - 「お金[かね] を 送[おく]れ」 という 電話[でんわ] は 詐欺[さぎ] だった。: The call telling me to send money was a scam.
  広まる:
    - to spread widely | tersebar luas | ပျံ့နှံ့သည်
    - その うわさ は 一日[いちにち] で 町中[まちじゅう] に 広[ひろ]まった。: The rumour spread all over town in a day.
  一瞬:
    - an instant | sekejap | တစ်ခဏ
    - 写真[しゃしん] は 一瞬[いっしゅん] で 外国[がいこく] に 届[とど]く。: A photo reaches another country in an instant.
  動画:
    - video clip | video | ဗီဒီယို
    - 寝[ね]る 前[まえ] に 猫[ねこ] の 動画[どうが] を 見[み]る。: I watch cat videos before bed.
  文字:
    - written character | huruf | စာလုံး
    - 文字[もじ] が 小[ちい]さくて、読[よ]めません。: The characters are too small to read.
  被害:
    - damage suffered | kerugian | ထိခိုက်နစ်နာမှု
    - 台風[たいふう] で 大[おお]きな 被害[ひがい] が 出[で]た。: The typhoon caused great damage.
  だます:
    - to deceive | menipu | လှည့်စားသည်
    - 親切[しんせつ] そう な 男[おとこ] に だまされて、お金[かね] を 取[と]られた。: I was deceived by a kind-looking man and lost my money.
  同時:
    - the same time | bersamaan | တစ်ပြိုင်နက်
    - 二[ふた]つ の ボタン を 同時[どうじ] に 押[お]して ください。: Press the two buttons at the same time.
  電源:
    - power supply | daya listrik | ပါဝါ
    - 映画館[えいがかん] では 携帯[けいたい] の 電源[でんげん] を 切[き]ります。: I switch my phone off in the cinema.
  数字:
    - digit; figure | angka | ဂဏန်း
    - 好[す]き な 数字[すうじ] を 四[よっ]つ 選[えら]んで ください。: Choose any four digits.
  犯罪:
    - crime | kejahatan | ရာဇဝတ်မှု
    - 自分[じぶん] の 口座[こうざ] を 他人[たにん] に 売[う]る の は 犯罪[はんざい] です。: Selling your bank account to someone else is a crime.
  隠す:
    - to hide something | menyembunyikan | ဖုံးကွယ်သည်
    - 番号[ばんごう] を 見[み]られない ように、手[て] で 隠[かく]した。: I hid the number with my hand so that no one could see it.
  いきなり:
    - without warning | tahu-tahu; mendadak | ဗြုန်းခနဲ
    - 話[はな]して いる 最中[さいちゅう] に、いきなり 電話[でんわ] が 切[き]れた。: In the middle of talking, the line went dead without warning.
  充電:
    - charging a battery | mengisi daya | အားသွင်းခြင်း
    - 寝[ね]て いる 間[あいだ] に 携帯[けいたい] を 充電[じゅうでん]する。: I charge my phone while I sleep.
  記号:
    - symbol | simbol | သင်္ကေတ
    - 地図[ちず] の この 記号[きごう] は 郵便局[ゆうびんきょく] です。: This symbol on the map is a post office.
  速度:
    - rate of speed | kecepatan | အမြန်နှုန်း
    - 夜[よる] に なる と、通信[つうしん] の 速度[そくど] が 落[お]ちる。: The connection speed drops at night.
  切り替える:
    - to switch over | mengalihkan | ပြောင်းလဲအသုံးပြုသည်
    - 画面[がめん] の 言葉[ことば] を 英語[えいご] から 日本語[にほんご] に 切[き]り替[か]えた。: I switched the screen language from English to Japanese.
  いつの間にか:
    - before one knows it | tanpa disadari | မသိလိုက်ခင်မှာပဲ
    - ゲーム を して いたら、いつの間[ま]にか 朝[あさ] に なって いた。: I was playing a game, and before I knew it, it was morning.
  入力:
    - typing in; input | memasukkan data | ရိုက်ထည့်ခြင်း
    - ここ に 名前[なまえ] と 住所[じゅうしょ] を 入力[にゅうりょく]して ください。: Type in your name and address here.
  パスワード:
    - password | kata sandi | စကားဝှက်
    - パスワード は 誰[だれ] にも 教[おし]えて は いけない。: You must not tell anyone your password.
  電子:
    - electronic | elektronik | အီလက်ထရွန်နစ်
    - 紙[かみ] の 辞書[じしょ] より 電子[でんし] 辞書[じしょ] の ほう が 軽[かる]い。: An electronic dictionary is lighter than a paper one.
  見直す:
    - to look over again; to rethink | memeriksa ulang; meninjau | ပြန်စစ်သည်; ပြန်သုံးသပ်သည်
    - 送[おく]る 前[まえ] に、もう一度[いちど] メール を 見直[みなお]した。: I looked over the email again before sending it.
  一体:
    - what on earth | sebenarnya (heran) | ဘယ်လိုများ (အံ့ဩမေး)
    - こんな 時間[じかん] に、一体[いったい] 誰[だれ] から の 電話[でんわ] だろう。: Who on earth can be ringing at this hour?
  検索:
    - online search | pencarian daring | အွန်လိုင်းရှာဖွေခြင်း
    - 店[みせ] の 名前[なまえ] で 検索[けんさく]したら、地図[ちず] が 出[で]た。: I searched for the shop's name and a map came up.
  アプリ:
    - app | aplikasi | အက်ပ်
    - 携帯[けいたい] に 天気[てんき] の アプリ を 入[い]れた。: I put a weather app on my phone.
  最新:
    - the latest | terbaru | နောက်ဆုံးပေါ်
    - 最新[さいしん] の 型[かた] は 高[たか]い ので、去年[きょねん] の を 買[か]った。: The latest model is expensive, so I bought last year's.
  役立つ:
    - to come in useful | bermanfaat | အသုံးဝင်သည်
    - この 地図[ちず] は 旅行[りょこう] で とても 役立[やくだ]った。: This map came in very useful on the trip.
  どうしても:
    - no matter what | bagaimanapun juga | ဘယ်လိုပဲဖြစ်ဖြစ်
    - パスワード が どうしても 思[おも]い出[だ]せない。: I can't remember my password, no matter what I do.
  削除:
    - deletion | penghapusan | ဖျက်ခြင်း
    - 要[い]らない 写真[しゃしん] を 全部[ぜんぶ] 削除[さくじょ]した。: I deleted all the photos I don't need.
  サイト:
    - website | situs web | ဝက်ဘ်ဆိုက်
    - ホテル の サイト から 部屋[へや] を 予約[よやく]した。: I booked a room on the hotel's website.
  活用:
    - making good use of | pemanfaatan | အကျိုးရှိစွာ အသုံးချခြင်း
    - 通勤[つうきん] の 時間[じかん] を 勉強[べんきょう] に 活用[かつよう]して いる。: I make good use of my commute for study.
  固まる:
    - to harden; to freeze up | mengeras; macet | ခဲသည်; စက်ဟန်းသည်
    - 画面[がめん] が 固[かた]まって、何[なに] を 押[お]して も 動[うご]かない。: The screen has frozen and nothing I press works.
  万一:
    - if by any chance | seandainya terjadi | အကယ်၍များ
    - 万一[まんいち] カード を なくしたら、すぐ 電話[でんわ]して ください。: If by any chance you lose the card, ring us at once.
kanji:
  議:
    - debate | berunding | ဆွေးနွေး
    - Using <words> to find where <justice> lies is a <debate>.
  波:
    - wave | gelombang | လှိုင်း
    - When the <skin> of the <water> wrinkles, you get a <wave>.
  接:
    - contact | bersentuhan | ထိစပ်
    - You <stand> up and offer the <woman> your <hand> to make <contact>.
  続:
    - continue | berlanjut | ဆက်လက်
    - As long as there is <thread> on the reel to <sell>, business will <continue>.
  返:
    - give back | mengembalikan | ပြန်ပေး
    - You <oppose> the gift and carry it down the <road> to <give back>.
  印:
    - stamp; mark | cap; tanda | တံဆိပ်; အမှတ်
    - Carve a <slash> and <two> lines on the end of a <rod>, and your <seal> is ready to <stamp>.
  刷:
    - print | mencetak | ပုံနှိပ်
    - Cut the block with a <knife>, spread a <cloth> on it, and press with your <lying body> to <print>.
  決:
    - decide | memutuskan | ဆုံးဖြတ်
    - With no coin to toss, flip your <thumb ring> into the <water> to <decide>.
  害:
    - harm | bahaya; kerugian | ဘေးအန္တရာယ်
    - A <leafy stalk> hangs from the <roof>. Put it in your <mouth> and it will do you <harm>.
  号:
    - number; sign | nomor; tanda | နံပါတ်; အမှတ်အသား
    - The guard points a <bent twig> at you, and his <mouth> calls out your <number>.
  速:
    - fast | cepat | မြန်
    - A courier with a <bundle> of letters tears down the <road>, very <fast>.
  活:
    - lively | hidup; giat | သက်ဝင်လှုပ်ရှား
    - One drop of <water> on a dry <tongue>, and you are <lively> again.
  固:
    - hard; solid | keras; padat | မာကျော
    - Shut in an <enclosure>, <old> bread goes <hard>.
grammar:
  hazu-datta:
    means: was supposed to (but did not) | seharusnya (tetapi tidak jadi) | ဖြစ်ရမှာ (ဒါပေမဲ့ မဖြစ်ခဲ့)
    formation: plain form (な-adjective + な, noun + の) + はず だった
    explain: はず だった tells of a plan or expectation that did not come true. It is often followed by のに or が and what really happened. The past tense goes on はず, while the verb before it usually stays non-past.
    mistake:
      wrong: 荷物[にもつ] は 昨日[きのう] 届[とど]きます はず だった。
      right: 荷物[にもつ] は 昨日[きのう] 届[とど]く はず だった。
      why: はず follows the plain form.
    neighbour:
      〜つもり だった: つもり だった is your own intention. はず だった is what was expected to happen.
    examples:
      - 修理[しゅうり] は 今日[きょう] 終[お]わる <はず だった> が、部品[ぶひん] が まだ 来[こ]ない。: The repair was supposed to be done today, but the part hasn't come.
      - この アプリ は 無料[むりょう] の <はず だった> のに、料金[りょうきん] を 取[と]られた。: This app was supposed to be free, but I was charged.
      - 設定[せってい] は 簡単[かんたん] な <はず でした>。: Setting it up was supposed to be easy.
    exercises:
      - choose:
          朝[あさ] 返信[へんしん] が 来[く]る <はず> だった のに、まだ 来[こ]ない。: A reply was supposed to come this morning, but it still hasn't.
        wrong:
          つもり: A reply cannot have an intention.
          ふり: ふり is pretending.
      - choose:
          今日[きょう] は 休[やす]み <の> はず だった。: Today was supposed to be a day off.
        wrong:
          だ: だ never comes before はず.
          に: A noun is linked to はず with の.
      - type:
          五分[ごふん] で <つながる> はず だった が、一時間[いちじかん] かかった。: It was supposed to connect in five minutes, but it took an hour.
        from: つながります
        why: Use the dictionary form before はず だった.
      - order:
          <母[はは] が / 来[く]る / はず / だった> が、父[ちち] が 来[き]た。: My mother was supposed to come, but my father came.
  to-wa-kagiranai:
    means: not necessarily | belum tentu | ဖြစ်မယ်လို့ ပုံသေ မပြောနိုင်ဘူး
    forms: 限[かぎ]らない 限[かぎ]りません
    formation: plain form + とは 限[かぎ]らない
    explain: とは 限[かぎ]らない says that a common assumption has exceptions. It often comes with words such as いつも and 全部[ぜんぶ]. It does not say that the assumption is always false.
    mistake:
      wrong: 高[たか]い 物[もの] が いい とは 限[かぎ]る。
      right: 高[たか]い 物[もの] が いい とは 限[かぎ]らない。
      why: This pattern exists only in the negative.
    neighbour:
      〜わけ が ない: わけ が ない rules something out. とは 限[かぎ]らない allows that it is often true.
    examples:
      - サイト に 載[の]って いる こと が 正[ただ]しい <とは 限[かぎ]らない>。: What appears on a website is not necessarily right.
      - 最新[さいしん] の 型[かた] が 使[つか]い やすい <とは 限[かぎ]りません>。: The latest model is not necessarily easy to use.
      - 自分[じぶん] は だまされない <とは 限[かぎ]らない>。: There is no guarantee that you won't be deceived yourself.
    exercises:
      - choose:
          若[わか]い 人[ひと] が みんな 機械[きかい] に 強[つよ]い <とは 限[かぎ]らない>。: Not all young people are necessarily good with machines.
        wrong:
          はず だ: はず だ says that they surely are.
          わけ だ: わけ だ means "no wonder".
      - choose:
          山[やま] では、いつも 電話[でんわ] が <つながる> とは 限[かぎ]らない。: In the mountains, calls don't always connect.
        wrong:
          つながって: とは follows a plain form.
          つながり: The stem cannot come before とは.
      - spot:
          有名[ゆうめい] な 店[みせ] が おいしい <とは> 限[かぎ]らない。: A famous restaurant is not necessarily good.
        error: では
        why: The assumption is quoted with と.
      - order:
          明日[あした] も <晴[は]れる / とは / 限[かぎ]らない / よ>。: It won't necessarily be sunny tomorrow too.
  ni-chigainai:
    means: must be; no doubt | pasti | ဖြစ်မှာ အသေအချာပဲ
    forms: 違[ちが]いない 違[ちが]いありません
    formation: plain form (noun or な-adjective without だ) + に 違[ちが]いない
    explain: に 違[ちが]いない is a guess of which you feel certain, even without proof. It is common in writing and in thinking to yourself. In chat, きっと with と 思[おも]う is more usual.
    mistake:
      wrong: この メール は 詐欺[さぎ] だ に 違[ちが]いない。
      right: この メール は 詐欺[さぎ] に 違[ちが]いない。
      why: Drop だ before に 違[ちが]いない.
    neighbour:
      〜はず だ: はず だ is reasoned from facts. に 違[ちが]いない can be pure conviction.
    examples:
      - こんな に 安[やす]い の は 偽物[にせもの] <に 違[ちが]いない>。: Anything this cheap must be a fake.
      - 返信[へんしん] が ない。忙[いそが]しい <に 違[ちが]いない>。: There's no reply. She must be busy.
      - 誰[だれ]か が 設定[せってい] を 変[か]えた <に 違[ちが]いありません>。: Someone must have changed the settings.
    exercises:
      - choose:
          携帯[けいたい] が ない。電車[でんしゃ] に 忘[わす]れた <に 違[ちが]いない>。: My phone is gone. I must have left it on the train.
        wrong:
          わけ が ない: わけ が ない says that it is impossible.
          とは 限[かぎ]らない: This means "not necessarily".
      - choose:
          あの 話[はなし] は <うそ> に 違[ちが]いない。: That story must be a lie.
        wrong:
          うそ だ: だ is dropped here.
          うそ の: No の is needed before に.
      - type:
          電源[でんげん] が 入[はい]らない。<壊[こわ]れた> に 違[ちが]いない。: It won't turn on. It must have broken.
        from: 壊[こわ]れる
        also: こわれている
        why: A guess about what has happened takes the た form.
      - order:
          <電池[でんち] が / なくなった / に / 違[ちが]いない>。: The battery must have run out.
  you-ga-nai:
    means: there is no way to | tidak ada cara untuk | လုပ်စရာ နည်းလမ်း မရှိဘူး
    formation: verb stem + よう が ない
    explain: Here よう means "a way of doing". The pattern says that you cannot do something, however much you want to, because the means are missing. A する noun becomes し よう が ない, often with の before it.
    mistake:
      wrong: 住所[じゅうしょ] が 分[わ]からない ので、送[おく]る よう が ない。
      right: 住所[じゅうしょ] が 分[わ]からない ので、送[おく]り よう が ない。
      why: よう が ない follows the stem, the ます form without ます.
    neighbour:
      〜わけ には いかない: With わけ には いかない you could but must not. With よう が ない you have no method.
    examples:
      - 番号[ばんごう] を 知[し]らない ので、連絡[れんらく] の し <よう が ない>。: I don't know the number, so there is no way to get in touch.
      - ここ まで 壊[こわ]れたら、直[なお]し <よう が ありません>。: When it is this broken, there is no way to fix it.
      - 名前[なまえ] も 分[わ]からない 店[みせ] は 探[さが]し <よう が ない>。: There is no way to look for a shop when you don't even know its name.
    exercises:
      - choose:
          質問[しつもん] の 意味[いみ] が 分[わ]からなくて、<答[こた]え> よう が ない。: I don't understand the question, so there is no way to answer.
        wrong:
          答[こた]える: よう が ない takes the stem.
          答[こた]えて: The て form cannot come before よう.
      - choose:
          道[みち] が ない ので、行[い]き <よう> が ない。: There is no road, so there is no way to get there.
        wrong:
          はず: はず cannot follow a stem.
          わけ: わけ cannot follow a stem.
      - type:
          文字[もじ] が 消[き]えて いて、<読[よ]み> よう が ない。: The letters have faded, so there is no way to read it.
        from: 読[よ]む
        why: The stem of 読[よ]む is 読[よ]み.
      - spot:
          材料[ざいりょう] が なければ、<作[つく]り> よう が ない。: Without ingredients, there is no way to make it.
        error: 作[つく]る
        why: Use the stem before よう が ない.
  ta-tokoro-result:
    means: when I did, I found that | setelah dicoba, ternyata | လုပ်ကြည့်လိုက်တော့
    formation: た form + ところ、 + result in the past
    explain: You do something on purpose, such as asking or checking, and report what you found. The result is in the past and outside your control. It is more formal than たら and suits reports.
    mistake:
      wrong: 店[みせ] に 聞[き]いた ところ、教[おし]えて ください。
      right: 店[みせ] に 聞[き]いたら、教[おし]えて ください。
      why: た ところ reports a result that has already happened, so a request cannot follow.
    neighbour:
      〜た ところ です: At the end of a sentence, た ところ です means "have just done".
    examples:
      - 電源[でんげん] を 切[き]って み<た ところ>、問題[もんだい] は 解決[かいけつ]した。: When I tried turning it off, the problem was solved.
      - 銀行[ぎんこう] に 確認[かくにん]し<た ところ>、詐欺[さぎ] だ と 分[わ]かりました。: When I checked with the bank, I found that it was a scam.
      - 動画[どうが] を 載[の]せ<た ところ>、すぐ に 広[ひろ]まった。: When I posted the video, it spread at once.
    exercises:
      - choose:
          検索[けんさく]した <ところ>、答[こた]え が 見[み]つかった。: When I searched, I found the answer.
        wrong:
          くせに: くせに means a scornful "even though".
          最中[さいちゅう]: 最中[さいちゅう] needs an action in progress.
      - choose:
          原因[げんいん] を <調[しら]べた> ところ、設定[せってい] の ミス でした。: When we looked into the cause, it was a mistake in the settings.
        wrong:
          調[しら]べる: The dictionary form with ところ means "about to".
          調[しら]べて: ところ cannot follow the て form.
      - type:
          先輩[せんぱい] に <頼[たの]んだ> ところ、すぐ 直[なお]して くれた。: When I asked my senior, she fixed it at once.
        from: 頼[たの]む
        why: The action that led to the result is in the た form.
      - spot:
          店[みせ] に <行[い]った> ところ、休[やす]み だった。: When I went to the shop, I found it closed.
        error: 行[い]こう
        why: ところ takes the た form to report a finding.
  nante:
    means: to think that; such a thing as | masa sampai; hal seperti | ဆိုတာ (အံ့ဩ၊ အထင်သေး)
    formation: plain form or noun + なんて
    explain: After a clause, なんて shows surprise or disbelief at it. After a noun, it makes light of the thing or rejects it. It is conversational and replaces は or を.
    mistake:
      wrong: ゲーム を なんて 興味[きょうみ] が ない。
      right: ゲーム なんて 興味[きょうみ] が ない。
      why: なんて follows the noun directly, without を.
    neighbour:
      〜なんか: なんか also belittles a noun, but only なんて can sum up a surprising clause.
    examples:
      - 一瞬[いっしゅん] で データ が 消[き]える <なんて>、信[しん]じられない。: I can't believe that the data could vanish in an instant.
      - お年寄[としよ]り を だます <なんて>、ひどい。: To think of deceiving the elderly! It's terrible.
      - 新[あたら]しい 携帯[けいたい] <なんて> 要[い]らない よ。: I don't need any such thing as a new phone.
    exercises:
      - choose:
          これ が 無料[むりょう] だ <なんて>、びっくり した。: To think that this is free! I was amazed.
        wrong:
          ずつ: ずつ means "each".
          しか: しか means "only" and needs a negative.
      - choose:
          あの 二人[ふたり] が <結婚[けっこん]する> なんて、知[し]らなかった。: I had no idea that those two were getting married.
        wrong:
          結婚[けっこん]しよう: The volitional form would quote a proposal.
          結婚[けっこん]しろ: The command form would quote an order.
      - order:
          <パスワード を / 人[ひと] に 教[おし]える / なんて / 危[あぶ]ない よ>。: Telling people your password is dangerous!
      - spot:
          <勉強[べんきょう]> なんて 嫌[きら]い だ。: I hate studying and all that.
        error: 勉強[べんきょう] が
        why: なんて takes the place of the particle.
passages:
  fake-delivery:
    title: The parcel that never was | Paket yang tak pernah ada | မရှိခဲ့တဲ့ ပါဆယ်ထုပ်
    lines:
      - ¶ 先週[せんしゅう]、「留守[るす] だった ので、荷物[にもつ] を 持[も]って 帰[かえ]りました」 という メール を 受信[じゅしん]した。: Last week I received a message that said, "You were out, so we took your parcel back."
      - その 日[ひ] は ちょうど 母[はは] から の 小包[こづつみ] が 届[とど]く はず だった。: A parcel from my mother was supposed to arrive that very day.
      - 宅配便[たくはいびん] の 会社[かいしゃ] に 違[ちが]いない と 思[おも]い、メール に 載[の]って いた サイト を 開[ひら]いた。: Sure that it must be the courier, I opened the site given in the message.
      - ¶ 画面[がめん] は 本物[ほんもの] と 同[おな]じ で、私[わたし] は 名前[なまえ] を 入力[にゅうりょく]した。: The screen was just like the real one, and I typed in my name.
      - ところが、次[つぎ] に 銀行[ぎんこう] の パスワード を 聞[き]かれて、手[て] が 止[と]まった。: But next it asked for my bank password, and my hand stopped.
      - 荷物[にもつ] を 受[う]け取[と]る のに、一体[いったい] なぜ そんな もの が 必要[ひつよう] な の だろう。: Why on earth would that be needed to receive a parcel?
      - 自分[じぶん] で 番号[ばんごう] を 検索[けんさく]して 会社[かいしゃ] に 電話[でんわ]した ところ、詐欺[さぎ] だ と 分[わ]かった。: When I looked up the number myself and rang the company, I found that it was a scam.
      - ¶ 被害[ひがい] は なかった が、自分[じぶん] が だまされる なんて、考[かんが]えた こと も なかった。: I lost nothing, but I had never imagined that I could be deceived.
      - だまされる の は、機械[きかい] に 弱[よわ]い 人[ひと] だけ とは 限[かぎ]らない。: It is not necessarily only people who are bad with technology who get deceived.
      - 何[なに]か を 楽[たの]しみ に 待[ま]って いる 時[とき] は、誰[だれ] でも 危[あぶ]ない の だ。: Anyone is at risk when they are eagerly waiting for something.
    questions:
      - ask: この 人[ひと] が 初[はじ]め メール を 信[しん]じた の は なぜ です か。
        right: 荷物[にもつ] が 来[く]る 予定[よてい] だった から
        wrong:
          - 自分[じぶん] の 名前[なまえ] が 書[か]いて あった から
          - 会社[かいしゃ] に 電話[でんわ] で 確認[かくにん]した から
          - 母[はは] から 来[き]た メール だった から
        evidence: 2
      - ask: 「そんな もの」 とは 何[なん] です か。
        right: 銀行[ぎんこう] の パスワード
        wrong:
          - 会社[かいしゃ] の 電話[でんわ] 番号[ばんごう]
          - 受[う]け取[と]る 人[ひと] の 名前[なまえ]
          - 母[はは] から の 小包[こづつみ]
        evidence: 5
dialogues:
  silent-phone:
    title: The phone that won't ring | Ponsel yang tak berdering | မမြည်တဲ့ ဖုန်း
    scene: home
    lines:
      - (ono) ミン さん、携帯[けいたい] が 変[へん] な の。ケン から 電話[でんわ] が 来[く]る はず だった のに、全然[ぜんぜん] 鳴[な]らない の よ。: Min, my phone is acting strangely. Ken was supposed to call, but it hasn't rung at all.
      - (min) 充電[じゅうでん] は して あります か。: Is it charged?
      - (ono) した わ よ。故障[こしょう] に 違[ちが]いない わ。先月[せんげつ] 買[か]った のに、もう 壊[こわ]れる なんて。: Yes. It must be faulty. To think it's broken already, when I bought it last month.
      - (min) 故障[こしょう] とは 限[かぎ]りません よ。あ、画面[がめん] の 上[うえ] に 飛行機[ひこうき] の 記号[きごう] が 表示[ひょうじ]されて います ね。: It's not necessarily faulty. Ah, there's an aeroplane symbol displayed at the top of the screen.
      - (ono) それ、旅行[りょこう] の アプリ でしょう？ 北海道[ほっかいどう] へ 行[い]きたくて、今朝[けさ] 押[お]した の。: That's a travel app, isn't it? I want to go to Hokkaido, so I pressed it this morning.
      - (min) これ は 電波[でんぱ] を 止[と]める 設定[せってい] です。これ では、つながり よう が ありません。はい、切[き]り替[か]えました。: It's a setting that stops the signal. There's no way it can connect like this. There, I've switched it over.
      - (ono) あら、ケン から メール が たくさん 来[き]た わ。「心配[しんぱい] だ から、今[いま] から 行[い]く」 だって。: Oh my, lots of messages from Ken. He says, "I'm worried, so I'm coming over."
      - (min) 大丈夫[だいじょうぶ] だ と 返信[へんしん]しましょう か。: Shall I reply that you're all right?
      - (ono) しないで。せっかく 来[く]る ん だ から、庭[にわ] の 仕事[しごと] を 手伝[てつだ]って もらう わ。: Don't. Since he's coming all this way, I'll have him help in the garden.
    questions:
      - ask: 電話[でんわ] が 鳴[な]らなかった の は なぜ です か。
        right: 電波[でんぱ] を 止[と]める 設定[せってい] だった から
        wrong:
          - 充電[じゅうでん] を する の を 忘[わす]れて いた から
          - 旅行[りょこう] の アプリ が 固[かた]まって いた から
          - ケン さん が 連絡[れんらく]しなかった から
        evidence: 6
      - ask: 小野[おの] さん は なぜ 返信[へんしん]しません か。
        right: ケン さん に 来[き]て ほしい から
        wrong:
          - 入力[にゅうりょく] の 方法[ほうほう] が 分[わ]からない から
          - ケン さん に 腹[はら]が立[た]った から
          - 後[あと] で 電話[でんわ] を かけたい から
        evidence: 9
checked: 町中[まちじゅう] 間[あいだ] 何[なん]
