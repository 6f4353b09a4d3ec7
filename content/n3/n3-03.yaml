words:
  申請:
    - official application | permohonan resmi | လျှောက်ထားခြင်း
    - 大使館[たいしかん] で 新[あたら]しい パスポート を 申請[しんせい]した。: I applied for a new passport at the embassy.
  代理:
    - proxy; stand-in | wakil; kuasa | ကိုယ်စားလှယ်
    - 母[はは] が 病気[びょうき] な ので、私[わたし] が 代理[だいり] で 来[き]ました。: My mother is ill, so I have come as her proxy.
  年金:
    - pension | uang pensiun | ပင်စင်
    - 祖父[そふ] は 仕事[しごと] を やめて、年金[ねんきん] で 暮[く]らして いる。: My grandfather has stopped working and lives on his pension.
  内容:
    - content | isi | အကြောင်းအရာ
    - 契約[けいやく] の 内容[ないよう] を よく 読[よ]んで から サイン して ください。: Read the content of the contract carefully before signing.
  正式:
    - official; formal | resmi | တရားဝင်
    - 短[みじか]い 名前[なまえ] ではなく、会社[かいしゃ] の 正式[せいしき] な 名前[なまえ] を 書[か]いて ください。: Write the company's official name, not the short one.
  届け:
    - written notification | surat pemberitahuan | အကြောင်းကြားစာ
    - 子供[こども] が 生[う]まれたら、市役所[しやくしょ] に 届[とど]け を 出[だ]します。: When a child is born, you file a notification at the city office.
  身分:
    - identity; status | identitas; status | ကိုယ်ရေးအထောက်အထား; အဆင့်အတန်း
    - パスポート など、身分[みぶん] が 確認[かくにん]できる 物[もの] は あります か。: Do you have a passport or something else to confirm your identity?
  制度:
    - system; scheme | sistem | စနစ်
    - 日本[にほん] の 保険[ほけん] の 制度[せいど] は 少[すこ]し 複雑[ふくざつ] だ。: Japan's insurance system is a little complicated.
  済ませる:
    - to get something done | menyelesaikan | ပြီးအောင်လုပ်သည်
    - 昼休[ひるやす]み に 銀行[ぎんこう] の 用事[ようじ] を 済[す]ませた。: I got my errand at the bank done in the lunch break.
  重要:
    - important; crucial | penting; krusial | အရေးပါသော
    - 重要[じゅうよう] な 書類[しょるい] です から、なくさないで ください。: This is an important document, so please don't lose it.
  用紙:
    - blank form; sheet | formulir; lembar kertas | ပုံစံစာရွက်
    - こちら の 用紙[ようし] に 住所[じゅうしょ] を 記入[きにゅう]して ください。: Please write your address on this form.
  証明:
    - proof; certification | pembuktian | သက်သေပြခြင်း
    - この 紙[かみ] で、働[はたら]いて いる こと が 証明[しょうめい]できます。: With this paper you can prove that you are employed.
  役所:
    - government office | kantor pemerintah | အစိုးရရုံး
    - 役所[やくしょ] の 窓口[まどぐち] は 五時[ごじ] に 閉[し]まる。: The counters at the government office close at five.
  受け取る:
    - to receive; to pick up | menerima; mengambil | လက်ခံယူသည်
    - 郵便局[ゆうびんきょく] で 国[くに] からの 荷物[にもつ] を 受[う]け取[と]った。: I picked up a parcel from home at the post office.
  ややこしい:
    - confusing; fiddly | ruwet | ရှုပ်ထွေးသော
    - 似[に]た 名前[なまえ] の 書類[しょるい] が 多[おお]くて、ややこしい。: So many documents have similar names that it is confusing.
  提出:
    - handing in | penyerahan | တင်သွင်းခြင်း
    - 作文[さくぶん] は 金曜日[きんようび] までに 先生[せんせい] に 提出[ていしゅつ]して ください。: Hand in your essay to the teacher by Friday.
  発行:
    - issuing | penerbitan | ထုတ်ပေးခြင်း
    - 新[あたら]しい カード の 発行[はっこう] には 二週間[にしゅうかん] かかります。: It takes two weeks to issue a new card.
  順番:
    - turn; order | giliran; urutan | အလှည့်; အစီအစဉ်
    - 番号[ばんごう] の 紙[かみ] を 取[と]って、順番[じゅんばん] を お 待[ま]ち ください。: Please take a numbered ticket and wait your turn.
  問い合わせる:
    - to enquire | menanyakan informasi | စုံစမ်းမေးမြန်းသည်
    - 必要[ひつよう] な 書類[しょるい] を 電話[でんわ] で 問[と]い合[あ]わせた。: I phoned to enquire which documents I needed.
  不明:
    - unclear; unknown | tidak jelas; tidak diketahui | မရှင်းလင်းသော; မသိရသော
    - 火事[かじ] の 原因[げんいん] は まだ 不明[ふめい] です。: The cause of the fire is still unknown.
  氏名:
    - full name | nama lengkap | အမည်အပြည့်အစုံ
    - 氏名[しめい] は パスポート と 同[おな]じ ように 書[か]いて ください。: Write your full name as it appears in your passport.
  登録:
    - registration | pendaftaran | မှတ်ပုံတင်ခြင်း
    - 新[あたら]しい 電話[でんわ] 番号[ばんごう] を スマホ に 登録[とうろく]した。: I registered the new number in my phone.
  列:
    - line; queue | barisan; antrean | အတန်း
    - 窓口[まどぐち] の 前[まえ] に 長[なが]い 列[れつ] が できて いる。: A long queue has formed at the counter.
  認める:
    - to admit; to approve | mengakui; menyetujui | ဝန်ခံသည်; အသိအမှတ်ပြုသည်
    - 彼[かれ] は 自分[じぶん] の 失敗[しっぱい] を 認[みと]めて 謝[あやま]った。: He admitted his mistake and apologised.
  可能:
    - possible | mungkin; dapat dilakukan | ဖြစ်နိုင်သော
    - インターネット での 予約[よやく] も 可能[かのう] です。: It is also possible to book online.
  署名:
    - signature | tanda tangan | လက်မှတ်ထိုးခြင်း
    - 最後[さいご] の ページ に 本人[ほんにん] の 署名[しょめい] が 必要[ひつよう] です。: The applicant's own signature is needed on the last page.
  変更:
    - change (of plan or details) | perubahan; penggantian | ပြင်ဆင်ပြောင်းလဲခြင်း
    - 予約[よやく] を 二時[にじ] から 四時[よじ] に 変更[へんこう]したい んです が。: I'd like to change my booking from two to four.
  日付:
    - date | tanggal | ရက်စွဲ
    - 名前[なまえ] の 横[よこ] に 今日[きょう] の 日付[ひづけ] を 書[か]きます。: Write today's date beside your name.
  求める:
    - to ask for; to seek | meminta; mencari | တောင်းဆိုသည်
    - 住民[じゅうみん] は 市[し] に 詳[くわ]しい 説明[せつめい] を 求[もと]めた。: The residents asked the city for a full explanation.
  直接:
    - directly; in person | secara langsung | တိုက်ရိုက်
    - メール ではなく、直接[ちょくせつ] 会[あ]って 話[はな]したい。: I want to meet and talk in person, not by email.
  印鑑:
    - personal seal | cap nama resmi | အမည်တံဆိပ်တုံး
    - 名前[なまえ] の 右[みぎ] に 印鑑[いんかん] を 押[お]して ください。: Please stamp your seal to the right of your name.
  期間:
    - period of time | jangka waktu | ကာလ
    - 契約[けいやく] の 期間[きかん] は 二年[にねん] です。: The period of the contract is two years.
  現在:
    - at present | saat ini | လက်ရှိ
    - 現在[げんざい] の 住所[じゅうしょ] と 以前[いぜん] の 住所[じゅうしょ] を 教[おし]えて ください。: Please tell me your present address and your previous one.
  異なる:
    - to differ | berbeda | ကွဲပြားသည်
    - 料金[りょうきん] は 大人[おとな] と 子供[こども] で 異[こと]なります。: The fee differs for adults and children.
  すでに:
    - already (formal) | sudah; telah | ပြီးနှင့်ပြီ
    - 着[つ]いた 時[とき] には、受付[うけつけ] は すでに 終[お]わって いた。: When I arrived, reception had already closed.
  年齢:
    - age | usia | အသက်အရွယ်
    - お酒[さけ] を 買[か]う 時[とき]、年齢[ねんれい] を 確認[かくにん]された。: My age was checked when I bought alcohol.
  有効:
    - valid; effective | berlaku; efektif | အကျုံးဝင်သော; ထိရောက်သော
    - この パスポート は 来年[らいねん] の 五月[ごがつ] まで 有効[ゆうこう] です。: This passport is valid until next May.
  手数料:
    - handling fee | biaya administrasi | ဝန်ဆောင်ခ
    - 夜[よる] に お金[かね] を 下[お]ろす と、手数料[てすうりょう] が かかる。: There is a fee if you withdraw money at night.
  示す:
    - to show; to indicate | menunjukkan | ညွှန်ပြသည်
    - 地図[ちず] の 赤[あか]い マーク は 病院[びょういん] を 示[しめ]して います。: The red mark on the map indicates a hospital.
  および:
    - and (in documents) | serta | နှင့် (ရုံးသုံး)
    - 住所[じゅうしょ] および 氏名[しめい] を ご 記入[きにゅう] ください。: Please enter your address and full name.
  国籍:
    - nationality | kewarganegaraan | နိုင်ငံသားအဖြစ်
    - 日本[にほん] で 生[う]まれました が、国籍[こくせき] は ミャンマー です。: I was born in Japan, but my nationality is Myanmar.
  延長:
    - extension | perpanjangan | အချိန်တိုးခြင်း
    - 契約[けいやく] を もう 一年[いちねん] 延長[えんちょう]する こと に した。: We decided to extend the contract by another year.
  郵送:
    - sending by post | pengiriman lewat pos | စာတိုက်မှ ပို့ခြင်း
    - 保険証[ほけんしょう] は 来週[らいしゅう]、お宅[たく] に 郵送[ゆうそう]します。: We will post the insurance card to your home next week.
  取り消す:
    - to cancel; to withdraw | membatalkan | ပယ်ဖျက်သည်
    - 熱[ねつ] が 出[で]た ので、ホテル の 予約[よやく] を 取[と]り消[け]した。: I had a fever, so I cancelled the hotel booking.
  なお:
    - please also note | sebagai tambahan | ထို့အပြင် သိစေလိုသည်မှာ
    - 受付[うけつけ] は 五時[ごじ] まで です。なお、日曜日[にちようび] は 休[やす]み です。: Reception is open until five. Please also note that we are closed on Sundays.
  性別:
    - sex; gender | jenis kelamin | ကျား/မ
    - 年齢[ねんれい] や 性別[せいべつ] に 関係[かんけい] なく、誰[だれ] でも 参加[さんか]できます。: Anyone can take part, regardless of age or gender.
  許可:
    - permission | izin | ခွင့်ပြုချက်
    - 留学生[りゅうがくせい] が アルバイト を する 場合[ばあい] は、許可[きょか] が 要[い]る。: International students need permission to work part-time.
  個人:
    - individual; private person | individu; pribadi | တစ်ဦးချင်း
    - これ は 会社[かいしゃ] の 電話[でんわ] ではなく、個人[こじん] の 電話[でんわ] です。: This is a private phone, not a company one.
  従う:
    - to follow; to obey | mematuhi; mengikuti | လိုက်နာသည်
    - この 寮[りょう] に 住[す]む なら、規則[きそく] に 従[したが]って ください。: If you are going to live in this dormitory, follow its rules.
  あらかじめ:
    - in advance | terlebih dahulu | ကြိုတင်၍
    - 混[こ]む ので、あらかじめ 予約[よやく]して おいた。: It gets busy, so I booked in advance.
  職業:
    - occupation | pekerjaan; profesi | အလုပ်အကိုင်
    - 職業[しょくぎょう] を 聞[き]かれて、「看護師[かんごし] です」 と 答[こた]えた。: Asked my occupation, I answered, "I'm a nurse."
  住民票:
    - residence certificate | surat keterangan domisili | နေထိုင်ကြောင်း ထောက်ခံစာ
    - 住所[じゅうしょ] を 証明[しょうめい]する ため に、市役所[しやくしょ] で 住民票[じゅうみんひょう] を もらった。: I got a residence certificate at the city office to prove my address.
  見本:
    - sample | contoh; sampel | နမူနာ
    - 書[か]き方[かた] が 分[わ]からない 方[かた] は、この 見本[みほん] を 見[み]て ください。: If you are not sure how to fill it in, look at this sample.
  正確:
    - accurate; exact | tepat; akurat | တိကျသော
    - 口座[こうざ] の 番号[ばんごう] は 正確[せいかく] に 書[か]いて ください。: Please write your account number accurately.
  後日:
    - at a later date | di kemudian hari | နောက်ရက်တွင်
    - 結果[けっか] は 後日[ごじつ]、手紙[てがみ] で お 知[し]らせ します。: We will let you know the result by letter at a later date.
kanji:
  内:
    - inside | dalam | အတွင်း
    - A <person> steps through the door <frame> and is now <inside>.
  身:
    - body | badan | ကိုယ်ခန္ဓာ
    - Seen from the side, a mother-to-be with a round belly puts one leg forward to balance her <body>.
  要:
    - need | perlu | လိုအပ်
    - In the <basket> on her head, a <woman> carries everything her family will <need>.
  受:
    - receive | menerima | လက်ခံ
    - A crane's <claw> lowers a parcel onto the boat's <cover>, and <again> you reach up to <receive> it.
  取:
    - take | mengambil | ယူ
    - The boy is not listening, so <again> his grandmother reaches for his <ear> to <take> him home.
  能:
    - ability | kemampuan | စွမ်းရည်
    - She plays a <triangle> under the <moon> with a <spoon> in this hand and a <spoon> in that. What <ability>!
  変:
    - change; strange | berubah; aneh | ပြောင်းလဲ; ထူးဆန်း
    - Fur sprouts from his <armpits> and each <slow foot> becomes a paw. The werewolf has begun to <change>.
  直:
    - straight; fix | lurus; memperbaiki | တည့်တည့်; ပြင်
    - Check it <ten> times with your <eye> as you hammer the <hook>, until it is <straight>.
  現:
    - appear; present | muncul; sekarang | ပေါ်လာ; လက်ရှိ
    - The crowd waits to <see> the <king>, and at last they watch him <appear>.
  在:
    - exist | berada | တည်ရှိ
    - With your <left hand> you plant a <rod> in the <soil> to tell the world that you <exist>.
  数:
    - count; number | menghitung; jumlah | ရေတွက်; အရေအတွက်
    - A <woman> taps each sack of <rice> with her <cane> to <count> them.
  性:
    - nature; sex | sifat; jenis kelamin | သဘာဝ; လိင်
    - The <heart> that you are given at the start of <life> is your <nature>.
grammar:
  ni-yotte-depending:
    means: depending on | tergantung pada | ပေါ် မူတည်ပြီး
    forms: よって
    formation: noun + に よって + 違[ちが]う, 異[こと]なる or 変[か]わる
    explain: に よって names the thing that makes a result vary. It is followed by words such as 違[ちが]う or 変[か]わる. に よって は picks out one possible case, as in "in some places".
    mistake:
      wrong: ごみ の 出[だ]し方[かた] は 町[まち] に よる と 違[ちが]います。
      right: ごみ の 出[だ]し方[かた] は 町[まち] に よって 違[ちが]います。
      why: に よる と gives a source of news. Variation takes に よって.
    neighbour:
      〜に よる と: に よる と means "according to" and leads to something that you heard.
    examples:
      - 必要[ひつよう] な 書類[しょるい] は 国籍[こくせき] <に よって> 違[ちが]います。: The documents that you need differ depending on your nationality.
      - 仕事[しごと] が 終[お]わる 時間[じかん] は 日[ひ] <に よって> 変[か]わる。: The time that I finish work changes from day to day.
      - 場合[ばあい] <に よって> は、一[いっ]か月[げつ] 以上[いじょう] かかります。: In some cases it takes over a month.
    exercises:
      - choose:
          習慣[しゅうかん] は 国[くに] <に よって> 違[ちが]う。: Customs differ depending on the country.
        wrong:
          に とって: に とって gives someone's viewpoint.
          に よる と: に よる と introduces a source of information.
      - choose:
          天気[てんき] <に よって>、見[み]える 景色[けしき] が 変[か]わります。: The view changes depending on the weather.
        wrong:
          について: について marks a topic.
          の わりに: の わりに means "considering".
      - order:
          値段[ねだん] は <部屋[へや] の / 広[ひろ]さ に / よって / 違[ちが]います>。: The price differs depending on the size of the room.
      - spot:
          考[かんが]え方[かた] は 人[ひと] <に> よって いろいろ だ。: Ways of thinking vary from person to person.
        error: を
        why: よって is always linked with に.
  zumi-already-done:
    means: already done (on forms and labels) | sudah (pada formulir dan label) | ပြီးသား
    forms: 済[ず]み
    formation: action noun + 済[ず]み (+ だ, の + noun)
    explain: 済[ず]み after an action noun marks a step as already dealt with. It is short and businesslike, so you see it on forms, stamps and screens. It behaves like a noun and takes の before another noun.
    mistake:
      wrong: この 書類[しょるい] は 確認[かくにん]した 済[ず]み です。
      right: この 書類[しょるい] は 確認[かくにん] 済[ず]み です。
      why: 済[ず]み joins the noun itself, without した.
    neighbour:
      もう 〜ました: もう 〜ました tells what someone did. 済[ず]み labels the status of a thing.
    slip: voicing
    examples:
      - 新[あたら]しい 住所[じゅうしょ] は 登録[とうろく] <済[ず]み> です。: The new address has already been registered.
      - 記入[きにゅう] <済[ず]み> の 用紙[ようし] は、この 箱[はこ] に 入[い]れて ください。: Put completed forms in this box.
      - ホテル は 予約[よやく] <済[ず]み> な ので、心配[しんぱい] は 要[い]りません。: The hotel is already booked, so there is no need to worry.
    exercises:
      - choose:
          必要[ひつよう] な 書類[しょるい] は 全部[ぜんぶ] 提出[ていしゅつ] <済[ず]み> です。: All the necessary documents have already been handed in.
        wrong:
          予定[よてい]: 予定[よてい] means that it is still only planned.
          可能[かのう]: 可能[かのう] means that it can be done, not that it has been.
      - choose:
          検査[けんさ] 済[ず]み <の> 品物[しなもの] は こちら です。: The goods that have been inspected are over here.
        wrong:
          に: に cannot link 済[ず]み to a noun.
          を: を marks an object and cannot describe the goods.
      - order:
          <署名[しょめい] / 済[ず]み / の / 書類[しょるい]> を 郵送[ゆうそう]しました。: I posted the signed documents.
      - spot:
          ビザ は <申請[しんせい]> 済[ず]み で、結果[けっか] を 待[ま]って います。: The visa has been applied for, and I am waiting for the result.
        error: 申請[しんせい]する
        why: 済[ず]み follows the bare noun, without する.
  sai-ni:
    means: when; on the occasion of (formal) | pada saat (formal) | သည့်အခါတွင် (ရုံးသုံး)
    forms: 際[さい] 際[さい]に
    formation: dictionary form, た form, or noun + の → + 際[さい] に (or 際[さい] は)
    explain: 際[さい] に is the formal partner of 時[とき], used in notices and by staff. It marks a particular occasion, such as applying or leaving. It does not suit stages of life or everyday chat.
    mistake:
      wrong: 申請[しんせい] 際[さい] に、写真[しゃしん] が 必要[ひつよう] です。
      right: 申請[しんせい] の 際[さい] に、写真[しゃしん] が 必要[ひつよう] です。
      why: A noun needs の before 際[さい].
    neighbour:
      〜時[とき]: 時[とき] fits any time and any style. 際[さい] is for formal occasions.
    examples:
      - 申請[しんせい] の <際[さい] に>、パスポート を お 見[み]せ ください。: Please show your passport when you apply.
      - 部屋[へや] を 出[で]る <際[さい] は>、電気[でんき] を 消[け]して ください。: Please turn off the light when you leave the room.
      - 先週[せんしゅう] 伺[うかが]った <際[さい] に>、この 書類[しょるい] を いただきました。: I was given this document when I visited last week.
    exercises:
      - choose:
          地震[じしん] の <際[さい]> は、エレベーター を 使[つか]わないで ください。: In the event of an earthquake, do not use the lift.
        wrong:
          せい: せい blames a cause.
          代[か]わり: 代[か]わり means a substitute.
      - choose:
          契約[けいやく] <の> 際[さい] に、敷金[しききん] を いただきます。: We take the deposit when the contract is made.
        wrong:
          な: 契約[けいやく] is a noun and takes の.
          に: に follows 際[さい] and does not link a noun to it.
      - type:
          バス を <降[お]りる> 際[さい] に、料金[りょうきん] を お 払[はら]い ください。: Please pay the fare as you get off the bus.
        from: 降[お]ります
        also: おりられる
        why: Use the plain form before 際[さい].
      - order:
          <口座[こうざ] を / 作[つく]る / 際[さい] に>、住所[じゅうしょ] を 確認[かくにん]します。: We check your address when you open an account.
  te-kara-de-nai-to:
    means: not until; only after | tidak bisa sebelum | ပြီးမှသာ ရမယ်
    formation: て form + から で ない と + a negative
    explain: This says that one step must come first, or the next is impossible. The second half is negative, often a potential verb. から で なければ means the same and is a little more formal.
    mistake:
      wrong: 予約[よやく]して から で ない と、入[はい]れます。
      right: 予約[よやく]して から で ない と、入[はい]れません。
      why: The second half says what cannot happen without the first step.
    neighbour:
      〜て から: て から only gives the order. て から で ない と makes the first step a requirement.
    examples:
      - 住所[じゅうしょ] を 登録[とうろく]して <から で ない と>、口座[こうざ] は 作[つく]れません。: You can't open an account until you have registered your address.
      - 家族[かぞく] に 相談[そうだん]して <から で ない と>、決[き]められない。: I can't decide until I have talked to my family.
      - 手[て] を 洗[あら]って <から で ない と>、工場[こうじょう] に 入[はい]って は いけません。: You must not enter the factory until you have washed your hands.
    exercises:
      - choose:
          実際[じっさい] に 見[み]て から で ない と、<分[わ]かりません>。: I can't tell until I have actually seen it.
        wrong:
          分[わ]かります: This pattern needs a negative second half.
          分[わ]かりました: A past, positive result does not fit "not until".
      - choose:
          料金[りょうきん] を <払[はら]って> から で ない と、使[つか]えません。: You can't use it until you have paid the fee.
        wrong:
          払[はら]う: から after the dictionary form means "because".
          払[はら]った: から after the た form means "because".
      - type:
          二十歳[はたち] に <なって> から で ない と、お酒[さけ] は 飲[の]めない。: You can't drink until you turn twenty.
        from: なる
        why: The first step goes in the て form.
      - order:
          <予約[よやく] を / して から / で ない と>、相談[そうだん]できません。: You can't have a consultation until you have booked.
  ni-kanshite:
    means: regarding; concerning | mengenai; berkenaan dengan | နှင့် ပတ်သက်၍
    forms: 関[かん]して 関[かん]する
    formation: noun + に 関[かん]して; noun + に 関[かん]する + noun
    explain: に 関[かん]して is a formal "about", common in offices and reports. Directly before a noun it becomes に 関[かん]する.
    mistake:
      wrong: 税金[ぜいきん] に 関[かん]して 本[ほん] は どこ です か。
      right: 税金[ぜいきん] に 関[かん]する 本[ほん] は どこ です か。
      why: To describe a noun, use 関[かん]する.
    neighbour:
      〜について: について is the everyday word. に 関[かん]して is stiffer and takes in related matters too.
    examples:
      - 年金[ねんきん] <に 関[かん]して> は、三番[さんばん] の 窓口[まどぐち] で お 尋[たず]ね ください。: Regarding pensions, please ask at counter three.
      - ビザ <に 関[かん]する> 質問[しつもん] が 多[おお]い。: There are many questions concerning visas.
      - 事故[じこ] の 原因[げんいん] <に 関[かん]して>、会社[かいしゃ] から 説明[せつめい] が あった。: The company gave an explanation regarding the cause of the accident.
    exercises:
      - choose:
          保険[ほけん] に <関[かん]する> 書類[しょるい] は これ です。: These are the documents concerning insurance.
        wrong:
          関[かん]して: 関[かん]して leads to a verb, not to a noun.
          とって: に とって gives a viewpoint.
      - choose:
          契約[けいやく] <に 関[かん]して>、ご 質問[しつもん] は あります か。: Do you have any questions regarding the contract?
        wrong:
          として: として gives a role.
          に よって: に よって means "depending on".
      - order:
          <新[あたら]しい / 制度[せいど] に / 関[かん]する / 資料[しりょう]> を 配[くば]ります。: I will hand out materials concerning the new system.
      - spot:
          騒音[そうおん] <に> 関[かん]して、苦情[くじょう] が 来[き]て います。: We have had complaints regarding noise.
        error: を
        why: 関[かん]して takes に.
passages:
  certificate:
    title: How to get a residence certificate | Cara mendapatkan surat domisili | နေထိုင်ကြောင်း ထောက်ခံစာ ယူနည်း
    lines:
      - ¶ 住民票[じゅうみんひょう] が 必要[ひつよう] な 方[かた] へ: For those who need a residence certificate
      - ¶ 住民票[じゅうみんひょう] は、窓口[まどぐち]、郵送[ゆうそう] および コンビニ で 受[う]け取[と]る こと が できます。: You can get a residence certificate at the counter, by post or at a convenience store.
      - 手数料[てすうりょう] は 方法[ほうほう] に よって 異[こと]なり、窓口[まどぐち] と 郵送[ゆうそう] は 三百円[さんびゃくえん]、コンビニ は 二百円[にひゃくえん] です。: The fee differs by method, and is 300 yen at the counter or by post and 200 yen at a convenience store.
      - ¶ 窓口[まどぐち] は 平日[へいじつ] の 九時[くじ] から 五時[ごじ] まで です。: The counter is open on weekdays from nine to five.
      - 申請[しんせい] の 際[さい] に、用紙[ようし] と 身分[みぶん] を 証明[しょうめい]する 物[もの] を 提出[ていしゅつ]して ください。: When you apply, submit the form and proof of identity.
      - 代理[だいり] の 方[かた] が 来[く]る 場合[ばあい] は、本人[ほんにん] が 署名[しょめい]した 書類[しょるい] も 必要[ひつよう] です。: If a proxy comes, a document signed by the applicant is also needed.
      - ¶ 郵送[ゆうそう] の 場合[ばあい] は、届[とど]く まで 一週間[いっしゅうかん] ほど かかります。: By post, it takes about a week to arrive.
      - ¶ コンビニ では 毎日[まいにち] 夜[よる] 十一時[じゅういちじ] まで 発行[はっこう] が 可能[かのう] です。: At convenience stores it can be issued every day until eleven at night.
      - ただし、あらかじめ 窓口[まどぐち] で カード を 登録[とうろく]して から で ない と、利用[りよう]できません。: However, you cannot use this service until you have first registered a card at the counter.
      - ¶ なお、国籍[こくせき] は、ご 希望[きぼう] が ない 場合[ばあい] は 住民票[じゅうみんひょう] に 書[か]かれません。: Please also note that nationality is not shown on the certificate unless you ask.
      - ビザ の 更新[こうしん] に 使[つか]う 方[かた] は ご 注意[ちゅうい] ください。: Take care if you are using it to renew a visa.
      - ご 不明[ふめい] な 点[てん] が ある 方[かた] は、市役所[しやくしょ] の 二番[にばん] の 窓口[まどぐち] に 直接[ちょくせつ] 問[と]い合[あ]わせて ください。: If anything is unclear, please enquire directly at counter two of the city office.
    questions:
      - ask: カード を 登録[とうろく]して いない 人[ひと] が、火曜日[かようび] に 申請[しんせい]して その 日[ひ] に 受[う]け取[と]る には、どう します か。
        right: 五時[ごじ] までに 窓口[まどぐち] へ 行[い]く
        wrong:
          - 十一時[じゅういちじ] までに コンビニ へ 行[い]く
          - 朝[あさ] 早[はや]く 用紙[ようし] を 郵送[ゆうそう]する
          - コンビニ で カード を 登録[とうろく]する
        evidence: 4
      - ask: 代理[だいり] の 人[ひと] だけ が 出[だ]さなければ ならない 物[もの] は 何[なん] です か。
        right: 本人[ほんにん] の 署名[しょめい] が ある 書類[しょるい]
        wrong:
          - 身分[みぶん] を 証明[しょうめい]する 物[もの]
          - 登録[とうろく] を 済[す]ませた カード
          - 三百円[さんびゃくえん] の 手数料[てすうりょう]
        evidence: 6
      - ask: 案内[あんない] の 内容[ないよう] と 合[あ]う もの は どれ です か。
        right: 頼[たの]まない と、国籍[こくせき] は 書[か]かれない
        wrong:
          - 郵送[ゆうそう] は 窓口[まどぐち] より 手数料[てすうりょう] が 高[たか]い
          - コンビニ で 受[う]け取[と]れる の は 平日[へいじつ] だけ だ
          - ビザ の 更新[こうしん] には 使[つか]えない
        evidence: 10
dialogues:
  one-name:
    title: Only one name | Hanya satu nama | နာမည် တစ်ခုတည်း
    scene: counter
    lines:
      - (ani) すみません。住民票[じゅうみんひょう] を 申請[しんせい]したい んです が、この 用紙[ようし] で いい です か。: Excuse me. I'd like to apply for a residence certificate. Is this the right form?
      - (man) はい。あ、氏名[しめい] の ところ に 「アニ」 と しか 書[か]いて ありません ね。正式[せいしき] な お 名前[なまえ] を お願[ねが]いします。: Yes. Oh, it only says "Ani" under full name. Please give your official name.
      - (ani) それ で 全部[ぜんぶ] です。インドネシア には、名前[なまえ] が 一[ひと]つ だけ の 人[ひと] も いる んです。: That's all of it. In Indonesia some people have only one name.
      - (man) 失礼[しつれい]しました。国[くに] に よって 違[ちが]う んです ね。では、印鑑[いんかん] は あります か。: I beg your pardon. It differs from country to country, doesn't it? Do you have your seal?
      - (ani) 家[いえ] に 忘[わす]れました。取[と]り に 帰[かえ]った ほう が いい です か。: I left it at home. Should I go back for it?
      - (man) いえ、署名[しょめい] で 結構[けっこう] です。ただ、この 日付[ひづけ] が 去年[きょねん] に なって いる ので、そこ だけ 直[なお]して ください。: No, a signature is fine. But this date says last year, so please correct just that.
      - (ani) あ、本当[ほんとう] だ。見本[みほん] の とおり に 書[か]いて しまいました。: Oh, so it does. I copied the sample exactly.
      - (man) よく ある こと です。昨日[きのう] は、見本[みほん] の 名前[なまえ] まで 書[か]いた 方[かた] が いました よ。: It happens a lot. Yesterday someone even copied the name from the sample.
    questions:
      - ask: 男[おとこ]の人[ひと] は 最初[さいしょ]、どう 思[おも]いました か。
        right: 名前[なまえ] が 全部[ぜんぶ] 書[か]かれて いない
        wrong:
          - 用紙[ようし] を 間違[まちが]えて いる
          - 見本[みほん] の 名前[なまえ] が 書[か]かれて いる
          - 国籍[こくせき] が 書[か]かれて いない
        evidence: 2
      - ask: アニ さん は この 後[あと]、何[なに] を します か。
        right: 用紙[ようし] の 日付[ひづけ] を 直[なお]す
        wrong:
          - 印鑑[いんかん] を 取[と]り に 帰[かえ]る
          - 用紙[ようし] の 氏名[しめい] を 直[なお]す
          - 新[あたら]しい 用紙[ようし] を もらう
        evidence: 6
checked: 四時[よじ] 方[かた] 一[いっ]か月[げつ] 二十歳[はたち] 三百円[さんびゃくえん] 九時[くじ] 一週間[いっしゅうかん] 何[なん] 後[あと]
