kana:
  - title: Two ticks make g and z | Dua coretan menjadi g dan z | အစက်နှစ်စက်နဲ့ g၊ z
    explain: No new shapes today! Two ticks at the top right switch your voice on, so k becomes g and s becomes z. The one to watch is じ, which is ji. | Hari ini tidak ada bentuk baru! Dua coretan di kanan atas mengubah k menjadi g dan s menjadi z. Hanya じ yang dibaca ji. Yang lain berdengung seperti z dalam “zaman”. | ဒီနေ့ ပုံစံအသစ် မရှိပါဘူး။ ညာဘက်အပေါ်မှာ အစက်နှစ်စက် ထည့်ရင် “က” က “ဂ”၊ “စ” က “ဇ” ဖြစ်သွားပါတယ်။ じ ကိုတော့ “ဂျိ” လို့ ဖတ်ပါ။
    mistake:
      wrong: おにきり
      right: おにぎり
      why: “Rice ball” is onigiri. Without the ticks, ぎ (gi) is only き (ki). | “Nasi kepal” adalah onigiri. Tanpa coretan, ぎ (gi) hanyalah き (ki). | “ထမင်းဆုပ်” က onigiri ပါ။ အစက် မပါရင် ぎ (gi) က き (ki) ပဲ ဖြစ်ပါတယ်။
    letters:
      が: か (ka) with two ticks says ga, as in <garden>. | か (ka) dengan dua coretan menjadi ga, seperti dalam <gajah>. | か (ka) မှာ အစက်နှစ်စက် ထည့်ရင် <ဂါဝန်> ထဲကလို ga ဖြစ်ပါတယ်။
      ぎ: き (ki) with two ticks says gi, as in <geese>. | き (ki) dengan dua coretan menjadi gi, seperti dalam <gigi>. | き (ki) မှာ အစက်နှစ်စက် ထည့်ရင် <ဂီတ> ထဲကလို gi ဖြစ်ပါတယ်။
      ぐ: く (ku) with two ticks says gu, as in <goose>. | く (ku) dengan dua coretan menjadi gu, seperti dalam <gula>. | く (ku) မှာ အစက်နှစ်စက် ထည့်ရင် <ဂူ> ထဲကလို gu ဖြစ်ပါတယ်။
      げ: け (ke) with two ticks says ge, as in <guest>. | け (ke) dengan dua coretan menjadi ge, seperti dalam <gesper>. | け (ke) မှာ အစက်နှစ်စက် ထည့်ရင် <ဂေဟာ> ထဲကလို ge ဖြစ်ပါတယ်။
      ご: こ (ko) with two ticks says go, as in <gorge>. | こ (ko) dengan dua coretan menjadi go, seperti dalam <golok>. | こ (ko) မှာ အစက်နှစ်စက် ထည့်ရင် <ဂေါ်ဖီ> ထဲကလို go ဖြစ်ပါတယ်။
      ざ: さ (sa) with two ticks says za, as in <zap>. | さ (sa) dengan dua coretan menjadi za, seperti dalam <zaman>. | さ (sa) မှာ အစက်နှစ်စက် ထည့်ရင် <ဇာ> ထဲကလို za ဖြစ်ပါတယ်။
      じ: し (shi) with two ticks says ji, as in <jeep>. | し (shi) dengan dua coretan menjadi ji, seperti dalam <jilbab>. | し (shi) မှာ အစက်နှစ်စက် ထည့်ရင် <ဂျီဩမေတြီ> ထဲကလို ji ဖြစ်ပါတယ်။
      ず: す (su) with two ticks says zu, as in <zoo>. | す (su) dengan dua coretan menjadi zu, seperti dalam <zuhur>. | す (su) မှာ အစက်နှစ်စက် ထည့်ရင် <ဇူလိုင်> ထဲကလို zu ဖြစ်ပါတယ်။
      ぜ: せ (se) with two ticks says ze, as in <zest>. | せ (se) dengan dua coretan menjadi ze, seperti dalam <zebra>. | せ (se) မှာ အစက်နှစ်စက် ထည့်ရင် <ဇေယျာ> ထဲကလို ze ဖြစ်ပါတယ်။
      ぞ: そ (so) with two ticks says zo, as in <zone>. | そ (so) dengan dua coretan menjadi zo, seperti dalam <zona>. | そ (so) မှာ အစက်နှစ်စက် ထည့်ရင် <ဇော်ဂျီ> ထဲကလို zo ဖြစ်ပါတယ်။
  - title: Two ticks make d and b | Dua coretan menjadi d dan b | အစက်နှစ်စက်နဲ့ d၊ b
    explain: The same ticks turn t into d and h into b. Now you can read the で (de) of です. The rare ぢ and づ sound exactly like じ (ji) and ず (zu). | Coretan yang sama mengubah t menjadi d dan h menjadi b. Kini kamu bisa membaca で (de) dalam です. ぢ dan づ jarang dipakai, dan bunyinya sama dengan じ (ji) dan ず (zu). | အဲဒီအစက်တွေကပဲ “တ” ကို “ဒ”၊ “ဟ” ကို “ဗ” ဖြစ်စေပါတယ်။ です ထဲက で (de) ကို ဖတ်နိုင်ပါပြီ။ အသုံးနည်းတဲ့ ぢ နဲ့ づ က じ (ji)၊ ず (zu) နဲ့ အသံတူပါတယ်။
    mistake:
      wrong: かはん
      right: かばん
      why: “Bag” is kaban. は (ha) needs its ticks to say ba. | “Tas” adalah kaban. は (ha) perlu dua coretan agar berbunyi ba. | “အိတ်” က kaban ပါ။ ba ထွက်ဖို့ は (ha) မှာ အစက်နှစ်စက် လိုပါတယ်။
    letters:
      だ: た (ta) with two ticks says da, as in <dance>. | た (ta) dengan dua coretan menjadi da, seperti dalam <dadu>. | た (ta) မှာ အစက်နှစ်စက် ထည့်ရင် <ဓား> ထဲကလို da ဖြစ်ပါတယ်။
      ぢ: ち (chi) with two ticks says <ji>, a rare twin of じ. | ち (chi) dengan dua coretan menjadi <ji>, kembaran じ yang jarang dipakai. | ち (chi) မှာ အစက်နှစ်စက် ထည့်ရင် <ji> ပါ။ じ နဲ့ အသံတူပြီး အသုံးနည်းပါတယ်။
      づ: つ (tsu) with two ticks says <zu>, a rare twin of ず. | つ (tsu) dengan dua coretan menjadi <zu>, kembaran ず yang jarang dipakai. | つ (tsu) မှာ အစက်နှစ်စက် ထည့်ရင် <zu> ပါ။ ず နဲ့ အသံတူပြီး အသုံးနည်းပါတယ်။
      で: て (te) with two ticks says de, as in <desk>. | て (te) dengan dua coretan menjadi de, seperti dalam <desa>. | て (te) မှာ အစက်နှစ်စက် ထည့်ရင် <ဒေသ> ထဲကလို de ဖြစ်ပါတယ်။
      ど: と (to) with two ticks says do, as in <door>. | と (to) dengan dua coretan menjadi do, seperti dalam <domba>. | と (to) မှာ အစက်နှစ်စက် ထည့်ရင် <ဒေါ်လာ> ထဲကလို do ဖြစ်ပါတယ်။
      ば: は (ha) with two ticks says ba, as in <bath>. | は (ha) dengan dua coretan menjadi ba, seperti dalam <batu>. | は (ha) မှာ အစက်နှစ်စက် ထည့်ရင် <ဗာဒံ> ထဲကလို ba ဖြစ်ပါတယ်။
      び: ひ (hi) with two ticks says bi, as in <bee>. | ひ (hi) dengan dua coretan menjadi bi, seperti dalam <bibir>. | ひ (hi) မှာ အစက်နှစ်စက် ထည့်ရင် <ဘီး> ထဲကလို bi ဖြစ်ပါတယ်။
      ぶ: ふ (fu) with two ticks says bu, as in <boot>. | ふ (fu) dengan dua coretan menjadi bu, seperti dalam <buku>. | ふ (fu) မှာ အစက်နှစ်စက် ထည့်ရင် <ဘူး> ထဲကလို bu ဖြစ်ပါတယ်။
      べ: へ (he) with two ticks says be, as in <bed>. | へ (he) dengan dua coretan menjadi be, seperti dalam <bebek>. | へ (he) မှာ အစက်နှစ်စက် ထည့်ရင် <ဘဲ> ထဲကလို be ဖြစ်ပါတယ်။
      ぼ: ほ (ho) with two ticks says bo, as in <ball>. | ほ (ho) dengan dua coretan menjadi bo, seperti dalam <bola>. | ほ (ho) မှာ အစက်နှစ်စက် ထည့်ရင် <ဘောလုံး> ထဲကလို bo ဖြစ်ပါတယ်။
  - title: A bubble makes p | Gelembung menjadi p | စက်ဝိုင်းလေးနဲ့ p
    explain: A tiny circle on the h row is a bubble that pops, giving pa, pi, pu, pe, po. No other row takes it. In small print, look twice to tell the bubble from the ticks. | Lingkaran kecil pada baris h adalah gelembung yang pecah menjadi pa, pi, pu, pe, po. Baris lain tidak memakainya. Pada cetakan kecil, perhatikan apakah tandanya lingkaran atau coretan. | h အတန်းပေါ်က စက်ဝိုင်းလေးဟာ ပူဖောင်း ပေါက်သလို pa၊ pi၊ pu၊ pe၊ po ဖြစ်စေပါတယ်။ တခြားအတန်းမှာ မသုံးပါဘူး။ စာလုံးသေးရင် စက်ဝိုင်းလား အစက်လား သေချာကြည့်ပါ။
    mistake:
      wrong: てんぶら
      right: てんぷら
      why: “Tempura” needs the circle of ぷ (pu). Ticks make it ぶ (bu). | “Tempura” memakai lingkaran pada ぷ (pu). Dengan coretan, bunyinya ぶ (bu). | “tempura” မှာ စက်ဝိုင်းပါတဲ့ ぷ (pu) လိုပါတယ်။ အစက်နဲ့ဆို ぶ (bu) ပါ။
    letters:
      ぱ: は (ha) with a bubble pops into pa, as in <park>. | は (ha) dengan gelembung menjadi pa, seperti dalam <padi>. | は (ha) မှာ စက်ဝိုင်းလေး ထည့်ရင် <ပါး> ထဲကလို pa ဖြစ်ပါတယ်။
      ぴ: ひ (hi) with a bubble pops into pi, as in <pea>. | ひ (hi) dengan gelembung menjadi pi, seperti dalam <pipi>. | ひ (hi) မှာ စက်ဝိုင်းလေး ထည့်ရင် <ပီကေ> ထဲကလို pi ဖြစ်ပါတယ်။
      ぷ: ふ (fu) with a bubble pops into pu, as in <pool>. | ふ (fu) dengan gelembung menjadi pu, seperti dalam <pulau>. | ふ (fu) မှာ စက်ဝိုင်းလေး ထည့်ရင် <ပူ> ထဲကလို pu ဖြစ်ပါတယ်။
      ぺ: へ (he) with a bubble pops into pe, as in <pen>. | へ (he) dengan gelembung menjadi pe, seperti dalam <pena>. | へ (he) မှာ စက်ဝိုင်းလေး ထည့်ရင် <ပေတံ> ထဲကလို pe ဖြစ်ပါတယ်။
      ぽ: ほ (ho) with a bubble pops into po, as in <port>. | ほ (ho) dengan gelembung menjadi po, seperti dalam <pohon>. | ほ (ho) မှာ စက်ဝိုင်းလေး ထည့်ရင် <ပိုး> ထဲကလို po ဖြစ်ပါတယ်။
  - title: The silent beat | Ketukan yang diam | အသံတိတ် စည်းချက်
    explain: A half-size っ has no sound of its own. It tells you to hold the next sound back for one beat, like the t in “hot tea”. In romaji that letter is doubled, as in きっぷ (kippu). | っ berukuran kecil tidak punya bunyi sendiri. Tahan bunyi berikutnya selama satu ketukan, seperti t dalam “empat tahun”. Dalam romaji hurufnya ditulis ganda, misalnya きっぷ (kippu). | っ အသေးမှာ ကိုယ်ပိုင်အသံ မရှိပါဘူး။ “စက္ကူ” ထဲကလို အသံဖြတ်ပြီး စည်းချက် တစ်ချက် စောင့်ရပါတယ်။ ရိုမာဂျီမှာ きっぷ (kippu) လို ဗျည်းနှစ်လုံး ထပ်ရေးပါတယ်။
    mistake:
      wrong: きつぷ
      right: きっぷ
      why: At full size it is read tsu, giving “kitsupu”. For “ticket”, write it small. | Jika ditulis besar, bunyinya tsu, menjadi “kitsupu”. Untuk “tiket”, tulislah kecil. | အကြီးရေးရင် tsu ထွက်ပြီး “kitsupu” ဖြစ်သွားပါတယ်။ “လက်မှတ်” အတွက် အသေး ရေးပါ။
    letters:
      っ: The wave つ (tsu) has shrunk to a ripple. <Stop> and hold your breath for one beat. | Gelombang つ (tsu) mengecil menjadi riak. <Tahan> napas satu ketukan. | つ (tsu) လှိုင်းကြီး သေးသွားပါပြီ။ တစ်ချက် <ရပ်> ပြီး အသက်အောင့်ပါ။
    samples:
      っ: きっぷ
words:
  ありがとう:
    - thanks | makasih | ကျေးဇူးပဲ
    - わあ、 おかし！ ありがとう。: Wow, sweets! Thanks. | Wah, kue! Makasih. | ဝါး၊ မုန့်တွေ။ ကျေးဇူးပဲ။
  かぎ:
    - key | kunci | သော့
    - これ は へや の かぎ です。: This is the key to the room. | Ini kunci kamar. | ဒါ အခန်းသော့ပါ။
  おにぎり:
    - rice ball | nasi kepal | ထမင်းဆုပ်
    - おの さん の おにぎり は おいしい です。: Mrs Ono's rice balls are delicious. | Nasi kepal buatan Bu Ono enak. | ဒေါ်အိုနိုရဲ့ ထမင်းဆုပ်က အရသာရှိပါတယ်။
  さようなら:
    - goodbye | selamat tinggal | နှုတ်ဆက်ပါတယ် (ခွဲခွာချိန်)
    - エマ さん、 さようなら。: Goodbye, Emma. | Selamat tinggal, Emma. | အမ်မာရေ၊ နှုတ်ဆက်ပါတယ်။
  おねがいします:
    - please (asking for something) | tolong; mohon | ကျေးဇူးပြုပြီး (တောင်းဆိုချိန်)
    - お なまえ を おねがいします。: Your name, please. | Mohon sebutkan nama Anda. | ကျေးဇူးပြုပြီး နာမည်လေး ပြောပေးပါ။
  どこ:
    - where | di mana | ဘယ်နေရာ
    - わたし の かさ は どこ です か。: Where is my umbrella? | Payung saya di mana? | ကျွန်မရဲ့ ထီး ဘယ်မှာလဲ။
  どうぞ:
    - here you are; go ahead | silakan | ယူပါ; ကြွပါ
    - あおき さん、 いす を どうぞ。: Mr Aoki, please have a chair. | Pak Aoki, silakan pakai kursinya. | ဦးအာအိုကိ၊ ကုလားထိုင် ယူပါ။
  かばん:
    - bag | tas | အိတ်
    - あかい かばん は もり さん の です。: The red bag is Ms Mori's. | Tas merah itu milik Bu Mori. | အိတ်အနီက ဒေါ်မိုရိရဲ့ဟာပါ။
  だれ:
    - who | siapa | ဘယ်သူ
    - あれ は だれ の いえ です か。: Whose house is that? | Itu rumah siapa? | ဟိုဟာ ဘယ်သူ့အိမ်လဲ။
  きっぷ:
    - ticket | tiket; karcis | လက်မှတ်
    - とうきょう まで の きっぷ です。: It is a ticket to Tokyo. | Ini tiket sampai Tokyo. | တိုကျိုအထိ လက်မှတ်ပါ။
grammar:
  o-kudasai:
    means: please give me | minta; tolong beri | ပေးပါ
    formation: thing + を (o) + ください (kudasai) | benda + を (o) + ください (kudasai) | ပစ္စည်း + を (o) + ください (kudasai)
    explain: Name the thing you want, then add を ください (o kudasai). If you do not know its name, point and use これ (kore). That is enough to shop anywhere in Japan. | Sebut dulu benda yang kamu mau, baru を ください (o kudasai), kebalikan dari “minta tiket”. Jika tidak tahu namanya, tunjuk saja dan pakai これ (kore). | လိုချင်တဲ့ ပစ္စည်းကို အရင်ပြောပြီး を ください (o kudasai) ထည့်ပါ။ “…ကို ပေးပါ” နဲ့ အတူတူပါပဲ။ နာမည် မသိရင် လက်ညှိုးထိုးပြီး これ (kore) သုံးပါ။
    mistake:
      wrong: くすり お ください。
      right: くすり を ください。
      why: It sounds like お, but after the thing you ask for it is written を. | Bunyinya seperti お, tetapi sesudah benda yang diminta ditulis を. | お နဲ့ အသံတူပေမဲ့ တောင်းတဲ့ ပစ္စည်းနောက်မှာ を နဲ့ ရေးရပါတယ်။
    neighbour:
      〜を どうぞ: どうぞ (dōzo) offers a thing. ください (kudasai) asks for it. | どうぞ (dōzo) menawarkan. ください (kudasai) meminta. | どうぞ (dōzo) က ကမ်းပေးတာ၊ ください (kudasai) က တောင်းတာပါ။
    slip: particle
    examples:
      - これ <を ください>。: This one, please. | Minta yang ini. | ဒါ ပေးပါ။
      - すみません、 はし <を ください>。: Excuse me, some chopsticks, please. | Permisi, minta sumpit. | တစ်ဆိတ်လောက်၊ တူ ပေးပါ။
      - あまい おかし <を ください>。: Some sweet snacks, please. | Minta kue yang manis. | ချိုတဲ့ မုန့် ပေးပါ။
    exercises:
      - choose:
          すし <を> ください。: Sushi, please. | Minta sushi. | ဆူရှီ ပေးပါ။
        wrong:
          お: The sound is right, but this little word is spelt を. | Bunyinya benar, tetapi partikel ini ditulis を. | အသံ မှန်ပေမဲ့ ဒီဝိဘတ်ကို を နဲ့ ရေးပါတယ်။
          の: の (no) links an owner to a thing. | の (no) menyambung pemilik dengan benda. | の (no) က ပိုင်ရှင်နဲ့ ပစ္စည်းကို ဆက်တာပါ။
      - choose:
          かぎ を <ください>。: Please give me the key. | Tolong beri saya kuncinya. | ကျွန်တော့်ကို သော့ ပေးပါ။
        wrong:
          どうぞ: どうぞ (dōzo) hands the key to someone else. | どうぞ (dōzo) berarti kamu yang menyerahkan kunci. | どうぞ (dōzo) ဆိုရင် ကိုယ်က သော့ကို ကမ်းပေးတာပါ။
          です: です (desu) says what something is. It does not ask for it. | です (desu) menyatakan sesuatu, bukan meminta. | です (desu) က ဘာဖြစ်တယ်လို့ ပြောတာပါ။ တောင်းတာ မဟုတ်ပါဘူး။
      - choose:
          <それ を ください>。: That one, please. | Minta yang itu. | အဲဒါ ပေးပါ။
        wrong:
          を それ ください: を (o) follows the thing you want. | を (o) mengikuti benda yang diminta. | を (o) က လိုချင်တဲ့ ပစ္စည်းနောက်မှာ လိုက်ပါတယ်။
          それ ください を: ください (kudasai) must end the sentence. | ください (kudasai) harus menutup kalimat. | ください (kudasai) နဲ့ ဝါကျ ဆုံးရပါတယ်။
      - choose:
          ねこ の くすり <を> ください。: Some medicine for cats, please. | Minta obat kucing. | ကြောင်ဆေး ပေးပါ။
        wrong:
          の: The の (no) has done its job. What you ask for takes を (o). | Tugas の (no) sudah selesai. Benda yang diminta memakai を (o). | の (no) ပါပြီးပါပြီ။ တောင်းတဲ့ ပစ္စည်းနောက်မှာ を (o) သုံးပါ။
          です: です (desu) cannot come before ください (kudasai). | です (desu) tidak bisa mendahului ください (kudasai). | ください (kudasai) ရှေ့မှာ です (desu) မထားရပါဘူး။
      - choose:
          にく の おにぎり を <ください>。: A rice ball with meat, please. | Minta nasi kepal isi daging. | အသားထမင်းဆုပ် ပေးပါ။
        wrong:
          くたさい: The second letter needs its ticks to say da. | Huruf keduanya perlu dua coretan agar berbunyi da. | ဒုတိယစာလုံးက da ထွက်ဖို့ အစက်နှစ်စက် လိုပါတယ်။
          すき です: すき (suki) says what you like, and does not order it. | すき (suki) menyatakan suka, bukan memesan. | すき (suki) က ကြိုက်တယ်လို့ ပြောတာပါ။ မှာတာ မဟုတ်ပါဘူး။
      - order:
          <あかい / かさ / を / ください>。: The red umbrella, please. | Minta payung yang merah. | အနီရောင် ထီးကို ပေးပါ။
      - spot:
          あれ <を> ください。: That one over there, please. | Minta yang di sana itu. | ဟိုဟာ ပေးပါ။
        error: お
        why: Before ください (kudasai), the “o” is written を. | Sebelum ください (kudasai), bunyi “o” ditulis を. | ください (kudasai) ရှေ့က “o” ကို を နဲ့ ရေးပါတယ်။
passages:
  whose-key:
    title: A notice in the hall | Pengumuman di lorong | စင်္ကြံက အသိပေးစာ
    lines:
      - ¶ これ は だれ の かぎ です か。: Whose key is this? | Ini kunci siapa? | ဒါ ဘယ်သူ့ သော့လဲ။
      - かわいい ねこ の かぎ です。: It is a key with a cute cat on it. | Kuncinya bergambar kucing lucu. | ချစ်စရာ ကြောင်ရုပ်နဲ့ သော့ပါ။
      - あ、 すみません。 わたし の かぎ です。 おの: Oh, sorry. It is my key. Ono | Oh, maaf. Ini kunci saya. Ono | အော်၊ အားနာပါတယ်။ ကျွန်မရဲ့ သော့ပါ။ အိုနို
    questions:
      - ask: What was found? | Apa yang ditemukan? | ဘာကို တွေ့ထားတာလဲ။
        right: A key | Kunci | သော့
        wrong:
          - A cat | Kucing | ကြောင်
          - A bag | Tas | အိတ်
        evidence: 1
      - ask: Whose does it turn out to be? | Ternyata itu milik siapa? | နောက်ဆုံး ဘယ်သူ့ဟာ ဖြစ်နေလဲ။
        right: Mrs Ono's | Milik Bu Ono | ဒေါ်အိုနိုရဲ့ဟာ
        wrong:
          - Ms Mori's | Milik Bu Mori | ဒေါ်မိုရိရဲ့ဟာ
          - Mr Aoki's | Milik Pak Aoki | ဦးအာအိုကိရဲ့ဟာ
        evidence: 3
dialogues:
  rice-ball:
    title: At Ken's till | Di kasir Ken | ကဲန်ရဲ့ ငွေရှင်းကောင်တာမှာ
    scene: shop
    lines:
      - (ani) すみません、 おにぎり を ください。: Excuse me, a rice ball, please. | Permisi, minta nasi kepal. | တစ်ဆိတ်လောက်၊ ထမင်းဆုပ် ပေးပါ။
      - (ken) はい、 どうぞ。: Here you are. | Ini, silakan. | ဟုတ်ကဲ့၊ ယူပါ။
      - (ani) ありがとう。 あっ、 わたし の かばん は どこ です か。: Thanks. Oh! Where is my bag? | Makasih. Aduh, tas saya di mana? | ကျေးဇူးပဲ။ ဟာ၊ ကျွန်မ အိတ် ဘယ်မှာလဲ။
      - (ken) あそこ です。 ほら、 あかい かばん です ね。: Over there. Look, the red bag, right? | Di sana. Itu, tas yang merah, kan? | ဟိုမှာပါ။ ဟော၊ အိတ်အနီလေး မဟုတ်လား။
    questions:
      - ask: What does Ani buy? | Apa yang dibeli Ani? | အာနီ ဘာဝယ်လဲ။
        right: おにぎり
        wrong:
          - きっぷ
          - かばん
        evidence: 1
      - ask: What is she looking for? | Apa yang ia cari? | သူ ဘာကို ရှာနေလဲ။
        right: Her bag | Tasnya | သူ့အိတ်
        wrong:
          - Her key | Kuncinya | သူ့သော့
          - Her ticket | Tiketnya | သူ့လက်မှတ်
        evidence: 3
