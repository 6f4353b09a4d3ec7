words:
  当社:
    - our company | perusahaan kami | ကျွန်ုပ်တို့ ကုမ္ပဏီ
    - 修理[しゅうり] の 費用[ひよう] は 当社[とうしゃ] が 負担[ふたん]いたします。: Our company will bear the cost of the repair.
  皆様:
    - everyone (polite) | hadirin; Anda sekalian | လူကြီးမင်းတို့
    - ご 家族[かぞく] の 皆様[みなさま] にも よろしく お 伝[つた]え ください。: Please give my regards to everyone in your family.
  注文:
    - order (for goods) | pesanan | မှာယူခြင်း
    - ご 注文[ちゅうもん] と 違[ちが]う 品[しな] を お 送[おく]り して しまいました。: I am afraid we sent you something different from your order.
  日頃:
    - everyday; habitually | sehari-hari; selama ini | နေ့စဉ်အမြဲ
    - 日頃[ひごろ] の 感謝[かんしゃ] を 込[こ]めて、花[はな] を 贈[おく]ります。: I send these flowers in thanks for all you do every day.
  通常:
    - normal; usual | biasa; normal | ပုံမှန်
    - 一月[いちがつ] 五日[いつか] から 通常[つうじょう] の 営業[えいぎょう] に 戻[もど]ります。: We return to normal business on the fifth of January.
  賠償:
    - paying damages | ganti rugi | လျော်ကြေးပေးခြင်း
    - 配送[はいそう] 中[ちゅう] に 生[しょう]じた 損害[そんがい] は 当社[とうしゃ] が 賠償[ばいしょう]いたします。: We will pay for any damage that occurred during delivery.
  謝礼:
    - honorarium | honorarium | ဉာဏ်ပူဇော်ခ
    - 講演[こうえん] の 後[あと]、先生[せんせい] に 謝礼[しゃれい] を お 渡[わた]し した。: After the lecture we handed the speaker her honorarium.
  不服:
    - objection; dissatisfaction | keberatan | မကျေနပ်ချက်
    - 決定[けってい] に 不服[ふふく] が ある 場合[ばあい] は、書面[しょめん] で お 知[し]らせ ください。: If you object to the decision, please tell us in writing.
  繁栄:
    - prosperity | kemakmuran | စည်ပင်ဝပြောခြင်း
    - 皆様[みなさま] の ますます の ご 繁栄[はんえい] を お 祈[いの]り いたします。: We wish you all ever greater prosperity.
  冒頭:
    - opening (of a text, speech) | bagian pembuka | အစပိုင်း
    - 手紙[てがみ] の 冒頭[ぼうとう] には 季節[きせつ] の あいさつ を 書[か]く。: A seasonal greeting goes at the opening of a letter.
  名誉:
    - honour; good name | kehormatan; nama baik | ဂုဏ်သိက္ခာ
    - 誤[あやま]った 記事[きじ] で 店[みせ] の 名誉[めいよ] が 傷[きず]つけられた。: The shop's good name was harmed by an inaccurate article.
  料亭:
    - high-class Japanese restaurant | restoran Jepang mewah | အဆင့်မြင့် ဂျပန်စားသောက်ဆိုင်
    - 大切[たいせつ] な お客様[きゃくさま] を 京都[きょうと] の 料亭[りょうてい] に お 招[まね]き した。: We invited an important client to a fine restaurant in Kyoto.
  痛感:
    - feeling keenly | sangat menyadari | နက်နက်ရှိုင်းရှိုင်း ခံစားမိခြင်း
    - 今回[こんかい] の 件[けん] で、責任[せきにん] の 重[おも]さ を 痛感[つうかん]して おります。: This matter has made me keenly aware of the weight of my responsibility.
  最善:
    - one's best | yang terbaik | အကောင်းဆုံး
    - 一日[いちにち] も 早[はや]い 解決[かいけつ] に 向[む]けて 最善[さいぜん] を 尽[つ]くします。: We will do our best to resolve it as soon as possible.
  接待:
    - entertaining clients | menjamu klien | ဧည့်ခံပြုစုခြင်း
    - 今夜[こんや] は 取引先[とりひきさき] の 接待[せったい] で 遅[おそ]く なる。: I'll be late tonight, as I am entertaining a client.
  好意:
    - goodwill; liking | kebaikan hati; rasa suka | စေတနာ; နှစ်သက်မှု
    - では、ご 好意[こうい] に 甘[あま]えて、一晩[ひとばん] 泊[と]めて いただきます。: Then I will take you up on your kindness and stay the night.
  遺憾:
    - regrettable | patut disesalkan | စိတ်မကောင်းဖွယ်
    - この よう な 事故[じこ] が 起[お]きた こと は 誠[まこと] に 遺憾[いかん] です。: It is truly regrettable that such an accident has occurred.
  何とも:
    - truly; (not) either way | sungguh; (tak bisa) apa pun | တကယ့်ကို; ဘာမှ (မ…)
    - 調[しら]べて みない こと には、何[なん]とも 申[もう]し上[あ]げられません。: Until we have looked into it, I cannot say either way.
  披露:
    - presenting; unveiling | mempertunjukkan | ထုတ်ဖော်ပြသခြင်း
    - パーティー で 新[あたら]しい 商品[しょうひん] を 披露[ひろう]した。: We unveiled the new product at the party.
  敬称:
    - title of respect | sapaan hormat | ဂုဏ်ပြု အခေါ်အဝေါ်
    - 名簿[めいぼ] では 「様[さま]」 など の 敬称[けいしょう] を 省略[しょうりゃく]して います。: Titles of respect such as "sama" are omitted in this list.
  祝賀:
    - formal celebration | perayaan resmi | ဂုဏ်ပြုပွဲ
    - 創立[そうりつ] 五十[ごじゅっ] 周年[しゅうねん] の 祝賀[しゅくが] パーティー に 招[まね]かれた。: I was invited to the party celebrating their fiftieth anniversary.
  苦慮:
    - agonising over | pusing memikirkan | အကြံအိုက်ခြင်း
    - 店[みせ] は 増[ふ]え続[つづ]ける 苦情[くじょう] へ の 対応[たいおう] に 苦慮[くりょ]して いる。: The shop is agonising over how to handle the growing complaints.
  多大:
    - enormous (trouble, help) | sangat besar | အလွန်များပြားသော
    - 皆様[みなさま] に 多大[ただい] な ご 迷惑[めいわく] を お かけ しました。: We have caused you all enormous trouble.
  申し入れる:
    - to request formally | mengajukan secara resmi | တရားဝင် တောင်းဆိုသည်
    - 住民[じゅうみん] は 会社[かいしゃ] に 話[はな]し合[あ]い を 申[もう]し入[い]れた。: The residents formally requested talks with the company.
  贈呈:
    - ceremonial presentation | penyerahan (hadiah) | ချီးမြှင့်ပေးအပ်ခြင်း
    - 退職[たいしょく]される 先生[せんせい] に 花束[はなたば] を 贈呈[ぞうてい]します。: We will now present a bouquet to our retiring teacher.
  釈明:
    - explaining oneself publicly | klarifikasi | ဖြေရှင်းချက်ပေးခြင်း
    - 社長[しゃちょう] は 記者[きしゃ] の 前[まえ] で 報告[ほうこく] の 遅[おく]れ を 釈明[しゃくめい]した。: The president explained the delay in reporting to the press.
  不本意:
    - against one's wishes | terpaksa; di luar kehendak | စိတ်မပါဘဲ
    - 不本意[ふほんい] な 結果[けっか] です が、受[う]け入[い]れる しか ありません。: It is not the result I wanted, but I can only accept it.
  自粛:
    - voluntary restraint | menahan diri | ကိုယ်တိုင် ရှောင်ကြဉ်ခြင်း
    - 事故[じこ] を 受[う]けて、会社[かいしゃ] は 広告[こうこく] を 自粛[じしゅく]した。: After the accident the company voluntarily held back its advertising.
  光栄:
    - honoured | merasa terhormat | ဂုဏ်ယူဝမ်းမြောက်ဖွယ်
    - お目[め]にかかれて 光栄[こうえい] です。: It is an honour to meet you.
  出向く:
    - to go in person | datang sendiri | ကိုယ်တိုင် သွားရောက်သည်
    - 電話[でんわ] で 済[す]ませず、こちら から 出向[でむ]いて 謝[あやま]る べき だ。: We should go in person to apologise, not settle it by phone.
  封書:
    - sealed letter | surat tertutup | စာအိတ်ပိတ်စာ
    - 目上[めうえ] の 方[かた] へ の お礼[れい] は、はがき より 封書[ふうしょ] が よい。: To thank a superior, a sealed letter is better than a postcard.
  始末:
    - dealing with; clearing up | membereskan | ရှင်းလင်းဖြေရှင်းခြင်း
    - 自分[じぶん] の 失敗[しっぱい] の 始末[しまつ] は 自分[じぶん] で つけます。: I will clear up my own mistake myself.
  軽率:
    - rash; thoughtless | gegabah | မဆင်မခြင်
    - 私[わたし] の 軽率[けいそつ] な 発言[はつげん] で、お客様[きゃくさま] を 怒[おこ]らせて しまった。: My thoughtless remark angered the customer.
  乞う:
    - to beg for | memohon | တောင်းခံသည်
    - 彼[かれ] は 深[ふか]く 頭[あたま] を 下[さ]げて、許[ゆる]し を 乞[こ]う しか なかった。: He could only bow deeply and beg forgiveness.
  中元:
    - midsummer gift | bingkisan tengah tahun | နွေလယ် လက်ဆောင်
    - 七月[しちがつ] に、お世話[せわ] に なった 方[かた] へ お 中元[ちゅうげん] を 贈[おく]る。: In July we send midsummer gifts to those who have helped us.
  体裁:
    - appearances; format | penampilan luar; format | အပြင်ပန်း ပုံပန်း
    - 体裁[ていさい] ばかり 気[き] に した 謝罪[しゃざい] では、心[こころ] は 伝[つた]わらない。: An apology concerned only with appearances conveys no feeling.
  文面:
    - wording (of a letter) | isi tulisan surat | စာပါ အရေးအသား
    - 送[おく]る 前[まえ] に、メール の 文面[ぶんめん] を 上司[じょうし] に 見[み]て もらった。: I had my boss look over the wording of the email before I sent it.
  恩師:
    - one's former teacher | guru yang berjasa | ကျေးဇူးရှင် ဆရာ
    - 合格[ごうかく] を 日本語[にほんご] 学校[がっこう] の 恩師[おんし] に 手紙[てがみ] で 報告[ほうこく]した。: I wrote to tell my old teacher at the language school that I had passed.
  差し出す:
    - to hold out; to submit | menyodorkan | ကမ်းပေးသည်
    - 名刺[めいし] は 両手[りょうて] で 差[さ]し出[だ]す の が 礼儀[れいぎ] だ。: It is good manners to hold out your card with both hands.
  寛大:
    - lenient; magnanimous | murah hati; pemaaf | သဘောထားကြီးသော
    - 寛大[かんだい] な お 言葉[ことば] を いただき、救[すく]われる 思[おも]い です。: Your magnanimous words come as a great relief.
  快い:
    - pleasant; willing | menyenangkan; dengan senang hati | ကြည်ဖြူသော; သာယာသော
    - 急[きゅう] な お願[ねが]い を 快[こころよ]く 引[ひ]き受[う]けて くださった。: She willingly took on my sudden request.
  面目:
    - face; standing | muka; martabat | မျက်နှာ; ဂုဏ်
    - 約束[やくそく] を 守[まも]れず、紹介[しょうかい]して くれた 人[ひと] の 面目[めんぼく] を つぶした。: By breaking my promise I made the person who introduced me lose face.
  報いる:
    - to repay (kindness) | membalas budi | ကျေးဇူးဆပ်သည်
    - いい 仕事[しごと] を して、皆様[みなさま] の ご 恩[おん] に 報[むく]いたい。: I want to repay everyone's kindness by doing good work.
  歳暮:
    - year-end gift | bingkisan akhir tahun | နှစ်ကုန် လက်ဆောင်
    - 十二月[じゅうにがつ] に 取引先[とりひきさき] から お 歳暮[せいぼ] の ハム が 届[とど]いた。: In December a ham arrived from a client as a year-end gift.
  返答:
    - reply | jawaban | ပြန်ကြားချက်
    - 思[おも]いがけない 質問[しつもん] に、返答[へんとう] に 詰[つ]まった。: The unexpected question left me stuck for a reply.
  言うまでもない:
    - needless to say | sudah tentu | ပြောစရာပင် မလိုသော
    - 約束[やくそく] の 時間[じかん] を 守[まも]る べき こと は 言[い]うまでもない。: It goes without saying that you should keep to the agreed time.
  寄贈:
    - donation (of goods) | sumbangan (barang) | ပစ္စည်းလှူဒါန်းခြင်း
    - この ピアノ は 利用者[りようしゃ] の ご 家族[かぞく] から 寄贈[きぞう]された。: This piano was donated by a resident's family.
  容赦:
    - pardon; mercy | maaf; ampun | ခွင့်လွှတ်သည်းခံခြင်း
    - 売[う]り切[き]れ の 際[さい] は ご 容赦[ようしゃ] ください。: Please pardon us if we have sold out.
  もてなす:
    - to treat as a guest | menjamu | ဧည့်ဝတ်ပြုသည်
    - 遠[とお]く から 来[き]た 客[きゃく] を 手料理[てりょうり] で もてなした。: I treated the guests, who had come far, to my own cooking.
  弁解:
    - making excuses | dalih; pembelaan diri | ဆင်ခြေပေးခြင်း
    - すべて 私[わたし] の ミス で、弁解[べんかい] の 余地[よち] は ありません。: It was all my mistake, and there is no room for excuses.
  ぞんざい:
    - offhand; slapdash | kasar; asal-asalan | ဖြစ်ကတတ်ဆန်း; ရိုင်းပျသော
    - 店員[てんいん] の ぞんざい な 口[くち] の 利[き]き方[かた] に 腹[はら] が 立[た]った。: The assistant's offhand way of speaking made me angry.
  不評:
    - poor reception | tidak disukai | လူကြိုက်မများခြင်း
    - 新[あたら]しい 容器[ようき] は 開[あ]けにくい と 不評[ふひょう] だった。: The new container was poorly received for being hard to open.
  省みる:
    - to reflect on (oneself) | mawas diri | ကိုယ့်ကိုယ်ကို ပြန်သုံးသပ်သည်
    - 人[ひと] を 責[せ]める 前[まえ] に、自[みずか]ら の 行動[こうどう] を 省[かえり]みる べき だ。: Before blaming others, you should reflect on your own conduct.
  落ち度:
    - fault; blame | kesalahan (pihak) | အပြစ်; ချွတ်ယွင်းမှု
    - お客様[きゃくさま] には 何[なん] の 落[お]ち度[ど] も ございません。: You are not at fault in any way.
  折り返し:
    - by return; straight back | segera (membalas) | ချက်ချင်း ပြန်၍
    - 確認[かくにん]して、折[お]り返[かえ]し お 電話[でんわ] いたします。: I will check and call you straight back.
  懇切:
    - kind and thorough | ramah dan telaten | စေတနာပါပါ သေချာသော
    - 懇切[こんせつ] な ご 指導[しどう] を いただき、ありがとう ございました。: Thank you for your kind and thorough guidance.
  先般:
    - the other day (formal) | tempo hari (resmi) | မကြာသေးမီက
    - 先般[せんぱん] お 問[と]い合[あ]わせ の 件[けん] について、回答[かいとう]いたします。: We write in answer to your recent enquiry.
  察する:
    - to sense; to sympathise | memaklumi; menangkap (perasaan) | ရိပ်စားမိသည်; စာနာသည်
    - 彼女[かのじょ] は 私[わたし] の 事情[じじょう] を 察[さっ]して、何[なに] も 聞[き]かなかった。: She sensed my situation and asked nothing.
  陳謝:
    - formal apology | permohonan maaf resmi | တရားဝင် တောင်းပန်ခြင်း
    - 市長[しちょう] は 名簿[めいぼ] の 流出[りゅうしゅつ] について 陳謝[ちんしゃ]した。: The mayor formally apologised for the leak of the list of names.
  末尾:
    - very end (of a text) | bagian akhir | အဆုံးပိုင်း
    - 連絡先[れんらくさき] は メール の 末尾[まつび] に ございます。: Our contact details are at the end of the email.
  仰ぐ:
    - to look up to; to seek (guidance) | menengadah; meminta (arahan) | မော့ကြည့်သည်; လမ်းညွှန်မှုခံယူသည်
    - 自分[じぶん] では 決[き]められず、部長[ぶちょう] の 指示[しじ] を 仰[あお]いだ。: Unable to decide myself, I sought the manager's instructions.
  名残惜しい:
    - sorry to part | berat berpisah | ခွဲရမှာ နှမြောတသသော
    - 名残惜[なごりお]しい の です が、そろそろ 失礼[しつれい]いたします。: I am sorry to leave, but I must be going.
  善処:
    - taking suitable action | penanganan sebaik mungkin | သင့်လျော်သလို ဆောင်ရွက်ခြင်း
    - ご 指摘[してき] の 点[てん] は、早急[さっきゅう] に 善処[ぜんしょ]いたします。: We will promptly take suitable action on the point you raise.
  快諾:
    - ready consent | persetujuan dengan senang hati | ကြည်ဖြူစွာ လက်ခံခြင်း
    - 先生[せんせい] は 講演[こうえん] の 依頼[いらい] を 快諾[かいだく]して くださった。: The professor readily consented to give the lecture.
  仁義:
    - code of honour | etika; tata krama | ကျင့်ဝတ် သစ္စာ
    - 世話[せわ] に なった 店[みせ] の 客[きゃく] を 奪[うば]う の は 仁義[じんぎ] に 反[はん]する。: Stealing customers from a shop that helped you is against the code of honour.
  添う:
    - to meet (wishes) | memenuhi (harapan) | ဆန္ဒနှင့် ကိုက်ညီသည်
    - ご 希望[きぼう] に 添[そ]う こと が できず、申[もう]し訳[わけ] ございません。: We are sorry that we cannot meet your wishes.
  懇意:
    - on close terms | berhubungan akrab | ရင်းနှီးကျွမ်းဝင်သော
    - あちら の 社長[しゃちょう] と は 長年[ながねん] 懇意[こんい] に して いる。: I have been on close terms with their president for years.
  なおざり:
    - neglectful | terabaikan | ပေါ့ပေါ့ဆဆ ထားသော
    - 小[ちい]さな 苦情[くじょう] を なおざり に する と、信用[しんよう] を 失[うしな]う。: Neglect small complaints and you lose people's trust.
  各位:
    - to all concerned | Bapak/Ibu sekalian | လူကြီးမင်းများ အားလုံး
    - お知[し]らせ の 宛名[あてな] は 「関係者[かんけいしゃ] 各位[かくい]」 と した。: I headed the notice "To all concerned".
  ニュアンス:
    - nuance | nuansa | သိမ်မွေ့သော အဓိပ္ပာယ်ကွဲ
    - メール では 細[こま]かい ニュアンス が 伝[つた]わりにくい。: Fine nuances are hard to convey by email.
  衷心:
    - bottom of one's heart | lubuk hati | ရင်တွင်းလှိုက်လှဲမှု
    - 皆様[みなさま] の ご 支援[しえん] に 衷心[ちゅうしん] より 感謝[かんしゃ] 申[もう]し上[あ]げます。: I thank you all from the bottom of my heart for your support.
  謹賀新年:
    - Happy New Year (on cards) | Selamat Tahun Baru (di kartu) | နှစ်သစ်မင်္ဂလာပါ (ကတ်သုံး)
    - 年賀状[ねんがじょう] に 筆[ふで] で 「謹賀新年[きんがしんねん]」 と 書[か]いた。: I brushed a formal "Happy New Year" on my cards.
  律儀:
    - conscientious; dutiful | tahu adat; teguh pada kewajiban | ဝတ္တရားကျေပွန်သော
    - 彼[かれ] は 律儀[りちぎ] な 人[ひと] で、毎年[まいとし] 必[かなら]ず 礼状[れいじょう] を くれる。: He is a conscientious man and never fails to send a thank-you letter each year.
  拝借:
    - borrowing (humble) | meminjam (merendah) | ငှားယူခြင်း (နှိမ့်ချသုံး)
    - 少々[しょうしょう] お 知恵[ちえ] を 拝借[はいしゃく]したい の です が。: I wonder if I might borrow a little of your wisdom.
  慎む:
    - to refrain from | menjaga diri dari | ဆင်ခြင်ထိန်းသိမ်းသည်
    - 式[しき] の 間[あいだ] は 私語[しご] を 慎[つつし]んで ください。: Please refrain from talking during the ceremony.
  わきまえる:
    - to know (what is proper) | tahu menempatkan diri | အလိုက်သိ ပိုင်းခြားသည်
    - 冗談[じょうだん] は 時[とき] と 場所[ばしょ] を わきまえて 言[い]いなさい。: Know the right time and place for your jokes.
  不手際:
    - mishandling | kekeliruan penanganan | ကိုင်တွယ်မှု ချို့ယွင်းခြင်း
    - こちら の 不手際[ふてぎわ] で、長[なが]く お 待[ま]たせ いたしました。: Through our mishandling, we have kept you waiting a long time.
  所存:
    - intention (humble) | niat (merendah) | ရည်ရွယ်ချက် (နှိမ့်ချသုံး)
    - 今後[こんご] は 一層[いっそう] 努力[どりょく]する 所存[しょぞん] です。: It is my intention to work all the harder from now on.
  旦那:
    - husband (informal); master | suami (akrab); tuan | ယောက်ျား (အရပ်သုံး); ဆရာသမား
    - お客様[きゃくさま] の 前[まえ] では 「うち の 旦那[だんな]」 ではなく 「夫[おっと]」 と 言[い]う。: In front of customers, say "my husband" rather than "my old man".
  エチケット:
    - etiquette | etiket | ယဉ်ကျေးမှု ထုံးစံ
    - せき が 出[で]る とき は マスク を する の が エチケット だ。: It is etiquette to wear a mask when you have a cough.
  ひとえに:
    - entirely (thanks to) | semata-mata | လုံးလုံးလျားလျား
    - 今日[きょう] の 成功[せいこう] は、ひとえに 皆様[みなさま] の おかげ です。: Today's success is due entirely to all of you.
  被る:
    - to suffer (loss) | menanggung (kerugian) | ထိခိုက်ခံရသည်
    - 出荷[しゅっか] の 遅[おく]れ で、取引先[とりひきさき] が 大[おお]きな 損害[そんがい] を 被[こうむ]った。: Our client suffered a heavy loss through the late shipment.
  お詫び:
    - apology | permintaan maaf | တောင်းပန်ခြင်း
    - お詫[わ]び の しるし に、お菓子[かし] を 持[も]って 伺[うかが]った。: I called with a box of sweets as a token of apology.
  謙譲:
    - humility | kerendahan hati | နှိမ့်ချခြင်း
    - 「伺[うかが]う」 は 自分[じぶん] を 低[ひく]く する 謙譲[けんじょう] の 表現[ひょうげん] だ。: '"Ukagau" is an expression of humility that lowers the speaker.'
  主賓:
    - guest of honour | tamu kehormatan | အထူးဧည့်သည်တော်
    - 主賓[しゅひん] には 一番[いちばん] 奥[おく] の 席[せき] に 座[すわ]って いただく。: The guest of honour is given the seat furthest from the door.
  拙い:
    - clumsy; unskilled | kurang cakap | မကျွမ်းကျင် ညံ့ဖျင်းသော
    - 拙[つたな]い 日本語[にほんご] です が、最後[さいご] まで お 聞[き]き ください。: My Japanese is clumsy, but please hear me to the end.
  粗品:
    - small token gift | bingkisan kecil | လက်ဆောင်ငယ်
    - ご 来店[らいてん] の 方[かた] 全員[ぜんいん] に 粗品[そしな] を 差[さ]し上[あ]げます。: Everyone who visits the shop will receive a small gift.
  些細:
    - trivial | sepele | အသေးအဖွဲ
    - 些細[ささい] な こと でも、遠慮[えんりょ] なく お 尋[たず]ね ください。: Please feel free to ask, however trivial the matter.
  挨拶状:
    - formal greeting letter | surat salam resmi | နှုတ်ခွန်းဆက်လွှာ
    - 事務所[じむしょ] の 移転[いてん] を 知[し]らせる 挨拶状[あいさつじょう] を 送[おく]った。: We sent out a greeting letter announcing our office move.
  賜る:
    - to be granted (humble) | menerima anugerah | ချီးမြှင့်ခြင်း ခံရသည်
    - 日頃[ひごろ] より ご 協力[きょうりょく] を 賜[たまわ]り、厚[あつ]く お礼[れい] 申[もう]し上[あ]げます。: We thank you warmly for the cooperation you always grant us.
kanji:
  唯:
    - only | satu-satunya | တစ်ခုတည်း
    - From the <mouth> of the <small bird> comes one note, and one note <only>.
  賠:
    - compensate | mengganti rugi | လျော်ပေး
    - You <stand> in court, open your <mouth> to apologise, and count out <shell> money to <compensate>.
  償:
    - atone | menebus | ပြန်ပေးဆပ်
    - The <person> who cheated hands back his <prize> to <atone>.
  謝:
    - apologise | meminta maaf | တောင်းပန်
    - When you <shoot> off hasty <words>, you must go and <apologise>.
  冒:
    - risk | menempuh bahaya | စွန့်စား
    - To look at the <sun> with a bare <eye> is a <risk>.
  誉:
    - honour | kehormatan | ဂုဏ်
    - Under the <sparks> of fireworks, <eight> speakers offer <words> of praise to <one> winner. What an <honour>.
  亭:
    - pavilion | paviliun | ဇရပ်
    - A roof like a <lid>, a window like a <mouth> and a <cover> for shade, all on one <block>, make a <pavilion>.
  憾:
    - regret | sesal | စိတ်မကောင်း
    - The <feeling> that stays in your <heart> when all is over is <regret>.
  披:
    - unveil | membuka | ဖွင့်ပြ
    - A <hand> draws back the <skin> that covers the statue, proud to <unveil>.
  賀:
    - congratulate | memberi selamat | ဂုဏ်ပြု
    - At a wedding, <add> some <shell> money to the envelope to <congratulate>.
  慮:
    - consider | mempertimbangkan | ဆင်ခြင်
    - Before passing a <tiger>, give it some <thought>. There is much to <consider>.
  呈:
    - present | mempersembahkan | ဆက်သ
    - You open your <mouth> before the <king> to name the gift you <present>.
  乞:
    - beg | memohon | တောင်းခံ
    - With a <slash> in his coat and <one> coin in his bowl, he kneels for a <second>, forced to <beg>.
  裁:
    - judge | mengadili | စီရင်
    - The tailor cuts <ten> sets of <clothes> with a <halberd>, each cut as final as the word of a <judge>.
  恩:
    - debt of gratitude | utang budi | ကျေးဇူး
    - Keep in your <heart> the one who was the <cause> of your success. That is a <debt of gratitude>.
  赦:
    - pardon | mengampuni | ခွင့်လွှတ်
    - Still <red> with anger, he lowers the <cane> and decides to <pardon>.
  懇:
    - cordial | ramah tulus | လှိုက်လှဲ
    - Even a <badger> will <stare> softly at someone whose <heart> is <cordial>.
  仰:
    - look up | menengadah | မော့ကြည့်
    - A <person> with an <upturned face> can only <look up>.
  惜:
    - loath to lose | menyayangkan | နှမြော
    - Your <heart> holds on to things from <long ago> that it is <loath to lose>.
  諾:
    - consent | menyetujui | သဘောတူ
    - The <young> couple wait for the father's <words> of <consent>.
  仁:
    - benevolence | kebajikan | ကရုဏာ
    - When one <person> thinks for <two>, that is <benevolence>.
  添:
    - accompany | menyertai | တွဲဖက်
    - As <water> always mirrors the <sky>, my <heart> goes along to <accompany>.
  衷:
    - innermost | lubuk hati | ရင်တွင်း
    - Lift the <lid> of the chest. In the <middle> of the <clothes> is a letter with your thoughts, the <innermost>.
  謹:
    - respectful | takzim | ရိုသေ
    - Kneeling on the <grass> with a <leafy stalk> as an offering, you let few <words> leave your <mouth>, all <respectful>.
  慎:
    - prudent | berhati-hati | သတိထား
    - To keep the <truth> in your <heart> until the right moment is <prudent>.
  旦:
    - dawn | fajar | အရုဏ်
    - The <sun> just above <one> flat horizon is the <dawn>.
  那:
    - which one | yang mana | ဘယ်ဟာ
    - A stranger with a <sword> asks for the master of the <town>. There are <two>, so you ask <which one>.
  謙:
    - modest | rendah hati | နှိမ့်ချ
    - She can <combine> three jobs, yet her <words> about it are <modest>.
  賓:
    - honoured guest | tamu agung | ဧည့်သည်တော်
    - Under your <roof> you spend the last <few> pieces of <shell> money on <one> <honoured guest>.
  拙:
    - clumsy | canggung | ညံ့ဖျင်း
    - Whenever you let your <hand> <go out>, it knocks something over. How <clumsy>.
  粗:
    - coarse | kasar | ကြမ်း
    - The <rice> is unpolished and, <moreover>, full of husks. It is <coarse>.
  挨:
    - push up close | mendekat | တိုးကပ်
    - With a <hand> out and elbow bent in a <triangle>, you go through the crowd like an <arrow> to <push up close>.
  拶:
    - draw near | menghampiri | ချဉ်းကပ်
    - By the <river> in the <evening>, friends raise a <hand> in greeting as they <draw near>.
  賜:
    - bestow | menganugerahkan | ချီးမြှင့်
    - For a king, <shell> money is <easy> to <bestow>.
grammar:
  te-yamanai:
    means: to … with all one's heart, always | tiada henti (berharap) | အမြဲမပြတ် ရင်ထဲက …နေတယ်
    forms: やまない やみません
    formation: て form of 願[ねが]う, 祈[いの]る, 愛[あい]する, 期待[きたい]する and the like + やまない
    explain: て やまない says that a wish, love or respect is deep and never stops. It closes speeches and formal letters. It follows only a few verbs of lasting feeling, not passing emotions or physical states.
    mistake:
      wrong: 朝[あさ] から 頭[あたま] が 痛[いた]くて やまない。
      right: 朝[あさ] から 頭[あたま] が 痛[いた]くて たまらない。
      why: A physical feeling takes て たまらない.
    neighbour:
      〜て ならない: て ならない is a feeling that wells up by itself. て やまない is a wish or love that you hold on purpose.
    examples:
      - お 二人[ふたり] の 幸[しあわ]せ を <願[ねが]って やみません>。: I wish you both happiness with all my heart.
      - ここ は 恩師[おんし] が <愛[あい]して やまなかった> 町[まち] です。: This is the town that my old teacher never ceased to love.
      - 皆様[みなさま] の 今後[こんご] の ご 活躍[かつやく] を <期待[きたい]して やみません>。: I look forward most sincerely to your future success.
    exercises:
      - choose:
          一日[いちにち] も 早[はや]い ご 回復[かいふく] を 祈[いの]って <やみません>。: I pray with all my heart for your speedy recovery.
        wrong:
          は いけません: This forbids praying.
          も かまいません: This only permits it.
      - choose:
          私[わたし] が 尊敬[そんけい]して <やまない> 先輩[せんぱい] を ご 紹介[しょうかい]します。: Let me introduce a senior colleague for whom I have unending respect.
        wrong:
          やめない: やめる is to quit something on purpose. The set phrase uses やむ.
          すまない: て すまない is an apology.
      - type:
          両国[りょうこく] の 繁栄[はんえい] を <望[のぞ]んで> やみません。: I hope most earnestly for the prosperity of both countries.
        from: 望[のぞ]む
        why: やまない follows the て form.
      - order:
          これ が、父[ちち] の <愛[あい]して / やまない / 酒[さけ]> です。: This is the sake that my father loves so dearly.
  no-itari:
    means: the utmost (honour, shame) | sungguh amat (terhormat, malu) | အတိုင်းမသိ …ပါတယ်
    forms: 至[いた]り
    formation: noun + の 至[いた]り
    explain: の 至[いた]り says, in a speech or letter, that your own feeling is at its height. It goes with a few nouns, such as 光栄[こうえい], 感激[かんげき] and 恐縮[きょうしゅく]. 若気[わかげ] の 至[いた]り is a set phrase for youthful folly.
    mistake:
      wrong: お 招[まね]き いただき、うれしい の 至[いた]り です。
      right: お 招[まね]き いただき、光栄[こうえい] の 至[いた]り です。
      why: の 至[いた]り follows certain formal nouns, not adjectives.
    neighbour:
      〜に 至[いた]る: に 至[いた]る means reaching a stage. の 至[いた]り is the peak of a feeling.
    examples:
      - この よう な 賞[しょう] を 賜[たまわ]り、光栄[こうえい] <の 至[いた]り> です。: It is the greatest honour to be granted such a prize.
      - わざわざ お 越[こ]し いただき、恐縮[きょうしゅく] <の 至[いた]り> で ございます。: I am most humbled that you have come all this way.
      - 恩師[おんし] から お 祝[いわ]い の 手紙[てがみ] を いただき、感激[かんげき] <の 至[いた]り> です。: I am moved beyond words to have a letter of congratulation from my old teacher.
    exercises:
      - choose:
          主賓[しゅひん] として お 招[まね]き いただき、光栄[こうえい] の <至[いた]り> です。: It is the greatest honour to be invited as chief guest.
        wrong:
          あまり: あまり needs a result after it.
          せい: せい blames a cause.
      - choose:
          皆様[みなさま] に 祝[いわ]って いただき、<感激[かんげき]> の 至[いた]り です。: I am moved beyond words that you are all celebrating with me.
        wrong:
          感激[かんげき]する: A verb cannot come before の 至[いた]り.
          ありがたい: An adjective cannot come before の 至[いた]り.
      - spot:
          お 名前[なまえ] を 間違[まちが]える と は、赤面[せきめん] <の> 至[いた]り です。: I am utterly ashamed to have got your name wrong.
        error: に
        why: The noun joins 至[いた]り with の.
      - order:
          ご 丁寧[ていねい] な お 言葉[ことば]、<恐縮[きょうしゅく] / の / 至[いた]り / です>。: I am most humbled by your kind words.
  katagata:
    means: partly to …, at the same time | sekaligus untuk | …ရင်း တစ်လက်စတည်း
    forms: かたがた
    formation: noun (お礼[れい], お詫[わ]び, ご 報告[ほうこく] …) + かたがた
    explain: かたがた says that one visit or letter serves two purposes. It follows nouns of courtesy, and the main verb is usually one of calling on or writing to someone. It is very formal.
    mistake:
      wrong: お礼[れい] を 言[い]う かたがた、伺[うかが]いました。
      right: お礼[れい] かたがた、伺[うかが]いました。
      why: かたがた follows a noun directly, not a verb.
    neighbour:
      〜かたわら: かたわら is two occupations over a long time. かたがた is one act with two purposes.
    examples:
      - 先般[せんぱん] の お礼[れい] <かたがた>、ご あいさつ に 伺[うかが]いました。: I have come to pay my respects and also to thank you for the other day.
      - まず は 書面[しょめん] にて、お詫[わ]び <かたがた> ご 報告[ほうこく] 申[もう]し上[あ]げます。: For the present, I write both to apologise and to report.
      - 結婚[けっこん] の 報告[ほうこく] <かたがた>、恩師[おんし] を 訪[たず]ねた。: I called on my old teacher, partly to tell her of my marriage.
    exercises:
      - choose:
          お 見舞[みま]い <かたがた>、資料[しりょう] を お 届[とど]け に 参[まい]りました。: I have come to deliver the papers and also to see how you are.
        wrong:
          まみれ: まみれ means "smeared with".
          なし に: なし に means "without".
      - choose:
          着任[ちゃくにん] の ご あいさつ <かたがた>、明日[あす] 伺[うかが]います。: I will call tomorrow, partly to introduce myself in my new post.
        wrong:
          は おろか: は おろか means "let alone".
          を 問[と]わず: を 問[と]わず means "regardless of".
      - spot:
          <ご 案内[あんない]> かたがた、お願[ねが]い 申[もう]し上[あ]げます。: I write both to inform you and to make a request.
        error: ご 案内[あんない] の
        why: かたがた follows the noun with no の.
      - order:
          <先日[せんじつ] の / お詫[わ]び / かたがた>、お 宅[たく] へ 出向[でむ]いた。: I went to their home, partly to apologise for the other day.
  zu-ni-wa-sumanai:
    means: cannot get away without | mau tidak mau harus | မ…ဘဲ မပြီးဘူး
    forms: 済[す]まない 済[す]みません
    formation: ない stem + ず には 済[す]まない (する → せず); ない form + では 済[す]まない
    explain: ず には 済[す]まない says that duty or common sense will not let the matter end unless you do something. It is typical with apologising, paying and explaining.
    mistake:
      wrong: 店[みせ] の 物[もの] を 壊[こわ]した から、弁償[べんしょう]しず には 済[す]まない。
      right: 店[みせ] の 物[もの] を 壊[こわ]した から、弁償[べんしょう]せず には 済[す]まない。
      why: する becomes せず.
    neighbour:
      〜ず には いられない: ず には いられない is an urge from inside. ず には 済[す]まない is an obligation from outside.
    examples:
      - これ だけ 迷惑[めいわく] を かけた 以上[いじょう]、<謝[あやま]らず には 済[す]まない>。: Having caused this much trouble, we cannot get away without apologising.
      - 相手[あいて] が 損害[そんがい] を 被[こうむ]った の なら、<賠償[ばいしょう]せず には 済[す]まない> だろう。: If they suffered a loss, we will surely have to pay damages.
      - 高価[こうか] な お 歳暮[せいぼ] を もらったら、お礼[れい] を <言[い]わず には 済[す]まない>。: If you get an expensive year-end gift, you can hardly not say thank you.
    exercises:
      - choose:
          事故[じこ] が 報道[ほうどう]された 以上[いじょう]、社長[しゃちょう] が 釈明[しゃくめい]せず <には 済[す]まない>。: Now that the accident has been reported, the president will have to explain himself.
        wrong:
          に 済[す]む: ず に 済[す]む means that he gets away without it.
          じまい だ: ずじまい means that it never got done.
      - choose:
          恩師[おんし] の 祝賀[しゅくが] 会[かい] だ から、<出[で]ず> には 済[す]まない。: It is my old teacher's celebration, so I cannot very well not attend.
        wrong:
          出[で]る: Without the negative, the pattern does not mean "must".
          出[で]て: には 済[す]まない cannot follow the て form.
      - type:
          この 不手際[ふてぎわ] は 上司[じょうし] に <報告[ほうこく]せず> には 済[す]まない。: There is no getting round reporting this blunder to the boss.
        from: 報告[ほうこく]する
        why: The ず form of する is せず.
      - order:
          借[か]りた 本[ほん] を なくした の だ から、<買[か]って / 返[かえ]さず / には / 済[す]まない>。: I lost the book I borrowed, so I shall have to buy one to give back.
  ni-wa-ataranai:
    means: does not call for (surprise, blame) | tidak patut; tak perlu (heran) | …လောက်စရာ မဟုတ်ဘူး
    forms: 当[あ]たらない 当[あ]たりません
    formation: dictionary form or する-noun + には 当[あ]たらない
    explain: には 当[あ]たらない judges that a reaction such as surprise, blame or praise is out of place, given the facts. It often follows a reason. 失礼[しつれい] には 当[あ]たらない means "does not count as rude".
    mistake:
      wrong: 近[ちか]い から、バス に 乗[の]る には 当[あ]たらない。
      right: 近[ちか]い から、バス に 乗[の]る まで も ない。
      why: には 当[あ]たらない is for reactions and judgements, not ordinary actions.
    neighbour:
      〜には 及[およ]ばない: には 及[およ]ばない spares someone trouble. には 当[あ]たらない says that a reaction is not deserved.
    examples:
      - あの 対応[たいおう] では、客[きゃく] が 怒[おこ]った の も 驚[おどろ]く <には 当[あ]たらない>。: Given that treatment, it is hardly surprising that the customer was angry.
      - 彼[かれ] に 落[お]ち度[ど] は なく、非難[ひなん]する <には 当[あ]たらない>。: He was not at fault, and there is no call to criticise him.
      - お礼[れい] を メール で 伝[つた]えて も、今[いま] は 失礼[しつれい] <には 当[あ]たりません>。: These days, saying thank you by email does not count as rude.
    exercises:
      - choose:
          些細[ささい] な ミス だ。責[せ]める <には 当[あ]たらない>。: It is a trivial slip. It does not call for blame.
        wrong:
          に 限[かぎ]る: に 限[かぎ]る says that blaming is best.
          ほか ない: ほか ない says that there is no choice but to blame.
      - choose:
          当然[とうぜん] の 仕事[しごと] を した だけ で、感心[かんしん]する <には 当[あ]たらない>。: He only did his job, and there is no call for admiration.
        wrong:
          に 足[た]る: に 足[た]る says that it does deserve admiration.
          に 違[ちが]いない: に 違[ちが]いない expresses certainty.
      - type:
          一度[いちど] 断[ことわ]られた くらい で、<嘆[なげ]く> には 当[あ]たらない。: Being turned down once is nothing to lament.
        from: 嘆[なげ]きます
        why: には 当[あ]たらない follows the dictionary form.
      - order:
          努力[どりょく] を 考[かんが]えれば、彼女[かのじょ] の 受賞[じゅしょう] は <驚[おどろ]く / に / は / 当[あ]たらない>。: Considering her efforts, her prize is no cause for surprise.
  taku-zonjimasu:
    means: I should like to (very formal) | kami bermaksud; ingin (sangat resmi) | …လိုပါသည်
    forms: 存[ぞん]じます
    formation: stem (usually humble) + たく 存[ぞん]じます
    explain: たく 存[ぞん]じます is the humble, written form of たい と 思[おも]います. With いただく it makes a very polite request. It states only your own side's wishes.
    mistake:
      wrong: 明日[あす] 伺[うかが]いたい 存[ぞん]じます。
      right: 明日[あす] 伺[うかが]いたく 存[ぞん]じます。
      why: Directly before 存[ぞん]じます, たい becomes たく.
    neighbour:
      〜ば 幸[さいわ]い です: ば 幸[さいわ]い です leaves the reader free to decline. いただきたく 存[ぞん]じます is as polite but firmer.
    examples:
      - 改[あらた]めて お詫[わ]び に <伺[うかが]いたく 存[ぞん]じます>。: I should like to call on you to apologise properly.
      - 今月[こんげつ] 中[ちゅう] に ご 返答[へんとう] を <いただきたく 存[ぞん]じます>。: We should be grateful for your reply within the month.
      - 今後[こんご] とも ご 指導[しどう] を <賜[たまわ]りたく 存[ぞん]じます>。: I hope to be favoured with your continued guidance.
    exercises:
      - choose:
          ぜひ 一度[いちど] <お目[め]にかかりたく> 存[ぞん]じます。: I should very much like to meet you.
        wrong:
          お 会[あ]い に なりたく: This honorific form would raise yourself.
          お目[め]にかかりたくて: The て form does not come before 存[ぞん]じます.
      - choose:
          皆様[みなさま] の ご 意見[いけん] を 伺[うかが]いたく <存[ぞん]じます>。: I should like to hear everyone's views.
        wrong:
          ご 存[ぞん]じ です: ご 存[ぞん]じ is honorific and means that someone else knows.
          おっしゃいます: おっしゃる is honorific for "say".
      - type:
          資料[しりょう] を <拝借[はいしゃく]したく> 存[ぞん]じます。: I should like to borrow the documents.
        from: 拝借[はいしゃく]する
        also: はいしゃくいたしたく
        why: Add たい to the stem, and change it to たく.
      - order:
          会議[かいぎ] に <ご 出席[しゅっせき] / いただきたく / 存[ぞん]じます>。: We should be grateful if you would attend the meeting.
passages:
  letter-of-apology:
    title: A letter of apology | Surat permohonan maaf | တောင်းပန်စာ
    lines:
      - ¶ 拝啓[はいけい]、日頃[ひごろ] は 当社[とうしゃ] の 弁当[べんとう] を ご 利用[りよう] いただき、厚[あつ]く お礼[れい] 申[もう]し上[あ]げます。: Dear Sir or Madam, we thank you warmly for your regular orders of our boxed meals.
      - ¶ 先般[せんぱん]、さくらホーム 様[さま] の 長寿[ちょうじゅ] の 祝賀[しゅくが] 会[かい] に お 届[とど]け した 弁当[べんとう] の うち、十二食[じゅうにしょく] が、ご 注文[ちゅうもん] の 柔[やわ]らかい 食事[しょくじ] ではなく、通常[つうじょう] の もの で ございました。: Of the meals we recently delivered for Sakura Home's long-life celebration, twelve were ordinary meals rather than the soft ones you had ordered.
      - 職員[しょくいん] の 方[かた] が 配[くば]る 前[まえ] に 気[き]づいて くださった ため 事故[じこ] には なりません でした が、命[いのち] に かかわる 誤[あやま]り で あり、弁解[べんかい] の 余地[よち] も ございません。: No accident resulted, because your staff noticed before serving them, but it was an error that put lives at risk, and we have no excuse.
      - 主賓[しゅひん] の 方々[かたがた] を 一時間[いちじかん] も お 待[ま]たせ し、多大[ただい] な ご 迷惑[めいわく] を お かけ した こと を、衷心[ちゅうしん] より お詫[わ]び 申[もう]し上[あ]げます。: We apologise from the bottom of our hearts for keeping the guests of honour waiting a full hour and causing you so much trouble.
      - ¶ 調査[ちょうさ] の 結果[けっか]、前日[ぜんじつ] に お 電話[でんわ] で いただいた ご 変更[へんこう] を、担当者[たんとうしゃ] が 工場[こうじょう] へ 口頭[こうとう] で 伝[つた]えた だけ で、注文書[ちゅうもんしょ] を 直[なお]して いなかった こと が 分[わ]かりました。: Our enquiry found that the change you phoned in the day before was passed to the factory only by word of mouth, and the order sheet was not corrected.
      - 直前[ちょくぜん] の 変更[へんこう] で 申[もう]し訳[わけ]なかった と の お 言葉[ことば] を いただきました が、そちら に 落[お]ち度[ど] は 一切[いっさい] ございません。: You kindly said you were sorry for the late change, but there was no fault whatever on your side.
      - また、担当者[たんとうしゃ] 一人[ひとり] を 責[せ]める にも 当[あ]たらない と 考[かんが]えて おります。: Nor do we think that the one member of staff deserves the blame.
      - 原因[げんいん] は ひとえに、確認[かくにん] の 仕組[しく]み を なおざり に して きた 当社[とうしゃ] に あり、その 責任[せきにん] を 痛感[つうかん]して おります。: The cause lies entirely with the company, which neglected its system of checks, and we feel that responsibility keenly.
      - ¶ 今後[こんご] は、ご 変更[へんこう] を 承[うけたまわ]った 際[さい]、直[なお]した 注文書[ちゅうもんしょ] を 折[お]り返[かえ]し お 送[おく]り し、ご 確認[かくにん] を いただいて から 調理[ちょうり] に 着手[ちゃくしゅ]する 所存[しょぞん] です。: From now on, when we receive a change, we intend to send you the corrected order sheet by return and to begin cooking only once you have confirmed it.
      - なお、当日[とうじつ] の 代金[だいきん] は いただきません。: We will not be charging for that day's meals.
      - また、お詫[わ]び かたがた、来週[らいしゅう] にも ご 説明[せつめい] に 伺[うかが]いたく 存[ぞん]じます。: We should like to call as early as next week, both to apologise and to explain.
      - ご 都合[つごう] の よい 日[ひ] を お 知[し]らせ いただければ 幸[さいわ]い です。: We would be grateful if you could tell us a convenient day.
      - ¶ 最後[さいご] に なりました が、皆様[みなさま] の ご 健康[けんこう] を 願[ねが]って やみません。敬具[けいぐ]。: In closing, we wish you all good health with all our hearts. Yours faithfully.
    questions:
      - ask: 会社[かいしゃ] は、今回[こんかい] の 誤[あやま]り の 根本的[こんぽんてき] な 原因[げんいん] は 何[なん] だ と 述[の]べて いる か。
        right: 会社[かいしゃ] に 確認[かくにん] の 仕組[しく]み が なかった こと
        wrong:
          - 注文[ちゅうもん] の 変更[へんこう] が 直前[ちょくぜん] だった こと
          - 担当者[たんとうしゃ] の 経験[けいけん] が 足[た]りなかった こと
          - 工場[こうじょう] が 注文書[ちゅうもんしょ] を 読[よ]み間違[まちが]えた こと
        evidence: 8
      - ask: 今後[こんご]、注文[ちゅうもん] の 変更[へんこう] は どう 扱[あつか]われる か。
        right: 直[なお]した 注文書[ちゅうもんしょ] を 客[きゃく] が 確[たし]かめて から 作[つく]る
        wrong:
          - 電話[でんわ] では 受[う]け付[つ]けず、書面[しょめん] だけ に する
          - 前日[ぜんじつ] に なって から の 変更[へんこう] は 断[ことわ]る
          - 担当者[たんとうしゃ] が 工場[こうじょう] へ 出向[でむ]いて 直接[ちょくせつ] 伝[つた]える
        evidence: 9
      - ask: この 手紙[てがみ] は、さくらホーム に 何[なに] を 求[もと]めて いる か。
        right: 訪問[ほうもん] を 受[う]けられる 日[ひ] を 知[し]らせる こと
        wrong:
          - 当日[とうじつ] の 代金[だいきん] の 一部[いちぶ] を 払[はら]う こと
          - 来週[らいしゅう]、説明[せつめい] を 聞[き]き に 工場[こうじょう] へ 来[く]る こと
          - 被[こうむ]った 損害[そんがい] の 額[がく] を 知[し]らせる こと
        evidence: 12
dialogues:
  the-visit:
    title: The apology visit | Kunjungan permintaan maaf | တောင်းပန်ဖို့ လာရောက်ခြင်း
    scene: care-home
    lines:
      - (ishikawa) この たび は、当社[とうしゃ] の 不手際[ふてぎわ] で、誠[まこと] に 申[もう]し訳[わけ] ございません でした。お詫[わ]び かたがた、ご 報告[ほうこく] に 参[まい]りました。: We are truly sorry for our mishandling. I have come both to apologise and to report.
      - (mori) わざわざ 出向[でむ]いて くださって、恐[おそ]れ入[い]ります。お 手紙[てがみ] の 文面[ぶんめん] で、経緯[けいい] は よく 分[わ]かりました。: Thank you for coming in person. Your letter made it quite clear what happened.
      - (ishikawa) あれ だけ の こと を して、顔[かお] を 出[だ]さず には 済[す]みません。これ は ほんの お詫[わ]び の しるし です。: After a thing like that, I could not fail to show my face. This is just a token of apology.
      - (mori) お 気持[きも]ち だけ いただきます。業者[ぎょうしゃ] さん から の 品物[しなもの] は、お 中元[ちゅうげん] も お 歳暮[せいぼ] も いただけない 規則[きそく] な んです。: I will accept just the thought. Our rule is to decline goods from suppliers, even midsummer and year-end gifts.
      - (ishikawa) これ は 軽率[けいそつ] でした。では、賠償[ばいしょう] について は、いかが いたしましょう。: That was thoughtless of me. Then what shall we do about damages?
      - (mori) それ には 及[およ]びません。その 代[か]わり、工場[こうじょう] の 皆[みな]さん に 一度[いちど]、ここ の 食事[しょくじ] の 様子[ようす] を 見[み]て いただきたい んです。誰[だれ] が 食[た]べて いる か 分[わ]かれば、違[ちが]う でしょう から。: There is no need for that. Instead, I would like your factory staff to come once and see a mealtime here. It makes a difference when you know who is eating.
      - (ishikawa) 寛大[かんだい] な お 言葉[ことば]、恐縮[きょうしゅく] の 至[いた]り です。来月[らいげつ]、全員[ぜんいん] で 伺[うかが]いたく 存[ぞん]じます。: I am most humbled by your generous words. We should all like to come next month.
      - (mori) 石川[いしかわ] さん、今日[きょう] は ずいぶん 言葉[ことば] が 硬[かた]い です ね。: Mr Ishikawa, you are speaking very stiffly today.
      - (ishikawa) 面目[めんぼく] ない。実[じつ] は ゆうべ、ミン に 敬語[けいご] を 教[おそ]わった んです。試験[しけん] が 近[ちか]い そう で。: How embarrassing. The fact is, Min coached me in honorifics last night. His exam is coming up, he says.
    questions:
      - ask: 森[もり] さん が 品物[しなもの] を 受[う]け取[と]らなかった の は なぜ です か。
        right: 施設[しせつ] の 規則[きそく] で 受[う]け取[と]れない から
        wrong:
          - まだ 工場[こうじょう] の 説明[せつめい] に 納得[なっとく]して いない から
          - 品物[しなもの] より 賠償[ばいしょう] を 望[のぞ]んで いる から
          - すでに お 歳暮[せいぼ] を もらって いる から
        evidence: 4
      - ask: 石川[いしかわ] さん は 来月[らいげつ]、何[なに] を します か。
        right: 工場[こうじょう] の 人[ひと] と ホーム の 食事[しょくじ] を 見学[けんがく]する
        wrong:
          - ホーム の 職員[しょくいん] を 工場[こうじょう] に 案内[あんない]する
          - 損害[そんがい] の 賠償[ばいしょう] の お金[かね] を 届[とど]ける
          - 経緯[けいい] を 説明[せつめい]する 手紙[てがみ] を 書[か]き直[なお]す
        evidence: 6
checked: 後[あと] 五十[ごじゅっ] 方[かた] 何[なん] 間[あいだ] 明日[あす]
