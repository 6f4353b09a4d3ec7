words:
  便箋:
    - letter paper | kertas surat | စာရေးစက္ကူ
    - お礼[れい] の 手紙[てがみ] を 白[しろ]い 便箋[びんせん] に 書[か]いた。: I wrote a thank-you letter on white letter paper.
  貴社:
    - your company (written) | perusahaan Anda (tulisan) | လူကြီးမင်း၏ ကုမ္ပဏီ (အရေး)
    - 貴社[きしゃ] の ますます の ご 発展[はってん] を お 祈[いの]り いたします。: We wish your company ever greater success.
  恐れ入る:
    - to be much obliged | merasa sungkan | အားနာသည်
    - ご 丁寧[ていねい] な お 手紙[てがみ] を いただき、 恐[おそ]れ入[い]ります。: I am much obliged for your courteous letter.
  敬具:
    - Yours sincerely | hormat kami (penutup) | လေးစားစွာဖြင့် (စာအဆုံး)
    - 手紙[てがみ] の 最後[さいご] に 「敬具[けいぐ]」 と 書[か]いて 結[むす]ぶ。: You close a letter by writing “Yours sincerely” at the end.
  謙遜:
    - modesty | merendah | နှိမ့်ချခြင်း
    - 褒[ほ]められて も、 彼[かれ] は 「まだ 下手[へた] です」 と 謙遜[けんそん]した。: Even when praised, he modestly said he was still no good.
  誠に:
    - truly (formal) | sungguh (resmi) | အမှန်ပင်
    - ご 迷惑[めいわく] を かけて、 誠[まこと]に 申[もう]し訳[わけ]ありません。: We are truly sorry for the trouble.
  拝啓:
    - Dear Sir or Madam | dengan hormat (pembuka) | လေးစားအပ်ပါသော (စာအစ)
    - 正式[せいしき] な 手紙[てがみ] は 「拝啓[はいけい]」 で 始[はじ]める。: A formal letter begins with “Dear Sir or Madam”.
  御中:
    - To (an organisation) | kepada Yth. (lembaga) | သို့ (အဖွဲ့အစည်း)
    - 封筒[ふうとう] には 会社[かいしゃ] の 名前[なまえ] の 後[あと] に 「御中[おんちゅう]」 と 書[か]く。: On the envelope, write “onchu” after the company's name.
  転送:
    - forwarding | penerusan (pesan) | ဆက်ပို့ခြင်း
    - その メール を 私[わたし] にも 転送[てんそう]して ください。: Please forward that email to me too.
  折り返す:
    - to call back; to turn back | menelepon balik; berbalik | ဖုန်းပြန်ခေါ်သည်; ပြန်လှည့်သည်
    - 今[いま] 運転[うんてん]して いる ので、 十分[じゅっぷん] 後[ご] に 折[お]り返[かえ]します。: I am driving, so I will call you back in ten minutes.
  宛名:
    - addressee's name | nama penerima | လက်ခံသူအမည်
    - 領収書[りょうしゅうしょ] の 宛名[あてな] は 会社[かいしゃ] の 名前[なまえ] に して ください。: Please make the receipt out to the company.
  内線:
    - phone extension | nomor ekstensi | ရုံးတွင်း ဖုန်းလိုင်း
    - 総務[そうむ] に 電話[でんわ]する なら、 内線[ないせん] の 三番[さんばん] です。: To phone general affairs, it is extension three.
  来社:
    - visit to our office | kunjungan ke kantor | ကုမ္ပဏီသို့ လာရောက်ခြင်း
    - 午後[ごご] 二時[にじ] に お客[きゃく]さん が 来社[らいしゃ]する 予定[よてい] だ。: A client is due to visit our office at two.
  丁重:
    - courteous | sangat santun | ယဉ်ကျေးပျူငှာသော
    - せっかく の お 話[はなし] だった が、 丁重[ていちょう] に 断[ことわ]った。: It was a kind offer, but I courteously declined.
  取り急ぎ:
    - in haste (in letters) | sekadar kabar singkat | အလျင်အမြန် (အကြောင်းကြားစာ)
    - 荷物[にもつ] が 届[とど]きました ので、 取[と]り急[いそ]ぎ ご 連絡[れんらく] いたします。: Just a quick note to say that the parcel has arrived.
  差し支える:
    - to interfere with | mengganggu | အနှောင့်အယှက် ဖြစ်သည်
    - 明日[あした] の 仕事[しごと] に 差[さ]し支[つか]える ので、 もう 帰[かえ]ります。: I am going home now, or it will interfere with tomorrow's work.
  同封:
    - enclosing | melampirkan dalam amplop | စာအိတ်ထဲ ပူးတွဲထည့်ခြင်း
    - 手紙[てがみ] に 家族[かぞく] の 写真[しゃしん] を 同封[どうふう]した。: I enclosed a family photo with the letter.
  了承:
    - understanding and acceptance | pemakluman | နားလည်လက်ခံခြင်း
    - 返品[へんぴん] は できません ので、 ご 了承[りょうしょう] ください。: Please understand that goods cannot be returned.
  謝罪:
    - formal apology | permintaan maaf resmi | တောင်းပန်ခြင်း
    - 社長[しゃちょう] は 事故[じこ] について 住民[じゅうみん] に 謝罪[しゃざい]した。: The president apologised to the residents for the accident.
  訂正:
    - correction | ralat | အမှားပြင်ဆင်ခြင်း
    - 資料[しりょう] の 数字[すうじ] が 違[ちが]って いた ので、 訂正[ていせい]します。: A figure in the handout was wrong, so I will correct it.
  申し出る:
    - to come forward; to offer | mengajukan diri | တင်ပြကမ်းလှမ်းသည်
    - 気分[きぶん] が 悪[わる]い 方[かた] は、 受付[うけつけ] に 申[もう]し出[で]て ください。: Anyone feeling unwell should come forward at reception.
  配慮:
    - consideration | perhatian; pertimbangan | ထည့်သွင်း စဉ်းစားပေးခြင်း
    - 豚肉[ぶたにく] が 食[た]べられない 人[ひと] に 配慮[はいりょ]して、 店[みせ] を 選[えら]んだ。: We chose the restaurant with consideration for those who cannot eat pork.
  早急:
    - prompt; urgent | secepatnya | အမြန်ဆုံး
    - 故障[こしょう] の 原因[げんいん] を 早急[さっきゅう] に 調[しら]べます。: We will look into the cause of the fault promptly.
  何とぞ:
    - kindly (very formal) | sudilah kiranya | ကျေးဇူးပြု၍ (အလွန်ယဉ်ကျေး)
    - 勝手[かって] な お 願[ねが]い です が、 何[なに]とぞ ご 理解[りかい] ください。: It is a selfish request, but we kindly ask for your understanding.
  取引先:
    - business client | mitra bisnis | စီးပွားဖက်
    - 新[あたら]しい 取引先[とりひきさき] と 名刺[めいし] を 交換[こうかん]した。: I exchanged cards with a new client.
  先方:
    - the other party | pihak sana | တစ်ဖက်လူ
    - 先方[せんぽう] の 都合[つごう] で、 打[う]ち合[あ]わせ が 延期[えんき] に なった。: The meeting was postponed to suit the other party.
  差出人:
    - sender | pengirim | ပေးပို့သူ
    - この 手紙[てがみ] には 差出人[さしだしにん] の 名前[なまえ] が ない。: This letter has no sender's name.
  添える:
    - to add alongside | menyertakan | ပူးတွဲထည့်သည်
    - 花束[はなたば] に カード を 添[そ]えて 贈[おく]った。: I sent the bouquet with a card.
  納期:
    - delivery deadline | tenggat pengiriman | ပစ္စည်းအပ်ရမည့်ရက်
    - 残業[ざんぎょう]して、 なんとか 納期[のうき] に 間[ま]に合[あ]わせた。: We worked overtime and just met the delivery deadline.
  アポ:
    - appointment | janji temu | ချိန်းဆိုချက်
    - 訪問[ほうもん]する 前[まえ] に、 電話[でんわ] で アポ を 取[と]った。: I made an appointment by phone before visiting.
  頂戴:
    - humbly receiving | menerima (merendah) | ရိုသေစွာ လက်ခံခြင်း
    - お 名刺[めいし] を 一枚[いちまい] 頂戴[ちょうだい]できます か。: Might I have one of your cards?
  多忙:
    - very busy | sangat sibuk | အလွန် အလုပ်များသော
    - 部長[ぶちょう] は 多忙[たぼう] で、 ほとんど 席[せき] に いない。: The manager is so busy that he is hardly ever at his desk.
  追って:
    - in due course | menyusul kemudian | နောက်မှ ဆက်၍
    - 詳[くわ]しい 日程[にってい] は 追[お]って ご 連絡[れんらく]します。: We will be in touch with the detailed schedule in due course.
  手数:
    - trouble; bother | kerepotan | အလုပ်ရှုပ်ခြင်း
    - お 手数[てすう] です が、 もういちど 送[おく]って ください。: Sorry for the trouble, but please send it again.
  召す:
    - to wear (honorific) | mengenakan (hormat) | ဝတ်ဆင်သည် (ရိုသေစကား)
    - 着物[きもの] を 召[め]した お客様[きゃくさま] が 受付[うけつけ] で お 待[ま]ち です。: A guest wearing a kimono is waiting at reception.
  担当者:
    - person in charge | penanggung jawab | တာဝန်ခံ
    - ただいま 担当者[たんとうしゃ] に 代[か]わります。: I will put you through to the person in charge.
  社内:
    - within the company | internal perusahaan | ကုမ္ပဏီတွင်း
    - この 情報[じょうほう] は 社内[しゃない] の 人[ひと] しか 見[み]られない。: Only people within the company can see this information.
  見積もり:
    - estimate; quote | penawaran harga | ခန့်မှန်းကုန်ကျစရိတ်
    - 修理[しゅうり] を 頼[たの]む 前[まえ] に、 見積[みつ]もり を 出[だ]して もらった。: I got a quote before ordering the repair.
  文書:
    - document | dokumen | စာရွက်စာတမ်း
    - 会議[かいぎ] で 決[き]まった こと を 文書[ぶんしょ] に まとめた。: I put what the meeting decided into a document.
  差し控える:
    - to refrain from | menahan diri | ရှောင်ကြဉ်သည်
    - 個人[こじん] に 関[かん]して の お 答[こた]え は 差[さ]し控[ひか]えます。: We will refrain from answering about individuals.
  書面:
    - written form | bentuk tertulis | စာဖြင့် ရေးသားချက်
    - 契約[けいやく] の 変更[へんこう] は、 電話[でんわ] で は なく 書面[しょめん] で 知[し]らせて ください。: Tell us of changes to the contract in writing, not by phone.
  心苦しい:
    - feeling bad about it | merasa tidak enak hati | စိတ်မကောင်း အားနာသော
    - 何度[なんど] も 頼[たの]む の は 心苦[こころぐる]しい。: I feel bad about asking again and again.
  さぞ:
    - surely (in sympathy) | pastilah (bersimpati) | တော်တော်လေး (ဖြစ်မှာပဲ)
    - 長[なが]い 旅[たび] で、 さぞ お 疲[つか]れ でしょう。: You must be tired after such a long journey.
  送付:
    - sending (papers) | pengiriman dokumen | စာရွက်စာတမ်း ပေးပို့ခြင်း
    - ご 希望[きぼう] の 方[かた] には 資料[しりょう] を 送付[そうふ]します。: We will send the materials to anyone who wants them.
  催促:
    - pressing for; reminder | menagih; mendesak | နှိုးဆော် တောင်းခံခြင်း
    - 返事[へんじ] が 来[こ]ない ので、 メール で 催促[さいそく]した。: No reply came, so I sent a reminder by email.
  締め切る:
    - to close (applications) | menutup pendaftaran | စာရင်းပိတ်သည်
    - 応募[おうぼ] は 金曜日[きんようび] の 正午[しょうご] で 締[し]め切[き]ります。: Applications close at noon on Friday.
  確定:
    - being finalised | penetapan | အတည်ဖြစ်ခြင်း
    - 出張[しゅっちょう] の 日程[にってい] が やっと 確定[かくてい]した。: The dates of the business trip have at last been finalised.
  打診:
    - sounding out | penjajakan | သဘောထား တီးခေါက်ခြင်း
    - 上司[じょうし] から 海外[かいがい] への 転勤[てんきん] を 打診[だしん]された。: My boss sounded me out about a transfer abroad.
  会釈:
    - slight bow; nod | anggukan hormat | ခေါင်းညိတ် နှုတ်ဆက်ခြင်း
    - 廊下[ろうか] で 来客[らいきゃく] と すれ違[ちが]ったら、 軽[かる]く 会釈[えしゃく]する。: Give a slight bow when you pass a visitor in the corridor.
  不都合:
    - inconvenience; problem | kendala | အဆင်မပြေမှု
    - この 日時[にちじ] で 何[なに]か 不都合[ふつごう] は ございません か。: Is there any problem with this date and time?
  あしからず:
    - please take no offence | harap maklum | စိတ်မရှိပါနဲ့
    - 本日[ほんじつ] は 休[やす]み です。 あしからず ご 了承[りょうしょう] ください。: We are closed today. Please accept our regrets.
  お辞儀:
    - bow | membungkuk hormat | ဦးညွှတ်ခြင်း
    - 店員[てんいん] は 深[ふか]く お辞儀[じぎ] を して 客[きゃく] を 見送[みおく]った。: The assistant saw the customer off with a deep bow.
  寄せる:
    - to send in; to move closer | menyampaikan; mendekatkan | ပေးပို့သည်; အနားကပ်သည်
    - 多[おお]く の 利用者[りようしゃ] が 意見[いけん] を 寄[よ]せて くれた。: Many users sent in their opinions.
  承諾:
    - consent to a request | persetujuan | သဘောတူ ခွင့်ပြုခြင်း
    - 写真[しゃしん] を 載[の]せる 前[まえ] に、 本人[ほんにん] の 承諾[しょうだく] を 得[え]た。: We got her consent before publishing the photo.
  初旬:
    - start of the month | awal bulan | လဆန်းပိုင်း
    - 新[あたら]しい 制服[せいふく] は 来月[らいげつ] の 初旬[しょじゅん] に 届[とど]く。: The new uniforms arrive at the start of next month.
kanji:
  恐:
    - dread | takut | ကြောက်ရွံ့
    - The master inspects your <craft> and mutters “<ordinary>”. Your <heart> fills with <dread>.
  敬:
    - respect | hormat | လေးစား
    - An old man with a <cane> stands in the <grass>, and you greet him with your politest <phrase> to show <respect>.
  拝:
    - worship | menyembah | ရှိခိုး
    - You raise <one> <leafy stalk> in your <hand> before the shrine to <worship>.
  御:
    - honourable | yang terhormat | ဂုဏ်ပြုအပ်သော
    - At every <step>, the <wholesale> dealer bows and calls his customers <honourable>.
  封:
    - seal up | menyegel | ချိပ်ပိတ်
    - Wrap the <jade tablet> so that not one <inch> shows, and <seal up> the parcel.
  了:
    - finish | selesai | ပြီးဆုံး
    - A baby is wrapped up with both arms tucked in, and so you <finish> the day's work.
  承:
    - accept | menyanggupi | လက်ခံ
    - “<Finish> these <three> buckets of <water>,” says the master, and you bow and <accept>.
  罪:
    - crime | kejahatan; dosa | ပြစ်မှု
    - The law's <net> falls on anyone who does <wrong>, for that is a <crime>.
  頂:
    - summit | puncak | ထိပ်
    - Carry a <block> on your <head> all the way up, and set it on the <summit>.
  忙:
    - busy | sibuk | အလုပ်များ
    - Your <heart> will <perish> if you stay this <busy>.
  召:
    - summon | memanggil | ဆင့်ခေါ်
    - The lord lifts his <sword> and opens his <mouth> to <summon> you.
  確:
    - certain | pasti | သေချာ
    - Put a <cover> over the <small bird> and a <stone> on top. Now you are <certain> it is there.
  寄:
    - draw near | mendekat; mampir | ချဉ်းကပ်
    - Something <strange> is going on under that <roof>, and the neighbours <draw near>.
grammar:
  kaneru:
    means: I am afraid I cannot | mohon maaf, tidak dapat | လုပ်ပေးဖို့ ခက်ပါတယ်
    forms: かねる@ichidan
    formation: ます-stem + かねる
    explain: A polite way of saying that your position or feelings do not let you do something. Staff use it to refuse without a blunt できません. It is positive in form but negative in meaning.
    mistake:
      wrong: その ご 質問[しつもん] には お 答[こた]えし かねません。
      right: その ご 質問[しつもん] には お 答[こた]えし かねます。
      why: A refusal is かねます; かねません means that something bad might happen.
    neighbour:
      〜られない: The potential negative also covers lack of skill; かねる never does.
    examples:
      - 申[もう]し訳[わけ]ありません が、 私[わたし] には 分[わ]かり <かねます>。: I am sorry, but I am afraid I do not know.
      - その 条件[じょうけん] では、 承諾[しょうだく]し <かねます>。: I am afraid we cannot consent on those terms.
      - どちら の 会社[かいしゃ] に 頼[たの]む か、 まだ 決[き]め <かねて> いる。: I still cannot bring myself to decide which company to ask.
    exercises:
      - choose:
          電話[でんわ] での 変更[へんこう] は でき <かねます>。: I am afraid changes cannot be made by phone.
        wrong:
          かねません: This warns that something might happen.
          すぎます: This means “too much”.
      - choose:
          私[わたし] 一人[ひとり] では <判断[はんだん]し> かねます。: I am afraid I cannot judge this on my own.
        wrong:
          判断[はんだん]する: かねる follows the ます-stem.
          判断[はんだん]して: かねる does not follow the て-form.
      - type:
          その ご 依頼[いらい] には <応[おう]じ> かねます。: I am afraid we cannot meet that request.
        from: 応[おう]じる
        why: Drop ます from 応[おう]じます and add かねます.
      - order:
          <その / 意見[いけん] には / 賛成[さんせい]し / かねます>。: I am afraid I cannot agree with that opinion.
  ni-tsuki-reason:
    means: owing to (on notices) | berhubung (pengumuman) | ဖြစ်သောကြောင့် (ကြေညာချက်)
    forms: つき
    formation: noun + に つき
    explain: Gives a reason on a sign or in a formal message. It follows a noun, very often one with 中[ちゅう], and is not used in conversation.
    mistake:
      wrong: 店[みせ] を 直[なお]して いる に つき、 休[やす]みます。
      right: 工事[こうじ] 中[ちゅう] に つき、 休[やす]みます。
      why: In notices に つき follows a noun, not a clause.
    neighbour:
      一人[ひとり] に つき: After a number, に つき means “per”.
    examples:
      - 点検[てんけん] 中[ちゅう] <に つき>、 エレベーター は 使用[しよう]できません。: The lift is out of use owing to an inspection.
      - 担当者[たんとうしゃ] が 不在[ふざい] <に つき>、 お 返事[へんじ] は 明日[あす] に なります。: As the person in charge is away, we will reply tomorrow.
      - 本日[ほんじつ] は 定休日[ていきゅうび] <に つき>、 配達[はいたつ] は 行[おこな]って おりません。: As we are closed today, we are making no deliveries.
    exercises:
      - choose:
          会議[かいぎ] 中[ちゅう] <に つき>、 お 静[しず]か に お 願[ねが]いします。: Quiet, please, as a meeting is in progress.
        wrong:
          について: This means “about”.
          に つれて: This links two gradual changes.
      - choose:
          <故障[こしょう] 中[ちゅう]> に つき、 階段[かいだん] を ご 利用[りよう] ください。: As it is out of order, please use the stairs.
        wrong:
          故障[こしょう]して: に つき cannot follow the て-form.
          故障[こしょう] 中[ちゅう] の: The noun joins に directly.
      - order:
          <工事[こうじ] / 中[ちゅう] / に / つき>、 この 道[みち] は 通[とお]れません。: This road is closed owing to construction work.
      - spot:
          準備[じゅんび] 中[ちゅう] <に> つき、 しばらく お 待[ま]ち ください。: We are getting ready, so please wait a while.
        error: で
        why: The pattern is fixed as に つき.
  o-negau:
    means: we ask you to | dimohon untuk | ပြုပေးပါရန် မေတ္တာရပ်ခံပါတယ်
    formation: お + ます-stem, or ご + する-noun, + 願[ねが]います
    explain: A brisk, formal request, used in announcements and business mail. 願[ねが]えます か turns it into a softer question for one person.
    mistake:
      wrong: こちら で お 待[ま]って 願[ねが]います。
      right: こちら で お 待[ま]ち 願[ねが]います。
      why: Between お and 願[ねが]います goes the ます-stem.
    neighbour:
      お 〜 ください: お 〜 ください tells someone politely what to do; 願[ねが]います words it as the speaker's request.
    examples:
      - 内容[ないよう] を <ご 確認[かくにん] 願[ねが]います>。: We ask you to check the contents.
      - 受付[うけつけ] で 少々[しょうしょう] <お 待[ま]ち 願[ねが]います>。: Kindly wait a moment at reception.
      - 担当者[たんとうしゃ] の 方[かた] に <お 伝[つた]え 願[ねが]えます> か。: Could I ask you to tell the person in charge?
    exercises:
      - choose:
          金曜日[きんようび] までに ご 返信[へんしん] <願[ねが]います>。: We ask you to reply by Friday.
        wrong:
          いたします: This says that we will reply.
          でございます: This means “it is a reply”.
      - choose:
          書類[しょるい] は 郵便[ゆうびん] で お <送[おく]り> 願[ねが]います。: We ask you to send the papers by post.
        wrong:
          送[おく]る: Use the ます-stem after お.
          送[おく]って: The て-form does not go between お and 願[ねが]います.
      - type:
          日程[にってい] が 決[き]まりましたら、 お <知[し]らせ> 願[ねが]います。: Kindly let us know when the dates are fixed.
        from: 知[し]らせる
        why: Use the ます-stem of 知[し]らせる.
      - spot:
          調査[ちょうさ] に <ご> 協力[きょうりょく] 願[ねが]います。: We ask for your cooperation with the survey.
        error: お
        why: 協力[きょうりょく] is a Chinese-origin noun and takes ご.
  o-moushiageru:
    means: I most humbly do | dengan segala hormat kami | ရိုသေစွာ ပြုအပ်ပါတယ်
    formation: お + ます-stem, or ご + する-noun, + 申[もう]し上[あ]げます
    explain: The most humble way to describe what you do towards someone. It is used for thanks, apologies, wishes and reports in letters and speeches, and only for your own side's acts.
    mistake:
      wrong: お客様[きゃくさま] が 私[わたし] に ご 連絡[れんらく] 申[もう]し上[あ]げました。
      right: 私[わたし] が お客様[きゃくさま] に ご 連絡[れんらく] 申[もう]し上[あ]げました。
      why: A humble form lowers its subject, so the customer cannot be the subject.
    neighbour:
      お 〜 いたします: いたします is everyday business keigo; 申[もう]し上[あ]げます is one step more formal.
    examples:
      - 今後[こんご] も 何[なに]とぞ よろしく <お 願[ねが]い 申[もう]し上[あ]げます>。: We humbly ask for your continued goodwill.
      - 納期[のうき] が 遅[おく]れました こと を、 深[ふか]く <お わび 申[もう]し上[あ]げます>。: We apologise deeply for the late delivery.
      - 調査[ちょうさ] の 結果[けっか] を <ご 報告[ほうこく] 申[もう]し上[あ]げます>。: Allow me to report the results of the survey.
    exercises:
      - choose:
          ご 結婚[けっこん] を 心[こころ] より お 祝[いわ]い <申[もう]し上[あ]げます>。: I offer my heartfelt congratulations on your marriage.
        wrong:
          なさいます: This is honorific and cannot describe your own act.
          願[ねが]います: This asks the other person to do the congratulating.
      - choose:
          皆様[みなさま] の ご 健康[けんこう] を お <祈[いの]り> 申[もう]し上[あ]げます。: I humbly pray for the health of you all.
        wrong:
          祈[いの]る: Use the ます-stem after お.
          祈[いの]って: The て-form does not fit between お and 申[もう]し上[あ]げます.
      - order:
          私[わたし] から <会場[かいじょう] を / ご / 案内[あんない] / 申[もう]し上[あ]げます>。: Allow me to show you round the venue.
      - spot:
          私[わたし] から ご 説明[せつめい] <申[もう]し上[あ]げます>。: Allow me to explain.
        error: おっしゃいます
        why: おっしゃる raises its subject, so you cannot use it of yourself.
  shidai-desu:
    means: that is why I (formal) | itulah sebabnya kami | ထို့ကြောင့် ဖြစ်ပါတယ် (ရုံးသုံး)
    forms: 次第[しだい]
    formation: plain form of a verb + 次第[しだい] です
    explain: Closes a formal explanation of how you came to do something. The circumstances come first, and your own action comes last.
    mistake:
      wrong: 確認[かくにん] の ため、 お 電話[でんわ]しました 次第[しだい] だ よ。
      right: 確認[かくにん] の ため、 お 電話[でんわ]した 次第[しだい] です。
      why: The pattern is formal, so it cannot end in a casual だ よ.
    neighbour:
      〜わけ だ: わけ だ draws a conclusion in any register; 次第[しだい] です accounts for your own conduct to a superior or a client.
    examples:
      - お 返事[へんじ] が なかった ため、 お 電話[でんわ]した <次第[しだい] です>。: We had no reply, which is why I have phoned.
      - 直接[ちょくせつ] 謝罪[しゃざい]したい と 思[おも]い、 伺[うかが]った <次第[しだい] です>。: I wanted to apologise in person, and that is why I have come.
      - 社内[しゃない] では 解決[かいけつ]できず、 ご 相談[そうだん]する <次第[しだい] でございます>。: We could not solve it in-house, which is why we are consulting you.
    exercises:
      - choose:
          貴社[きしゃ] の 広告[こうこく] を 拝見[はいけん]し、 ご 連絡[れんらく]した <次第[しだい] です>。: I saw your advertisement, and that is why I have contacted you.
        wrong:
          せい です: This blames something for a bad result.
          ふり です: This says that you only pretended.
      - choose:
          数字[すうじ] に ミス が あり、 <訂正[ていせい]した> 次第[しだい] です。: There was an error in the figures, which is why we corrected them.
        wrong:
          訂正[ていせい]して: 次第[しだい] is a noun, so the て-form cannot describe it.
          訂正[ていせい]しよう: The volitional form cannot describe a noun.
      - order:
          体調[たいちょう] が 悪[わる]く、 <出席[しゅっせき] を / 辞退[じたい]した / 次第[しだい] / です>。: I was unwell, and that is why I declined to attend.
      - type:
          お 礼[れい] を 申[もう]し上[あ]げたくて、 本日[ほんじつ] <参[まい]った> 次第[しだい] です。: I wished to thank you, and that is why I came today.
        from: 参[まい]る
        also: まいりました
        why: You have already come, so use the plain past.
  ba-saiwai:
    means: I would be grateful if | kami akan berterima kasih jika | ဆိုရင် ကျေးဇူးတင်ပါမယ်
    formation: ば-form (often いただければ) + 幸[さいわ]い です
    explain: Makes a request in writing by saying that you would be glad if it happened. It leaves the reader free to refuse, so it is not for things that must be done. 幸[さいわ]い に 存[ぞん]じます is more formal still.
    mistake:
      wrong: ご 返信[へんしん] いただけば 幸[さいわ]い です。
      right: ご 返信[へんしん] いただければ 幸[さいわ]い です。
      why: "A request uses the potential いただける: “if I could receive”."
    neighbour:
      〜て いただける と 助[たす]かります: 助[たす]かります is warmer and suits colleagues; 幸[さいわ]い です suits letters to clients.
    examples:
      - 今週[こんしゅう] 中[ちゅう] に お 返事[へんじ] を いただけれ<ば 幸[さいわ]い です>。: I would be grateful for a reply this week.
      - この 資料[しりょう] が 参考[さんこう] に なれ<ば 幸[さいわ]い です>。: I hope that these materials will be of use.
      - ご 都合[つごう] の よい 日時[にちじ] を 教[おし]えて いただけれ<ば 幸[さいわ]い に 存[ぞん]じます>。: I should be most grateful if you would tell me a convenient date and time.
    exercises:
      - choose:
          見積[みつ]もり を 送[おく]って <いただければ> 幸[さいわ]い です。: I would be grateful if you would send a quote.
        wrong:
          さしあげれば: This is for what you do for someone else.
          いただいて も: て も means “even if”.
      - choose:
          ご 意見[いけん] を お 寄[よ]せ いただければ <幸[さいわ]い です>。: We would be grateful if you would send in your views.
        wrong:
          あいにく です: あいにく marks bad luck.
          次第[しだい] です: This closes an explanation and cannot follow ば.
      - type:
          少[すこ]し でも 皆[みな]さん の 力[ちから] に <なれれば> 幸[さいわ]い です。: I would be glad if I could be of even a little help to you all.
        from: なれる
        also: なれたら なれましたら
        why: The ば-form of なれる is なれれば.
      - order:
          <ご / 検討[けんとう] / いただければ / 幸[さいわ]い です>。: I would be grateful if you would consider it.
passages:
  late-delivery:
    title: An email about a delay | Surel tentang keterlambatan | နောက်ကျမှုအကြောင်း အီးမေးလ်
    lines:
      - ¶ 件名[けんめい]、 車[くるま]いす の 納期[のうき] に 関[かん]して の お 願[ねが]い: "Subject: a request about the delivery date of your wheelchairs"
      - ¶ さくらホーム 事務所[じむしょ] 森[もり] 様[さま]: To Ms Mori, Sakura Home office
      - ¶ いつも 弊社[へいしゃ] の 製品[せいひん] を ご 利用[りよう] いただき、 誠[まこと]に ありがとうございます。: Thank you very much for always using our products.
      - ¶ 先日[せんじつ] ご 注文[ちゅうもん] いただいた 車[くるま]いす 五台[ごだい] です が、 台風[たいふう] の 影響[えいきょう] で 部品[ぶひん] の 到着[とうちゃく] が 遅[おく]れて おります。: Regarding the five wheelchairs you ordered the other day, parts have been held up by the typhoon.
      - 二台[にだい] は 予定[よてい] どおり 今月[こんげつ] 十五日[じゅうごにち] に お 届[とど]けできる ものの、 残[のこ]り の 三台[さんだい] は 来月[らいげつ] の 初旬[しょじゅん] に なる こと が 分[わ]かり、 取[と]り急[いそ]ぎ ご 連絡[れんらく]した 次第[しだい] です。: We have learned that, while two can be delivered on the 15th as planned, the other three will come at the start of next month, and so we are writing in haste.
      - 大変[たいへん] 心苦[こころぐる]しく、 深[ふか]く お わび 申[もう]し上[あ]げます。: We feel very bad about this and apologise deeply.
      - ¶ それ まで の 間[あいだ]、 業務[ぎょうむ] に 差[さ]し支[つか]える よう でしたら、 代[か]わり の 車[くるま]いす を 無料[むりょう] で お 貸[か]し いたします。: If it would interfere with your work in the meantime, we will lend you substitutes free of charge.
      - ご 希望[きぼう] の 場合[ばあい] は、 必要[ひつよう] な 数[かず] を 十日[とおか] までに メール で お 知[し]らせ 願[ねが]います。: If you would like this, kindly tell us by email by the 10th how many you need.
      - ただし、 色[いろ] や サイズ の ご 希望[きぼう] には 応[おう]じ かねます ので、 あしからず ご 了承[りょうしょう] ください。: Please understand, however, that we cannot meet requests for colour or size.
      - ¶ また、 今回[こんかい] は 送料[そうりょう] を 頂戴[ちょうだい]しない こと に いたしました。: We have also decided not to charge for shipping this time.
      - 金額[きんがく] を 訂正[ていせい]した 見積[みつ]もり を 添付[てんぷ]しました ので、 ご 確認[かくにん] いただければ 幸[さいわ]い です。: We attach a quote with the amount corrected, and would be grateful if you would check it.
      - 三台[さんだい] を お 届[とど]けする 日[ひ] は、 確定[かくてい]し 次第[しだい]、 追[お]って ご 連絡[れんらく] いたします。: We will be in touch as soon as the delivery date for the three is fixed.
      - ¶ なお、 十一日[じゅういちにち] と 十二日[じゅうににち] は 社内[しゃない] 研修[けんしゅう] 中[ちゅう] に つき、 担当者[たんとうしゃ] が 不在[ふざい] と なります。: Please note that the person in charge will be away on the 11th and 12th for in-house training.
      - お 手数[てすう] を お かけします が、 何[なに]とぞ よろしく お 願[ねが]い 申[もう]し上[あ]げます。: We are sorry for the trouble and humbly ask for your understanding.
    questions:
      - ask: この メール の 一番[いちばん] の 目的[もくてき] は 何[なん] です か。
        right: 三台[さんだい] の 到着[とうちゃく] が 遅[おく]れる と 伝[つた]える こと
        wrong:
          - 五台[ごだい] の 値段[ねだん] が 上[あ]がる と 伝[つた]える こと
          - 二台[にだい] の 色[いろ] が 変[か]わる と 伝[つた]える こと
          - 来月[らいげつ] 担当者[たんとうしゃ] が 代[か]わる と 伝[つた]える こと
        evidence: 5
      - ask: 代[か]わり の 車[くるま]いす を 借[か]りたい 場合[ばあい]、 どう すれば いい です か。
        right: 十日[とおか] までに 数[かず] を 知[し]らせる。
        wrong:
          - 十日[とおか] までに サイズ を 知[し]らせる。
          - 十五日[じゅうごにち] までに 数[かず] を 知[し]らせる。
          - 十五日[じゅうごにち] までに 送料[そうりょう] を 払[はら]う。
        evidence: 8
      - ask: 見積[みつ]もり が 訂正[ていせい]された の は なぜ です か。
        right: 送料[そうりょう] が 無料[むりょう] に なった から
        wrong:
          - 部品[ぶひん] の 値段[ねだん] が 上[あ]がった から
          - 届[とど]ける 数[かず] が 減[へ]った から
          - 借[か]りる 料金[りょうきん] が 加[くわ]わった から
        evidence: 10
dialogues:
  call-back:
    title: The person in charge is out | Penanggung jawab sedang keluar | တာဝန်ခံ အပြင်ထွက်နေတယ်
    scene: phone
    lines:
      - (man) 恐[おそ]れ入[い]ります。 来週[らいしゅう] の アポ の こと で、 森[もり] 様[さま] に お 取[と]り次[つ]ぎ 願[ねが]えます か。: Excuse me. Could you put me through to Ms Mori about next week's appointment?
      - (ani) 申[もう]し訳[わけ]ありません。 森[もり] は 外出[がいしゅつ]して おりまして、 四時[よじ] に 戻[もど]る 予定[よてい] です。: I am sorry. Mori is out and is due back at four.
      - (man) では、 携帯電話[けいたいでんわ] の 番号[ばんごう] を 教[おし]えて いただければ 幸[さいわ]い です。: Then I would be grateful if you would give me her mobile number.
      - (ani) 個人[こじん] の 番号[ばんごう] は、 本人[ほんにん] の 承諾[しょうだく] が ない と お 教[おし]えし かねます。 戻[もど]りましたら 折[お]り返[かえ]しましょう か。: I am afraid I cannot give out a personal number without her consent. Shall we call back when she returns?
      - (man) あいにく 三時[さんじ] から 会議[かいぎ] でして。 実[じつ]は、 火曜日[かようび] の お 約束[やくそく] を 木曜日[もくようび] に して いただけない か と 思[おも]い、 お 電話[でんわ]した 次第[しだい] です。: Unfortunately I am in a meeting from three. In fact I rang to ask whether Tuesday's appointment could be moved to Thursday.
      - (ani) 木曜日[もくようび] です ね。 では、 不都合[ふつごう] が ない か 確認[かくにん]して、 本日[ほんじつ] 中[じゅう] に メール で お 返事[へんじ] いたします。: Thursday. Then we will check that there is no problem and reply by email today.
      - (man) 助[たす]かります。 それ に して も、 丁重[ていちょう] な 応対[おうたい] です ね。 さぞ 練習[れんしゅう]された でしょう。: That is a help. I must say, you handle calls very courteously. You must have practised a lot.
      - (ani) いえ、 まだまだ です。 今[いま] も 電話[でんわ] に 向[む]かって お辞儀[じぎ] を して おります。: No, I have a long way to go. Even now I am bowing to the telephone.
      - (man) 謙遜[けんそん] なさらないで ください。 私[わたし] も して おります から。: Don't be modest. So am I.
    questions:
      - ask: 男[おとこ]の人[ひと] は 何[なん] の ため に 電話[でんわ]しました か。
        right: 会[あ]う 曜日[ようび] を 変[か]えて もらう ため
        wrong:
          - 会議[かいぎ] の 場所[ばしょ] を 知[し]らせる ため
          - 新[あたら]しい 電話[でんわ] 番号[ばんごう] を 伝[つた]える ため
          - メール の 返事[へんじ] を 催促[さいそく]する ため
        evidence: 5
      - ask: さくらホーム は この 後[あと]、 どう します か。
        right: 今日[きょう] の うちに メール を 送[おく]る。
        wrong:
          - 四時[よじ] に 電話[でんわ] を 折[お]り返[かえ]す。
          - 森[もり] さん の 番号[ばんごう] を 教[おし]える。
          - 木曜日[もくようび] に 返事[へんじ] を する。
        evidence: 6
checked: 後[あと] 十分[じゅっぷん] 方[かた] 明日[あす] 間[あいだ] 何[なん] 四時[よじ] 中[じゅう]
