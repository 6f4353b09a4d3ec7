long-vowel:
  title: Short or long? | Pendek atau panjang? | သံတိုလား၊ သံရှည်လား
  explain: A long vowel lasts two beats, and the extra beat makes a different word. Tap once for each letter. おじさん (o-ji-sa-n) takes four taps and おじいさん (o-ji-i-sa-n) takes five. | Dalam bahasa Indonesia, “baik” yang dipanjangkan tetap “baik”. Dalam bahasa Jepang, vokal panjang bernilai dua ketukan dan mengubah arti. Ketuk sekali untuk tiap huruf. おじさん (o-ji-sa-n) empat ketukan, おじいさん (o-ji-i-sa-n) lima, tanpa jeda di antara kedua i. | မြန်မာစကားမှာ အသံအနိမ့်အမြင့်နဲ့ အဓိပ္ပာယ် ခွဲသလို ဂျပန်စကားမှာ အသံအတိုအရှည်နဲ့ ခွဲပါတယ်။ သံရှည်ကို အသံမြှင့်ရုံ မဟုတ်ဘဲ စည်းချက် နှစ်ချက်စာ ဆွဲရပါတယ်။ おじさん (o-ji-sa-n) က လေးချက်၊ おじいさん (o-ji-i-sa-n) က ငါးချက်ပါ။
  mistake:
    wrong: いえ
    right: いいえ
    why: “No” is いいえ, with three beats. With two, it is “house”. | “Tidak” adalah いいえ, tiga ketukan. Kalau hanya dua, artinya “rumah”. | “မဟုတ်ပါဘူး” က いいえ ဖြစ်ပြီး သုံးချက် ရှိပါတယ်။ နှစ်ချက်ပဲဆိုရင် “အိမ်” ဖြစ်သွားပါတယ်။
  pairs:
    - おじさん: uncle | paman | ဦးလေး
      おじいさん: grandfather | kakek | အဘိုး
    - おばさん: aunt | bibi | အဒေါ်
      おばあさん: grandmother | nenek | အဘွား
    - いえ: house | rumah | အိမ်
      いいえ: no | tidak | မဟုတ်ပါဘူး
    - ビル: building | gedung | အဆောက်အအုံ
      ビール: beer | bir | ဘီယာ
    - ゆき: snow | salju | နှင်း
      ゆうき: courage | keberanian | သတ္တိ
    - とり: bird | burung | ငှက်
      とおり: street | jalan | လမ်း
    - よじ: four o'clock | pukul empat | လေးနာရီ
      ようじ: errand | urusan | ကိစ္စ
    - せき: seat | tempat duduk | ထိုင်ခုံနေရာ
      せいき: century | abad | ရာစုနှစ်
    - くろ: black | hitam | အနက်ရောင်
      くろう: hardship | susah payah | ဒုက္ခ
    - いっしょ: together | bersama | အတူတူ
      いっしょう: a whole life | seumur hidup | တစ်သက်လုံး

small-tsu:
  title: The silent beat | Ketukan yang diam | အသံတိတ် စည်းချက်
  explain: Small っ is one beat of holding still. Get your mouth ready for the next sound, wait, then let it go. きて (ki-te) has two beats and きって (ki-t-te) has three. | っ kecil berarti menahan bunyi selama satu ketukan, seperti t dalam “empat tahun”. Siapkan mulut untuk bunyi berikutnya, tahan, lalu lepaskan. きて (ki-te) dua ketukan, きって (ki-t-te) tiga. | っ အသေးက “စက္ကူ” ထဲက “စက်” လို အသံကို ဖြတ်လိုက်တာပါ။ ဒါပေမဲ့ ချက်ချင်း မဆက်ဘဲ စည်းချက် တစ်ချက်အပြည့် စောင့်ရပါတယ်။ きて (ki-te) က နှစ်ချက်၊ きって (ki-t-te) က သုံးချက်ပါ။
  mistake:
    wrong: きぷ
    right: きっぷ
    why: “Ticket” is ki-p-pu. Close your lips and wait one beat before ぷ. | “Tiket” adalah ki-p-pu. Katupkan bibir dan tahan satu ketukan sebelum ぷ. | “လက်မှတ်” က ki-p-pu ပါ။ ぷ မဆိုခင် နှုတ်ခမ်းပိတ်ပြီး တစ်ချက် စောင့်ပါ။
  pairs:
    - きて: come (a request) | datanglah | လာပါ
      きって: postage stamp | prangko | တံဆိပ်ခေါင်း
    - おと: sound | bunyi | အသံ
      おっと: husband | suami | ခင်ပွန်း
    - さか: slope | tanjakan | ကုန်းစောင်း
      さっか: writer | pengarang | စာရေးဆရာ
    - まくら: pillow | bantal | ခေါင်းအုံး
      まっくら: pitch dark | gelap gulita | မှောင်မည်းနေသော
    - また: again | lagi | နောက်တစ်ခါ
      まった: waited | sudah menunggu | စောင့်ခဲ့တယ်
    - うた: song | lagu | သီချင်း
      うった: sold | sudah menjual | ရောင်းခဲ့တယ်
    - ねこ: cat | kucing | ကြောင်
      ねっこ: root | akar | အမြစ်
    - にし: west | barat | အနောက်ဘက်
      にっし: logbook | catatan harian kerja | နေ့စဉ်မှတ်တမ်း
    - ぶか: junior staff | bawahan | လက်အောက်ငယ်သား
      ぶっか: prices | harga barang | ကုန်ဈေးနှုန်း
    - じけん: incident | kasus | အမှုအခင်း
      じっけん: experiment | percobaan | စမ်းသပ်မှု

small-y:
  title: One beat or two? | Satu atau dua ketukan? | တစ်ချက်လား၊ နှစ်ချက်လား
  explain: Small ゃ, ゅ and ょ melt into the letter before them, and the two share one beat. Full-size や, ゆ and よ keep a beat of their own. びょ is byo, but びよ is bi-yo. | ゃ, ゅ, dan ょ kecil melebur dengan huruf sebelumnya menjadi satu ketukan, seperti “nya” dalam “tanya”. Jangan sisipkan i atau e. や, ゆ, dan よ besar punya ketukan sendiri. びょ dibaca byo, sedangkan びよ dibaca bi-yo. | ゃ၊ ゅ၊ ょ အသေးတွေက ယပင့်လိုပဲ ရှေ့စာလုံးနဲ့ ပေါင်းပြီး တစ်ချက်တည်း ထွက်ပါတယ်။ အကြီးဆိုရင် သီးသန့် တစ်ချက်ပါ။ びょ က “ဗျော”၊ びよ က “ဗိ-ယော” ပါ။ きゃ ကိုတော့ “ကျ” လို့ မဖတ်ဘဲ k သံ မပျောက်အောင် ဆိုပါ။
  mistake:
    wrong: おちや
    right: おちゃ
    why: “Tea” is o-cha, two beats. A full-size や would make it o-chi-ya. | “Teh” adalah o-cha, dua ketukan. Dengan や besar, bunyinya o-chi-ya. | “လက်ဖက်ရည်ကြမ်း” က o-cha နှစ်ချက်ပါ။ や အကြီးနဲ့ ရေးရင် o-chi-ya ဖြစ်သွားပါတယ်။
  pairs:
    - びょういん: hospital | rumah sakit | ဆေးရုံ
      びよういん: hair salon | salon | အလှပြင်ဆိုင်
    - じゅう: ten | sepuluh | တစ်ဆယ်
      じゆう: freedom | kebebasan | လွတ်လပ်မှု
    - きょう: today | hari ini | ဒီနေ့
      きよう: good with one's hands | terampil | လက်မှုကျွမ်းကျင်သော
    - りょう: dormitory | asrama | အဆောင်
      りよう: use | pemakaian | အသုံးပြုမှု
    - りゅう: dragon | naga | နဂါး
      りゆう: reason | alasan | အကြောင်းပြချက်
    - ひょう: chart | tabel | ဇယား
      ひよう: cost | biaya | ကုန်ကျစရိတ်
    - おもちゃ: toy | mainan | ကစားစရာ
      おもちや: rice-cake shop | toko kue moci | ကောက်ညှင်းမုန့်ဆိုင်
    - しょう: prize | hadiah | ဆု
      しよう: let's do it | ayo lakukan | လုပ်ကြစို့
    - きゃく: customer | pelanggan | ဖောက်သည်
      きやく: terms and conditions | ketentuan | စည်းကမ်းချက်

voicing:
  title: Two ticks change the word | Dua coretan mengubah arti | အစက်နှစ်စက်နဲ့ အဓိပ္ပာယ် ပြောင်းမယ်
  explain: Two ticks switch your voice on, turning k into g, s into z, t into d and h into b. A small circle turns h into p. Touch your throat, and you will feel が (ga) buzz from the very start, unlike か (ka). | Dua coretan mengubah k menjadi g, s menjadi z, t menjadi d, dan h menjadi b. Lingkaran kecil mengubah h menjadi p. Bedanya seperti “kali” dan “gali”. Jaga agar ざ (za) tetap berdengung seperti dalam “zaman”, bukan sa atau ja. | အစက်နှစ်စက်က “က” ကို “ဂ”၊ “စ” ကို “ဇ”၊ “တ” ကို “ဒ”၊ “ဟ” ကို “ဗ” ဖြစ်စေပြီး စက်ဝိုင်းလေးက “ဟ” ကို “ပ” ဖြစ်စေပါတယ်။ မြန်မာလို “ရေပုံး” ကို “ရေဗုံး” လို့ အသံပြောင်းဖတ်ပေမဲ့ ဂျပန်လိုမှာ အမှတ်မပါရင် စကားလုံးအလယ်မှာလည်း အသံ မပြောင်းရပါဘူး။
  mistake:
    wrong: かき
    right: かぎ
    why: “Key” is kagi. Without the ticks you are asking for a persimmon. | “Kunci” adalah kagi. Tanpa dua coretan, yang kamu minta buah kesemek. | “သော့” က kagi ပါ။ အစက်နှစ်စက် မပါရင် တည်သီး တောင်းသလို ဖြစ်သွားပါတယ်။
  pairs:
    - かき: persimmon | kesemek | တည်သီး
      かぎ: key | kunci | သော့
    - てんき: weather | cuaca | ရာသီဥတု
      でんき: electricity | listrik | လျှပ်စစ်
    - きん: gold | emas | ရွှေ
      ぎん: silver | perak | ငွေ
    - ふた: lid | tutup | အဖုံး
      ぶた: pig | babi | ဝက်
    - さる: monkey | monyet | မျောက်
      ざる: strainer basket | tirisan | ဆန်ခါ
    - まと: target | sasaran | ပစ်မှတ်
      まど: window | jendela | ပြတင်းပေါက်
    - かっこう: appearance | penampilan | ပုံပန်းသဏ္ဌာန်
      がっこう: school | sekolah | ကျောင်း
    - クラス: class | kelas | အတန်း
      グラス: drinking glass | gelas | ဖန်ခွက်
    - パス: pass (in sport) | operan | ဘောလုံးပေးပို့မှု
      バス: bus | bus | ဘတ်စ်ကား
    - ペンチ: pliers | tang | ပလာယာ
      ベンチ: bench | bangku | ခုံတန်း

look-alike:
  title: Spot the difference | Cari bedanya | ကွာခြားချက်ကို ရှာမယ်
  explain: Look-alikes differ in one detail, so check that detail first. ぬ (nu) ends in a loop and め (me) does not. The long stroke of シ (shi) sweeps up, and that of ツ (tsu) sweeps down. Writing both by hand fixes the difference. | Seperti b dan d, huruf yang mirip hanya berbeda di satu bagian, jadi periksa bagian itu dulu. ぬ (nu) berakhir dengan simpul, め (me) tidak. Goresan panjang シ (shi) naik, sedangkan ツ (tsu) turun. Tulislah keduanya agar bedanya melekat. | ပ နဲ့ ဃ၊ ဝ နဲ့ ဓ လိုပဲ ဆင်တူစာလုံးတွေဟာ တစ်နေရာပဲ ကွာတာမို့ အဲဒီနေရာကို အရင်ကြည့်ပါ။ ぬ (nu) အဆုံးမှာ အကွင်းပါပြီး め (me) မှာ မပါပါဘူး။ シ (shi) ရဲ့ မျဉ်းရှည်က အပေါ်တက်ပြီး ツ (tsu) က အောက်ဆင်းပါတယ်။ နှစ်လုံးစလုံး လက်နဲ့ ရေးကြည့်ပါ။
  mistake:
    wrong: れこ
    right: ねこ
    why: “Cat” starts with ね (ne), whose tail curls into a loop. れ (re) flicks outwards. | “Kucing” diawali ね (ne), yang ekornya melingkar. Ekor れ (re) melentik ke luar. | “ကြောင်” က အမြီးခွေနေတဲ့ ね (ne) နဲ့ စပါတယ်။ れ (re) ရဲ့ အမြီးက အပြင်ကို ကော့ထွက်ပါတယ်။

on-kun:
  title: One kanji, two readings | Satu kanji, dua cara baca | ခန်းဂျီးတစ်လုံး၊ ဖတ်နည်းနှစ်မျိုး
  explain: Most kanji have a native reading (kun) and one borrowed from Chinese (on). A kanji standing alone or with a hiragana ending usually takes kun, as in 水[みず]. Joined to other kanji it usually takes on, as in 水曜日[すいようび]. There are exceptions, so learn each reading inside a word. | Kebanyakan kanji punya bacaan asli (kun) dan bacaan serapan dari bahasa Tionghoa (on), mirip “air” dan “tirta”. Kanji yang berdiri sendiri atau berakhiran hiragana biasanya dibaca kun, seperti 水[みず]. Dalam gabungan kanji biasanya on, seperti 水曜日[すいようび]. Ada pengecualian, jadi hafalkan lewat kata. | မြန်မာစကား “ရေ” နဲ့ ပါဠိ “ဇလ” လိုပဲ ခန်းဂျီးအများစုမှာ ဂျပန်အသံ (kun) နဲ့ တရုတ်ကယူတဲ့ အသံ (on) ရှိပါတယ်။ တစ်လုံးတည်း ဒါမှမဟုတ် ဟီရာဂါနာနဲ့ တွဲရင် 水[みず] လို kun ဖတ်လေ့ရှိပြီး ခန်းဂျီးချင်း တွဲရင် 水曜日[すいようび] လို on ဖတ်လေ့ရှိပါတယ်။ ခြွင်းချက် ရှိလို့ စကားလုံးနဲ့ တွဲမှတ်ပါ။
  mistake:
    wrong: すい を ください。
    right: 水[みず] を ください。
    why: Standing alone, “water” is みず. The reading すい is for use inside longer words. | Jika berdiri sendiri, “air” dibaca みず. Bacaan すい dipakai dalam kata gabungan. | တစ်လုံးတည်းဆိုရင် “ရေ” ကို みず လို့ ဖတ်ပါတယ်။ すい က ပေါင်းစပ်စကားလုံးထဲမှာ သုံးတာပါ။

particle:
  title: Little words, big jobs | Kata kecil, tugas besar | စကားလုံးသေးပေမဲ့ အရေးကြီးတယ်
  explain: A particle comes after a word and shows its job. は marks the topic, を the thing acted on, and の the owner. For places, に marks where something is or is going, and で marks where something is done. Look at the verb before you choose. | Partikel terletak sesudah kata dan menunjukkan tugasnya. は menandai topik, を objek, dan の pemilik. “Di” punya tiga padanan, yaitu に untuk tempat berada, で untuk tempat berkegiatan, dan を untuk tempat yang dilalui. Lihat kata kerjanya sebelum memilih. | မြန်မာ ဝိဘတ်လိုပဲ စကားလုံးနောက်မှာ လိုက်ပါတယ်။ は က “ကတော့”၊ を က “ကို”၊ の က “ရဲ့” ပါ။ “မှာ” ကတော့ နှစ်မျိုး ကွဲပါတယ်။ ရှိနေတဲ့နေရာဆို に၊ တစ်ခုခု လုပ်တဲ့နေရာဆို で ပါ။ သွားမယ့်နေရာ “ကို” ကလည်း を မဟုတ်ဘဲ に ပါ။ ကြိယာကို ကြည့်ပြီးမှ ရွေးပါ။
  mistake:
    wrong: レストラン に 食[た]べます。
    right: レストラン で 食[た]べます。
    why: Eating is something you do, so the place takes で. | Makan adalah kegiatan, jadi “di restoran” memakai で. | စားတာက လုပ်ဆောင်မှုမို့ “စားသောက်ဆိုင်မှာ” ကို で နဲ့ ပြောရပါတယ်။

verb-group:
  title: Which kind of verb? | Kata kerja golongan mana? | ဘယ်အုပ်စုက ကြိယာလဲ
  explain: A verb's group decides how it changes. Most verbs ending in -iru or -eru just drop る, so 食[た]べる becomes 食[た]べます. The others change their last sound, so 飲[の]む becomes 飲[の]みます. する and 来[く]る are irregular, and a few such as 帰[かえ]る and 入[はい]る only look like the first kind. | Seperti awalan me- yang berubah menurut kata dasarnya, akhiran Jepang mengikuti golongan kata kerja. Kebanyakan yang berakhiran -iru atau -eru cukup membuang る (食[た]べる menjadi 食[た]べます). Yang lain mengubah bunyi akhirnya (飲[の]む menjadi 飲[の]みます). する dan 来[く]る tidak beraturan, sedangkan 帰[かえ]る dan 入[はい]る hanya tampak seperti jenis pertama. | မြန်မာကြိယာက ပုံမပြောင်းပေမဲ့ ဂျပန်ကြိယာက အုပ်စုအလိုက် ပြောင်းပါတယ်။ -iru၊ -eru နဲ့ ဆုံးတာ အများစုက る ဖြုတ်ရုံပါ (食[た]べる → 食[た]べます)။ ကျန်တာတွေက နောက်ဆုံးအသံ ပြောင်းပါတယ် (飲[の]む → 飲[の]みます)။ する နဲ့ 来[く]る က ပုံမမှန်ပါဘူး။ 帰[かえ]る နဲ့ 入[はい]る က ပထမအမျိုးနဲ့ တူပေမဲ့ ဒုတိယအမျိုးပါ။
  mistake:
    wrong: いえ に 帰[かえ]ます。
    right: いえ に 帰[かえ]ります。
    why: 帰[かえ]る ends in -eru, but it changes る to り rather than dropping it. | 帰[かえ]る berakhiran -eru, tetapi る berubah menjadi り, bukan dibuang. | 帰[かえ]る က -eru နဲ့ ဆုံးပေမဲ့ る ကို မဖြုတ်ဘဲ り ပြောင်းရပါတယ်။

word-order:
  title: The main word comes last | Kata inti ada di belakang | အဓိကစကားလုံးက နောက်ဆုံးမှာ
  explain: The verb or です ends the sentence. Anything that describes a noun goes before that noun, and each particle stays right behind its own word. “Water, please” is 水[みず] を ください, with the asking at the end. | Urutannya sering kebalikan dari bahasa Indonesia. Kata kerja atau です menutup kalimat, dan penerang mendahului kata benda. “Payung merah” menjadi あかい かさ (merah payung), dan “payung saya” menjadi わたし の かさ. Partikel selalu menempel di belakang katanya. | ကြိယာ နောက်ဆုံး၊ ဝိဘတ်က နာမ်နောက်မှာမို့ မြန်မာလို အစီအစဉ်နဲ့ တူပါတယ်။ ဒါပေမဲ့ “ထီးနီ” လို အထူးပြုတာကို နောက်မှာ မထားရပါဘူး။ “နီတဲ့ ထီး” လိုပဲ あかい かさ လို့ အမြဲ ရှေ့မှာ ထားပါ။ အငြင်းကိုလည်း “မ” လို ရှေ့မှာ မထားဘဲ အဆုံးမှာ ထားပါတယ်။
  mistake:
    wrong: かさ の わたし です。
    right: わたし の かさ です。
    why: The owner comes first and the thing last. | Pemiliknya disebut dulu, baru bendanya, kebalikan dari “payung saya”. | “ကျွန်တော့်ရဲ့ ထီး” လိုပဲ ပိုင်ရှင်က ရှေ့၊ ပစ္စည်းက နောက်ပါ။
