words:
  書類:
    - documents; papers | dokumen; berkas | စာရွက်စာတမ်း
    - この 書類[しょるい] に サイン を お願[ねが]いします。: Please sign these papers. | Tolong tanda tangani dokumen ini. | ဒီစာရွက်စာတမ်းမှာ လက်မှတ်ထိုးပေးပါ။
  手続き:
    - procedure; formalities | prosedur; pengurusan | လုပ်ထုံးလုပ်နည်း
    - 市役所[しやくしょ] で 引[ひ]っ越[こ]し の 手続[てつづ]き を しました。: I did the formalities for my move at city hall. | Saya mengurus prosedur pindah di balai kota. | မြို့တော်ခန်းမမှာ အိမ်ပြောင်း လုပ်ထုံးလုပ်နည်း ဆောင်ရွက်ခဲ့ပါတယ်။
  下ろす:
    - to withdraw; to take down | menarik (uang); menurunkan | (ငွေ) ထုတ်တယ်; ချတယ်
    - 銀行[ぎんこう] で お金[かね] を 下[お]ろします。: I withdraw money at the bank. | Saya menarik uang di bank. | ဘဏ်မှာ ငွေထုတ်ပါတယ်။
  窓口:
    - service window | loket | ကောင်တာပေါက်
    - 切手[きって] は あちら の 窓口[まどぐち] で 買[か]えます。: You can buy stamps at that window. | Prangko bisa dibeli di loket sana. | တံဆိပ်ခေါင်းကို ဟိုကောင်တာမှာ ဝယ်လို့ ရပါတယ်။
  詳しい:
    - detailed; knowledgeable | terperinci; paham betul | အသေးစိတ်ကျတဲ့; နှံ့စပ်တဲ့
    - もう少[すこ]し 詳[くわ]しく 説明[せつめい]して ください。: Please explain in a little more detail. | Tolong jelaskan sedikit lebih terperinci. | နည်းနည်း ပိုအသေးစိတ် ရှင်းပြပေးပါ။
  口座:
    - bank account | rekening | ဘဏ်စာရင်း
    - 駅[えき] の 前[まえ] の 銀行[ぎんこう] で 口座[こうざ] を 作[つく]りました。: I opened an account at the bank by the station. | Saya membuka rekening di bank depan stasiun. | ဘူတာရှေ့က ဘဏ်မှာ စာရင်း ဖွင့်ခဲ့ပါတယ်။
  振り込む:
    - to pay by transfer | mentransfer | ငွေလွှဲတယ်
    - 大家[おおや] さん の 口座[こうざ] に 家賃[やちん] を 振[ふ]り込[こ]みます。: I transfer the rent to the landlady's account. | Saya mentransfer sewa ke rekening pemilik rumah. | အိမ်ရှင်ရဲ့ စာရင်းထဲ အိမ်လခ လွှဲပါတယ်။
  はんこ:
    - name seal | stempel nama | အမည်တံဆိပ်တုံး
    - 名前[なまえ] の 横[よこ] に はんこ を 押[お]して ください。: Please stamp your seal beside your name. | Bubuhkan stempel di samping nama. | နာမည်ဘေးမှာ တံဆိပ်တုံး နှိပ်ပါ။
  〜以内:
    - within | dalam batas | အတွင်း
    - 遅[おそ]くて も 一週間[いっしゅうかん] 以内[いない] に 届[とど]きます。: It will arrive within a week at the latest. | Paling lambat tiba dalam seminggu. | နောက်အကျဆုံး တစ်ပတ်အတွင်း ရောက်ပါမယ်။
  または:
    - or (formal) | atau (formal) | သို့မဟုတ်
    - 電話[でんわ] または メール で 連絡[れんらく]して ください。: Please contact us by phone or email. | Hubungi kami lewat telepon atau surel. | ဖုန်း သို့မဟုတ် အီးမေးလ်နဲ့ ဆက်သွယ်ပါ။
  給料:
    - salary; pay | gaji | လစာ
    - 今日[きょう]、 会社[かいしゃ] から 初[はじ]めて 給料[きゅうりょう] を もらいました。: Today I got my first pay from the company. | Hari ini saya pertama kali menerima gaji dari perusahaan. | ဒီနေ့ ကုမ္ပဏီဆီက ပထမဆုံး လစာ ရပါတယ်။
  確かめる:
    - to make sure | memastikan | သေချာအောင် စစ်တယ်
    - 番号[ばんごう] が 正[ただ]しい かどうか 確[たし]かめます。: I'll make sure the number is right. | Saya akan memastikan nomornya benar. | နံပါတ် မှန်မမှန် စစ်ပါမယ်။
  ビザ:
    - visa | visa | ဗီဇာ
    - 外国[がいこく] で 働[はたら]く ために ビザ を 取[と]りました。: I got a visa to work abroad. | Saya mengurus visa untuk bekerja di luar negeri. | နိုင်ငံခြားမှာ အလုပ်လုပ်ဖို့ ဗီဇာ ယူခဲ့ပါတယ်။
  字:
    - character; handwriting | huruf; tulisan | စာလုံး; လက်ရေး
    - 字[じ] が 小[ちい]さくて 読[よ]めません。: The characters are too small to read. | Hurufnya kecil, tidak terbaca. | စာလုံး သေးလို့ မဖတ်နိုင်ပါဘူး။
  面倒:
    - bothersome | merepotkan | အလုပ်ရှုပ်တဲ့
    - 同[おな]じ 住所[じゅうしょ] を 五回[ごかい] も 書[か]く の は 面倒[めんどう] です。: Writing the same address five times is a bother. | Menulis alamat yang sama sampai lima kali itu merepotkan. | လိပ်စာတစ်ခုတည်း ငါးခါတောင် ရေးရတာ အလုပ်ရှုပ်ပါတယ်။
  県:
    - prefecture | prefektur | ခရိုင် (ဂျပန်)
    - 富士山[ふじさん] は 二[ふた]つ の 県[けん] の 間[あいだ] に あります。: Mount Fuji lies between two prefectures. | Gunung Fuji terletak di antara dua prefektur. | ဖူဂျီတောင်က ခရိုင်နှစ်ခုကြားမှာ ရှိပါတယ်။
  市:
    - city (municipality) | kota (wilayah) | မြို့ (အုပ်ချုပ်ရေးနယ်)
    - 市[し] の 図書館[としょかん] は 市役所[しやくしょ] の 隣[となり] です。: The city library is next to city hall. | Perpustakaan kota ada di sebelah balai kota. | မြို့စာကြည့်တိုက်က မြို့တော်ခန်းမ ဘေးမှာပါ။
  区:
    - city ward | distrik kota | မြို့နယ်
    - 東京[とうきょう] の どの 区[く] に 住[す]んで います か。: Which ward of Tokyo do you live in? | Anda tinggal di distrik mana di Tokyo? | တိုကျိုရဲ့ ဘယ်မြို့နယ်မှာ နေပါသလဲ။
  東京都:
    - Tokyo Metropolis | Metropolis Tokyo | တိုကျို မြို့တော်ဒေသ
    - 東京都[とうきょうと] には 山[やま] も あります。: Tokyo Metropolis has mountains too. | Di Metropolis Tokyo juga ada gunung. | တိုကျို မြို့တော်ဒေသမှာ တောင်လည်း ရှိပါတယ်။
  村:
    - village | desa | ရွာ
    - 父[ちち] は 山[やま] の 中[なか] の 小[ちい]さい 村[むら] で 生[う]まれました。: My father was born in a small mountain village. | Ayah lahir di desa kecil di pegunungan. | အဖေက တောင်ပေါ် ရွာလေးမှာ မွေးပါတယ်။
  税金:
    - tax | pajak | အခွန်
    - 働[はたら]いて いる 人[ひと] は 国[くに] に 税金[ぜいきん] を 払[はら]います。: Working people pay tax to the state. | Orang yang bekerja membayar pajak kepada negara. | အလုပ်လုပ်သူတွေက နိုင်ငံကို အခွန် ဆောင်ပါတယ်။
  尋ねる:
    - to inquire | menanyakan | မေးမြန်းတယ်
    - 交番[こうばん] で 道[みち] を 尋[たず]ねました。: I asked the way at the police box. | Saya menanyakan jalan di pos polisi. | ရဲကင်းမှာ လမ်း မေးခဲ့ပါတယ်။
  暗証番号:
    - PIN | nomor PIN | လျှို့ဝှက်နံပါတ်
    - カード の 暗証番号[あんしょうばんごう] は 誰[だれ] にも 教[おし]えません。: I tell nobody my card's PIN. | PIN kartu tidak saya beritahukan kepada siapa pun. | ကတ်ရဲ့ လျှို့ဝှက်နံပါတ်ကို ဘယ်သူ့ကိုမှ မပြောပါဘူး။
  利用:
    - use (of a service) | pemanfaatan | အသုံးပြုခြင်း
    - この 駐車場[ちゅうしゃじょう] は 夜[よる] も 利用[りよう]できます。: This car park can be used at night too. | Tempat parkir ini bisa digunakan malam hari juga. | ဒီကားရပ်နားကွင်းကို ညလည်း သုံးနိုင်ပါတယ်။
  〜以外:
    - except; other than | selain | မှလွဲ၍
    - 日曜日[にちようび] 以外[いがい] は 毎日[まいにち] 働[はたら]きます。: I work every day except Sunday. | Saya bekerja tiap hari selain Minggu. | တနင်္ဂနွေကလွဲပြီး နေ့တိုင်း အလုပ်လုပ်ပါတယ်။
  保険:
    - insurance | asuransi | အာမခံ
    - 事故[じこ] が 心配[しんぱい] な ので、 保険[ほけん] に 入[はい]りました。: I was worried about accidents, so I took out insurance. | Karena khawatir kecelakaan, saya ikut asuransi. | မတော်တဆမှုကို စိုးရိမ်လို့ အာမခံ ထားခဲ့ပါတယ်။
  切れる:
    - to expire; to run out | habis masa berlaku; habis | သက်တမ်းကုန်တယ်; ကုန်တယ်
    - 定期券[ていきけん] が 明日[あした] で 切[き]れます。: My commuter pass expires tomorrow. | Tiket langganan saya habis besok. | လပေးလက်မှတ် မနက်ဖြန် သက်တမ်းကုန်ပါမယ်။
  大使館:
    - embassy | kedutaan besar | သံရုံး
    - パスポート を なくして、 大使館[たいしかん] へ 行[い]きました。: I lost my passport and went to the embassy. | Paspor saya hilang, jadi saya ke kedutaan. | နိုင်ငံကူးလက်မှတ် ပျောက်လို့ သံရုံး သွားခဲ့ပါတယ်။
  方法:
    - method; way | cara; metode | နည်းလမ်း
    - 安[やす]く お金[かね] を 送[おく]る 方法[ほうほう] は あります か。: Is there a cheap way to send money? | Adakah cara murah mengirim uang? | သက်သက်သာသာ ငွေပို့တဲ့ နည်းလမ်း ရှိလား။
  平日:
    - weekday | hari kerja | ကြားရက်
    - 週末[しゅうまつ] は 混[こ]みます が、 平日[へいじつ] は 静[しず]か です。: It is crowded at weekends but quiet on weekdays. | Akhir pekan ramai, tetapi hari kerja sepi. | စနေ တနင်္ဂနွေ လူကျပ်ပေမဲ့ ကြားရက် တိတ်ဆိတ်ပါတယ်။
  期限:
    - deadline; expiry date | batas waktu | နောက်ဆုံးရက်; သက်တမ်း
    - 書類[しょるい] を 出[だ]す 期限[きげん] は 金曜日[きんようび] です。: The deadline for the papers is Friday. | Batas waktu menyerahkan dokumen hari Jumat. | စာရွက်စာတမ်း တင်ရမယ့် နောက်ဆုံးရက်က သောကြာပါ။
  預ける:
    - to deposit; to entrust | menitipkan; menyetor | အပ်နှံတယ်
    - ホテル に 荷物[にもつ] を 預[あず]けて、 出[で]かけました。: I left my bags with the hotel and went out. | Saya menitipkan barang di hotel lalu pergi. | ဟိုတယ်မှာ ပစ္စည်း အပ်ပြီး အပြင်ထွက်ခဲ့ပါတယ်။
  電気代:
    - electricity bill | biaya listrik | မီတာခ
    - 夏[なつ] は エアコン で 電気代[でんきだい] が 高[たか]く なります。: In summer the air conditioner pushes up the electricity bill. | Pada musim panas biaya listrik naik karena AC. | နွေမှာ အဲကွန်းကြောင့် မီတာခ များလာပါတယ်။
  本人:
    - the person concerned | yang bersangkutan | ကာယကံရှင်
    - 家族[かぞく] ではなく、 本人[ほんにん] が サイン を して ください。: The person concerned must sign, not the family. | Yang bersangkutan harus tanda tangan, bukan keluarga. | မိသားစု မဟုတ်ဘဲ ကာယကံရှင်က လက်မှတ်ထိုးပါ။
  記入:
    - filling in | pengisian (formulir) | ဖြည့်စွက်ခြင်း
    - ここ に 生年月日[せいねんがっぴ] を 記入[きにゅう]して ください。: Please fill in your date of birth here. | Isilah tanggal lahir di sini. | ဒီမှာ မွေးသက္ကရာဇ် ဖြည့်ပါ။
kanji:
  以:
    - from a limit | dari batas | မှစ၍
    - A <person> marks a <dot> with a <rod> and measures everything <from a limit>. | <Orang> menandai <titik> dengan <tongkat>, lalu mengukur <dari batas> itu. | <လူ> က <တုတ်> နဲ့ <အစက်> ချပြီး အဲဒီနေရာ <မှစ၍> တိုင်းပါတယ်။
  字:
    - character | huruf | စာလုံး
    - Under the school <roof>, a <child> writes a first <character>. | Di bawah <atap> sekolah, <anak> menulis <huruf> pertamanya. | ကျောင်း <အမိုး> အောက်မှာ <ကလေး> က ပထမဆုံး <စာလုံး> ရေးပါတယ်။
  県:
    - prefecture | prefektur | ခရိုင်
    - The governor hangs an <eye> on a <hook> to watch every <small> corner of the <prefecture>. | Gubernur menggantung <mata> di <kail> untuk mengawasi tiap sudut <kecil> <prefektur>. | <မျက်စိ> ကို <ချိတ်> မှာ ဆွဲပြီး ရွာ <သေး> လေးတွေပါမကျန် <ခရိုင်> ကို စောင့်ကြည့်ပါတယ်။
  市:
    - city; market | kota; pasar | မြို့; ဈေး
    - Lift the <lid>, spread a <cloth>, and your stall is open in the <city>. | Buka <tutup panci>, gelar <lap>, dan mulailah berjualan di <kota>. | <အဖုံး> ဖွင့်၊ <ပဝါ> ခင်းပြီး <မြို့> ထဲမှာ ဈေးရောင်းပါတယ်။
  区:
    - ward | distrik | မြို့နယ်
    - Take <shears> to the city map and put each piece in a <box>, one for each <ward>. | Potong peta dengan <gunting>; satu <kotak> untuk tiap <distrik>. | မြေပုံကို <ကတ်ကြေး> နဲ့ ညှပ်ပြီး <သေတ္တာ> တစ်လုံးစီ ထည့်တာ <မြို့နယ်> တစ်ခုစီပါ။
  京:
    - capital | ibu kota | မြို့တော်
    - Lift the <lid> and pop a <small> sweet in your <mouth>, a treat from the <capital>. | Buka <tutup panci>, masukkan kue <kecil> ke <mulut>, oleh-oleh dari <ibu kota>. | <အဖုံး> ဖွင့်ပြီး <ပါးစပ်> ထဲ ထည့်တဲ့ မုန့် <သေး> လေးက <မြို့တော်> လက်ဆောင်ပါ။
  村:
    - village | desa | ရွာ
    - The old <tree> grows an <inch> a year, the only news in the <village>. | <Pohon> tua tumbuh satu <inci>, itulah satu-satunya berita di <desa>. | <သစ်ပင်> တစ် <လက်မ> ရှည်လာတာတောင် သတင်းဖြစ်တဲ့ <ရွာ> ပါ။
  切:
    - cut | potong | ဖြတ်
    - <Seven> melons, one <sword>, one <cut>. | <Tujuh> melon, satu <pedang>, sekali <potong>. | ဖရဲသီး <ခုနစ်> လုံးကို <ဓား> တစ်ချက်တည်းနဲ့ <ဖြတ်> ပါတယ်။
  使:
    - use | pakai | သုံး
    - A <person> asks the <clerk> for a pen to <use>. | <Orang> meminjam pena <pegawai> untuk dia <pakai>. | <လူ> က <စာရေး> ဆီက ဘောပင် ငှား <သုံး> ပါတယ်။
grammar:
  ni-tsuite:
    means: about a topic | tentang | အကြောင်း
    formation: noun + について | kata benda + について | နာမ် + について
    explain: について names the topic you talk, ask or think about. Before another noun it becomes について の. | について menunjukkan topik yang dibicarakan atau ditanyakan. Sebelum kata benda menjadi について の. | ပြောမယ့်၊ မေးမယ့် အကြောင်းအရာကို ပြပါတယ်။ နာမ်ရှေ့မှာ について の ဖြစ်ပါတယ်။
    mistake:
      wrong: 手続[てつづ]き の について 聞[き]きます。
      right: 手続[てつづ]き について 聞[き]きます。
      why: It joins the noun directly. | Langsung menempel pada kata benda. | နာမ်နဲ့ တိုက်ရိုက် ဆက်ပါတယ်။
    neighbour:
      〜の ために: This names a purpose, not a topic. | Ini menyatakan tujuan, bukan topik. | ဒါက ရည်ရွယ်ချက်ကို ပြပါတယ်။
    examples:
      - 手続[てつづ]き <について> 質問[しつもん] が あります。: I have a question about the procedure. | Saya punya pertanyaan tentang prosedurnya. | လုပ်ထုံးလုပ်နည်းအကြောင်း မေးစရာ ရှိပါတယ်။
      - 将来[しょうらい] <について> 両親[りょうしん] と 話[はな]しました。: I talked with my parents about the future. | Saya berbicara dengan orang tua tentang masa depan. | အနာဂတ်အကြောင်း မိဘတွေနဲ့ ပြောခဲ့ပါတယ်။
      - 地震[じしん] <について> の 番組[ばんぐみ] を 見[み]ました。: I watched a programme about earthquakes. | Saya menonton acara tentang gempa. | ငလျင်အကြောင်း အစီအစဉ် ကြည့်ခဲ့ပါတယ်။
    exercises:
      - choose:
          この 書類[しょるい] <について> 教[おし]えて ください。: Please tell me about this document. | Tolong jelaskan tentang dokumen ini. | ဒီစာရွက်အကြောင်း ပြောပြပါ။
        wrong:
          で: This is “using this document”. | Ini “dengan dokumen ini”. | ဒါက “ဒီစာရွက်နဲ့” ပါ။
          から: This is “from this document”. | Ini “dari dokumen ini”. | ဒါက “ဒီစာရွက်ကနေ” ပါ။
      - choose:
          家族[かぞく] <について> 作文[さくぶん] を 書[か]きました。: I wrote an essay about my family. | Saya menulis karangan tentang keluarga. | မိသားစုအကြောင်း စာစီစာကုံး ရေးခဲ့ပါတယ်။
        wrong:
          と: This is “with my family”. | Ini “bersama keluarga”. | ဒါက “မိသားစုနဲ့” ပါ။
          に: This is “to my family”. | Ini “kepada keluarga”. | ဒါက “မိသားစုဆီ” ပါ။
      - order:
          <日本[にほん] の / 文化[ぶんか] / について / 調[しら]べます>。: I will research Japanese culture. | Saya akan mencari tahu tentang budaya Jepang. | ဂျပန်ယဉ်ကျေးမှုအကြောင်း လေ့လာပါမယ်။
      - spot:
          これ は 健康[けんこう] <について の> 本[ほん] です。: This is a book about health. | Ini buku tentang kesehatan. | ဒါက ကျန်းမာရေးအကြောင်း စာအုပ်ပါ။
        error: について な
        why: Use の before a noun. | Pakai の sebelum kata benda. | နာမ်ရှေ့မှာ の သုံးပါ။
  purpose-no-ni:
    means: used or needed for doing | dipakai atau perlu untuk | …ဖို့ သုံး၊ ကြာ
    formation: dictionary form + の に + 使[つか]う・かかる | bentuk kamus + の に + 使[つか]う・かかる | အဘိဓာန်ပုံစံ + の に + 使[つか]う・かかる
    explain: の turns the verb into a noun and に marks its purpose. Words such as 使[つか]う, かかる, 必要[ひつよう] and 便利[べんり] follow. | の membendakan kata kerja dan に menandai tujuannya. Sesudahnya muncul kata seperti 使[つか]う, かかる, 必要[ひつよう]. | の က ကြိယာကို နာမ်ပြောင်းပြီး に က ရည်ရွယ်ချက် ပြပါတယ်။ နောက်မှာ 使[つか]う၊ かかる စတာတွေ လိုက်ပါတယ်။
    mistake:
      wrong: 紙[かみ] を 切[き]ります の に 使[つか]います。
      right: 紙[かみ] を 切[き]る の に 使[つか]います。
      why: Use the dictionary form before の. | Pakai bentuk kamus sebelum の. | の ရှေ့မှာ အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜のに: It sounds the same but means “even though”. | Bunyinya sama, tetapi artinya “padahal”. | အသံတူပေမဲ့ “ရဲ့သားနဲ့” ပါ။
    examples:
      - この カード は お金[かね] を 下[お]ろす <の に> 使[つか]います。: This card is used for withdrawing money. | Kartu ini dipakai untuk menarik uang. | ဒီကတ်ကို ငွေထုတ်ဖို့ သုံးပါတယ်။
      - 口座[こうざ] を 作[つく]る <の に> 一時間[いちじかん] かかりました。: It took an hour to open the account. | Perlu satu jam untuk membuka rekening. | စာရင်းဖွင့်ဖို့ တစ်နာရီ ကြာပါတယ်။
      - スマホ は 道[みち] を 調[しら]べる <の に> 便利[べんり] です。: A smartphone is handy for looking up the way. | Ponsel praktis untuk mencari jalan. | စမတ်ဖုန်းက လမ်းရှာဖို့ အဆင်ပြေပါတယ်။
    exercises:
      - choose:
          この 鍋[なべ] は 魚[さかな] を 煮[に]る <の に> 使[つか]います。: This pot is used for simmering fish. | Panci ini dipakai untuk merebus ikan. | ဒီအိုးကို ငါးပြုတ်ဖို့ သုံးပါတယ်။
        wrong:
          の を: を marks an object, not a purpose. | を menandai objek, bukan tujuan. | を က ကံကို ပြပါတယ်။
          の が: が marks a subject. | が menandai subjek. | が က ကတ္တားကို ပြပါတယ်။
      - choose:
          部屋[へや] を <借[か]りる> の に お金[かね] が かかります。: It costs money to rent a room. | Perlu uang untuk menyewa kamar. | အခန်းငှားဖို့ ပိုက်ဆံ ကုန်ပါတယ်။
        wrong:
          借[か]りて: The て-form does not fit here. | Bentuk て tidak cocok di sini. | ဒီမှာ て ပုံစံ မသုံးပါဘူး။
          借[か]りた: A purpose is not in the past form. | Tujuan tidak berbentuk lampau. | ရည်ရွယ်ချက်မှာ အတိတ်ပုံစံ မသုံးပါဘူး။
      - order:
          この 箱[はこ] は <本[ほん] を / 運[はこ]ぶ / の に / 使[つか]います>。: This box is used for carrying books. | Kotak ini dipakai untuk mengangkut buku. | ဒီပုံးကို စာအုပ်သယ်ဖို့ သုံးပါတယ်။
      - spot:
          車[くるま] を <直[なお]す> の に 三日[みっか] かかります。: It takes three days to repair the car. | Perlu tiga hari untuk memperbaiki mobil. | ကားပြင်ဖို့ သုံးရက် ကြာပါတယ်။
        error: 直[なお]して
        why: A purpose takes the dictionary form. | Tujuan memakai bentuk kamus. | ရည်ရွယ်ချက်မှာ အဘိဓာန်ပုံစံ သုံးပါတယ်။
  role-to-shite:
    means: as; in the role of | sebagai | အနေနဲ့
    formation: noun + として | kata benda + として | နာမ် + として
    explain: として gives a person's role or a thing's function. It follows the noun directly. | として menyatakan peran orang atau fungsi benda. Berbeda dari “sebagai”, letaknya sesudah kata benda. | လူရဲ့ အခန်းကဏ္ဍ၊ ပစ္စည်းရဲ့ အသုံးကို ပြပါတယ်။ နာမ်နောက်မှာ တိုက်ရိုက် လိုက်ပါတယ်။
    mistake:
      wrong: 看護師[かんごし] な として 働[はたら]きます。
      right: 看護師[かんごし] として 働[はたら]きます。
      why: Nothing comes between the noun and として. | Tak ada sisipan sebelum として. | နာမ်နဲ့ として ကြားမှာ ဘာမှ မထည့်ပါဘူး။
    neighbour:
      〜の ように: This is only a likeness. | Ini hanya kemiripan. | ဒါက တူရုံပဲ တူတာပါ။
    examples:
      - 留学生[りゅうがくせい] <として> 日本[にほん] へ 来[き]ました。: I came to Japan as an international student. | Saya datang ke Jepang sebagai mahasiswa asing. | ပညာတော်သင်အနေနဲ့ ဂျပန်ကို လာခဲ့ပါတယ်။
      - この 箱[はこ] を 机[つくえ] <として> 使[つか]って います。: I use this box as a desk. | Kotak ini saya pakai sebagai meja. | ဒီပုံးကို စားပွဲအဖြစ် သုံးနေပါတယ်။
      - 静岡[しずおか] は お茶[ちゃ] の 町[まち] <として> 有名[ゆうめい] です。: Shizuoka is famous as a tea town. | Shizuoka terkenal sebagai kota teh. | ရှီဇူအိုကာက လက်ဖက်မြို့အဖြစ် နာမည်ကြီးပါတယ်။
    exercises:
      - choose:
          兄[あに] は 運転手[うんてんしゅ] <として> 働[はたら]いて います。: My brother works as a driver. | Kakak bekerja sebagai sopir. | အစ်ကိုက ယာဉ်မောင်းအဖြစ် လုပ်နေပါတယ်။
        wrong:
          と: This is “with a driver”. | Ini “bersama sopir”. | ဒါက “ယာဉ်မောင်းနဲ့အတူ” ပါ။
          について: This marks a topic. | Ini menandai topik. | ဒါက အကြောင်းအရာပြပါ။
      - choose:
          友達[ともだち] <として> 言[い]います。: I'm saying this as a friend. | Saya mengatakannya sebagai teman. | သူငယ်ချင်းအနေနဲ့ ပြောတာပါ။
        wrong:
          に: This is “to a friend”. | Ini “kepada teman”. | ဒါက “သူငယ်ချင်းကို” ပါ။
          について: This is “about a friend”. | Ini “tentang teman”. | ဒါက “သူငယ်ချင်းအကြောင်း” ပါ။
      - order:
          父[ちち] は <高校[こうこう] の / 先生[せんせい] / として / 働[はたら]きました>。: My father worked as a high school teacher. | Ayah dulu bekerja sebagai guru SMA. | အဖေက အထက်တန်းပြဆရာအဖြစ် လုပ်ခဲ့ပါတယ်။
      - spot:
          お礼[れい] <として> 花[はな] を 送[おく]りました。: I sent flowers as a thank-you. | Saya mengirim bunga sebagai tanda terima kasih. | ကျေးဇူးတုံ့ပြန်တဲ့အနေနဲ့ ပန်း ပို့ခဲ့ပါတယ်။
        error: について
        why: The flowers serve as the thanks. | Bunga berfungsi sebagai ucapan terima kasih. | ပန်းက ကျေးဇူးလက်ဆောင် ဖြစ်လို့ပါ။
  hitsuyou-ga-aru:
    means: need to do | perlu melakukan | …ဖို့ လိုတယ်
    formation: dictionary form + 必要[ひつよう] が ある | bentuk kamus + 必要[ひつよう] が ある | အဘိဓာန်ပုံစံ + 必要[ひつよう] が ある
    explain: This states a need neutrally, as officials do. For “no need”, say 必要[ひつよう] は ありません. | Ini menyatakan keperluan secara netral, seperti bahasa petugas. “Tidak perlu” adalah 必要[ひつよう] は ありません. | ရုံးသုံးဆန်ဆန် လိုအပ်ချက်ကို ပြောတာပါ။ မလိုရင် 必要[ひつよう] は ありません ပါ။
    mistake:
      wrong: 予約[よやく]する の 必要[ひつよう] が あります。
      right: 予約[よやく]する 必要[ひつよう] が あります。
      why: No の after the verb. | Tanpa の setelah kata kerja. | ကြိယာနောက်မှာ の မလိုပါဘူး။
    neighbour:
      〜が 必要[ひつよう] です: Use this with a noun. | Pakai ini dengan kata benda. | နာမ်နဲ့ဆို ဒါကို သုံးပါ။
    examples:
      - 窓口[まどぐち] で パスポート を 見[み]せる <必要[ひつよう] が あります>。: You need to show your passport at the window. | Anda perlu menunjukkan paspor di loket. | ကောင်တာမှာ နိုင်ငံကူးလက်မှတ် ပြဖို့ လိုပါတယ်။
      - はんこ を 押[お]す <必要[ひつよう] は ありません>。: There is no need to stamp your seal. | Tidak perlu membubuhkan stempel. | တံဆိပ်တုံး နှိပ်ဖို့ မလိုပါဘူး။
      - 写真[しゃしん] を 貼[は]る <必要[ひつよう] が あります> か。: Do I need to attach a photo? | Perlukah menempelkan foto? | ဓာတ်ပုံ ကပ်ဖို့ လိုပါသလား။
    exercises:
      - choose:
          住所[じゅうしょ] を <変[か]える> 必要[ひつよう] が あります。: You need to change your address. | Anda perlu mengubah alamat. | လိပ်စာ ပြောင်းဖို့ လိုပါတယ်။
        wrong:
          変[か]えて: The て-form cannot describe a noun. | Bentuk て tidak menerangkan kata benda. | て ပုံစံက နာမ်ကို အထူးမပြုပါဘူး။
          変[か]えます: Use a plain form before a noun. | Pakai bentuk biasa sebelum kata benda. | နာမ်ရှေ့မှာ ရိုးရိုးပုံစံ သုံးပါ။
      - choose:
          急[いそ]ぐ <必要[ひつよう]> は ありません。: There is no need to hurry. | Tidak perlu terburu-buru. | လောဖို့ မလိုပါဘူး။
        wrong:
          つもり: This is “I don't intend to”. | Ini “tidak berniat”. | ဒါက “မရည်ရွယ်ဘူး” ပါ။
          予定[よてい]: This is “no plan to”. | Ini “tidak berencana”. | ဒါက “အစီအစဉ် မရှိဘူး” ပါ။
      - order:
          <書類[しょるい] を / コピーする / 必要[ひつよう] が / あります>。: You need to copy the documents. | Dokumennya perlu difotokopi. | စာရွက်စာတမ်း မိတ္တူကူးဖို့ လိုပါတယ်။
      - spot:
          番号[ばんごう] を 覚[おぼ]える 必要[ひつよう] <が> あります。: You need to memorise the number. | Nomornya perlu dihafal. | နံပါတ် ကျက်ဖို့ လိုပါတယ်။
        error: を
        why: ある takes が. | ある memakai が. | ある က が ယူပါတယ်။
  nai-to-ikenai:
    means: have to (spoken) | harus (lisan) | …မှ ဖြစ်မယ်
    formation: ない-form + と + いけない | bentuk ない + と + いけない | ない ပုံစံ + と + いけない
    explain: Literally, “if I don't, it won't do”. In conversation いけない is often dropped. | Harfiahnya “kalau tidak, tidak bisa”. Dalam percakapan いけない sering dihilangkan. | “မလုပ်ရင် မဖြစ်ဘူး” ဆိုတဲ့ သဘောပါ။ အပြောမှာ いけない ကို ချန်လေ့ရှိပါတယ်။
    mistake:
      wrong: 払[はら]わなくて と いけません。
      right: 払[はら]わない と いけません。
      why: Keep ない unchanged before と. | ない tidak berubah sebelum と. | と ရှေ့မှာ ない ကို မပြောင်းပါနဲ့။
    neighbour:
      〜なければ なりません: This is more formal. | Ini lebih formal. | ဒါက ပိုတရားဝင်ဆန်ပါတယ်။
    examples:
      - 今日[きょう] 家賃[やちん] を <振[ふ]り込[こ]まない と いけません>。: I have to transfer the rent today. | Hari ini saya harus mentransfer sewa. | ဒီနေ့ အိမ်လခ လွှဲမှ ဖြစ်ပါမယ်။
      - 財布[さいふ] に 百円[ひゃくえん] しか ない。 お金[かね] を <下[お]ろさない と>。: Only 100 yen in my wallet. I must get some cash. | Di dompet cuma 100 yen. Harus tarik uang. | အိတ်ထဲ ယန်းတစ်ရာပဲ ရှိတယ်။ ငွေထုတ်မှပဲ။
      - 何時[なんじ] までに <来[こ]ない と いけません> か。: By what time do I have to come? | Paling lambat pukul berapa saya harus datang? | ဘယ်အချိန် အရောက် လာရမလဲ။
    exercises:
      - choose:
          明日[あした] 書類[しょるい] を <出[だ]さない> と いけません。: I have to hand in the papers tomorrow. | Besok saya harus menyerahkan dokumen. | မနက်ဖြန် စာရွက်စာတမ်း တင်မှ ဖြစ်ပါမယ်။
        wrong:
          出[だ]す: “Have to” needs the negative. | “Harus” perlu bentuk negatif. | အငြင်းပုံစံ လိုပါတယ်။
          出[だ]さなくて: なくて goes with は. | なくて berpasangan dengan は. | なくて က は နဲ့ တွဲပါတယ်။
      - choose:
          本[ほん] を 返[かえ]さない <と> いけません。: I have to return the book. | Saya harus mengembalikan buku. | စာအုပ် ပြန်ပေးမှ ဖြစ်ပါမယ်။
        wrong:
          は: は follows なくて. | は mengikuti なくて. | は က なくて နောက် လိုက်ပါတယ်။
          を: を marks an object. | を menandai objek. | を က ကံပြပါ။
      - type:
          銀行[ぎんこう] へ <行[い]かない> と いけません。: I have to go to the bank. | Saya harus ke bank. | ဘဏ် သွားမှ ဖြစ်ပါမယ်။
        from: 行[い]く
        why: く becomes かない. | く menjadi かない. | く က かない ဖြစ်ပါတယ်။
      - order:
          <母[はは] に / 電話[でんわ]しない / と / いけません>。: I have to phone my mother. | Saya harus menelepon Ibu. | အမေ့ဆီ ဖုန်းဆက်မှ ဖြစ်ပါမယ်။
  nakute-wa-ikenai:
    means: must (a duty) | wajib | မ…လို့ မရဘူး
    formation: ない → なくて + は + いけない | ない → なくて + は + いけない | ない → なくて + は + いけない
    explain: This states a duty, often firmly. Without the negative, て は いけない means the opposite, “must not”. | Ini menyatakan kewajiban dengan tegas. Tanpa negatif, て は いけない berarti “dilarang”. | တာဝန်ကို ပြတ်ပြတ်သားသား ပြောတာပါ။ အငြင်းမပါတဲ့ て は いけない က “မလုပ်ရ” ပါ။
    mistake:
      wrong: 書[か]かない は いけません。
      right: 書[か]かなくて は いけません。
      why: Change ない to なくて before は. | Ubah ない menjadi なくて sebelum は. | は ရှေ့မှာ なくて ပြောင်းပါ။
    neighbour:
      〜なくて も いい: This is “don't have to”. | Ini “tidak harus”. | ဒါက “မလုပ်လည်း ရတယ်” ပါ။
    examples:
      - 税金[ぜいきん] は 必[かなら]ず <払[はら]わなくて は いけません>。: Taxes must be paid without fail. | Pajak wajib dibayar. | အခွန်ကို မဖြစ်မနေ ဆောင်ရပါမယ်။
      - 約束[やくそく] は <守[まも]らなくて は いけない> よ。: You must keep your promises. | Janji wajib ditepati, lho. | ကတိကို မတည်လို့ မရဘူးနော်။
      - 昨日[きのう] は 五時[ごじ] に <起[お]きなくて は いけませんでした>。: Yesterday I had to get up at five. | Kemarin saya harus bangun pukul lima. | မနေ့က ငါးနာရီမှာ ထခဲ့ရပါတယ်။
    exercises:
      - choose:
          ボールペン で <書[か]かなくて> は いけません。: You must write in ballpoint pen. | Wajib menulis dengan bolpoin. | ဘောပင်နဲ့ ရေးရပါမယ်။
        wrong:
          書[か]いて: This is “must not write”. | Ini “dilarang menulis”. | ဒါက “မရေးရ” ပါ။
          書[か]かない: ない goes with と. | ない berpasangan dengan と. | ない က と နဲ့ တွဲပါတယ်။
      - choose:
          ここ に 並[なら]ばなくて <は いけません>。: You must queue here. | Wajib antre di sini. | ဒီမှာ တန်းစီရပါမယ်။
        wrong:
          も いい です: This is “don't have to”. | Ini “tidak harus”. | ဒါက “မစီလည်း ရတယ်” ပါ။
          すみません: This apologises for not queuing. | Ini meminta maaf karena tidak antre. | ဒါက မစီမိလို့ တောင်းပန်တာပါ။
      - type:
          名前[なまえ] を <確認[かくにん]しなくて> は いけません。: You must check the name. | Namanya wajib diperiksa. | နာမည်ကို စစ်ရပါမယ်။
        from: 確認[かくにん]する
        why: しない becomes しなくて. | しない menjadi しなくて. | しない က しなくて ဖြစ်ပါတယ်။
      - order:
          <靴[くつ] を / 脱[ぬ]がなくて / は / いけません>。: You must take off your shoes. | Sepatu wajib dilepas. | ဖိနပ် ချွတ်ရပါမယ်။
  ba-ii:
    means: just need to; what should I | cukup; sebaiknya bagaimana | …ရင် ရပြီ
    formation: ば-form + いい | bentuk ば + いい | ば ပုံစံ + いい
    explain: This says that one action is enough. With a question word it asks for instructions. | Ini menyatakan satu tindakan sudah cukup. Dengan kata tanya, dipakai meminta petunjuk. | ဒါလုပ်ရုံနဲ့ လုံလောက်တယ်လို့ ပြောတာပါ။ အမေးစကားလုံးနဲ့ဆို လမ်းညွှန်ချက် တောင်းတာပါ။
    mistake:
      wrong: どこ に 書[か]くば いい です か。
      right: どこ に 書[か]けば いい です か。
      why: Change the u sound to e before ば. | Ubah bunyi u menjadi e sebelum ば. | ば ရှေ့မှာ u သံကို e သံ ပြောင်းပါ။
    neighbour:
      〜て も いい: This gives permission. | Ini memberi izin. | ဒါက ခွင့်ပြုတာပါ။
    examples:
      - どの 窓口[まどぐち] へ <行[い]けば いい> です か。: Which window should I go to? | Saya harus ke loket mana? | ဘယ်ကောင်တာကို သွားရမလဲ။
      - 名前[なまえ] だけ <記入[きにゅう]すれば いい> です。: You only need to fill in your name. | Cukup isi nama saja. | နာမည်ပဲ ဖြည့်ရင် ရပါပြီ။
      - 分[わ]からない 時[とき] は 受付[うけつけ] で <尋[たず]ねれば いい> です よ。: If you are unsure, just ask at reception. | Kalau tidak paham, tanya saja di resepsionis. | မသိတဲ့အခါ ဧည့်ကြိုကောင်တာမှာ မေးရင် ရပါတယ်။
    exercises:
      - choose:
          いくら <払[はら]えば> いい です か。: How much should I pay? | Berapa yang harus saya bayar? | ဘယ်လောက် ပေးရမလဲ။
        wrong:
          払[はら]う: いい needs a condition before it. | いい perlu syarat di depannya. | いい ရှေ့မှာ “ရင်” ပုံစံ လိုပါတယ်။
          払[はら]わなければ: This is “if I don't pay”. | Ini “kalau tidak membayar”. | ဒါက “မပေးရင်” ပါ။
      - choose:
          この ボタン を <押[お]せば> いい です。: All you need to do is press this button. | Cukup tekan tombol ini. | ဒီခလုတ်ကို နှိပ်ရုံပါပဲ။
        wrong:
          押[お]して も: This only gives permission. | Ini hanya memberi izin. | ဒါက ခွင့်ပြုရုံပါ။
          押[お]さなくて も: This is “needn't press”. | Ini “tak perlu menekan”. | ဒါက “မနှိပ်လည်း” ပါ။
      - type:
          何[なに] を <見[み]せれば> いい です か。: What should I show? | Apa yang harus saya tunjukkan? | ဘာကို ပြရမလဲ။
        from: 見[み]せる
        also: みせたら
        why: る becomes れば. | る menjadi れば. | る က れば ဖြစ်ပါတယ်။
      - order:
          <どの / バス に / 乗[の]れば / いい です か>。: Which bus should I take? | Saya harus naik bus yang mana? | ဘယ်ဘတ်စ်ကား စီးရမလဲ။
  sometimes-koto-ga-aru:
    means: sometimes happens | ada kalanya | …တတ်တဲ့အခါ ရှိတယ်
    formation: dictionary form or ない-form + こと が ある | bentuk kamus atau ない + こと が ある | အဘိဓာန်ပုံစံ၊ ない ပုံစံ + こと が ある
    explain: After a present form, こと が ある means that something happens now and then. Notices use it to warn of what may happen. | Setelah bentuk kini, こと が ある berarti sesuatu sesekali terjadi. Pengumuman memakainya untuk memperingatkan. | ပစ္စုပ္ပန်ပုံစံနောက်မှာ တစ်ခါတလေ ဖြစ်တတ်တာကို ပြပါတယ်။ ကြေညာစာမှာ သတိပေးဖို့ သုံးပါတယ်။
    mistake:
      wrong: 時々[ときどき] 遅[おく]れて こと が あります。
      right: 時々[ときどき] 遅[おく]れる こと が あります。
      why: Use the dictionary form before こと. | Pakai bentuk kamus sebelum こと. | こと ရှေ့မှာ အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜た こと が ある: This is past experience. | Ini “pernah”. | ဒါက “ဖူးတယ်” ပါ။
    examples:
      - 手続[てつづ]き に 一日[いちにち] かかる <こと が あります>。: The procedure sometimes takes a whole day. | Ada kalanya pengurusan makan waktu sehari. | လုပ်ထုံးလုပ်နည်းက တစ်နေကုန် ကြာတတ်ပါတယ်။
      - 夜[よる] は カード が 使[つか]えない <こと が あります>。: At night the card sometimes can't be used. | Malam hari kartu kadang tak bisa dipakai. | ညမှာ ကတ် သုံးမရတဲ့အခါ ရှိပါတယ်။
      - たまに 暗証番号[あんしょうばんごう] を 忘[わす]れる <こと が あります>。: I occasionally forget my PIN. | Sesekali saya lupa PIN. | တစ်ခါတလေ လျှို့ဝှက်နံပါတ် မေ့တတ်ပါတယ်။
    exercises:
      - choose:
          日曜日[にちようび] に <働[はたら]く> こと が あります。: I sometimes work on Sundays. | Ada kalanya saya bekerja hari Minggu. | တနင်္ဂနွေမှာ အလုပ်လုပ်တဲ့အခါ ရှိပါတယ်။
        wrong:
          働[はたら]いた: This is “I have worked”. | Ini “pernah bekerja”. | ဒါက “လုပ်ဖူးတယ်” ပါ။
          働[はたら]いて: こと needs a plain form. | こと perlu bentuk biasa. | こと က ရိုးရိုးပုံစံ လိုပါတယ်။
      - choose:
          雪[ゆき] で 電車[でんしゃ] が 止[と]まる こと が <あります>。: Trains sometimes stop because of snow. | Ada kalanya kereta berhenti karena salju. | နှင်းကြောင့် ရထား ရပ်တတ်ပါတယ်။
        wrong:
          できます: This is ability. | Ini kemampuan. | ဒါက စွမ်းရည်ပြပါ။
          います: いる is for living things. | いる untuk makhluk hidup. | いる က သက်ရှိအတွက်ပါ။
      - type:
          朝[あさ]ご飯[はん] を <食[た]べない> こと が あります。: I sometimes don't eat breakfast. | Ada kalanya saya tidak sarapan. | မနက်စာ မစားတဲ့အခါ ရှိပါတယ်။
        from: 食[た]べる
        why: “Sometimes don't” takes the ない-form. | “Kadang tidak” memakai bentuk ない. | မလုပ်တဲ့အခါဆို ない ပုံစံ သုံးပါတယ်။
      - order:
          <道[みち] を / 間違[まちが]える / こと が / あります>。: I sometimes take the wrong road. | Ada kalanya saya salah jalan. | လမ်းမှားတဲ့အခါ ရှိပါတယ်။
passages:
  bank-notice:
    title: Opening an account | Membuka rekening | ဘဏ်စာရင်း ဖွင့်ခြင်း
    lines:
      - ¶ 口座[こうざ] を 作[つく]る 方法[ほうほう] について: How to open an account | Tentang cara membuka rekening | စာရင်းဖွင့်နည်းအကြောင်း
      - ¶ 手続[てつづ]き は 本人[ほんにん] が する 必要[ひつよう] が あります。: You need to apply in person. | Pengurusan perlu dilakukan sendiri oleh yang bersangkutan. | ကာယကံရှင် ကိုယ်တိုင် ဆောင်ရွက်ဖို့ လိုပါတယ်။
      - パスポート と、 住所[じゅうしょ] が 分[わ]かる 書類[しょるい] を 見[み]せて ください。: Show your passport and a document with your address. | Tunjukkan paspor dan dokumen yang memuat alamat. | နိုင်ငံကူးလက်မှတ်နဲ့ လိပ်စာပါတဲ့ စာရွက်စာတမ်း ပြပါ။
      - はんこ が ない 人[ひと] は、 サイン を すれば いい です。: If you have no seal, a signature will do. | Yang tak punya stempel cukup tanda tangan. | တံဆိပ်တုံး မရှိသူက လက်မှတ်ထိုးရင် ရပါတယ်။
      - ¶ 窓口[まどぐち] は 平日[へいじつ] の 九時[くじ] から 三時[さんじ] まで です。: The windows are open from nine to three on weekdays. | Loket buka hari kerja pukul sembilan sampai tiga. | ကောင်တာက ကြားရက် ကိုးနာရီကနေ သုံးနာရီအထိပါ။
      - 給料[きゅうりょう] の 日[ひ] は 混[こ]む こと が あります。: It is sometimes crowded on pay day. | Pada hari gajian kadang ramai. | လစာထုတ်ရက်မှာ လူကျပ်တတ်ပါတယ်။
      - カード は 二週間[にしゅうかん] 以内[いない] に うち に 届[とど]きます。: Your card will reach your home within two weeks. | Kartu tiba di rumah dalam dua minggu. | ကတ်က နှစ်ပတ်အတွင်း အိမ်ကို ရောက်ပါမယ်။
    questions:
      - ask: What can you do without? | Apa yang boleh tidak dibawa? | ဘာ မပါလည်း ရသလဲ။
        right: はんこ
        wrong:
          - パスポート
          - 住所[じゅうしょ] の 書類[しょるい]
        evidence: 4
      - ask: How do you get the card? | Bagaimana kartu diterima? | ကတ်ကို ဘယ်လို ရမလဲ။
        right: うち に 送[おく]って もらう
        wrong:
          - 窓口[まどぐち] で すぐ もらう
          - 給料[きゅうりょう] の 日[ひ] に 取[と]り に 行[い]く
        evidence: 7
  passport-trip:
    title: Min's trip to the embassy | Min ke kedutaan | ကိုမင်း သံရုံးသွားခြင်း
    lines:
      - ¶ ビザ の 書類[しょるい] に 記入[きにゅう]して いる 時[とき]、 パスポート の 期限[きげん] が もうすぐ 切[き]れる こと に 気[き]がついた。: Filling in my visa papers, I noticed my passport would soon expire. | Saat mengisi dokumen visa, saya sadar paspor hampir habis masa berlakunya. | ဗီဇာစာရွက် ဖြည့်ရင်း နိုင်ငံကူးလက်မှတ် သက်တမ်းကုန်တော့မှာကို သတိထားမိပါတယ်။
      - 大使館[たいしかん] は 東京都[とうきょうと] に ある ので、 仕事[しごと] を 休[やす]まない と いけない。: The embassy is in Tokyo, so I have to take time off. | Kedutaan ada di Tokyo, jadi saya harus libur kerja. | သံရုံးက တိုကျိုမှာမို့ အလုပ်နားမှ ဖြစ်ပါမယ်။
      - ¶ 面倒[めんどう] だ と 思[おも]った が、 今日[きょう] バス で 行[い]って きた。: It seemed a bother, but I went by bus today. | Rasanya merepotkan, tetapi hari ini saya pergi naik bus. | အလုပ်ရှုပ်တယ် ထင်ပေမဲ့ ဒီနေ့ ဘတ်စ်ကားနဲ့ သွားခဲ့ပါတယ်။
      - 行[い]く の に 三時間[さんじかん] かかった が、 手続[てつづ]き は 三十分[さんじゅっぷん] で 済[す]んだ。: Getting there took three hours, but the procedure took thirty minutes. | Perjalanannya tiga jam, tetapi urusannya selesai dalam tiga puluh menit. | သွားဖို့ သုံးနာရီ ကြာပေမဲ့ ကိစ္စက မိနစ်သုံးဆယ်နဲ့ ပြီးပါတယ်။
      - 窓口[まどぐち] の 人[ひと] は 母[はは] と 同[おな]じ 村[むら] の 人[ひと] で、 びっくりした。: To my surprise, the clerk was from my mother's village. | Saya kaget, petugas loketnya sedesa dengan Ibu. | ကောင်တာကလူက အမေနဲ့ တစ်ရွာတည်းသား ဖြစ်နေလို့ အံ့ဩသွားပါတယ်။
    questions:
      - ask: Why did Min go to the embassy? | Mengapa Min ke kedutaan? | ကိုမင်း ဘာလို့ သံရုံး သွားတာလဲ။
        right: パスポート が もうすぐ 切[き]れる から
        wrong:
          - ビザ の 書類[しょるい] を なくした から
          - 村[むら] の 人[ひと] に 会[あ]いたかった から
        evidence: 1
      - ask: What surprised him? | Apa yang membuatnya kaget? | ဘာကို အံ့ဩတာလဲ။
        right: Where the clerk was from | Asal petugasnya | ဝန်ထမ်းရဲ့ ဇာတိ
        wrong:
          - How long the bus took | Lamanya perjalanan bus | ကားစီးရတဲ့ ကြာချိန်
          - How quick the procedure was | Cepatnya pengurusan | ကိစ္စ မြန်မြန်ပြီးတာ
        evidence: 5
dialogues:
  choosing-a-pin:
    title: Choosing a PIN | Memilih PIN | လျှို့ဝှက်နံပါတ် ရွေးခြင်း
    scene: counter
    lines:
      - (ani) 給料[きゅうりょう] を 振[ふ]り込[こ]んで もらう 口座[こうざ] を 作[つく]りたい んです が。: I'd like to open an account for my pay. | Saya ingin membuka rekening untuk transfer gaji. | လစာလွှဲဖို့ စာရင်း ဖွင့်ချင်လို့ပါ။
      - (man) それでは、 こちら に 住所[じゅうしょ] を 記入[きにゅう]して ください。: Then please fill in your address here. | Silakan isi alamat di sini. | ဒါဆို ဒီမှာ လိပ်စာ ဖြည့်ပေးပါ။
      - (ani) 市[し] から 書[か]けば いい です か。: Should I start from the city? | Cukup mulai dari kota? | မြို့ကနေ စရေးရင် ရလား။
      - (man) 県[けん] から お願[ねが]いします。 それから、 暗証番号[あんしょうばんごう] を 決[き]めて ください。: From the prefecture, please. Then choose a PIN. | Mulai dari prefektur. Lalu tentukan PIN. | ခရိုင်ကနေ စရေးပါ။ ပြီးရင် လျှို့ဝှက်နံပါတ် ရွေးပါ။
      - (ani) じゃあ、 私[わたし] の 誕生日[たんじょうび] に します。: I'll use my birthday, then. | Kalau begitu, tanggal lahir saya. | ဒါဆို ကျွန်မ မွေးနေ့ပဲ ထားမယ်။
      - (man) 危[あぶ]ない ので、 誕生日[たんじょうび] 以外[いがい] に して ください。: That's unsafe, so choose something other than a birthday. | Itu berbahaya, pilihlah selain tanggal lahir. | အန္တရာယ်ရှိလို့ မွေးနေ့ကလွဲပြီး ရွေးပါ။
      - (ani) それでは、 三[さん]、 七[なな]、 七[なな]…。: In that case, three, seven, seven… | Kalau begitu, tiga, tujuh, tujuh… | ဒါဆို သုံး၊ ခုနစ်၊ ခုနစ်…
      - (man) あっ、 言[い]う 必要[ひつよう] は ありません！ ボタン を 押[お]して ください。: Oh, there's no need to say it! Press the buttons. | Ah, tidak perlu diucapkan! Tekan tombolnya. | ဟာ၊ ပြောဖို့ မလိုပါဘူး။ ခလုတ် နှိပ်ပါ။
    questions:
      - ask: Where should the address start? | Alamat ditulis mulai dari mana? | လိပ်စာကို ဘယ်က စရေးရမလဲ။
        right: 県[けん]
        wrong:
          - 市[し]
          - 区[く]
        evidence: 4
      - ask: Why does the clerk stop Ani at the end? | Mengapa petugas menghentikan Ani di akhir? | နောက်ဆုံးမှာ ဝန်ထမ်းက အာနီကို ဘာလို့ တားတာလဲ။
        right: 番号[ばんごう] を 言[い]い始[はじ]めた から
        wrong:
          - 住所[じゅうしょ] を 間違[まちが]えた から
          - 違[ちが]う ボタン を 押[お]した から
        evidence: 8
  electricity-bill:
    title: The unpaid bill | Tagihan yang belum dibayar | မဆောင်ရသေးတဲ့ မီတာခ
    scene: shop
    lines:
      - (emma) ケン さん、 この 紙[かみ] について 聞[き]いて も いい？: Ken, can I ask about this paper? | Ken, boleh tanya tentang kertas ini? | ကဲန်၊ ဒီစာရွက်အကြောင်း မေးလို့ ရမလား။
      - (ken) 電気代[でんきだい] です ね。 あ、 今日[きょう] 払[はら]わなくて は いけません よ。: It's your electricity bill. Oh, you must pay it today. | Tagihan listrik. Ah, wajib dibayar hari ini. | မီတာခပဲ။ ဟာ၊ ဒီနေ့ ဆောင်ရမှာနော်။
      - (emma) えっ、 銀行[ぎんこう] は もう 閉[し]まって いる よ。 どう すれば いい？: What? The bank's already shut. What should I do? | Hah, bank sudah tutup. Harus bagaimana? | ဟင်၊ ဘဏ် ပိတ်သွားပြီ။ ဘယ်လို လုပ်ရမလဲ။
      - (ken) この レジ で 払[はら]えば いい んです。 現金[げんきん] だけ です けど。: Just pay at this till. Cash only, though. | Bayar saja di kasir ini. Tapi hanya tunai. | ဒီကောင်တာမှာ ဆောင်ရင် ရပါတယ်။ ဒါပေမဲ့ ငွေသားပဲ ရပါတယ်။
      - (emma) じゃあ、 あそこ の 機械[きかい] で 下[お]ろして くる。 詳[くわ]しい ね。: Then I'll get cash from that machine first. You know a lot. | Kalau begitu aku tarik uang dulu di mesin itu. Kamu paham betul, ya. | ဒါဆို ဟိုစက်မှာ အရင် ထုတ်လိုက်မယ်။ နှံ့စပ်တယ်နော်။
      - (ken) 店員[てんいん] として 知[し]って いる だけ です。 あっ、 僕[ぼく] も 払[はら]わない と！: I only know it as a shop assistant. Oh, I have to pay mine too! | Saya tahu sebagai pegawai toko saja. Ah, saya juga harus bayar! | ဆိုင်ဝန်ထမ်းအနေနဲ့ သိတာပါ။ ဟာ၊ ကျွန်တော်လည်း ဆောင်ရဦးမယ်။
    questions:
      - ask: What will Emma do first? | Apa yang Emma lakukan lebih dulu? | အမ်မာ ဘာအရင်လုပ်မလဲ။
        right: お金[かね] を 下[お]ろす
        wrong:
          - 銀行[ぎんこう] へ 行[い]く
          - レジ で 払[はら]う
        evidence: 5
      - ask: What does Ken realise? | Apa yang disadari Ken? | ကဲန် ဘာကို သတိရသွားသလဲ။
        right: His own bill is unpaid | Tagihannya belum dibayar | သူလည်း မဆောင်ရသေးတာ
        wrong:
          - The machine is broken | Mesinnya rusak | စက် ပျက်နေတာ
          - The deadline has passed | Batas waktunya sudah lewat | ရက်ကျော်သွားတာ
        evidence: 6
checked: 一週間[いっしゅうかん] 間[あいだ] 何時[なんじ] 九時[くじ] 三十分[さんじゅっぷん]
