words:
  市役所:
    - city office | kantor wali kota | မြို့တော်ရုံး
    - 市役所[しやくしょ] で 保険証[ほけんしょう] を もらいました。: I got my insurance card at the city office. | Saya mendapat kartu asuransi di kantor wali kota. | မြို့တော်ရုံးမှာ အာမခံကတ် ရခဲ့ပါတယ်။
  住所:
    - address | alamat | လိပ်စာ
    - 荷物[にもつ] を 送[おく]ります から、 住所[じゅうしょ] を 教[おし]えて ください。: I'll send a parcel, so tell me your address. | Saya mau mengirim paket, beri tahu alamat Anda. | ပါဆယ်ပို့မလို့ လိပ်စာ ပြောပြပါ။
  並ぶ:
    - to queue | mengantre | တန်းစီတယ်
    - 店[みせ] の 前[まえ] に 人[ひと] が 並[なら]んで います。: People are queuing outside the shop. | Orang mengantre di depan toko. | ဆိုင်ရှေ့မှာ လူတွေ တန်းစီနေပါတယ်။
  必要:
    - necessary | diperlukan | လိုအပ်တဲ့
    - 写真[しゃしん] が 二枚[にまい] 必要[ひつよう] です。: Two photos are necessary. | Diperlukan dua lembar foto. | ဓာတ်ပုံ နှစ်ပုံ လိုအပ်ပါတယ်။
  時:
    - time when | saat; ketika | အခါ
    - 暇[ひま] な 時[とき]、 漫画[まんが] を 読[よ]みます。: When I'm free I read manga. | Saat senggang saya membaca komik. | အားတဲ့အခါ ရုပ်ပြ ဖတ်ပါတယ်။
  電話:
    - telephone; call | telepon | တယ်လီဖုန်း
    - 毎晩[まいばん] 母[はは] と 電話[でんわ] で 話[はな]します。: I talk to my mother on the phone every night. | Tiap malam saya berbicara dengan ibu lewat telepon. | ညတိုင်း အမေနဲ့ ဖုန်းပြောပါတယ်။
  紙:
    - paper | kertas | စက္ကူ
    - この 紙[かみ] に なまえ と 住所[じゅうしょ] を 書[か]きます。: Write your name and address on this paper. | Tulis nama dan alamat di kertas ini. | ဒီစာရွက်မှာ နာမည်နဲ့ လိပ်စာ ရေးပါတယ်။
  貼る:
    - to stick on | menempelkan | ကပ်တယ်
    - 冷蔵庫[れいぞうこ] に メモ を 貼[は]りました。: I stuck a note on the fridge. | Saya menempelkan memo di kulkas. | ရေခဲသေတ္တာမှာ စာရွက် ကပ်ခဲ့ပါတယ်။
  切手:
    - postage stamp | prangko | တံဆိပ်ခေါင်း
    - 手紙[てがみ] に 切手[きって] を 貼[は]って、 出[だ]します。: I stick a stamp on the letter and post it. | Surat saya tempeli prangko, lalu dikirim. | စာမှာ တံဆိပ်ခေါင်းကပ်ပြီး ထည့်ပါတယ်။
  外国:
    - foreign country | luar negeri | နိုင်ငံခြား
    - 兄[あに] は 外国[がいこく] で 働[はたら]いて います。: My brother works abroad. | Kakak bekerja di luar negeri. | အစ်ကို နိုင်ငံခြားမှာ အလုပ်လုပ်နေပါတယ်။
  パスポート:
    - passport | paspor | နိုင်ငံကူးလက်မှတ်
    - 空港[くうこう] で パスポート を 見[み]せます。: I show my passport at the airport. | Di bandara saya menunjukkan paspor. | လေဆိပ်မှာ နိုင်ငံကူးလက်မှတ် ပြပါတယ်။
  コピー:
    - photocopy | fotokopi | မိတ္တူ
    - コンビニ で 地図[ちず] を コピーしました。: I copied the map at the convenience store. | Saya memfotokopi peta di minimarket. | ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ မြေပုံ မိတ္တူကူးခဲ့ပါတယ်။
  渡す:
    - to hand over | menyerahkan | လွှဲပေးတယ်
    - この かぎ を 大家[おおや] さん に 渡[わた]して ください。: Hand this key to the landlady. | Serahkan kunci ini kepada pemilik rumah. | ဒီသော့ကို အိမ်ရှင်ဆီ ပေးလိုက်ပါ။
  ボールペン:
    - ballpoint pen | bolpoin | ဘောပင်
    - 黒[くろ]い ボールペン で 書[か]いて ください。: Please write with a black pen. | Tulislah dengan bolpoin hitam. | ဘောပင်အနက်နဲ့ ရေးပါ။
  番号:
    - number (identifying) | nomor | နံပါတ်
    - へや の 番号[ばんごう] を 忘[わす]れました。: I've forgotten the room number. | Saya lupa nomor kamarnya. | အခန်းနံပါတ် မေ့သွားပါတယ်။
  カード:
    - card | kartu | ကတ်
    - カード で 払[はら]って も いい です か。: May I pay by card? | Boleh membayar dengan kartu? | ကတ်နဲ့ ရှင်းလို့ ရမလား။
  なくす:
    - to lose (a thing) | kehilangan; menghilangkan | (ပစ္စည်း) ဖျောက်မိတယ်
    - 財布[さいふ] を なくして、 交番[こうばん] に 行[い]きました。: I lost my wallet and went to the police box. | Dompet saya hilang, jadi saya ke pos polisi. | ပိုက်ဆံအိတ် ပျောက်လို့ ရဲကင်း သွားခဲ့ပါတယ်။
  封筒:
    - envelope | amplop | စာအိတ်
    - 手紙[てがみ] を 白[しろ]い 封筒[ふうとう] に 入[い]れます。: I put the letter in a white envelope. | Surat saya masukkan ke amplop putih. | စာကို စာအိတ်ဖြူထဲ ထည့်ပါတယ်။
  外国人:
    - foreigner | orang asing | နိုင်ငံခြားသား
    - この 町[まち] には 外国人[がいこくじん] が たくさん 住[す]んで います。: Many foreigners live in this town. | Banyak orang asing tinggal di kota ini. | ဒီမြို့မှာ နိုင်ငံခြားသား အများကြီး နေပါတယ်။
  厚い:
    - thick (flat things) | tebal | ထူတဲ့
    - この 本[ほん] は 厚[あつ]くて、 重[おも]い です。: This book is thick and heavy. | Buku ini tebal dan berat. | ဒီစာအုပ်က ထူပြီး လေးပါတယ်။
  はがき:
    - postcard | kartu pos | ပို့စကတ်
    - 京都[きょうと] から 家族[かぞく] に はがき を 出[だ]しました。: I sent my family a postcard from Kyoto. | Saya mengirim kartu pos kepada keluarga dari Kyoto. | ကျိုတိုကနေ မိသားစုဆီ ပို့စကတ် ပို့ခဲ့ပါတယ်။
  サイン:
    - signature | tanda tangan | လက်မှတ်ထိုးခြင်း
    - お 荷物[にもつ] です。 ここ に サイン を おねがいします。: A parcel for you. Sign here, please. | Ada paket. Tolong tanda tangan di sini. | ပါဆယ်ပါ။ ဒီမှာ လက်မှတ်ထိုးပေးပါ။
  〜番:
    - number (in order) | nomor (urut) | အမှတ်စဉ်
    - 五番[ごばん] の バス に 乗[の]って ください。: Take the number five bus. | Naiklah bus nomor lima. | အမှတ် ၅ ဘတ်စ်ကား စီးပါ။
  正しい:
    - correct | benar | မှန်ကန်တဲ့
    - この 漢字[かんじ] は 正[ただ]しい です か。: Is this kanji correct? | Apakah kanji ini benar? | ဒီခန်းဂျီး မှန်လား။
  夫:
    - my husband | suami saya | ခင်ပွန်း
    - 夫[おっと] とは 去年[きょねん] 結婚[けっこん]しました。: I married my husband last year. | Saya menikah dengan suami tahun lalu. | ခင်ပွန်းနဲ့ မနှစ်က လက်ထပ်ခဲ့ပါတယ်။
  ゼロ:
    - zero | nol | သုည
    - 日本[にほん] の 電話[でんわ] 番号[ばんごう] は ゼロ から 始[はじ]まります。: Japanese phone numbers start with zero. | Nomor telepon Jepang diawali nol. | ဂျပန်ဖုန်းနံပါတ်က သုညနဲ့ စပါတယ်။
  〜週間:
    - weeks | minggu (lamanya) | ပတ်
    - 荷物[にもつ] は 二週間[にしゅうかん] かかります。: The parcel takes two weeks. | Paketnya makan waktu dua minggu. | ပါဆယ် နှစ်ပတ် ကြာပါမယ်။
  薄い:
    - thin (flat things); pale | tipis; pucat | ပါးတဲ့; ဖျော့တဲ့
    - 夏[なつ] は 薄[うす]い 布団[ふとん] で 寝[ね]ます。: In summer I sleep under a thin quilt. | Pada musim panas saya memakai futon tipis. | နွေဆို ဂွမ်းကပ်ပါးပါးနဲ့ အိပ်ပါတယ်။
  お釣り:
    - change (money) | uang kembalian | ပြန်အမ်းငွေ
    - 二百円[にひゃくえん] の お釣[つ]り です。: Here is 200 yen in change. | Kembaliannya 200 yen. | ပြန်အမ်းငွေ ယန်း ၂၀၀ ပါ။
  あちら:
    - that way over there | sebelah sana | ဟိုဘက်မှာ (ယဉ်ကျေးပုံ)
    - 受付[うけつけ] は あちら です。 まっすぐ どうぞ。: Reception is over there. Go straight on. | Pendaftaran di sebelah sana. Silakan lurus. | ဧည့်ကြိုက ဟိုဘက်မှာပါ။ တည့်တည့် ကြွပါ။
  生年月日:
    - date of birth | tanggal lahir | မွေးသက္ကရာဇ်
    - なまえ の 横[よこ] に 生年月日[せいねんがっぴ] を 書[か]きます。: Write your date of birth beside your name. | Tulis tanggal lahir di samping nama. | နာမည်ဘေးမှာ မွေးသက္ကရာဇ် ရေးပါတယ်။
  妻:
    - my wife | istri saya | ဇနီး
    - 妻[つま] と 子供[こども] は 国[くに] に います。: My wife and child are back home. | Istri dan anak saya di tanah air. | ဇနီးနဲ့ ကလေးက အမိနိုင်ငံမှာပါ။
  〜か月:
    - months | bulan (lamanya) | လ (ကြာချိန်)
    - 日本[にほん] に 来[き]て、 三[さん]か月[げつ] に なりました。: It is three months since I came to Japan. | Sudah tiga bulan saya di Jepang. | ဂျပန်ရောက်တာ သုံးလ ရှိပါပြီ။
  違う:
    - to differ; to be wrong | berbeda; keliru | ကွဲပြားတယ်; မှားတယ်
    - 番号[ばんごう] が 違[ちが]います。 うち は 銀行[ぎんこう] じゃありません。: Wrong number. This isn't the bank. | Nomornya keliru. Ini bukan bank. | နံပါတ် မှားနေပါတယ်။ ဒါ ဘဏ် မဟုတ်ပါဘူး။
  結構:
    - no, thank you; fine | tidak usah; cukup | တော်ပါပြီ; ရပါပြီ
    - いいえ、 袋[ふくろ] は 結構[けっこう] です。: No bag, thank you. | Tidak usah pakai kantong. | အိတ် မလိုပါဘူး၊ ရပါတယ်။
kanji:
  外:
    - outside | luar | အပြင်
    - In the <evening>, peep through a <crack> in the wall to see <outside>. | Saat <petang>, intip lewat <retakan> dinding untuk melihat ke <luar>. | <ညနေ> မှာ နံရံ <အက်ကြောင်း> ကနေ <အပြင်> ကို ချောင်းကြည့်ပါတယ်။
  国:
    - country | negara | နိုင်ငံ
    - An <enclosure> of borders guards the <jewel> that is your <country>. | <Pagar keliling> menjaga <permata> yang bernama <negara>. | <ခြံဝင်း> ခတ်ပြီး စောင့်ရှောက်ထားတဲ့ <ရတနာ> က ကိုယ့် <နိုင်ငံ> ပါ။
  名:
    - name | nama | နာမည်
    - In the dark of <evening>, open your <mouth> and call out your <name>. | Dalam gelap <petang>, buka <mulut> dan sebutkan <nama>. | မှောင်တဲ့ <ညနေ> မှာ <ပါးစပ်> က အော်ပြောရတာ ကိုယ့် <နာမည်> ပါ။
  社:
    - company | perusahaan | ကုမ္ပဏီ
    - They set an <altar> on the <soil> to bless the site of the new <company>. | <Altar> didirikan di <tanah> untuk memberkati <perusahaan> baru. | <ပူဇော်စင်> ကို <မြေ> ပေါ် တည်ပြီး <ကုမ္ပဏီ> သစ်အတွက် ဆုတောင်းပါတယ်။
  会:
    - meet | bertemu | တွေ့ဆုံ
    - A <person> steps out of the <vapour>, and you <meet>. | Ada <orang> muncul dari <kabut>, dan kalian <bertemu>. | <လူ> တစ်ယောက် <အငွေ့> ထဲက ထွက်လာပြီး <တွေ့ဆုံ> ကြပါတယ်။
grammar:
  te-kudasaimasen-ka:
    means: would you kindly? | maukah Anda …? | …ပေးလို့ ရမလား
    formation: て form + くださいません か | bentuk て + くださいません か | て ပုံစံ + くださいません か
    explain: This is a more polite request than て ください. Use it with strangers and superiors. | Permintaan ini lebih sopan daripada て ください. Pakailah kepada orang tak dikenal dan atasan. | て ください ထက် ပိုယဉ်ကျေးပါတယ်။ သူစိမ်းနဲ့ အထက်လူကြီးကို သုံးပါ။
    mistake:
      wrong: 教[おし]える くださいません か。
      right: 教[おし]えて くださいません か。
      why: Use the て form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
    neighbour:
      〜ません か: That is an invitation, not a favour. | Itu ajakan, bukan permintaan. | အဲဒါက ဖိတ်ခေါ်တာပါ။
    examples:
      - もう少[すこ]し ゆっくり <言[い]って くださいません か>。: Would you say it a little more slowly? | Maukah Anda mengatakannya lebih pelan? | နည်းနည်း ပိုဖြည်းဖြည်း ပြောပေးလို့ ရမလား။
      - この 紙[かみ] を <見[み]て くださいません か>。: Would you look at this form? | Maukah Anda melihat kertas ini? | ဒီစာရွက် ကြည့်ပေးလို့ ရမလား။
      - 明日[あした] まで <待[ま]って くださいません か>。: Would you wait until tomorrow? | Maukah Anda menunggu sampai besok? | မနက်ဖြန်အထိ စောင့်ပေးလို့ ရမလား။
    exercises:
      - choose:
          かさ を <貸[か]して くださいません か>。: Would you lend me an umbrella? | Maukah Anda meminjamkan payung? | ထီး ငှားပေးလို့ ရမလား။
        wrong:
          貸[か]しましょう か: This offers to lend. | Ini menawarkan. | ဒါက ကမ်းလှမ်းတာပါ။
          借[か]りて くださいません か: This asks them to borrow. | Ini meminta dia meminjam. | ဒါက သူ့ကို ငှားယူခိုင်းတာပါ။
      - choose:
          住所[じゅうしょ] を <読[よ]んで> くださいません か。: Would you read out the address? | Maukah Anda membacakan alamatnya? | လိပ်စာ ဖတ်ပြပေးလို့ ရမလား။
        wrong:
          読[よ]む: Use the て form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
          読[よ]まないで: This asks them not to. | Ini meminta agar tidak. | ဒါက မဖတ်ဖို့ ပြောတာပါ။
      - type:
          ちょっと <手伝[てつだ]って> くださいません か。: Would you help me a moment? | Maukah Anda membantu sebentar? | ခဏ ကူပေးလို့ ရမလား။
        from: 手伝[てつだ]う
        why: う becomes って. | う menjadi って. | う က って ဖြစ်ပါတယ်။
      - order:
          <タクシー を / 呼[よ]んで / くださいません / か>。: Would you call a taxi? | Maukah Anda memanggilkan taksi? | တက္ကစီ ခေါ်ပေးလို့ ရမလား။
  how-to-kata:
    means: how to; way of doing | cara | …နည်း
    forms: 方[かた]
    formation: ます → 方[かた] | ます → 方[かた] | ます → 方[かた]
    explain: This makes a noun meaning the way to do something. Being a noun, it takes の in place of を. | Pola ini membentuk kata benda “cara …”. Karena benda, を berubah menjadi の. | “နည်း” လို နာမ်ဖြစ်သွားပါတယ်။ ဒါကြောင့် を အစား の သုံးပါတယ်။
    mistake:
      wrong: 漢字[かんじ] を 読[よ]み 方[かた] は 難[むずか]しい です。
      right: 漢字[かんじ] の 読[よ]み 方[かた] は 難[むずか]しい です。
      why: を becomes の. | を menjadi の. | を က の ဖြစ်ပါတယ်။
    neighbour:
      〜こと: こと names the act, not the method. | こと menyebut tindakan, bukan caranya. | こと က လုပ်တာကိုပဲ ဆိုပြီး နည်းကို မဆိုပါဘူး။
    examples:
      - 住所[じゅうしょ] の <書[か]き 方[かた]> が 分[わ]かりません。: I don't know how to write the address. | Saya tidak tahu cara menulis alamat. | လိပ်စာရေးနည်း မသိပါဘူး။
      - カレー の <作[つく]り 方[かた]> は 簡単[かんたん] です。: The way to make curry is simple. | Cara membuat kari gampang. | ကာရီချက်နည်းက လွယ်ပါတယ်။
      - ごみ の <捨[す]て 方[かた]> を 習[なら]いました。: I learned how to put out the rubbish. | Saya belajar cara membuang sampah. | အမှိုက်ပစ်နည်း သင်ခဲ့ပါတယ်။
    exercises:
      - choose:
          この 機械[きかい] の <使[つか]い> 方[かた] を 知[し]って います か。: Do you know how to use this machine? | Tahu cara memakai mesin ini? | ဒီစက် သုံးနည်း သိလား။
        wrong:
          使[つか]って: Use the ます stem. | Pakai pangkal ます. | ます ဖြုတ်ထားတဲ့ပုံ သုံးပါ။
          使[つか]います: Drop ます. | Buang ます. | ます ဖြုတ်ပါ။
      - choose:
          きっぷ <の> 買[か]い 方[かた] は 同[おな]じ です。: The way to buy tickets is the same. | Cara membeli tiketnya sama. | လက်မှတ်ဝယ်နည်းက အတူတူပါ။
        wrong:
          を: A noun cannot take を. | Kata benda tidak didahului を. | နာမ်ရှေ့မှာ を မသုံးပါဘူး။
          に: Two nouns join with の. | Dua benda disambung の. | နာမ်နှစ်ခုကို の နဲ့ ဆက်ပါတယ်။
      - type:
          すし の <食[た]べ> 方[かた] を 教[おし]えます。: I'll show you how to eat sushi. | Saya ajarkan cara makan sushi. | ဆူရှီစားနည်း သင်ပေးမယ်။
        from: 食[た]べる
        why: Drop る. | Buang る. | る ဖြုတ်ပါ။
      - order:
          <バス の / 乗[の]り / 方[かた] を / 聞[き]きました>。: I asked how to ride the bus. | Saya menanyakan cara naik bus. | ဘတ်စ်ကားစီးနည်း မေးခဲ့ပါတယ်။
  called-to-iu:
    means: called; named | yang bernama | …ဆိုတဲ့
    formation: name + という + kind of thing | nama + という + jenis benda | အမည် + という + အမျိုးအစား
    explain: Use this for a name your listener may not know. The name comes first. | Dipakai untuk nama yang mungkin belum dikenal lawan bicara. Namanya di depan, kebalikan dari bahasa Indonesia. | တစ်ဖက်လူ မသိနိုင်တဲ့ အမည်ကို ပြောတာပါ။ “ဆိုတဲ့” လိုပဲ အမည်က ရှေ့မှာပါ။
    mistake:
      wrong: ねこ という モチ です。
      right: モチ という ねこ です。
      why: The name comes first. | Nama lebih dulu. | အမည်က အရင်ပါ။
    neighbour:
      〜の: の shows belonging, not naming. | の menunjukkan milik. | の က ပိုင်ဆိုင်မှုပြပါ။
    examples:
      - バンドン <という> 町[まち] から 来[き]ました。: I come from a town called Bandung. | Saya dari kota bernama Bandung. | ဘန်ဒေါင်းဆိုတဲ့ မြို့က လာပါတယ်။
      - 森[もり] さん <という> 人[ひと] から 電話[でんわ] です。: There's a call from someone called Mori. | Ada telepon dari orang bernama Mori. | မိုရိဆိုတဲ့သူဆီက ဖုန်းပါ။
      - これ は 何[なん] <という> 花[はな] です か。: What is this flower called? | Bunga ini namanya apa? | ဒါ ဘာပန်းလို့ ခေါ်လဲ။
    exercises:
      - choose:
          さくらホーム <という> 所[ところ] を 知[し]って います か。: Do you know a place called Sakura Home? | Tahu tempat bernama Panti Sakura? | ဆာကူရာရိပ်သာဆိုတဲ့ နေရာ သိလား။
        wrong:
          と: と alone means “and”. | と saja berarti “dan”. | と ချည်းက “နဲ့” ပါ။
          より: より means “than”. | より berarti “daripada”. | より က “ထက်” ပါ။
      - choose:
          <ケン という 学生[がくせい]> が 来[き]ました。: A student called Ken came. | Mahasiswa bernama Ken datang. | ကဲန်ဆိုတဲ့ ကျောင်းသား လာပါတယ်။
        wrong:
          学生[がくせい] という ケン: The name comes first. | Nama lebih dulu. | အမည်က အရင်ပါ။
          ケン の 学生[がくせい]: This is Ken's student. | Ini murid Ken. | ဒါက ကဲန့်တပည့်ပါ။
      - order:
          <マンダレー / という / 町[まち] で / 生[う]まれました>。: I was born in a town called Mandalay. | Saya lahir di kota bernama Mandalay. | မန္တလေးဆိုတဲ့ မြို့မှာ မွေးပါတယ်။
      - spot:
          「桜[さくら]」 <という> 店[みせ] で 会[あ]いましょう。: Let's meet at a shop called Sakura. | Mari bertemu di kedai bernama Sakura. | ဆာကူရာဆိုတဲ့ ဆိုင်မှာ တွေ့ရအောင်။
        error: を
        why: という links name and noun. | という menyambung nama dan benda. | အမည်နဲ့ နာမ်ကို という နဲ့ ဆက်ပါတယ်။
  when-toki:
    means: when | ketika; saat | …တဲ့အခါ
    formation: plain verb, い-adjective, な-adjective + な, noun + の, then 時[とき] | kata kerja biasa, kata sifat い, kata sifat + な, benda + の, lalu 時[とき] | ရိုးရိုးကြိယာ၊ い၊ な၊ နာမ် + の နောက်မှာ 時[とき]
    explain: 時[とき] is a noun, so words join it as they join any noun. It ends the “when” part. | 時[とき] adalah kata benda, jadi disambung seperti benda lain. Letaknya di akhir anak kalimat. | 時[とき] က နာမ်မို့ တခြားနာမ်လိုပဲ ဆက်ပါတယ်။ “အခါ” လို နောက်မှာ ထားပါတယ်။
    mistake:
      wrong: 子供[こども] 時[とき]、 よく 泳[およ]ぎました。
      right: 子供[こども] の 時[とき]、 よく 泳[およ]ぎました。
      why: A noun needs の. | Kata benda perlu の. | နာမ်နောက် の လိုပါတယ်။
    neighbour:
      いつ: いつ only asks “when?”. | いつ hanya untuk bertanya. | いつ က အမေးအတွက်ပဲပါ။
    examples:
      - 市役所[しやくしょ] に <行[い]く 時[とき]>、 バス を 使[つか]います。: I take the bus when I go to the city office. | Saat ke kantor wali kota, saya naik bus. | မြို့တော်ရုံး သွားတဲ့အခါ ဘတ်စ်ကား စီးပါတယ်။
      - <寂[さび]しい 時[とき]>、 家族[かぞく] の 写真[しゃしん] を 見[み]ます。: When I'm lonely I look at family photos. | Saat kesepian saya melihat foto keluarga. | အထီးကျန်တဲ့အခါ မိသားစုပုံ ကြည့်ပါတယ်။
      - <分[わ]からない 時[とき]> は 聞[き]いて ください。: Ask when you don't understand. | Bertanyalah saat tidak mengerti. | နားမလည်တဲ့အခါ မေးပါ။
    exercises:
      - choose:
          学生[がくせい] <の> 時[とき]、 野球[やきゅう] を しました。: I played baseball when I was a student. | Ketika masih mahasiswa, saya bermain bisbol. | ကျောင်းသားတုန်းက ဘေ့စ်ဘော ကစားခဲ့ပါတယ်။
        wrong:
          な: な is for adjectives. | な untuk kata sifat. | な က နာမဝိသေသနအတွက်ပါ။
          に: Nouns join with の. | Benda disambung の. | နာမ်ကို の နဲ့ ဆက်ပါတယ်။
      - choose:
          道[みち] を 渡[わた]る <時[とき]>、 信号[しんごう] を 見[み]ます。: I look at the lights when I cross. | Saat menyeberang saya melihat lampu lalu lintas. | လမ်းကူးတဲ့အခါ မီးပွိုင့် ကြည့်ပါတယ်။
        wrong:
          いつ: いつ is for questions. | いつ untuk pertanyaan. | いつ က အမေးအတွက်ပါ။
          の 時[とき]: A verb needs no の. | Kata kerja tanpa の. | ကြိယာမှာ の မလိုပါဘူး။
      - type:
          <寝[ね]る> 時[とき]、 眼鏡[めがね] を 取[と]ります。: I take off my glasses when I go to bed. | Saat mau tidur saya melepas kacamata. | အိပ်တဲ့အခါ မျက်မှန် ချွတ်ပါတယ်။
        from: 寝[ね]ます
        why: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
      - spot:
          必要[ひつよう] <な> 時[とき] は 呼[よ]んで ください。: Call me when necessary. | Panggil saya saat diperlukan. | လိုတဲ့အခါ ခေါ်ပါ။
        error: に
        why: A な-adjective keeps な. | Kata sifat な tetap memakai な. | な နာမဝိသေသနမှာ な ပါရပါတယ်။
  shika-nai:
    means: only; nothing but | hanya | …ပဲ ရှိတယ်
    formation: noun + しか + negative verb | benda + しか + kata kerja negatif | နာမ် + しか + အငြင်းကြိယာ
    explain: しか always goes with a negative, and feels like “not enough”. It replaces が and を. | しか selalu bersama bentuk negatif dan terasa “kurang”. Ia menggantikan が dan を. | しか က အငြင်းနဲ့ အမြဲတွဲပြီး “ဒီလောက်ပဲ” လို့ မလောက်တဲ့ သဘောပါ။ が၊ を ကို အစားထိုးပါတယ်။
    mistake:
      wrong: 百円[ひゃくえん] しか あります。
      right: 百円[ひゃくえん] しか ありません。
      why: しか needs a negative. | しか perlu bentuk negatif. | しか မှာ အငြင်း လိုပါတယ်။
    neighbour:
      〜だけ: だけ is neutral and takes a positive verb. | だけ netral dan memakai bentuk positif. | だけ က အငြင်း မလိုပါဘူး။
    examples:
      - 切手[きって] が 一枚[いちまい] <しか ありません>。: I have only one stamp. | Prangkonya hanya ada satu. | တံဆိပ်ခေါင်း တစ်ခုပဲ ရှိပါတယ်။
      - 昨日[きのう] は 三時間[さんじかん] <しか 寝[ね]ませんでした>。: I slept only three hours last night. | Kemarin saya hanya tidur tiga jam. | မနေ့က သုံးနာရီပဲ အိပ်ရပါတယ်။
      - モチ は 魚[さかな] <しか 食[た]べません>。: Mochi eats nothing but fish. | Mochi hanya makan ikan. | မိုချီက ငါးပဲ စားပါတယ်။
    exercises:
      - choose:
          休[やす]み は 日曜日[にちようび] しか <ありません>。: I have only Sunday off. | Libur saya hanya Minggu. | နားရက်က တနင်္ဂနွေပဲ ရှိပါတယ်။
        wrong:
          あります: しか needs a negative. | しか perlu negatif. | しか မှာ အငြင်း လိုပါတယ်။
          です: です is not negative. | です bukan negatif. | です က အငြင်း မဟုတ်ပါဘူး။
      - choose:
          学生[がくせい] は 二人[ふたり] <しか> 来[き]ませんでした。: Only two students came. | Hanya dua murid yang datang. | ကျောင်းသား နှစ်ယောက်ပဲ လာပါတယ်။
        wrong:
          だけ: This means only two stayed away. | Ini berarti hanya dua yang tidak datang. | ဒါဆို နှစ်ယောက်ပဲ မလာတာပါ။
          ぐらい: This means “about”. | Ini berarti “kira-kira”. | ဒါက “လောက်” ပါ။
      - type:
          父[ちち] は おちゃ しか <飲[の]みません>。: My father drinks only tea. (polite) | Ayah hanya minum teh. (sopan) | အဖေ ရေနွေးကြမ်းပဲ သောက်ပါတယ်။ (ယဉ်ကျေးပုံ)
        from: 飲[の]む
        also: のまないです
        why: しか needs a negative. | しか perlu negatif. | しか မှာ အငြင်း လိုပါတယ်။
      - order:
          <簡単[かんたん] な / 漢字[かんじ] / しか / 分[わ]かりません>。: I understand only simple kanji. | Saya hanya mengerti kanji yang gampang. | လွယ်တဲ့ ခန်းဂျီးပဲ နားလည်ပါတယ်။
passages:
  new-address:
    title: Reporting a new address | Melaporkan alamat baru | လိပ်စာသစ် အကြောင်းကြားခြင်း
    lines:
      - ¶ 新[あたら]しい 住所[じゅうしょ] に なる 時[とき] は、 市役所[しやくしょ] に 来[き]て ください。: When your address changes, come to the city office. | Saat alamat berganti, datanglah ke kantor wali kota. | လိပ်စာပြောင်းတဲ့အခါ မြို့တော်ရုံးကို လာပါ။
      - まず、 青[あお]い 紙[かみ] に なまえ と 生年月日[せいねんがっぴ] を ボールペン で 書[か]きます。: First write your name and date of birth in pen on the blue form. | Pertama, tulis nama dan tanggal lahir dengan bolpoin di kertas biru. | အရင် စာရွက်ပြာမှာ နာမည်နဲ့ မွေးသက္ကရာဇ်ကို ဘောပင်နဲ့ ရေးပါ။
      - 外国人[がいこくじん] は 三番[さんばん] の 受付[うけつけ] に 並[なら]んで ください。 在留[ざいりゅう]カード が 必要[ひつよう] です。 写真[しゃしん] は 要[い]りません。: Foreign residents queue at desk three. You need your residence card but no photo. | Orang asing antre di loket tiga. Kartu izin tinggal diperlukan, foto tidak. | နိုင်ငံခြားသားက ကောင်တာ ၃ မှာ တန်းစီပါ။ နေထိုင်ခွင့်ကတ် လိုပြီး ဓာတ်ပုံ မလိုပါဘူး။
      - 土曜日[どようび] は 午前[ごぜん] しか 開[あ]いて いません。: On Saturdays we open only in the morning. | Sabtu hanya buka pagi. | စနေနေ့ မနက်ပိုင်းပဲ ဖွင့်ပါတယ်။
    questions:
      - ask: What must foreigners bring? | Apa yang harus dibawa orang asing? | နိုင်ငံခြားသား ဘာယူလာရမလဲ။
        right: カード
        wrong:
          - 写真[しゃしん]
          - 切手[きって]
        evidence: 3
      - ask: When can you go on Saturday? | Kapan bisa datang pada hari Sabtu? | စနေနေ့ ဘယ်အချိန် သွားလို့ ရလဲ။
        right: 午前[ごぜん] 十時[じゅうじ]
        wrong:
          - 午後[ごご] 二時[にじ]
          - 午後[ごご] 五時[ごじ]
        evidence: 4
  lost-card:
    title: The lost card | Kartu yang hilang | ပျောက်သွားတဲ့ ကတ်
    lines:
      - ¶ 先週[せんしゅう]、 銀行[ぎんこう] の カード を なくしました。: Last week I lost my bank card. | Minggu lalu kartu bank saya hilang. | ပြီးခဲ့တဲ့အပတ်က ဘဏ်ကတ် ပျောက်ပါတယ်။
      - すぐ 銀行[ぎんこう] に 電話[でんわ]しました。 新[あたら]しい カード は 二週間[にしゅうかん] かかります。: I rang the bank at once. A new card takes two weeks. | Saya langsung menelepon bank. Kartu baru perlu dua minggu. | ချက်ချင်း ဘဏ်ကို ဖုန်းဆက်ပါတယ်။ ကတ်အသစ်က နှစ်ပတ် ကြာမှာပါ။
      - 財布[さいふ] には 二千円[にせんえん] しか ありません。 困[こま]りました。: I have only 2,000 yen in my wallet. What a fix. | Di dompet hanya ada 2.000 yen. Repot. | ပိုက်ဆံအိတ်ထဲ ယန်းနှစ်ထောင်ပဲ ရှိလို့ ဒုက္ခပါပဲ။
      - 今日[きょう]、 厚[あつ]い 本[ほん] を 返[かえ]す 時[とき]、 中[なか] から カード が 出[で]て きました。: Today, as I was returning a thick book, out came the card. | Hari ini, saat mengembalikan buku tebal, kartu itu muncul dari dalamnya. | ဒီနေ့ စာအုပ်ထူကြီး ပြန်အပ်တော့ အထဲက ကတ် ထွက်လာပါတယ်။
    questions:
      - ask: Where was the card? | Di mana kartunya? | ကတ် ဘယ်မှာလဲ။
        right: 本[ほん] の 中[なか]
        wrong:
          - 財布[さいふ] の 中[なか]
          - 封筒[ふうとう] の 中[なか]
        evidence: 4
      - ask: How long does a new card take? | Berapa lama kartu baru jadi? | ကတ်အသစ် ဘယ်လောက် ကြာလဲ။
        right: 二週間[にしゅうかん]
        wrong:
          - 二日[ふつか]
          - 三週間[さんしゅうかん]
        evidence: 2
dialogues:
  no-family-name:
    title: No family name | Tanpa nama keluarga | မျိုးရိုးအမည် မရှိဘူး
    scene: counter
    lines:
      - (min) すみません。 この 紙[かみ] の 書[か]き 方[かた] を 教[おし]えて くださいません か。: Excuse me. Would you show me how to fill this in? | Permisi. Maukah Anda mengajari saya cara mengisi kertas ini? | တစ်ဆိတ်လောက်။ ဒီဖောင် ဖြည့်နည်း ပြပေးလို့ ရမလား။
      - (woman) 左[ひだり] に 家族[かぞく] の なまえ、 右[みぎ] に 自分[じぶん] の なまえ です。: Family name on the left, your own on the right. | Nama keluarga di kiri, nama sendiri di kanan. | ဘယ်ဘက်မှာ မျိုးရိုးအမည်၊ ညာဘက်မှာ ကိုယ့်အမည်ပါ။
      - (min) ミャンマー 人[じん] には 自分[じぶん] の なまえ しか ありません。: People from Myanmar have only their own names. | Orang Myanmar hanya punya nama sendiri. | မြန်မာတွေမှာ ကိုယ့်နာမည်ပဲ ရှိပါတယ်။
      - (woman) そう です か。 じゃあ、 パスポート と 同[おな]じ なまえ を 全部[ぜんぶ] 左[ひだり] に 書[か]いて ください。: I see. Then write it all on the left, as in your passport. | Begitu. Tulis semua di kiri, sama seperti paspor. | ဟုတ်လား။ ဒါဆို နိုင်ငံကူးလက်မှတ်အတိုင်း ဘယ်ဘက်မှာ အကုန်ရေးပါ။
      - (min) はい。 コピー も 必要[ひつよう] です か。: Right. Do you need a copy too? | Baik. Perlu fotokopi juga? | ဟုတ်ကဲ့။ မိတ္တူရော လိုလား။
      - (woman) いいえ、 結構[けっこう] です。 サイン を して、 あちら の 五番[ごばん] の 受付[うけつけ] に 渡[わた]して ください。: No, that's fine. Sign it and hand it in at desk five over there. | Tidak usah. Tanda tangani, lalu serahkan di loket lima di sana. | မလိုပါဘူး။ လက်မှတ်ထိုးပြီး ဟိုဘက် ကောင်တာ ၅ မှာ ပေးပါ။
    questions:
      - ask: Where will Min write his name? | Di mana Min menulis namanya? | ကိုမင်း နာမည်ကို ဘယ်မှာ ရေးမလဲ။
        right: 左[ひだり] だけ
        wrong:
          - 右[みぎ] だけ
          - 右[みぎ] と 左[ひだり]
        evidence: 4
      - ask: What is not needed? | Apa yang tidak diperlukan? | ဘာ မလိုအပ်သလဲ။
        right: コピー
        wrong:
          - サイン
          - なまえ
        evidence: 6
  thick-letter:
    title: A thick letter | Surat tebal | စာထူကြီး
    scene: counter
    lines:
      - (ani) これ を バンドン という 町[まち] に 送[おく]りたい です。: I'd like to send this to a town called Bandung. | Saya ingin mengirim ini ke kota bernama Bandung. | ဒါကို ဘန်ဒေါင်းဆိုတဲ့ မြို့ ပို့ချင်ပါတယ်။
      - (man) 厚[あつ]い 封筒[ふうとう] です ね。 中[なか] は 本[ほん] です か。: A thick envelope. Is it a book? | Amplopnya tebal. Isinya buku? | စာအိတ်က ထူလိုက်တာ။ စာအုပ်လား။
      - (ani) 違[ちが]います。 母[はは] への 手紙[てがみ] です。 三十枚[さんじゅうまい] あります。: No. A letter to my mother. Thirty pages. | Bukan. Surat untuk ibu. Tiga puluh lembar. | မဟုတ်ပါဘူး။ အမေ့ဆီ စာပါ။ အရွက်သုံးဆယ်ပါ။
      - (man) すごい です ね。 七百円[ななひゃくえん] です。 十日[とおか] ぐらい かかります。: Impressive. That's 700 yen. It takes about ten days. | Hebat. 700 yen. Sekitar sepuluh hari. | အံ့ရော။ ယန်း ၇၀၀ ပါ။ ဆယ်ရက်လောက် ကြာပါမယ်။
      - (ani) 千円[せんえん] で おねがいします。: Here's a thousand. | Ini seribu yen. | ယန်းတစ်ထောင်နဲ့ ရှင်းပါမယ်။
      - (man) 三百円[さんびゃくえん] の お釣[つ]り です。 はがき は もっと 安[やす]い です よ。: 300 yen change. Postcards are cheaper, you know. | Kembaliannya 300 yen. Kartu pos lebih murah, lho. | ပြန်အမ်းငွေ ယန်း ၃၀၀ ပါ။ ပို့စကတ်ဆို ပိုသက်သာတယ်နော်။
      - (ani) はがき には 「元気[げんき] です」 しか 入[はい]りません。: A postcard only has room for “I'm well”. | Kartu pos hanya muat “saya sehat”. | ပို့စကတ်မှာ “နေကောင်းတယ်” ပဲ ဆံ့တာ။
    questions:
      - ask: What is Ani sending? | Apa yang dikirim Ani? | အာနီ ဘာပို့သလဲ။
        right: 手紙[てがみ]
        wrong:
          - 本[ほん]
          - はがき
        evidence: 3
      - ask: What is the postage? | Berapa ongkos kirimnya? | ပို့ခ ဘယ်လောက်လဲ။
        right: 七百円[ななひゃくえん]
        wrong:
          - 三百円[さんびゃくえん]
          - 千円[せんえん]
        evidence: 4
glosses:
  在留[ざいりゅう]カード: residence card | kartu izin tinggal | နေထိုင်ခွင့်ကတ်
checked: 方[かた] 何[なん] 開[あ]いて 三百円[さんびゃくえん]
