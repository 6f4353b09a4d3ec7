words:
  用件:
    - the matter in hand | keperluan | အကြောင်းကိစ္စ
    - どの ような ご 用件[ようけん] でしょう か。: May I ask what it is about?
  打ち合わせ:
    - planning meeting | rapat persiapan | ကြိုတင်ညှိနှိုင်းပွဲ
    - 二時[にじ] から 来月[らいげつ] の 祭[まつ]り の 打[う]ち合[あ]わせ が ある。: There is a planning meeting at two for next month's festival.
  次回:
    - next time | kali berikutnya | နောက်တစ်ကြိမ်
    - 次回[じかい] の 会議[かいぎ] は 来週[らいしゅう] の 火曜日[かようび] です。: The next meeting is on Tuesday next week.
  承る:
    - to take an order or message (humble) | menerima pesan (merendah) | လက်ခံမှတ်သားသည် (နှိမ့်ချ)
    - ご 予約[よやく] は 私[わたし] が 承[うけたまわ]ります。: I will take your reservation.
  控える:
    - to refrain; to note down | menahan diri; mencatat | ရှောင်ကြဉ်သည်; မှတ်ထားသည်
    - 電車[でんしゃ] の 中[なか] では、電話[でんわ] を 控[ひか]えて ください。: Please refrain from making calls on the train.
  訪問:
    - a visit | kunjungan | သွားရောက်တွေ့ဆုံခြင်း
    - 午後[ごご] は お客様[きゃくさま] の 会社[かいしゃ] を 訪問[ほうもん]します。: This afternoon I will visit a client's company.
  先日:
    - the other day | tempo hari | ဟိုတစ်နေ့က
    - 先日[せんじつ] は お 菓子[かし] を ありがとうございました。: Thank you for the sweets the other day.
  弊社:
    - our company (humble) | perusahaan kami | ကျွန်ုပ်တို့ ကုမ္ပဏီ
    - こちら が 弊社[へいしゃ] の 新[あたら]しい 製品[せいひん] でございます。: This is our company's new product.
  存じる:
    - to know; to think (humble) | tahu; merasa (merendah) | သိသည်; ထင်သည် (နှိမ့်ချ)
    - その こと は よく 存[ぞん]じて おります。: I am well aware of that.
  申し訳ない:
    - deeply sorry | sangat menyesal; mohon maaf | အလွန်အားနာမိသော
    - 一時間[いちじかん] も 待[ま]たせて、本当[ほんとう] に 申[もう]し訳[わけ]ない。: I am deeply sorry to have kept you waiting a whole hour.
  来客:
    - visitor | tamu yang datang | လာရောက်သော ဧည့်သည်
    - 三時[さんじ] に 来客[らいきゃく] が ある ので、お茶[ちゃ] を 用意[ようい]して。: We have a visitor at three, so get some tea ready.
  翌日:
    - the following day | keesokan harinya | နောက်တစ်နေ့
    - 注文[ちゅうもん]した 翌日[よくじつ] に 商品[しょうひん] が 届[とど]いた。: The goods arrived the day after I ordered them.
  御社:
    - your company (respectful) | perusahaan Anda | လူကြီးမင်းတို့ ကုမ္ပဏီ
    - 明日[あした] 十時[じゅうじ] に 御社[おんしゃ] へ 伺[うかが]います。: I will come to your company at ten tomorrow.
  お目にかかる:
    - to meet (humble) | bertemu (merendah) | တွေ့ဆုံခွင့်ရသည်
    - 社長[しゃちょう] に お目[め]にかかる の は 初[はじ]めて です。: This is my first time meeting the president.
  適切:
    - appropriate | tepat; sesuai | သင့်လျော်မှန်ကန်သော
    - 相手[あいて] に よって、適切[てきせつ] な 言葉[ことば] を 選[えら]ぶ。: Choose words that are appropriate to the listener.
  応対:
    - dealing with callers | melayani tamu | ဧည့်ခံပြောဆိုခြင်း
    - 受付[うけつけ] の 人[ひと] の 応対[おうたい] が とても 丁寧[ていねい] だった。: The receptionist dealt with me very politely.
  昨年:
    - last year (formal) | tahun lalu (formal) | ယမန်နှစ်
    - 昨年[さくねん] は 大変[たいへん] お 世話[せわ] に なりました。: Thank you for all your help last year.
  宛先:
    - recipient's address | alamat tujuan | လက်ခံသူလိပ်စာ
    - 宛先[あてさき] を 間違[まちが]えて、手紙[てがみ] が 戻[もど]って きた。: I got the address wrong and the letter came back.
  取り次ぐ:
    - to put a call through | meneruskan telepon | ဖုန်းလွှဲပေးသည်
    - お客様[きゃくさま] から の 電話[でんわ] を 課長[かちょう] に 取[と]り次[つ]いだ。: I put a client's call through to the section chief.
  上品:
    - refined; elegant | anggun; halus | ယဉ်ကျေးသိမ်မွေ့သော
    - あの 方[かた] は 話[はな]し方[かた] が 静[しず]か で 上品[じょうひん] だ。: She has a quiet, refined way of speaking.
  取引:
    - business dealings | transaksi bisnis | အရောင်းအဝယ်
    - あの 会社[かいしゃ] とは 十年[じゅうねん] 前[まえ] から 取引[とりひき] が ある。: We have had dealings with that company for ten years.
  正午:
    - noon | tengah hari | မွန်းတည့်
    - 午前[ごぜん] の 受付[うけつけ] は 正午[しょうご] まで です。: Morning reception is open until noon.
  郵便:
    - post; mail | pos | စာတိုက်ပို့ဆောင်မှု
    - 書類[しょるい] は メール ではなく、郵便[ゆうびん] で 送[おく]って ください。: Please send the documents by post, not by email.
  かけ直す:
    - to call back | menelepon kembali | ဖုန်းပြန်ဆက်သည်
    - 今[いま] 電車[でんしゃ] の 中[なか] な ので、降[お]りて から かけ直[なお]します。: I'm on the train, so I'll call back when I get off.
  幸い:
    - fortunately; a blessing | untungnya | ကံကောင်းစွာ
    - 車[くるま] は 壊[こわ]れた が、幸[さいわ]い けが は なかった。: The car was wrecked, but fortunately no one was hurt.
  依頼:
    - formal request | permintaan resmi | မေတ္တာရပ်ခံချက်
    - エアコン の 修理[しゅうり] を 電気[でんき] の 会社[かいしゃ] に 依頼[いらい]した。: We requested an electrical firm to repair the air conditioner.
  上旬:
    - first ten days of a month | awal bulan | လဆန်းပိုင်း
    - 入学式[にゅうがくしき] は 四月[しがつ] の 上旬[じょうじゅん] に ある。: The entrance ceremony is in early April.
  一時:
    - for a time; temporarily | sementara waktu | ယာယီ
    - 雪[ゆき] の ため、配達[はいたつ] を 一時[いちじ] 中止[ちゅうし]して います。: Deliveries are temporarily suspended because of snow.
  応じる:
    - to respond to; to comply | menanggapi; memenuhi | လိုက်လျောတုံ့ပြန်သည်
    - 電話[でんわ] でも ご 相談[そうだん] に 応[おう]じます。: We also respond to enquiries by phone.
  恐縮:
    - feeling obliged; sorry to trouble | merasa sungkan | အားနာခြင်း
    - お 忙[いそが]しい ところ 恐縮[きょうしゅく] です が、少[すこ]し よろしい でしょう か。: I am sorry to trouble you when you are busy, but do you have a moment?
  了解:
    - understood; consent | paham; setuju | နားလည်လက်ခံခြင်း
    - 上司[じょうし] の 了解[りょうかい] を もらって から、返事[へんじ] を します。: I will reply once I have my boss's consent.
  中旬:
    - middle of a month | pertengahan bulan | လလယ်ပိုင်း
    - 八月[はちがつ] の 中旬[ちゅうじゅん]、十三日[じゅうさんにち] から 会社[かいしゃ] は 休[やす]み です。: The office is closed in mid-August, from the thirteenth.
  件名:
    - subject line | subjek surel | အီးမေးလ် ခေါင်းစဉ်
    - メール の 件名[けんめい] は 短[みじか]く 書[か]きましょう。: Keep the subject line of an email short.
  わびる:
    - to apologise formally | memohon maaf | ဝန်ချတောင်းပန်သည်
    - 店長[てんちょう] は 頭[あたま] を 下[さ]げて、客[きゃく] に ミス を わびた。: The manager bowed and apologised to the customer for the mistake.
  ご無沙汰:
    - long silence | lama tak berkabar | အဆက်အသွယ်ပြတ်နေခြင်း
    - 先生[せんせい]、ご無沙汰[ぶさた]して おります。三年[さんねん] ぶり です ね。: I'm sorry for my long silence, sir. It has been three years.
  外出:
    - going out | bepergian keluar | အပြင်ထွက်ခြင်း
    - 森[もり] は 外出[がいしゅつ]して おり、四時[よじ] に 戻[もど]ります。: Mori is out and will be back at four.
  下旬:
    - last ten days of a month | akhir bulan | လကုန်ပိုင်း
    - 十二月[じゅうにがつ] の 下旬[げじゅん] は クリスマス で 忙[いそが]しい。: Late December is busy with Christmas.
  行儀:
    - manners | tata krama | အမူအကျင့်
    - 立[た]った まま 食[た]べる の は 行儀[ぎょうぎ] が 悪[わる]い。: It is bad manners to eat standing up.
  訪れる:
    - to visit a place; to arrive | mengunjungi; tiba | လည်ပတ်သည်; ရောက်လာသည်
    - 毎年[まいとし] 大勢[おおぜい] の 人[ひと] が 京都[きょうと] を 訪[おとず]れる。: Crowds of people visit Kyoto every year.
  あいにく:
    - unfortunately | sayang sekali | အခန့်မသင့်စွာ
    - あいにく、その 日[ひ] は 予約[よやく] で いっぱい です。: Unfortunately, we are fully booked that day.
  不在:
    - being away | tidak di tempat | မရှိခြင်း
    - 部長[ぶちょう] は 出張[しゅっちょう] で、金曜日[きんようび] まで 不在[ふざい] です。: The manager is away on business until Friday.
  以降:
    - from then on | mulai; sesudah | နောက်ပိုင်း
    - 午後[ごご] 三時[さんじ] 以降[いこう] なら、いつ でも 大丈夫[だいじょうぶ] です。: Any time from three o'clock on is fine.
  握手:
    - handshake | jabat tangan | လက်ဆွဲနှုတ်ဆက်ခြင်း
    - 二人[ふたり] は 笑顔[えがお] で 握手[あくしゅ] を した。: The two shook hands with a smile.
  見送る:
    - to see off | mengantar kepergian | လိုက်ပို့နှုတ်ဆက်သည်
    - 帰[かえ]る お客様[きゃくさま] を 玄関[げんかん] で 見送[みおく]った。: I saw the departing guest off at the door.
  至急:
    - urgently | secepatnya | အရေးတကြီး
    - 大事[だいじ] な 話[はなし] が ある ので、至急[しきゅう] 連絡[れんらく] を ください。: It's important, so contact me urgently.
  日程:
    - schedule of dates | jadwal acara | နေ့ရက်အစီအစဉ်
    - 出張[しゅっちょう] の 日程[にってい] が 決[き]まったら、教[おし]えて ください。: Tell me when the dates of the trip are fixed.
  今後:
    - from now on | ke depannya | နောင်တွင်
    - 今後[こんご] は 同[おな]じ ミス を しない ように 注意[ちゅうい]します。: From now on I will take care not to repeat the mistake.
  尊敬:
    - respect | rasa hormat | လေးစားခြင်း
    - 一人[ひとり] で 私[わたし] を 育[そだ]てた 母[はは] を 尊敬[そんけい]して いる。: I respect my mother, who raised me alone.
  出迎える:
    - to greet on arrival | menyambut | ထွက်ကြိုသည်
    - 空港[くうこう] で 海外[かいがい] から の お客様[きゃくさま] を 出迎[でむか]えた。: We greeted the guests from abroad at the airport.
  先ほど:
    - a moment ago (polite) | tadi (sopan) | ခုနက (ယဉ်ကျေး)
    - 先[さき]ほど お 電話[でんわ]した アニ と 申[もう]します。: I am Ani, who rang a moment ago.
  延期:
    - postponement | penundaan | ရက်ရွှေ့ခြင်း
    - 雨[あめ] で 試合[しあい] は 来週[らいしゅう] に 延期[えんき]された。: The match was postponed to next week because of rain.
  今回:
    - this time | kali ini | ဒီတစ်ကြိမ်
    - いつも は 電車[でんしゃ] です が、今回[こんかい] は 車[くるま] で 伺[うかが]います。: I usually come by train, but this time I will drive.
  失望:
    - deep disappointment | kekecewaan mendalam | မျှော်လင့်ချက်ပျက်ခြင်း
    - 約束[やくそく] を 守[まも]らない 会社[かいしゃ] に 失望[しつぼう]した。: I was deeply disappointed in a company that broke its promises.
  ずらす:
    - to shift slightly | menggeser | အနည်းငယ်ရွှေ့သည်
    - 会議[かいぎ] の 時間[じかん] を 少[すこ]し 後[うし]ろ に ずらせます か。: Can we shift the meeting a little later?
  改めて:
    - another time; anew | lain kali; sekali lagi | နောက်တစ်ဖန်
    - では、明日[あした] 改[あらた]めて お 電話[でんわ] いたします。: Then I will ring again tomorrow.
kanji:
  側:
    - side | sisi | ဘက်
    - A <person> who follows the <rule> of the road keeps to one <side>.
  係:
    - person in charge | petugas | တာဝန်ခံ
    - In an old family firm, the <person> with the right <lineage> is the <person in charge>.
  船:
    - ship | kapal | သင်္ဘော
    - A <boat> with a hungry <mouth> in each of <eight> cabins is a <ship>.
  打:
    - strike | memukul | ရိုက်
    - The karate master lifts her <hand> over the <block>, ready to <strike>.
  申:
    - say humbly | menyampaikan (merendah) | လျှောက်တင်
    - A finger is held upright across closed lips. Pause like this before what you <say humbly>.
  客:
    - guest | tamu | ဧည့်သည်
    - Under the inn's <roof>, <each> person is a <guest>.
  応:
    - respond | menanggapi | တုံ့ပြန်
    - A kitten cries in the <shed>, and your <heart> has to <respond>.
  対:
    - facing; against | berhadapan | မျက်နှာချင်းဆိုင်
    - Hold the <writing> an <inch> from your nose, and you are <facing> it.
  昨:
    - previous day or year | kemarin; lalu | ယမန်
    - An <adze> chops off each <sun> at dusk, turning today into the <previous day or year>.
  幸:
    - happiness | kebahagiaan | ပျော်ရွှင်မှု
    - After the flood, an ant pokes its <feelers> out of the <soil> and finds it <dry>. What <happiness>!
  失:
    - lose | kehilangan | ဆုံးရှုံး
    - A <slash> in the pocket of a <husband>, and his keys are what he will <lose>.
  望:
    - hope | harapan | မျှော်လင့်
    - About to <perish>, the <king> looks up at the <moon> with <hope>.
  改:
    - reform | memperbarui | ပြုပြင်
    - To take the <cane> to <oneself> is a harsh way to <reform>.
grammar:
  te-itadakeru-to:
    means: it would help if you could | akan sangat membantu jika Anda | လုပ်ပေးနိုင်ရင် အဆင်ပြေပါမယ်
    formation: て form + いただける と 助[たす]かります
    explain: This asks a favour by saying how glad you would be, which leaves the listener free to refuse. いただける is the potential of いただく. To a client, ありがたい です or 幸[さいわ]い です is politer than 助[たす]かります.
    mistake:
      wrong: 明日[あした] までに 送[おく]り いただける と 助[たす]かります。
      right: 明日[あした] までに 送[おく]って いただける と 助[たす]かります。
      why: Use the て form. A bare stem needs お in front.
    neighbour:
      〜て ください: て ください is polite but still an instruction.
    examples:
      - 正午[しょうご] までに 返信[へんしん]し<て いただける と 助[たす]かります>。: It would help if you could reply by noon.
      - もう 少[すこ]し ゆっくり 話[はな]し<て いただける と 助[たす]かります>。: It would help if you could speak a little more slowly.
      - 日程[にってい] を ずらし<て いただける と 助[たす]かる> の です が。: It would be a help if you could shift the dates.
    exercises:
      - choose:
          宛先[あてさき] を 教[おし]えて <いただける> と 助[たす]かります。: It would help if you could tell me the address.
        wrong:
          さしあげる: さしあげる is a favour that you do for someone.
          おる: おる is the humble いる.
      - choose:
          後[あと] で かけ直[なお]して いただける <と> 助[たす]かります。: It would help if you could call back later.
        wrong:
          のに: のに means "even though".
          を: を cannot follow a verb.
      - type:
          少[すこ]し <待[ま]って> いただける と 助[たす]かります。: It would help if you could wait a little.
        from: 待[ま]つ
        also: おまち
        why: いただける follows the て form.
      - order:
          <郵便[ゆうびん] で / 送[おく]って / いただける と / 助[たす]かります>。: It would help if you could send it by post.
  o-desu-honorific:
    means: is doing (respectful) | sedang (hormat) | လုပ်နေပါတယ် (ရိုသေပုံ)
    formation: お + verb stem + です
    explain: お with a stem and です is a short, respectful way to say what someone is doing or about to do. It is common with 待[ま]つ, 持[も]つ, 呼[よ]ぶ, 帰[かえ]る and 急[いそ]ぐ. Never use it of yourself.
    mistake:
      wrong: 私[わたし] は 受付[うけつけ] で お 待[ま]ち です。
      right: 私[わたし] は 受付[うけつけ] で お 待[ま]ち して います。
      why: お with です raises the subject, so it cannot be about you.
    neighbour:
      お 〜 します: お with します is humble, for your own actions.
    examples:
      - お客様[きゃくさま] が 受付[うけつけ] で <お 待[ま]ち です>。: A visitor is waiting at reception.
      - 会員[かいいん] の カード は <お 持[も]ち です> か。: Do you have a membership card?
      - アニ さん、部長[ぶちょう] が <お 呼[よ]び です> よ。: Ani, the manager is asking for you.
    exercises:
      - choose:
          もう お <帰[かえ]り> です か。: Are you leaving already?
        wrong:
          帰[かえ]る: Use the stem between お and です.
          帰[かえ]って: The て form cannot follow お.
      - choose:
          お客様[きゃくさま]、何[なに] を お 探[さが]し <です> か。: What are you looking for, madam?
        wrong:
          します: お with します is humble, so it is wrong for a customer.
          いたします: いたします is humble, for your own actions.
      - type:
          お <急[いそ]ぎ> です か。: Are you in a hurry?
        from: 急[いそ]ぐ
        why: The stem of 急[いそ]ぐ is 急[いそ]ぎ.
      - spot:
          社長[しゃちょう] は 何時[なんじ] に <お> 戻[もど]り です か。: What time will the president be back?
        error: ご
        why: Native verbs take お, not ご.
  go-itadaku:
    means: have you kindly do (humble) | Anda berkenan melakukan | လူကြီးမင်း လုပ်ပေးတာကို ခံယူ
    formation: ご + する noun + いただく, or お + verb stem + いただく
    explain: This is a more formal て いただく. The other person acts, and you humbly receive the favour. It appears in thanks as いただき, and in requests as いただけます か.
    mistake:
      wrong: 書類[しょるい] を ご 確認[かくにん]して いただけます か。
      right: 書類[しょるい] を ご 確認[かくにん] いただけます か。
      why: With ご, leave out して. ご with する is the humble form for your own actions.
    neighbour:
      ご 〜 ください: ご with ください is a polite instruction. いただけます か asks whether they would.
    examples:
      - <ご 連絡[れんらく] いただき>、ありがとうございます。: Thank you for contacting us.
      - 日程[にってい] を <ご 確認[かくにん] いただけます> か。: Could you kindly check the dates?
      - こちら の 部屋[へや] は 無料[むりょう] で <ご 利用[りよう] いただけます>。: You may use this room free of charge.
    exercises:
      - choose:
          弊社[へいしゃ] の 製品[せいひん] を ご 注文[ちゅうもん] <いただき>、ありがとうございます。: Thank you for ordering our product.
        wrong:
          いたし: いたす is for your own actions.
          さしあげ: さしあげる is giving, not receiving.
      - choose:
          もう一度[いちど] ご <説明[せつめい]> いただけます か。: Could you kindly explain once more?
        wrong:
          説明[せつめい]する: The noun comes directly before いただく.
          説明[せつめい]した: The noun comes directly before いただく.
      - spot:
          少々[しょうしょう] <お> 待[ま]ち いただけます か。: Could you kindly wait a moment?
        error: ご
        why: A native verb stem takes お.
      - order:
          <ご / 協力[きょうりょく] / いただき>、ありがとうございました。: Thank you for your cooperation.
  ni-kawatte:
    means: on behalf of; in place of | mewakili; menggantikan | ကိုယ်စား; အစား
    forms: 代[か]わって
    formation: noun + に 代[か]わって
    explain: に 代[か]わって says that someone acts for another person, or that a new thing takes over from an old one. It is formal. For a simple swap, such as tea instead of coffee, use の 代[か]わり に.
    mistake:
      wrong: 社長[しゃちょう] の 代[か]わって、ごあいさつ いたします。
      right: 社長[しゃちょう] に 代[か]わって、ごあいさつ いたします。
      why: 代[か]わって takes に. It is 代[か]わり that takes の.
    neighbour:
      〜の 代[か]わり に: の 代[か]わり に is the everyday "instead of", for anything.
    examples:
      - 不在[ふざい] の 森[もり] <に 代[か]わって>、私[わたし] が 承[うけたまわ]ります。: I will take your message on behalf of Mori, who is away.
      - 郵便[ゆうびん] <に 代[か]わって>、メール が 使[つか]われる ように なった。: Email has come to be used in place of the post.
      - 家族[かぞく] <に 代[か]わって>、お礼[れい] を 申[もう]し上[あ]げます。: I thank you on behalf of the family.
    exercises:
      - choose:
          病気[びょうき] の 父[ちち] に <代[か]わって>、兄[あに] が 出席[しゅっせき]した。: My brother attended on behalf of our sick father.
        wrong:
          従[したが]って: に 従[したが]って means "obeying".
          比[くら]べて: に 比[くら]べて means "compared with".
      - choose:
          人[ひと] <に> 代[か]わって、機械[きかい] が 応対[おうたい]する。: A machine deals with callers in place of a person.
        wrong:
          の: の goes with 代[か]わり に.
          で: The one replaced is marked with に.
      - spot:
          部長[ぶちょう] に <代[か]わって>、私[わたし] が 伺[うかが]います。: I will come on behalf of the manager.
        error: 代[か]わる
        why: The て form links it to the rest of the sentence.
      - order:
          <課長[かちょう] / に / 代[か]わって>、お客様[きゃくさま] を 出迎[でむか]えた。: I greeted the guests on behalf of the section chief.
  shidai-as-soon-as:
    means: as soon as (formal) | segera setelah | ပြီးတာနဲ့ ချက်ချင်း
    forms: 次第[しだい]
    formation: verb stem or する noun + 次第[しだい]
    explain: 次第[しだい] promises to act the moment that something is ready. The second half is a plan or request, never a past event. It is a favourite of business calls and emails.
    mistake:
      wrong: 昨日[きのう] は 家[いえ] に 着[つ]き 次第[しだい]、雨[あめ] が 降[ふ]った。
      right: 昨日[きのう] は 家[いえ] に 着[つ]いた とたん、雨[あめ] が 降[ふ]った。
      why: 次第[しだい] is only for what someone will do.
    neighbour:
      〜た とたん: た とたん reports a sudden event in the past.
    examples:
      - 森[もり] が 戻[もど]り <次第[しだい]>、こちら から かけ直[なお]します。: We will call back as soon as Mori returns.
      - 日程[にってい] が 決[き]まり <次第[しだい]>、ご 連絡[れんらく] ください。: Please contact us as soon as the dates are fixed.
      - 準備[じゅんび] が でき <次第[しだい]>、打[う]ち合[あ]わせ を 始[はじ]めましょう。: Let's start the meeting as soon as we are ready.
    exercises:
      - choose:
          商品[しょうひん] が <届[とど]き> 次第[しだい]、お 知[し]らせ します。: We will let you know as soon as the goods arrive.
        wrong:
          届[とど]く: 次第[しだい] follows the stem in this meaning.
          届[とど]いて: The て form cannot come before 次第[しだい].
      - choose:
          会議[かいぎ] が 終[お]わり <次第[しだい]>、伺[うかが]います。: I will come as soon as the meeting ends.
        wrong:
          とたん: とたん follows the た form and reports the past.
          最中[さいちゅう]: 最中[さいちゅう] means "in the middle of".
      - type:
          原因[げんいん] が <分[わ]かり> 次第[しだい]、報告[ほうこく]します。: I will report as soon as we know the cause.
        from: 分[わ]かる
        why: Use the stem before 次第[しだい].
      - order:
          <駅[えき] に / 着[つ]き / 次第[しだい]>、お 電話[でんわ] します。: I will ring as soon as I reach the station.
  de-irassharu:
    means: is (respectful, of a person) | adalah (hormat, untuk orang) | ဖြစ်ပါတယ် (လူကို ရိုသေပုံ)
    formation: noun or な-adjective + で いらっしゃいます
    explain: で いらっしゃいます is the respectful です, used of the person you are speaking to or their family. For yourself, your company and things, use でございます.
    mistake:
      wrong: はい、私[わたし] が 森[もり] で いらっしゃいます。
      right: はい、私[わたし] が 森[もり] でございます。
      why: いらっしゃる raises the subject, so you cannot use it of yourself.
    neighbour:
      〜でございます: でございます is very polite but raises no one.
    examples:
      - 失礼[しつれい] です が、小野[おの] 様[さま] <で いらっしゃいます> か。: Excuse me, would you be Ms Ono?
      - ご 両親[りょうしん] は お 元気[げんき] <で いらっしゃいます> か。: Are your parents keeping well?
      - こちら の 方[かた] は 大学[だいがく] の 先生[せんせい] <で いらっしゃいます>。: This gentleman is a university teacher.
    exercises:
      - choose:
          青木[あおき] 様[さま] の ご 家族[かぞく] で <いらっしゃいます> か。: Are you a member of Mr Aoki's family?
        wrong:
          おります: おります is humble.
          なさいます: なさいます is the respectful する.
      - choose:
          お 電話[でんわ] ありがとうございます。さくらホーム <でございます>。: Thank you for calling. This is Sakura Home.
        wrong:
          で いらっしゃいます: This would honour your own workplace.
          で なさいます: なさいます means "do".
      - spot:
          石川[いしかわ] 様[さま] <で> いらっしゃいます ね。: You are Mr Ishikawa, I believe.
        error: を
        why: The で comes from です.
      - order:
          <どちら / 様[さま] / で / いらっしゃいます か>。: May I ask who you are?
passages:
  new-date:
    title: An email to change a date | Surel untuk mengubah tanggal | ရက်ပြောင်းဖို့ အီးမေးလ်
    lines:
      - ¶ 件名[けんめい]、打[う]ち合[あ]わせ の 日程[にってい] について: Subject, the date of our meeting
      - ¶ さくらホーム 森[もり] 様[さま]: Dear Ms Mori, Sakura Home
      - ¶ 先日[せんじつ] は 弊社[へいしゃ] の ベッド を ご 注文[ちゅうもん] いただき、ありがとうございました。: Thank you for ordering our beds the other day.
      - 担当[たんとう] の 者[もの] に 代[か]わって、ご 連絡[れんらく] いたします。: I am writing on behalf of the person in charge.
      - ¶ 大変[たいへん] 恐縮[きょうしゅく] です が、六月[ろくがつ] 上旬[じょうじゅん] に 予定[よてい]して いた 打[う]ち合[あ]わせ を 延期[えんき]して いただけない でしょう か。: I am very sorry to ask, but could we postpone the meeting planned for early June?
      - あいにく、担当[たんとう] の 者[もの] が 足[あし] の けが で 入院[にゅういん]して おります。: Unfortunately, the person in charge is in hospital with a leg injury.
      - 幸[さいわ]い けが は 軽[かる]く、十五日[じゅうごにち] 以降[いこう] なら 訪問[ほうもん]できる との こと です。: Fortunately it is not serious, and he says that he can visit from the fifteenth on.
      - ご 都合[つごう] の よい 日[ひ] を 二[ふた]つ か 三[みっ]つ、今週[こんしゅう] の うち に 教[おし]えて いただける と 幸[さいわ]い です。: We would be grateful if you could tell us two or three convenient days this week.
      - ¶ なお、ベッド は 予定[よてい] の とおり、六月[ろくがつ] 下旬[げじゅん] に お 届[とど]け します。: The beds will be delivered in late June, as planned.
      - 配達[はいたつ] の 時間[じかん] は、決[き]まり 次第[しだい]、改[あらた]めて お 知[し]らせ いたします。: We will write again with the delivery time as soon as it is fixed.
      - 今後[こんご] も よろしく お願[ねが]い いたします。: We look forward to working with you.
    questions:
      - ask: 森[もり] さん は 今週[こんしゅう]、何[なに] を しなければ なりません か。
        right: 打[う]ち合[あ]わせ が できる 日[ひ] を 知[し]らせる
        wrong:
          - ベッド を 受[う]け取[と]る 時間[じかん] を 知[し]らせる
          - 入院[にゅういん]して いる 担当[たんとう] の 人[ひと] を 訪問[ほうもん]する
          - ベッド を 改[あらた]めて 注文[ちゅうもん]する
        evidence: 8
      - ask: メール の 内容[ないよう] と 合[あ]う もの は どれ です か。
        right: ベッド が 届[とど]く の は 遅[おく]れない
        wrong:
          - 打[う]ち合[あ]わせ には 別[べつ] の 人[ひと] が 来[く]る
          - 配達[はいたつ] は 六月[ろくがつ] 上旬[じょうじゅん] に なる
          - 配達[はいたつ] の 時間[じかん] は もう 決[き]まって いる
        evidence: 9
dialogues:
  first-call:
    title: Ani takes a message | Ani menerima pesan | အာနီ မှာစကား မှတ်တယ်
    scene: phone
    lines:
      - (ani) はい、さくらホーム の 事務所[じむしょ] でございます。: Hello. This is the Sakura Home office.
      - (man) 青木[あおき] と 申[もう]します。父[ちち] が お 世話[せわ] に なって おります。森[もり] さん は いらっしゃいます か。: My name is Aoki. Thank you for looking after my father. Is Ms Mori there?
      - (ani) 青木[あおき] 様[さま] の 息子[むすこ] さん で いらっしゃいます ね。あいにく 森[もり] は 外出[がいしゅつ]して おります。お 急[いそ]ぎ です か。: You are Mr Aoki's son. Unfortunately Mori is out. Is it urgent?
      - (man) いいえ。土曜日[どようび] の 訪問[ほうもん] を、翌日[よくじつ] の 同[おな]じ 時間[じかん] に ずらして いただける と 助[たす]かる の です が。: No. It would help if you could shift Saturday's visit to the same time the following day.
      - (ani) 日曜日[にちようび] の 二時[にじ] です ね。森[もり] が 戻[もど]り 次第[しだい]、かけ直[なお]す ように 伝[つた]えましょう か。: Sunday at two, then. Shall I ask Mori to call back as soon as she returns?
      - (man) これから 会議[かいぎ] な ので、五時[ごじ] 以降[いこう] に お願[ねが]いします。: I'm going into a meeting, so from five on, please.
      - (ani) かしこまりました。アニ が 承[うけたまわ]りました。: Certainly. Your message was taken by Ani.
      - (man) えっ、あなた が アニ さん です か。父[ちち] が いつも 「日本語[にほんご] は 私[わたし] が 教[おし]えた」 と 自慢[じまん]して います よ。: Oh, you're Ani? My father is always boasting that he taught you your Japanese.
      - (ani) はい。おかげさまで、山[やま] の 言葉[ことば] だけ は よく 存[ぞん]じて おります。: Yes. Thanks to him, I know my mountain words very well, if nothing else.
    questions:
      - ask: 男[おとこ]の人[ひと] の 用件[ようけん] は 何[なん] です か。
        right: 訪問[ほうもん] を 日曜日[にちようび] に 変[か]えたい
        wrong:
          - 訪問[ほうもん] を 土曜日[どようび] に 変[か]えたい
          - 訪問[ほうもん] を 五時[ごじ] 以降[いこう] に 変[か]えたい
          - 父[ちち] と 至急[しきゅう] 電話[でんわ] で 話[はな]したい
        evidence: 4
      - ask: 森[もり] さん は いつ 電話[でんわ] を すれば いい です か。
        right: 今日[きょう] の 五時[ごじ] から 後[あと]
        wrong:
          - 外出[がいしゅつ] から 戻[もど]って すぐ
          - 今日[きょう] の 五時[ごじ] より 前[まえ]
          - 日曜日[にちようび] の 二時[にじ] ごろ
        evidence: 6
checked: 方[かた] 四時[よじ] 大勢[おおぜい] 何[なん] 後[あと]
