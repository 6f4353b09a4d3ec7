words:
  値段:
    - price | harga | ဈေးနှုန်း
    - 冬[ふゆ] は 野菜[やさい] の 値段[ねだん] が 上[あ]がります。: Vegetable prices go up in winter. | Harga sayur naik pada musim dingin. | ဆောင်းမှာ ဟင်းသီးဟင်းရွက် ဈေးတက်ပါတယ်။
  比べる:
    - to compare | membandingkan | နှိုင်းယှဉ်တယ်
    - 二[ふた]つ の かばん を 比[くら]べて、 軽[かる]い ほう を 買[か]いました。: I compared two bags and bought the lighter. | Saya membandingkan dua tas dan membeli yang ringan. | အိတ်နှစ်လုံး ယှဉ်ကြည့်ပြီး ပေါ့တာကို ဝယ်ခဲ့ပါတယ်။
  洋服:
    - Western-style clothes | pakaian gaya Barat | အနောက်တိုင်းဝတ်စုံ
    - デパート で シャツ など の 洋服[ようふく] を 見[み]ました。: I looked at shirts and other clothes in the department store. | Saya melihat kemeja dan pakaian lain di toserba. | ကုန်တိုက်မှာ ရှပ်အင်္ကျီ စတဲ့ အဝတ်တွေ ကြည့်ခဲ့ပါတယ်။
  サイズ:
    - size | ukuran | ဆိုဒ်
    - もう少[すこ]し 大[おお]きい サイズ は あります か。: Do you have a slightly bigger size? | Ada ukuran yang sedikit lebih besar? | နည်းနည်း ပိုကြီးတဲ့ ဆိုဒ် ရှိလား။
  両方:
    - both | keduanya | နှစ်ခုစလုံး
    - どちら も 好[す]き な ので、 両方[りょうほう] 買[か]います。: I like each of them, so I'll buy both. | Saya suka dua-duanya, jadi saya beli keduanya. | နှစ်ခုလုံး ကြိုက်လို့ နှစ်ခုစလုံး ဝယ်ပါမယ်။
  売り場:
    - sales section | bagian penjualan | အရောင်းဌာန
    - 靴[くつ] の 売[う]り場[ば] は 二階[にかい] です。: The shoe section is on the second floor. | Bagian sepatu ada di lantai dua. | ဖိနပ်ဌာနက ဒုတိယထပ်မှာပါ။
  合う:
    - to fit; to match | pas; sesuai | ကိုက်တယ်
    - この 靴[くつ] は 私[わたし] の 足[あし] に 合[あ]いません。: These shoes don't fit my feet. | Sepatu ini tidak pas di kaki saya. | ဒီဖိနပ်က ခြေထောက်နဲ့ မကိုက်ပါဘူး။
  品物:
    - goods | barang dagangan | ကုန်ပစ္စည်း
    - あの 店[みせ] には 外国[がいこく] の 品物[しなもの] が 並[なら]んで います。: That shop is lined with foreign goods. | Di toko itu berjajar barang luar negeri. | ဟိုဆိုင်မှာ နိုင်ငံခြားကုန်တွေ စီထားပါတယ်။
  派手:
    - flashy | mencolok | တောက်ပြောင်တဲ့
    - ピンク の 上着[うわぎ] は 仕事[しごと] には 派手[はで] です。: A pink jacket is too flashy for work. | Jaket merah muda terlalu mencolok untuk kerja. | ပန်းရောင်အပေါ်အင်္ကျီက အလုပ်အတွက် တောက်လွန်းပါတယ်။
  別:
    - another; separate | lain; terpisah | တခြား; သီးခြား
    - 休[やす]み だった ので、 別[べつ] の 店[みせ] へ 行[い]きました。: It was closed, so I went to another shop. | Karena tutup, saya ke toko lain. | ပိတ်ထားလို့ တခြားဆိုင် သွားခဲ့ပါတယ်။
  レシート:
    - receipt | struk | ပြေစာ
    - お釣[つ]り と レシート を もらいました。: I got my change and a receipt. | Saya menerima kembalian dan struk. | ပြန်အမ်းငွေနဲ့ ပြေစာ ရပါတယ်။
  取り替える:
    - to exchange; to replace | menukar | လဲလှယ်တယ်
    - 古[ふる]い 電池[でんち] を 新[あたら]しい の と 取[と]り替[か]えます。: I replace the old battery with a new one. | Baterai lama saya tukar dengan yang baru. | ဓာတ်ခဲဟောင်းကို အသစ်နဲ့ လဲပါတယ်။
  赤:
    - red (the colour) | warna merah | အနီရောင်
    - 信号[しんごう] が 赤[あか] に なったら、 止[と]まります。: Stop when the light turns red. | Berhentilah kalau lampu menjadi merah. | မီးနီရင် ရပ်ရပါတယ်။
  きつい:
    - tight; gruelling | ketat; berat | ကျပ်တဲ့; ပင်ပန်းတဲ့
    - 太[ふと]って、 ズボン が きつく なりました。: I've put on weight and my trousers are tight. | Saya gemukan, celana jadi ketat. | ဝလာလို့ ဘောင်းဘီ ကျပ်လာပါတယ်။
  〜以下:
    - or less | atau kurang | နှင့်အောက်
    - 六歳[ろくさい] 以下[いか] の 子供[こども] は 無料[むりょう] です。: Children aged six and under are free. | Anak enam tahun ke bawah gratis. | ခြောက်နှစ်နဲ့အောက် ကလေးတွေ အခမဲ့ပါ။
  試着:
    - trying on clothes | mencoba pakaian | အစမ်းဝတ်ခြင်း
    - この コート を 試着[しちゃく]して も いい です か。: May I try on this coat? | Boleh saya coba mantel ini? | ဒီကုတ်ကို အစမ်းဝတ်လို့ ရမလား။
  似合う:
    - to suit (someone) | cocok dipakai | လိုက်ဖက်တယ်
    - その 帽子[ぼうし]、 よく 似合[にあ]って います よ。: That hat really suits you. | Topi itu cocok sekali untukmu. | အဲဒီဦးထုပ်နဲ့ သိပ်လိုက်တယ်နော်။
  形:
    - shape | bentuk | ပုံသဏ္ဌာန်
    - 丸[まる]い 形[かたち] の 眼鏡[めがね] を 探[さが]して います。: I'm looking for glasses with a round shape. | Saya mencari kacamata berbentuk bulat. | ပုံဝိုင်းတဲ့ မျက်မှန် ရှာနေပါတယ်။
  人気:
    - popularity | kepopuleran | လူကြိုက်များမှု
    - この 歌[うた] は 若[わか]い 人[ひと] に 人気[にんき] が あります。: This song is popular with young people. | Lagu ini populer di kalangan anak muda. | ဒီသီချင်းကို လူငယ်တွေ ကြိုက်ကြပါတယ်။
  それでは:
    - well then (formal) | kalau begitu (formal) | ဒါဆိုရင် (ယဉ်ကျေးပုံ)
    - 時間[じかん] です ね。 それでは、 始[はじ]めましょう。: It's time. Well then, let us begin. | Sudah waktunya. Kalau begitu, mari mulai. | အချိန်ကျပြီ။ ဒါဆိုရင် စကြရအောင်။
  現金:
    - cash | uang tunai | ငွေသား
    - カード が 使[つか]えない ので、 現金[げんきん] で 払[はら]います。: Cards aren't accepted, so I'll pay cash. | Kartu tidak bisa dipakai, jadi saya bayar tunai. | ကတ်သုံးမရလို့ ငွေသားနဲ့ ပေးပါမယ်။
  気に入る:
    - to take a liking to | berkenan di hati | သဘောကျတယ်
    - 娘[むすめ] は 新[あたら]しい 靴[くつ] が 気[き]に入[い]って います。: My daughter is pleased with her new shoes. | Putri saya menyukai sepatu barunya. | သမီးက ဖိနပ်သစ်ကို သဘောကျနေပါတယ်။
  スカート:
    - skirt | rok | စကတ်
    - 姉[あね] は 長[なが]い スカート を はいて います。: My sister is wearing a long skirt. | Kakak memakai rok panjang. | အစ်မက စကတ်ရှည် ဝတ်ထားပါတယ်။
  黒:
    - black (the colour) | warna hitam | အနက်ရောင်
    - 名前[なまえ] は 黒[くろ] の ボールペン で 書[か]いて ください。: Write your name in black pen. | Tulis nama dengan bolpoin hitam. | နာမည်ကို ဘောပင်အနက်နဲ့ ရေးပါ။
  地味:
    - plain; subdued | sederhana; kalem | ရိုးရှင်းမှိန်တဲ့
    - 父[ちち] は 茶色[ちゃいろ] の 地味[じみ] な 服[ふく] が 好[す]き です。: My father likes plain brown clothes. | Ayah suka baju cokelat yang kalem. | အဖေက အညိုရောင် ခပ်ရိုးရိုး အဝတ် ကြိုက်ပါတယ်။
  本屋:
    - bookshop | toko buku | စာအုပ်ဆိုင်
    - 駅[えき] の 本屋[ほんや] で 辞書[じしょ] を 買[か]いました。: I bought a dictionary at the station bookshop. | Saya membeli kamus di toko buku stasiun. | ဘူတာက စာအုပ်ဆိုင်မှာ အဘိဓာန် ဝယ်ခဲ့ပါတယ်။
  売れる:
    - to sell well | laku | ရောင်းရတယ်
    - 暑[あつ]い 日[ひ] は アイス が よく 売[う]れます。: Ice cream sells well on hot days. | Es krim laku pada hari panas. | ပူတဲ့နေ့ဆို ရေခဲမုန့် ရောင်းကောင်းပါတယ်။
  指輪:
    - ring | cincin | လက်စွပ်
    - 料理[りょうり] の 前[まえ] に 指輪[ゆびわ] を 外[はず]します。: I take off my ring before cooking. | Saya melepas cincin sebelum memasak. | မချက်ခင် လက်စွပ် ချွတ်ပါတယ်။
  割引:
    - discount | diskon | လျှော့ဈေး
    - 夜[よる] に なる と、 べんとう が 割引[わりびき] に なります。: Packed lunches are discounted in the evening. | Kalau malam, bekal didiskon. | ညရောက်ရင် ထမင်းဘူး ဈေးလျှော့ပါတယ်။
  ぴったり:
    - exactly right | pas sekali | ကွက်တိ
    - 大[おお]きく も 小[ちい]さく も ありません。 ぴったり です。: It's neither big nor small. It's just right. | Tidak besar, tidak kecil. Pas sekali. | မကြီးမသေး ကွက်တိပါပဲ။
  レジ:
    - checkout | kasir | ငွေရှင်းကောင်တာ
    - お金[かね] は あちら の レジ で 払[はら]って ください。: Please pay at the checkout over there. | Silakan bayar di kasir sebelah sana. | ဟိုဘက် ကောင်တာမှာ ငွေရှင်းပါ။
  下着:
    - underwear | pakaian dalam | အတွင်းခံ
    - シャワー の 後[あと] で 下着[したぎ] を 取[と]り替[か]えます。: I change my underwear after a shower. | Setelah mandi, saya mengganti pakaian dalam. | ရေချိုးပြီးရင် အတွင်းခံ လဲပါတယ်။
  白:
    - white (the colour) | warna putih | အဖြူရောင်
    - モチ は 白[しろ] と 茶色[ちゃいろ] の ねこ です。: Mochi is a white and brown cat. | Mochi kucing berwarna putih dan cokelat. | မိုချီက အဖြူနဲ့ အညို ကြောင်ပါ။
  おしゃれ:
    - stylish | modis | ဖက်ရှင်ကျတဲ့
    - 彼女[かのじょ] は いつも おしゃれ な 服[ふく] を 着[き]て います。: She always wears stylish clothes. | Dia selalu berbaju modis. | သူက အမြဲ ဖက်ရှင်ကျကျ ဝတ်ပါတယ်။
  〜倍:
    - times (as much) | kali lipat | ဆ
    - 東京[とうきょう] の 家賃[やちん] は ここ の 二倍[にばい] です。: Rent in Tokyo is twice what it is here. | Sewa di Tokyo dua kali lipat sewa di sini. | တိုကျို အခန်းခက ဒီက အခန်းခရဲ့ နှစ်ဆပါ။
kanji:
  洋:
    - ocean; Western | samudra; Barat | သမုဒ္ဒရာ
    - <Water> with waves as woolly as <sheep> is the open <ocean>. | <Air> berombak putih seperti kawanan <domba> adalah <samudra>. | <ရေ> လှိုင်းတွေ <သိုး> အုပ်လို ဖြူနေတာ <သမုဒ္ဒရာ> ပါ။
  服:
    - clothing | pakaian | အဝတ်အစား
    - By the <moon>, a tailor presses his <seal> <again> onto new <clothing>. | Di bawah <bulan>, penjahit mengecap <stempel> <lagi> pada <pakaian>. | <လ> ရောင်အောက်မှာ <တံဆိပ်တုံး> ကို <နောက်တစ်ခါ> ထပ်နှိပ်နေတာ <အဝတ်အစား> ပေါ်မှာပါ။
  方:
    - direction | arah | ဘက်
    - A runner with arms spread wide turns in a new <direction>. | Pelari merentangkan tangan dan berbelok <arah>. | လက်ဆန့်ထားတဲ့ အပြေးသမားက တစ် <ဘက်> ကို ကွေ့လိုက်ပါတယ်။
  売:
    - sell | jual | ရောင်း
    - A poor <warrior> spreads a <cover> over his <legs> and lays out things to <sell>. | <Kesatria> miskin menggelar <tudung> di atas <tungkai> untuk barang yang ia <jual>. | <သူရဲကောင်း> က <အုပ်ဆောင်း> ကို <ခြေတံ> ပေါ်တင်ပြီး ပစ္စည်း <ရောင်း> ပါတယ်။
  品:
    - goods | barang dagangan | ကုန်ပစ္စည်း
    - One <mouth> after another, three in all, praises the <goods>. | Tiga <mulut> sekaligus memuji <barang dagangan>. | <ပါးစပ်> သုံးပေါက်က ချီးကျူးနေတဲ့ <ကုန်ပစ္စည်း> ပါ။
  試:
    - try; test | coba | စမ်း
    - Before you say your <words> at the <ceremony>, give them a <try>. | Sebelum mengucapkan <kata> sambutan di <upacara>, <coba> dulu. | <အခမ်းအနား> မှာ ပြောမယ့် <စကား> ကို အရင် <စမ်း> ပြောပါတယ်။
  黒:
    - black | hitam | အနက်
    - A <village> over the <flames> is burnt <black>. | <Desa> dilalap <kobaran> hingga <hitam>. | <ရွာ> ကို <မီးတောက်> လောင်ပြီး <အနက်> ရောင် ဖြစ်သွားပါတယ်။
  地:
    - ground | daratan | မြေပြင်
    - Belly on the <soil>, a <snake> knows every bump in the <ground>. | Merayap di <tanah>, <ular> hafal seluruh <daratan>. | <မြေ> ပေါ် တွားသွားတဲ့ <မြွေ> က <မြေပြင်> ကို အကုန်သိပါတယ်။
  病:
    - illness | penyakit | ရောဂါ
    - Still in your <sickbed> on the <third> day? That is a real <illness>. | Masih di <ranjang sakit> pada hari <ketiga>? Itu <penyakit> sungguhan. | <လူနာကုတင်> ပေါ်မှာ <တတိယ> နေ့အထိ ရှိနေရင် တကယ့် <ရောဂါ> ပါ။
grammar:
  conditional-ba:
    means: if; provided that | jika; asalkan | …လျှင်
    formation: 行[い]く → 行[い]けば, 安[やす]い → 安[やす]ければ, ない → なければ, いい → よければ | 行[い]く → 行[い]けば, 安[やす]い → 安[やす]ければ, ない → なければ, いい → よければ | 行[い]く → 行[い]けば, 安[やす]い → 安[やす]ければ, ない → なければ, いい → よければ
    explain: ば names the condition needed for a result. Change a verb's last u to e and add ば; an adjective's い becomes ければ. | ば menyebut syarat agar hasilnya terjadi. Ubah u terakhir menjadi e lalu tambah ば; い pada kata sifat menjadi ければ. | ရလဒ်အတွက် လိုအပ်တဲ့ အခြေအနေကို ပြပါတယ်။ ကြိယာရဲ့ u ကို e ပြောင်းပြီး ば ထည့်ပါ။ い က ければ ဖြစ်ပါတယ်။
    mistake:
      wrong: 安[やす]いば、 買[か]います。
      right: 安[やす]ければ、 買[か]います。
      why: い becomes ければ. | い menjadi ければ. | い က ければ ဖြစ်ပါတယ်။
    neighbour:
      〜たら: たら can also mean “after”. | たら juga bisa berarti “setelah”. | たら က “ပြီးရင်” လည်း ဖြစ်နိုင်ပါတယ်။
    examples:
      - レシート が <あれば>、 取[と]り替[か]えられます。: If you have the receipt, you can exchange it. | Jika ada struk, bisa ditukar. | ပြေစာရှိရင် လဲလို့ရပါတယ်။
      - <きつければ>、 別[べつ] の サイズ を 持[も]ってきます。: If it's tight, I'll bring another size. | Jika ketat, saya ambilkan ukuran lain. | ကျပ်ရင် တခြားဆိုဒ် ယူလာပေးပါမယ်။
      - 着[き]て <みなければ>、 分[わ]かりません。: You can't tell unless you try it on. | Jika tidak dicoba, tidak akan tahu. | ဝတ်မကြည့်ရင် မသိနိုင်ပါဘူး။
    exercises:
      - choose:
          二[ふた]つ <買[か]えば>、 割引[わりびき] に なります。: If you buy two, you get a discount. | Jika membeli dua, dapat diskon. | နှစ်ခုဝယ်ရင် ဈေးလျှော့ပါတယ်။
        wrong:
          買[か]いば: う becomes え. | う menjadi え. | う က え ဖြစ်ပါတယ်။
          買[か]わなければ: This is “if you don't buy”. | Ini “jika tidak membeli”. | ဒါက “မဝယ်ရင်” ပါ။
      - choose:
          天気[てんき] が <よければ>、 歩[ある]きます。: If the weather is good, I'll walk. | Jika cuaca bagus, saya berjalan. | ရာသီဥတုကောင်းရင် လမ်းလျှောက်ပါမယ်။
        wrong:
          いければ: いい changes to よ. | いい berubah menjadi よ. | いい က よ ပြောင်းပါတယ်။
          よくて も: This is “even if”. | Ini “meskipun”. | ဒါက “ရင်တောင်” ပါ။
      - type:
          <比[くら]べれ>ば、 分[わ]かります。: If you compare them, you'll see. | Jika dibandingkan, akan jelas. | ယှဉ်ကြည့်ရင် သိပါလိမ့်မယ်။
        from: 比[くら]べる
        why: る becomes れ before ば. | る menjadi れ sebelum ば. | ば ရှေ့မှာ る က れ ဖြစ်ပါတယ်။
      - order:
          <現金[げんきん] が / なければ / 買[か]えません>。: Without cash you can't buy it. | Jika tidak ada uang tunai, tidak bisa membeli. | ငွေသားမရှိရင် မဝယ်နိုင်ပါဘူး။
  conditional-nara:
    means: if that's the case; as for | kalau soal … | …ဆိုရင်
    formation: noun or plain form + なら | kata benda atau bentuk biasa + なら | နာမ်၊ ရိုးရိုးပုံစံ + なら
    explain: なら picks up what someone has just said and gives advice about it. The advice may apply before the action happens. | なら menanggapi ucapan lawan bicara dengan saran. Sarannya boleh berlaku sebelum tindakan itu terjadi. | တစ်ဖက်လူ ပြောတာကို ယူပြီး အကြံပေးတာပါ။ အကြံက အဲဒီအလုပ် မလုပ်ခင်အတွက်လည်း ဖြစ်နိုင်ပါတယ်။
    mistake:
      wrong: 靴[くつ] だ なら、 二階[にかい] です。
      right: 靴[くつ] なら、 二階[にかい] です。
      why: なら follows a noun directly. | なら langsung mengikuti kata benda. | なら က နာမ်နောက် တန်းလိုက်ပါတယ်။
    neighbour:
      〜たら: With たら the first action is finished first. | Dengan たら, tindakan pertama selesai dulu. | たら မှာ ပထမအလုပ် အရင်ပြီးပါတယ်။
    examples:
      - 本屋[ほんや] <なら>、 駅[えき] の 前[まえ] に あります。: If it's a bookshop you want, there's one by the station. | Kalau toko buku, ada di depan stasiun. | စာအုပ်ဆိုင်ဆိုရင် ဘူတာရှေ့မှာ ရှိပါတယ်။
      - 洋服[ようふく] を 買[か]う <なら>、 あの 店[みせ] が いい です。: If you're buying clothes, that shop is good. | Kalau mau membeli pakaian, toko itu bagus. | အဝတ်ဝယ်မယ်ဆိုရင် ဟိုဆိုင် ကောင်းပါတယ်။
      - 赤[あか] が 嫌[きら]い <なら>、 白[しろ] は どう です か。: If you dislike red, how about white? | Kalau tidak suka merah, bagaimana dengan putih? | အနီ မကြိုက်ဘူးဆိုရင် အဖြူကရော။
    exercises:
      - choose:
          運転[うんてん]<する なら>、 お酒[さけ] を 飲[の]まないで。: If you're going to drive, don't drink. | Kalau mau mengemudi, jangan minum. | ကားမောင်းမယ်ဆိုရင် အရက်မသောက်နဲ့။
        wrong:
          する と: No request can follow と. | Permintaan tidak mengikuti と. | と နောက်မှာ တောင်းဆိုချက် မလိုက်ပါဘူး။
          する まで: This is “until”. | Ini “sampai”. | ဒါက “အထိ” ပါ။
      - choose:
          <日曜日[にちようび]> なら、 行[い]けます。: If it's Sunday, I can go. | Kalau hari Minggu, saya bisa pergi. | တနင်္ဂနွေဆိုရင် သွားနိုင်ပါတယ်။
        wrong:
          日曜日[にちようび] だ: Drop だ. | Buang だ. | だ ကို ဖြုတ်ပါ။
          日曜日[にちようび] な: No な is needed. | Tidak perlu な. | な မလိုပါဘူး။
      - order:
          <コンビニ へ / 行[い]く / なら>、 牛乳[ぎゅうにゅう] も おねがいします。: If you're going to the shop, get milk too, please. | Kalau mau ke minimarket, titip susu. | ဆိုင်သွားမယ်ဆိုရင် နွားနို့ပါ ဝယ်ခဲ့ပါ။
      - spot:
          <要[い]らない> なら、 私[わたし] に ください。: If you don't need it, give it to me. | Kalau tidak perlu, berikan kepada saya. | မလိုဘူးဆိုရင် ကျွန်မကို ပေးပါ။
        error: 要[い]らなくて
        why: なら follows a plain form. | なら mengikuti bentuk biasa. | なら က ရိုးရိုးပုံစံနောက် လိုက်ပါတယ်။
  contrast-conditionals:
    means: four ways to say “if” | empat macam “kalau” | “ရင်” လေးမျိုး
    formation: 行[い]く と, 行[い]ったら, 行[い]けば, 行[い]く なら | 行[い]く と, 行[い]ったら, 行[い]けば, 行[い]く なら | 行[い]く と, 行[い]ったら, 行[い]けば, 行[い]く なら
    explain: と gives an automatic result, and ば a needed condition. たら means “once it has happened”, and なら “if that's your plan”. | と untuk hasil otomatis, ば untuk syarat. たら berarti “setelah terjadi”, なら “kalau itu rencanamu”. | と က အလိုလိုရလဒ်၊ ば က လိုအပ်ချက်ပါ။ たら က “ဖြစ်ပြီးရင်”၊ なら က “လုပ်မယ်ဆိုရင်” ပါ။
    mistake:
      wrong: 店[みせ] に 着[つ]けば、 電話[でんわ]して ください。
      right: 店[みせ] に 着[つ]いたら、 電話[でんわ]して ください。
      why: For a request after an action, use たら. | Untuk permintaan setelah tindakan, pakai たら. | လုပ်ပြီးနောက် တောင်းဆိုချက်မှာ たら သုံးပါ။
    neighbour:
      〜て も: The result holds in spite of the condition. | Hasilnya tetap walau ada syarat. | အခြေအနေကြောင့် ရလဒ် မပြောင်းပါဘူး။
    examples:
      - この シャツ は 洗[あら]う <と>、 小[ちい]さく なります。: This shirt shrinks when washed. | Kemeja ini mengecil kalau dicuci. | ဒီအင်္ကျီက လျှော်ရင် ကျုံ့ပါတယ်။
      - 指輪[ゆびわ] を <買[か]ったら>、 見[み]せて ください。: Once you've bought the ring, show me. | Setelah membeli cincin, tunjukkan, ya. | လက်စွပ် ဝယ်ပြီးရင် ပြပါဦး။
      - 指輪[ゆびわ] を 買[か]う <なら>、 貯金[ちょきん]しましょう。: If you're going to buy a ring, start saving. | Kalau mau membeli cincin, menabunglah. | လက်စွပ် ဝယ်မယ်ဆိုရင် ငွေစုပါ။
      - <急[いそ]げば>、 まだ 間[ま]に合[あ]います。: Provided you hurry, there's still time. | Asalkan bergegas, masih sempat. | မြန်မြန်လုပ်ရင် မီပါသေးတယ်။
    exercises:
      - choose:
          試着[しちゃく] が <終[お]わったら>、 呼[よ]んで ください。: Call me once you've finished trying it on. | Setelah selesai mencoba, panggil saya. | အစမ်းဝတ်ပြီးရင် ခေါ်ပါ။
        wrong:
          終[お]わる と: No request can follow と. | Permintaan tidak mengikuti と. | と နောက်မှာ တောင်းဆိုချက် မလိုက်ပါဘူး။
          終[お]わって も: This is “even if”. | Ini “meskipun”. | ဒါက “ရင်တောင်” ပါ။
      - choose:
          京都[きょうと] へ <行[い]く なら>、 行[い]く 前[まえ] に ホテル を 予約[よやく]して ください。: If you're going to Kyoto, book a hotel before you go. | Kalau mau ke Kyoto, pesan hotel sebelum berangkat. | ကျိုတို သွားမယ်ဆိုရင် မသွားခင် ဟိုတယ် ကြိုတင်စာရင်းသွင်းပါ။
        wrong:
          行[い]ったら: That is after you get there. | Itu setelah tiba. | အဲဒါက ရောက်ပြီးမှပါ။
          行[い]く と: No request can follow と. | Permintaan tidak mengikuti と. | と နောက်မှာ တောင်းဆိုချက် မလိုက်ပါဘူး။
      - spot:
          三時[さんじ] に <なったら>、 休[やす]みましょう。: When it gets to three, let's rest. | Kalau sudah pukul tiga, mari istirahat. | သုံးနာရီထိုးရင် နားရအောင်။
        error: なる と
        why: An invitation cannot follow と. | Ajakan tidak mengikuti と. | と နောက်မှာ ဖိတ်ခေါ်တာ မလိုက်ပါဘူး။
      - order:
          <サイズ が / 合[あ]えば / 買[か]います>。: Provided the size fits, I'll buy it. | Asalkan ukurannya pas, saya beli. | ဆိုဒ်ကိုက်ရင် ဝယ်ပါမယ်။
  hodo-nai:
    means: not as … as | tidak se-… | …လောက် မ…ဘူး
    formation: A は B ほど + negative | A は B ほど + bentuk negatif | A は B ほど + အငြင်းပုံစံ
    explain: A doesn't reach the level of B. The word before ほど is the one that has more. | A tidak mencapai tingkat B. Kata sebelum ほど adalah yang lebih. | A က B ရဲ့ အဆင့်ကို မမီတာပါ။ ほど ရှေ့ကဟာက ပိုတဲ့ဘက်ပါ။
    mistake:
      wrong: バス は 電車[でんしゃ] ほど 安[やす]い です。
      right: バス は 電車[でんしゃ] より 安[やす]い です。
      why: A plain comparison with ほど needs a negative. | Perbandingan dengan ほど perlu bentuk negatif. | ほど နဲ့ ယှဉ်ရင် အငြင်း လိုပါတယ်။
    neighbour:
      〜より: より says that A is more. | より berarti A lebih. | より က A ပိုတာပါ။
    examples:
      - 黒[くろ] は 赤[あか] <ほど> 派手[はで] じゃありません。: Black isn't as flashy as red. | Hitam tidak semencolok merah. | အနက်က အနီလောက် မတောက်ပါဘူး။
      - 静岡[しずおか] は 北海道[ほっかいどう] <ほど> 寒[さむ]くない です。: Shizuoka isn't as cold as Hokkaido. | Shizuoka tidak sedingin Hokkaido. | ရှီဇူအိုကာက ဟော့ကိုင်းဒိုးလောက် မအေးပါဘူး။
      - 値段[ねだん] は 思[おも]った <ほど> 高[たか]くなかった です。: The price wasn't as high as I thought. | Harganya tidak semahal dugaan saya. | ဈေးက ထင်သလောက် မကြီးပါဘူး။
    exercises:
      - choose:
          今日[きょう] は 昨日[きのう] ほど <暑[あつ]くない> です。: Today isn't as hot as yesterday. | Hari ini tidak sepanas kemarin. | ဒီနေ့က မနေ့ကလောက် မပူပါဘူး။
        wrong:
          暑[あつ]い: ほど needs a negative. | ほど perlu bentuk negatif. | ほど က အငြင်း လိုပါတယ်။
          暑[あつ]かった: This is past and positive. | Ini lampau dan positif. | ဒါက အတိတ် အဟုတ်ပုံစံပါ။
      - choose:
          私[わたし] は 姉[あね] <ほど> おしゃれ じゃありません。: I'm not as stylish as my sister. | Saya tidak semodis Kakak. | ကျွန်မက အစ်မလောက် ဖက်ရှင်မကျပါဘူး။
        wrong:
          しか: しか means “only”. | しか berarti “hanya”. | しか က “ပဲ” ပါ။
          ずつ: ずつ means “each”. | ずつ berarti “masing-masing”. | ずつ က “စီ” ပါ။
      - order:
          この 店[みせ] は <デパート / ほど / 広[ひろ]くない / です>。: This shop isn't as big as the department store. | Toko ini tidak seluas toserba. | ဒီဆိုင်က ကုန်တိုက်လောက် မကျယ်ပါဘူး။
      - spot:
          白[しろ] は 黒[くろ] ほど <売[う]れません>。: White doesn't sell as well as black. | Putih tidak selaris hitam. | အဖြူက အနက်လောက် မရောင်းရပါဘူး။
        error: 売[う]れます
        why: “Not as” needs the negative. | “Tidak se-” perlu bentuk negatif. | “လောက် မ…” မှာ အငြင်း လိုပါတယ်။
  as-many-as-mo:
    means: as much as (surprise) | sampai (sebanyak itu) | …တောင်
    formation: amount + も | jumlah + も | ပမာဏ + も
    explain: も after an amount shows that you find it large. It goes straight after the counter. | も setelah jumlah menunjukkan bahwa jumlah itu terasa banyak. Letaknya tepat setelah kata bilangan. | ပမာဏနောက်က も က များတယ်လို့ ထင်တာကို ပြပါတယ်။ အရေအတွက်နောက် တန်းထည့်ပါ။
    mistake:
      wrong: 三時間[さんじかん] を も 待[ま]ちました。
      right: 三時間[さんじかん] も 待[ま]ちました。
      why: も follows the amount directly. | も langsung mengikuti jumlah. | も က ပမာဏနောက် တန်းလိုက်ပါတယ်။
    neighbour:
      〜しか 〜ない: That finds the amount small. | Itu menganggap jumlahnya sedikit. | အဲဒါက နည်းတယ်လို့ ထင်တာပါ။
    examples:
      - この スカート は 二万円[にまんえん] <も> しました。: This skirt cost as much as 20,000 yen. | Rok ini harganya sampai 20.000 yen. | ဒီစကတ်က ယန်းနှစ်သောင်းတောင် ပေးရပါတယ်။
      - レジ で 一時間[いちじかん] <も> 並[なら]びました。: I queued a whole hour at the checkout. | Saya mengantre sampai satu jam di kasir. | ကောင်တာမှာ တစ်နာရီတောင် တန်းစီခဲ့ရပါတယ်။
      - 同[おな]じ シャツ を 五枚[ごまい] <も> 持[も]って います。: I own no fewer than five identical shirts. | Saya punya sampai lima kemeja yang sama. | အင်္ကျီတူ ငါးထည်တောင် ရှိပါတယ်။
    exercises:
      - choose:
          ケーキ を 四[よっ]つ <も> 食[た]べた んです か。: You ate as many as four cakes? | Kamu makan kue sampai empat? | ကိတ် လေးခုတောင် စားတာလား။
        wrong:
          だけ: This is “only four”. | Ini “hanya empat”. | ဒါက “လေးခုပဲ” ပါ။
          しか: しか needs a negative. | しか perlu bentuk negatif. | しか က အငြင်း လိုပါတယ်။
      - choose:
          値段[ねだん] が 三倍[さんばい] <も> 違[ちが]います。: One price is as much as three times the other. | Harganya berbeda sampai tiga kali lipat. | ဈေးက သုံးဆတောင် ကွာပါတယ်။
        wrong:
          ごろ: ごろ is for times of day. | ごろ untuk waktu. | ごろ က အချိန်အတွက်ပါ။
          しか: しか needs a negative. | しか perlu bentuk negatif. | しか က အငြင်း လိုပါတယ်။
      - order:
          修理[しゅうり] に <五万円[ごまんえん] / も / かかりました>。: The repair cost as much as 50,000 yen. | Perbaikannya habis sampai 50.000 yen. | ပြင်တာ ယန်းငါးသောင်းတောင် ကုန်ပါတယ်။
      - spot:
          昨日[きのう] は 十二時間[じゅうにじかん] <も> 寝[ね]ました。: I slept a full twelve hours yesterday. | Kemarin saya tidur sampai dua belas jam. | မနေ့က ဆယ့်နှစ်နာရီတောင် အိပ်ခဲ့ပါတယ်။
        error: しか
        why: A large amount takes も. | Jumlah besar memakai も. | များတဲ့ ပမာဏမှာ も သုံးပါတယ်။
  suggestion-demo:
    means: … or something | … atau apalah | …ဖြစ်ဖြစ်
    formation: noun + でも + suggestion | kata benda + でも + ajakan | နာမ် + でも + အဆိုပြုချက်
    explain: でも offers one example and leaves room for others, which softens a suggestion. It replaces を or が. | でも memberi satu contoh tanpa memaksa, sehingga ajakan terdengar halus. でも menggantikan を atau が. | ဥပမာတစ်ခု ပေးပြီး အဆိုပြုချက်ကို ပျော့စေပါတယ်။ を၊ が နေရာမှာ သုံးပါတယ်။
    mistake:
      wrong: お茶[ちゃ] でも を 飲[の]みません か。
      right: お茶[ちゃ] でも 飲[の]みません か。
      why: でも replaces を. | でも menggantikan を. | でも က を ကို အစားထိုးပါတယ်။
    neighbour:
      雨[あめ] でも: That でも means “even if”. | でも itu berarti “meskipun”. | အဲဒီ でも က “ရင်တောင်” ပါ။
    examples:
      - 疲[つか]れました ね。 コーヒー <でも> 飲[の]みましょう。: That was tiring. Let's have a coffee or something. | Capek, ya. Ayo minum kopi atau apalah. | ပင်ပန်းပြီနော်။ ကော်ဖီဖြစ်ဖြစ် သောက်ရအောင်။
      - お祝[いわ]い に 花[はな] <でも> 送[おく]ろう か。: Shall we send flowers or something to congratulate them? | Untuk ucapan selamat, kirim bunga atau apa, ya? | ဂုဏ်ပြုဖို့ ပန်းဖြစ်ဖြစ် ပို့ရမလား။
      - 雑誌[ざっし] <でも> 読[よ]んで、 待[ま]って いて ください。: Read a magazine or something while you wait. | Tunggulah sambil membaca majalah atau apa. | မဂ္ဂဇင်းဖြစ်ဖြစ် ဖတ်ပြီး စောင့်နေပါ။
    exercises:
      - choose:
          週末[しゅうまつ]、 映画[えいが] <でも> 見[み]ません か。: Shall we see a film or something at the weekend? | Akhir pekan, mau menonton film atau apa? | စနေတနင်္ဂနွေ ရုပ်ရှင်ဖြစ်ဖြစ် ကြည့်မလား။
        wrong:
          だけ: This is “only a film”. | Ini “hanya film”. | ဒါက “ရုပ်ရှင်ပဲ” ပါ။
          ほど: ほど compares. | ほど membandingkan. | ほど က နှိုင်းယှဉ်တာပါ။
      - choose:
          暇[ひま] なら、 散歩[さんぽ] <でも> したら どう？: If you're free, why not go for a walk or something? | Kalau senggang, jalan-jalan atau apalah. | အားရင် လမ်းလျှောက်တာဖြစ်ဖြစ် လုပ်ပါလား။
        wrong:
          しか: しか needs a negative. | しか perlu bentuk negatif. | しか က အငြင်း လိုပါတယ်။
          より: より compares. | より membandingkan. | より က နှိုင်းယှဉ်တာပါ။
      - order:
          <ラーメン / でも / 食[た]べません / か>。: Shall we have ramen or something? | Mau makan ramen atau apa? | ရာမန်ဖြစ်ဖြစ် စားမလား။
      - spot:
          音楽[おんがく] <でも> 聞[き]こう かな。: Maybe I'll listen to some music or something. | Dengar musik atau apa, ya. | သီချင်းဖြစ်ဖြစ် နားထောင်ရင် ကောင်းမလား။
        error: でも を
        why: を drops out with でも. | を hilang bila ada でも. | でも ပါရင် を ဖြုတ်ပါတယ်။
  question-word-demo:
    means: any- (anything, any time) | apa saja; kapan saja | ဘာမဆို; ဘယ်အချိန်မဆို
    formation: question word + でも | kata tanya + でも | အမေးစကားလုံး + でも
    explain: A question word with でも means that every choice is fine. It goes with a positive verb. | Kata tanya dengan でも berarti pilihan mana pun boleh. Dipakai dengan kata kerja positif. | အမေးစကားလုံးနဲ့ でも တွဲရင် “မဆို” ပါ။ အဟုတ်ကြိယာနဲ့ သုံးပါတယ်။
    mistake:
      wrong: 私[わたし] は 何[なに] も 食[た]べます。
      right: 私[わたし] は 何[なん] でも 食[た]べます。
      why: 何[なに] も needs a negative. | 何[なに] も perlu bentuk negatif. | 何[なに] も က အငြင်း လိုပါတယ်။
    neighbour:
      何[なに] も 〜ない: That means “nothing at all”. | Itu berarti “tidak … apa pun”. | အဲဒါက “ဘာမှ မ…” ပါ။
    examples:
      - この 店[みせ] には <何[なん] でも> あります。: This shop has everything. | Di toko ini ada apa saja. | ဒီဆိုင်မှာ ဘာမဆို ရှိပါတယ်။
      - <いつ でも> 遊[あそ]び に 来[き]て ください。: Come and visit any time. | Datanglah main kapan saja. | ဘယ်အချိန်မဆို လာလည်ပါ။
      - 白[しろ] は <どんな 服[ふく] に でも> 合[あ]います。: White goes with any clothes. | Putih cocok dengan baju apa saja. | အဖြူက ဘယ်အဝတ်နဲ့မဆို လိုက်ပါတယ်။
    exercises:
      - choose:
          この 料理[りょうり] は <誰[だれ] でも> 作[つく]れます。: Anyone can make this dish. | Siapa saja bisa membuat masakan ini. | ဒီဟင်းကို ဘယ်သူမဆို ချက်နိုင်ပါတယ်။
        wrong:
          誰[だれ]か: This is “someone”. | Ini “seseorang”. | ဒါက “တစ်ယောက်ယောက်” ပါ။
          いつ でも: This is “any time”. | Ini “kapan saja”. | ဒါက “ဘယ်အချိန်မဆို” ပါ။
      - choose:
          色[いろ] は どれ <でも> いい です。: Any of the colours is fine. | Warna yang mana saja boleh. | အရောင် ဘယ်ဟာမဆို ရပါတယ်။
        wrong:
          が: That asks which is best. | Itu menanyakan yang terbaik. | အဲဒါက ဘယ်ဟာကောင်းလဲ မေးတာပါ။
          しか: しか needs a negative. | しか perlu bentuk negatif. | しか က အငြင်း လိုပါတယ်။
      - order:
          この カード は <どこ / でも / 使[つか]えます>。: You can use this card anywhere. | Kartu ini bisa dipakai di mana saja. | ဒီကတ်ကို ဘယ်နေရာမှာမဆို သုံးနိုင်ပါတယ်။
      - spot:
          分[わ]からなかったら、 <何[なん] でも> 聞[き]いて ください。: If you're unsure, ask me anything. | Kalau bingung, tanyakan apa saja. | မသိရင် ဘာမဆို မေးပါ။
        error: 何[なに] も
        why: “Anything” in a positive sentence takes でも. | “Apa saja” memakai でも. | “ဘာမဆို” မှာ でも သုံးပါတယ်။
passages:
  exchanges:
    title: About exchanges | Tentang penukaran | ပစ္စည်းလဲခြင်း အကြောင်း
    lines:
      - ¶ サイズ が 合[あ]わなければ、 買[か]った 日[ひ] から 二週間[にしゅうかん] は、 いつ でも 別[べつ] の 品物[しなもの] と 取[と]り替[か]えられます。: If the size is wrong, you can exchange it for another item any time within two weeks of purchase. | Jika ukuran tidak pas, bisa ditukar dengan barang lain kapan saja dalam dua minggu sejak pembelian. | ဆိုဒ်မကိုက်ရင် ဝယ်တဲ့နေ့ကစပြီး နှစ်ပတ်အတွင်း တခြားပစ္စည်းနဲ့ အချိန်မရွေး လဲနိုင်ပါတယ်။
      - 品物[しなもの] と レシート の 両方[りょうほう] を、 売[う]り場[ば] ではなく、 入[い]り口[ぐち] の レジ へ 持[も]ってきて ください。: Bring both item and receipt to the checkout at the entrance, not the sales floor. | Bawa barang dan struk ke kasir di pintu masuk, bukan ke bagian penjualan. | ပစ္စည်းနဲ့ ပြေစာ နှစ်ခုစလုံးကို အရောင်းဌာန မဟုတ်ဘဲ အဝင်ဝကောင်တာကို ယူလာပါ။
      - ¶ 割引[わりびき] の 洋服[ようふく] も 大丈夫[だいじょうぶ] です が、 下着[したぎ] と 洗[あら]った 物[もの] は 取[と]り替[か]えられません。: Discounted clothes are fine, but underwear and washed items can't be exchanged. | Pakaian diskon boleh, tetapi pakaian dalam dan yang sudah dicuci tidak. | လျှော့ဈေးအဝတ် ရပေမဲ့ အတွင်းခံနဲ့ လျှော်ပြီးသား လဲမရပါဘူး။
      - 現金[げんきん] は 返[かえ]せません。: We cannot give cash refunds. | Uang tunai tidak dapat dikembalikan. | ငွေသား ပြန်မအမ်းပါဘူး။
    questions:
      - ask: Which can be exchanged? | Mana yang bisa ditukar? | ဘယ်ဟာ လဲလို့ရလဲ။
        right: 割引[わりびき] の スカート
        wrong:
          - 新[あたら]しい 下着[したぎ]
          - 洗[あら]った シャツ
        evidence: 3
      - ask: Where do you take the item? | Barangnya dibawa ke mana? | ပစ္စည်းကို ဘယ်ယူသွားရမလဲ။
        right: 入[い]り口[ぐち] の レジ
        wrong:
          - 洋服[ようふく] の 売[う]り場[ば]
          - 二階[にかい] の 事務所[じむしょ]
        evidence: 2
  mothers-present:
    title: A present for Mother | Hadiah untuk Ibu | အမေ့အတွက် လက်ဆောင်
    lines:
      - ¶ 母[はは] に 送[おく]る セーター を 探[さが]して、 三時間[さんじかん] も 歩[ある]いた。: I walked a full three hours looking for a sweater to send Mother. | Saya berjalan sampai tiga jam mencari sweter untuk Ibu. | အမေ့ဆီပို့မယ့် ဆွယ်တာရှာရင်း သုံးနာရီတောင် လျှောက်ခဲ့တယ်။
      - デパート の セーター は おしゃれ だった が、 値段[ねだん] が 近所[きんじょ] の 店[みせ] の 二倍[にばい] だった。: The department store's were stylish but twice the local shop's price. | Sweter toserba modis, tetapi harganya dua kali toko dekat rumah. | ကုန်တိုက်ကဟာ လှပေမဲ့ အိမ်နားဆိုင်ထက် ဈေးနှစ်ဆပဲ။
      - 近所[きんじょ] の 店[みせ] に 戻[もど]って、 母[はは] に 写真[しゃしん] を 送[おく]った。: I went back to the local shop and sent Mother a photo. | Saya kembali ke toko dekat rumah dan mengirim foto kepada Ibu. | အိမ်နားဆိုင် ပြန်သွားပြီး အမေ့ဆီ ဓာတ်ပုံ ပို့တယ်။
      - ¶ 「バンドン は 日本[にほん] ほど 寒[さむ]くない よ。 買[か]う なら、 お菓子[かし] に して」 と 返事[へんじ] が 来[き]た。: She replied, “Bandung isn't as cold as Japan. If you're buying something, make it sweets.” | Balasannya, “Bandung tidak sedingin Jepang. Kalau mau beli, kue saja.” | “ဘန်ဒေါင်းက ဂျပန်လောက် မအေးဘူး။ ဝယ်မယ်ဆိုရင် မုန့်ဝယ်” လို့ ပြန်စာလာတယ်။
      - でも、 その セーター が 気[き]に入[い]った ので、 自分[じぶん] の ため に 買[か]った。: But I liked the sweater, so I bought it for myself. | Namun saya suka sweternya, jadi saya beli untuk diri sendiri. | ဒါပေမဲ့ ဆွယ်တာကို သဘောကျလို့ ကိုယ့်အတွက် ဝယ်လိုက်တယ်။
    questions:
      - ask: What does her mother want? | Ibunya ingin apa? | အမေက ဘာလိုချင်လဲ။
        right: お菓子[かし]
        wrong:
          - セーター
          - 写真[しゃしん]
        evidence: 4
      - ask: What did she buy? | Apa yang ia beli? | ဘာဝယ်ခဲ့လဲ။
        right: A sweater for herself | Sweter untuk dirinya | ကိုယ့်အတွက် ဆွယ်တာ
        wrong:
          - A sweater for her mother | Sweter untuk ibunya | အမေ့အတွက် ဆွယ်တာ
          - Sweets for herself | Kue untuk dirinya | ကိုယ့်အတွက် မုန့်
        evidence: 5
dialogues:
  red-jacket:
    title: A jacket for the mountain | Jaket untuk ke gunung | တောင်တက်အင်္ကျီ
    scene: shop
    lines:
      - (min) 一万円[いちまんえん] 以下[いか] の 上着[うわぎ] は あります か。 富士山[ふじさん] で 着[き]る んです。: Have you a jacket for 10,000 yen or less? It's for Mount Fuji. | Ada jaket 10.000 yen ke bawah? Untuk di Gunung Fuji. | ယန်းတစ်သောင်းနဲ့အောက် အပေါ်အင်္ကျီ ရှိလား။ ဖူဂျီတောင်မှာ ဝတ်မလို့ပါ။
      - (woman) 山[やま] なら、 この 形[かたち] が 人気[にんき] です。 赤[あか] と 黒[くろ] が あります。: For the mountains this style is popular. There's red and black. | Kalau untuk gunung, model ini populer. Ada merah dan hitam. | တောင်အတွက်ဆို ဒီပုံစံ လူကြိုက်များပါတယ်။ အနီနဲ့ အနက် ရှိပါတယ်။
      - (min) 地味[じみ] な 色[いろ] が 好[す]き な んです が…。: I prefer quiet colours… | Saya suka warna kalem… | အရောင်ရိုးရိုး ကြိုက်လို့ပါ…။
      - (woman) 赤[あか] を 着[き]て いれば、 道[みち] に 迷[まよ]って も、 遠[とお]く=遠く から 見[み]えます よ。: If you wear red, you can be seen from afar even when lost. | Jika memakai merah, tersesat pun terlihat dari jauh. | အနီဝတ်ထားရင် လမ်းပျောက်လည်း အဝေးက မြင်ရတယ်။
      - (min) それでは、 安全[あんぜん] な ほう に します。 サイズ も ぴったり です。: Then I'll take the safer one. The size is just right too. | Kalau begitu, yang aman saja. Ukurannya juga pas. | ဒါဆို ဘေးကင်းတာပဲ ယူမယ်။ ဆိုဒ်လည်း ကွက်တိပဲ။
      - (woman) よく 似合[にあ]います よ。 九千円[きゅうせんえん] です が、 現金[げんきん] なら 八千円[はっせんえん] です。: It suits you. It's 9,000 yen, or 8,000 in cash. | Cocok sekali. Harganya 9.000 yen, kalau tunai 8.000. | သိပ်လိုက်ပါတယ်။ ယန်းကိုးထောင်ပါ၊ ငွေသားဆို ရှစ်ထောင်ပါ။
      - (min) 千円[せんえん] も 違[ちが]う んです か。 現金[げんきん] で 払[はら]います。: A whole thousand yen less? I'll pay cash. | Bedanya sampai seribu yen? Saya bayar tunai. | တစ်ထောင်တောင် ကွာတာလား။ ငွေသားနဲ့ ပေးမယ်။
    questions:
      - ask: Which colour does Min buy? | Min membeli warna apa? | ကိုမင်း ဘာအရောင် ဝယ်လဲ။
        right: 赤[あか]
        wrong:
          - 黒[くろ]
          - 白[しろ]
        evidence: 5
      - ask: How much does he pay? | Berapa yang ia bayar? | ဘယ်လောက် ပေးရလဲ။
        right: 八千円[はっせんえん]
        wrong:
          - 九千円[きゅうせんえん]
          - 一万円[いちまんえん]
        evidence: 6
  anything-is-fine:
    title: Anything is fine | Apa saja boleh | ဘာမဆို ရတယ်
    scene: street
    lines:
      - (ken) 買[か]い物[もの] も 終[お]わった し、 ご飯[はん] でも 食[た]べません か。: The shopping's done. Shall we get something to eat? | Belanja sudah selesai, mau makan atau apa? | ဈေးလည်း ဝယ်ပြီးပြီ၊ ထမင်းဖြစ်ဖြစ် စားမလား။
      - (emma) いい です ね。 私[わたし] は 何[なん] でも いい です よ。: Good idea. Anything is fine with me. | Boleh. Saya apa saja boleh. | ကောင်းသားပဲ။ ကျွန်မ ဘာမဆို ရတယ်။
      - (ken) ラーメン なら、 本屋[ほんや] の 隣[となり] が 人気[にんき] です。: For ramen, the place next to the bookshop is popular. | Kalau ramen, yang di sebelah toko buku populer. | ရာမန်ဆိုရင် စာအုပ်ဆိုင်ဘေးက နာမည်ကြီးတယ်။
      - (emma) ラーメン は 今週[こんしゅう] 三回[さんかい] も 食[た]べました。: I've had ramen three whole times this week. | Minggu ini saya sudah makan ramen sampai tiga kali. | ရာမန်က ဒီအပတ် သုံးခါတောင် စားပြီးပြီ။
      - (ken) じゃあ、 カレー は？: Curry, then? | Kalau kari? | ဒါဆို ကာရီကရော။
      - (emma) 白[しろ] の スカート が 汚[よご]れる から…。 すし なら、 いい です。: It would stain my white skirt… Sushi would be fine. | Nanti rok putih saya kotor… Kalau sushi, boleh. | စကတ်ဖြူ ပေမှာစိုးလို့…။ ဆူရှီဆိုရင် ရတယ်။
      - (ken) 最初[さいしょ] から 決[き]まって いた んです ね。 行[い]きましょう。: You'd decided from the start, hadn't you? Let's go. | Dari awal sudah ditentukan, ya. Ayo. | အစကတည်းက ဆုံးဖြတ်ပြီးသားကိုး။ သွားစို့။
    questions:
      - ask: What will they eat? | Mereka akan makan apa? | ဘာစားကြမလဲ။
        right: すし
        wrong:
          - ラーメン
          - カレー
        evidence: 6
      - ask: Why doesn't Emma want curry? | Mengapa Emma tidak mau kari? | အမ်မာ ဘာလို့ ကာရီ မစားချင်တာလဲ။
        right: 服[ふく] が 汚[よご]れる から
        wrong:
          - 今週[こんしゅう] 食[た]べた から
          - 値段[ねだん] が 高[たか]い から
        evidence: 6
checked: 後[あと] 何[なん] 八千円[はっせんえん]
