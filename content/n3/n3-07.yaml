words:
  介助:
    - hands-on assistance | bantuan fisik | ကူညီပြုစုခြင်း
    - 一人[ひとり] で 食[た]べられない 方[かた] の 食事[しょくじ] を 介助[かいじょ]する。: We assist those who cannot eat by themselves.
  枕:
    - pillow | bantal | ခေါင်းအုံး
    - 枕[まくら] が 高[たか]すぎて、首[くび] が 痛[いた]く なった。: The pillow was too high and my neck got sore.
  脇:
    - armpit; side | ketiak; samping | ချိုင်း; ဘေး
    - 体温[たいおん] は 脇[わき] の 下[した] で 測[はか]ります。: We take your temperature under the armpit.
  伸ばす:
    - to stretch; to straighten | meluruskan; merentangkan | ဆန့်သည်
    - 腕[うで] を まっすぐ 上[うえ] に 伸[の]ばして ください。: Stretch your arms straight up.
  穏やか:
    - calm; gentle | tenang; lembut | အေးဆေးတည်ငြိမ်သော
    - 青木[あおき] さん は 穏[おだ]やか な 人[ひと] で、めったに 怒[おこ]らない。: Mr Aoki is a gentle man and rarely gets angry.
  福祉:
    - welfare | kesejahteraan sosial | လူမှုဖူလုံရေး
    - お年寄[としよ]り を 助[たす]けたくて、大学[だいがく] で 福祉[ふくし] を 勉強[べんきょう]した。: I studied welfare at university because I wanted to help the elderly.
  膝掛け:
    - lap blanket | selimut pangkuan | ဒူးလွှမ်းစောင်
    - 足[あし] が 冷[ひ]えます から、膝掛[ひざか]け を 使[つか]いましょう。: Your legs will get cold, so let's use a lap blanket.
  頬:
    - cheek | pipi | ပါး
    - 涙[なみだ] で 頬[ほお] が ぬれて いた。: Her cheeks were wet with tears.
  曲げる:
    - to bend something | menekuk | ကွေးသည်
    - 重[おも]い 物[もの] を 持[も]つ 時[とき] は、ひざ を 曲[ま]げます。: Bend your knees when you lift something heavy.
  不自由:
    - impaired; inconvenient | terbatas; kesulitan | မသန်စွမ်းသော; အဆင်မပြေသော
    - 祖母[そぼ] は 足[あし] が 不自由[ふじゆう] で、車[くるま]いす を 使[つか]って いる。: My grandmother has trouble with her legs and uses a wheelchair.
  施設:
    - facility; institution | fasilitas; panti | ဂေဟာ; အဆောက်အအုံ
    - この 施設[しせつ] では 五十人[ごじゅうにん] の お年寄[としよ]り が 暮[く]らして いる。: Fifty elderly people live in this facility.
  状態:
    - state; condition | kondisi | အနေအထား
    - まだ 一人[ひとり] で 歩[ある]ける 状態[じょうたい] ではありません。: He is not yet in a condition to walk by himself.
  お尻:
    - bottom; buttocks | pantat | တင်ပါး
    - 固[かた]い いす に 座[すわ]って いたら、お尻[しり] が 痛[いた]く なった。: My bottom got sore from sitting on a hard chair.
  立ち上がる:
    - to stand up | bangkit berdiri | မတ်တတ်ထသည်
    - いす から ゆっくり 立[た]ち上[あ]がって ください。: Please stand up slowly from the chair.
  慎重:
    - cautious | berhati-hati | သတိကြီးသော
    - 床[ゆか] が ぬれて いる ので、慎重[しんちょう] に 歩[ある]いた。: The floor was wet, so I walked cautiously.
  高齢者:
    - older people (formal) | lansia | သက်ကြီးရွယ်အို
    - この 町[まち] は 六十五歳[ろくじゅうごさい] 以上[いじょう] の 高齢者[こうれいしゃ] が 多[おお]い。: This town has many older people aged sixty-five and over.
  表情:
    - facial expression | ekspresi wajah | မျက်နှာအမူအရာ
    - 孫[まご] の 声[こえ] を 聞[き]いて、表情[ひょうじょう] が 明[あか]るく なった。: Her expression brightened when she heard her grandchild's voice.
  肌:
    - skin (of a person) | kulit tubuh | အသားအရေ
    - 赤[あか]ちゃん の 肌[はだ] は 柔[やわ]らかい。: A baby's skin is soft.
  腰かける:
    - to take a seat | duduk (di kursi) | တင်ပါးလွှဲထိုင်သည်
    - ベッド に 腰[こし]かけて、靴[くつ] を はきましょう。: Let's sit on the bed and put your shoes on.
  頑固:
    - stubborn | keras kepala | ခေါင်းမာသော
    - 父[ちち] は 頑固[がんこ] で、絶対[ぜったい] に 意見[いけん] を 変[か]えない。: My father is stubborn and never changes his mind.
  老人:
    - old person | orang tua; orang lanjut usia | လူအို
    - つえ を 持[も]った 老人[ろうじん] が 橋[はし] を 渡[わた]って いる。: An old man with a stick is crossing the bridge.
  笑顔:
    - smiling face | wajah tersenyum | အပြုံးမျက်နှာ
    - アニ さん は いつも 笑顔[えがお] で あいさつ する。: Ani always greets people with a smile.
  記憶:
    - memory | ingatan | မှတ်ဉာဏ်
    - 小[ちい]さかった ので、その 頃[ころ] の 記憶[きおく] は ない。: I was small, so I have no memory of that time.
  見守る:
    - to watch over | mengawasi; menjaga | စောင့်ကြည့်ပေးသည်
    - すぐ に 手伝[てつだ]わないで、そば で 見守[みまも]る こと も 大切[たいせつ] だ。: It is also important to watch over people instead of helping at once.
  ありがたい:
    - grateful; welcome | patut disyukuri | ကျေးဇူးတင်စရာကောင်းသော
    - 忙[いそが]しい 時[とき] に 手伝[てつだ]って もらえる の は ありがたい。: I am grateful for help when I'm busy.
  入居者:
    - resident (of a home or flat) | penghuni (panti, apartemen) | ဂေဟာ သို့မဟုတ် အခန်းတွင် နေထိုင်သူ
    - さくらホーム の 入居者[にゅうきょしゃ] は ほとんど が 八十歳[はちじゅっさい] 以上[いじょう] です。: Most of Sakura Home's residents are eighty or over.
  変化:
    - change (in state) | perubahan keadaan | အပြောင်းအလဲ
    - 小[ちい]さな 変化[へんか] に 気[き]づいたら、すぐ 報告[ほうこく]して ください。: Report at once if you notice even a small change.
  意識:
    - consciousness | kesadaran | သတိ; အသိစိတ်
    - 倒[たお]れた 人[ひと] に 声[こえ]をかけて、意識[いしき] が ある か 確[たし]かめた。: I called to the person who had collapsed to check whether he was conscious.
  話しかける:
    - to speak to | mengajak bicara | စကားစပြောသည်
    - バス で 隣[となり] の 人[ひと] に 話[はな]しかけられた。: The person next to me on the bus spoke to me.
  そっと:
    - softly; gently | pelan-pelan | အသာအယာ
    - 起[お]こさない ように、そっと ドア を 閉[し]めた。: I closed the door softly so as not to wake her.
  手すり:
    - handrail | pegangan tangan | လက်ရန်း
    - 階段[かいだん] では 手[て]すり を 持[も]って ください。: Hold the handrail on the stairs.
  面会:
    - visit (to a patient) | kunjungan; besuk | လာရောက်တွေ့ဆုံခြင်း
    - 日曜日[にちようび] に 娘[むすめ] さん が 面会[めんかい] に 来[き]ます。: His daughter is coming to visit on Sunday.
  感謝:
    - gratitude | rasa terima kasih | ကျေးဇူးတင်ခြင်း
    - 育[そだ]てて くれた 両親[りょうしん] に 感謝[かんしゃ]して います。: I am grateful to my parents for bringing me up.
  飲み込む:
    - to swallow | menelan | မျိုချသည်
    - よく かんで から 飲[の]み込[こ]んで ください。: Chew well before you swallow.
  じっと:
    - without moving; fixedly | diam; lekat-lekat | ငြိမ်ငြိမ်; စူးစူးစိုက်စိုက်
    - 注射[ちゅうしゃ] の 間[あいだ] は じっと して いて ください ね。: Please keep still during the injection.
  入浴:
    - taking a bath | mandi berendam | ရေချိုးခြင်း
    - 入浴[にゅうよく] の 前[まえ] に、お湯[ゆ] が 熱[あつ]すぎない か 確[たし]かめます。: Before bath time, we check that the water is not too hot.
  起床:
    - getting out of bed | bangun tidur | အိပ်ရာထခြင်း
    - この 寮[りょう] では、起床[きしょう] は 朝[あさ] 六時[ろくじ] です。: In this dormitory we get up at six.
  支える:
    - to support | menopang | ထိန်းပေးသည်; ထောက်ပံ့သည်
    - 転[ころ]ばない ように、後[うし]ろ から 体[からだ] を 支[ささ]えた。: I supported him from behind so that he wouldn't fall.
  こぼす:
    - to spill | menumpahkan | ဖိတ်စင်စေသည်
    - ズボン に お茶[ちゃ] を こぼして しまった。: I spilt tea on my trousers.
  にこにこ:
    - beaming | tersenyum-senyum | ပြုံးပြုံးရွှင်ရွှင်
    - うれしい こと が あった の か、朝[あさ] から にこにこ して いる。: Something nice must have happened; she has been beaming all morning.
  おむつ:
    - nappy; diaper | popok | ဒိုင်ပါ
    - 赤[あか]ちゃん の おむつ が ぬれた ので、取[と]り替[か]えた。: The baby's nappy was wet, so I changed it.
  水分:
    - fluids; moisture | cairan; kadar air | ရေဓာတ်
    - 暑[あつ]い 日[ひ] は、お茶[ちゃ] など で 水分[すいぶん] を 取[と]りましょう。: On hot days, take in fluids such as tea.
  抱える:
    - to carry in one's arms | mendekap; membopong | ပွေ့ပိုက်သည်
    - 大[おお]きな 箱[はこ] を 抱[かか]えて 階段[かいだん] を 下[お]りた。: I went downstairs with a big box in my arms.
  うなずく:
    - to nod | mengangguk | ခေါင်းညိတ်သည်
    - 「寒[さむ]い です か」 と 聞[き]く と、小[ちい]さく うなずいた。: When I asked, "Are you cold?" she gave a small nod.
  ふらふら:
    - unsteady | sempoyongan | ယိုင်တိယိုင်တိုင်
    - 熱[ねつ] で ふらふら して、まっすぐ 歩[ある]けない。: The fever makes me so unsteady that I can't walk straight.
  着替え:
    - change of clothes | baju ganti | လဲစရာအဝတ်
    - お風呂[ふろ] の 前[まえ] に、タオル と 着替[きが]え を 用意[ようい]します。: Before the bath, I get a towel and a change of clothes ready.
  姿勢:
    - posture | postur; sikap tubuh | ကိုယ်နေဟန်ထား
    - 背中[せなか] を 伸[の]ばして、いい 姿勢[しせい] で 座[すわ]りましょう。: Straighten your back and sit with good posture.
  握る:
    - to grip | menggenggam | ဆုပ်ကိုင်သည်
    - 祖母[そぼ] は 私[わたし] の 手[て] を 強[つよ]く 握[にぎ]った。: My grandmother gripped my hand tightly.
  微笑む:
    - to smile softly | tersenyum lembut | ပြုံးသည်
    - 写真[しゃしん] の 中[なか] の 母[はは] は 優[やさ]しく 微笑[ほほえ]んで いる。: In the photo, my mother is smiling gently.
  普段:
    - usually; ordinarily | biasanya; sehari-hari | သာမန်အချိန်
    - 普段[ふだん] は よく 食[た]べる のに、今日[きょう] は 半分[はんぶん] 残[のこ]した。: He usually eats well, but today he left half.
  寝巻き:
    - nightclothes | baju tidur | ညအိပ်ဝတ်စုံ
    - 寝[ね]る 前[まえ] に 寝巻[ねま]き に 着替[きが]えます。: I change into my nightclothes before bed.
  肘:
    - elbow | siku | တံတောင်ဆစ်
    - 肘[ひじ] が 痛[いた]くて、腕[うで] が 曲[ま]げられない。: My elbow hurts and I can't bend my arm.
  つかまる:
    - to hold on to | berpegangan | မြဲမြဲကိုင်ထားသည်
    - 揺[ゆ]れます から、手[て]すり に つかまって ください。: It will be bumpy, so hold on to the rail.
  起き上がる:
    - to sit up; to get up | bangun dari berbaring | လှဲနေရာမှ ထသည်
    - 腰[こし] が 痛[いた]くて、ベッド から 起[お]き上[あ]がれない。: My back hurts so much that I can't get up from the bed.
  なんとか:
    - somehow; just about | entah bagaimana; dengan susah payah | တစ်နည်းနည်းနဲ့
    - つえ が あれば、なんとか 一人[ひとり] で 歩[ある]けます。: With a stick I can just about walk by myself.
kanji:
  助:
    - help | menolong | ကူညီ
    - A friend has kind words and, <moreover>, the muscle <power> to <help>.
  脇:
    - armpit; side | ketiak; samping | ချိုင်း; ဘေး
    - It takes <power>, <power> and more <power> to carry the <moon> tucked into your <armpit>.
  福:
    - good fortune | keberuntungan | ကံကောင်းခြင်း
    - Set a <full jug> on the <altar> and pray for <good fortune>.
  膝:
    - knee | lutut | ဒူး
    - By the light of the <moon>, a <person> under a <tree> wades into <water> up to the <knee>.
  由:
    - reason | alasan | အကြောင်းပြချက်
    - A single shoot pokes up out of a square field. There is a seed below, for everything has a <reason>.
  尻:
    - bottom | pantat | တင်ပါး
    - A <lying body> that has not turned over for <nine> hours gets a sore <bottom>.
  表:
    - surface; show | permukaan; menyatakan | မျက်နှာပြင်; ဖော်ပြ
    - A <leafy stalk> is embroidered on your <clothes>, out on the <surface> where all can see it.
  老:
    - grow old | menua | အိုမင်း
    - The <old man> is fed with a <spoon>, as he was as a baby. So we all <grow old>.
  笑:
    - laugh | tertawa | ရယ်
    - A <dancer> wobbles about with <bamboo> on her head, and everyone starts to <laugh>.
  記:
    - write down | mencatat | မှတ်သား
    - A diary holds the <words> about <oneself> that one chooses to <write down>.
  守:
    - protect | menjaga | စောင့်ရှောက်
    - Mend every <inch> of the <roof> to <protect> the family below.
  利:
    - profit | untung | အကျိုးအမြတ်
    - Cut each <rice stalk> with a sharp <knife> and sell it for a <profit>.
grammar:
  you-to-shinai:
    means: will not; makes no attempt to | tidak mau | လုပ်ဖို့ လုံးဝ မကြိုးစားဘူး
    formation: volitional form + と しない
    explain: よう と しない says that someone shows no willingness to do what is expected. It describes other people's behaviour as you see it, and is not normally used about yourself.
    mistake:
      wrong: 青木[あおき] さん は 薬[くすり] を 飲[の]む と しません。
      right: 青木[あおき] さん は 薬[くすり] を 飲[の]もう と しません。
      why: The verb must be in the volitional form.
    neighbour:
      〜ない: 飲[の]まない reports the fact. 飲[の]もう と しない adds that the person will not even try.
    examples:
      - 青木[あおき] さん は 今朝[けさ] から 何[なに] も <食[た]べよう と しない>。: Mr Aoki has refused to eat anything since this morning.
      - 父[ちち] は 具合[ぐあい] が 悪[わる]くて も、病院[びょういん] へ <行[い]こう と しません>。: Even when he is unwell, my father won't go to hospital.
      - 彼女[かのじょ] は 理由[りゆう] を <話[はな]そう と しなかった>。: She would not tell us the reason.
    exercises:
      - choose:
          呼[よ]んで も、モチ は <動[うご]こう> と しない。: Mochi won't budge even when called.
        wrong:
          動[うご]いて: The pattern needs the volitional form.
          動[うご]き: The stem cannot come before と しない.
      - choose:
          彼[かれ] は 人[ひと] の 話[はなし] を 聞[き]こう <と> しない。: He makes no attempt to listen to others.
        wrong:
          に: The volitional form is followed by と.
          を: を cannot follow the volitional form.
      - type:
          朝[あさ] に なって も、息子[むすこ] は <起[お]きよう> と しない。: Even when morning comes, my son won't get up.
        from: 起[お]きる
        why: Use the volitional form, with よう after an ichidan stem.
      - order:
          祖父[そふ] は <つえ を / 使[つか]おう / と / しない>。: My grandfather won't use his stick.
  kake-unfinished:
    means: half done; on the point of | setengah jalan; belum selesai | တစ်ဝက်တစ်ပျက်
    forms: かけ
    formation: ます stem + かけ の + noun; ます stem + かけ だ; ます stem + かける
    explain: かけ describes something that was begun and left unfinished. As a verb, かける can also mean that something very nearly happened.
    mistake:
      wrong: 飲[の]む かけ の お茶[ちゃ] が あります。
      right: 飲[の]み かけ の お茶[ちゃ] が あります。
      why: かけ joins the ます stem.
    neighbour:
      〜っぱなし: っぱなし means that you did it and did not clear up. かけ means that you stopped partway.
    examples:
      - 飲[の]み <かけ> の お茶[ちゃ] を 片付[かたづ]けて も いい です か。: May I clear away this half-drunk tea?
      - 今日[きょう] の 記録[きろく] は まだ 書[か]き <かけ> です。: Today's notes are still only half written.
      - 青木[あおき] さん は 何[なに]か 言[い]い <かけて>、やめた。: Mr Aoki started to say something, then stopped.
    exercises:
      - choose:
          食[た]べ <かけ> の パン が テーブル に ある。: There is a half-eaten piece of bread on the table.
        wrong:
          たて: たて means freshly made.
          がち: がち means that something tends to happen.
      - choose:
          読[よ]み かけ <の> 本[ほん] が 三冊[さんさつ] も ある。: I have no fewer than three half-read books.
        wrong:
          に: に cannot link かけ to a noun.
          を: を marks an object and cannot describe the books.
      - type:
          <やりかけ> の 仕事[しごと] を 済[す]ませて から 帰[かえ]ります。: I'll go home after finishing the job that I have half done.
        from: やる
        why: Add かけ to the stem やり.
      - spot:
          廊下[ろうか] で <転[ころ]び> かけた が、けが は なかった。: I nearly fell in the corridor, but wasn't hurt.
        error: 転[ころ]ぶ
        why: かける follows the stem, not the dictionary form.
  zurai:
    means: hard or awkward to do | sulit; tidak enak untuk | ရခက်တယ်; ဖို့ အားနာတယ်
    formation: ます stem + づらい
    explain: づらい says that doing something is a strain for the person, in body or in feelings. It conjugates like an い-adjective and normally goes with things that people do or perceive.
    mistake:
      wrong: この 用紙[ようし] は 小[ちい]さくて 書[か]く づらい。
      right: この 用紙[ようし] は 小[ちい]さくて 書[か]き づらい。
      why: づらい joins the ます stem.
    neighbour:
      〜にくい: にくい also describes properties of things, such as glass that is hard to break. づらい stresses a person's discomfort.
    examples:
      - 大[おお]きい 薬[くすり] は 飲[の]み込[こ]み <づらい>。: Big tablets are hard to swallow.
      - みんな 忙[いそが]しそう で、休[やす]みたい と 言[い]い <づらい>。: Everyone looks so busy that it is awkward to say I want time off.
      - 字[じ] が 小[ちい]さくて 読[よ]み <づらかったら>、言[い]って ください。: Tell me if the print is too small to read comfortably.
    exercises:
      - choose:
          足[あし] が 腫[は]れて いて、歩[ある]き <づらい>。: My foot is swollen and it is hard to walk.
        wrong:
          やすい: やすい means "easy to".
          たい: たい means "want to".
      - choose:
          お金[かね] の こと は 友達[ともだち] に <頼[たの]み> づらい。: It is awkward to ask a friend about money.
        wrong:
          頼[たの]む: づらい does not follow the dictionary form.
          頼[たの]んで: づらい does not follow the て form.
      - type:
          あの 先輩[せんぱい] は 怖[こわ]くて、<話[はな]しかけ> づらい。: That senior is scary and hard to approach.
        from: 話[はな]しかける
        why: Drop る to make the stem.
      - spot:
          この はし は 使[つか]い <づらくて>、よく こぼす。: These chopsticks are awkward to use, and I often spill things.
        error: づらいで
        why: づらい is an い-adjective, so its て form is づらくて.
  to-no-koto:
    means: I am told that (passing on a message) | katanya; menurut pesannya | လို့ ဆိုပါတယ် (အမှာစကား)
    formation: plain form + との こと だ
    explain: との こと です passes on a message from a particular person, and is standard in handovers and business. Unlike そう です, it can report a request and can be put in the past.
    mistake:
      wrong: 娘[むすめ] さん は 三時[さんじ] に 来[く]る の こと です。
      right: 娘[むすめ] さん は 三時[さんじ] に 来[く]る との こと です。
      why: The message is quoted with と before の こと.
    neighbour:
      〜そう です（伝聞）: そう です reports any hearsay. との こと です is more formal and relays a message.
    examples:
      - 娘[むすめ] さん から 電話[でんわ] が あり、少[すこ]し 遅[おく]れる <との こと です>。: His daughter phoned to say that she will be a little late.
      - 医師[いし] の 話[はなし] では、骨[ほね] に 異常[いじょう] は ない <との こと でした>。: The doctor said that there was nothing wrong with the bone.
      - 森[もり] さん が、記録[きろく] を 早[はや]め に 出[だ]して ほしい <との こと です>。: Ms Mori says that she would like the notes handed in early.
    exercises:
      - choose:
          部長[ぶちょう] は 今日[きょう] は 戻[もど]らない <との> こと です。: I am told that the manager won't be back today.
        wrong:
          への: への means "towards".
          での: での marks a place or means.
      - choose:
          看護師[かんごし] に 聞[き]いたら、熱[ねつ] は もう 下[さ]がった との <こと> です。: I asked the nurse and was told that the fever has already gone down.
        wrong:
          もの: The fixed phrase uses こと.
          はず: はず is your own expectation and cannot follow との.
      - order:
          青木[あおき] さん は <よく / 眠[ねむ]れた / との / こと です>。: Mr Aoki says that he slept well.
      - spot:
          ご 家族[かぞく] は 明日[あした] <いらっしゃる> との こと です。: I am told that the family will come tomorrow.
        error: いらっしゃり
        why: The message needs a complete verb form before との.
  ni-taishite-toward:
    means: towards; in response to | terhadap | အပေါ်
    forms: 対[たい]して 対[たい]する
    formation: noun + に 対[たい]して; noun + に 対[たい]する + noun
    explain: に 対[たい]して marks the person or thing that an attitude or response is aimed at. It is not used for physical movement. Before a noun it becomes に 対[たい]する.
    mistake:
      wrong: 駅[えき] に 対[たい]して 歩[ある]きました。
      right: 駅[えき] に 向[む]かって 歩[ある]きました。
      why: に 対[たい]して is for attitudes and responses, not for where you walk.
    neighbour:
      〜に とって: に とって says whose view it is. に 対[たい]して says who is on the receiving end.
    examples:
      - 利用者[りようしゃ] <に 対[たい]して>、失礼[しつれい] な 言葉[ことば] を 使[つか]って は いけません。: You must not use rude language towards service users.
      - 家族[かぞく] の 質問[しつもん] <に 対[たい]して>、森[もり] さん は 丁寧[ていねい] に 答[こた]えた。: Ms Mori responded carefully to the family's questions.
      - 彼[かれ] は 仕事[しごと] <に 対[たい]する> 態度[たいど] が 真剣[しんけん] だ。: His attitude towards work is serious.
    exercises:
      - choose:
          石川[いしかわ] さん は 誰[だれ] <に 対[たい]して> も 厳[きび]しく 注意[ちゅうい]する。: Mr Ishikawa gives stern warnings to everyone alike.
        wrong:
          に よって: に よって means "depending on".
          に 比[くら]べて: に 比[くら]べて sets a standard of comparison.
      - choose:
          親[おや] に <対[たい]する> 感謝[かんしゃ] の 気持[きも]ち は 変[か]わらない。: My feeling of gratitude towards my parents does not change.
        wrong:
          とって: に とって gives a viewpoint, not a target.
          比[くら]べる: 比[くら]べる means "to compare".
      - order:
          <お客[きゃく]さん / に / 対[たい]する / 態度[たいど]> が 悪[わる]い。: His attitude towards customers is bad.
      - spot:
          住民[じゅうみん] の 苦情[くじょう] <に> 対[たい]して、市[し] は 何[なに] も しなかった。: The city did nothing in response to the residents' complaints.
        error: で
        why: 対[たい]して takes に.
passages:
  handover:
    title: Handover notes | Catatan serah terima | တာဝန်လွှဲ မှတ်တမ်း
    lines:
      - ¶ 夜勤[やきん] の 方[かた] へ。青木[あおき] さん の 今日[きょう] の 様子[ようす] です。: To the night staff, on how Mr Aoki was today.
      - ¶ 七時[しちじ] に 起床[きしょう]。体温[たいおん] と 血圧[けつあつ] は 普段[ふだん] と 同[おな]じ でした が、表情[ひょうじょう] が 暗[くら]く、朝[あさ]ご飯[はん] を 食[た]べよう と しません でした。: Up at seven. Temperature and blood pressure were as usual, but he looked gloomy and would not eat breakfast.
      - 飲[の]み込[こ]み づらい の か と 思[おも]って 看護師[かんごし] に 見[み]て もらいました が、のど に 異常[いじょう] は ない との こと でした。: I thought that he might be having trouble swallowing and asked the nurse to look, but was told that his throat was fine.
      - ¶ 入浴[にゅうよく] の 介助[かいじょ] を しながら 話[はな]しかける と、大切[たいせつ] な 山[やま] の 写真[しゃしん] が 見[み]つからない の だ と 教[おし]えて くれました。: When I chatted to him while helping with his bath, he told me that he couldn't find a treasured mountain photo.
      - 写真[しゃしん] は 枕[まくら] の 下[した] ではなく、膝掛[ひざか]け の 間[あいだ] に ありました。: The photo was not under the pillow but in the folds of his lap blanket.
      - 渡[わた]す と 笑顔[えがお] に なり、昼[ひる]ご飯[はん] は 全部[ぜんぶ] 食[た]べました。: He smiled when I gave it to him, and ate all his lunch.
      - ¶ ただし、夕方[ゆうがた] いす から 立[た]ち上[あ]がる 際[さい] に ふらふら して、転[ころ]び かけました。: However, in the evening he was unsteady getting up from his chair and nearly fell.
      - 夜[よる] トイレ に 行[い]く 時[とき] は、必[かなら]ず そば で 見守[みまも]って ください。: When he goes to the toilet at night, be sure to stay close and watch.
      - 体[からだ] を 支[ささ]えられる の は 嫌[いや]がる ので、手[て]すり に つかまる ように 声[こえ]をかけて ください。: He dislikes being held up, so remind him to hold the handrail.
      - ¶ 明日[あした] は 二時[にじ] に 娘[むすめ] さん が 面会[めんかい] に 来[き]ます。アニ: His daughter is coming to visit at two tomorrow. Ani
    questions:
      - ask: 青木[あおき] さん が 朝[あさ]ご飯[はん] を 食[た]べなかった の は なぜ だ と 考[かんが]えられます か。
        right: 写真[しゃしん] が なくて 心配[しんぱい] だった から
        wrong:
          - のど が 痛[いた]くて 飲[の]み込[こ]めなかった から
          - 血圧[けつあつ] が 普段[ふだん] より 高[たか]かった から
          - 娘[むすめ] さん が 来[こ]なくて 寂[さび]しかった から
        evidence: 4
      - ask: 青木[あおき] さん が トイレ に 行[い]く 時[とき]、夜勤[やきん] の 人[ひと] は どう します か。
        right: 近[ちか]く に いて、手[て]すり を 使[つか]う ように 言[い]う
        wrong:
          - 体[からだ] を 支[ささ]えて、一緒[いっしょ]に 歩[ある]く
          - 部屋[へや] の 外[そと] で 戻[もど]る の を 待[ま]つ
          - 看護師[かんごし] を 呼[よ]んで、見[み]て もらう
        evidence: 9
dialogues:
  standing-up:
    title: One step at a time | Selangkah demi selangkah | တစ်လှမ်းချင်း
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、おはようございます。起[お]き上[あ]がれます か。: Good morning, Mr Aoki. Can you sit up?
      - (aoki) ああ。でも、今日[きょう] は 車[くるま]いす は 要[い]らない よ。食堂[しょくどう] まで 歩[ある]く。: Yes. But I don't need the wheelchair today. I'm walking to the dining room.
      - (ani) 昨日[きのう] は ふらふら して いました よ。どうして 急[きゅう] に？: You were unsteady yesterday. Why all of a sudden?
      - (aoki) 午後[ごご]、娘[むすめ] が 面会[めんかい] に 来[く]る だろう。歩[ある]ける ところ を 見[み]せたい から、練習[れんしゅう] だ。: My daughter's visiting this afternoon, isn't she? I want to show her I can walk, so this is practice.
      - (ani) 分[わ]かりました。では、立[た]つ 前[まえ] に、ベッド に 腰[こし]かけた まま、お茶[ちゃ] で 水分[すいぶん] を 取[と]りましょう。: All right. Then before you stand, let's get some tea into you while you're sitting on the bed.
      - (aoki) 飲[の]んだ よ。次[つぎ] は？: Done. What's next?
      - (ani) 手[て]すり を 握[にぎ]って、ゆっくり 立[た]ち上[あ]がって ください。つらく なったら、すぐ 言[い]って ください ね。: Grip the rail and stand up slowly. Tell me straight away if it gets hard.
      - (aoki) 水[みず] を 飲[の]んで、ゆっくり 歩[ある]いて、つらく なったら 言[い]う。私[わたし] が 富士山[ふじさん] で お客[きゃく]さん に 言[い]って いた こと と 同[おな]じ だ な。: Drink, walk slowly, speak up if it's hard. That's just what I used to tell my clients on Fuji.
      - (ani) じゃあ、今日[きょう] の 頂上[ちょうじょう] は 食堂[しょくどう] です ね。: Then today's summit is the dining room.
    questions:
      - ask: 青木[あおき] さん は どうして 歩[ある]きたい の です か。
        right: 娘[むすめ] に 歩[ある]ける ところ を 見[み]せたい から
        wrong:
          - もう 一度[いちど] 富士山[ふじさん] に 登[のぼ]りたい から
          - 車[くるま]いす が 壊[こわ]れて いる から
          - 医者[いしゃ] に 歩[ある]く ように 言[い]われた から
        evidence: 4
      - ask: 青木[あおき] さん は 立[た]つ 前[まえ] に 何[なに] を しました か。
        right: お茶[ちゃ] を 飲[の]んだ
        wrong:
          - 服[ふく] を 着替[きが]えた
          - 薬[くすり] を 飲[の]んだ
          - 車[くるま]いす に 座[すわ]った
        evidence: 5
checked: 方[かた] 下[した] 八十歳[はちじゅっさい] 間[あいだ] 七時[しちじ]
