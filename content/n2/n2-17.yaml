words:
  口論:
    - verbal quarrel | adu mulut | စကားများခြင်း
    - お金[かね] の こと で 兄[あに] と 口論[こうろん] に なった。: I got into a quarrel with my brother over money.
  憎む:
    - to hate | membenci | မုန်းတီးသည်
    - 家族[かぞく] を 奪[うば]った 戦争[せんそう] を 心[こころ] から 憎[にく]む。: I hate with all my heart the war that took my family.
  ショック:
    - emotional shock | syok | စိတ်ထိခိုက် တုန်လှုပ်မှု
    - 友達[ともだち] の うそ を 知[し]って、 ショック を 受[う]けた。: I was shocked to learn of my friend's lie.
  共感:
    - empathy | empati | ထပ်တူ ခံစားခြင်း
    - 同[おな]じ 経験[けいけん] が ある ので、 彼女[かのじょ] の 話[はなし] に 共感[きょうかん]した。: Having been through the same, I empathised with her story.
  思い込む:
    - to assume wrongly | telanjur mengira | တထစ်ချ ထင်မှတ်သည်
    - 約束[やくそく] は 明日[あした] だ と 思[おも]い込[こ]んで いた。: I had got it into my head that the appointment was tomorrow.
  失恋:
    - heartbreak | patah hati | အသည်းကွဲခြင်း
    - ケン は 失恋[しつれん]して、 一晩[ひとばん] 泣[な]いた。: Ken had his heart broken and cried all night.
  羨む:
    - to envy | mengiri (ingin seperti orang lain) | အားကျသည်
    - 二人[ふたり] は 誰[だれ] も が 羨[うらや]む 仲[なか] の いい 夫婦[ふうふ] だ。: They are a close couple whom everyone envies.
  感激:
    - being deeply touched | sangat terharu | ကြည်နူး ပီတိဖြစ်ခြင်း
    - みんな からの 温[あたた]かい 手紙[てがみ] に 感激[かんげき]した。: I was deeply touched by everyone's warm letters.
  憎らしい:
    - maddening | menyebalkan | အမြင်ကတ်စရာ ကောင်းသော
    - 弟[おとうと] は 生意気[なまいき] で、 時々[ときどき] 憎[にく]らしく なる。: My brother is cheeky, and at times I find him maddening.
  同情:
    - sympathy; pity | simpati | သနားစာနာခြင်း
    - 火事[かじ] で 家[いえ] を 失[うしな]った 人[ひと] に 同情[どうじょう]する。: I sympathise with those who lost their homes in the fire.
  恨む:
    - to bear a grudge | mendendam | အငြိုးထားသည်
    - 自分[じぶん] を だました 相手[あいて] を 今[いま] でも 恨[うら]んで いる。: He still bears a grudge against the man who cheated him.
  口実:
    - pretext | dalih | အကြောင်းပြချက် (ဟန်ပြ)
    - 風邪[かぜ] を 口実[こうじつ] に して、 誘[さそ]い を 断[ことわ]った。: I turned down the invitation on the pretext of a cold.
  打ち明ける:
    - to confide | mencurahkan isi hati | ရင်ဖွင့်သည်
    - 親友[しんゆう] に だけ 秘密[ひみつ] を 打[う]ち明[あ]けた。: I confided the secret only to my best friend.
  情けない:
    - pathetic; ashamed | memalukan; payah | ရှက်ဖွယ် ညံ့ဖျင်းသော
    - 同[おな]じ ミス を 繰[く]り返[かえ]す 自分[じぶん] が 情[なさ]けない。: I feel pathetic for repeating the same mistake.
  怒り:
    - anger | amarah | ဒေါသ
    - ひどい 言葉[ことば] を 聞[き]いて、 怒[いか]り で 手[て] が 震[ふる]えた。: My hands shook with anger at the cruel words.
  むっと:
    - in a huff | dengan kesal | မကျေမနပ် မျက်နှာပျက်၍
    - 失礼[しつれい] な 質問[しつもん] に むっと した。: I was put out by the rude question.
  にらむ:
    - to glare at | memelototi | မျက်စောင်းထိုးသည်
    - 電車[でんしゃ] で 騒[さわ]いだら、 隣[となり] の 人[ひと] に にらまれた。: When we got noisy on the train, the next passenger glared at us.
  恥:
    - shame | rasa malu; aib | အရှက်
    - 知[し]らない こと を 聞[き]く の は 恥[はじ] ではない。: There is no shame in asking what you do not know.
  本心:
    - true feelings | isi hati sebenarnya | စိတ်ရင်းအမှန်
    - 「嫌[きら]い」 と 言[い]った が、 本心[ほんしん] ではなかった。: I said “I hate you”, but those were not my true feelings.
  切ない:
    - heart-aching | pilu | ရင်နင့်ဖွယ်
    - もう 会[あ]えない と 思[おも]う と、 切[せつ]ない。: My heart aches to think that we cannot meet again.
  あきれる:
    - to be appalled | tak habis pikir | အံ့ဩ စိတ်ပျက်သည်
    - 勝手[かって] な 言[い]い訳[わけ] に あきれて、 言[い]う こと が なかった。: I was so appalled at the selfish excuse that I had nothing to say.
  心身:
    - mind and body | jiwa raga | စိတ်နှင့် ကိုယ်
    - 温泉[おんせん] で 心身[しんしん] の 疲[つか]れ を 取[と]る。: At a hot spring I ease the tiredness of mind and body.
  傷つく:
    - to be hurt | terluka (hati) | စိတ်ထိခိုက်သည်
    - 友達[ともだち] の 冷[つめ]たい 言葉[ことば] に 深[ふか]く 傷[きず]ついた。: I was deeply hurt by my friend's cold words.
  衝撃:
    - impact | guncangan; benturan | ပြင်းထန်သော ရိုက်ခတ်မှု
    - その 事件[じけん] は 社会[しゃかい] に 大[おお]きな 衝撃[しょうげき] を 与[あた]えた。: The incident had a great impact on society.
  惨め:
    - wretched | merana | သိမ်ငယ် ဆင်းရဲသော
    - みんな の 前[まえ] で 笑[わら]われて、 惨[みじ]め な 気持[きも]ち に なった。: I felt wretched, being laughed at in front of everyone.
  悔やむ:
    - to regret | menyesali | နောင်တရသည်
    - すぐ に 謝[あやま]らなかった こと を 悔[く]やんで いる。: I regret not apologising at once.
  動揺:
    - being shaken | keguncangan batin | စိတ်ချောက်ချားခြင်း
    - 事故[じこ] の 連絡[れんらく] に 動揺[どうよう]して、 電話[でんわ] を 落[お]とした。: Shaken by news of the accident, I dropped the phone.
  絶望:
    - despair | putus asa | မျှော်လင့်ချက် ကုန်ခြင်း
    - すべて を 失[うしな]って、 人生[じんせい] に 絶望[ぜつぼう]した。: Having lost everything, he despaired of life.
  引き止める:
    - to stop from leaving | menahan agar tidak pergi | မသွားရန် တားသည်
    - 帰[かえ]ろう と する 友達[ともだち] を 玄関[げんかん] で 引[ひ]き止[と]めた。: I stopped my friend at the door as she tried to leave.
  八つ当たり:
    - taking it out on someone | melampiaskan marah | မဆိုင်သူကို မဲခြင်း
    - 仕事[しごと] で 嫌[いや] な こと が あって、 家族[かぞく] に 八[や]つ当[あ]たりした。: I had a bad time at work and took it out on my family.
  未練:
    - lingering attachment | belum rela melepas | သံယောဇဉ် မပြတ်ခြင်း
    - 別[わか]れた 恋人[こいびと] に まだ 未練[みれん] が ある。: I still have feelings for my ex.
  逆らう:
    - to go against | melawan; membantah | ဆန့်ကျင် အာခံသည်
    - 親[おや] の 意見[いけん] に 逆[さか]らって、 家[いえ] を 出[で]た。: I went against my parents' wishes and left home.
  哀れ:
    - pitiful | mengibakan | သနားစဖွယ်
    - 雨[あめ] に ぬれた 子猫[こねこ] が 哀[あわ]れ な 声[こえ] で 鳴[な]く。: The rain-soaked kitten mews in a pitiful voice.
  本気:
    - in earnest | sungguh-sungguh | အတည်; တကယ်
    - 冗談[じょうだん] の つもり だった が、 彼[かれ] は 本気[ほんき] で 怒[おこ]った。: I meant it as a joke, but he got angry in earnest.
  こらえる:
    - to hold back (tears, pain) | menahan (tangis, sakit) | ကြိတ်မှိတ် ထိန်းသည်
    - 涙[なみだ] を こらえて、 笑顔[えがお] で 手[て] を 振[ふ]った。: I held back my tears and waved with a smile.
  腹立たしい:
    - infuriating | menjengkelkan | ဒေါသထွက်စရာ ကောင်းသော
    - 謝[あやま]ろう と しない 態度[たいど] が 腹立[はらだ]たしい。: His refusal to apologise is infuriating.
  不平:
    - grumbling | gerutuan | ညည်းညူ မကျေနပ်မှု
    - 彼[かれ] は 給料[きゅうりょう] が 安[やす]い と 不平[ふへい] ばかり 言[い]う。: He does nothing but grumble that his pay is low.
  妬む:
    - to be jealous of | mendengki | မနာလိုဖြစ်သည်
    - 同僚[どうりょう] の 成功[せいこう] を 妬[ねた]んで、 悪口[わるぐち] を 言[い]う。: Jealous of a colleague's success, he speaks ill of her.
  軽蔑:
    - contempt | memandang hina | အထင်အမြင် သေးခြင်း
    - 弱[よわ]い 人[ひと] を いじめる 人[ひと] を 軽蔑[けいべつ]する。: I have contempt for people who bully the weak.
  嘆く:
    - to lament | meratapi | ညည်းတွားသည်
    - 母[はは] は 物価[ぶっか] が 高[たか]い と 嘆[なげ]いて いる。: My mother laments how high prices are.
  ばからしい:
    - absurd; not worth it | konyol | အဓိပ္ပာယ်မရှိသော
    - こんな 小[ちい]さな こと で けんかする の は ばからしい。: It is absurd to quarrel over such a small thing.
  侮辱:
    - insult | penghinaan | စော်ကားခြင်း
    - 家族[かぞく] を 侮辱[ぶじょく]されて、 黙[だま]って いられなかった。: I could not stay silent when my family was insulted.
  非難:
    - condemnation | kecaman | ပြစ်တင် ရှုတ်ချခြင်း
    - 事故[じこ] を 隠[かく]した 会社[かいしゃ] は 強[つよ]く 非難[ひなん]された。: The company that hid the accident was strongly condemned.
  罵る:
    - to hurl abuse at | memaki | ဆဲဆိုသည်
    - 酔[よ]った 男[おとこ] が 大声[おおごえ] で 店員[てんいん] を 罵[ののし]った。: A drunk loudly hurled abuse at the assistant.
  かっと:
    - in a flash of temper | naik pitam | ထောင်းခနဲ (ဒေါသထွက်)
    - かっと なって、 つい 大[おお]きな 声[こえ] を 出[だ]した。: I lost my temper and raised my voice.
  和解:
    - reconciliation | perdamaian | ပြန်လည် သင့်မြတ်ခြင်း
    - 十年[じゅうねん] 対立[たいりつ]して いた 父[ちち] と 和解[わかい]した。: I was reconciled with my father after ten years at odds.
  悲惨:
    - tragic; horrific | tragis | ကြေကွဲဖွယ် ဆိုးရွားသော
    - こんな 悲惨[ひさん] な 事故[じこ] を 繰[く]り返[かえ]して は ならない。: Such a tragic accident must not be repeated.
  なだめる:
    - to calm someone | menenangkan | ချော့မော့သည်
    - 泣[な]いて いる 子供[こども] を お菓子[かし] で なだめた。: I calmed the crying child with sweets.
  敵意:
    - hostility | rasa permusuhan | ရန်လိုစိတ်
    - 敵意[てきい] が ない こと を 笑顔[えがお] で 示[しめ]した。: I smiled to show that I felt no hostility.
  言い返す:
    - to answer back | membalas ucapan | ပြန်ပက်သည်
    - 文句[もんく] を 言[い]われて、 「そっち こそ」 と 言[い]い返[かえ]した。: When he complained, I answered back, “You can talk.”
  意地:
    - stubborn pride | sikap keras kepala | ခေါင်းမာ မာနထားခြင်း
    - 意地[いじ] を 張[は]らないで、 素直[すなお] に 謝[あやま]ったら？: Why not stop being stubborn and just apologise?
  不愉快:
    - disagreeable | tidak menyenangkan | စိတ်မချမ်းမြေ့ဖွယ်
    - 無視[むし]されて、 とても 不愉快[ふゆかい] だった。: Being ignored was most disagreeable.
  絶交:
    - ending a friendship | putus pertemanan | အပေါင်းအသင်း ဖြတ်ခြင်း
    - また うそ を 言[い]ったら、 もう 絶交[ぜっこう] だ よ。: If you lie again, our friendship is over.
  すねる:
    - to sulk | merajuk | စိတ်ကောက်သည်
    - 妹[いもうと] は 自分[じぶん] だけ 誘[さそ]われず、 すねて いる。: My sister is sulking because she alone was not invited.
  陰口:
    - backbiting | gunjingan | ကွယ်ရာ အတင်းစကား
    - 陰口[かげぐち] を 言[い]わず に、 本人[ほんにん] に 直接[ちょくせつ] 言[い]おう。: Don't talk behind her back; tell her directly.
  ためらう:
    - to hesitate | ragu-ragu | တုံ့ဆိုင်းသည်
    - 少[すこ]し ためらって から、 ドア を たたいた。: I hesitated a little, then knocked.
  沈黙:
    - silence | kebisuan | တိတ်ဆိတ်နေခြင်း
    - 誰[だれ] も 答[こた]えず、 長[なが]い 沈黙[ちんもく] が 続[つづ]いた。: Nobody answered, and a long silence followed.
  つくづく:
    - keenly; deeply | benar-benar (merasakan) | နက်နက်နဲနဲ (ခံစား)
    - 友達[ともだち] は ありがたい と、 つくづく 思[おも]う。: I feel keenly what a blessing friends are.
  悲しむ:
    - to grieve | bersedih | ဝမ်းနည်းသည်
    - 家族[かぞく] みんな が 犬[いぬ] の 死[し] を 悲[かな]しんだ。: The whole family grieved over the dog's death.
  反抗:
    - rebellion; defiance | pembangkangan | ပုန်ကန် ဖီဆန်ခြင်း
    - 中学生[ちゅうがくせい] の ころ は、 よく 親[おや] に 反抗[はんこう]した。: In junior high I often rebelled against my parents.
kanji:
  吸:
    - suck; inhale | mengisap | စုပ်; ရှူ
    - Let your <mouth> <extend to> the straw, and <suck>.
  恋:
    - romantic love | asmara | အချစ်
    - Damp <armpits> and a pounding <heart> are the signs of <romantic love>.
  羨:
    - envy | iri | အားကျ
    - Your neighbour has <sheep> and <water>, which you <lack> and <envy>.
  情:
    - feeling | perasaan | ခံစားချက်
    - A <heart> as deep as the <blue> sea is full of <feeling>.
  怒:
    - anger | marah | ဒေါသ
    - The <servant> bows, but his <heart> is full of <anger>.
  恥:
    - shame | malu | အရှက်
    - Your <ear> turns red when your <heart> feels <shame>.
  絶:
    - sever | memutus | ဖြတ်တောက်
    - Find the <thread> of the wrong <colour> and <sever> it.
  逆:
    - reverse | terbalik | ပြောင်းပြန်
    - Do a <headstand> on the <road>, and you see everything in <reverse>.
  腹:
    - belly | perut | ဝမ်းဗိုက်
    - On the <way back> from the feast, round as the <moon> is your <belly>.
  非:
    - wrong; non- | salah; bukan | အမှား; မဟုတ်
    - Two wings turn their backs on each other, each sure that the other is <wrong>.
  難:
    - difficult | sulit | ခက်ခဲ
    - A <husband> with <grass> in his <mouth> tries to whistle down a <small bird>, which is <difficult>.
  快:
    - pleasant | nyaman | သာယာ
    - The archer's <heart> leaps as the string leaves his <thumb ring> with a twang so <pleasant>.
  沈:
    - sink | tenggelam | နစ်မြုပ်
    - The <water> closes like a <cover> over your <legs> as you <sink>.
grammar:
  amari-excess:
    means: so … that | saking … sampai | လွန်းလို့
    formation: noun + の, or plain verb (な-adjective + な), + あまり
    explain: Says that an extreme feeling or state caused an unusual result. It follows nouns such as 怒[いか]り and うれしさ. The result is a fact, not a wish or request.
    mistake:
      wrong: うれしい の あまり、 泣[な]いた。
      right: うれしさ の あまり、 泣[な]いた。
      why: Turn the adjective into a noun with さ before の.
    neighbour:
      あまり 〜ない: Before a negative, あまり means “not very”.
    examples:
      - 怒[いか]り の <あまり>、 声[こえ] が 出[で]なかった。: I was so angry that I could not speak.
      - 感激[かんげき] の <あまり>、 泣[な]いて しまった。: I was so touched that I cried.
      - 子供[こども] を 心配[しんぱい]する <あまり>、 強[つよ]く 言[い]い すぎた。: I was so worried about my child that I spoke too harshly.
    exercises:
      - choose:
          ショック の <あまり>、 食事[しょくじ] も できなかった。: I was so shocked that I could not even eat.
        wrong:
          くせ に: This is a scornful “even though”.
          代[か]わり に: This means “instead of”.
      - choose:
          <動揺[どうよう] の> あまり、 名前[なまえ] を 間違[まちが]えた。: I was so shaken that I got the name wrong.
        wrong:
          動揺[どうよう] を: A noun takes の before あまり.
          動揺[どうよう] だ: だ cannot come before あまり here.
      - spot:
          失敗[しっぱい] を <恐[おそ]れる> あまり、 動[うご]けなく なった。: I was so afraid of failing that I became unable to act.
        error: 恐[おそ]れよう
        why: The verb is in the plain form, not the volitional.
      - order:
          <緊張[きんちょう] / の / あまり>、 手[て] が 震[ふる]えた。: I was so nervous that my hands shook.
  te-naranai:
    means: cannot help feeling | sungguh terasa (tak tertahan) | လွန်းလို့ မနေနိုင်ဘူး
    formation: て-form of a feeling + ならない
    explain: Expresses a feeling that wells up by itself and cannot be suppressed. It is somewhat formal, and also goes with 気[き] が する and 思[おも]える. It cannot describe the qualities of things.
    mistake:
      wrong: この かばん は 高[たか]くて ならない。
      right: この かばん は とても 高[たか]い。
      why: A price is not a feeling.
    neighbour:
      〜て たまらない: たまらない suits bodily sensations and desires; ならない suits thoughts that arise unbidden.
    examples:
      - 親友[しんゆう] に 疑[うたが]われて、 悲[かな]しく<て ならない>。: I cannot help feeling sad that my best friend doubted me.
      - 彼女[かのじょ] が 傷[きず]ついて いる 気[き] が し<て ならない>。: I cannot help feeling that she is hurt.
      - 言[い]い返[かえ]せなかった 自分[じぶん] が 情[なさ]けなく<て ならない>。: I feel so pathetic for failing to answer back.
    exercises:
      - choose:
          あの 態度[たいど] が <腹立[はらだ]たしくて> ならない。: I cannot help being infuriated by that attitude.
        wrong:
          腹立[はらだ]たしい: Use the て-form.
          腹立[はらだ]たしさ: A noun cannot come directly before ならない.
      - choose:
          別[わか]れる の が 残念[ざんねん] <で ならない>。: I cannot help feeling sorry that we must part.
        wrong:
          ではない: This says that you are not sorry.
          な ならない: A な-adjective takes で here.
      - type:
          あの 日[ひ] を 思[おも]い出[だ]す と、 <切[せつ]なくて> ならない。: When I recall that day, my heart cannot help aching.
        from: 切[せつ]ない
        why: Change い to くて.
      - order:
          <母[はは] の / こと が / 心配[しんぱい] で / ならない>。: I cannot help worrying about my mother.
  mai-negative:
    means: will not; probably not | tidak akan; kiranya tidak | မ…တော့ဘူး; မ…လောက်ဘူး
    forms: まい
    formation: dictionary form + まい (ichidan verbs may use the stem)
    explain: With yourself as the subject, it is a firm resolve not to do something. With other subjects it is a negative guess. It is mainly written.
    mistake:
      wrong: もう 陰口[かげぐち] は 言[い]わない まい。
      right: もう 陰口[かげぐち] は 言[い]う まい。
      why: まい is already negative.
    neighbour:
      〜ない だろう: This is the everyday negative guess; まい is stiffer and can also show resolve.
    examples:
      - もう 家族[かぞく] に 八[や]つ当[あ]たり は する <まい> と 決[き]めた。: I resolved never to take it out on my family again.
      - 本心[ほんしん] を 話[はな]せば、 彼[かれ] も 恨[うら]む <まい>。: If you tell him how you really feel, he will hardly bear a grudge.
      - 泣[な]く <まい> と して、 上[うえ] を 向[む]いた。: I looked up, trying not to cry.
    exercises:
      - choose:
          あんな 不愉快[ふゆかい] な 店[みせ] には もう 行[い]く <まい>。: I will never go to that disagreeable shop again.
        wrong:
          べき だ: This says that you should go.
          ほか ない: This says that you have to go.
      - choose:
          過[す]ぎた こと は もう <悔[く]やむ> まい。: I will regret the past no more.
        wrong:
          悔[く]やまない: まい already contains the negative.
          悔[く]やんだ: まい does not follow the past form.
      - type:
          この 秘密[ひみつ] は 誰[だれ] にも <話[はな]す> まい。: I will tell this secret to no one.
        from: 話[はな]します
        why: Use the plain dictionary form before まい.
      - spot:
          彼女[かのじょ] に 敵意[てきい] は <ある> まい。: She is unlikely to feel any hostility.
        error: ない
        why: まい supplies the negative, so use ある.
  you-ka-mai-ka:
    means: whether to … or not | mau … atau tidak | ရမလား မ…ရဘူးလား
    forms: まい
    formation: volitional form + か + dictionary form + まい か
    explain: Shows someone wavering over whether to act. The same verb appears twice, and 迷[まよ]う or 悩[なや]む usually follows. It needs an action that you can choose.
    mistake:
      wrong: 雨[あめ] が 降[ふ]ろう か 降[ふ]る まい か 調[しら]べた。
      right: 雨[あめ] が 降[ふ]る かどうか 調[しら]べた。
      why: Rain is not something that you decide to do.
    neighbour:
      〜かどうか: かどうか covers any yes-or-no question; this pattern is about your own hesitation.
    examples:
      - <謝[あやま]ろう か 謝[あやま]る まい か>、 一晩[ひとばん] 悩[なや]んだ。: I agonised all night over whether to apologise.
      - 本心[ほんしん] を <打[う]ち明[あ]けよう か 打[う]ち明[あ]ける まい か>、 迷[まよ]って いる。: I am torn over whether to confide my true feelings.
      - <電話[でんわ]しよう か する まい か> と ためらう うち に、 夜[よる] に なった。: Night fell while I hesitated over whether to phone.
    exercises:
      - choose:
          <言[い]おう> か 言[い]う まい か、 迷[まよ]った。: I wavered over whether to say it.
        wrong:
          言[い]った: The first verb is volitional.
          言[い]えば: A condition cannot go here.
      - choose:
          引[ひ]き止[と]めよう か 引[ひ]き止[と]める <まい> か、 考[かんが]えた。: I considered whether to stop her leaving or not.
        wrong:
          ない: ない cannot follow the dictionary form.
          つつ: つつ follows a stem and is not negative.
      - type:
          <会[あ]おう> か 会[あ]う まい か、 決[き]められない。: I cannot decide whether to meet him.
        from: 会[あ]う
        why: The first half uses the volitional form.
      - spot:
          返事[へんじ] を 書[か]こう か <書[か]く> まい か、 悩[なや]んで いる。: I am agonising over whether to write back.
        error: 書[か]いて
        why: まい follows the dictionary form.
  n-ja-nakatta:
    means: I should not have | seharusnya tadi tidak | မလုပ်ခဲ့သင့်ဘူး
    formation: dictionary form + ん じゃなかった
    explain: Expresses regret over something that you did. It is conversational, and the verb stays in the dictionary form although the act is past.
    mistake:
      wrong: あんな こと を 言[い]って ん じゃなかった。
      right: あんな こと を 言[い]う ん じゃなかった。
      why: Use the dictionary form.
    neighbour:
      〜ば よかった: ば よかった regrets not doing something; ん じゃなかった regrets doing it.
    examples:
      - かっと なって 言[い]い返[かえ]す <ん じゃなかった>。: I should not have lost my temper and answered back.
      - つまらない 意地[いじ] を 張[は]る <ん じゃなかった>。: I should not have been so pointlessly stubborn.
      - こんな 惨[みじ]め な 気持[きも]ち に なる なら、 来[く]る <ん じゃなかった>。: If I was going to feel this wretched, I should not have come.
    exercises:
      - choose:
          うわさ を 信[しん]じる <ん じゃなかった>。: I should not have believed the rumour.
        wrong:
          べき だった: This says that you should have believed it.
          ほか なかった: This says that you had no choice.
      - choose:
          絶交[ぜっこう] だ なんて <書[か]く> ん じゃなかった。: I should not have written that our friendship was over.
        wrong:
          書[か]かない: Name the thing you did, without a negative.
          書[か]こう: The volitional cannot take ん.
      - type:
          彼[かれ] に 秘密[ひみつ] を <教[おし]える> ん じゃなかった。: I should not have told him the secret.
        from: 教[おし]えました
        why: The verb stays in the dictionary form.
      - order:
          <あんな / メール を / 送[おく]る / ん じゃなかった>。: I should not have sent an email like that.
  mo-shinai:
    means: not even do | … pun tidak | တောင် မ…ဘူး
    formation: verb stem + も しない (も しないで, も せず に)
    explain: Complains that someone does not do even the least that could be expected. It carries irritation or reproach.
    mistake:
      wrong: 彼[かれ] は 謝[あやま]る も しない。
      right: 彼[かれ] は 謝[あやま]り も しない。
      why: も follows the stem.
    neighbour:
      〜ないで: ないで neutrally means “without”; も しないで adds “without so much as”.
    examples:
      - 彼[かれ] は すねて、 こちら を 見[み] <も しない>。: He is sulking and will not even look at me.
      - 理由[りゆう] を 聞[き]き <も しないで>、 非難[ひなん]しないで。: Don't condemn me without even asking why.
      - 姉[あね] は 私[わたし] の 手紙[てがみ] を 読[よ]み <も しなかった>。: My sister did not even read my letter.
    exercises:
      - choose:
          よく <知[し]り> も しないで、 陰口[かげぐち] を 言[い]う な。: Don't gossip when you do not even know the facts.
        wrong:
          知[し]る: も しない follows the stem.
          知[し]らない: The negative is already in しない.
      - choose:
          人[ひと] の 足[あし] を 踏[ふ]んで、 謝[あやま]り <も しない>。: He steps on my foot and does not even apologise.
        wrong:
          つつ ある: This describes a change in progress.
          すぎる: This says that he apologises too much.
      - type:
          弟[おとうと] は <手伝[てつだ]い> も しないで、 不平[ふへい] を 言[い]う。: My brother grumbles without even helping.
        from: 手伝[てつだ]う
        why: Use the stem before も.
      - order:
          彼女[かのじょ] は <事実[じじつ] を / 確[たし]かめ / も / しなかった>。: She did not even check the facts.
passages:
  letter:
    title: A letter under the door | Surat di bawah pintu | တံခါးအောက်က စာ
    lines:
      - ¶ ミン さん、 この 手紙[てがみ] を 書[か]こう か 書[か]く まい か、 三日[みっか] 迷[まよ]いました。: Min, I wavered for three days over whether to write this letter.
      - 日曜日[にちようび] は、 理由[りゆう] を 聞[き]き も しないで 怒[おこ]って、 ごめんなさい。: I am sorry for getting angry on Sunday without even asking why.
      - ¶ 試験[しけん] の 勉強[べんきょう] を 手伝[てつだ]う 約束[やくそく] だった のに 来[こ]なかった ので、 忘[わす]れられた と 思[おも]い込[こ]んで いました。: You had promised to help me study and did not come, so I assumed that you had forgotten.
      - 夜[よる] に 顔[かお] を 見[み]た 時[とき]、 かっと なって、 「自分[じぶん] の 夢[ゆめ] しか 大切[たいせつ] じゃない んだ ね」 と 言[い]いました ね。: When I saw you that night I lost my temper and said, “You only care about your own dream.”
      - 小野[おの] さん を 病院[びょういん] へ 連[つ]れて 行[い]って いた と 知[し]った の は、 次[つぎ] の 朝[あさ] です。: It was the next morning that I learned you had been taking Mrs Ono to hospital.
      - あんな こと を 言[い]う ん じゃなかった と 悔[く]やみました が、 恥[は]ずかしさ の あまり、 ドア を たたけませんでした。: I regretted saying such a thing, but was too ashamed to knock on your door.
      - ¶ 本心[ほんしん] を 打[う]ち明[あ]ける と、 私[わたし] は 少[すこ]し ミン さん を 妬[ねた]んで いた のです。: To confide the truth, I was a little jealous of you.
      - ミン さん は どんどん 夢[ゆめ] に 近[ちか]づいて いる のに、 私[わたし] の 成績[せいせき] は 一向[いっこう]に 上[あ]がりません。: You are getting ever closer to your dream, while my marks do not improve at all.
      - 約束[やくそく] の こと は 口実[こうじつ] で、 あれ は ただ の 八[や]つ当[あ]たり でした。: The promise was a pretext; I was just taking it out on you.
      - 言[い]い返[かえ]さず に 黙[だま]って いた ミン さん が どれ ほど 傷[きず]ついた か と 思[おも]う と、 自分[じぶん] が 情[なさ]けなくて なりません。: When I think how hurt you must have been, standing silent without answering back, I feel so ashamed of myself.
      - ¶ もう 人[ひと] と 自分[じぶん] を 比[くら]べる まい と 決[き]めました。: I have resolved to stop comparing myself with others.
      - 許[ゆる]して くれる なら、 今夜[こんや]、 カレー を 食[た]べ に 来[き]て ください。: If you forgive me, come and eat curry tonight.
    questions:
      - ask: この 人[ひと] が 怒[おこ]った 本当[ほんとう] の 原因[げんいん] は 何[なん] です か。
        right: 自分[じぶん] だけ うまく いかない と 感[かん]じて いた こと
        wrong:
          - ミン さん が 約束[やくそく] を 忘[わす]れて いた こと
          - ミン さん に 成績[せいせき] を 笑[わら]われた こと
          - 小野[おの] さん の 病気[びょうき] を 知[し]らされなかった こと
        evidence: 8
      - ask: すぐ に 謝[あやま]らなかった の は なぜ です か。
        right: 自分[じぶん] の した こと が 恥[は]ずかしかった から
        wrong:
          - 三日[みっか] たつ=経つ まで 事情[じじょう] を 知[し]らなかった から
          - 試験[しけん] の 勉強[べんきょう] で 忙[いそが]しかった から
          - 相手[あいて] に 強[つよ]く 言[い]い返[かえ]された から
        evidence: 6
dialogues:
  curry:
    title: Making up over curry | Berbaikan sambil makan kari | ဟင်းစားရင်း ပြန်တည့်ခြင်း
    scene: home
    lines:
      - (ani) 来[き]て くれた んだ。 もう 絶交[ぜっこう] かも と 思[おも]って、 不安[ふあん] で ならなかった。: You came. I could not help worrying that our friendship might be over.
      - (min) 正直[しょうじき]、 ショック だった よ。 でも、 連絡[れんらく] も しなかった 僕[ぼく] も 悪[わる]い。: Honestly, it was a shock. But I was at fault too, for not even getting in touch.
      - (ani) 病院[びょういん] で 電話[でんわ] が 使[つか]えなかった ん でしょう？: You could not use your phone at the hospital, could you?
      - (min) いや、 動揺[どうよう] の あまり、 部屋[へや] に 置[お]いて 出[で]た んだ。: No, I was so shaken that I went out and left it in my room.
      - (ani) あの 夜[よる]、 どうして そう 言[い]わなかった の？: Why didn't you say so that night?
      - (min) むっと して、 説明[せつめい] なんか する まい と 思[おも]った んだ。 意地[いじ] を 張[は]る ん じゃなかった よ。: I was put out, and decided I was not going to explain. I should not have been stubborn.
      - (ani) 二人[ふたり] とも、 ばからしい こと を した ね。 さあ、 食[た]べて。: We have both been absurd. Come on, eat.
      - (min) いただきます。 うわあ、 涙[なみだ] が 出[で]て きた。: Thank you. Whoa, I am getting tears in my eyes.
      - (ani) そんなに 感激[かんげき]した？: Are you that touched?
      - (min) 辛[から]い んだ よ。 本当[ほんとう] に もう 怒[おこ]って いない？: It is the chilli. Are you sure you are not still angry?
    questions:
      - ask: 男[おとこ]の人[ひと] が 連絡[れんらく]しなかった の は なぜ です か。
        right: 電話[でんわ] を 持[も]って いなかった から
        wrong:
          - 病院[びょういん] では 電話[でんわ] が 禁止[きんし] だった から
          - 女[おんな]の人[ひと] に 怒[おこ]って いた から
          - 約束[やくそく] の 日[ひ] を 間違[まちが]えて いた から
        evidence: 4
      - ask: 男[おとこ]の人[ひと] は 何[なに] を 悔[く]やんで います か。
        right: わざと 事情[じじょう] を 話[はな]さなかった こと
        wrong:
          - 大[おお]きな 声[こえ] で 言[い]い返[かえ]した こと
          - 絶交[ぜっこう] だ と 言[い]って しまった こと
          - 手紙[てがみ] を 読[よ]まず に 捨[す]てた こと
        evidence: 6
checked: 何[なん] 辛[から]い
