words:
  警察:
    - the police | kepolisian | ရဲဌာန
    - 事故[じこ] の 時[とき] は 警察[けいさつ] を 呼[よ]びます。: After an accident, call the police. | Saat kecelakaan, panggil polisi. | မတော်တဆဖြစ်ရင် ရဲခေါ်ရပါတယ်။
  盗む:
    - to steal | mencuri | ခိုးတယ်
    - ねこ が 台所[だいどころ] から 魚[さかな] を 盗[ぬす]みました。: The cat stole a fish from the kitchen. | Kucing mencuri ikan dari dapur. | ကြောင်က မီးဖိုချောင်ထဲက ငါးကို ခိုးသွားပါတယ်။
  忘れ物:
    - thing left behind | barang tertinggal | မေ့ကျန်ပစ္စည်း
    - バス に 忘[わす]れ物[もの] を しました。: I left something on the bus. | Barang saya tertinggal di bus. | ဘတ်စ်ကားပေါ်မှာ ပစ္စည်း မေ့ကျန်ခဲ့ပါတယ်။
  びっくり:
    - being startled | kaget | လန့်သွားခြင်း
    - 大[おお]きい 音[おと] に びっくりしました。: The loud noise startled me. | Saya kaget oleh bunyi keras. | အသံကျယ်ကြီးကြောင့် လန့်သွားပါတယ်။
  確か:
    - certain; if I recall | pasti; seingat saya | သေချာတဲ့; မှတ်မိသလောက်
    - その 情報[じょうほう] は 確[たし]か です か。: Is that information certain? | Apakah informasi itu pasti? | အဲဒီသတင်း သေချာလား။
  泥棒:
    - thief | pencuri | သူခိုး
    - 留守[るす] の 間[あいだ] に 泥棒[どろぼう] が 入[はい]りました。: A thief broke in while we were out. | Pencuri masuk saat rumah kosong. | အိမ်မှာ မရှိတုန်း သူခိုး ဝင်ပါတယ်။
  拾う:
    - to pick up | memungut | ကောက်တယ်
    - 道[みち] で 百円[ひゃくえん] を 拾[ひろ]いました。: I picked up a hundred yen in the street. | Saya memungut seratus yen di jalan. | လမ်းမှာ ယန်းတစ်ရာ ကောက်ရပါတယ်။
  携帯電話:
    - mobile phone | telepon seluler | လက်ကိုင်ဖုန်း
    - 携帯電話[けいたいでんわ] の 番号[ばんごう] を 教[おし]えて ください。: Please tell me your mobile number. | Tolong beri tahu nomor ponsel Anda. | လက်ကိုင်ဖုန်း နံပါတ် ပြောပြပါ။
  怪しい:
    - suspicious | mencurigakan | မသင်္ကာစရာ ကောင်းတဲ့
    - 怪[あや]しい メール に 返事[へんじ] を しないで ください。: Don't reply to suspicious emails. | Jangan balas surel mencurigakan. | မသင်္ကာစရာ အီးမေးလ်ကို ပြန်မဖြေပါနဲ့။
  叱る:
    - to scold | memarahi | ဆူတယ်
    - 父[ちち] は 宿題[しゅくだい] を しない 弟[おとうと] を 叱[しか]りました。: Dad scolded my brother for not doing his homework. | Ayah memarahi adik yang tidak membuat PR. | အဖေက အိမ်စာမလုပ်တဲ့ ညီလေးကို ဆူပါတယ်။
  見つかる:
    - to be found | ditemukan | ပြန်တွေ့ရတယ်
    - なくした かぎ が やっと 見[み]つかりました。: The lost key has finally been found. | Kunci yang hilang akhirnya ditemukan. | ပျောက်နေတဲ့သော့ အခုမှ ပြန်တွေ့ပါတယ်။
  男性:
    - man; male | pria | အမျိုးသား
    - この 寮[りょう] は 男性[だんせい] だけ です。: This dormitory is for men only. | Asrama ini khusus pria. | ဒီအဆောင်က အမျိုးသား သီးသန့်ပါ။
  踏む:
    - to step on | menginjak | နင်းတယ်
    - 割[わ]れた ガラス を 踏[ふ]まないで ください。: Don't step on the broken glass. | Jangan injak pecahan kaca. | ဖန်ကွဲကို မနင်းပါနဲ့။
  裏:
    - reverse side; rear | sisi belakang | ကျောဘက်
    - カード の 裏[うら] に サインして ください。: Please sign the back of the card. | Tanda tangani sisi belakang kartu. | ကတ်ရဲ့ ကျောဘက်မှာ လက်မှတ်ထိုးပါ။
  そんな:
    - that kind of | yang seperti itu | အဲဒီလို
    - そんな 話[はなし] は 聞[き]いた こと が ありません。: I have never heard such a story. | Saya belum pernah dengar cerita seperti itu. | အဲဒီလိုစကား မကြားဖူးပါဘူး။
  褒める:
    - to praise | memuji | ချီးကျူးတယ်
    - 先生[せんせい] が わたし の 作文[さくぶん] を 褒[ほ]めて くれました。: The teacher praised my essay. | Guru memuji karangan saya. | ဆရာက ကျွန်မရဲ့ စာစီစာကုံးကို ချီးကျူးပါတယ်။
  女性:
    - woman; female | wanita | အမျိုးသမီး
    - 女性[じょせい] の トイレ は 二階[にかい] です。: The women's toilet is on the second floor. | Toilet wanita di lantai dua. | အမျိုးသမီး အိမ်သာက ဒုတိယထပ်မှာပါ။
  なくなる:
    - to go missing; to run out | hilang; habis | ပျောက်တယ်; ကုန်တယ်
    - ここ に 置[お]いた かさ が なくなりました。: The umbrella I put here has gone. | Payung yang saya taruh di sini hilang. | ဒီမှာထားတဲ့ ထီး ပျောက်သွားပါတယ်။
  救急車:
    - ambulance | ambulans | လူနာတင်ယာဉ်
    - 人[ひと] が 倒[たお]れて います。 救急車[きゅうきゅうしゃ] を 呼[よ]んで！: Someone has collapsed. Call an ambulance! | Ada orang pingsan. Panggil ambulans! | လူ လဲနေတယ်။ လူနာတင်ယာဉ် ခေါ်ပါ။
  すると:
    - just then; thereupon | lalu; seketika itu | အဲဒီအခါ
    - ボタン を 押[お]しました。 すると、 ドア が 開[あ]きました。: I pressed the button, and thereupon the door opened. | Saya menekan tombol. Lalu pintu terbuka. | ခလုတ် နှိပ်လိုက်တယ်။ အဲဒီအခါ တံခါး ပွင့်သွားပါတယ်။
  見つける:
    - to find | menemukan | ရှာတွေ့တယ်
    - 駅[えき] の そば で 安[やす]い 店[みせ] を 見[み]つけました。: I found a cheap shop by the station. | Saya menemukan toko murah dekat stasiun. | ဘူတာနားမှာ ဈေးပေါတဲ့ဆိုင် ရှာတွေ့ပါတယ်။
  警官:
    - police officer | petugas polisi | ရဲသား
    - 交番[こうばん] の 前[まえ] に 警官[けいかん] が 立[た]って います。: An officer is standing outside the police box. | Petugas polisi berdiri di depan pos. | ရဲကင်းရှေ့မှာ ရဲသား ရပ်နေပါတယ်။
  騒ぐ:
    - to make a racket | membuat gaduh | ဆူညံတယ်
    - 夜中[よなか] に 廊下[ろうか] で 騒[さわ]がないで ください。: Don't make a racket in the corridor at night. | Jangan gaduh di lorong tengah malam. | ညဉ့်နက်မှာ စင်္ကြံမှာ မဆူညံပါနဲ့။
  表:
    - front side | sisi depan | မျက်နှာဘက်
    - 封筒[ふうとう] の 表[おもて] に 切手[きって] を 貼[は]ります。: Stick the stamp on the front of the envelope. | Tempel prangko di sisi depan amplop. | စာအိတ် မျက်နှာဘက်မှာ တံဆိပ်ခေါင်း ကပ်ပါတယ်။
  うっかり:
    - carelessly | karena lengah | အမှတ်တမဲ့
    - うっかり 塩[しお] と 砂糖[さとう] を 間違[まちが]えました。: I carelessly mixed up salt and sugar. | Karena lengah, garam dan gula tertukar. | အမှတ်တမဲ့ ဆားနဲ့ သကြား မှားသွားပါတယ်။
  気がつく:
    - to notice | menyadari | သတိထားမိတယ်
    - 変[へん] な におい に 気[き]がつきました。: I noticed a strange smell. | Saya menyadari ada bau aneh. | အနံ့ဆန်းကို သတိထားမိပါတယ်။
  理由:
    - reason | alasan | အကြောင်းပြချက်
    - 遅刻[ちこく] の 理由[りゆう] を 説明[せつめい]しました。: I explained my reason for being late. | Saya menjelaskan alasan terlambat. | နောက်ကျရတဲ့ အကြောင်းပြချက်ကို ရှင်းပြပါတယ်။
  ぶつかる:
    - to bump into | menabrak | တိုက်မိတယ်
    - 自転車[じてんしゃ] が 壁[かべ] に ぶつかりました。: The bicycle ran into a wall. | Sepeda menabrak dinding. | စက်ဘီးက နံရံကို တိုက်မိပါတယ်။
  免許:
    - licence | surat izin; SIM | လိုင်စင်
    - 去年[きょねん] バイク の 免許[めんきょ] を 取[と]りました。: I got my motorbike licence last year. | Tahun lalu saya mendapat SIM motor. | မနှစ်က ဆိုင်ကယ်လိုင်စင် ရခဲ့ပါတယ်။
  それで:
    - and so | karena itulah | အဲဒါနဲ့
    - 寝坊[ねぼう]しました。 それで、 タクシー で 来[き]ました。: I overslept, and so I came by taxi. | Saya kesiangan. Karena itulah naik taksi. | အိပ်ရာထ နောက်ကျတယ်။ အဲဒါနဲ့ တက္ကစီနဲ့ လာတာပါ။
  捕まえる:
    - to catch | menangkap | ဖမ်းတယ်
    - 逃[に]げた 犬[いぬ] を 公園[こうえん] で 捕[つか]まえました。: I caught the runaway dog in the park. | Saya menangkap anjing yang kabur di taman. | ထွက်ပြေးတဲ့ခွေးကို ပန်းခြံမှာ ဖမ်းမိပါတယ်။
  迷惑:
    - nuisance | gangguan | အနှောင့်အယှက်
    - 夜[よる] の ピアノ は 近所[きんじょ] の 迷惑[めいわく] に なります。: Piano at night is a nuisance to the neighbours. | Main piano malam hari mengganggu tetangga. | ညဘက် စန္ဒရားတီးတာ အိမ်နီးချင်းကို အနှောင့်အယှက် ဖြစ်ပါတယ်။
  鳴る:
    - to ring; to sound | berbunyi | မြည်တယ်
    - 授業[じゅぎょう] の 途中[とちゅう] で 電話[でんわ] が 鳴[な]りました。: A phone rang in the middle of class. | Telepon berbunyi di tengah pelajaran. | အတန်းချိန်အလယ်မှာ ဖုန်း မြည်ပါတယ်။
  辺:
    - vicinity | sekitar | အနီးတစ်ဝိုက်
    - この 辺[へん] に 交番[こうばん] は あります か。: Is there a police box around here? | Ada pos polisi di sekitar sini? | ဒီအနီးတစ်ဝိုက်မှာ ရဲကင်း ရှိလား။
  助ける:
    - to rescue | menolong | ကယ်တယ်
    - 池[いけ] に 落[お]ちた 子供[こども] を 助[たす]けました。: I rescued a child who fell in the pond. | Saya menolong anak yang jatuh ke kolam. | ကန်ထဲကျတဲ့ ကလေးကို ကယ်ခဲ့ပါတယ်။
kanji:
  夏:
    - summer | musim panas | နွေ
    - Under <one> hat I drag my <self> along on a <slow foot> all <summer>. | Di bawah <satu> topi, kuseret <diri> dengan <kaki lamban> sepanjang <musim panas>. | ဦးထုပ် <တစ်> လုံးဆောင်းပြီး <ကိုယ်တိုင်> <နှေးတဲ့ခြေ> နဲ့ လျှောက်ရတဲ့ <နွေ> ပါ။
  冬:
    - winter | musim dingin | ဆောင်း
    - A <slow foot> edges over the <ice> in <winter>. | <Kaki lamban> meniti <es> pada <musim dingin>. | <နှေးတဲ့ခြေ> နဲ့ <ရေခဲ> ပေါ် လျှောက်ရတာ <ဆောင်း> ပါ။
  英:
    - England | Inggris | အင်္ဂလန်
    - Perfect <grass> grows on the <centre> court in <England>. | <Rumput> rapi tumbuh di lapangan <pusat> di <Inggris>. | <ဗဟို> တင်းနစ်ကွင်းမှာ <မြက်> စိမ်းနေတာ <အင်္ဂလန်> ပါ။
  頭:
    - head | kepala | ခေါင်း
    - Balance a <bean> on top and you cannot move your <head>. | Taruh <kacang> di ubun-ubun, lalu jangan gerakkan <kepala>. | <ပဲ> စေ့ တင်ထားလို့ မလှုပ်ရဲတဲ့ <ခေါင်း> ပါ။
  弟:
    - younger brother | adik laki-laki | ညီ
    - Who would <mourn> a beetle's <feelers>, snapped by a <slash>? My <younger brother>. | Siapa yang <berkabung> karena <sungut> kumbang patah jadi <garis miring>? <Adik laki-laki> saya. | ပိုးကောင် <ဦးမှင်> ကျိုးပြီး <မျဉ်းစောင်း> ဖြစ်လို့ <ဝမ်းနည်းကြေကွဲ> နေတာ <ညီ> ပါ။
  姉:
    - elder sister | kakak perempuan | အစ်မ
    - The <woman> who leads me through the <market> is my <elder sister>. | <Perempuan> yang menuntunku di <pasar> adalah <kakak perempuan>. | <ဈေး> ထဲမှာ လက်ဆွဲခေါ်တဲ့ <မိန်းမ> က <အစ်မ> ပါ။
  借:
    - borrow | meminjam | ချေးယူ
    - That <person> took my book <long ago>, asking only to <borrow> it. | <Orang> itu membawa bukuku <dahulu>, katanya hanya <meminjam>. | အဲဒီ <လူ> က <ရှေးတုန်းက> စာအုပ် <ချေးယူ> သွားတာပါ။
  去:
    - gone | berlalu | ထွက်ခွာ
    - Only a <triangle> mark is left in the <soil>. The tent is <gone>. | Tinggal bekas <segitiga> di <tanah>. Masa berkemah sudah <berlalu>. | <မြေ> ပေါ်မှာ <တြိဂံ> တဲရာပဲ ချန်ပြီး <ထွက်ခွာ> သွားပါပြီ။
  堂:
    - hall | aula | ခန်းမ
    - For those they <esteem>, people heap up <soil> and raise a <hall>. | Untuk <menjunjung> tamu, warga menimbun <tanah> dan membangun <aula>. | <မြတ်နိုး> ရသူအတွက် <မြေ> ဖို့ပြီး <ခန်းမ> ဆောက်ပါတယ်။
grammar:
  passive-form:
    means: be done to (by someone) | di- (oleh seseorang) | …ခံရတယ်
    formation: u → aれる, る → られる, する → される, くる → こられる | u → aれる, る → られる, する → される, くる → こられる | u → aれる၊ る → られる၊ する → される၊ くる → こられる
    explain: The passive tells an event from the side of the person it happens to. The doer takes に. Verbs ending in う change it to われる. | Bentuk pasif bercerita dari sisi yang dikenai. Pelaku ditandai に, seperti “oleh”. Akhiran う menjadi われる. | ခံရသူဘက်ကနေ ပြောတာပါ။ ပြုလုပ်သူကို に နဲ့ ပြပါတယ်။ う နဲ့ဆုံးရင် われる ဖြစ်ပါတယ်။
    mistake:
      wrong: 母[はは] を 叱[しか]られました。 わたし が 遅[おそ]く 帰[かえ]った から です。
      right: 母[はは] に 叱[しか]られました。 わたし が 遅[おそ]く 帰[かえ]った から です。
      why: The one who scolds takes に. | Yang memarahi ditandai に. | ဆူသူကို に နဲ့ ပြပါ။
    neighbour:
      〜て もらう: Use this for a favour you wanted. | Ini untuk bantuan yang diinginkan. | ကိုယ်လိုချင်တဲ့ အကူအညီဆို ဒါကို သုံးပါ။
    slip: verb-group
    examples:
      - 森[もり] さん に <褒[ほ]められました>。: I was praised by Ms Mori. | Saya dipuji Bu Mori. | မိုရိဆန်း ချီးကျူးတာ ခံရပါတယ်။
      - 朝[あさ] 五時[ごじ] に ねこ に <起[お]こされました>。: I was woken by the cat at five. | Saya dibangunkan kucing pukul lima. | မနက် ငါးနာရီမှာ ကြောင်နှိုးတာ ခံရပါတယ်။
      - 先輩[せんぱい] に パーティー に <招待[しょうたい]されました>。: I was invited to a party by my senior. | Saya diundang senior ke pesta. | စီနီယာက ပါတီကို ဖိတ်တာ ခံရပါတယ်။
    exercises:
      - choose:
          わたし は 先生[せんせい] <に> 呼[よ]ばれました。: I was called by the teacher. | Saya dipanggil guru. | ဆရာခေါ်တာ ခံရပါတယ်။
        wrong:
          を: The doer takes に. | Pelaku ditandai に. | ပြုလုပ်သူကို に နဲ့ ပြပါ။
          で: で marks a place or tool. | で untuk tempat atau alat. | で က နေရာ၊ ကိရိယာပါ။
      - choose:
          兄[あに] は 犬[いぬ] に <かまれました>。: My brother was bitten by a dog. | Kakak saya digigit anjing. | အစ်ကို ခွေးကိုက်ခံရပါတယ်။
        wrong:
          かみました: That is active. | Itu bentuk aktif. | အဲဒါက ကိုယ်က ကိုက်တာပါ။
          かめました: That means “could bite”. | Itu “bisa menggigit”. | အဲဒါက “ကိုက်နိုင်” ပါ။
      - type:
          友達[ともだち] に <笑[わら]われました>。: I was laughed at by my friends. | Saya ditertawakan teman. | သူငယ်ချင်းတွေ ရယ်တာ ခံရပါတယ်။
        from: 笑[わら]う
        also: わらわれた
        why: う becomes われる. | う menjadi われる. | う က われる ဖြစ်ပါတယ်။
      - spot:
          運転手[うんてんしゅ] に <注意[ちゅうい]されました>。: I was warned by the driver. | Saya ditegur sopir. | ယာဉ်မောင်း သတိပေးတာ ခံရပါတယ်။
        error: 注意[ちゅうい]しました
        why: You received the warning, so use される. | Anda yang ditegur, jadi pakai される. | ကိုယ်က ခံရသူမို့ される သုံးပါ။
  passive-of-trouble:
    means: have something done to what is yours | milik saya di-… orang (merugikan) | ကိုယ့်ဟာကို …ခံရတယ်
    formation: doer + に + thing + を + passive | pelaku + に + benda + を + pasif | ပြုလုပ်သူ + に + ပစ္စည်း + を + ခံရပုံစံ
    explain: When your belongings or body suffer, you stay the subject and the thing keeps を. The sentence shows that you were troubled. | Berbeda dari “dompet saya dicuri”, subjeknya tetap saya dan bendanya memakai を. Kalimat ini menunjukkan kerugian. | ကိုယ့်ပစ္စည်း ထိခိုက်ရင် ကိုယ်က ကတ္တားဖြစ်ပြီး ပစ္စည်းမှာ を လိုက်ပါတယ်။ နစ်နာကြောင်း ပြပါတယ်။
    mistake:
      wrong: わたし は 財布[さいふ] に 盗[ぬす]まれました。
      right: わたし は 財布[さいふ] を 盗[ぬす]まれました。
      why: に would make the wallet the thief. | に menjadikan dompet pelakunya. | に ဆို ပိုက်ဆံအိတ်က သူခိုး ဖြစ်သွားပါတယ်။
    neighbour:
      〜て くれる: This shows thanks instead of trouble. | Ini menunjukkan terima kasih. | ဒါက ကျေးဇူးတင်ကြောင်း ပြပါတယ်။
    examples:
      - 電車[でんしゃ] で 誰[だれ]か に 足[あし] <を 踏[ふ]まれました>。: Someone stepped on my foot on the train. | Kaki saya diinjak orang di kereta. | ရထားပေါ်မှာ ခြေထောက် အနင်းခံရပါတယ်။
      - 妹[いもうと] に ケーキ <を 食[た]べられました>。: My sister ate my cake. | Kue saya dimakan adik. | ကိတ်မုန့်ကို ညီမ စားသွားတာ ခံရပါတယ်။
      - 駅[えき] で かばん <を 盗[ぬす]まれました>。: I had my bag stolen at the station. | Tas saya dicuri di stasiun. | ဘူတာမှာ အိတ် အခိုးခံရပါတယ်။
    exercises:
      - choose:
          わたし は 弟[おとうと] に カメラ <を> 壊[こわ]されました。: My brother broke my camera. | Kamera saya dirusak adik. | ကင်မရာကို ညီ ဖျက်ဆီးတာ ခံရပါတယ်။
        wrong:
          に: The camera is not the doer. | Kamera bukan pelaku. | ကင်မရာက လုပ်သူ မဟုတ်ပါဘူး။
          で: The camera is not a tool here. | Kamera bukan alat di sini. | ကင်မရာက ကိရိယာ မဟုတ်ပါဘူး။
      - choose:
          母[はは] に 漫画[まんが] を <捨[す]てられました>。: Mum threw out my comics, to my dismay. | Sayang, komik saya dibuang Ibu. | ကာတွန်းစာအုပ်ကို အမေ လွှင့်ပစ်တာ ခံရပါတယ်။
        wrong:
          捨[す]てました: That makes you the doer. | Itu berarti Anda yang membuang. | အဲဒါက ကိုယ်ပစ်တာပါ။
          捨[す]てて もらいました: That is a welcome favour. | Itu bantuan yang diinginkan. | အဲဒါက ကူညီခိုင်းတာပါ။
      - type:
          子供[こども] に 服[ふく] を <汚[よご]されました>。: A child got my clothes dirty. | Baju saya dikotori anak. | အဝတ်ကို ကလေး ပေအောင်လုပ်တာ ခံရပါတယ်။
        from: 汚[よご]す
        also: よごされた
        why: す becomes される. | す menjadi される. | す က される ဖြစ်ပါတယ်။
      - spot:
          わたし は 姉[あね] <に> 手紙[てがみ] を 読[よ]まれました。: My sister read my letter. | Surat saya dibaca kakak. | စာကို အစ်မ ဖတ်တာ ခံရပါတယ်။
        error: を
        why: The doer takes に. | Pelaku ditandai に. | ပြုလုပ်သူကို に နဲ့ ပြပါ။
  noni:
    means: even though | padahal | …ရဲ့သားနဲ့
    formation: plain form (noun, な-adjective + な) + のに | bentuk biasa (benda, sifat な + な) + のに | ရိုးရိုးပုံစံ (နာမ်၊ な နာမဝိသေသန + な) + のに
    explain: The result is not what you expected, and you feel surprise or frustration. A request cannot follow のに. | Hasilnya di luar harapan, dan Anda heran atau kecewa. のに tidak diikuti permintaan. | မျှော်လင့်သလို မဖြစ်လို့ အံ့ဩတာ၊ မကျေနပ်တာပါ။ နောက်မှာ တောင်းဆိုချက် မလိုက်ရပါဘူး။
    mistake:
      wrong: 日曜日[にちようび] だ のに、 仕事[しごと] です。
      right: 日曜日[にちようび] な のに、 仕事[しごと] です。
      why: だ becomes な. | だ menjadi な. | だ က な ဖြစ်ပါတယ်။
    neighbour:
      〜ても: This also covers things that may not happen. | Ini juga untuk pengandaian. | ဒါက မဖြစ်သေးတာအတွက်လည်း ရပါတယ်။
    examples:
      - かぎ を かけた <のに>、 盗[ぬす]まれました。: It was stolen even though I locked it. | Dicuri, padahal sudah saya kunci. | သော့ခတ်ထားရဲ့သားနဲ့ အခိုးခံရပါတယ်။
      - 冬[ふゆ] な <のに>、 暖[あたた]かい です ね。: It's warm even though it's winter. | Hangat, ya, padahal musim dingin. | ဆောင်းဖြစ်ရဲ့သားနဲ့ နွေးတယ်နော်။
      - 眠[ねむ]い <のに>、 眠[ねむ]れません。: I can't sleep even though I'm sleepy. | Saya tak bisa tidur, padahal mengantuk. | အိပ်ချင်ရဲ့သားနဲ့ အိပ်မပျော်ပါဘူး။
    exercises:
      - choose:
          くすり を 飲[の]んだ <のに>、 治[なお]りません。: I'm no better even though I took medicine. | Belum sembuh, padahal sudah minum obat. | ဆေးသောက်ရဲ့သားနဲ့ မပျောက်ပါဘူး။
        wrong:
          ので: That means “because”. | Itu “karena”. | အဲဒါက “လို့” ပါ။
          ため: That gives a cause. | Itu menyatakan sebab. | အဲဒါက “ကြောင့်” ပါ။
      - choose:
          彼[かれ] は 暇[ひま] <な> のに、 手伝[てつだ]いません。: He won't help even though he's free. | Dia tidak membantu, padahal senggang. | သူ အားရဲ့သားနဲ့ မကူပါဘူး။
        wrong:
          だ: だ becomes な. | だ menjadi な. | だ က な ဖြစ်ပါတယ်။
          で: のに needs な. | のに perlu な. | のに မှာ な လိုပါတယ်။
      - type:
          <約束[やくそく]した> のに、 来[き]ませんでした。: He didn't come even though he had promised. | Dia tidak datang, padahal sudah berjanji. | ကတိပေးခဲ့ရဲ့သားနဲ့ မလာပါဘူး။
        from: 約束[やくそく]する
        also: やくそくしていた
        why: The promise came first, so use the past. | Janjinya lebih dulu, jadi pakai lampau. | ကတိက အရင်မို့ အတိတ် သုံးပါ။
      - spot:
          この 店[みせ] は <高[たか]い> のに、 まずい です。: The food here is bad even though it's dear. | Makanan di sini tak enak, padahal mahal. | ဒီဆိုင်က ဈေးကြီးရဲ့သားနဲ့ မကောင်းပါဘူး။
        error: 高[たか]い な
        why: い-adjectives take no な. | Kata sifat い tanpa な. | い နောက်မှာ な မလိုပါဘူး။
  clause-no-o:
    means: forget (see, know) an action | lupa (melihat, tahu) suatu tindakan | …ဖို့ မေ့တယ်; …တာကို မြင်တယ်
    formation: plain verb + の を + verb | kata kerja biasa + の を + kata kerja | ရိုးရိုးကြိယာ + の を + ကြိယာ
    explain: の turns an action into the object of a verb such as forget, see or know. For something you forgot to do, use the dictionary form. | の menjadikan tindakan objek dari lupa, melihat, atau tahu. Untuk hal yang lupa dilakukan, pakai bentuk kamus. | の を က “တာကို” နဲ့ တူပါတယ်။ လုပ်ဖို့ မေ့တာဆိုရင် အဘိဓာန်ပုံစံ သုံးပါ။
    mistake:
      wrong: 電話[でんわ]する を 忘[わす]れました。
      right: 電話[でんわ]する の を 忘[わす]れました。
      why: A verb needs の before を. | Kata kerja perlu の sebelum を. | を ရှေ့မှာ の လိုပါတယ်။
    neighbour:
      〜のが 好[す]き: Likes take が instead. | Kesukaan memakai が. | ကြိုက်တာဆို が သုံးပါတယ်။
    examples:
      - 窓[まど] を 閉[し]める <の を> 忘[わす]れました。: I forgot to shut the window. | Saya lupa menutup jendela. | ပြတင်းပေါက် ပိတ်ဖို့ မေ့သွားပါတယ်။
      - 男[おとこ] が 逃[に]げる <の を> 見[み]ました。: I saw a man run away. | Saya melihat pria kabur. | လူတစ်ယောက် ပြေးတာကို မြင်ပါတယ်။
      - 店[みせ] が できた <の を> 知[し]って います か。: Did you know a shop has opened? | Tahukah Anda ada toko baru buka? | ဆိုင်ဖွင့်တာကို သိလား။
    exercises:
      - choose:
          卵焼[たまごや]き に 塩[しお] を <入[い]れる> の を 忘[わす]れました。: I forgot to put salt in the omelette. | Saya lupa memberi garam pada telur dadar. | ကြက်ဥလိပ်ထဲ ဆားထည့်ဖို့ မေ့သွားပါတယ်။
        wrong:
          入[い]れた: That means you did put it in. | Itu berarti sudah diberi. | အဲဒါက ထည့်ပြီးသားပါ။
          入[い]れて: の can't follow て. | の tidak mengikuti て. | て နောက်မှာ の မရပါဘူး။
      - choose:
          雨[あめ] が やむ <の を> 待[ま]ちましょう。: Let's wait for the rain to stop. | Mari menunggu hujan reda. | မိုးတိတ်တာကို စောင့်ရအောင်။
        wrong:
          を: の is missing. | Kurang の. | の ကျန်နေပါတယ်။
          の が: What you wait for takes を. | Yang ditunggu memakai を. | စောင့်တဲ့အရာမှာ を လိုက်ပါတယ်။
      - order:
          <名前[なまえ] を / 書[か]く / の を / 忘[わす]れました>。: I forgot to write my name. | Saya lupa menulis nama. | နာမည်ရေးဖို့ မေ့သွားပါတယ်။
      - spot:
          ごみ を <出[だ]す の> を 忘[わす]れないで ください。: Don't forget to put out the rubbish. | Jangan lupa mengeluarkan sampah. | အမှိုက်ထုတ်ဖို့ မမေ့ပါနဲ့။
        error: 出[だ]す
        why: の makes the verb a noun. | の membendakan kata kerja. | の က ကြိယာကို နာမ်ဖြစ်စေပါတယ်။
  no-wa-desu:
    means: the one (time, place) that … is | yang … adalah | …တာက …ပါ
    formation: plain form + の は + key fact + です | bentuk biasa + の は + info utama + です | ရိုးရိုးပုံစံ + の は + အဓိကအချက် + です
    explain: Put what is already known before の は and the new fact last. の can stand for a person, thing, time or place. | Hal yang sudah diketahui ada sebelum の は, info baru di akhir. の bisa mewakili orang, benda, waktu, atau tempat. | သိပြီးသားကို の は ရှေ့မှာ၊ အချက်သစ်ကို နောက်ဆုံးမှာ ထားပါ။ “တာက” နဲ့ တူပါတယ်။
    mistake:
      wrong: なくした は 財布[さいふ] です。
      right: なくした の は 財布[さいふ] です。
      why: A verb needs の before は. | Kata kerja perlu の sebelum は. | は ရှေ့မှာ の လိုပါတယ်။
    neighbour:
      〜のを: This makes the clause an object. | Ini menjadikan klausa objek. | ဒါက ကံ ဖြစ်စေပါတယ်။
    examples:
      - 財布[さいふ] を 拾[ひろ]った <の は> ケン さん です。: It was Ken who picked up the wallet. | Yang memungut dompet adalah Ken. | ပိုက်ဆံအိတ် ကောက်ရတာက ကဲန်ပါ။
      - 最後[さいご] に 使[つか]った <の は> 昨日[きのう] です。: It was yesterday that I last used it. | Terakhir saya memakainya kemarin. | နောက်ဆုံးသုံးခဲ့တာက မနေ့ကပါ။
      - 一番[いちばん] 大切[たいせつ] な <の は> パスポート です。: What matters most is the passport. | Yang terpenting adalah paspor. | အရေးအကြီးဆုံးက နိုင်ငံကူးလက်မှတ်ပါ။
    exercises:
      - choose:
          わたし が 生[う]まれた <の> は バンドン です。: The place I was born is Bandung. | Tempat saya lahir adalah Bandung. | ကျွန်မ မွေးတာက ဘန်ဒေါင်းမှာပါ။
        wrong:
          こと: こと can't stand for a place. | こと tidak mewakili tempat. | こと က နေရာကို မညွှန်းပါဘူး။
          もの: もの is an object. | もの berarti benda. | もの က ပစ္စည်းပါ။
      - choose:
          今[いま] 必要[ひつよう] <な> の は 時間[じかん] です。: What I need now is time. | Yang perlu sekarang adalah waktu. | အခု လိုအပ်တာက အချိန်ပါ။
        wrong:
          だ: だ becomes な before の. | だ menjadi な sebelum の. | の ရှေ့မှာ な ဖြစ်ပါတယ်။
          に: に makes an adverb. | に membentuk keterangan. | に က ကြိယာဝိသေသန ဖြစ်စေပါတယ်။
      - order:
          <警察[けいさつ] を / 呼[よ]んだ / の は / 姉[あね] です>。: It was my sister who called the police. | Yang memanggil polisi adalah kakak saya. | ရဲခေါ်တာက အစ်မပါ။
      - spot:
          皿[さら] を <割[わ]った> の は 僕[ぼく] です。: It was I who broke the plate. | Yang memecahkan piring adalah saya. | ပန်းကန်ခွဲမိတာက ကျွန်တော်ပါ။
        error: 割[わ]って
        why: Use a plain form before の. | Pakai bentuk biasa sebelum の. | の ရှေ့မှာ ရိုးရိုးပုံစံ သုံးပါ။
  you-to-suru:
    means: try to; be about to | hendak; berusaha | …မလို့ လုပ်တယ်
    formation: volitional form + と する | bentuk ajakan + と する | ဆန္ဒပြပုံစံ + と する
    explain: This catches the moment just before an action, or an attempt at it. Often something gets in the way. | Pola ini menunjukkan saat tepat sebelum bertindak, atau usahanya. Sering ada yang menghalangi. | မလုပ်ခင်လေး အချိန် ဒါမှမဟုတ် ကြိုးစားတာကို ပြပါတယ်။ အနှောင့်အယှက် ပေါ်လာတတ်ပါတယ်။
    mistake:
      wrong: 寝[ね]ます と した 時[とき]、 電話[でんわ] が 来[き]ました。
      right: 寝[ね]よう と した 時[とき]、 電話[でんわ] が 来[き]ました。
      why: Use the volitional form. | Pakai bentuk ajakan. | ဆန္ဒပြပုံစံ သုံးပါ။
    neighbour:
      〜て みる: With this you really do it, to see how it is. | Ini benar-benar dilakukan untuk mencoba. | ဒါက တကယ် လုပ်ကြည့်တာပါ။
    examples:
      - お金[かね] を <払[はら]おう と したら>、 財布[さいふ] が ありませんでした。: When I went to pay, I had no wallet. | Saat hendak membayar, dompet tidak ada. | ပိုက်ဆံရှင်းမလို့ လုပ်တော့ ပိုက်ဆံအိတ် မရှိပါဘူး။
      - 泥棒[どろぼう] は 窓[まど] から <逃[に]げよう と しました>。: The thief tried to flee by the window. | Pencuri berusaha kabur lewat jendela. | သူခိုးက ပြတင်းပေါက်ကနေ ပြေးမလို့ လုပ်ပါတယ်။
      - モチ が 箱[はこ] に <入[はい]ろう と して> います。: Mochi is trying to get into a box. | Mochi sedang berusaha masuk kotak. | မိုချီ ဘူးထဲ ဝင်မလို့ လုပ်နေပါတယ်။
    exercises:
      - choose:
          バス に <乗[の]ろう> と した 時[とき]、 ドア が 閉[し]まりました。: As I was about to board, the bus door shut. | Saat hendak naik bus, pintunya menutup. | ဘတ်စ်ကား တက်မလို့လုပ်တုန်း တံခါး ပိတ်သွားပါတယ်။
        wrong:
          乗[の]って: Use the volitional form. | Pakai bentuk ajakan. | ဆန္ဒပြပုံစံ သုံးပါ။
          乗[の]れ: That is a command. | Itu perintah. | အဲဒါက အမိန့်ပါ။
      - choose:
          瓶[びん] を 開[あ]けよう <と> しました が、 だめ でした。: I tried to open the jar but failed. | Saya berusaha membuka botol, tetapi gagal. | ပုလင်းဖွင့်ဖို့ ကြိုးစားပေမဲ့ မရပါဘူး။
        wrong:
          を: The link is と. | Penghubungnya と. | と နဲ့ ဆက်ရပါတယ်။
          が: が can't link these. | が tidak bisa menghubungkannya. | が နဲ့ ဆက်လို့ မရပါဘူး။
      - type:
          <立[た]とう> と して、 転[ころ]びました。: He tried to stand and fell. | Ia hendak berdiri lalu jatuh. | မတ်တတ်ရပ်မလို့လုပ်ရင်း လဲပါတယ်။
        from: 立[た]つ
        why: つ becomes とう. | つ menjadi とう. | つ က とう ဖြစ်ပါတယ်။
      - spot:
          <出[で]かけよう> と したら、 雨[あめ] が 降[ふ]って きました。: Just as I was going out, it started to rain. | Saat hendak pergi, hujan turun. | အပြင်ထွက်မလို့လုပ်တော့ မိုးရွာပါတယ်။
        error: 出[で]かけて
        why: Use the volitional form. | Pakai bentuk ajakan. | ဆန္ဒပြပုံစံ သုံးပါ။
  hazu:
    means: should be (I have reason to expect) | seharusnya (menurut perkiraan) | …ရမှာပါ (မျှော်လင့်ချက်)
    formation: plain form (noun + の, な-adjective + な) + はず です | bentuk biasa (benda + の, sifat な + な) + はず です | ရိုးရိုးပုံစံ (နာမ် + の၊ な နာမဝိသေသန + な) + はず です
    explain: You have good grounds to expect that something is true. It is not the “should” of advice or duty. | Anda punya dasar kuat untuk menduga. Ini bukan “seharusnya” untuk nasihat atau kewajiban. | ခိုင်လုံတဲ့ အကြောင်းရှိလို့ ဒီလိုဖြစ်ရမယ်လို့ ယူဆတာပါ။ တာဝန်ကို ပြောတာ မဟုတ်ပါဘူး။
    mistake:
      wrong: 今日[きょう] は 休[やす]み だ はず です。
      right: 今日[きょう] は 休[やす]み の はず です。
      why: A noun joins with の. | Kata benda disambung の. | နာမ်ကို の နဲ့ ဆက်ပါ။
    neighbour:
      〜かもしれない: This is a mere possibility. | Ini hanya kemungkinan. | ဒါက ဖြစ်နိုင်ခြေပဲ ရှိတာပါ။
    examples:
      - かぎ は かばん の 中[なか] に ある <はず です>。: The key should be in my bag. | Kuncinya seharusnya ada di tas. | သော့က အိတ်ထဲမှာ ရှိရမှာပါ။
      - 昨日[きのう] 送[おく]った から、 今日[きょう] 届[とど]く <はず です>。: I sent it yesterday, so it should arrive today. | Dikirim kemarin, jadi seharusnya tiba hari ini. | မနေ့က ပို့ထားလို့ ဒီနေ့ ရောက်ရမှာပါ။
      - 電気[でんき] は 消[け]した <はず です> が。: I'm sure I turned off the light. | Seharusnya lampu sudah saya matikan. | မီး ပိတ်ခဲ့တာ သေချာပါတယ်။
    exercises:
      - choose:
          アニ さん は 今夜[こんや] 夜勤[やきん] <の> はず です。: Ani should be on night shift tonight. | Malam ini seharusnya Ani kebagian sif malam. | အာနီ ဒီည ညဆိုင်း ဖြစ်ရမှာပါ။
        wrong:
          だ: だ can't precede はず. | だ tidak bisa sebelum はず. | はず ရှေ့မှာ だ မရပါဘူး။
          に: A noun joins with の. | Kata benda disambung の. | နာမ်ကို の နဲ့ ဆက်ပါ။
      - choose:
          修理[しゅうり]した から、 もう 動[うご]く <はず> です。: I fixed it, so it should work now. | Sudah saya perbaiki, jadi seharusnya jalan. | ပြင်ပြီးပြီမို့ အလုပ်လုပ်ရမှာပါ။
        wrong:
          つもり: That is an intention. | Itu niat. | အဲဒါက ရည်ရွယ်ချက်ပါ။
          ため: That is a cause or aim. | Itu sebab atau tujuan. | အဲဒါက အကြောင်းရင်းပါ။
      - type:
          彼[かれ] は 旅行[りょこう] に 行[い]った から、 うち に <いない> はず です。: He's away, so he shouldn't be at home. | Dia bepergian, jadi seharusnya tidak di rumah. | သူ ခရီးသွားလို့ အိမ်မှာ မရှိလောက်ပါဘူး။
        from: いる
        why: Use the plain negative. | Pakai negatif biasa. | ရိုးရိုးအငြင်း သုံးပါ။
      - spot:
          先生[せんせい] は もうすぐ <来[く]る> はず です。: The teacher should be here soon. | Guru seharusnya segera datang. | ဆရာ မကြာခင် ရောက်ရမှာပါ။
        error: 来[き]ます
        why: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
passages:
  police-leaflet:
    title: From the police box | Dari pos polisi | ရဲကင်းက အသိပေးစာ
    lines:
      - ¶ 先月[せんげつ]、 この 辺[へん] で 自転車[じてんしゃ] が 十台[じゅうだい] 盗[ぬす]まれました。: Ten bicycles were stolen in this area last month. | Bulan lalu sepuluh sepeda dicuri di sekitar sini. | ပြီးခဲ့တဲ့လက ဒီအနီးမှာ စက်ဘီး ဆယ်စီး အခိုးခံရပါတယ်။
      - 一番[いちばん] 多[おお]かった の は、 駅[えき] の 前[まえ] で は なくて、 スーパー の 裏[うら] です。: The most thefts were not in front of the station but behind the supermarket. | Terbanyak bukan di depan stasiun, tetapi di belakang swalayan. | အများဆုံးက ဘူတာရှေ့ မဟုတ်ဘဲ စူပါမားကတ် နောက်မှာပါ။
      - ほとんど の 人[ひと] が、 かぎ を かける の を うっかり 忘[わす]れて いました。: Most owners had carelessly forgotten to lock up. | Hampir semua pemilik lengah dan lupa mengunci. | အများစုက အမှတ်တမဲ့ သော့ခတ်ဖို့ မေ့ခဲ့ကြပါတယ်။
      - ¶ 怪[あや]しい 人[ひと] を 見[み]つけて も、 自分[じぶん] で 捕[つか]まえよう と しないで ください。: If you spot someone suspicious, don't try to catch them yourself. | Jika melihat orang mencurigakan, jangan coba menangkap sendiri. | မသင်္ကာသူကို တွေ့ရင်လည်း ကိုယ်တိုင်ဖမ်းဖို့ မကြိုးစားပါနဲ့။
      - 安全[あんぜん] な 場所[ばしょ] から、 すぐ 警察[けいさつ] に 電話[でんわ]して ください。: Phone the police at once from a safe place. | Segera telepon polisi dari tempat aman. | လုံခြုံတဲ့နေရာကနေ ရဲကို ချက်ချင်း ဖုန်းဆက်ပါ။
    questions:
      - ask: Where were most bicycles stolen? | Di mana sepeda paling banyak dicuri? | စက်ဘီး ဘယ်မှာ အများဆုံး ပျောက်သလဲ။
        right: スーパー の 裏[うら]
        wrong:
          - 駅[えき] の 前[まえ]
          - 駅[えき] の 裏[うら]
        evidence: 2
      - ask: What had most owners done? | Apa yang dilakukan kebanyakan pemilik? | ပိုင်ရှင်အများစု ဘာလုပ်ခဲ့သလဲ။
        right: かぎ を かけなかった。
        wrong:
          - かぎ を 落[お]とした。
          - かぎ を 貸[か]した。
        evidence: 3
  ken-late:
    title: A good reason | Alasan yang bagus | အကြောင်းပြချက်ကောင်း
    lines:
      - ¶ 今朝[けさ]、 道[みち] を 渡[わた]ろう と した 時[とき]、 大[おお]きい 音[おと] が して びっくりした。: This morning, as I was about to cross the road, a loud noise startled me. | Tadi pagi saat hendak menyeberang, aku kaget oleh bunyi keras. | ဒီမနက် လမ်းကူးမလို့လုပ်တုန်း အသံကျယ်ကြီးကြောင့် လန့်သွားတယ်။
      - 自転車[じてんしゃ] が 木[き] に ぶつかって、 女性[じょせい] が 倒[たお]れて いた。: A bicycle had hit a tree and a woman lay on the ground. | Sepeda menabrak pohon dan seorang wanita tergeletak. | စက်ဘီးက သစ်ပင်ကိုတိုက်ပြီး အမျိုးသမီးတစ်ဦး လဲနေတယ်။
      - 僕[ぼく] は 携帯電話[けいたいでんわ] で 救急車[きゅうきゅうしゃ] を 呼[よ]んで、 警官[けいかん] に 褒[ほ]められた。: I called an ambulance on my mobile and an officer praised me. | Aku memanggil ambulans dengan ponsel dan dipuji polisi. | ဖုန်းနဲ့ လူနာတင်ယာဉ် ခေါ်ပေးလို့ ရဲက ချီးကျူးတယ်။
      - ¶ それで 授業[じゅぎょう] に 遅刻[ちこく]した。 人[ひと] を 助[たす]けた のに、 先生[せんせい] に 叱[しか]られた。: So I was late for class, and got scolded though I had helped someone. | Karena itu aku terlambat kuliah. Aku dimarahi dosen, padahal menolong orang. | အဲဒါနဲ့ အတန်းနောက်ကျတယ်။ လူကယ်ရဲ့သားနဲ့ ဆရာ့အဆူခံရတယ်။
      - 「ケン くん、 先週[せんしゅう] も 同[おな]じ 理由[りゆう] だった よ。」 でも、 今日[きょう] は ほんとう な んだ。: “Ken, you gave the same reason last week.” But today it's true. | “Ken, minggu lalu alasanmu sama.” Tapi hari ini sungguhan. | “ကဲန်၊ ပြီးခဲ့တဲ့အပတ်ကလည်း ဒီအကြောင်းပြချက်ပဲနော်” တဲ့။ ဒီနေ့တော့ တကယ်ပါ။
    questions:
      - ask: Who praised Ken? | Siapa yang memuji Ken? | ကဲန်ကို ဘယ်သူ ချီးကျူးသလဲ။
        right: 警官[けいかん]
        wrong:
          - 先生[せんせい]
          - 女性[じょせい]
        evidence: 3
      - ask: Why didn't the teacher believe him? | Mengapa dosen tidak percaya? | ဆရာ ဘာလို့ မယုံတာလဲ။
        right: 前[まえ] も 同[おな]じ 話[はなし] を した から
        wrong:
          - 電話[でんわ] を しなかった から
          - 理由[りゆう] を 言[い]わなかった から
        evidence: 5
dialogues:
  missing-bicycle:
    title: My bicycle has gone | Sepeda saya hilang | စက်ဘီး ပျောက်သွားပြီ
    scene: counter
    lines:
      - (ani) すみません、 自転車[じてんしゃ] を 盗[ぬす]まれた んです。: Excuse me, my bicycle has been stolen. | Permisi, sepeda saya dicuri. | တစ်ဆိတ်၊ စက်ဘီး အခိုးခံရလို့ပါ။
      - (man) 気[き]がついた の は いつ です か。: When did you notice? | Kapan Anda menyadarinya? | သတိထားမိတာက ဘယ်တုန်းကလဲ။
      - (ani) 六時[ろくじ] です。 朝[あさ] 八時[はちじ] に 駅[えき] に 止[と]めた はず な のに、 ない んです。: At six. I'm sure I parked it at the station at eight this morning, but it's gone. | Pukul enam. Seharusnya saya parkir di stasiun pukul delapan pagi, tapi tidak ada. | ခြောက်နာရီပါ။ မနက် ရှစ်နာရီက ဘူတာမှာ ထားခဲ့တာ သေချာရဲ့သားနဲ့ မရှိတော့ဘူး။
      - (man) 赤[あか]い 自転車[じてんしゃ] です か。 朝[あさ] から コンビニ の 前[まえ] に ある と 連絡[れんらく] が ありました よ。: Is it red? We had a call that one has been outside the convenience store since morning. | Sepeda merah? Ada laporan sejak pagi ada di depan minimarket. | အနီရောင်လား။ မနက်ကတည်းက ကွန်ဗီးနီးယန့်စ်ဆိုင်ရှေ့မှာ ရှိတယ်လို့ အကြောင်းကြားထားတယ်။
      - (ani) あっ！ パン を 買[か]って、 そのまま 歩[ある]いて 駅[えき] へ 行[い]きました。: Oh! I bought bread and then just walked on to the station. | Ah! Saya beli roti lalu langsung berjalan kaki ke stasiun. | ဟာ။ ပေါင်မုန့်ဝယ်ပြီး ဒီအတိုင်း ဘူတာကို လျှောက်သွားမိတာ။
      - (man) 泥棒[どろぼう] じゃなくて、 大[おお]きい 忘[わす]れ物[もの] でした ね。: No thief, then, just a large item left behind. | Bukan pencuri, hanya barang besar yang tertinggal. | သူခိုး မဟုတ်ဘဲ မေ့ကျန်ပစ္စည်း အကြီးကြီးပေါ့။
    questions:
      - ask: When did Ani notice? | Kapan Ani menyadarinya? | အာနီ ဘယ်အချိန် သတိထားမိသလဲ။
        right: 六時[ろくじ]
        wrong:
          - 八時[はちじ]
          - 七時[しちじ]
        evidence: 3
      - ask: Where is the bicycle? | Di mana sepedanya? | စက်ဘီး ဘယ်မှာလဲ။
        right: コンビニ の 前[まえ]
        wrong:
          - 駅[えき] の 前[まえ]
          - 交番[こうばん] の 前[まえ]
        evidence: 4
  fish-thief:
    title: The fish thief | Pencuri ikan | ငါးသူခိုး
    scene: home
    lines:
      - (ono) ミン さん、 そんな 顔[かお] を して、 どう した の。: Min, why such a face? | Min, kenapa wajahmu begitu? | ကိုမင်းရေ၊ အဲဒီလိုမျက်နှာနဲ့ ဘာဖြစ်တာလဲ။
      - (min) 石川[いしかわ] さん に もらった 魚[さかな] が なくなった んです。: The fish Mr Ishikawa gave me has gone. | Ikan dari Pak Ishikawa hilang. | အီရှိကာဝါဆန်း ပေးတဲ့ငါး ပျောက်သွားလို့ပါ။
      - (ono) どこ に 置[お]いた の。: Where did you put it? | Ditaruh di mana? | ဘယ်မှာ ထားတာလဲ။
      - (min) 冷蔵庫[れいぞうこ] に 入[い]れよう と したら、 電話[でんわ] が 鳴[な]った ので、 玄関[げんかん] に 置[お]きました。: I was about to put it in the fridge when the phone rang, so I left it in the entrance. | Saat hendak dimasukkan ke kulkas, telepon berbunyi, jadi saya taruh di pintu masuk. | ရေခဲသေတ္တာထဲ ထည့်မလို့လုပ်တုန်း ဖုန်းမြည်လို့ အိမ်ဝမှာ ထားလိုက်တယ်။
      - (ono) あら。 それで モチ が 晩[ばん]ご飯[はん] を 食[た]べなかった の ね。: Oh dear. So that's why Mochi didn't eat any supper. | Aduh. Pantas Mochi tidak makan malam. | အို။ အဲဒါကြောင့် မိုချီ ညစာ မစားတာကိုး။
      - (min) 泥棒[どろぼう] が 見[み]つかりました ね。 警察[けいさつ] は 呼[よ]びません よ。: The thief is found. I won't call the police. | Pencurinya ketemu. Saya tidak akan panggil polisi. | သူခိုး တွေ့ပြီနော်။ ရဲတော့ မခေါ်ပါဘူး။
    questions:
      - ask: Where did Min leave the fish? | Di mana Min menaruh ikan? | ကိုမင်းက ငါးကို ဘယ်မှာ ထားသလဲ။
        right: 玄関[げんかん]
        wrong:
          - 冷蔵庫[れいぞうこ]
          - 台所[だいどころ]
        evidence: 4
      - ask: Who probably took it? | Siapa yang mungkin mengambilnya? | ဘယ်သူ ယူသွားပုံရသလဲ။
        right: モチ
        wrong:
          - 小野[おの] さん
          - 石川[いしかわ] さん
        evidence: 5
checked: 間[あいだ] 開[あ]きました 表[おもて] 入[はい]ろう 七時[しちじ]
