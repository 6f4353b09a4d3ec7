words:
  端末:
    - terminal; handset | gawai; terminal | အသုံးပြုသူ စက်ကိရိယာ
    - 受付[うけつけ] の 端末[たんまつ] に 名前[なまえ] を 入力[にゅうりょく]する。: Enter your name on the terminal at reception.
  機器:
    - equipment | peralatan | စက်ပစ္စည်း
    - 病院[びょういん] に 新[あたら]しい 医療[いりょう] 機器[きき] が 入[はい]った。: The hospital has got new medical equipment.
  性能:
    - performance (of a machine) | performa | စွမ်းဆောင်ရည်
    - この カメラ は 小[ちい]さい が、 性能[せいのう] が いい。: This camera is small but performs well.
  書き込む:
    - to write in; to post | mengisikan; menuliskan | ရေးဖြည့်သည်
    - カレンダー に 予定[よてい] を 書[か]き込[こ]む。: I write my plans in on the calendar.
  回線:
    - line; connection | jalur koneksi | ဆက်သွယ်ရေးလိုင်း
    - 夜[よる] は インターネット の 回線[かいせん] が 遅[おそ]く なる。: The internet connection slows down at night.
  電流:
    - electric current | arus listrik | လျှပ်စီးကြောင်း
    - スイッチ を 入[い]れる と、 電流[でんりゅう] が 流[なが]れる。: Turn on the switch and current flows.
  画期的:
    - ground-breaking | bersifat terobosan | ခေတ်ပြောင်းစေသော
    - 電話[でんわ] は 生活[せいかつ] を 変[か]えた 画期的[かっきてき] な 発明[はつめい] だ。: The telephone was a ground-breaking invention that changed life.
  出力:
    - output | keluaran | ထုတ်ပေးမှု (စက်မှ)
    - パソコン の データ を 紙[かみ] に 出力[しゅつりょく]する。: Output the computer data on paper.
  変換:
    - conversion | konversi | ပုံစံ ပြောင်းပေးခြင်း
    - この キー で ひらがな を 漢字[かんじ] に 変換[へんかん]する。: This key converts hiragana to kanji.
  圧縮:
    - compression | kompresi | ချုံ့ခြင်း
    - 大[おお]きな ファイル は 圧縮[あっしゅく]して から 送[おく]る。: Compress large files before sending them.
  試みる:
    - to attempt | mengupayakan | စမ်းသပ် ကြိုးစားသည်
    - 何度[なんど] も 接続[せつぞく] を 試[こころ]みた が、 だめ だった。: I attempted to connect many times, without success.
  拡張:
    - expansion | perluasan | တိုးချဲ့ခြင်း
    - 狭[せま]い 道路[どうろ] を 拡張[かくちょう]する 工事[こうじ] が 始[はじ]まった。: Work has begun to widen the narrow road.
  縮小:
    - reduction in size | pengecilan | အရွယ် လျှော့ချခြင်း
    - 画面[がめん] に 入[はい]る ように 写真[しゃしん] を 縮小[しゅくしょう]した。: I reduced the photo to fit the screen.
  容量:
    - storage capacity | kapasitas | သိုလှောင်နိုင်စွမ်း
    - 容量[ようりょう] が いっぱい で、 写真[しゃしん] が 保存[ほぞん]できない。: The storage is full, so I cannot save photos.
  勝手に:
    - by itself; without permission | dengan sendirinya; tanpa izin | သူ့အလိုလို; ခွင့်မတောင်းဘဲ
    - 触[さわ]って いない のに、 電源[でんげん] が 勝手[かって]に 切[き]れた。: The power went off by itself without my touching it.
  複数:
    - more than one | lebih dari satu | တစ်ခုထက်ပို
    - 同[おな]じ パスワード を 複数[ふくすう] の サイト で 使[つか]わないで。: Don't use the same password on more than one site.
  録音:
    - sound recording | perekaman suara | အသံသွင်းခြင်း
    - 自分[じぶん] の 声[こえ] を 録音[ろくおん]して、 発音[はつおん] を 確[たし]かめる。: I record my voice and check my pronunciation.
  仕組み:
    - how something works | cara kerja | အလုပ်လုပ်ပုံ
    - ドア は 人[ひと] が 近[ちか]づく と 開[ひら]く 仕組[しく]み だ。: The way the door works is that it opens when someone approaches.
  手早い:
    - deft | cekatan | လက်သွက်သော
    - 彼女[かのじょ] は 仕事[しごと] が 手早[てばや]く、 すぐ 終[お]わらせる。: She is deft at her work and finishes in no time.
  用いる:
    - to employ; to use | mempergunakan | အသုံးချသည်
    - この 工場[こうじょう] では ロボット を 用[もち]いて 検査[けんさ] を 行[おこな]う。: This factory employs robots to carry out inspections.
  投稿:
    - posting | unggahan; kiriman | ပို့စ်တင်ခြင်း
    - 料理[りょうり] の 写真[しゃしん] を インターネット に 投稿[とうこう]した。: I posted a photo of the dish online.
  配信:
    - streaming; distribution | penyiaran daring | အွန်လိုင်း ထုတ်လွှင့်ခြင်း
    - 試合[しあい] は インターネット で 世界[せかい] に 配信[はいしん]される。: The match is streamed to the world online.
  流出:
    - leak; outflow | kebocoran | ပေါက်ကြားခြင်း
    - 顧客[こきゃく] の 情報[じょうほう] が 外部[がいぶ] に 流出[りゅうしゅつ]した。: Client information was leaked to outsiders.
  普及:
    - spread into common use | meluasnya pemakaian | တွင်ကျယ်လာခြင်း
    - スマホ が 普及[ふきゅう]して、 今[いま] は 誰[だれ] でも 持[も]って いる。: Smartphones have spread, and now everyone has one.
  先端:
    - tip; cutting edge | ujung; terdepan | ထိပ်ဖျား; ရှေ့ဆုံးတန်း
    - ペン の 先端[せんたん] で 画面[がめん] を 軽[かる]く 押[お]す。: Press the screen lightly with the tip of the pen.
  開発:
    - development | pengembangan | တီထွင် ဖော်ထုတ်ခြင်း
    - エマ は 新[あたら]しい アプリ を 開発[かいはつ]して いる。: Emma is developing a new app.
  備わる:
    - to be built in; to come with | terpasang; dimiliki | ပါရှိပြီး ဖြစ်သည်
    - この 時計[とけい] には 電話[でんわ] の 機能[きのう] も 備[そな]わって いる。: This watch also comes with a phone function.
  知能:
    - intelligence | kecerdasan | ဉာဏ်ရည်ဉာဏ်သွေး
    - 猿[さる] は 知能[ちのう] が 高[たか]く、 道具[どうぐ] も 使[つか]う。: Monkeys are highly intelligent and even use tools.
  録画:
    - video recording | perekaman video | ရုပ်သံ ဖမ်းယူခြင်း
    - 見[み]たい ドラマ を 録画[ろくが]して おいた。: I recorded the drama that I wanted to watch.
  構造:
    - structure | struktur | တည်ဆောက်ပုံ
    - この 機械[きかい] は 構造[こうぞう] が 単純[たんじゅん] で、 壊[こわ]れ にくい。: This machine has a simple structure and rarely breaks.
  鮮明:
    - sharp; vivid | tajam dan jelas | ကြည်လင် ပြတ်သားသော
    - 映像[えいぞう] が 鮮明[せんめい] で、 小[ちい]さな 字[じ] まで 読[よ]める。: The picture is so sharp that you can read even small print.
  不具合:
    - glitch | gangguan teknis | စက် အလုပ်မမှန်မှု
    - アプリ に 不具合[ふぐあい] が あり、 画面[がめん] が 止[と]まる。: The app has a glitch, and the screen freezes.
  実用:
    - practical use | penggunaan praktis | လက်တွေ့ အသုံး
    - この ロボット は まだ 遅[おそ]くて、 実用[じつよう] には 向[む]かない。: This robot is still too slow for practical use.
  打ち込む:
    - to key in; to throw oneself into | mengetikkan; menekuni | ရိုက်ထည့်သည်; စိတ်နှစ်လုပ်သည်
    - キーボード で 数字[すうじ] を 打[う]ち込[こ]む。: Key in the figures on the keyboard.
  システム:
    - system | sistem | စနစ်
    - 予約[よやく] の システム が 故障[こしょう]して いる。: The booking system is down.
  アクセス:
    - access | akses | ဝင်ရောက် အသုံးပြုခြင်း
    - この ページ に アクセスする には パスワード が 要[い]る。: You need a password to access this page.
  無限:
    - infinite | tak terbatas | အကန့်အသတ်မဲ့
    - 資源[しげん] は 無限[むげん] ではなく、 いつか なくなる。: Resources are not infinite and will run out one day.
  液晶:
    - liquid crystal display | layar LCD | အယ်လ်စီဒီ ဖန်သားပြင်
    - スマホ を 落[お]として、 液晶[えきしょう] が 割[わ]れた。: I dropped my phone and cracked the display.
  半導体:
    - semiconductor | semikonduktor | တစ်ပိုင်းလျှပ်ကူးပစ္စည်း
    - 半導体[はんどうたい] が 不足[ふそく]して、 パソコン が 作[つく]れない。: Computers cannot be made for lack of semiconductors.
  接触:
    - contact | kontak; sentuhan | ထိတွေ့ခြင်း
    - 電池[でんち] の 接触[せっしょく] が 悪[わる]くて、 時々[ときどき] 止[と]まる。: The battery makes poor contact, so it sometimes stops.
  組み込む:
    - to build in | menanamkan; memasukkan | ထည့်သွင်း တပ်ဆင်သည်
    - 眼鏡[めがね] に 小[ちい]さな カメラ を 組[く]み込[こ]んだ。: They built a tiny camera into the glasses.
  初期:
    - early stage | tahap awal | အစောပိုင်းကာလ
    - 初期[しょき] の コンピューター は 部屋[へや] ほど 大[おお]きかった。: Early computers were as big as a room.
  自動的:
    - automatic | otomatis | အလိုအလျောက်
    - 書[か]いた 文章[ぶんしょう] は 自動的[じどうてき] に 保存[ほぞん]される。: What you write is saved automatically.
  暗号:
    - secret code | sandi | လျှို့ဝှက်ကုဒ်
    - 他人[たにん] に 読[よ]まれない ように、 データ を 暗号[あんごう] に 変[か]える。: Data is turned into code so that others cannot read it.
  転換:
    - changeover; shift | peralihan | လမ်းကြောင်း ပြောင်းခြင်း
    - 会社[かいしゃ] は 方針[ほうしん] を 大[おお]きく 転換[てんかん]した。: The company made a major shift in policy.
  瞬く間に:
    - in the blink of an eye | dalam sekejap mata | မျက်စိတစ်မှိတ်အတွင်း
    - その 動画[どうが] は 瞬[またた]く間[ま]に 世界[せかい] に 広[ひろ]がった。: The video spread round the world in the blink of an eye.
  導入:
    - bringing in; adoption | penerapan | စတင် ကျင့်သုံးခြင်း
    - 店[みせ] に 新[あたら]しい レジ を 導入[どうにゅう]した。: We brought in new tills at the shop.
  革新:
    - innovation | inovasi | ဆန်းသစ် ပြောင်းလဲမှု
    - 技術[ぎじゅつ] の 革新[かくしん] で、 働[はたら]き方[かた] が 変[か]わった。: Innovation in technology has changed how we work.
  周波数:
    - frequency | frekuensi | ကြိမ်နှုန်း
    - ラジオ の 周波数[しゅうはすう] を ニュース の 放送[ほうそう] に 合[あ]わせる。: Tune the radio to the frequency of the news broadcast.
  途絶える:
    - to cease; to be lost | terhenti sama sekali | လုံးဝ ပြတ်သွားသည်
    - 嵐[あらし] で 船[ふね] との 通信[つうしん] が 途絶[とだ]えた。: Communication with the ship was lost in the storm.
  説明書:
    - instruction manual | buku petunjuk | အသုံးပြုနည်း လက်စွဲ
    - 使[つか]う 前[まえ] に 説明書[せつめいしょ] を よく 読[よ]んで ください。: Read the manual carefully before use.
  進化:
    - evolution | evolusi | ဆင့်ကဲ တိုးတက်ခြင်း
    - 生物[せいぶつ] は 長[なが]い 時間[じかん] を かけて 進化[しんか]した。: Living things evolved over a long time.
  改良:
    - improvement (of a product) | penyempurnaan | ပိုကောင်းအောင် ပြုပြင်ခြင်း
    - 部品[ぶひん] を 改良[かいりょう]して、 音[おと] を 小[ちい]さく した。: We improved a part and made it quieter.
  携帯:
    - mobile phone; carrying | ponsel; membawa | လက်ကိုင်ဖုန်း; ဆောင်ထားခြင်း
    - 家[いえ] に いない 時[とき] は、 携帯[けいたい] に 電話[でんわ]して ください。: When I am not at home, call my mobile.
  手っ取り早い:
    - quick and easy | cepat dan praktis | မြန်ဆန် လွယ်ကူသော
    - 調[しら]べる より、 人[ひと] に 聞[き]く ほう が 手[て]っ取[と]り早[ばや]い。: Asking someone is quicker and easier than looking it up.
  手動:
    - manual operation | manual | လက်ဖြင့် ထိန်းချုပ်ခြင်း
    - 停電[ていでん] の 時[とき] は、 ドア を 手動[しゅどう] で 開[あ]ける。: In a power cut, open the door manually.
  読み上げる:
    - to read aloud | membacakan | အသံထွက် ဖတ်ပြသည်
    - この アプリ は 画面[がめん] の 文字[もじ] を 読[よ]み上[あ]げて くれる。: This app reads the text on the screen aloud.
  通用:
    - being accepted; holding good | berlaku | အသုံးဝင် တည်မြဲခြင်း
    - 古[ふる]い 方法[ほうほう] は 今[いま] の 時代[じだい] には 通用[つうよう]しない。: The old methods do not work in this day and age.
  系統:
    - network; line | jaringan; garis | ကွန်ရက်စနစ်; အနွယ်
    - 故障[こしょう] の 原因[げんいん] は 電気[でんき] の 系統[けいとう] に あった。: The cause of the breakdown lay in the electrical system.
  暇潰し:
    - killing time | pengisi waktu | အချိန်ဖြုန်းခြင်း
    - 電車[でんしゃ] を 待[ま]つ 暇潰[ひまつぶ]し に ゲーム を する。: I play games to kill time while waiting for the train.
kanji:
  枝:
    - branch | dahan | သစ်ကိုင်း
    - The part of a <tree> that can <support> a swing is a <branch>.
  晩:
    - nightfall | malam | ညချမ်း
    - The <sun> is <exempt> from work after <nightfall>.
  紹:
    - introduce | memperkenalkan | မိတ်ဆက်
    - <Summon> two strangers and tie a <thread> between them to <introduce> them.
  齢:
    - age | usia | အသက်အရွယ်
    - At the vet's <command> the horse shows each <tooth>, and so its <age>.
  叫:
    - shout | berteriak | အော်ဟစ်
    - Hanging from a <twisted rope>, you open your <mouth> and <shout>.
  拡:
    - enlarge | memperbesar | ချဲ့
    - Spread your <hand> <wide> on the screen to <enlarge> the picture.
  複:
    - duplicate | ganda | ထပ်ပွား
    - Pack the same <clothes> again for the <way back>, each item a <duplicate>.
  普:
    - universal | umum | အများနှင့်ဆိုင်
    - All may <line up> under the <sun>, for its light is <universal>.
  限:
    - limit | batas | အကန့်အသတ်
    - However hard you <stare>, the <hill> is the <limit> of your view.
  液:
    - liquid | cairan | အရည်
    - <Water> gathers on the leaves at <night> in beads of <liquid>.
  触:
    - touch | menyentuh | ထိ
    - An <insect> puts out a little <horn> to <touch> things.
  革:
    - leather; reform | kulit; pembaruan | သားရေ; ပြုပြင်ပြောင်းလဲ
    - Stretch <one> hide in the <middle> of the yard for <twenty> days, and it becomes <leather>.
  潰:
    - crush | meremukkan | ချေမွ
    - A wall of <water> falls on all that is <precious>, to <crush> it.
grammar:
  nomi-narazu:
    means: not only … but also | tidak hanya … tetapi juga | သာမက
    forms: ならず
    formation: noun or plain form + のみ ならず (な-adjective + である)
    explain: Says that something extends beyond the first item to another, usually marked with も. It is a written, formal equivalent of だけ でなく.
    mistake:
      wrong: 若者[わかもの] の のみ ならず、 高齢者[こうれいしゃ] も 使[つか]う。
      right: 若者[わかもの] のみ ならず、 高齢者[こうれいしゃ] も 使[つか]う。
      why: のみ follows a noun directly.
    neighbour:
      〜どころ か: どころ か rejects the first item; のみ ならず keeps it and adds another.
    examples:
      - この 端末[たんまつ] は 録音[ろくおん] <のみ ならず>、 録画[ろくが] も できる。: This device can record not only sound but also video.
      - 半導体[はんどうたい] は 携帯[けいたい] <のみ ならず>、 車[くるま] にも 用[もち]いられる。: Semiconductors are used not only in phones but also in cars.
      - 映像[えいぞう] が 鮮明[せんめい] である <のみ ならず>、 音[おと] も いい。: Not only is the picture sharp, but the sound is good too.
    exercises:
      - choose:
          名前[なまえ] <のみ ならず>、 住所[じゅうしょ] も 流出[りゅうしゅつ]した。: Not only names but also addresses were leaked.
        wrong:
          は 別[べつ] と して: This would set the names aside.
          を 頼[たよ]り に: This means “relying on”.
      - choose:
          性能[せいのう] が <高[たか]い> のみ ならず、 値段[ねだん] も 安[やす]い。: It is not only high in performance but also cheap.
        wrong:
          高[たか]く: Use the plain form.
          高[たか]くて: The て-form cannot take のみ ならず.
      - spot:
          国内[こくない] のみ ならず、 海外[かいがい] <にも> 普及[ふきゅう]した。: It has spread not only at home but also abroad.
        error: しか
        why: The second item is added with も.
      - type:
          文字[もじ] を <表示[ひょうじ]する> のみ ならず、 読[よ]み上[あ]げる こと も できる。: It not only displays text but can also read it aloud.
        from: 表示[ひょうじ]します
        why: Use the plain form before のみ.
  no-ue-dewa:
    means: on paper; according to | di atas (kertas); menurut | အရတော့
    formation: noun + の 上[うえ] では
    explain: Limits a statement to what figures, documents or a calendar show. It often hints that reality is different.
    mistake:
      wrong: 計算[けいさん] な 上[うえ] では、 間[ま]に合[あ]う。
      right: 計算[けいさん] の 上[うえ] では、 間[ま]に合[あ]う。
      why: A noun takes の before 上[うえ].
    neighbour:
      〜た 上[うえ] で: After a past verb, 上[うえ] で means “after first doing”.
    examples:
      - 計算[けいさん] <の 上[うえ] では>、 容量[ようりょう] は 足[た]りる はず だ。: By our calculations, the capacity should be enough.
      - データ <の 上[うえ] では>、 不具合[ふぐあい] は 減[へ]って いる。: According to the data, glitches are decreasing.
      - 理論[りろん] <の 上[うえ] では> 可能[かのう] だ が、 実用[じつよう] は まだ 先[さき] だ。: It is possible in theory, but practical use is some way off.
    exercises:
      - choose:
          書類[しょるい] <の 上[うえ] では>、 導入[どうにゅう] は 終[お]わって いる。: On paper, the roll-out is complete.
        wrong:
          の あまり: This gives an extreme feeling as a cause.
          の くせ に: This is a scornful “even though”.
      - choose:
          カレンダー の <上[うえ]> では もう 春[はる] だ。: According to the calendar, it is already spring.
        wrong:
          末[すえ]: This marks the end of a long process.
          折[おり]: This means “occasion”.
      - spot:
          数字[すうじ] <の> 上[うえ] では、 性能[せいのう] は 同[おな]じ だ。: Going by the figures, the performance is the same.
        error: を
        why: の links the noun to 上[うえ].
      - order:
          <地図[ちず] / の / 上[うえ] / では> 近[ちか]い が、 歩[ある]く と 遠[とお]い。: It is close on the map, but a long way on foot.
  to-wa-iu-mono-no:
    means: that said; although it is true that | meskipun dikatakan | လို့ ဆိုပေမဲ့လည်း
    forms: ものの
    formation: plain form or noun + とは いう ものの
    explain: Admits that something is true, then says that reality falls short of what it suggests. It can also open a sentence, meaning “that said”.
    mistake:
      wrong: 便利[べんり] な とは いう=言う ものの、 高[たか]い。
      right: 便利[べんり] とは いう=言う ものの、 高[たか]い。
      why: な does not come before と.
    neighbour:
      〜ものの: Plain ものの cannot follow a bare noun; とは いう ものの can, and questions the label itself.
    examples:
      - 自動[じどう] <とは いう=言う ものの>、 最初[さいしょ] の 設定[せってい] は 手動[しゅどう] だ。: Although it is called automatic, the first set-up is manual.
      - 改良[かいりょう]された <とは いう=言う ものの>、 まだ 重[おも]い。: Although it has been improved, it is still heavy.
      - 技術[ぎじゅつ] が 進化[しんか]した <とは いう=言う ものの>、 人[ひと] の 確認[かくにん] は 必要[ひつよう] だ。: Technology has evolved, it is true, but a human check is needed.
    exercises:
      - choose:
          説明書[せつめいしょ] が ある <とは いう=言う ものの>、 英語[えいご] で 読[よ]めない。: Although there is a manual, it is in English and I cannot read it.
        wrong:
          おかげで: This gives the cause of a good result.
          こと だ し: This backs up a proposal.
      - choose:
          画期的[かっきてき] とは いう=言う ものの、 <あまり 売[う]れて いない>。: Although it is called ground-breaking, it is not selling much.
        wrong:
          よく 売[う]れて いる: The second half must go against expectation.
          ぜひ 買[か]い なさい: A command does not follow this pattern.
      - type:
          操作[そうさ] に <慣[な]れた> とは いう=言う ものの、 時々[ときどき] 間違[まちが]える。: Although I have got used to the controls, I sometimes slip.
        from: 慣[な]れる
        why: Use the plain past for what has already happened.
      - order:
          <暇潰[ひまつぶ]し / とは / いう=言う / ものの>、 つい 本気[ほんき] に なる。: Although it is just to kill time, I end up taking it seriously.
  you-ni-yotte-wa:
    means: depending on how you | tergantung cara | လုပ်ပုံပေါ် မူတည်ပြီး
    formation: verb stem + よう に よって は
    explain: Says that a different way of doing or seeing something can give a different result. Here よう means “way”, and follows the stem.
    mistake:
      wrong: 使[つか]う よう に よって は 危険[きけん] だ。
      right: 使[つか]い よう に よって は 危険[きけん] だ。
      why: This よう follows the stem.
    neighbour:
      〜次第[しだい] で: 次第[しだい] で follows any deciding factor; this pattern is only about the manner.
    examples:
      - 便利[べんり] な 機器[きき] も、 使[つか]い <よう に よって は> 危険[きけん] だ。: Even handy equipment can be dangerous, depending on how you use it.
      - 考[かんが]え <よう に よって は>、 この 失敗[しっぱい] も チャンス だ。: Depending on how you think of it, this failure is a chance too.
      - その 投稿[とうこう] は、 読[よ]み <よう に よって は> 悪口[わるぐち] に なる。: Depending on how you read it, that post is an insult.
    exercises:
      - choose:
          <やり> よう に よって は、 もっと 圧縮[あっしゅく]できる。: Depending on how you do it, it can be compressed further.
        wrong:
          やる: This よう follows the stem.
          やって: The て-form cannot take よう.
      - choose:
          この 形[かたち] は、 見[み] <よう に よって は> 猫[ねこ] に 見[み]える。: Depending on how you look at it, this shape resembles a cat.
        wrong:
          よう が なくて: This says that there is no way to look.
          も しないで: This means “without even looking”.
      - type:
          <頼[たの]み> よう に よって は、 手伝[てつだ]って くれる かもしれない。: Depending on how you ask, she might help.
        from: 頼[たの]む
        why: Use the stem before よう.
      - spot:
          冗談[じょうだん] も、 聞[き]き よう <に> よって は 皮肉[ひにく] だ。: Depending on how you hear it, even a joke is sarcasm.
        error: を
        why: よって always takes に.
  ba-dake:
    means: the more …, that much more | sebanyak …, sebanyak itu pula | လုပ်သလောက်
    formation: ば-form + the same word in plain form + だけ
    explain: Says that a result grows in exact proportion to what you put in. The same verb or adjective is said twice; the second verb may be past.
    mistake:
      wrong: 使[つか]えば 買[か]う だけ 慣[な]れる。
      right: 使[つか]えば 使[つか]う だけ 慣[な]れる。
      why: Repeat the same verb.
    neighbour:
      〜ば 〜ほど: ほど describes a general tendency; だけ stresses a matching amount.
    examples:
      - この アプリ は <使[つか]えば 使[つか]う だけ>、 変換[へんかん] が 正確[せいかく] に なる。: The more you use this app, the more accurate its conversion gets.
      - 回線[かいせん] は <速[はや]ければ 速[はや]い だけ>、 料金[りょうきん] も 高[たか]い。: The faster the connection, the higher the charge.
      - <録画[ろくが]すれば した だけ>、 残[のこ]り の 容量[ようりょう] が 減[へ]る。: The remaining storage falls by as much as you record.
    exercises:
      - choose:
          機能[きのう] を 増[ふ]やせば <増[ふ]やす> だけ、 構造[こうぞう] は 複雑[ふくざつ] に なる。: The more functions you add, the more complex the structure gets.
        wrong:
          減[へ]らす: The same verb must be repeated.
          増[ふ]やそう: The volitional cannot take だけ.
      - choose:
          練習[れんしゅう]すれば する <だけ>、 速[はや]く 打[う]ち込[こ]める。: The more you practise, the faster you can key things in.
        wrong:
          しか: しか needs a negative.
          まで: まで marks an end point.
      - type:
          <待[ま]てば> 待[ま]つ だけ、 値段[ねだん] は 下[さ]がる。: The longer you wait, the lower the price.
        from: 待[ま]つ
        why: The first verb is in the ば-form.
      - spot:
          導入[どうにゅう] は <早[はや]ければ> 早[はや]い だけ、 効果[こうか] が 大[おお]きい。: The sooner it is brought in, the greater the effect.
        error: 早[はや]くて
        why: The first adjective is in the ば-form.
passages:
  sensors:
    title: What the machine cannot hear | Yang tak terdengar oleh mesin | စက် မကြားနိုင်တဲ့ အရာ
    lines:
      - ¶ 半年[はんとし] 前[まえ]、 さくらホーム に 新[あたら]しい システム が 導入[どうにゅう]された。: Six months ago a new system was brought in at Sakura Home.
      - ベッド に 組[く]み込[こ]まれた 機器[きき] が、 呼吸[こきゅう] のみ ならず、 眠[ねむ]って いる かどうか も 自動的[じどうてき] に 記録[きろく]する。: Equipment built into the beds automatically records not only breathing but also whether someone is asleep.
      - 異常[いじょう] が あれば、 私[わたし] たち の 端末[たんまつ] が 鳴[な]る 仕組[しく]み だ。: The way it works is that our handsets ring if anything is wrong.
      - 初期[しょき] には 不具合[ふぐあい] も あった が、 改良[かいりょう]されて、 夜[よる] に 部屋[へや] を 回[まわ]る 回数[かいすう] は 半分[はんぶん] に なった。: There were glitches early on, but it was improved, and our night rounds were halved.
      - ¶ ある 朝[あさ]、 青木[あおき] さん が 「最近[さいきん]、 夜[よる] が 長[なが]い」 と 言[い]った。: One morning Mr Aoki said, “The nights are long lately.”
      - データ の 上[うえ] では、 健康[けんこう] に 問題[もんだい] は ない。: According to the data, there was nothing wrong with his health.
      - よく 聞[き]く と、 以前[いぜん] は 夜中[よなか] に 回[まわ]って くる 私[わたし] たち と 少[すこ]し 話[はな]す の が 楽[たの]しみ だった のだ と 言[い]う。: When I asked more, he said that he used to look forward to a few words with us on our night rounds.
      - 性能[せいのう] が 高[たか]い とは いう=言う ものの、 寂[さび]しさ を 測[はか]る 機能[きのう] は 備[そな]わって いない。: High-performing though it is, it has no function for measuring loneliness.
      - ¶ だから と 言[い]って、 昔[むかし] の 方法[ほうほう] に 戻[もど]す べき だ とは 思[おも]わない。: That does not make me think we should go back to the old way.
      - 機械[きかい] に 任[まか]せれば 任[まか]せる だけ、 私[わたし] たち には 時間[じかん] が できる から だ。: For the more we leave to the machine, the more time we gain.
      - 今[いま] は 画面[がめん] で 起[お]きて いる 人[ひと] を 確[たし]かめ、 その 部屋[へや] へ 話[はな]し に 行[い]って いる。: Now we check on the screen who is awake, and go to that room for a talk.
      - 技術[ぎじゅつ] は、 使[つか]い よう に よって は、 人[ひと] と 人[ひと] を 近[ちか]づける こと も できる のだ。: Depending on how it is used, technology can also bring people closer.
    questions:
      - ask: 青木[あおき] さん が 「夜[よる] が 長[なが]い」 と 言[い]った の は なぜ です か。
        right: 夜[よる] に 人[ひと] と 話[はな]す 機会[きかい] が 減[へ]った から
        wrong:
          - 端末[たんまつ] の 音[おと] で 目[め] が 覚[さ]める から
          - 呼吸[こきゅう] が 苦[くる]しくて 眠[ねむ]れない から
          - ベッド の 機器[きき] に 不具合[ふぐあい] が ある から
        evidence: 7
      - ask: この 人[ひと] の 考[かんが]え に 合[あ]う もの は どれ です か。
        right: 機械[きかい] で できた 時間[じかん] を、 人[ひと] と 接[せっ]する の に 使[つか]う と いい。
        wrong:
          - 機械[きかい] を やめて、 前[まえ] の ように 全部[ぜんぶ] の 部屋[へや] を 回[まわ]る と いい。
          - 機械[きかい] を 改良[かいりょう]して、 気持[きも]ち も 測[はか]れる ように する と いい。
          - 機械[きかい] に 任[まか]せて、 夜[よる] は 部屋[へや] に 入[はい]らない ほう が いい。
        evidence: 11
dialogues:
  setup:
    title: It keeps cutting out | Selalu mati sendiri | ခဏခဏ ပိတ်သွားတယ်
    scene: restaurant
    lines:
      - (min) エマ さん、 店[みせ] の 端末[たんまつ] が 勝手[かって]に 切[き]れる んです。 回線[かいせん] の 問題[もんだい] でしょう か。: Emma, the restaurant's terminal keeps switching off by itself. Is it the connection?
      - (emma) 見[み]せて。 アクセス は できる し、 容量[ようりょう] も 十分[じゅうぶん] ね。 あ、 コード の 接触[せっしょく] が 悪[わる]くて、 充電[じゅうでん]できて いない。: Show me. It has access, and plenty of storage. Oh, the cable makes poor contact, so it is not charging.
      - (min) 新[あたら]しい 端末[たんまつ] を 買[か]う ほう が 手[て]っ取[と]り早[ばや]い です か。: Would it be quicker to buy a new terminal?
      - (emma) 古[ふる]い とは いう=言う ものの、 まだ 使[つか]える よ。 コード だけ 交換[こうかん]すれば いい。 パスワード は？: It is old, true, but still usable. Just change the cable. What is the password?
      - (min) 液晶[えきしょう] の 横[よこ] に 貼[は]って あります。: It is stuck next to the display.
      - (emma) それ は だめ。 店[みせ] のみ ならず、 客[きゃく] の 情報[じょうほう] も 流出[りゅうしゅつ]する よ。 コード を 買[か]い に 行[い]く 前[まえ] に 変[か]えて。: That won't do. Not only the restaurant's information but the customers' could leak. Change it before you go to buy the cable.
      - (min) すぐ やります。 でも、 ミャンマー の 文字[もじ] で 書[か]いた ので、 誰[だれ] も 読[よ]めません よ。: I will do it now. But I wrote it in Myanmar script, so nobody can read it.
      - (emma) その 暗号[あんごう] は 通用[つうよう]しない な。 携帯[けいたい] を 向[む]けたら、 ほら、 読[よ]み上[あ]げて くれた。: That code won't work. I pointed my phone at it and, look, it read it aloud.
    questions:
      - ask: 端末[たんまつ] が 切[き]れる 原因[げんいん] は 何[なん] です か。
        right: 充電[じゅうでん] が できて いない こと
        wrong:
          - 回線[かいせん] が 遅[おそ]い こと
          - 容量[ようりょう] が 足[た]りない こと
          - 液晶[えきしょう] が 割[わ]れて いる こと
        evidence: 2
      - ask: 男[おとこ]の人[ひと] は まず 何[なに] を します か。
        right: パスワード を 変[か]える。
        wrong:
          - コード を 買[か]い に 行[い]く。
          - 端末[たんまつ] を 注文[ちゅうもん]する。
          - 客[きゃく] の 情報[じょうほう] を 消[け]す。
        evidence: 6
checked: 何[なん]
