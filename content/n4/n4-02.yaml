words:
  乗り換える:
    - to change trains | berganti kendaraan | ပြောင်းစီးတယ်
    - 次[つぎ] の 駅[えき] で 地下鉄[ちかてつ] に 乗[の]り換[か]えます。: I change to the subway at the next station. | Saya berganti ke kereta bawah tanah di stasiun berikutnya. | နောက်ဘူတာမှာ မြေအောက်ရထား ပြောင်းစီးပါမယ်။
  急行:
    - express train | kereta ekspres | အမြန်ရထား
    - 急行[きゅうこう] は 小[ちい]さい 駅[えき] には 止[と]まりません。: The express doesn't stop at small stations. | Kereta ekspres tidak berhenti di stasiun kecil. | အမြန်ရထားက ဘူတာငယ်တွေမှာ မရပ်ပါဘူး။
  もし:
    - if; supposing | seandainya | တကယ်လို့
    - もし 雨[あめ] だったら、 バス で 行[い]きます。: If it rains, I'll go by bus. | Seandainya hujan, saya naik bus. | တကယ်လို့ မိုးရွာရင် ဘတ်စ်ကားနဲ့ သွားပါမယ်။
  交通:
    - transport; traffic | transportasi; lalu lintas | လမ်းပန်းဆက်သွယ်ရေး
    - 東京[とうきょう] は 電車[でんしゃ] が 多[おお]くて、 交通[こうつう] が 便利[べんり] です。: Tokyo has many trains and convenient transport. | Tokyo punya banyak kereta, transportasinya praktis. | တိုကျိုမှာ ရထားများလို့ သွားလာရေး အဆင်ပြေပါတယ်။
  普通:
    - ordinary; local (train) | biasa | သာမန်; ရိုးရိုး
    - 急行[きゅうこう] を 降[お]りて、 普通[ふつう] の 電車[でんしゃ] に 乗[の]ります。: I get off the express and take a local train. | Saya turun dari ekspres lalu naik kereta biasa. | အမြန်ရထားက ဆင်းပြီး ရိုးရိုးရထား စီးပါတယ်။
  間に合う:
    - to be in time | sempat; keburu | အချိန်မီတယ်
    - 走[はし]った ので、 八時[はちじ] の バス に 間[ま]に合[あ]いました。: I ran, so I was in time for the eight o'clock bus. | Karena berlari, saya sempat naik bus pukul delapan. | ပြေးလိုက်လို့ ရှစ်နာရီကားကို မီခဲ့ပါတယ်။
  改札:
    - ticket gate | gerbang tiket | လက်မှတ်စစ်ဂိတ်
    - 駅[えき] の 改札[かいさつ] の 前[まえ] で 会[あ]いましょう。: Let's meet in front of the station's ticket gate. | Mari bertemu di depan gerbang tiket stasiun. | ဘူတာ လက်မှတ်စစ်ဂိတ်ရှေ့မှာ တွေ့ရအောင်။
  途中:
    - on the way; partway | di tengah jalan | လမ်းခုလတ်
    - 帰[かえ]る 途中[とちゅう] で 牛乳[ぎゅうにゅう] を 買[か]いました。: I bought milk on the way home. | Saya membeli susu di tengah jalan pulang. | အပြန်လမ်းမှာ နွားနို့ ဝယ်ခဲ့ပါတယ်။
  急:
    - sudden; urgent | mendadak | ရုတ်တရက်; အရေးပေါ်
    - バス が 急[きゅう] に 止[と]まりました。: The bus stopped suddenly. | Busnya berhenti mendadak. | ဘတ်စ်ကား ရုတ်တရက် ရပ်သွားပါတယ်။
  連絡:
    - getting in touch | menghubungi | အကြောင်းကြားခြင်း
    - 休[やす]む 時[とき] は 会社[かいしゃ] に 連絡[れんらく]して ください。: Contact the office when you take a day off. | Hubungi kantor jika tidak masuk. | နားမယ်ဆိုရင် ကုမ္ပဏီကို အကြောင်းကြားပါ။
  混む:
    - to be crowded | padat; penuh sesak | ကျပ်တယ်
    - 朝[あさ] の 電車[でんしゃ] は 混[こ]んで いて、 座[すわ]れません。: Morning trains are crowded and I can't sit. | Kereta pagi padat, saya tidak bisa duduk. | မနက်ရထားက ကျပ်လို့ မထိုင်ရပါဘူး။
  特急:
    - limited express | kereta ekspres khusus | အထူးအမြန်ရထား
    - 特急[とっきゅう] は 急行[きゅうこう] より 早[はや]く 着[つ]きます。: The limited express arrives sooner than the express. | Ekspres khusus tiba lebih awal daripada ekspres. | အထူးအမြန်က အမြန်ရထားထက် စောရောက်ပါတယ်။
  事故:
    - accident | kecelakaan | မတော်တဆမှု
    - 交差点[こうさてん] で 車[くるま] の 事故[じこ] が ありました。: There was a car accident at the crossroads. | Ada kecelakaan mobil di perempatan. | လမ်းဆုံမှာ ကားမတော်တဆမှု ဖြစ်ခဲ့ပါတယ်။
  複雑:
    - complicated | rumit | ရှုပ်ထွေးတဲ့
    - 東京[とうきょう] の 地下鉄[ちかてつ] は 複雑[ふくざつ] で、 分[わ]かりにくい です。: Tokyo's subway is complicated and confusing. | Kereta bawah tanah Tokyo rumit dan sulit dipahami. | တိုကျို မြေအောက်ရထားက ရှုပ်ထွေးလို့ နားလည်ရခက်ပါတယ်။
  先に:
    - ahead; before others | duluan | အရင်
    - 私[わたし] は 遅[おく]れます から、 先[さき]に 行[い]って ください。: I'll be late, so please go ahead. | Saya akan terlambat, silakan duluan. | ကျွန်မ နောက်ကျမှာမို့ အရင်သွားနှင့်ပါ။
  通る:
    - to pass through | melewati | ဖြတ်သွားတယ်
    - この バス は 病院[びょういん] の 前[まえ] を 通[とお]ります。: This bus passes the hospital. | Bus ini melewati depan rumah sakit. | ဒီကားက ဆေးရုံရှေ့က ဖြတ်ပါတယ်။
  運転:
    - driving | mengemudi | မောင်းနှင်ခြင်း
    - 車[くるま] の 運転[うんてん] が できます か。: Can you drive a car? | Anda bisa mengemudi mobil? | ကားမောင်းတတ်သလား။
  坂:
    - slope | tanjakan | ကုန်းစောင်း
    - 自転車[じてんしゃ] で 長[なが]い 坂[さか] を 登[のぼ]ります。: I cycle up a long slope. | Saya mendaki tanjakan panjang dengan sepeda. | စက်ဘီးနဲ့ ကုန်းအရှည်ကြီးကို တက်ပါတယ်။
  遅刻:
    - arriving late | terlambat masuk | နောက်ကျမှ ရောက်ခြင်း
    - ケン さん は また 授業[じゅぎょう] に 遅刻[ちこく]しました。: Ken was late for class again. | Ken terlambat masuk kelas lagi. | ကဲန် အတန်း နောက်ကျပြန်ပါပြီ။
  なかなか:
    - not readily | tak kunjung | တော်တော်နဲ့ (မ…)
    - ずっと 待[ま]って います が、 タクシー が なかなか 来[き]ません。: I keep waiting, but the taxi just won't come. | Saya terus menunggu, tetapi taksi tak kunjung datang. | တောက်လျှောက် စောင့်နေပေမဲ့ တက္ကစီ တော်တော်နဲ့ မလာပါဘူး။
  戻る:
    - to go back | kembali | နေရာဟောင်း ပြန်လာတယ်
    - 財布[さいふ] を 忘[わす]れて、 店[みせ] に 戻[もど]りました。: I forgot my wallet and went back to the shop. | Dompet tertinggal, saya kembali ke toko. | ပိုက်ဆံအိတ် မေ့ကျန်လို့ ဆိုင်ကို ပြန်သွားခဲ့ပါတယ်။
  出発:
    - departure | keberangkatan | ထွက်ခွာခြင်း
    - バス は 七時[しちじ] に ホテル を 出発[しゅっぱつ]します。: The bus leaves the hotel at seven. | Bus berangkat dari hotel pukul tujuh. | ကားက ခုနစ်နာရီမှာ ဟိုတယ်က ထွက်ပါမယ်။
  定期券:
    - commuter pass | tiket langganan | ရာသီလက်မှတ်
    - 毎日[まいにち] 電車[でんしゃ] に 乗[の]る ので、 定期券[ていきけん] を 買[か]いました。: I take the train daily, so I bought a pass. | Karena tiap hari naik kereta, saya membeli tiket langganan. | နေ့တိုင်း ရထားစီးလို့ ရာသီလက်မှတ် ဝယ်လိုက်ပါတယ်။
  楽:
    - effortless; comfortable | ringan; nyaman | သက်သောင့်သက်သာ
    - 階段[かいだん] より エレベーター の ほう が 楽[らく] です。: The lift is easier than the stairs. | Lift lebih nyaman daripada tangga. | လှေကားထက် ဓာတ်လှေကားက ပိုသက်သာပါတယ်။
  必ず:
    - without fail | pasti; tanpa kecuali | မပျက်မကွက်
    - 出[で]かける 時[とき] は 必[かなら]ず かぎ を かけます。: I lock the door without fail when I go out. | Saat keluar, saya pasti mengunci pintu. | အပြင်ထွက်ရင် မပျက်မကွက် သော့ခတ်ပါတယ်။
  間違える:
    - to get wrong | keliru | မှားတယ်
    - すみません、 番号[ばんごう] を 間違[まちが]えました。: Sorry, I got the wrong number. | Maaf, saya salah nomor. | တောင်းပန်ပါတယ်၊ နံပါတ် မှားသွားပါတယ်။
  運転手:
    - driver | sopir | ယာဉ်မောင်း
    - タクシー の 運転手[うんてんしゅ] に 住所[じゅうしょ] を 見[み]せました。: I showed the address to the taxi driver. | Saya menunjukkan alamat kepada sopir taksi. | တက္ကစီယာဉ်မောင်းကို လိပ်စာ ပြလိုက်ပါတယ်။
  乗り場:
    - boarding point | tempat naik | ယာဉ်စီးရာနေရာ
    - タクシー の 乗[の]り場[ば] に 人[ひと] が 並[なら]んで います。: People are queuing at the taxi rank. | Orang-orang mengantre di pangkalan taksi. | တက္ကစီဂိတ်မှာ လူတွေ တန်းစီနေပါတယ်။
  遠く:
    - far away | kejauhan | အဝေး
    - 遠[とお]く に 船[ふね] が 見[み]えます。: I can see a ship far away. | Di kejauhan terlihat kapal. | အဝေးမှာ သင်္ဘော မြင်ရပါတယ်။
  しばらく:
    - for a while | beberapa saat | ခဏတစ်ဖြုတ်
    - ここ に 座[すわ]って、 しばらく 待[ま]って ください。: Please sit here and wait a while. | Silakan duduk di sini dan tunggu beberapa saat. | ဒီမှာ ထိုင်ပြီး ခဏစောင့်ပါ။
  過ぎる:
    - to go past | lewat | ကျော်လွန်တယ်
    - もう 約束[やくそく] の 時間[じかん] を 過[す]ぎました。: It is already past the agreed time. | Sudah lewat waktu janji. | ချိန်းထားတဲ့ အချိန် ကျော်သွားပါပြီ။
  到着:
    - arrival | kedatangan | ဆိုက်ရောက်ခြင်း
    - 飛行機[ひこうき] が 空港[くうこう] に 到着[とうちゃく]しました。: The plane has arrived at the airport. | Pesawat telah tiba di bandara. | လေယာဉ် လေဆိပ်ကို ဆိုက်ရောက်ပါပြီ။
  寝坊:
    - oversleeping | bangun kesiangan | အိပ်ရာထ နောက်ကျခြင်း
    - 寝坊[ねぼう]して、 朝[あさ]ご飯[はん] が 食[た]べられませんでした。: I overslept and couldn't have breakfast. | Saya kesiangan dan tidak sempat sarapan. | အိပ်ရာထ နောက်ကျလို့ မနက်စာ မစားလိုက်ရပါဘူး။
  バイク:
    - motorbike | sepeda motor | ဆိုင်ကယ်
    - 国[くに] では バイク で 大学[だいがく] に 通[かよ]って いました。: Back home I went to university by motorbike. | Di negara saya, saya kuliah naik sepeda motor. | ကိုယ့်နိုင်ငံမှာတုန်းက ဆိုင်ကယ်နဲ့ တက္ကသိုလ် တက်ခဲ့ပါတယ်။
  できるだけ:
    - as much as possible | sebisa mungkin | တတ်နိုင်သမျှ
    - 明日[あした] は できるだけ 早[はや]く 来[き]て ください。: Please come as early as possible tomorrow. | Besok datanglah sepagi mungkin. | မနက်ဖြန် တတ်နိုင်သမျှ စောစော လာပါ။
  迷う:
    - to get lost; to hesitate | tersesat; bimbang | လမ်းပျောက်တယ်; ဝေခွဲမရဘူး
    - 初[はじ]めて の 町[まち] で 道[みち] に 迷[まよ]いました。: I got lost in a town that was new to me. | Saya tersesat di kota yang baru saya datangi. | မရောက်ဖူးတဲ့ မြို့မှာ လမ်းပျောက်ခဲ့ပါတယ်။
  終電:
    - last train | kereta terakhir | နောက်ဆုံးရထား
    - 終電[しゅうでん] は 夜[よる] 十一時[じゅういちじ] 半[はん] です。: The last train is at half past eleven at night. | Kereta terakhir pukul 23.30. | နောက်ဆုံးရထားက ည ဆယ့်တစ်နာရီခွဲပါ။
  料金:
    - fare; charge | tarif | ကျသင့်ခ
    - バス の 料金[りょうきん] は 降[お]りる 時[とき] に 払[はら]います。: You pay the bus fare when you get off. | Tarif bus dibayar saat turun. | ကားခကို ဆင်းတဲ့အခါ ပေးရပါတယ်။
  通り:
    - street | jalan raya | လမ်းမ
    - 駅[えき] の 前[まえ] の 通[とお]り は にぎやか です。: The street in front of the station is lively. | Jalan di depan stasiun ramai. | ဘူတာရှေ့က လမ်းမက စည်ကားပါတယ်။
  高速道路:
    - expressway | jalan tol | အမြန်လမ်း
    - 高速道路[こうそくどうろ] を 使[つか]って、 車[くるま] で 大阪[おおさか] へ 行[い]きました。: We drove to Osaka on the expressway. | Kami ke Osaka naik mobil lewat jalan tol. | အမြန်လမ်းကနေ ကားနဲ့ အိုဆာကာကို သွားခဲ့ပါတယ်။
kanji:
  乗:
    - ride | naik | စီး
    - A <thousand> children leap from the <grass> onto a fallen <tree> to <ride> it like a horse. | <Seribu> anak melompat dari <rumput> untuk <naik> ke <pohon> tumbang, seolah kuda. | ကလေး <တစ်ထောင်> က <မြက်> ပေါ် လဲနေတဲ့ <သစ်ပင်> ကို မြင်းလုပ် <စီး> ကြပါတယ်။
  急:
    - hurry | buru-buru | အလျင်လို
    - A <crouching figure> ties a shoe with shaking <fingers> and a racing <heart>, in a <hurry>. | <Orang jongkok> mengikat sepatu, <jari> gemetar dan <hati> berdebar karena <buru-buru>. | <ကုန်းနေသူ> က <လက်ချောင်း> တုန်၊ <နှလုံး> ခုန်ပြီး ဖိနပ်ကြိုးချည်နေတာ <အလျင်လို> လို့ပါ။
  通:
    - pass through | lewat | ဖြတ်သန်း
    - Cut the <folded ribbon>, and all may <use> the new <road> to <pass through>. | Gunting <pita terlipat> <guna> membuka <jalan> baru, lalu semua boleh <lewat>. | <ဖဲကြိုးခေါက်> ကို ဖြတ်ပြီးရင် <လမ်း> သစ်ကို <အသုံး> ပြုပြီး <ဖြတ်သန်း> နိုင်ပါပြီ။
  事:
    - matter | urusan | ကိစ္စ
    - <One> fish has a <barb> in its <mouth>. Freeing it with your <fingers> is a delicate <matter>. | <Satu> ikan terkena <kait> di <mulut>. Melepasnya dengan <jari> itu <urusan> sulit. | ငါး <တစ်> ကောင်ရဲ့ <ပါးစပ်> က <ဆူးချိတ်> ကို <လက်ချောင်း> နဲ့ ဖြုတ်ရတာ ခက်တဲ့ <ကိစ္စ> ပါ။
  運:
    - carry | angkut | သယ်
    - An <army> on the <road> has a lot to <carry>. | <Tentara> di <jalan> punya banyak barang untuk mereka <angkut>. | <စစ်တပ်> က <လမ်း> တစ်လျှောက် ရိက္ခာတွေ <သယ်> ပါတယ်။
  転:
    - roll | berguling | လိမ့်
    - The <car> puffs out <vapour> and its wheels start to <roll>. | <Mobil> tergelincir dalam <kabut> lalu <berguling>. | <ကား> က <အငွေ့> ထွက်ပြီး ဘီးတွေ စ <လိမ့်> ပါတယ်။
  楽:
    - fun; ease | senang; nyaman | ပျော်စရာ; သက်သာ
    - Shaking <white> snow and <ice> off a <tree> is great <fun>. | Menggoyang salju <putih> dan <es> dari <pohon> membuat <senang>. | <သစ်ပင်> ပေါ်က နှင်း <အဖြူ> နဲ့ <ရေခဲ> တွေကို လှုပ်ချရတာ <ပျော်စရာ> ပါ။
  着:
    - wear; arrive | pakai; tiba | ဝတ်; ရောက်
    - Shear a <sheep> with one <slash>, and your <eye> already sees a coat to <wear>. | Cukur <domba> mengikuti <garis miring>, dan <mata> sudah melihat mantel siap <pakai>. | <သိုး> မွေးကို <မျဉ်းစောင်း> အတိုင်း ညှပ်ပြီး <မျက်စိ> နားအထိ လုံအောင် <ဝတ်> ပါတယ်။
  終:
    - end | akhir | အဆုံး
    - Knit with one <thread> all <winter> and you reach its <end>. | Merajut <benang> sepanjang <musim dingin> sampai <akhir>. | <ချည်> လုံးကို တစ် <ဆောင်း> လုံး ထိုးတော့ <အဆုံး> ရောက်သွားပါတယ်။
grammar:
  conditional-to:
    means: whenever; if … then always | kalau … pasti | …ရင် (အမြဲ)
    formation: dictionary or ない form + と | bentuk kamus atau ない + と | အဘိဓာန်ပုံစံ၊ ない ပုံစံ + と
    explain: と links an action to a result that always follows, as with machines and directions. No request, wish or invitation can come after it. | と menghubungkan tindakan dengan hasil yang selalu terjadi, misalnya pada mesin dan petunjuk jalan. Sesudahnya tidak boleh ada permintaan atau ajakan. | と က စက်တွေ၊ လမ်းညွှန်တာတွေလို အမြဲဖြစ်တဲ့ ရလဒ်ကို ပြပါတယ်။ နောက်မှာ တောင်းဆိုတာ၊ ဖိတ်ခေါ်တာ မလိုက်ရပါဘူး။
    mistake:
      wrong: 駅[えき] に 着[つ]く と、 電話[でんわ]して ください。
      right: 駅[えき] に 着[つ]いたら、 電話[でんわ]して ください。
      why: A request cannot follow と. | Permintaan tidak bisa mengikuti と. | と နောက်မှာ တောင်းဆိုချက် မလိုက်ရပါဘူး။
    neighbour:
      〜たら: たら also allows requests and plans. | たら boleh diikuti permintaan dan rencana. | たら နောက်မှာ တောင်းဆိုချက်၊ အစီအစဉ် လိုက်နိုင်ပါတယ်။
    examples:
      - この ボタン を 押[お]す <と>、 きっぷ が 出[で]ます。: Press this button and a ticket comes out. | Kalau tombol ini ditekan, tiket keluar. | ဒီခလုတ်နှိပ်ရင် လက်မှတ် ထွက်ပါတယ်။
      - 右[みぎ] に 曲[ま]がる <と>、 改札[かいさつ] が あります。: Turn right and you'll find the ticket gate. | Kalau belok kanan, ada gerbang tiket. | ညာကွေ့ရင် လက်မှတ်စစ်ဂိတ် ရှိပါတယ်။
      - 急[いそ]がない <と>、 間[ま]に合[あ]いません よ。: If you don't hurry, you won't make it. | Kalau tidak bergegas, tidak akan keburu. | မြန်မြန်မလုပ်ရင် မမီဘူးနော်။
    exercises:
      - choose:
          春[はる] に <なる> と、 桜[さくら] が 咲[さ]きます。: When spring comes, the cherries bloom. | Kalau musim semi tiba, sakura mekar. | နွေဦးရောက်ရင် ချယ်ရီ ပွင့်ပါတယ်။
        wrong:
          なった: This と never follows the past. | と ini tidak mengikuti bentuk lampau. | ဒီ と က အတိတ်ပုံစံနောက် မလိုက်ပါဘူး။
          なって: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
      - choose:
          橋[はし] を 渡[わた]る <と>、 工場[こうじょう] が 見[み]えます。: If you cross the bridge, you see the factory. | Kalau menyeberangi jembatan, pabriknya terlihat. | တံတားကူးလိုက်ရင် စက်ရုံကို မြင်ရပါတယ်။
        wrong:
          けど: けど means “but”. | けど berarti “tetapi”. | けど က “ပေမဲ့” ပါ။
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - order:
          <お酒[さけ] を / 飲[の]む / と / 眠[ねむ]く なります>。: Whenever I drink, I get sleepy. | Kalau minum alkohol, saya mengantuk. | အရက်သောက်ရင် အိပ်ငိုက်လာပါတယ်။
      - spot:
          眼鏡[めがね] が <ない> と、 読[よ]めません。: Without my glasses I can't read. | Kalau tidak ada kacamata, saya tidak bisa membaca. | မျက်မှန်မရှိရင် မဖတ်နိုင်ပါဘူး။
        error: なかった
        why: と takes the present form. | と memakai bentuk kini. | と ရှေ့မှာ ပစ္စုပ္ပန်ပုံစံ သုံးပါတယ်။
  conditional-tara:
    means: if; once | kalau; setelah | …ရင်; …ပြီးရင်
    formation: plain past + ら | bentuk lampau biasa + ら | ရိုးရိုးအတိတ်ပုံစံ + ら
    explain: たら means “if”, or “once” something has happened. Requests and plans can follow. い-adjectives take かったら; な-adjectives and nouns take だったら. | たら berarti “kalau” atau “setelah” sesuatu terjadi. Boleh diikuti permintaan dan rencana. Kata sifat い menjadi かったら; kata sifat な dan kata benda memakai だったら. | たら က “…ရင်”၊ “…ပြီးရင်” ပါ။ နောက်မှာ တောင်းဆိုချက်၊ အစီအစဉ် လိုက်နိုင်ပါတယ်။ い နာမဝိသေသနက かったら၊ な နာမဝိသေသနနဲ့ နာမ်က だったら ဖြစ်ပါတယ်။
    mistake:
      wrong: 安[やす]いたら、 買[か]います。
      right: 安[やす]かったら、 買[か]います。
      why: Start from the past form 安[やす]かった. | Mulai dari bentuk lampau 安[やす]かった. | အတိတ်ပုံစံ 安[やす]かった ကနေ စပါ။
    neighbour:
      〜と、〜: と is for results that always follow. | と untuk hasil yang selalu terjadi. | と က အမြဲဖြစ်တဲ့ ရလဒ်အတွက်ပါ။
    examples:
      - 改札[かいさつ] を <出[で]たら>、 連絡[れんらく]します。: I'll get in touch once I'm through the gate. | Setelah keluar gerbang tiket, saya kabari. | ဂိတ်က ထွက်ပြီးရင် အကြောင်းကြားပါမယ်။
      - <寒[さむ]かったら>、 窓[まど] を 閉[し]めて ください。: If you're cold, shut the window. | Kalau dingin, tutuplah jendelanya. | ချမ်းရင် ပြတင်းပေါက် ပိတ်ပါ။
      - バス が <来[こ]なかったら>、 歩[ある]きましょう。: If the bus doesn't come, let's walk. | Kalau bus tidak datang, mari berjalan. | ကားမလာရင် လမ်းလျှောက်ကြရအောင်။
    exercises:
      - choose:
          仕事[しごと] が <終[お]わったら>、 食[た]べ に 行[い]きましょう。: Once work is over, let's go and eat. | Setelah kerja selesai, ayo pergi makan. | အလုပ်ပြီးရင် သွားစားရအောင်။
        wrong:
          終[お]わる と: An invitation cannot follow と. | Ajakan tidak bisa mengikuti と. | と နောက်မှာ ဖိတ်ခေါ်တာ မလိုက်ရပါဘူး။
          終[お]わったり: たり lists examples. | たり menderetkan contoh. | たり က ဥပမာ စီပြတာပါ။
      - choose:
          明日[あした] <暇[ひま] だったら>、 手伝[てつだ]って ください。: If you're free tomorrow, please help me. | Kalau besok senggang, tolong bantu saya. | မနက်ဖြန် အားရင် ကူညီပေးပါ။
        wrong:
          暇[ひま]かったら: 暇[ひま] is not an い-adjective. | 暇[ひま] bukan kata sifat い. | 暇[ひま] က い နာမဝိသေသန မဟုတ်ပါဘူး။
          暇[ひま] たら: It needs だった. | Perlu だった. | だった လိုပါတယ်။
      - type:
          雨[あめ] が <降[ふ]ったら>、 タクシー で 帰[かえ]ります。: If it rains, I'll go home by taxi. | Kalau hujan, saya pulang naik taksi. | မိုးရွာရင် တက္ကစီနဲ့ ပြန်ပါမယ်။
        from: 降[ふ]る
        also: ふれば
        why: Add ら to 降[ふ]った. | Tambahkan ら pada 降[ふ]った. | 降[ふ]った မှာ ら ထည့်ပါ။
      - order:
          <うち に / 帰[かえ]ったら / シャワー を / 浴[あ]びます>。: Once I get home I'll have a shower. | Setelah sampai rumah, saya akan mandi. | အိမ်ရောက်ရင် ရေချိုးပါမယ်။
  even-if-te-mo:
    means: even if | meskipun | …ရင်တောင်
    formation: て-form + も; くて + も; noun + でも | bentuk て + も; くて + も; kata benda + でも | て ပုံစံ + も; くて + も; နာမ် + でも
    explain: The result stays the same in spite of the condition. It is the opposite of たら. | Hasilnya tetap sama walau ada syarat itu. Ini kebalikan dari たら. | အခြေအနေ ဘယ်လိုဖြစ်ဖြစ် ရလဒ် မပြောင်းတာပါ။ たら ရဲ့ ဆန့်ကျင်ဘက်ပါ။
    mistake:
      wrong: 高[たか]い でも、 買[か]います。
      right: 高[たか]くて も、 買[か]います。
      why: An い-adjective becomes くて. | Kata sifat い menjadi くて. | い နာမဝိသေသနက くて ဖြစ်ပါတယ်။
    neighbour:
      〜たら: With たら the condition decides the result. | Dengan たら, syarat menentukan hasil. | たら မှာ အခြေအနေက ရလဒ်ကို ဆုံးဖြတ်ပါတယ်။
    examples:
      - 今[いま] から <走[はし]って も>、 間[ま]に合[あ]いません。: Even if we run now, we won't make it. | Meskipun lari sekarang, tidak akan keburu. | အခုပြေးရင်တောင် မမီတော့ပါဘူး။
      - <眠[ねむ]くて も>、 六時[ろくじ] に 起[お]きます。: Even if I'm sleepy, I get up at six. | Meskipun mengantuk, saya bangun pukul enam. | အိပ်ချင်နေရင်တောင် ခြောက်နာရီမှာ ထပါတယ်။
      - <雨[あめ] でも>、 自転車[じてんしゃ] で 通[かよ]います。: Even in the rain I commute by bike. | Meskipun hujan, saya pergi naik sepeda. | မိုးရွာရင်တောင် စက်ဘီးနဲ့ သွားပါတယ်။
    exercises:
      - choose:
          地図[ちず] を <見[み]て も>、 分[わ]かりません。: Even if I look at the map, I can't work it out. | Meskipun melihat peta, saya tidak mengerti. | မြေပုံကြည့်ရင်တောင် နားမလည်ပါဘူး။
        wrong:
          見[み]た ので: This is “because I looked”. | Ini “karena melihat”. | ဒါက “ကြည့်လို့” ပါ။
          見[み]る も: も needs the て-form. | も perlu bentuk て. | も ရှေ့မှာ て ပုံစံ လိုပါတယ်။
      - choose:
          <日曜日[にちようび] でも>、 この 道[みち] は 混[こ]みます。: Even on Sundays this road is busy. | Meskipun hari Minggu, jalan ini macet. | တနင်္ဂနွေမှာတောင် ဒီလမ်း ကျပ်ပါတယ်။
        wrong:
          日曜日[にちようび] だけ: This is “only on Sundays”. | Ini “hanya hari Minggu”. | ဒါက “တနင်္ဂနွေမှာပဲ” ပါ။
          日曜日[にちようび] くて も: くて is for い-adjectives. | くて untuk kata sifat い. | くて က い နာမဝိသေသနအတွက်ပါ။
      - type:
          <遠[とお]くて> も、 歩[ある]きます。: Even if it's far, I'll walk. | Meskipun jauh, saya berjalan kaki. | ဝေးရင်တောင် လမ်းလျှောက်ပါမယ်။
        from: 遠[とお]い
        why: い becomes くて before も. | い menjadi くて sebelum も. | も ရှေ့မှာ い က くて ဖြစ်ပါတယ်။
      - order:
          <薬[くすり] を / 飲[の]んで / も / 治[なお]りません>。: Even if I take medicine, it doesn't get better. | Meskipun minum obat, tidak sembuh. | ဆေးသောက်ရင်တောင် မပျောက်ပါဘူး။
  n-desu-ga:
    means: the thing is … (leading to a request) | begini, … (pembuka permintaan) | …လို့ပါ (စကားချီး)
    formation: plain form + んです が; noun or な-adjective + な + んです が | bentuk biasa + んです が; kata benda atau kata sifat な + な + んです が | ရိုးရိုးပုံစံ + んです が; နာမ်၊ な နာမဝိသေသန + な + んです が
    explain: It sets out your situation before a question or request. This が is a soft lead-in, and the rest is often left unsaid. | Pola ini menjelaskan keadaan sebelum bertanya atau meminta. が di sini pembuka halus, dan lanjutannya sering tidak diucapkan. | မမေးခင်၊ မတောင်းဆိုခင် ကိုယ့်အခြေအနေကို အရင်ပြောတာပါ။ ဒီ が က စကားချီးဖြစ်ပြီး ကျန်တာကို ချန်ထားလေ့ရှိပါတယ်။
    mistake:
      wrong: 初[はじ]めて んです が。
      right: 初[はじ]めて な んです が。
      why: A noun needs な before んです. | Kata benda perlu な sebelum んです. | နာမ်နဲ့ んです ကြားမှာ な လိုပါတယ်။
    neighbour:
      〜んです: Alone it explains; with が it invites a response. | Tanpa が hanya menjelaskan; dengan が mengharap tanggapan. | が မပါရင် ရှင်းပြရုံပါ၊ が ပါရင် တုံ့ပြန်မှုကို မျှော်တာပါ။
    examples:
      - 空港[くうこう] へ 行[い]きたい <んです が>、 どの バス です か。: I'd like to go to the airport. Which bus is it? | Saya mau ke bandara, busnya yang mana? | လေဆိပ် သွားချင်လို့ပါ၊ ဘယ်ကားလဲ။
      - きっぷ を なくした <んです が>…。: I'm afraid I've lost my ticket… | Begini, tiket saya hilang… | လက်မှတ် ပျောက်သွားလို့ပါ…။
      - 明日[あした] 休[やす]み な <んです が>、 映画[えいが] を 見[み]ません か。: I'm off tomorrow. Shall we see a film? | Besok saya libur, mau menonton film? | မနက်ဖြန် နားရက်မို့ ရုပ်ရှင်ကြည့်မလား။
    exercises:
      - choose:
          ドア が <開[あ]かない> んです が…。: Excuse me, the door won't open… | Maaf, pintunya tidak mau terbuka… | တံခါး မပွင့်လို့ပါ…။
        wrong:
          開[あ]きません: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          開[あ]かなくて: The て-form cannot take んです. | Bentuk て tidak bisa diikuti んです. | て ပုံစံနောက်မှာ んです မလိုက်ပါဘူး။
      - choose:
          子供[こども] が 病気[びょうき] <な> んです が、 休[やす]んで も いい です か。: My child is ill. May I take the day off? | Anak saya sakit, bolehkah saya libur? | ကလေး နေမကောင်းလို့ပါ၊ နားလို့ ရမလား။
        wrong:
          だ: だ becomes な here. | だ menjadi な di sini. | ဒီမှာ だ က な ဖြစ်ပါတယ်။
          の: の cannot precede んです. | の tidak bisa sebelum んです. | んです ရှေ့မှာ の မလာပါဘူး။
      - order:
          <定期券[ていきけん] を / 買[か]いたい / んです / が>…。: I'd like to buy a commuter pass… | Saya ingin membeli tiket langganan… | ရာသီလက်မှတ် ဝယ်ချင်လို့ပါ…။
      - spot:
          頭[あたま] が <痛[いた]い> んです が、 薬[くすり] は あります か。: I have a headache. Have you any medicine? | Kepala saya sakit, ada obat? | ခေါင်းကိုက်လို့ပါ၊ ဆေးရှိလား။
        error: 痛[いた]い な
        why: An い-adjective needs no な. | Kata sifat い tidak perlu な. | い နာမဝိသေသနမှာ な မလိုပါဘူး။
  tara-ii-desu-ka:
    means: what should I do? | sebaiknya bagaimana? | …ရင် ကောင်းမလဲ
    formation: question word + たら + いい です か | kata tanya + たら + いい です か | အမေးစကားလုံး + たら + いい です か
    explain: This asks for advice or instructions. It often follows んです が. | Pola ini meminta saran atau petunjuk. Sering mengikuti んです が. | အကြံဉာဏ်၊ လမ်းညွှန်ချက် တောင်းတာပါ။ んです が နောက်မှာ လိုက်လေ့ရှိပါတယ်။
    mistake:
      wrong: どう する いい です か。
      right: どう したら いい です か。
      why: The verb needs たら. | Kata kerjanya perlu たら. | ကြိယာမှာ たら လိုပါတယ်။
    neighbour:
      〜て も いい です か: That asks for permission. | Itu meminta izin. | အဲဒါက ခွင့်တောင်းတာပါ။
    examples:
      - どこ で <乗[の]り換[か]えたら いい です か>。: Where should I change? | Sebaiknya saya berganti kereta di mana? | ဘယ်မှာ ပြောင်းစီးရင် ကောင်းမလဲ။
      - 誰[だれ] に <連絡[れんらく]したら いい です か>。: Who should I contact? | Sebaiknya saya menghubungi siapa? | ဘယ်သူ့ကို ဆက်သွယ်ရင် ကောင်းမလဲ။
      - 何時[なんじ] に うち を <出[で]たら いい です か>。: What time should I leave home? | Sebaiknya berangkat dari rumah pukul berapa? | အိမ်က ဘယ်နှနာရီ ထွက်ရင် ကောင်းမလဲ။
    exercises:
      - choose:
          どの 電車[でんしゃ] に <乗[の]ったら> いい です か。: Which train should I take? | Sebaiknya naik kereta yang mana? | ဘယ်ရထား စီးရင် ကောင်းမလဲ။
        wrong:
          乗[の]ったり: たり lists examples. | たり menderetkan contoh. | たり က ဥပမာ စီပြတာပါ။
          乗[の]った: The ら is missing. | Kurang ら. | ら ကျန်နေပါတယ်။
      - choose:
          誰[だれ] に 聞[き]いたら <いい です か>。: Who should I ask? | Sebaiknya bertanya kepada siapa? | ဘယ်သူ့ကို မေးရင် ကောင်းမလဲ။
        wrong:
          ください: ください follows the て-form. | ください mengikuti bentuk て. | ください က て ပုံစံနောက် လိုက်ပါတယ်။
          あります か: This asks if something exists. | Ini menanyakan keberadaan. | ဒါက ရှိမရှိ မေးတာပါ။
      - type:
          いくら <払[はら]ったら> いい です か。: How much should I pay? | Saya harus membayar berapa? | ဘယ်လောက် ပေးရမလဲ။
        from: 払[はら]う
        also: はらえば
        why: Add ら to 払[はら]った. | Tambahkan ら pada 払[はら]った. | 払[はら]った မှာ ら ထည့်ပါ။
      - order:
          <どこ で / 降[お]りたら / いい / です か>。: Where should I get off? | Sebaiknya saya turun di mana? | ဘယ်မှာ ဆင်းရင် ကောင်းမလဲ။
  embedded-question:
    means: when, where, who … (inside a sentence) | kapan, di mana, siapa … (dalam kalimat) | ဘယ်…လဲ ဆိုတာ
    formation: question word + plain form + か | kata tanya + bentuk biasa + か | အမေးစကားလုံး + ရိုးရိုးပုံစံ + か
    explain: To put a question inside a sentence, make it plain and end it with か. After a noun, だ is usually dropped. | Untuk memasukkan pertanyaan ke dalam kalimat, pakai bentuk biasa dan akhiri dengan か. Setelah kata benda, だ biasanya dibuang. | မေးခွန်းကို ဝါကျထဲ ထည့်ဖို့ ရိုးရိုးပုံစံပြောင်းပြီး か နဲ့ ဆုံးပါ။ နာမ်နောက်က だ ကို ဖြုတ်လေ့ရှိပါတယ်။
    mistake:
      wrong: いつ 来[く]る を 分[わ]かりません。
      right: いつ 来[く]る か 分[わ]かりません。
      why: The inner question ends in か. | Pertanyaan di dalam diakhiri か. | အတွင်းမေးခွန်းက か နဲ့ ဆုံးရပါတယ်။
    neighbour:
      〜かどうか: Use it when there is no question word. | Dipakai jika tidak ada kata tanya. | အမေးစကားလုံး မပါရင် သုံးပါတယ်။
    examples:
      - バス が <いつ 来[く]る か> 分[わ]かりません。: I don't know when the bus will come. | Saya tidak tahu kapan bus datang. | ကား ဘယ်တော့လာမလဲ မသိပါဘူး။
      - 改札[かいさつ] が <どこ に ある か> 教[おし]えて ください。: Please tell me where the ticket gate is. | Tolong beri tahu di mana gerbang tiketnya. | လက်မှတ်စစ်ဂိတ် ဘယ်မှာရှိလဲ ပြောပြပါ။
      - 特急[とっきゅう] は <いくら か> 知[し]って います か。: Do you know how much the limited express is? | Tahukah Anda berapa tarif ekspres khusus? | အထူးအမြန်ရထားခ ဘယ်လောက်လဲ သိလား။
    exercises:
      - choose:
          何時[なんじ] に 着[つ]く <か> 調[しら]べます。: I'll check what time it arrives. | Saya cek pukul berapa tibanya. | ဘယ်နှနာရီ ရောက်မလဲ ရှာကြည့်ပါမယ်။
        wrong:
          かどうか: Not with a question word. | Tidak dipakai dengan kata tanya. | အမေးစကားလုံးနဲ့ မတွဲပါဘူး။
          を: を cannot follow a verb. | を tidak bisa mengikuti kata kerja. | ကြိယာနောက်မှာ を မလိုက်ပါဘူး။
      - choose:
          かぎ を どこ に <置[お]いた> か 忘[わす]れました。: I forget where I put the key. | Saya lupa di mana tadi menaruh kunci. | သော့ ဘယ်မှာ ထားခဲ့လဲ မေ့သွားပါတယ်။
        wrong:
          置[お]いて: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          置[お]き: The stem cannot take か. | Pangkal kata tidak bisa diikuti か. | ကြိယာရင်းနောက်မှာ か မလိုက်ပါဘူး။
      - order:
          <誰[だれ] が / 来[く]る / か / 分[わ]かりません>。: I don't know who is coming. | Saya tidak tahu siapa yang datang. | ဘယ်သူလာမလဲ မသိပါဘူး။
      - spot:
          どうして 遅[おく]れた <か> 話[はな]して ください。: Tell me why you were late. | Ceritakan mengapa Anda terlambat. | ဘာလို့ နောက်ကျလဲ ပြောပြပါ။
        error: かどうか
        why: どうして takes か alone. | どうして cukup dengan か. | どうして နဲ့ဆို か ပဲ သုံးပါတယ်။
  ka-dou-ka:
    means: whether or not | apakah … atau tidak | …လား မ…ဘူးလား
    formation: plain form + かどうか | bentuk biasa + かどうか | ရိုးရိုးပုံစံ + かどうか
    explain: This puts a yes-or-no question inside a sentence. Nouns and な-adjectives drop だ. | Pola ini memasukkan pertanyaan ya-tidak ke dalam kalimat. Kata benda dan kata sifat な membuang だ. | ဟုတ်မဟုတ် မေးခွန်းကို ဝါကျထဲ ထည့်တာပါ။ နာမ်နဲ့ な နာမဝိသေသနမှာ だ ဖြုတ်ပါ။
    mistake:
      wrong: 誰[だれ] が 行[い]く かどうか 知[し]りません。
      right: 誰[だれ] が 行[い]く か 知[し]りません。
      why: A question word takes か alone. | Kata tanya cukup dengan か. | အမေးစကားလုံးပါရင် か ပဲ သုံးပါ။
    neighbour:
      いつ 〜か: That pattern has a question word. | Pola itu memakai kata tanya. | အဲဒီပုံစံမှာ အမေးစကားလုံး ပါပါတယ်။
    examples:
      - 間[ま]に合[あ]う <かどうか> 分[わ]かりません。: I don't know whether I'll make it. | Saya tidak tahu keburu atau tidak. | မီမလား မမီဘူးလား မသိပါဘူး။
      - 急行[きゅうこう] が 止[と]まる <かどうか> 聞[き]きました。: I asked whether the express stops. | Saya bertanya apakah ekspres berhenti atau tidak. | အမြန်ရထား ရပ်မရပ် မေးခဲ့ပါတယ်။
      - この 道[みち] が 安全[あんぜん] <かどうか> 心配[しんぱい] です。: I worry about whether this road is safe. | Saya khawatir jalan ini aman atau tidak. | ဒီလမ်း ဘေးကင်းမကင်း စိတ်ပူပါတယ်။
    exercises:
      - choose:
          席[せき] が ある <かどうか> 調[しら]べます。: I'll check whether there are seats. | Saya cek apakah ada kursi atau tidak. | ခုံရှိမရှိ စစ်ကြည့်ပါမယ်။
        wrong:
          ので: ので gives a reason. | ので memberi alasan. | ので က အကြောင်းပြတာပါ။
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - choose:
          <無料[むりょう]> かどうか 聞[き]いて ください。: Please ask whether it's free. | Tolong tanyakan gratis atau tidak. | အခမဲ့ ဟုတ်မဟုတ် မေးပေးပါ။
        wrong:
          無料[むりょう] な: No な is needed. | Tidak perlu な. | な မလိုပါဘူး။
          無料[むりょう] で: No で is needed. | Tidak perlu で. | で မလိုပါဘူး။
      - order:
          <おいしい / かどうか / 分[わ]かりません> が、 どうぞ。: I don't know whether it's any good, but have some. | Entah enak atau tidak, tetapi silakan. | စားကောင်းမကောင်း မသိပေမဲ့ သုံးဆောင်ပါ။
      - spot:
          明日[あした] <行[い]ける> かどうか 連絡[れんらく]します。: I'll let you know whether I can go tomorrow. | Saya kabari besok bisa pergi atau tidak. | မနက်ဖြန် သွားနိုင်မနိုင် အကြောင်းကြားပါမယ်။
        error: 行[い]けて
        why: かどうか follows a plain form. | かどうか mengikuti bentuk biasa. | かどうか က ရိုးရိုးပုံစံနောက် လိုက်ပါတယ်။
passages:
  delay-message:
    title: A message to Ms Mori | Pesan untuk Bu Mori | မိုရိဆန်းဆီ ပို့တဲ့စာ
    lines:
      - ¶ 森[もり] さん、 おはようございます。 アニ です。: Good morning, Ms Mori. This is Ani. | Selamat pagi, Bu Mori. Ini Ani. | မိုရိဆန်း၊ မင်္ဂလာပါ။ အာနီပါ။
      - 事故[じこ] が あって、 電車[でんしゃ] が 途中[とちゅう] の 駅[えき] で 止[と]まって います。: There has been an accident and my train has stopped at a station on the way. | Ada kecelakaan, kereta berhenti di stasiun di tengah jalan. | မတော်တဆမှုကြောင့် ရထားက လမ်းဘူတာမှာ ရပ်နေပါတယ်။
      - 駅員[えきいん] に 聞[き]いて も、 いつ 出発[しゅっぱつ]する か 分[わ]かりません。: Even the staff can't tell me when it will leave. | Petugas pun tidak tahu kapan berangkat. | ဝန်ထမ်းကို မေးတာတောင် ဘယ်တော့ထွက်မလဲ မသိရပါဘူး။
      - タクシー の 乗[の]り場[ば] は 混[こ]んで いる ので、 バス に 乗[の]り換[か]えます。: The taxi rank is crowded, so I'll change to a bus. | Pangkalan taksi padat, jadi saya berganti ke bus. | တက္ကစီဂိတ် လူကျပ်လို့ ဘတ်စ်ကား ပြောင်းစီးပါမယ်။
      - 九時[くじ] に 間[ま]に合[あ]わなかったら、 先[さき]に 青木[あおき] さん の お風呂[ふろ] を おねがいします。: If I'm not there by nine, please go ahead with Mr Aoki's bath. | Kalau saya belum tiba pukul sembilan, tolong mulai dulu memandikan Pak Aoki. | ကိုးနာရီ မမီရင် အာအိုကိဆန်းကို အရင် ရေချိုးပေးထားပါ။
      - バス を 降[お]りたら、 また 連絡[れんらく]します。: I'll be in touch again once I'm off the bus. | Setelah turun dari bus, saya kabari lagi. | ကားပေါ်က ဆင်းရင် ထပ်အကြောင်းကြားပါမယ်။
    questions:
      - ask: How will Ani go on from here? | Ani melanjutkan perjalanan dengan apa? | အာနီ ဘာနဲ့ ဆက်သွားမလဲ။
        right: バス
        wrong:
          - タクシー
          - 電車[でんしゃ]
        evidence: 4
      - ask: When will she write again? | Kapan ia mengabari lagi? | ဘယ်အချိန် ထပ်အကြောင်းကြားမလဲ။
        right: バス を 降[お]りた 後[あと]
        wrong:
          - 電車[でんしゃ] が 出[で]た 後[あと]
          - お風呂[ふろ] が 終[お]わった 後[あと]
        evidence: 6
  hot-spring-access:
    title: Getting to the hot spring | Cara ke pemandian air panas | ရေပူစမ်းကို လာရန်
    lines:
      - ¶ 電車[でんしゃ] で 来[く]る 人[ひと] は、 静岡[しずおか] で 普通[ふつう] に 乗[の]り換[か]えて ください。: If you come by train, change to a local at Shizuoka. | Yang datang dengan kereta, bergantilah ke kereta biasa di Shizuoka. | ရထားနဲ့ လာသူများ ရှီဇူအိုကာမှာ ရိုးရိုးရထား ပြောင်းစီးပါ။
      - 特急[とっきゅう] と 急行[きゅうこう] は 止[と]まりません。: Limited expresses and expresses do not stop here. | Ekspres khusus dan ekspres tidak berhenti. | အထူးအမြန်နဲ့ အမြန်ရထား မရပ်ပါဘူး။
      - 改札[かいさつ] を 出[で]て、 坂[さか] を 登[のぼ]る と、 右[みぎ] に 温泉[おんせん] が 見[み]えます。: Leave the gate and climb the slope, and the hot spring is on your right. | Keluar gerbang lalu naiki tanjakan, pemandian terlihat di kanan. | ဂိတ်က ထွက်ပြီး ကုန်းတက်လိုက်ရင် ညာဘက်မှာ ရေပူစမ်းကို မြင်ရပါမယ်။
      - ¶ 荷物[にもつ] が 多[おお]かったら、 到着[とうちゃく] の 前[まえ] に 連絡[れんらく]して ください。: If you have a lot of luggage, contact us before you arrive. | Kalau barang Anda banyak, hubungi kami sebelum tiba. | ပစ္စည်းများရင် မရောက်ခင် အကြောင်းကြားပါ။
      - 運転手[うんてんしゅ] が 駅[えき] まで 行[い]きます。 料金[りょうきん] は かかりません。: Our driver will come to the station. There is no charge. | Sopir kami akan ke stasiun. Tidak ada biaya. | ယာဉ်မောင်း ဘူတာအထိ လာပါမယ်။ အခကြေး မယူပါဘူး။
      - 夜[よる] 八時[はちじ] を 過[す]ぎたら、 タクシー を 使[つか]って ください。: After 8 p.m., please use a taxi. | Lewat pukul delapan malam, gunakan taksi. | ည ရှစ်နာရီကျော်ရင် တက္ကစီ သုံးပါ။
    questions:
      - ask: Which train stops near the hot spring? | Kereta mana yang berhenti dekat pemandian? | ဘယ်ရထားက ရေပူစမ်းနားမှာ ရပ်သလဲ။
        right: 普通[ふつう]
        wrong:
          - 急行[きゅうこう]
          - 特急[とっきゅう]
        evidence: 1
      - ask: You arrive at 9 p.m. with heavy bags. What should you do? | Anda tiba pukul 21.00 dengan banyak barang. Harus bagaimana? | ပစ္စည်းများနဲ့ ည ကိုးနာရီ ရောက်ရင် ဘာလုပ်ရမလဲ။
        right: タクシー に 乗[の]る
        wrong:
          - 無料[むりょう] の 車[くるま] を 呼[よ]ぶ
          - 急行[きゅうこう] に 乗[の]り換[か]える
        evidence: 6
dialogues:
  wrong-train:
    title: The wrong train | Salah naik kereta | ရထားမှားစီးမိပြီ
    scene: station
    lines:
      - (min) すみません。 電車[でんしゃ] を 間違[まちが]えた んです が、 静岡[しずおか] へは どう 行[い]ったら いい です か。: Excuse me. I took the wrong train. How do I get to Shizuoka? | Permisi, saya salah naik kereta. Bagaimana cara ke Shizuoka? | တစ်ဆိတ်လောက်၊ ရထားမှားစီးမိလို့ပါ။ ရှီဇူအိုကာကို ဘယ်လိုသွားရမလဲ။
      - (woman) 三番線[さんばんせん] から 戻[もど]って ください。 階段[かいだん] を 降[お]りる と、 左[ひだり] に あります。: Go back from platform three. It's on the left down the stairs. | Kembalilah dari jalur tiga. Turun tangga, ada di kiri. | စင်္ကြံသုံးကနေ ပြန်သွားပါ။ လှေကားဆင်းရင် ဘယ်ဘက်မှာပါ။
      - (min) 次[つぎ] の 普通[ふつう] で、 八時[はちじ] に 間[ま]に合[あ]います か。: Will the next local get me there by eight? | Dengan kereta biasa berikutnya, keburu pukul delapan? | နောက်ရိုးရိုးရထားနဲ့ဆို ရှစ်နာရီ မီမလား။
      - (woman) いいえ。 後[あと] から 来[く]る 急行[きゅうこう] の ほう が 先[さき]に 着[つ]きます。: No. The express that comes after it arrives first. | Tidak. Ekspres yang datang belakangan tiba duluan. | မမီပါဘူး။ နောက်မှလာတဲ့ အမြန်ရထားက အရင်ရောက်ပါတယ်။
      - (min) じゃあ、 それ に します。 座[すわ]れます か。: I'll take that, then. Will I get a seat? | Kalau begitu, saya naik itu. Bisa duduk? | ဒါဆို အဲဒါ စီးမယ်။ ထိုင်ရမလား။
      - (woman) 座[すわ]れる かどうか 分[わ]かりません が、 座[すわ]って も 寝[ね]ないで ください ね。: I don't know if you will, but even if you do, don't fall asleep. | Entah bisa atau tidak, tetapi kalaupun duduk, jangan tertidur, ya. | ထိုင်ရမရ မသိပေမဲ့ ထိုင်ရရင်တောင် မအိပ်နဲ့နော်။
    questions:
      - ask: Which train will Min take? | Min akan naik kereta apa? | ကိုမင်း ဘယ်ရထား စီးမလဲ။
        right: 急行[きゅうこう]
        wrong:
          - 普通[ふつう]
          - 特急[とっきゅう]
        evidence: 4
      - ask: Where is the platform? | Di mana peronnya? | စင်္ကြံက ဘယ်မှာလဲ။
        right: Downstairs on the left | Turun tangga, di kiri | လှေကားဆင်းပြီး ဘယ်ဘက်
        wrong:
          - Upstairs on the left | Naik tangga, di kiri | လှေကားတက်ပြီး ဘယ်ဘက်
          - Downstairs on the right | Turun tangga, di kanan | လှေကားဆင်းပြီး ညာဘက်
        evidence: 2
  ken-excuse:
    title: Ken's excuse | Alasan Ken | ကဲန်ရဲ့ ဆင်ခြေ
    scene: phone
    lines:
      - (emma) もしもし、 ケン さん？ もう 十時[じゅうじ] を 過[す]ぎました よ。: Hello, Ken? It's past ten already. | Halo, Ken? Sudah lewat pukul sepuluh, lho. | ဟယ်လို၊ ကဲန်လား။ ဆယ်နာရီ ကျော်နေပြီနော်။
      - (ken) すみません。 道[みち] が 混[こ]んで いて、 バス が なかなか 来[こ]ない んです。: Sorry. The roads are busy and the bus just won't come. | Maaf. Jalan macet, bus tak kunjung datang. | ဆောရီးပါ။ လမ်းကျပ်ပြီး ကားက တော်တော်နဲ့ မလာလို့ပါ။
      - (emma) 変[へん] です ね。 モチ の 声[こえ] が 聞[き]こえます よ。: That's odd. I can hear Mochi. | Aneh, ya. Terdengar suara Mochi. | ထူးဆန်းတယ်နော်။ မိုချီရဲ့ အသံ ကြားနေရတယ်။
      - (ken) あ…。 本当[ほんとう] は 寝坊[ねぼう]しました。 すぐ バイク で 出発[しゅっぱつ]します。: Ah… The truth is I overslept. I'll set off on my motorbike now. | Ah… Sebenarnya saya kesiangan. Saya segera berangkat naik motor. | အာ… တကယ်တော့ အိပ်ရာထ နောက်ကျတာပါ။ ဆိုင်ကယ်နဲ့ ချက်ချင်း ထွက်ခဲ့မယ်။
      - (emma) 遅刻[ちこく]して も いい です から、 ゆっくり 運転[うんてん]して ください。: It's all right to be late, so ride slowly. | Terlambat tidak apa-apa, berkendaralah pelan-pelan. | နောက်ကျလည်း ရတယ်၊ ဖြည်းဖြည်း မောင်းပါ။
      - (ken) はい。 着[つ]いたら、 どこ へ 行[い]ったら いい です か。: OK. Where should I go when I get there? | Baik. Setelah sampai, saya ke mana? | ဟုတ်ကဲ့။ ရောက်ရင် ဘယ်ကို လာရမလဲ။
      - (emma) 改札[かいさつ] は 寒[さむ]い ので、 喫茶店[きっさてん] に います。 コーヒー の お金[かね]、 おねがいします ね。: It's cold at the gate, so I'll be in the café. You're paying for the coffee. | Di gerbang tiket dingin, jadi saya di kafe. Kopinya kamu yang bayar, ya. | ဂိတ်မှာ အေးလို့ ကော်ဖီဆိုင်မှာ ရှိနေမယ်။ ကော်ဖီဖိုး ရှင်းပေးနော်။
    questions:
      - ask: Why is Ken really late? | Mengapa sebenarnya Ken terlambat? | ကဲန် တကယ် ဘာလို့ နောက်ကျတာလဲ။
        right: 起[お]きられなかった から
        wrong:
          - バス が 来[こ]なかった から
          - 道[みち] に 迷[まよ]った から
        evidence: 4
      - ask: Where will they meet? | Di mana mereka akan bertemu? | ဘယ်မှာ တွေ့ကြမလဲ။
        right: 喫茶店[きっさてん]
        wrong:
          - 改札[かいさつ]
          - バス停[てい]
        evidence: 7
checked: 七時[しちじ] 十一時[じゅういちじ] 開[あ]かない 九時[くじ] 後[あと]
