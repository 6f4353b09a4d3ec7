words:
  世話:
    - looking after | mengurus; merawat | စောင့်ရှောက်ခြင်း
    - 毎朝[まいあさ] 犬[いぬ] の 世話[せわ] を します。: I look after the dog every morning. | Setiap pagi saya mengurus anjing. | မနက်တိုင်း ခွေးကို ပြုစုပါတယ်။
  迎える:
    - to meet; to welcome | menjemput; menyambut | ကြိုတယ်
    - 空港[くうこう] へ 母[はは] を 迎[むか]え に 行[い]きます。: I'm going to meet my mother at the airport. | Saya pergi menjemput Ibu di bandara. | လေဆိပ်မှာ အမေ့ကို သွားကြိုပါမယ်။
  お礼:
    - thanks; thank-you gift | tanda terima kasih | ကျေးဇူးတုံ့ပြန်မှု
    - お土産[みやげ] を もらって、 お礼[れい] を 言[い]いました。: I got a souvenir and said thank you. | Saya diberi oleh-oleh dan berterima kasih. | လက်ဆောင်ရလို့ ကျေးဇူးတင်စကား ပြောခဲ့ပါတယ်။
  留守:
    - being away from home | tidak di rumah | အိမ်မှာ မရှိခြင်း
    - 電気[でんき] が 消[き]えて います。 隣[となり] は 留守[るす] です ね。: The lights are off. Next door must be out. | Lampunya mati. Tetangga tidak di rumah, ya. | မီးပိတ်ထားတယ်။ ဘေးအိမ်က လူမရှိဘူးနော်။
  喜ぶ:
    - to be delighted | bergembira | ဝမ်းသာတယ်
    - プレゼント を 見[み]て、 母[はは] は 喜[よろこ]びました。: My mother was delighted to see the present. | Ibu gembira melihat hadiahnya. | လက်ဆောင်မြင်တော့ အမေ ဝမ်းသာပါတယ်။
  紹介:
    - introducing | memperkenalkan | မိတ်ဆက်ခြင်း
    - 両親[りょうしん] に 彼女[かのじょ] を 紹介[しょうかい]しました。: I introduced my girlfriend to my parents. | Saya memperkenalkan pacar kepada orang tua. | မိဘတွေနဲ့ ချစ်သူကို မိတ်ဆက်ပေးခဲ့ပါတယ်။
  届ける:
    - to deliver | mengantarkan | ပို့ပေးတယ်
    - この 荷物[にもつ] を 事務所[じむしょ] に 届[とど]けて ください。: Please deliver this parcel to the office. | Tolong antarkan paket ini ke kantor. | ဒီပစ္စည်းကို ရုံးခန်း ပို့ပေးပါ။
  孫:
    - grandchild | cucu | မြေး
    - おばあさん が 孫[まご] と 遊[あそ]んで います。: The old lady is playing with her grandchild. | Nenek sedang bermain dengan cucunya. | အဘွားက မြေးနဲ့ ကစားနေပါတယ်။
  えさ:
    - animal feed | pakan | တိရစ္ဆာန်အစာ
    - 池[いけ] の 魚[さかな] に えさ を あげました。: I fed the fish in the pond. | Saya memberi pakan ikan di kolam. | ကန်ထဲက ငါးကို အစာကျွေးခဲ့ပါတယ်။
  この間:
    - the other day | tempo hari | ဟိုတစ်နေ့က
    - この間[あいだ] 借[か]りた かさ を 返[かえ]します。: Here's the umbrella I borrowed the other day. | Saya kembalikan payung yang dipinjam tempo hari. | ဟိုတစ်နေ့က ငှားတဲ့ ထီး ပြန်ပေးပါမယ်။
  案内:
    - showing around | memandu | လိုက်ပြခြင်း
    - 友達[ともだち] に 町[まち] を 案内[あんない]しました。: I showed my friend around town. | Saya memandu teman berkeliling kota. | သူငယ်ချင်းကို မြို့ထဲ လိုက်ပြခဲ့ပါတယ်။
  連れていく:
    - to take (someone) along | mengajak pergi | ခေါ်သွားတယ်
    - 子供[こども] を 病院[びょういん] へ 連[つ]れていきます。: I'm taking my child to the hospital. | Saya membawa anak ke rumah sakit. | ကလေးကို ဆေးရုံ ခေါ်သွားပါမယ်။
  奥さん:
    - someone's wife | istri (orang lain) | ဇနီး (သူများရဲ့)
    - 石川[いしかわ] さん の 奥[おく]さん は 看護師[かんごし] です。: Mr Ishikawa's wife is a nurse. | Istri Pak Ishikawa seorang perawat. | အီရှိကာဝါဆန်းရဲ့ ဇနီးက သူနာပြုပါ။
  丁寧:
    - polite; careful | sopan; teliti | ယဉ်ကျေးတဲ့; သေသပ်တဲ့
    - 店員[てんいん] は 丁寧[ていねい] な 言葉[ことば] を 使[つか]います。: Shop staff use polite language. | Pelayan toko memakai bahasa sopan. | ဆိုင်ဝန်ထမ်းက ယဉ်ကျေးတဲ့ စကား သုံးပါတယ်။
  おかげ:
    - thanks to | berkat | ကျေးဇူးကြောင့်
    - 先生[せんせい] の おかげ で 合格[ごうかく]できました。: Thanks to my teacher, I passed. | Berkat guru, saya lulus. | ဆရာ့ကျေးဇူးကြောင့် အောင်ခဲ့ပါတယ်။
  あいさつ:
    - greeting | salam; sapaan | နှုတ်ဆက်ခြင်း
    - 近所[きんじょ] の 人[ひと] に 「おはようございます」 と あいさつします。: I greet the neighbours with “Good morning”. | Saya menyapa tetangga, “Selamat pagi”. | အိမ်နီးချင်းကို “မင်္ဂလာပါ” လို့ နှုတ်ဆက်ပါတယ်။
  預かる:
    - to keep for someone | dititipi | အပ်တာကို လက်ခံထားတယ်
    - 隣[となり] の 人[ひと] の 荷物[にもつ] を 預[あず]かって います。: I'm keeping a parcel for my neighbour. | Saya dititipi paket tetangga. | ဘေးအိမ်ရဲ့ ပစ္စည်းကို လက်ခံသိမ်းထားပါတယ်။
  息子:
    - son | anak laki-laki | သား
    - 息子[むすこ] は 私[わたし] より 背[せ] が 高[たか]く なりました。: My son has grown taller than me. | Anak laki-laki saya kini lebih tinggi daripada saya. | သားက ကျွန်တော့်ထက် အရပ်ရှည်လာပါပြီ။
  遠慮:
    - holding back politely | sungkan | အားနာခြင်း
    - 遠慮[えんりょ]しないで、 たくさん 食[た]べて ください。: Don't hold back; eat plenty. | Jangan sungkan, makanlah yang banyak. | အားမနာဘဲ များများ စားပါ။
  たまに:
    - once in a while | sesekali | ရံဖန်ရံခါ
    - いつも 歩[ある]きます が、 たまに バス に 乗[の]ります。: I usually walk, but once in a while I take the bus. | Biasanya saya berjalan, tetapi sesekali naik bus. | ခါတိုင်း လမ်းလျှောက်ပေမဲ့ ရံဖန်ရံခါ ကားစီးပါတယ်။
  招待:
    - invitation | undangan | ဖိတ်ကြားခြင်း
    - 誕生日[たんじょうび] の パーティー に 友達[ともだち] を 招待[しょうたい]します。: I'm inviting friends to my birthday party. | Saya mengundang teman ke pesta ulang tahun. | မွေးနေ့ပွဲကို သူငယ်ချင်းတွေ ဖိတ်ပါမယ်။
  助かる:
    - to be helped; to be saved | tertolong | အထောက်အကူရတယ်
    - かさ を ありがとう。 本当[ほんとう] に 助[たす]かりました。: Thanks for the umbrella. It was a real help. | Terima kasih payungnya. Saya sangat tertolong. | ထီးအတွက် ကျေးဇူးပါ။ တကယ် အဆင်ပြေသွားတယ်။
  娘:
    - daughter | anak perempuan | သမီး
    - 息子[むすこ] が 一人[ひとり] と 娘[むすめ] が 二人[ふたり] います。: I have one son and two daughters. | Saya punya satu putra dan dua putri. | သားတစ်ယောက်နဲ့ သမီးနှစ်ယောက် ရှိပါတယ်။
  都合:
    - availability; convenience | kecocokan waktu | အချိန် အဆင်ပြေမှု
    - 土曜日[どようび] は 都合[つごう] が 悪[わる]い んです。: Saturday doesn't suit me. | Hari Sabtu saya berhalangan. | စနေနေ့က အဆင်မပြေလို့ပါ။
  包む:
    - to wrap | membungkus | ထုပ်တယ်
    - プレゼント を きれい な 紙[かみ] で 包[つつ]みます。: I wrap the present in pretty paper. | Hadiahnya saya bungkus dengan kertas cantik. | လက်ဆောင်ကို စက္ကူလှလှနဲ့ ထုပ်ပါတယ်။
  贈り物:
    - formal gift | bingkisan | လက်ဆောင်ပစ္စည်း
    - 先生[せんせい] への 贈[おく]り物[もの] に お茶[ちゃ] を 選[えら]びました。: I chose tea as a gift for my teacher. | Saya memilih teh sebagai bingkisan untuk guru. | ဆရာ့အတွက် လက်ဆောင်အဖြစ် လက်ဖက်ခြောက် ရွေးခဲ့ပါတယ်။
  届く:
    - to be delivered; to reach | sampai (kiriman) | ပို့တာ ရောက်တယ်
    - 国[くに] から 手紙[てがみ] が 届[とど]きました。: A letter arrived from home. | Surat dari kampung halaman sudah sampai. | ဇာတိက စာ ရောက်လာပါတယ်။
  ご主人:
    - someone's husband | suami (orang lain) | ခင်ပွန်း (သူများရဲ့)
    - 森[もり] さん の ご主人[しゅじん] は 運転手[うんてんしゅ] です。: Ms Mori's husband is a driver. | Suami Bu Mori seorang sopir. | မိုရိဆန်းရဲ့ ခင်ပွန်းက ယာဉ်မောင်းပါ။
  代わり:
    - substitute; in place of | pengganti | ကိုယ်စား
    - 病気[びょうき] の 父[ちち] の 代[か]わり に 私[わたし] が 行[い]きます。: I'll go in place of my sick father. | Saya pergi menggantikan Ayah yang sakit. | နေမကောင်းတဲ့ အဖေ့ကိုယ်စား ကျွန်တော် သွားပါမယ်။
  親しい:
    - close (friend) | akrab | ရင်းနှီးတဲ့
    - 親[した]しい 友達[ともだち] だけ を 呼[よ]びました。: I invited only close friends. | Saya hanya mengundang teman akrab. | ရင်းနှီးတဲ့ သူငယ်ချင်းတွေကိုပဲ ဖိတ်ခဲ့ပါတယ်။
  用事:
    - errand; things to do | keperluan | လုပ်စရာကိစ္စ
    - 用事[ようじ] が ある ので、 先[さき]に 帰[かえ]ります。: I have something to do, so I'll leave first. | Karena ada keperluan, saya pulang duluan. | ကိစ္စရှိလို့ အရင်ပြန်ပါမယ်။
  寄る:
    - to drop in | mampir | လမ်းကြုံဝင်တယ်
    - 帰[かえ]る 途中[とちゅう] で コンビニ に 寄[よ]りました。: I dropped into a convenience store on the way home. | Saya mampir ke minimarket saat pulang. | အပြန်မှာ ကွန်ဗီးနီးယန့်စ်ဆိုင် ဝင်ခဲ့ပါတယ်။
  お祝い:
    - celebration; congratulatory gift | perayaan; kado selamat | ဂုဏ်ပြုခြင်း
    - 卒業[そつぎょう] の お祝[いわ]い に 時計[とけい] を もらいました。: I got a watch for my graduation. | Saya mendapat jam sebagai kado kelulusan. | ကျောင်းပြီးတဲ့ ဂုဏ်ပြုလက်ဆောင် နာရီ ရပါတယ်။
  連れてくる:
    - to bring (someone) | mengajak datang | ခေါ်လာတယ်
    - 妹[いもうと] が うち に 友達[ともだち] を 連[つ]れてきました。: My sister brought a friend home. | Adik mengajak temannya ke rumah. | ညီမလေးက အိမ်ကို သူငယ်ချင်း ခေါ်လာပါတယ်။
  返事:
    - reply | balasan | ပြန်စာ
    - メール を 送[おく]りました が、 返事[へんじ] が 来[き]ません。: I sent an email, but there's no reply. | Saya mengirim email, tetapi tidak ada balasan. | အီးမေးလ် ပို့ပေမဲ့ ပြန်စာ မလာပါဘူး။
kanji:
  遠:
    - far | jauh | ဝေး
    - With <soil> in your <mouth> and on your <clothes>, the <road> has taken you <far>. | Debu <tanah> di <mulut> dan <baju> berarti <jalan> yang ditempuh sudah <jauh>. | <မြေ> မှုန့်တွေ <ပါးစပ်> နဲ့ <အဝတ်> မှာ ပေအောင် <လမ်း> က <ဝေး> ပါတယ်။
  待:
    - wait | tunggu | စောင့်
    - One <step> at a time, the queue at the <temple> must <wait>. | Antrean maju satu <langkah> ke <kuil>, lalu <tunggu> lagi. | <ခြေလှမ်း> တစ်လှမ်းချင်း တိုးပြီး <ဘုရားကျောင်း> ရှေ့မှာ <စောင့်> ရပါတယ်။
  都:
    - capital | ibu kota | မြို့တော်
    - To become <someone>, leave your <town> for the <capital>. | Demi menjadi <seseorang>, ia meninggalkan <kota> kecilnya menuju <ibu kota>. | <ပုဂ္ဂိုလ်> ကြီးတွေ နေတဲ့ <မြို့> က <မြို့တော်> ပါ။
  合:
    - fit | cocok | ကိုက်ညီ
    - Pitch the <tent> over the <mouth> of the well. A perfect <fit>. | Pasang <tenda> di atas <mulut> sumur. Ukurannya <cocok>. | <ရွက်ဖျင်တဲ> က ဂူရဲ့ <ပါးစပ်> ပေါက်နဲ့ <ကိုက်ညီ> ပါတယ်။
  物:
    - thing | barang | ပစ္စည်း
    - The market <cow>, decked in <streamers>, carries every <thing> for sale. | <Sapi> berhias <umbul-umbul> mengangkut <barang> ke pasar. | <နွား> က <တံခွန်> စိုက်ပြီး <ပစ္စည်း> တွေ သယ်ပါတယ်။
  主:
    - master | tuan | သခင်
    - Wearing a pot <lid>, he plays <king>, <master> of the house. | Bermahkota <tutup panci>, ia berlagak <raja>, sang <tuan> rumah. | အိုး <အဖုံး> ဆောင်းပြီး <ဘုရင်> လုပ်နေသူက အိမ့် <သခင်> ပါ။
  親:
    - parent | orang tua | မိဘ
    - Who would <stand> on a <tree> to <see> you come home? A <parent>. | Siapa yang <berdiri> di <pohon> untuk <melihat> kamu pulang? <Orang tua>. | <သစ်ပင်> ပေါ် <မတ်တတ်ရပ်> ပြီး သားသမီးကို <မြင်> အောင် မျှော်သူက <မိဘ> ပါ။
  勉:
    - effort | usaha | ကြိုးစား
    - Nobody is <exempt> from using their own <power>. It takes <effort>. | Tak ada yang <bebas dari> keharusan memakai <tenaga>. Semua perlu <usaha>. | ဆင်းရဲက <ကင်းလွတ်> ဖို့ <အား> ထုတ်ပြီး <ကြိုးစား> ရပါတယ်။
  春:
    - spring | musim semi | နွေဦး
    - For <three> hours a <person> basks in the <sun>. It is <spring>. | <Tiga> <orang> berjemur di bawah <matahari> <musim semi>. | <လူ> <သုံး> ယောက် <နေ> ပူဆာလှုံနေတဲ့ <နွေဦး> ပါ။
grammar:
  te-ageru:
    means: do for someone | melakukan untuk orang lain | သူများအတွက် …ပေးတယ်
    formation: て-form + あげる | bentuk て + あげる | て ပုံစံ + あげる
    explain: The subject does someone else a favour. Said to a superior it sounds patronising, so offer with ましょう か instead. | Subjek berbuat baik untuk orang lain. Kepada atasan terdengar merendahkan, jadi pakailah ましょう か. | သူများအတွက် လုပ်ပေးတာပါ။ လူကြီးကို တိုက်ရိုက်ပြောရင် ရိုင်းလို့ ましょう か သုံးပါ။
    mistake:
      wrong: 兄[あに] が 私[わたし] に 教[おし]えて あげました。
      right: 兄[あに] が 私[わたし] に 教[おし]えて くれました。
      why: あげる never comes towards me. | あげる tidak pernah untuk saya. | ကိုယ့်အတွက်ဆို あげる မသုံးပါဘူး။
    neighbour:
      〜て くれる: The favour comes to me. | Kebaikannya untuk saya. | ကိုယ့်အတွက် လုပ်ပေးတာပါ။
    examples:
      - 孫[まご] に 本[ほん] を <読[よ]んで あげました>。: I read my grandchild a book. | Saya membacakan buku untuk cucu. | မြေးကို စာဖတ်ပြခဲ့ပါတယ်။
      - 友達[ともだち] の 荷物[にもつ] を <持[も]って あげました>。: I carried my friend's bags for her. | Saya membawakan barang teman. | သူငယ်ချင်းရဲ့ ပစ္စည်းကို သယ်ပေးခဲ့ပါတယ်။
      - 彼[かれ] を 駅[えき] まで <案内[あんない]して あげて> ください。: Please show him to the station. | Tolong antar dia ke stasiun. | သူ့ကို ဘူတာအထိ လိုက်ပြပေးပါ။
    exercises:
      - choose:
          私[わたし] は 妹[いもうと] に 服[ふく] を 買[か]って <あげました>。: I bought my sister some clothes. | Saya membelikan adik baju. | ညီမကို အဝတ် ဝယ်ပေးခဲ့ပါတယ်။
        wrong:
          くれました: I can't be the subject of くれる. | Saya tidak bisa menjadi subjek くれる. | ကိုယ်က くれる ရဲ့ ကတ္တား မဖြစ်ပါဘူး။
          もらいました: Then she paid. | Berarti adik yang membelikan. | ဒါဆို ညီမက ဝယ်ပေးတာပါ။
      - choose:
          子供[こども] <に> 歌[うた] を 歌[うた]って あげます。: I sing a song for the child. | Saya menyanyikan lagu untuk anak. | ကလေးကို သီချင်းဆိုပြပါတယ်။
        wrong:
          が: Then the child sings. | Berarti anak yang menyanyi. | ဒါဆို ကလေးက ဆိုတာပါ။
          を: The song is the object. | Objeknya lagu. | ကံပုဒ်က သီချင်းပါ။
      - type:
          友達[ともだち] に 自転車[じてんしゃ] を <貸[か]して> あげました。: I lent my friend my bike. | Saya meminjamkan sepeda kepada teman. | သူငယ်ချင်းကို စက်ဘီး ငှားပေးခဲ့ပါတယ်။
        from: 貸[か]す
        why: あげる follows the て-form. | あげる mengikuti bentuk て. | あげる က て ပုံစံနောက် လိုက်ပါတယ်။
      - order:
          <弟[おとうと] の / 宿題[しゅくだい] を / 見[み]て / あげました>。: I checked my brother's homework for him. | Saya membantu memeriksa PR adik. | မောင်လေးရဲ့ အိမ်စာ ကြည့်ပေးခဲ့ပါတယ်။
  te-kureru:
    means: do for me | melakukan untuk saya | ကိုယ့်အတွက် …ပေးတယ်
    formation: helper + が + て-form + くれる | penolong + が + bentuk て + くれる | ကူညီသူ + が + て ပုံစံ + くれる
    explain: Someone does a favour for me or my family. Leaving out くれる sounds ungrateful. | Seseorang berbuat baik untuk saya atau keluarga saya. Tanpa くれる terdengar tidak berterima kasih. | သူများက ကိုယ် ဒါမှမဟုတ် ကိုယ့်မိသားစုအတွက် လုပ်ပေးတာပါ။ くれる မပါရင် ကျေးဇူးမသိသလို ဖြစ်ပါတယ်။
    mistake:
      wrong: 私[わたし] は 友達[ともだち] を 手伝[てつだ]って くれました。
      right: 友達[ともだち] が 手伝[てつだ]って くれました。
      why: The helper, never I, is the subject. | Subjeknya penolong, bukan saya. | ကတ္တားက ကူညီသူပါ၊ ကိုယ် မဟုတ်ပါဘူး။
    neighbour:
      〜て もらう: There the receiver is the subject. | Di situ subjeknya penerima. | အဲဒီမှာ လက်ခံသူက ကတ္တားပါ။
    examples:
      - 小野[おの] さん が 荷物[にもつ] を <預[あず]かって くれました>。: Mrs Ono kept the parcel for me. | Bu Ono menyimpankan paket saya. | အိုနိုဆန်းက ပစ္စည်း သိမ်းထားပေးပါတယ်။
      - 息子[むすこ] が 夕飯[ゆうはん] を <作[つく]って くれます>。: My son makes supper for me. | Anak saya memasakkan makan malam. | သားက ညနေစာ ချက်ပေးပါတယ်။
      - ちょっと <待[ま]って くれません> か。: Would you wait a moment for me? | Bisa tunggu saya sebentar? | ခဏ စောင့်ပေးမလား။
    exercises:
      - choose:
          店員[てんいん] が 私[わたし] の 贈[おく]り物[もの] を 包[つつ]んで <くれました>。: The assistant wrapped my gift for me. | Pelayan membungkuskan bingkisan saya. | ဝန်ထမ်းက ကျွန်မလက်ဆောင်ကို ထုပ်ပေးပါတယ်။
        wrong:
          あげました: The favour came to me. | Kebaikannya untuk saya. | ကိုယ့်အတွက် လုပ်ပေးတာပါ။
          もらいました: The assistant is the helper. | Pelayan adalah penolongnya. | ဝန်ထမ်းက ကူညီသူပါ။
      - choose:
          父[ちち] <が> 迎[むか]え に 来[き]て くれました。: My father came to pick me up. | Ayah datang menjemput saya. | အဖေက လာကြိုပေးပါတယ်။
        wrong:
          に: に marks the helper with もらう. | に menandai penolong pada もらう. | に က もらう နဲ့ပါ။
          で: で doesn't mark a doer. | で tidak menandai pelaku. | で က လုပ်သူကို မပြပါဘူး။
      - type:
          友達[ともだち] が 写真[しゃしん] を <撮[と]って> くれました。: A friend took a photo for me. | Teman memotretkan saya. | သူငယ်ချင်းက ဓာတ်ပုံ ရိုက်ပေးပါတယ်။
        from: 撮[と]る
        why: くれる follows the て-form. | くれる mengikuti bentuk て. | くれる က て ပုံစံနောက် လိုက်ပါတယ်။
      - order:
          姉[あね] が <いい / 店[みせ] を / 紹介[しょうかい]して / くれました>。: My sister told me of a good shop. | Kakak mengenalkan toko bagus kepada saya. | အစ်မက ဆိုင်ကောင်း ညွှန်းပေးပါတယ်။
  te-morau:
    means: have someone do for me | dibantu melakukan | လုပ်ပေးတာကို ရတယ်
    formation: helper + に + て-form + もらう | penolong + に + bentuk て + もらう | ကူညီသူ + に + て ပုံစံ + もらう
    explain: The receiver is the subject and the helper takes に. It often implies that you asked. もらえません か is a polite request. | Penerima menjadi subjek dan penolong memakai に. Sering berarti Anda yang meminta. もらえません か adalah permintaan sopan. | လက်ခံသူက ကတ္တားဖြစ်ပြီး ကူညီသူမှာ に သုံးပါတယ်။ もらえません か က ယဉ်ကျေးတဲ့ တောင်းဆိုပုံပါ။
    mistake:
      wrong: 私[わたし] は 兄[あに] を 時計[とけい] を 直[なお]して もらいました。
      right: 私[わたし] は 兄[あに] に 時計[とけい] を 直[なお]して もらいました。
      why: The helper takes に. | Penolong memakai に. | ကူညီသူမှာ に သုံးပါတယ်။
    neighbour:
      〜て くれる: There the helper takes が. | Di situ penolong memakai が. | အဲဒီမှာ ကူညီသူက が ယူပါတယ်။
    slip: particle
    examples:
      - ケン さん に 棚[たな] を <運[はこ]んで もらいました>。: I had Ken carry the shelves. | Saya dibantu Ken mengangkut rak. | ကဲန်ကို အကူအညီတောင်းလို့ စင် သယ်ပေးခဲ့ပါတယ်။
      - 母[はは] に 薬[くすり] を <送[おく]って もらいます>。: I'll have my mother send medicine. | Saya minta Ibu mengirimkan obat. | အမေ့ကို ဆေး ပို့ပေးဖို့ အကူအညီတောင်းပါမယ်။
      - 代[か]わり に <行[い]って もらえません> か。: Could you go in my place? | Bisakah pergi menggantikan saya? | ကိုယ်စား သွားပေးနိုင်မလား။
    exercises:
      - choose:
          私[わたし] は 先生[せんせい] <に> 作文[さくぶん] を 見[み]て もらいました。: I had my teacher check my essay. | Karangan saya diperiksa oleh guru. | ဆရာ့ကို စာစီစာကုံး စစ်ပေးဖို့ အကူအညီယူခဲ့ပါတယ်။
        wrong:
          が: が goes with くれる. | が dipakai dengan くれる. | が က くれる နဲ့ပါ။
          を: The essay is the object. | Objeknya karangan. | ကံပုဒ်က စာစီစာကုံးပါ။
      - choose:
          私[わたし] は 姉[あね] に 髪[かみ] を 切[き]って <もらいました>。: I had my sister cut my hair. | Rambut saya dipotongkan Kakak. | ကျွန်မ အစ်မရဲ့ အကူအညီနဲ့ ဆံပင် ညှပ်ခဲ့ပါတယ်။
        wrong:
          あげました: Then I did the cutting. | Berarti saya yang memotong. | ဒါဆို ကိုယ်က ညှပ်ပေးတာပါ။
          くれました: I can't be its subject. | Saya tidak bisa jadi subjeknya. | ကိုယ်က ကတ္တား မဖြစ်နိုင်ပါဘူး။
      - type:
          タクシー を <呼[よ]んで> もらいました。: I had them call a taxi. | Saya dipanggilkan taksi. | တက္ကစီ ခေါ်ခိုင်းခဲ့ပါတယ်။
        from: 呼[よ]ぶ
        why: ぶ becomes んで. | ぶ menjadi んで. | ぶ က んで ဖြစ်ပါတယ်။
      - order:
          <道[みち] を / 教[おし]えて / もらえません / か>。: Could you tell me the way? | Bisakah menunjukkan jalan? | လမ်းညွှန်ပေးနိုင်မလား။
  contrast-favours:
    means: who does a favour for whom | siapa menolong siapa | ဘယ်သူက ဘယ်သူ့အတွက်
    formation: 私[わたし] が 〜て あげる, 友達[ともだち] が 〜て くれる, 友達[ともだち] に 〜て もらう | 私[わたし] が 〜て あげる, 友達[ともだち] が 〜て くれる, 友達[ともだち] に 〜て もらう | 私[わたし] が 〜て あげる, 友達[ともだち] が 〜て くれる, 友達[ともだち] に 〜て もらう
    explain: Find the subject first. A helper as subject takes あげる, or くれる if the favour comes to me. A receiver as subject takes もらう. | Cari subjeknya dulu. Jika penolong, pakai あげる, atau くれる bila untuk saya. Jika penerima, pakai もらう. | မြန်မာ “ပေး” တစ်လုံးကို ခွဲသုံးရပါတယ်။ သူများအတွက် あげる၊ ကိုယ့်အတွက် くれる၊ လက်ခံသူက ကတ္တားဆို もらう ပါ။
    mistake:
      wrong: 母[はは] が 私[わたし] に 買[か]って あげました。
      right: 母[はは] が 私[わたし] に 買[か]って くれました。
      why: A favour to me takes くれる. | Untuk saya, pakai くれる. | ကိုယ့်အတွက်ဆို くれる ပါ။
    neighbour:
      あげる・くれる・もらう: Alone, they pass things in the same directions. | Tanpa て, arahnya sama tetapi untuk benda. | て မပါရင် ပစ္စည်းပေးယူတာပါ။
    examples:
      - 私[わたし] は ケン さん に 料理[りょうり] を 教[おし]えて <あげました>。: I taught Ken to cook. | Saya mengajari Ken memasak. | ကဲန်ကို ဟင်းချက် သင်ပေးခဲ့ပါတယ်။
      - ケン さん は 私[わたし] に 漢字[かんじ] を 教[おし]えて <くれました>。: Ken taught me kanji. | Ken mengajari saya kanji. | ကဲန်က ကျွန်မကို ခန်းဂျီး သင်ပေးပါတယ်။
      - ケン さん は 私[わたし] の 父[ちち] に バイク を 直[なお]して <もらいました>。: Ken had my father fix his motorbike. | Motor Ken dibetulkan ayah saya. | ကဲန်က ကျွန်မအဖေရဲ့ အကူအညီနဲ့ ဆိုင်ကယ် ပြင်ခဲ့ပါတယ်။
    exercises:
      - choose:
          娘[むすめ] が 私[わたし] の 絵[え] を 描[か]いて <くれました>。: My daughter drew my portrait for me. | Putri saya membuatkan gambar diri saya. | သမီးက ကျွန်မပုံကို ဆွဲပေးပါတယ်။
        wrong:
          あげました: The favour came to me. | Kebaikannya untuk saya. | ကိုယ့်အတွက် လုပ်ပေးတာပါ။
          もらいました: She did the drawing. | Dia yang menggambar. | သမီးက ဆွဲသူပါ။
      - choose:
          私[わたし] は 駅員[えきいん] に かばん を 探[さが]して <もらいました>。: I had the station staff look for my bag. | Tas saya dicarikan petugas stasiun. | ဘူတာဝန်ထမ်းကို အိတ် ရှာပေးဖို့ အကူအညီယူခဲ့ပါတယ်။
        wrong:
          あげました: Then I did the looking. | Berarti saya yang mencari. | ဒါဆို ကိုယ်က ရှာပေးတာပါ။
          くれました: I can't be its subject. | Saya tidak bisa jadi subjeknya. | ကိုယ်က ကတ္တား မဖြစ်နိုင်ပါဘူး။
      - spot:
          私[わたし] が 代[か]わり に 書[か]いて <あげる> よ。: I'll write it for you. | Biar aku yang menuliskan. | ငါ ကိုယ်စား ရေးပေးမယ်။
        error: くれる
        why: My own favour takes あげる. | Kebaikan dari saya memakai あげる. | ကိုယ်က လုပ်ပေးရင် あげる ပါ။
      - order:
          <親[した]しい / 友達[ともだち] が / 来[き]て / くれました>。: A close friend was kind enough to come. | Teman akrab datang untuk saya. | ရင်းနှီးတဲ့ သူငယ်ချင်း လာပေးပါတယ်။
  te-kurete-arigatou:
    means: thank you for doing | terima kasih sudah … | …ပေးလို့ ကျေးဇူးတင်ပါတယ်
    formation: て-form + くれて + ありがとう | bentuk て + くれて + ありがとう | て ပုံစံ + くれて + ありがとう
    explain: This thanks someone for an action. To a superior, say くださって ありがとうございます. | Ini ucapan terima kasih atas tindakan. Kepada atasan, pakai くださって ありがとうございます. | လုပ်ပေးတာကို ကျေးဇူးတင်တာပါ။ လူကြီးကိုဆို くださって ありがとうございます လို့ ပြောပါ။
    mistake:
      wrong: 来[き]て あげて ありがとう。
      right: 来[き]て くれて ありがとう。
      why: The favour came to you. | Kebaikannya untuk Anda. | ကိုယ့်အတွက် လုပ်ပေးတာပါ။
    neighbour:
      〜て すみません: That apologises for your own action. | Itu minta maaf atas tindakan sendiri. | အဲဒါက ကိုယ့်လုပ်ရပ်ကို တောင်းပန်တာပါ။
    examples:
      - <招待[しょうたい]して くれて ありがとう>。: Thanks for inviting me. | Terima kasih sudah mengundang. | ဖိတ်ပေးလို့ ကျေးဇူးပါ။
      - 話[はなし] を <聞[き]いて くれて ありがとう>。: Thanks for listening. | Terima kasih sudah mendengarkan. | နားထောင်ပေးလို့ ကျေးဇူးပါ။
      - 丁寧[ていねい] に <教[おし]えて くださって ありがとうございます>。: Thank you for teaching me so carefully. | Terima kasih telah mengajari dengan teliti. | သေချာ သင်ပေးလို့ ကျေးဇူးတင်ပါတယ်။
    exercises:
      - choose:
          手伝[てつだ]って <くれて> ありがとう。: Thanks for helping me. | Terima kasih sudah membantuku. | ကူညီပေးလို့ ကျေးဇူးပါ။
        wrong:
          あげて: That is a favour to others. | Itu untuk orang lain. | အဲဒါက သူများအတွက်ပါ။
          くれる: Link with the て-form. | Sambung dengan bentuk て. | て ပုံစံနဲ့ ဆက်ပါ။
      - choose:
          かぎ を <届[とど]けて> くれて ありがとう。: Thanks for bringing my key round. | Terima kasih sudah mengantarkan kunci. | သော့ ပို့ပေးလို့ ကျေးဇူးပါ။
        wrong:
          届[とど]いて: This is arriving. | Ini berarti sampai. | ဒါက ရောက်တာပါ။
          届[とど]けた: Use the て-form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
      - type:
          <待[ま]って> くれて ありがとう。: Thanks for waiting. | Terima kasih sudah menunggu. | စောင့်ပေးလို့ ကျေးဇူးပါ။
        from: 待[ま]つ
        also: まっていて
        why: つ becomes って. | つ menjadi って. | つ က って ဖြစ်ပါတယ်။
      - order:
          <返事[へんじ] を / 書[か]いて / くれて> ありがとう。: Thanks for writing back. | Terima kasih sudah menulis balasan. | စာပြန်ပေးလို့ ကျေးဇူးပါ။
  te-hoshii:
    means: want someone to | ingin orang lain … | …စေချင်တယ်
    formation: person + に + て-form + ほしい | orang + に + bentuk て + ほしい | လူ + に + て ပုံစံ + ほしい
    explain: You want someone else to act. For something you don't want done, use ないで ほしい. | Anda ingin orang lain bertindak. Untuk yang tidak diinginkan, pakai ないで ほしい. | သူများကို လုပ်စေချင်တာပါ။ မလုပ်စေချင်ရင် ないで ほしい သုံးပါ။
    mistake:
      wrong: 来[く]る ほしい です。
      right: 来[き]て ほしい です。
      why: ほしい follows the て-form. | ほしい mengikuti bentuk て. | ほしい က て ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      〜たい: たい is what you want to do yourself. | たい untuk tindakan sendiri. | たい က ကိုယ်တိုင် လုပ်ချင်တာပါ။
    examples:
      - 息子[むすこ] に 大学[だいがく] へ <行[い]って ほしい> です。: I want my son to go to university. | Saya ingin anak saya kuliah. | သားကို တက္ကသိုလ် တက်စေချင်ပါတယ်။
      - ねこ の 世話[せわ] を <して ほしい> んです が。: I'd like you to look after my cat. | Saya ingin minta tolong mengurus kucing. | ကြောင်ကို ကြည့်ပေးစေချင်လို့ပါ။
      - 誰[だれ] にも <言[い]わないで ほしい> です。: I don't want you to tell anyone. | Saya harap jangan bilang siapa pun. | ဘယ်သူ့ကိုမှ မပြောစေချင်ပါဘူး။
    exercises:
      - choose:
          母[はは] に <喜[よろこ]んで ほしい> です。: I want my mother to be pleased. | Saya ingin Ibu gembira. | အမေ့ကို ဝမ်းသာစေချင်ပါတယ်။
        wrong:
          喜[よろこ]びたい: たい is about myself. | たい tentang diri sendiri. | たい က ကိုယ့်အကြောင်းပါ။
          喜[よろこ]ぶ ほしい: Use the て-form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
      - choose:
          夫[おっと] <に> たばこ を やめて ほしい です。: I want my husband to quit smoking. | Saya ingin suami berhenti merokok. | ခင်ပွန်းကို ဆေးလိပ် ဖြတ်စေချင်ပါတယ်။
        wrong:
          を: The person takes に. | Orangnya memakai に. | လူမှာ に သုံးပါတယ်။
          で: で doesn't mark a doer. | で tidak menandai pelaku. | で က လုပ်သူကို မပြပါဘူး။
      - type:
          もっと ゆっくり <話[はな]して> ほしい です。: I want you to speak more slowly. | Saya ingin Anda bicara lebih pelan. | ပိုဖြည်းဖြည်း ပြောစေချင်ပါတယ်။
        from: 話[はな]す
        why: す becomes して. | す menjadi して. | す က して ဖြစ်ပါတယ်။
      - order:
          <この / 手紙[てがみ] を / 読[よ]んで / ほしい> です。: I want you to read this letter. | Saya ingin Anda membaca surat ini. | ဒီစာကို ဖတ်စေချင်ပါတယ်။
  errand-te-kuru:
    means: go, do and come back | pergi sebentar lalu kembali | သွား…ပြီး ပြန်လာတယ်
    formation: て-form + くる | bentuk て + くる | て ပုံစံ + くる
    explain: You go somewhere, do something and return. Japanese mentions the coming back, not the going. | Anda pergi, melakukan sesuatu, lalu kembali. Bahasa Jepang menyebut kembalinya, bukan perginya. | သွားလုပ်ပြီး ပြန်လာတာပါ။ ဂျပန်လို အသွားကို မပြောဘဲ အပြန်ကို ပြောပါတယ်။
    mistake:
      wrong: パン を 買[か]う きます。
      right: パン を 買[か]って きます。
      why: くる follows the て-form. | くる mengikuti bentuk て. | くる က て ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      買[か]い に 行[い]く: That says nothing about returning. | Itu tidak menyebut kembali. | အဲဒါက ပြန်လာတာကို မပြောပါဘူး။
    examples:
      - ねこ の えさ を <買[か]って きます>。: I'll go and buy cat food. | Saya beli pakan kucing dulu. | ကြောင်စာ သွားဝယ်လိုက်ဦးမယ်။
      - 隣[となり] に <あいさつして きました>。: I've been to say hello next door. | Saya baru dari menyapa tetangga. | ဘေးအိမ်ကို သွားနှုတ်ဆက်ခဲ့ပါတယ်။
      - 手[て] を <洗[あら]って きて> ください。: Go and wash your hands. | Cuci tangan dulu sana. | လက် သွားဆေးခဲ့ပါ။
    exercises:
      - choose:
          ここ に いて。 かさ を 取[と]って <くる> から。: Stay here. I'll fetch an umbrella and come back. | Tunggu di sini. Aku ambil payung lalu kembali. | ဒီမှာနေ။ ထီး သွားယူပြီး ပြန်လာမယ်။
        wrong:
          いく: いく moves away, with no coming back implied. | いく berarti menjauh. | いく က ထွက်သွားတာပါ။
          ある: ある is a state. | ある adalah keadaan. | ある က အခြေအနေပါ။
      - choose:
          ごみ を <捨[す]てて> きます。: I'll just go and throw out the rubbish. | Saya buang sampah dulu. | အမှိုက် သွားပစ်လိုက်ဦးမယ်။
        wrong:
          捨[す]てる: Use the て-form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
          捨[す]てた: くる doesn't follow た. | くる tidak mengikuti た. | た နောက်မှာ くる မလိုက်ပါဘူး။
      - type:
          受付[うけつけ] で <聞[き]いて> きます。: I'll go and ask at reception. | Saya tanya ke resepsionis dulu. | ဧည့်ကြိုမှာ သွားမေးလိုက်ဦးမယ်။
        from: 聞[き]く
        why: く becomes いて. | く menjadi いて. | く က いて ဖြစ်ပါတယ်။
      - order:
          <はがき / を / 出[だ]して / きます>。: I'll go and post a card. | Saya kirim kartu pos dulu. | ပို့စကတ် သွားထည့်လိုက်ဦးမယ်။
passages:
  cat-sitting:
    title: While Mrs Ono is away | Selama Bu Ono pergi | အိုနိုဆန်း အိမ်မှာ မရှိတုန်း
    lines:
      - ¶ アニ さん、 娘[むすめ] の 引[ひ]っ越[こ]し の お祝[いわ]い で、 土曜日[どようび] は 留守[るす] に します。: Ani, I'll be away on Saturday to celebrate my daughter's move. | Ani, Sabtu saya pergi merayakan pindahan putri saya. | အာနီ၊ သမီးရဲ့ အိမ်တက်ပွဲကြောင့် စနေနေ့ အိမ်မှာ မရှိပါဘူး။
      - 孫[まご] は 用事[ようじ] が ある ので、 代[か]わり に モチ の 世話[せわ] を して ほしい んです。: My grandson is busy, so I'd like you to look after Mochi instead. | Cucu saya ada keperluan, jadi tolong gantikan mengurus Mochi. | မြေးက ကိစ္စရှိလို့ သူ့ကိုယ်စား မိုချီကို ကြည့်ပေးစေချင်ပါတယ်။
      - 朝[あさ] は 私[わたし] が えさ を あげて おきます から、 夕方[ゆうがた] だけ おねがいします。: I'll feed him in the morning, so just the evening, please. | Pagi saya yang memberi makan, jadi sore saja. | မနက်စာ ကျွေးခဲ့မှာမို့ ညနေပဲ ကျွေးပေးပါ။
      - ¶ 午後[ごご] に 米[こめ] が 届[とど]きます が、 ミン さん が 預[あず]かって くれます。: Rice arrives in the afternoon, but Min will take it in. | Siangnya beras datang, tetapi Min yang menerimanya. | နေ့လယ် ဆန်ရောက်မှာကို ကိုမင်းက လက်ခံပေးပါမယ်။
      - お礼[れい] に お菓子[かし] を 買[か]って きます ね。: I'll bring you back sweets as thanks. | Sebagai terima kasih, saya belikan kue. | ကျေးဇူးဆပ်ဖို့ မုန့် ဝယ်ခဲ့မယ်နော်။
    questions:
      - ask: What is Ani asked to do? | Ani diminta apa? | အာနီကို ဘာခိုင်းတာလဲ။
        right: 夕方[ゆうがた] えさ を あげる
        wrong:
          - 朝[あさ] えさ を あげる
          - 午後[ごご] 米[こめ] を 預[あず]かる
        evidence: 3
      - ask: Whose place is Ani taking? | Ani menggantikan siapa? | အာနီက ဘယ်သူ့ကိုယ်စားလဲ။
        right: 小野[おの] さん の 孫[まご]
        wrong:
          - 小野[おの] さん の 娘[むすめ]
          - 隣[となり] の ミン さん
        evidence: 2
  thank-you:
    title: Min's thank-you letter | Surat terima kasih dari Min | ကိုမင်းရဲ့ ကျေးဇူးတင်စာ
    lines:
      - ¶ 石川[いしかわ] さん、 この間[あいだ] は 招待[しょうたい]して くださって、 ありがとうございます。: Mr Ishikawa, thank you for inviting me the other day. | Pak Ishikawa, terima kasih atas undangannya tempo hari. | အီရှိကာဝါဆန်း၊ ဟိုနေ့က ဖိတ်ပေးလို့ ကျေးဇူးတင်ပါတယ်။
      - 道[みち] に 迷[まよ]った 時[とき]、 息子[むすこ] さん が 迎[むか]え に 来[き]て くれて、 助[たす]かりました。: When I got lost, it was a great help that your son came for me. | Saat tersesat, saya tertolong karena putra Bapak menjemput. | လမ်းပျောက်တုန်း အီရှိကာဝါဆန်းရဲ့ သားက လာကြိုပေးလို့ အဆင်ပြေသွားပါတယ်။
      - 奥[おく]さん には 魚[さかな] の 切[き]り方[かた] を 丁寧[ていねい] に 教[おし]えて もらいました。: Your wife carefully taught me how to cut fish. | Istri Bapak mengajari saya memotong ikan dengan teliti. | အီရှိကာဝါဆန်းရဲ့ ဇနီးဆီက ငါးလှီးနည်း သေချာ သင်ခဲ့ရပါတယ်။
      - ¶ 今度[こんど] は 私[わたし] が ミャンマー の 料理[りょうり] を 作[つく]ります。 都合[つごう] の いい 日[ひ] を 教[おし]えて ください。: Next time I'll cook Myanmar food. Please tell me a day that suits you. | Lain kali saya yang memasak masakan Myanmar. Kabari hari yang cocok. | နောက်တစ်ခါ မြန်မာဟင်း ချက်ပါမယ်။ အဆင်ပြေမယ့်ရက် ပြောပေးပါ။
    questions:
      - ask: Who helped when Min got lost? | Siapa yang menolong saat Min tersesat? | လမ်းပျောက်တုန်း ဘယ်သူ ကူညီလဲ။
        right: 息子[むすこ] さん
        wrong:
          - 奥[おく]さん
          - 石川[いしかわ] さん
        evidence: 2
      - ask: What does Min want to know? | Apa yang ingin Min ketahui? | ကိုမင်းက ဘာသိချင်လဲ။
        right: 来[こ]られる 日[ひ]
        wrong:
          - 好[す]き な 料理[りょうり]
          - 魚[さかな] の 名前[なまえ]
        evidence: 4
dialogues:
  parcel:
    title: A heavy parcel | Paket yang berat | ပါဆယ်အလေးကြီး
    scene: home
    lines:
      - (min) アニ さん、 留守[るす] の 時[とき] に 荷物[にもつ] が 届[とど]きました よ。: Ani, a parcel came while you were out. | Ani, ada paket datang saat kamu pergi. | အာနီ၊ မရှိတုန်း ပါဆယ် ရောက်တယ်။
      - (ani) 預[あず]かって くれて ありがとう。 母[はは] が 送[おく]って くれた んです。: Thanks for keeping it. My mother sent it. | Terima kasih sudah menyimpankan. Kiriman Ibu. | သိမ်းပေးလို့ ကျေးဇူးပါ။ အမေ ပို့ပေးတာ။
      - (min) 重[おも]い です よ。 二階[にかい] まで 運[はこ]びましょう か。: It's heavy. Shall I carry it upstairs? | Berat, lho. Saya angkut ke lantai dua? | လေးတယ်နော်။ ဒုတိယထပ်အထိ သယ်ပေးရမလား။
      - (ani) 助[たす]かります。 中[なか] は コーヒー と お菓子[かし] です。 お礼[れい] に どちら か どうぞ。: That would help. It's coffee and sweets. Take one or the other as thanks. | Sangat membantu. Isinya kopi dan kue. Pilih satu sebagai terima kasih. | ကျေးဇူးပါ။ ကော်ဖီနဲ့ မုန့်တွေပါ။ ကျေးဇူးတုံ့ပြန်တဲ့အနေနဲ့ တစ်မျိုးမျိုး ယူပါ။
      - (min) コーヒー は 飲[の]めない ので…。 でも、 いい んです か。: I can't drink coffee, so… But are you sure? | Saya tidak bisa minum kopi… Tapi boleh? | ကော်ဖီ မသောက်နိုင်လို့…။ ဒါပေမဲ့ ရလို့လား။
      - (ani) 遠慮[えんりょ]しないで。 全部[ぜんぶ] 辛[から]い お菓子[かし] です けど。: Don't be shy. They're all spicy, though. | Jangan sungkan. Tapi kuenya pedas semua. | အားမနာပါနဲ့။ မုန့်က အကုန် စပ်တော့ စပ်တယ်။
    questions:
      - ask: Who sent the parcel? | Siapa pengirim paketnya? | ပါဆယ်ကို ဘယ်သူ ပို့တာလဲ။
        right: アニ の お母[かあ]さん
        wrong:
          - ミン の お母[かあ]さん
          - アニ の お姉[ねえ]さん
        evidence: 2
      - ask: What will Min get? | Min akan mendapat apa? | ကိုမင်း ဘာရမလဲ။
        right: お菓子[かし]
        wrong:
          - コーヒー
          - コーヒー と お菓子[かし]
        evidence: 6
  city-tour:
    title: A guide for Emma's parents | Pemandu untuk orang tua Emma | အမ်မာ့မိဘတွေအတွက် လမ်းပြ
    scene: street
    lines:
      - (emma) 来週[らいしゅう] 両親[りょうしん] が 来[く]る んです。 町[まち] を 案内[あんない]して もらえません か。: My parents are coming next week. Could you show them around? | Minggu depan orang tua saya datang. Bisa memandu keliling kota? | နောက်အပတ် မိဘတွေ လာမယ်။ မြို့ထဲ လိုက်ပြပေးနိုင်မလား။
      - (ken) 土曜日[どようび] は 都合[つごう] が 悪[わる]い です が、 日曜日[にちようび] は いい です よ。: Saturday's no good, but Sunday is fine. | Sabtu berhalangan, tetapi Minggu bisa. | စနေ အဆင်မပြေပေမဲ့ တနင်္ဂနွေ ရပါတယ်။
      - (emma) 父[ちち] は 海[うみ]、 母[はは] は お寺[てら] が 好[す]き です。: Dad likes the sea and Mum likes temples. | Ayah suka laut, Ibu suka kuil. | အဖေက ပင်လယ်၊ အမေက ဘုရားကျောင်း ကြိုက်တယ်။
      - (ken) じゃあ、 お寺[てら] に 寄[よ]って から、 海[うみ] へ 連[つ]れていって あげましょう。: Then let's stop at a temple and take them on to the sea. | Kalau begitu, kita mampir ke kuil, lalu ajak ke laut. | ဒါဆို ဘုရားကျောင်း ဝင်ပြီးမှ ပင်လယ်ကို ခေါ်သွားရအောင်။
      - (emma) きっと 喜[よろこ]びます。 朝[あさ] 九時[くじ] に 来[き]て ほしい んです が。: They'll love it. I'd like you to come at nine. | Pasti mereka senang. Tolong datang pukul sembilan. | ဝမ်းသာကြမှာပဲ။ မနက် ကိုးနာရီ လာစေချင်တယ်။
      - (ken) 八時[はちじ] に 電話[でんわ]して くれたら、 大丈夫[だいじょうぶ] です。: If you ring me at eight, I'll manage. | Kalau ditelepon pukul delapan, aman. | ရှစ်နာရီမှာ ဖုန်းဆက်ပေးရင် ရပါတယ်။
    questions:
      - ask: Where will they go first? | Ke mana mereka pergi lebih dulu? | ဘယ်ကို အရင်သွားမလဲ။
        right: お寺[てら]
        wrong:
          - 海[うみ]
          - 空港[くうこう]
        evidence: 4
      - ask: When should Emma phone Ken? | Kapan Emma harus menelepon Ken? | အမ်မာ ဘယ်အချိန် ဖုန်းဆက်ရမလဲ။
        right: 日曜日[にちようび] の 八時[はちじ]
        wrong:
          - 日曜日[にちようび] の 九時[くじ]
          - 土曜日[どようび] の 八時[はちじ]
        evidence: 6
checked: 九時[くじ] 辛[から]い 描[か]いて
