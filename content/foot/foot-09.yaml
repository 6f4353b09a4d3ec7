kana:
  - title: Katakana with g and z | Katakana dengan g dan z | g၊ z သံ ခါတာခါနာ
    explain: The two ticks work just as they do in hiragana, turning k into g and s into z. Hide the ticks with a finger, read the letter you know, then switch your voice on. | Dua coretan bekerja seperti pada hiragana, mengubah k menjadi g dan s menjadi z. Tutup coretannya dengan jari, baca huruf yang sudah kamu kenal, lalu ubah bunyinya. | အစက်နှစ်စက်က ဟီရာဂါနာမှာလိုပဲ k ကို g၊ s ကို z ဖြစ်စေပါတယ်။ အစက်ကို လက်နဲ့ ဖုံးပြီး သိပြီးသား စာလုံးကို ဖတ်ပါ။ ပြီးမှ အသံ ပြောင်းပါ။
    mistake:
      wrong: ヤンコン
      right: ヤンゴン
      why: “Yangon” needs ゴ (go). Without the ticks it reads Yankon. | “Yangon” memakai ゴ (go). Tanpa coretan, terbaca Yankon. | “ရန်ကုန်” ကို ゴ (go) နဲ့ ရေးပါတယ်။ အစက် မပါရင် Yankon ဖြစ်သွားပါတယ်။
    letters:
      ガ: カ (ka) with two ticks says <ga>, just like が. | カ (ka) dengan dua coretan menjadi <ga>, sama seperti が. | カ (ka) မှာ အစက်နှစ်စက် ထည့်ရင် が လိုပဲ <ga> ဖြစ်ပါတယ်။
      ギ: キ (ki) with two ticks says <gi>, just like ぎ. | キ (ki) dengan dua coretan menjadi <gi>, sama seperti ぎ. | キ (ki) မှာ အစက်နှစ်စက် ထည့်ရင် ぎ လိုပဲ <gi> ဖြစ်ပါတယ်။
      グ: ク (ku) with two ticks says <gu>, just like ぐ. | ク (ku) dengan dua coretan menjadi <gu>, sama seperti ぐ. | ク (ku) မှာ အစက်နှစ်စက် ထည့်ရင် ぐ လိုပဲ <gu> ဖြစ်ပါတယ်။
      ゲ: ケ (ke) with two ticks says <ge>, just like げ. | ケ (ke) dengan dua coretan menjadi <ge>, sama seperti げ. | ケ (ke) မှာ အစက်နှစ်စက် ထည့်ရင် げ လိုပဲ <ge> ဖြစ်ပါတယ်။
      ゴ: コ (ko) with two ticks says <go>, just like ご. | コ (ko) dengan dua coretan menjadi <go>, sama seperti ご. | コ (ko) မှာ အစက်နှစ်စက် ထည့်ရင် ご လိုပဲ <go> ဖြစ်ပါတယ်။
      ザ: サ (sa) with two ticks says <za>, just like ざ. | サ (sa) dengan dua coretan menjadi <za>, sama seperti ざ. | サ (sa) မှာ အစက်နှစ်စက် ထည့်ရင် ざ လိုပဲ <za> ဖြစ်ပါတယ်။
      ジ: シ (shi) with two ticks says <ji>, just like じ. | シ (shi) dengan dua coretan menjadi <ji>, sama seperti じ. | シ (shi) မှာ အစက်နှစ်စက် ထည့်ရင် じ လိုပဲ <ji> ဖြစ်ပါတယ်။
      ズ: ス (su) with two ticks says <zu>, just like ず. | ス (su) dengan dua coretan menjadi <zu>, sama seperti ず. | ス (su) မှာ အစက်နှစ်စက် ထည့်ရင် ず လိုပဲ <zu> ဖြစ်ပါတယ်။
      ゼ: セ (se) with two ticks says <ze>, just like ぜ. | セ (se) dengan dua coretan menjadi <ze>, sama seperti ぜ. | セ (se) မှာ အစက်နှစ်စက် ထည့်ရင် ぜ လိုပဲ <ze> ဖြစ်ပါတယ်။
      ゾ: ソ (so) with two ticks says <zo>, just like ぞ. | ソ (so) dengan dua coretan menjadi <zo>, sama seperti ぞ. | ソ (so) မှာ အစက်နှစ်စက် ထည့်ရင် ぞ လိုပဲ <zo> ဖြစ်ပါတယ်။
  - title: Katakana with d and b | Katakana dengan d dan b | d၊ b သံ ခါတာခါနာ
    explain: Ticks turn t into d and h into b. The b row usually stands in for a foreign v as well. You can now read Ani's home town, バンドン (Bandon). | Coretan mengubah t menjadi d dan h menjadi b. Baris b biasanya juga menggantikan v dalam kata asing. Kini kamu bisa membaca kota asal Ani, バンドン (Bandon), yaitu Bandung. | အစက်က t ကို d၊ h ကို b ဖြစ်စေပါတယ်။ မြန်မာလိုပဲ နိုင်ငံခြား v သံကို b အတန်းနဲ့ ရေးလေ့ရှိပါတယ်။ ကိုမင်းရဲ့ ဇာတိ マンダレー (Mandarē) မန္တလေးကို ဖတ်နိုင်ပါပြီ။
    mistake:
      wrong: コンヒニ
      right: コンビニ
      why: “Convenience store” is konbini, so ヒ (hi) needs its ticks. | “Minimarket” adalah konbini, jadi ヒ (hi) perlu dua coretan. | “ကုန်စုံဆိုင်” က konbini မို့ ヒ (hi) မှာ အစက်နှစ်စက် လိုပါတယ်။
    letters:
      ダ: タ (ta) with two ticks says <da>, just like だ. | タ (ta) dengan dua coretan menjadi <da>, sama seperti だ. | タ (ta) မှာ အစက်နှစ်စက် ထည့်ရင် だ လိုပဲ <da> ဖြစ်ပါတယ်။
      ヂ: チ (chi) with two ticks says <ji>, a rare twin of ジ. | チ (chi) dengan dua coretan menjadi <ji>, kembaran ジ yang jarang dipakai. | チ (chi) မှာ အစက်နှစ်စက် ထည့်ရင် <ji> ပါ။ ジ နဲ့ အသံတူပြီး အသုံးနည်းပါတယ်။
      ヅ: ツ (tsu) with two ticks says <zu>, a rare twin of ズ. | ツ (tsu) dengan dua coretan menjadi <zu>, kembaran ズ yang jarang dipakai. | ツ (tsu) မှာ အစက်နှစ်စက် ထည့်ရင် <zu> ပါ။ ズ နဲ့ အသံတူပြီး အသုံးနည်းပါတယ်။
      デ: テ (te) with two ticks says <de>, just like で. | テ (te) dengan dua coretan menjadi <de>, sama seperti で. | テ (te) မှာ အစက်နှစ်စက် ထည့်ရင် で လိုပဲ <de> ဖြစ်ပါတယ်။
      ド: ト (to) with two ticks says <do>, just like ど. | ト (to) dengan dua coretan menjadi <do>, sama seperti ど. | ト (to) မှာ အစက်နှစ်စက် ထည့်ရင် ど လိုပဲ <do> ဖြစ်ပါတယ်။
      バ: ハ (ha) with two ticks says <ba>, just like ば. | ハ (ha) dengan dua coretan menjadi <ba>, sama seperti ば. | ハ (ha) မှာ အစက်နှစ်စက် ထည့်ရင် ば လိုပဲ <ba> ဖြစ်ပါတယ်။
      ビ: ヒ (hi) with two ticks says <bi>, just like び. | ヒ (hi) dengan dua coretan menjadi <bi>, sama seperti び. | ヒ (hi) မှာ အစက်နှစ်စက် ထည့်ရင် び လိုပဲ <bi> ဖြစ်ပါတယ်။
      ブ: フ (fu) with two ticks says <bu>, just like ぶ. | フ (fu) dengan dua coretan menjadi <bu>, sama seperti ぶ. | フ (fu) မှာ အစက်နှစ်စက် ထည့်ရင် ぶ လိုပဲ <bu> ဖြစ်ပါတယ်။
      ベ: ヘ (he) with two ticks says <be>, just like べ. | ヘ (he) dengan dua coretan menjadi <be>, sama seperti べ. | ヘ (he) မှာ အစက်နှစ်စက် ထည့်ရင် べ လိုပဲ <be> ဖြစ်ပါတယ်။
      ボ: ホ (ho) with two ticks says <bo>, just like ぼ. | ホ (ho) dengan dua coretan menjadi <bo>, sama seperti ぼ. | ホ (ho) မှာ အစက်နှစ်စက် ထည့်ရင် ぼ လိုပဲ <bo> ဖြစ်ပါတယ်။
  - title: Katakana with p | Katakana dengan p | p သံ ခါတာခါနာ
    explain: The bubble is back, popping h into p. It is far more common in katakana than in hiragana, so you will see it on every menu and shop front. | Gelembungnya kembali, mengubah h menjadi p. Tanda ini jauh lebih sering muncul dalam katakana daripada hiragana, terutama di menu dan papan toko. | စက်ဝိုင်းလေး ပြန်လာပြီး h ကို p ဖြစ်စေပါတယ်။ ဟီရာဂါနာမှာထက် အများကြီး ပိုတွေ့ရလို့ မီနူးနဲ့ ဆိုင်းဘုတ်တွေမှာ ခဏခဏ မြင်ရပါမယ်။
    mistake:
      wrong: バン
      right: パン
      why: “Bread” is pan, with a bubble. With ticks, you have ordered a van. | “Roti” adalah pan, dengan gelembung. Dengan coretan, yang kamu pesan mobil van. | “ပေါင်မုန့်” က စက်ဝိုင်းပါတဲ့ pan ပါ။ အစက်နဲ့ဆို ဗင်ကား မှာသလို ဖြစ်သွားပါတယ်။
    letters:
      パ: ハ (ha) with a bubble pops into <pa>, just like ぱ. | ハ (ha) dengan gelembung menjadi <pa>, sama seperti ぱ. | ハ (ha) မှာ စက်ဝိုင်းလေး ထည့်ရင် ぱ လိုပဲ <pa> ဖြစ်ပါတယ်။
      ピ: ヒ (hi) with a bubble pops into <pi>, just like ぴ. | ヒ (hi) dengan gelembung menjadi <pi>, sama seperti ぴ. | ヒ (hi) မှာ စက်ဝိုင်းလေး ထည့်ရင် ぴ လိုပဲ <pi> ဖြစ်ပါတယ်။
      プ: フ (fu) with a bubble pops into <pu>, just like ぷ. | フ (fu) dengan gelembung menjadi <pu>, sama seperti ぷ. | フ (fu) မှာ စက်ဝိုင်းလေး ထည့်ရင် ぷ လိုပဲ <pu> ဖြစ်ပါတယ်။
      ペ: ヘ (he) with a bubble pops into <pe>, just like ぺ. | ヘ (he) dengan gelembung menjadi <pe>, sama seperti ぺ. | ヘ (he) မှာ စက်ဝိုင်းလေး ထည့်ရင် ぺ လိုပဲ <pe> ဖြစ်ပါတယ်။
      ポ: ホ (ho) with a bubble pops into <po>, just like ぽ. | ホ (ho) dengan gelembung menjadi <po>, sama seperti ぽ. | ホ (ho) မှာ စက်ဝိုင်းလေး ထည့်ရင် ぽ လိုပဲ <po> ဖြစ်ပါတယ်။
  - title: The silent beat in katakana | Ketukan diam dalam katakana | ခါတာခါနာ အသံတိတ် စည်းချက်
    explain: A small ッ is one beat of holding still, just like っ. サッカー, “football”, has both a held beat and a long vowel. Tap it out as sa, (hold), ka, a. | ッ kecil berarti menahan satu ketukan, sama seperti っ. サッカー, “sepak bola”, punya ketukan diam sekaligus vokal panjang. Ketuklah sa, (tahan), ka, a. | ッ အသေးက っ လိုပဲ တစ်ချက် ရပ်တာပါ။ サッカー “ဘောလုံး” မှာ ရပ်သံရော သံရှည်ပါ ပါပါတယ်။ sa၊ (ရပ်)၊ ka၊ a လို့ လေးချက် ခေါက်ကြည့်ပါ။
    mistake:
      wrong: サカー
      right: サッカー
      why: サッカー, “football”, has four beats. Leave out ッ and one is lost. | サッカー, “sepak bola”, punya empat ketukan. Tanpa ッ, satu ketukan hilang. | サッカー “ဘောလုံး” မှာ လေးချက် ရှိပါတယ်။ ッ ကျန်ခဲ့ရင် တစ်ချက် လျော့သွားပါတယ်။
    letters:
      ッ: A tiny ツ (tsu), like a face caught mid-hiccup. <Stop> for one beat. | ツ (tsu) mungil, seperti wajah yang sedang cegukan. <Tahan> satu ketukan. | ツ (tsu) အသေးလေးက ကြို့ထိုးနေတဲ့ မျက်နှာလိုပါပဲ။ တစ်ချက် <ရပ်> ပါ။
    samples:
      ッ: サッカー
words:
  山:
    - mountain | gunung | တောင်
    - ふじさん は いい 山[やま] です。: Fuji is a fine mountain. | Fuji adalah gunung yang bagus. | ဖူဂျီက တောင်ကောင်း တစ်လုံးပါ။
  バス:
    - bus | bus | ဘတ်စ်ကား
    - バス の きっぷ を ください。: A bus ticket, please. | Minta tiket bus. | ဘတ်စ်ကား လက်မှတ် ပေးပါ။
  水:
    - water | air | ရေ
    - くすり と 水[みず] を どうぞ。: Here is your medicine and some water. | Silakan, ini obat dan airnya. | ဆေးနဲ့ ရေ ယူပါ။
  コンビニ:
    - convenience store | minimarket | ၂၄ နာရီ ကုန်စုံဆိုင်
    - これ は コンビニ の おにぎり です。: This is a rice ball from the convenience store. | Ini nasi kepal dari minimarket. | ဒါ ကုန်စုံဆိုင်က ထမင်းဆုပ်ပါ။
  人:
    - person | orang | လူ
    - おの さん は いい 人[ひと] です。: Mrs Ono is a kind person. | Bu Ono orang yang baik. | ဒေါ်အိုနိုက လူကောင်းပါ။
  川:
    - river | sungai | မြစ်
    - 川[かわ] の 水[みず] は きれい です。: The water in the river is clean. | Air sungainya bersih. | မြစ်ရေက ကြည်လင်ပါတယ်။
  パン:
    - bread | roti | ပေါင်မုန့်
    - パン と コーヒー を おねがいします。: Bread and coffee, please. | Tolong roti dan kopi. | ပေါင်မုန့်နဲ့ ကော်ဖီ ပေးပါ။
  木:
    - tree; wood | pohon; kayu | သစ်ပင်; သစ်သား
    - あれ は りんご の 木[き] です。: That is an apple tree. | Itu pohon apel. | ဟိုဟာ ပန်းသီးပင်ပါ။
  サッカー:
    - football (soccer) | sepak bola | ဘောလုံးအားကစား
    - ミン さん、 サッカー は すき です か。: Min, do you like football? | Min, apakah kamu suka sepak bola? | ကိုမင်းရေ၊ ဘောလုံး ကြိုက်လား။
  すごい:
    - amazing | hebat | အံ့မခန်းသော
    - わあ、 すごい カメラ です ね。: Wow, what an amazing camera! | Wah, kameranya hebat, ya. | ဝါး၊ အံ့မခန်း ကင်မရာပဲနော်။
kanji:
  山:
    - mountain | gunung | တောင်
    - Your first kanji is a picture. Three peaks rise from the ground, and the tallest, in the middle, is the <mountain> you are climbing. | Kanji pertamamu adalah sebuah gambar. Tiga puncak menjulang, dan yang tertinggi di tengah adalah <gunung> yang sedang kamu daki. | ပထမဆုံး ခန်းဂျီးက ရုပ်ပုံပါ။ ထိပ်သုံးခုထဲမှာ အလယ်က အမြင့်ဆုံးဟာ ကိုယ်တက်နေတဲ့ <တောင်> ပါ။
  川:
    - river | sungai | မြစ်
    - Two long banks, with a current running between them, make a <river>. | Dua tepian panjang dengan arus di tengahnya membentuk <sungai>. | ကမ်းနှစ်ဖက်ကြားမှာ ရေစီးကြောင်း တစ်ကြောင်း စီးနေတာက <မြစ်> ပါ။
  水:
    - water | air | ရေ
    - A stream falls straight down and splashes to left and right. You are soaked with <water>. | Pancuran jatuh lurus lalu memercik ke kiri dan kanan. Kamu basah kena <air>. | အပေါ်က တည့်တည့် ကျလာပြီး ဘယ်ညာ စဉ်ထွက်နေတာက <ရေ> ပါ။
  木:
    - tree | pohon | သစ်ပင်
    - A straight trunk, one wide branch and two spreading roots make a <tree>. | Batang tegak, dahan melebar, dan dua akar menjalar membentuk <pohon>. | ပင်စည် ဖြောင့်ဖြောင့်၊ ကိုင်း ကားကားနဲ့ အမြစ်နှစ်ခွ ပါတာက <သစ်ပင်> ပါ။
  人:
    - person | orang | လူ
    - Two legs stride up the trail. It is a <person>, seen from the side. | Dua kaki melangkah mendaki. Itulah <orang> dilihat dari samping. | ခြေနှစ်ချောင်း လှမ်းပြီး တောင်တက်နေတဲ့ <လူ> ကို ဘေးက မြင်ရတာပါ။
passages:
  day-out:
    title: Emma's photo diary | Buku harian foto Emma | အမ်မာရဲ့ ဓာတ်ပုံမှတ်တမ်း
    lines:
      - ¶ これ は しずおか の 山[やま] です。 ふじさん じゃありません。: This is a mountain in Shizuoka. It is not Fuji. | Ini gunung di Shizuoka. Bukan Gunung Fuji. | ဒါ ရှီဇူအိုကာက တောင်ပါ။ ဖူဂျီတောင် မဟုတ်ပါဘူး။
      - 木[き] も 川[かわ] も きれい です。: The trees and the river are both beautiful. | Pohon dan sungainya sama-sama indah. | သစ်ပင်ရော မြစ်ပါ လှပါတယ်။
      - わたし の べんとう は パン と 水[みず] です。: My lunch is bread and water. | Bekal saya roti dan air. | ကျွန်မရဲ့ နေ့လယ်စာက ပေါင်မုန့်နဲ့ ရေပါ။
      - アニ さん の べんとう は カレー と ケーキ です。 すごい！: Ani's lunch is curry and cake. Amazing! | Bekal Ani kari dan bolu. Hebat! | အာနီရဲ့ နေ့လယ်စာက ကာရီနဲ့ ကိတ်မုန့်ပါ။ အံ့မခန်းပဲ။
    questions:
      - ask: What is in Emma's lunch? | Apa isi bekal Emma? | အမ်မာရဲ့ နေ့လယ်စာက ဘာလဲ။
        right: パン と 水[みず]
        wrong:
          - カレー と ケーキ
          - パン と カレー
        evidence: 3
      - ask: What does Emma call beautiful? | Apa yang disebut indah oleh Emma? | အမ်မာက ဘာကို လှတယ်လို့ ဆိုလဲ။
        right: The trees and the river | Pohon dan sungai | သစ်ပင်နဲ့ မြစ်
        wrong:
          - Fuji and the river | Fuji dan sungai | ဖူဂျီတောင်နဲ့ မြစ်
          - The trees and the cake | Pohon dan bolu | သစ်ပင်နဲ့ ကိတ်မုန့်
        evidence: 2
dialogues:
  old-photo:
    title: Mr Aoki's old photo | Foto lama Pak Aoki | ဦးအာအိုကိရဲ့ ဓာတ်ပုံဟောင်း
    scene: care-home
    lines:
      - (ani) あおき さん、 これ は どこ の 山[やま] です か。: Mr Aoki, where is this mountain? | Pak Aoki, ini gunung di mana? | ဦးအာအိုကိ၊ ဒါ ဘယ်က တောင်လဲ။
      - (aoki) ふじさん です よ。: That's Fuji. | Itu Gunung Fuji. | ဖူဂျီတောင်လေ။
      - (ani) じゃあ、 あかい セーター の 人[ひと] は だれ です か。: Then who is the person in the red sweater? | Lalu, orang bersweter merah ini siapa? | ဒါဆို ဆွယ်တာအနီနဲ့ လူက ဘယ်သူလဲ။
      - (aoki) ふふ、 わたし です。: Heh heh. That's me. | Hehe, itu saya. | ဟဲဟဲ၊ ကျွန်တော်ပေါ့။
      - (ani) えっ、 ほんとう です か。 すごい！: What, really? Amazing! | Hah, benarkah? Hebat! | ဟင်၊ တကယ်လား။ အံ့မခန်းပဲ။
    questions:
      - ask: Who is the person in the photo? | Siapa orang di foto itu? | ဓာတ်ပုံထဲက လူက ဘယ်သူလဲ။
        right: Mr Aoki himself | Pak Aoki sendiri | ဦးအာအိုကိ ကိုယ်တိုင်
        wrong:
          - Mr Aoki's grandfather | Kakek Pak Aoki | ဦးအာအိုကိရဲ့ အဘိုး
          - Mr Aoki's friend | Teman Pak Aoki | ဦးအာအိုကိရဲ့ သူငယ်ချင်း
        evidence: 4
      - ask: What is red in the photo? | Apa yang berwarna merah di foto itu? | ဓာတ်ပုံထဲမှာ ဘာက အနီရောင်လဲ။
        right: セーター
        wrong:
          - バス
          - かばん
        evidence: 3
