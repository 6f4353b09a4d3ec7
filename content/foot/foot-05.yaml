kana:
  - title: Long vowels | Vokal panjang | သရသံရှည်
    explain: A second vowel stretches the first for one more beat, with no break between them. A long e is usually written with い, and a long o with う. Length changes the meaning, so give it the full two beats. | Vokal kedua memanjangkan vokal pertama satu ketukan lagi, tanpa hentakan seperti dalam “maaf”. Bunyi e panjang biasanya ditulis dengan い, dan o panjang dengan う. Panjang pendeknya mengubah arti. | နောက်က သရက ရှေ့သရကို မပြတ်ဘဲ နောက်တစ်ချက် ဆွဲပေးပါတယ်။ e သံရှည်ကို い နဲ့၊ o သံရှည်ကို う နဲ့ ရေးလေ့ရှိပါတယ်။ အတိုအရှည်က အဓိပ္ပာယ် ပြောင်းစေလို့ နှစ်ချက်အပြည့် ဆွဲပါ။
    mistake:
      wrong: おじさん
      right: おじいさん
      why: “Grandfather” has a long i. Cut it short and he becomes an uncle. | “Kakek” memakai i panjang. Kalau dipendekkan, ia menjadi paman. | “အဘိုး” မှာ i သံ ရှည်ပါတယ်။ တိုလိုက်ရင် ဦးလေး ဖြစ်သွားပါတယ်။
    letters:
      ああ: Two beats of あ (a), the <aah> you say for the doctor. | Dua ketukan あ (a), seperti <aaa> di depan dokter. | あ (a) နှစ်ချက်ပါ။ ဆရာဝန်ရှေ့မှာ <အား> လို့ ဟသလိုပါ။
      いい: Two beats of い (i), the <eee> of a smile for the camera. | Dua ketukan い (i), seperti <iii> saat merasa geli. | い (i) နှစ်ချက်ပါ။ သွားဖြဲပြီး <အီး> လို့ ဆွဲပါ။
      うう: Two beats of う (u), the <ooh> of watching fireworks. | Dua ketukan う (u), seperti <uuu> penonton yang kecewa. | う (u) နှစ်ချက်ပါ။ ခွေး <အူ> သလို ဆွဲပါ။
      ええ: Two beats of え (e), a surprised <ehh>. This spelling is rare. | Dua ketukan え (e), seperti <eee> saat ragu. Ejaan ini jarang. | え (e) နှစ်ချက်ပါ။ <အေး> လို့ ဆွဲပါ။ ဒီလို ရေးတာ နည်းပါတယ်။
      えい: The usual long e. The い stretches え (e), as at the end of <kirei>. | Ejaan lazim e panjang. い memanjangkan え (e), seperti di akhir <kirei>. | e သံရှည်ကို ရေးနေကျပုံပါ။ <kirei> အဆုံးမှာလို い က え (e) ကို ဆွဲပေးပါတယ်။
      おう: The usual long o. The う stretches お (o), as at the end of <arigatō>. | Ejaan lazim o panjang. う memanjangkan お (o), seperti di akhir <arigatō>. | o သံရှည်ကို ရေးနေကျပုံပါ။ <arigatō> အဆုံးမှာလို う က お (o) ကို ဆွဲပေးပါတယ်။
      おお: Two beats of お (o). Only a few words, such as <Ōsaka>, spell it this way. | Dua ketukan お (o). Hanya sedikit kata yang dieja begini, misalnya <Ōsaka>. | お (o) နှစ်ချက်ပါ။ <Ōsaka> လို စကားလုံး အနည်းငယ်ကိုပဲ ဒီလို ရေးပါတယ်။
  - title: Two letters, one beat | Dua huruf, satu ketukan | နှစ်လုံးပေါင်း တစ်ချက်
    explain: A small ゃ, ゅ or ょ pushes the i out of the letter before it, and the two share one beat. き (ki) and ゃ make kya. After し and ち you hear no y, just sha and cha. | ゃ, ゅ, atau ょ kecil menggeser bunyi i dari huruf sebelumnya, lalu keduanya menjadi satu ketukan. き (ki) dan ゃ menjadi kya. しゃ seperti dalam “syarat”, dan ちゃ seperti dalam “cari”. | ゃ၊ ゅ၊ ょ အသေးတွေက ယပင့်လို ရှေ့စာလုံးနဲ့ ပေါင်းပြီး တစ်ချက်တည်း ထွက်ပါတယ်။ しゃ က “ရှ”၊ ちゃ က “ချ” ပါ။ きゃ ကိုတော့ “ကျ” လို့ မဖတ်ဘဲ k သံ ထင်ရှားအောင် kya လို့ ဆိုပါ။
    mistake:
      wrong: いしや
      right: いしゃ
      why: “Doctor” is i-sha. With a big や it is i-shi-ya, a stonemason. | “Dokter” adalah i-sha. Dengan や besar menjadi i-shi-ya, tukang batu. | “ဆရာဝန်” က i-sha ပါ။ や အကြီးနဲ့ဆို i-shi-ya ကျောက်ဆစ်သမား ဖြစ်သွားပါတယ်။
    letters:
      きゃ: き (ki) and a small ゃ (ya) squeeze into one beat, <kya>. | き (ki) dan ゃ (ya) kecil melebur menjadi satu ketukan, <kya>. | き (ki) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <kya> ပါ။
      きゅ: き (ki) and a small ゅ (yu) squeeze into one beat, <kyu>. | き (ki) dan ゅ (yu) kecil melebur menjadi satu ketukan, <kyu>. | き (ki) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <kyu> ပါ။
      きょ: き (ki) and a small ょ (yo) squeeze into one beat, <kyo>. | き (ki) dan ょ (yo) kecil melebur menjadi satu ketukan, <kyo>. | き (ki) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <kyo> ပါ။
      しゃ: し (shi) and a small ゃ (ya) squeeze into one beat, <sha>. | し (shi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <sha>. | し (shi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <sha> ပါ။
      しゅ: し (shi) and a small ゅ (yu) squeeze into one beat, <shu>. | し (shi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <shu>. | し (shi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <shu> ပါ။
      しょ: し (shi) and a small ょ (yo) squeeze into one beat, <sho>. | し (shi) dan ょ (yo) kecil melebur menjadi satu ketukan, <sho>. | し (shi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <sho> ပါ။
      ちゃ: ち (chi) and a small ゃ (ya) squeeze into one beat, <cha>. | ち (chi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <cha>. | ち (chi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <cha> ပါ။
      ちゅ: ち (chi) and a small ゅ (yu) squeeze into one beat, <chu>. | ち (chi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <chu>. | ち (chi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <chu> ပါ။
      ちょ: ち (chi) and a small ょ (yo) squeeze into one beat, <cho>. | ち (chi) dan ょ (yo) kecil melebur menjadi satu ketukan, <cho>. | ち (chi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <cho> ပါ။
  - title: The cat's row | Baris si kucing | ကြောင်အော်သံ အတန်း
    explain: The same trick works with に, ひ and み. Japanese cats say にゃあ (nyā), so Mochi has had this row right for years. | Cara yang sama berlaku untuk に, ひ, dan み. にゃ persis seperti “nya” dalam “nyanyi”. Kucing Jepang berbunyi にゃあ (nyā), jadi Mochi sudah lama menguasai baris ini. | に၊ ひ၊ み နဲ့လည်း ဒီနည်းအတိုင်းပါပဲ။ にゃ က “ည”၊ みゃ က “မြ” နဲ့ တူပါတယ်။ ဂျပန်ကြောင်တွေက にゃあ (nyā) လို့ အော်တာမို့ မိုချီက ဒီအတန်းကို ရပြီးသားပါ။
    mistake:
      wrong: ひやく
      right: ひゃく
      why: “Hundred” is hya-ku, two beats, so the ゃ must be small. | “Seratus” adalah hya-ku, dua ketukan, jadi ゃ harus kecil. | “တစ်ရာ” က hya-ku နှစ်ချက်မို့ ゃ ကို အသေး ရေးရပါတယ်။
    letters:
      にゃ: に (ni) and a small ゃ (ya) squeeze into one beat, <nya>. | に (ni) dan ゃ (ya) kecil melebur menjadi satu ketukan, <nya>. | に (ni) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <nya> ပါ။
      にゅ: に (ni) and a small ゅ (yu) squeeze into one beat, <nyu>. | に (ni) dan ゅ (yu) kecil melebur menjadi satu ketukan, <nyu>. | に (ni) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <nyu> ပါ။
      にょ: に (ni) and a small ょ (yo) squeeze into one beat, <nyo>. | に (ni) dan ょ (yo) kecil melebur menjadi satu ketukan, <nyo>. | に (ni) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <nyo> ပါ။
      ひゃ: ひ (hi) and a small ゃ (ya) squeeze into one beat, <hya>. | ひ (hi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <hya>. | ひ (hi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <hya> ပါ။
      ひゅ: ひ (hi) and a small ゅ (yu) squeeze into one beat, <hyu>. | ひ (hi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <hyu>. | ひ (hi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <hyu> ပါ။
      ひょ: ひ (hi) and a small ょ (yo) squeeze into one beat, <hyo>. | ひ (hi) dan ょ (yo) kecil melebur menjadi satu ketukan, <hyo>. | ひ (hi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <hyo> ပါ။
      みゃ: み (mi) and a small ゃ (ya) squeeze into one beat, <mya>. | み (mi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <mya>. | み (mi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <mya> ပါ။
      みゅ: み (mi) and a small ゅ (yu) squeeze into one beat, <myu>. | み (mi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <myu>. | み (mi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <myu> ပါ။
      みょ: み (mi) and a small ょ (yo) squeeze into one beat, <myo>. | み (mi) dan ょ (yo) kecil melebur menjadi satu ketukan, <myo>. | み (mi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <myo> ပါ။
  - title: Blends with r, g and j | Gabungan dengan r, g, dan j | r၊ g၊ j ပေါင်းသံ
    explain: Letters with ticks blend too. じゃ, じゅ and じょ are simply ja, ju and jo. For りゃ (rya), say ri-ya faster and faster until it is one beat. | Huruf bercoretan juga bisa digabung. じゃ, じゅ, dan じょ dibaca ja, ju, dan jo saja. Untuk りゃ (rya), ucapkan “ria” makin cepat sampai menjadi satu ketukan. | အစက်ပါတဲ့ စာလုံးတွေလည်း ပေါင်းလို့ ရပါတယ်။ じゃ က “ဂျ” ပါ။ ぎゃ (gya) မှာတော့ g သံ မပျောက်ရပါဘူး။ りゃ (rya) ကို ri-ya လို့ တစ်ချက်တည်း ဖြစ်တဲ့အထိ မြန်မြန် ဆိုကြည့်ပါ။
    mistake:
      wrong: だいしょうぶ
      right: だいじょうぶ
      why: “All right” is daijōbu. The ticks go on the big letter, turning sho into jo. | “Tidak apa-apa” adalah daijōbu. Coretannya ada pada huruf yang berukuran besar dan mengubah sho menjadi jo. | “ရပါတယ်” က daijōbu ပါ။ စာလုံးကြီးပေါ်က အစက်က sho ကို jo ဖြစ်စေပါတယ်။
    letters:
      りゃ: り (ri) and a small ゃ (ya) squeeze into one beat, <rya>. | り (ri) dan ゃ (ya) kecil melebur menjadi satu ketukan, <rya>. | り (ri) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <rya> ပါ။
      りゅ: り (ri) and a small ゅ (yu) squeeze into one beat, <ryu>. | り (ri) dan ゅ (yu) kecil melebur menjadi satu ketukan, <ryu>. | り (ri) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <ryu> ပါ။
      りょ: り (ri) and a small ょ (yo) squeeze into one beat, <ryo>. | り (ri) dan ょ (yo) kecil melebur menjadi satu ketukan, <ryo>. | り (ri) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <ryo> ပါ။
      ぎゃ: ぎ (gi) and a small ゃ (ya) squeeze into one beat, <gya>. | ぎ (gi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <gya>. | ぎ (gi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <gya> ပါ။
      ぎゅ: ぎ (gi) and a small ゅ (yu) squeeze into one beat, <gyu>. | ぎ (gi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <gyu>. | ぎ (gi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <gyu> ပါ။
      ぎょ: ぎ (gi) and a small ょ (yo) squeeze into one beat, <gyo>. | ぎ (gi) dan ょ (yo) kecil melebur menjadi satu ketukan, <gyo>. | ぎ (gi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <gyo> ပါ။
      じゃ: じ (ji) and a small ゃ (ya) squeeze into one beat, <ja>. | じ (ji) dan ゃ (ya) kecil melebur menjadi satu ketukan, <ja>. | じ (ji) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <ja> ပါ။
      じゅ: じ (ji) and a small ゅ (yu) squeeze into one beat, <ju>. | じ (ji) dan ゅ (yu) kecil melebur menjadi satu ketukan, <ju>. | じ (ji) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <ju> ပါ။
      じょ: じ (ji) and a small ょ (yo) squeeze into one beat, <jo>. | じ (ji) dan ょ (yo) kecil melebur menjadi satu ketukan, <jo>. | じ (ji) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <jo> ပါ။
  - title: The last hiragana | Hiragana terakhir | နောက်ဆုံး ဟီရာဂါနာ
    explain: び and ぴ make the last six blends. Check two things, the mark on the big letter and the size of the small one. After this you can read anything written in everyday hiragana. | び dan ぴ membentuk enam gabungan terakhir. Periksa dua hal, yaitu tanda pada huruf pertama dan ukuran huruf kedua. Sesudah ini kamu bisa membaca semua hiragana sehari-hari. | び နဲ့ ぴ က နောက်ဆုံး ပေါင်းသံ ခြောက်ခုပါ။ “ဗျ”၊ “ပျ” နဲ့ တူပါတယ်။ ရှေ့စာလုံးပေါ်က အမှတ်နဲ့ နောက်စာလုံးရဲ့ အရွယ်ကို ကြည့်ပါ။ ဒါပြီးရင် နေ့စဉ်သုံး ဟီရာဂါနာ အားလုံး ဖတ်နိုင်ပါပြီ။
    mistake:
      wrong: びよういん
      right: びょういん
      why: “Hospital” is byōin, with a small ょ. A big よ sends you to the hair salon. | “Rumah sakit” adalah byōin, dengan ょ kecil. よ besar membawa kamu ke salon. | “ဆေးရုံ” က ょ အသေးနဲ့ byōin ပါ။ よ အကြီးဆိုရင် အလှပြင်ဆိုင် ရောက်သွားပါမယ်။
    letters:
      びゃ: び (bi) and a small ゃ (ya) squeeze into one beat, <bya>. | び (bi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <bya>. | び (bi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <bya> ပါ။
      びゅ: び (bi) and a small ゅ (yu) squeeze into one beat, <byu>. | び (bi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <byu>. | び (bi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <byu> ပါ။
      びょ: び (bi) and a small ょ (yo) squeeze into one beat, <byo>. | び (bi) dan ょ (yo) kecil melebur menjadi satu ketukan, <byo>. | び (bi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <byo> ပါ။
      ぴゃ: ぴ (pi) and a small ゃ (ya) squeeze into one beat, <pya>. | ぴ (pi) dan ゃ (ya) kecil melebur menjadi satu ketukan, <pya>. | ぴ (pi) နဲ့ ゃ (ya) အသေး ပေါင်းရင် တစ်ချက်တည်း <pya> ပါ။
      ぴゅ: ぴ (pi) and a small ゅ (yu) squeeze into one beat, <pyu>. | ぴ (pi) dan ゅ (yu) kecil melebur menjadi satu ketukan, <pyu>. | ぴ (pi) နဲ့ ゅ (yu) အသေး ပေါင်းရင် တစ်ချက်တည်း <pyu> ပါ။
      ぴょ: ぴ (pi) and a small ょ (yo) squeeze into one beat, <pyo>. | ぴ (pi) dan ょ (yo) kecil melebur menjadi satu ketukan, <pyo>. | ぴ (pi) နဲ့ ょ (yo) အသေး ပေါင်းရင် တစ်ချက်တည်း <pyo> ပါ။
words:
  はじめまして:
    - nice to meet you | salam kenal | တွေ့ရတာ ဝမ်းသာပါတယ်
    - はじめまして。 エマ です。: Nice to meet you. I'm Emma. | Salam kenal. Saya Emma. | တွေ့ရတာ ဝမ်းသာပါတယ်။ အမ်မာပါ။
  おじいさん:
    - grandfather; old man | kakek | အဘိုး
    - おじいさん の くすり は どこ です か。: Where is Grandfather's medicine? | Obat Kakek di mana? | အဘိုးရဲ့ ဆေး ဘယ်မှာလဲ။
  ありがとうございます:
    - thank you (polite) | terima kasih (sopan) | ကျေးဇူးတင်ပါတယ်
    - あ、 わたし の かぎ です。 ありがとうございます。: Oh, that's my key. Thank you very much. | Oh, itu kunci saya. Terima kasih. | အော်၊ ကျွန်တော့် သော့ပါ။ ကျေးဇူးတင်ပါတယ်။
  べんとう:
    - boxed lunch | bekal; nasi kotak | ထမင်းဘူး
    - にく の べんとう を ください。: A boxed lunch with meat, please. | Minta nasi kotak isi daging. | အသားထမင်းဘူး ပေးပါ။
  いただきます:
    - thank you for the food (before eating) | selamat makan (diucapkan sebelum makan) | စားပါတော့မယ် (မစားခင်)
    - わあ、 すし です ね。 いただきます=頂きます。: Wow, sushi! Thank you, I'll tuck in. | Wah, sushi, ya. Selamat makan. | ဝါး၊ ဆူရှီပဲ။ စားပါတော့မယ်။
  おちゃ:
    - green tea | teh hijau | ရေနွေးကြမ်း
    - しずおか の おちゃ を どうぞ。: Have some Shizuoka tea. | Silakan minum teh Shizuoka. | ရှီဇူအိုကာ ရေနွေးကြမ်း သောက်ပါ။
  だいじょうぶ:
    - all right; OK | tidak apa-apa | ရပါတယ်; အဆင်ပြေသော
    - あっ、 おじいさん、 だいじょうぶ です か。: Oh! Are you all right, sir? | Aduh, Kakek tidak apa-apa? | ဟာ၊ အဘိုး အဆင်ပြေရဲ့လား။
  よろしくおねがいします:
    - I look forward to working with you | mohon bantuannya | ကူညီစောင့်ရှောက်ပေးပါ
    - ミン です。 よろしくおねがいします。: I'm Min. I look forward to working with you. | Saya Min. Mohon bantuannya. | ကိုမင်းပါ။ ကူညီစောင့်ရှောက်ပေးပါ။
  ちょっと:
    - a little | sedikit; agak | နည်းနည်း
    - これ は ちょっと あまい です。: This is a little sweet. | Ini agak manis. | ဒါ နည်းနည်း ချိုပါတယ်။
  じゃあ:
    - well then | kalau begitu | ဒါဆို
    - じゃあ、 それ を おねがいします。: Well then, that one, please. | Kalau begitu, tolong yang itu. | ဒါဆို အဲဒါ ပေးပါ။
grammar:
  ja-arimasen:
    means: is not | bukan | မဟုတ်ပါဘူး
    formation: noun + じゃありません (ja arimasen) | kata benda + じゃありません (ja arimasen) | နာမ် + じゃありません (ja arimasen)
    explain: To say what something is not, swap です for じゃありません. It also works after すき, きれい and だいじょうぶ. Words like あかい and おいしい have their own “not”, which you will meet higher up. | Untuk mengatakan “bukan”, ganti です dengan じゃありません di akhir kalimat. Bentuk ini juga berarti “tidak” sesudah すき, きれい, dan だいじょうぶ. Kata seperti あかい dan おいしい punya bentuk ingkar sendiri, yang dipelajari nanti. | “မဟုတ်ပါဘူး” လို့ ပြောဖို့ です နေရာမှာ じゃありません ထည့်ပါ။ すき၊ きれい၊ だいじょうぶ နောက်မှာလည်း သုံးနိုင်ပါတယ်။ あかい၊ おいしい လို စကားလုံးတွေမှာ သီးခြား အငြင်းပုံစံ ရှိပြီး နောက်မှ သင်ရပါမယ်။
    mistake:
      wrong: わたし の かばん です じゃありません。
      right: わたし の かばん じゃありません。
      why: じゃありません takes the place of です. Do not use both. | じゃありません menggantikan です. Jangan pakai keduanya. | じゃありません က です နေရာကို ယူတာပါ။ နှစ်ခုလုံး မသုံးရပါဘူး။
    neighbour:
      いいえ: いいえ is the answer “no”, and stands alone at the start. | いいえ adalah jawaban “tidak” dan berdiri sendiri di awal. | いいえ က “ဟင့်အင်း” လို့ ဖြေတာဖြစ်ပြီး ဝါကျအစမှာ သီးခြား နေပါတယ်။
    examples:
      - これ は にく <じゃありません>。: This is not meat. | Ini bukan daging. | ဒါ အသား မဟုတ်ပါဘူး။
      - わたし は おの <じゃありません>。 もり です。: I am not Ono. I am Mori. | Saya bukan Ono. Saya Mori. | ကျွန်မက အိုနို မဟုတ်ပါဘူး။ မိုရိပါ။
      - くすり は すき <じゃありません>。: I do not like medicine. | Saya tidak suka obat. | ဆေးကို မကြိုက်ပါဘူး။
    exercises:
      - choose:
          ここ は えき <じゃありません>。: This is not the station. | Ini bukan stasiun. | ဒီနေရာက ဘူတာ မဟုတ်ပါဘူး။
        wrong:
          です: This says that it is the station. | Ini menyatakan bahwa tempat ini stasiun. | ဒါဆို ဘူတာ ဟုတ်တယ်လို့ ပြောတာပါ။
          いいえ です: いいえ answers a question. It cannot mean “is not”. | いいえ hanya untuk menjawab, bukan pengganti “bukan” dalam kalimat. | いいえ က အဖြေစကားပါ။ ဝါကျထဲမှာ အငြင်းအဖြစ် မသုံးပါဘူး။
      - choose:
          モチ は <おかし じゃありません>。: Mochi is not a snack. | Mochi bukan kue. | မိုချီက မုန့် မဟုတ်ပါဘူး။
        wrong:
          じゃありません おかし: The “not” comes after the word. | Tidak seperti “bukan”, じゃありません ada di belakang. | အငြင်းက စကားလုံးနောက်မှာ နေရပါတယ်။
          おかし です じゃありません: Take です away before adding じゃありません. | Buang です sebelum menambahkan じゃありません. | じゃありません မထည့်ခင် です ကို ဖြုတ်ပါ။
      - choose:
          ケン さん の へや は きれい <じゃありません>。: Ken's room is not clean. | Kamar Ken tidak bersih. | ကဲန်ရဲ့ အခန်းက မသန့်ရှင်းပါဘူး။
        wrong:
          じやありません: The ゃ must be small to make ja. | ゃ harus kecil agar berbunyi ja. | ja ထွက်ဖို့ ゃ က အသေး ဖြစ်ရပါမယ်။
          です か: This asks whether it is clean. | Ini menanyakan apakah kamarnya bersih. | ဒါက သန့်ရှင်းလားလို့ မေးတာပါ။
      - choose:
          いいえ、 わたし の きっぷ <じゃありません>。: No, it is not my ticket. | Bukan, itu bukan tiket saya. | ဟင့်အင်း၊ ကျွန်တော့် လက်မှတ် မဟုတ်ပါဘူး။
        wrong:
          です: いいえ alone does not make the sentence negative. | いいえ saja tidak membuat kalimatnya ingkar. | いいえ ပါရုံနဲ့ ဝါကျက အငြင်း မဖြစ်ပါဘူး။
          を ください: This asks to be given the ticket. | Ini meminta tiketnya. | ဒါက လက်မှတ် တောင်းတာပါ။
      - choose:
          あれ は ふじさん <じゃありません>。: That is not Mount Fuji. | Itu bukan Gunung Fuji. | ဟိုဟာ ဖူဂျီတောင် မဟုတ်ပါဘူး။
        wrong:
          しゃありません: Without its ticks, ja becomes sha. | Tanpa coretan, ja menjadi sha. | အစက် မပါရင် ja က sha ဖြစ်သွားပါတယ်။
          すみません: It ends the same way, but means “excuse me”. | Akhirannya sama, tetapi artinya “permisi”. | အဆုံးသတ် တူပေမဲ့ “တစ်ဆိတ်လောက်” လို့ ဆိုလိုတာပါ။
      - order:
          それ は <わたし / の / べんとう / じゃありません>。: That is not my lunch box. | Itu bukan bekal saya. | အဲဒါ ကျွန်တော့်ရဲ့ ထမင်းဘူး မဟုတ်ပါဘူး။
      - spot:
          これ は おちゃ <じゃありません>。: This is not green tea. | Ini bukan teh hijau. | ဒါ ရေနွေးကြမ်း မဟုတ်ပါဘူး။
        error: です
        why: です says that it is. For “is not”, use じゃありません. | です mengiyakan. Untuk “bukan”, pakai じゃありません. | です က ဟုတ်တယ်လို့ ပြောတာပါ။ “မဟုတ်ပါဘူး” အတွက် じゃありません သုံးပါ။
passages:
  fridge-note:
    title: A note on the staff fridge | Pesan di kulkas karyawan | ဝန်ထမ်း ရေခဲသေတ္တာပေါ်က စာ
    lines:
      - ¶ はじめまして。 ミン です。: Nice to meet you. I am Min. | Salam kenal. Saya Min. | တွေ့ရတာ ဝမ်းသာပါတယ်။ ကိုမင်းပါ။
      - あかい べんとう は わたし の べんとう です。: The red lunch box is mine. | Kotak bekal yang merah milik saya. | ထမင်းဘူး အနီက ကျွန်တော့် ထမင်းဘူးပါ။
      - おちゃ は わたし の じゃありません。 いしかわ さん の です。: The tea is not mine. It is Mr Ishikawa's. | Tehnya bukan milik saya. Itu milik Pak Ishikawa. | ရေနွေးကြမ်းက ကျွန်တော့်ဟာ မဟုတ်ပါဘူး။ ဦးအီရှိကာဝါရဲ့ဟာပါ။
      - ミャンマー の おかし を どうぞ。: Please help yourselves to the sweets from Myanmar. | Silakan ambil kue dari Myanmar. | မြန်မာမုန့် သုံးဆောင်ကြပါ။
    questions:
      - ask: What belongs to Mr Ishikawa? | Apa yang milik Pak Ishikawa? | ဦးအီရှိကာဝါ ပိုင်တာက ဘာလဲ။
        right: おちゃ
        wrong:
          - べんとう
          - おかし
        evidence: 3
      - ask: What may anyone take? | Apa yang boleh diambil siapa saja? | ဘယ်သူမဆို ယူလို့ရတာက ဘာလဲ။
        right: The sweets | Kuenya | မုန့်
        wrong:
          - The tea | Tehnya | ရေနွေးကြမ်း
          - The lunch | Bekalnya | ထမင်းဘူး
        evidence: 4
dialogues:
  meeting-aoki:
    title: Ani meets Mr Aoki | Ani bertemu Pak Aoki | အာနီနဲ့ ဦးအာအိုကိ တွေ့ဆုံခြင်း
    scene: care-home
    lines:
      - (ani) はじめまして。 アニ です。 よろしくおねがいします。: Nice to meet you. I'm Ani. I look forward to working with you. | Salam kenal. Saya Ani. Mohon bantuannya. | တွေ့ရတာ ဝမ်းသာပါတယ်။ အာနီပါ။ ကူညီစောင့်ရှောက်ပေးပါ။
      - (aoki) あおき です。 それ は くすり です か。: I'm Aoki. Is that medicine? | Saya Aoki. Itu obat? | အာအိုကိပါ။ အဲဒါ ဆေးလား။
      - (ani) いいえ、 くすり じゃありません。 おちゃ です。: No, it isn't medicine. It's tea. | Bukan, ini bukan obat. Ini teh. | ဟင့်အင်း၊ ဆေး မဟုတ်ပါဘူး။ ရေနွေးကြမ်းပါ။
      - (aoki) じゃあ、 いただきます=頂きます。 おちゃ は すき です。: In that case, I'll have it. Tea, I like. | Kalau begitu, saya minum. Kalau teh, saya suka. | ဒါဆို သောက်မယ်။ ရေနွေးကြမ်းတော့ ကြိုက်တယ်။
    questions:
      - ask: What has Ani brought? | Apa yang dibawa Ani? | အာနီ ဘာယူလာလဲ။
        right: Tea | Teh | ရေနွေးကြမ်း
        wrong:
          - Medicine | Obat | ဆေး
          - Lunch | Bekal | ထမင်းဘူး
        evidence: 3
      - ask: What does Mr Aoki do in the end? | Apa yang akhirnya dilakukan Pak Aoki? | နောက်ဆုံး ဦးအာအိုကိ ဘာလုပ်လဲ။
        right: He accepts it | Menerimanya | လက်ခံတယ်
        wrong:
          - He turns it down | Menolaknya | ငြင်းတယ်
          - He asks for sweets | Meminta kue | မုန့်တောင်းတယ်
        evidence: 4
