words:
  壊れる:
    - to get broken | rusak | ပျက်တယ်
    - 洗濯機[せんたくき] が 壊[こわ]れた ので、 手[て] で 洗[あら]いました。: The washing machine broke, so I washed by hand. | Mesin cuci rusak, jadi saya mencuci dengan tangan. | အဝတ်လျှော်စက် ပျက်လို့ လက်နဲ့ လျှော်ခဲ့ပါတယ်။
  故障:
    - breakdown (of a machine) | kerusakan mesin | စက်ချို့ယွင်းမှု
    - エレベーター が 故障[こしょう]して、 階段[かいだん] を 使[つか]いました。: The lift broke down and I took the stairs. | Liftnya rusak, saya memakai tangga. | ဓာတ်လှေကား ချို့ယွင်းလို့ လှေကား သုံးခဲ့ပါတယ်။
  落とす:
    - to drop | menjatuhkan | လွတ်ကျစေတယ်
    - 池[いけ] に スマホ を 落[お]としました。: I dropped my phone in the pond. | Saya menjatuhkan ponsel ke kolam. | ဖုန်းကို ရေကန်ထဲ ချမိပါတယ်။
  スイッチ:
    - switch | sakelar | မီးခလုတ်
    - 電気[でんき] の スイッチ は ドア の 横[よこ] です。: The light switch is beside the door. | Sakelar lampu ada di samping pintu. | မီးခလုတ်က တံခါးဘေးမှာပါ။
  おかしい:
    - odd; funny | aneh; lucu | ပုံမှန်မဟုတ်တဲ့; ရယ်စရာကောင်းတဲ့
    - 冷蔵庫[れいぞうこ] から おかしい 音[おと] が 聞[き]こえます。: An odd noise is coming from the fridge. | Terdengar bunyi aneh dari kulkas. | ရေခဲသေတ္တာက ပုံမှန်မဟုတ်တဲ့ အသံ ကြားရပါတယ်။
  消える:
    - to go out; to vanish | padam; lenyap | ငြိမ်းတယ်; ပျောက်ကွယ်တယ်
    - 急[きゅう] に 電気[でんき] が 消[き]えて、 暗[くら]く なりました。: The light suddenly went out and it got dark. | Tiba-tiba lampu padam dan jadi gelap. | ရုတ်တရက် မီးငြိမ်းပြီး မှောင်သွားပါတယ်။
  修理:
    - repair | perbaikan | ပြုပြင်ခြင်း
    - バイク の 修理[しゅうり] に 一万円[いちまんえん] かかりました。: The motorbike repair cost 10,000 yen. | Perbaikan motor menghabiskan 10.000 yen. | ဆိုင်ကယ်ပြင်တာ ယန်းတစ်သောင်း ကုန်ပါတယ်။
  割る:
    - to smash; to crack | memecahkan | ခွဲတယ်
    - たまご を 二[ふた]つ 割[わ]って ください。: Crack two eggs, please. | Tolong pecahkan dua butir telur. | ကြက်ဥ နှစ်လုံး ခွဲပေးပါ။
  床:
    - floor | lantai | ကြမ်းပြင်
    - いす が ない ので、 床[ゆか] に 座[すわ]りました。: There were no chairs, so I sat on the floor. | Karena tidak ada kursi, saya duduk di lantai. | ကုလားထိုင် မရှိလို့ ကြမ်းပြင်မှာ ထိုင်ခဲ့ပါတယ်။
  ひどい:
    - terrible | parah | ဆိုးရွားတဲ့
    - ひどい 雨[あめ] で、 前[まえ] が 見[み]えません。: The rain is terrible and I can't see ahead. | Hujannya parah, di depan tidak terlihat. | မိုးက ဆိုးလွန်းလို့ ရှေ့ကို မမြင်ရပါဘူး။
  落ちる:
    - to fall | jatuh | ပြုတ်ကျတယ်
    - 棚[たな] から 本[ほん] が 落[お]ちました。: A book fell off the shelf. | Buku jatuh dari rak. | စင်ပေါ်က စာအုပ် ပြုတ်ကျပါတယ်။
  電池:
    - battery | baterai | ဓာတ်ခဲ
    - 時計[とけい] に 新[あたら]しい 電池[でんち] を 入[い]れました。: I put a new battery in the clock. | Saya memasang baterai baru pada jam. | နာရီထဲ ဓာတ်ခဲအသစ် ထည့်လိုက်ပါတယ်။
  壊す:
    - to break (something) | merusak | ဖျက်တယ်
    - 弟[おとうと] が 私[わたし] の カメラ を 壊[こわ]しました。: My brother broke my camera. | Adik merusak kamera saya. | မောင်လေးက ကျွန်မ ကင်မရာကို ဖျက်ပစ်ပါတယ်။
  ガラス:
    - glass (material) | kaca | မှန်; ဖန်
    - 窓[まど] の ガラス を きれい に しました。: I cleaned the window glass. | Saya membersihkan kaca jendela. | ပြတင်းမှန်ကို သန့်ရှင်းလိုက်ပါတယ်။
  そのまま:
    - just as it is | begitu saja | ဒီအတိုင်း
    - この りんご は 切[き]らないで、 そのまま 食[た]べます。: I eat this apple as it is, without cutting it. | Apel ini saya makan begitu saja tanpa dipotong. | ဒီပန်းသီးကို မလှီးဘဲ ဒီအတိုင်း စားပါတယ်။
  割れる:
    - to shatter | pecah | ကွဲတယ်
    - コップ が 落[お]ちて、 割[わ]れました。: The glass fell and shattered. | Gelasnya jatuh dan pecah. | ဖန်ခွက် ပြုတ်ကျပြီး ကွဲသွားပါတယ်။
  暖房:
    - heating | pemanas ruangan | အခန်းအပူပေးစက်
    - 寒[さむ]い です ね。 暖房[だんぼう] を つけましょう。: It's cold. Let's turn on the heating. | Dingin, ya. Mari nyalakan pemanas. | အေးတယ်နော်။ အပူပေးစက် ဖွင့်ရအောင်။
  直す:
    - to fix; to correct | membetulkan | ပြင်တယ်
    - 壊[こわ]れた いす を 自分[じぶん] で 直[なお]しました。: I fixed the broken chair myself. | Kursi yang rusak saya betulkan sendiri. | ပျက်နေတဲ့ ကုလားထိုင်ကို ကိုယ်တိုင် ပြင်ခဲ့ပါတယ်။
  引き出し:
    - drawer | laci | အံဆွဲ
    - はさみ は 机[つくえ] の 引[ひ]き出[だ]し に あります。: The scissors are in the desk drawer. | Guntingnya ada di laci meja. | ကတ်ကြေးက စားပွဲအံဆွဲထဲမှာပါ။
  さっき:
    - a little while ago | tadi | စောစောက
    - さっき 食[た]べた ので、 おなか が いっぱい です。: I ate a little while ago, so I'm full. | Tadi sudah makan, jadi saya kenyang. | စောစောက စားထားလို့ ဗိုက်ပြည့်နေပါတယ်။
  汚れる:
    - to get dirty | menjadi kotor | ညစ်ပတ်သွားတယ်
    - 白[しろ]い 靴[くつ] は すぐ 汚[よご]れます。: White shoes soon get dirty. | Sepatu putih cepat kotor. | ဖိနပ်ဖြူက ခဏနဲ့ ညစ်ပတ်ပါတယ်။
  道具:
    - tool | peralatan | ကိရိယာ
    - 修理[しゅうり] に 使[つか]う 道具[どうぐ] を 借[か]りました。: I borrowed tools for the repair. | Saya meminjam peralatan untuk perbaikan. | ပြင်ဖို့ သုံးမယ့် ကိရိယာ ငှားခဲ့ပါတယ်။
  並べる:
    - to set out; to line up | menata; menjajarkan | စီတယ်
    - テーブル に 皿[さら] と はし を 並[なら]べます。: I set out plates and chopsticks on the table. | Saya menata piring dan sumpit di meja. | စားပွဲပေါ်မှာ ပန်းကန်နဲ့ တူတွေ စီပါတယ်။
  固い:
    - hard; stiff | keras | မာတဲ့
    - 古[ふる]い パン は 固[かた]くて、 食[た]べにくい です。: Old bread is hard and difficult to eat. | Roti lama keras dan sulit dimakan. | ပေါင်မုန့်အဟောင်းက မာလို့ စားရခက်ပါတယ်။
  実は:
    - actually; to tell the truth | sebenarnya | တကယ်တော့
    - 誰[だれ] にも 言[い]って いません が、 実[じつ]は 来月[らいげつ] 結婚[けっこん]します。: I haven't told anyone, but actually I'm getting married next month. | Belum ada yang tahu, sebenarnya bulan depan saya menikah. | ဘယ်သူ့ကိုမှ မပြောရသေးပေမဲ့ တကယ်တော့ နောက်လ မင်္ဂလာဆောင်ပါမယ်။
  動く:
    - to move; to run (machine) | bergerak; berfungsi | လှုပ်တယ်; စက်လည်တယ်
    - ボタン を 押[お]して も、 機械[きかい] が 動[うご]きません。: The machine won't run even if I press the button. | Meski tombol ditekan, mesinnya tidak bergerak. | ခလုတ်နှိပ်တာတောင် စက် မလည်ပါဘူး။
  冷房:
    - air cooling | pendingin ruangan | အခန်းအအေးပေးစက်
    - 夏[なつ] の 電車[でんしゃ] は 冷房[れいぼう] が 強[つよ]すぎます。: The cooling on summer trains is too strong. | Pendingin di kereta saat musim panas terlalu kuat. | နွေရာသီ ရထားမှာ အအေးပေးစက် ပြင်းလွန်းပါတယ်။
  汚す:
    - to make dirty | mengotori | ညစ်ပတ်စေတယ်
    - カレー で 新[あたら]しい シャツ を 汚[よご]しました。: I got curry on my new shirt. | Saya mengotori kemeja baru dengan kari. | အင်္ကျီအသစ်ကို ဟင်းနဲ့ ပေစေမိပါတယ်။
  隅:
    - inside corner | pojok | ချောင်
    - 部屋[へや] の 隅[すみ] で ねこ が 寝[ね]て います。: The cat is asleep in the corner of the room. | Kucing tidur di pojok kamar. | အခန်းချောင်မှာ ကြောင် အိပ်နေပါတယ်။
  すっかり:
    - completely | sepenuhnya | လုံးလုံး
    - 風邪[かぜ] は すっかり 治[なお]りました。: My cold has completely gone. | Pilek saya sudah sembuh sepenuhnya. | အအေးမိတာ လုံးလုံး ပျောက်သွားပါပြီ။
  外す:
    - to take off; to detach | melepas | ဖြုတ်တယ်
    - 眼鏡[めがね] を 外[はず]して、 顔[かお] を 洗[あら]います。: I take off my glasses and wash my face. | Saya melepas kacamata lalu mencuci muka. | မျက်မှန် ချွတ်ပြီး မျက်နှာသစ်ပါတယ်။
  準備:
    - preparation | persiapan | ပြင်ဆင်မှု
    - 旅行[りょこう] の 準備[じゅんび] は もう できました か。: Are you all ready for the trip? | Persiapan perjalanan sudah selesai? | ခရီးအတွက် ပြင်ဆင်ပြီးပြီလား။
  戻す:
    - to put back | menaruh kembali | နေရာတကျ ပြန်ထားတယ်
    - 読[よ]んだ 本[ほん] は 棚[たな] に 戻[もど]して ください。: Put books back on the shelf after reading. | Taruh kembali buku yang sudah dibaca ke rak. | ဖတ်ပြီးတဲ့ စာအုပ်ကို စင်မှာ ပြန်ထားပါ။
  邪魔:
    - in the way | menghalangi | အနှောင့်အယှက်
    - この 箱[はこ] が 邪魔[じゃま] で、 通[とお]れません。: This box is in the way and I can't get past. | Kardus ini menghalangi, saya tidak bisa lewat. | ဒီပုံး ခံနေလို့ ဖြတ်မရပါဘူး။
  原因:
    - cause | penyebab | အကြောင်းရင်း
    - 事故[じこ] の 原因[げんいん] を 調[しら]べて います。: They are looking into the cause of the accident. | Penyebab kecelakaan sedang diselidiki. | မတော်တဆမှုရဲ့ အကြောင်းရင်းကို စစ်ဆေးနေပါတယ်။
  点く:
    - to come on (light) | menyala | မီးလင်းတယ်
    - 人[ひと] が 通[とお]る と、 電気[でんき] が 点[つ]きます。: The light comes on when someone passes. | Kalau ada orang lewat, lampunya menyala. | လူဖြတ်ရင် မီးလင်းပါတယ်။
  折れる:
    - to snap | patah | ကျိုးတယ်
    - 強[つよ]い 風[かぜ] で 木[き] が 折[お]れました。: A tree snapped in the strong wind. | Pohon patah karena angin kencang. | လေပြင်းလို့ သစ်ပင် ကျိုးသွားပါတယ်။
  しまう:
    - to put away | menyimpan | သိမ်းတယ်
    - 冬[ふゆ] の 服[ふく] を 押[お]し入[い]れ に しまいます。: I put my winter clothes away in the cupboard. | Saya menyimpan baju musim dingin di lemari dinding. | ဆောင်းဝတ်တွေကို ဗီရိုထဲ သိမ်းပါတယ်။
  真ん中:
    - the very middle | tengah-tengah | အလယ်တည့်တည့်
    - テーブル の 真[ま]ん中[なか] に 花[はな] を 置[お]きました。: I put flowers in the middle of the table. | Saya menaruh bunga di tengah-tengah meja. | စားပွဲအလယ်မှာ ပန်း ထားလိုက်ပါတယ်။
  うまく:
    - well; successfully | dengan baik | အဆင်ပြေပြေ
    - 練習[れんしゅう]した ので、 うまく 話[はな]せました。: I had practised, so I spoke well. | Karena berlatih, saya bisa berbicara dengan baik. | လေ့ကျင့်ထားလို့ အဆင်ပြေပြေ ပြောနိုင်ခဲ့ပါတယ်။
kanji:
  理:
    - logic | logika | ယုတ္တိ
    - The <king> settles every quarrel in the <village> with <logic>. | <Raja> melerai pertengkaran di <desa> dengan <logika>. | <ဘုရင်> က <ရွာ> ထဲက အငြင်းပွားမှုကို <ယုတ္တိ> နဲ့ ဆုံးဖြတ်ပါတယ်။
  池:
    - pond | kolam | ရေကန်
    - Ripples on the <water> show a <snake> crossing the <pond>. | Riak <air> menandakan <ular> sedang melintasi <kolam>. | <ရေ> ထဲမှာ <မြွေ> ကူးနေတဲ့ <ရေကန်> ပါ။
  動:
    - move | bergerak | လှုပ်ရှား
    - Push a <heavy> rock with all your <power> and it will <move>. | Dorong batu <berat> sekuat <tenaga>, batu pun <bergerak>. | <လေးလံ> တဲ့ ကျောက်ကို <အား> နဲ့ တွန်းရင် <လှုပ်ရှား> လာပါတယ်။
  真:
    - true | benar | အမှန်
    - Measure <ten> times with the same <tool> and you know the result is <true>. | Ukur <sepuluh> kali dengan <alat> yang sama, hasilnya pasti <benar>. | <တစ်ဆယ်> ကြိမ် <ကိရိယာ> နဲ့ တိုင်းမှ <အမှန်> ကို သိရပါတယ်။
  町:
    - town | kota kecil | မြို့ငယ်
    - Each <rice field> becomes a <block> of houses, and soon there is a <town>. | Tiap <sawah> berubah menjadi <blok> rumah, jadilah <kota kecil>. | <လယ်> တွေကို အိမ် <အကွက်> ရိုက်လိုက်တော့ <မြို့ငယ်> ဖြစ်လာပါတယ်။
  寒:
    - cold | dingin | ချမ်းအေး
    - Even under a <roof>, the <well> has <eight> layers of <ice>. That is <cold>. | Walau di bawah <atap>, <sumur> tertutup <delapan> lapis <es>. Sungguh <dingin>. | <အမိုး> အောက်က <ရေတွင်း> မှာတောင် <ရှစ်> ထပ် <ရေခဲ> နေအောင် <ချမ်းအေး> ပါတယ်။
  貸:
    - lend | meminjamkan | ငှားပေး
    - Leave me a <substitute> for my precious <shell>, and I will <lend> it. | Tinggalkan <pengganti> untuk <kerang> berhargaku, baru aku mau <meminjamkan>. | <အစားထိုး> ပစ္စည်း ထားခဲ့ရင် ကျွန်တော့် <ခရု> ကို <ငှားပေး> ပါမယ်။
  顔:
    - face | wajah | မျက်နှာ
    - A man can <stand> on a <cliff> until <bristles> cover the front of his <head>, his <face>. | Ia <berdiri> di <tebing> sampai janggut sekasar <bulu sikat> menutupi depan <kepala>, yaitu <wajah>. | <ချောက်ကမ်းပါး> မှာ <မတ်တတ်ရပ်> နေသူရဲ့ <ခေါင်း> ရှေ့ပိုင်း <မွေးကြမ်း> ပေါက်နေတာ <မျက်နှာ> ပါ။
  族:
    - tribe | suku | မျိုးနွယ်
    - All face the same <direction> and follow the <slash> of <one> <arrow> across the sky. They are a <tribe>. | Mereka mengikuti <arah> <satu> <panah> yang melesat bagai <garis miring>, sebagai sebuah <suku>. | <မြား> <တစ်> စင်း <မျဉ်းစောင်း> လို ပျံသွားတဲ့ <ဘက်> ကို အတူလိုက်ကြတာ <မျိုးနွယ်> တစ်စုပါ။
grammar:
  contrast-transitive-pairs:
    means: it opens, or I open it | terbuka atau membuka | ပွင့်တယ် နဲ့ ဖွင့်တယ်
    formation: thing + が + intransitive verb; thing + を + transitive verb | benda + が + kata kerja intransitif; benda + を + kata kerja transitif | အရာ + が + အလိုလိုဖြစ် ကြိယာ; အရာ + を + ပြုလုပ် ကြိယာ
    explain: Many verbs come in pairs. One tells what happens to a thing and takes が; the other tells what someone does to it and takes を. | Banyak kata kerja berpasangan, seperti “pecah” dan “memecahkan”. Yang terjadi sendiri memakai が; yang dilakukan orang memakai を. | “ကွဲ” နဲ့ “ခွဲ” လို ကြိယာအတွဲတွေ ရှိပါတယ်။ အလိုလိုဖြစ်တာမှာ が၊ လူကလုပ်တာမှာ を သုံးပါတယ်။
    mistake:
      wrong: 電気[でんき] を 消[き]えました。
      right: 電気[でんき] を 消[け]しました。
      why: With を you need 消[け]す. | Dengan を perlu 消[け]す. | を နဲ့ဆို 消[け]す လိုပါတယ်။
    neighbour:
      なる・する: The same contrast, between becoming and making. | Perbedaan yang sama, antara menjadi dan menjadikan. | ဖြစ်လာတာနဲ့ ဖြစ်အောင်လုပ်တာ ကွာသလိုပါပဲ။
    slip: particle
    examples:
      - 風[かぜ] で ドア <が 閉[し]まりました>。: The door shut in the wind. | Pintu tertutup karena angin. | လေကြောင့် တံခါး ပိတ်သွားပါတယ်။
      - 森[もり] さん が ドア <を 閉[し]めました>。: Ms Mori shut the door. | Bu Mori menutup pintu. | မိုရိဆန်းက တံခါးကို ပိတ်လိုက်ပါတယ်။
      - 皿[さら] <を 落[お]としました> が、 割[わ]れませんでした。: I dropped a plate, but it didn't break. | Saya menjatuhkan piring, tetapi tidak pecah. | ပန်းကန်ကို ချမိပေမဲ့ မကွဲပါဘူး။
    exercises:
      - choose:
          古[ふる]い パソコン が <壊[こわ]れました>。: My old computer broke down. | Komputer lama saya rusak. | ကွန်ပျူတာအဟောင်း ပျက်သွားပါတယ်။
        wrong:
          壊[こわ]しました: This is breaking something. | Ini berarti merusak sesuatu. | ဒါက ဖျက်တာပါ။
          直[なお]しました: This is fixing something. | Ini berarti membetulkan. | ဒါက ပြင်တာပါ။
      - choose:
          車[くるま] <を> 止[と]めて ください。: Please stop the car. | Tolong hentikan mobilnya. | ကားကို ရပ်ပေးပါ။
        wrong:
          が: が goes with 止[と]まる. | が dipakai dengan 止[と]まる. | が က 止[と]まる နဲ့ တွဲပါတယ်။
          に: The car is the object. | Mobil adalah objek. | ကားက ကံပုဒ်ပါ။
      - spot:
          子供[こども] が コップ を <割[わ]りました>。: The child broke a glass. | Anak itu memecahkan gelas. | ကလေးက ဖန်ခွက်ကို ခွဲလိုက်ပါတယ်။
        error: 割[わ]れました
        why: 割[わ]れる takes no object. | 割[わ]れる tidak berobjek. | 割[わ]れる က ကံပုဒ် မယူပါဘူး။
      - order:
          <廊下[ろうか] の / 電気[でんき] / が / 消[き]えました>。: The corridor light went out. | Lampu lorong padam. | စင်္ကြံမီး ငြိမ်းသွားပါတယ်။
  resulting-state:
    means: is in a state (after a change) | dalam keadaan (setelah berubah) | …နေတယ် (အခြေအနေ)
    formation: が + intransitive て-form + いる | が + bentuk て intransitif + いる | が + အလိုလိုဖြစ် ကြိယာ て ပုံစံ + いる
    explain: With verbs of change, て いる describes the state left behind. Use it for what you find, without saying who did it. | Pada kata kerja perubahan, て いる berarti keadaan yang tersisa, bukan “sedang”. Pakailah untuk keadaan yang Anda temukan. | ပြောင်းလဲမှုပြ ကြိယာမှာ て いる က ကျန်ရစ်တဲ့ အခြေအနေကို ပြပါတယ်။ ဘယ်သူလုပ်လဲ မပြောဘဲ တွေ့ရတာကို ပြောတာပါ။
    mistake:
      wrong: 窓[まど] を 割[わ]れて います。
      right: 窓[まど] が 割[わ]れて います。
      why: The thing in that state takes が. | Benda dalam keadaan itu memakai が. | အဲဒီအခြေအနေ ဖြစ်နေတဲ့ အရာမှာ が သုံးပါတယ်။
    neighbour:
      〜て ある: It adds that someone did it on purpose. | Ini menyiratkan ada yang sengaja melakukannya. | ဒါက တမင်လုပ်ထားတဲ့ သဘော ပါပါတယ်။
    examples:
      - この いす は <壊[こわ]れて います>。: This chair is broken. | Kursi ini rusak. | ဒီကုလားထိုင် ပျက်နေပါတယ်။
      - あ、 床[ゆか] に お金[かね] が <落[お]ちて います>。: Oh, there's money lying on the floor. | Oh, ada uang tergeletak di lantai. | အော်၊ ကြမ်းပြင်မှာ ပိုက်ဆံ ကျနေတယ်။
      - 銀行[ぎんこう] は もう <閉[し]まって いました>。: The bank was already closed. | Banknya sudah tutup. | ဘဏ်က ပိတ်နေပါပြီ။
    exercises:
      - choose:
          シャツ が <汚[よご]れて> います よ。: Your shirt is dirty. | Kemejamu kotor, lho. | အင်္ကျီ ပေနေတယ်နော်။
        wrong:
          汚[よご]して: This is dirtying something. | Ini berarti mengotori. | ဒါက ပေအောင်လုပ်တာပါ။
          汚[よご]れた: いる needs the て-form. | いる perlu bentuk て. | いる ရှေ့မှာ て ပုံစံ လိုပါတယ်။
      - choose:
          昨日[きのう] から 時計[とけい] が <止[と]まって います>。: The clock has been stopped since yesterday. | Jamnya mati sejak kemarin. | မနေ့ကတည်းက နာရီ ရပ်နေပါတယ်။
        wrong:
          止[と]まります: This is “will stop”. | Ini “akan berhenti”. | ဒါက “ရပ်မယ်” ပါ။
          止[と]めて います: This needs someone stopping it. | Ini perlu pelaku yang menghentikan. | ဒါက ရပ်အောင်လုပ်သူ လိုပါတယ်။
      - type:
          部屋[へや] の 電気[でんき] が <消[き]えて> います。: The room's light is off. | Lampu kamar dalam keadaan padam. | အခန်းမီး ငြိမ်းနေပါတယ်။
        from: 消[き]える
        why: The て-form and いる give the state. | Bentuk て dan いる menyatakan keadaan. | て ပုံစံနဲ့ いる က အခြေအနေကို ပြပါတယ်။
      - order:
          <鉛筆[えんぴつ] / が / 折[お]れて / います>。: The pencil is broken. | Pensilnya patah. | ခဲတံ ကျိုးနေပါတယ်။
  te-shimau:
    means: do by mistake; finish off | telanjur; sampai habis | …မိတယ်; …ပစ်တယ်
    formation: て-form + しまう | bentuk て + しまう | て ပုံစံ + しまう
    explain: て しまう shows regret that something happened and can't be undone. It can also mean finishing something completely. | て しまう menunjukkan penyesalan atas hal yang telanjur terjadi. Bisa juga berarti menyelesaikan sampai tuntas. | て しまう က ပြန်ပြင်မရတဲ့ အဖြစ်အတွက် နောင်တကို ပြပါတယ်။ အပြီးလုပ်ပစ်တာကိုလည်း ဆိုလိုနိုင်ပါတယ်။
    mistake:
      wrong: かぎ を なくした しまいました。
      right: かぎ を なくして しまいました。
      why: しまう follows the て-form. | しまう mengikuti bentuk て. | しまう က て ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      〜ました: It reports the fact with no feeling. | Ini melaporkan fakta tanpa perasaan. | ဒါက ခံစားချက်မပါဘဲ အဖြစ်ကိုပဲ ပြောတာပါ။
    examples:
      - 大切[たいせつ] な 皿[さら] を <割[わ]って しまいました>。: I'm afraid I broke a precious plate. | Saya tak sengaja memecahkan piring berharga. | တန်ဖိုးထားတဲ့ ပန်းကန်ကို ခွဲမိပါတယ်။
      - 電車[でんしゃ] で <寝[ね]て しまいました>。: I dozed off on the train. | Saya ketiduran di kereta. | ရထားပေါ်မှာ အိပ်ပျော်သွားမိပါတယ်။
      - 宿題[しゅくだい] は 今晩[こんばん] <やって しまいます>。: I'll get my homework done tonight. | PR akan saya tuntaskan malam ini. | အိမ်စာကို ဒီည အပြီးလုပ်ပစ်ပါမယ်။
    exercises:
      - choose:
          バス に かさ を 忘[わす]れて <しまいました>。: Oh no, I left my umbrella on the bus. | Aduh, payung saya ketinggalan di bus. | ကားပေါ်မှာ ထီး မေ့ကျန်ခဲ့မိပါတယ်။
        wrong:
          ください: This makes a request. | Ini permintaan. | ဒါက တောင်းဆိုတာပါ။
          おきました: おく is deliberate. | おく itu disengaja. | おく က တမင်လုပ်တာပါ။
      - choose:
          ケーキ を 全部[ぜんぶ] <食[た]べて> しまいました。: I ate up the whole cake. | Kuenya saya makan sampai habis. | ကိတ်မုန့် အကုန် စားပစ်လိုက်ပါတယ်။
        wrong:
          食[た]べる: Use the て-form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
          食[た]べた: The past goes on しまう. | Bentuk lampau ada pada しまう. | အတိတ်ကို しまう မှာ ပြပါတယ်။
      - type:
          財布[さいふ] を <落[お]として> しまいました。: I've gone and dropped my wallet. | Dompet saya tak sengaja terjatuh. | ပိုက်ဆံအိတ် ကျပျောက်သွားပါတယ်။
        from: 落[お]とす
        why: す becomes して. | す menjadi して. | す က して ဖြစ်ပါတယ်။
      - order:
          <道[みち] / を / 間違[まちが]えて / しまいました>。: I took the wrong road by mistake. | Saya telanjur salah jalan. | လမ်းမှားသွားမိပါတယ်။
  te-aru:
    means: has been done (on purpose) | sudah di- (dengan sengaja) | …ထားတယ်
    formation: が + transitive て-form + ある | が + bentuk て transitif + ある | が + ပြုလုပ် ကြိယာ て ပုံစံ + ある
    explain: Someone did it for a reason, and the result is still there. The thing usually takes が or は. | Seseorang melakukannya dengan tujuan, dan hasilnya masih ada. Bendanya biasanya memakai が atau は. | တစ်ယောက်ယောက်က ရည်ရွယ်ချက်နဲ့ လုပ်ထားပြီး ရလဒ် ရှိနေတာပါ။ အရာမှာ が ဒါမှမဟုတ် は သုံးလေ့ရှိပါတယ်။
    mistake:
      wrong: ドア が 閉[し]まって あります。
      right: ドア が 閉[し]めて あります。
      why: て ある needs the transitive verb. | て ある perlu kata kerja transitif. | て ある မှာ ပြုလုပ် ကြိယာ လိုပါတယ်။
    neighbour:
      〜て いる: It gives the state with no hint of purpose. | Ini hanya keadaan, tanpa kesan sengaja. | ဒါက ရည်ရွယ်ချက် မပါတဲ့ အခြေအနေပါ။
    examples:
      - 壁[かべ] に 地図[ちず] が <貼[は]って あります>。: A map has been put up on the wall. | Di dinding ditempel peta. | နံရံမှာ မြေပုံ ကပ်ထားပါတယ်။
      - ホテル は もう <予約[よやく]して あります>。: The hotel has already been booked. | Hotelnya sudah dipesan. | ဟိုတယ် ကြိုမှာထားပြီးပါပြီ။
      - 箱[はこ] に 名前[なまえ] が <書[か]いて あります>。: A name is written on the box. | Di kardus tertulis nama. | ပုံးပေါ်မှာ နာမည် ရေးထားပါတယ်။
    exercises:
      - choose:
          いす が 並[なら]べて <あります>。: The chairs have been set out. | Kursi-kursi sudah ditata. | ကုလားထိုင်တွေ စီထားပါတယ်။
        wrong:
          います: Then the chairs would be doing the arranging. | Ini berarti kursi yang sedang menata. | ဒါဆို ကုလားထိုင်က စီနေသလို ဖြစ်ပါတယ်။
          します: する doesn't follow the て-form. | する tidak mengikuti bentuk て. | て ပုံစံနောက် する မလိုက်ပါဘူး။
      - choose:
          暖房[だんぼう] が <つけて> あります。: The heating has been turned on. | Pemanasnya sudah dinyalakan. | အပူပေးစက် ဖွင့်ထားပါတယ်။
        wrong:
          点[つ]いて: This goes with いる. | Ini dipakai dengan いる. | ဒါက いる နဲ့ တွဲပါတယ်။
          つける: Use the て-form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
      - type:
          机[つくえ] に かぎ が <置[お]いて> あります。: A key has been left on the desk. | Kuncinya ditaruh di meja. | စားပွဲပေါ်မှာ သော့ တင်ထားပါတယ်။
        from: 置[お]く
        why: く becomes いて. | く menjadi いて. | く က いて ဖြစ်ပါတယ်။
      - spot:
          冷蔵庫[れいぞうこ] に ビール が <入[い]れて> あります。: Beer has been put in the fridge. | Bir sudah dimasukkan ke kulkas. | ရေခဲသေတ္တာထဲ ဘီယာ ထည့်ထားပါတယ်။
        error: 入[はい]って
        why: 入[はい]る is intransitive and takes いる. | 入[はい]る intransitif, memakai いる. | 入[はい]る က いる နဲ့ပဲ တွဲပါတယ်။
  te-oku:
    means: do in advance; leave as is | lakukan dulu; biarkan | ကြို…ထားတယ်
    formation: て-form + おく | bentuk て + おく | て ပုံစံ + おく
    explain: You do something now to be ready for later. It also means leaving something the way it is. | Anda melakukan sesuatu sekarang sebagai persiapan. Bisa juga berarti membiarkan apa adanya. | နောက်အတွက် အခု ကြိုလုပ်ထားတာပါ။ ဒီအတိုင်း ထားတာကိုလည်း ဆိုလိုပါတယ်။
    mistake:
      wrong: きっぷ を 買[か]う おきます。
      right: きっぷ を 買[か]って おきます。
      why: おく follows the て-form. | おく mengikuti bentuk て. | おく က て ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      〜て ある: おく is the act; ある is the result. | おく tindakannya; ある hasilnya. | おく က လုပ်ရပ်၊ ある က ရလဒ်ပါ။
    examples:
      - パーティー の 前[まえ] に 飲[の]み物[もの] を <買[か]って おきます>。: I'll buy drinks ahead of the party. | Sebelum pesta, saya beli minuman dulu. | ပါတီမတိုင်ခင် သောက်စရာ ကြိုဝယ်ထားပါမယ်။
      - 使[つか]った 道具[どうぐ] は <戻[もど]して おいて> ください。: Put the tools back when you've used them. | Taruh kembali peralatan yang sudah dipakai. | သုံးပြီးတဲ့ ကိရိယာကို ပြန်ထားပေးပါ။
      - 暑[あつ]い ので、 窓[まど] は <開[あ]けて おきましょう>。: It's hot, so let's leave the window open. | Karena panas, biarkan jendelanya terbuka. | ပူလို့ ပြတင်းပေါက် ဖွင့်ထားရအောင်။
    exercises:
      - choose:
          明日[あした] までに 読[よ]んで <おいて> ください。: Please read it in advance, by tomorrow. | Tolong baca dulu paling lambat besok. | မနက်ဖြန် နောက်ဆုံးထား ကြိုဖတ်ထားပါ။
        wrong:
          あって: A state cannot be requested. | Keadaan tidak bisa diminta. | အခြေအနေကို ခိုင်းလို့ မရပါဘူး။
          おく: ください needs the て-form. | ください perlu bentuk て. | ください ရှေ့မှာ て ပုံစံ လိုပါတယ်။
      - choose:
          今[いま] から 場所[ばしょ] を 調[しら]べて <おきます>。: I'll look up the place now, to be ready. | Sekarang saya cek dulu tempatnya. | အခု နေရာကို ကြိုရှာထားပါမယ်။
        wrong:
          あります: That means it is already done. | Itu berarti sudah dilakukan. | အဲဒါက လုပ်ပြီးသားပါ။
          いました: That is in the past. | Itu bentuk lampau. | အဲဒါက အတိတ်ပါ။
      - type:
          料理[りょうり] の 前[まえ] に 野菜[やさい] を <切[き]って> おきます。: I cut the vegetables before cooking. | Sebelum memasak, sayurnya saya potong dulu. | မချက်ခင် ဟင်းသီးဟင်းရွက် ကြိုလှီးထားပါတယ်။
        from: 切[き]る
        why: 切[き]る is godan, so it takes って. | 切[き]る itu godan, jadi って. | 切[き]る က godan မို့ って ဖြစ်ပါတယ်။
      - order:
          <そのまま に / して / おいて / ください>。: Please leave it as it is. | Biarkan saja begitu. | ဒီအတိုင်း ထားလိုက်ပါ။
  ta-mama:
    means: leaving it that way | dalam keadaan masih … | …လျက်နဲ့
    formation: た-form + まま; noun + の + まま | bentuk た + まま; kata benda + の + まま | た ပုံစံ + まま; နာမ် + の + まま
    explain: A state stays unchanged while you do the next thing. Often it is one that should have been changed. | Suatu keadaan dibiarkan saat melakukan hal berikutnya. Sering kali keadaan itu seharusnya diubah. | အခြေအနေတစ်ခုကို မပြောင်းဘဲ နောက်တစ်ခု ဆက်လုပ်တာပါ။ ပြောင်းသင့်တာကို မပြောင်းတဲ့အခါ သုံးများပါတယ်။
    mistake:
      wrong: 靴[くつ] を はく まま 入[はい]りました。
      right: 靴[くつ] を はいた まま 入[はい]りました。
      why: Use the た-form before まま. | Pakai bentuk た sebelum まま. | まま ရှေ့မှာ た ပုံစံ သုံးပါ။
    neighbour:
      〜ながら: ながら is two actions at once. | ながら berarti dua kegiatan sekaligus. | ながら က နှစ်ခု တစ်ပြိုင်နက် လုပ်တာပါ။
    examples:
      - テレビ を <つけた まま> 寝[ね]て しまいました。: I fell asleep with the TV on. | Saya tertidur dengan TV masih menyala. | တီဗီ ဖွင့်လျက်နဲ့ အိပ်ပျော်သွားပါတယ်။
      - <座[すわ]った まま> で いい です よ。: You can stay seated. | Tetap duduk saja tidak apa-apa. | ထိုင်လျက်နဲ့ပဲ ရပါတယ်။
      - <スリッパ の まま> 外[そと] に 出[で]ました。: I went outside still in my slippers. | Saya keluar masih bersandal rumah. | အိမ်စီးဖိနပ်နဲ့ပဲ အပြင်ထွက်ခဲ့ပါတယ်။
    exercises:
      - choose:
          窓[まど] を <開[あ]けた> まま 出[で]かけました。: I went out leaving the window open. | Saya pergi dengan jendela masih terbuka. | ပြတင်းပေါက် ဖွင့်လျက်နဲ့ အပြင်ထွက်ခဲ့ပါတယ်။
        wrong:
          開[あ]ける: The state needs the た-form. | Keadaan perlu bentuk た. | အခြေအနေအတွက် た ပုံစံ လိုပါတယ်။
          開[あ]けて: まま never follows て. | まま tidak mengikuti て. | て နောက်မှာ まま မလိုက်ပါဘူး။
      - choose:
          本[ほん] を 借[か]りた <まま>、 返[かえ]して いません。: I borrowed the book and still haven't returned it. | Buku itu masih saya pinjam, belum dikembalikan. | စာအုပ် ငှားထားလျက်နဲ့ ပြန်မပေးရသေးပါဘူး။
        wrong:
          ながら: ながら follows the stem. | ながら mengikuti pangkal kata. | ながら က ကြိယာရင်းနောက် လိုက်ပါတယ်။
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - type:
          眼鏡[めがね] を <かけた> まま シャワー を 浴[あ]びました。: I showered with my glasses on. | Saya mandi masih berkacamata. | မျက်မှန် တပ်လျက်နဲ့ ရေချိုးခဲ့ပါတယ်။
        from: かける
        why: まま follows the た-form. | まま mengikuti bentuk た. | まま က た ပုံစံနောက် လိုက်ပါတယ်။
      - order:
          <コート を / 着[き]た / まま / 食[た]べました>。: I ate with my coat on. | Saya makan masih bermantel. | ကုတ်အင်္ကျီ ဝတ်လျက်နဲ့ စားခဲ့ပါတယ်။
  te-sumimasen:
    means: sorry for doing | maaf karena | …မိလို့ တောင်းပန်ပါတယ်
    formation: て-form or なくて + すみません | bentuk て atau なくて + すみません | て ပုံစံ၊ なくて + すみません
    explain: The て-form names what you are sorry for. For something you failed to do, use なくて. | Bentuk て menyebut hal yang disesali. Untuk hal yang tidak bisa dilakukan, pakai なくて. | て ပုံစံက ဘာအတွက် တောင်းပန်တာလဲ ပြပါတယ်။ မလုပ်နိုင်ခဲ့တာဆို なくて သုံးပါ။
    mistake:
      wrong: 遅[おく]れる すみません。
      right: 遅[おく]れて すみません。
      why: Link the reason with て. | Sambung alasannya dengan て. | အကြောင်းကို て နဲ့ ဆက်ပါ။
    neighbour:
      〜から: から sounds like an excuse in an apology. | から terdengar seperti dalih saat minta maaf. | တောင်းပန်ရာမှာ から က ဆင်ခြေလို ဖြစ်ပါတယ်။
    examples:
      - 連絡[れんらく] が <遅[おそ]く なって、 すみません>。: Sorry for getting in touch late. | Maaf terlambat mengabari. | အကြောင်းကြားတာ နောက်ကျလို့ တောင်းပန်ပါတယ်။
      - 床[ゆか] を <汚[よご]して、 すみません>。: Sorry for dirtying the floor. | Maaf sudah mengotori lantai. | ကြမ်းပြင် ပေစေမိလို့ တောင်းပန်ပါတယ်။
      - <手伝[てつだ]えなくて、 すみません>。: Sorry I can't help. | Maaf tidak bisa membantu. | မကူညီနိုင်လို့ တောင်းပန်ပါတယ်။
    exercises:
      - choose:
          約束[やくそく] を <忘[わす]れて>、 すみません。: Sorry for forgetting our appointment. | Maaf saya lupa janji kita. | ချိန်းထားတာ မေ့မိလို့ တောင်းပန်ပါတယ်။
        wrong:
          忘[わす]れたら: This is “if I forget”. | Ini “kalau lupa”. | ဒါက “မေ့ရင်” ပါ။
          忘[わす]れなくて: This is “for not forgetting”. | Ini “karena tidak lupa”. | ဒါက “မမေ့လို့” ပါ။
      - choose:
          パーティー に <行[い]けなくて>、 すみません。: Sorry I can't come to the party. | Maaf tidak bisa datang ke pesta. | ပါတီကို မလာနိုင်လို့ တောင်းပန်ပါတယ်။
        wrong:
          行[い]けて: This is “for being able to come”. | Ini “karena bisa datang”. | ဒါက “လာနိုင်လို့” ပါ။
          行[い]けない と: This is “if I can't come”. | Ini “kalau tidak bisa datang”. | ဒါက “မလာနိုင်ရင်” ပါ။
      - type:
          急[きゅう] に <休[やす]んで>、 すみません。: Sorry for taking time off so suddenly. | Maaf mendadak tidak masuk. | ရုတ်တရက် နားမိလို့ တောင်းပန်ပါတယ်။
        from: 休[やす]む
        also: やすんでしまって
        why: む becomes んで. | む menjadi んで. | む က んで ဖြစ်ပါတယ်။
      - order:
          <時計[とけい] を / 壊[こわ]して / しまって>、 すみません。: I'm sorry I broke the clock. | Maaf saya tak sengaja merusak jamnya. | နာရီကို ဖျက်မိလို့ တောင်းပန်ပါတယ်။
passages:
  note-to-ono:
    title: A note for Mrs Ono | Catatan untuk Bu Ono | အိုနိုဆန်းအတွက် စာတို
    lines:
      - ¶ 小野[おの] さん、 実[じつ]は 今朝[けさ]、 台所[だいどころ] の 窓[まど] を 割[わ]って しまいました。: Mrs Ono, I'm afraid I broke the kitchen window this morning. | Bu Ono, sebenarnya tadi pagi saya tak sengaja memecahkan jendela dapur. | အိုနိုဆန်း၊ တကယ်တော့ ဒီမနက် မီးဖိုချောင်ပြတင်းကို ခွဲမိပါတယ်။
      - 固[かた]くて うまく 閉[し]まらなかった ので、 強[つよ]く 押[お]しすぎました。: It was stiff and wouldn't shut, so I pushed too hard. | Jendelanya seret dan sulit ditutup, jadi saya mendorong terlalu kuat. | ကျပ်ပြီး ပိတ်မရလို့ အားနဲ့ တွန်းလွန်းသွားပါတယ်။
      - 窓[まど] を 壊[こわ]して、 本当[ほんとう] に すみません。: I'm really sorry for damaging the window. | Saya sungguh minta maaf sudah merusak jendelanya. | ပြတင်းပေါက် ဖျက်မိလို့ တကယ် တောင်းပန်ပါတယ်။
      - ¶ 床[ゆか] に 落[お]ちた ガラス は 袋[ふくろ] に 入[い]れて、 ベランダ の 隅[すみ] に 置[お]いて あります。: The glass from the floor is in a bag in the corner of the balcony. | Kaca yang jatuh sudah dimasukkan ke kantong dan ditaruh di pojok balkon. | ကြမ်းပေါ်ကျတဲ့ မှန်စတွေကို အိတ်ထဲထည့်ပြီး ဝရန်တာချောင်မှာ ထားထားပါတယ်။
      - 窓[まど] には 紙[かみ] を 貼[は]って おきました。: I've taped paper over the window for now. | Jendelanya sementara saya tutup kertas. | ပြတင်းမှာ စက္ကူ ကပ်ထားလိုက်ပါတယ်။
      - 修理[しゅうり] の 日[ひ] を 教[おし]えて ください。 ミン: Please tell me the day of the repair. Min | Tolong kabari hari perbaikannya. Min | ပြင်မယ့်ရက်ကို ပြောပြပေးပါ။ ကိုမင်း
    questions:
      - ask: Why did the window break? | Mengapa jendelanya pecah? | ပြတင်းပေါက် ဘာလို့ ကွဲတာလဲ။
        right: 強[つよ]く 押[お]した から
        wrong:
          - 風[かぜ] が 強[つよ]かった から
          - 床[ゆか] に 落[お]とした から
        evidence: 2
      - ask: Where is the broken glass now? | Di mana pecahan kacanya sekarang? | မှန်ကွဲတွေ အခု ဘယ်မှာလဲ။
        right: ベランダ
        wrong:
          - 台所[だいどころ]
          - 玄関[げんかん]
        evidence: 4
  party-room:
    title: Before the birthday party | Sebelum pesta ulang tahun | မွေးနေ့ပွဲ မတိုင်ခင်
    lines:
      - ¶ アニ さん、 誕生日[たんじょうび] の パーティー の 準備[じゅんび] を おねがいします。: Ani, please get things ready for the birthday party. | Ani, tolong siapkan pesta ulang tahunnya. | အာနီ၊ မွေးနေ့ပွဲအတွက် ပြင်ဆင်ပေးပါ။
      - いす は もう 並[なら]べて あります。 ケーキ も 買[か]って あります。: The chairs are set out and the cake is bought. | Kursi sudah ditata. Kue juga sudah dibeli. | ကုလားထိုင် စီထားပြီးပါပြီ။ ကိတ်လည်း ဝယ်ထားပါတယ်။
      - 真[ま]ん中[なか] の テーブル は 車[くるま]いす の 邪魔[じゃま] に なる ので、 隅[すみ] に 運[はこ]んで おいて ください。: The middle table is in the way of wheelchairs, so carry it to the corner. | Meja tengah menghalangi kursi roda, jadi pindahkan ke pojok. | အလယ်စားပွဲက ဘီးတပ်ကုလားထိုင်ကို ခံနေလို့ ချောင်ကို ရွှေ့ထားပါ။
      - ¶ 窓[まど] の そば の 暖房[だんぼう] は 故障[こしょう]して います。: The heater by the window is out of order. | Pemanas dekat jendela rusak. | ပြတင်းနားက အပူပေးစက် ပျက်နေပါတယ်။
      - ドア の そば の 暖房[だんぼう] を つけて、 終[お]わって も つけた まま に して ください。: Turn on the one by the door, and leave it on even after the party. | Nyalakan yang dekat pintu, dan biarkan menyala meski pesta selesai. | တံခါးနားကဟာကို ဖွင့်ပြီး ပွဲပြီးလည်း ဖွင့်လျက် ထားပါ။
    questions:
      - ask: What does Ani have to do? | Apa yang harus dilakukan Ani? | အာနီ ဘာလုပ်ရမလဲ။
        right: テーブル を 運[はこ]ぶ
        wrong:
          - いす を 並[なら]べる
          - ケーキ を 買[か]う
        evidence: 3
      - ask: What about the heating after the party? | Bagaimana pemanasnya setelah pesta? | ပွဲပြီးရင် အပူပေးစက်ကို ဘာလုပ်ရမလဲ။
        right: つけて おく
        wrong:
          - 消[け]して おく
          - 直[なお]して おく
        evidence: 5
dialogues:
  no-cooling:
    title: The air conditioner | AC-nya | အဲကွန်း
    scene: phone
    lines:
      - (emma) エアコン が おかしい んです が、 修理[しゅうり] を おねがいします。: Something's wrong with my air conditioner. Could you repair it? | AC saya aneh, tolong diperbaiki. | အဲကွန်း ပုံမှန်မဟုတ်လို့ ပြင်ပေးပါ။
      - (man) 全然[ぜんぜん] 動[うご]きません か。: Does it not run at all? | Sama sekali tidak berfungsi? | လုံးဝ မလည်ဘူးလား။
      - (emma) 動[うご]いて います。 でも、 部屋[へや] が 少[すこ]しも 涼[すず]しく ならない んです。: It's running. But the room isn't getting any cooler. | Berfungsi. Tapi kamarnya sama sekali tidak sejuk. | လည်နေပါတယ်။ ဒါပေမဲ့ အခန်းက နည်းနည်းမှ မအေးလာဘူး။
      - (man) スイッチ の 横[よこ] に、 どんな 色[いろ] の 電気[でんき] が 点[つ]いて います か。: What colour light is on beside the switch? | Lampu warna apa yang menyala di samping sakelar? | ခလုတ်ဘေးမှာ ဘာအရောင် မီး လင်းနေလဲ။
      - (emma) 赤[あか]い 電気[でんき] です。 電池[でんち] が 原因[げんいん] です か。: A red one. Is it the battery? | Merah. Apa penyebabnya baterai? | အနီပါ။ ဓာတ်ခဲကြောင့်လား။
      - (man) いいえ、 それ は 暖房[だんぼう] です。 冷房[れいぼう] の ボタン を 押[お]して ください。: No, that's the heating. Press the cooling button. | Bukan, itu pemanas. Tekan tombol pendingin. | မဟုတ်ပါဘူး၊ အဲဒါ အပူပေးတာပါ။ အအေးခလုတ် နှိပ်ပါ။
      - (emma) あっ、 漢字[かんじ] を 間違[まちが]えて しまいました！: Oh, I mixed up the kanji! | Ah, saya salah baca kanji! | ဟာ၊ ခန်းဂျီး မှားသွားတာ။
    questions:
      - ask: What was the trouble? | Apa masalahnya? | ပြဿနာက ဘာလဲ။
        right: 暖房[だんぼう] に なって いた
        wrong:
          - 電池[でんち] が 古[ふる]かった
          - スイッチ が 壊[こわ]れて いた
        evidence: 6
      - ask: What will Emma do next? | Apa yang akan Emma lakukan? | အမ်မာ ဘာဆက်လုပ်မလဲ။
        right: ボタン を 押[お]す
        wrong:
          - 電池[でんち] を 外[はず]す
          - 修理[しゅうり] を 待[ま]つ
        evidence: 6
  old-watch:
    title: Mr Aoki's watch | Jam Pak Aoki | အာအိုကိဆန်းရဲ့ နာရီ
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 さっき 掃除[そうじ] の 時[とき]、 この 時計[とけい] を 落[お]として しまいました。: Mr Aoki, I dropped this watch while cleaning just now. | Pak Aoki, tadi saat bersih-bersih saya menjatuhkan jam ini. | အာအိုကိဆန်း၊ စောစောက သန့်ရှင်းရေးလုပ်ရင်း ဒီနာရီကို ချမိပါတယ်။
      - (aoki) ガラス は 割[わ]れて いない ね。: The glass isn't broken. | Kacanya tidak pecah, ya. | မှန်တော့ မကွဲဘူးပဲ။
      - (ani) でも、 動[うご]かない んです。 壊[こわ]して、 すみません。: But it isn't going. I'm sorry I broke it. | Tapi tidak bergerak. Maaf saya merusaknya. | ဒါပေမဲ့ မသွားတော့ဘူး။ ဖျက်မိလို့ တောင်းပန်ပါတယ်။
      - (aoki) 実[じつ]は、 三十年[さんじゅうねん] 前[まえ] から 止[と]まった まま な んだ。 富士山[ふじさん] で 落[お]として ね。: Actually it's been stopped for thirty years. I dropped it on Fuji. | Sebenarnya sudah mati sejak tiga puluh tahun lalu. Jatuh di Gunung Fuji. | တကယ်တော့ လွန်ခဲ့တဲ့ နှစ်သုံးဆယ်ကတည်းက ရပ်နေတာ။ ဖူဂျီတောင်မှာ ကျသွားလို့။
      - (ani) 直[なお]さない んです か。: Won't you have it fixed? | Tidak dibetulkan? | မပြင်ဘူးလား။
      - (aoki) うん、 そのまま が いい んだ。 引[ひ]き出[だ]し に しまって おいて。: No, I like it as it is. Put it away in the drawer. | Tidak, begitu saja lebih baik. Simpan di laci, ya. | အင်း၊ ဒီအတိုင်းပဲ ကောင်းတယ်။ အံဆွဲထဲ သိမ်းထားလိုက်။
    questions:
      - ask: When did the watch stop? | Kapan jamnya berhenti? | နာရီ ဘယ်တုန်းက ရပ်သွားတာလဲ။
        right: 山[やま] で 落[お]とした 時[とき]
        wrong:
          - アニ が 掃除[そうじ]した 時[とき]
          - 電池[でんち] を 外[はず]した 時[とき]
        evidence: 4
      - ask: What will Ani do with it? | Apa yang akan Ani lakukan dengan jam itu? | အာနီက နာရီကို ဘာလုပ်မလဲ။
        right: 引[ひ]き出[だ]し に 入[い]れる
        wrong:
          - 修理[しゅうり] に 出[だ]す
          - 机[つくえ] の 上[うえ] に 戻[もど]す
        evidence: 6
