words:
  食事:
    - a meal; dining | waktu makan; santapan | အစာစားခြင်း
    - 食事[しょくじ] の 前[まえ] に 薬[くすり] を 飲[の]みます。: I take my medicine before meals. | Saya minum obat sebelum makan. | အစာမစားခင် ဆေးသောက်ပါတယ်။
  起こす:
    - to wake (someone) | membangunkan | နှိုးတယ်
    - 明日[あした] 六時[ろくじ] に 起[お]こして ください。: Please wake me at six tomorrow. | Besok bangunkan saya pukul enam. | မနက်ဖြန် ခြောက်နာရီမှာ နှိုးပေးပါ။
  様子:
    - how someone seems | keadaan yang tampak | အရိပ်အခြေ
    - 熱[ねつ] が ある 子供[こども] の 様子[ようす] を 見[み] に 行[い]きます。: I'll go and see how the feverish child is. | Saya melihat keadaan anak yang demam. | ဖျားနေတဲ့ ကလေးရဲ့ အခြေအနေ သွားကြည့်ပါမယ်။
  利用者:
    - user of a service | pengguna layanan | ဝန်ဆောင်မှု သုံးစွဲသူ
    - さくらホーム の 利用者[りようしゃ] は 三十人[さんじゅうにん] です。: Thirty people use Sakura Home. | Pengguna layanan Panti Sakura tiga puluh orang. | ဆာကူရာရိပ်သာမှာ ဝန်ဆောင်မှုယူသူ အယောက်သုံးဆယ် ရှိပါတယ်။
  たった今:
    - just this moment | barusan | အခုလေးတင်
    - バス は たった今[いま] 出[で]て しまいました。: The bus left just this moment. | Busnya barusan berangkat. | ကားက အခုလေးတင် ထွက်သွားပါတယ်။
  夜勤:
    - night shift | sif malam | ညဆိုင်း
    - 今晩[こんばん] は 夜勤[やきん] で、 朝[あさ] まで 働[はたら]きます。: I'm on the night shift and work until morning. | Malam ini saya sif malam, bekerja sampai pagi. | ဒီည ညဆိုင်းမို့ မနက်အထိ အလုပ်လုပ်ပါမယ်။
  着替える:
    - to change clothes | berganti baju | အဝတ်လဲတယ်
    - 汚[よご]れた ので、 きれい な シャツ に 着替[きが]えました。: I got dirty, so I changed into a clean shirt. | Karena kotor, saya berganti kemeja bersih. | ပေသွားလို့ အင်္ကျီသန့် လဲလိုက်ပါတယ်။
  報告:
    - report | laporan | သတင်းပို့ခြင်း
    - 事故[じこ] が あったら、 すぐ 森[もり] さん に 報告[ほうこく]します。: If there's an accident, I report it to Ms Mori at once. | Kalau ada kecelakaan, saya segera melapor ke Bu Mori. | မတော်တဆဖြစ်ရင် မိုရိဆန်းကို ချက်ချင်း သတင်းပို့ပါတယ်။
  背中:
    - back (of the body) | punggung | ကျော
    - 背中[せなか] が かゆい です が、 手[て] が 届[とど]きません。: My back itches, but I can't reach it. | Punggung gatal, tetapi tangan tidak sampai. | ကျောယားပေမဲ့ လက်မမီပါဘူး။
  恥ずかしい:
    - embarrassed | malu | ရှက်တဲ့
    - みんな の 前[まえ] で 歌[うた]う の は 恥[は]ずかしい です。: Singing in front of everyone is embarrassing. | Saya malu menyanyi di depan semua orang. | လူရှေ့မှာ သီချင်းဆိုရတာ ရှက်ပါတယ်။
  体温:
    - body temperature | suhu tubuh | ကိုယ်အပူချိန်
    - 体温[たいおん] を 測[はか]ったら、 三十七度[さんじゅうななど] でした。: I took my temperature and it was 37 degrees. | Setelah diukur, suhu tubuh saya 37 derajat. | ကိုယ်အပူချိန် တိုင်းတော့ ၃၇ ဒီဂရီပါ။
  済む:
    - to be over and done | beres | ပြီးစီးတယ်
    - 用事[ようじ] が 済[す]んだら、 すぐ 戻[もど]ります。: I'll be back as soon as my errand is done. | Setelah urusan beres, saya segera kembali. | ကိစ္စပြီးရင် ချက်ချင်း ပြန်လာပါမယ်။
  休憩:
    - short break | rehat | ခေတ္တနားခြင်း
    - 疲[つか]れた ので、 五分[ごふん] 休憩[きゅうけい]しましょう。: We're tired, so let's take a five-minute break. | Karena lelah, mari rehat lima menit. | ပင်ပန်းလို့ ငါးမိနစ် နားရအောင်။
  シーツ:
    - bed sheet | seprai | အိပ်ရာခင်း
    - 毎週[まいしゅう] ベッド の シーツ を 取[と]り替[か]えます。: I change the bed sheets every week. | Tiap minggu saya mengganti seprai. | အပတ်တိုင်း အိပ်ရာခင်း လဲပါတယ်။
  はっきり:
    - clearly | dengan jelas | ရှင်းရှင်းလင်းလင်း
    - 眼鏡[めがね] を かける と、 はっきり 見[み]えます。: With glasses I can see clearly. | Dengan kacamata, terlihat jelas. | မျက်မှန်တပ်ရင် ရှင်းရှင်း မြင်ရပါတယ်။
  記録:
    - record | catatan | မှတ်တမ်း
    - 毎日[まいにち] 体重[たいじゅう] を ノート に 記録[きろく]します。: I record my weight in a notebook daily. | Tiap hari saya mencatat berat badan di buku. | နေ့တိုင်း ကိုယ်အလေးချိန်ကို စာအုပ်မှာ မှတ်ပါတယ်။
  拭く:
    - to wipe | mengelap | သုတ်ပစ်တယ်
    - タオル で 顔[かお] を 拭[ふ]きます。: I wipe my face with a towel. | Saya mengelap wajah dengan handuk. | တဘက်နဲ့ မျက်နှာ သုတ်ပါတယ်။
  昼間:
    - the daylight hours | sepanjang siang | နေ့ခင်းဘက်
    - 昼間[ひるま] は 暖[あたた]かい です が、 夜[よる] は 寒[さむ]い です。: It's warm by day but cold at night. | Siang hangat, tetapi malam dingin. | နေ့ခင်းဘက် နွေးပေမဲ့ ညဘက် အေးပါတယ်။
  不安:
    - uneasy; anxious | gelisah; waswas | စိတ်မအေးတဲ့
    - 初[はじ]めて の 夜勤[やきん] は 不安[ふあん] でした。: I was uneasy on my first night shift. | Saya waswas pada sif malam pertama. | ပထမဆုံး ညဆိုင်းမှာ စိတ်မအေးခဲ့ပါဘူး။
  腕:
    - arm | lengan | လက်မောင်း
    - 左[ひだり] の 腕[うで] に 注射[ちゅうしゃ] を しました。: I had an injection in my left arm. | Saya disuntik di lengan kiri. | ဘယ်လက်မောင်းမှာ ဆေးထိုးခဲ့ပါတယ်။
  先輩:
    - senior colleague | senior | စီနီယာ
    - 会社[かいしゃ] の 先輩[せんぱい] に 仕事[しごと] を 教[おし]えて もらいました。: A senior colleague taught me the job. | Saya diajari pekerjaan oleh senior kantor. | ကုမ္ပဏီက စီနီယာဆီမှာ အလုပ် သင်ခဲ့ရပါတယ်။
  転ぶ:
    - to fall over | terjatuh; tersandung | ချော်လဲတယ်
    - 階段[かいだん] で 転[ころ]んで、 けが を しました。: I fell on the stairs and hurt myself. | Saya terjatuh di tangga dan cedera. | လှေကားမှာ ချော်လဲပြီး ဒဏ်ရာရပါတယ်။
  毛布:
    - blanket | selimut | စောင်
    - 寒[さむ]い ので、 毛布[もうふ] を かけて 寝[ね]ます。: It's cold, so I sleep under a blanket. | Karena dingin, saya tidur berselimut. | ချမ်းလို့ စောင်ခြုံပြီး အိပ်ပါတယ်။
  昼寝:
    - nap | tidur siang | နေ့လယ် တရေးအိပ်ခြင်း
    - 昼[ひる]ご飯[はん] を 食[た]べて から、 少[すこ]し 昼寝[ひるね] を します。: I have a short nap after lunch. | Setelah makan siang, saya tidur siang sebentar. | နေ့လယ်စာ စားပြီးရင် တရေး အိပ်ပါတယ်။
  ゆうべ:
    - last night | semalam | မနေ့ည
    - ゆうべ 遅[おそ]く 寝[ね]た ので、 今朝[けさ] は 眠[ねむ]い です。: I went to bed late last night, so I'm sleepy this morning. | Semalam tidur larut, jadi pagi ini mengantuk. | မနေ့ည နောက်ကျမှ အိပ်လို့ ဒီမနက် ငိုက်ပါတယ်။
  かむ:
    - to chew; to bite | mengunyah; menggigit | ဝါးတယ်; ကိုက်တယ်
    - ご飯[はん] は よく かんで 食[た]べましょう。: Chew your food well. | Kunyahlah makanan dengan baik. | ထမင်းကို ကြေအောင် ဝါးစားပါ။
  つえ:
    - walking stick | tongkat | တောင်ဝှေး
    - おじいさん は つえ を 使[つか]って 歩[ある]きます。: The old man walks with a stick. | Kakek berjalan memakai tongkat. | အဘိုးက တောင်ဝှေးနဲ့ လမ်းလျှောက်ပါတယ်။
  夜中:
    - middle of the night | tengah malam | သန်းခေါင်
    - 夜中[よなか] の 二時[にじ] に トイレ に 起[お]きました。: I got up for the toilet at two in the night. | Saya bangun ke toilet pukul dua dini hari. | ညနှစ်နာရီမှာ အိမ်သာ ထသွားခဲ့ပါတယ်။
  ぬるい:
    - lukewarm | suam-suam | ခပ်နွေးနွေး (သိပ်မပူတဲ့)
    - お風呂[ふろ] が ぬるい ので、 お湯[ゆ] を 足[た]しました。: The bath was lukewarm, so I added hot water. | Air mandinya suam-suam, jadi saya tambah air panas. | ချိုးရေ သိပ်မပူလို့ ရေနွေး ထပ်ထည့်ပါတယ်။
  残す:
    - to leave (some) | menyisakan | ချန်တယ်
    - おなか が いっぱい で、 ご飯[はん] を 残[のこ]しました。: I was full and left some rice. | Karena kenyang, saya menyisakan nasi. | ဗိုက်ပြည့်လို့ ထမင်း ချန်ခဲ့ပါတယ်။
  伝える:
    - to pass on (a message) | menyampaikan | ပြောပြပေးတယ်
    - 少[すこ]し 遅[おく]れる と 先生[せんせい] に 伝[つた]えて ください。: Please tell the teacher I'll be a little late. | Sampaikan kepada guru bahwa saya agak terlambat. | နည်းနည်း နောက်ကျမယ်လို့ ဆရာ့ကို ပြောပေးပါ။
  ひげ:
    - beard; moustache | janggut; kumis | မုတ်ဆိတ်; နှုတ်ခမ်းမွေး
    - あの 白[しろ]い ひげ の 人[ひと] が 青木[あおき] さん です。: That man with the white beard is Mr Aoki. | Yang berjanggut putih itu Pak Aoki. | မုတ်ဆိတ်ဖြူနဲ့ လူက အာအိုကိဆန်းပါ။
  気持ち:
    - feeling | perasaan | ခံစားချက်
    - 朝[あさ] の 風[かぜ] は 気持[きも]ち が いい です。: The morning breeze feels good. | Angin pagi terasa nyaman. | မနက်လေက နေလို့ကောင်းပါတယ်။
  ひざ:
    - knee | lutut | ဒူး
    - 階段[かいだん] を 降[お]りる 時[とき]、 ひざ が 痛[いた]い です。: My knees hurt going downstairs. | Lutut saya sakit saat turun tangga. | လှေကားဆင်းရင် ဒူးနာပါတယ်။
  ぐっすり:
    - soundly (asleep) | nyenyak | နှစ်နှစ်ခြိုက်ခြိုက်
    - 疲[つか]れて、 朝[あさ] まで ぐっすり 眠[ねむ]りました。: I was tired and slept soundly till morning. | Karena lelah, saya tidur nyenyak sampai pagi. | ပင်ပန်းလို့ မနက်အထိ နှစ်နှစ်ခြိုက်ခြိုက် အိပ်ပျော်ပါတယ်။
kanji:
  起:
    - get up | bangun | ထ
    - To go for a <run>, one must make <oneself> <get up>. | Untuk <berlari> pagi, paksa <diri sendiri> <bangun>. | မနက် <ပြေး> ဖို့ <မိမိ> ဘာသာ <ထ> ရပါတယ်။
  夜:
    - night | malam | ည
    - A <lid> closes over a <person> after <evening>, with one <dot> of starlight. It is <night>. | Langit bagai <tutup panci> menutupi <orang> selepas <petang>, dengan satu <titik> bintang. Itulah <malam>. | <ညနေ> လွန်တော့ <လူ> အပေါ် <အဖုံး> အုပ်သလို မှောင်ပြီး ကြယ် <အစက်> ပေါ်လာတာ <ည> ပါ။
  昼:
    - daytime | siang | နေ့လယ်
    - Measure with a <ruler> how far the sun has climbed since <dawn>. It is full <daytime>. | Ukur dengan <penggaris> tinggi matahari sejak <fajar>. Sudah <siang>. | <အရုဏ်> ကတည်းက နေတက်တာကို <ပေတံ> နဲ့ တိုင်းကြည့်တော့ <နေ့လယ်> ရောက်ပါပြီ။
  不:
    - not | tidak | မ (အငြင်း)
    - <One> <slash> and a <crack> in the plate, and it will <not> sell. | Ada <satu> <garis miring> dan <retakan> di piring, jadi <tidak> laku. | <မျဉ်းစောင်း> <တစ်> ကြောင်းနဲ့ <အက်ကြောင်း> ပါတဲ့ ပန်းကန်ကို <မ> ဝယ်ကြပါဘူး။
  持:
    - hold | pegang | ကိုင်
    - Put out your <hand> at the <temple> and you get a candle to <hold>. | Ulurkan <tangan> di <kuil>, lalu <pegang> lilinnya. | <ဘုရားကျောင်း> မှာ <လက်> နဲ့ ဖယောင်းတိုင် <ကိုင်> ပါတယ်။
  朝:
    - morning | pagi | မနက်
    - Get up <ten> minutes <early> and the <moon> is still in the <morning> sky. | Bangun <sepuluh> menit lebih <awal>, <bulan> masih tampak di langit <pagi>. | <တစ်ဆယ်> မိနစ် <စော> ထရင် <လ> ကို <မနက်> ကောင်းကင်မှာ မြင်ရပါတယ်။
  写:
    - copy | salin | ကူး
    - Under a <cover>, you <give> your friend your homework to <copy>. | Di bawah <tudung>, kamu <memberi> teman PR untuk ia <salin>. | <အုပ်ဆောင်း> အောက်ကနေ အိမ်စာ <ပေး> ပြီး <ကူး> ခိုင်းပါတယ်။
  考:
    - think | berpikir | စဉ်းစား
    - An <old man> scratches the sand with a <bent twig> to help him <think>. | <Kakek> menggores pasir dengan <ranting bengkok> sambil <berpikir>. | <အဘိုးအို> က <ကိုင်းကောက်> နဲ့ သဲခြစ်ရင်း <စဉ်းစား> ပါတယ်။
  始:
    - begin | mulai | စတင်
    - A <woman> steps onto the <platform>, and the show can <begin>. | <Perempuan> naik ke <panggung>, acara pun <mulai>. | <မိန်းမ> တစ်ယောက် <စင်> ပေါ်တက်လာတော့ ပွဲ <စတင်> ပါတယ်။
grammar:
  about-to-tokoro:
    means: be just about to | baru akan | …တော့မလို့
    formation: dictionary form + ところ です | bentuk kamus + ところ です | အဘိဓာန်ပုံစံ + ところ です
    explain: ところ marks a point in an action. After the dictionary form it is the moment just before starting, often with これから or 今[いま] から. | ところ menandai tahap kegiatan. Setelah bentuk kamus, artinya tepat sebelum mulai, sering bersama これから. | ところ က လုပ်ရပ်ရဲ့ အဆင့်ကို ပြပါတယ်။ အဘိဓာန်ပုံစံနောက်မှာ စခါနီးအချိန်ဖြစ်ပြီး これから နဲ့ တွဲလေ့ရှိပါတယ်။
    mistake:
      wrong: これから 食[た]べた ところ です。
      right: これから 食[た]べる ところ です。
      why: What hasn't begun takes the dictionary form. | Yang belum dimulai memakai bentuk kamus. | မစရသေးတာမှာ အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜予定[よてい] です: That can be far in the future. | Itu bisa masih lama. | အဲဒါက အချိန်အများကြီး လိုသေးတာလည်း ဖြစ်နိုင်ပါတယ်။
    examples:
      - これから 青木[あおき] さん を <起[お]こす ところ です>。: I'm just about to wake Mr Aoki. | Saya baru akan membangunkan Pak Aoki. | အာအိုကိဆန်းကို နှိုးတော့မလို့ပါ။
      - ちょうど 食事[しょくじ] が <始[はじ]まる ところ です>。: The meal is just about to start. | Acara makan baru akan dimulai. | ထမင်းဝိုင်း စတော့မလို့ပါ။
      - 今[いま]、 電話[でんわ]<する ところ でした>。: I was just about to ring you. | Saya baru saja mau menelepon. | အခုပဲ ဖုန်းဆက်တော့မလို့ပါ။
    exercises:
      - choose:
          今[いま] から 体温[たいおん] を <測[はか]る> ところ です。: I'm just about to take temperatures. | Saya baru akan mengukur suhu. | အခု ကိုယ်အပူချိန် တိုင်းတော့မလို့ပါ။
        wrong:
          測[はか]った: This is just finished. | Ini baru selesai. | ဒါက ပြီးခါစပါ။
          測[はか]って いる: This is in progress. | Ini sedang berlangsung. | ဒါက လုပ်နေဆဲပါ။
      - choose:
          これから 休憩[きゅうけい]する <ところ> です。: I'm just about to take a break. | Saya baru akan rehat. | အခု နားတော့မလို့ပါ။
        wrong:
          まま: まま is an unchanged state. | まま keadaan yang tetap. | まま က မပြောင်းတဲ့ အခြေအနေပါ။
          場所[ばしょ]: This is a physical place. | Ini tempat sungguhan. | ဒါက တကယ့်နေရာပါ။
      - order:
          <うち を / 出[で]る / ところ / です>。: I'm just about to leave home. | Saya baru akan berangkat dari rumah. | အိမ်က ထွက်တော့မလို့ပါ။
      - spot:
          まだ です。 今[いま] から <着替[きが]える> ところ です。: Not yet. I'm just about to change. | Belum. Saya baru akan berganti baju. | မပြီးသေးဘူး။ အခုမှ အဝတ်လဲတော့မလို့ပါ။
        error: 着替[きが]えた
        why: It hasn't happened yet. | Hal itu belum terjadi. | မဖြစ်ရသေးပါဘူး။
  te-iru-tokoro:
    means: be in the middle of | sedang … sekarang | …နေဆဲ
    formation: て いる + ところ です | て いる + ところ です | て いる + ところ です
    explain: This stresses that the action is under way right now. It is handy when someone asks whether a job is done. | Pola ini menekankan kegiatan yang sedang berlangsung saat ini. Berguna saat ditanya apakah pekerjaan sudah selesai. | အခု လုပ်နေဆဲ ဆိုတာကို အလေးပေးပါတယ်။ အလုပ်ပြီးပြီလား မေးတဲ့အခါ သုံးလို့ကောင်းပါတယ်။
    mistake:
      wrong: 兄[あに] は 車[くるま] を 二台[にだい] 持[も]って いる ところ です。
      right: 兄[あに] は 車[くるま] を 二台[にだい] 持[も]って います。
      why: Owning is a state, not an action in progress. | Memiliki adalah keadaan, bukan kegiatan yang sedang berlangsung. | ပိုင်ဆိုင်တာက အခြေအနေပါ၊ လုပ်နေဆဲ အလုပ် မဟုတ်ပါဘူး။
    neighbour:
      〜て いる: Alone it can also be a habit or a state. | Tanpa ところ bisa juga kebiasaan atau keadaan. | ところ မပါရင် အလေ့၊ အခြေအနေလည်း ဖြစ်နိုင်ပါတယ်။
    examples:
      - 今[いま]、 記録[きろく] を <書[か]いて いる ところ です>。: I'm in the middle of writing the records. | Saya sedang menulis catatan. | အခု မှတ်တမ်း ရေးနေဆဲပါ။
      - 先輩[せんぱい] は シーツ を <洗[あら]って いる ところ です>。: My senior is in the middle of washing sheets. | Senior sedang mencuci seprai. | စီနီယာက အိပ်ရာခင်း လျှော်နေဆဲပါ။
      - 原因[げんいん] は <調[しら]べて いる ところ です>。: We're still looking into the cause. | Penyebabnya sedang diselidiki. | အကြောင်းရင်းကို စစ်နေဆဲပါ။
    exercises:
      - choose:
          今[いま]、 床[ゆか] を <拭[ふ]いて いる> ところ です。: I'm in the middle of wiping the floor. | Saya sedang mengelap lantai. | အခု ကြမ်းတိုက်နေဆဲပါ။
        wrong:
          拭[ふ]く: This is about to start. | Ini baru akan mulai. | ဒါက စခါနီးပါ။
          拭[ふ]いた: This is just finished. | Ini baru selesai. | ဒါက ပြီးခါစပါ။
      - choose:
          母[はは] は 電話[でんわ] で 話[はな]して <いる> ところ です。: My mother is on the phone right now. | Ibu sedang berbicara di telepon. | အမေ ဖုန်းပြောနေဆဲပါ။
        wrong:
          ある: て ある is a result. | て ある adalah hasil. | て ある က ရလဒ်ပါ။
          おく: て おく is preparation. | て おく adalah persiapan. | て おく က ကြိုပြင်တာပါ။
      - type:
          今[いま]、 つえ を <探[さが]して> いる ところ です。: I'm looking for the stick right now. | Saya sedang mencari tongkatnya. | အခု တောင်ဝှေး ရှာနေဆဲပါ။
        from: 探[さが]す
        why: いる follows the て-form. | いる mengikuti bentuk て. | いる က て ပုံစံနောက် လိုက်ပါတယ်။
      - order:
          <夕飯[ゆうはん] を / 作[つく]って / いる / ところ です>。: I'm in the middle of making supper. | Saya sedang memasak makan malam. | ညနေစာ ချက်နေဆဲပါ။
  ta-tokoro:
    means: have just this moment | baru saja selesai | အခုလေးတင် …ပြီးတယ်
    formation: た-form + ところ です | bentuk た + ところ です | た ပုံစံ + ところ です
    explain: The action finished a moment ago. It goes with 今[いま] or たった今[いま], not with last week or last month. | Kegiatan selesai sesaat yang lalu. Dipakai dengan 今[いま] atau たった今[いま], bukan minggu atau bulan lalu. | ခုနလေးတင် ပြီးတာပါ။ 今[いま]၊ たった今[いま] နဲ့ တွဲပြီး ပြီးခဲ့တဲ့လ စတာနဲ့ မတွဲပါဘူး။
    mistake:
      wrong: たった今[いま] 着[つ]いて ところ です。
      right: たった今[いま] 着[つ]いた ところ です。
      why: Use the た-form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
    neighbour:
      〜た ばかり: That only needs to feel recent. | Itu cukup terasa baru. | အဲဒါက မကြာသေးဘူးလို့ ခံစားရရင် ရပါတယ်။
    examples:
      - たった今[いま] お風呂[ふろ] が <済[す]んだ ところ です>。: Bath time has just this moment finished. | Mandinya barusan selesai. | အခုလေးတင် ရေချိုးပြီးတာပါ။
      - 今[いま] 駅[えき] に <着[つ]いた ところ です>。: I've just arrived at the station. | Saya baru saja tiba di stasiun. | အခုလေးတင် ဘူတာ ရောက်တာပါ။
      - 子供[こども] が やっと <眠[ねむ]った ところ です>。: The child has finally just fallen asleep. | Anak saya akhirnya baru saja tertidur. | ကလေး အခုမှပဲ အိပ်ပျော်သွားတာပါ။
    exercises:
      - choose:
          たった今[いま] <報告[ほうこく]した> ところ です。: I've just this moment reported it. | Saya barusan melaporkannya. | အခုလေးတင် သတင်းပို့ပြီးတာပါ။
        wrong:
          報告[ほうこく]する: This is about to start. | Ini baru akan mulai. | ဒါက စခါနီးပါ။
          報告[ほうこく]して いる: This is in progress. | Ini sedang berlangsung. | ဒါက လုပ်နေဆဲပါ။
      - choose:
          森[もり] さん は 今[いま] 帰[かえ]った <ところ> です。: Ms Mori has just left. | Bu Mori baru saja pulang. | မိုရိဆန်း အခုလေးတင် ပြန်သွားတာပါ။
        wrong:
          予定[よてい]: This is for the future. | Ini untuk masa depan. | ဒါက အနာဂတ်အတွက်ပါ။
          場合[ばあい]: This is “in case”. | Ini “apabila”. | ဒါက “ခဲ့လျှင်” ပါ။
      - type:
          たった今[いま] 薬[くすり] を <飲[の]んだ> ところ です。: I've just taken my medicine. | Saya barusan minum obat. | အခုလေးတင် ဆေးသောက်ပြီးတာပါ။
        from: 飲[の]む
        why: Just finished takes the た-form. | Baru selesai memakai bentuk た. | ပြီးခါစမှာ た ပုံစံ သုံးပါတယ်။
      - order:
          <夜勤[やきん] が / 終[お]わった / ところ / です>。: My night shift has just ended. | Sif malam saya baru saja selesai. | ညဆိုင်း အခုလေးတင် ပြီးတာပါ။
  ta-bakari:
    means: have only recently | belum lama; baru | …ခါစပဲ ရှိသေးတယ်
    formation: た-form + ばかり です | bentuk た + ばかり です | た ပုံစံ + ばかり です
    explain: You feel that little time has passed, whether minutes or months. It often gives a reason, and takes の before a noun. | Anda merasa belum lama, entah menit atau bulan. Sering menjadi alasan, dan memakai の sebelum kata benda. | မိနစ်ပိုင်းဖြစ်ဖြစ် လပိုင်းဖြစ်ဖြစ် မကြာသေးဘူးလို့ ခံစားရတာပါ။ နာမ်ရှေ့မှာ の ထည့်ပါ။
    mistake:
      wrong: 先月[せんげつ] 来[く]る ばかり です。
      right: 先月[せんげつ] 来[き]た ばかり です。
      why: Use the た-form. | Pakai bentuk た. | た ပုံစံ သုံးပါ။
    neighbour:
      〜た ところ: That is the very moment after. | Itu tepat sesaat sesudahnya. | အဲဒါက ပြီးပြီးချင်းပါ။
    examples:
      - この 仕事[しごと] を <始[はじ]めた ばかり です>。: I've only recently started this job. | Saya belum lama memulai pekerjaan ini. | ဒီအလုပ် စခါစပဲ ရှိပါသေးတယ်။
      - <退院[たいいん]した ばかり> な ので、 無理[むり] は できません。: I'm only just out of hospital, so I can't overdo it. | Baru keluar rumah sakit, jadi tidak bisa memaksakan diri. | ဆေးရုံဆင်းခါစမို့ အပင်ပန်း မခံနိုင်ပါဘူး။
      - <洗[あら]った ばかり> の 毛布[もうふ] は 気持[きも]ち が いい です。: A freshly washed blanket feels good. | Selimut yang baru dicuci terasa nyaman. | လျှော်ပြီးခါစ စောင်က ခြုံလို့ကောင်းပါတယ်။
    exercises:
      - choose:
          兄[あに] は 先月[せんげつ] 結婚[けっこん]した <ばかり> です。: My brother only got married last month. | Kakak baru menikah bulan lalu. | အစ်ကို ပြီးခဲ့တဲ့လကမှ အိမ်ထောင်ကျတာပါ။
        wrong:
          予定[よてい]: This is for the future. | Ini untuk masa depan. | ဒါက အနာဂတ်အတွက်ပါ။
          しか: しか needs a negative. | しか perlu bentuk negatif. | しか က အငြင်း လိုပါတယ်။
      - choose:
          買[か]った ばかり <の> 靴[くつ] を 汚[よご]しました。: I dirtied the shoes I'd only just bought. | Saya mengotori sepatu yang baru dibeli. | ဝယ်ခါစ ဖိနပ်ကို ပေအောင် လုပ်မိပါတယ်။
        wrong:
          に: A noun needs の before it. | Sebelum kata benda perlu の. | နာမ်ရှေ့မှာ の လိုပါတယ်။
          だ: だ ends a sentence. | だ mengakhiri kalimat. | だ က ဝါကျဆုံးတာပါ။
      - type:
          さっき <起[お]きた> ばかり です。: I only got up a little while ago. | Saya baru bangun tadi. | စောစောကမှ ထတာပါ။
        from: 起[お]きる
        why: ばかり follows the た-form. | ばかり mengikuti bentuk た. | ばかり က た ပုံစံနောက် လိုက်ပါတယ်။
      - order:
          <日本[にほん] に / 来[き]た / ばかり / です>。: I've only recently come to Japan. | Saya belum lama datang ke Jepang. | ဂျပန် ရောက်ခါစပဲ ရှိပါသေးတယ်။
  while-aida:
    means: the whole time that | selama | …နေတဲ့ တစ်လျှောက်လုံး
    formation: て いる + 間[あいだ]; noun + の + 間[あいだ] | て いる + 間[あいだ]; kata benda + の + 間[あいだ] | て いる + 間[あいだ]; နာမ် + の + 間[あいだ]
    explain: One thing goes on for the whole time that another does. The two can have different subjects, and ずっと often follows. | Satu hal berlangsung sepanjang hal lain. Subjeknya boleh berbeda, dan sering diikuti ずっと. | တစ်ခု ဖြစ်နေသရွေ့ နောက်တစ်ခုလည်း ဆက်ဖြစ်နေတာပါ။ ကတ္တား မတူလည်း ရပြီး ずっと နဲ့ တွဲလေ့ရှိပါတယ်။
    mistake:
      wrong: 休[やす]み 間[あいだ]、 うち に いました。
      right: 休[やす]み の 間[あいだ]、 うち に いました。
      why: A noun needs の. | Kata benda perlu の. | နာမ်မှာ の လိုပါတယ်။
    neighbour:
      〜ながら: ながら needs one person doing both. | ながら untuk satu pelaku. | ながら က တစ်ယောက်တည်း နှစ်ခုလုပ်တာပါ။
    examples:
      - 母[はは] が <着替[きが]えて いる 間[あいだ]>、 外[そと] で 待[ま]って いました。: I waited outside while my mother changed. | Selama Ibu berganti baju, saya menunggu di luar. | အမေ အဝတ်လဲနေတုန်း အပြင်မှာ စောင့်နေပါတယ်။
      - <食事[しょくじ] の 間[あいだ]>、 そば に いて ください。: Stay close by throughout the meal. | Tetaplah di dekatnya selama makan. | ထမင်းစားချိန် တစ်လျှောက် အနားမှာ နေပေးပါ။
      - 電車[でんしゃ] に <乗[の]って いる 間[あいだ]>、 ずっと 寝[ね]て いました。: I slept the whole time I was on the train. | Selama di kereta, saya terus tidur. | ရထားစီးနေတဲ့ တစ်လျှောက်လုံး အိပ်နေပါတယ်။
    exercises:
      - choose:
          父[ちち] が 入院[にゅういん]して いる <間[あいだ]>、 ずっと 不安[ふあん] でした。: I was anxious the whole time my father was in hospital. | Selama Ayah dirawat, saya terus gelisah. | အဖေ ဆေးရုံတက်နေတဲ့ တစ်လျှောက် စိတ်မအေးပါဘူး။
        wrong:
          間[あいだ] に: That is one point in the period. | Itu satu saat dalam periode. | အဲဒါက ကာလထဲက အချိန်တစ်ခုပါ။
          ながら: ながら follows the stem. | ながら mengikuti pangkal kata. | ながら က ကြိယာရင်းနောက် လိုက်ပါတယ်။
      - choose:
          夏休[なつやす]み <の> 間[あいだ]、 国[くに] に いました。: I was back home all summer holiday. | Selama libur musim panas saya di negara sendiri. | နွေကျောင်းပိတ်ရက် တစ်လျှောက် ကိုယ့်နိုင်ငံမှာ ရှိပါတယ်။
        wrong:
          な: A noun takes の. | Kata benda memakai の. | နာမ်မှာ の သုံးပါတယ်။
          を: を needs a verb. | を perlu kata kerja. | を က ကြိယာ လိုပါတယ်။
      - order:
          <バス を / 待[ま]って / いる / 間[あいだ]>、 本[ほん] を 読[よ]んで いました。: I read while waiting for the bus. | Selama menunggu bus, saya membaca. | ကားစောင့်နေတုန်း စာဖတ်နေပါတယ်။
      - spot:
          私[わたし] が <働[はたら]いて いる> 間[あいだ]、 ねこ は 寝[ね]て います。: While I work, the cat sleeps. | Selama saya bekerja, kucing tidur. | ကျွန်မ အလုပ်လုပ်နေတုန်း ကြောင်က အိပ်နေပါတယ်။
        error: 働[はたら]いて
        why: 間[あいだ] can't follow a bare て-form. | 間[あいだ] tidak bisa langsung setelah て. | て နောက်မှာ 間[あいだ] တန်းမလိုက်ပါဘူး။
  aida-ni:
    means: at some point while | selagi; pada suatu saat ketika | …နေတုန်းမှာ
    formation: て いる or ない form + 間[あいだ] に; noun + の + 間[あいだ] に | て いる atau bentuk ない + 間[あいだ] に; kata benda + の + 間[あいだ] に | て いる၊ ない ပုံစံ + 間[あいだ] に; နာမ် + の + 間[あいだ] に
    explain: Something happens or gets finished within a period. に picks out a point inside it. | Sesuatu terjadi atau selesai di dalam suatu periode. に menunjuk satu titik di dalamnya. | ကာလတစ်ခုအတွင်း တစ်ခုခု ဖြစ်တာ၊ ပြီးတာပါ။ に က အထဲက အချိန်တစ်ခုကို ညွှန်ပါတယ်။
    mistake:
      wrong: 寝[ね]て いる 間[あいだ] で 電話[でんわ] が ありました。
      right: 寝[ね]て いる 間[あいだ] に 電話[でんわ] が ありました。
      why: A point in time takes に. | Titik waktu memakai に. | အချိန်မှတ်မှာ に သုံးပါတယ်။
    neighbour:
      〜間[あいだ]: Without に it lasts the whole period. | Tanpa に berarti sepanjang periode. | に မပါရင် ကာလတစ်ခုလုံးပါ။
    slip: particle
    examples:
      - 利用者[りようしゃ] が 散歩[さんぽ]して いる <間[あいだ] に>、 シーツ を 取[と]り替[か]えます。: We change the sheets while the residents are out walking. | Selagi penghuni berjalan-jalan, seprai kami ganti. | ရိပ်သာနေသူတွေ လမ်းလျှောက်နေတုန်း အိပ်ရာခင်း လဲပါတယ်။
      - 留守[るす] の <間[あいだ] に>、 友達[ともだち] が 来[き]ました。: A friend came while I was out. | Teman datang selagi saya pergi. | အိမ်မှာ မရှိတုန်း သူငယ်ချင်း လာပါတယ်။
      - 知[し]らない <間[あいだ] に>、 お茶[ちゃ] が ぬるく なりました。: Before I knew it, the tea had gone lukewarm. | Tanpa sadar, tehnya jadi suam-suam. | မသိလိုက်ခင် ရေနွေးကြမ်း သိပ်မပူတော့ပါဘူး။
    exercises:
      - choose:
          昼寝[ひるね] の 間[あいだ] <に> 荷物[にもつ] が 届[とど]きました。: A parcel came during my nap. | Paket datang selagi saya tidur siang. | တရေးအိပ်နေတုန်း ပါဆယ် ရောက်ပါတယ်။
        wrong:
          を: を marks an object. | を menandai objek. | を က ကံပြပါ။
          で: A time takes に. | Waktu memakai に. | အချိန်မှာ に သုံးပါတယ်။
      - choose:
          子供[こども] が <寝[ね]て いる> 間[あいだ] に、 掃除[そうじ]します。: I clean while the child is asleep. | Saya bersih-bersih selagi anak tidur. | ကလေးအိပ်နေတုန်း သန့်ရှင်းရေး လုပ်ပါတယ်။
        wrong:
          寝[ね]て: The いる is missing. | Kurang いる. | いる ကျန်နေပါတယ်။
          寝[ね]たら: たら can't precede a noun. | たら tidak bisa sebelum kata benda. | နာမ်ရှေ့မှာ たら မလာပါဘူး။
      - order:
          <日本[にほん] に / いる / 間[あいだ] に>、 資格[しかく] を 取[と]りたい です。: I want to get qualified while I'm in Japan. | Selagi di Jepang, saya ingin meraih sertifikat. | ဂျပန်မှာ ရှိနေတုန်း လက်မှတ် ယူချင်ပါတယ်။
      - spot:
          休憩[きゅうけい] <の> 間[あいだ] に 銀行[ぎんこう] へ 行[い]って きます。: I'll pop to the bank during my break. | Selagi rehat, saya ke bank dulu. | နားချိန်အတွင်း ဘဏ် သွားလိုက်ဦးမယ်။
        error: な
        why: A noun takes の. | Kata benda memakai の. | နာမ်မှာ の သုံးပါတယ်။
  garu:
    means: shows signs of feeling or wanting | tampak merasa atau ingin | …တဲ့ပုံ ပြတယ်
    formation: 寒[さむ]い → 寒[さむ]がる, 行[い]きたい → 行[い]きたがる | 寒[さむ]い → 寒[さむ]がる, 行[い]きたい → 行[い]きたがる | 寒[さむ]い → 寒[さむ]がる, 行[い]きたい → 行[い]きたがる
    explain: Japanese doesn't state another person's feelings directly; がる reports how they show them. Use がって いる for now, and を for the object. | Perasaan orang lain tidak dinyatakan langsung; がる melaporkan yang tampak. Pakai がって いる untuk saat ini, dan を untuk objek. | သူများရဲ့ ခံစားချက်ကို တိုက်ရိုက် မပြောဘဲ がる နဲ့ ပြောပါတယ်။ အခုအတွက် がって いる၊ ကံပုဒ်မှာ を သုံးပါ။
    mistake:
      wrong: 娘[むすめ] は 帰[かえ]りたいがって います。
      right: 娘[むすめ] は 帰[かえ]りたがって います。
      why: Drop the い before がる. | Buang い sebelum がる. | がる ရှေ့မှာ い ဖြုတ်ပါ။
    neighbour:
      〜たい: Use it for your own wishes. | Untuk keinginan sendiri. | ကိုယ့်ဆန္ဒအတွက် သုံးပါ။
    examples:
      - 青木[あおき] さん は 外[そと] へ <行[い]きたがって います>。: Mr Aoki wants to go outside. | Pak Aoki tampak ingin keluar. | အာအိုကိဆန်း အပြင်သွားချင်နေပါတယ်။
      - 息子[むすこ] は 注射[ちゅうしゃ] を <怖[こわ]がります>。: My son is afraid of injections. | Anak saya takut disuntik. | သားက ဆေးထိုးတာ ကြောက်တတ်ပါတယ်။
      - <寒[さむ]がって いた> ので、 毛布[もうふ] を かけました。: She seemed cold, so I put a blanket over her. | Ia tampak kedinginan, jadi saya selimuti. | ချမ်းနေပုံရလို့ စောင်ခြုံပေးလိုက်ပါတယ်။
    exercises:
      - choose:
          妹[いもうと] は 犬[いぬ] を <欲[ほ]しがって> います。: My sister wants a dog. | Adik saya menginginkan anjing. | ညီမလေးက ခွေး လိုချင်နေပါတယ်။
        wrong:
          欲[ほ]しくて: This can't take います. | Ini tidak bisa diikuti います. | ဒါနဲ့ います မတွဲပါဘူး။
          欲[ほ]しいがって: Drop the い. | Buang い. | い ကို ဖြုတ်ပါ။
      - choose:
          父[ちち] は ひざ <を> 痛[いた]がって います。: My father is complaining of pain in his knee. | Ayah mengeluhkan lututnya sakit. | အဖေ ဒူးနာနေပုံ ပြပါတယ်။
        wrong:
          に: The object of がる takes を. | Objek がる memakai を. | がる ရဲ့ ကံပုဒ်မှာ を သုံးပါတယ်။
          へ: へ marks a direction. | へ menandai arah. | へ က ဦးတည်ရာပြပါ။
      - type:
          孫[まご] は アイス を <食[た]べたがって> います。: My grandchild wants to eat ice cream. | Cucu saya ingin makan es krim. | မြေးက ရေခဲမုန့် စားချင်နေပါတယ်။
        from: 食[た]べたい
        why: たい becomes たがって. | たい menjadi たがって. | たい က たがって ဖြစ်ပါတယ်။
      - order:
          母[はは] は <孫[まご] に / 会[あ]いたがって / います>。: My mother is longing to see her grandchild. | Ibu ingin bertemu cucunya. | အမေက မြေးကို တွေ့ချင်နေပါတယ်။
passages:
  night-record:
    title: The night shift record | Catatan sif malam | ညဆိုင်း မှတ်တမ်း
    lines:
      - ¶ 青木[あおき] さん は ゆうべ、 食事[しょくじ] を 半分[はんぶん] 残[のこ]しました。: Last night Mr Aoki left half his meal. | Semalam Pak Aoki menyisakan separuh makanannya. | မနေ့ညက အာအိုကိဆန်း ထမင်း တစ်ဝက် ချန်ပါတယ်။
      - 体温[たいおん] は いつも と 同[おな]じ でした が、 寒[さむ]がって いた ので、 毛布[もうふ] を かけました。: His temperature was normal, but he seemed cold, so I gave him a blanket. | Suhunya normal, tetapi ia kedinginan, jadi saya selimuti. | အပူချိန် ပုံမှန်ပေမဲ့ ချမ်းနေလို့ စောင်ခြုံပေးပါတယ်။
      - ¶ 夜中[よなか]、 私[わたし] が 別[べつ] の 部屋[へや] に いる 間[あいだ] に、 つえ を 使[つか]わないで 歩[ある]いて、 転[ころ]びました。: In the night, while I was in another room, he walked without his stick and fell. | Tengah malam, selagi saya di kamar lain, ia berjalan tanpa tongkat dan jatuh. | သန်းခေါင်မှာ ကျွန်မ တခြားအခန်း ရောက်နေတုန်း တောင်ဝှေးမပါဘဲ လျှောက်ပြီး လဲပါတယ်။
      - すぐ 看護師[かんごし] に 報告[ほうこく]しました。 腕[うで] と 背中[せなか] は 大丈夫[だいじょうぶ] です が、 ひざ を 痛[いた]がって います。: I told the nurse at once. His arms and back are fine, but his knee hurts. | Saya segera melapor ke perawat. Lengan dan punggung aman, tetapi lututnya sakit. | သူနာပြုကို ချက်ချင်း ပြောပါတယ်။ လက်မောင်းနဲ့ ကျော ဘာမှမဖြစ်ပေမဲ့ ဒူးနာနေပါတယ်။
      - 昼間[ひるま] も 様子[ようす] を 見[み]て ください。: Please keep an eye on him during the day. | Tolong pantau keadaannya siang ini. | နေ့ခင်းလည်း စောင့်ကြည့်ပေးပါ။
    questions:
      - ask: Where does Mr Aoki hurt? | Bagian mana yang sakit? | အာအိုကိဆန်း ဘယ်နေရာ နာလဲ။
        right: ひざ
        wrong:
          - 腕[うで]
          - 背中[せなか]
        evidence: 4
      - ask: Where was the writer when he fell? | Di mana penulis saat ia jatuh? | သူလဲတုန်း စာရေးသူ ဘယ်မှာလဲ။
        right: ほか の 部屋[へや]
        wrong:
          - 青木[あおき] さん の そば
          - 食堂[しょくどう] の 中[なか]
        evidence: 3
  first-months:
    title: Advice from a senior | Nasihat senior | စီနီယာရဲ့ အကြံ
    lines:
      - ¶ 介護[かいご] の 仕事[しごと] を 始[はじ]めた ばかり の 時[とき]、 私[わたし] は 毎日[まいにち] 不安[ふあん] でした。: When I had only just started care work, I was anxious every day. | Saat baru mulai merawat lansia, saya waswas tiap hari. | ပြုစုရေးအလုပ် စခါစက နေ့တိုင်း စိတ်မအေးခဲ့ပါဘူး။
      - 発音[はつおん] が 恥[は]ずかしくて、 いつも 小[ちい]さい 声[こえ] で 話[はな]して いました。: Embarrassed by my pronunciation, I always spoke softly. | Karena malu dengan pelafalan, saya selalu bicara pelan. | အသံထွက်ကို ရှက်လို့ အမြဲ တိုးတိုး ပြောခဲ့ပါတယ်။
      - 利用者[りようしゃ] さん は 返事[へんじ] を して くれませんでした。: The residents didn't answer me. | Para penghuni tidak menjawab. | ရိပ်သာနေသူတွေက ပြန်မဖြေကြပါဘူး။
      - ¶ 先輩[せんぱい] は 「嫌[きら]い な ん じゃない よ。 聞[き]こえない だけ。 間違[まちが]えて も いい から、 はっきり 話[はな]して」 と 言[い]いました。: A senior said, “They don't dislike you. They just can't hear. Mistakes are fine, so speak clearly.” | Senior berkata, “Bukan tidak suka, hanya tidak terdengar. Salah tidak apa-apa, bicaralah dengan jelas.” | စီနီယာက “မုန်းလို့ မဟုတ်ဘူး၊ မကြားရုံပါ။ မှားလည်းရတယ်၊ ရှင်းရှင်း ပြော” လို့ ဆိုပါတယ်။
      - 今[いま] は、 背中[せなか] を 拭[ふ]いて いる 間[あいだ] も、 ずっと 会話[かいわ] を して います。: Now we chat the whole time, even while I wipe their backs. | Kini selama mengelap punggung pun kami terus mengobrol. | အခုတော့ ကျောသုတ်ပေးနေတုန်းတောင် တောက်လျှောက် စကားပြောဖြစ်ပါတယ်။
    questions:
      - ask: Why didn't the residents answer? | Mengapa penghuni tidak menjawab? | ရိပ်သာနေသူတွေ ဘာလို့ ပြန်မဖြေတာလဲ။
        right: 声[こえ] が 小[ちい]さかった から
        wrong:
          - 言葉[ことば] を 間違[まちが]えた から
          - 話[はなし] が 嫌[きら]い だった から
        evidence: 4
      - ask: What was the writer embarrassed about? | Penulis malu karena apa? | စာရေးသူက ဘာကို ရှက်တာလဲ။
        right: 発音[はつおん]
        wrong:
          - 文法[ぶんぽう]
          - 漢字[かんじ]
        evidence: 2
dialogues:
  handover:
    title: Morning handover | Serah terima pagi | မနက်ပိုင်း အဆိုင်းလွှဲခြင်း
    scene: care-home
    lines:
      - (man) アニ さん、 夜勤[やきん] おつかれさま。 皆[みな]さん の 体温[たいおん] は？: Thanks for the night shift, Ani. What about everyone's temperatures? | Terima kasih untuk sif malamnya, Ani. Suhu semua penghuni? | အာနီ၊ ညဆိုင်း ပင်ပန်းသွားပြီ။ အားလုံးရဲ့ အပူချိန်ရော။
      - (ani) たった今[いま] 測[はか]った ところ です。 今[いま]、 記録[きろく]して いる ところ です。: I've just taken them. I'm recording them now. | Barusan saya ukur. Sekarang sedang saya catat. | အခုလေးတင် တိုင်းပြီးတာ။ အခု မှတ်နေဆဲပါ။
      - (man) シーツ は 済[す]みました か。: Are the sheets done? | Seprai sudah beres? | အိပ်ရာခင်း ပြီးပြီလား။
      - (ani) まだ です。 これから 取[と]り替[か]える ところ です。: Not yet. I'm just about to change them. | Belum. Baru akan saya ganti. | မပြီးသေးဘူး။ အခု လဲတော့မလို့ပါ။
      - (man) それ は 食事[しょくじ] の 間[あいだ] に 僕[ぼく] が やります。 記録[きろく] が 済[す]んだら、 帰[かえ]って ください。: I'll do that during breakfast. Go home once the records are done. | Itu saya kerjakan selagi mereka makan. Setelah catatan beres, pulanglah. | အဲဒါ ထမင်းစားချိန်မှာ ကျွန်တော် လုပ်မယ်။ မှတ်တမ်းပြီးရင် ပြန်ပါ။
      - (ani) ありがとうございます。 うち で ぐっすり 寝[ね]ます。 おやすみなさい。: Thank you. I'll sleep soundly at home. Good night. | Terima kasih. Saya akan tidur nyenyak di rumah. Selamat malam. | ကျေးဇူးပါ။ အိမ်မှာ အဝ အိပ်မယ်။ ကောင်းသောညပါ။
      - (man) 朝[あさ] の 七時[しちじ] です けど ね。: It's seven in the morning, though. | Padahal pukul tujuh pagi. | အခုက မနက် ခုနစ်နာရီလေ။
    questions:
      - ask: What is Ani doing now? | Ani sedang apa sekarang? | အာနီ အခု ဘာလုပ်နေလဲ။
        right: 記録[きろく] を 書[か]いて いる
        wrong:
          - 体温[たいおん] を 測[はか]って いる
          - シーツ を 取[と]り替[か]えて いる
        evidence: 2
      - ask: What will the man do? | Apa yang akan dilakukan pria itu? | အမျိုးသားက ဘာလုပ်မလဲ။
        right: Change the sheets | Mengganti seprai | အိပ်ရာခင်း လဲမယ်
        wrong:
          - Write the records | Menulis catatan | မှတ်တမ်း ရေးမယ်
          - Take temperatures | Mengukur suhu | အပူချိန် တိုင်းမယ်
        evidence: 5
  nap:
    title: Just resting my eyes | Cuma memejamkan mata | မျက်စိမှိတ်ထားရုံပါ
    scene: care-home
    lines:
      - (mori) 青木[あおき] さん、 起[お]こして すみません。 昼寝[ひるね] の 間[あいだ] に、 娘[むすめ] さん から 電話[でんわ] が ありました よ。: Sorry to wake you, Mr Aoki. Your daughter rang during your nap. | Maaf membangunkan, Pak Aoki. Putri Bapak menelepon selagi Bapak tidur siang. | အာအိုကိဆန်း၊ နှိုးမိလို့ ဆောရီးပါ။ အိပ်နေတုန်း သမီး ဖုန်းဆက်တယ်။
      - (aoki) 寝[ね]て いない よ。 考[かんが]えて いた んだ。 何[なに]か 言[い]って いた？: I wasn't asleep. I was thinking. Did she say anything? | Saya tidak tidur, sedang berpikir. Dia bilang apa? | မအိပ်ပါဘူး၊ စဉ်းစားနေတာ။ ဘာပြောလဲ။
      - (mori) お 孫[まご] さん が 会[あ]いたがって いる ので、 三時[さんじ] に 来[く]る と 言[い]って いました。: She said your grandchild wants to see you, so they're coming at three. | Katanya cucu Bapak ingin bertemu, jadi mereka datang pukul tiga. | မြေးက တွေ့ချင်နေလို့ သုံးနာရီမှာ လာမယ်တဲ့။
      - (aoki) この 服[ふく] では 恥[は]ずかしい な。 着替[きが]えよう。: I'd be embarrassed in these clothes. I'll change. | Malu dengan baju ini. Saya ganti dulu. | ဒီအဝတ်နဲ့တော့ ရှက်စရာကြီး။ လဲဦးမယ်။
      - (mori) さっき 着替[きが]えた ばかり です よ。 それ より、 ひげ を きれい に しましょう。: You've only just changed. Let's tidy your beard instead. | Bapak baru saja ganti. Lebih baik rapikan janggut. | စောစောကမှ လဲထားတာလေ။ မုတ်ဆိတ်ကိုပဲ သပ်ရပ်အောင် လုပ်ရအောင်။
      - (aoki) そう だ ね。 孫[まご] が 痛[いた]がる から ね。: You're right. It prickles my grandchild. | Benar. Cucu saya suka kesakitan kena janggut. | ဟုတ်သားပဲ။ မြေးက စူးတယ်လို့ ပြောတတ်တယ်။
    questions:
      - ask: Who phoned? | Siapa yang menelepon? | ဘယ်သူ ဖုန်းဆက်တာလဲ။
        right: 娘[むすめ]
        wrong:
          - 孫[まご]
          - 息子[むすこ]
        evidence: 1
      - ask: What will Mr Aoki do now? | Apa yang akan dilakukan Pak Aoki? | အာအိုကိဆန်း အခု ဘာလုပ်မလဲ။
        right: ひげ を きれい に する
        wrong:
          - 別[べつ] の 服[ふく] に 着替[きが]える
          - 娘[むすめ] に 電話[でんわ] を する
        evidence: 5
checked: 七時[しちじ] 間[あいだ]
